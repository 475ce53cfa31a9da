section: zuo-cheng
title:
  zh: 楚師陽橋之役
subtitle:
  zh: 成公二年
  en: Duke Cheng, year 2 (589 BCE)
corrections:
  - {segment: 008-55a.32, old: 齊、, new: 齊，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-49a.2
    last: 008-50a.1
    opening: 宣公使求
  - first: 008-50a.2
    last: 008-52a.1
    opening: 冬楚師侵
  - first: 008-52a.2
    last: 008-55a.1
    opening: 君子曰位
  - first: 008-55a.2
    last: 008-55a.37
    opening: 晉侯使鞏
  - first: 008-55a.38
    last: 008-56a.1
    opening: 士莊伯不
