section: zuo-zhao
title:
  zh: 伍員獻疲楚之計
subtitle:
  zh: 昭公三十年
  en: Duke Zhao, year 30 (512 BCE)
corrections:
  - {segment: 010-704a.19, old: 好吾, new: 好吳, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-703a.46, old: －－, new: '', reason: Redundant dash after a punctuation mark.}
paragraphs:
  - first: 010-697a.2
    last: 010-700a.4
    opening: 三十年春
    kind: annals
  - first: 010-702a.2
    last: 010-703a.1
    opening: 三十年春
  - first: 010-703a.2
    last: 010-703a.30
    opening: 夏六月晉
  - first: 010-703a.31
    last: 010-704a.1
    opening: 晉之喪事
  - first: 010-704a.2
    last: 010-704a.18
    opening: 吳子使徐
  - first: 010-704a.19
    last: 010-705a.1
    opening: 若好吳邊
  - first: 010-705a.2
    last: 010-706a.1
    opening: 吳子怒冬
  - first: 010-706a.2
    last: 010-707a.1
    opening: 吳子問於
