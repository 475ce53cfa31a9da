section: zuo-xi
title: {zh: 晉文公蒐于被廬, en: Duke Wen of Jin Musters His Army at Beilu}
subtitle: {zh: 僖公二十七年, en: 'Duke Xi, year 27 (633 BCE)'}
aliases: [一戰而霸, 蒍賈不賀, 文之教, 取威定霸, Jin Wen Gong Sou Yu Bei Lu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 城濮之戰的前奏，兩邊的準備對照著寫。楚國的子玉練兵嚴酷，連小孩子蒍賈都看出他必敗；晉國選元帥看的是詩書禮樂，將領又互相謙讓。末段追敘文公三次想用兵，子犯三次說還不行，直到百姓懂得義、信、禮為止。
  en: The prelude to Chengpu sets the two sides in contrast. Chu’s Ziyu drills his men so harshly that even a child foresees his defeat; Jin picks a commander for his love of the classics, and its officers defer to one another. Three times Duke Wen is told to wait, until his people know rightness, good faith and ritual.
anthology: 晉文公回國才兩年，就想用百姓去打仗。子犯說，他們還不懂道義，文公便出兵安定天子，回來為民興利。他又想用兵，子犯說，他們還不懂信用，文公便在圍原時守約撤兵。他再問可以了嗎，子犯說，他們還不懂禮，文公便大閱三軍，整頓官制。等到百姓聽令不疑，一仗就成了霸主。
paragraphs:
  - first: 005-439a.2
    last: 005-444a.4
    opening: 二十有七
    kind: annals
    vernacular: 二十七年春季，杞子來朝見。夏季六月庚寅日，齊侯昭去世。秋季八月乙未日，安葬齊孝公。乙巳日，公子遂率軍攻入杞國。冬季，楚國人、陳侯、蔡侯、鄭伯、許男包圍宋國。十二月甲戌日，僖公會見諸侯，在宋國結盟。
    english: In the twenty-seventh year, in spring, the Viscount of Qǐ came on a court visit. In summer, in the sixth month, on the day gengyin, Zhao, Marquis of Qi, died. In autumn, in the eighth month, on the day yiwei, Duke Xiao of Qi was buried. On the day yisi, Prince Sui led troops into Qǐ. In winter, the men of Chu, the Marquises of Chen and Cai, the Earl of Zheng and the Baron of Xu besieged Song. In the twelfth month, on the day jiaxu, the duke met the lords and made a covenant in Song.
  - first: 005-446a.2
    last: 005-449a.1
    opening: 二十七年
    vernacular: 二十七年春季，杞桓公來朝見。他用夷人的禮節，所以經文稱他為「子」。僖公看不起杞國，因為杞國不恭敬。夏季，齊孝公去世。魯國雖然和齊國有怨，仍不廢弔喪的禮節，這是合禮的。秋季，攻入杞國，是責備它無禮。
    english: In the twenty-seventh year, in spring, Duke Huan of Qǐ came on a court visit. He used the rites of the Yi, so he is called “viscount.” The duke despised Qǐ for its lack of respect. In summer, Duke Xiao of Qi died. Despite our grievance against Qi, we did not omit the mourning observances. This accorded with ritual. In autumn, we entered Qǐ to rebuke its discourtesy.
    variants:
      - lemma: 共
        kind: textual
        text: 恭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「恭」，點明杞國的過失是不恭敬，而非不供貢賦。
          en: Another copy has 恭, making Qǐ’s fault disrespect rather than failure to supply tribute.
  - first: 005-449a.2
    last: 005-450a.1
    opening: 楚子將圍
    vernacular: 楚王準備包圍宋國，派子文在睽地練兵，一個早上就結束了，沒有懲罰一個人。子玉又在蒍地練兵，一整天才結束，鞭打了七個人，用箭穿了三個人的耳朵。國中的元老都向子文道賀。子文請他們喝酒。蒍賈年紀還小，來得晚，也不道賀。子文問他緣故。他回答說：「我不知道有什麼可賀的。您把政權交給子玉，說是『用來安定國家』。在國內求得安定，卻在國外招致失敗，得到的有多少？子玉的失敗，是由於您的舉薦。舉薦的人使國家失敗，有什麼可賀的？子玉剛愎而無禮，不可以治理百姓，率領的戰車超過三百輛，恐怕就不能全軍回國了。如果他能回來，那時再道賀，又哪裡算晚？」
    english: Preparing to besiege Song, the Viscount of Chu had Ziwen drill the troops at Kui. He finished in a morning without punishing a single man. Ziyu then drilled them at Wei. He took all day, whipped seven men and pierced the ears of three. The elders of the state all congratulated Ziwen, who gave them wine. Wei Jia, still a boy, came late and offered no congratulations. Ziwen asked why. He replied, “I see nothing to congratulate you on. You handed the government to Ziyu, saying, ‘It is to keep the state quiet.’ If you have quiet at home and defeat abroad, how much have you gained? Ziyu’s defeat will be due to your recommendation. Why congratulate you on a recommendation that ruins the state? Ziyu is rigid and lacks ritual, and cannot govern the people. With more than three hundred chariots, he will not bring them home. If he does, it will not be too late to congratulate you then.”
  - first: 005-450a.2
    last: 005-450a.22
    opening: 冬楚子及
    vernacular: 冬季，楚王和諸侯包圍宋國。宋國的公孫固到晉國告急。先軫說：「報答恩惠，解救患難，取得威望，奠定霸業，就在這一次了。」狐偃說：「楚國剛得到曹國，又新近和衛國聯姻，如果攻打曹、衛，楚國一定去救，那麼齊、宋兩國就可以解圍了。」於是晉國在被廬閱兵，建立三軍，商議元帥的人選。
    english: In winter, the Viscount of Chu and the lords besieged Song. Gongsun Gu of Song went to Jin to report the emergency. Xian Zhen said, “Here is our chance to repay a kindness, relieve distress, win prestige and establish hegemony.” Hu Yan said, “Chu has just won over Cao and recently made a marriage with Wey. If we attack Cao and Wey, Chu must go to their aid, and Qi and Song will be spared.” So they held a muster at Beilu, formed three armies and deliberated on a commander in chief.
    readings:
      - {lemma: 被, pinyin: pī, reason: {zh: 地名, en: A place name}}
  - first: 005-450a.23
    last: 005-451a.7
    opening: 趙衰曰郤
    vernacular: 趙衰說：「郤縠可以。臣屢次聽他談論，他喜愛禮、樂，看重《詩》、《書》。《詩》、《書》是道義的府庫；禮、樂是德行的準則；德行和道義是利益的根本。《夏書》說：『廣泛聽取他的言論，用實際的事功公開考驗，用車馬服飾作為酬勞。』您不妨試試他！」於是讓郤縠統率中軍，郤溱輔佐他。讓狐偃統率上軍，他讓給狐毛，自己做副手。任命趙衰為卿，他讓給欒枝、先軫。便讓欒枝統率下軍，先軫輔佐他。荀林父為文公駕戰車，魏犨任車右。晉侯剛回國就教化百姓，過了兩年，想用他們作戰。子犯說：「百姓還不懂得道義，還沒有安居。」
    english: Zhao Cui said, “Xi Hu will do. I have often heard him speak. He delights in ritual and music and is devoted to the Songs and Documents. The Songs and Documents are the treasury of rightness; ritual and music are the standards of virtue; virtue and rightness are the root of advantage. The Documents of Xia say, ‘Take in their words, test them openly by their deeds, and reward them with carriages and robes.’ Try him!” So Xi Hu was given command of the central army, with Xi Zhen as his second. Hu Yan was offered the upper army, but yielded to Hu Mao and served as his second. Zhao Cui was appointed a minister, but yielded to Luan Zhi and Xian Zhen. Luan Zhi commanded the lower army, with Xian Zhen as his second. Xun Linfu drove the duke’s chariot, and Wei Chou was spearman on the right. The marquis had begun instructing his people as soon as he returned, and after two years wished to use them. Zifan said, “They do not yet know rightness and are not settled in their homes.”
    readings:
      - {lemma: 亟, pinyin: qì}
    variants:
      - lemma: 賦
        kind: textual
        text: 敷
        witness: shujing-005
        note:
          zh: 今本《尚書》作「敷納以言」，「敷」是普遍，與「賦」音近通用。
          en: The received Documents has 敷, “broadly,” for which 賦 is a near-homophone.
      - lemma: 試
        context: 試以
        kind: textual
        text: 庶
        witness: shujing-005
        note:
          zh: 今本《尚書·益稷》作「明庶以功」；《左傳》引作「明試」，是公開考驗的意思，正呼應下句「君其試之」。
          en: The received Documents has 庶, “the many.” The Zuo’s 試, “test,” leads directly to the next words, “Try him!”
  - first: 005-451a.8
    last: 005-452a.1
    opening: 於是乎出
    vernacular: 於是文公出兵安定襄王的王位，回國後致力於為百姓謀利，百姓安於自己的生活了。他準備用他們作戰。子犯說：「百姓還不懂得信用，還不明白它的作用。」於是文公攻打原邑，向他們顯示信用。百姓交易貨物，不求多得，說話明白算數。文公說：「可以了嗎？」子犯說：「百姓還不懂得禮，還沒有產生恭敬之心。」於是舉行大閱兵，向他們顯示禮，設置執秩的官來整頓官職。百姓聽從命令而不疑惑，然後才使用他們。迫使楚國撤走穀邑的守軍，解除宋國的包圍，一戰而成為霸主，這是文公教化的結果。
    english: So he went out to secure King Xiang, and at home worked for the people’s benefit, until they cherished their livelihood. He was about to use them. Zifan said, “They do not yet know good faith, and its use is not clear to them.” So he attacked Yuan to show them good faith. People who traded goods no longer sought large profits, and plainly kept their word. The duke said, “Now may I?” Zifan said, “They do not yet know ritual, and have not learned respect.” So he held a great muster to show them ritual, and created a keeper of ranks to regulate the offices. Only when the people obeyed without confusion did he use them. That he dislodged the garrison of Gu, lifted the siege of Song and became overlord in a single battle was due to Wen’s instruction.
