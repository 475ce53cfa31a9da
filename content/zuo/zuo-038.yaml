section: zuo-zhuang
title:
  zh: 鄧三甥請殺楚子
subtitle:
  zh: 莊公六年
  en: Duke Zhuang, year 6 (688 BCE)
paragraphs:
  - first: 003-54a.2
    last: 003-58a.3
    opening: 六年春王
    kind: annals
  - first: 003-60a.2
    last: 003-64a.1
    opening: 六年春王
  - first: 003-64a.2
    last: 003-65a.1
    opening: 楚文王伐
