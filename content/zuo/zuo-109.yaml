section: zuo-wen
title:
  zh: 楚商臣弒成王
subtitle:
  zh: 文公元年
  en: Duke Wen, year 1 (626 BCE)
corrections:
  - {segment: 006-21a.29, old: 欲廢女, new: 欲殺女, reason: 'Received reading 殺, as in sbck-zuo and siku-zuo.'}
  - {segment: 006-24a.12, old: 忠、, new: 忠，, reason: Enumeration comma used after a topic.}
  - {segment: 006-24a.14, old: 信、, new: 信，, reason: Enumeration comma used after a topic.}
  - {segment: 006-24a.16, old: 讓、, new: 讓，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 006-17a.2, text: 賜, reason: 賜 and 錫 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 006-2a.2
    last: 006-12a.2
    opening: 元年春王
    kind: annals
  - first: 006-14a.2
    last: 006-18a.1
    opening: 元年春王
  - first: 006-18a.2
    last: 006-20a.1
    opening: 晉文公之
  - first: 006-20a.2
    last: 006-21a.1
    opening: 秋晉侯疆
  - first: 006-21a.2
    last: 006-22a.1
    opening: 初楚子將
  - first: 006-22a.2
    last: 006-24a.1
    opening: 冬十月以
  - first: 006-24a.2
    last: 006-25a.1
    opening: 穆伯如齊
  - first: 006-25a.2
    last: 006-26a.1
    opening: 殽之役晉
