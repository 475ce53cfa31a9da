section: liji-sacrifices
title: {zh: 祭法}
translationSource: corpus/liji/liji023.txt
paragraphs:
- first: 024-1a.3
  last: 024-2a.1
  opening: 祭法有虞
  translation: '4'
- first: 024-2a.2
  last: 024-4a.1
  opening: 燔柴於泰
  translation: '7'
- first: 024-4a.2
  last: 024-5a.1
  opening: 大凡生於
  translation: '10'
- first: 024-5a.2
  last: 024-5a.6
  opening: 天下有王
  translation: '13'
- first: 024-5a.7
  last: 024-5a.25
  opening: 是故王立
  translation: '16'
- first: 024-5a.26
  last: 024-5a.41
  opening: 諸侯立五
  translation: '19'
- first: 024-5a.42
  last: 024-5a.51
  opening: 大夫立三
  translation: '22'
- first: 024-5a.52
  last: 024-5a.60
  opening: 適士二廟
  translation: '25'
- first: 024-5a.61
  last: 024-5a.64
  opening: 官師一廟
  translation: '28'
- first: 024-5a.65
  last: 024-6a.1
  opening: 庶士庶人
  translation: '31'
- first: 024-6a.2
  last: 024-7a.1
  opening: 王為群姓
  translation: '34'
- first: 024-7a.2
  last: 024-7a.10
  opening: 王為群姓
  translation: '37'
- first: 024-7a.11
  last: 024-7a.17
  opening: 諸侯為國
  translation: '40'
- first: 024-7a.18
  last: 024-7a.21
  opening: 大夫立三
  translation: '43'
- first: 024-7a.22
  last: 024-7a.24
  opening: 適士立二
  translation: '46'
- first: 024-7a.25
  last: 024-8a.1
  opening: 庶士庶人
  translation: '49'
- first: 024-8a.2
  last: 024-8a.7
  opening: 王下祭殤
  translation: '52'
- first: 024-8a.8
  last: 024-9a.1
  opening: 諸侯下祭
  translation: '55'
- first: 024-9a.2
  last: 024-9a.43
  opening: 夫聖王之
  translation: '58'
