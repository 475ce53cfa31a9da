section: liji-mourning
title: {zh: 服問}
translationSource: corpus/liji/liji036.txt
paragraphs:
- first: 037-1a.3
  last: 037-1a.11
  opening: 傳曰有從
  translation: '4'
- first: 037-1a.12
  last: 037-2a.1
  opening: 傳曰母出
  translation: '7'
- first: 037-2a.2
  last: 037-3a.3
  opening: 三年之喪
  translation: '10'
- first: 037-3a.4
  last: 037-4a.1
  opening: 既練遇麻
  translation: '13'
- first: 037-4a.2
  last: 037-5a.1
  opening: 小功不易
  translation: '16'
- first: 037-5a.2
  last: 037-6a.1
  opening: 殤長中變
  translation: '19'
- first: 037-6a.2
  last: 037-6a.4
  opening: 君為天子
  translation: '22'
- first: 037-6a.5
  last: 037-6a.6
  opening: 君所主夫
  translation: '25'
- first: 037-6a.7
  last: 037-7a.1
  opening: 大夫之適
  translation: '28'
- first: 037-7a.2
  last: 037-7a.7
  opening: 君之母非
  translation: '31'
- first: 037-7a.8
  last: 037-8a.1
  opening: 公為卿大
  translation: '34'
- first: 037-8a.2
  last: 037-8a.13
  opening: 凡見人無
  translation: '37'
