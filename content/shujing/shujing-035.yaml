section: shujing-zhou
title: {zh: 大誥}
corrections:
- {segment: 035-2a.3, old: 「猷、大誥爾, new: 「猷！大誥爾, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.22, old: 紹天明。, new: 紹天明, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.33, old: 『予復』，, new: 『予復！』, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.36, old: 今翼日。, new: 今翼日，, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.38, old: 予翼，以于敉寧、武圖功。, new: 予翼，以于敉寧武圖功。, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.39, old: 我有大事、休，, new: 我有大事，休，, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.55, old: 王害。不違卜？』, new: 王害不違卜？』, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.59, old: 予造天役遺, new: 予造天役，遺, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.60, old: 大，投艱于朕身，, new: 大投艱于朕身，, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.92, old: 「若昔，朕其逝，, new: 「若昔朕其逝。, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.93, old: 朕言艱，日思。, new: 朕言艱日思。, reason: Punctuation follows the sentence structure.}
- {segment: 035-2a.101, old: 厥考其肯曰：, new: 厥考翼其肯曰：, reason: 'Received reading, as in sbck-shujing.'}
paragraphs:
- first: 035-2a.2
  last: 035-2a.20
  opening: 王若曰猷大
- first: 035-2a.21
  last: 035-2a.40
  opening: 寧王遺我大
- first: 035-2a.41
  last: 035-2a.55
  opening: 肆予告我友
- first: 035-2a.56
  last: 035-2a.76
  opening: 肆予沖人永
- first: 035-2a.77
  last: 035-2a.90
  opening: 王曰爾惟舊
- first: 035-2a.91
  last: 035-2a.107
  opening: 王曰若昔朕
- first: 035-2a.108
  last: 035-2a.131
  opening: 王曰嗚呼肆
