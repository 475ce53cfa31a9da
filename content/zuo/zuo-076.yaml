section: zuo-xi
title:
  zh: 管仲論招攜以禮
subtitle:
  zh: 僖公七年
  en: Duke Xi, year 7 (653 BCE)
retained:
  - {segment: 005-119a.9, text: 君, reason: 'Edition difference, not a copying error: a witness lacks 君.'}
  - {segment: 005-119a.9, text: 君若去之以為成, reason: 'Edition difference, not a copying error: a witness adds 君.'}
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
