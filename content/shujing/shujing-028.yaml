section: shujing-zhou
title: {zh: 泰誓中}
corrections:
- {segment: 028-1a.7, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.9, old: 咸聽朕言：, new: 咸聽朕言。, reason: Punctuation follows the sentence structure.}
- {segment: 028-1a.11, old: 「惟日不足」；, new: 惟日不足；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.16, old: 「播棄犂老」。, new: 播棄犂老。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.16, old: 播棄犂老。, new: 播棄犂老，, reason: Punctuation follows the sentence structure.}
- {segment: 028-1a.33, old: 「謂己有天命，, new: 謂己有天命，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.38, old: 在彼夏王。」, new: 在彼夏王。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.40, old: 「朕夢協朕卜，, new: 朕夢協朕卜，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.42, old: 戎商必克。」, new: 戎商必克。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.43, old: 「受有億兆夷人，, new: 受有億兆夷人，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.46, old: 同心同德。」, new: 同心同德。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.47, old: 「雖有周親，, new: 雖有周親，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.48, old: 不如仁人。」, new: 不如仁人。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.49, old: 「天視自我民視，, new: 天視自我民視，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.50, old: 天聽自我民聽。」, new: 天聽自我民聽。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.51, old: 「百姓有過，, new: 百姓有過，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.52, old: 在予一人。」, new: 在予一人。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.53, old: 「今朕必往」。, new: 今朕必往。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.54, old: 「我武惟揚，, new: 我武惟揚，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.58, old: 于湯有光。」, new: 于湯有光。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.59, old: 「勗哉夫子」！, new: 勗哉夫子！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.61, old: 寧執非敵，, new: 寧執非敵。, reason: Punctuation follows the sentence structure.}
- {segment: 028-1a.63, old: 「若崩厥角」。, new: 若崩厥角。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 028-1a.67, old: 惟克永世。, new: 惟克永世。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 028-1a.3
  last: 028-1a.23
  opening: 惟戊午王次
- first: 028-1a.24
  last: 028-1a.42
  opening: 惟天惠民惟
- first: 028-1a.43
  last: 028-1a.67
  opening: 受有億兆夷
