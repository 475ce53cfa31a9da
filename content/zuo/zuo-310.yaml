section: zuo-ai
title:
  zh: 子服景伯諫伐邾
subtitle:
  zh: 哀公七年
  en: Duke Ai, year 7 (488 BCE)
paragraphs:
  - first: 012-105a.2
    last: 012-109a.3
    opening: 七年春宋
    kind: annals
  - first: 012-111a.2
    last: 012-113a.1
    opening: 七年春宋
  - first: 012-113a.2
    last: 012-113a.27
    opening: 夏公會吳
  - first: 012-113a.28
    last: 012-115a.1
    opening: 吳人弗聽
  - first: 012-115a.2
    last: 012-116a.1
    opening: 季康子欲
  - first: 012-116a.2
    last: 012-117a.1
    opening: 秋伐邾及
  - first: 012-117a.2
    last: 012-118a.1
    opening: 邾茅夷鴻
  - first: 012-118a.2
    last: 012-121a.1
    opening: 宋人圍曹
