section: zuo-zhao
title:
  zh: 魯昭公出奔
subtitle:
  zh: 昭公二十五年
  en: Duke Zhao, year 25 (517 BCE)
corrections:
  - {segment: 010-603a.2, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-603a.4, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-603a.6, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-604a.1, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-605a.25, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-605a.26, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-606a.33, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-607a.2, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-607a.25, old: 后, new: 郈, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-612a.14, old: 護, new: 獲, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-612a.29, old: 衹, new: 祇, reason: Standard form of 祇 (only).}
retained:
  - {segment: 010-612a.14, text: 沒, reason: 沒 and 歿 are interchangeable.}
paragraphs:
  - first: 010-602a.2
    last: 010-602a.21
    opening: 初季公鳥
  - first: 010-602a.22
    last: 010-604a.1
    opening: 公若泣而
  - first: 010-604a.2
    last: 010-605a.6
    opening: 臧昭伯之
  - first: 010-605a.7
    last: 010-606a.1
    opening: 公寢將以
  - first: 010-606a.2
    last: 010-607a.2
    opening: 叔孫昭子
  - first: 010-607a.3
    last: 010-608a.1
    opening: 叔孫氏之
  - first: 010-608a.2
    last: 010-608a.26
    opening: 己亥公孫
  - first: 010-608a.27
    last: 010-609a.8
    opening: 公喜子家
  - first: 010-609a.9
    last: 010-610a.12
    opening: 以公命示
  - first: 010-610a.13
    last: 010-611a.1
    opening: 平子曰苟
  - first: 010-611a.2
    last: 010-612a.1
    opening: 壬申尹文
  - first: 010-612a.2
    last: 010-613a.1
    opening: 十一月宋
  - first: 010-613a.2
    last: 010-614a.1
    opening: 十二月庚
  - first: 010-614a.2
    last: 010-615a.1
    opening: 初臧昭伯
  - first: 010-615a.2
    last: 010-616a.1
    opening: 楚子使薳
