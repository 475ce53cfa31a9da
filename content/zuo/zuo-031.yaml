section: zuo-huan
title:
  zh: 高渠彌弒昭公
subtitle:
  zh: 桓公十七年
  en: Duke Huan, year 17 (695 BCE)
retained:
  - {segment: 002-249a.2, text: 五月丙午, reason: 'Edition difference, not a copying error: a witness adds 夏.'}
  - {segment: 002-262a.8, text: 厎, reason: 厎 and 底 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 002-263a.10, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 002-247a.2
    last: 002-254a.3
    opening: 十有七年
    kind: annals
  - first: 002-256a.2
    last: 002-262a.1
    opening: 十七年春
  - first: 002-262a.2
    last: 002-263a.1
    opening: 冬十月朔
  - first: 002-263a.2
    last: 002-265a.1
    opening: 初鄭伯將
