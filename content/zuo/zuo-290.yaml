section: zuo-ding
title:
  zh: 祝佗爭先蔡
subtitle:
  zh: 定公四年
  en: Duke Ding, year 4 (506 BCE)
corrections:
  - {segment: 011-56a.21, old: 祗, new: 祇, reason: Standard form of 祇 (only).}
retained:
  - {segment: 011-59a.20, text: 蕃, reason: 蕃 and 藩 are interchangeable.}
paragraphs:
  - first: 011-41a.2
    last: 011-44a.3
    opening: 四年春王
    kind: annals
  - first: 011-45a.2
    last: 011-54a.7
    opening: 杞伯成卒
    kind: annals
  - first: 011-56a.2
    last: 011-58a.1
    opening: 四年春三
  - first: 011-58a.2
    last: 011-59a.8
    opening: 將會衛子
  - first: 011-59a.9
    last: 011-59a.35
    opening: 萇弘曰信
  - first: 011-59a.36
    last: 011-59a.59
    opening: 分之土田
  - first: 011-59a.60
    last: 011-59a.89
    opening: 命以唐誥
  - first: 011-59a.90
    last: 011-60a.1
    opening: 曹文之昭
  - first: 011-60a.2
    last: 011-61a.1
    opening: 反自召陵
