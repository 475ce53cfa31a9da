section: shujing-xia
title: {zh: 胤征}
corrections:
- {segment: 009-2a.8, old: 嗟予有眾！, new: 嗟，予有眾！, reason: Punctuation follows the sentence structure.}
- {segment: 009-2a.8, old: 嗟，予有眾！, new: 「嗟，予有眾！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.9, old: 「聖有謨訓。, new: 聖有謨訓。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.9, old: 聖有謨訓。, new: 聖有謨訓，, reason: Punctuation follows the sentence structure.}
- {segment: 009-2a.10, old: 明徵定保。」, new: 明徵定保。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.13, old: 百官修輔, new: 百官修輔，, reason: Punctuation follows the sentence structure.}
- {segment: 009-2a.14, old: 厥后，惟明明。, new: 厥后惟明明。, reason: Punctuation follows the sentence structure.}
- {segment: 009-2a.16, old: 「遒人以木鐸徇于路，, new: 遒人以木鐸徇于路，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.18, old: 工執藝事以諫。」, new: 工執藝事以諫。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.20, old: 邦有常刑，, new: 邦有常刑。, reason: Punctuation follows the sentence structure.}
- {segment: 009-2a.23, old: 沈亂于酒。, new: 沈亂于酒，, reason: Punctuation follows the sentence structure.}
- {segment: 009-2a.28, old: 「辰弗集于房，, new: 辰弗集于房，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.31, old: 庶人走。」, new: 庶人走。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.35, old: 政典曰：, new: 《政典》曰：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.36, old: 「先時者殺無赦，, new: 『先時者殺無赦，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.37, old: 不及時者殺無赦。」, new: 不及時者殺無赦。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.51, old: 「威克厥愛，, new: 威克厥愛，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.52, old: 允濟。」, new: 允濟。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 009-2a.52, old: 允濟。, new: 允濟；, reason: Punctuation follows the sentence structure.}
- {segment: 009-3a.1, old: 其爾眾士，懋戒哉！, new: 其爾眾士，懋戒哉！」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 009-2a.2
  last: 009-2a.20
  opening: 惟仲康肇位
- first: 009-2a.21
  last: 009-2a.34
  opening: 惟時羲和顛
- first: 009-2a.35
  last: 009-3a.1
  opening: 政典曰先時
