section: zuo-zhao
title:
  zh: 晏子論和同
subtitle:
  zh: 昭公二十年
  en: Duke Zhao, year 20 (522 BCE)
corrections:
  - {segment: 010-494a.50, old: 大, new: 小大, reason: Received order is 小大; the segment boundary splits the word.}
  - {segment: 010-494a.51, old: 小，, new: ，, reason: Received order is 小大; the segment boundary splits the word.}
retained:
  - {segment: 010-494a.51, text: 短長, reason: sbck-zuo also has 短長.}
paragraphs:
  - first: 010-494a.2
    last: 010-494a.38
    opening: 齊侯至自
  - first: 010-494a.39
    last: 010-495a.1
    opening: 聲亦如味
  - first: 010-495a.2
    last: 010-496a.1
    opening: 飲酒樂公
