section: zuo-yin
title:
  zh: 鄭莊公敗北戎
subtitle:
  zh: 隱公九年
  en: Duke Yin, year 9 (714 BCE)
paragraphs:
  - first: 001-160a.2
    last: 001-165a.3
    opening: 九年春天
    kind: annals
  - first: 001-167a.2
    last: 001-173a.1
    opening: 九年春王
  - first: 001-173a.2
    last: 001-175a.1
    opening: 北戎侵鄭
