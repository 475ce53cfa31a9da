section: zuo-xi
title:
  zh: 秦晉殽之戰
subtitle:
  zh: 僖公三十三年
  en: Duke Xi, year 33 (627 BCE)
corrections:
  - {segment: 005-575a.13, old: 具圃也, new: 具囿也, reason: 'Received reading 囿, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-576a.1, old: 揚孫, new: 楊孫, reason: 'Received reading 楊, as in siku-zuo.'}
retained:
  - {segment: 005-581a.9, text: 曰, reason: 'Edition difference, not a copying error: a witness lacks 曰.'}
paragraphs:
  - first: 005-559a.2
    last: 005-571a.4
    opening: 三十有三
    kind: annals
  - first: 005-573a.2
    last: 005-574a.13
    opening: 三十三年
  - first: 005-575a.1
    last: 005-577a.1
    opening: 且使遽告
  - first: 005-577a.2
    last: 005-578a.1
    opening: 齊國莊子
  - first: 005-578a.2
    last: 005-578a.28
    opening: 晉原軫曰
  - first: 005-578a.29
    last: 005-580a.22
    opening: 子墨衰絰
  - first: 005-580a.23
    last: 005-582a.1
    opening: 不顧而唾
  - first: 005-582a.2
    last: 005-584a.1
    opening: 狄侵齊因
