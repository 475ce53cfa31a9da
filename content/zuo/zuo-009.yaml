section: zuo-yin
title:
  zh: 眾仲論賜姓命氏
subtitle:
  zh: 隱公八年
  en: Duke Yin, year 8 (715 BCE)
paragraphs:
  - first: 001-140a.2
    last: 001-148a.3
    opening: 八年春宋
    kind: annals
  - first: 001-150a.2
    last: 001-154a.1
    opening: 八年春齊
  - first: 001-154a.2
    last: 001-158a.1
    opening: 齊人卒平
  - first: 001-158a.2
    last: 001-159a.1
    opening: 無駭卒羽
