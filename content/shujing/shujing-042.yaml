section: shujing-zhou
title: {zh: 多士}
corrections:
- {segment: 042-2a.10, old: 敕殷命，, new: 敕殷命, reason: Punctuation follows the sentence structure.}
- {segment: 042-2a.111, old: 王曰。又曰：, new: 王曰：, reason: Punctuation follows the sentence structure.}
- {segment: 042-2a.112, old: 「時予。乃或言爾攸居。」, new: 「又曰時予，乃或言爾攸居。」, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 042-2a.2
  last: 042-2a.21
  opening: 惟三月周公
- first: 042-2a.22
  last: 042-2a.50
  opening: 我聞曰上帝
- first: 042-2a.51
  last: 042-2a.64
  opening: 王若曰爾殷
- first: 042-2a.65
  last: 042-2a.82
  opening: 王曰猷告爾
- first: 042-2a.83
  last: 042-2a.97
  opening: 王曰多士昔
- first: 042-2a.98
  last: 042-2a.112
  opening: 爾乃尚有爾
