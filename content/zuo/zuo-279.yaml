section: zuo-zhao
title:
  zh: 費無極讒郤宛
subtitle:
  zh: 昭公二十七年
  en: Duke Zhao, year 27 (515 BCE)
corrections:
  - {segment: 010-660a.13, old: 烏呼, new: 嗚呼, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-661a.32, old: 無及, new: 無極, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-661a.39, old: 族。, new: 族，, reason: Punctuation follows the corrected wording.}
  - {segment: 010-661a.40, old: 三族、, new: '', reason: 'Repeated phrase, absent from sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 010-658a.2
    last: 010-658a.29
    opening: 郤宛直而
  - first: 010-658a.30
    last: 010-658a.55
    opening: 及饗日帷
  - first: 010-658a.56
    last: 010-659a.1
    opening: 國人弗爇
  - first: 010-659a.2
    last: 010-659a.25
    opening: 秋會于扈
  - first: 010-659a.26
    last: 010-660a.1
    opening: 魯君守齊
  - first: 010-660a.2
    last: 010-661a.1
    opening: 孟懿子陽
  - first: 010-661a.2
    last: 010-661a.29
    opening: 楚郤宛之
  - first: 010-661a.30
    last: 010-662a.1
    opening: 所以不獲
  - first: 010-662a.2
    last: 010-664a.1
    opening: 冬公如齊
