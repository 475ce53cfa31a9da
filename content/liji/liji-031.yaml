section: liji-discourses
title: {zh: 坊記}
translationSource: corpus/liji/liji030.txt
corrections:
- {segment: 031-9a.12, old: 怠, new: 忿, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 031-9a.49, text: 民猶有薄於孝而厚於慈, reason: Edition difference; the text is complete as it stands.}
- {segment: 031-9a.56, text: 宗廟之主也, reason: Edition difference; the text is complete as it stands.}
paragraphs:
- first: 031-1a.3
  last: 031-2a.1
  opening: 子言之君
  translation: '4'
- first: 031-2a.2
  last: 031-3a.1
  opening: 子云小人
  translation: '7'
- first: 031-3a.2
  last: 031-4a.1
  opening: 子云貧而
  translation: '10'
- first: 031-4a.2
  last: 031-4a.9
  opening: 子云夫禮
  translation: '13'
- first: 031-4a.10
  last: 031-4a.23
  opening: 子云天無
  translation: '16'
- first: 031-4a.24
  last: 031-5a.1
  opening: 子云君不
  translation: '19'
- first: 031-5a.2
  last: 031-5a.7
  opening: 子云君子
  translation: '22'
- first: 031-5a.8
  last: 031-5a.21
  opening: 子云觴酒
  translation: '25'
- first: 031-5a.22
  last: 031-5a.27
  opening: 子云君子
  translation: '28'
- first: 031-5a.28
  last: 031-6a.1
  opening: 子云利祿
  translation: '31'
- first: 031-6a.2
  last: 031-7a.1
  opening: 子云有國
  translation: '34'
- first: 031-7a.2
  last: 031-8a.1
  opening: 子云上酌
  translation: '37'
- first: 031-8a.2
  last: 031-8a.11
  opening: 子云善則
  translation: '40'
- first: 031-8a.12
  last: 031-8a.20
  opening: 子云善則
  translation: '43'
- first: 031-8a.21
  last: 031-8a.33
  opening: 子云善則
  translation: '46'
- first: 031-8a.34
  last: 031-9a.1
  opening: 子云善則
  translation: '49'
- first: 031-9a.2
  last: 031-9a.10
  opening: 子云君子
  translation: '52'
- first: 031-9a.11
  last: 031-9a.17
  opening: 子云從命
  translation: '55'
- first: 031-9a.18
  last: 031-9a.26
  opening: 子云睦於
  translation: '58'
- first: 031-9a.27
  last: 031-9a.31
  opening: 子云於父
  translation: '61'
- first: 031-9a.32
  last: 031-9a.35
  opening: 子云小人
  translation: '64'
- first: 031-9a.36
  last: 031-9a.41
  opening: 子云父子
  translation: '67'
- first: 031-9a.42
  last: 031-9a.49
  opening: 子云父母
  translation: '70'
- first: 031-9a.50
  last: 031-9a.53
  opening: 子云長民
  translation: '73'
- first: 031-9a.54
  last: 031-10a.1
  opening: 子云祭祀
  translation: '76'
- first: 031-10a.2
  last: 031-11a.1
  opening: 子云敬則
  translation: '79'
- first: 031-11a.2
  last: 031-12a.1
  opening: 子云七日
  translation: '82'
- first: 031-12a.2
  last: 031-12a.15
  opening: 子云賓禮
  translation: '85'
- first: 031-12a.16
  last: 031-13a.1
  opening: 子云死民
  translation: '88'
- first: 031-13a.2
  last: 031-14a.1
  opening: 子云升自
  translation: '91'
- first: 031-14a.2
  last: 031-15a.1
  opening: 子云孝以
  translation: '94'
- first: 031-15a.2
  last: 031-16a.1
  opening: 子云禮之
  translation: '97'
- first: 031-16a.2
  last: 031-17a.1
  opening: 子云君子
  translation: '100'
- first: 031-17a.2
  last: 031-18a.1
  opening: 子云夫禮
  translation: '103'
- first: 031-18a.2
  last: 031-19a.1
  opening: 子云取妻
  translation: '106'
- first: 031-19a.2
  last: 031-20a.1
  opening: 子云禮非
  translation: '109'
- first: 031-20a.2
  last: 031-20a.12
  opening: 子云寡婦
  translation: '112'
- first: 031-20a.13
  last: 031-21a.1
  opening: 子云好德
  translation: '115'
- first: 031-21a.2
  last: 031-21a.9
  opening: 子云昏禮
  translation: '118'
