section: zuo-xi
title:
  zh: 子魚諫用人於社
subtitle:
  zh: 僖公十九年
  en: Duke Xi, year 19 (641 BCE)
corrections:
  - {segment: 005-302a.10, old: 民、神, new: 民，神, reason: Enumeration comma used after a topic.}
  - {segment: 005-306a.10, old: 至」。, new: 至。」, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 005-292a.2
    last: 005-298a.2
    opening: 十有九年
    kind: annals
  - first: 005-300a.2
    last: 005-302a.1
    opening: 十九年春
  - first: 005-302a.2
    last: 005-303a.1
    opening: 夏宋公使
  - first: 005-303a.2
    last: 005-304a.1
    opening: 秋衛人伐
  - first: 005-304a.2
    last: 005-305a.1
    opening: 宋人圍曹
  - first: 005-305a.2
    last: 005-307a.1
    opening: 陳穆公請
