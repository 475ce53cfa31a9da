section: liji-funerals
title: {zh: 雜記下}
translationSource: corpus/liji/liji021.txt
corrections:
- {segment: 021-23a.1, old: ）, new: '', reason: Editorial mark removed.}
- {segment: 021-23a.1, old: （, new: '', reason: Editorial mark removed.}
- {segment: 021-36a.5, old: 衘, new: 銜, reason: 'Received reading, as in siku-liji.'}
- {segment: 021-37a.12, old: 僣, new: 僭, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 021-4a.15, text: 而后哭, reason: 后 is a regular loan for 後 in this classic.}
- {segment: 021-21a.25, text: 期之喪, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
- {segment: 021-21a.33, text: 則服其服而往, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
translationCorrections:
- {line: 130, old: when at. her, new: when at her, reason: Transcription error.}
- {line: 103, old: the grave. if, new: the grave. If, reason: Transcription error.}
paragraphs:
- first: 021-1a.3
  last: 021-2a.1
  opening: 有父之喪
  translation: '4'
- first: 021-2a.2
  last: 021-2a.7
  opening: 雖諸父昆
  translation: '7'
- first: 021-2a.8
  last: 021-2a.10
  opening: 如三年之
  translation: '10'
- first: 021-2a.11
  last: 021-3a.1
  opening: 王父死未
  translation: '13'
- first: 021-3a.2
  last: 021-4a.1
  opening: 有殯聞外
  translation: '16'
- first: 021-4a.2
  last: 021-5a.1
  opening: 大夫士將
  translation: '19'
- first: 021-5a.2
  last: 021-5a.9
  opening: 曾子問曰
  translation: '22'
- first: 021-5a.10
  last: 021-6a.1
  opening: 孔子曰尸
  translation: '25'
- first: 021-6a.2
  last: 021-7a.1
  opening: 父母之喪
  translation: '28'
- first: 021-7a.2
  last: 021-8a.1
  opening: 自諸侯達
  translation: '31'
- first: 021-8a.2
  last: 021-8a.3
  opening: 凡侍祭喪
  translation: '34'
- first: 021-8a.4
  last: 021-8a.14
  opening: 子貢問喪
  translation: '37'
- first: 021-8a.15
  last: 021-8a.16
  opening: 君子不奪
  translation: '40'
- first: 021-8a.17
  last: 021-9a.1
  opening: 孔子曰少
  translation: '43'
- first: 021-9a.2
  last: 021-10a.1
  opening: 三年之喪
  translation: '46'
- first: 021-10a.2
  last: 021-11a.1
  opening: 妻視叔父
  translation: '49'
- first: 021-11a.2
  last: 021-12a.1
  opening: 親喪外除
  translation: '52'
- first: 021-12a.2
  last: 021-13a.1
  opening: 視君之母
  translation: '55'
- first: 021-13a.2
  last: 021-14a.1
  opening: 免喪之外
  translation: '58'
- first: 021-14a.2
  last: 021-14a.6
  opening: 祥主人之
  translation: '61'
- first: 021-14a.7
  last: 021-14a.10
  opening: 子游曰既
  translation: '64'
- first: 021-14a.11
  last: 021-14a.20
  opening: 當袒大夫
  translation: '67'
- first: 021-14a.21
  last: 021-15a.1
  opening: 上大夫之
  translation: '70'
- first: 021-15a.2
  last: 021-16a.1
  opening: 祝稱卜葬
  translation: '73'
- first: 021-16a.2
  last: 021-17a.1
  opening: 古者貴賤
  translation: '76'
- first: 021-17a.2
  last: 021-18a.1
  opening: 鑿巾以飯
  translation: '79'
- first: 021-18a.2
  last: 021-19a.1
  opening: 冒者何也
  translation: '82'
- first: 021-19a.2
  last: 021-21a.1
  opening: 或問於曾
  translation: '85'
- first: 021-21a.2
  last: 021-21a.5
  opening: 三年之喪
  translation: '88'
- first: 021-21a.6
  last: 021-21a.19
  opening: 三年之喪
  translation: '91'
- first: 021-21a.20
  last: 021-21a.24
  opening: 縣子曰三
  translation: '94'
- first: 021-21a.25
  last: 021-21a.34
  opening: 期之喪十
  translation: '97'
- first: 021-21a.35
  last: 021-22a.1
  opening: 既葬大功
  translation: '100'
- first: 021-22a.2
  last: 021-24a.1
  opening: 相趨也出
  translation: '103'
- first: 021-24a.2
  last: 021-25a.1
  opening: 喪食雖惡
  translation: '106'
- first: 021-25a.2
  last: 021-25a.15
  opening: 有服人召
  translation: '109'
- first: 021-25a.16
  last: 021-26a.1
  opening: 孔子曰身
  translation: '112'
- first: 021-26a.2
  last: 021-27a.1
  opening: 非從柩與
  translation: '115'
- first: 021-27a.2
  last: 021-28a.1
  opening: 凡喪小功
  translation: '118'
- first: 021-28a.2
  last: 021-29a.1
  opening: 疏衰之喪
  translation: '121'
- first: 021-29a.2
  last: 021-29a.9
  opening: 三年之喪
  translation: '124'
- first: 021-29a.10
  last: 021-29a.14
  opening: 曾申問於
  translation: '127'
- first: 021-29a.15
  last: 021-29a.24
  opening: 卒哭而諱
  translation: '130'
- first: 021-29a.25
  last: 021-29a.31
  opening: 以喪冠者
  translation: '133'
- first: 021-29a.32
  last: 021-30a.1
  opening: 大功之末
  translation: '136'
- first: 021-30a.2
  last: 021-30a.3
  opening: 凡弁絰其
  translation: '139'
- first: 021-30a.4
  last: 021-31a.1
  opening: 父有服宮
  translation: '142'
- first: 021-31a.2
  last: 021-32a.1
  opening: 姑姊妹其
  translation: '145'
- first: 021-32a.2
  last: 021-33a.1
  opening: 麻者不紳
  translation: '148'
- first: 021-33a.2
  last: 021-33a.4
  opening: 國禁哭則
  translation: '151'
- first: 021-33a.5
  last: 021-33a.9
  opening: 童子哭不
  translation: '154'
- first: 021-33a.10
  last: 021-34a.1
  opening: 孔子曰伯
  translation: '157'
- first: 021-34a.2
  last: 021-35a.1
  opening: 世柳之母
  translation: '160'
- first: 021-35a.2
  last: 021-35a.6
  opening: 天子飯九
  translation: '163'
- first: 021-35a.7
  last: 021-35a.15
  opening: 士三月而
  translation: '166'
- first: 021-35a.16
  last: 021-35a.20
  opening: 諸侯使人
  translation: '169'
- first: 021-35a.21
  last: 021-36a.1
  opening: 卿大夫疾
  translation: '172'
- first: 021-36a.2
  last: 021-37a.1
  opening: 升正柩諸
  translation: '175'
- first: 021-37a.2
  last: 021-38a.1
  opening: 孔子曰管
  translation: '178'
- first: 021-38a.2
  last: 021-39a.1
  opening: 婦人非三
  translation: '181'
- first: 021-39a.2
  last: 021-39a.3
  opening: 嫂不撫叔
  translation: '184'
- first: 021-39a.4
  last: 021-40a.1
  opening: 君子有三
  translation: '187'
- first: 021-40a.2
  last: 021-41a.1
  opening: 孔子曰凶
  translation: '190'
- first: 021-41a.2
  last: 021-42a.1
  opening: 恤由之喪
  translation: '193'
- first: 021-42a.2
  last: 021-43a.1
  opening: 子貢觀於
  translation: '196'
- first: 021-43a.2
  last: 021-44a.1
  opening: 孟獻子曰
  translation: '199'
- first: 021-44a.2
  last: 021-45a.1
  opening: 夫人之不
  translation: '202'
- first: 021-45a.2
  last: 021-46a.1
  opening: 外宗為君
  translation: '205'
- first: 021-46a.2
  last: 021-46a.7
  opening: 廄焚孔子
  translation: '208'
- first: 021-46a.8
  last: 021-47a.1
  opening: 孔子曰管
  translation: '211'
- first: 021-47a.2
  last: 021-48a.1
  opening: 過而舉君
  translation: '214'
- first: 021-48a.2
  last: 021-49a.1
  opening: 內亂不與
  translation: '217'
- first: 021-49a.2
  last: 021-49a.12
  opening: 贊大行曰
  translation: '220'
- first: 021-49a.13
  last: 021-50a.1
  opening: 哀公問子
  translation: '223'
- first: 021-50a.2
  last: 021-50a.35
  opening: 成廟則釁
  translation: '226'
- first: 021-50a.36
  last: 021-51a.1
  opening: 路寢成則
  translation: '229'
- first: 021-51a.2
  last: 021-51a.16
  opening: 諸侯出夫
  translation: '232'
- first: 021-51a.17
  last: 021-51a.37
  opening: 妻出夫使
  translation: '235'
- first: 021-51a.38
  last: 021-51a.47
  opening: 孔子曰吾
  translation: '238'
- first: 021-51a.48
  last: 021-51a.50
  opening: 納幣一束
  translation: '241'
- first: 021-51a.51
  last: 021-51a.57
  opening: 婦見舅姑
  translation: '244'
- first: 021-51a.58
  last: 021-52a.1
  opening: 女雖未許
  translation: '247'
- first: 021-52a.2
  last: 021-52a.10
  opening: 韠長三尺
  translation: '250'
