section: liji-conduct
title: {zh: 檀弓下}
translationSource: corpus/liji/liji004.txt
corrections:
- {segment: 004-6a.3, old: 「, new: '', reason: Punctuation.}
- {segment: 004-15a.25, old: 識識, new: 識, reason: Intrusion; absent from siku-liji.}
- {segment: 004-15a.89, old: 月, new: 日, reason: 'Received reading, as in siku-liji.'}
- {segment: 004-18a.1, old: 以, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 004-20a.15, old: 之, new: 之禮之, reason: Omission; supplied from siku-liji.}
- {segment: 004-20a.15, old: 。, new: ？, reason: Punctuation.}
- {segment: 004-31a.43, old: 亡, new: 忘, reason: 'Received reading, as in siku-liji.'}
- {segment: 004-38a.4, old: 已, new: 己, reason: 'Received reading, as in siku-liji.'}
- {segment: 004-40a.15, old: 毋, new: 母, reason: 'Received reading, as in siku-liji.'}
- {segment: 004-48a.2, old: 𪏆, new: 䵍, reason: 'Received reading, as in siku-liji.'}
- {segment: 004-56a.5, old: 貢, new: 路, reason: 'Received reading, as in siku-liji.'}
- {segment: 004-59a.5, old: 贏, new: 嬴, reason: 'Received reading, as in siku-liji.'}
- {segment: 004-59a.9, old: 住, new: 往, reason: 'Received reading, as in siku-liji.'}
- {segment: 004-62a.11, old: 餓者, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 004-69a.8, old: 班, new: 斑, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 004-35a.9, text: 斂手足形, reason: Edition difference; both 手 and 首 give good sense.}
- {segment: 004-42a.8, text: 則哭于墓而后行, reason: 后 is a regular loan for 後 in this classic.}
translationCorrections:
- {line: 10, old: afterwhich, new: after which, reason: Transcription error.}
- {line: 7, old: their appointments. directly, new: their appointments directly, reason: Transcription error.}
- {line: 246, old: to him. and, new: to him and, reason: Transcription error.}
paragraphs:
- first: 004-1a.3
  last: 004-2a.1
  opening: 君之適長
  translation: '4'
- first: 004-2a.2
  last: 004-3a.1
  opening: 公之喪諸
  translation: '7'
- first: 004-3a.2
  last: 004-4a.1
  opening: 君於大夫
  translation: '10'
- first: 004-4a.2
  last: 004-5a.1
  opening: 五十無車
  translation: '13'
- first: 004-5a.2
  last: 004-6a.1
  opening: 季武子寢
  translation: '16'
- first: 004-6a.2
  last: 004-7a.11
  opening: 大夫弔當
  translation: '19'
- first: 004-7a.12
  last: 004-8a.1
  opening: 大夫之喪
  translation: '22'
- first: 004-8a.2
  last: 004-9a.1
  opening: 妻之昆弟
  translation: '25'
- first: 004-9a.2
  last: 004-10a.1
  opening: 有殯聞遠
  translation: '28'
- first: 004-10a.2
  last: 004-11a.1
  opening: 子張死曾
  translation: '31'
- first: 004-11a.2
  last: 004-12a.1
  opening: 有若之喪
  translation: '34'
- first: 004-12a.2
  last: 004-13a.1
  opening: 齊穀王姬
  translation: '37'
- first: 004-13a.2
  last: 004-13a.20
  opening: 晉獻公之
  translation: '40'
- first: 004-13a.21
  last: 004-13a.31
  opening: 公子重耳
  translation: '43'
- first: 004-13a.32
  last: 004-14a.1
  opening: 子顯以致
  translation: '46'
- first: 004-14a.2
  last: 004-15a.1
  opening: 帷殯非古
  translation: '49'
- first: 004-15a.2
  last: 004-15a.6
  opening: 喪禮哀戚
  translation: '52'
- first: 004-15a.7
  last: 004-15a.13
  opening: 復盡愛之
  translation: '55'
- first: 004-15a.14
  last: 004-15a.17
  opening: 拜稽顙哀
  translation: '58'
