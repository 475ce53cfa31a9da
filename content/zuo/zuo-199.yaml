section: zuo-xiang
title:
  zh: 子罕以不貪為寶
subtitle:
  zh: 襄公十五年
  en: Duke Xiang, year 15 (558 BCE)
corrections:
  - {segment: 009-349a.4, old: 人、, new: 人，, reason: Enumeration comma used after a topic.}
  - {segment: 009-349a.8, old: 云，, new: 云：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-338a.2
    last: 009-344a.3
    opening: 十有五年
    kind: annals
  - first: 009-346a.2
    last: 009-348a.1
    opening: 十五年春
  - first: 009-348a.2
    last: 009-350a.1
    opening: 楚公子午
  - first: 009-350a.2
    last: 009-352a.1
    opening: 鄭尉氏司
  - first: 009-352a.2
    last: 009-355a.1
    opening: 夏齊侯圍
  - first: 009-355a.2
    last: 009-356a.1
    opening: 宋人或得
  - first: 009-356a.2
    last: 009-357a.1
    opening: 十二月鄭
