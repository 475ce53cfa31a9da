section: zuo-xiang
title:
  zh: 祁奚請免叔向
subtitle:
  zh: 襄公二十一年
  en: Duke Xiang, year 21 (552 BCE)
paragraphs:
  - first: 009-488a.2
    last: 009-488a.35
    opening: 欒桓子娶
  - first: 009-488a.36
    last: 009-490a.10
    opening: 秋欒盈出
  - first: 009-490a.11
    last: 009-491a.5
    opening: 室老聞之
  - first: 009-491a.6
    last: 009-492a.1
    opening: 於是祁奚
  - first: 009-492a.2
    last: 009-493a.1
    opening: 初叔向之
  - first: 009-493a.2
    last: 009-494a.1
    opening: 欒盈過於
  - first: 009-494a.2
    last: 009-497a.1
    opening: 冬曹武公
  - first: 009-497a.2
    last: 009-499a.1
    opening: 知起中行
