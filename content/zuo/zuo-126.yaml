section: zuo-wen
title:
  zh: 襄仲殺嫡立庶
subtitle:
  zh: 文公十八年
  en: Duke Wen, year 18 (609 BCE)
paragraphs:
  - first: 006-365a.2
    last: 006-373a.2
    opening: 十有八年
    kind: annals
  - first: 006-375a.2
    last: 006-376a.1
    opening: 十八年春
  - first: 006-376a.2
    last: 006-378a.1
    opening: 齊懿公之
  - first: 006-378a.2
    last: 006-381a.1
    opening: 六月葬文
  - first: 006-381a.2
    last: 006-383a.1
    opening: 冬十月仲
  - first: 006-383a.2
    last: 006-384a.1
    opening: 夫人姜氏
