section: shujing-zhou
title: {zh: 多方}
corrections:
- {segment: 046-2a.11, old: 洪惟天之命，, new: 洪惟圖天之命，, reason: 'Received reading, as in siku-shujing.'}
- {segment: 046-2a.40, old: 乃惟成湯克以爾多方，, new: 乃惟成湯克以爾多方, reason: Punctuation follows the sentence structure.}
- {segment: 046-2a.41, old: 代夏，作民主。, new: 簡代夏，作民主。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 046-2a.41, old: 簡代夏，作民主。, new: 簡代夏作民主。, reason: Punctuation follows the sentence structure.}
- {segment: 046-2a.110, old: 『嗚呼！猷，告爾有方多士、, new: 『嗚呼！猷，告爾有方多士, reason: Punctuation follows the sentence structure.}
- {segment: 046-2a.123, old: 克閱于乃邑、謀介。, new: 克閱于乃邑謀介。, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 046-2a.2
  last: 046-2a.18
  opening: 惟五月丁亥
- first: 046-2a.19
  last: 046-2a.32
  opening: 厥圖帝之命
- first: 046-2a.33
  last: 046-2a.52
  opening: 惟天不畀純
- first: 046-2a.53
  last: 046-2a.70
  opening: 嗚呼王若曰
- first: 046-2a.71
  last: 046-2a.87
  opening: 惟聖罔念作
- first: 046-2a.88
  last: 046-2a.108
  opening: 今我曷敢多
- first: 046-2a.109
  last: 046-2a.130
  opening: 王曰嗚呼猷
- first: 046-2a.131
  last: 046-2a.146
  opening: 王曰嗚呼多
