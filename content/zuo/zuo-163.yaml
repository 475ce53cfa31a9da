section: zuo-cheng
title:
  zh: 楚囚鍾儀
subtitle:
  zh: 成公九年
  en: Duke Cheng, year 9 (582 BCE)
corrections:
  - {segment: 008-222a.32, old: 囚、, new: 囚，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-197a.2
    last: 008-210a.2
    opening: 九年春王
    kind: annals
  - first: 008-212a.2
    last: 008-213a.1
    opening: 九年春杞
  - first: 008-213a.2
    last: 008-217a.1
    opening: 為歸汶陽
  - first: 008-217a.2
    last: 008-222a.1
    opening: 夏季文子
  - first: 008-222a.2
    last: 008-222a.29
    opening: 晉侯觀于
  - first: 008-222a.30
    last: 008-223a.1
    opening: 公語范文
  - first: 008-223a.2
    last: 008-225a.1
    opening: 冬十一月
  - first: 008-225a.2
    last: 008-229a.1
    opening: 秦人白狄
