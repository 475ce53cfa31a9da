section: liji-household
title: {zh: 少儀}
translationSource: corpus/liji/liji017.txt
corrections:
- {segment: 017-7a.5, old: ？, new: ？」, reason: Punctuation.}
- {segment: 017-10a.6, old: 扡, new: 拖, reason: 'Received reading, as in siku-liji.'}
- {segment: 017-25a.1, old: 以, new: 於, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 017-20a.46, text: 熲, reason: Edition difference; the sense is the same with 穎.}
translationCorrections:
- {line: 115, old: them to. his, new: them to his, reason: Transcription error.}
paragraphs:
- first: 017-1a.3
  last: 017-3a.1
  opening: 聞始見君
  translation: '4'
- first: 017-3a.2
  last: 017-4a.12
  opening: 君將適他
  translation: '7'
- first: 017-4a.13
  last: 017-6a.1
  opening: 賵馬入廟
  translation: '10'
- first: 017-6a.2
  last: 017-7a.1
  opening: 受立授立
  translation: '13'
- first: 017-7a.2
  last: 017-7a.10
  opening: 問品味曰
  translation: '16'
- first: 017-7a.11
  last: 017-8a.1
  opening: 氾埽曰埽
  translation: '19'
- first: 017-8a.2
  last: 017-9a.1
  opening: 不貳問問
  translation: '22'
- first: 017-9a.2
  last: 017-9a.14
  opening: 尊長於己
  translation: '25'
- first: 017-9a.15
  last: 017-10a.1
  opening: 侍射則約
  translation: '28'
- first: 017-10a.2
  last: 017-11a.1
  opening: 執君之乘
  translation: '31'
- first: 017-11a.2
  last: 017-12a.1
  opening: 請見不請
  translation: '34'
- first: 017-12a.2
  last: 017-13a.1
  opening: 侍坐於君
  translation: '37'
- first: 017-13a.2
  last: 017-14a.1
  opening: 事君者量
  translation: '40'
- first: 017-14a.2
  last: 017-15a.1
  opening: 為人臣下
  translation: '43'
- first: 017-15a.2
  last: 017-16a.1
  opening: 毋拔來毋
  translation: '46'
- first: 017-16a.2
  last: 017-17a.1
  opening: 問國君之
  translation: '49'
- first: 017-17a.2
  last: 017-17a.6
  opening: 執玉執龜
  translation: '52'
- first: 017-17a.7
  last: 017-17a.14
  opening: 婦人吉事
  translation: '55'
- first: 017-18a.1
  last: 017-19a.1
  opening: 取俎進俎
  translation: '58'
- first: 017-19a.2
  last: 017-20a.12
  opening: 僕於君子
  translation: '61'
- first: 017-20a.13
  last: 017-20a.35
  opening: 其以乘壺
  translation: '64'
- first: 017-20a.36
  last: 017-20a.45
  opening: 車則說綏
  translation: '67'
- first: 017-20a.46
  last: 017-20a.51
  opening: 笏書脩苞
  translation: '70'
- first: 017-20a.52
  last: 017-20a.56
  opening: 乘兵車出
  translation: '73'
- first: 017-20a.57
  last: 017-21a.1
  opening: 賓客主恭
  translation: '76'
- first: 017-21a.2
  last: 017-22a.1
  opening: 燕侍食於
  translation: '79'
- first: 017-22a.2
  last: 017-27a.1
  opening: 客爵居左
  translation: '82'
- first: 017-27a.2
  last: 017-27a.3
  opening: 凡羞有俎
  translation: '85'
- first: 017-27a.4
  last: 017-27a.4
  opening: 君子不食
  translation: '88'
- first: 017-27a.5
  last: 017-27a.11
  opening: 小子走而
  translation: '91'
- first: 017-27a.12
  last: 017-27a.13
  opening: 為君子擇
  translation: '94'
- first: 017-27a.14
  last: 017-27a.15
  opening: 羞首者進
  translation: '97'
- first: 017-27a.16
  last: 017-28a.1
  opening: 尊者以酌
  translation: '100'
- first: 017-28a.2
  last: 017-29a.7
  opening: 牛與羊魚
  translation: '103'
- first: 017-30a.2
  last: 017-31a.1
  opening: 衣服在躬
  translation: '106'
- first: 017-31a.2
  last: 017-31a.11
  opening: 其未有燭
  translation: '109'
- first: 017-31a.12
  last: 017-32a.1
  opening: 洗盥執食
  translation: '112'
- first: 017-32a.2
  last: 017-33a.7
  opening: 為人祭曰
  translation: '115'
