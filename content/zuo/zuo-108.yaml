section: zuo-xi
title:
  zh: 冀缺相敬如賓
subtitle:
  zh: 僖公三十三年
  en: Duke Xi, year 33 (627 BCE)
corrections:
  - {segment: 005-586a.11, old: 敬、, new: 敬，, reason: Enumeration comma used after a topic.}
  - {segment: 005-586a.26, old: 仲、桓, new: 仲，桓, reason: Enumeration comma used after a topic.}
  - {segment: 005-592a.7, old: 卒器而, new: 卒哭而, reason: 'Received reading 哭, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 005-584a.2
    last: 005-586a.19
    opening: 狄伐晉及
  - first: 005-586a.20
    last: 005-587a.1
    opening: 公曰其父
  - first: 005-587a.2
    last: 005-590a.1
    opening: 冬公如齊
  - first: 005-590a.2
    last: 005-592a.1
    opening: 晉陽處父
  - first: 005-592a.2
    last: 005-592a.10
    opening: 葬僖公緩
