section: zuo-xi
title:
  zh: 介之推不言祿
subtitle:
  zh: 僖公二十四年
  en: Duke Xi, year 24 (636 BCE)
corrections:
  - {segment: 005-383a.7, old: 罪其多, new: 罪甚多, reason: 'Received reading 甚, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-384a.19, old: 入于絳，, new: '', reason: 入于絳 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 005-385a.40, old: 者其眾, new: 者甚眾, reason: 'Received reading 甚, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-386a.20, old: 者其眾, new: 者甚眾, reason: 'Received reading 甚, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-388a.38, old: 言、, new: 言，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 005-376a.2
    last: 005-380a.2
    opening: 二十有四
    kind: annals
  - first: 005-382a.2
    last: 005-384a.5
    opening: 二十四年
  - first: 005-384a.6
    last: 005-385a.4
    opening: 二月甲午
  - first: 005-385a.5
    last: 005-385a.45
    opening: 寺人披請
  - first: 005-385a.46
    last: 005-386a.20
    opening: 己丑晦公
  - first: 005-386a.21
    last: 005-388a.1
    opening: 僕人以告
  - first: 005-388a.2
    last: 005-388a.24
    opening: 晉侯賞從
  - first: 005-388a.25
    last: 005-389a.1
    opening: 其母曰盍
