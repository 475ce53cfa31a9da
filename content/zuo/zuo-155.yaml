section: zuo-cheng
title:
  zh: 巫臣娶夏姬
subtitle:
  zh: 成公二年
  en: Duke Cheng, year 2 (589 BCE)
corrections:
  - {segment: 008-44a.4, old: 臣、, new: 臣，, reason: Enumeration comma used after a topic.}
  - {segment: 008-46a.15, old: 德、, new: 德，, reason: Enumeration comma used after a topic.}
  - {segment: 008-46a.17, old: 罰、, new: 罰，, reason: Enumeration comma used after a topic.}
  - {segment: 008-46a.55, old: 父、, new: 父，, reason: Enumeration comma used after a topic.}
  - {segment: 008-46a.103, old: 忠、, new: 忠，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-43a.2
    last: 008-45a.1
    opening: 八月宋文
  - first: 008-45a.2
    last: 008-46a.1
    opening: 九月衛穆
  - first: 008-46a.2
    last: 008-46a.22
    opening: 楚之討陳
  - first: 008-46a.23
    last: 008-46a.41
    opening: 王乃止子
  - first: 008-46a.42
    last: 008-46a.76
    opening: 其子黑要
  - first: 008-46a.77
    last: 008-47a.1
    opening: 巫臣盡室
  - first: 008-47a.2
    last: 008-49a.1
    opening: 晉師歸范
