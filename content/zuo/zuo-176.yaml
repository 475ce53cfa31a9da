section: zuo-xiang
title:
  zh: 諸侯圍宋彭城
subtitle:
  zh: 襄公元年
  en: Duke Xiang, year 1 (572 BCE)
corrections:
  - {segment: 009-10a.6, old: 討魯石, new: 討魚石, reason: 'Received reading 魚, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 009-2a.2
    last: 009-8a.4
    opening: 元年春王
    kind: annals
  - first: 009-10a.2
    last: 009-13a.1
    opening: 元年春己
  - first: 009-13a.2
    last: 009-17a.1
    opening: 夏五月晉
