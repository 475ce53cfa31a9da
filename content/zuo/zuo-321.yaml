section: zuo-ai
title:
  zh: 宋桓魋之亂
subtitle:
  zh: 哀公十四年
  en: Duke Ai, year 14 (481 BCE)
corrections:
  - {segment: 012-263a.79, old: 衹, new: 祇, reason: Standard form of 祇 (only).}
  - {segment: 012-263a.41, old: 「, new: '', reason: Unbalanced quotation mark.}
paragraphs:
  - first: 012-263a.2
    last: 012-263a.27
    opening: 宋桓魋之
  - first: 012-263a.28
    last: 012-263a.55
    opening: 左師每食
  - first: 012-263a.56
    last: 012-263a.80
    opening: 司馬曰君
  - first: 012-263a.81
    last: 012-264a.1
    opening: 六月使左
  - first: 012-264a.2
    last: 012-265a.1
    opening: 司馬牛致
  - first: 012-265a.2
    last: 012-266a.1
    opening: 甲午齊陳
  - first: 012-266a.2
    last: 012-267a.1
    opening: 初孟孺子
