section: zuo-xi
title:
  zh: 燭之武退秦師
subtitle:
  zh: 僖公三十年
  en: Duke Xi, year 30 (630 BCE)
corrections:
  - {segment: 005-528a.29, old: 厚、, new: 厚，, reason: Enumeration comma used after a topic.}
  - {segment: 005-528a.43, old: 封。, new: 封，, reason: 'Received reading 西封，若不闕秦，將焉, as in siku-zuo.'}
  - {segment: 005-528a.44, old: 不, new: 若不, reason: 'Received reading 西封，若不闕秦，將焉, as in siku-zuo.'}
  - {segment: 005-528a.45, old: 焉, new: 將焉, reason: 'Received reading 西封，若不闕秦，將焉, as in siku-zuo.'}
  - {segment: 005-528a.49, old: 、揚孫, new: 、楊孫, reason: 'Received reading 逢孫、楊孫, as in siku-zuo.'}
  - {segment: 005-531a.4, old: 昌𣤶、, new: 昌歜、, reason: Rare graphic form of 歜.}
paragraphs:
  - first: 005-527a.2
    last: 005-528a.19
    opening: 九月甲午
  - first: 005-528a.20
    last: 005-528a.46
    opening: 見秦伯曰
  - first: 005-528a.47
    last: 005-531a.1
    opening: 秦伯說與
  - first: 005-531a.2
    last: 005-533a.1
    opening: 冬王使周