- first: 004-15a.18
  last: 004-15a.21
  opening: 飯用米貝
  translation: '61'
- first: 004-15a.22
  last: 004-15a.33
  opening: 銘明旌也
  translation: '64'
- first: 004-15a.34
  last: 004-15a.39
  opening: 奠以素器
  translation: '67'
- first: 004-15a.40
  last: 004-15a.43
  opening: 辟踊哀之
  translation: '70'
- first: 004-15a.44
  last: 004-15a.53
  opening: 袒括髮變
  translation: '73'
- first: 004-15a.54
  last: 004-15a.58
  opening: 弁絰葛而
  translation: '76'
- first: 004-15a.59
  last: 004-15a.61
  opening: 歠主人主
  translation: '79'
- first: 004-15a.62
  last: 004-15a.65
  opening: 反哭升堂
  translation: '82'
- first: 004-15a.66
  last: 004-15a.75
  opening: 反哭之弔
  translation: '85'
- first: 004-15a.76
  last: 004-15a.78
  opening: 葬於北方
  translation: '88'
- first: 004-15a.79
  last: 004-15a.81
  opening: 既封主人
  translation: '91'
- first: 004-15a.82
  last: 004-15a.86
  opening: 既反哭主
  translation: '94'
- first: 004-15a.87
  last: 004-15a.99
  opening: 葬日虞弗
  translation: '97'
- first: 004-15a.100
  last: 004-16a.1
  opening: 殷練而祔
  translation: '100'
- first: 004-16a.2
  last: 004-18a.1
  opening: 君臨臣喪
  translation: '103'
- first: 004-18a.2
  last: 004-19a.1
  opening: 喪之朝也
  translation: '106'
- first: 004-19a.2
  last: 004-20a.1
  opening: 孔子謂為
  translation: '109'
- first: 004-20a.2
  last: 004-20a.15
  opening: 穆公問於
  translation: '112'
- first: 004-20a.16
  last: 004-22a.1
  opening: 悼公之喪
  translation: '115'
- first: 004-22a.2
  last: 004-23a.1
  opening: 衛司徒敬
  translation: '118'
- first: 004-23a.2
  last: 004-24a.1
  opening: 曾子曰晏
  translation: '121'
- first: 004-24a.2
  last: 004-25a.1
  opening: 國昭子之
  translation: '124'
- first: 004-25a.2
  last: 004-25a.7
  opening: 穆伯之喪
  translation: '127'
- first: 004-25a.8
  last: 004-26a.1
  opening: 文伯之喪
  translation: '130'
- first: 004-26a.2
  last: 004-27a.1
  opening: 季康子之
  translation: '133'
- first: 004-27a.2
  last: 004-28a.1
  opening: 有子與子
  translation: '136'
- first: 004-28a.2
  last: 004-29a.1
  opening: 吳侵陳斬
  translation: '139'
- first: 004-29a.2
  last: 004-30a.1
  opening: 顏丁善居
  translation: '142'
- first: 004-30a.2
  last: 004-31a.1
  opening: 子張問曰
  translation: '145'
- first: 004-31a.2
  last: 004-31a.38
  opening: 知悼子卒
  translation: '148'
- first: 004-31a.39
  last: 004-31a.44
  opening: 爾飲調何
  translation: '151'
- first: 004-31a.45
  last: 004-31a.50
  opening: 爾飲何也
  translation: '153'
- first: 004-31a.51
  last: 004-32a.1
  opening: 平公曰寡
  translation: '156'
- first: 004-32a.2
  last: 004-33a.1
  opening: 公叔文子
  translation: '159'
- first: 004-33a.2
  last: 004-34a.1
  opening: 石駘仲卒
  translation: '162'
- first: 004-34a.2
  last: 004-35a.1
  opening: 陳子車死
  translation: '165'
- first: 004-35a.2
  last: 004-36a.1
  opening: 子路曰傷
  translation: '168'
- first: 004-36a.2
  last: 004-37a.1
  opening: 衛獻公出
  translation: '171'
- first: 004-37a.2
  last: 004-38a.1
  opening: 衛有大史
  translation: '174'
