section: liji-discourses
title: {zh: 中庸}
translationSource: corpus/liji/liji031.txt
corrections:
- {segment: 032-7a.28, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-7a.29, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-9a.10, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-9a.15, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-14a.44, old: ）, new: '', reason: Editorial mark removed.}
- {segment: 032-14a.44, old: （, new: '', reason: Editorial mark removed.}
- {segment: 032-23a.37, old: 貣, new: 貳, reason: 'Received reading, as in siku-liji.'}
- {segment: 032-24a.14, old: 拳, new: 卷, reason: 'Received reading, as in siku-liji.'}
- {segment: 032-24a.25, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-24a.26, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-24a.28, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-24a.29, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-25a.9, old: 然, new: 而, reason: 'Received reading, as in siku-liji.'}
- {segment: 032-27a.7, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-27a.8, old: ，, new: 。, reason: Punctuation.}
- {segment: 032-27a.8, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-29a.36, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-29a.39, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.55, old: 絅, new: 絅』, reason: Punctuation.}
- {segment: 032-30a.55, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.55, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.56, old: 』, new: '', reason: Punctuation.}
- {segment: 032-30a.70, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.71, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.77, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.78, old: ，, new: 。, reason: Punctuation.}
- {segment: 032-30a.78, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.82, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.83, old: ，, new: 。, reason: Punctuation.}
- {segment: 032-30a.83, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.87, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.88, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-30a.91, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-31a.1, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-31a.6, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-31a.6, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-31a.8, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
- {segment: 032-31a.9, old: 』, new: '', reason: Punctuation.}
- {segment: 032-31a.9, old: 臭, new: 臭』, reason: Punctuation.}
- {segment: 032-31a.9, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
translationCorrections:
- {line: 65, old: large emolument. and, new: 'large emolument, and', reason: Transcription error.}
paragraphs:
- first: 032-1a.3
  last: 032-2a.1
  opening: 天命之謂
  translation: '4'
- first: 032-2a.2
  last: 032-2a.8
  opening: 仲尼曰君
  translation: '7'
- first: 032-2a.9
  last: 032-2a.11
  opening: 子曰中庸
  translation: '10'
- first: 032-2a.12
  last: 032-2a.22
  opening: 子曰道之
  translation: '13'
- first: 032-2a.23
  last: 032-3a.1
  opening: 子曰道其
  translation: '16'
- first: 032-3a.2
  last: 032-4a.1
  opening: 子曰舜其
  translation: '19'
- first: 032-4a.2
  last: 032-5a.1
  opening: 子曰人皆
  translation: '22'
- first: 032-5a.2
  last: 032-5a.7
  opening: 子曰回之
  translation: '25'
- first: 032-5a.8
  last: 032-6a.1
  opening: 子曰天下
  translation: '28'
- first: 032-6a.2
  last: 032-7a.1
  opening: 子路問強
  translation: '31'
- first: 032-7a.2
  last: 032-7a.11
  opening: 子曰素隱
  translation: '34'
- first: 032-7a.12
  last: 032-8a.1
  opening: 君子之道
  translation: '37'
- first: 032-8a.2
  last: 032-8a.38
  opening: 子曰道不
  translation: '41'
- first: 032-8a.39
  last: 032-9a.1
  opening: 君子素其
  translation: '44'
- first: 032-9a.2
  last: 032-10a.1
  opening: 子曰射有
  translation: '47'
- first: 032-10a.2
  last: 032-11a.1
  opening: 子曰鬼神
  translation: '50'
- first: 032-11a.2
  last: 032-12a.1
  opening: 子曰舜其
  translation: '53'
- first: 032-12a.2
  last: 032-13a.1
  opening: 子曰無憂
  translation: '56'
- first: 032-13a.2
  last: 032-14a.1
  opening: 子曰武王
  translation: '59'
- first: 032-14a.2
  last: 032-15a.1
  opening: 哀公問政
  translation: '62'
- first: 032-15a.2
  last: 032-17a.3
  opening: 子曰好學
  translation: '65'
- first: 032-17a.4
  last: 032-20a.1
  opening: 凡事豫則
  translation: '68'
- first: 032-20a.2
  last: 032-21a.1
  opening: 自誠明謂
  translation: '72'
- first: 032-21a.2
  last: 032-22a.1
  opening: 其次致曲
  translation: '75'
- first: 032-22a.2
  last: 032-23a.1
  opening: 至誠之道
  translation: '78'
- first: 032-23a.2
  last: 032-23a.34
  opening: 誠者自成
  translation: '81'
- first: 032-23a.35
  last: 032-25a.1
  opening: 天地之道
  translation: '84'
- first: 032-25a.2
  last: 032-28a.1
  opening: 大哉聖人
  translation: '87'
- first: 032-28a.2
  last: 032-29a.1
  opening: 子曰愚而
  translation: '90'
- first: 032-29a.2
  last: 032-30a.1
  opening: 子曰吾說
  translation: '93'
- first: 032-30a.2
  last: 032-30a.14
  opening: 仲尼祖述
  translation: '96'
- first: 032-30a.15
  last: 032-30a.43
  opening: 唯天下至
  translation: '99'
- first: 032-30a.44
  last: 032-30a.53
  opening: 唯天下至
  translation: '102'
- first: 032-30a.54
  last: 032-30a.68
  opening: 詩曰衣錦
  translation: '105'
- first: 032-30a.69
  last: 032-30a.75
  opening: 詩云潛雖
  translation: '108'
- first: 032-30a.76
  last: 032-30a.80
  opening: 詩云相在
  translation: '111'
- first: 032-30a.81
  last: 032-30a.85
  opening: 詩曰奏假
  translation: '114'
- first: 032-30a.86
  last: 032-30a.89
  opening: 詩曰不顯
  translation: '117'
- first: 032-30a.90
  last: 032-31a.10
  opening: 詩曰予懷
  translation: '120'
