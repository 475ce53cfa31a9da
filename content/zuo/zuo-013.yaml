section: zuo-yin
title:
  zh: 鄭莊公戒飭守臣
subtitle:
  zh: 隱公十一年
  en: Duke Yin, year 11 (712 BCE)
corrections:
  - {segment: 001-208a.8, old: 隰成、, new: 隰郕、, reason: 'Received reading 郕, as in sbck-zuo.'}
paragraphs:
  - first: 001-202a.2
    last: 001-204a.1
    opening: 秋七月公
  - first: 001-204a.2
    last: 001-204a.24
    opening: 鄭伯使許
  - first: 001-204a.25
    last: 001-206a.1
    opening: 吾子孫其
  - first: 001-206a.2
    last: 001-208a.1
    opening: 鄭伯使卒
  - first: 001-208a.2
    last: 001-210a.1
    opening: 王取鄔劉
  - first: 001-210a.2
    last: 001-212a.1
    opening: 鄭息有違
  - first: 001-212a.2
    last: 001-214a.1
    opening: 冬十月鄭
  - first: 001-214a.2
    last: 001-215a.20
    opening: 羽父請殺
