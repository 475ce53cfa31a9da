section: liji-scholar
title: {zh: 深衣}
translationSource: corpus/liji/liji039.txt
paragraphs:
- first: 040-1a.3
  last: 040-3a.1
  opening: 古者深衣
  translation: '4'
- first: 040-3a.2
  last: 040-3a.7
  opening: 制十有二
  translation: '7'
- first: 040-3a.8
  last: 040-3a.17
  opening: 故規者行
  translation: '10'
- first: 040-3a.18
  last: 040-4a.1
  opening: 五法已施
  translation: '13'
- first: 040-4a.2
  last: 040-4a.9
  opening: 具父母大
  translation: '16'
