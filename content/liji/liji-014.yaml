section: liji-household
title: {zh: 玉藻}
translationSource: corpus/liji/liji013.txt
corrections:
- {segment: 013-15a.57, old: ，, new: 。, reason: Punctuation.}
- {segment: 013-15a.63, old: ，, new: 。, reason: Punctuation.}
- {segment: 013-15a.65, old: ，, new: 。, reason: Punctuation.}
retained:
- {segment: 013-2a.13, text: 然後適小寢, reason: The source agrees with siku-liji.}
- {segment: 013-19a.7, text: 肆束, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
- {segment: 013-21a.10, text: 有憂者, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
- {segment: 013-30a.3, text: 見所尊者齊遬, reason: Edition difference; the sense is the same with 遫.}
translationCorrections:
- {line: 103, old: but be did so, new: but he did so, reason: Transcription error.}
- {line: 88, old: 'them., The', new: them.' The, reason: Transcription error.}
- {line: 97, old: like-the eaves, new: like the eaves, reason: Transcription error.}
- {line: 136, old: and an. ordinary, new: and an ordinary, reason: Transcription error.}
- {line: 91, old: border Of 2, new: border of 2, reason: Transcription error.}
paragraphs:
- first: 013-1a.3
  last: 013-2a.1
  opening: 天子玉藻
  translation: '4'
- first: 013-2a.2
  last: 013-2a.22
  opening: 諸侯玄端
  translation: '7'
- first: 013-2a.23
  last: 013-2a.28
  opening: 君無故不
  translation: '10'
- first: 013-2a.29
  last: 013-3a.1
  opening: 至于八月
  translation: '13'
- first: 013-3a.2
  last: 013-4a.1
  opening: 卜人定龜
  translation: '16'
- first: 013-4a.2
  last: 013-5a.1
  opening: 君羔幦虎
  translation: '19'
- first: 013-5a.2
  last: 013-5a.32
  opening: 君子之居
  translation: '22'
- first: 013-5a.33
  last: 013-6a.1
  opening: 天子搢珽
  translation: '25'
- first: 013-6a.2
  last: 013-7a.1
  opening: 侍坐則必
  translation: '28'
- first: 013-7a.2
  last: 013-7a.11
  opening: 若賜之食
  translation: '31'
- first: 013-7a.12
  last: 013-8a.1
  opening: 君命之羞
  translation: '34'
- first: 013-8a.2
  last: 013-9a.1
  opening: 凡侑食不
  translation: '37'
- first: 013-9a.2
  last: 013-10a.1
  opening: 君若賜之
  translation: '40'
- first: 013-10a.2
  last: 013-11a.1
  opening: 凡尊必上
  translation: '43'
- first: 013-11a.2
  last: 013-12a.1
  opening: 始冠緇布
  translation: '46'
- first: 013-12a.2
  last: 013-12a.13
  opening: 朝玄端夕
  translation: '49'
- first: 013-12a.14
  last: 013-12a.17
  opening: 士不衣織
  translation: '52'
- first: 013-12a.18
  last: 013-12a.21
  opening: 非列采不
  translation: '55'
- first: 013-12a.22
  last: 013-13a.1
  opening: 纊為繭縕
  translation: '58'
- first: 013-13a.2
  last: 013-13a.9
  opening: 朝服之以
  translation: '61'
- first: 013-13a.10
  last: 013-14a.6
  opening: 唯君有黼
  translation: '64'
- first: 013-14a.7
  last: 013-14a.16
  opening: 君子狐青
  translation: '67'
- first: 013-14a.17
  last: 013-15a.1
  opening: 犬羊之裘
  translation: '70'
- first: 013-15a.2
  last: 013-15a.24
  opening: 笏天子以
  translation: '73'
- first: 013-15a.25
  last: 013-15a.33
  opening: 而素帶終
  translation: {lines: '85', startsAt: (A ruler) wore, supplied: All used a silk cord for the fastening loops.}
- first: 013-15a.34
  last: 013-15a.42
  opening: 韠君朱大
  translation: '76'
- first: 013-15a.43
  last: 013-15a.48
  opening: 韠下廣二
  translation: '79'
- first: 013-15a.49
  last: 013-15a.57
  opening: 大夫大帶
  translation: '91'
- first: 013-15a.58
  last: 013-15a.60
  opening: 一命縕韍
  translation: '82'
- first: 013-15a.61
  last: 013-15a.63
  opening: 天子素帶
  translation: {lines: '85', endsBefore: (A ruler) wore}
- first: 013-15a.64
  last: 013-15a.65
  opening: 王后褘衣
  translation: {lines: '94', endsBefore: (The wife of a count}
- first: 013-15a.66
  last: 013-15a.74
  opening: 三寸長齊
  translation: '88'
- first: 013-15a.75
  last: 013-15a.80
  opening: 君命屈狄
  translation: {lines: '94', startsAt: (The wife of a count}
- first: 013-15a.81
  last: 013-15a.87
  opening: 凡侍於君
  translation: '97'
- first: 013-15a.88
  last: 013-16a.1
  opening: 凡君召以
  translation: '100'
- first: 013-16a.2
  last: 013-16a.6
  opening: 士於大夫
  translation: '103'
- first: 013-16a.7
  last: 013-17a.1
  opening: 士於君所
  translation: '106'
- first: 013-17a.2
  last: 013-17a.4
  opening: 古之君子
  translation: '109'
- first: 013-17a.5
  last: 013-18a.1
  opening: 趨以采齊
  translation: '112'
- first: 013-18a.2
  last: 013-18a.7
  opening: 君在不佩
  translation: '115'
- first: 013-18a.8
  last: 013-19a.1
  opening: 凡帶必有
  translation: '118'
- first: 013-19a.2
  last: 013-20a.1
  opening: 童子之節
  translation: {lines: '121', supplied: 'As for the loose ends of the ties and the sash, one who had work to do gathered them in his hand, and held them to his breast when he ran.'}
- first: 013-20a.2
  last: 013-21a.1
  opening: 侍食於先
  translation: '124'
- first: 013-21a.2
  last: 013-21a.12
  opening: 食棗桃李
  translation: {lines: '127', supplied: 'One who had work to do gathered them in his hand, and held them to his breast when he ran.'}
- first: 013-21a.13
  last: 013-21a.15
  opening: 孔子食於
  translation: '130'
- first: 013-21a.16
  last: 013-22a.1
  opening: 君賜車馬
  translation: '133'
- first: 013-22a.2
  last: 013-22a.12
  opening: 凡獻於君
  translation: '136'
- first: 013-22a.13
  last: 013-22a.23
  opening: 大夫拜賜
  translation: '139'
- first: 013-22a.24
  last: 013-23a.1
  opening: 凡於尊者
  translation: '142'
- first: 013-23a.2
  last: 013-24a.1
  opening: 禮不盛服
  translation: '145'
- first: 013-24a.2
  last: 013-24a.11
  opening: 父命呼唯
  translation: '148'
- first: 013-24a.12
  last: 013-25a.1
  opening: 父沒而不
  translation: '151'
- first: 013-25a.2
  last: 013-27a.1
  opening: 君入門介
  translation: '154'
- first: 013-27a.2
  last: 013-28a.1
  opening: 君與尸行
  translation: '157'
- first: 013-29a.1
  last: 013-32a.1
  opening: 凡行容愓
  translation: '160'
- first: 013-32a.2
  last: 013-35a.1
  opening: 凡祭容貌
  translation: '163'
- first: 013-35a.2
  last: 013-35a.27
  opening: 凡自稱天
  translation: '166'
