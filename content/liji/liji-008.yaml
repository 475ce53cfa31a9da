section: liji-institutions
title: {zh: 文王世子}
translationSource: corpus/liji/liji008.txt
retained:
- {segment: 008-10a.42, text: 致刑于甸人, reason: The source agrees with siku-liji.}
paragraphs:
- first: 008-1a.3
  last: 008-1a.34
  opening: 文王之為
  translation: '4'
- first: 008-1a.35
  last: 008-1a.43
  opening: 武王帥而
  translation: '7'
- first: 008-1a.44
  last: 008-1a.60
  opening: 文王謂武
  translation: '11'
- first: 008-1a.61
  last: 008-2a.1
  opening: 成王幼不
  translation: '14'
- first: 008-2a.2
  last: 008-3a.1
  opening: 凡學世子
  translation: '17'
- first: 008-3a.2
  last: 008-5a.1
  opening: 凡祭與養
  translation: '20'
- first: 008-5a.2
  last: 008-6a.3
  opening: 凡學春官
  translation: '23'
- first: 008-6a.4
  last: 008-7a.1
  opening: 凡語于郊
  translation: '26'
- first: 008-7a.2
  last: 008-8a.1
  opening: 始立學者
  translation: '29'
- first: 008-8a.2
  last: 008-8a.32
  opening: 凡三王教
  translation: '32'
- first: 008-8a.33
  last: 008-8a.37
  opening: 君子曰德
  translation: '35'
- first: 008-8a.38
  last: 008-8a.61
  opening: 仲尼曰昔
  translation: '38'
- first: 008-8a.62
  last: 008-8a.109
  opening: 君之於世
  translation: '41'
- first: 008-8a.110
  last: 008-8a.113
  opening: 庶子之正
  translation: '44'
- first: 008-8a.114
  last: 008-8a.121
  opening: 其朝于公
  translation: '47'
- first: 008-8a.122
  last: 008-8a.130
  opening: 其在宗廟
  translation: '50'
- first: 008-8a.131
  last: 008-8a.134
  opening: 其公大事
  translation: '53'
- first: 008-8a.135
  last: 008-9a.1
  opening: 若公與族
  translation: '56'
- first: 008-9a.2
  last: 008-10a.1
  opening: 其在軍則
  translation: '59'
- first: 008-10a.2
  last: 008-10a.18
  opening: 五廟之孫
  translation: '62'
- first: 008-10a.19
  last: 008-11a.1
  opening: 公族其有
  translation: '65'
- first: 008-11a.2
  last: 008-11a.7
  opening: 公族朝于
  translation: '68'
- first: 008-11a.8
  last: 008-11a.14
  opening: 宗廟之中
  translation: '71'
- first: 008-11a.15
  last: 008-11a.16
  opening: 喪紀以服
  translation: '74'
- first: 008-11a.17
  last: 008-11a.20
  opening: 公與族燕
  translation: '77'
- first: 008-11a.21
  last: 008-12a.1
  opening: 戰則守於
  translation: '80'
- first: 008-12a.2
  last: 008-12a.11
  opening: 五廟之孫
  translation: '83'
- first: 008-12a.12
  last: 008-12a.16
  opening: 古者庶子
  translation: '86'
- first: 008-12a.17
  last: 008-13a.1
  opening: 公族之罪
  translation: '89'
- first: 008-13a.2
  last: 008-14a.1
  opening: 天子視學
  translation: '92'
- first: 008-14a.2
  last: 008-15a.9
  opening: 是故聖人
  translation: '95'
- first: 008-15a.10
  last: 008-15a.41
  opening: 世子之記
  translation: '98'
