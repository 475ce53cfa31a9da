section: zuo-xi
title:
  zh: 隨以漢東諸侯叛楚
subtitle:
  zh: 僖公二十年
  en: Duke Xi, year 20 (640 BCE)
paragraphs:
  - first: 005-308a.2
    last: 005-313a.3
    opening: 二十年春
    kind: annals
  - first: 005-315a.2
    last: 005-318a.1
    opening: 二十年春
  - first: 005-318a.2
    last: 005-320a.1
    opening: 隨以漢東
  - first: 005-320a.2
    last: 005-321a.1
    opening: 宋襄公欲
