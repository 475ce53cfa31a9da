section: zuo-xiang
title:
  zh: 穆姜論隨卦
subtitle:
  zh: 襄公九年
  en: Duke Xiang, year 9 (564 BCE)
corrections:
  - {segment: 009-196a.5, old: ䷳。, new: 。, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-196a.8, old: ䷐。, new: 。, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-196a.18, old: 元、, new: 元，, reason: Enumeration comma used after a topic.}
  - {segment: 009-196a.20, old: 亨、, new: 亨，, reason: Enumeration comma used after a topic.}
  - {segment: 009-196a.22, old: 利、, new: 利，, reason: Enumeration comma used after a topic.}
  - {segment: 009-196a.24, old: 貞、, new: 貞，, reason: Enumeration comma used after a topic.}
  - {segment: 009-197a.6, old: 可；, new: 可。, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-197a.18, old: 而中行偃上, new: 而上, reason: 中行偃 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 009-197a.21, old: 、上, new: 、士魴上, reason: 士魴 is omitted; restored from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 009-196a.2
    last: 009-197a.1
    opening: 穆姜薨於
  - first: 009-197a.2
    last: 009-200a.1
    opening: 秦景公使
