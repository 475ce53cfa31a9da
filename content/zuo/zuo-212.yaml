section: zuo-xiang
title:
  zh: 子產告范宣子輕幣
subtitle:
  zh: 襄公二十四年
  en: Duke Xiang, year 24 (549 BCE)
corrections:
  - {segment: 009-572a.2, old: 「夫令名、, new: 夫令名，, reason: Unbalanced or misplaced quotation mark. Enumeration comma used after a topic.}
  - {segment: 009-572a.4, old: 德、, new: 德，, reason: Enumeration comma used after a topic.}
  - {segment: 009-574a.12, old: 請請罪, new: 請罪, reason: 請 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 009-580a.18, old: 部, new: 「不然。部, reason: 不然 is omitted; restored from sbck-zuo and siku-zuo.}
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
