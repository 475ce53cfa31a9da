section: shujing-shang
title: {zh: 伊訓}
corrections:
- {segment: 013-2a.2, old: 「惟元祀，十有二月乙丑，, new: 惟元祀，十有二月乙丑，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.3, old: 伊尹祠于先王」。, new: 伊尹祠于先王。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.3, old: 伊尹祠于先王。, new: 伊尹祠于先王，, reason: Punctuation follows the sentence structure.}
- {segment: 013-2a.6, old: 「百官總己以聽冢宰」；, new: 百官總己以聽冢宰；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.10, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.14, old: 「山川鬼神, new: 山川鬼神, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.15, old: 亦莫不寧。」, new: 亦莫不寧。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.15, old: 亦莫不寧。, new: 亦莫不寧，, reason: Punctuation follows the sentence structure.}
- {segment: 013-2a.20, old: 「造攻自鳴條，, new: 造攻自鳴條，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.21, old: 朕哉自亳。」, new: 朕哉自亳。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.25, old: 兆民允懷，, new: 兆民允懷。, reason: Punctuation follows the sentence structure.}
- {segment: 013-2a.27, old: 罔不在初，, new: 罔不在初。, reason: Punctuation follows the sentence structure.}
- {segment: 013-2a.28, old: 「立愛惟親，, new: 立愛惟親，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.29, old: 立敬惟長。」, new: 立敬惟長。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.29, old: 立敬惟長。, new: 立敬惟長，, reason: Punctuation follows the sentence structure.}
- {segment: 013-2a.34, old: 「從諫弗咈，, new: 從諫弗咈，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.37, old: 為下克忠。」, new: 為下克忠。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.45, old: 儆于有位。, new: 儆于有位，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.47, old: 「敢有恆舞于宮，, new: 『敢有恆舞于宮，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.49, old: 時謂巫風。」, new: 時謂巫風。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.49, old: 時謂巫風。, new: 時謂巫風；, reason: Punctuation follows the sentence structure.}
- {segment: 013-2a.65, old: 具訓于蒙士。, new: 具訓于蒙士。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.69, old: 「聖謨洋洋，, new: 聖謨洋洋，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.73, old: 作不善，降之百殃。」, new: 作不善，降之百殃。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 013-2a.74, old: 爾惟德，罔小，, new: 爾惟德罔小，, reason: Punctuation follows the sentence structure.}
- {segment: 013-2a.77, old: 墜厥宗。, new: 墜厥宗。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 013-2a.2
  last: 013-2a.21
  opening: 惟元祀十有
- first: 013-2a.22
  last: 013-2a.31
  opening: 惟我商王布
- first: 013-2a.32
  last: 013-2a.41
  opening: 嗚呼先王肇
- first: 013-2a.42
  last: 013-2a.65
  opening: 敷求哲人俾
- first: 013-2a.66
  last: 013-2a.77
  opening: 嗚呼嗣王祗
