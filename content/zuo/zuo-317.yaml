section: zuo-ai
title:
  zh: 子貢辭吳尋盟
subtitle:
  zh: 哀公十二年
  en: Duke Ai, year 12 (483 BCE)
corrections:
  - {segment: 012-213a.1, old: 厤, new: 歷, reason: sbck-zuo has the standard form.}
retained:
  - {segment: 012-211a.16, text: 嚭, reason: The minister's name; an edition difference that leaves the sense unchanged.}
paragraphs:
  - first: 012-200a.2
    last: 012-205a.3
    opening: 十有二年
    kind: annals
  - first: 012-207a.2
    last: 012-209a.1
    opening: 十二年春
  - first: 012-209a.2
    last: 012-210a.1
    opening: 公會吳于
  - first: 012-210a.2
    last: 012-211a.1
    opening: 吳徵會于
  - first: 012-211a.2
    last: 012-211a.23
    opening: 秋衛侯會
  - first: 012-211a.24
    last: 012-212a.1
    opening: 子貢曰衛
  - first: 012-212a.2
    last: 012-213a.1
    opening: 冬十二月
  - first: 012-213a.2
    last: 012-214a.1
    opening: 宋鄭之間
