section: zuo-huan
title:
  zh: 穀伯鄧侯來朝
subtitle:
  zh: 桓公七年
  en: Duke Huan, year 7 (705 BCE)
corrections:
  - {segment: 002-117a.4, old: 。〓#, new: 。, reason: 'Transcription artifact, not part of the text.'}
paragraphs:
  - first: 002-112a.2
    last: 002-113a.4
    opening: 七年春二
    kind: annals
  - first: 002-115a.2
    last: 002-119a.1
    opening: 七年春穀
