section: zuo-xiang
title: {zh: 晏子不死君難, en: Yanzi Will Not Die for His Ruler}
subtitle: {zh: 襄公二十五年, en: 'Duke Xiang, year 25 (548 BCE)'}
aliases: [崔杼弒其君, 齊太史簡, 南史執簡, Yan Zi Bu Si Jun Nan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊莊公與崔杼之妻私通，被殺於崔家。殉死的、出逃的都有，晏嬰卻不死、不逃，提出君與臣都應以社稷為重。齊國太史兄弟接連被殺仍直書其事，南史氏又執簡而往，從此成為史官秉筆直書的典範。
  en: Duke Zhuang of Qi is killed while pursuing his minister’s wife. Some followers die and others flee, but Yan Ying argues that ruler and subject alike owe their duty to the state. Three scribes then give their lives for one true sentence, becoming China’s enduring model of the historian’s integrity.
anthology: 崔杼殺了齊莊公。太史在竹簡上寫下：「崔杼弒其君。」崔杼把他殺了。他的弟弟接過筆，寫的還是這五個字，也被殺了；下一個弟弟同樣如此。輪到第四個，照寫不誤，崔杼終於罷手。另一位史官南史氏聽說太史一家都死了，拿起竹簡就往都城趕，半路得知這件事已經如實記下，才轉身回去。
corrections:
  - {segment: 009-599a.16, old: 》䷮之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-599a.17, old: ䷛。, new: 。, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-599a.24, old: 其《繇》曰, new: 其繇曰, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 009-601a.24, old: 勿許, new: 弗許, reason: 'Received reading 弗, as in sbck-zuo.'}
retained:
  - {segment: 009-606a.2, text: 縛, reason: 縛 and 縳 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-587a.2
    last: 009-596a.5
    opening: 二十有五
    kind: annals
    vernacular: 二十五年春季，齊國的崔杼率軍攻打我國北部邊境。夏季五月乙亥日，齊國的崔杼殺了他的國君光。襄公在夷儀會見晉侯、宋公、衛侯、鄭伯、曹伯、莒子、邾子、滕子、薛伯、杞伯、小邾子。六月壬子日，鄭國的公孫舍之率軍攻入陳國。秋季八月己巳日，諸侯在重丘共同結盟。襄公從盟會回國。衛侯進入夷儀。楚國的屈建率軍滅了舒鳩。冬季，鄭國的公孫夏率軍攻打陳國。十二月，吳王遏攻打楚國，進攻巢邑的城門時死去。
    english: In the twenty-fifth year, in spring, Cui Zhu of Qi led an army to attack our northern border. In summer, in the fifth month, on the day yihai, Cui Zhu of Qi assassinated his ruler Guang. The duke met the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, the Viscount of Teng, the Earl of Xue, the Earl of Qǐ and the Viscount of Lesser Zhu at Yiyi. In the sixth month, on the day renzi, Gongsun Shezhi of Zheng led an army into Chen. In autumn, in the eighth month, on the day jisi, the lords made a covenant together at Chongqiu. The duke returned from the meeting. The Marquis of Wey entered Yiyi. Qu Jian of Chu led an army and extinguished Shujiu. In winter Gongsun Xia of Zheng led an army to attack Chen. In the twelfth month E, Viscount of Wu, attacked Chu, assaulted the gate of Chao, and died.
    variants:
      - lemma: 夏
        context: 夏帥
        kind: textual
        text: 囆
        witness: gongyang
        note:
          zh: 《公羊》經文把鄭國的公孫夏寫作「公孫囆」。
          en: The Gongyang’s Annals names the Zheng commander Gongsun Chai instead of Gongsun Xia.
      - lemma: 遏
        kind: textual
        text: 謁
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》經文都把吳王的名字寫作「謁」。此人即諸樊。
          en: The Gongyang and the Guliang both write the Wu king’s name as 謁. He is also known as Zhufan.
  - first: 009-598a.2
    last: 009-599a.1
    opening: 二十五年
    vernacular: 二十五年春季，齊國的崔杼率軍攻打我國北部邊境，以報復孟孝伯那次出兵。襄公很擔憂，派人向晉國報告。孟公綽說：「崔子將有大的圖謀，心思不在危害我們，一定很快回去，擔心什麼呢？他這次來不搶掠，役使百姓也不嚴厲，和往日不同。」齊軍果然空手而歸。
    english: In the spring of the twenty-fifth year Cui Zhu of Qi led an army against our northern border in retaliation for Xiaobo’s campaign. The duke was worried and sent word to Jin. Meng Gongchuo said, “Master Cui has a great design in view, and it is not to harm us. He is sure to go home quickly. Why worry? He has come without plundering and does not drive his people hard. It is unlike other times.” The Qi army went home empty-handed.
    variants:
      - lemma: 綽
        kind: textual
        text: 卓
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說徐邈本把孟公綽的名字寫作「卓」，仍讀作「綽」。
          en: The Shiwen says that Xu Miao’s text writes Meng Gongchuo’s name with 卓, still read chuo.
  - first: 009-599a.2
    last: 009-599a.37
    opening: 齊棠公之
    vernacular: 齊國棠公的妻子，是東郭偃的姊姊。東郭偃是崔武子的家臣。棠公死了，東郭偃為武子駕車去弔唁。武子見到棠姜，覺得她很美，讓東郭偃替他娶過來。東郭偃說：「男女婚配要辨別姓氏，如今您是丁公的後代，臣是桓公的後代，不可以。」武子用蓍草占筮，得到《困》卦變為《大過》卦。史官都說「吉利」。拿給陳文子看，文子說：「丈夫跟從了風，風又吹落了妻子，不能娶。況且它的爻辭說：『被石頭困住，靠在蒺藜上，走進自己的屋子，看不見自己的妻子，凶。』被石頭困住，是前去不能成功；靠在蒺藜上，是所依靠的會傷害自己；走進屋子看不見妻子，凶，是沒有歸宿。」
    english: 'The wife of the lord of Tang in Qi was Dongguo Yan’s elder sister, and Dongguo Yan was a retainer of Cui Wuzi. When the lord of Tang died, Yan drove Wuzi there to offer condolences. Seeing Tang Jiang, Wuzi found her beautiful and told Yan to get her for him. Yan said, “Husband and wife must be of different surnames. You descend from Duke Ding and I from Duke Huan. It cannot be done.” Wuzi divined by the stalks and obtained Kun, Oppression, changing to Daguo, Great Excess. The scribes all said, “Good fortune.” He showed it to Chen Wenzi, who said, “The husband follows the wind, and the wind blows down the wife. You cannot marry her. Moreover, the line says, ‘Hemmed in by rocks, he leans on thorns. He enters his house and does not see his wife. Misfortune.’ Hemmed in by rocks: going forward will not succeed. Leaning on thorns: what he relies on wounds him. Entering his house and not seeing his wife, misfortune: he has no home to return to.”'
    variants:
      - lemma: 取
        kind: textual
        text: 娶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「娶」，點明崔杼是要娶棠姜為妻。
          en: Another copy in the Shiwen has 娶, making it explicit that Cui Zhu wants Tang Jiang as his wife.
      - lemma: 棃
        context: 棃入
        kind: textual
        text: 藜
        witness: zhouyi-047
        note:
          zh: 今本《周易》困卦六三作「蒺藜」，與傳文所引是同一種帶刺的草。
          en: The received Zhouyi, in the third line of Kun, spells the same thorny plant 蒺藜.
  - first: 009-599a.38
    last: 009-601a.1
    opening: 崔子曰嫠
    vernacular: 崔子說：「她是寡婦，有什麼妨害？她的前夫已經承當這凶兆了。」於是娶了她。齊莊公和她私通，屢次到崔家去，還把崔子的帽子賜給別人。侍從說：「不可以。」莊公說：「不是崔子，難道就沒有帽子嗎？」崔子因此懷恨，又因為莊公趁晉國內亂去攻打晉國，說：「晉國一定會來報復。」想殺掉莊公來向晉國交代，卻找不到機會。莊公鞭打了侍人賈舉，後來又親近他，賈舉便替崔子窺伺對莊公下手的機會。
    english: Master Cui said, “She is a widow. What harm can there be? Her former husband has already borne it.” And he married her. Duke Zhuang had an affair with her, went often to the Cui house, and gave away Master Cui’s hat. An attendant said, “You must not.” The duke said, “Can one have no hat without being Master Cui?” For this reason, and also because the duke had used Jin’s troubles to attack it, Cui said, “Jin is sure to retaliate.” He wanted to assassinate the duke to placate Jin but found no opening. The duke had whipped his attendant Jia Ju and then kept him close, so Jia Ju watched for an opening on Cui’s behalf.
    readings:
      - {lemma: 間, context: 間伐, pinyin: jiàn}
      - {lemma: 間, context: 獲間, pinyin: jiàn}
      - {lemma: 為, context: 乃為, pinyin: wèi}
      - {lemma: 間, context: 子間, pinyin: jiàn}
    variants:
      - lemma: 嫠
        kind: textual
        text: 釐
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「釐」，借來表示寡婦。
          en: Another copy in the Shiwen borrows 釐 to write “widow.”
  - first: 009-601a.2
    last: 009-601a.17
    opening: 夏五月莒
    vernacular: 夏季五月，莒國因為且于那次戰役的緣故，莒子到齊國朝見。甲戌日，莊公在北城設宴招待他。崔子推說有病，不辦理公事。乙亥日，莊公去問候崔子，趁機去找姜氏。姜氏進入內室，和崔子從側門出去了。莊公拍著柱子唱歌。侍人賈舉攔住眾隨從，自己進去，關上了大門。
    english: In summer, in the fifth month, the Viscount of Ju paid a court visit to Qi on account of the campaign at Juyu. On the day jiaxu he was feasted at the north wall. Master Cui pleaded illness and did not attend to business. On the day yihai the duke went to inquire after him and then sought out Lady Jiang. She went into the chamber and left with Cui by a side door. The duke tapped a pillar and sang. The attendant Jia Ju stopped the escort, went in himself, and shut the gate.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 且, pinyin: jū, reason: {zh: 地名, en: A place name}}
      - {lemma: 從, context: 從者, pinyin: zòng}
  - first: 009-601a.18
    last: 009-602a.1
    opening: 甲興公登
    vernacular: 甲士衝了出來，莊公登上高臺請求饒命，不答應；請求結盟，不答應；請求到宗廟裡自殺，也不答應。他們都說：「國君的臣子崔杼病得厲害，不能來聽取命令。這裡靠近國君的宮室，我們這些家臣巡夜捉拿淫亂的人，不知道別的命令。」莊公翻牆，又有人射他，射中大腿，他跌回牆內，於是被殺死。賈舉、州綽、邴師、公孫敖、封具、鐸父、襄伊、僂堙都死了。祝佗父在高唐祭祀，回來覆命，沒有脫下禮帽就死在崔家。申蒯是掌管漁業的官，退下來對他的家臣頭目說：「你帶著我的妻兒逃命，我準備去死。」家臣頭目說：「我要是逃命，就違背了您的道義。」便和他一起死了。崔氏在平陰殺了鬷蔑。
    english: Armored men sprang up. The duke climbed a terrace and begged for his life; they refused. He begged for a covenant; they refused. He begged to kill himself in the ancestral temple; they refused. All said, “Your servant Zhu is gravely ill and cannot hear your commands. We are close to the ducal palace, and we retainers are patrolling for an adulterer. We know no other orders.” The duke climbed the wall, and they shot him in the thigh. He fell back inside, and they assassinated him. Another Jia Ju, Zhou Chuo, Bing Shi, Gongsun Ao, Feng Ju, Duo Fu, Xiang Yi and Lü Yin all died. The invocator Tuofu had been sacrificing at Gaotang. He came back, made his report, and died at the Cui house without removing his ceremonial cap. Shen Kuai, overseer of fisheries, withdrew and told his steward, “Escape with my family. I am going to die.” The steward said, “To escape would be to go against your own principles,” and died with him. The Cuis killed Zong Mie at Pingyin.
    readings:
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 父, context: 父襄, pinyin: fǔ}
      - {lemma: 父, context: 父祭, pinyin: fǔ}
      - {lemma: 說, pinyin: tuō, reason: {zh: 通「脫」, en: 'For 脫: to take off'}}
    variants:
      - lemma: 掫
        kind: textual
        text: 諏
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記服虔本作「諏」，是謀議的意思；作「掫」則指巡夜擊柝。
          en: The Shiwen says Fu Qian’s text had 諏, “to consult”; 掫 means to keep the night watch.
  - first: 009-602a.2
    last: 009-602a.36
    opening: 晏子立於
    vernacular: 晏子站在崔家的門外，他的隨從問：「要殉死嗎？」晏子說：「他只是我一個人的國君嗎，我為什麼要死？」問：「要出走嗎？」說：「這是我的罪過嗎，我為什麼要逃亡？」問：「回去嗎？」說：「國君死了，回到哪裡去？做百姓君主的，難道是為了凌駕於百姓之上？是為了主持國家。做國君臣子的，難道是為了自己的俸祿？是為了保養國家。所以國君為國家而死，臣子就為他死；為國家而逃亡，就跟他逃亡。如果他是為自己而死，為自己而逃亡，不是他私下寵愛的人，誰敢承擔這種事？況且別人擁立了國君又把他殺了，我怎麼能為他死？又怎麼能為他逃亡？可是又能回到哪裡去呢？」大門打開，他走進去，把屍體的頭枕在自己大腿上號哭。
    english: Yanzi stood outside the Cui gate. His men asked, “Will you die?” He said, “Was he my ruler alone, that I should die?” “Will you leave?” “Is it my crime, that I should flee?” “Will you go home?” “The ruler is dead; where is home? Does one rule the people in order to lord it over them? It is to preside over the altars of soil and grain. Does one serve a ruler to fill one’s mouth? It is to sustain the altars. So if a ruler dies for the altars, one dies with him; if he goes into exile for the altars, one goes with him. If he dies for himself or goes into exile for himself, who but his intimates would dare take that on? Besides, another man had him as ruler and assassinated him. How can I die for him? How can I flee for him? And yet where should I go home to?” When the gate opened he went in, pillowed the corpse on his thigh, and wailed.
    readings:
      - {lemma: 為, context: 為其, pinyin: wèi}
      - {lemma: 為, context: 君為, pinyin: wèi}
      - {lemma: 為, context: 之為, pinyin: wèi}
      - {lemma: 為, context: 若為, pinyin: wèi}
      - {lemma: 為, context: 而為, pinyin: wèi}
      - {lemma: 枕, pinyin: zhèn}
    famousLines:
      - {lemma: 君為社稷死則死之為社稷亡則亡之, english: 'If a ruler dies for the altars of the state, one dies with him; if he goes into exile for them, one goes with him.'}
  - first: 009-602a.37
    last: 009-604a.15
    opening: 興三踊而
    vernacular: 哭完站起來，按禮跳腳三次才出去。有人對崔子說：「一定要殺了他！」崔子說：「他是百姓所仰望的人，放過他，可以得民心。」盧蒲癸逃到晉國，王何逃到莒國。叔孫宣伯在齊國的時候，叔孫還把宣伯的女兒送給齊靈公，她受到寵愛，生了景公。丁丑日，崔杼立景公為國君，自己輔佐他，慶封做左相，在太公廟和國都的人盟誓，說：「有不親附崔氏、慶氏的……」晏子仰天歎息說：「我如果不是只親附忠於國君、有利於國家的人，有上帝為證！」於是歃血。
    english: He rose, stamped three times in mourning, and left. Someone told Master Cui, “You must kill him!” Cui said, “The people look up to him. By sparing him I win the people.” Lupu Gui fled to Jin, and Wang He to Ju. When Shusun Xuanbo was in Qi, Shusun Xuan had presented Xuanbo’s daughter to Duke Ling. She won favor and bore Duke Jing. On the day dingchou, Cui Zhu established him and became his chief minister, with Qing Feng as minister of the left. They bound the people of the capital by a covenant in the Grand Temple, beginning, “Whoever does not side with Cui and Qing…” Yanzi looked up to heaven, sighed, and said, “If I side with any but those who are loyal to the ruler and benefit the altars of soil and grain, may the Lord on High be witness!” Then he smeared the blood on his lips.
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 還, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
      - {lemma: 相, context: 相之, pinyin: xiàng}
      - {lemma: 相, context: 相盟, pinyin: xiàng}
  - first: 009-604a.16
    last: 009-606a.10
    opening: 辛巳公與
    vernacular: 辛巳日，景公和大夫們同莒子結盟。太史記載說：「崔杼殺了他的國君。」崔子殺了太史。太史的弟弟接著這樣寫，因而被殺的又有兩人。另一個弟弟還是這樣寫，崔子才放過了他。南史氏聽說太史都死了，拿著竹簡前去。聽說已經如實記載了，這才回去。閭丘嬰用車帷裹住妻子，放到車上，和申鮮虞一起乘車出逃，鮮虞把她推下車去，說：「國君昏庸不能匡正，危難不能救助，死了不能殉死，卻只知道藏匿自己親愛的人，有誰會接納我們？」
    english: On the day xinsi the new duke and the grandees made a covenant with the Viscount of Ju. The grand scribe wrote, “Cui Zhu assassinated his ruler.” Master Cui killed him. His younger brothers wrote it in their turn, and two of them died. Another brother wrote it again, and Cui let him be. The southern scribe, hearing that the grand scribes were all dead, set out with his bamboo slips in hand. When he heard that it had been written, he turned back. Lüqiu Ying wrapped his wife in a curtain, loaded her on his carriage, and drove out with Shen Xianyu. Xianyu pushed her off, saying, “When the ruler was benighted you could not correct him; in danger, you could not save him; when he died, you could not die. Yet you know how to hide your darling. Who will take us in?”
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 乘, pinyin: shèng}
  - first: 009-606a.11
    last: 009-608a.1
    opening: 行及弇中
    vernacular: 走到弇中峽道，準備住下。閭丘嬰說：「崔氏、慶氏恐怕會來追我們。」鮮虞說：「在這裡一個對一個，誰能讓我們害怕？」就住了下來，枕著馬韁睡覺，先餵馬再自己吃飯，然後套車上路。出了弇中，鮮虞對閭丘嬰說：「快趕車！崔氏、慶氏人多，在這裡就抵擋不住了。」於是逃來魯國。崔氏把莊公的棺材草草停放在北城。丁亥日，把他葬在士孫之里。只用四把遮棺的長柄扇，不清道戒嚴，送葬的是七輛簡陋的車，不用兵器甲冑。
    english: Reaching the Yanzhong defile, they prepared to stop for the night. Ying said, “Cui and Qing will pursue us.” Xianyu said, “One against one, who can frighten us?” So they stopped, slept with the reins as pillows, fed the horses before eating, and harnessed up and went on. Once out of the defile he told Ying, “Drive fast! We cannot withstand the numbers of Cui and Qing here.” And so they came in flight to Lu. The Cuis gave Duke Zhuang a makeshift interment at the north wall. On the day dinghai they buried him in Shisun village, with only four coffin screens, no clearing of the road, seven shabby carriages, and no weapons or armor.
    readings:
      - {lemma: 枕, pinyin: zhèn}
      - {lemma: 食, context: 食馬, pinyin: sì}
      - {lemma: 乘, pinyin: shèng}
  - first: 009-608a.2
    last: 009-609a.1
    opening: 晉侯濟自
    vernacular: 晉侯渡過泮水，在夷儀會合諸侯，攻打齊國，以報復朝歌那次戰役。齊國人拿莊公已死來解釋，派隰鉏求和，慶封也來到軍中。男女分列成行，表示降服。齊國把宗廟的祭器、樂器送給晉侯。從六卿、五吏、三十位將領、三軍的大夫、各部門的長官、屬官，直到留守國內的人，都有饋贈。晉侯答應了。他派叔向通告諸侯。襄公派子服惠伯回答說：「君侯寬恕有罪的國家，來安定小國，這是君侯的恩惠。我們國君聽命了。」
    english: The Marquis of Jin crossed the Pan River, met the lords at Yiyi, and attacked Qi to avenge the campaign of Zhaoge. Qi laid the blame on Duke Zhuang and sent Xi Chu to ask for peace, and Qing Feng went to the army. Men and women were presented in separate ranks. Qi gave the marquis ancestral vessels and musical instruments. There were gifts for everyone, from the six ministers, five officials, thirty commanders, grandees of the three armies, heads of all the offices and their subordinates, down to those guarding Jin at home. The marquis consented and had Shuxiang inform the lords. The duke sent Zifu Huibo to reply, “To pardon the guilty and so bring peace to small states is your lordship’s kindness. Our ruler accepts your command.”
    readings:
      - {lemma: 說, pinyin: shuō}
      - {lemma: 舍, pinyin: shě}
  - first: 009-609a.2
    last: 009-610a.1
    opening: 晉侯使魏
    vernacular: 晉侯派魏舒、宛沒去迎接衛獻公，準備讓衛國把夷儀給他。崔子扣留了衛獻公的妻兒，想藉此索取五鹿。
    english: The Marquis of Jin sent Wei Shu and Yuan Mo to fetch the exiled Marquis of Wey, intending to make Wey give him Yiyi. Master Cui detained his family in order to demand Wulu.
    readings:
      - {lemma: 宛, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
