section: zuo-yin
title:
  zh: 鄭莊公以王命討宋
subtitle:
  zh: 隱公十年
  en: Duke Yin, year 10 (713 BCE)
paragraphs:
  - first: 001-176a.2
    last: 001-180a.4
    opening: 十年春王
    kind: annals
  - first: 001-182a.2
    last: 001-184a.1
    opening: 十年春王
  - first: 001-184a.2
    last: 001-186a.1
    opening: 六月戊申
  - first: 001-186a.2
    last: 001-191a.1
    opening: 蔡人衛人
