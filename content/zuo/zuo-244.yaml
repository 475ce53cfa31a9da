section: zuo-zhao
title:
  zh: 魯舍中軍
subtitle:
  zh: 昭公五年
  en: Duke Zhao, year 5 (537 BCE)
corrections:
  - {segment: 010-134a.5, old: ䷣, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-134a.5, old: ䷎, new: '', reason: Hexagram symbol; the name precedes it.}
retained:
  - {segment: 010-134a.6, text: 楚丘曰, reason: Repeats the subject; an edition difference that leaves the sense unchanged.}
paragraphs:
  - first: 010-120a.2
    last: 010-127a.10
    opening: 五年春王
    kind: annals
  - first: 010-129a.2
    last: 010-130a.10
    opening: 五年春王
  - first: 010-130a.11
    last: 010-132a.9
    opening: 受其書而
  - first: 010-132a.10
    last: 010-134a.1
    opening: 南遺使國
  - first: 010-134a.2
    last: 010-134a.26
    opening: 初穆子之
  - first: 010-134a.27
    last: 010-135a.1
    opening: 日之謙當
  - first: 010-135a.2
    last: 010-136a.1
    opening: 楚子以屈
  - first: 010-136a.2
    last: 010-137a.1
    opening: 公如晉自
