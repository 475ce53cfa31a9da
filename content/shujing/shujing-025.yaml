section: shujing-shang
title: {zh: 西伯戡黎}
corrections:
- {segment: 025-2a.9, old: 惟王淫虐用自絕。, new: 惟王淫戲用自絕。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 025-2a.22, old: 乃能責命于天。, new: 乃能責命于天？, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 025-2a.2
  last: 025-2a.17
  opening: 西伯既戡黎
- first: 025-2a.18
  last: 025-2a.25
  opening: 王曰嗚呼我
