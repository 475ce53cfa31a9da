section: zuo-zhao
title:
  zh: 史墨論君臣無常位
subtitle:
  zh: 昭公三十二年
  en: Duke Zhao, year 32 (510 BCE)
corrections:
  - {segment: 010-739a.37, old: ䷡, new: '', reason: Hexagram symbol; the name precedes it.}
paragraphs:
  - first: 010-725a.2
    last: 010-730a.3
    opening: 三十有二
    kind: annals
  - first: 010-732a.2
    last: 010-734a.1
    opening: 三十二年
  - first: 010-734a.2
    last: 010-735a.1
    opening: 秋八月王
  - first: 010-735a.2
    last: 010-736a.1
    opening: 范獻子謂
  - first: 010-736a.2
    last: 010-738a.1
    opening: 冬十一月
  - first: 010-738a.2
    last: 010-739a.1
    opening: 十二月公
  - first: 010-739a.2
    last: 010-739a.38
    opening: 趙簡子問
  - first: 010-739a.39
    last: 010-739a.66
    opening: 昔成季友
