section: shujing-zhou
title: {zh: 畢命}
corrections:
- {segment: 052-2a.2, old: 「惟十有二年, new: 惟十有二年, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.4, old: 朏。」, new: 朏。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.4, old: 朏。, new: 朏，, reason: Punctuation follows the sentence structure.}
- {segment: 052-2a.6, old: 「王朝步自宗周，, new: 王朝步自宗周，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.7, old: 至于豐。」, new: 至于豐。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.7, old: 至于豐。, new: 至于豐，, reason: Punctuation follows the sentence structure.}
- {segment: 052-2a.11, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.16, old: 「綏定厥家」。, new: 綏定厥家。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.35, old: 予小子垂拱仰成。, new: 予小子垂拱仰成。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.37, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.41, old: 「旌別淑慝，, new: 旌別淑慝，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.42, old: 表厥宅里。」, new: 表厥宅里。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.43, old: 「彰善癉惡」，, new: 彰善癉惡，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.44, old: 「樹之風聲」。, new: 樹之風聲。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.59, old: 世祿之家, new: 『世祿之家，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.64, old: 萬世同流，, new: 萬世同流。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.74, old: 「惟以永年」。, new: 惟以永年。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.78, old: 于何其訓？, new: 于何其訓？」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.80, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.84, old: 「不剛不柔」，, new: 不剛不柔，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.90, old: 同底于道。, new: 同厎于道。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 052-2a.92, old: 「澤潤生民」。, new: 澤潤生民。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 052-2a.107, old: 以休于前政。, new: 以休于前政。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 052-2a.2
  last: 052-2a.20
  opening: 惟十有二年
- first: 052-2a.21
  last: 052-2a.35
  opening: 既歷三紀世
- first: 052-2a.36
  last: 052-2a.57
  opening: 王曰嗚呼父
- first: 052-2a.58
  last: 052-2a.78
  opening: 我聞曰世祿
- first: 052-2a.79
  last: 052-2a.107
  opening: 王曰嗚呼父
