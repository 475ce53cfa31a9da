section: shujing-shang
title: {zh: 太甲下}
corrections:
- {segment: 016-1a.4, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 016-1a.24, old: 「若升高，, new: 若升高，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 016-1a.27, old: 必自邇。」, new: 必自邇。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 016-1a.32, old: 慎終于始，, new: 慎終于始。, reason: Punctuation follows the sentence structure.}
- {segment: 016-1a.40, old: 「一人元良，, new: 一人元良，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 016-1a.41, old: 萬邦以貞。」, new: 萬邦以貞。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 016-1a.44, old: 邦其永孚于休。, new: 邦其永孚于休。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 016-1a.3
  last: 016-1a.23
  opening: 伊尹申誥于
- first: 016-1a.24
  last: 016-1a.44
  opening: 若升高必自
