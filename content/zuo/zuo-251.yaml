section: zuo-zhao
title:
  zh: 詹桓伯責晉
subtitle:
  zh: 昭公九年
  en: Duke Zhao, year 9 (533 BCE)
corrections:
  - {segment: 010-235a.53, old: 蔑, new: 滅, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-227a.2
    last: 010-231a.3
    opening: 九年春叔
    kind: annals
  - first: 010-233a.2
    last: 010-235a.1
    opening: 九年春叔
  - first: 010-235a.2
    last: 010-235a.16
    opening: 周甘人與
  - first: 010-235a.17
    last: 010-235a.45
    opening: 文武成康
  - first: 010-235a.46
    last: 010-236a.1
    opening: 叔向謂宣
  - first: 010-236a.2
    last: 010-237a.1
    opening: 夏四月陳
  - first: 010-237a.2
    last: 010-237a.39
    opening: 晉荀盈如
  - first: 010-237a.40
    last: 010-239a.1
    opening: 亦自飲也
  - first: 010-239a.2
    last: 010-241a.1
    opening: 孟僖子如
