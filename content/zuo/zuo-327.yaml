section: zuo-ai
title:
  zh: 楚敗巴師于鄾
subtitle:
  zh: 哀公十八年
  en: Duke Ai, year 18 (477 BCE)
paragraphs:
  - first: 012-318a.2
    last: 012-319a.1
    opening: 十八年春
  - first: 012-319a.2
    last: 012-321a.1
    opening: 巴人伐楚
  - first: 012-321a.2
    last: 012-322a.1
    opening: 夏衛石圃
