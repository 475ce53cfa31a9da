section: zuo-xi
title:
  zh: 秦晉泛舟之役
subtitle:
  zh: 僖公十三年
  en: Duke Xi, year 13 (647 BCE)
corrections:
  - {segment: 005-202a.3, old: 仲係湫, new: 仲孫湫, reason: 'Received reading 孫, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 005-196a.2
    last: 005-200a.3
    opening: 十有三年
    kind: annals
  - first: 005-202a.2
    last: 005-205a.1
    opening: 十三年春
  - first: 005-205a.2
    last: 005-206a.1
    opening: 冬晉荐饑
