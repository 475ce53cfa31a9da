section: zuo-xiang
title:
  zh: 子產為政
subtitle:
  zh: 襄公三十年
  en: Duke Xiang, year 30 (543 BCE)
paragraphs:
  - first: 009-798a.2
    last: 009-799a.16
    opening: 鄭子皮授
  - first: 009-799a.17
    last: 009-801a.1
    opening: 子大叔曰
  - first: 009-801a.2
    last: 009-803a.1
    opening: 豐卷將祭
