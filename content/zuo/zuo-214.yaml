section: zuo-xiang
title:
  zh: 子產獻捷于晉
subtitle:
  zh: 襄公二十五年
  en: Duke Xiang, year 25 (548 BCE)
paragraphs:
  - first: 009-610a.2
    last: 009-612a.1
    opening: 初陳侯會
  - first: 009-612a.2
    last: 009-614a.1
    opening: 秋七月己
  - first: 009-614a.2
    last: 009-615a.1
    opening: 楚薳子馮
  - first: 009-616a.1
    last: 009-616a.1
    opening: 衛獻公入
  - first: 009-616a.2
    last: 009-616a.21
    opening: 鄭子產獻
  - first: 009-616a.22
    last: 009-616a.43
    opening: 夏氏之亂
  - first: 009-616a.44
    last: 009-617a.1
    opening: 晉人曰何
  - first: 009-617a.2
    last: 009-619a.1
    opening: 冬十月子
  - first: 009-619a.2
    last: 009-620a.1
    opening: 楚蒍掩為
  - first: 009-620a.2
    last: 009-621a.1
    opening: 十二月吳
  - first: 009-621a.2
    last: 009-622a.1
    opening: 楚子以滅
  - first: 009-622a.2
    last: 009-624a.1
    opening: 晉程鄭卒
  - first: 009-624a.2
    last: 009-625a.1
    opening: 衛獻公自
  - first: 009-625a.2
    last: 009-626a.1
    opening: 會于夷儀
