section: shujing-zhou
title: {zh: 文侯之命}
corrections:
- {segment: 056-2a.8, old: 惟時，上帝, new: 惟時上帝, reason: Punctuation follows the sentence structure.}
- {segment: 056-2a.18, old: 侵戎，我國家純。, new: 侵戎我國家純。, reason: Punctuation follows the sentence structure.}
- {segment: 056-2a.25, old: 嗚呼！有績，, new: 嗚呼！有績, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 056-2a.2
  last: 056-2a.26
  opening: 王若曰父義
- first: 056-2a.27
  last: 056-2a.49
  opening: 父義和汝克
