section: liji-learning-and-music
title: {zh: 樂記}
translationSource: corpus/liji/liji019.txt
corrections:
- {segment: 019-10a.25, old: 易, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 019-15a.17, old: 氣, new: 器, reason: 'Received reading, as in siku-liji.'}
- {segment: 019-26a.2, old: （󰋎）, new: '', reason: Editorial mark removed.}
- {segment: 019-26a.154, old: 僈, new: 慢, reason: 'Received reading, as in siku-liji.'}
- {segment: 019-26a.160, old: 「, new: 『, reason: Punctuation.}
- {segment: 019-26a.163, old: 。, new: 。』, reason: Punctuation.}
- {segment: 019-29a.30, old: 」, new: '', reason: Punctuation.}
retained:
- {segment: 019-1a.33, text: 感於物而后動, reason: 后 is a regular loan for 後 in this classic.}
- {segment: 019-25a.79, text: 然後鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
- {segment: 019-25a.85, text: 鍾聲鏗, reason: 鍾 is an old spelling of 鐘; editions differ.}
- {segment: 019-25a.89, text: 君子聽鍾聲, reason: 鍾 is an old spelling of 鐘; editions differ.}
- {segment: 019-26a.9, text: 病不得其眾也, reason: Edition difference; the text is complete as it stands.}
- {segment: 019-29a.30, text: 肆直而慈愛, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
translationCorrections:
- {line: 204, old: resembles the breaking), new: resembles (the breaking), reason: Transcription error.}
- {line: 93, old: it do. not, new: it do not, reason: Transcription error.}
- {line: 204, old: to give. place, new: to give place, reason: Transcription error.}
paragraphs:
- first: 019-1a.3
  last: 019-1a.15
  opening: 凡音之起
  translation: '4'
- first: 019-1a.16
  last: 019-1a.41
  opening: 樂者音之
  translation: '7'
- first: 019-1a.42
  last: 019-1a.54
  opening: 凡音者生
  translation: '10'
- first: 019-1a.55
  last: 019-1a.78
  opening: 聲音之道
  translation: '13'
- first: 019-1a.79
  last: 019-1a.86
  opening: 鄭衛之音
  translation: '16'
- first: 019-1a.87
  last: 019-1a.109
  opening: 凡音者生
  translation: '19'
- first: 019-1a.110
  last: 019-1a.126
  opening: 是故樂之
  translation: '22'
- first: 019-1a.127
  last: 019-1a.136
  opening: 人生而靜
  translation: '25'
- first: 019-1a.137
  last: 019-1a.151
  opening: 夫物之感
  translation: '28'
- first: 019-1a.152
  last: 019-1a.168
  opening: 是故先王
  translation: '31'
- first: 019-1a.169
  last: 019-1a.189
  opening: 樂者為同
  translation: '34'
- first: 019-1a.190
  last: 019-2a.1
  opening: 樂由中出
  translation: '37'
- first: 019-2a.2
  last: 019-3a.1
  opening: 大樂與天
  translation: '40'
- first: 019-3a.2
  last: 019-4a.1
  opening: 故鐘鼓管
  translation: '44'
- first: 019-4a.2
  last: 019-4a.13
  opening: 樂者天地
  translation: '47'
- first: 019-4a.14
  last: 019-5a.1
  opening: 論倫無患
  translation: '50'
- first: 019-5a.2
  last: 019-6a.1
  opening: 王者功成
  translation: '53'
- first: 019-6a.2
  last: 019-6a.21
  opening: 天高地下
  translation: '56'
- first: 019-6a.22
  last: 019-6a.34
  opening: 天尊地卑
  translation: '59'
- first: 019-6a.35
  last: 019-6a.45
  opening: 地氣上齊
  translation: '62'
- first: 019-6a.46
  last: 019-7a.1
  opening: 化不時則
  translation: '65'
- first: 019-7a.2
  last: 019-8a.1
  opening: 昔者舜作
  translation: '68'
- first: 019-8a.2
  last: 019-9a.1
  opening: 故天子之
  translation: '71'
- first: 019-9a.2
  last: 019-9a.11
  opening: 大章章之
  translation: '74'
- first: 019-9a.12
  last: 019-10a.1
  opening: 天地之道
  translation: '77'
- first: 019-10a.2
  last: 019-10a.13
  opening: 夫豢豕為
  translation: '80'
- first: 019-10a.14
  last: 019-11a.1
  opening: 是故先王
  translation: '83'
- first: 019-11a.2
  last: 019-12a.1
  opening: 夫民有血
  translation: '87'
- first: 019-12a.2
  last: 019-12a.25
  opening: 是故先王
  translation: '90'
- first: 019-12a.26
  last: 019-13a.1
  opening: 土敝則草
  translation: '93'
- first: 019-13a.2
  last: 019-13a.25
  opening: 凡姦聲感
  translation: '96'
- first: 019-13a.26
  last: 019-14a.1
  opening: 然後發以
  translation: '99'
- first: 019-14a.2
  last: 019-15a.1
  opening: 故曰樂者
  translation: '102'
- first: 019-15a.2
  last: 019-16a.1
  opening: 是故君子
  translation: '105'
- first: 019-16a.2
  last: 019-17a.1
  opening: 樂者心之
  translation: '108'
- first: 019-17a.2
  last: 019-18a.1
  opening: 樂其象然
  translation: '111'
- first: 019-18a.2
  last: 019-19a.1
  opening: 樂也者施
  translation: '114'
- first: 019-19a.2
  last: 019-20a.1
  opening: 所謂大輅
  translation: '117'
- first: 019-20a.2
  last: 019-21a.1
  opening: 樂也者情
  translation: '120'
- first: 019-21a.2
  last: 019-22a.1
  opening: 窮本知變
  translation: '123'
- first: 019-22a.2
  last: 019-23a.1
  opening: 是故大人
  translation: '126'
- first: 019-23a.2
  last: 019-24a.1
  opening: 樂者非謂
  translation: '129'
- first: 019-24a.2
  last: 019-24a.9
  opening: 魏文侯問
  translation: '132'
- first: 019-24a.10
  last: 019-25a.1
  opening: 子夏對曰
  translation: '135'
- first: 019-25a.2
  last: 019-25a.15
  opening: 今夫新樂
  translation: '138'
- first: 019-25a.16
  last: 019-25a.47
  opening: 文侯曰敢
  translation: '141'
- first: 019-25a.48
  last: 019-25a.66
  opening: 文侯曰敢
  translation: '144'
- first: 019-25a.67
  last: 019-25a.84
  opening: 為人君者
  translation: '147'
- first: 019-25a.85
  last: 019-26a.1
  opening: 鍾聲鏗鏗
  translation: '150'
- first: 019-26a.2
  last: 019-26a.9
  opening: 賓牟賈侍
  translation: '153'
- first: 019-26a.10
  last: 019-26a.14
  opening: 詠歎之淫
  translation: '156'
- first: 019-26a.15
  last: 019-26a.18
  opening: 發揚蹈厲
  translation: '159'
- first: 019-26a.19
  last: 019-26a.22
  opening: 武坐致右
  translation: '162'
- first: 019-26a.23
  last: 019-26a.26
  opening: 聲淫及商
  translation: '165'
- first: 019-26a.27
  last: 019-26a.37
  opening: 子曰若非
  translation: '168'
- first: 019-26a.38
  last: 019-26a.44
  opening: 賓牟賈起
  translation: '171'
- first: 019-26a.45
  last: 019-26a.69
  opening: 子曰居吾
  translation: '174'
- first: 019-26a.70
  last: 019-26a.113
  opening: 且女獨未
  translation: '177'
- first: 019-26a.114
  last: 019-26a.124
  opening: 食三老五
  translation: '180'
- first: 019-26a.125
  last: 019-26a.143
  opening: 君子曰禮
  translation: '183'
- first: 019-26a.144
  last: 019-26a.163
  opening: 故樂也者
  translation: '186'
- first: 019-26a.164
  last: 019-26a.181
  opening: 樂也者動
  translation: '189'
- first: 019-26a.182
  last: 019-28a.1
  opening: 夫樂者樂
  translation: '192'
- first: 019-28a.2
  last: 019-28a.17
  opening: 是故樂在
  translation: '195'
- first: 019-28a.18
  last: 019-29a.1
  opening: 故聽其雅
  translation: '198'
- first: 019-29a.2
  last: 019-29a.30
  opening: 子贛見師
  translation: '201'
- first: 019-29a.31
  last: 019-29a.67
  opening: 商之遺聲
  translation: '204'
