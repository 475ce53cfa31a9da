section: liji-institutions
title: {zh: 曾子問}
translationSource: corpus/liji/liji007.txt
corrections:
- {segment: 007-1a.62, old: 亦, new: 奠, reason: 'Received reading, as in siku-liji.'}
- {segment: 007-3a.7, old: 于, new: 于社稷, reason: Omission; supplied from siku-liji.}
- {segment: 007-33a.3, old: 既, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 007-33a.3, old: 引，, new: 引, reason: Punctuation.}
- {segment: 007-35a.13, old: 』, new: '', reason: Punctuation.}
- {segment: 007-35a.20, old: 『, new: '', reason: Punctuation.}
translationCorrections:
- {line: 26, old: Coufucius, new: Confucius, reason: Transcription error.}
- {line: 234, old: 'the, funeral', new: the funeral, reason: Transcription error.}
paragraphs:
- first: 007-1a.3
  last: 007-1a.5
  opening: 曾子問曰
  translation: '4'
- first: 007-1a.6
  last: 007-2a.1
  opening: 孔子曰卿
  translation: '7'
- first: 007-2a.2
  last: 007-2a.4
  opening: 曾子問曰
  translation: '10'
- first: 007-2a.5
  last: 007-3a.1
  opening: 孔子曰大
  translation: '13'
- first: 007-3a.2
  last: 007-4a.1
  opening: 孔子曰諸
  translation: '17'
- first: 007-4a.2
  last: 007-4a.5
  opening: 曾子問曰
  translation: '20'
- first: 007-4a.6
  last: 007-5a.1
  opening: 孔子曰葬
  translation: '23'
- first: 007-5a.2
  last: 007-6a.1
  opening: 孔子曰宗
  translation: '26'
- first: 007-6a.2
  last: 007-6a.7
  opening: 曾子問曰
  translation: '29'
- first: 007-6a.8
  last: 007-6a.17
  opening: 孔子曰內
  translation: '32'
- first: 007-6a.18
  last: 007-6a.18
  opening: 除喪不改
  translation: '35'
- first: 007-6a.19
  last: 007-7a.1
  opening: 孔子曰天
  translation: '38'
- first: 007-7a.2
  last: 007-7a.4
  opening: 曾子問曰
  translation: '41'
- first: 007-7a.5
  last: 007-8a.1
  opening: 孔子曰聞
  translation: '44'
- first: 007-8a.2
  last: 007-8a.4
  opening: 曾子問曰
  translation: '47'
- first: 007-8a.5
  last: 007-8a.8
  opening: 孔子曰豈
  translation: '50'
- first: 007-8a.9
  last: 007-8a.11
  opening: 曾子曰不
  translation: '53'
- first: 007-8a.12
  last: 007-8a.23
  opening: 孔子曰非
  translation: '56'
- first: 007-8a.24
  last: 007-8a.25
  opening: 曾子問曰
  translation: '59'
- first: 007-8a.26
  last: 007-8a.29
  opening: 孔子曰何
  translation: '62'
- first: 007-8a.30
  last: 007-8a.31
  opening: 曾子曰不
  translation: '65'
- first: 007-8a.32
  last: 007-9a.1
  opening: 孔子曰天
  translation: '68'
- first: 007-9a.2
  last: 007-9a.4
  opening: 曾子問曰
  translation: '71'
- first: 007-9a.5
  last: 007-10a.1
  opening: 孔子曰緦
  translation: '74'
- first: 007-10a.2
  last: 007-10a.4
  opening: 曾子問曰
  translation: '77'
- first: 007-10a.5
  last: 007-11a.1
  opening: 孔子曰說
  translation: '80'
- first: 007-11a.2
  last: 007-11a.6
  opening: 曾子問曰
  translation: '83'
- first: 007-11a.7
  last: 007-12a.1
  opening: 孔子曰壻
  translation: '86'
- first: 007-12a.2
  last: 007-12a.6
  opening: 曾子問曰
  translation: '89'
- first: 007-12a.7
  last: 007-12a.12
  opening: 孔子曰女
  translation: '92'
- first: 007-12a.13
  last: 007-12a.17
  opening: 如壻親迎
  translation: '95'
- first: 007-12a.18
  last: 007-12a.23
  opening: 孔子曰男
  translation: '98'
- first: 007-12a.24
  last: 007-12a.25
  opening: 曾子問曰
  translation: '101'
- first: 007-12a.26
  last: 007-13a.1
  opening: 孔子曰祭
  translation: '104'
- first: 007-13a.2
  last: 007-14a.1
  opening: 孔子曰嫁
  translation: '107'
- first: 007-14a.2
  last: 007-14a.4
  opening: 曾子問曰
  translation: '110'
- first: 007-14a.5
  last: 007-15a.1
  opening: 孔子曰不
  translation: '113'
- first: 007-15a.2
  last: 007-15a.5
  opening: 曾子問曰
  translation: '116'
- first: 007-15a.6
  last: 007-15a.10
  opening: 孔子曰壻
  translation: '119'
- first: 007-15a.11
  last: 007-15a.14
  opening: 曾子問曰
  translation: '122'
- first: 007-15a.15
  last: 007-16a.1
  opening: 孔子曰天
  translation: '125'
- first: 007-16a.2
  last: 007-16a.4
  opening: 曾子問曰
  translation: '128'
- first: 007-16a.5
  last: 007-17a.1
  opening: 孔子曰天
  translation: '131'
- first: 007-17a.2
  last: 007-17a.5
  opening: 曾子問曰
  translation: '134'
- first: 007-17a.6
  last: 007-17a.7
  opening: 孔子曰主
  translation: '137'
- first: 007-17a.8
  last: 007-17a.9
  opening: 問曰何謂
  translation: '140'
