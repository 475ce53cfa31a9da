section: zuo-yin
title: {zh: 周鄭交質, en: Zhou and Zheng Exchange Hostages}
subtitle: {zh: 隱公三年, en: 'Duke Yin, year 3 (720 BCE)'}
aliases: [宋穆公屬殤公, 信不由中, Zhou Zheng Jiao Zhi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 周平王想把權力分給虢公，鄭莊公不滿，天子與諸侯竟互換兒子作人質，最後仍然翻臉。君子的評論指出誠信須發自內心，文中稱周、鄭為「二國」，也透露王室的衰落。後半寫宋穆公把君位還給姪兒，正可對照。
  en: The king and his own minister, the Earl of Zheng, exchange sons as hostages and still fall out. The gentleman argues that pledges are useless without sincerity; his phrase “two states” reveals how far Zhou has sunk. By contrast, the dying Duke Mu of Song keeps faith and returns the throne to his nephew.
anthology: 鄭莊公在周朝掌權，聽說平王有意重用虢公，便去質問。平王連忙否認，還把兒子送到鄭國，換來鄭國的公子作抵押。平王一死，周人照樣要把政權交給虢公，鄭國就派兵割走王畿的麥子，秋天又割走穀子。君子感嘆：心裡沒有誠意，人質有什麼用？真有誠意，溪邊的野菜也能拿來敬神。
corrections:
  - {segment: 001-62a.3, old: 卒。, new: 卒，, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 001-62a.4, old: －－聲, new: 聲, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 001-67a.8, old: 『『殷, new: 『殷, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-53a.2
    last: 001-59a.3
    opening: 三年春王
    kind: annals
    vernacular: 三年春季，周曆二月己巳日，發生日食。三月庚戌日，周天子駕崩。夏季四月辛卯日，君氏去世。秋季，武氏的兒子來魯國求取助喪的財物。八月庚辰日，宋公和去世。冬季十二月，齊侯、鄭伯在石門結盟。癸未日，安葬宋穆公。
    english: In the third year, in spring, in the king’s second month, on the day jisi, there was an eclipse of the sun. In the third month, on the day gengxu, the Heavenly King passed away. In summer, in the fourth month, on the day xinmao, the ruler’s lady died. In autumn, a son of the Wu family came to seek funeral contributions. In the eighth month, on the day gengchen, He, Duke of Song, died. In winter, in the twelfth month, the Marquis of Qi and the Earl of Zheng made a covenant at Shimen. On the day guiwei, Duke Mu of Song was buried.
    variants:
      - lemma: 食
        kind: textual
        text: 蝕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「蝕」，是後來專指日月虧缺的字。
          en: The Shiwen records 蝕, the later specialized character for an eclipse, in place of “eat.”
      - lemma: 君
        kind: textual
        text: 尹
        witness: gongyang
        note:
          zh: 《公羊》作「尹氏」，認為死者是周天子的大夫；《左傳》作「君氏」，指隱公的母親。一字之差，連男女都不同。
          en: 'The Gongyang has 尹氏, a grandee of the Zhou king. The Zuo’s 君氏 is Duke Yin’s mother: one character changes the person entirely.'
      - lemma: 穆
        kind: textual
        text: 繆
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》的經文都把宋穆公的諡號寫作「繆」，仍讀如「穆」。
          en: The Gongyang and Guliang Annals both write this duke of Song’s posthumous name 繆, still read Mu.
  - first: 001-61a.2
    last: 001-63a.1
    opening: 三年春王
    vernacular: 三年春季，周曆三月壬戌日，周平王駕崩。訃告上寫的是庚戌日，所以《春秋》照著記。夏季，君氏去世，她就是聲子。沒有向諸侯發訃告，葬後沒有回祖廟號哭，神主也沒有附祭在婆婆旁邊，所以不稱「薨」。不稱她為夫人，所以不記下葬，也不記她的姓。因為她是隱公的生母，所以稱「君氏」。
    english: 'In the third year, in spring, in the king’s third month, on the day renxu, King Ping passed away. The notice gave the day as gengxu, so that is what was recorded. In summer, the ruler’s lady died: this was Sheng Zi. No notice went to the lords, there was no wailing in the temple on returning from the grave, and her tablet was not placed beside her mother-in-law’s, so the text does not say “expired.” She was not styled consort, so neither her burial nor her clan name is recorded. For the duke’s sake she is called “the ruler’s lady.”'
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 001-63a.2
    last: 001-65a.1
    opening: 鄭武公莊
    vernacular: 鄭武公、鄭莊公先後擔任周平王的卿士。平王想把政權分給虢公。鄭伯埋怨平王。平王說：「沒有這回事。」因此周、鄭交換人質。王子狐到鄭國作人質，鄭國的公子忽到周作人質。平王死後，周人準備把政權交給虢公。四月，鄭國的祭足率軍割取了溫地的麥子。秋季，又割取了成周的穀子。周、鄭從此互相仇視。君子說：「誠信不是發自內心，交換人質也沒有用。彼此開誠體諒地行事，再用禮來約束，即使沒有人質，誰能離間他們？如果確有誠信，那麼山澗、溪流、池沼、小洲邊的野草，浮萍、白蒿、水藻一類的野菜，方筐、圓筥、有腳的錡、無腳的釜這些器具，積水和路上的流水，都可以獻給鬼神，可以進給王公，何況君子締結兩國的信約，依禮行事，又哪裡用得著人質？《國風》有《采蘩》、《采蘋》，《大雅》有《行葦》、《泂酌》，都是表彰忠信的。」
    english: 'Dukes Wu and Zhuang of Zheng served as King Ping’s ministers. The king began to share their authority with Guo. The Earl of Zheng resented it. The king said, “There is no such thing.” So Zhou and Zheng exchanged hostages: Prince Hu, the king’s son, went to Zheng, and Prince Hu of Zheng went to Zhou. When the king passed away, the men of Zhou prepared to give the government to the Duke of Guo. In the fourth month, Zhai Zu of Zheng led troops to take the wheat of Wen. In autumn, he also took the grain of Chengzhou. Zhou and Zheng became enemies. The gentleman says, “If good faith does not come from within, hostages are useless. If people act with openness and consideration and bind themselves by ritual, who could divide them, even without hostages? Given clear good faith, the plants of ravines, streams, ponds and islets, such greens as duckweed, artemisia and pondweed, such vessels as square and round baskets, tripods and pots, and the water of pools and roadside puddles may be offered to the spirits and served to kings and dukes. When gentlemen pledge faith between two states and act by ritual, then, what need have they of hostages? The Airs have ‘Gathering Artemisia’ and ‘Gathering Duckweed,’ and the Odes have ‘Wayside Reeds’ and ‘Drawing Water Afar,’ to make loyalty and good faith shine.”'
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 要, pinyin: yāo}
      - {lemma: 間, pinyin: jiàn}
    famousLines:
      - {lemma: 信不由中質無益也, english: 'If good faith does not come from within, hostages are useless.'}
  - first: 001-65a.2
    last: 001-66a.1
    opening: 武氏子來
    vernacular: 武氏的兒子來魯國求取助喪的財物，是因為周平王還沒有下葬。
    english: A son of the Wu family came to seek funeral contributions, because the king had not yet been buried.
  - first: 001-66a.2
    last: 001-68a.1
    opening: 宋穆公疾
    vernacular: 宋穆公病重，召見大司馬孔父，把殤公託付給他，說：「先君捨棄自己的兒子與夷而立了我，我不敢忘記。如果託大夫的福，我能得到善終，先君若問起與夷，我拿什麼話回答呢？請您擁戴他來主持國家。我即使死了，也沒有悔恨了。」孔父回答說：「群臣願意擁戴您的兒子馮。」穆公說：「不行。先君認為我賢德，才讓我主持國家。如果背棄恩德而不讓位，就是敗壞了先君的舉拔，怎能說是賢德？發揚先君的美德，能不盡力嗎？您可不要廢棄先君的功業！」於是讓公子馮出國住到鄭國。八月庚辰日，宋穆公去世，殤公即位。君子說：「宋宣公可以說是知人了。他立了穆公，自己的兒子最終享有君位，這是因為遺命合乎道義吧！《商頌》說：『殷王承受天命都合於道義，所以承當了種種福祿。』說的就是這種情形吧！」
    english: Duke Mu of Song fell ill. He summoned the grand marshal Kongfu and entrusted the future Duke Shang to him, saying, “The late ruler passed over Yuyi and established me, and I dare not forget it. If by your blessing I die with my head on my shoulders, and the late ruler asks about Yuyi, how shall I answer? Please support him as master of the altars of soil and grain. Then, though I die, I shall have no regret.” He replied, “Your officials wish to support Ping.” The duke said, “No. The late ruler thought me worthy and put me in charge of the altars. To spurn his kindness and refuse to yield would undo his choice. How could that be called worthy? Must I not strive to make his fine virtue shine? Do not undo his achievement!” He sent Prince Ping away to live in Zheng. In the eighth month, on the day gengchen, Duke Mu of Song died and Duke Shang acceded. The gentleman says, “Duke Xuan of Song may be said to have understood men. He established Duke Mu, and his own son enjoyed the result, for his charge was founded on rightness. The Hymns of Shang say, ‘Yin received the mandate, all as was fitting, and bore a hundred blessings.’ Surely this is what is meant!”
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 馮, context: 馮也, pinyin: píng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 馮, context: 馮出, pinyin: píng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 夫, context: 夫商, pinyin: fú}
    variants:
      - lemma: 馮
        context: 馮也
        kind: textual
        text: 憑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「憑」，可知公子馮的名字讀如「憑」，不讀姓氏的音。
          en: Another copy has 憑, showing that the prince’s name is read Ping, unlike the surname Feng.
  - first: 001-68a.2
    last: 001-69a.1
    opening: 冬齊鄭盟
    vernacular: 冬季，齊國和鄭國在石門結盟，是重申盧地的盟約。庚戌日，鄭伯的車翻倒在濟水裡。
    english: In winter, Qi and Zheng made a covenant at Shimen to renew the covenant of Lu. On the day gengxu, the Earl of Zheng’s carriage overturned in the Ji River.
    readings:
      - {lemma: 濟, pinyin: jǐ}
