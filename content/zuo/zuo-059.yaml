section: zuo-zhuang
title:
  zh: 士蒍諫伐虢
subtitle:
  zh: 莊公二十七年
  en: Duke Zhuang, year 27 (667 BCE)
retained:
  - {segment: 003-305a.3, text: 會齊侯, reason: 'Edition difference, not a copying error: a witness adds 公.'}
paragraphs:
  - first: 003-304a.2
    last: 003-310a.2
    opening: 二十有七
    kind: annals
  - first: 003-312a.2
    last: 003-316a.1
    opening: 二十七年
  - first: 003-316a.2
    last: 003-318a.1
    opening: 晉侯將伐
