section: zuo-zhuang
title: {zh: 曹劌諫觀社, en: Cao Gui Objects to Watching the Qi Altar Festival}
subtitle: {zh: 莊公二十三年, en: 'Duke Zhuang, year 23 (671 BCE)'}
aliases: [君舉必書, Cao Gui Jian Guan She]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 莊公要去齊國看社祭的熱鬧，曹劌勸阻，說國君出行只該為了會盟、朝見和征伐，並提醒他「君舉必書」，史官的筆是給後人看的。同年晉獻公開始對付同宗的公子們，士蒍的離間之計分三年寫完，這是第一步。
  en: The duke wants to see Qi’s festival of the soil altar. Cao Gui objects that a ruler travels only for meetings, court visits and war, and reminds him that his every act is written down for posterity. In Jin, Shi Wei begins a three-year scheme to destroy the duke’s powerful cousins.
anthology: 齊國祭社神，場面盛大，魯莊公想去看。曹劌攔著說：禮是用來整頓百姓的。國君出門，或是盟會，或是朝見，或是討伐，都有正經名目，此外就不該動。何況您的一舉一動，史官都要記下來，記下的事不合法度，叫子孫看什麼？莊公還是去了。史官果然寫了一筆：夏天，國君到齊國看社祭。
corrections:
  - {segment: 003-261a.7, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 003-250a.2
    last: 003-259a.3
    opening: 二十有三
    kind: annals
    vernacular: 二十三年春季，莊公從齊國回來。祭叔來聘問。夏季，莊公到齊國觀看社祭。莊公從齊國回來。楚國人來聘問。莊公和齊侯在穀地臨時會面。蕭叔來朝見莊公。秋季，把桓公廟的柱子漆成紅色。冬季十一月，曹伯射姑去世。十二月甲寅日，莊公會見齊侯，在扈地結盟。
    english: In the twenty-third year, in spring, the duke returned from Qi. Zhai Shu came on a friendly mission. In summer, the duke went to Qi to watch the rites at the altar of soil. He returned from Qi. A man of Jing came on a friendly mission. The duke and the Marquis of Qi met informally at Gu. Xiao Shu paid court to the duke. In autumn, the pillars of Duke Huan’s temple were painted red. In winter, in the eleventh month, Yegu, Earl of Cao, died. In the twelfth month, on the day jiayin, the duke met the Marquis of Qi and made a covenant at Hu.
  - first: 003-261a.2
    last: 003-262a.1
    opening: 二十三年
    vernacular: 二十三年夏季，莊公到齊國觀看社祭，這是不合禮的。曹劌勸諫說：「不可以。禮是用來整頓百姓的。所以盟會用來訓示上下的法則，規定財物使用的限度；朝見用來端正爵位班次的道理，遵循長幼的次序；征伐用來懲罰不守這些規矩的人。諸侯要朝見天子，天子要巡視四方，以此來大規模地演習這些禮。不是這些事，國君就不出動。國君的舉動一定要記載，記載下來卻不合法度，後代子孫看什麼呢？」
    english: 'In the twenty-third year, in summer, the duke went to Qi to watch the rites at the altar of soil. This was contrary to ritual. Cao Gui remonstrated: “You must not. Ritual is for putting the people in order. Meetings teach the rules between high and low and set limits on expenditure. Court visits correct the principles of rank and follow the order of seniority. Campaigns punish those who do otherwise. The lords attend on the king, and the king makes tours of inspection, to practice these things on a grand scale. Except for these, a ruler does not stir. A ruler’s acts are always recorded. If what is recorded is unlawful, what will his heirs have to look to?”'
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 守, pinyin: shòu, reason: {zh: 通「狩」, en: 'For 狩: tour of inspection'}}
    famousLines:
      - {lemma: 君舉必書書而不法後嗣何觀, english: 'A ruler’s acts are always recorded. If what is recorded is unlawful, what will his heirs have to look to?'}
  - first: 003-262a.2
    last: 003-264a.1
    opening: 晉桓莊之
    vernacular: 晉國桓叔、莊伯的後代勢力強大，威逼公室，獻公為此憂慮。士蒍說：「除掉富子，其餘的公子就好對付了。」獻公說：「你試著去辦。」士蒍便和公子們謀劃，說富子的壞話，把他除掉了。秋季，把魯桓公廟的柱子漆成紅色。
    english: In Jin the lineages of Huan Shu and Earl Zhuang were pressing on the ruler, and Duke Xian was troubled. Shi Wei said, “Remove Fuzi, and the other princes can be dealt with.” The duke said, “Try it.” Shi Wei plotted with the princes, slandered Fuzi and had him removed. In autumn, the pillars of our Duke Huan’s temple were painted red.
    variants:
      - lemma: 偪
        kind: graphic
        text: 逼
        note:
          zh: 「偪」是「逼」的古體，指宗族勢大，威脅到國君。
          en: 偪 is an old form of 逼, “press upon,” used of kinsmen strong enough to threaten the ruler.
