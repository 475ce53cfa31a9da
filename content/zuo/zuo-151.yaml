section: zuo-xuan
title:
  zh: 公孫歸父奔齊
subtitle:
  zh: 宣公十八年
  en: Duke Xuan, year 18 (591 BCE)
retained:
  - {segment: 007-342a.4, text: 內, reason: 'Edition difference, not a copying error: a witness lacks 內.'}
paragraphs:
  - first: 007-331a.2
    last: 007-338a.4
    opening: 十有八年
    kind: annals
  - first: 007-340a.2
    last: 007-344a.1
    opening: 十八年春
  - first: 007-344a.2
    last: 007-345a.12
    opening: 公孫歸父
