section: shujing-zhou
title: {zh: 顧命}
corrections:
- {segment: 050-2a.21, old: 昔君文王武王, new: 昔君文王、武王, reason: Punctuation follows the sentence structure.}
- {segment: 050-2a.23, old: 陳教，則肄，, new: 陳教則肄，, reason: Punctuation follows the sentence structure.}
- {segment: 050-2a.30, old: 今天降疾、殆，, new: 今天降疾，殆, reason: Punctuation follows the sentence structure.}
- {segment: 050-2a.65, old: 越玉五重：陳寶，, new: 越玉五重，陳寶：, reason: Punctuation follows the sentence structure.}
- {segment: 050-2a.106, old: 御王冊命。, new: 御王冊命，, reason: Punctuation follows the sentence structure.}
- {segment: 050-2a.124, old: 宗曰：「饗」。, new: 宗曰：「饗。」, reason: Punctuation follows the sentence structure.}
- {segment: 050-2a.126, old: 降，盥。, new: 降，盥，, reason: Punctuation follows the sentence structure.}
- {segment: 050-2a.127, old: 以異同，秉璋以酢。, new: 以異同秉璋以酢，, reason: Punctuation follows the sentence structure.}
- {segment: 050-2a.128, old: 授宗人同；拜，, new: 授宗人同，拜，, reason: Punctuation follows the sentence structure.}
- {segment: 050-2a.134, old: 太保降。, new: 太保降，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 050-2a.2
  last: 050-2a.13
  opening: 惟四月哉生
- first: 050-2a.14
  last: 050-2a.39
  opening: 王曰嗚呼疾
- first: 050-2a.40
  last: 050-2a.49
  opening: 茲既受命還
- first: 050-2a.50
  last: 050-2a.64
  opening: 越七日癸酉
- first: 050-2a.65
  last: 050-2a.78
  opening: 越玉五重陳
- first: 050-2a.79
  last: 050-2a.92
  opening: 二人雀弁執
- first: 050-2a.93
  last: 050-2a.120
  opening: 王麻冕黼裳
- first: 050-2a.121
  last: 050-2a.136
  opening: 乃受同瑁王
