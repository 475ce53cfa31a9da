section: zuo-zhao
title:
  zh: 韓宣子觀書于魯
subtitle:
  zh: 昭公二年
  en: Duke Zhao, year 2 (540 BCE)
paragraphs:
  - first: 010-46a.2
    last: 010-50a.2
    opening: 二年春晉
    kind: annals
  - first: 010-52a.2
    last: 010-52a.19
    opening: 二年春晉
  - first: 010-52a.20
    last: 010-55a.1
    opening: 既享宴于
  - first: 010-55a.2
    last: 010-56a.1
    opening: 夏四月韓
  - first: 010-56a.2
    last: 010-57a.1
    opening: 叔弓聘于
  - first: 010-57a.2
    last: 010-57a.28
    opening: 秋鄭公孫
  - first: 010-57a.29
    last: 010-58a.1
    opening: 再拜稽首
  - first: 010-58a.2
    last: 010-61a.1
    opening: 晉少姜卒
