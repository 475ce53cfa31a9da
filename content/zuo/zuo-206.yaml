section: zuo-xiang
title:
  zh: 祁奚請免叔向
subtitle:
  zh: 襄公二十一年
  en: Duke Xiang, year 21 (552 BCE)
corrections:
  - {segment: 009-489a.7, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-492a.4, old: (corr=妬, new: 妬, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 009-492a.13, old: 女、敝, new: 女，敝, reason: Enumeration comma used after a topic.}
  - {segment: 009-493a.19, old: 臣、, new: 臣，, reason: Enumeration comma used after a topic.}
  - {segment: 009-493a.21, old: 氏。, new: 氏，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-496a.7, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
  - {segment: 009-496a.9, old: 政、, new: 政，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-488a.2
    last: 009-488a.35
    opening: 欒桓子娶
  - first: 009-488a.36
    last: 009-490a.10
    opening: 秋欒盈出
  - first: 009-490a.11
    last: 009-491a.5
    opening: 室老聞之
  - first: 009-491a.6
    last: 009-492a.1
    opening: 於是祁奚
  - first: 009-492a.2
    last: 009-493a.1
    opening: 初叔向之
  - first: 009-493a.2
    last: 009-494a.1
    opening: 欒盈過於
  - first: 009-494a.2
    last: 009-497a.1
    opening: 冬曹武公
  - first: 009-497a.2
    last: 009-499a.1
    opening: 知起中行
