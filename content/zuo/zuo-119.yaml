section: zuo-wen
title:
  zh: 魯敗長狄于鹹
subtitle:
  zh: 文公十一年
  en: Duke Wen, year 11 (616 BCE)
corrections:
  - {segment: 006-222a.4, old: 齊惠公, new: 齊襄公, reason: 'Received reading 襄, as in sbck-zuo and siku-zuo.'}
retained:
  - {segment: 006-210a.3, text: 叔彭生會晉郤缺于承匡, reason: 'Edition difference, not a copying error: a witness adds 仲.'}
  - {segment: 006-210a.3, text: 匡, reason: 匡 and 筐 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 006-217a.3, text: 匡, reason: 匡 and 筐 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 006-209a.2
    last: 006-214a.3
    opening: 十有一年
    kind: annals
  - first: 006-216a.2
    last: 006-220a.1
    opening: 十一年春
  - first: 006-220a.2
    last: 006-223a.1
    opening: 鄋瞞侵齊
  - first: 006-223a.2
    last: 006-224a.1
    opening: 郕大子朱
