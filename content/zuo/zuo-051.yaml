section: zuo-zhuang
title:
  zh: 鬻拳兵諫
subtitle:
  zh: 莊公十九年
  en: Duke Zhuang, year 19 (675 BCE)
paragraphs:
  - first: 003-206a.2
    last: 003-210a.5
    opening: 十有九年
    kind: annals
  - first: 003-212a.2
    last: 003-215a.1
    opening: 十九年春
  - first: 003-215a.2
    last: 003-216a.1
    opening: 初王姚嬖
