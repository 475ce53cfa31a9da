section: zuo-zhao
title:
  zh: 鱄設諸刺王僚
subtitle:
  zh: 昭公二十七年
  en: Duke Zhao, year 27 (515 BCE)
corrections:
  - {segment: 010-654a.7, old: 王尹, new: 工尹, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-643a.2
    last: 010-651a.3
    opening: 二十有七
    kind: annals
  - first: 010-653a.2
    last: 010-654a.1
    opening: 二十七年
  - first: 010-654a.2
    last: 010-655a.1
    opening: 吳子欲因
  - first: 010-655a.2
    last: 010-656a.7
    opening: 吳公子光
  - first: 010-656a.8
    last: 010-658a.1
    opening: 羞者獻體
