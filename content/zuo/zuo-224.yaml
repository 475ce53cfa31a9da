section: zuo-xiang
title:
  zh: 季武子取卞
subtitle:
  zh: 襄公二十九年
  en: Duke Xiang, year 29 (544 BCE)
paragraphs:
  - first: 009-727a.2
    last: 009-737a.3
    opening: 二十有九
    kind: annals
  - first: 009-739a.2
    last: 009-742a.1
    opening: 二十九年
  - first: 009-742a.2
    last: 009-743a.1
    opening: 夏四月葬
  - first: 009-743a.2
    last: 009-746a.1
    opening: 公還及方
  - first: 009-746a.2
    last: 009-747a.1
    opening: 葬靈王鄭
  - first: 009-747a.2
    last: 009-748a.1
    opening: 吳人伐楚
  - first: 009-748a.2
    last: 009-749a.1
    opening: 鄭子展卒
  - first: 009-749a.2
    last: 009-750a.1
    opening: 晉平公杞
  - first: 009-750a.2
    last: 009-751a.1
    opening: 高子容與
  - first: 009-751a.2
    last: 009-752a.1
    opening: 范獻子來
  - first: 009-752a.2
    last: 009-753a.1
    opening: 晉侯使司
  - first: 009-753a.2
    last: 009-754a.1
    opening: 杞文公來
