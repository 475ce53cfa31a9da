section: zuo-xuan
title:
  zh: 申舟過宋不假道
subtitle:
  zh: 宣公十四年
  en: Duke Xuan, year 14 (595 BCE)
paragraphs:
  - first: 007-266a.2
    last: 007-271a.3
    opening: 十有四年
    kind: annals
  - first: 007-273a.2
    last: 007-274a.1
    opening: 十四年春
  - first: 007-274a.2
    last: 007-275a.1
    opening: 夏晉侯伐
  - first: 007-275a.2
    last: 007-276a.1
    opening: 楚子使申
  - first: 007-276a.2
    last: 007-277a.1
    opening: 冬公孫歸
  - first: 007-277a.2
    last: 007-278a.1
    opening: 孟獻子言
