section: zuo-min
title:
  zh: 慶父不死魯難未已
subtitle:
  zh: 閔公元年
  en: Duke Min, year 1 (661 BCE)
corrections:
  - {segment: 004-16a.4, old: 萬、, new: 萬，, reason: Enumeration comma used after a topic.}
  - {segment: 004-16a.6, old: 魏、, new: 魏，, reason: Enumeration comma used after a topic.}
  - {segment: 004-17a.4, old: 》䷂之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 004-17a.5, old: ䷇。, new: 。, reason: 'Hexagram symbol, not part of the text.'}
paragraphs:
  - first: 004-2a.2
    last: 004-6a.3
    opening: 元年春王
    kind: annals
  - first: 004-8a.2
    last: 004-12a.1
    opening: 元年春不
  - first: 004-12a.2
    last: 004-14a.1
    opening: 冬齊仲孫
  - first: 004-14a.2
    last: 004-16a.1
    opening: 晉侯作二
  - first: 004-16a.2
    last: 004-18a.1
    opening: 卜偃曰畢
