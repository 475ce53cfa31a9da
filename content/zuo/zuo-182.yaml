section: zuo-xiang
title:
  zh: 楚殺令尹子辛
subtitle:
  zh: 襄公五年
  en: Duke Xiang, year 5 (568 BCE)
paragraphs:
  - first: 009-89a.2
    last: 009-95a.14
    opening: 五年春公
    kind: annals
  - first: 009-96a.2
    last: 009-101a.3
    opening: 公至自會
    kind: annals
  - first: 009-103a.2
    last: 009-108a.1
    opening: 五年春公
  - first: 009-108a.2
    last: 009-111a.1
    opening: 秋大雩旱
  - first: 009-111a.2
    last: 009-113a.1
    opening: 九月丙午
  - first: 009-113a.2
    last: 009-115a.1
    opening: 楚子囊為
  - first: 009-115a.2
    last: 009-116a.1
    opening: 季文子卒
