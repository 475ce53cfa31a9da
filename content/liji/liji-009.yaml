section: liji-origins
title: {zh: 禮運·大同}
aliases:
- 大同
- 小康
- 大道之行也
- 禮運大同篇
translationSource: corpus/liji/liji009.txt
paragraphs:
- first: 009-1a.3
  last: 009-1a.37
  opening: 昔者仲尼
  translation: '4'
- first: 009-1a.38
  last: 009-2a.1
  opening: 今大道既
  translation: '7'
