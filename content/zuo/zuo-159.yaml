section: zuo-cheng
title: {zh: 伯宗問梁山崩, en: Bozong and the Carter of Jiang}
subtitle: {zh: 成公五年, en: 'Duke Cheng, year 5 (586 BCE)'}
aliases: [梁山崩, 山有朽壤而崩, 趙嬰放齊, 蟲牢之盟, Bo Zong Wen Liang Shan Beng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 梁山崩塌，晉侯急召伯宗商議。伯宗在路上遇見一個趕重車的人，對方說山崩不過是土壤朽壞，國君照例減膳祭告就是了。見識出自無名的車夫，是本篇的趣味所在。同年趙嬰被兩位兄長放逐，他臨行的警告三年後果然應驗。
  en: Summoned to advise on a landslide, Bozong meets a carter who tells him that mountains fall because their soil is rotten, and lists the few rites a ruler can perform. The statesman passes the advice on. Earlier in the year Zhao Ying is banished by his brothers, with a warning that will come true.
anthology: 梁山崩了，伯宗坐著驛車趕往國都，半路被一輛載重的車擋住。車夫說：等我讓路，還不如你抄小道快。伯宗見他說話不俗，問起都城的事。車夫說：山上的土朽了自然會崩，有什麼辦法？國君減膳、撤樂、祭告一番也就是了，就算伯宗來了又能怎樣？伯宗想帶他去見國君，他不肯。伯宗便把這番話照樣稟告了上去。
corrections:
  - {segment: 008-114a.15, old: 之, new: 之，, reason: Conventional punctuation; the second 之 is a verb.}
paragraphs:
  - first: 008-105a.2
    last: 008-111a.10
    opening: 五年春王
    kind: annals
    vernacular: 五年春天，周曆正月，杞叔姬被休回魯國。仲孫蔑前往宋國。夏天，叔孫僑如在穀地會見晉國的荀首。梁山崩塌。秋天，發大水。冬十一月己酉日，周天王去世。十二月己丑日，成公會合晉侯、齊侯、宋公、衛侯、鄭伯、曹伯、邾子、杞伯，在蟲牢共同結盟。
    english: In the fifth year, in spring, in the king’s first month, Shu Ji of Qǐ came home. Zhongsun Mie went to Song. In summer Shusun Qiaoru met Xun Shou of Jin at Gu. Mount Liang collapsed. In autumn there was a great flood. In winter, in the eleventh month, on the day jiyou, the Heavenly King passed away. In the twelfth month, on the day jichou, the duke met the Marquis of Jin, the Marquis of Qi, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Zhu and the Earl of Qǐ, and they made a covenant together at Chonglao.
    variants:
      - lemma: 首
        kind: textual
        text: 秀
        witness: gongyang
        note:
          zh: 《公羊》經文把晉國的荀首寫作「荀秀」。
          en: The Gongyang’s Annals calls Xun Shou of Jin Xun Xiu.
  - first: 008-113a.2
    last: 008-115a.1
    opening: 五年春原
    vernacular: 五年春天，趙同、趙括把弟弟趙嬰放逐到齊國。趙嬰說：「有我在，所以欒氏不敢作亂。我一走，兩位兄長恐怕就有憂患了。況且人各有做得到的，也有做不到的，放過我，有什麼害處？」兩人不聽。趙嬰夢見上天的使者對自己說：「祭祀我，我就降福給你。」他派人去問士貞伯。貞伯說：「不知道。」過後卻告訴自己的人說：「神降福給仁愛的人，降禍給淫亂的人。淫亂而沒有受罰，就是福了。祭祀一下，大概能得到逃亡的機會吧？」趙嬰祭祀了，到第二天就逃亡了。
    english: In the spring of the fifth year, Zhao Tong and Zhao Kuo banished Zhao Ying to Qi. He said, “It is because I am here that the Luan family makes no trouble. Once I am gone, my two elder brothers will have cause to worry. Besides, everyone has things he can do and things he cannot. What harm is there in letting me off?” They would not listen. He dreamed that a messenger of Heaven told him, “Sacrifice to me and I will bless you.” He sent to ask Shi Zhenbo about it, who said, “I do not know.” But afterward Zhenbo told his own people, “The spirits bless the benevolent and bring disaster on the licentious. To be licentious and go unpunished is a blessing. If he sacrifices, perhaps he will get away into exile.” He sacrificed, and the next day he went into exile.
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 女, pinyin: rǔ}
  - first: 008-115a.2
    last: 008-117a.1
    opening: 孟獻子如
    vernacular: 孟獻子前往宋國，是回報華元的聘問。夏天，晉國的荀首到齊國迎娶，所以叔孫僑如在穀地給他送去食物。
    english: Meng Xianzi went to Song to return Hua Yuan’s visit. In summer Xun Shou of Jin went to Qi to fetch a bride, and so Shusun Qiaoru brought him provisions at Gu.
  - first: 008-117a.2
    last: 008-118a.1
    opening: 梁山崩晉
    vernacular: 梁山崩塌，晉侯用驛車召見伯宗。伯宗叫一輛載重的車讓路，說：「避開驛車！」趕重車的人說：「等我讓開，不如走捷徑來得快。」伯宗問他是哪裡人。他說：「絳城人。」伯宗問起絳城的事。他說：「梁山崩了，要召伯宗去商量。」問他該怎麼辦。他說：「山有了朽壞的土壤就崩塌，又能怎麼辦？國家以山川為主，所以山崩河枯，國君就為此減膳，穿素服，乘沒有彩繪的車，撤去音樂，離開寢宮居住，由太祝陳列祭品，太史宣讀祭文，來禮敬山川。不過如此罷了。就算是伯宗，又能怎麼樣？」伯宗請他去見晉侯。他不肯。伯宗就把他的話告訴晉侯，晉侯照辦了。
    english: When Mount Liang collapsed, the Marquis of Jin summoned Bozong by post carriage. Bozong ordered a heavy wagon aside, saying, “Make way for the post!” The carter said, “A shortcut would be quicker than waiting for me.” Asked where he was from, he said, “Jiang.” Asked for the news of Jiang, he said, “Mount Liang has collapsed, and they are summoning Bozong to discuss it.” Asked what should be done, he said, “A mountain collapses when its soil is rotten. What can be done? A state depends on its mountains and rivers, so when a mountain falls or a river dries up, the ruler gives up rich meals, wears plain clothes, rides in an unadorned carriage, stops the music and lodges away from his palace. The invocator offers gifts and the scribe reads an address, to do them honor. That is all. What could even Bozong do about it?” Bozong asked to present him to the ruler, but he refused. So Bozong reported what he had said, and it was followed.
    readings:
      - {lemma: 傳, context: 傳召, pinyin: zhuàn}
      - {lemma: 召, context: 傳召, pinyin: zhào}
      - {lemma: 辟, context: 辟重, pinyin: pì}
      - {lemma: 傳, context: 傳重, pinyin: zhuàn}
      - {lemma: 召, context: 將召, pinyin: zhào}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 辟
        context: 辟重
        kind: textual
        text: 僻
        witness: jingdian-shiwen
        note:
          zh: 別本作「僻」。這句的第一個「辟」是叫人讓開，第二個是躲避，《釋文》分注兩音。
          en: Another copy has 僻. The first 辟 means to order aside and the second to get out of the way; the Shiwen gives them different readings.
  - first: 008-118a.2
    last: 008-123a.1
    opening: 許靈公愬
    vernacular: 許靈公向楚國控告鄭伯。六月，鄭悼公到楚國爭訟，沒有勝訴，楚國人逮捕了皇戌和子國。所以鄭伯回國後，派公子偃向晉國求和。秋八月，鄭伯與晉國的趙同在垂棘結盟。宋國的公子圍龜在楚國做人質後回國，華元設宴招待他。他請求擊鼓呼喊著出門，又擊鼓呼喊著進來，說：「這是演習攻打華氏。」宋公殺了他。冬天，諸侯在蟲牢共同結盟，是因為鄭國順服了。諸侯商量再次會盟，宋公派向為人以圍龜那場禍難為由推辭了。十一月己酉日，周定王去世。
    english: Duke Ling of Xu accused the Earl of Zheng before Chu. In the sixth month Duke Dao of Zheng went to Chu to plead, and lost, and Chu seized Huang Xu and Ziguo. So on his return he sent Prince Yan to ask for terms with Jin. In autumn, in the eighth month, he made a covenant with Zhao Tong of Jin at Chuiji. Prince Weigui of Song came home from being a hostage in Chu, and Hua Yuan gave him a banquet. He asked to go out with drumming and shouting and to come back in the same way, saying, “I am practicing an attack on the Hua family.” The Duke of Song put him to death. The covenant at Chonglao that winter marked the submission of Zheng. The lords planned another meeting, but the Duke of Song sent Xiang Weiren to decline on account of the trouble over Weigui. In the eleventh month, on the day jiyou, King Ding passed away.
    variants:
      - lemma: 歸
        context: 歸華
        kind: textual
        text: 還
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「而還」，與「而歸」意思相同，都說圍龜從楚國回來。
          en: 'The Sibu congkan edition has 還, a synonym: either way Weigui comes back from Chu.'
