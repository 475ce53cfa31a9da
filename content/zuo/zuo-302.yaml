section: zuo-ding
title:
  zh: 吳越檇李之戰
subtitle:
  zh: 定公十四年
  en: Duke Ding, year 14 (496 BCE)
retained:
  - {segment: 011-265a.4, text: 也, reason: A final particle; an edition difference that leaves the sense unchanged.}
paragraphs:
  - first: 011-243a.2
    last: 011-248a.3
    opening: 十有四年
    kind: annals
  - first: 011-249a.2
    last: 011-257a.2
    opening: 公至自會
    kind: annals
  - first: 011-259a.2
    last: 011-260a.1
    opening: 十四年春
  - first: 011-260a.2
    last: 011-261a.1
    opening: 梁嬰父惡
  - first: 011-261a.2
    last: 011-263a.1
    opening: 頓子牂欲
  - first: 011-263a.2
    last: 011-265a.1
    opening: 吳伐越越
  - first: 011-265a.2
    last: 011-267a.1
    opening: 晉人圍朝
  - first: 011-267a.2
    last: 011-269a.1
    opening: 衛侯為夫
  - first: 011-269a.2
    last: 011-270a.1
    opening: 冬十二月
