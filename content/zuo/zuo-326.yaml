section: zuo-ai
title:
  zh: 衛莊公之死
subtitle:
  zh: 哀公十七年
  en: Duke Ai, year 17 (478 BCE)
retained:
  - {segment: 012-307a.9, text: 禦, reason: 禦 and 御 are interchangeable.}
paragraphs:
  - first: 012-306a.2
    last: 012-307a.1
    opening: 十七年春
  - first: 012-307a.2
    last: 012-308a.1
    opening: 三月越子
  - first: 012-308a.2
    last: 012-310a.1
    opening: 晉趙鞅使
  - first: 012-310a.2
    last: 012-310a.30
    opening: 楚白公之
  - first: 012-310a.31
    last: 012-312a.1
    opening: 子高曰天
  - first: 012-312a.2
    last: 012-314a.1
    opening: 衛侯夢于
  - first: 012-314a.2
    last: 012-314a.27
    opening: 十一月衛
  - first: 012-314a.28
    last: 012-315a.1
    opening: 初公自城
  - first: 012-315a.2
    last: 012-316a.1
    opening: 公會齊侯
  - first: 012-316a.2
    last: 012-317a.1
    opening: 宋皇瑗之
