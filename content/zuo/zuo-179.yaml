section: zuo-xiang
title:
  zh: 魏絳戮揚干之僕
subtitle:
  zh: 襄公三年
  en: Duke Xiang, year 3 (570 BCE)
corrections:
  - {segment: 009-62a.1, old: 為侯奄, new: 為候奄, reason: 'Received reading 候, as in sbck-zuo.'}
paragraphs:
  - first: 009-60a.2
    last: 009-60a.44
    opening: 晉侯之弟
  - first: 009-60a.45
    last: 009-62a.1
    opening: 公跣而出
  - first: 009-62a.2
    last: 009-64a.1
    opening: 楚司馬公
