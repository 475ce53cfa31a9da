section: zuo-xi
title:
  zh: 宋襄公立齊孝公
subtitle:
  zh: 僖公十八年
  en: Duke Xi, year 18 (642 BCE)
paragraphs:
  - first: 005-278a.2
    last: 005-283a.4
    opening: 十有八年
    kind: annals
  - first: 005-285a.2
    last: 005-290a.1
    opening: 十八年春
  - first: 005-290a.2
    last: 005-291a.1
    opening: 梁伯益其
