section: liji-meanings
title: {zh: 聘義}
translationSource: corpus/liji/liji048.txt
paragraphs:
- first: 049-1a.3
  last: 049-1a.7
  opening: 聘禮上公
  translation: '4'
- first: 049-1a.8
  last: 049-2a.1
  opening: 介紹而傳
  translation: '7'
- first: 049-2a.2
  last: 049-3a.1
  opening: 三讓而后
  translation: '10'
- first: 049-3a.2
  last: 049-4a.1
  opening: 君使士迎
  translation: '13'
- first: 049-4a.2
  last: 049-5a.1
  opening: 敬讓也者
  translation: '16'
- first: 049-5a.2
  last: 049-6a.1
  opening: 卿為上擯
  translation: '19'
- first: 049-6a.2
  last: 049-7a.1
  opening: 故天子制
  translation: '22'
- first: 049-7a.2
  last: 049-8a.1
  opening: 以圭璋聘
  translation: '25'
- first: 049-8a.2
  last: 049-9a.1
  opening: 主國待客
  translation: '28'
- first: 049-9a.2
  last: 049-10a.1
  opening: 古之用財
  translation: '31'
- first: 049-10a.2
  last: 049-11a.1
  opening: 聘射之禮
  translation: '34'
- first: 049-11a.2
  last: 049-11a.37
  opening: 子貢問於
  translation: '37'
