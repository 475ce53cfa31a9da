section: zuo-zhao
title:
  zh: 楚靈王乾谿之難
subtitle:
  zh: 昭公十三年
  en: Duke Zhao, year 13 (529 BCE)
corrections:
  - {segment: 010-345a.98, old: 貣, new: 貳, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-338a.29, old: 袛, new: 祇, reason: Standard form of 祇 (only).}
paragraphs:
  - first: 010-323a.2
    last: 010-326a.15
    opening: 十有三年
    kind: annals
  - first: 010-327a.2
    last: 010-333a.2
    opening: 八月甲戌
    kind: annals
  - first: 010-335a.2
    last: 010-336a.1
    opening: 十三年春
  - first: 010-336a.2
    last: 010-337a.1
    opening: 楚子之為
  - first: 010-337a.2
    last: 010-337a.25
    opening: 觀起之死
  - first: 010-337a.26
    last: 010-337a.58
    opening: 蔡人聚將
  - first: 010-337a.59
    last: 010-338a.16
    opening: 蔡公使須
  - first: 010-338a.17
    last: 010-338a.41
    opening: 王曰眾怒
  - first: 010-338a.42
    last: 010-339a.27
    opening: 夏五月癸
  - first: 010-339a.28
    last: 010-341a.21
    opening: 丙辰棄疾
  - first: 010-341a.22
    last: 010-344a.1
    opening: 既復王問
  - first: 010-344a.2
    last: 010-345a.1
    opening: 初共王無
  - first: 010-345a.2
    last: 010-345a.30
    opening: 子干歸韓
  - first: 010-345a.31
    last: 010-345a.76
    opening: 無釁而動
  - first: 010-345a.77
    last: 010-345a.100
    opening: 宣子曰齊
  - first: 010-345a.101
    last: 010-346a.1
    opening: 有先大夫
