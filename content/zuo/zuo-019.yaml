section: zuo-huan
title: {zh: 季梁諫追楚師, en: Ji Liang Warns Against Pursuing Chu}
subtitle: {zh: 桓公六年, en: 'Duke Huan, year 6 (706 BCE)'}
aliases: [民為神主, Ji Liang Jian Zhui Chu Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚國故意擺出疲弱的軍容，引誘隨國來追。隨侯自恃祭品豐盛，必得神佑；季梁卻說「夫民，神之主也」，並把三句祭祀祝辭全都解釋成百姓的生計。這是春秋民本思想的名篇，也是楚國第一次在書中大舉出場。
  en: Chu displays a feeble army to lure Sui into pursuit. The Marquis of Sui trusts in his rich sacrifices, but Ji Liang answers that the people are the spirits’ hosts, and reinterprets three prayers as reports on their welfare. It is a classic early statement that government rests on the people.
anthology: 楚軍故意裝得又老又弱，隨國的少師看了，回去便請求追擊。季梁說這是圈套。隨侯不服氣：我的祭品又肥又多，神怎會不保佑我？季梁答道：百姓才是神的主人。牲畜肥，是因為百姓有餘力；穀物多，是因為沒耽誤農時。如今人心離散，您一個人祭得再好又有何用？隨侯從此整頓內政，楚國也不敢來犯。
corrections:
  - {segment: 002-102a.35, old: 『『博, new: 『博, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 002-102a.41, old: 『『絜, new: 『絜, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 002-102a.45, old: 『『嘉, new: 『嘉, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 002-92a.2
    last: 002-97a.3
    opening: 六年春正
    kind: annals
    vernacular: 六年春季正月，州公來了。夏季四月，桓公在成地會見紀侯。秋季八月壬午日，舉行大閱兵。蔡國人殺了陳佗。九月丁卯日，子同出生。冬季，紀侯來朝見。
    english: In the sixth year, in spring, in the first month, that man came. In summer, in the fourth month, the duke met the Marquis of Ji at Cheng. In autumn, in the eighth month, on the day renwu, there was a great military review. The men of Cai killed Tuo of Chen. In the ninth month, on the day dingmao, the duke’s son Tong was born. In winter, the Marquis of Ji came on a court visit.
    variants:
      - lemma: 成
        kind: textual
        text: 郕
        witness: guliang
        note:
          zh: 《穀梁》的會見地點作「郕」；《左傳》的「成」是魯國的城邑。
          en: The Guliang writes the meeting place as 郕; the Zuo’s 成 is a town in Lu.
  - first: 002-99a.2
    last: 002-100a.1
    opening: 六年春自
    vernacular: 六年春季，淳于公從曹國來朝見。《春秋》寫作「寔來」，是因為他不再回自己的國家了。
    english: In the sixth year, in spring, the Duke of Chunyu came from Cao on a court visit. The record says simply “that man came,” because he never returned to his state.
  - first: 002-100a.2
    last: 002-101a.20
    opening: 楚武王侵
    vernacular: 楚武王侵犯隨國，派薳章去求和，把軍隊駐紮在瑕地等候。隨國人派少師主持和談。鬭伯比對楚王說：「我們在漢水以東不能得志，是自己造成的。我們擴充三軍，披甲執兵，用武力威逼他們，他們就害怕而聯合起來對付我們，所以難以離間。漢水以東的國家，隨國最大，隨國自大起來，一定拋棄小國。小國離心，對楚國有利。少師為人驕傲，請把軍隊裝得疲弱，好讓他自大。」熊率且比說：「有季梁在，這有什麼用？」
    english: King Wu of Chu invaded Sui, sent Wei Zhang to seek peace, and camped at Xia to await the result. Sui sent its junior preceptor to conduct the talks. Dou Bobi said to the Viscount of Chu, “If we have not had our way east of the Han, it is our own doing. We expand our three armies, put on armor and weapons, and confront them with force, so they take fright and unite against us and are hard to divide. Sui is the largest state east of the Han. If Sui grows conceited, it will abandon the small states, and their estrangement will profit Chu. The junior preceptor is arrogant. Let us make our army look feeble to puff him up.” Xiong Lüjubi said, “With Ji Liang there, what good will it do?”
    readings:
      - {lemma: 被, pinyin: pī}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 張, context: 張必, pinyin: zhàng}
      - {lemma: 率, pinyin: lǜ, reason: {zh: 人名, en: A personal name}}
      - {lemma: 且, pinyin: jū, reason: {zh: 人名, en: A personal name}}
  - first: 002-101a.21
    last: 002-102a.28
    opening: 鬭伯比曰
    vernacular: 鬭伯比說：「這是為以後打算，少師很得國君的寵信。」楚王便故意弄亂軍容，然後接待少師。少師回去，請求追擊楚軍。隨侯準備答應。季梁勸阻說：「上天正在幫助楚國，楚軍顯得疲弱，恐怕是引誘我們。您何必著急？我聽說小國能夠抵擋大國，是因為小國有道而大國淫亂。所謂道，就是忠於百姓而取信於神。在上的人想著為百姓謀利，這是忠；祝史的禱辭誠實，這是信。現在百姓挨餓而國君放縱私欲，祝史虛報功德來祭祀，我不知道這怎麼行得通。」隨侯說：「我祭祀的牲畜毛色純正又肥壯，黍稷豐盛齊備，怎麼不能取信於神？」
    english: 'Dou Bobi said, “It is a plan for later. The junior preceptor has his ruler’s ear.” The king put his army in disarray and received him. On returning, the junior preceptor asked to pursue the Chu army, and the Marquis of Sui was about to agree. Ji Liang stopped him: “Heaven is now favoring Chu. Its feebleness is surely a lure. Why hurry? I have heard that a small state can match a great one when the small follows the Way and the great is dissolute. The Way means loyalty to the people and good faith toward the spirits. When those above think of benefiting the people, that is loyalty; when invocators and scribes speak truthfully, that is good faith. Now the people starve while their ruler indulges himself, and invocators and scribes make false claims at the sacrifices. I do not see how this can succeed.” The marquis said, “My victims are unblemished and fat, and my grain offerings full and complete. How am I not in good faith?”'
  - first: 002-102a.29
    last: 002-103a.1
    opening: 對曰夫民
    vernacular: 季梁回答說：「百姓是神的主人，因此聖王先使百姓安居樂業，然後才致力於祭神。所以進獻犧牲時禱告說『牲畜又大又肥』，是說百姓的財力普遍充足，是說他們的牲畜肥大繁殖，是說牲畜不生疥癬，是說各種肥壯的牲畜樣樣都有；進獻黍稷時禱告說『穀物潔淨豐盛』，是說春夏秋三季農事不受妨害，百姓和睦而年成豐收；進獻甜酒時禱告說『酒又好又清又美』，是說上上下下都有美德而沒有邪心。所謂祭品芳香，是說沒有讒言和邪惡。所以致力於三季的農事，修明五倫的教化，親近自己的九族，以此來虔誠祭祀，於是百姓和睦而神靈降福，所以一有行動就能成功。現在百姓各懷異心，鬼神沒有了主人；您即使獨自豐盛，又哪裡會有福呢！您姑且修明政事，親近兄弟國家，或許可以免於禍難。」隨侯害怕了，修明政事，楚國不敢來攻打。
    english: He replied, “The people are the spirits’ hosts. So the sage kings first made the people prosper and only then devoted their efforts to the spirits. When they offered a victim and announced, ‘Large and fat,’ they meant that the people’s strength was everywhere preserved, that their livestock were big and multiplying, that they were free of mange, and that fat animals of every kind were at hand. When they offered grain and announced, ‘Clean millet, heaped full,’ they meant that the three farming seasons had been undisturbed, the people were in harmony and the harvest rich. When they offered wine and announced, ‘Fine, clear, delicious wine,’ they meant that high and low all had fine virtue and no rebellious hearts. What is called fragrance is the absence of slander and wickedness. So they attended to the three seasons, cultivated the five teachings and drew close to the nine degrees of kin, and thus made their pure sacrifices. Then the people were in harmony and the spirits sent blessings, and whatever they undertook succeeded. Now the people each go their own way and the spirits lack hosts. Though you alone offer abundance, what blessing can there be? For now, improve your government and befriend your brother states, and you may escape disaster.” The marquis took fright and improved his government, and Chu did not dare attack.
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 畜, pinyin: chù}
      - {lemma: 蠡, pinyin: luǒ, reason: {zh: 通「瘰」, en: 'For 瘰: mange'}}
      - {lemma: 盛, context: 盛以, pinyin: chéng}
      - {lemma: 盛, context: 盛謂, pinyin: chéng}
    variants:
      - lemma: 瘯
        kind: textual
        text: 蔟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「蔟」，不加病字頭；「瘯蠡」指牲畜的皮膚病。
          en: Another copy in the Shiwen writes 蔟, without the sickness radical, in this term for a skin disease of livestock.
      - lemma: 蠡
        kind: textual
        text: 瘰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》作「瘰」，是牲畜的皮膚病，可見「蠡」在這裡是借字。
          en: The Shiwen cites the Shuowen’s 瘰, a skin condition of livestock, showing that 蠡 is a loan here.
      - lemma: 絜
        kind: textual
        text: 潔
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「潔」，是表示潔淨的後起字。
          en: The Sibu Congkan edition has 潔, the later character for “clean.”
    famousLines:
      - {lemma: 夫民神之主也是以聖王先成民而後致力於神, english: The people are the spirits’ hosts. So the sage kings first made the people prosper and only then devoted their efforts to the spirits.}
  - first: 002-103a.2
    last: 002-104a.1
    opening: 夏會于成
    vernacular: 夏季，在成地會見，是紀侯前來商量如何應付齊國的威脅。
    english: 'In summer, there was a meeting at Cheng: the ruler of Ji came to consult about the threat from Qi.'
    readings:
      - {lemma: 難, pinyin: nàn}
