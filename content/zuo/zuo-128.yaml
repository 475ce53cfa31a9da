section: zuo-xuan
title:
  zh: 趙穿侵崇
subtitle:
  zh: 宣公元年
  en: Duke Xuan, year 1 (608 BCE)
corrections:
  - {segment: 007-18a.3, old: 衛。, new: 衛，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 007-2a.2
    last: 007-13a.3
    opening: 元年春王
    kind: annals
  - first: 007-15a.2
    last: 007-22a.1
    opening: 元年春王
  - first: 007-22a.2
    last: 007-24a.1
    opening: 宋人之弒
  - first: 007-24a.2
    last: 007-26a.1
    opening: 晉欲求成
