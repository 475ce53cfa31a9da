section: zuo-zhao
title:
  zh: 楚靈王會諸侯于申
subtitle:
  zh: 昭公四年
  en: Duke Zhao, year 4 (538 BCE)
corrections:
  - {segment: 010-104a.7, old: 吾所未, new: 吾未, reason: siku-zuo lacks 所.}
  - {segment: 010-107a.27, old: －－, new: '', reason: Redundant dash after a punctuation mark.}
paragraphs:
  - first: 010-103a.2
    last: 010-103a.31
    opening: 夏諸侯如
  - first: 010-103a.32
    last: 010-106a.2
    opening: 王使問禮
  - first: 010-106a.3
    last: 010-107a.1
    opening: 椒舉曰夫
  - first: 010-107a.2
    last: 010-107a.28
    opening: 秋七月楚
  - first: 010-108a.1
    last: 010-111a.1
    opening: 王使速殺
  - first: 010-111a.2
    last: 010-112a.1
    opening: 九月取鄫
  - first: 010-112a.2
    last: 010-113a.1
    opening: 鄭子產作
  - first: 010-113a.2
    last: 010-114a.1
    opening: 冬吳伐楚
