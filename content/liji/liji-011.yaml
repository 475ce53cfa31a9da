section: liji-origins
title: {zh: 禮器}
translationSource: corpus/liji/liji010.txt
corrections:
- {segment: 010-25a.6, old: 循, new: 脩, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 010-32a.2, text: 大廟之內敬矣, reason: 大 is the old spelling of 太.}
paragraphs:
- first: 010-1a.3
  last: 010-2a.1
  opening: 禮器是故
  translation: '4'
- first: 010-2a.2
  last: 010-3a.1
  opening: 先王之立
  translation: '7'
- first: 010-3a.2
  last: 010-4a.1
  opening: 禮也者合
  translation: '10'
- first: 010-4a.2
  last: 010-9a.1
  opening: 禮時為大
  translation: '13'
- first: 010-9a.2
  last: 010-10a.1
  opening: 禮有以多
  translation: '16'
- first: 010-10a.2
  last: 010-11a.1
  opening: 有以少為
  translation: '19'
- first: 010-11a.2
  last: 010-12a.1
  opening: 有以大為
  translation: '22'
- first: 010-12a.2
  last: 010-13a.1
  opening: 有以小為
  translation: '25'
- first: 010-13a.2
  last: 010-14a.1
  opening: 有以高為
  translation: '28'
- first: 010-14a.2
  last: 010-15a.1
  opening: 有以下為
  translation: '31'
- first: 010-15a.2
  last: 010-16a.1
  opening: 禮有以文
  translation: '34'
- first: 010-16a.2
  last: 010-16a.10
  opening: 有以素為
  translation: '37'
- first: 010-16a.11
  last: 010-17a.1
  opening: 孔子曰禮
  translation: '40'
- first: 010-17a.2
  last: 010-17a.9
  opening: 禮之以多
  translation: '43'
- first: 010-17a.10
  last: 010-18a.1
  opening: 禮之以少
  translation: '46'
- first: 010-18a.2
  last: 010-20a.10
  opening: 古之聖人
  translation: '49'
- first: 010-20a.11
  last: 010-22a.1
  opening: 君子曰祭
  translation: '52'
- first: 010-22a.2
  last: 010-22a.17
  opening: 禮也者猶
  translation: '55'
- first: 010-22a.18
  last: 010-22a.31
  opening: 君子之於
  translation: '58'
- first: 010-22a.32
  last: 010-23a.1
  opening: 三代之禮
  translation: '61'
- first: 010-23a.2
  last: 010-24a.1
  opening: 周坐尸詔
  translation: '64'
- first: 010-24a.2
  last: 010-24a.8
  opening: 君子曰禮
  translation: '67'
- first: 010-24a.9
  last: 010-25a.4
  opening: 是故君子
  translation: '70'
- first: 010-25a.5
  last: 010-26a.1
  opening: 禮也者反
  translation: '73'
- first: 010-26a.2
  last: 010-27a.1
  opening: 君子曰無
  translation: '76'
- first: 010-27a.2
  last: 010-28a.7
  opening: 是故昔先
  translation: '79'
- first: 010-28a.8
  last: 010-29a.1
  opening: 是故因天
  translation: '82'
- first: 010-29a.2
  last: 010-31a.1
  opening: 天道至教
  translation: '85'
- first: 010-31a.2
  last: 010-32a.1
  opening: 禮也者反
  translation: '88'
- first: 010-32a.2
  last: 010-33a.1
  opening: 大廟之內
  translation: '91'
- first: 010-33a.2
  last: 010-34a.1
  opening: 一獻質三
  translation: '94'
- first: 010-34a.2
  last: 010-35a.1
  opening: 大饗其王
  translation: '97'
- first: 010-35a.2
  last: 010-35a.13
  opening: 祀帝於郊
  translation: '100'
- first: 010-35a.14
  last: 010-36a.1
  opening: 君子曰甘
  translation: '103'
- first: 010-36a.2
  last: 010-37a.1
  opening: 孔子曰誦
  translation: '106'
- first: 010-37a.2
  last: 010-37a.19
  opening: 子路為季
  translation: '109'
