section: zuo-xiang
title:
  zh: 子罕分謗
subtitle:
  zh: 襄公十七年
  en: Duke Xiang, year 17 (556 BCE)
paragraphs:
  - first: 009-378a.2
    last: 009-384a.3
    opening: 十有七年
    kind: annals
  - first: 009-386a.2
    last: 009-389a.1
    opening: 十七年春
  - first: 009-389a.2
    last: 009-391a.1
    opening: 齊人以其
  - first: 009-391a.2
    last: 009-392a.1
    opening: 冬邾人伐
  - first: 009-392a.2
    last: 009-394a.1
    opening: 宋華閱卒
  - first: 009-394a.2
    last: 009-395a.1
    opening: 宋皇國父
  - first: 009-395a.2
    last: 009-396a.1
    opening: 齊晏桓子
