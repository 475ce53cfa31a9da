section: zuo-xi
title:
  zh: 介葛盧聞牛鳴
subtitle:
  zh: 僖公二十九年
  en: Duke Xi, year 29 (631 BCE)
paragraphs:
  - first: 005-504a.2
    last: 005-508a.3
    opening: 二十有九
    kind: annals
  - first: 005-510a.2
    last: 005-515a.1
    opening: 二十九年
