section: zuo-zhao
title: {zh: 子產卻楚逆女以兵, en: Zichan Keeps Chu’s Armed Wedding Party Out}
subtitle: {zh: 昭公元年, en: 'Duke Zhao, year 1 (541 BCE)'}
aliases: [包藏禍心, 虢之會, 垂櫜而入, Zi Chan Que Chu Ni Nü Yi Bing]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚國令尹公子圍想帶兵進鄭都迎親，子產派子羽一語點破他「包藏禍心」，迫使楚人倒掛弓袋入城。隨後的虢之會上，公子圍擺出國君的儀仗，各國大夫每人一句評語，各見性情，也各自預示了命運。
  en: Chu’s prime minister proposes to fetch his Zheng bride with an army. Zichan’s envoy names the suspicion outright, and the escort enters with empty bow cases. At the conference that follows, the prince parades like a king, and each watching minister reveals himself in a single remark.
anthology: 楚國的公子圍到鄭國娶親，要帶著大隊人馬進城迎新娘。子產怕他趁機偷襲，請他在城外行禮。楚人抗議說，在野地裡成婚，是把貴國的恩賜扔進草叢。鄭國的子羽乾脆把話挑明：我們本想依靠大國，只怕大國包藏禍心來算計我們。楚人知道對方已有防備，只好把弓袋倒掛起來，表明沒帶兵器，這才獲准入城。
retained:
  - {segment: 010-12a.2, text: 楚, reason: sbck-zuo also has 楚 in this entry.}
