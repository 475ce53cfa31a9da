section: zuo-zhao
title:
  zh: 南蒯以費叛
subtitle:
  zh: 昭公十二年
  en: Duke Zhao, year 12 (530 BCE)
corrections:
  - {segment: 010-316a.13, old: ䷁, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-316a.13, old: ䷇, new: '', reason: Hexagram symbol; the name precedes it.}
paragraphs:
  - first: 010-292a.2
    last: 010-301a.2
    opening: 十有二年
    kind: annals
  - first: 010-303a.2
    last: 010-304a.1
    opening: 十二年春
  - first: 010-304a.2
    last: 010-305a.1
    opening: 三月鄭簡
  - first: 010-305a.2
    last: 010-306a.1
    opening: 夏宋華定
  - first: 010-306a.2
    last: 010-308a.10
    opening: 齊侯衛侯
  - first: 010-308a.11
    last: 010-309a.1
    opening: 中之齊侯
  - first: 010-309a.2
    last: 010-313a.1
    opening: 楚子謂成
  - first: 010-313a.2
    last: 010-314a.1
    opening: 甘簡公無
  - first: 010-314a.2
    last: 010-315a.11
    opening: 季平子立
  - first: 010-315a.12
    last: 010-315a.28
    opening: 昭子曰叔
  - first: 010-315a.29
    last: 010-316a.19
    opening: 南蒯懼不
  - first: 010-316a.20
    last: 010-317a.1
    opening: 惠伯曰吾
  - first: 010-317a.2
    last: 010-319a.1
    opening: 將適費飲
