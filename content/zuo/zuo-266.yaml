section: zuo-zhao
title:
  zh: 晏子諫誅祝史
subtitle:
  zh: 昭公二十年
  en: Duke Zhao, year 20 (522 BCE)
corrections:
  - {segment: 010-492a.95, old: 尒, new: 介, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-492a.2
    last: 010-492a.32
    opening: 齊侯疥遂
  - first: 010-492a.33
    last: 010-492a.56
    opening: 公曰據與
  - first: 010-492a.57
    last: 010-492a.79
    opening: 斬刈民力
  - first: 010-492a.80
    last: 010-493a.1
    opening: 公曰然則
  - first: 010-493a.2
    last: 010-494a.1
    opening: 十二月齊
