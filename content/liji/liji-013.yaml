section: liji-household
title: {zh: 內則}
translationSource: corpus/liji/liji012.txt
corrections:
- {segment: 012-33a.18, old: 二, new: 貳, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 012-4a.1, text: 父母舅姑必嘗之而后退, reason: 后 is a regular loan for 後 in this classic.}
- {segment: 012-26a.1, text: 柤, reason: Edition difference; the sense is the same with 楂.}
translationCorrections:
- {line: 67, old: receiving guests. must, new: receiving guests must, reason: Transcription error.}
- {line: 173, old: and steeped. them, new: and steeped them, reason: Transcription error.}
- {line: 179, old: and laid. them, new: and laid them, reason: Transcription error.}
paragraphs:
- first: 012-1a.3
  last: 012-2a.1
  opening: 后王命冢
  translation: '4'
- first: 012-2a.2
  last: 012-3a.1
  opening: 子事父母
  translation: '7'
- first: 012-3a.2
  last: 012-3a.13
  opening: 婦事舅姑
  translation: '10'
- first: 012-3a.14
  last: 012-4a.1
  opening: 以適父母
  translation: '13'
- first: 012-4a.2
  last: 012-5a.1
  opening: 男女未冠
  translation: '16'
- first: 012-5a.2
  last: 012-6a.1
  opening: 凡內外雞
  translation: '19'
- first: 012-6a.2
  last: 012-7a.1
  opening: 孺子蚤寢
  translation: '22'
- first: 012-7a.2
  last: 012-8a.1
  opening: 由命士以
  translation: '25'
- first: 012-8a.2
  last: 012-9a.1
  opening: 父母舅姑
  translation: '28'
- first: 012-9a.2
  last: 012-10a.1
  opening: 父母舅姑
  translation: '31'
- first: 012-10a.2
  last: 012-11a.1
  opening: 父母在朝
  translation: '34'
- first: 012-11a.2
  last: 012-11a.14
  opening: 在父母舅
  translation: '37'
- first: 012-11a.15
  last: 012-12a.1
  opening: 父母唾洟
  translation: '40'
- first: 012-12a.2
  last: 012-12a.16
  opening: 男不言內
  translation: '43'
- first: 012-12a.17
  last: 012-12a.27
  opening: 男子入內
  translation: '46'
- first: 012-12a.28
  last: 012-12a.42
  opening: 子婦孝者
  translation: '49'
- first: 012-12a.43
  last: 012-12a.54
  opening: 子婦有勤
  translation: '52'
- first: 012-12a.55
  last: 012-12a.66
  opening: 父母有過
  translation: '55'
- first: 012-12a.67
  last: 012-12a.70
  opening: 父母有婢
  translation: '58'
- first: 012-12a.71
  last: 012-12a.85
  opening: 子有二妾
  translation: '61'
- first: 012-12a.86
  last: 012-13a.1
  opening: 父母雖沒
  translation: '64'
- first: 012-13a.2
  last: 012-13a.13
  opening: 舅沒則姑
  translation: '67'
- first: 012-13a.14
  last: 012-14a.1
  opening: 凡婦不命
  translation: '70'
- first: 012-14a.2
  last: 012-15a.6
  opening: 適子庶子
  translation: '73'
- first: 012-15a.7
  last: 012-16a.1
  opening: 子弟猶歸
  translation: '76'
- first: 012-16a.2
  last: 012-16a.4
  opening: 飯黍稷稻
  translation: '79'
- first: 012-16a.5
  last: 012-17a.1
  opening: 膳膷臐膮
  translation: '82'
- first: 012-17a.2
  last: 012-17a.9
  opening: 飲重醴稻
  translation: '85'
- first: 012-19a.1
  last: 012-19a.1
  opening: 酒清白
  translation: '88'
- first: 012-19a.2
  last: 012-20a.1
  opening: 羞糗餌粉
  translation: '91'
- first: 012-20a.2
  last: 012-20a.11
  opening: 食蝸醢而
  translation: '94'
- first: 012-20a.12
  last: 012-20a.19
  opening: 濡豚包苦
  translation: '97'
- first: 012-20a.20
  last: 012-21a.1
  opening: 腶脩蚳醢
  translation: '100'
- first: 012-21a.2
  last: 012-22a.1
  opening: 凡食齊視
  translation: '103'
- first: 012-22a.2
  last: 012-23a.1
  opening: 凡和春多
  translation: '106'
- first: 012-23a.2
  last: 012-24a.1
  opening: 牛宜稌羊
  translation: '109'
- first: 012-24a.2
  last: 012-25a.1
  opening: 春宜羔豚
  translation: '112'
- first: 012-25a.2
  last: 012-26a.1
  opening: 牛脩鹿脯
  translation: '115'
