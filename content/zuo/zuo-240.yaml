section: zuo-zhao
title:
  zh: 晉賜公孫段州田
subtitle:
  zh: 昭公三年
  en: Duke Zhao, year 3 (539 BCE)
corrections:
  - {segment: 010-79a.17, old: 二宣子, new: 二子, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-77a.2
    last: 010-79a.1
    opening: 夏四月鄭
  - first: 010-79a.2
    last: 010-81a.1
    opening: 初州縣欒
  - first: 010-81a.2
    last: 010-83a.1
    opening: 五月叔弓
  - first: 010-83a.2
    last: 010-85a.1
    opening: 秋七月鄭
  - first: 010-85a.2
    last: 010-87a.1
    opening: 小邾穆公
  - first: 010-87a.2
    last: 010-88a.1
    opening: 齊侯田於
  - first: 010-88a.2
    last: 010-91a.1
    opening: 燕簡公多
