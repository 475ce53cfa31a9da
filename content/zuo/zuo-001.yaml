section: zuo-yin
title:
  zh: 鄭伯克段于鄢
subtitle:
  zh: 隱公元年
  en: Duke Yin, year 1 (722 BCE)
corrections:
  - {segment: 001-5a.2, old: A1.1.1元, new: 元, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 001-16a.25, old: 都，, new: 都, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 001-18a.2, old: 完、聚, new: 完聚, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 001-18a.3, old: 甲、兵, new: 甲兵, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 001-18a.4, old: 卒、乘, new: 卒乘, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 001-21a.39, old: 『『孝, new: 『孝, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-2a.2
    last: 001-4a.1
    opening: 惠公元妃
  - first: 001-5a.2
    last: 001-11a.2
    opening: 元年春王
    kind: annals
  - first: 001-13a.2
    last: 001-16a.1
    opening: 元年春王
  - first: 001-16a.2
    last: 001-16a.23
    opening: 初鄭武公
  - first: 001-16a.24
    last: 001-17a.1
    opening: 祭仲曰都
  - first: 001-17a.2
    last: 001-18a.13
    opening: 既而大叔
  - first: 001-18a.14
    last: 001-21a.15
    opening: 五月辛丑
  - first: 001-21a.16
    last: 001-22a.1
    opening: 潁考叔曰
  - first: 001-22a.2
    last: 001-27a.1
    opening: 秋七月天
  - first: 001-27a.2
    last: 001-30a.1
    opening: 冬十月庚
  - first: 001-30a.2
    last: 001-34a.1
    opening: 鄭共叔之
