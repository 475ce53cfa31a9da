section: zuo-xiang
title:
  zh: 聲子論楚材晉用
subtitle:
  zh: 襄公二十六年
  en: Duke Xiang, year 26 (547 BCE)
corrections:
  - {segment: 009-656a.20, old: 有, new: 有，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-656a.66, old: 者、, new: 者，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-655a.3, text: 大, reason: 大 and 太 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-655a.2
    last: 009-656a.16
    opening: 初楚伍參
  - first: 009-656a.17
    last: 009-656a.62
    opening: 子木曰夫
  - first: 009-656a.63
    last: 009-656a.101
    opening: 夙興夜寐
  - first: 009-656a.102
    last: 009-656a.141
    opening: 彭城之役
  - first: 009-656a.142
    last: 009-656a.160
    opening: 鄢陵之役
  - first: 009-656a.161
    last: 009-657a.1
    opening: 子木曰是
  - first: 009-657a.2
    last: 009-659a.1
    opening: 許靈公如
  - first: 009-659a.2
    last: 009-661a.1
    opening: 衛人歸衛
  - first: 009-661a.2
    last: 009-662a.1
    opening: 齊人城郟
