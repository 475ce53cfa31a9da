section: zuo-xiang
title:
  zh: 穆姜論隨卦
subtitle:
  zh: 襄公九年
  en: Duke Xiang, year 9 (564 BCE)
paragraphs:
  - first: 009-196a.2
    last: 009-197a.1
    opening: 穆姜薨於
  - first: 009-197a.2
    last: 009-200a.1
    opening: 秦景公使