- first: 012-26a.2
  last: 012-27a.1
  opening: 大夫燕食
  translation: '118'
- first: 012-27a.2
  last: 012-28a.1
  opening: 膾春用葱
  translation: '121'
- first: 012-28a.2
  last: 012-29a.1
  opening: 不食雛鱉
  translation: '124'
- first: 012-29a.2
  last: 012-30a.1
  opening: 肉曰脫之
  translation: '127'
- first: 012-30a.2
  last: 012-31a.1
  opening: 牛夜鳴則
  translation: '130'
- first: 012-31a.2
  last: 012-32a.1
  opening: 肉腥細者
  translation: '133'
- first: 012-32a.2
  last: 012-32a.3
  opening: 羹食自諸
  translation: '136'
- first: 012-32a.4
  last: 012-33a.1
  opening: 大夫無秩
  translation: '139'
- first: 012-33a.2
  last: 012-33a.51
  opening: 凡養老有
  translation: '142'
- first: 012-33a.52
  last: 012-34a.1
  opening: 凡三王養
  translation: '145'
- first: 012-34a.2
  last: 012-34a.14
  opening: 曾子曰孝
  translation: '148'
- first: 012-34a.15
  last: 012-35a.1
  opening: 凡養老五
  translation: '151'
- first: 012-35a.2
  last: 012-35a.9
  opening: 淳熬煎醢
  translation: '154'
- first: 012-35a.10
  last: 012-36a.1
  opening: 炮取豚若
  translation: '157'
- first: 012-36a.2
  last: 012-37a.1
  opening: 擣珍取牛
  translation: '161'
- first: 012-37a.2
  last: 012-38a.1
  opening: 漬取牛肉
  translation: '164'
- first: 012-38a.2
  last: 012-39a.1
  opening: 為熬捶之
  translation: '167'
- first: 012-39a.2
  last: 012-40a.1
  opening: 糝取牛羊
  translation: '170'
- first: 012-40a.2
  last: 012-41a.1
  opening: 肝膋取狗
  translation: '173'
- first: 012-41a.2
  last: 012-41a.11
  opening: 禮始於謹
  translation: '176'
- first: 012-41a.12
  last: 012-41a.20
  opening: 男女不同
  translation: '179'
- first: 012-41a.21
  last: 012-42a.1
  opening: 夫婦之禮
  translation: '182'
- first: 012-42a.2
  last: 012-43a.1
  opening: 妻將生子
  translation: '185'
- first: 012-43a.2
  last: 012-44a.1
  opening: 國君世子
  translation: '188'
- first: 012-44a.2
  last: 012-45a.1
  opening: 凡接子擇
  translation: '191'
- first: 012-45a.2
  last: 012-45a.11
  opening: 異為孺子
  translation: '194'
- first: 012-45a.12
  last: 012-45a.28
  opening: 三月之末
  translation: '197'
- first: 012-45a.29
  last: 012-45a.42
  opening: 姆先相曰
  translation: '200'
- first: 012-45a.43
  last: 012-46a.1
  opening: 夫告宰名
  translation: '203'
- first: 012-46a.2
  last: 012-46a.8
  opening: 世子生則
  translation: '206'
- first: 012-46a.9
  last: 012-47a.1
  opening: 適子庶子
  translation: '209'
- first: 012-47a.2
  last: 012-47a.7
  opening: 凡名子不
  translation: '212'
- first: 012-47a.8
  last: 012-48a.1
  opening: 妾將生子
  translation: '215'
- first: 012-48a.2
  last: 012-49a.1
  opening: 公庶子生
  translation: '218'
- first: 012-49a.2
  last: 012-49a.7
  opening: 庶人無側
  translation: '221'
- first: 012-49a.8
  last: 012-50a.1
  opening: 凡父在孫
  translation: '224'
- first: 012-50a.2
  last: 012-51a.1
  opening: 食子者三
  translation: '227'
- first: 012-51a.2
  last: 012-52a.1
  opening: 由命士以
  translation: '230'
- first: 012-52a.2
  last: 012-52a.7
  opening: 子能食食
  translation: '233'
- first: 012-52a.8
  last: 012-52a.18
  opening: 六年教之
  translation: '236'
- first: 012-52a.19
  last: 012-52a.26
  opening: 十年出就
  translation: '239'
- first: 012-52a.27
  last: 012-52a.39
  opening: 十有三年
  translation: '242'
- first: 012-52a.40
  last: 012-54a.1
  opening: 三十而有
  translation: '245'
- first: 012-54a.2
  last: 012-54a.10
  opening: 女子十年
  translation: '248'
- first: 012-54a.11
  last: 012-54a.18
  opening: 十有五年
  translation: '251'
