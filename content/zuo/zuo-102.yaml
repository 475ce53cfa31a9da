section: zuo-xi
title: {zh: 介葛盧聞牛鳴, en: Gelu of Jie Understands the Lowing of a Cow}
subtitle: {zh: 僖公二十九年, en: 'Duke Xi, year 29 (631 BCE)'}
aliases: [翟泉之盟, Jie Ge Lu Wen Niu Ming]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 東夷小國介國的君主一年來了兩次，傳文記下他的一樁奇事：聽得懂牛叫。《左傳》愛記這類異聞，後人因此說它「富豔」而「失之誣」。另一條則講名分：各國的卿與魯君同盟，不合規矩，所以經文只稱他們為「人」。
  en: 'The ruler of a small eastern people visits twice, and the commentary records his odd gift: he understands cattle. Such marvels led a later critic to call the Zuo rich and vivid but credulous. Another note concerns rank: ministers had no business meeting Lu’s ruler as equals, so the Annals leaves them nameless.'
anthology: 介國的國君葛盧春天來魯國，碰巧僖公出門在外，冬天他就又來了一趟，受到加倍的款待。有一天，他聽見一頭母牛在叫，便對魯國人說：這頭牛生過三頭小牛，毛色都很純，全被拿去祭祀了，牠叫的就是這件事。魯國人半信半疑，找養牛的一問，果然一點也不差。
paragraphs:
  - first: 005-504a.2
    last: 005-508a.3
    opening: 二十有九
    kind: annals
    vernacular: 二十九年春季，介國的葛盧前來。僖公圍許歸來。夏季六月，魯國會見周王的使者、晉國人、宋國人、齊國人、陳國人、蔡國人、秦國人，在翟泉結盟。秋季，下大冰雹。冬季，介國的葛盧前來。
    english: In the twenty-ninth year, in spring, Gelu of Jie came. The duke returned from besieging Xu. In summer, in the sixth month, we met a man of the king’s and men of Jin, Song, Qi, Chen, Cai and Qin and made a covenant at Diquan. In autumn, there was a great fall of hail. In winter, Gelu of Jie came.
    variants:
      - lemma: 六月會
        kind: textual
        text: 六月公會
        witness: gongyang
        note:
          zh: 《公羊》多一「公」字，明說僖公親自與會；《左傳》經文不寫，杜預認為是隱諱國君與別國的卿結盟。
          en: The Gongyang adds “the duke.” Du Yu thought that the Zuo’s Annals omits him to conceal his covenanting with mere ministers.
      - lemma: 翟
        kind: textual
        text: 狄
        witness: gongyang
        note:
          zh: 《公羊》作「狄泉」，「翟」「狄」同音通用，地在洛陽。
          en: The Gongyang writes this spring at Luoyang with 狄, interchangeable with 翟.
  - first: 005-510a.2
    last: 005-515a.1
    opening: 二十九年
    vernacular: 二十九年春季，介葛盧來朝見，住在昌衍山上。僖公正在參加盟會，魯國送給他草料和糧食，這是合禮的。夏季，僖公會見王子虎、晉國的狐偃、宋國的公孫固、齊國的國歸父、陳國的轅濤塗、秦國的小子憖，在翟泉結盟，重申踐土的盟約，並且商量攻打鄭國。經文不寫這些卿的名字，是責備他們。按照禮制，卿不能會見公、侯，會見伯、子、男是可以的。秋季，下大冰雹，造成了災害。冬季，介葛盧前來，因為上次沒有見到僖公，所以再來朝見。魯國以禮相待，加設宴會，贈送禮物。介葛盧聽到牛叫，說：「這頭牛生了三頭毛色純正的小牛，都用來祭祀了。牠的叫聲是這樣說的。」一問，果然如此。
    english: In the twenty-ninth year, in spring, Gelu of Jie came on a court visit and lodged above Changyan. The duke was away at a meeting, and he was sent fodder and grain. This accorded with ritual. In summer, the duke met Prince Hu, Hu Yan of Jin, Gongsun Gu of Song, Guo Guifu of Qi, Yuan Taotu of Chen and Xiaozi Yin of Qin and made a covenant at Diquan, renewing that of Jiantu and planning an attack on Zheng. The ministers are not named, to blame them. By ritual, ministers do not meet dukes or marquises, though they may meet earls, viscounts and barons. In autumn, there was a great fall of hail, which caused a disaster. In winter, Gelu of Jie came to court again, since he had not seen the duke. He was treated with courtesy and given an extra banquet and gifts. Hearing a cow low, he said, “She has borne three pure-colored calves, and all have been sacrificed. That is what her voice says.” On inquiry, it proved true.
    readings:
      - {lemma: 好, pinyin: hào}
