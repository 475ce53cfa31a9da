section: zuo-xuan
title:
  zh: 郤克受辱于齊
subtitle:
  zh: 宣公十七年
  en: Duke Xuan, year 17 (592 BCE)
paragraphs:
  - first: 007-315a.2
    last: 007-322a.3
    opening: 十有七年
    kind: annals
  - first: 007-324a.2
    last: 007-326a.4
    opening: 十七年春
  - first: 007-326a.5
    last: 007-328a.1
    opening: 夏會于斷
  - first: 007-328a.2
    last: 007-329a.1
    opening: 范武子將
  - first: 007-329a.2
    last: 007-330a.1
    opening: 冬公弟叔
