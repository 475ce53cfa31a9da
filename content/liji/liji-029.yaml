section: liji-discourses
title: {zh: 仲尼燕居}
translationSource: corpus/liji/liji028.txt
retained:
- {segment: 029-5a.17, text: 作鍾鼓, reason: 鍾 is an old spelling of 鐘; editions differ.}
paragraphs:
- first: 029-1a.3
  last: 029-2a.1
  opening: 仲尼燕居
  translation: '4'
- first: 029-2a.2
  last: 029-3a.1
  opening: 子曰師爾
  translation: '7'
- first: 029-3a.2
  last: 029-3a.19
  opening: 子貢退言
  translation: '10'
- first: 029-3a.20
  last: 029-3a.47
  opening: 子曰明乎
  translation: '13'
- first: 029-3a.48
  last: 029-4a.1
  opening: 子曰禮者
  translation: '16'
- first: 029-4a.2
  last: 029-4a.39
  opening: 子曰慎聽
  translation: '19'
- first: 029-4a.40
  last: 029-4a.52
  opening: 子曰禮也
  translation: '22'
- first: 029-4a.53
  last: 029-4a.57
  opening: 子曰制度
  translation: '25'
- first: 029-4a.58
  last: 029-5a.1
  opening: 子貢越席
  translation: '28'
- first: 029-5a.2
  last: 029-5a.55
  opening: 子張問政
  translation: '31'
