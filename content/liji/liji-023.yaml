section: liji-funerals
title: {zh: 喪大記}
translationSource: corpus/liji/liji022.txt
corrections:
- {segment: 022-9a.1, old: 而, new: 則, reason: 'Received reading, as in siku-liji.'}
- {segment: 022-13a.5, old: 大夫, new: 夫人, reason: 'Received reading, as in siku-liji.'}
- {segment: 022-20a.4, old: 而, new: 之, reason: 'Received reading, as in siku-liji.'}
- {segment: 022-21a.10, old: 枕, new: 枕席, reason: Omission; supplied from siku-liji.}
- {segment: 022-21a.10, old: 席, new: 席，, reason: Punctuation.}
- {segment: 022-25a.4, old: 公子, new: 公子、眾士, reason: Omission; supplied from siku-liji.}
- {segment: 023-7a.3, old: 共, new: 其, reason: 'Received reading, as in siku-liji.'}
- {segment: 023-38a.8, old: 黼, new: 黻, reason: 'Received reading, as in siku-liji.'}
- {segment: 023-42a.3, old: 祝, new: 柷, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 022-5a.13, text: 捲衣投于前, reason: Edition difference; the sense is the same with 卷.}
translationCorrections:
- {line: 37, old: the step's and, new: the steps and, reason: Transcription error.}
- {line: 112, old: who received. the, new: who received the, reason: Transcription error.}
- {line: 208, old: with their. backs, new: with their backs, reason: Transcription error.}
- {line: 208, old: a drum. in, new: a drum in, reason: Transcription error.}
paragraphs:
- first: 022-1a.3
  last: 022-3a.1
  opening: 疾病外內
  translation: '4'
- first: 022-3a.2
  last: 022-4a.1
  opening: 君夫人卒
  translation: '7'
- first: 022-4a.2
  last: 022-5a.20
  opening: 復有林麓
  translation: '10'
- first: 022-5a.21
  last: 022-6a.1
  opening: 復衣不以
  translation: '13'
- first: 022-6a.2
  last: 022-6a.5
  opening: 始卒主人
  translation: '16'
- first: 022-6a.6
  last: 022-7a.1
  opening: 既正尸子
  translation: '19'
- first: 022-7a.2
  last: 022-8a.1
  opening: 大夫之喪
  translation: '22'
- first: 022-8a.2
  last: 022-9a.1
  opening: 君之喪未
  translation: '25'
- first: 022-9a.2
  last: 022-10a.1
  opening: 凡主人之
  translation: '28'
- first: 022-10a.2
  last: 022-11a.1
  opening: 夫人為寄
  translation: '31'
- first: 022-11a.2
  last: 022-12a.1
  opening: 小斂主人
  translation: '34'
- first: 022-12a.2
  last: 022-13a.1
  opening: 徹帷男女
  translation: '37'
- first: 022-13a.2
  last: 022-13a.9
  opening: 君拜寄公
  translation: '40'
- first: 022-13a.10
  last: 022-14a.1
  opening: 主人即位
  translation: '43'
- first: 022-14a.2
  last: 022-15a.1
  opening: 君喪虞人
  translation: '46'
- first: 022-16a.1
  last: 022-16a.1
  opening: 賓出徹帷
  translation: '49'
- first: 022-16a.2
  last: 022-17a.1
  opening: 哭尸于堂
  translation: '52'
- first: 022-17a.2
  last: 022-18a.1
  opening: 婦人迎客
  translation: '55'
- first: 022-18a.2
  last: 022-19a.1
  opening: 君之喪三
  translation: '58'
- first: 022-19a.2
  last: 022-20a.1
  opening: 大夫之喪
  translation: '61'
- first: 022-20a.2
  last: 022-20a.8
  opening: 士之喪二
  translation: '64'
- first: 022-20a.9
  last: 022-21a.1
  opening: 子皆杖不
  translation: '67'
- first: 022-21a.2
  last: 022-22a.1
  opening: 君設大盤
  translation: '79'
- first: 022-22a.2
  last: 022-23a.1
  opening: 始死遷尸
  translation: '70'
- first: 022-23a.2
  last: 022-24a.1
  opening: 管人汲不
  translation: '73'
- first: 022-24a.2
  last: 022-25a.1
  opening: 管人汲授
  translation: '76'
- first: 022-25a.2
  last: 022-26a.1
  opening: 君之喪子
  translation: '82'
- first: 022-26a.2
  last: 022-27a.1
  opening: 大夫之喪
  translation: '85'
- first: 022-27a.2
  last: 022-29a.1
  opening: 既葬主人
  translation: '88'
- first: 022-29a.2
  last: 022-30a.1
  opening: 期之喪三
  translation: '91'
- first: 022-30a.2
  last: 022-31a.1
  opening: 五月三月
  translation: '94'
- first: 022-31a.2
  last: 022-32a.1
  opening: 既葬若君
  translation: '97'
- first: 022-32a.2
  last: 022-33a.14
  opening: 小斂於戶
  translation: '100'
- first: 023-1a.3
  last: 023-2a.1
  opening: 大斂布絞
  translation: '103'
- first: 023-2a.2
  last: 023-3a.1
  opening: 小斂之衣
  translation: '106'
- first: 023-3a.2
  last: 023-4a.1
  opening: 袍必有表
  translation: '109'
- first: 023-4a.2
  last: 023-5a.1
  opening: 凡陳衣者
  translation: '112'
- first: 023-5a.2
  last: 023-6a.1
  opening: 凡斂者袒
  translation: '115'
- first: 023-6a.2
  last: 023-7a.1
  opening: 小斂大斂
  translation: '118'
- first: 023-7a.2
  last: 023-8a.1
  opening: 斂者既斂
  translation: '121'
- first: 023-8a.2
  last: 023-9a.1
  opening: 君錦冒黼
  translation: '124'
- first: 023-9a.2
  last: 023-10a.1
  opening: 君將大斂
  translation: '127'
- first: 023-10a.2
  last: 023-11a.1
  opening: 大夫之喪
  translation: '130'
- first: 023-11a.2
  last: 023-12a.1
  opening: 士之喪將
  translation: '133'
- first: 023-12a.2
  last: 023-13a.1
  opening: 鋪絞紟踊
  translation: '136'
- first: 023-13a.2
  last: 023-14a.1
  opening: 君撫大夫
  translation: '139'
- first: 023-14a.2
  last: 023-17a.1
  opening: 父母之喪
  translation: '142'
- first: 023-17a.2
  last: 023-18a.1
  opening: 既葬與人
  translation: '145'
- first: 023-18a.2
  last: 023-19a.1
  opening: 君既葬王
  translation: '148'
- first: 023-19a.2
  last: 023-20a.3
  opening: 既練居堊
  translation: '151'
- first: 023-20a.4
  last: 023-21a.1
  opening: 期居廬終
  translation: '154'
- first: 023-21a.2
  last: 023-22a.1
  opening: 公之喪大
  translation: '157'
- first: 023-22a.2
  last: 023-23a.1
  opening: 大夫士父
  translation: '160'
- first: 023-23a.2
  last: 023-24a.1
  opening: 父不次於
  translation: '163'
- first: 023-24a.2
  last: 023-25a.16
  opening: 君於大夫
  translation: '166'
- first: 023-25a.17
  last: 023-26a.1
  opening: 大夫士既
  translation: '169'
- first: 023-26a.2
  last: 023-26a.10
  opening: 大夫則奠
  translation: '172'
- first: 023-26a.11
  last: 023-28a.1
  opening: 君於大夫
  translation: '175'
- first: 023-28a.2
  last: 023-29a.1
  opening: 夫人弔於
  translation: '178'
- first: 023-29a.2
  last: 023-30a.1
  opening: 大夫君不
  translation: '181'
- first: 023-30a.2
  last: 023-32a.1
  opening: 君弔見尸
  translation: '184'
- first: 023-32a.2
  last: 023-35a.1
  opening: 君大棺八
  translation: '187'
- first: 023-35a.2
  last: 023-37a.1
  opening: 君大夫鬊
  translation: '190'
- first: 023-37a.2
  last: 023-38a.1
  opening: 熬君四種
  translation: '193'
- first: 023-38a.2
  last: 023-38a.20
  opening: 飾棺君龍
  translation: '196'
- first: 023-38a.21
  last: 023-38a.35
  opening: 大夫畫帷
  translation: '199'
- first: 023-38a.36
  last: 023-39a.1
  opening: 士布帷布
  translation: '202'
- first: 023-39a.2
  last: 023-40a.1
  opening: 君葬用輴
  translation: '205'
- first: 023-40a.2
  last: 023-41a.1
  opening: 凡封用綍
  translation: '208'
- first: 023-41a.2
  last: 023-43a.4
  opening: 君松椁大
  translation: '211'
