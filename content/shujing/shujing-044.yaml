section: shujing-zhou
title: {zh: 君奭}
corrections:
- {segment: 044-2a.2, old: 周公若曰：「君奭，, new: 周公若曰：「君奭！, reason: Punctuation follows the sentence structure.}
- {segment: 044-2a.11, old: 嗚呼！君！已曰, new: 嗚呼！君已曰, reason: Punctuation follows the sentence structure.}
- {segment: 044-2a.14, old: 弗永遠念天威。越我民, new: 弗永遠念天威越我民，, reason: Punctuation follows the sentence structure.}
- {segment: 044-2a.15, old: 罔尤違，惟人在, new: 罔尤違，惟人。在, reason: Punctuation follows the sentence structure.}
- {segment: 044-2a.19, old: 不知，天命不易。, new: 不知。天命不易，, reason: Punctuation follows the sentence structure.}
- {segment: 044-2a.30, old: 我迪, new: 我道, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 044-2a.65, old: 有殷嗣天滅威。, new: 有殷嗣，天滅威。, reason: Punctuation follows the sentence structure.}
- {segment: 044-2a.74, old: 其集大命于厥躬？, new: 其集大命于厥躬。, reason: Punctuation follows the sentence structure.}
- {segment: 044-2a.77, old: 有若閎夭。, new: 有若閎夭，, reason: Punctuation follows the sentence structure.}
- {segment: 044-2a.98, old: 予往暨汝奭其濟, new: 予往暨汝奭其濟。, reason: Punctuation follows the sentence structure.}
- {segment: 044-2a.132, old: 在明我俊民，, new: 明我俊民，, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 044-2a.133, old: 讓後人于丕時。, new: 在讓後人于丕時。, reason: 'Received reading, as in sbck-shujing.'}
paragraphs:
- first: 044-2a.2
  last: 044-2a.32
  opening: 周公若曰君
- first: 044-2a.33
  last: 044-2a.61
  opening: 公曰君奭我
- first: 044-2a.62
  last: 044-2a.80
  opening: 公曰君奭天
- first: 044-2a.81
  last: 044-2a.95
  opening: 又曰無能往
- first: 044-2a.96
  last: 044-2a.110
  opening: 今在予小子
- first: 044-2a.111
  last: 044-2a.133
  opening: 公曰前人敷
- first: 044-2a.134
  last: 044-2a.148
  opening: 嗚呼篤棐時
