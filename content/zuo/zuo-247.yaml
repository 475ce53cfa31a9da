section: zuo-zhao
title:
  zh: 芋尹無宇執閽
subtitle:
  zh: 昭公七年
  en: Duke Zhao, year 7 (535 BCE)
corrections:
  - {segment: 010-192a.10, old: 公曰：, new: 公曰：「何賀？」, reason: Omitted text; sbck-zuo and siku-zuo have it.}
paragraphs:
  - first: 010-176a.2
    last: 010-183a.3
    opening: 七年春王
    kind: annals
  - first: 010-185a.2
    last: 010-186a.1
    opening: 七年春王
  - first: 010-186a.2
    last: 010-186a.50
    opening: 楚子之為
  - first: 010-186a.51
    last: 010-187a.1
    opening: 周文王之
  - first: 010-187a.2
    last: 010-187a.25
    opening: 楚子成章
  - first: 010-187a.26
    last: 010-188a.1
    opening: 今君若步
  - first: 010-188a.2
    last: 010-190a.1
    opening: 公將往夢
  - first: 010-190a.2
    last: 010-191a.1
    opening: 夏四月甲
  - first: 010-191a.2
    last: 010-192a.1
    opening: 晉人來治
  - first: 010-192a.2
    last: 010-193a.1
    opening: 楚子享公
