section: liji-meanings
title: {zh: 冠義}
translationSource: corpus/liji/liji043.txt
paragraphs:
- first: 044-1a.3
  last: 044-2a.1
  opening: 凡人之所
  translation: '4'
- first: 044-2a.2
  last: 044-4a.1
  opening: 古者冠禮
  translation: '7'
- first: 044-4a.2
  last: 044-5a.1
  opening: 成人之者
  translation: '10'
- first: 044-5a.2
  last: 044-5a.17
  opening: 故孝弟忠
  translation: '13'
