section: liji-meanings
title: {zh: 射義}
translationSource: corpus/liji/liji046.txt
corrections:
- {segment: 047-3a.6, old: 繁, new: 蘩, reason: 'Received reading, as in siku-liji.'}
- {segment: 047-3a.13, old: 繁, new: 蘩, reason: 'Received reading, as in siku-liji.'}
paragraphs:
- first: 047-1a.3
  last: 047-2a.1
  opening: 古者諸侯
  translation: '4'
- first: 047-2a.2
  last: 047-3a.1
  opening: 故射者進
  translation: '7'
- first: 047-3a.2
  last: 047-4a.1
  opening: 其節天子
  translation: '10'
- first: 047-4a.2
  last: 047-5a.1
  opening: 是故古者
  translation: '13'
- first: 047-5a.2
  last: 047-6a.1
  opening: 是故古者
  translation: '16'
- first: 047-6a.2
  last: 047-7a.1
  opening: 故詩曰曾
  translation: '19'
- first: 047-7a.2
  last: 047-8a.1
  opening: 孔子射於
  translation: '22'
- first: 047-8a.2
  last: 047-9a.1
  opening: 射之為言
  translation: '25'
- first: 047-9a.2
  last: 047-10a.1
  opening: 天子將祭
  translation: '28'
- first: 047-10a.2
  last: 047-11a.1
  opening: 故男子生
  translation: '31'
- first: 047-11a.2
  last: 047-12a.1
  opening: 射者仁之
  translation: '34'
- first: 047-12a.2
  last: 047-12a.8
  opening: 孔子曰射
  translation: '37'
- first: 047-12a.9
  last: 047-12a.19
  opening: 詩云發彼
  translation: '40'
