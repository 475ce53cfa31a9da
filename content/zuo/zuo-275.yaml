section: zuo-zhao
title:
  zh: 齊魯炊鼻之戰
subtitle:
  zh: 昭公二十六年
  en: Duke Zhao, year 26 (516 BCE)
corrections:
  - {segment: 010-634a.1, old: 汝寬, new: 女寬, reason: sbck-zuo and siku-zuo agree on this reading.}
retained:
  - {segment: 010-628a.29, text: 邪, reason: 邪 and 耶 are interchangeable.}
paragraphs:
  - first: 010-617a.2
    last: 010-623a.6
    opening: 二十有六
    kind: annals
  - first: 010-625a.2
    last: 010-628a.1
    opening: 二十六年
  - first: 010-628a.2
    last: 010-628a.12
    opening: 夏齊侯將
  - first: 010-628a.13
    last: 010-629a.1
    opening: 高齮以錦
  - first: 010-629a.2
    last: 010-630a.18
    opening: 成大夫公
  - first: 010-630a.19
    last: 010-631a.1
    opening: 其御曰又
  - first: 010-631a.2
    last: 010-633a.1
    opening: 四月單子
  - first: 010-633a.2
    last: 010-634a.1
    opening: 七月己巳
  - first: 010-634a.2
    last: 010-635a.1
    opening: 九月楚平
