section: zuo-wen
title:
  zh: 士會歸晉
subtitle:
  zh: 文公十三年
  en: Duke Wen, year 13 (614 BCE)
corrections:
  - {segment: 006-259a.18, old: 人、, new: 人，, reason: Enumeration comma used after a topic.}
  - {segment: 006-265a.1, old: 公荅拜, new: 公答拜, reason: Rare graphic form of 答.}
paragraphs:
  - first: 006-247a.2
    last: 006-255a.3
    opening: 十有三年
    kind: annals
  - first: 006-257a.2
    last: 006-258a.1
    opening: 十三年春
  - first: 006-258a.2
    last: 006-259a.8
    opening: 晉人患秦
  - first: 006-259a.9
    last: 006-260a.1
    opening: 履士會之
  - first: 006-260a.2
    last: 006-262a.1
    opening: 邾文公卜
  - first: 006-262a.2
    last: 006-265a.1
    opening: 秋七月大
