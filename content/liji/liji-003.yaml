section: liji-conduct
title: {zh: 檀弓上}
translationSource: corpus/liji/liji003.txt
corrections:
- {segment: 003-34a.9, old: 禮, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 003-44a.8, old: ，, new: ！, reason: Punctuation.}
- {segment: 003-44a.39, old: 也, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 003-63a.4, old: 夫二, new: 二夫, reason: Transposition; order of siku-liji.}
- {segment: 003-80a.5, old: 「, new: '', reason: Punctuation.}
- {segment: 003-84a.8, old: 汏, new: 汰, reason: 'Received reading, as in siku-liji.'}
- {segment: 003-92a.14, old: 吾, new: '', reason: Intrusion; absent from siku-liji.}
retained:
- {segment: 003-71a.15, text: 且臣聞之, reason: The source agrees with siku-liji.}
translationCorrections:
- {line: 62, old: alarmed and. restless, new: alarmed and restless, reason: Transcription error.}
paragraphs:
- first: 003-1a.3
  last: 003-2a.1
  opening: 公儀仲子
  translation: '4'
- first: 003-2a.2
  last: 003-3a.1
  opening: 事親有隱
  translation: '7'
- first: 003-3a.2
  last: 003-4a.1
  opening: 季武子成
  translation: '10'
- first: 003-4a.2
  last: 003-5a.1
  opening: 子上之母
  translation: '13'
- first: 003-5a.2
  last: 003-6a.1
  opening: 孔子曰拜
  translation: '17'
- first: 003-6a.2
  last: 003-6a.10
  opening: 孔子既得
  translation: '21'
- first: 003-6a.11
  last: 003-7a.1
  opening: 孔子先反
  translation: '23'
- first: 003-7a.2
  last: 003-8a.1
  opening: 孔子哭子
  translation: '26'
- first: 003-8a.2
  last: 003-9a.1
  opening: 曾子曰朋
  translation: '29'
- first: 003-9a.2
  last: 003-10a.1
  opening: 子思曰喪
  translation: '32'
- first: 003-10a.2
  last: 003-11a.1
  opening: 孔子少孤
  translation: '35'
- first: 003-11a.2
  last: 003-12a.1
  opening: 鄰有喪舂
  translation: '38'
- first: 003-12a.2
  last: 003-13a.1
  opening: 有虞氏瓦
  translation: '41'
- first: 003-13a.2
  last: 003-14a.1
  opening: 夏后氏尚
  translation: '44'
- first: 003-14a.2
  last: 003-15a.1
  opening: 穆公之母
  translation: '47'
- first: 003-15a.2
  last: 003-16a.1
  opening: 晉獻公將
  translation: '50'
- first: 003-16a.2
  last: 003-17a.1
  opening: 魯人有朝
  translation: '53'
- first: 003-17a.2
  last: 003-18a.1
  opening: 魯莊公及
  translation: '56'
- first: 003-18a.2
  last: 003-19a.1
  opening: 曾子寢疾
  translation: '59'
- first: 003-19a.2
  last: 003-20a.1
  opening: 始死充充
  translation: '62'
- first: 003-20a.2
  last: 003-21a.1
  opening: 邾婁復之
  translation: '65'
- first: 003-21a.2
  last: 003-22a.1
  opening: 南宮縚之
  translation: '68'
- first: 003-22a.2
  last: 003-23a.1
  opening: 孟獻子禫
  translation: '71'
- first: 003-23a.2
  last: 003-24a.1
  opening: 孔子既祥
  translation: '74'
- first: 003-24a.2
  last: 003-25a.1
  opening: 有子蓋既
  translation: '77'
- first: 003-25a.2
  last: 003-25a.4
  opening: 死而不弔
  translation: '80'
- first: 003-25a.5
  last: 003-26a.1
  opening: 子路有姊
  translation: '83'
- first: 003-26a.2
  last: 003-27a.1
  opening: 大公封於
  translation: '86'
- first: 003-27a.2
  last: 003-28a.1
  opening: 伯魚之母
  translation: '89'
- first: 003-28a.2
  last: 003-28a.5
  opening: 舜葬於蒼
  translation: '92'
- first: 003-28a.6
  last: 003-29a.1
  opening: 曾子之喪
  translation: '95'
- first: 003-29a.2
  last: 003-30a.1
  opening: 大功廢業
  translation: '98'
- first: 003-30a.2
  last: 003-31a.1
  opening: 子張病召
  translation: '101'
- first: 003-31a.2
  last: 003-31a.4
  opening: 曾子曰始
  translation: '104'
- first: 003-31a.5
  last: 003-32a.1
  opening: 曾子曰小
  translation: '107'
