section: zuo-xi
title:
  zh: 衛遷于帝丘
subtitle:
  zh: 僖公三十一年
  en: Duke Xi, year 31 (629 BCE)
corrections:
  - {segment: 005-541a.9, old: 其先。, new: 其共。, reason: 'Received reading 共, as in siku-zuo.'}
paragraphs:
  - first: 005-534a.2
    last: 005-539a.4
    opening: 三十有一
    kind: annals
  - first: 005-541a.2
    last: 005-544a.1
    opening: 三十一年
  - first: 005-544a.2
    last: 005-548a.1
    opening: 秋晉蒐于
