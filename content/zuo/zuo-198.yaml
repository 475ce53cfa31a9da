section: zuo-xiang
title:
  zh: 師曠論衛人出君
subtitle:
  zh: 襄公十四年
  en: Duke Xiang, year 14 (559 BCE)
corrections:
  - {segment: 009-330a.18, old: 君、, new: 君，, reason: Enumeration comma used after a topic.}
  - {segment: 009-336a.14, old: 忠、, new: 忠，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-330a.2
    last: 009-330a.31
    opening: 師曠侍於
  - first: 009-330a.32
    last: 009-331a.1
    opening: 是故天子
  - first: 009-331a.2
    last: 009-332a.1
    opening: 秋楚子為
  - first: 009-332a.2
    last: 009-333a.1
    opening: 王使劉定
  - first: 009-333a.2
    last: 009-336a.1
    opening: 晉侯問衛
  - first: 009-336a.2
    last: 009-337a.1
    opening: 楚子囊還
