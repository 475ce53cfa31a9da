section: liji-meanings
title: {zh: 昏義}
translationSource: corpus/liji/liji044.txt
corrections:
- {segment: 045-7a.3, old: 禰, new: 廟, reason: 'Received reading, as in siku-liji.'}
- {segment: 045-7a.5, old: 禰, new: 廟, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 045-5a.5, text: 贊見婦於舅姑, reason: Edition difference; the text is complete as it stands.}
- {segment: 045-6a.13, text: 內和理而后家可長久也, reason: 后 is a regular loan for 後 in this classic.}
paragraphs:
- first: 045-1a.3
  last: 045-2a.1
  opening: 昏禮者將
  translation: '4'
- first: 045-2a.2
  last: 045-3a.1
  opening: 父親醮子
  translation: '7'
- first: 045-3a.2
  last: 045-4a.1
  opening: 敬慎重正
  translation: '10'
- first: 045-4a.2
  last: 045-5a.1
  opening: 夫禮始於
  translation: '13'
- first: 045-5a.2
  last: 045-6a.1
  opening: 夙興婦沐
  translation: '16'
- first: 045-6a.2
  last: 045-7a.1
  opening: 成婦禮明
  translation: '19'
- first: 045-7a.2
  last: 045-8a.1
  opening: 是以古者
  translation: '22'
- first: 045-8a.2
  last: 045-9a.1
  opening: 古者天子
  translation: '25'
- first: 045-9a.2
  last: 045-9a.28
  opening: 是故男教
  translation: '28'
