section: zuo-ai
title:
  zh: 吳晉黃池爭先
subtitle:
  zh: 哀公十三年
  en: Duke Ai, year 13 (482 BCE)
corrections:
  - {segment: 012-232a.36, old: 太宰, new: 大宰, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 012-232a.37, old: 先公, new: 先王, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 012-215a.2
    last: 012-226a.3
    opening: 十有三年
    kind: annals
  - first: 012-228a.2
    last: 012-230a.1
    opening: 十三年春
  - first: 012-230a.2
    last: 012-231a.1
    opening: 六月丙子
  - first: 012-231a.2
    last: 012-232a.1
    opening: 秋七月辛
  - first: 012-232a.2
    last: 012-232a.26
    opening: 吳人將以
  - first: 012-232a.27
    last: 012-233a.1
    opening: 吳人乃止
  - first: 012-233a.2
    last: 012-235a.1
    opening: 吳申叔儀
  - first: 012-235a.2
    last: 012-236a.1
    opening: 冬吳及越