- first: 003-32a.2
  last: 003-32a.7
  opening: 古者冠縮
  translation: '110'
- first: 003-32a.8
  last: 003-33a.1
  opening: 曾子謂子
  translation: '113'
- first: 003-33a.2
  last: 003-34a.1
  opening: 曾子曰小
  translation: '116'
- first: 003-34a.2
  last: 003-34a.9
  opening: 伯高之喪
  translation: '119'
- first: 003-34a.10
  last: 003-35a.1
  opening: 伯高死於
  translation: '122'
- first: 003-35a.2
  last: 003-36a.1
  opening: 曾子曰喪
  translation: '125'
- first: 003-36a.2
  last: 003-37a.1
  opening: 子夏喪其
  translation: '128'
- first: 003-37a.2
  last: 003-38a.1
  opening: 夫晝居於
  translation: '131'
- first: 003-38a.2
  last: 003-39a.1
  opening: 高子皋之
  translation: '134'
- first: 003-39a.2
  last: 003-40a.1
  opening: 衰與其不
  translation: '137'
- first: 003-40a.2
  last: 003-41a.1
  opening: 孔子之衛
  translation: '140'
- first: 003-41a.2
  last: 003-42a.1
  opening: 孔子在衛
  translation: '143'
- first: 003-42a.2
  last: 003-43a.1
  opening: 顏淵之喪
  translation: '146'
- first: 003-43a.2
  last: 003-44a.1
  opening: 孔子與門
  translation: '149'
- first: 003-44a.2
  last: 003-44a.34
  opening: 孔子蚤作
  translation: '152'
- first: 003-44a.35
  last: 003-45a.1
  opening: 孔子之喪
  translation: '155'
- first: 003-45a.2
  last: 003-46a.1
  opening: 孔子之喪
  translation: '158'
- first: 003-46a.2
  last: 003-47a.1
  opening: 子張之喪
  translation: '161'
- first: 003-47a.2
  last: 003-48a.1
  opening: 子夏問於
  translation: '164'
- first: 003-48a.2
  last: 003-49a.1
  opening: 孔子之喪
  translation: '167'
- first: 003-49a.2
  last: 003-50a.1
  opening: 易墓非古
  translation: '170'
- first: 003-50a.2
  last: 003-51a.1
  opening: 子路曰吾
  translation: '173'
- first: 003-51a.2
  last: 003-52a.1
  opening: 曾子弔於
  translation: '176'
- first: 003-52a.2
  last: 003-53a.1
  opening: 曾子襲裘
  translation: '179'
- first: 003-53a.2
  last: 003-54a.1
  opening: 子夏既除
  translation: '182'
- first: 003-54a.2
  last: 003-55a.1
  opening: 司寇惠子
  translation: '185'
- first: 003-55a.2
  last: 003-56a.1
  opening: 將軍文子
  translation: '188'
- first: 003-56a.2
  last: 003-56a.6
  opening: 幼名冠字
  translation: '191'
- first: 003-56a.7
  last: 003-57a.1
  opening: 絰也者實
  translation: '194'
- first: 003-57a.2
  last: 003-58a.1
  opening: 子柳之母
  translation: '197'
- first: 003-58a.2
  last: 003-59a.1
  opening: 君子曰謀
  translation: '200'
- first: 003-59a.2
  last: 003-60a.1
  opening: 公叔文子
  translation: '203'
- first: 003-60a.2
  last: 003-61a.1
  opening: 弁人有其
  translation: '206'
- first: 003-61a.2
  last: 003-62a.1
  opening: 叔孫武叔
  translation: '209'
- first: 003-62a.2
  last: 003-63a.1
  opening: 扶君卜人
  translation: '212'
- first: 003-63a.2
  last: 003-64a.1
  opening: 從母之夫
  translation: '215'
- first: 003-64a.2
  last: 003-65a.1
  opening: 喪事欲其
  translation: '218'
- first: 003-65a.2
  last: 003-68a.1
  opening: 喪具君子
  translation: '221'
- first: 003-68a.2
  last: 003-69a.1
  opening: 曾子與客
  translation: '224'
- first: 003-69a.2
  last: 003-70a.1
  opening: 孔子曰之
  translation: '227'
- first: 003-70a.2
  last: 003-70a.18
  opening: 有子問於
  translation: '230'
- first: 003-70a.19
  last: 003-70a.37
  opening: 曾子以斯
  translation: '233'
- first: 003-70a.38
  last: 003-71a.1
  opening: 曾子以子
  translation: '236'
- first: 003-71a.2
  last: 003-72a.1
  opening: 陳莊子死
  translation: '239'
- first: 003-72a.2
  last: 003-73a.1
  opening: 仲憲言於
  translation: '242'
