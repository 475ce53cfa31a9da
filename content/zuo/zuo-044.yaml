section: zuo-zhuang
title:
  zh: 宋萬弒閔公
subtitle:
  zh: 莊公十二年
  en: Duke Zhuang, year 12 (682 BCE)
retained:
  - {segment: 003-134a.3, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 003-137a.3, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 003-132a.2
    last: 003-135a.3
    opening: 十有二年
    kind: annals
  - first: 003-137a.2
    last: 003-140a.1
    opening: 十二年秋
