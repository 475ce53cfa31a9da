section: zuo-yin
title:
  zh: 公會戎于潛
subtitle:
  zh: 隱公二年
  en: Duke Yin, year 2 (721 BCE)
paragraphs:
  - first: 001-35a.2
    last: 001-43a.2
    opening: 二年春公
    kind: annals
  - first: 001-45a.2
    last: 001-52a.1
    opening: 二年春公
