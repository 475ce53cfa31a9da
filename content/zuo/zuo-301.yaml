section: zuo-ding
title:
  zh: 范氏中行氏之亂
subtitle:
  zh: 定公十三年
  en: Duke Ding, year 13 (497 BCE)
corrections:
  - {segment: 011-229a.2, old: 晉趙, new: 秋，晉趙, reason: Omitted season; sbck-zuo has it.}
retained:
  - {segment: 011-234a.3, text: 郹, reason: sbck-zuo also has 郹.}
paragraphs:
  - first: 011-225a.2
    last: 011-232a.2
    opening: 十有三年
    kind: annals
  - first: 011-234a.2
    last: 011-237a.1
    opening: 十三年春
  - first: 011-237a.2
    last: 011-237a.24
    opening: 晉趙鞅謂
  - first: 011-237a.25
    last: 011-237a.45
    opening: 夏六月上
  - first: 011-237a.46
    last: 011-238a.20
    opening: 秋七月范
  - first: 011-238a.21
    last: 011-241a.1
    opening: 冬十一月
  - first: 011-241a.2
    last: 011-242a.1
    opening: 初衛公叔
