section: liji-conduct
title: {zh: 曲禮上}
translationSource: corpus/liji/liji001.txt
corrections:
- {segment: 001-4a.2, old: 夫，, new: 夫, reason: Punctuation.}
- {segment: 001-6a.10, old: 、, new: '', reason: Punctuation.}
- {segment: 001-6a.12, old: 、, new: '', reason: Punctuation.}
- {segment: 001-6a.13, old: 、, new: '', reason: Punctuation.}
- {segment: 001-6a.18, old: 、, new: '', reason: Punctuation.}
- {segment: 001-6a.19, old: 撙、, new: 撙, reason: Punctuation.}
- {segment: 001-6a.20, old: 退、, new: 退, reason: Punctuation.}
- {segment: 001-6a.31, old: 以, new: 故, reason: 'Received reading, as in siku-liji.'}
- {segment: 001-6a.31, old: 作, new: 作，, reason: Punctuation.}
- {segment: 001-6a.32, old: 。, new: ，, reason: Punctuation.}
- {segment: 001-37a.9, old: 載, new: 載飛, reason: Omission; supplied from siku-liji.}
retained:
- {segment: 001-37a.15, text: 前朱雀, reason: Edition difference; the sense is the same with 鳥.}
translationCorrections:
- {line: 74, old: callout, new: call out, reason: Transcription error.}
- {line: 237, old: It he trample, new: If he trample, reason: Transcription error.}
paragraphs:
- first: 001-1a.3
  last: 001-2a.1
  opening: 曲禮曰毋
  translation: '4'
- first: 001-2a.2
  last: 001-3a.1
  opening: 敖不可長
  translation: '7'
- first: 001-3a.2
  last: 001-4a.1
  opening: 賢者狎而
  translation: '11'
- first: 001-4a.2
  last: 001-4a.3
  opening: 若夫坐如
  translation: '14'
- first: 001-4a.4
  last: 001-5a.1
  opening: 禮從宜使
  translation: '17'
- first: 001-5a.2
  last: 001-5a.6
  opening: 夫禮者所
  translation: '20'
- first: 001-5a.7
  last: 001-6a.1
  opening: 禮不妄說
  translation: '23'
- first: 001-6a.2
  last: 001-6a.21
  opening: 道德仁義
  translation: '26'
- first: 001-6a.22
  last: 001-7a.1
  opening: 鸚鵡能言
  translation: '29'
- first: 001-7a.2
  last: 001-7a.12
  opening: 大上貴德
  translation: '32'
- first: 001-7a.13
  last: 001-8a.1
  opening: 夫禮者自
  translation: '35'
- first: 001-8a.2
  last: 001-8a.21
  opening: 人生十年
  translation: '38'
- first: 001-8a.22
  last: 001-9a.1
  opening: 大夫七十
  translation: '41'
- first: 001-9a.2
  last: 001-10a.1
  opening: 謀於長者
  translation: '44'
- first: 001-10a.2
  last: 001-11a.1
  opening: 凡為人子
  translation: '47'
- first: 001-11a.2
  last: 001-12a.1
  opening: 夫為人子
  translation: '50'
- first: 001-12a.2
  last: 001-13a.1
  opening: 夫為人子
  translation: '53'
- first: 001-13a.2
  last: 001-13a.14
  opening: 為人子者
  translation: '56'
- first: 001-13a.15
  last: 001-14a.1
  opening: 孝子不服
  translation: '59'
- first: 001-14a.2
  last: 001-15a.1
  opening: 為人子者
  translation: '62'
- first: 001-15a.2
  last: 001-16a.1
  opening: 幼子常視
  translation: '65'
- first: 001-16a.2
  last: 001-16a.8
  opening: 從於先生
  translation: '68'
- first: 001-16a.9
  last: 001-16a.10
  opening: 從長者而
  translation: '71'
- first: 001-16a.11
  last: 001-16a.12
  opening: 登城不指
  translation: '74'
- first: 001-16a.13
  last: 001-16a.31
  opening: 將適舍求
  translation: '77'
- first: 001-16a.32
  last: 001-17a.1
  opening: 大夫士出
  translation: '80'
- first: 001-17a.2
  last: 001-18a.1
  opening: 凡與客入
  translation: '83'
- first: 001-18a.2
  last: 001-19a.1
  opening: 帷薄之外
  translation: '86'
- first: 001-19a.2
  last: 001-19a.14
  opening: 凡為長者
  translation: '89'
- first: 001-19a.15
  last: 001-19a.25
  opening: 若非飲食
  translation: '92'
- first: 001-19a.26
  last: 001-19a.46
  opening: 將即席容
  translation: '95'
- first: 001-19a.47
  last: 001-19a.54
  opening: 侍坐於先
  translation: '98'
