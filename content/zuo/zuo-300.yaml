section: zuo-ding
title:
  zh: 仲由墮三都
subtitle:
  zh: 定公十二年
  en: Duke Ding, year 12 (498 BCE)
paragraphs:
  - first: 011-208a.2
    last: 011-218a.2
    opening: 十有二年
    kind: annals
  - first: 011-220a.2
    last: 011-221a.1
    opening: 十二年夏
  - first: 011-221a.2
    last: 011-224a.1
    opening: 仲由為季
