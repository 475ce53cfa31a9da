section: shujing-zhou
title: {zh: 武成}
corrections:
- {segment: 031-2a.2, old: 「惟一月壬辰，, new: 惟一月壬辰，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.6, old: 于征伐商。」, new: 于征伐商。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.12, old: 「歸馬于華山之陽，, new: 歸馬于華山之陽，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.14, old: 示天下弗服。」, new: 示天下弗服。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.28, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.37, old: 「大邦畏其力，, new: 大邦畏其力，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.38, old: 小邦懷其德。」, new: 小邦懷其德。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.41, old: 予小子其承厥志，, new: 予小子其承厥志。, reason: Punctuation follows the sentence structure.}
- {segment: 031-2a.45, old: 惟有道曾孫周王發，, new: 『惟有道曾孫周王發，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.50, old: 「為天下逋逃主，, new: 為天下逋逃主，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.51, old: 萃淵藪。」, new: 萃淵藪。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.56, old: 罔不率俾，, new: 罔不率俾。, reason: Punctuation follows the sentence structure.}
- {segment: 031-2a.58, old: 「肆予東征，, new: 肆予東征，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.64, old: 用附我大邑周。」, new: 用附我大邑周。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.67, old: 無作神羞。, new: 無作神羞。』」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.68, old: 「既戊午，師逾孟津。」, new: 既戊午，師逾孟津。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.72, old: 受率「其旅若林，, new: 受率其旅若林，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.73, old: 會于牧野。」, new: 會于牧野。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.74, old: 罔有敵于我師。, new: 罔有敵于我師，, reason: Punctuation follows the sentence structure.}
- {segment: 031-2a.76, old: 攻于後以北。, new: 攻于後以北，, reason: Punctuation follows the sentence structure.}
- {segment: 031-2a.77, old: 「血流漂杵」，, new: 血流漂杵，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.77, old: 血流漂杵，, new: 血流漂杵。, reason: Punctuation follows the sentence structure.}
- {segment: 031-2a.78, old: 「一戎衣，, new: 一戎衣，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 031-2a.79, old: 天下大定。」, new: 天下大定。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 031-2a.2
  last: 031-2a.26
  opening: 惟一月壬辰
- first: 031-2a.27
  last: 031-2a.41
  opening: 王若曰嗚呼
- first: 031-2a.42
  last: 031-2a.67
  opening: 厎商之罪告
- first: 031-2a.68
  last: 031-2a.97
  opening: 既戊午師逾
