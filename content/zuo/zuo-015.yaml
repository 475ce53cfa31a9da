section: zuo-huan
title:
  zh: 臧哀伯諫納郜鼎
subtitle:
  zh: 桓公二年
  en: Duke Huan, year 2 (710 BCE)
corrections:
  - {segment: 002-28a.35, old: 德、, new: 德，, reason: Enumeration comma used after a topic.}
  - {segment: 002-29a.3, old: 曰；, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 002-41a.4, old: 而立桓, new: 而納桓, reason: 'Received reading 納, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 002-14a.2
    last: 002-22a.3
    opening: 二年春王
    kind: annals
  - first: 002-24a.2
    last: 002-28a.1
    opening: 二年春宋
  - first: 002-28a.2
    last: 002-28a.34
    opening: 夏四月取
  - first: 002-28a.35
    last: 002-30a.1
    opening: 夫德儉而
  - first: 002-30a.2
    last: 002-37a.1
    opening: 秋七月杞
  - first: 002-37a.2
    last: 002-40a.1
    opening: 初晉穆侯
  - first: 002-40a.2
    last: 002-42a.1
    opening: 師服曰吾
