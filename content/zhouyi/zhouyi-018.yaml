section: zhouyi-shang-jing
title:
  zh: 蠱
aliases:
- 蠱卦
hexagram: '011001'
translationSource: corpus/yijing/yijing018.txt
corrections:
- {segment: 018-2a.2, old: 蠱元亨。, new: 蠱：元亨，, reason: Conventional punctuation.}
- {segment: 018-2a.3, old: 利涉大川，, new: 利涉大川。, reason: Conventional punctuation.}
paragraphs:
- first: 018-2a.2
  last: 018-2a.5
  opening: 蠱元亨利涉大
  translation: '2'
- first: 018-3a.2
  last: 018-3a.15
  opening: 彖曰蠱剛上而
  kind: commentary
  translation: '5'
- first: 018-4a.2
  last: 018-4a.5
  opening: 象曰山下有風
  kind: commentary
  translation: '8'
- first: 018-5a.2
  last: 018-5a.6
  opening: 初六幹父之蠱
  translation: '11'
- first: 018-6a.2
  last: 018-6a.6
  opening: 象曰幹父之蠱
  kind: commentary
  translation: '14'
- first: 018-7a.2
  last: 018-7a.4
  opening: 九二幹母之蠱
  translation: '17'
- first: 018-8a.2
  last: 018-8a.4
  opening: 象曰幹母之蠱
  kind: commentary
  translation: '20'
- first: 018-9a.2
  last: 018-9a.5
  opening: 九三幹父之蠱
  translation: '23'
- first: 018-10a.2
  last: 018-10a.6
  opening: 象曰幹父之蠱
  kind: commentary
  translation: '26'
- first: 018-11a.2
  last: 018-11a.4
  opening: 六四裕父之蠱
  translation: '29'
- first: 018-12a.2
  last: 018-12a.4
  opening: 象曰裕父之蠱
  kind: commentary
  translation: '32'
- first: 018-13a.2
  last: 018-13a.4
  opening: 六五幹父之蠱
  translation: '35'
- first: 018-14a.2
  last: 018-14a.4
  opening: 象曰幹父用譽
  kind: commentary
  translation: '38'
- first: 018-15a.2
  last: 018-15a.4
  opening: 上九不事王侯
  translation: '41'
- first: 018-16a.2
  last: 018-16a.4
  opening: 象曰不事王侯
  kind: commentary
  translation: '44'
