section: zuo-cheng
title:
  zh: 巫臣通吳于晉
subtitle:
  zh: 成公七年
  en: Duke Cheng, year 7 (584 BCE)
corrections:
  - {segment: 008-168a.6, old: 以一, new: 以兩之一, reason: 兩之 is omitted; restored from sbck-zuo.}
  - {segment: 008-168a.22, old: 大, new: 大，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 008-149a.2
    last: 008-158a.2
    opening: 七年春王
    kind: annals
  - first: 008-160a.2
    last: 008-164a.1
    opening: 七年春吳
  - first: 008-164a.2
    last: 008-167a.1
    opening: 秋楚子重
  - first: 008-167a.2
    last: 008-167a.28
    opening: 楚圍宋之
  - first: 008-167a.29
    last: 008-169a.1
    opening: 巫臣自晉
  - first: 008-169a.2
    last: 008-170a.1
    opening: 衛定公惡
