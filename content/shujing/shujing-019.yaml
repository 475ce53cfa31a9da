section: shujing-shang
title: {zh: 盤庚中}
corrections:
- {segment: 019-1a.3, old: 盤庚作惟涉河，, new: 盤庚作，惟涉河, reason: Punctuation follows the sentence structure.}
- {segment: 019-1a.6, old: 誕告用亶, new: 誕告用亶。, reason: Punctuation follows the sentence structure.}
- {segment: 019-1a.7, old: 其有眾，咸造, new: 其有眾咸造，, reason: Punctuation follows the sentence structure.}
- {segment: 019-1a.8, old: 忽褻在王庭，, new: 勿褻在王庭，, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 019-1a.8, old: 勿褻在王庭，, new: 勿褻在王庭。, reason: Punctuation follows the sentence structure.}
- {segment: 019-1a.9, old: 盤庚乃登進厥民。, new: 盤庚乃登進厥民，, reason: Punctuation follows the sentence structure.}
- {segment: 019-1a.32, old: 欽念以忱；動予一人。, new: 欽念以忱動予一人。, reason: Punctuation follows the sentence structure.}
- {segment: 019-1a.74, old: 汝有戕，則在乃心，, new: 汝有戕則在乃心，, reason: Punctuation follows the sentence structure.}
- {segment: 019-1a.81, old: 乃祖先父, new: 乃祖乃父, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
paragraphs:
- first: 019-1a.3
  last: 019-1a.27
  opening: 盤庚作惟涉
- first: 019-1a.28
  last: 019-1a.45
  opening: 今予將試以
- first: 019-1a.46
  last: 019-1a.70
  opening: 今予命汝一
- first: 019-1a.71
  last: 019-1a.85
  opening: 古我先后既
- first: 019-1a.86
  last: 019-1a.99
  opening: 嗚呼今予告