- first: 004-38a.2
  last: 004-39a.1
  opening: 陳乾昔寢
  translation: '177'
- first: 004-39a.2
  last: 004-40a.1
  opening: 仲遂卒于
  translation: '180'
- first: 004-40a.2
  last: 004-41a.1
  opening: 季康子之
  translation: '183'
- first: 004-41a.2
  last: 004-42a.1
  opening: 戰于郎公
  translation: '186'
- first: 004-42a.2
  last: 004-43a.1
  opening: 子路去魯
  translation: '189'
- first: 004-43a.2
  last: 004-44a.1
  opening: 工尹商陽
  translation: '192'
- first: 004-44a.2
  last: 004-45a.1
  opening: 諸侯伐秦
  translation: '195'
- first: 004-45a.2
  last: 004-46a.1
  opening: 襄公朝于
  translation: '198'
- first: 004-46a.2
  last: 004-47a.1
  opening: 滕成公之
  translation: '201'
- first: 004-47a.2
  last: 004-48a.1
  opening: 哀公使人
  translation: '204'
- first: 004-48a.2
  last: 004-49a.1
  opening: 孺子䵍之
  translation: '207'
- first: 004-49a.2
  last: 004-50a.1
  opening: 悼公之母
  translation: '210'
- first: 004-50a.2
  last: 004-51a.1
  opening: 季子皋葬
  translation: '213'
- first: 004-51a.2
  last: 004-52a.1
  opening: 仕而未有
  translation: '216'
- first: 004-52a.2
  last: 004-53a.1
  opening: 虞而立尸
  translation: '219'
- first: 004-53a.2
  last: 004-54a.1
  opening: 二名不偏
  translation: '222'
- first: 004-54a.2
  last: 004-55a.1
  opening: 軍有憂則
  translation: '225'
- first: 004-55a.2
  last: 004-56a.1
  opening: 有焚其先
  translation: '228'
- first: 004-56a.2
  last: 004-56a.20
  opening: 孔子過泰
  translation: '231'
- first: 004-57a.2
  last: 004-58a.1
  opening: 魯人有周
  translation: '234'
- first: 004-58a.2
  last: 004-59a.1
  opening: 喪不慮居
  translation: '237'
- first: 004-59a.2
  last: 004-60a.1
  opening: 延陵季子
  translation: '240'
- first: 004-60a.2
  last: 004-60a.20
  opening: 邾婁考公
  translation: '243'
- first: 004-60a.21
  last: 004-61a.1
  opening: 子思之母
  translation: '246'
- first: 004-61a.2
  last: 004-62a.1
  opening: 天子崩三
  translation: '249'
- first: 004-62a.2
  last: 004-63a.1
  opening: 齊大饑黔
  translation: '252'
- first: 004-63a.2
  last: 004-64a.1
  opening: 邾婁定公
  translation: '255'
- first: 004-64a.2
  last: 004-65a.1
  opening: 晉獻文子
  translation: '258'
- first: 004-65a.2
  last: 004-66a.1
  opening: 仲尼之畜
  translation: '261'
- first: 004-66a.2
  last: 004-67a.1
  opening: 季孫之母
  translation: '264'
- first: 004-67a.2
  last: 004-68a.1
  opening: 陽門之介
  translation: '267'
- first: 004-68a.2
  last: 004-69a.1
  opening: 魯莊公之
  translation: '270'
- first: 004-69a.2
  last: 004-70a.1
  opening: 孔子之故
  translation: '273'
- first: 004-70a.2
  last: 004-71a.1
  opening: 趙文子與
  translation: '277'
- first: 004-71a.2
  last: 004-72a.1
  opening: 叔仲皮學
  translation: '280'
- first: 004-72a.2
  last: 004-73a.1
  opening: 成人有其
  translation: '283'
- first: 004-73a.2
  last: 004-74a.1
  opening: 樂正子春
  translation: '286'
- first: 004-74a.2
  last: 004-75a.1
  opening: 歲旱穆公
  translation: '289'
- first: 004-75a.2
  last: 004-75a.7
  opening: 孔子曰衛
  translation: '292'
