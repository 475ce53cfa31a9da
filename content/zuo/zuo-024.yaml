section: zuo-huan
title:
  zh: 虞叔懷璧其罪
subtitle:
  zh: 桓公十年
  en: Duke Huan, year 10 (702 BCE)
corrections:
  - {segment: 002-155a.9, old: 『『匹, new: 『匹, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 002-147a.2
    last: 002-150a.5
    opening: 十年春王
    kind: annals
  - first: 002-152a.2
    last: 002-155a.1
    opening: 十年春曹
  - first: 002-155a.2
    last: 002-156a.1
    opening: 初虞叔有
  - first: 002-156a.2
    last: 002-158a.1
    opening: 冬齊衛鄭
