section: zuo-xiang
title:
  zh: 魏絳論和戎
subtitle:
  zh: 襄公四年
  en: Duke Xiang, year 4 (569 BCE)
corrections:
  - {segment: 009-84a.38, old: 浞、, new: 浞，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-84a.2
    last: 009-84a.26
    opening: 無終子嘉
  - first: 009-84a.27
    last: 009-84a.65
    opening: 公曰后羿
  - first: 009-84a.66
    last: 009-85a.1
    opening: 靡自有鬲
  - first: 009-85a.2
    last: 009-87a.1
    opening: 公曰然則
  - first: 009-87a.2
    last: 009-88a.1
    opening: 冬十月邾
