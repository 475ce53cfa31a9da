section: shujing-zhou
title: {zh: 梓材}
corrections:
- {segment: 039-1a.5, old: 厥臣、達大家；, new: 厥臣達大家；, reason: Punctuation follows the sentence structure.}
- {segment: 039-1a.8, old: 汝若恆越曰：, new: 汝若恆，越曰：, reason: Punctuation follows the sentence structure.}
- {segment: 039-1a.28, old: 自古王，若茲, new: 自古王若茲, reason: Punctuation follows the sentence structure.}
- {segment: 039-1a.29, old: 監罔攸辟。, new: 監，罔攸辟。, reason: Punctuation follows the sentence structure.}
- {segment: 039-1a.50, old: 皇天既付中國民，, new: 皇天既付中國民, reason: Punctuation follows the sentence structure.}
- {segment: 039-1a.53, old: 和懌先後迷民。, new: 和懌先後迷民，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 039-1a.3
  last: 039-1a.17
  opening: 王曰封以厥
- first: 039-1a.18
  last: 039-1a.41
  opening: 王啟監厥亂
- first: 039-1a.42
  last: 039-1a.57
  opening: 今王惟曰先
