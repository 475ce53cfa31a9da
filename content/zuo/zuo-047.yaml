section: zuo-zhuang
title: {zh: 齊桓公始霸, en: Duke Huan of Qi First Becomes Overlord}
subtitle: {zh: 莊公十五年, en: 'Duke Zhuang, year 15 (679 BCE)'}
aliases: [Qi Huan Gong Shi Ba]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 諸侯連續兩年在鄄地相會，這一次沒有周王的大夫在場，齊侯列名第一，傳文鄭重寫下「齊始霸也」。春秋的霸主時代由此開始。不過同年鄭國就趁諸侯出兵的空隙偷襲宋國，可見新的秩序還遠不穩固。
  en: 'The lords meet at Juan for a second year. This time no royal officer attends and the Marquis of Qi heads the list, and the commentary declares that Qi’s overlordship has begun. Yet within months Zheng exploits the allies’ absence to raid Song: the new order is far from secure.'
anthology: 即位第七年，齊桓公再次把宋、陳、衛、鄭的國君請到鄄地。這回不必借周王的名義，大家也都來了，他的霸業就從這一天算起。做了盟主便要替盟友出力，秋天他幫宋國去打郳國。誰知春天還同席而坐的鄭國，見宋國的兵都開走了，立刻乘虛打了進去，給新盟主出了第一道難題。
paragraphs:
  - first: 003-163a.2
    last: 003-167a.2
    opening: 十有五年
    kind: annals
    vernacular: 十五年春季，齊侯、宋公、陳侯、衛侯、鄭伯在鄄地會見。夏季，夫人姜氏到齊國去。秋季，宋國人、齊國人、邾國人攻打郳國。鄭國人侵襲宋國。冬季十月。
    english: In the fifteenth year, in spring, the Marquis of Qi, the Duke of Song, the Marquises of Chen and Wey and the Earl of Zheng met at Juan. In summer, the consort Lady Jiang went to Qi. In autumn, the men of Song, Qi and Zhu attacked Ni. The men of Zheng invaded Song. Winter, the tenth month.
  - first: 003-169a.2
    last: 003-171a.1
    opening: 十五年春
    vernacular: 十五年春季，諸侯再次在鄄地會見，齊國開始稱霸。秋季，諸侯替宋國攻打郳國。鄭國人乘這個空隙侵襲宋國。
    english: In the fifteenth year, in spring, they met there again, and Qi first became overlord. In autumn, the lords attacked Ni on Song’s behalf. The men of Zheng took the opportunity to invade Song.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 間, pinyin: jiàn}
    variants:
      - lemma: 間
        kind: graphic
        text: 閒
        note:
          zh: 「間」古書多寫作「閒」，像月光透過門縫；這裡讀去聲，指鑽空子。
          en: Old books write 間 as 閒, moonlight through a gap in a gate; here it is a verb, “to exploit an opening.”
