section: liji-sacrifices
title: {zh: 祭統}
translationSource: corpus/liji/liji025.txt
corrections:
- {segment: 026-15a.8, old: ，。, new: ，皆以齒。, reason: Omission; supplied from siku-liji.}
- {segment: 026-18a.7, old: 受, new: 授, reason: 'Received reading, as in siku-liji.'}
- {segment: 026-22a.29, old: 艾, new: '', reason: Intrusion; absent from siku-liji.}
translationCorrections:
- {line: 25, old: halfmace, new: half-mace, reason: Transcription error.}
- {line: 31, old: the hall. above, new: the hall above, reason: Transcription error.}
- {line: 79, old: 'the, foundation', new: the foundation, reason: Transcription error.}
- {line: 82, old: in person. if, new: in person. If, reason: Transcription error.}
paragraphs:
- first: 026-1a.3
  last: 026-2a.1
  opening: 凡治人之
  translation: '4'
- first: 026-2a.2
  last: 026-2a.33
  opening: 賢者之祭
  translation: '7'
- first: 026-2a.34
  last: 026-4a.1
  opening: 祭者所以
  translation: '10'
- first: 026-4a.2
  last: 026-5a.9
  opening: 既內自盡
  translation: '13'
- first: 026-5a.10
  last: 026-6a.1
  opening: 是故天子
  translation: '16'
- first: 026-6a.2
  last: 026-6a.23
  opening: 及時將祭
  translation: '19'
- first: 026-6a.24
  last: 026-6a.37
  opening: 故散齊七
  translation: '22'
- first: 026-6a.38
  last: 026-7a.1
  opening: 君純冕立
  translation: '25'
- first: 026-7a.2
  last: 026-8a.1
  opening: 及入舞君
  translation: '28'
- first: 026-8a.2
  last: 026-9a.1
  opening: 夫祭有三
  translation: '31'
- first: 026-9a.2
  last: 026-9a.29
  opening: 夫祭有餕
  translation: '34'
- first: 026-9a.30
  last: 026-10a.1
  opening: 凡餕之道
  translation: '37'
- first: 026-10a.2
  last: 026-10a.17
  opening: 夫祭之為
  translation: '40'
- first: 026-10a.18
  last: 026-11a.1
  opening: 是故君子
  translation: '43'
- first: 026-11a.2
  last: 026-12a.1
  opening: 夫祭有十
  translation: '46'
- first: 026-12a.2
  last: 026-13a.1
  opening: 鋪筵設同
  translation: '49'
- first: 026-13a.2
  last: 026-14a.1
  opening: 君迎牲而
  translation: '52'
- first: 026-14a.2
  last: 026-15a.1
  opening: 夫祭之道
  translation: '55'
- first: 026-15a.2
  last: 026-16a.1
  opening: 尸飲五君
  translation: '58'
- first: 026-16a.2
  last: 026-17a.1
  opening: 夫祭有昭
  translation: '61'
- first: 026-17a.2
  last: 026-18a.1
  opening: 古者明君
  translation: '64'
- first: 026-18a.2
  last: 026-19a.1
  opening: 君卷冕立
  translation: '67'
- first: 026-19a.2
  last: 026-20a.1
  opening: 凡為俎者
  translation: '70'
- first: 026-20a.2
  last: 026-21a.1
  opening: 凡賜爵昭
  translation: '73'
- first: 026-21a.2
  last: 026-22a.1
  opening: 夫祭有畀
  translation: '76'
- first: 026-22a.2
  last: 026-22a.41
  opening: 凡祭有四
  translation: '79'
- first: 026-22a.42
  last: 026-23a.1
  opening: 夫義者所
  translation: '82'
- first: 026-23a.2
  last: 026-23a.14
  opening: 夫鼎有銘
  translation: '85'
- first: 026-23a.15
  last: 026-23a.27
  opening: 銘者論譔
  translation: '88'
- first: 026-23a.28
  last: 026-23a.39
  opening: 夫銘者壹
  translation: '91'
- first: 026-23a.40
  last: 026-23a.70
  opening: 故衛孔悝
  translation: '94'
- first: 026-23a.71
  last: 026-24a.1
  opening: 古之君子
  translation: '97'
- first: 026-24a.2
  last: 026-24a.26
  opening: 昔者周公
  translation: '100'
