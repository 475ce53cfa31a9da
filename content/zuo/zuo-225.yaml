section: zuo-xiang
title:
  zh: 季札觀周樂
subtitle:
  zh: 襄公二十九年
  en: Duke Xiang, year 29 (544 BCE)
corrections:
  - {segment: 009-755a.56, old: 遺風乎, new: 遺民乎, reason: 'Received reading 民, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-755a.58, old: 何其憂, new: 何憂, reason: 其 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 009-765a.12, old: 有」？, new: 有？」, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-754a.2
    last: 009-755a.7
    opening: 吳公子札
  - first: 009-755a.8
    last: 009-755a.39
    opening: 為之歌邶
  - first: 009-755a.40
    last: 009-755a.72
    opening: 為之歌秦
  - first: 009-755a.73
    last: 009-756a.1
    opening: 為之歌大
  - first: 009-756a.2
    last: 009-757a.1
    opening: 見舞象箾
  - first: 009-757a.2
    last: 009-759a.1
    opening: 其出聘也
  - first: 009-759a.2
    last: 009-762a.1
    opening: 適衛說蘧
  - first: 009-762a.2
    last: 009-764a.1
    opening: 秋九月齊
  - first: 009-764a.2
    last: 009-765a.1
    opening: 為高氏之
  - first: 009-765a.2
    last: 009-766a.1
    opening: 鄭伯有使
