section: zuo-xuan
title:
  zh: 中行桓子論赤狄
subtitle:
  zh: 宣公六年
  en: Duke Xuan, year 6 (603 BCE)
corrections:
  - {segment: 007-110a.6, old: 》䷶之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 007-110a.7, old: ䷝，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
paragraphs:
  - first: 007-100a.2
    last: 007-103a.2
    opening: 六年春晉
    kind: annals
  - first: 007-105a.2
    last: 007-111a.1
    opening: 六年春晉
