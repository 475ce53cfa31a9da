section: zuo-xi
title: {zh: 燭之武退秦師, en: Zhu Zhiwu Turns Back the Qin Army}
subtitle: {zh: 僖公三十年, en: 'Duke Xi, year 30 (630 BCE)'}
aliases: [東道主, 燭之武, 行李往來, Zhu Zhi Wu Tui Qin Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 秦、晉聯軍圍鄭，一位被冷落半生的老人夜裡縋城而出，憑一百多字的說辭拆散了聯盟。他一句也不替鄭國求情，句句替秦國算帳：亡鄭無益，存鄭有利，晉國不可信。「東道主」一詞出於此。秦軍留下的三名戍將，又引出日後的殽之戰。
  en: With Qin and Jin besieging Zheng, a long-neglected old man is let down the wall by night and splits the alliance with one short speech. He never pleads for Zheng; every sentence reckons Qin’s interest. The Chinese word for “host” comes from it. The garrison Qin leaves behind will lead to the disaster at Xiao.
anthology: 秦、晉兩國包圍鄭國，老臣燭之武夜裡用繩子吊下城去，對秦穆公說：鄭國亡了，您隔著晉國也管不到，白白養肥鄰居；留著它，您的使者往來還有人招待。再說晉國答應給您的城，早上過河，晚上就築牆賴帳，它吞完東邊，還不往西邊來？穆公聽得點頭，當即與鄭國結盟撤兵。晉文公也只好回去了。
corrections:
  - {segment: 005-528a.29, old: 厚、, new: 厚，, reason: Enumeration comma used after a topic.}
  - {segment: 005-528a.43, old: 封。, new: 封，, reason: 'Received reading 西封，若不闕秦，將焉, as in siku-zuo.'}
  - {segment: 005-528a.44, old: 不, new: 若不, reason: 'Received reading 西封，若不闕秦，將焉, as in siku-zuo.'}
  - {segment: 005-528a.45, old: 焉, new: 將焉, reason: 'Received reading 西封，若不闕秦，將焉, as in siku-zuo.'}
  - {segment: 005-528a.49, old: 、揚孫, new: 、楊孫, reason: 'Received reading 逢孫、楊孫, as in siku-zuo.'}
  - {segment: 005-531a.4, old: 昌𣤶、, new: 昌歜、, reason: Rare graphic form of 歜.}
paragraphs:
  - first: 005-527a.2
    last: 005-528a.19
    opening: 九月甲午
    vernacular: 九月甲午日，晉侯、秦伯包圍鄭國，因為它曾對晉侯無禮，而且暗中親附楚國。晉軍駐紮在函陵，秦軍駐紮在氾水南面。佚之狐對鄭伯說：「國家危急了，如果派燭之武去見秦君，敵軍一定會撤退。」鄭伯聽從了。燭之武推辭說：「臣壯年的時候，尚且不如別人；現在老了，做不了什麼了。」鄭伯說：「我沒能及早任用您，現在情況危急才來求您，這是我的過錯。然而鄭國滅亡了，對您也不利啊。」燭之武答應了。夜裡，用繩子把他從城上吊下去。
    english: 'In the ninth month, on the day jiawu, the Marquis of Jin and the Earl of Qin besieged Zheng, because it had been discourteous to the marquis and was leaning toward Chu. The Jin army camped at Hanling, and the Qin army south of the Fan River. Yi Zhihu told the Earl of Zheng, “The state is in danger. If you send Zhu Zhiwu to see the ruler of Qin, the armies will surely withdraw.” The earl agreed. Zhu Zhiwu declined: “Even in my prime I was not the equal of others. Now I am old and can do nothing.” The earl said, “I failed to employ you earlier and come to you now in an emergency. That is my fault. But if Zheng perishes, it will do you no good either.” He consented. That night he was let down from the wall on a rope.'
    readings:
      - {lemma: 氾, pinyin: fán, reason: {zh: 地名, en: A place name}}
  - first: 005-528a.20
    last: 005-528a.46
    opening: 見秦伯曰
    vernacular: 他見到秦伯說：「秦、晉兩國包圍鄭國，鄭國已經知道要滅亡了。如果滅掉鄭國對您有好處，那就煩勞您動手。越過別的國家，把遠方的土地作為邊邑，您知道這很困難，何必滅掉鄭國來增加鄰國的土地？鄰國雄厚了，就是您薄弱了。如果放過鄭國，讓它做東方路上的主人，貴國使者往來，供給他們缺少的東西，對您也沒有害處。況且您曾經給晉君恩惠，他答應給您焦、瑕兩地，早上渡過黃河，晚上就築起城牆，這是您知道的。晉國哪裡有滿足的時候？已經在東邊把鄭國作為疆界，又想擴張西邊的疆界，如果不損害秦國，將從哪裡取得土地？損害秦國來使晉國得利，請您考慮。」
    english: 'He saw the Earl of Qin and said, “With Qin and Jin besieging it, Zheng knows that it will perish. If destroying Zheng would benefit you, I would venture to trouble your officers with the task. But you know how hard it is to hold a distant borderland across another state. Why destroy Zheng to enlarge your neighbor? Your neighbor’s gain is your loss. If you spare Zheng to be your host on the eastern road, supplying your envoys’ wants as they come and go, you will suffer no harm. Besides, you once did a ruler of Jin a favor. He promised you Jiao and Xia, crossed the river in the morning, and was raising walls by evening, as you know. When will Jin ever be satisfied? Having made Zheng its eastern frontier, it will want to extend its western one. Where will it get the land, if not by cutting into Qin? To cut into Qin for Jin’s benefit: I ask you to consider that.”'
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 闕, context: 不闕, pinyin: jué, reason: {zh: 損害、削減, en: To damage or diminish}}
      - {lemma: 闕, context: 之闕, pinyin: jué, reason: {zh: 損害、削減, en: To damage or diminish}}
    variants:
      - lemma: 陪
        kind: textual
        text: 倍
        witness: siku-zuo
        note:
          zh: 《四庫》本作「倍鄰」，是使鄰國的土地加倍；「陪」則是增益，意思相近。
          en: The Siku edition has 倍, “to double” the neighbor, where 陪 means to add to it.
      - lemma: 共
        kind: textual
        text: 供
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「供」，正是供給的意思，今天的課本據此注作通假。
          en: Another copy has 供, “supply,” the sense in which 共 is read here.
    famousLines:
      - {lemma: 若舍鄭以為東道主, english: If you spare Zheng to be your host on the eastern road.}
  - first: 005-528a.47
    last: 005-531a.1
    opening: 秦伯說與
    vernacular: 秦伯很高興，和鄭國人結盟，派杞子、逢孫、楊孫在鄭國戍守，就撤軍回去了。子犯請求追擊秦軍。文公說：「不行。沒有那個人的力量，我到不了今天。依靠別人的力量卻去損害他，是不仁；失去自己的盟國，是不智；用混亂代替整齊，是不武。我們還是回去吧。」也撤離了鄭國。當初，鄭國的公子蘭逃到晉國，跟隨晉侯攻打鄭國，請求不參加圍城。晉侯答應了，讓他在晉國東部等候命令。鄭國的石甲父、侯宣多把他迎回去立為太子，以此向晉國求和，晉國人答應了。
    english: The Earl of Qin was pleased. He made a covenant with Zheng, left Qizi, Pangsun and Yangsun to garrison it, and went home. Zifan asked to attack him. Duke Wen said, “No. But for that man’s strength I would not be here. To rely on a man’s strength and then harm him is not benevolent. To lose an ally is not wise. To exchange order for confusion is not martial. Let us go home.” He too departed. Earlier, Prince Lan of Zheng had fled to Jin. He accompanied the marquis against Zheng but asked to take no part in the siege. The marquis agreed and had him await orders in the east. Shi Jiafu and Hou Xuanduo of Zheng fetched him to be heir, in order to seek peace with Jin, and Jin consented.
    readings:
      - {lemma: 逢, pinyin: páng, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 知, pinyin: zhì}
      - {lemma: 與, context: 與圍, pinyin: yù}
  - first: 005-531a.2
    last: 005-533a.1
    opening: 冬王使周
    vernacular: 冬季，周王派周公閱來聘問，宴席上有菖蒲醃菜、白米糕、黑黍糕和做成虎形的鹽。他推辭說：「國君，文德足以顯揚，武功可以使人敬畏，才有物品齊備的宴席，來象徵他的德行；進獻五味，獻上精美的穀物，把鹽做成虎形，來表彰他的功業。我怎麼擔當得起？」東門襄仲將到周朝聘問，於是順便第一次到晉國聘問。
    english: 'In winter, the king sent Yue, Duke of Zhou, on a friendly mission. At his banquet there were pickled sweet flag, white and black cakes, and molded salt. He declined them: “When a state’s ruler has civil virtue enough to shine and martial power to be feared, he is given a banquet with every dish, to symbolize his virtue. The five flavors are offered, fine grains are served, and salt is shaped like a tiger, to display his achievements. How could I deserve this?” Dongmen Xiangzhong was going on a friendly mission to Zhou, and went on to make our first such mission to Jin.'
    readings:
      - {lemma: 歜, pinyin: zàn, reason: {zh: 「昌歜」，菖蒲根製的醃菜, en: 'In 昌歜: pickled calamus root'}}
