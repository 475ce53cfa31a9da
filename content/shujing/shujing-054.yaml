section: shujing-zhou
title: {zh: 冏命}
corrections:
- {segment: 054-2a.3, old: 伯冏！, new: 「伯冏！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 054-2a.21, old: 「惟予一人無良」，, new: 惟予一人無良，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 054-2a.46, old: 若時，「瘝厥官」，, new: 若時，瘝厥官，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 054-2a.48, old: 惟予汝辜。, new: 惟予汝辜。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 054-2a.50, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 054-2a.52, old: 永弼乃后于彝憲。, new: 永弼乃后于彝憲。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 054-2a.2
  last: 054-2a.20
  opening: 王若曰伯冏
- first: 054-2a.21
  last: 054-2a.38
  opening: 惟予一人無
- first: 054-2a.39
  last: 054-2a.52
  opening: 后德惟臣不
