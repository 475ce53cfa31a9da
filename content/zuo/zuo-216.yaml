section: zuo-xiang
title:
  zh: 伯州犁上下其手
subtitle:
  zh: 襄公二十六年
  en: Duke Xiang, year 26 (547 BCE)
corrections:
  - {segment: 009-645a.14, old: 州犂。, new: 州犁。, reason: Rare graphic form of 犁.}
  - {segment: 009-645a.15, old: 州犂曰, new: 州犁曰, reason: Rare graphic form of 犁.}
  - {segment: 009-645a.18, old: 州犂曰, new: 州犁曰, reason: Rare graphic form of 犁.}
  - {segment: 009-652a.60, old: 我？」, new: 我。」, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-653a.13, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-653a.14, old: 獻」。, new: 獻。」, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-645a.2
    last: 009-645a.33
    opening: 楚子秦人
  - first: 009-645a.34
    last: 009-647a.1
    opening: 戌怒抽戈
  - first: 009-647a.2
    last: 009-650a.1
    opening: 六月公會
  - first: 009-650a.2
    last: 009-650a.13
    opening: 秋七月齊
  - first: 009-650a.14
    last: 009-652a.1
    opening: 國子使晏
  - first: 009-652a.2
    last: 009-652a.21
    opening: 初宋芮司
  - first: 009-652a.22
    last: 009-652a.57
    opening: 秋楚客聘
  - first: 009-652a.58
    last: 009-654a.1
    opening: 公囚大子
  - first: 009-654a.2
    last: 009-655a.1
    opening: 鄭伯歸自
