section: zuo-xi
title:
  zh: 子魚論戰
subtitle:
  zh: 僖公二十二年
  en: Duke Xi, year 22 (638 BCE)
paragraphs:
  - first: 005-336a.2
    last: 005-339a.4
    opening: 二十有二
    kind: annals
  - first: 005-341a.2
    last: 005-345a.1
    opening: 二十二年
  - first: 005-345a.2
    last: 005-346a.1
    opening: 晉大子圉
  - first: 005-346a.2
    last: 005-347a.1
    opening: 富辰言於
  - first: 005-347a.2
    last: 005-349a.1
    opening: 邾人以須
  - first: 005-349a.2
    last: 005-351a.2
    opening: 楚人伐宋
  - first: 005-351a.3
    last: 005-352a.1
    opening: 公曰君子
  - first: 005-352a.2
    last: 005-354a.1
    opening: 丙子晨鄭
