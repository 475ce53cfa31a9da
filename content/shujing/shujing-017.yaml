section: shujing-shang
title: {zh: 咸有一德}
corrections:
- {segment: 017-2a.6, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 017-2a.7, old: 「天難諶」，, new: 天難諶，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 017-2a.8, old: 「命靡常」。, new: 命靡常。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 017-2a.12, old: 「九有以亡」。, new: 九有以亡。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 017-2a.20, old: 「惟尹躬暨湯，, new: 惟尹躬暨湯，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 017-2a.21, old: 咸有一德。」, new: 咸有一德。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 017-2a.21, old: 咸有一德。, new: 咸有一德，, reason: Punctuation follows the sentence structure.}
- {segment: 017-2a.22, old: 克享天心；, new: 克享天心，, reason: Punctuation follows the sentence structure.}
- {segment: 017-2a.51, old: 大哉王言！, new: 『大哉王言！』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 017-2a.53, old: 一哉王心！, new: 『一哉王心！』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 017-2a.57, old: 「七世之廟，, new: 七世之廟，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 017-2a.60, old: 可以觀政。」, new: 可以觀政。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 017-2a.66, old: 民主罔與成厥功。, new: 民主罔與成厥功。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 017-2a.2
  last: 017-2a.25
  opening: 伊尹既復政
- first: 017-2a.26
  last: 017-2a.35
  opening: 非天私我有
- first: 017-2a.36
  last: 017-2a.55
  opening: 今嗣王新服
- first: 017-2a.56
  last: 017-2a.66
  opening: 嗚呼七世之
