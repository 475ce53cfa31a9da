section: shujing-zhou
title: {zh: 召誥}
corrections:
- {segment: 040-2a.74, old: 王不敢後用，, new: 王不敢後，用, reason: Punctuation follows the sentence structure.}
- {segment: 040-2a.89, old: 王敬作所, new: 王敬作所，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 040-2a.2
  last: 040-2a.19
  opening: 惟二月既望
- first: 040-2a.20
  last: 040-2a.30
  opening: 越三日丁巳
- first: 040-2a.31
  last: 040-2a.45
  opening: 太保乃以庶
- first: 040-2a.46
  last: 040-2a.65
  opening: 天既遐終大
- first: 040-2a.66
  last: 040-2a.84
  opening: 今沖子嗣則
- first: 040-2a.85
  last: 040-2a.106
  opening: 王先服殷御
- first: 040-2a.107
  last: 040-2a.121
  opening: 今王嗣受厥
- first: 040-2a.122
  last: 040-2a.146
  opening: 其惟王勿以
