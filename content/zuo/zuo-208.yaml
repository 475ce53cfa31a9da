section: zuo-xiang
title:
  zh: 楚殺令尹子南
subtitle:
  zh: 襄公二十二年
  en: Duke Xiang, year 22 (551 BCE)
corrections:
  - {segment: 009-517a.14, old: 卿、, new: 卿，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-517a.3, text: 如, reason: 'Edition difference, not a copying error: a witness has 歸 for 如.'}
paragraphs:
  - first: 009-514a.2
    last: 009-515a.1
    opening: 楚觀起有
  - first: 009-515a.2
    last: 009-516a.6
    opening: 子南之臣
  - first: 009-516a.7
    last: 009-517a.1
    opening: 他日朝與
  - first: 009-517a.2
    last: 009-518a.1
    opening: 十二月鄭
