section: zuo-wen
title:
  zh: 宋襄夫人殺昭公黨
subtitle:
  zh: 文公八年
  en: Duke Wen, year 8 (619 BCE)
paragraphs:
  - first: 006-149a.2
    last: 006-156a.3
    opening: 八年春王
    kind: annals
  - first: 006-158a.2
    last: 006-163a.1
    opening: 八年春晉
  - first: 006-163a.2
    last: 006-164a.1
    opening: 宋襄夫人
  - first: 006-164a.2
    last: 006-165a.1
    opening: 夷之蒐晉
