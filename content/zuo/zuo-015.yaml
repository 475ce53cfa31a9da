section: zuo-huan
title:
  zh: 臧哀伯諫納郜鼎
subtitle:
  zh: 桓公二年
  en: Duke Huan, year 2 (710 BCE)
paragraphs:
  - first: 002-14a.2
    last: 002-22a.3
    opening: 二年春王
    kind: annals
  - first: 002-24a.2
    last: 002-28a.1
    opening: 二年春宋
  - first: 002-28a.2
    last: 002-28a.34
    opening: 夏四月取
  - first: 002-28a.35
    last: 002-30a.1
    opening: 夫德儉而
  - first: 002-30a.2
    last: 002-37a.1
    opening: 秋七月杞
  - first: 002-37a.2
    last: 002-40a.1
    opening: 初晉穆侯
  - first: 002-40a.2
    last: 002-42a.1
    opening: 師服曰吾
