section: zuo-ding
title:
  zh: 吳楚柏舉之戰
subtitle:
  zh: 定公四年
  en: Duke Ding, year 4 (506 BCE)
corrections:
  - {segment: 011-66a.4, old: 雎, new: 睢, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 011-69a.2, old: 雎, new: 睢, reason: sbck-zuo and siku-zuo agree on this reading.}
retained:
  - {segment: 011-69a.77, text: 宦, reason: 宦 (to serve in a household) fits the context; 官 is an edition difference.}
paragraphs:
  - first: 011-61a.2
    last: 011-64a.1
    opening: 沈人不會
  - first: 011-64a.2
    last: 011-64a.18
    opening: 冬蔡侯吳
  - first: 011-64a.19
    last: 011-65a.1
    opening: 史皇謂子
  - first: 011-65a.2
    last: 011-65a.23
    opening: 十一月庚
  - first: 011-65a.24
    last: 011-66a.1
    opening: 吳從楚師
  - first: 011-66a.2
    last: 011-68a.4
    opening: 己卯楚子
  - first: 011-68a.5
    last: 011-69a.16
    opening: 初司馬臣
  - first: 011-69a.17
    last: 011-69a.54
    opening: 辛曰君討
  - first: 011-69a.55
    last: 011-70a.1
    opening: 楚子在公
  - first: 011-70a.2
    last: 011-70a.26
    opening: 初伍員與
  - first: 011-70a.27
    last: 011-71a.1
    opening: 秦伯使辭
