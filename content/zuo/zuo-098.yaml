section: zuo-xi
title:
  zh: 展喜犒師
subtitle:
  zh: 僖公二十六年
  en: Duke Xi, year 26 (634 BCE)
paragraphs:
  - first: 005-421a.2
    last: 005-428a.2
    opening: 二十有六
    kind: annals
  - first: 005-430a.2
    last: 005-432a.1
    opening: 二十六年
  - first: 005-432a.2
    last: 005-433a.18
    opening: 夏齊孝公
  - first: 005-433a.19
    last: 005-434a.1
    opening: 對曰恃先
  - first: 005-434a.2
    last: 005-436a.1
    opening: 東門襄仲
  - first: 005-436a.2
    last: 005-438a.1
    opening: 宋以其善
