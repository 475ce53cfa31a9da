section: shujing-shang
title: {zh: 太甲中}
corrections:
- {segment: 015-1a.3, old: 惟三祀，十有二月朔。, new: 惟三祀，十有二月朔，, reason: Punctuation follows the sentence structure.}
- {segment: 015-1a.9, old: 罔以辟四方。」, new: 罔以辟四方。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.12, old: 實萬世無疆之休。, new: 實萬世無疆之休。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.14, old: 予小子不明于德，, new: 「予小子不明于德，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.16, old: 「欲敗度，, new: 欲敗度，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.17, old: 縱敗禮。」, new: 縱敗禮。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.17, old: 縱敗禮。, new: 縱敗禮，, reason: Punctuation follows the sentence structure.}
- {segment: 015-1a.19, old: 「天作孽，猶可違；, new: 天作孽，猶可違；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.20, old: 自作孽，不可逭。」, new: 自作孽，不可逭。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.24, old: 圖惟厥終。, new: 圖惟厥終。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.26, old: 修厥身，, new: 「修厥身，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.32, old: 並其有邦。厥鄰, new: 並其有邦厥鄰，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.34, old: 「徯我后，, new: 『徯我后，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.35, old: 后來無罰。」, new: 后來無罰。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 015-1a.43, old: 朕承王之休無斁。, new: 朕承王之休無斁。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
retained:
- {segment: 015-1a.15, text: 自厎, reason: 厎 (bring about) is correct; 底 is a graphic confusion in the witnesses.}
paragraphs:
- first: 015-1a.3
  last: 015-1a.12
  opening: 惟三祀十有
- first: 015-1a.13
  last: 015-1a.24
  opening: 王拜手稽首
- first: 015-1a.25
  last: 015-1a.43
  opening: 伊尹拜手稽
