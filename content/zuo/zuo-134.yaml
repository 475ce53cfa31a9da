section: zuo-xuan
title:
  zh: 楚滅若敖氏
subtitle:
  zh: 宣公四年
  en: Duke Xuan, year 4 (605 BCE)
corrections:
  - {segment: 007-83a.18, old: 曰穀, new: 曰鬭穀, reason: 鬭 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 007-84a.10, old: 君、, new: 君，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 007-81a.2
    last: 007-82a.16
    opening: 初楚司馬
  - first: 007-82a.17
    last: 007-83a.9
    opening: 秋七月戊
  - first: 007-83a.10
    last: 007-85a.1
    opening: 虎乳之䢵
  - first: 007-85a.2
    last: 007-86a.1
    opening: 冬楚子伐
