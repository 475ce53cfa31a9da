section: zuo-xi
title:
  zh: 宮之奇諫假道
subtitle:
  zh: 僖公五年
  en: Duke Xi, year 5 (655 BCE)
corrections:
  - {segment: 005-91a.5, old: 虢、, new: 虢，, reason: Enumeration comma used after a topic.}
  - {segment: 005-91a.20, old: 晉、, new: 晉，, reason: Enumeration comma used after a topic.}
  - {segment: 005-91a.39, old: 罪？, new: 罪，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 005-91a.40, old: 戮？, new: 戮，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 005-91a.2
    last: 005-91a.44
    opening: 晉侯復假
  - first: 005-91a.45
    last: 005-92a.1
    opening: 公曰吾享
  - first: 005-92a.2
    last: 005-93a.1
    opening: 八月甲午
  - first: 005-93a.2
    last: 005-95a.1
    opening: 冬十二月
