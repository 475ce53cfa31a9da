section: zuo-ai
title:
  zh: 哀公出奔越
subtitle:
  zh: 哀公二十七年
  en: Duke Ai, year 27 (468 BCE)
corrections:
  - {segment: 012-369a.16, old: 「入之, new: 知伯謂趙孟：「入之, reason: Omitted text; sbck-zuo and siku-zuo have it.}
retained:
  - {segment: 012-363a.3, text: 舌庸, reason: 舌庸 and 后庸 are both attested forms of this name.}
paragraphs:
  - first: 012-363a.2
    last: 012-366a.1
    opening: 二十七年
  - first: 012-366a.2
    last: 012-366a.29
    opening: 晉荀瑤帥
  - first: 012-366a.30
    last: 012-367a.1
    opening: 成子衣製
  - first: 012-367a.2
    last: 012-368a.1
    opening: 中行文子
  - first: 012-368a.2
    last: 012-369a.1
    opening: 公患三桓
  - first: 012-369a.2
    last: 012-369a.30
    opening: 悼之四年
