section: zhouyi-xia-jing
title:
  zh: 夬
aliases:
- 夬卦
hexagram: '111110'
translationSource: corpus/yijing/yijing043.txt
corrections:
- {segment: 043-2a.2, old: 夬揚于王庭，, new: 夬：揚于王庭，, reason: Conventional punctuation.}
- {segment: 043-2a.3, old: 孚號有厲，, new: 孚號有厲。, reason: Conventional punctuation.}
- {segment: 043-2a.4, old: 告自邑。, new: 告自邑，, reason: Conventional punctuation.}
- {segment: 043-3a.9, old: 柔乘五剛也，, new: 柔乘五剛也。, reason: Conventional punctuation.}
- {segment: 043-3a.12, old: 告自邑不利即戎，, new: 告自邑，不利即戎，, reason: Conventional punctuation.}
- {segment: 043-3a.13, old: 所尚乃窮也，, new: 所尚乃窮也。, reason: Conventional punctuation.}
- {segment: 043-5a.4, old: 往不勝，, new: 往不勝, reason: Conventional punctuation.}
- {segment: 043-9a.7, old: 若濡，, new: 若濡, reason: Conventional punctuation.}
- {segment: 043-9a.8, old: 有慍无咎。, new: 有慍，无咎。, reason: Conventional punctuation.}
- {segment: 043-11a.5, old: 牽羊悔亡。, new: 牽羊悔亡，, reason: Conventional punctuation.}
- {segment: 043-12a.4, old: 位不當也，, new: 位不當也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 31, old: like. a, new: like a, reason: Transcription error.}
paragraphs:
- first: 043-2a.2
  last: 043-2a.6
  opening: 夬揚于王庭孚
  translation: '4'
- first: 043-3a.2
  last: 043-3a.15
  opening: 彖曰夬決也剛
  kind: commentary
  translation: '7'
- first: 043-4a.2
  last: 043-4a.6
  opening: 象曰澤上於天
  kind: commentary
  translation: '10'
- first: 043-5a.2
  last: 043-5a.5
  opening: 初九壯于前趾
  translation: '13'
- first: 043-6a.2
  last: 043-6a.7
  opening: 象曰不勝而往
  kind: commentary
  translation: '16'
- first: 043-7a.2
  last: 043-7a.5
  opening: 九二惕號莫夜
  translation: '19'
- first: 043-8a.2
  last: 043-8a.4
  opening: 象曰有戎勿恤
  kind: commentary
  translation: '22'
- first: 043-9a.2
  last: 043-9a.8
  opening: 九三壯于頄有
  translation: '25'
- first: 043-10a.2
  last: 043-10a.6
  opening: 象曰君子夬夬
  kind: commentary
  translation: '28'
- first: 043-11a.2
  last: 043-11a.6
  opening: 九四臀无膚其
  translation: '31'
- first: 043-12a.2
  last: 043-12a.6
  opening: 象曰其行次且
  kind: commentary
  translation: '34'
- first: 043-13a.2
  last: 043-13a.4
  opening: 九五莧陸夬夬
  translation: '37'
- first: 043-14a.2
  last: 043-14a.4
  opening: 象曰中行无咎
  kind: commentary
  translation: '40'
- first: 043-15a.2
  last: 043-15a.4
  opening: 上六无號終有
  translation: '43'
- first: 043-16a.2
  last: 043-16a.6
  opening: 象曰无號之凶
  kind: commentary
  translation: '46'
