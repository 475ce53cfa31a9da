section: zuo-xiang
title:
  zh: 臧紇斬關出奔
subtitle:
  zh: 襄公二十三年
  en: Duke Xiang, year 23 (550 BCE)
corrections:
  - {segment: 009-547a.17, old: 於孟氏, new: 於臧氏, reason: 'Received reading 臧, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-553a.9, old: 鼠、, new: 鼠，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-544a.2
    last: 009-546a.1
    opening: 季武子無
  - first: 009-546a.2
    last: 009-547a.1
    opening: 季氏以公
  - first: 009-547a.2
    last: 009-547a.18
    opening: 孟孫惡臧
  - first: 009-547a.19
    last: 009-548a.10
    opening: 己卯孟孫
  - first: 009-548a.11
    last: 009-548a.37
    opening: 臧孫曰季
  - first: 009-548a.38
    last: 009-549a.21
    opening: 乙亥臧紇
  - first: 009-549a.22
    last: 009-549a.57
    opening: 賈曰是家
  - first: 009-549a.58
    last: 009-550a.1
    opening: 季孫曰臧
  - first: 009-550a.2
    last: 009-551a.1
    opening: 晉人克欒
  - first: 009-551a.2
    last: 009-553a.1
    opening: 齊侯還自
  - first: 009-553a.2
    last: 009-555a.1
    opening: 齊侯將為
