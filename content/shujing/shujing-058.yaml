section: shujing-zhou
title: {zh: 秦誓}
corrections:
- {segment: 058-2a.7, old: 『民訖自若, new: 『民訖自若，, reason: Punctuation follows the sentence structure.}
- {segment: 058-2a.8, old: 是多盤。, new: 是多盤。』, reason: Punctuation follows the sentence structure.}
- {segment: 058-2a.9, old: 責人斯無難；, new: 責人斯無難，, reason: Punctuation follows the sentence structure.}
- {segment: 058-2a.11, old: 是惟艱哉。』, new: 是惟艱哉！, reason: Punctuation follows the sentence structure.}
retained:
- {segment: 058-2a.40, text: 不啻若, reason: 'Edition difference: the witnesses have 如; the Great Learning quotes 若.'}
paragraphs:
- first: 058-2a.2
  last: 058-2a.21
  opening: 公曰嗟我士
- first: 058-2a.22
  last: 058-2a.30
  opening: 番番良士旅
- first: 058-2a.31
  last: 058-2a.53
  opening: 昧昧我思之
