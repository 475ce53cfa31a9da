section: shujing-zhou
title: {zh: 康誥}
corrections:
- {segment: 037-2a.44, old: 若德裕，乃身, new: 若德裕乃身，, reason: Punctuation follows the sentence structure.}
- {segment: 037-2a.61, old: 乃服，惟弘, new: 乃服惟弘, reason: Punctuation follows the sentence structure.}
- {segment: 037-2a.76, old: 適爾, new: 適爾，, reason: Punctuation follows the sentence structure.}
- {segment: 037-2a.81, old: 有敘時，, new: 有敘，時, reason: Punctuation follows the sentence structure.}
- {segment: 037-2a.91, old: 非汝封，, new: 非汝封, reason: Punctuation follows the sentence structure.}
- {segment: 037-2a.96, old: 汝陳時臬，司師，, new: 汝陳時臬司，師, reason: Punctuation follows the sentence structure.}
- {segment: 037-2a.156, old: 乃裕民。, new: 乃裕民, reason: Punctuation follows the sentence structure.}
- {segment: 037-2a.185, old: 顧乃德。, new: 顧乃德，, reason: Punctuation follows the sentence structure.}
- {segment: 037-2a.193, old: 無我殄。享, new: 無我殄享，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 037-2a.2
  last: 037-2a.12
  opening: 惟三月哉生
- first: 037-2a.13
  last: 037-2a.32
  opening: 王若曰孟侯
- first: 037-2a.33
  last: 037-2a.45
  opening: 王曰嗚呼封
- first: 037-2a.46
  last: 037-2a.64
  opening: 王曰嗚呼小
- first: 037-2a.65
  last: 037-2a.78
  opening: 王曰嗚呼封
- first: 037-2a.79
  last: 037-2a.93
  opening: 王曰嗚呼封
- first: 037-2a.94
  last: 037-2a.118
  opening: 王曰外事汝
- first: 037-2a.119
  last: 037-2a.135
  opening: 王曰封元惡
- first: 037-2a.136
  last: 037-2a.159
  opening: 不率大戛矧
- first: 037-2a.160
  last: 037-2a.177
  opening: 王曰封爽惟
- first: 037-2a.178
  last: 037-2a.201
  opening: 王曰嗚呼封
