section: zuo-xi
title:
  zh: 晉公子重耳之亡
subtitle:
  zh: 僖公二十三年
  en: Duke Xi, year 23 (637 BCE)
corrections:
  - {segment: 005-371a.5, old: 啟。, new: 啟，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 005-366a.2
    last: 005-367a.1
    opening: 晉公子重
  - first: 005-367a.2
    last: 005-368a.21
    opening: 過衛衛文
  - first: 005-368a.22
    last: 005-371a.1
    opening: 公子不可
  - first: 005-371a.2
    last: 005-372a.6
    opening: 及鄭鄭文
  - first: 005-372a.7
    last: 005-372a.30
    opening: 對曰子女
  - first: 005-372a.31
    last: 005-373a.5
    opening: 子玉請殺
  - first: 005-373a.6
    last: 005-375a.1
    opening: 怒曰秦晉
