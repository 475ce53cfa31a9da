section: zuo-yin
title:
  zh: 陳桓公長惡不悛
subtitle:
  zh: 隱公六年
  en: Duke Yin, year 6 (717 BCE)
paragraphs:
  - first: 001-109a.2
    last: 001-112a.3
    opening: 六年春鄭
    kind: annals
  - first: 001-114a.2
    last: 001-117a.1
    opening: 六年春鄭
  - first: 001-117a.2
    last: 001-120a.1
    opening: 五月庚申
  - first: 001-120a.2
    last: 001-123a.1
    opening: 秋宋人取
