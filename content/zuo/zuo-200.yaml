section: zuo-xiang
title:
  zh: 諸侯會于湨梁
subtitle:
  zh: 襄公十六年
  en: Duke Xiang, year 16 (557 BCE)
corrections:
  - {segment: 009-369a.15, old: 莒犂比, new: 莒犁比, reason: Rare graphic form of 犁.}
retained:
  - {segment: 009-359a.12, text: 湨, reason: 湨 and 溴 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-369a.12, text: 湨, reason: 湨 and 溴 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-358a.2
    last: 009-367a.3
    opening: 十有六年
    kind: annals
  - first: 009-369a.2
    last: 009-371a.1
    opening: 十六年春
  - first: 009-371a.2
    last: 009-374a.1
    opening: 許男請遷
  - first: 009-374a.2
    last: 009-376a.1
    opening: 晉荀偃欒
  - first: 009-376a.2
    last: 009-377a.1
    opening: 冬穆叔如
