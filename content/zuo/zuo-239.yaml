section: zuo-zhao
title:
  zh: 晏嬰叔向論季世
subtitle:
  zh: 昭公三年
  en: Duke Zhao, year 3 (539 BCE)
corrections:
  - {segment: 010-76a.11, old: 曰：, new: '', reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-76a.10, old: 之，, new: 之。, reason: Punctuation follows the corrected wording.}
  - {segment: 010-76a.12, old: 「諺, new: 「且諺, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-62a.2
    last: 010-68a.2
    opening: 三年春王
    kind: annals
  - first: 010-70a.2
    last: 010-70a.34
    opening: 三年春王
  - first: 010-70a.35
    last: 010-71a.1
    opening: 張趯曰善
  - first: 010-71a.2
    last: 010-72a.1
    opening: 丁未滕子
  - first: 010-72a.2
    last: 010-72a.24
    opening: 齊侯使晏
  - first: 010-72a.25
    last: 010-73a.1
    opening: 韓宣子使
  - first: 010-73a.2
    last: 010-73a.41
    opening: 既成昏晏
  - first: 010-73a.42
    last: 010-74a.1
    opening: 叔向曰然
  - first: 010-74a.2
    last: 010-75a.1
    opening: 初景公欲
  - first: 010-75a.2
    last: 010-77a.1
    opening: 君子曰仁
