section: zuo-zhao
title:
  zh: 子產拒晉問駟氏
subtitle:
  zh: 昭公十九年
  en: Duke Zhao, year 19 (523 BCE)
paragraphs:
  - first: 010-452a.2
    last: 010-456a.3
    opening: 十有九年
    kind: annals
  - first: 010-458a.2
    last: 010-459a.1
    opening: 十九年春
  - first: 010-459a.2
    last: 010-460a.1
    opening: 楚子之在
  - first: 010-460a.2
    last: 010-463a.1
    opening: 鄅夫人宋
  - first: 010-463a.2
    last: 010-465a.1
    opening: 楚子為舟
  - first: 010-465a.2
    last: 010-466a.1
    opening: 秋齊高發
  - first: 010-466a.2
    last: 010-466a.22
    opening: 是歲也鄭
  - first: 010-466a.23
    last: 010-467a.1
    opening: 大夫謀對
  - first: 010-467a.2
    last: 010-468a.1
    opening: 楚人城州
  - first: 010-468a.2
    last: 010-470a.1
    opening: 鄭大水龍
