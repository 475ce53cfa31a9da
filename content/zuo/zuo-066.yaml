section: zuo-min
title:
  zh: 衛懿公好鶴
subtitle:
  zh: 閔公二年
  en: Duke Min, year 2 (660 BCE)
corrections:
  - {segment: 004-32a.14, old: 》䷍之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 004-32a.15, old: ䷀曰, new: ，曰, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 004-33a.32, old: 我、, new: 我，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 004-19a.2
    last: 004-26a.2
    opening: 二年春王
    kind: annals
  - first: 004-28a.2
    last: 004-30a.1
    opening: 二年春虢
  - first: 004-30a.2
    last: 004-32a.1
    opening: 初公傅奪
  - first: 004-32a.2
    last: 004-33a.1
    opening: 成季之將
  - first: 004-33a.2
    last: 004-33a.23
    opening: 冬十二月
  - first: 004-33a.24
    last: 004-34a.1
    opening: 及狄人戰
  - first: 004-34a.2
    last: 004-35a.1
    opening: 初惠公之
  - first: 004-35a.2
    last: 004-36a.1
    opening: 鄭人惡高
