section: zuo-xiang
title:
  zh: 范宣子讓中軍
subtitle:
  zh: 襄公十三年
  en: Duke Xiang, year 13 (560 BCE)
corrections:
  - {segment: 009-293a.3, old: 讓、, new: 讓，, reason: Enumeration comma used after a topic.}
  - {segment: 009-293a.7, old: 為汏，, new: 為汰，, reason: 'Received reading 汰, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-293a.8, old: 弗取違, new: 弗敢違, reason: 'Received reading 敢, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-294a.16, old: 事、, new: 事，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-292a.12, text: 使, reason: 'Edition difference, not a copying error: a witness lacks 使.'}
  - {segment: 009-294a.15, text: 沒, reason: 沒 and 歿 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-285a.2
    last: 009-288a.3
    opening: 十有三年
    kind: annals
  - first: 009-290a.2
    last: 009-292a.1
    opening: 十三年春
  - first: 009-292a.2
    last: 009-293a.1
    opening: 荀罃士魴
  - first: 009-293a.2
    last: 009-294a.1
    opening: 君子曰讓
  - first: 009-294a.2
    last: 009-296a.1
    opening: 楚子疾告
  - first: 009-296a.2
    last: 009-298a.1
    opening: 吳侵楚養
  - first: 009-298a.2
    last: 009-299a.1
    opening: 冬城防書
  - first: 009-299a.2
    last: 009-300a.1
    opening: 鄭良霄大
