section: liji-institutions
title: {zh: 月令}
translationSource: corpus/liji/liji006.txt
corrections:
- {segment: 006-7a.10, old: 公, new: 三公, reason: Omission; supplied from siku-liji.}
- {segment: 006-12a.3, old: 風雨, new: 雨水, reason: 'Received reading, as in siku-liji.'}
- {segment: 006-17a.9, old: 奮, new: 奮木, reason: Omission; supplied from siku-liji.}
- {segment: 006-18a.7, old: 農, new: 農之, reason: Omission; supplied from siku-liji.}
- {segment: 006-39a.18, old: 既, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 006-41a.11, old: 蟲蝗, new: 蝗蟲, reason: Transposition; order of siku-liji.}
- {segment: 006-66a.32, old: 決, new: 斷, reason: Transposition; order of siku-liji.}
- {segment: 006-66a.32, old: 斷, new: 斷決, reason: Punctuation.}
- {segment: 006-66a.33, old: 斷, new: 決, reason: Transposition; order of siku-liji.}
- {segment: 006-66a.33, old: ，, new: '', reason: Punctuation.}
- {segment: 006-66a.33, old: 決, new: '', reason: Punctuation.}
- {segment: 006-68a.8, old: 禮, new: 神, reason: 'Received reading, as in siku-liji.'}
- {segment: 006-72a.6, old: 短長, new: 長短, reason: Transposition; order of siku-liji.}
- {segment: 006-81a.3, old: 天, new: 大, reason: 'Received reading, as in siku-liji.'}
- {segment: 006-92a.11, old: 以, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 006-94a.2, old: 穴, new: 內, reason: 'Received reading, as in siku-liji.'}
- {segment: 006-103a.14, old: 璽, new: 疆, reason: 'Received reading, as in siku-liji.'}
- {segment: 006-104a.5, old: 小大, new: 大小, reason: Transposition; order of siku-liji.}
- {segment: 006-104a.6, old: 薄厚, new: 厚薄, reason: Transposition; order of siku-liji.}
- {segment: 006-114a.9, old: 且, new: 沮, reason: 'Received reading, as in siku-liji.'}
- {segment: 006-122a.11, old: 蟲蝗, new: 蝗蟲, reason: Transposition; order of siku-liji.}
retained:
- {segment: 006-13a.11, text: 律中夾鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
- {segment: 006-15a.11, text: 安萌牙, reason: Edition difference; the sense is the same with 芽.}
- {segment: 006-28a.12, text: 羅罔, reason: Edition difference; the sense is the same with 網.}
- {segment: 006-29a.3, text: 命野虞無伐桑柘, reason: Edition difference; the sense is the same with 毋.}
- {segment: 006-43a.4, text: 鶪始鳴, reason: Edition difference; the sense is the same with 鵙.}
- {segment: 006-46a.1, text: 飭鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
- {segment: 006-54a.11, text: 律中林鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
- {segment: 006-62a.8, text: 律中黃鍾之宮, reason: 鍾 is an old spelling of 鐘; editions differ.}
- {segment: 006-97a.11, text: 律中應鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
paragraphs:
- first: 006-1a.3
  last: 006-2a.1
  opening: 孟春之月
  translation: '4'
- first: 006-2a.2
  last: 006-3a.1
  opening: 東風解凍
  translation: '7'
- first: 006-3a.2
  last: 006-4a.1
  opening: 天子居青
  translation: '10'
- first: 006-4a.2
  last: 006-7a.1
  opening: 是月也以
  translation: '13'
- first: 006-7a.2
  last: 006-8a.1
  opening: 是月也天
  translation: '16'
- first: 006-8a.2
  last: 006-9a.1
  opening: 是月也天
  translation: '19'
- first: 006-9a.2
  last: 006-11a.1
  opening: 是月也命
  translation: '22'
- first: 006-11a.2
  last: 006-12a.1
  opening: 是月也不
  translation: '25'
- first: 006-12a.2
  last: 006-13a.1
  opening: 孟春行夏
  translation: '28'
- first: 006-13a.2
  last: 006-14a.1
  opening: 仲春之月
  translation: '31'
- first: 006-14a.2
  last: 006-15a.1
  opening: 始雨水桃
  translation: '34'
- first: 006-15a.2
  last: 006-15a.9
  opening: 天子居青
  translation: '37'
- first: 006-15a.10
  last: 006-16a.1
  opening: 是月也安
  translation: '40'
- first: 006-16a.2
  last: 006-17a.1
  opening: 是月也玄
  translation: '43'
- first: 006-17a.2
  last: 006-18a.1
  opening: 是月也日
  translation: '46'
- first: 006-18a.2
  last: 006-18a.7
  opening: 是月也耕
  translation: '49'
- first: 006-18a.8
  last: 006-21a.1
  opening: 是月也毋
  translation: '52'
- first: 006-21a.2
  last: 006-22a.1
  opening: 是月也祀
  translation: '55'
- first: 006-22a.2
  last: 006-23a.1
  opening: 仲春行秋
  translation: '58'
- first: 006-23a.2
  last: 006-24a.1
  opening: 季春之月
  translation: '61'
- first: 006-24a.2
  last: 006-25a.1
  opening: 桐始華田
  translation: '64'
- first: 006-25a.2
  last: 006-26a.1
  opening: 天子居青
  translation: '67'
- first: 006-26a.2
  last: 006-27a.1
  opening: 是月也天
  translation: '70'
- first: 006-27a.2
  last: 006-28a.1
  opening: 是月也生
  translation: '73'
- first: 006-28a.2
  last: 006-29a.1
  opening: 是月也命
  translation: '76'
- first: 006-29a.2
  last: 006-29a.14
  opening: 是月也命
  translation: '79'
- first: 006-29a.15
  last: 006-31a.1
  opening: 是月也命
  translation: '82'
- first: 006-31a.2
  last: 006-32a.1
  opening: 是月之末
  translation: '85'
- first: 006-32a.2
  last: 006-34a.1
  opening: 是月也乃
  translation: '88'
- first: 006-34a.2
  last: 006-35a.1
  opening: 季春行冬
  translation: '91'
- first: 006-35a.2
  last: 006-35a.16
  opening: 孟夏之月
  translation: '94'
- first: 006-35a.17
  last: 006-36a.1
  opening: 螻蟈鳴蚯
  translation: '97'
- first: 006-36a.2
  last: 006-37a.1
  opening: 天子居明
  translation: '100'
- first: 006-37a.2
  last: 006-38a.9
  opening: 是月也以
  translation: '103'
- first: 006-38a.10
  last: 006-38a.15
  opening: 是月也繼
  translation: '106'
- first: 006-38a.16
  last: 006-39a.4
  opening: 是月也天
  translation: '109'
- first: 006-39a.5
  last: 006-39a.10
  opening: 是月也驅
  translation: '112'
- first: 006-39a.11
  last: 006-40a.1
  opening: 是月也聚
  translation: '115'
- first: 006-40a.2
  last: 006-41a.1
  opening: 是月也天
  translation: '118'
- first: 006-41a.2
  last: 006-42a.1
  opening: 孟夏行秋
  translation: '121'
- first: 006-42a.2
  last: 006-43a.1
  opening: 仲夏之月
  translation: '124'
- first: 006-43a.2
  last: 006-44a.1
  opening: 小暑至螳
  translation: '127'
- first: 006-44a.2
  last: 006-45a.1
  opening: 天子居明
  translation: '130'
- first: 006-45a.2
  last: 006-47a.2
  opening: 是月也命
  translation: '133'
- first: 006-47a.3
  last: 006-50a.1
  opening: 是月也天
  translation: '136'
- first: 006-50a.2
  last: 006-52a.1
  opening: 是月也日
  translation: '139'
- first: 006-52a.2
  last: 006-53a.1
  opening: 是月也毋
  translation: '142'
- first: 006-53a.2
  last: 006-54a.1
  opening: 仲夏行冬
  translation: '145'
- first: 006-54a.2
  last: 006-54a.16
  opening: 季夏之月
  translation: '148'
- first: 006-54a.17
  last: 006-55a.1
  opening: 溫風始至
  translation: '151'
- first: 006-55a.2
  last: 006-57a.1
  opening: 天子居明
  translation: '154'
- first: 006-57a.2
  last: 006-58a.1
  opening: 是月也命
  translation: '157'
- first: 006-58a.2
  last: 006-59a.1
  opening: 是月也命
  translation: '160'
- first: 006-59a.2
  last: 006-60a.1
  opening: 是月也樹
  translation: '163'
- first: 006-60a.2
  last: 006-61a.1
  opening: 是月也土
  translation: '166'
- first: 006-61a.2
  last: 006-62a.1
  opening: 季夏行春
  translation: '169'
- first: 006-62a.2
  last: 006-62a.13
  opening: 中央土其
  translation: '172'
- first: 006-62a.14
  last: 006-63a.1
  opening: 天子居大
  translation: '175'
- first: 006-63a.2
  last: 006-64a.1
  opening: 孟秋之月
  translation: '178'
- first: 006-64a.2
  last: 006-65a.1
  opening: 涼風至白
  translation: '181'
- first: 006-65a.2
  last: 006-66a.1
  opening: 天子居總
  translation: '184'
- first: 006-66a.2
  last: 006-66a.21
  opening: 是月也以
  translation: '187'
- first: 006-66a.22
  last: 006-66a.38
  opening: 是月也命
  translation: '190'
- first: 006-66a.39
  last: 006-66a.50
  opening: 是月也農
  translation: '193'
- first: 006-66a.51
  last: 006-67a.1
  opening: 是月也毋
  translation: '196'
- first: 006-67a.2
  last: 006-68a.1
  opening: 孟秋行冬
  translation: '199'
- first: 006-68a.2
  last: 006-69a.1
  opening: 仲秋之月
  translation: '202'
- first: 006-69a.2
  last: 006-70a.1
  opening: 盲風至鴻
  translation: '205'
- first: 006-70a.2
  last: 006-71a.1
  opening: 天子居總
  translation: '208'
- first: 006-71a.2
  last: 006-74a.1
  opening: 是月也養
  translation: '211'
- first: 006-74a.2
  last: 006-77a.1
  opening: 是月也乃
  translation: '214'
- first: 006-77a.2
  last: 006-79a.1
  opening: 是月也可
  translation: '217'
- first: 006-79a.2
  last: 006-80a.6
  opening: 是月也日
  translation: '220'
- first: 006-80a.7
  last: 006-82a.1
  opening: 是月也易
  translation: '223'
- first: 006-82a.2
  last: 006-83a.1
  opening: 仲秋行春
  translation: '226'
- first: 006-83a.2
  last: 006-84a.1
  opening: 季秋之月
  translation: '229'
- first: 006-84a.2
  last: 006-85a.1
  opening: 鴻鴈來賓
  translation: '232'
- first: 006-85a.2
  last: 006-86a.1
  opening: 天子居總
  translation: '235'
- first: 006-86a.2
  last: 006-87a.6
  opening: 是月也申
  translation: '238'
- first: 006-87a.7
  last: 006-90a.1
  opening: 是月也霜
  translation: '241'
- first: 006-90a.2
  last: 006-92a.1
  opening: 是月也大
  translation: '244'
- first: 006-92a.2
  last: 006-93a.1
  opening: 是月也天
  translation: '247'
- first: 006-93a.2
  last: 006-95a.1
  opening: 是月也草
  translation: '250'
- first: 006-95a.2
  last: 006-96a.1
  opening: 是月也天
  translation: '253'
- first: 006-96a.2
  last: 006-97a.1
  opening: 季秋行夏
  translation: '256'
- first: 006-97a.2
  last: 006-98a.1
  opening: 孟冬之月
  translation: '259'
- first: 006-98a.2
  last: 006-99a.1
  opening: 水始冰地
  translation: '262'
- first: 006-99a.2
  last: 006-100a.1
  opening: 天子居玄
  translation: '265'
- first: 006-100a.2
  last: 006-101a.1
  opening: 是月也以
  translation: '268'
- first: 006-101a.2
  last: 006-102a.1
  opening: 是月也命
  translation: '271'
- first: 006-102a.2
  last: 006-105a.1
  opening: 是月也天
  translation: '274'
- first: 006-105a.2
  last: 006-106a.1
  opening: 是月也命
  translation: '277'
- first: 006-106a.2
  last: 006-109a.1
  opening: 是月也大
  translation: '280'
- first: 006-109a.2
  last: 006-110a.1
  opening: 是月也乃
  translation: '283'
- first: 006-110a.2
  last: 006-111a.1
  opening: 孟冬行春
  translation: '286'
- first: 006-111a.2
  last: 006-112a.1
  opening: 仲冬之月
  translation: '289'
- first: 006-112a.2
  last: 006-113a.1
  opening: 冰益壯地
  translation: '292'
- first: 006-113a.2
  last: 006-115a.1
  opening: 天子居玄
  translation: '295'
- first: 006-115a.2
  last: 006-118a.1
  opening: 是月也命
  translation: '298'
- first: 006-118a.2
  last: 006-118a.11
  opening: 是月也農
  translation: '301'
- first: 006-118a.12
  last: 006-120a.4
  opening: 是月也日
  translation: '304'
- first: 006-120a.5
  last: 006-122a.1
  opening: 是月也可
  translation: '307'
- first: 006-122a.2
  last: 006-123a.1
  opening: 仲冬行夏
  translation: '310'
- first: 006-123a.2
  last: 006-124a.1
  opening: 季冬之月
  translation: '313'
- first: 006-124a.2
  last: 006-125a.1
  opening: 鴈北鄉鵲
  translation: '316'
- first: 006-125a.2
  last: 006-128a.1
  opening: 天子居玄
  translation: '319'
- first: 006-128a.2
  last: 006-131a.3
  opening: 是月也命
  translation: '322'
- first: 006-131a.4
  last: 006-134a.1
  opening: 是月也日
  translation: '325'
- first: 006-134a.2
  last: 006-134a.13
  opening: 季冬行秋
  translation: '328'
