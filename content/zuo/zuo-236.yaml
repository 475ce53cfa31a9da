section: zuo-zhao
title:
  zh: 徐吾犯之妹擇婿
subtitle:
  zh: 昭公元年
  en: Duke Zhao, year 1 (541 BCE)
corrections:
  - {segment: 010-29a.24, old: 夭, new: 天, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-24a.2
    last: 010-25a.1
    opening: 鄭徐吾犯
  - first: 010-25a.2
    last: 010-26a.1
    opening: 大夫皆謀
  - first: 010-26a.2
    last: 010-27a.1
    opening: 五月庚辰
  - first: 010-27a.2
    last: 010-29a.1
    opening: 秦后子有
  - first: 010-29a.2
    last: 010-30a.1
    opening: 后子見趙
  - first: 010-30a.2
    last: 010-31a.1
    opening: 鄭為游楚
  - first: 010-31a.2
    last: 010-32a.1
    opening: 晉中行穆
  - first: 010-32a.2
    last: 010-35a.1
    opening: 莒展輿立
