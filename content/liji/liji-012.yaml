section: liji-origins
title: {zh: 郊特牲}
translationSource: corpus/liji/liji011.txt
corrections:
- {segment: 011-23a.57, old: ，, new: 。, reason: Punctuation.}
retained:
- {segment: 011-20a.36, text: 氾埽反道, reason: 氾 (fàn) is correct; 汜 is a different word.}
- {segment: 011-27a.23, text: 然後爇蕭合羶, reason: Edition difference; the sense is the same with 焫.}
translationCorrections:
- {line: 97, old: is Most pure, new: is most pure, reason: Transcription error.}
paragraphs:
- first: 011-1a.3
  last: 011-1a.11
  opening: 郊特牲而
  translation: '4'
- first: 011-1a.12
  last: 011-2a.1
  opening: 大路繁纓
  translation: '7'
- first: 011-2a.2
  last: 011-3a.1
  opening: 大饗君三
  translation: '10'
- first: 011-3a.2
  last: 011-4a.1
  opening: 饗禘有樂
  translation: '13'
- first: 011-4a.2
  last: 011-5a.1
  opening: 鼎俎奇而
  translation: '16'
- first: 011-5a.2
  last: 011-6a.1
  opening: 賓入大門
  translation: '19'
- first: 011-6a.2
  last: 011-7a.1
  opening: 旅幣無方
  translation: '22'
- first: 011-7a.2
  last: 011-8a.1
  opening: 庭燎之百
  translation: '25'
- first: 011-8a.2
  last: 011-9a.1
  opening: 朝覲大夫
  translation: '28'
- first: 011-9a.2
  last: 011-10a.1
  opening: 大夫而饗
  translation: '31'
- first: 011-10a.2
  last: 011-11a.1
  opening: 諸侯之宮
  translation: '34'
- first: 011-11a.2
  last: 011-11a.4
  opening: 天子存二
  translation: '37'
- first: 011-11a.5
  last: 011-12a.1
  opening: 諸侯不臣
  translation: '40'
- first: 011-12a.2
  last: 011-13a.1
  opening: 君之南鄉
  translation: '43'
- first: 011-13a.2
  last: 011-13a.4
  opening: 大夫之臣
  translation: '46'
- first: 011-13a.5
  last: 011-14a.1
  opening: 大夫有獻
  translation: '49'
- first: 011-14a.2
  last: 011-15a.1
  opening: 鄉人禓孔
  translation: '52'
- first: 011-15a.2
  last: 011-15a.5
  opening: 孔子曰射
  translation: '55'
- first: 011-15a.6
  last: 011-15a.11
  opening: 孔子曰士
  translation: '58'
- first: 011-15a.12
  last: 011-16a.1
  opening: 孔子曰三
  translation: '61'
- first: 011-16a.2
  last: 011-17a.1
  opening: 孔子曰繹
  translation: '64'
- first: 011-17a.2
  last: 011-18a.1
  opening: 社祭土而
  translation: '67'
- first: 011-18a.2
  last: 011-19a.1
  opening: 季春出火
  translation: '70'
- first: 011-19a.2
  last: 011-20a.30
  opening: 天子適四
  translation: '73'
- first: 011-20a.31
  last: 011-21a.1
  opening: 祭之日王
  translation: '76'
- first: 011-21a.2
  last: 011-22a.1
  opening: 天子大蜡
  translation: '79'
- first: 011-22a.2
  last: 011-22a.13
  opening: 大羅氏天
  translation: '82'
- first: 011-22a.14
  last: 011-23a.1
  opening: 八蜡以記
  translation: '85'
- first: 011-23a.2
  last: 011-23a.15
  opening: 恆豆之菹
  translation: '88'
- first: 011-23a.16
  last: 011-23a.30
  opening: 先王之薦
  translation: '91'
- first: 011-23a.31
  last: 011-23a.50
  opening: 酒醴之美
  translation: '94'
- first: 011-23a.51
  last: 011-23a.57
  opening: 鼎俎奇而
  translation: '97'
- first: 011-23a.58
  last: 011-24a.1
  opening: 祭天掃地
  translation: '100'
- first: 011-24a.2
  last: 011-24a.10
  opening: 冠義始冠
  translation: '103'
- first: 011-24a.11
  last: 011-24a.18
  opening: 適子冠於
  translation: '106'
- first: 011-24a.19
  last: 011-24a.28
  opening: 委貌周道
  translation: '109'
- first: 011-24a.29
  last: 011-24a.35
  opening: 無大夫冠
  translation: '112'
- first: 011-24a.36
  last: 011-24a.46
  opening: 天子之元
  translation: '115'
- first: 011-24a.47
  last: 011-25a.1
  opening: 禮之所尊
  translation: '118'
- first: 011-25a.2
  last: 011-25a.16
  opening: 天地合而
  translation: '121'
- first: 011-25a.17
  last: 011-25a.53
  opening: 男子親迎
  translation: '124'
- first: 011-25a.54
  last: 011-25a.63
  opening: 玄冕齋戒
  translation: '127'
- first: 011-25a.64
  last: 011-25a.74
  opening: 器用陶匏
  translation: '130'
- first: 011-25a.75
  last: 011-26a.1
  opening: 昏禮不用
  translation: '133'
- first: 011-26a.2
  last: 011-27a.31
  opening: 有虞氏之
  translation: '136'
- first: 011-27a.32
  last: 011-27a.44
  opening: 詔祝於室
  translation: '139'
- first: 011-27a.45
  last: 011-27a.56
  opening: 祊之為言
  translation: '142'
- first: 011-27a.57
  last: 011-27a.64
  opening: 毛血告幽
  translation: '145'
- first: 011-27a.65
  last: 011-27a.70
  opening: 祭黍稷加
  translation: '148'
- first: 011-27a.71
  last: 011-27a.76
  opening: 明水涗齊
  translation: '151'
- first: 011-27a.77
  last: 011-27a.87
  opening: 君再拜稽
  translation: '154'
- first: 011-27a.88
  last: 011-27a.95
  opening: 祭稱孝孫
  translation: '157'
- first: 011-27a.96
  last: 011-27a.98
  opening: 腥肆爓腍
  translation: '160'
- first: 011-27a.99
  last: 011-27a.107
  opening: 舉斝角詔
  translation: '163'
- first: 011-27a.108
  last: 011-27a.112
  opening: 縮酌用茅
  translation: '166'
- first: 011-27a.113
  last: 011-27a.115
  opening: 祭有祈焉
  translation: '169'
- first: 011-27a.116
  last: 011-27a.119
  opening: 齊之玄也
  translation: '172'
