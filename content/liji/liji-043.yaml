section: liji-scholar
title: {zh: 大學}
translationSource: corpus/liji/liji042.txt
retained:
- {segment: 043-1a.99, text: 大甲, reason: 大 is the old spelling of 太.}
paragraphs:
- first: 043-1a.3
  last: 043-1a.15
  opening: 大學之道
  translation: '4'
- first: 043-1a.16
  last: 043-1a.43
  opening: 古之欲明
  translation: '7'
- first: 043-1a.44
  last: 043-1a.68
  opening: 所謂誠其
  translation: '10'
- first: 043-1a.69
  last: 043-1a.96
  opening: 詩云瞻彼
  translation: '13'
- first: 043-1a.97
  last: 043-1a.103
  opening: 康誥曰克
  translation: '16'
- first: 043-1a.104
  last: 043-1a.113
  opening: 湯之盤銘
  translation: '19'
- first: 043-1a.114
  last: 043-2a.1
  opening: 詩云邦畿
  translation: '22'
- first: 043-2a.2
  last: 043-2a.8
  opening: 子曰聽訟
  translation: '25'
- first: 043-2a.9
  last: 043-2a.22
  opening: 所謂脩身
  translation: '28'
- first: 043-2a.23
  last: 043-2a.35
  opening: 所謂齊其
  translation: '31'
- first: 043-2a.36
  last: 043-2a.73
  opening: 所謂治國
  translation: '34'
- first: 043-2a.74
  last: 043-2a.90
  opening: 詩云桃之
  translation: '35'
- first: 043-2a.91
  last: 043-2a.121
  opening: 所謂平天
  translation: '38'
- first: 043-2a.122
  last: 043-2a.153
  opening: 詩云殷之
  translation: '41'
- first: 043-2a.154
  last: 043-2a.191
  opening: 秦誓曰若
  translation: '44'
- first: 043-2a.192
  last: 043-2a.205
  opening: 生財有大
  translation: '47'
- first: 043-2a.206
  last: 043-2a.226
  opening: 孟獻子曰
  translation: '50'
