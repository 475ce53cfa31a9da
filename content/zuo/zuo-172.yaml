section: zuo-cheng
title:
  zh: 叔孫僑如之亂
subtitle:
  zh: 成公十六年
  en: Duke Cheng, year 16 (575 BCE)
paragraphs:
  - first: 008-370a.2
    last: 008-371a.1
    opening: 秋會于沙
  - first: 008-371a.2
    last: 008-372a.1
    opening: 曹人請于
  - first: 008-372a.2
    last: 008-373a.1
    opening: 七月公會
  - first: 008-373a.2
    last: 008-375a.1
    opening: 諸侯遷于
  - first: 008-375a.2
    last: 008-375a.20
    opening: 宣伯使告
  - first: 008-375a.21
    last: 008-375a.56
    opening: 九月晉人
  - first: 008-375a.57
    last: 008-376a.1
    opening: 范文子謂
  - first: 008-376a.2
    last: 008-378a.1
    opening: 冬十月出
  - first: 008-378a.2
    last: 008-379a.1
    opening: 晉侯使郤
