section: zuo-zhao
title:
  zh: 孟僖子學禮
subtitle:
  zh: 昭公七年
  en: Duke Zhao, year 7 (535 BCE)
corrections:
  - {segment: 010-200a.4, old: 不能禮, new: 不能相禮, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 010-203a.21, old: ䷂, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-203a.25, old: ䷂, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-203a.26, old: ䷇, new: '', reason: Hexagram symbol; the name precedes it.}
paragraphs:
  - first: 010-200a.2
    last: 010-200a.16
    opening: 九月公至
  - first: 010-200a.17
    last: 010-201a.1
    opening: 其祖弗父
  - first: 010-201a.2
    last: 010-202a.1
    opening: 單獻公棄
  - first: 010-202a.2
    last: 010-203a.1
    opening: 十一月季
  - first: 010-203a.2
    last: 010-203a.14
    opening: 衛襄公夫
  - first: 010-203a.15
    last: 010-204a.1
    opening: 孟縶之足
