section: liji-discourses
title: {zh: 經解}
translationSource: corpus/liji/liji026.txt
corrections:
- {segment: 027-5a.10, old: 先, new: 生, reason: 'Received reading, as in siku-liji.'}
translationCorrections:
- {line: 28, old: thousand 1i, new: thousand li, reason: Transcription error.}
- {line: 4, old: in connexion. with, new: in connexion with, reason: Transcription error.}
- {line: 19, old: government Of the, new: government of the, reason: Transcription error.}
paragraphs:
- first: 027-1a.3
  last: 027-1a.30
  opening: 孔子曰入
  translation: '4'
- first: 027-1a.31
  last: 027-2a.1
  opening: 其為人也
  translation: '7'
- first: 027-2a.2
  last: 027-2a.25
  opening: 天子者與
  translation: '10'
- first: 027-2a.26
  last: 027-3a.1
  opening: 發號出令
  translation: '13'
- first: 027-3a.2
  last: 027-3a.14
  opening: 禮之於正
  translation: '16'
- first: 027-3a.15
  last: 027-4a.1
  opening: 是故隆禮
  translation: '19'
- first: 027-4a.2
  last: 027-5a.1
  opening: 故朝覲之
  translation: '22'
- first: 027-5a.2
  last: 027-6a.1
  opening: 故昏姻之
  translation: '25'
- first: 027-6a.2
  last: 027-6a.10
  opening: 故禮之教
  translation: '28'
