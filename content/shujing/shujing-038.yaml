section: shujing-zhou
title: {zh: 酒誥}
corrections:
- {segment: 038-1a.22, old: 越庶國飲，惟祀；, new: 越庶國，飲惟祀，, reason: Punctuation follows the sentence structure.}
- {segment: 038-1a.23, old: 德將，無醉。, new: 德將無醉。, reason: Punctuation follows the sentence structure.}
- {segment: 038-1a.31, old: 妹土嗣爾股肱, new: 妹土，嗣爾股肱，, reason: Punctuation follows the sentence structure.}
- {segment: 038-1a.32, old: 純，其藝黍稷，, new: 純其藝黍稷，, reason: Punctuation follows the sentence structure.}
- {segment: 038-1a.86, old: 用燕、喪威儀，, new: 用燕喪威儀，, reason: Punctuation follows the sentence structure.}
- {segment: 038-1a.109, old: 我其可不大監撫于時。, new: 我其可不大監撫于時？, reason: Punctuation follows the sentence structure.}
- {segment: 038-1a.118, old: 矧惟若疇, new: 矧惟若疇，, reason: Punctuation follows the sentence structure.}
- {segment: 038-1a.119, old: 圻父，薄違農父，, new: 圻父薄違，農父, reason: Punctuation follows the sentence structure.}
- {segment: 038-1a.120, old: 若保宏父，, new: 若保，宏父, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 038-1a.3
  last: 038-1a.18
  opening: 王若曰明大
- first: 038-1a.19
  last: 038-1a.30
  opening: 文王誥教小
- first: 038-1a.31
  last: 038-1a.51
  opening: 妹土嗣爾股
- first: 038-1a.52
  last: 038-1a.80
  opening: 王曰封我西
- first: 038-1a.81
  last: 038-1a.102
  opening: 我聞亦惟曰
- first: 038-1a.103
  last: 038-1a.122
  opening: 王曰封予不
- first: 038-1a.123
  last: 038-1a.140
  opening: 厥或誥曰群
