section: zuo-cheng
title:
  zh: 郤至如楚涖盟
subtitle:
  zh: 成公十二年
  en: Duke Cheng, year 12 (579 BCE)
corrections:
  - {segment: 008-270a.28, old: 樂，, new: 樂？, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 008-262a.2
    last: 008-265a.2
    opening: 十有二年
    kind: annals
  - first: 008-267a.2
    last: 008-268a.1
    opening: 十二年春
  - first: 008-268a.2
    last: 008-269a.1
    opening: 宋華元克
  - first: 008-269a.2
    last: 008-270a.1
    opening: 狄人間宋
  - first: 008-270a.2
    last: 008-270a.30
    opening: 晉郤至如
  - first: 008-270a.31
    last: 008-270a.66
    opening: 賓曰若讓
  - first: 008-270a.67
    last: 008-272a.1
    opening: 然吾子主
