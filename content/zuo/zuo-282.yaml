section: zuo-zhao
title:
  zh: 蔡墨論龍
subtitle:
  zh: 昭公二十九年
  en: Duke Zhao, year 29 (513 BCE)
corrections:
  - {segment: 010-687a.9, old: 衹, new: 祇, reason: Standard form of 祇 (only).}
  - {segment: 010-692a.15, old: 甚, new: 其, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-693a.109, old: 暭, new: 皞, reason: The form used for this name in Zhao 17.}
  - {segment: 010-693a.88, old: ䷀, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.89, old: ䷫, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.92, old: ䷌, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.94, old: ䷍, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.96, old: （䷰）䷪, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.98, old: ䷁, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.101, old: ䷖, new: '', reason: Hexagram symbol; the name precedes it.}
retained:
  - {segment: 010-692a.1, text: 帷, reason: 帷 and 幃 are interchangeable.}
paragraphs:
  - first: 010-681a.2
    last: 010-685a.3
    opening: 二十有九
    kind: annals
  - first: 010-687a.2
    last: 010-688a.1
    opening: 二十九年
  - first: 010-688a.2
    last: 010-690a.1
    opening: 三月己卯
  - first: 010-690a.2
    last: 010-693a.1
    opening: 平子每歲
  - first: 010-693a.2
    last: 010-693a.20
    opening: 秋龍見于
  - first: 010-693a.21
    last: 010-693a.54
    opening: 對曰昔有
  - first: 010-693a.55
    last: 010-693a.104
    opening: 獻子曰今
  - first: 010-693a.105
    last: 010-694a.1
    opening: 獻子曰社