paragraphs:
  - first: 010-2a.2
    last: 010-12a.2
    opening: 元年春王
    kind: annals
    vernacular: 元年春季，周曆正月，昭公即位。叔孫豹在虢地會見晉國的趙武、楚國的公子圍、齊國的國弱、宋國的向戌、衛國的齊惡、陳國的公子招、蔡國的公孫歸生、鄭國的罕虎和許國人、曹國人。三月，奪取鄆邑。夏季，秦伯的弟弟鍼出逃到晉國。六月丁巳日，邾子華去世。晉國的荀吳率軍在大鹵打敗狄人。秋季，莒國的去疾從齊國進入莒國。莒國的展輿出逃到吳國。叔弓率軍劃定鄆邑的田界。安葬邾悼公。冬季十一月己酉日，楚王麇去世。楚國的公子比出逃到晉國。
    english: In the first year, in spring, in the king’s first month, the duke acceded. Shusun Bao met Zhao Wu of Jin, Prince Wei of Chu, Guo Ruo of Qi, Xiang Xu of Song, Qi E of Wey, Prince Shao of Chen, Gongsun Guisheng of Cai, Han Hu of Zheng, a man of Xu and a man of Cao at Guo. In the third month we took Yun. In summer Qian, younger brother of the Earl of Qin, fled to Jin. In the sixth month, on the day dingsi, Hua, Viscount of Zhu, died. Xun Wu of Jin led an army and defeated the Di at Dalu. In autumn Quji of Ju entered Ju from Qi. Zhanyu of Ju fled to Wu. Shu Gong led an army to fix the boundaries of the lands of Yun. Duke Dao of Zhu was buried. In winter, in the eleventh month, on the day jiyou, Jun, Viscount of Chu, died. Prince Bi of Chu fled to Jin.
    readings:
      - {lemma: 招, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 鍼, pinyin: qián, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 罕
        kind: textual
        text: 軒
        witness: gongyang
        note:
          zh: 《公羊》經文把鄭國的罕虎寫作「軒虎」。
          en: The Gongyang’s Annals calls Han Hu of Zheng Xuan Hu.
      - lemma: 虢
        kind: textual
        text: 郭
        witness: guliang
        note:
          zh: 會盟的地點，《穀梁》經文作「郭」，「虢」「郭」古音相近。
          en: The Guliang names the meeting place 郭, close in ancient sound to 虢.
      - lemma: 大鹵
        kind: textual
        text: 大原
        witness: gongyang
        note:
          zh: 《公羊》經文作「大原」，傳文說這就是大鹵，地名依中原的叫法。
          en: The Gongyang’s Annals has Taiyuan; its commentary says that this is Dalu, called by its name in the central states.
      - lemma: 鹵
        kind: textual
        text: 原
        witness: gongyang
        note:
          zh: 《公羊》經文作「大原」。本年傳文也稱大原，《穀梁》解釋說中原叫大原，夷狄叫大鹵。
          en: The Gongyang’s Annals has Taiyuan, as does this year’s Zuo narrative. The Guliang explains Dalu as the non-Chinese name of the same place.
      - lemma: 麇
        kind: textual
        text: 卷
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》經文把楚王的名字寫作「卷」。
          en: The Gongyang and the Guliang both give the Chu king’s name as 卷.
  - first: 010-14a.2
    last: 010-14a.31
    opening: 元年春楚
    vernacular: 元年春季，楚國的公子圍到鄭國聘問，同時要娶公孫段家的女兒。伍舉做副使。他們將要進城住進賓館，鄭國人厭惡他，派外交官子羽去交涉，於是他們住在城外。聘禮完畢，公子圍準備帶著兵眾去迎親。子產為此擔憂，派子羽去辭謝，說：「因為敝國都城狹小，容納不下您的隨從，請讓我們在城外掃出一塊場地，聽候吩咐。」令尹命太宰伯州犁回答說：「承蒙貴國國君賜恩給我國大夫圍，對圍說，將讓豐氏的女兒做你的妻室。圍擺設了几案筵席，在莊王、共王的廟裡祭告之後才來。如果在野外把新娘賜給他，這是把貴國國君的恩賜丟在草叢裡，也是使我國大夫不能列於各卿之中。不僅如此，又使圍欺騙了他的先君，將不能再做我們國君的大臣，恐怕沒有臉回國了。請大夫考慮。」
    english: 'In the spring of the first year Prince Wei of Chu came to Zheng on a friendly mission, and also to marry a daughter of Gongsun Duan. Wu Ju was his deputy. They were about to enter the guesthouse, but Zheng distrusted him and had the envoy Ziyu speak with them, so they lodged outside the city. After the mission he prepared to fetch his bride with his troops. Worried, Zichan sent Ziyu to decline: “Our city is too small to hold your followers. Allow us to clear a site outside and await your commands there.” The prime minister had the grand steward Bo Zhouli reply, “Your ruler graciously told our grandee Wei that he would give him a daughter of the Fengs to have as his wife. Wei set out stands and mats and announced it in the temples of Kings Zhuang and Gong before he came. To bestow her in the open country is to throw your ruler’s gift into the weeds, and to deny our grandee his place among the ministers. Not only that: it would make Wei deceive his ancestors. He could no longer be our ruler’s senior minister and would have no way to go home. May you grandees consider it.”'
    readings:
      - {lemma: 從, pinyin: zòng}
  - first: 010-14a.32
    last: 010-15a.1
    opening: 子羽曰小
    vernacular: 子羽說：「小國沒有罪，依靠大國而不設防才是它的罪。我們本想依靠大國來安定自己，大國卻恐怕是包藏著害人之心來算計我們吧？我們怕的是小國失去依靠，使諸侯引以為戒，沒有一個不怨恨大國，從而抗拒貴國國君的命令，使命令受阻而行不通。不然，敝國就像是替貴國看守賓館的人，哪裡敢捨不得豐氏的祖廟？」伍舉知道鄭國有了防備，請求倒掛著弓袋進城。鄭國答應了。
    english: Ziyu said, “Our small state has committed no offense; to be too trusting would be its offense. We mean to rely on the great state for our security, but may it not be harboring evil designs against us? We fear that if we lose what we rely on, the other states will take warning, all will resent you and resist your ruler’s commands, and those commands will be blocked and go unheeded. Otherwise, we are no more than the keepers of your guesthouse. How would we dare begrudge the Feng ancestral temple?” Wu Ju saw that they were prepared and asked to enter with bow cases hanging upside down. This was granted.
    famousLines:
      - {lemma: 包藏禍心, english: Harboring evil designs.}
  - first: 010-15a.2
    last: 010-15a.37
    opening: 正月乙未
    vernacular: 正月乙未日，公子圍進城，迎娶了新娘就出來。接著在虢地會見，重申宋國那次盟約。祁午對趙文子說：「宋國那次結盟，楚國人佔了晉國的上風。現在的令尹不守信用，是諸侯都聽說的。您不戒備，恐怕又會像在宋國那樣。子木的信用受到諸侯稱讚，尚且欺騙晉國而凌駕其上，何況是最不守信用的人呢？楚國再一次佔晉國的上風，是晉國的恥辱。您輔佐晉國做盟主，到現在七年了。兩次會合諸侯，三次會合大夫，使齊國和狄人歸服，使華夏東部安寧，平息秦國造成的戰亂，在淳于築城，軍隊不勞頓，國家不疲憊，百姓沒有怨言，諸侯沒有怨恨，上天沒有降下大災，這是您的功勞。有了好名聲，卻以恥辱告終，我怕的就是這個，您不能不戒備。」
    english: In the first month, on the day yiwei, he entered, fetched his bride, and left. The meeting at Guo followed, to renew the covenant made in Song. Qi Wu told Zhao Wenzi, “At the covenant in Song, Chu got the better of Jin. All the states have heard of the present prime minister’s bad faith. If you are not on guard, I fear it will be Song again. Zimu was praised among the states for good faith, yet he tricked Jin and rode over it. What then of a man outstanding for bad faith? For Chu to get the better of Jin again would be Jin’s disgrace. You have guided Jin as leader of the covenant for seven years. You have twice assembled the lords and three times the grandees, subdued Qi and the Di, calmed the eastern states, settled the trouble with Qin, and walled Chunyu. The troops are not worn, the state is not weary, the people do not complain, the lords bear no grudge, and Heaven has sent no great disaster. This is your doing. That with so good a name you should end in disgrace is what I fear. You must be on guard.”
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 罷, pinyin: pí}
  - first: 010-15a.38
    last: 010-16a.1
    opening: 文子曰武
    vernacular: 文子說：「我領受您的好意了。然而宋國那次結盟，子木有害人之心，我有愛人之心，這就是楚國凌駕於晉國之上的原因。現在我還是這樣的心，楚國再做不守信用的事，也不能為害。我將以信用為根本，照著去做。好比農夫，只管鋤草培土。雖然會有饑荒，也必定會有豐年。而且我聽說，能守信用就不會居於人下，只是我還沒能做到。《詩》說：『不欺詐，不害人，很少不成為榜樣』，說的就是守信。能做別人榜樣的，就不會居於人下了。我發愁的是自己做不到，楚國不足為患。」楚國的令尹圍請求只殺牲，宣讀舊盟書，放在犧牲上就算了，晉國人答應了。
    english: 'Wenzi said, “I am grateful for your advice. But at the covenant in Song, Zimu meant to harm others and I meant to be kind to them. That is why Chu rode over Jin. I am still of that mind, and if Chu is false again, it will do no harm. I shall take good faith as my root and act accordingly. It is like a farmer weeding and banking up the soil: there may be famines, but there will surely be good years. Besides, I have heard that one who can keep faith will not be beneath others. I have not yet managed it. The Songs say, ‘Be neither false nor cruel, and you will seldom fail to be a model.’ That is good faith. One who can be a model to others will not be beneath them. My difficulty is that I cannot do this. Chu is not the worry.” Chu’s prime minister Wei asked that they merely kill a victim, read the old document, and lay it on the victim. Jin agreed.'
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 010-16a.2
    last: 010-16a.35
    opening: 三月甲辰
    vernacular: 三月甲辰日，舉行盟誓。楚國的公子圍陳設了國君的服飾，兩名衛士並排侍立。叔孫穆子說：「楚國的公子真華美，像個國君啊！」鄭國的子皮說：「兩個執戈的走在前面了。」蔡國的子家說：「他住蒲宮，有執戈的走在前面，不也可以嗎？」楚國的伯州犁說：「這次出行，是辭行時向我們國君借來的。」鄭國的外交官公孫揮說：「借了就不會還了。」伯州犁說：「您還是先擔心子晳想要違命作亂的事吧。」公孫揮說：「那位正對著玉璧下拜、得了神意的公子還在，借了不還，您難道沒有憂慮嗎？」齊國的國子說：「我替這兩位擔憂了。」陳國的公子招說：「不憂慮怎麼能成事？這兩位正高興呢。」衛國的齊子說：「如果事先知道了，即使有憂患，又有什麼妨害？」宋國的左師向戌說：「大國發令，小國供職，我只知道供職罷了。」
    english: In the third month, on the day jiachen, they made the covenant. Prince Wei of Chu displayed a ruler’s trappings, with a pair of guards. Shusun Muzi said, “The Chu prince is splendid. What a ruler!” Zipi of Zheng said, “Two halberdiers go before him.” Zijia of Cai said, “He lives in the Pu Palace. Why should he not have men before him?” Bo Zhouli of Chu said, “On taking leave for this journey, he borrowed them from our ruler.” The Zheng envoy Hui said, “He will not return what he has borrowed.” Bo Zhouli said, “You had better worry about Zixi’s plans to defy his ruler.” Ziyu, that is, Hui, said, “The prince who bowed over the buried jade is still there. If the loan is not returned, will you have no worries?” Master Guo of Qi said, “I am anxious on behalf of those two.” Prince Shao of Chen said, “Without worry, what is achieved? Those two are happy.” Master Qi of Wey said, “If one knows of it beforehand, what harm is there in a worry?” Song’s preceptor of the left, the lord of He, said, “Great states command, and small states comply. I know only how to comply.”
    readings:
      - {lemma: 招, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 樂, pinyin: lè}
  - first: 010-16a.36
    last: 010-18a.1
    opening: 晉樂王鮒
    vernacular: 晉國的樂王鮒說：「《小旻》的最後一章說得好，我照著它做。」退出會場後，子羽對子皮說：「叔孫的話尖銳而委婉，宋國左師的話簡要而合禮，樂王鮒的話自愛而恭敬，您和子家的話不偏不倚，都是能世代保住家業的大夫。齊國、衛國、陳國的大夫恐怕不能免禍吧！國子替別人憂慮，子招以憂為樂，齊子雖有憂患卻不以為害。事不關己而憂慮，應當憂慮卻高興，有憂患而不以為害，都是招來憂患的做法，憂患一定會落到他們身上。《泰誓》說：『百姓想要的，上天一定依從。』三位大夫已經顯出憂患的預兆，憂患能不到來嗎？從言語可以推知事情，說的就是這個。」
    english: Yue Wangfu of Jin said, “The last stanza of ‘Lesser Heaven’ is good. I follow it.” On leaving the meeting Ziyu told Zipi, “Shusun was cutting yet tactful, Song’s preceptor brief and proper, Yue Wangfu self-protective and respectful, and you and Zijia kept your balance. All of you will preserve your houses for generations. But the grandees of Qi, Wey and Chen will surely not escape! Master Guo worries for others, Prince Shao delights in worry, and Master Qi sees no harm in it. To worry about what does not concern you, to delight in what should worry you, and to see no harm in worry are all ways of inviting it, and it is sure to reach them. The Great Oath says, ‘What the people desire, Heaven is sure to grant.’ The three grandees have given omens of worry. Can it fail to come? This is what is meant by knowing things through words.”
    readings:
      - {lemma: 招, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 樂, context: 樂憂, pinyin: lè}
      - {lemma: 夫, context: 夫弗, pinyin: fú}
      - {lemma: 樂, context: 樂與, pinyin: lè}
      - {lemma: 大, context: 大誓, pinyin: tài}
    variants:
      - lemma: 持
        kind: textual
        text: 特
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本作「特」，認為是錯字；「持之」是說持平，不加褒貶。
          en: The Shiwen rejects a copy with 特. The received 持 means that the two men held a neutral position.
