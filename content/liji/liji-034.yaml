section: liji-discourses
title: {zh: 緇衣}
translationSource: corpus/liji/liji033.txt
corrections:
- {segment: 034-9a.4, old: 貣, new: 貳, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 034-15a.18, text: 大甲, reason: 大 is the old spelling of 太.}
- {segment: 034-15a.27, text: 大甲, reason: 大 is the old spelling of 太.}
paragraphs:
- first: 034-1a.3
  last: 034-2a.1
  opening: 子言之曰
  translation: '4'
- first: 034-2a.2
  last: 034-3a.1
  opening: 子曰好賢
  translation: '7'
- first: 034-3a.2
  last: 034-4a.1
  opening: 子曰夫民
  translation: '10'
- first: 034-4a.2
  last: 034-5a.1
  opening: 子曰下之
  translation: '13'
- first: 034-5a.2
  last: 034-6a.1
  opening: 子曰禹立
  translation: '16'
- first: 034-6a.2
  last: 034-7a.1
  opening: 子曰上好
  translation: '19'
- first: 034-7a.2
  last: 034-8a.1
  opening: 子曰王言
  translation: '22'
- first: 034-8a.2
  last: 034-9a.1
  opening: 子曰君子
  translation: '25'
- first: 034-9a.2
  last: 034-10a.1
  opening: 子曰長民
  translation: '28'
- first: 034-10a.2
  last: 034-11a.1
  opening: 子曰為上
  translation: '31'
- first: 034-11a.2
  last: 034-12a.1
  opening: 子曰有國
  translation: '34'
- first: 034-12a.2
  last: 034-13a.1
  opening: 子曰上人
  translation: '37'
- first: 034-13a.2
  last: 034-14a.1
  opening: 子曰政之
  translation: '40'
- first: 034-14a.2
  last: 034-14a.22
  opening: 子曰大臣
  translation: '43'
- first: 034-14a.23
  last: 034-15a.1
  opening: 子曰大人
  translation: '46'
- first: 034-15a.2
  last: 034-16a.1
  opening: 子曰小人
  translation: '49'
- first: 034-16a.2
  last: 034-17a.1
  opening: 子曰民以
  translation: '52'
- first: 034-17a.2
  last: 034-17a.7
  opening: 子曰下之
  translation: '55'
- first: 034-17a.8
  last: 034-18a.1
  opening: 子曰言有
  translation: '58'
- first: 034-18a.2
  last: 034-19a.1
  opening: 子曰唯君
  translation: '61'
- first: 034-19a.2
  last: 034-20a.1
  opening: 子曰輕絕
  translation: '64'
- first: 034-20a.2
  last: 034-21a.1
  opening: 子曰私惠
  translation: '67'
- first: 034-21a.2
  last: 034-22a.1
  opening: 子曰苟有
  translation: '70'
- first: 034-22a.2
  last: 034-23a.1
  opening: 子曰言從
  translation: '73'
- first: 034-23a.2
  last: 034-23a.25
  opening: 子曰南人
  translation: '76'
