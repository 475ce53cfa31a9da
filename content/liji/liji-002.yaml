section: liji-conduct
title: {zh: 曲禮下}
translationSource: corpus/liji/liji002.txt
corrections:
- {segment: 002-4a.8, old: 循, new: 脩, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 002-16a.51, text: 使自稱曰, reason: Edition difference; the text is complete as it stands.}
translationCorrections:
- {line: 55, old: should bow. if, new: should bow. If, reason: Transcription error.}
- {line: 121, old: pre-siding, new: presiding, reason: Transcription error.}
paragraphs:
- first: 002-1a.3
  last: 002-1a.8
  opening: 凡奉者當
  translation: '4'
- first: 002-1a.9
  last: 002-1a.15
  opening: 凡執主器
  translation: '7'
- first: 002-1a.16
  last: 002-2a.1
  opening: 立則磬折
  translation: '10'
- first: 002-2a.2
  last: 002-3a.1
  opening: 國君不名
  translation: '13'
- first: 002-3a.2
  last: 002-3a.6
  opening: 君使士射
  translation: '16'
- first: 002-3a.7
  last: 002-4a.1
  opening: 侍於君子
  translation: '19'
- first: 002-4a.2
  last: 002-5a.1
  opening: 君子行禮
  translation: '22'
- first: 002-5a.2
  last: 002-6a.1
  opening: 君子已孤
  translation: '25'
- first: 002-6a.2
  last: 002-7a.1
  opening: 振書端書
  translation: '28'
- first: 002-7a.2
  last: 002-8a.15
  opening: 君子將營
  translation: '31'
- first: 002-8a.16
  last: 002-8a.34
  opening: 大夫士去
  translation: '34'
- first: 002-8a.35
  last: 002-8a.50
  opening: 大夫士見
  translation: '37'
- first: 002-8a.51
  last: 002-9a.1
  opening: 大夫見於
  translation: '40'
- first: 002-9a.2
  last: 002-10a.1
  opening: 國君春田
  translation: '43'
- first: 002-10a.2
  last: 002-10a.9
  opening: 歲凶年穀
  translation: '46'
- first: 002-10a.10
  last: 002-10a.14
  opening: 君無故玉
  translation: '49'
- first: 002-10a.15
  last: 002-10a.19
  opening: 士有獻於
  translation: '52'
- first: 002-10a.20
  last: 002-12a.1
  opening: 大夫私行
  translation: '55'
- first: 002-12a.2
  last: 002-13a.1
  opening: 君天下曰
  translation: '58'
- first: 002-13a.2
  last: 002-13a.7
  opening: 天子有后
  translation: '61'
- first: 002-13a.8
  last: 002-13a.16
  opening: 天子建天
  translation: '64'
- first: 002-13a.17
  last: 002-13a.23
  opening: 天子之五
  translation: '67'
- first: 002-13a.24
  last: 002-13a.31
  opening: 天子之六
  translation: '70'
- first: 002-13a.32
  last: 002-14a.1
  opening: 天子之六
  translation: '73'
- first: 002-14a.2
  last: 002-14a.13
  opening: 五官之長
  translation: '76'
- first: 002-14a.14
  last: 002-14a.30
  opening: 九州之長
  translation: '79'
- first: 002-14a.31
  last: 002-15a.1
  opening: 天子當依
  translation: '82'
- first: 002-15a.2
  last: 002-16a.1
  opening: 諸侯未及
  translation: '85'
- first: 002-16a.2
  last: 002-16a.18
  opening: 諸侯見天
  translation: '88'
- first: 002-16a.19
  last: 002-16a.23
  opening: 天子穆穆
  translation: '91'
- first: 002-16a.24
  last: 002-16a.28
  opening: 天子之妃
  translation: '94'
- first: 002-16a.29
  last: 002-16a.44
  opening: 公侯有夫
  translation: '97'
- first: 002-16a.45
  last: 002-17a.1
  opening: 列國之大
  translation: '100'
- first: 002-17a.2
  last: 002-17a.8
  opening: 天子不言
  translation: '103'
- first: 002-17a.9
  last: 002-18a.1
  opening: 為人臣之
  translation: '106'
- first: 002-18a.2
  last: 002-18a.9
  opening: 君有疾飲
  translation: '109'
- first: 002-19a.1
  last: 002-19a.1
  opening: 儗人必於
  translation: '112'
- first: 002-19a.2
  last: 002-20a.1
  opening: 問天子之
  translation: '115'
- first: 002-20a.2
  last: 002-21a.1
  opening: 問國君之
  translation: '118'
- first: 002-21a.2
  last: 002-22a.1
  opening: 天子祭天
  translation: '121'
- first: 002-22a.2
  last: 002-24a.1
  opening: 凡祭有其
  translation: '124'
- first: 002-24a.2
  last: 002-25a.1
  opening: 凡祭宗廟
  translation: '127'
- first: 002-25a.2
  last: 002-25a.16
  opening: 天子死曰
  translation: '130'
- first: 002-25a.17
  last: 002-26a.1
  opening: 祭王父曰
  translation: '133'
- first: 002-26a.2
  last: 002-27a.1
  opening: 天子視不
  translation: '136'
- first: 002-27a.2
  last: 002-27a.7
  opening: 君命大夫
  translation: '139'
- first: 002-27a.8
  last: 002-27a.16
  opening: 朝言不及
  translation: '142'
- first: 002-27a.17
  last: 002-28a.1
  opening: 大饗不問
  translation: '145'
- first: 002-28a.2
  last: 002-29a.1
  opening: 凡摯天子
  translation: '148'
- first: 002-29a.2
  last: 002-29a.8
  opening: 納女於天
  translation: '151'
