section: zuo-zhuang
title:
  zh: 虢公晉侯朝王
subtitle:
  zh: 莊公十八年
  en: Duke Zhuang, year 18 (676 BCE)
corrections:
  - {segment: 003-199a.8, old: 馬四匹, new: 馬三匹, reason: 'Received reading 三, as in sbck-zuo.'}
retained:
  - {segment: 003-200a.4, text: 媯, reason: 媯 and 嬀 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 003-194a.2
    last: 003-197a.2
    opening: 十有八年
    kind: annals
  - first: 003-199a.2
    last: 003-203a.1
    opening: 十八年春
  - first: 003-203a.2
    last: 003-205a.1
    opening: 初楚武王
