section: zuo-xiang
title:
  zh: 諸侯滅偪陽
subtitle:
  zh: 襄公十年
  en: Duke Xiang, year 10 (563 BCE)
corrections:
  - {segment: 009-227a.31, old: 陽、, new: 陽，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-233a.3, text: 侵, reason: 'Edition difference, not a copying error: a witness has 伐 for 侵.'}
paragraphs:
  - first: 009-209a.2
    last: 009-213a.2
    opening: 十年春公
    kind: annals
  - first: 009-214a.2
    last: 009-219a.2
    opening: 秋莒人伐
    kind: annals
  - first: 009-221a.2
    last: 009-224a.1
    opening: 十年春會
  - first: 009-224a.2
    last: 009-224a.30
    opening: 晉荀偃士
  - first: 009-224a.31
    last: 009-225a.28
    opening: 隊則又縣
  - first: 009-225a.29
    last: 009-227a.11
    opening: 五月庚寅
  - first: 009-227a.12
    last: 009-229a.1
    opening: 舞師題以
  - first: 009-229a.2
    last: 009-231a.1
    opening: 六月楚子
  - first: 009-231a.2
    last: 009-233a.1
    opening: 衛侯救宋
  - first: 009-233a.2
    last: 009-237a.1
    opening: 秋七月楚
