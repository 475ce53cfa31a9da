section: shujing-zhou
title: {zh: 無逸}
corrections:
- {segment: 043-2a.11, old: 乃逸。乃諺。, new: 乃逸乃諺，, reason: Punctuation follows the sentence structure.}
- {segment: 043-2a.12, old: 既誕，, new: 既誕。, reason: Punctuation follows the sentence structure.}
- {segment: 043-2a.18, old: 嚴恭寅畏, new: 嚴恭寅畏，, reason: Punctuation follows the sentence structure.}
- {segment: 043-2a.48, old: 立王，生則逸！, new: 立王，生則逸。, reason: Punctuation follows the sentence structure.}
- {segment: 043-2a.49, old: 生則逸！, new: 生則逸，, reason: Punctuation follows the sentence structure.}
- {segment: 043-2a.72, old: 以庶邦惟正之共。文王受命惟中身，, new: 以庶邦惟正之供。文王受命惟中身，, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 043-2a.97, old: 民否，則厥心違怨；, new: 民否則厥心違怨，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 043-2a.2
  last: 043-2a.14
  opening: 周公曰嗚呼
- first: 043-2a.15
  last: 043-2a.37
  opening: 周公曰嗚呼
- first: 043-2a.38
  last: 043-2a.58
  opening: 其在祖甲不
- first: 043-2a.59
  last: 043-2a.73
  opening: 周公曰嗚呼
- first: 043-2a.74
  last: 043-2a.86
  opening: 周公曰嗚呼
- first: 043-2a.87
  last: 043-2a.98
  opening: 周公曰嗚呼
- first: 043-2a.99
  last: 043-2a.122
  opening: 周公曰嗚呼
