section: liji-household
title: {zh: 明堂位}
translationSource: corpus/liji/liji014.txt
corrections:
- {segment: 014-20a.3, old: 足鼓, new: 鼓足, reason: Transposition; order of siku-liji.}
retained:
- {segment: 014-21a.2, text: 垂之和鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
paragraphs:
- first: 014-1a.3
  last: 014-1a.38
  opening: 昔者周公
  translation: '4'
- first: 014-1a.39
  last: 014-1a.57
  opening: 昔殷紂亂
  translation: '7'
- first: 014-1a.58
  last: 014-2a.1
  opening: 是以魯君
  translation: '10'
- first: 014-2a.2
  last: 014-3a.1
  opening: 季夏六月
  translation: '13'
- first: 014-3a.2
  last: 014-4a.1
  opening: 君卷冕立
  translation: '16'
- first: 014-4a.2
  last: 014-5a.1
  opening: 是故夏礿
  translation: '19'
- first: 014-5a.2
  last: 014-6a.1
  opening: 大廟天子
  translation: '22'
- first: 014-6a.2
  last: 014-7a.1
  opening: 振木鐸於
  translation: '25'
- first: 014-7a.2
  last: 014-8a.1
  opening: 山節藻梲
  translation: '28'
- first: 014-8a.2
  last: 014-9a.1
  opening: 鸞車有虞
  translation: '31'
- first: 014-9a.2
  last: 014-10a.1
  opening: 有虞氏之
  translation: '34'
- first: 014-10a.2
  last: 014-11a.1
  opening: 夏后氏駱
  translation: '37'
- first: 014-11a.2
  last: 014-12a.1
  opening: 夏后氏牲
  translation: '40'
- first: 014-12a.2
  last: 014-13a.1
  opening: 泰有虞氏
  translation: '43'
- first: 014-13a.2
  last: 014-14a.1
  opening: 爵夏后氏
  translation: '46'
- first: 014-14a.2
  last: 014-15a.1
  opening: 灌尊夏后
  translation: '49'
- first: 014-15a.2
  last: 014-16a.1
  opening: 其勺夏后
  translation: '52'
- first: 014-16a.2
  last: 014-17a.1
  opening: 土鼓蕢桴
  translation: '55'
- first: 014-17a.2
  last: 014-18a.1
  opening: 魯公之廟
  translation: '58'
- first: 014-18a.2
  last: 014-19a.1
  opening: 米廩有虞
  translation: '61'
- first: 014-19a.2
  last: 014-20a.1
  opening: 崇鼎貫鼎
  translation: '64'
- first: 014-20a.2
  last: 014-22a.1
  opening: 夏后氏之
  translation: '67'
- first: 014-22a.2
  last: 014-22a.4
  opening: 夏后氏之
  translation: '70'
- first: 014-22a.5
  last: 014-23a.1
  opening: 有虞氏之
  translation: '73'
- first: 014-23a.2
  last: 014-24a.1
  opening: 俎有虞氏
  translation: '76'
- first: 014-24a.2
  last: 014-25a.1
  opening: 夏后氏以
  translation: '79'
- first: 014-25a.2
  last: 014-26a.1
  opening: 有虞氏服
  translation: '82'
- first: 014-26a.2
  last: 014-27a.1
  opening: 有虞氏祭
  translation: '85'
- first: 014-27a.2
  last: 014-28a.1
  opening: 夏后氏尚
  translation: '88'
- first: 014-28a.2
  last: 014-28a.5
  opening: 有虞氏官
  translation: '91'
- first: 014-28a.6
  last: 014-28a.9
  opening: 有虞氏之
  translation: '94'
- first: 014-28a.10
  last: 014-28a.22
  opening: 凡四代之
  translation: '97'
