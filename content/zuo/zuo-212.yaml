section: zuo-xiang
title:
  zh: 子產告范宣子輕幣
subtitle:
  zh: 襄公二十四年
  en: Duke Xiang, year 24 (549 BCE)
paragraphs:
  - first: 009-571a.2
    last: 009-572a.9
    opening: 范宣子為
  - first: 009-572a.10
    last: 009-575a.1
    opening: 詩云樂只
  - first: 009-575a.2
    last: 009-580a.1
    opening: 孟孝伯侵
  - first: 009-580a.2
    last: 009-580a.27
    opening: 冬楚子伐
  - first: 009-580a.28
    last: 009-582a.1
    opening: 近不告而
  - first: 009-582a.2
    last: 009-583a.1
    opening: 吳人為楚
  - first: 009-583a.2
    last: 009-585a.1
    opening: 陳人復討
  - first: 009-585a.2
    last: 009-586a.1
    opening: 晉侯嬖程
