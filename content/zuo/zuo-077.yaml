section: zuo-xi
title:
  zh: 宋大子茲父讓國
subtitle:
  zh: 僖公八年
  en: Duke Xi, year 8 (652 BCE)
paragraphs:
  - first: 005-123a.2
    last: 005-126a.3
    opening: 八年春王
    kind: annals
  - first: 005-128a.2
    last: 005-129a.1
    opening: 八年春盟
  - first: 005-129a.2
    last: 005-131a.1
    opening: 晉里克帥
  - first: 005-131a.2
    last: 005-134a.1
    opening: 秋禘而致
