section: zuo-zhao
title:
  zh: 郯子論以鳥名官
subtitle:
  zh: 昭公十七年
  en: Duke Zhao, year 17 (525 BCE)
corrections:
  - {segment: 010-428a.7, old: 官學, new: 學, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-418a.2
    last: 010-423a.2
    opening: 十有七年
    kind: annals
  - first: 010-425a.2
    last: 010-426a.1
    opening: 十七年春
  - first: 010-426a.2
    last: 010-427a.1
    opening: 夏六月甲
  - first: 010-427a.2
    last: 010-427a.19
    opening: 秋郯子來
  - first: 010-427a.20
    last: 010-429a.1
    opening: 我高祖少
  - first: 010-429a.2
    last: 010-430a.1
    opening: 晉侯使屠
  - first: 010-430a.2
    last: 010-430a.10
    opening: 冬有星孛
  - first: 010-430a.11
    last: 010-432a.1
    opening: 梓慎曰往
  - first: 010-432a.2
    last: 010-433a.1
    opening: 吳伐楚陽
