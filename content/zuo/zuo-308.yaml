section: zuo-ai
title:
  zh: 齊景公立荼
subtitle:
  zh: 哀公五年
  en: Duke Ai, year 5 (490 BCE)
corrections:
  - {segment: 012-78a.25, old: 三軍事, new: 三軍之事, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 012-79a.1, old: （乎）, new: 乎, reason: Editorial parentheses.}
paragraphs:
  - first: 012-68a.2
    last: 012-73a.3
    opening: 五年春城
    kind: annals
  - first: 012-75a.2
    last: 012-77a.1
    opening: 五年春晉
  - first: 012-77a.2
    last: 012-78a.1
    opening: 夏趙鞅伐
  - first: 012-78a.2
    last: 012-79a.1
    opening: 齊燕姬生
  - first: 012-79a.2
    last: 012-80a.1
    opening: 鄭駟秦富
