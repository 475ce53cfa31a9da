section: zuo-xi
title:
  zh: 諸侯救邢
subtitle:
  zh: 僖公元年
  en: Duke Xi, year 1 (659 BCE)
corrections:
  - {segment: 005-18a.5, old: 挐。, new: 挐，, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 005-18a.6, old: －－非, new: 非, reason: 'Transcription artifact, not part of the text.'}
paragraphs:
  - first: 005-2a.2
    last: 005-11a.3
    opening: 元年春王
    kind: annals
  - first: 005-13a.2
    last: 005-18a.1
    opening: 元年春不
  - first: 005-18a.2
    last: 005-20a.1
    opening: 冬莒人來
