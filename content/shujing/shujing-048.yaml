section: shujing-zhou
title: {zh: 周官}
corrections:
- {segment: 048-2a.10, old: 若昔大猷，, new: 「若昔大猷，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.12, old: 保邦于未危。, new: 保邦于未危。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.14, old: 唐虞稽古，, new: 「唐虞稽古，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.19, old: 「萬國咸寧」。, new: 萬國咸寧。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.28, old: 仰惟前代時若, new: 仰惟前代時若，, reason: Punctuation follows the sentence structure.}
- {segment: 048-2a.29, old: 訓，, new: 訓, reason: Punctuation follows the sentence structure.}
- {segment: 048-2a.31, old: 「立太師、太傅、太保，, new: 立太師、太傅、太保，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.32, old: 茲惟三公。」, new: 茲惟三公。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.32, old: 茲惟三公。, new: 茲惟三公，, reason: Punctuation follows the sentence structure.}
- {segment: 048-2a.35, old: 「官不必備，, new: 官不必備，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.36, old: 惟其人。」, new: 惟其人。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.37, old: 「少師、少傅、少保，, new: 少師、少傅、少保，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.38, old: 曰三孤」。, new: 曰三孤。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.38, old: 曰三孤。, new: 曰三孤，, reason: Punctuation follows the sentence structure.}
- {segment: 048-2a.70, old: 大明黜陟。, new: 大明黜陟。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.72, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.76, old: 令出惟行, new: 令出惟行，, reason: Punctuation follows the sentence structure.}
- {segment: 048-2a.81, old: 「議事以制」，, new: 議事以制，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.97, old: 「無載爾偽」。, new: 無載爾偽。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.102, old: 「居寵思危」，, new: 居寵思危，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.104, old: 「弗畏入畏」。, new: 弗畏入畏。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.111, old: 惟爾不任。, new: 惟爾不任。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.113, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.114, old: 「三事暨大夫」，, new: 三事暨大夫，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 048-2a.119, old: 萬邦惟無斁。, new: 萬邦惟無斁。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 048-2a.1
  last: 048-2a.30
  opening: 惟周王撫萬
- first: 048-2a.31
  last: 048-2a.44
  opening: 立太師太傅
- first: 048-2a.45
  last: 048-2a.70
  opening: 司徒掌邦教
- first: 048-2a.71
  last: 048-2a.88
  opening: 王曰嗚呼凡
- first: 048-2a.89
  last: 048-2a.119
  opening: 戒爾卿士功
