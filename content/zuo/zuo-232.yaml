section: zuo-xiang
title:
  zh: 子產論尹何為邑
subtitle:
  zh: 襄公三十一年
  en: Duke Xiang, year 31 (542 BCE)
corrections:
  - {segment: 009-830a.51, old: 我、, new: 我，, reason: Enumeration comma used after a topic.}
  - {segment: 009-830a.55, old: 邑、所, new: 邑，所, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-830a.2
    last: 009-830a.44
    opening: 子皮欲使
  - first: 009-830a.45
    last: 009-831a.1
    opening: 子皮曰善
