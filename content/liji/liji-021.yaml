section: liji-funerals
title: {zh: 雜記上}
translationSource: corpus/liji/liji020.txt
corrections:
- {segment: 020-13a.2, old: 𢄔, new: 帶, reason: 'Received reading, as in siku-liji.'}
- {segment: 020-21a.61, old: 再, new: 子, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 020-5a.25, text: 內子以鞠衣, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
- {segment: 020-5a.34, text: 稅素沙, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
- {segment: 020-21a.69, text: 宰夫朝服, reason: Edition difference; the text is complete as it stands.}
paragraphs:
- first: 020-1a.3
  last: 020-2a.1
  opening: 諸侯行而
  translation: '4'
- first: 020-2a.2
  last: 020-3a.1
  opening: 大夫士死
  translation: '7'
- first: 020-3a.2
  last: 020-3a.17
  opening: 凡訃於其
  translation: '10'
- first: 020-3a.18
  last: 020-3a.51
  opening: 大夫訃於
  translation: '14'
- first: 020-3a.52
  last: 020-3a.56
  opening: 大夫次於
  translation: '17'
- first: 020-3a.57
  last: 020-5a.1
  opening: 大夫為其
  translation: '20'
- first: 020-5a.2
  last: 020-5a.6
  opening: 士之子為
  translation: '23'
- first: 020-5a.7
  last: 020-5a.14
  opening: 大夫卜宅
  translation: '26'
- first: 020-5a.15
  last: 020-5a.20
  opening: 大夫之喪
  translation: '29'
- first: 020-5a.21
  last: 020-5a.24
  opening: 大夫之喪
  translation: '32'
- first: 020-5a.25
  last: 020-5a.35
  opening: 內子以鞠
  translation: '35'
- first: 020-5a.36
  last: 020-5a.37
  opening: 大夫不揄
  translation: '38'
- first: 020-5a.38
  last: 020-5a.44
  opening: 大夫附於
  translation: '41'
- first: 020-5a.45
  last: 020-5a.50
  opening: 婦附於其
  translation: '44'
- first: 020-5a.51
  last: 020-6a.1
  opening: 男子附於
  translation: '47'
- first: 020-6a.2
  last: 020-7a.1
  opening: 君薨大子
  translation: '50'
- first: 020-7a.2
  last: 020-7a.4
  opening: 有三年之
  translation: '53'
- first: 020-7a.5
  last: 020-8a.1
  opening: 有父母之
  translation: '56'
- first: 020-8a.2
  last: 020-9a.1
  opening: 凡異居始
  translation: '59'
- first: 020-9a.2
  last: 020-9a.6
  opening: 主妾之喪
  translation: '62'
- first: 020-10a.1
  last: 020-10a.1
  opening: 君不撫僕
  translation: '65'
- first: 020-10a.2
  last: 020-10a.5
  opening: 女君死則
  translation: '68'
- first: 020-10a.6
  last: 020-11a.1
  opening: 聞兄弟之
  translation: '71'
- first: 020-11a.2
  last: 020-11a.4
  opening: 凡喪服未
  translation: '74'
- first: 020-11a.5
  last: 020-12a.1
  opening: 大夫之哭
  translation: '77'
- first: 020-12a.2
  last: 020-12a.11
  opening: 為長子杖
  translation: '80'
- first: 020-12a.12
  last: 020-12a.15
  opening: 違諸侯之
  translation: '83'
- first: 020-12a.16
  last: 020-12a.23
  opening: 喪冠條屬
  translation: '86'
- first: 020-12a.24
  last: 020-12a.27
  opening: 朝服十五
  translation: '89'
- first: 020-12a.28
  last: 020-12a.31
  opening: 諸侯相襚
  translation: '92'
- first: 020-12a.32
  last: 020-12a.40
  opening: 遣車視牢
  translation: '95'
- first: 020-12a.41
  last: 020-12a.42
  opening: 祭稱孝子
  translation: '98'
- first: 020-12a.43
  last: 020-12a.45
  opening: 端衰喪車
  translation: '101'
- first: 020-12a.46
  last: 020-12a.49
  opening: 大白冠緇
  translation: '104'
- first: 020-12a.50
  last: 020-12a.56
  opening: 大夫冕而
  translation: '107'
- first: 020-12a.57
  last: 020-13a.1
  opening: 暢臼以椈
  translation: '110'
- first: 020-13a.2
  last: 020-14a.1
  opening: 率帶諸侯
  translation: '113'
- first: 020-14a.2
  last: 020-15a.1
  opening: 醴者稻醴
  translation: '116'
- first: 020-15a.2
  last: 020-16a.1
  opening: 重既虞而
  translation: '119'
- first: 020-16a.2
  last: 020-16a.3
  opening: 凡婦人從
  translation: '122'
- first: 020-16a.4
  last: 020-17a.1
  opening: 小斂大斂
  translation: '125'
- first: 020-17a.2
  last: 020-18a.1
  opening: 朝夕哭不
  translation: '128'
- first: 020-18a.2
  last: 020-19a.1
  opening: 君若載而
  translation: '131'
- first: 020-19a.2
  last: 020-20a.1
  opening: 子羔之襲
  translation: '134'
- first: 020-20a.2
  last: 020-21a.1
  opening: 為君使而
  translation: '137'
- first: 020-21a.2
  last: 020-21a.6
  opening: 公七踊大
  translation: '140'
- first: 020-21a.7
  last: 020-21a.17
  opening: 公襲卷衣
  translation: '143'
- first: 020-21a.18
  last: 020-21a.19
  opening: 小斂環絰
  translation: '146'
- first: 020-21a.20
  last: 020-21a.23
  opening: 公視大斂
  translation: '149'
- first: 020-21a.24
  last: 020-21a.27
  opening: 魯人之贈
  translation: '152'
- first: 020-21a.28
  last: 020-21a.52
  opening: 弔者即位
  translation: '155'
- first: 020-21a.53
  last: 020-21a.73
  opening: 含者執璧
  translation: '158'
- first: 020-21a.74
  last: 020-21a.103
  opening: 襚者曰寡
  translation: '161'
- first: 020-21a.104
  last: 020-21a.119
  opening: 上介賵執
  translation: '164'
- first: 020-21a.120
  last: 020-21a.132
  opening: 凡將命鄉
  translation: '167'
- first: 020-21a.133
  last: 020-21a.170
  opening: 上客臨曰
  translation: '170'
- first: 020-21a.171
  last: 020-22a.1
  opening: 客立于門
  translation: '173'
- first: 020-22a.2
  last: 020-23a.1
  opening: 其國有君
  translation: '176'
- first: 020-23a.2
  last: 020-23a.11
  opening: 外宗房中
  translation: '179'
- first: 020-23a.12
  last: 020-23a.15
  opening: 士喪有與
  translation: '182'
