section: zuo-zhao
title:
  zh: 師曠論石言
subtitle:
  zh: 昭公八年
  en: Duke Zhao, year 8 (534 BCE)
corrections:
  - {segment: 010-225a.6, old: 公曰：, new: 公曰：「何故？」, reason: Omitted text; sbck-zuo and siku-zuo have it.}
retained:
  - {segment: 010-217a.8, text: 癈, reason: Valid form of 廢 for a chronic illness.}
paragraphs:
  - first: 010-205a.2
    last: 010-214a.2
    opening: 八年春陳
    kind: annals
  - first: 010-216a.2
    last: 010-217a.1
    opening: 八年春石
  - first: 010-217a.2
    last: 010-220a.1
    opening: 陳哀公元
  - first: 010-220a.2
    last: 010-222a.1
    opening: 叔弓如晉
  - first: 010-222a.2
    last: 010-222a.19
    opening: 七月甲戌
  - first: 010-222a.20
    last: 010-223a.1
    opening: 或告子旗
  - first: 010-223a.2
    last: 010-225a.1
    opening: 陳公子招
  - first: 010-225a.2
    last: 010-226a.1
    opening: 晉侯問於
