section: zhouyi-shang-jing
title:
  zh: 比
aliases:
- 比卦
hexagram: '000010'
translationSource: corpus/yijing/yijing008.txt
corrections:
- {segment: 008-2a.2, old: 比吉。, new: 比：吉。, reason: Conventional punctuation.}
- {segment: 008-2a.3, old: 原筮元，, new: 原筮，元, reason: Conventional punctuation.}
- {segment: 008-2a.4, old: 永貞无咎。, new: 永貞，无咎。, reason: Conventional punctuation.}
- {segment: 008-3a.2, old: 《彖》曰：（, new: 《彖》曰：, reason: Conventional punctuation.}
- {segment: 008-3a.5, old: 也），, new: 也。, reason: Conventional punctuation.}
- {segment: 008-3a.8, old: 下順從也，, new: 下順從也。, reason: Conventional punctuation.}
- {segment: 008-3a.9, old: 比，, new: '', reason: Intruded text; absent from sbck-zhouyi.}
- {segment: 008-3a.10, old: 吉，, new: '', reason: Intruded text; absent from sbck-zhouyi.}
- {segment: 008-3a.11, old: 原筮元，, new: 原筮，元, reason: Conventional punctuation.}
- {segment: 008-3a.12, old: 永貞无咎，, new: 永貞，无咎，, reason: Conventional punctuation.}
- {segment: 008-3a.15, old: 上下應也，, new: 上下應也。, reason: Conventional punctuation.}
- {segment: 008-5a.6, old: 終來，, new: 終來, reason: Conventional punctuation.}
- {segment: 008-5a.7, old: 有它吉。, new: 有它，吉。, reason: Conventional punctuation.}
- {segment: 008-14a.6, old: 位正中也，, new: 位正中也。, reason: Conventional punctuation.}
- {segment: 008-14a.9, old: 也，, new: 也。, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: 'no error: -', new: 'no error:'' -', reason: Transcription error.}
- {line: 16, old: '),there', new: '), there', reason: Missing space.}
- {line: 22, old: t is proper to himself, new: t is proper to himself., reason: Missing period.}
- {line: 40, old: seen in his, new: seen in 'his, reason: Transcription error.}
paragraphs:
- first: 008-2a.2
  last: 008-2a.6
  opening: 比吉原筮元永
  translation: '4'
- first: 008-3a.2
  last: 008-3a.17
  opening: 彖曰比吉也比
  kind: commentary
  translation: '7'
- first: 008-4a.2
  last: 008-4a.6
  opening: 象曰地上有水
  kind: commentary
  translation: '10'
- first: 008-5a.2
  last: 008-5a.7
  opening: 初六有孚比之
  translation: '13'
- first: 008-6a.2
  last: 008-6a.5
  opening: 象曰比之初六
  kind: commentary
  translation: '16'
- first: 008-7a.2
  last: 008-7a.4
  opening: 六二比之自內
  translation: '19'
- first: 008-8a.2
  last: 008-8a.4
  opening: 象曰比之自內
  kind: commentary
  translation: '22'
- first: 008-9a.2
  last: 008-9a.3
  opening: 六三比之匪人
  translation: '25'
- first: 008-10a.2
  last: 008-10a.4
  opening: 象曰比之匪人
  kind: commentary
  translation: '28'
- first: 008-11a.2
  last: 008-11a.4
  opening: 六四外比之貞
  translation: '31'
- first: 008-12a.2
  last: 008-12a.5
  opening: 象曰外比於賢
  kind: commentary
  translation: '34'
- first: 008-13a.2
  last: 008-13a.7
  opening: 九五顯比王用
  translation: '37'
- first: 008-14a.2
  last: 008-14a.11
  opening: 象曰顯比之吉
  kind: commentary
  translation: '40'
- first: 008-15a.2
  last: 008-15a.4
  opening: 上六比之无首
  translation: '43'
- first: 008-16a.2
  last: 008-16a.4
  opening: 象曰比之无首
  kind: commentary
  translation: '46'
