section: shujing-shang
title: {zh: 太甲上}
corrections:
- {segment: 014-2a.4, old: 先王「顧諟天之明命」，, new: 「先王顧諟天之明命，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.14, old: 「惟尹躬先見于西邑夏，, new: 惟尹躬先見于西邑夏，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.16, old: 相亦惟終。」, new: 相亦惟終。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.21, old: 「辟不辟。, new: 辟不辟，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.25, old: 先王昧爽丕顯，, new: 「先王昧爽丕顯，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.28, old: 「啟迪後人」。, new: 啟迪後人。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.29, old: 「無越厥命以自覆」，, new: 無越厥命以自覆，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.29, old: 無越厥命以自覆，, new: 無越厥命以自覆。, reason: Punctuation follows the sentence structure.}
- {segment: 014-2a.32, old: 「若虞機張，, new: 若虞機張，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.33, old: 往省括于度，則釋。」, new: 往省括于度，則釋。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.37, old: 萬世有辭。, new: 萬世有辭。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.40, old: 茲乃不義，, new: 「茲乃不義，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.42, old: 「予弗狎于弗順」，, new: 予弗狎于弗順，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.44, old: 密邇先王、其訓，, new: 密邇先王其訓，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 014-2a.45, old: 無俾世迷。, new: 無俾世迷。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 014-2a.2
  last: 014-2a.22
  opening: 惟嗣王不惠
- first: 014-2a.23
  last: 014-2a.37
  opening: 王惟庸罔念
- first: 014-2a.38
  last: 014-2a.47
  opening: 王未克變伊
