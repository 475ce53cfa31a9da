section: zuo-xi
title:
  zh: 齊桓公伐楚盟屈完
subtitle:
  zh: 僖公四年
  en: Duke Xi, year 4 (656 BCE)
corrections:
  - {segment: 005-60a.22, old: 漢以, new: 漢水以, reason: 水 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 005-60a.23, old: 雖君之眾, new: 雖眾, reason: 君之 is intruded; absent from siku-zuo.}
paragraphs:
  - first: 005-49a.2
    last: 005-56a.8
    opening: 四年春王
    kind: annals
  - first: 005-58a.2
    last: 005-59a.1
    opening: 四年春齊
  - first: 005-59a.2
    last: 005-61a.1
    opening: 夏楚子使
  - first: 005-61a.2
    last: 005-62a.1
    opening: 陳轅濤塗
  - first: 005-62a.2
    last: 005-65a.1
    opening: 秋伐陳討
