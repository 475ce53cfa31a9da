section: shujing-zhou
title: {zh: 牧誓}
corrections:
- {segment: 030-2a.8, old: 「逖矣西土之人！」, new: 「逖矣，西土之人！」, reason: Punctuation follows the sentence structure.}
- {segment: 030-2a.11, old: 御事：司徒、, new: 御事、司徒、, reason: Punctuation follows the sentence structure.}
- {segment: 030-2a.13, old: 亞、旅、師氏，, new: 亞旅、師氏，, reason: Punctuation follows the sentence structure.}
- {segment: 030-2a.36, old: 今予發惟共行天之罰。, new: 今予發惟恭行天之罰。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
retained:
- {segment: 030-2a.40, text: 夫子勗哉, reason: The proposed transposition has no agreeing witness.}
paragraphs:
- first: 030-2a.2
  last: 030-2a.19
  opening: 時甲子昧爽
- first: 030-2a.20
  last: 030-2a.35
  opening: 王曰古人有
- first: 030-2a.36
  last: 030-2a.57
  opening: 今予發惟恭
