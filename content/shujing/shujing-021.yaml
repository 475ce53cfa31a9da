section: shujing-shang
title: {zh: 說命上}
corrections:
- {segment: 021-2a.3, old: 亮陰三祀，, new: 亮陰三祀。, reason: Punctuation follows the sentence structure.}
- {segment: 021-2a.7, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 021-2a.12, old: 「王言，惟作命；, new: 王言，惟作命；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 021-2a.17, old: 茲故弗言。」, new: 茲故弗言。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 021-2a.20, old: 其代予言。, new: 其代予言。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 021-2a.28, old: 朝夕納誨，, new: 「朝夕納誨，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 021-2a.30, old: 「若金，, new: 若金，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 021-2a.41, old: 厥足用傷。」, new: 厥足用傷。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 021-2a.50, old: 其惟有終。, new: 其惟有終。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 021-2a.53, old: 后從諫則聖。」, new: 后從諫則聖。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 021-2a.56, old: 疇敢不祗若王之休命。, new: 疇敢不祗若王之休命。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 021-2a.2
  last: 021-2a.26
  opening: 王宅憂亮陰
- first: 021-2a.27
  last: 021-2a.50
  opening: 命之曰朝夕
- first: 021-2a.51
  last: 021-2a.56
  opening: 說復于王曰
