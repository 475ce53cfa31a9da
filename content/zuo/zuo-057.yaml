section: zuo-zhuang
title:
  zh: 日食鼓用牲于社
subtitle:
  zh: 莊公二十五年
  en: Duke Zhuang, year 25 (669 BCE)
corrections:
  - {segment: 003-283a.2, old: 未，, new: 未, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 003-281a.2
    last: 003-286a.3
    opening: 二十有五
    kind: annals
  - first: 003-288a.2
    last: 003-293a.1
    opening: 二十五年
