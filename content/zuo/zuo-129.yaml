section: zuo-xuan
title:
  zh: 華元敗于大棘
subtitle:
  zh: 宣公二年
  en: Duke Xuan, year 2 (607 BCE)
corrections:
  - {segment: 007-34a.9, old: 戎、, new: 戎，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 007-35a.3, text: 焉, reason: 'Edition difference, not a copying error: a witness lacks 焉.'}
paragraphs:
  - first: 007-27a.2
    last: 007-31a.3
    opening: 二年春王
    kind: annals
  - first: 007-33a.2
    last: 007-35a.9
    opening: 二年春鄭
  - first: 007-35a.10
    last: 007-38a.1
    opening: 與入鄭師
  - first: 007-38a.2
    last: 007-40a.1
    opening: 秦師伐晉
