section: zuo-xiang
title:
  zh: 季武子取卞
subtitle:
  zh: 襄公二十九年
  en: Duke Xiang, year 29 (544 BCE)
corrections:
  - {segment: 009-747a.2, old: 伐楚，, new: 伐越，, reason: 'Received reading 越, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-750a.2, old: 高, new: 齊高, reason: 齊 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 009-752a.20, old: 杞、, new: 杞，, reason: Enumeration comma used after a topic.}
  - {segment: 009-752a.23, old: 魯、, new: 魯，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-740a.5, text: 祓, reason: 祓 and 袚 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-743a.6, text: 予, reason: 予 and 與 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-746a.14, text: 皇, reason: 皇 and 遑 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-752a.12, text: 楊, reason: 楊 and 揚 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-727a.2
    last: 009-737a.3
    opening: 二十有九
    kind: annals
  - first: 009-739a.2
    last: 009-742a.1
    opening: 二十九年
  - first: 009-742a.2
    last: 009-743a.1
    opening: 夏四月葬
  - first: 009-743a.2
    last: 009-746a.1
    opening: 公還及方
  - first: 009-746a.2
    last: 009-747a.1
    opening: 葬靈王鄭
  - first: 009-747a.2
    last: 009-748a.1
    opening: 吳人伐越
  - first: 009-748a.2
    last: 009-749a.1
    opening: 鄭子展卒
  - first: 009-749a.2
    last: 009-750a.1
    opening: 晉平公杞
  - first: 009-750a.2
    last: 009-751a.1
    opening: 齊高子容
  - first: 009-751a.2
    last: 009-752a.1
    opening: 范獻子來
  - first: 009-752a.2
    last: 009-753a.1
    opening: 晉侯使司
  - first: 009-753a.2
    last: 009-754a.1
    opening: 杞文公來
