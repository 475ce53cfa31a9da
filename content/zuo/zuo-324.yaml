section: zuo-ai
title:
  zh: 哀公誄孔子
subtitle:
  zh: 哀公十六年
  en: Duke Ai, year 16 (479 BCE)
paragraphs:
  - first: 012-287a.2
    last: 012-289a.3
    opening: 十有六年
    kind: annals
  - first: 012-291a.2
    last: 012-292a.1
    opening: 十六年春
  - first: 012-292a.2
    last: 012-293a.1
    opening: 衛侯使鄢
  - first: 012-293a.2
    last: 012-295a.1
    opening: 夏四月己
  - first: 012-295a.2
    last: 012-296a.1
    opening: 六月衛侯
