section: zuo-zhuang
title:
  zh: 驪姬謀出群公子
subtitle:
  zh: 莊公二十八年
  en: Duke Zhuang, year 28 (666 BCE)
corrections:
  - {segment: 003-326a.16, old: 關五, new: 關嬖五, reason: 嬖 is omitted; restored from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 003-319a.2
    last: 003-323a.3
    opening: 二十有八
    kind: annals
  - first: 003-325a.2
    last: 003-326a.1
    opening: 二十八年
  - first: 003-326a.2
    last: 003-326a.34
    opening: 晉獻公娶
  - first: 003-326a.35
    last: 003-327a.1
    opening: 使俱曰狄
  - first: 003-327a.2
    last: 003-329a.1
    opening: 楚令尹子
  - first: 003-329a.2
    last: 003-331a.1
    opening: 冬饑臧孫
