section: zuo-xuan
title:
  zh: 魏顆結草之報
subtitle:
  zh: 宣公十五年
  en: Duke Xuan, year 15 (594 BCE)
paragraphs:
  - first: 007-294a.2
    last: 007-294a.10
    opening: 潞子嬰兒
  - first: 007-294a.11
    last: 007-295a.1
    opening: 伯宗曰必
  - first: 007-295a.2
    last: 007-296a.1
    opening: 王孫蘇與
  - first: 007-296a.2
    last: 007-298a.1
    opening: 秋七月秦
  - first: 007-298a.2
    last: 007-299a.1
    opening: 晉侯賞桓
  - first: 007-299a.2
    last: 007-302a.1
    opening: 晉侯使趙
