section: zuo-huan
title:
  zh: 桓公狩于郎
subtitle:
  zh: 桓公四年
  en: Duke Huan, year 4 (708 BCE)
paragraphs:
  - first: 002-63a.2
    last: 002-64a.3
    opening: 四年春正
    kind: annals
  - first: 002-66a.2
    last: 002-70a.1
    opening: 四年春正
