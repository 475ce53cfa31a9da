section: zuo-xiang
title: {zh: 鄭伯有之亂, en: The Fall of Boyou of Zheng}
subtitle: {zh: 襄公三十年, en: 'Duke Xiang, year 30 (543 BCE)'}
aliases: [伯有之死, 吾公在壑谷, Zheng Bo You Zhi Luan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭國執政伯有驕奢嗜酒，與駟氏火併，死在賣羊的街市上。兩派都來拉攏子產，他誰也不幫，只依禮收殮死者，險些因此被攻，全靠子皮保護。這場內亂中的進退，說明了子產為什麼隨後能被推上執政之位。
  en: Boyou, Zheng’s drunken chief minister, feuds with the Si family and dies in the sheep market. Courted by both sides, Zichan joins neither and risks his life to bury the losers. His conduct, and Zipi’s protection of him, explain why the government is about to be placed in his hands.
anthology: 伯有在地窖裡通宵喝酒，官員來朝見，家人只說「我們主公在山溝裡」。仇家放火攻來，他被人帶著逃出去，酒醒了才知道出了事。後來他從排水洞潛回都城反攻，死在羊市。子產不幫任何一方，卻給他穿上衣服，枕著他的屍體痛哭，又把他安葬。得勝的一方要殺子產，子皮怒斥：殺有禮的人，沒有比這更大的禍了。
corrections:
  - {segment: 009-788a.10, old: 有汏侈, new: 有汰侈, reason: 'Received reading 汰, as in siku-zuo.'}
  - {segment: 009-789a.29, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
  - {segment: 009-790a.11, old: 上, new: 上盟，, reason: 盟 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 009-795a.6, old: 人、, new: 人，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-787a.2
    last: 009-787a.15
    opening: 鄭伯有耆
    vernacular: 鄭國的伯有嗜好喝酒，造了一間地下室，夜裡在那裡喝酒，敲鐘奏樂。朝見的人到了，他還沒有喝完。朝見的人問：「主公在哪裡？」他的手下說：「我們主公在山溝裡。」大家都從朝見的地方分路散去。隨後他去朝見國君，又要派子晳到楚國去，回到家又喝起酒來。
    english: Boyou of Zheng was fond of wine. He built an underground room and drank there at night to the sound of bells. When officials came for the morning audience, he had not finished. They asked, “Where is His Lordship?” His men said, “Our lord is in the ravine.” They all left the audience and went their separate ways. Later he went to court, again proposed sending Zixi to Chu, and went home to drink.
    readings:
      - {lemma: 耆, pinyin: shì}
  - first: 009-787a.16
    last: 009-788a.19
    opening: 庚子子晳
    vernacular: 庚子日，子晳率領駟氏的甲士攻打伯有，放火燒了他的家。伯有逃到雍梁，酒醒以後才知道是怎麼回事。於是逃往許國。大夫們聚在一起商量。子皮說：「《仲虺之志》說：『動亂的就攻取它，將亡的就欺侮它。推倒將亡的，鞏固能存的，是國家的利益。』罕氏、駟氏、豐氏的祖先是同母兄弟，伯有又驕縱奢侈，所以不能免禍。」有人勸子產靠攏理直的一方，幫助強大的一方。子產說：「他們難道是我的同黨？國家的禍難，誰知道怎樣了結？如果主事的人又強大又正直，禍難就不會發生。姑且守住我自己的立場。」
    english: On the day gengzi, Zixi attacked with the armored men of the Sis and burned his house. Boyou fled to Yongliang and learned what had happened only when he sobered up. He then fled to Xu. The grandees gathered to consult. Zipi said, “The Record of Zhonghui says, ‘Take the disorderly; scorn the doomed. To push over what is falling and secure what can stand is to the state’s advantage.’ The Hans, Sis and Fengs descend from one mother, and Boyou is arrogant and extravagant. That is why he did not escape.” Someone urged Zichan to side with those in the right and help the strong. Zichan said, “Are they my party? Who knows where the state’s troubles will end? If those in charge were both strong and right, troubles would not arise. For now I shall keep to my own ground.”
    readings:
      - {lemma: 難, context: 難乃, pinyin: nàn}
    variants:
      - lemma: 汰
        kind: textual
        text: 汏
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「汏侈」。「汏」是「汰」的古寫，這裡指驕縱。
          en: The Sibu congkan edition has 汏, an older form of 汰, here “arrogant.”
  - first: 009-788a.20
    last: 009-789a.8
    opening: 辛丑子產
    vernacular: 辛丑日，子產收殮伯有家的死者，停放好棺柩，來不及參加商議就出走了。印段跟著他走。子皮要挽留他。眾人說：「人家不順從我們，為什麼挽留？」子皮說：「這位先生對死去的人都有禮，何況對活著的人呢？」於是親自去挽留。壬寅日，子產回到都城。癸卯日，印段回到都城。兩人都在子晳家接受盟約。乙巳日，鄭伯和大夫們在太廟結盟，又在師之梁門外和國都的人結盟。伯有聽說鄭國人為對付他而結盟，很生氣；聽說子皮的甲士沒有參加攻打他，又很高興，說：「子皮是幫我的。」
    english: On the day xinchou, Zichan dressed and coffined the dead of Boyou’s household and left without joining the deliberations. Yin Duan followed him. Zipi wanted to stop him. The others said, “The man is not with us. Why stop him?” Zipi said, “He shows ritual propriety to the dead. How much more will he to the living!” And he went to stop him in person. On the day renyin, Zichan came back, and on the day guimao, Zishi, that is, Yin Duan. Both accepted a covenant at Zixi’s house. On the day yisi the Earl of Zheng made a covenant with his grandees in the Grand Temple, and with the people of the capital outside the Shizhiliang Gate. Boyou was angry to hear that Zheng had sworn against him, but delighted to hear that Zipi’s men had not joined the attack. He said, “Zipi is with me.”
    readings:
      - {lemma: 與, context: 與攻, pinyin: yù}
  - first: 009-789a.9
    last: 009-790a.6
    opening: 癸丑晨自
    vernacular: 癸丑日清晨，伯有從墓門的排水洞進城，依靠馬師羽頡，在襄公的武庫裡取甲穿上，去攻打舊北門。駟帶率領國都的人攻打他。雙方都來召子產。子產說：「兄弟之間竟到了這個地步，我聽從上天所幫助的一方。」伯有死在賣羊的街市上。子產給他穿上衣服，把他的頭枕在自己腿上痛哭，入殮後把棺柩停在伯有一個住在街市旁的家臣家裡，隨後葬在斗城。駟氏想攻打子產。子皮對他們發怒說：「禮，是國家的主幹。殺害有禮的人，沒有比這更大的禍了。」駟氏這才罷手。這時游吉出使晉國回來，聽說有禍難，不進城。他讓副使代為覆命。
    english: At dawn on the day guichou he entered by the drain of the Tomb Gate. With the help of Xie, master of horse, he armed his men from Duke Xiang’s arsenal and attacked the old north gate. Si Dai led the people of the capital against him. Both summoned Zichan, who said, “That brothers should come to this! I shall follow whom Heaven favors.” Boyou died in the sheep market. Zichan clothed him, pillowed him on his thigh, and wailed. He coffined him and lodged him with one of Boyou’s retainers who lived by the market, and later buried him at Doucheng. The Sis wanted to attack Zichan. Zipi told them angrily, “Ritual is the trunk of the state. There is no greater calamity than killing a man who observes it.” So they desisted. You Ji had been on a mission to Jin. Hearing of the trouble on his return, he did not enter but had his deputy make the report.
    readings:
      - {lemma: 瀆, pinyin: dòu, reason: {zh: 通「竇」, en: 'For 竇: drain'}}
      - {lemma: 枕, pinyin: zhèn}
      - {lemma: 難, pinyin: nàn}
    variants:
      - lemma: 瀆
        kind: loan
        text: 竇
        note:
          zh: 徐邈讀「瀆」為「豆」音，即借作「竇」，指城牆下的排水洞。
          en: Xu Miao reads 瀆 as dòu, a loan for 竇, the drain under a city wall.
  - first: 009-790a.7
    last: 009-792a.14
    opening: 八月甲子
    vernacular: 八月甲子日，游吉逃往晉國。駟帶追趕他，追到酸棗。游吉和駟帶盟誓，把兩塊玉圭沉入黃河作為憑信。又派公孫肸進城和大夫們結盟。己巳日，游吉回到國內。《春秋》記載「鄭人殺良霄」，不稱他為大夫，是說他是從國外打進來的。當初子蟜去世，將要安葬時，公孫揮和裨竈一早去參加喪事。經過伯有家，他家門上長著狗尾草。公孫揮說：「那棵狗尾草還在嗎？」當時歲星在降婁，降婁升到天空正中時天就亮了。裨竈指著它說：「他還可以等到歲星繞完一周，只是等不到歲星再回到這個位置了。」
    english: In the eighth month, on the day jiazi, he fled toward Jin. Si Dai pursued and overtook him at Suanzao. He made a covenant with Zishang, that is, Si Dai, sinking two jade tablets in the Yellow River as a pledge, and sent Gongsun Xi into the capital to covenant with the grandees. On the day jisi he came home. The Annals says, “The men of Zheng killed Liang Xiao.” It does not call him a grandee, indicating that he entered from outside. Years before, when Zijiao had died and was about to be buried, Gongsun Hui and Pi Zao went at dawn to attend. They passed Boyou’s house, where foxtail weeds grew on the gate. Ziyu, that is, Gongsun Hui, said, “Is that weed still there?” Jupiter was then in Jianglou, which was at the meridian at daybreak. Pi Zao pointed to it and said, “He may last out Jupiter’s cycle, but he will not see it reach this station again.”
    readings:
      - {lemma: 降, context: 在降, pinyin: xiáng, reason: {zh: 「降婁」是十二星次之一，舊讀如此。, en: 'Traditional reading in 降婁, one of the twelve stations of Jupiter.'}}
      - {lemma: 降, context: 婁降, pinyin: xiáng, reason: {zh: 「降婁」是十二星次之一，舊讀如此。, en: 'Traditional reading in 降婁, one of the twelve stations of Jupiter.'}}
  - first: 009-792a.15
    last: 009-795a.1
    opening: 及其亡也
    vernacular: 等到伯有敗亡時，歲星在娵訾的口上，第二年才到達降婁。僕展跟隨伯有，和他一起死了。羽頡出逃到晉國，做了任邑的大夫。雞澤之會時，鄭國的樂成逃到楚國，隨後去了晉國。羽頡投靠他，和他勾結起來事奉趙文子，提出攻打鄭國的主張。因為有宋國那次盟約，趙文子沒有同意。子皮讓公孫鉏做馬師。
    english: When Boyou perished, Jupiter was at the mouth of Juzi; it reached Jianglou only the next year. Pu Zhan had followed Boyou and died with him. Yu Xie fled to Jin and became grandee of Ren. At the time of the meeting at Jize, Yue Cheng of Zheng had fled to Chu and then gone on to Jin. Yu Xie attached himself to him. Together they served Zhao Wenzi and argued for an attack on Zheng, but because of the covenant in Song he refused. Zipi made Gongsun Chu master of horse.
    readings:
      - {lemma: 降, pinyin: xiáng, reason: {zh: 「降婁」是十二星次之一，舊讀如此。, en: 'Traditional reading in 降婁, one of the twelve stations of Jupiter.'}}
      - {lemma: 任, pinyin: rén, reason: {zh: 地名, en: A place name}}
      - {lemma: 比, pinyin: bì}
      - {lemma: 說, pinyin: shuō}
  - first: 009-795a.2
    last: 009-796a.1
    opening: 楚公子圍
    vernacular: 楚國的公子圍殺了大司馬蒍掩，奪取了他的家產。申無宇說：「王子一定不能免禍。善人，是國家的支柱。王子輔佐楚國，應當培植善人，卻虐害他們，這是危害國家。況且司馬是令尹的半邊身子，又是國君的手足。斷絕百姓的支柱，去掉自己的半邊身子，砍掉國君的手足，來危害國家，沒有比這更不吉利的了。憑什麼能夠免禍？」
    english: 'Prince Wei of Chu killed the grand marshal Wei Yan and took his property. Shen Wuyu said, “The prince will surely not escape. Good men are the mainstay of a state. As Chu’s chief minister he should nurture the good; instead he abuses them, and so harms the state. Besides, the marshal is half the prime minister’s body and the king’s four limbs. To cut off the people’s mainstay, remove half his own body, and lop the king’s limbs, to the harm of his state: nothing is more ill-omened. How can he escape?”'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 艾, pinyin: yì}
  - first: 009-796a.2
    last: 009-798a.1
    opening: 為宋災故
    vernacular: 為了宋國火災的緣故，諸侯的大夫會見，商量送給宋國財物。冬季十月，叔孫豹在澶淵會見晉國的趙武、齊國的公孫蠆、宋國的向戌、衛國的北宮佗、鄭國的罕虎以及小邾國的大夫。事後卻沒有給宋國送去什麼，所以《春秋》不記與會者的名字。君子說：「信用恐怕不能不慎重吧！澶淵之會，不記各卿的名字，是因為不守信用。諸侯的上卿，會見了卻不守信用，尊榮和名字都被拋棄，不守信用就是這樣要不得。《詩》說：『文王或升或降，都在天帝的左右』，說的是守信。又說：『好好地謹慎你的舉止，不要做出虛偽的事』，說的是不守信。」《春秋》記載「某國人、某國人在澶淵會見，是為了宋國火災的緣故」，是責備他們。不記魯國的大夫，是為他隱諱。
    english: Because of the fire in Song, the grandees of the states met to plan gifts of goods to Song. In winter, in the tenth month, Shusun Bao met Zhao Wu of Jin, Gongsun Chai of Qi, Xiang Xu of Song, Beigong Tuo of Wey, Han Hu of Zheng and a grandee of Lesser Zhu at Chanyuan. Afterward nothing was sent to Song, and so the Annals does not name them. The gentleman says, “How careful one must be about good faith! The ministers at Chanyuan go unrecorded because they did not keep faith. Senior ministers of the states met and broke faith, and forfeited both honor and name. So impermissible is bad faith. The Songs say, ‘King Wen ascends and descends, at the side of the Lord on High.’ That speaks of good faith. They also say, ‘Be good and careful in your bearing; do not practice falsehood.’ That speaks of bad faith.” The Annals says that men of such and such states “met at Chanyuan on account of the fire in Song” in order to blame them. It omits the Lu grandee to conceal his fault.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 歸, context: 歸宋, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to give'}}
      - {lemma: 歸, context: 歸於, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to give'}}
      - {lemma: 夫, context: 夫諸, pinyin: fú}
