section: zuo-cheng
title:
  zh: 華元討蕩澤
subtitle:
  zh: 成公十五年
  en: Duke Cheng, year 15 (576 BCE)
corrections:
  - {segment: 008-325a.11, old: 向𢄔為, new: 向帶為, reason: Rare graphic form of 帶.}
  - {segment: 008-326a.2, old: 華、, new: 華，, reason: Enumeration comma used after a topic.}
  - {segment: 008-326a.4, old: 城、, new: 城，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-305a.2
    last: 008-310a.2
    opening: 十有五年
    kind: annals
  - first: 008-311a.2
    last: 008-317a.2
    opening: 秋八月庚
    kind: annals
  - first: 008-319a.2
    last: 008-321a.1
    opening: 十五年春
  - first: 008-321a.2
    last: 008-322a.1
    opening: 夏六月宋
  - first: 008-322a.2
    last: 008-325a.1
    opening: 楚將北師
  - first: 008-325a.2
    last: 008-326a.11
    opening: 秋八月葬
  - first: 008-326a.12
    last: 008-327a.5
    opening: 魚石曰右
  - first: 008-327a.6
    last: 008-328a.1
    opening: 冬十月華
  - first: 008-328a.2
    last: 008-332a.1
    opening: 晉三郤害
