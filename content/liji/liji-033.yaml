section: liji-discourses
title: {zh: 表記}
translationSource: corpus/liji/liji032.txt
corrections:
- {segment: 033-6a.8, old: 』, new: '', reason: Punctuation.}
- {segment: 033-7a.1, old: 。, new: 。』, reason: Punctuation.}
- {segment: 033-9a.24, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 033-9a.25, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
paragraphs:
- first: 033-1a.3
  last: 033-2a.1
  opening: 子言之歸
  translation: '4'
- first: 033-2a.2
  last: 033-3a.1
  opening: 子曰君子
  translation: '7'
- first: 033-3a.2
  last: 033-3a.4
  opening: 子曰裼襲
  translation: '10'
- first: 033-3a.5
  last: 033-4a.1
  opening: 子曰祭極
  translation: '13'
- first: 033-4a.2
  last: 033-5a.1
  opening: 子曰君子
  translation: '16'
- first: 033-5a.2
  last: 033-5a.6
  opening: 子曰君子
  translation: '19'
- first: 033-5a.7
  last: 033-5a.10
  opening: 子曰齊戒
  translation: '22'
- first: 033-5a.11
  last: 033-6a.1
  opening: 子曰狎侮
  translation: '25'
- first: 033-6a.2
  last: 033-7a.1
  opening: 子曰無辭
  translation: '28'
- first: 033-7a.2
  last: 033-7a.8
  opening: 子言之仁
  translation: '31'
- first: 033-7a.9
  last: 033-7a.21
  opening: 子曰以德
  translation: '34'
- first: 033-7a.22
  last: 033-7a.26
  opening: 子曰以德
  translation: '37'
- first: 033-7a.27
  last: 033-7a.32
  opening: 子曰無欲
  translation: '40'
- first: 033-7a.33
  last: 033-8a.1
  opening: 子曰仁有
  translation: '43'
- first: 033-8a.2
  last: 033-9a.1
  opening: 子言之仁
  translation: '46'
- first: 033-9a.2
  last: 033-9a.13
  opening: 子曰仁之
  translation: '49'
- first: 033-9a.14
  last: 033-9a.25
  opening: 子曰中心
  translation: '52'
- first: 033-9a.26
  last: 033-9a.34
  opening: 子曰詩之
  translation: '55'
- first: 033-9a.35
  last: 033-9a.38
  opening: 子曰仁之
  translation: '58'
- first: 033-9a.39
  last: 033-9a.53
  opening: 子曰恭近
  translation: '61'
- first: 033-9a.54
  last: 033-9a.71
  opening: 子曰仁之
  translation: '64'
- first: 033-9a.72
  last: 033-10a.1
  opening: 是故君子
  translation: '67'
- first: 033-10a.2
  last: 033-10a.7
  opening: 子言之君
  translation: '70'
- first: 033-10a.8
  last: 033-10a.24
  opening: 子曰下之
  translation: '73'
- first: 033-10a.25
  last: 033-10a.40
  opening: 詩云莫莫
  translation: '76'
- first: 033-10a.41
  last: 033-10a.54
  opening: 子曰先王
  translation: '79'
- first: 033-10a.55
  last: 033-11a.1
  opening: 子曰后稷
  translation: '82'
- first: 033-11a.2
  last: 033-11a.17
  opening: 子言之君
  translation: '85'
- first: 033-11a.18
  last: 033-12a.1
  opening: 今父之親
  translation: '88'
- first: 033-12a.2
  last: 033-14a.1
  opening: 子曰夏道
  translation: '91'
- first: 033-14a.2
  last: 033-15a.1
  opening: 子曰夏道
  translation: '94'
- first: 033-15a.2
  last: 033-15a.6
  opening: 子曰虞夏
  translation: '97'
- first: 033-15a.7
  last: 033-15a.12
  opening: 子曰虞夏
  translation: '100'
- first: 033-15a.13
  last: 033-16a.1
  opening: 子言之曰
  translation: '103'
- first: 033-16a.2
  last: 033-17a.1
  opening: 子言之事
  translation: '106'
- first: 033-17a.2
  last: 033-18a.1
  opening: 子曰事君
  translation: '109'
- first: 033-18a.2
  last: 033-19a.1
  opening: 子曰事君
  translation: '112'
- first: 033-19a.2
  last: 033-19a.6
  opening: 子曰事君
  translation: '115'
- first: 033-19a.7
  last: 033-19a.10
  opening: 子曰邇臣
  translation: '118'
- first: 033-19a.11
  last: 033-20a.1
  opening: 子曰事君
  translation: '121'
- first: 033-20a.2
  last: 033-20a.9
  opening: 子曰事君
  translation: '124'
- first: 033-20a.10
  last: 033-20a.14
  opening: 子曰事君
  translation: '127'
- first: 033-20a.15
  last: 033-20a.16
  opening: 子曰事君
  translation: '130'
- first: 033-20a.17
  last: 033-21a.1
  opening: 子曰事君
  translation: '133'
- first: 033-21a.2
  last: 033-22a.1
  opening: 子曰事君
  translation: '136'
- first: 033-22a.2
  last: 033-23a.1
  opening: 子曰唯天
  translation: '139'
- first: 033-23a.2
  last: 033-24a.1
  opening: 子曰君子
  translation: '142'
- first: 033-24a.2
  last: 033-25a.1
  opening: 子曰君子
  translation: '145'
- first: 033-25a.2
  last: 033-26a.1
  opening: 子曰口惠
  translation: '148'
- first: 033-26a.2
  last: 033-26a.5
  opening: 子曰君子
  translation: '151'
- first: 033-26a.6
  last: 033-27a.1
  opening: 子曰情欲
  translation: '154'
- first: 033-27a.2
  last: 033-27a.16
  opening: 子言之昔
  translation: '157'
- first: 033-27a.17
  last: 033-28a.1
  opening: 子曰牲牷
  translation: '160'
- first: 033-28a.2
  last: 033-29a.1
  opening: 子曰后稷
  translation: '163'
- first: 033-29a.2
  last: 033-29a.9
  opening: 子曰大人
  translation: '166'
- first: 033-29a.10
  last: 033-29a.16
  opening: 子曰君子
  translation: '169'
