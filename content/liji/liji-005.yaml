section: liji-institutions
title: {zh: 王制}
translationSource: corpus/liji/liji005.txt
corrections:
- {segment: 005-20a.1, old: 欲, new: 故, reason: 'Received reading, as in siku-liji.'}
- {segment: 005-29a.7, old: 秏, new: 耗, reason: 'Received reading, as in siku-liji.'}
- {segment: 005-42a.51, old: 公, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 005-55a.16, old: 近, new: 盡, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 005-44a.74, text: 果實未孰, reason: Edition difference; the sense is the same with 熟.}
- {segment: 005-52a.11, text: 班白不提挈, reason: Edition difference; the sense is the same with 斑.}
- {segment: 005-52a.11, text: 班白不提挈, reason: Edition difference; the text is complete as it stands.}
translationCorrections:
- {line: 143, old: be was not (ag, new: he was not (ag, reason: Transcription error.}
- {line: 245, old: 'of a: state', new: of a state, reason: Transcription error.}
- {line: 227, old: space Of 3000, new: space of 3000, reason: Transcription error.}
- {line: 236, old: states Of 70, new: states of 70, reason: Transcription error.}
- {line: 38, old: criminals off. hence, new: criminals off. Hence, reason: Transcription error.}
paragraphs:
- first: 005-1a.3
  last: 005-1a.9
  opening: 王者之制
  translation: '4'
- first: 005-1a.10
  last: 005-2a.1
  opening: 天子之田
  translation: '7'
- first: 005-2a.2
  last: 005-2a.11
  opening: 制農田百
  translation: '10'
- first: 005-2a.12
  last: 005-3a.1
  opening: 諸侯之下
  translation: '13'
- first: 005-3a.2
  last: 005-4a.1
  opening: 次國之上
  translation: '16'
- first: 005-4a.2
  last: 005-7a.1
  opening: 凡四海之
  translation: '19'
- first: 005-7a.2
  last: 005-10a.1
  opening: 天子百里
  translation: '22'
- first: 005-10a.2
  last: 005-14a.1
  opening: 天子三公
  translation: '25'
- first: 005-14a.2
  last: 005-14a.4
  opening: 天子使其
  translation: '28'
- first: 005-14a.5
  last: 005-16a.1
  opening: 天子之縣
  translation: '32'
- first: 005-16a.2
  last: 005-18a.1
  opening: 制三公一
  translation: '35'
- first: 005-18a.2
  last: 005-20a.1
  opening: 凡官民材
  translation: '38'
- first: 005-20a.2
  last: 005-21a.1
  opening: 諸侯之於
  translation: '41'
- first: 005-22a.1
  last: 005-22a.15
  opening: 天子五年
  translation: '44'
- first: 005-22a.16
  last: 005-22a.34
  opening: 山川神祇
  translation: '47'
- first: 005-22a.35
  last: 005-23a.1
  opening: 五月南巡
  translation: '50'
- first: 005-23a.2
  last: 005-24a.1
  opening: 天子將出
  translation: '53'
- first: 005-24a.2
  last: 005-24a.4
  opening: 天子無事
  translation: '56'
- first: 005-24a.5
  last: 005-25a.1
  opening: 天子賜諸
  translation: '59'
- first: 005-25a.2
  last: 005-26a.1
  opening: 諸侯賜弓
  translation: '62'
- first: 005-26a.2
  last: 005-27a.1
  opening: 天子命之
  translation: '65'
- first: 005-27a.2
  last: 005-28a.1
  opening: 天子將出
  translation: '68'
- first: 005-28a.2
  last: 005-28a.18
  opening: 天子諸侯
  translation: '71'
- first: 005-28a.19
  last: 005-29a.1
  opening: 獺祭魚然
  translation: '74'
- first: 005-29a.2
  last: 005-29a.21
  opening: 冢宰制國
  translation: '77'
- first: 005-29a.22
  last: 005-29a.36
  opening: 國無九年
  translation: '80'
- first: 005-29a.37
  last: 005-30a.1
  opening: 天子七日
  translation: '83'
- first: 005-30a.2
  last: 005-31a.1
  opening: 天子七廟
  translation: '86'
- first: 005-31a.2
  last: 005-31a.6
  opening: 天子諸侯
  translation: '89'
- first: 005-31a.7
  last: 005-32a.1
  opening: 天子祭天
  translation: '92'
- first: 005-33a.1
  last: 005-33a.1
  opening: 天子諸侯
  translation: '95'
- first: 005-33a.2
  last: 005-34a.1
  opening: 天子犆礿
  translation: '98'
- first: 005-34a.2
  last: 005-34a.14
  opening: 天子社稷
  translation: '101'
- first: 005-34a.15
  last: 005-36a.1
  opening: 祭天地之
  translation: '104'
- first: 005-36a.2
  last: 005-39a.1
  opening: 古者公田
  translation: '107'
- first: 005-39a.2
  last: 005-40a.1
  opening: 司空執度
  translation: '110'
- first: 005-40a.2
  last: 005-40a.14
  opening: 凡居民材
  translation: '113'
- first: 005-40a.15
  last: 005-41a.1
  opening: 中國戎夷
  translation: '116'
- first: 005-41a.2
  last: 005-42a.1
  opening: 凡居民量
  translation: '119'
- first: 005-42a.2
  last: 005-42a.9
  opening: 司徒脩六
  translation: '122'
- first: 005-42a.10
  last: 005-42a.32
  opening: 命鄉簡不
  translation: '125'
- first: 005-42a.33
  last: 005-42a.43
  opening: 命鄉論秀
  translation: '128'
- first: 005-42a.44
  last: 005-42a.54
  opening: 樂正崇四
  translation: '131'
- first: 005-42a.55
  last: 005-42a.70
  opening: 將出學小
  translation: '134'
- first: 005-42a.71
  last: 005-42a.74
  opening: 大樂正論
  translation: '137'
- first: 005-42a.75
  last: 005-42a.81
  opening: 司馬辨論
  translation: '140'
- first: 005-42a.82
  last: 005-42a.84
  opening: 大夫廢其
  translation: '143'
- first: 005-42a.85
  last: 005-42a.86
  opening: 有發則命
  translation: '146'
- first: 005-42a.87
  last: 005-43a.1
  opening: 凡執技論
  translation: '149'
- first: 005-43a.2
  last: 005-44a.1
  opening: 司寇正刑
  translation: '152'
- first: 005-44a.2
  last: 005-44a.16
  opening: 凡制五刑
  translation: '155'
- first: 005-44a.17
  last: 005-44a.26
  opening: 成獄辭史
  translation: '158'
- first: 005-44a.27
  last: 005-44a.32
  opening: 凡作刑罰
  translation: '161'
- first: 005-44a.33
  last: 005-44a.49
  opening: 析言破律
  translation: '164'
- first: 005-44a.50
  last: 005-45a.1
  opening: 凡執禁以
  translation: '167'
- first: 005-45a.2
  last: 005-46a.2
  opening: 大史典禮
  translation: '170'
- first: 005-46a.3
  last: 005-47a.1
  opening: 司會以歲
  translation: '173'
- first: 005-47a.2
  last: 005-47a.6
  opening: 凡養老有
  translation: '176'
- first: 005-47a.7
  last: 005-48a.5
  opening: 五十養於
  translation: '179'
- first: 005-48a.6
  last: 005-48a.12
  opening: 五十異粻
  translation: '182'
- first: 005-48a.13
  last: 005-48a.18
  opening: 六十歲制
  translation: '185'
- first: 005-48a.19
  last: 005-48a.24
  opening: 五十始衰
  translation: '188'
- first: 005-48a.25
  last: 005-48a.32
  opening: 五十杖於
  translation: '191'
- first: 005-48a.33
  last: 005-48a.35
  opening: 七十不俟
  translation: '194'
- first: 005-48a.36
  last: 005-48a.39
  opening: 五十不從
  translation: '197'
- first: 005-48a.40
  last: 005-49a.1
  opening: 五十而爵
  translation: '200'
- first: 005-49a.2
  last: 005-49a.10
  opening: 有虞氏養
  translation: '203'
- first: 005-49a.11
  last: 005-49a.18
  opening: 有虞氏皇
  translation: '206'
- first: 005-49a.19
  last: 005-50a.1
  opening: 凡三王養
  translation: '209'
- first: 005-50a.2
  last: 005-51a.1
  opening: 少而無父
  translation: '212'
- first: 005-51a.2
  last: 005-52a.1
  opening: 瘖聾跛躃
  translation: '215'
- first: 005-52a.2
  last: 005-53a.1
  opening: 道路男子
  translation: '218'
- first: 005-53a.2
  last: 005-54a.1
  opening: 大夫祭器
  translation: '221'
- first: 005-54a.2
  last: 005-55a.1
  opening: 方一里者
  translation: '224'
- first: 005-55a.2
  last: 005-55a.21
  opening: 自恆山至
  translation: '227'
- first: 005-55a.22
  last: 005-56a.1
  opening: 方百里者
  translation: '230'
- first: 005-56a.2
  last: 005-57a.1
  opening: 古者以周
  translation: '233'
- first: 005-57a.2
  last: 005-57a.21
  opening: 方千里者
  translation: '236'
- first: 005-57a.22
  last: 005-58a.1
  opening: 天子之縣
  translation: '239'
- first: 005-58a.2
  last: 005-58a.14
  opening: 諸侯之下
  translation: '242'
- first: 005-58a.15
  last: 005-58a.22
  opening: 天子之大
  translation: {lines: '245', supplied: 'For their visits to the court of the Son of Heaven, the chiefs of regions each had a town within his domain to provide for their bathing and lodging, equal to the holding of one of his officers of the first grade.'}
- first: 005-58a.23
  last: 005-59a.1
  opening: 諸侯世子
  translation: '248'
- first: 005-59a.2
  last: 005-59a.11
  opening: 六禮冠昏
  translation: '251'
