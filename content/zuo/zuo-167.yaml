section: zuo-cheng
title:
  zh: 劉子論祀與戎
subtitle:
  zh: 成公十三年
  en: Duke Cheng, year 13 (578 BCE)
corrections:
  - {segment: 008-280a.7, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
  - {segment: 008-280a.9, old: 敬、, new: 敬，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-273a.2
    last: 008-278a.3
    opening: 十有三年
    kind: annals
  - first: 008-280a.2
    last: 008-281a.1
    opening: 十三年春
  - first: 008-281a.2
    last: 008-282a.28
    opening: 三月公如
