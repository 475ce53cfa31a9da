section: zuo-wen
title:
  zh: 楚商臣弒成王
subtitle:
  zh: 文公元年
  en: Duke Wen, year 1 (626 BCE)
paragraphs:
  - first: 006-2a.2
    last: 006-12a.2
    opening: 元年春王
    kind: annals
  - first: 006-14a.2
    last: 006-18a.1
    opening: 元年春王
  - first: 006-18a.2
    last: 006-20a.1
    opening: 晉文公之
  - first: 006-20a.2
    last: 006-21a.1
    opening: 秋晉侯疆
  - first: 006-21a.2
    last: 006-22a.1
    opening: 初楚子將
  - first: 006-22a.2
    last: 006-24a.1
    opening: 冬十月以
  - first: 006-24a.2
    last: 006-25a.1
    opening: 穆伯如齊
  - first: 006-25a.2
    last: 006-26a.1
    opening: 殽之役晉
