section: liji-mourning
title: {zh: 奔喪}
translationSource: corpus/liji/liji034.txt
paragraphs:
- first: 035-1a.3
  last: 035-2a.13
  opening: 奔喪之禮
  translation: '4'
- first: 035-2a.14
  last: 035-2a.35
  opening: 至於家入
  translation: '7'
- first: 035-2a.36
  last: 035-3a.1
  opening: 於又哭括
  translation: '10'
- first: 035-3a.2
  last: 035-3a.3
  opening: 奔喪者非
  translation: '13'
- first: 035-3a.4
  last: 035-4a.1
  opening: 奔喪者自
  translation: '16'
- first: 035-4a.2
  last: 035-5a.1
  opening: 奔母之喪
  translation: '19'
- first: 035-5a.2
  last: 035-6a.1
  opening: 婦人奔喪
  translation: '22'
- first: 035-6a.2
  last: 035-6a.39
  opening: 奔喪者不
  translation: '25'
- first: 035-6a.40
  last: 035-7a.1
  opening: 為母所以
  translation: '28'
- first: 035-7a.2
  last: 035-8a.1
  opening: 齊衰以下
  translation: '31'
- first: 035-8a.2
  last: 035-9a.1
  opening: 聞喪不得
  translation: '34'
- first: 035-9a.2
  last: 035-10a.1
  opening: 若除喪而
  translation: '37'
- first: 035-10a.2
  last: 035-11a.1
  opening: 自齊衰以
  translation: '40'
- first: 035-11a.2
  last: 035-11a.19
  opening: 凡為位非
  translation: '43'
- first: 035-11a.20
  last: 035-12a.1
  opening: 若所為位
  translation: '46'
- first: 035-12a.2
  last: 035-13a.1
  opening: 齊衰望鄉
  translation: '49'
- first: 035-13a.2
  last: 035-13a.6
  opening: 哭父之黨
  translation: '52'
- first: 035-13a.7
  last: 035-13a.7
  opening: 凡為位不
  translation: '55'
- first: 035-13a.8
  last: 035-13a.11
  opening: 哭天子九
  translation: '58'
- first: 035-13a.12
  last: 035-13a.13
  opening: 大夫哭諸
  translation: '61'
- first: 035-13a.14
  last: 035-13a.16
  opening: 諸臣在他
  translation: '64'
- first: 035-13a.17
  last: 035-13a.18
  opening: 與諸侯為
  translation: '67'
- first: 035-14a.1
  last: 035-14a.1
  opening: 凡為位者
  translation: '70'
- first: 035-14a.2
  last: 035-14a.5
  opening: 所識者弔
  translation: '73'
- first: 035-14a.6
  last: 035-15a.1
  opening: 凡喪父在
  translation: '76'
- first: 035-15a.2
  last: 035-16a.1
  opening: 聞遠兄弟
  translation: '79'
- first: 035-16a.2
  last: 035-17a.1
  opening: 無服而為
  translation: '82'
- first: 035-17a.2
  last: 035-17a.8
  opening: 凡奔喪有
  translation: '85'
