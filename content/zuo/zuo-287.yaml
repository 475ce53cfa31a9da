section: zuo-ding
title:
  zh: 諸侯城成周
subtitle:
  zh: 定公元年
  en: Duke Ding, year 1 (509 BCE)
paragraphs:
  - first: 011-2a.2
    last: 011-9a.3
    opening: 元年春王
    kind: annals
  - first: 011-11a.2
    last: 011-12a.8
    opening: 元年春王
  - first: 011-12a.9
    last: 011-12a.41
    opening: 薛宰曰宋
  - first: 011-12a.42
    last: 011-14a.1
    opening: 仲幾曰縱
  - first: 011-14a.2
    last: 011-14a.18
    opening: 夏叔孫成
  - first: 011-14a.19
    last: 011-15a.1
    opening: 叔孫使告
  - first: 011-15a.2
    last: 011-16a.1
    opening: 六月癸亥
  - first: 011-16a.2
    last: 011-19a.1
    opening: 秋七月癸
