section: zuo-xiang
title:
  zh: 晉鄭盟于戲
subtitle:
  zh: 襄公九年
  en: Duke Xiang, year 9 (564 BCE)
corrections:
  - {segment: 009-202a.12, old: 之閒，, new: 之間，, reason: Rare graphic form of 間.}
paragraphs:
  - first: 009-200a.2
    last: 009-201a.9
    opening: 冬十月諸
  - first: 009-201a.10
    last: 009-202a.3
    opening: 知武子曰
  - first: 009-202a.4
    last: 009-202a.22
    opening: 晉士莊子
  - first: 009-202a.23
    last: 009-203a.1
    opening: 荀偃曰改
  - first: 009-203a.2
    last: 009-204a.1
    opening: 晉人不得
  - first: 009-204a.2
    last: 009-205a.1
    opening: 公送晉侯
  - first: 009-205a.2
    last: 009-207a.1
    opening: 楚子伐鄭
  - first: 009-207a.2
    last: 009-208a.1
    opening: 晉侯歸謀
