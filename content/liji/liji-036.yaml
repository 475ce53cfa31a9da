section: liji-mourning
title: {zh: 問喪}
translationSource: corpus/liji/liji035.txt
paragraphs:
- first: 036-1a.3
  last: 036-2a.1
  opening: 親始死雞
  translation: '4'
- first: 036-2a.2
  last: 036-3a.1
  opening: 三日而斂
  translation: '7'
- first: 036-3a.2
  last: 036-4a.13
  opening: 其往送也
  translation: '10'
- first: 036-4a.14
  last: 036-6a.1
  opening: 祭之宗廟
  translation: '13'
- first: 036-6a.2
  last: 036-7a.1
  opening: 或問曰死
  translation: '16'
- first: 036-7a.2
  last: 036-9a.1
  opening: 或問曰冠
  translation: '19'
- first: 036-9a.2
  last: 036-10a.1
  opening: 或問曰免
  translation: '22'
- first: 036-10a.2
  last: 036-11a.1
  opening: 或問曰杖
  translation: '25'
- first: 036-11a.2
  last: 036-11a.21
  opening: 或問曰杖
  translation: '28'
