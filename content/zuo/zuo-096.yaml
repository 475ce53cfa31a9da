section: zuo-xi
title:
  zh: 富辰諫以狄伐鄭
subtitle:
  zh: 僖公二十四年
  en: Duke Xi, year 24 (636 BCE)
corrections:
  - {segment: 005-392a.15, old: 以攻, new: 以狄師攻, reason: 狄師 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 005-395a.8, old: 之及，, new: 之服，, reason: 'Received reading 服, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-396a.9, old: 宋、, new: 宋，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 005-389a.2
    last: 005-389a.15
    opening: 鄭之入滑
  - first: 005-389a.16
    last: 005-389a.63
    opening: 王怒將以
  - first: 005-389a.64
    last: 005-390a.1
    opening: 棄德崇姦
  - first: 005-390a.2
    last: 005-392a.1
    opening: 夏狄伐鄭
  - first: 005-392a.2
    last: 005-394a.1
    opening: 初甘昭公
  - first: 005-394a.2
    last: 005-396a.1
    opening: 鄭子華之
  - first: 005-396a.2
    last: 005-397a.1
    opening: 宋及楚平
  - first: 005-397a.2
    last: 005-399a.1
    opening: 冬王使來
  - first: 005-399a.2
    last: 005-401a.1
    opening: 鄭伯與孔
