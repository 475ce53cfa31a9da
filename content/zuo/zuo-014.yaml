section: zuo-huan
title:
  zh: 鄭伯以璧假許田
subtitle:
  zh: 桓公元年
  en: Duke Huan, year 1 (711 BCE)
corrections:
  - {segment: 002-8a.10, old: 公，, new: 公、, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 002-2a.2
    last: 002-6a.2
    opening: 元年春王
    kind: annals
  - first: 002-8a.2
    last: 002-13a.1
    opening: 元年春公
