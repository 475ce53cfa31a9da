section: zuo-huan
title:
  zh: 周鄭繻葛之戰
subtitle:
  zh: 桓公五年
  en: Duke Huan, year 5 (707 BCE)
corrections:
  - {segment: 002-86a.11, old: 王不能, new: 王亦能, reason: 'Received reading 亦, as in sbck-zuo and siku-zuo.'}
retained:
  - {segment: 002-81a.8, text: 太, reason: 太 and 大 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 002-89a.1, text: 弱也, reason: 'Edition difference, not a copying error: a witness adds 來聘.'}
paragraphs:
  - first: 002-71a.2
    last: 002-79a.3
    opening: 五年春正
    kind: annals
  - first: 002-81a.2
    last: 002-83a.1
    opening: 五年春正
  - first: 002-83a.2
    last: 002-86a.1
    opening: 王奪鄭伯
  - first: 002-86a.2
    last: 002-88a.1
    opening: 戰于繻葛
  - first: 002-88a.2
    last: 002-91a.1
    opening: 仍叔之子
