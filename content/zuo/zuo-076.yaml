section: zuo-xi
title:
  zh: 管仲論招攜以禮
subtitle:
  zh: 僖公七年
  en: Duke Xi, year 7 (653 BCE)
paragraphs:
  - first: 005-106a.2
    last: 005-112a.3
    opening: 七年春齊
    kind: annals
  - first: 005-114a.2
    last: 005-115a.1
    opening: 七年春齊
  - first: 005-115a.2
    last: 005-117a.1
    opening: 夏鄭殺申
  - first: 005-117a.2
    last: 005-119a.20
    opening: 秋盟于甯
  - first: 005-119a.21
    last: 005-120a.1
    opening: 公曰諸侯
  - first: 005-120a.2
    last: 005-122a.1
    opening: 冬鄭伯使
