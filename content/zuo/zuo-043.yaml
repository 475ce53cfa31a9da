section: zuo-zhuang
title:
  zh: 臧文仲論罪己
subtitle:
  zh: 莊公十一年
  en: Duke Zhuang, year 11 (683 BCE)
corrections:
  - {segment: 003-126a.4, old: 「敗, new: 敗, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 003-127a.1, old: 「王, new: 王, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 003-120a.2
    last: 003-123a.3
    opening: 十有一年
    kind: annals
  - first: 003-125a.2
    last: 003-127a.1
    opening: 十一年夏
  - first: 003-127a.2
    last: 003-129a.1
    opening: 秋宋大水
  - first: 003-129a.2
    last: 003-131a.1
    opening: 冬齊侯來