- first: 003-73a.2
  last: 003-74a.1
  opening: 公叔木有
  translation: '245'
- first: 003-74a.2
  last: 003-75a.1
  opening: 子思之母
  translation: '248'
- first: 003-75a.2
  last: 003-76a.1
  opening: 縣子瑣曰
  translation: '251'
- first: 003-76a.2
  last: 003-77a.1
  opening: 后木曰喪
  translation: '254'
- first: 003-77a.2
  last: 003-78a.1
  opening: 曾子曰尸
  translation: '257'
- first: 003-78a.2
  last: 003-79a.1
  opening: 小斂之奠
  translation: '260'
- first: 003-79a.2
  last: 003-80a.1
  opening: 縣子曰綌
  translation: '263'
- first: 003-80a.2
  last: 003-81a.1
  opening: 子蒲卒哭
  translation: '266'
- first: 003-81a.2
  last: 003-82a.1
  opening: 杜橋之母
  translation: '269'
- first: 003-82a.2
  last: 003-83a.1
  opening: 夫子曰始
  translation: '272'
- first: 003-83a.2
  last: 003-84a.1
  opening: 子游問喪
  translation: '275'
- first: 003-84a.2
  last: 003-85a.1
  opening: 司士賁告
  translation: '278'
- first: 003-85a.2
  last: 003-86a.1
  opening: 宋襄公葬
  translation: '281'
- first: 003-86a.2
  last: 003-87a.1
  opening: 孟獻子之
  translation: '284'
- first: 003-87a.2
  last: 003-88a.1
  opening: 讀賵曾子
  translation: '287'
- first: 003-88a.2
  last: 003-89a.1
  opening: 成子高寢
  translation: '290'
- first: 003-89a.2
  last: 003-90a.1
  opening: 子夏問諸
  translation: '293'
- first: 003-90a.2
  last: 003-91a.1
  opening: 賓客至無
  translation: '296'
- first: 003-91a.2
  last: 003-92a.1
  opening: 國子高曰
  translation: '299'
- first: 003-92a.2
  last: 003-93a.1
  opening: 孔子之喪
  translation: '302'
- first: 003-94a.1
  last: 003-94a.1
  opening: 婦人不葛
  translation: '305'
- first: 003-94a.2
  last: 003-95a.1
  opening: 有薦新如
  translation: '308'
- first: 003-95a.2
  last: 003-96a.1
  opening: 既葬各以
  translation: '311'
- first: 003-97a.1
  last: 003-97a.1
  opening: 池視重霤
  translation: '314'
- first: 003-97a.2
  last: 003-98a.1
  opening: 君即位而
  translation: '317'
- first: 003-98a.2
  last: 003-98a.7
  opening: 復楔齒綴
  translation: '320'
- first: 003-99a.1
  last: 003-100a.1
  opening: 父兄命赴
  translation: '323'
- first: 003-100a.2
  last: 003-100a.4
  opening: 喪不剝奠
  translation: '326'
- first: 003-100a.5
  last: 003-100a.6
  opening: 既殯旬而
  translation: '329'
- first: 003-100a.7
  last: 003-100a.8
  opening: 朝奠日出
  translation: '332'
- first: 003-100a.9
  last: 003-101a.1
  opening: 父母之喪
  translation: '335'
- first: 003-101a.2
  last: 003-102a.1
  opening: 練練衣黃
  translation: '338'
- first: 003-102a.2
  last: 003-103a.1
  opening: 有殯聞遠
  translation: '341'
- first: 003-103a.2
  last: 003-104a.1
  opening: 天子之棺
  translation: '344'
- first: 003-104a.2
  last: 003-105a.1
  opening: 天子之哭
  translation: '347'
- first: 003-105a.2
  last: 003-106a.1
  opening: 天子之殯
  translation: '350'
- first: 003-106a.2
  last: 003-107a.1
  opening: 唯天子之
  translation: '353'
- first: 003-107a.2
  last: 003-108a.1
  opening: 魯哀公誄
  translation: '356'
- first: 003-108a.2
  last: 003-109a.1
  opening: 國亡大縣
  translation: '359'
- first: 003-110a.1
  last: 003-110a.1
  opening: 孔子惡野
  translation: '362'
- first: 003-110a.2
  last: 003-111a.1
  opening: 未仕者不
  translation: '365'
- first: 003-112a.1
  last: 003-112a.1
  opening: 士備入而
  translation: '368'
- first: 003-112a.2
  last: 003-113a.1
  opening: 祥而縞是
  translation: '371'
- first: 003-113a.2
  last: 003-113a.2
  opening: 君於士有
  translation: '374'
