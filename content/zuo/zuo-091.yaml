section: zuo-xi
title:
  zh: 臧文仲諫焚巫尪
subtitle:
  zh: 僖公二十一年
  en: Duke Xi, year 21 (639 BCE)
retained:
  - {segment: 005-331a.5, text: 尪, reason: 尪 and 尫 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 005-331a.14, text: 尪, reason: 尪 and 尫 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 005-322a.2
    last: 005-328a.4
    opening: 二十有一
    kind: annals
  - first: 005-330a.2
    last: 005-331a.1
    opening: 二十一年
  - first: 005-331a.2
    last: 005-332a.1
    opening: 夏大旱公
  - first: 005-332a.2
    last: 005-334a.1
    opening: 秋諸侯會
  - first: 005-334a.2
    last: 005-335a.1
    opening: 任宿須句
