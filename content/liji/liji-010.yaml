section: liji-origins
title: {zh: 禮運}
translationSource: corpus/liji/liji009.txt
corrections:
- {segment: 009-4a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-5a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-6a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-7a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-8a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-8a.8, old: 幂, new: 冪, reason: 'Received reading, as in siku-liji.'}
- {segment: 009-9a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-10a.1, old: 。, new: 。」, reason: Missing closing quotation mark.}
- {segment: 009-11a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-12a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-13a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-14a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-15a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-16a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-17a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-18a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-19a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-20a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-21a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-22a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-23a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-24a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-25a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-26a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-27a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-29a.1, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-29a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-30a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-31a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-32a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-33a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-34a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-35a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 009-35a.32, old: 於, new: 以, reason: 'Received reading, as in siku-liji.'}
- {segment: 009-36a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
retained:
- {segment: 009-7a.8, text: 鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
paragraphs:
- first: 009-2a.2
  last: 009-3a.1
  opening: 言偃復問
  translation: '10'
- first: 009-3a.2
  last: 009-4a.1
  opening: 言偃復問
  translation: '13'
- first: 009-4a.2
  last: 009-5a.1
  opening: 夫禮之初
  translation: '16'
- first: 009-5a.2
  last: 009-7a.1
  opening: 昔者先王
  translation: '19'
- first: 009-7a.2
  last: 009-8a.1
  opening: 故玄酒在
  translation: '22'
- first: 009-8a.2
  last: 009-10a.1
  opening: 作其祝號
  translation: '25'
- first: 009-10a.2
  last: 009-11a.1
  opening: 孔子曰於
  translation: '28'
- first: 009-11a.2
  last: 009-15a.1
  opening: 祝嘏莫敢
  translation: '31'
- first: 009-15a.2
  last: 009-16a.1
  opening: 故仕於公
  translation: '34'
- first: 009-16a.2
  last: 009-17a.1
  opening: 是故禮者
  translation: '37'
- first: 009-17a.2
  last: 009-18a.1
  opening: 故政者君
  translation: '40'
- first: 009-18a.2
  last: 009-19a.1
  opening: 故聖人參
  translation: '43'
- first: 009-19a.2
  last: 009-20a.1
  opening: 故君者所
  translation: '46'
- first: 009-20a.2
  last: 009-21a.1
  opening: 故用人之
  translation: '49'
- first: 009-21a.2
  last: 009-22a.1
  opening: 故國有患
  translation: '52'
- first: 009-22a.2
  last: 009-23a.28
  opening: 故聖人耐
  translation: '55'
- first: 009-23a.29
  last: 009-24a.1
  opening: 飲食男女
  translation: '58'
- first: 009-24a.2
  last: 009-26a.5
  opening: 故人者其
  translation: '61'
- first: 009-26a.6
  last: 009-26a.16
  opening: 故聖人作
  translation: '64'
- first: 009-26a.17
  last: 009-26a.36
  opening: 以天地為
  translation: '67'
- first: 009-26a.37
  last: 009-27a.1
  opening: 何謂四靈
  translation: '70'
- first: 009-27a.2
  last: 009-28a.1
  opening: 故先王秉
  translation: '73'
- first: 009-29a.1
  last: 009-30a.1
  opening: 故先王患
  translation: '76'
- first: 009-30a.2
  last: 009-31a.1
  opening: 故禮行於
  translation: '79'
- first: 009-31a.2
  last: 009-33a.1
  opening: 是故夫禮
  translation: '82'
- first: 009-33a.2
  last: 009-34a.4
  opening: 故禮義也
  translation: '85'
- first: 009-34a.5
  last: 009-35a.25
  opening: 故禮之於
  translation: '88'
- first: 009-35a.26
  last: 009-35a.40
  opening: 故治國不
  translation: '91'
- first: 009-35a.41
  last: 009-35a.60
  opening: 四體既正
  translation: '94'
- first: 009-35a.61
  last: 009-36a.5
  opening: 大順者所
  translation: '97'
- first: 009-36a.6
  last: 009-36a.32
  opening: 故聖王所
  translation: '100'
