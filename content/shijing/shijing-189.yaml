section: shijing-xiao-ya-hong-yan
title:
  zh: 斯干
translationSource: corpus/shijing/shijing194.txt
corrections:
- {segment: 018-52a.5, old: 處；, new: 處，, reason: Verse punctuation.}
- {segment: 018-54a.3, old: 棘，, new: 棘。, reason: Verse punctuation.}
- {segment: 018-57a.2, old: 之：, new: 之，, reason: Verse punctuation.}
- {segment: 018-57a.3, old: 羆？, new: 羆，, reason: Verse punctuation.}
- {segment: 018-57a.5, old: 蛇？, new: 蛇，, reason: Verse punctuation.}
- {segment: 018-58a.2, old: 子：, new: 子，, reason: Verse punctuation.}
- {segment: 018-58a.3, old: 床，, new: 床。, reason: Verse punctuation.}
- {segment: 018-59a.2, old: 子：, new: 子，, reason: Verse punctuation.}
- {segment: 018-59a.3, old: 地，, new: 地。, reason: Verse punctuation.}
paragraphs:
- first: 018-51a.2
  last: 018-52a.1
  opening: 秩秩斯干
  lines:
  - {last: 018-51a.3, translation: 8-9}
  - {last: 018-51a.5, translation: 10-11}
  - {last: 018-52a.1, translation: 12-14}
- first: 018-52a.2
  last: 018-52a.6
  opening: 似續妣祖
  lines:
  - {last: 018-52a.4, translation: 19-21}
  - {last: 018-52a.6, translation: 22-23}
- first: 018-53a.2
  last: 018-54a.1
  opening: 約之閣閣
  lines:
  - {last: 018-53a.3, translation: 28-29}
  - {last: 018-54a.1, translation: 30-32}
- first: 018-54a.2
  last: 018-55a.1
  opening: 如跂斯翼
  lines:
  - {last: 018-54a.3, translation: 37-38}
  - {last: 018-55a.1, translation: 39-41}
- first: 018-55a.2
  last: 018-56a.1
  opening: 殖殖其庭
  lines:
  - {last: 018-55a.3, translation: 46-47}
  - {last: 018-56a.1, translation: 48-50}
- first: 018-56a.2
  last: 018-56a.8
  opening: 下莞上簟
  lines:
  - {last: 018-56a.3, translation: 55-56}
  - {last: 018-56a.5, translation: 57-58}
  - {last: 018-56a.8, translation: 59-61}
- first: 018-57a.2
  last: 018-58a.1
  opening: 大人占之
  lines:
  - {last: 018-57a.4, translation: 66-68}
  - {last: 018-58a.1, translation: 69-70}
- first: 018-58a.2
  last: 018-59a.1
  opening: 乃生男子
  lines:
  - {last: 018-58a.3, translation: 75-76}
  - {last: 018-58a.5, translation: 77-78}
  - {last: 018-59a.1, translation: 79-81}
- first: 018-59a.2
  last: 018-60a.1
  opening: 乃生女子
  lines:
  - {last: 018-59a.3, translation: 86-87}
  - {last: 018-59a.5, translation: 88-89}
  - {last: 018-60a.1, translation: 90-92}
