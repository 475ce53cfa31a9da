section: zuo-huan
title:
  zh: 鄭大子忽辭婚
subtitle:
  zh: 桓公六年
  en: Duke Huan, year 6 (706 BCE)
corrections:
  - {segment: 002-106a.11, old: 『『自, new: 『自, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 002-104a.2
    last: 002-107a.1
    opening: 北戎伐齊
  - first: 002-107a.2
    last: 002-108a.1
    opening: 秋大閱簡
  - first: 002-108a.2
    last: 002-110a.1
    opening: 九月丁卯
  - first: 002-110a.2
    last: 002-111a.1
    opening: 冬紀侯來
