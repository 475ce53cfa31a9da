section: zuo-zhao
title:
  zh: 子大叔論嫠不恤緯
subtitle:
  zh: 昭公二十四年
  en: Duke Zhao, year 24 (518 BCE)
corrections:
  - {segment: 010-573a.12, old: 亂十, new: 亂臣十, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 010-575a.5, old: 丌, new: 介, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-577a.1, old: 其將, new: 莫將, reason: sbck-zuo and siku-zuo agree on this reading.}
retained:
  - {segment: 010-565a.2, text: 有, reason: Regular form of the year heading in the Annals.}
  - {segment: 010-580a.3, text: 沈, reason: 沈 (to sink an offering) is an edition difference that makes the sense explicit.}
paragraphs:
  - first: 010-565a.2
    last: 010-571a.2
    opening: 二十有四
    kind: annals
  - first: 010-573a.2
    last: 010-574a.1
    opening: 二十四年
  - first: 010-574a.2
    last: 010-575a.1
    opening: 晉士彌牟
  - first: 010-575a.2
    last: 010-578a.1
    opening: 三月庚戌
  - first: 010-578a.2
    last: 010-579a.1
    opening: 鄭伯如晉
  - first: 010-579a.2
    last: 010-581a.1
    opening: 秋八月大
  - first: 010-581a.2
    last: 010-584a.1
    opening: 楚子為舟
