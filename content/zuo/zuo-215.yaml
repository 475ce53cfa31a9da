section: zuo-xiang
title:
  zh: 衛獻公復國
subtitle:
  zh: 襄公二十六年
  en: Duke Xiang, year 26 (547 BCE)
corrections:
  - {segment: 009-639a.38, old: 以貣。, new: 以貳。, reason: 'Received reading 貳, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 009-627a.2
    last: 009-636a.2
    opening: 二十有六
    kind: annals
  - first: 009-638a.2
    last: 009-639a.1
    opening: 二十六年
  - first: 009-639a.2
    last: 009-639a.30
    opening: 衛獻公使
  - first: 009-639a.31
    last: 009-640a.4
    opening: 告右宰穀
  - first: 009-640a.5
    last: 009-641a.1
    opening: 二月庚寅
  - first: 009-641a.2
    last: 009-642a.1
    opening: 甲午衛侯
  - first: 009-642a.2
    last: 009-643a.1
    opening: 衛人侵戚
  - first: 009-643a.2
    last: 009-644a.1
    opening: 鄭伯賞入
  - first: 009-644a.2
    last: 009-645a.1
    opening: 晉人為孫
