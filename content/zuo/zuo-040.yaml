section: zuo-zhuang
title:
  zh: 齊無知弒襄公
subtitle:
  zh: 莊公八年
  en: Duke Zhuang, year 8 (686 BCE)
paragraphs:
  - first: 003-76a.2
    last: 003-80a.3
    opening: 八年春王
    kind: annals
  - first: 003-82a.2
    last: 003-85a.1
    opening: 八年春治
  - first: 003-85a.2
    last: 003-88a.1
    opening: 齊侯使連
  - first: 003-88a.2
    last: 003-88a.27
    opening: 冬十二月
  - first: 003-88a.28
    last: 003-90a.1
    opening: 費請先入
  - first: 003-90a.2
    last: 003-90a.3
    opening: 初公孫無
