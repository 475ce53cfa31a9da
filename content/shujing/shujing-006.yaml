section: shujing-xia
title: {zh: 禹貢}
corrections:
- {segment: 006-2a.5, old: 冀州, new: 冀州：, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.6, old: 既載，壺口、, new: 既載壺口，, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.17, old: 鳥夷皮服，, new: 島夷皮服，, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 006-2a.30, old: 厥賦貞。, new: 厥賦貞，, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.36, old: 海岱惟青州。, new: 海、岱惟青州。, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.49, old: 檿、絲。, new: 檿絲。, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.52, old: 海岱及淮惟徐州。, new: 海、岱及淮惟徐州。, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.69, old: 淮海惟揚州。, new: 淮、海惟揚州。, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.79, old: 厥賦下上、上錯。, new: 厥賦下上上錯。, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.93, old: 雲夢土作乂。, new: 雲土夢作乂。, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 006-2a.125, old: 華陽黑水惟梁州。, new: 華陽、黑水惟梁州。, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.141, old: 黑水西河惟雍州：, new: 黑水、西河惟雍州。, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.170, old: 大行、恆山, new: 太行、恆山, reason: 'Received reading, as in siku-shujing.'}
- {segment: 006-2a.249, old: 咸則三壤, new: 咸則三壤，, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.250, old: 成賦。, new: 成賦, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.251, old: 中邦錫土姓：, new: 中邦。錫土姓：, reason: Punctuation follows the sentence structure.}
- {segment: 006-2a.275, old: 朔、南暨：聲教, new: 朔南暨聲教，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 006-2a.2
  last: 006-2a.19
  opening: 禹敷土隨山
- first: 006-2a.20
  last: 006-2a.35
  opening: 濟河惟兗州
- first: 006-2a.36
  last: 006-2a.51
  opening: 海岱惟青州
- first: 006-2a.52
  last: 006-2a.68
  opening: 海岱及淮惟
- first: 006-2a.69
  last: 006-2a.88
  opening: 淮海惟揚州
- first: 006-2a.89
  last: 006-2a.109
  opening: 荊及衡陽惟
- first: 006-2a.110
  last: 006-2a.124
  opening: 荊河惟豫州
- first: 006-2a.125
  last: 006-2a.140
  opening: 華陽黑水惟
- first: 006-2a.141
  last: 006-2a.162
  opening: 黑水西河惟
- first: 006-2a.163
  last: 006-2a.183
  opening: 導岍及岐至
- first: 006-2a.184
  last: 006-2a.200
  opening: 導弱水至于
- first: 006-2a.201
  last: 006-2a.217
  opening: 嶓冢導漾東
- first: 006-2a.218
  last: 006-2a.239
  opening: 導沇水東流
- first: 006-2a.240
  last: 006-2a.253
  opening: 九州攸同四
- first: 006-2a.254
  last: 006-2a.272
  opening: 五百里甸服
- first: 006-2a.273
  last: 006-2a.278
  opening: 東漸于海西
