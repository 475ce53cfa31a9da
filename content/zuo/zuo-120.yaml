section: zuo-wen
title:
  zh: 秦晉河曲之戰
subtitle:
  zh: 文公十二年
  en: Duke Wen, year 12 (615 BCE)
corrections:
  - {segment: 006-234a.5, old: 郕圭來, new: 郕邽來, reason: 'Received reading 邽, as in sbck-zuo and siku-zuo.'}
  - {segment: 006-239a.15, old: 賓荅曰, new: 賓答曰, reason: Rare graphic form of 答.}
  - {segment: 006-244a.13, old: 之。, new: 之，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 006-225a.2
    last: 006-232a.2
    opening: 十有二年
    kind: annals
  - first: 006-234a.2
    last: 006-239a.1
    opening: 十二年春
  - first: 006-239a.2
    last: 006-239a.28
    opening: 秦伯使西
  - first: 006-240a.2
    last: 006-243a.1
    opening: 秦為令狐
  - first: 006-243a.2
    last: 006-245a.1
    opening: 十二月戊
  - first: 006-245a.2
    last: 006-246a.1
    opening: 城諸及鄆
