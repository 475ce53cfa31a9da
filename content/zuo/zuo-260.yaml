section: zuo-zhao
title:
  zh: 子產不與韓起玉環
subtitle:
  zh: 昭公十六年
  en: Duke Zhao, year 16 (526 BCE)
corrections:
  - {segment: 010-407a.2, old: 二月, new: 三月, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-395a.2
    last: 010-401a.3
    opening: 十有六年
    kind: annals
  - first: 010-403a.2
    last: 010-404a.1
    opening: 十六年春
  - first: 010-405a.1
    last: 010-407a.1
    opening: 齊侯伐徐
  - first: 010-407a.2
    last: 010-407a.26
    opening: 三月晉韓
  - first: 010-407a.27
    last: 010-408a.1
    opening: 子產怒曰
  - first: 010-408a.2
    last: 010-408a.19
    opening: 宣子有環
  - first: 010-408a.20
    last: 010-409a.1
    opening: 子產曰吾
  - first: 010-409a.2
    last: 010-409a.42
    opening: 韓子買諸
  - first: 010-409a.43
    last: 010-410a.18
    opening: 韓子辭玉
  - first: 010-410a.19
    last: 010-412a.1
    opening: 宣子曰善
  - first: 010-412a.2
    last: 010-416a.1
    opening: 公至自晉
  - first: 010-416a.2
    last: 010-417a.1
    opening: 冬十月季
