section: shujing-zhou
title: {zh: 呂刑}
corrections:
- {segment: 055-2a.2, old: 惟呂命。, new: 惟呂命，, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.3, old: 王享國百年, new: 王享國百年，, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.4, old: 耄荒，度作刑, new: 耄荒，度作刑，, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.28, old: 罔有馨香，德, new: 罔有馨香德，, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.93, old: 今爾罔不由慰，, new: 今爾罔不由慰, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.97, old: 俾我，一日, new: 俾我一日，, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.98, old: 非終，惟終在人。, new: 非終惟終，在人。, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.112, old: 何擇、非人？, new: 何擇非人？, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.113, old: 何敬、非刑？, new: 何敬非刑？, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.114, old: 何度、非及？, new: 何度非及？, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.208, old: 今往何監？, new: 今往何監，, reason: Punctuation follows the sentence structure.}
- {segment: 055-2a.209, old: 非德于民之中，, new: 非德于民之中？, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 055-2a.2
  last: 055-2a.29
  opening: 惟呂命王享
- first: 055-2a.30
  last: 055-2a.44
  opening: 皇帝哀矜庶
- first: 055-2a.45
  last: 055-2a.70
  opening: 乃命三后恤
- first: 055-2a.71
  last: 055-2a.86
  opening: 王曰嗟四方
- first: 055-2a.87
  last: 055-2a.107
  opening: 王曰嗚呼念
- first: 055-2a.108
  last: 055-2a.134
  opening: 王曰吁來有
- first: 055-2a.135
  last: 055-2a.160
  opening: 墨辟疑赦其
- first: 055-2a.161
  last: 055-2a.184
  opening: 上刑適輕下
- first: 055-2a.185
  last: 055-2a.205
  opening: 王曰嗚呼敬
- first: 055-2a.206
  last: 055-2a.216
  opening: 王曰嗚呼嗣
