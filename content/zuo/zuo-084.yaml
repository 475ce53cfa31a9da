section: zuo-xi
title:
  zh: 秦晉韓之戰
subtitle:
  zh: 僖公十五年
  en: Duke Xi, year 15 (645 BCE)
paragraphs:
  - first: 005-218a.2
    last: 005-229a.4
    opening: 十有五年
    kind: annals
  - first: 005-231a.2
    last: 005-234a.1
    opening: 十五年春
  - first: 005-234a.2
    last: 005-235a.5
    opening: 晉侯之入
  - first: 005-235a.6
    last: 005-236a.10
    opening: 詰之對曰
  - first: 005-236a.11
    last: 005-237a.1
    opening: 卜右慶鄭
  - first: 005-237a.2
    last: 005-238a.1
    opening: 九月晉侯
  - first: 005-238a.2
    last: 005-238a.26
    opening: 壬戌戰于
  - first: 005-238a.27
    last: 005-240a.1
    opening: 晉大夫三
  - first: 005-240a.2
    last: 005-241a.1
    opening: 大夫請以
  - first: 005-241a.2
    last: 005-241a.31
    opening: 晉侯使郤
  - first: 005-241a.32
    last: 005-242a.32
    opening: 眾說晉於
  - first: 005-242a.33
    last: 005-243a.1
    opening: 及惠公在
  - first: 005-243a.2
    last: 005-246a.1
    opening: 震夷伯之
