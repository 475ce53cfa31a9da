section: zuo-zhao
title:
  zh: 子產論天道遠
subtitle:
  zh: 昭公十八年
  en: Duke Zhao, year 18 (524 BCE)
corrections:
  - {segment: 010-449a.20, old: 𢵧, new: 撊, reason: Standard form inside the BMP.}
paragraphs:
  - first: 010-434a.2
    last: 010-438a.3
    opening: 十有八年
    kind: annals
  - first: 010-440a.2
    last: 010-442a.1
    opening: 十八年春
  - first: 010-442a.2
    last: 010-444a.10
    opening: 夏五月火
  - first: 010-444a.11
    last: 010-445a.14
    opening: 子產曰雖
  - first: 010-445a.15
    last: 010-446a.1
    opening: 司馬司寇
  - first: 010-446a.2
    last: 010-447a.1
    opening: 六月鄅人
  - first: 010-447a.2
    last: 010-448a.1
    opening: 秋葬曹平
  - first: 010-448a.2
    last: 010-449a.11
    opening: 七月鄭子
  - first: 010-449a.12
    last: 010-450a.1
    opening: 既晉之邊
  - first: 010-450a.2
    last: 010-451a.1
    opening: 楚左尹王
