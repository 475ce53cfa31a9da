section: zuo-cheng
title:
  zh: 郤至與周爭田
subtitle:
  zh: 成公十一年
  en: Duke Cheng, year 11 (580 BCE)
corrections:
  - {segment: 008-258a.7, old: 溫、, new: 溫，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-246a.2
    last: 008-250a.2
    opening: 十有一年
    kind: annals
  - first: 008-252a.2
    last: 008-254a.1
    opening: 十一年春
  - first: 008-254a.2
    last: 008-255a.1
    opening: 聲伯之母
  - first: 008-255a.2
    last: 008-258a.1
    opening: 夏季文子
  - first: 008-258a.2
    last: 008-259a.1
    opening: 晉郤至與
  - first: 008-259a.2
    last: 008-260a.1
    opening: 宋華元善
  - first: 008-260a.2
    last: 008-261a.1
    opening: 秦晉為成
