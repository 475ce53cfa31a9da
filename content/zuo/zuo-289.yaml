section: zuo-ding
title:
  zh: 子常索佩拘蔡侯
subtitle:
  zh: 定公三年
  en: Duke Ding, year 3 (507 BCE)
paragraphs:
  - first: 011-30a.2
    last: 011-34a.3
    opening: 三年春王
    kind: annals
  - first: 011-36a.2
    last: 011-37a.1
    opening: 三年春二
  - first: 011-37a.2
    last: 011-39a.1
    opening: 秋九月鮮
  - first: 011-39a.2
    last: 011-39a.32
    opening: 蔡昭侯為
  - first: 011-39a.33
    last: 011-40a.1
    opening: 蔡人聞之