- first: 007-17a.10
  last: 007-18a.1
  opening: 孔子曰天
  translation: '143'
- first: 007-18a.2
  last: 007-18a.4
  opening: 子游問曰
  translation: '146'
- first: 007-18a.5
  last: 007-19a.1
  opening: 孔子曰非
  translation: '149'
- first: 007-19a.2
  last: 007-19a.6
  opening: 曾子問曰
  translation: '152'
- first: 007-19a.7
  last: 007-20a.1
  opening: 孔子曰四
  translation: '155'
- first: 007-20a.2
  last: 007-20a.6
  opening: 曾子問曰
  translation: '158'
- first: 007-20a.7
  last: 007-21a.1
  opening: 孔子曰六
  translation: '161'
- first: 007-21a.2
  last: 007-21a.7
  opening: 曾子問曰
  translation: '164'
- first: 007-21a.8
  last: 007-24a.1
  opening: 孔子曰廢
  translation: '167'
- first: 007-24a.2
  last: 007-24a.9
  opening: 曾子問曰
  translation: '170'
- first: 007-24a.10
  last: 007-25a.1
  opening: 孔子曰廢
  translation: '173'
- first: 007-25a.2
  last: 007-25a.7
  opening: 曾子問曰
  translation: '176'
- first: 007-25a.8
  last: 007-25a.34
  opening: 孔子曰九
  translation: '179'
- first: 007-25a.35
  last: 007-25a.37
  opening: 曾子問曰
  translation: '182'
- first: 007-25a.38
  last: 007-25a.44
  opening: 孔子曰三
  translation: '185'
- first: 007-25a.45
  last: 007-25a.49
  opening: 曾子問曰
  translation: '188'
- first: 007-25a.50
  last: 007-26a.1
  opening: 孔子曰有
  translation: '191'
- first: 007-26a.2
  last: 007-26a.4
  opening: 曾子問曰
  translation: '194'
- first: 007-26a.5
  last: 007-27a.1
  opening: 孔子曰先
  translation: '197'
- first: 007-27a.2
  last: 007-27a.6
  opening: 曾子問曰
  translation: '200'
- first: 007-27a.7
  last: 007-27a.11
  opening: 孔子曰歸
  translation: '203'
- first: 007-27a.12
  last: 007-27a.15
  opening: 曰君既啟
  translation: '206'
- first: 007-27a.16
  last: 007-27a.17
  opening: 孔子曰歸
  translation: '209'
- first: 007-27a.18
  last: 007-27a.21
  opening: 曰君未殯
  translation: '212'
- first: 007-27a.22
  last: 007-28a.1
  opening: 孔子曰歸
  translation: '215'
- first: 007-28a.2
  last: 007-29a.1
  opening: 賤不誄貴
  translation: '217'
- first: 007-29a.2
  last: 007-29a.7
  opening: 曾子問曰
  translation: '222'
- first: 007-29a.8
  last: 007-29a.21
  opening: 孔子曰共
  translation: '225'
- first: 007-29a.22
  last: 007-29a.25
  opening: 曾子問曰
  translation: '228'
- first: 007-29a.26
  last: 007-29a.29
  opening: 孔子曰遂
  translation: '231'
- first: 007-29a.30
  last: 007-29a.34
  opening: 曾子問曰
  translation: '234'
- first: 007-29a.35
  last: 007-30a.1
  opening: 孔子曰遂
  translation: '237'
- first: 007-30a.2
  last: 007-30a.5
  opening: 曾子問曰
  translation: '240'
- first: 007-30a.6
  last: 007-31a.1
  opening: 孔子曰以
  translation: '243'
- first: 007-31a.2
  last: 007-31a.5
  opening: 曾子問曰
  translation: '246'
- first: 007-31a.6
  last: 007-32a.1
  opening: 孔子曰祭
  translation: '249'
- first: 007-32a.2
  last: 007-32a.4
  opening: 曾子問曰
  translation: '252'
- first: 007-32a.5
  last: 007-32a.15
  opening: 孔子曰祭
  translation: '255'
- first: 007-32a.16
  last: 007-32a.18
  opening: 孔子曰有
  translation: '258'
- first: 007-32a.19
  last: 007-32a.21
  opening: 曾子問曰
  translation: '261'
- first: 007-32a.22
  last: 007-33a.1
  opening: 孔子曰宗
  translation: '264'
- first: 007-33a.2
  last: 007-33a.6
  opening: 曾子問曰
  translation: '267'
- first: 007-33a.7
  last: 007-34a.1
  opening: 孔子曰昔
  translation: '270'
- first: 007-34a.2
  last: 007-34a.10
  opening: 曾子問曰
  translation: '273'
- first: 007-34a.11
  last: 007-35a.1
  opening: 孔子曰善
  translation: '276'
- first: 007-35a.2
  last: 007-35a.8
  opening: 曾子問曰
  translation: '279'
- first: 007-35a.9
  last: 007-36a.1
  opening: 孔子曰吾
  translation: '282'
- first: 007-36a.2
  last: 007-36a.6
  opening: 曾子問曰
  translation: '285'
- first: 007-36a.7
  last: 007-36a.10
  opening: 孔子曰出
  translation: '288'
- first: 007-36a.11
  last: 007-37a.1
  opening: 孔子曰尸
  translation: '291'
- first: 007-37a.2
  last: 007-37a.6
  opening: 子夏問曰
  translation: '294'
- first: 007-37a.7
  last: 007-37a.14
  opening: 孔子曰夏
  translation: '297'
- first: 007-37a.15
  last: 007-37a.17
  opening: 子夏曰金
  translation: '300'
- first: 007-37a.18
  last: 007-37a.23
  opening: 孔子曰吾
  translation: '303'
