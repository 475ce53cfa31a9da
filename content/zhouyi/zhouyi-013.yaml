section: zhouyi-shang-jing
title:
  zh: 同人
aliases:
- 同人卦
hexagram: '101111'
translationSource: corpus/yijing/yijing013.txt
corrections:
- {segment: 013-2a.2, old: 同人同人于野，, new: 同人于野，, reason: The hexagram name is the first word of the judgment and is not repeated in the received text.}
- {segment: 013-2a.3, old: 亨。利涉大川。, new: 亨。利涉大川，, reason: Conventional punctuation.}
- {segment: 013-3a.4, old: 乎乾曰同, new: 乎乾，曰同, reason: Conventional punctuation.}
- {segment: 013-3a.5, old: 同人曰，, new: 同人曰：, reason: Conventional punctuation.}
- {segment: 013-6a.6, old: 也。, new: 也？, reason: Conventional punctuation.}
- {segment: 013-10a.4, old: 敵剛也，, new: 敵剛也。, reason: Conventional punctuation.}
- {segment: 013-13a.3, old: 同人先號咷而後笑，, new: 同人，先號咷而後笑，, reason: Conventional punctuation.}
- {segment: 013-13a.4, old: 大師克，, new: 大師克, reason: Conventional punctuation.}
- {segment: 013-14a.5, old: 先, new: 先，, reason: Conventional punctuation.}
translationCorrections:
- {line: 10, old: 'this),', new: 'this,', reason: Transcription error.}
- {line: 34, old: 'said),''There', new: 'said), ''There', reason: Transcription error.}
paragraphs:
- first: 013-2a.2
  last: 013-2a.4
  opening: 同人于野亨利
  translation: '4'
- first: 013-3a.2
  last: 013-3a.13
  opening: 彖曰同人柔得
  kind: commentary
  translation: '7'
- first: 013-4a.2
  last: 013-4a.5
  opening: 象曰天與火同
  kind: commentary
  translation: '10'
- first: 013-5a.2
  last: 013-5a.4
  opening: 初九同人于門
  translation: '13'
- first: 013-6a.2
  last: 013-6a.6
  opening: 象曰出門同人
  kind: commentary
  translation: '16'
- first: 013-7a.2
  last: 013-7a.4
  opening: 六二同人于宗
  translation: '19'
- first: 013-8a.2
  last: 013-8a.5
  opening: 象曰同人于宗
  kind: commentary
  translation: '22'
- first: 013-9a.2
  last: 013-9a.5
  opening: 九三伏戎于莽
  translation: '25'
- first: 013-10a.2
  last: 013-10a.6
  opening: 象曰伏戎于莽
  kind: commentary
  translation: '28'
- first: 013-11a.2
  last: 013-11a.5
  opening: 九四乘其墉弗
  translation: '31'
- first: 013-12a.2
  last: 013-12a.8
  opening: 象曰乘其墉義
  kind: commentary
  translation: '34'
- first: 013-13a.2
  last: 013-13a.5
  opening: 九五同人先號
  translation: '37'
- first: 013-14a.2
  last: 013-14a.10
  opening: 象曰同人之先
  kind: commentary
  translation: '40'
- first: 013-15a.2
  last: 013-15a.4
  opening: 上九同人于郊
  translation: '43'
- first: 013-16a.2
  last: 013-16a.4
  opening: 象曰同人于郊
  kind: commentary
  translation: '46'
