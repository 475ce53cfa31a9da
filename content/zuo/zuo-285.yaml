section: zuo-zhao
title:
  zh: 季孫會荀躒于適歷
subtitle:
  zh: 昭公三十一年
  en: Duke Zhao, year 31 (511 BCE)
corrections:
  - {segment: 010-722a.14, old: 不為不義, new: 不為義, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-721a.1, old: －－, new: '', reason: Redundant dash after a punctuation mark.}
paragraphs:
  - first: 010-708a.2
    last: 010-714a.3
    opening: 三十有一
    kind: annals
  - first: 010-716a.2
    last: 010-717a.1
    opening: 三十一年
  - first: 010-717a.2
    last: 010-718a.1
    opening: 晉侯將以
  - first: 010-718a.2
    last: 010-719a.1
    opening: 夏四月季
  - first: 010-719a.2
    last: 010-721a.1
    opening: 薛伯穀卒
  - first: 010-721a.2
    last: 010-722a.22
    opening: 冬邾黑肱
  - first: 010-722a.23
    last: 010-723a.1
    opening: 邾庶其莒
  - first: 010-723a.2
    last: 010-724a.1
    opening: 十二月辛
