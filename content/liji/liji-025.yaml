section: liji-sacrifices
title: {zh: 祭義}
translationSource: corpus/liji/liji024.txt
corrections:
- {segment: 025-7a.14, old: 謂, new: 詩, reason: 'Received reading, as in siku-liji.'}
- {segment: 025-16a.5, old: 教, new: 敬, reason: 'Received reading, as in siku-liji.'}
- {segment: 025-35a.42, old: 「, new: '', reason: Punctuation.}
- {segment: 025-35a.105, old: 嘉, new: 喜, reason: 'Received reading, as in siku-liji.'}
- {segment: 025-36a.35, old: 及, new: 反, reason: 'Received reading, as in siku-liji.'}
- {segment: 025-41a.6, old: 循, new: 脩, reason: 'Received reading, as in siku-liji.'}
- {segment: 025-46a.10, old: 薦, new: 存, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 025-8a.5, text: 其行也趨趨以數, reason: Edition difference; the text is complete as it stands.}
- {segment: 025-34a.38, text: 舉而錯之無難矣, reason: Edition difference; the sense is the same with 措.}
translationCorrections:
- {line: 37, old: he is. engaged, new: he is engaged, reason: Transcription error.}
- {line: 67, old: and therefore. they, new: and therefore they, reason: Transcription error.}
- {line: 70, old: 'the, son', new: the son, reason: Transcription error.}
paragraphs:
- first: 025-1a.3
  last: 025-2a.1
  opening: 祭不欲數
  translation: '4'
- first: 025-2a.2
  last: 025-3a.1
  opening: 致齊於內
  translation: '7'
- first: 025-3a.2
  last: 025-4a.1
  opening: 祭之日入
  translation: '10'
- first: 025-4a.2
  last: 025-5a.1
  opening: 是故先王
  translation: '13'
- first: 025-5a.2
  last: 025-6a.1
  opening: 君子生則
  translation: '16'
- first: 025-6a.2
  last: 025-7a.1
  opening: 唯聖人為
  translation: '19'
- first: 025-7a.2
  last: 025-8a.1
  opening: 文王之祭
  translation: '22'
- first: 025-8a.2
  last: 025-8a.12
  opening: 仲尼嘗奉
  translation: '25'
- first: 025-8a.13
  last: 025-9a.1
  opening: 子曰濟濟
  translation: '28'
- first: 025-9a.2
  last: 025-12a.1
  opening: 孝子將祭
  translation: '31'
- first: 025-12a.2
  last: 025-13a.1
  opening: 孝子之祭
  translation: '34'
- first: 025-13a.2
  last: 025-14a.1
  opening: 孝子之祭
  translation: '37'
- first: 025-14a.2
  last: 025-15a.1
  opening: 孝子之有
  translation: '40'
- first: 025-15a.2
  last: 025-15a.20
  opening: 先王之所
  translation: '43'
- first: 025-15a.21
  last: 025-16a.1
  opening: 是故至孝
  translation: '46'
- first: 025-16a.2
  last: 025-17a.1
  opening: 子曰立愛
  translation: '49'
- first: 025-17a.2
  last: 025-18a.1
  opening: 郊之祭也
  translation: '52'
- first: 025-18a.2
  last: 025-19a.1
  opening: 祭之日君
  translation: '55'
- first: 025-19a.2
  last: 025-23a.1
  opening: 郊之祭大
  translation: '58'
- first: 025-23a.2
  last: 025-24a.1
  opening: 天下之禮
  translation: '61'
- first: 025-24a.2
  last: 025-28a.1
  opening: 宰我曰吾
  translation: '64'
- first: 025-28a.2
  last: 025-30a.1
  opening: 聖人以是
  translation: '67'
- first: 025-30a.2
  last: 025-32a.1
  opening: 君子反古
  translation: '70'
- first: 025-32a.2
  last: 025-33a.1
  opening: 古者天子
  translation: '73'
- first: 025-33a.2
  last: 025-34a.1
  opening: 古者天子
  translation: '76'
- first: 025-34a.2
  last: 025-34a.20
  opening: 君子曰禮
  translation: '79'
- first: 025-34a.21
  last: 025-34a.38
  opening: 故樂也者
  translation: '82'
- first: 025-34a.39
  last: 025-35a.1
  opening: 樂也者動
  translation: '85'
- first: 025-35a.2
  last: 025-35a.17
  opening: 曾子曰孝
  translation: '88'
- first: 025-35a.18
  last: 025-35a.35
  opening: 曾子曰身
  translation: '91'
- first: 025-35a.36
  last: 025-35a.71
  opening: 亨孰羶薌
  translation: '94'
- first: 025-35a.72
  last: 025-35a.84
  opening: 曾子曰夫
  translation: '97'
- first: 025-35a.85
  last: 025-36a.1
  opening: 曾子曰樹
  translation: '100'
- first: 025-36a.2
  last: 025-37a.1
  opening: 樂正子春
  translation: '103'
- first: 025-37a.2
  last: 025-38a.1
  opening: 昔者有虞
  translation: '106'
- first: 025-38a.2
  last: 025-39a.1
  opening: 是故朝廷
  translation: '109'
- first: 025-39a.2
  last: 025-40a.1
  opening: 行肩而不
  translation: '112'
- first: 025-40a.2
  last: 025-41a.1
  opening: 古之道五
  translation: '115'
- first: 025-41a.2
  last: 025-42a.1
  opening: 孝弟發諸
  translation: '118'
- first: 025-42a.2
  last: 025-43a.1
  opening: 祀乎明堂
  translation: '121'
- first: 025-43a.2
  last: 025-44a.1
  opening: 食三老五
  translation: '124'
- first: 025-44a.2
  last: 025-45a.1
  opening: 天子巡守
  translation: '127'
- first: 025-45a.2
  last: 025-46a.1
  opening: 壹命齒于
  translation: '130'
- first: 025-46a.2
  last: 025-46a.13
  opening: 天子有善
  translation: '133'
- first: 025-46a.14
  last: 025-47a.1
  opening: 昔者聖人
  translation: '136'
- first: 025-47a.2
  last: 025-48a.1
  opening: 孝子將祭
  translation: '139'
- first: 025-48a.2
  last: 025-48a.4
  opening: 建國之神
  translation: '142'
