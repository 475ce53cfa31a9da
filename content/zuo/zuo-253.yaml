section: zuo-zhao
title:
  zh: 申無宇論尾大不掉
subtitle:
  zh: 昭公十一年
  en: Duke Zhao, year 11 (531 BCE)
corrections:
  - {segment: 010-285a.21, old: 視不道, new: 貌不道, reason: The received text has 貌; 視 repeats the preceding clause.}
paragraphs:
  - first: 010-263a.2
    last: 010-272a.5
    opening: 十有一年
    kind: annals
  - first: 010-274a.2
    last: 010-275a.1
    opening: 十一年春
  - first: 010-275a.2
    last: 010-277a.1
    opening: 景王問於
  - first: 010-277a.2
    last: 010-278a.1
    opening: 韓宣子問
  - first: 010-278a.2
    last: 010-281a.1
    opening: 五月齊歸
  - first: 010-281a.2
    last: 010-285a.1
    opening: 楚師在蔡
  - first: 010-285a.2
    last: 010-286a.1
    opening: 單子會韓
  - first: 010-286a.2
    last: 010-288a.1
    opening: 九月葬齊
  - first: 010-288a.2
    last: 010-290a.1
    opening: 冬十一月
  - first: 010-290a.2
    last: 010-291a.1
    opening: 楚子城陳
