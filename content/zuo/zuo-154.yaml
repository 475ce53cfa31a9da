section: zuo-cheng
title:
  zh: 齊晉鞌之戰
subtitle:
  zh: 成公二年
  en: Duke Cheng, year 2 (589 BCE)
corrections:
  - {segment: 008-39a.3, old: 輿。, new: 輿，, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 008-37a.4, text: 旦, reason: 'Edition difference, not a copying error: a witness has 且 for 旦.'}
paragraphs:
  - first: 008-33a.2
    last: 008-35a.2
    opening: 孫桓子還
  - first: 008-35a.3
    last: 008-36a.1
    opening: 六月壬申
  - first: 008-36a.2
    last: 008-36a.29
    opening: 癸酉師陳
  - first: 008-36a.30
    last: 008-37a.19
    opening: 張侯曰師
  - first: 008-37a.20
    last: 008-37a.50
    opening: 從左右皆
  - first: 008-37a.51
    last: 008-38a.16
    opening: 丑父使公
  - first: 008-38a.17
    last: 008-40a.12
    opening: 辟女子女
  - first: 008-40a.13
    last: 008-40a.41
    opening: 對曰蕭同
  - first: 008-40a.42
    last: 008-40a.75
    opening: 四王之王
  - first: 008-40a.76
    last: 008-43a.1
    opening: 魯衛諫曰
