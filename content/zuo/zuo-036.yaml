section: zuo-zhuang
title:
  zh: 楚武王卒于伐隨
subtitle:
  zh: 莊公四年
  en: Duke Zhuang, year 4 (690 BCE)
corrections:
  - {segment: 003-43a.3, old: 王正月, new: 王三月, reason: 'Received reading 三, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 003-35a.2
    last: 003-41a.3
    opening: 四年春王
    kind: annals
  - first: 003-43a.2
    last: 003-44a.1
    opening: 四年春王
  - first: 003-44a.2
    last: 003-45a.1
    opening: 紀侯不能
