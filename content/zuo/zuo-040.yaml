section: zuo-zhuang
title:
  zh: 齊無知弒襄公
subtitle:
  zh: 莊公八年
  en: Duke Zhuang, year 8 (686 BCE)
corrections:
  - {segment: 003-83a.12, old: 『『皋, new: 『皋, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 003-88a.17, old: 於侍人, new: 於徒人, reason: 'Received reading 徒, as in sbck-zuo and siku-zuo.'}
retained:
  - {segment: 003-80a.3, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 003-88a.39, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 003-76a.2
    last: 003-80a.3
    opening: 八年春王
    kind: annals
  - first: 003-82a.2
    last: 003-85a.1
    opening: 八年春治
  - first: 003-85a.2
    last: 003-88a.1
    opening: 齊侯使連
  - first: 003-88a.2
    last: 003-88a.27
    opening: 冬十二月
  - first: 003-88a.28
    last: 003-90a.1
    opening: 費請先入
  - first: 003-90a.2
    last: 003-90a.3
    opening: 初公孫無
