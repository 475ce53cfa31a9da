section: zuo-xiang
title:
  zh: 穆叔不拜肆夏
subtitle:
  zh: 襄公四年
  en: Duke Xiang, year 4 (569 BCE)
retained:
  - {segment: 009-77a.17, text: 使, reason: 'Edition difference, not a copying error: a witness lacks 使.'}
paragraphs:
  - first: 009-65a.2
    last: 009-71a.2
    opening: 四年春王
    kind: annals
  - first: 009-73a.2
    last: 009-74a.1
    opening: 四年春楚
  - first: 009-74a.2
    last: 009-76a.1
    opening: 三月陳成
  - first: 009-76a.2
    last: 009-78a.1
    opening: 穆叔如晉
  - first: 009-78a.2
    last: 009-82a.1
    opening: 秋定姒薨
  - first: 009-82a.2
    last: 009-84a.1
    opening: 冬公如晉
