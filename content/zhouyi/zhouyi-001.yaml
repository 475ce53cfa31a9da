section: zhouyi-shang-jing
title:
  zh: 乾
aliases:
- 乾卦
hexagram: '111111'
translationSource: corpus/yijing/yijing001.txt
corrections:
- {segment: 001-2a.2, old: 乾元亨，, new: 乾：元亨, reason: Conventional punctuation.}
- {segment: 001-3a.2, old: 初九，, new: 初九：, reason: Conventional punctuation.}
- {segment: 001-5a.4, old: 夕惕若厲。, new: 夕惕若，厲，, reason: Conventional punctuation.}
- {segment: 001-8a.3, old: 亢龍，, new: 亢龍, reason: Conventional punctuation.}
- {segment: 001-12a.4, old: 者，善之長也，, new: 者，善之長也；, reason: Conventional punctuation.}
- {segment: 001-12a.6, old: 者，嘉之會也，, new: 者，嘉之會也；, reason: Conventional punctuation.}
- {segment: 001-12a.8, old: 義之和也，, new: 義之和也；, reason: Conventional punctuation.}
- {segment: 001-12a.16, old: 故曰, new: 故曰：, reason: Conventional punctuation.}
- {segment: 001-12a.17, old: 乾，, new: 「乾，, reason: Conventional punctuation.}
- {segment: 001-12a.18, old: 元，亨，, new: 元亨, reason: Conventional punctuation.}
- {segment: 001-12a.19, old: 利，貞。, new: 利貞。」, reason: Conventional punctuation.}
- {segment: 001-13a.2, old: 初九曰，, new: 初九曰：, reason: Conventional punctuation.}
- {segment: 001-13a.3, old: 潛龍勿用，, new: 「潛龍勿用」，, reason: Conventional punctuation.}
- {segment: 001-13a.6, old: 龍，, new: 「龍, reason: Conventional punctuation.}
- {segment: 001-13a.15, old: 潛龍也。, new: 潛龍也。」, reason: Conventional punctuation.}
- {segment: 001-14a.2, old: 九二曰，, new: 九二曰：, reason: Conventional punctuation.}
- {segment: 001-14a.3, old: 見龍在田，, new: 「見龍在田，, reason: Conventional punctuation.}
- {segment: 001-14a.4, old: 利見大人，, new: 利見大人」，, reason: Conventional punctuation.}
- {segment: 001-14a.7, old: 龍德而正中者也。, new: 「龍德而正中者也。, reason: Conventional punctuation.}
- {segment: 001-14a.13, old: 《易》曰，, new: 《易》曰：, reason: Conventional punctuation.}
- {segment: 001-14a.16, old: 君德也。, new: 君德也。」, reason: Conventional punctuation.}
- {segment: 001-15a.2, old: 九三曰，, new: 九三曰：, reason: Conventional punctuation.}
- {segment: 001-15a.3, old: 君子終日乾乾，, new: 「君子終日乾乾，, reason: Conventional punctuation.}
- {segment: 001-15a.5, old: 厲，无咎。, new: 厲，无咎」，, reason: Conventional punctuation.}
- {segment: 001-15a.8, old: 君子進德脩業，, new: 「君子進德脩業。, reason: Conventional punctuation.}
- {segment: 001-15a.10, old: 所以進德也，, new: 所以進德也；, reason: Conventional punctuation.}
- {segment: 001-15a.14, old: 可與幾也，, new: 可與幾也；, reason: Conventional punctuation.}
- {segment: 001-15a.18, old: 在下位而不憂，, new: 在下位而不憂。, reason: Conventional punctuation.}
- {segment: 001-15a.20, old: 雖危无咎矣。, new: 雖危无咎矣。」, reason: Conventional punctuation.}
- {segment: 001-16a.2, old: 九四曰，, new: 九四曰：, reason: Conventional punctuation.}
- {segment: 001-16a.3, old: 或躍在淵，, new: 「或躍在淵，, reason: Conventional punctuation.}
- {segment: 001-16a.4, old: 无咎。, new: 无咎」，, reason: Conventional punctuation.}
- {segment: 001-16a.7, old: 上下无常，, new: 「上下无常，, reason: Conventional punctuation.}
- {segment: 001-16a.13, old: 故无咎。, new: 故无咎。」, reason: Conventional punctuation.}
- {segment: 001-17a.2, old: 九五曰，, new: 九五曰：, reason: Conventional punctuation.}
- {segment: 001-17a.3, old: 飛龍在天，, new: 「飛龍在天，, reason: Conventional punctuation.}
- {segment: 001-17a.4, old: 利見大人。, new: 利見大人」，, reason: Conventional punctuation.}
- {segment: 001-17a.7, old: 同聲相應，, new: 「同聲相應，, reason: Conventional punctuation.}
- {segment: 001-17a.16, old: 則各從其類也。, new: 則各從其類也。」, reason: Conventional punctuation.}
- {segment: 001-18a.2, old: 上九曰，, new: 上九曰：, reason: Conventional punctuation.}
- {segment: 001-18a.3, old: 亢龍有悔，, new: 「亢龍有悔」，, reason: Conventional punctuation.}
- {segment: 001-18a.6, old: 貴而无位，, new: 「貴而无位，, reason: Conventional punctuation.}
- {segment: 001-18a.9, old: 是以動而有悔也。, new: 是以動而有悔也。」, reason: Conventional punctuation.}
- {segment: 001-19a.2, old: 潛龍勿用，, new: 「潛龍勿用」，, reason: Conventional punctuation.}
- {segment: 001-19a.3, old: 下也，, new: 下也。, reason: Conventional punctuation.}
- {segment: 001-19a.4, old: 見龍在田，, new: 「見龍在田」，, reason: Conventional punctuation.}
- {segment: 001-19a.5, old: 時舍也，, new: 時舍也。, reason: Conventional punctuation.}
- {segment: 001-19a.6, old: 終日乾乾，, new: 「終日乾乾」，, reason: Conventional punctuation.}
- {segment: 001-19a.7, old: 行事也，, new: 行事也。, reason: Conventional punctuation.}
- {segment: 001-19a.8, old: 或躍在淵，, new: 「或躍在淵」，, reason: Conventional punctuation.}
- {segment: 001-19a.9, old: 自試也，, new: 自試也。, reason: Conventional punctuation.}
- {segment: 001-19a.10, old: 飛龍在天，, new: 「飛龍在天」，, reason: Conventional punctuation.}
- {segment: 001-19a.11, old: 上治也，, new: 上治也。, reason: Conventional punctuation.}
- {segment: 001-19a.12, old: 亢龍有悔，, new: 「亢龍有悔」，, reason: Conventional punctuation.}
- {segment: 001-19a.14, old: 乾元, new: 「乾元, reason: Conventional punctuation.}
- {segment: 001-19a.15, old: 用九，, new: 用九」，, reason: Conventional punctuation.}
- {segment: 001-20a.2, old: 潛龍勿用，, new: 「潛龍勿用」，, reason: Conventional punctuation.}
- {segment: 001-20a.4, old: 見龍在田，, new: 「見龍在田」，, reason: Conventional punctuation.}
- {segment: 001-20a.6, old: 終日乾乾，, new: 「終日乾乾」，, reason: Conventional punctuation.}
- {segment: 001-20a.8, old: 或躍在淵，, new: 「或躍在淵」，, reason: Conventional punctuation.}
- {segment: 001-20a.10, old: 飛龍在天，, new: 「飛龍在天」，, reason: Conventional punctuation.}
- {segment: 001-20a.12, old: 亢龍有悔，, new: 「亢龍有悔」，, reason: Conventional punctuation.}
- {segment: 001-20a.14, old: 乾元, new: 「乾元, reason: Conventional punctuation.}
- {segment: 001-20a.15, old: 用九，, new: 用九」，, reason: Conventional punctuation.}
- {segment: 001-21a.4, old: 亨, new: '', reason: Intruded 亨; absent from sbck-zhouyi.}
- {segment: 001-22a.7, old: 時乘六龍，, new: 「時乘六龍」，, reason: Conventional punctuation.}
- {segment: 001-22a.10, old: 也，, new: 也。, reason: Conventional punctuation.}
- {segment: 001-22a.11, old: 雲行雨施，, new: 「雲行雨施」，, reason: Conventional punctuation.}
- {segment: 001-23a.7, old: 弗用, new: 弗用也。, reason: Moves the segment boundary to the end of the paragraph.}
- {segment: 001-23a.8, old: 也。君子學以聚之，, new: 君子學以聚之，, reason: Moves the segment boundary to the end of the paragraph.}
- {segment: 001-23a.12, old: 《易》曰，, new: 《易》曰：, reason: Conventional punctuation.}
- {segment: 001-23a.13, old: 見龍在田，, new: 「見龍在田，, reason: Conventional punctuation.}
- {segment: 001-23a.14, old: 利見大人，, new: 利見大人」，, reason: Conventional punctuation.}
- {segment: 001-23a.16, old: 九三重剛而不中，, new: 九三，重剛而不中，, reason: Conventional punctuation.}
- {segment: 001-23a.24, old: 无咎, new: 无咎矣。, reason: Moves the segment boundary to the end of the paragraph.}
- {segment: 001-23a.25, old: 矣。九四重剛而不中，, new: 九四，重剛而不中，, reason: Moves the segment boundary to the end of the paragraph.}
- {segment: 001-23a.42, old: 與鬼神合其吉凶，, new: 與鬼神合其吉凶。, reason: Conventional punctuation.}
translationCorrections:
- {line: 20, old: great man, new: great man., reason: Transcription error.}
- {line: 30, old: correct and firm. (The sage), new: correct and firm.' (The sage), reason: Transcription error.}
- {line: 62, old: 'said: There', new: 'said: ''There', reason: Transcription error.}
- {line: 65, old: great man." refers, new: 'great man," refers', reason: Transcription error.}
- {line: 68, old: 'NINE,'' The', new: 'NINE, ''The', reason: Transcription error.}
- {line: 74, old: 'tiger:(so)', new: 'tiger: - (so)', reason: Transcription error.}
- {line: 94, old: sky this, new: 'sky:''--this', reason: Transcription error.}
- {line: 110, old: is a twofold, new: is (a twofold, reason: Transcription error.}
- {line: 110, old: and. though, new: 'and, though', reason: Transcription error.}
- {line: 113, old: what. should, new: what should, reason: Transcription error.}
- {line: 116, old: sea-sons, new: seasons, reason: Transcription error.}
- {line: 119, old: perish to get, new: perish; to get, reason: Transcription error.}
paragraphs:
- first: 001-2a.2
  last: 001-2a.3
  opening: 乾元亨利貞
  translation: '3'
- first: 001-3a.2
  last: 001-3a.3
  opening: 初九潛龍勿用
  translation: '6'
- first: 001-4a.2
  last: 001-4a.4
  opening: 九二見龍在田
  translation: '9'
- first: 001-5a.2
  last: 001-5a.5
  opening: 九三君子終日
  translation: '14'
- first: 001-6a.2
  last: 001-6a.4
  opening: 九四或躍在淵
  translation: '17'
- first: 001-7a.2
  last: 001-7a.4
  opening: 九五飛龍在天
  translation: '20'
- first: 001-8a.2
  last: 001-8a.4
  opening: 上九亢龍有悔
  translation: '23'
- first: 001-9a.2
  last: 001-9a.4
  opening: 用九見群龍无
  translation: '26'
- first: 001-10a.2
  last: 001-10a.18
  opening: 彖曰大哉乾元
  kind: commentary
  translation: '30'
- first: 001-11a.2
  last: 001-11a.4
  opening: 象曰天行健君
  kind: commentary
  translation: '34'
- first: 001-11a.5
  last: 001-11a.6
  opening: 潛龍勿用陽在
  kind: commentary
  translation: '37'
- first: 001-11a.7
  last: 001-11a.8
  opening: 見龍在田德施
  kind: commentary
  translation: '40'
- first: 001-11a.9
  last: 001-11a.10
  opening: 終日乾乾反復
  kind: commentary
  translation: '43'
- first: 001-11a.11
  last: 001-11a.14
  opening: 或躍在淵進无
  kind: commentary
  translation: '46'
- first: 001-11a.15
  last: 001-11a.17
  opening: 飛龍在天大人
  kind: commentary
  translation: '49'
- first: 001-11a.18
  last: 001-11a.19
  opening: 亢龍有悔盈不
  kind: commentary
  translation: '52'
- first: 001-11a.20
  last: 001-11a.21
  opening: 用九天德不可
  kind: commentary
  translation: '55'
- first: 001-12a.2
  last: 001-12a.19
  opening: 文言曰元者善
  kind: commentary
  translation: '59'
- first: 001-13a.2
  last: 001-13a.15
  opening: 初九曰潛龍勿
  kind: commentary
  translation: '62'
- first: 001-14a.2
  last: 001-14a.16
  opening: 九二曰見龍在
  kind: commentary
  translation: '65'
- first: 001-15a.2
  last: 001-15a.20
  opening: 九三曰君子終
  kind: commentary
  translation: '68'
- first: 001-16a.2
  last: 001-16a.13
  opening: 九四曰或躍在
  kind: commentary
  translation: '71'
- first: 001-17a.2
  last: 001-17a.16
  opening: 九五曰飛龍在
  kind: commentary
  translation: '74'
- first: 001-18a.2
  last: 001-18a.9
  opening: 上九曰亢龍有
  kind: commentary
  translation: '77'
- first: 001-19a.2
  last: 001-19a.16
  opening: 潛龍勿用下也
  kind: commentary
  translation: 80-86
- first: 001-20a.2
  last: 001-20a.16
  opening: 潛龍勿用陽氣
  kind: commentary
  translation: 90-96
- first: 001-21a.2
  last: 001-21a.10
  opening: 乾元者始而亨
  kind: commentary
  translation: {lines: '99-100,104', endsBefore: How great is (what is emblemed}
- first: 001-22a.2
  last: 001-22a.12
  opening: 大哉乾乎剛健
  kind: commentary
  translation: {lines: '104', startsAt: How great is (what is emblemed, endsBefore: In the superior man his conduct}
- first: 001-22a.13
  last: 001-23a.7
  opening: 君子以成德為
  kind: commentary
  translation: {lines: '104', startsAt: In the superior man his conduct}
- first: 001-23a.8
  last: 001-23a.15
  opening: 君子學以聚之
  kind: commentary
  translation: {supplied: 'The superior man studies to gather knowledge, asks questions to make it clear, holds it with a generous mind, and puts it into practice with benevolence. The Yi says, ''The dragon appears in the field; it will be advantageous to see the great man.'' This is the virtue of a ruler.'}
- first: 001-23a.16
  last: 001-23a.24
  opening: 九三重剛而不
  kind: commentary
  translation: '110'
- first: 001-23a.25
  last: 001-23a.36
  opening: 九四重剛而不
  kind: commentary
  translation: '113'
- first: 001-23a.37
  last: 001-23a.47
  opening: 夫大人者與天
  kind: commentary
  translation: '116'
- first: 001-23a.48
  last: 001-23a.55
  opening: 亢之為言也知
  kind: commentary
  translation: '119'
