section: zuo-xiang
title:
  zh: 鄭伯有之亂
subtitle:
  zh: 襄公三十年
  en: Duke Xiang, year 30 (543 BCE)
corrections:
  - {segment: 009-788a.10, old: 有汏侈, new: 有汰侈, reason: 'Received reading 汰, as in siku-zuo.'}
  - {segment: 009-789a.29, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
  - {segment: 009-790a.11, old: 上, new: 上盟，, reason: 盟 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 009-795a.6, old: 人、, new: 人，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-787a.2
    last: 009-787a.15
    opening: 鄭伯有耆
  - first: 009-787a.16
    last: 009-788a.19
    opening: 庚子子晳
  - first: 009-788a.20
    last: 009-789a.8
    opening: 辛丑子產
  - first: 009-789a.9
    last: 009-790a.6
    opening: 癸丑晨自
  - first: 009-790a.7
    last: 009-792a.14
    opening: 八月甲子
  - first: 009-792a.15
    last: 009-795a.1
    opening: 及其亡也
  - first: 009-795a.2
    last: 009-796a.1
    opening: 楚公子圍
  - first: 009-796a.2
    last: 009-798a.1
    opening: 為宋災故
