section: zuo-zhuang
title:
  zh: 陳公子完奔齊
subtitle:
  zh: 莊公二十二年
  en: Duke Zhuang, year 22 (672 BCE)
paragraphs:
  - first: 003-236a.2
    last: 003-241a.3
    opening: 二十有二
    kind: annals
  - first: 003-243a.2
    last: 003-245a.9
    opening: 二十二年
  - first: 003-245a.10
    last: 003-247a.20
    opening: 君子曰酒
  - first: 003-247a.21
    last: 003-249a.1
    opening: 光遠而自
