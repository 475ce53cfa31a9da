section: zuo-xuan
title:
  zh: 子公染指于鼎
subtitle:
  zh: 宣公四年
  en: Duke Xuan, year 4 (605 BCE)
corrections:
  - {segment: 007-77a.15, old: 羹，, new: ，, reason: 羹 is intruded; absent from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 007-68a.2
    last: 007-74a.3
    opening: 四年春王
    kind: annals
  - first: 007-76a.2
    last: 007-77a.1
    opening: 四年春公
  - first: 007-77a.2
    last: 007-78a.1
    opening: 楚人獻黿
  - first: 007-78a.2
    last: 007-81a.1
    opening: 書曰鄭公
