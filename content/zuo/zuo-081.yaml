section: zuo-xi
title:
  zh: 管仲辭上卿之禮
subtitle:
  zh: 僖公十二年
  en: Duke Xi, year 12 (648 BCE)
corrections:
  - {segment: 005-193a.4, old: 臣、, new: 臣，, reason: Enumeration comma used after a topic.}
  - {segment: 005-193a.19, old: 仲卒受, new: 仲受, reason: 卒 is intruded; absent from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 005-184a.2
    last: 005-187a.3
    opening: 十有二年
    kind: annals
  - first: 005-189a.2
    last: 005-192a.1
    opening: 十二年春
  - first: 005-192a.2
    last: 005-195a.1
    opening: 冬齊侯使
