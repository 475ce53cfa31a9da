section: shujing-zhou
title: {zh: 立政}
corrections:
- {segment: 047-2a.28, old: 是惟暴德、, new: 是惟暴德，, reason: Punctuation follows the sentence structure.}
- {segment: 047-2a.49, old: 式商受命, new: 式商受命，, reason: Punctuation follows the sentence structure.}
- {segment: 047-2a.64, old: 夷、微、盧、烝。三亳、阪尹。, new: 夷、微、盧烝，三亳、阪尹。, reason: Punctuation follows the sentence structure.}
- {segment: 047-2a.71, old: 惟有司之牧夫，, new: 惟有司之牧夫, reason: Punctuation follows the sentence structure.}
- {segment: 047-2a.79, old: 繼自今我其立政、立事。, new: 繼自今我其立政、立事、, reason: Punctuation follows the sentence structure.}
- {segment: 047-2a.97, old: 立政、立事：牧夫、準人，, new: 立政、立事、牧夫、準人，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 047-2a.2
  last: 047-2a.12
  opening: 周公若曰拜
- first: 047-2a.13
  last: 047-2a.29
  opening: 古之人迪惟
- first: 047-2a.30
  last: 047-2a.50
  opening: 亦越成湯陟
- first: 047-2a.51
  last: 047-2a.64
  opening: 亦越文王武
- first: 047-2a.65
  last: 047-2a.77
  opening: 文王惟克厥
- first: 047-2a.78
  last: 047-2a.94
  opening: 嗚呼孺子王
- first: 047-2a.95
  last: 047-2a.108
  opening: 自古商人亦
- first: 047-2a.109
  last: 047-2a.128
  opening: 今文子文孫
