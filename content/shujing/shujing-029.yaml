section: shujing-zhou
title: {zh: 泰誓下}
corrections:
- {segment: 029-1a.7, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.9, old: 「天有顯道」，, new: 天有顯道，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.27, old: 「上帝弗順，, new: 上帝弗順，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.28, old: 祝降時喪。」, new: 祝降時喪。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.33, old: 撫我則后，, new: 『撫我則后，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.34, old: 虐我則讎。, new: 虐我則讎。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.37, old: 「樹德務滋，, new: 樹德務滋，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.38, old: 除惡務本。」, new: 除惡務本。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.46, old: 「惟我文考若日月之照臨，, new: 惟我文考若日月之照臨，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.48, old: 顯于西土。」, new: 顯于西土。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.49, old: 「惟我有周，誕受多方。」, new: 惟我有周，誕受多方。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 029-1a.50, old: 「予克受，, new: 予克受，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 029-1a.3
  last: 029-1a.28
  opening: 時厥明王乃
- first: 029-1a.29
  last: 029-1a.55
  opening: 爾其孜孜奉
