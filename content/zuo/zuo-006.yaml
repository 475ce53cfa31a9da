section: zuo-yin
title:
  zh: 臧僖伯諫觀魚
subtitle:
  zh: 隱公五年
  en: Duke Yin, year 5 (718 BCE)
corrections:
  - {segment: 001-96a.2, old: 鄭圍, new: 鄭，圍, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 001-98a.32, old: 獸，其肉, new: 獸之肉, reason: 'Received reading 之, as in sbck-zuo and siku-zuo.'}
  - {segment: 001-105a.23, old: 『『師, new: 『師, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-89a.2
    last: 001-96a.2
    opening: 五年春公
    kind: annals
  - first: 001-98a.2
    last: 001-98a.22
    opening: 五年春公
  - first: 001-98a.23
    last: 001-99a.1
    opening: 三年而治
  - first: 001-99a.2
    last: 001-101a.1
    opening: 曲沃莊伯
  - first: 001-101a.2
    last: 001-104a.1
    opening: 四月鄭人
  - first: 001-104a.2
    last: 001-105a.1
    opening: 九月考仲
  - first: 001-105a.2
    last: 001-106a.1
    opening: 宋人取邾
  - first: 001-106a.2
    last: 001-108a.1
    opening: 冬十二月
