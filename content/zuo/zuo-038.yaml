section: zuo-zhuang
title:
  zh: 鄧三甥請殺楚子
subtitle:
  zh: 莊公六年
  en: Duke Zhuang, year 6 (688 BCE)
corrections:
  - {segment: 003-63a.1, old: 『「, new: 「, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 003-54a.2
    last: 003-58a.3
    opening: 六年春王
    kind: annals
  - first: 003-60a.2
    last: 003-64a.1
    opening: 六年春王
  - first: 003-64a.2
    last: 003-65a.1
    opening: 楚文王伐
