section: zuo-xiang
title:
  zh: 諸侯遷延之役
subtitle:
  zh: 襄公十四年
  en: Duke Xiang, year 14 (559 BCE)
paragraphs:
  - first: 009-314a.2
    last: 009-314a.19
    opening: 夏諸侯之
  - first: 009-314a.20
    last: 009-315a.1
    opening: 濟涇而次
  - first: 009-315a.2
    last: 009-317a.1
    opening: 欒鍼曰此
  - first: 009-317a.2
    last: 009-318a.1
    opening: 秦伯問於
