section: zuo-xuan
title:
  zh: 士貞子諫殺林父
subtitle:
  zh: 宣公十二年
  en: Duke Xuan, year 12 (597 BCE)
corrections:
  - {segment: 007-251a.11, old: 疾柰何, new: 疾奈何, reason: Rare graphic form of 奈.}
  - {segment: 007-252a.2, old: 丘, new: 丘，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 007-246a.2
    last: 007-248a.1
    opening: 是役也鄭
  - first: 007-248a.2
    last: 007-249a.1
    opening: 秋晉師歸
  - first: 007-249a.2
    last: 007-252a.1
    opening: 冬楚子伐
  - first: 007-252a.2
    last: 007-254a.1
    opening: 晉原縠宋
