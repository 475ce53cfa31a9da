section: zuo-xi
title: {zh: 子魚諫用人於社, en: Ziyu Protests a Human Sacrifice}
subtitle: {zh: 僖公十九年, en: 'Duke Xi, year 19 (641 BCE)'}
aliases: [用鄫子, 梁亡, 祭祀以為人, Zi Yu Jian Yong Ren Yu She]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋襄公想威服東夷，竟把鄫國國君殺了祭神。子魚斥責說，祭祀本是為了人，用人作祭品，哪個神會享用？這是先秦反對人祭最有力的一段話。篇末的「梁亡」，經文不寫誰滅了它，傳文說它是被自己的工程和謊言拖垮的。
  en: 'To overawe the eastern peoples, Duke Xiang of Song has a ruler killed as a sacrifice. Ziyu objects that sacrifices exist for people’s sake, in early China’s strongest protest against the practice. The Annals then says just “Liang perished,” naming no conqueror: its ruler ruined it with building works and false alarms.'
anthology: 梁國的國君愛興土木，城築了一座又一座，築好卻沒人去住。百姓累得受不了，他就嚇唬大家，說某某敵人快打來了。後來他要在宮殿四周挖壕溝，又說秦國就要來偷襲。這一回百姓真信了，嚇得一哄而散，秦國不費力氣便占了這座空城。史官只寫「梁亡」兩個字，因為它是自己亡的。
corrections:
  - {segment: 005-302a.10, old: 民、神, new: 民，神, reason: Enumeration comma used after a topic.}
  - {segment: 005-306a.10, old: 至」。, new: 至。」, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 005-292a.2
    last: 005-298a.2
    opening: 十有九年
    kind: annals
    vernacular: 十九年春季，周曆三月，宋國人捉住滕子嬰齊。夏季六月，宋公、曹國人、邾國人在曹國南部結盟。鄫子趕到邾國參加盟會。己酉日，邾國人捉住鄫子，殺了他來祭祀。秋季，宋國人包圍曹國。衛國人攻打邢國。冬季，魯國會同陳國人、蔡國人、楚國人、鄭國人在齊國結盟。梁國滅亡。
    english: In the nineteenth year, in spring, in the king’s third month, the men of Song seized Yingqi, Viscount of Teng. In summer, in the sixth month, the Duke of Song and men of Cao and Zhu made a covenant in the south of Cao. The Viscount of Zeng joined the covenant in Zhu. On the day jiyou, the men of Zhu seized him and used him as a victim. In autumn, the men of Song besieged Cao. The men of Wey attacked Xing. In winter, we met men of Chen, Cai, Chu and Zheng and made a covenant in Qi. Liang perished.
    variants:
      - lemma: 宋公
        kind: textual
        text: 宋人
        witness: gongyang
        note:
          zh: 《公羊》經文作「宋人」，不稱宋襄公的爵位。
          en: The Gongyang’s Annals says “the men of Song,” withholding Duke Xiang’s title.
      - lemma: 鄫
        context: 南鄫
        kind: textual
        text: 繒
        witness: guliang
        note:
          zh: 《穀梁》把這位被殺來祭神的國君寫作「繒子」，是同一國名的異寫。
          en: The Guliang writes the sacrificed ruler’s state as 繒, another form of the same name.
  - first: 005-300a.2
    last: 005-302a.1
    opening: 十九年春
    vernacular: 十九年春季，秦國就在新里築城，移民居住。宋國人捉住滕宣公。
    english: In the nineteenth year, in spring, Qin went on to wall Xinli and settle it. The men of Song seized Duke Xuan of Teng.
  - first: 005-302a.2
    last: 005-303a.1
    opening: 夏宋公使
    vernacular: 夏季，宋公讓邾文公在次睢的社壇殺鄫子來祭祀，想藉此使東夷歸附。司馬子魚說：「古時候六畜不互相用作祭品，小的祭祀不用大的牲畜，何況敢用人呢？祭祀是為了人。百姓是神的主人。用人作祭品，哪個神會來享用？齊桓公保存了三個將亡的國家來使諸侯歸附，義士還說他德薄，現在一次盟會就殘害兩國的國君，又把人獻給邪惡昏亂的鬼神，想靠這個求得霸業，不是太難了嗎？能得善終就算幸運了。」
    english: In summer, the Duke of Song had Duke Wen of Zhu sacrifice the Viscount of Zeng at the altar of Cisui, hoping to win over the Eastern Yi. The marshal Ziyu said, “In ancient times the six domestic animals were not sacrificed to their own kind, and large victims were not used for small occasions. How then dare one use a man? Sacrifices are for people’s sake. The people are the spirits’ hosts. If a man is the victim, who will enjoy the offering? Duke Huan of Qi preserved three perishing states to win the lords, and men of principle still called his virtue thin. Now at a single meeting you have abused the rulers of two states and offered one to a foul and benighted demon. Will it not be hard to become overlord this way? You will be lucky to die a natural death.”
    readings:
      - {lemma: 屬, context: 屬東, pinyin: zhǔ}
      - {lemma: 為, context: 為用, pinyin: wèi}
      - {lemma: 為, context: 為人, pinyin: wèi}
      - {lemma: 屬, context: 屬諸, pinyin: zhǔ}
  - first: 005-303a.2
    last: 005-304a.1
    opening: 秋衛人伐
    vernacular: 秋季，衛國人攻打邢國，以報復菟圃那一仗。這時衛國大旱，為祭祀山川而占卜，不吉利。甯莊子說：「從前周朝鬧饑荒，戰勝殷朝後就獲得豐收。現在邢國正無道，諸侯沒有領袖，上天或許是想讓衛國討伐邢國吧？」衛侯聽從了。軍隊一出動就下了雨。
    english: In autumn, the men of Wey attacked Xing to avenge the campaign at Tupu. There was then a great drought in Wey. They divined about sacrificing to the mountains and rivers, and it was inauspicious. Ning Zhuangzi said, “Long ago Zhou had a famine, conquered Yin, and had a rich harvest. Now Xing is lawless and the lords have no overlord. Perhaps Heaven wants Wey to punish Xing?” His advice was followed. The army set out, and it rained.
    readings:
      - {lemma: 菟, pinyin: tú, reason: {zh: 地名, en: A place name}}
  - first: 005-304a.2
    last: 005-305a.1
    opening: 宋人圍曹
    vernacular: 宋國人包圍曹國，是討伐它不肯順服。子魚對宋公說：「文王聽說崇國德行敗壞而去討伐，打了三十天，崇國不投降。文王退兵，修明教化，再去討伐，就在原來的營壘前，崇國投降了。《詩》說：『給妻子作出榜樣，推及兄弟，進而治理家族和國家。』現在您的德行恐怕還有欠缺，卻去攻打別人，能把它怎麼樣？何不姑且回去反省自己的德行呢！沒有欠缺了再行動。」
    english: The men of Song besieged Cao to punish its refusal to submit. Ziyu told the duke, “King Wen heard that Chong’s conduct was disorderly and attacked it. After thirty days it had not surrendered. He withdrew, improved his teachings and attacked again, and it surrendered before his old ramparts. The Songs say, ‘He was a model to his wife, extended this to his brothers, and so governed house and state.’ Is there not still something lacking in your virtue? What can you achieve by attacking others? Why not first examine your own virtue at home, and move when nothing is lacking?”
    readings:
      - {lemma: 降, context: 降退, pinyin: xiáng}
      - {lemma: 降, context: 降詩, pinyin: xiáng}
  - first: 005-305a.2
    last: 005-307a.1
    opening: 陳穆公請
    vernacular: 陳穆公請求在諸侯之間重修友好，以表示不忘齊桓公的恩德。冬季，在齊國結盟，是重修桓公時的友好。梁國滅亡，經文不寫滅它的是誰，因為是它自取滅亡。當初，梁伯喜好土木工程，屢次築城卻沒有人居住。百姓疲憊得不能忍受，他就說：「某某敵人要來了。」又在宮室周圍挖壕溝，說：「秦國要來襲擊我們。」百姓害怕而潰散，秦國便奪取了梁國。
    english: 'Duke Mu of Chen proposed renewing friendship among the lords, so that Duke Huan of Qi’s virtue should not be forgotten. In winter, the covenant in Qi renewed the friendship he had made. “Liang perished”: no agent is recorded, because it brought this on itself. The Earl of Liang had been fond of earthworks and kept building walled towns that no one lived in. When the people were exhausted beyond bearing, he would say, “Such-and-such raiders are coming.” Then he had a moat dug around his palace, saying, “Qin is going to surprise us.” The people took fright and scattered, and Qin took Liang.'
    readings:
      - {lemma: 好, context: 好也, pinyin: hào}
      - {lemma: 好, context: 好土, pinyin: hào}
      - {lemma: 亟, pinyin: qì}
      - {lemma: 罷, pinyin: pí}
