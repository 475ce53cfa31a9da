section: zuo-xiang
title:
  zh: 鄭西宮之難
subtitle:
  zh: 襄公十年
  en: Duke Xiang, year 10 (563 BCE)
corrections:
  - {segment: 009-243a.2, old: 子矯曰, new: 子蟜曰, reason: 'Received reading 蟜, as in siku-zuo.'}
paragraphs:
  - first: 009-237a.2
    last: 009-239a.4
    opening: 初子駟與
  - first: 009-239a.5
    last: 009-240a.4
    opening: 盜入於北
  - first: 009-240a.5
    last: 009-241a.1
    opening: 大夫諸司
  - first: 009-241a.2
    last: 009-242a.1
    opening: 諸侯之師
  - first: 009-242a.2
    last: 009-244a.1
    opening: 楚子囊救
  - first: 009-244a.2
    last: 009-244a.16
    opening: 王叔陳生
  - first: 009-244a.17
    last: 009-245a.1
    opening: 瑕禽曰昔
