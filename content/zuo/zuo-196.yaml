section: zuo-xiang
title:
  zh: 諸侯遷延之役
subtitle:
  zh: 襄公十四年
  en: Duke Xiang, year 14 (559 BCE)
corrections:
  - {segment: 009-314a.41, old: 伯、, new: 伯，, reason: Enumeration comma used after a topic.}
  - {segment: 009-317a.7, old: 其汏乎, new: 其汰乎, reason: 'Received reading 汰, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-317a.9, old: 黶汏虐, new: 黶汰虐, reason: 'Received reading 汰, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 009-314a.2
    last: 009-314a.19
    opening: 夏諸侯之
  - first: 009-314a.20
    last: 009-315a.1
    opening: 濟涇而次
  - first: 009-315a.2
    last: 009-317a.1
    opening: 欒鍼曰此
  - first: 009-317a.2
    last: 009-318a.1
    opening: 秦伯問於
