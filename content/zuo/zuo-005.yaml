section: zuo-yin
title:
  zh: 石碏大義滅親
subtitle:
  zh: 隱公四年
  en: Duke Yin, year 4 (719 BCE)
corrections:
  - {segment: 001-86a.6, old: 『『大, new: 『大, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-72a.2
    last: 001-78a.3
    opening: 四年春王
    kind: annals
  - first: 001-80a.2
    last: 001-82a.1
    opening: 四年春衛
  - first: 001-82a.2
    last: 001-84a.1
    opening: 宋殤公之
  - first: 001-84a.2
    last: 001-85a.1
    opening: 秋諸侯復
  - first: 001-85a.2
    last: 001-87a.1
    opening: 州吁未能
  - first: 001-87a.2
    last: 001-88a.1
    opening: 衛人逆公
