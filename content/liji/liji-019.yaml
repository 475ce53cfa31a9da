section: liji-learning-and-music
title: {zh: 學記}
translationSource: corpus/liji/liji018.txt
corrections:
- {segment: 018-12a.8, old: 學, new: 本, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 018-2a.18, text: 是故學然後知不足, reason: Edition difference; the text is complete as it stands.}
- {segment: 018-10a.4, text: 必也其聽語乎, reason: Edition difference; the text is complete as it stands.}
- {segment: 018-10a.13, text: 始駕馬者反之, reason: Edition difference; the text is complete as it stands.}
paragraphs:
- first: 018-1a.3
  last: 018-2a.1
  opening: 發慮憲求
  translation: '4'
- first: 018-2a.2
  last: 018-2a.11
  opening: 玉不琢不
  translation: '7'
- first: 018-2a.12
  last: 018-2a.28
  opening: 雖有嘉肴
  translation: '10'
- first: 018-2a.29
  last: 018-3a.1
  opening: 古之教者
  translation: '13'
- first: 018-3a.2
  last: 018-3a.22
  opening: 大學始教
  translation: '16'
- first: 018-3a.23
  last: 018-4a.1
  opening: 大學之教
  translation: '19'
- first: 018-4a.2
  last: 018-4a.17
  opening: 今之教者
  translation: '22'
- first: 018-4a.18
  last: 018-6a.1
  opening: 大學之法
  translation: '25'
- first: 018-6a.2
  last: 018-7a.1
  opening: 君子既知
  translation: '28'
- first: 018-7a.2
  last: 018-8a.1
  opening: 學者有四
  translation: '31'
- first: 018-8a.2
  last: 018-9a.1
  opening: 君子知至
  translation: '34'
- first: 018-9a.2
  last: 018-9a.12
  opening: 凡學之道
  translation: '37'
- first: 018-9a.13
  last: 018-10a.1
  opening: 善學者師
  translation: '40'
- first: 018-10a.2
  last: 018-10a.8
  opening: 記問之學
  translation: '43'
- first: 018-10a.9
  last: 018-11a.1
  opening: 良冶之子
  translation: '46'
- first: 018-11a.2
  last: 018-12a.1
  opening: 古之學者
  translation: '49'
- first: 018-12a.2
  last: 018-12a.13
  opening: 君子曰大
  translation: '52'
