section: zuo-huan
title:
  zh: 鬭廉敗鄖于蒲騷
subtitle:
  zh: 桓公十一年
  en: Duke Huan, year 11 (701 BCE)
corrections:
  - {segment: 002-169a.5, old: 曰；, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 002-159a.2
    last: 002-165a.3
    opening: 十有一年
    kind: annals
  - first: 002-167a.2
    last: 002-168a.1
    opening: 十一年春
  - first: 002-168a.2
    last: 002-169a.1
    opening: 楚屈瑕將
  - first: 002-169a.2
    last: 002-173a.1
    opening: 鄭昭公之
