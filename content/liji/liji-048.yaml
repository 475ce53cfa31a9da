section: liji-meanings
title: {zh: 燕義}
translationSource: corpus/liji/liji047.txt
paragraphs:
- first: 048-1a.3
  last: 048-2a.1
  opening: 古者周天
  translation: '4'
- first: 048-2a.2
  last: 048-3a.1
  opening: 諸侯燕禮
  translation: '7'
- first: 048-3a.2
  last: 048-4a.1
  opening: 設賓主飲
  translation: '10'
- first: 048-4a.2
  last: 048-5a.1
  opening: 君舉旅於
  translation: '13'
- first: 048-5a.2
  last: 048-5a.17
  opening: 席小卿次
  translation: '16'