- first: 001-19a.55
  last: 001-20a.1
  opening: 侍坐於所
  translation: '101'
- first: 001-20a.2
  last: 001-21a.1
  opening: 侍坐於君
  translation: '104'
- first: 001-21a.2
  last: 001-22a.1
  opening: 毋側聽毋
  translation: '107'
- first: 001-22a.2
  last: 001-23a.1
  opening: 侍坐於長
  translation: '110'
- first: 001-23a.2
  last: 001-24a.1
  opening: 離坐離立
  translation: '113'
- first: 001-24a.2
  last: 001-24a.9
  opening: 男女不雜
  translation: '116'
- first: 001-24a.10
  last: 001-24a.19
  opening: 女子許嫁
  translation: '119'
- first: 001-24a.20
  last: 001-24a.27
  opening: 男女非有
  translation: '122'
- first: 001-24a.28
  last: 001-25a.1
  opening: 取妻不取
  translation: '125'
- first: 001-25a.2
  last: 001-26a.1
  opening: 賀取妻者
  translation: '128'
- first: 001-26a.2
  last: 001-27a.1
  opening: 貧者不以
  translation: '131'
- first: 001-27a.2
  last: 001-29a.1
  opening: 名子者不
  translation: '134'
- first: 001-29a.2
  last: 001-29a.11
  opening: 凡進食之
  translation: '137'
- first: 001-29a.12
  last: 001-29a.25
  opening: 客若降等
  translation: '140'
- first: 001-29a.26
  last: 001-29a.31
  opening: 侍食於長
  translation: '143'
- first: 001-29a.32
  last: 001-29a.57
  opening: 毋摶飯毋
  translation: '146'
- first: 001-29a.58
  last: 001-29a.65
  opening: 侍飲於長
  translation: '149'
- first: 001-29a.66
  last: 001-29a.73
  opening: 長者賜少
  translation: '152'
- first: 001-29a.74
  last: 001-29a.76
  opening: 餕餘不祭
  translation: '155'
- first: 001-29a.77
  last: 001-29a.79
  opening: 御同於長
  translation: '158'
- first: 001-29a.80
  last: 001-29a.81
  opening: 羹之有菜
  translation: '161'
- first: 001-29a.82
  last: 001-29a.88
  opening: 為天子削
  translation: '165'
- first: 001-29a.89
  last: 001-29a.98
  opening: 父母有疾
  translation: '168'
- first: 001-29a.99
  last: 001-30a.1
  opening: 有憂者側
  translation: '171'
- first: 001-30a.2
  last: 001-30a.13
  opening: 水潦降不
  translation: '174'
- first: 001-30a.14
  last: 001-30a.27
  opening: 凡遺人弓
  translation: '177'
- first: 001-30a.28
  last: 001-31a.1
  opening: 進劍者左
  translation: '180'
- first: 001-31a.2
  last: 001-32a.1
  opening: 凡為君使
  translation: '183'
- first: 001-32a.2
  last: 001-32a.7
  opening: 博聞強識
  translation: '186'
- first: 001-32a.8
  last: 001-32a.18
  opening: 禮曰君子
  translation: '189'
- first: 001-33a.1
  last: 001-33a.1
  opening: 齊者不樂
  translation: '192'
- first: 001-33a.2
  last: 001-34a.13
  opening: 居喪之禮
  translation: '195'
- first: 001-34a.14
  last: 001-34a.21
  opening: 生與來日
  translation: '198'
- first: 001-34a.22
  last: 001-35a.1
  opening: 弔喪弗能
  translation: '201'
- first: 001-35a.2
  last: 001-35a.23
  opening: 適墓不登
  translation: '204'
- first: 001-35a.24
  last: 001-36a.1
  opening: 國君撫式
  translation: '207'
- first: 001-36a.2
  last: 001-38a.1
  opening: 兵車不式
  translation: '210'
- first: 001-38a.2
  last: 001-39a.1
  opening: 父之讎弗
  translation: '213'
- first: 001-39a.2
  last: 001-40a.1
  opening: 四郊多壘
  translation: '216'
- first: 001-40a.2
  last: 001-41a.1
  opening: 臨祭不惰
  translation: '219'
- first: 001-41a.2
  last: 001-42a.1
  opening: 卒哭乃諱
  translation: '222'
- first: 001-42a.2
  last: 001-43a.1
  opening: 外事以剛
  translation: '225'
- first: 001-43a.2
  last: 001-43a.19
  opening: 君車將駕
  translation: '228'
- first: 001-43a.20
  last: 001-43a.32
  opening: 凡僕人之
  translation: '231'
- first: 001-43a.33
  last: 001-43a.51
  opening: 故君子式
  translation: '234'
- first: 001-43a.52
  last: 001-43a.75
  opening: 國君不乘
  translation: '237'
