section: zuo-xiang
title:
  zh: 鄭大夫議從晉楚
subtitle:
  zh: 襄公八年
  en: Duke Xiang, year 8 (565 BCE)
paragraphs:
  - first: 009-161a.2
    last: 009-169a.2
    opening: 八年春王
    kind: annals
  - first: 009-171a.2
    last: 009-173a.1
    opening: 八年春公
  - first: 009-173a.2
    last: 009-174a.1
    opening: 庚寅鄭子
  - first: 009-174a.2
    last: 009-177a.1
    opening: 五月甲辰
  - first: 009-177a.2
    last: 009-179a.1
    opening: 冬楚子囊
  - first: 009-179a.2
    last: 009-180a.1
    opening: 子展曰小
  - first: 009-180a.2
    last: 009-182a.1
    opening: 子駟曰詩
  - first: 009-182a.2
    last: 009-183a.1
    opening: 知武子使
  - first: 009-183a.2
    last: 009-185a.1
    opening: 晉范宣子
