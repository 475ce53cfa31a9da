section: zhouyi-yi-zhuan
title:
  zh: 雜卦
aliases:
- 雜卦傳
corrections:
- {segment: 069-1a.3, old: 乾剛坤柔。, new: 乾剛坤柔，, reason: Conventional punctuation.}
- {segment: 069-1a.5, old: 臨觀之義，, new: 臨、觀之義，, reason: Conventional punctuation.}
- {segment: 069-1a.7, old: 屯見而不失其居。, new: 屯見而不失其居，, reason: Conventional punctuation.}
- {segment: 069-1a.10, old: 起也。, new: 起也；, reason: Conventional punctuation.}
- {segment: 069-1a.13, old: 損益，, new: 損、益，, reason: Conventional punctuation.}
- {segment: 069-1a.16, old: 時也。, new: 時也；, reason: Conventional punctuation.}
- {segment: 069-1a.22, old: 食也。, new: 食也；, reason: Conventional punctuation.}
- {segment: 069-1a.27, old: 无故也。, new: 无故也；, reason: Conventional punctuation.}
- {segment: 069-1a.30, old: 爛也。, new: 爛也；, reason: Conventional punctuation.}
- {segment: 069-1a.34, old: 晝也。, new: 晝也；, reason: Conventional punctuation.}
- {segment: 069-1a.39, old: 速也。, new: 速也；, reason: Conventional punctuation.}
- {segment: 069-1a.43, old: 離也。, new: 離也；, reason: Conventional punctuation.}
- {segment: 069-1a.47, old: 緩也。, new: 緩也；, reason: Conventional punctuation.}
- {segment: 069-1a.51, old: 外也。, new: 外也；, reason: Conventional punctuation.}
- {segment: 069-1a.54, old: 否泰，, new: 否、泰，, reason: Conventional punctuation.}
- {segment: 069-1a.59, old: 眾也。, new: 眾也；, reason: Conventional punctuation.}
- {segment: 069-1a.63, old: 去故也。, new: 去故也；, reason: Conventional punctuation.}
- {segment: 069-1a.67, old: 過也。, new: 過也；, reason: Conventional punctuation.}
- {segment: 069-1a.71, old: 多故也。, new: 多故也；, reason: Conventional punctuation.}
- {segment: 069-1a.72, old: 親寡旅也。, new: 親寡，旅也。, reason: Conventional punctuation.}
- {segment: 069-1a.75, old: 寡也。, new: 寡也；, reason: Conventional punctuation.}
- {segment: 069-1a.79, old: 不進也。, new: 不進也；, reason: Conventional punctuation.}
- {segment: 069-1a.99, old: 剛決柔也。, new: 剛決柔也，, reason: Conventional punctuation.}
paragraphs:
- first: 069-1a.3
  last: 069-1a.20
  opening: 乾剛坤柔比樂
- first: 069-1a.21
  last: 069-1a.37
  opening: 噬嗑食也賁无
- first: 069-1a.38
  last: 069-1a.61
  opening: 咸速也恆久也
- first: 069-1a.62
  last: 069-1a.81
  opening: 革去故也鼎取
- first: 069-1a.82
  last: 069-1a.101
  opening: 大過顛也姤遇
