section: zhouyi-shang-jing
title:
  zh: 大過
aliases:
- 大過卦
hexagram: '011110'
translationSource: corpus/yijing/yijing028.txt
corrections:
- {segment: 028-2a.2, old: 大過棟橈，, new: 大過：棟橈，, reason: Conventional punctuation.}
- {segment: 028-3a.8, old: 巽而說，, new: 巽而說, reason: Conventional punctuation.}
- {segment: 028-3a.9, old: 行。, new: 行，, reason: Conventional punctuation.}
- {segment: 028-3a.10, old: 利有攸往, new: 利有攸往，, reason: Conventional punctuation.}
- {segment: 028-14a.4, old: 何可久也，, new: 何可久也？, reason: Conventional punctuation.}
- {segment: 028-15a.4, old: 凶。无咎。, new: 凶，无咎。, reason: Conventional punctuation.}
translationCorrections:
- {line: 7, old: success. ' Great, new: success.' Great, reason: Transcription error.}
- {line: 13, old: 'm?o', new: mao, reason: Unencoded letter; the name is given in pinyin.}
- {line: 16, old: 'm?o', new: mao, reason: Unencoded letter; the name is given in pinyin.}
paragraphs:
- first: 028-2a.2
  last: 028-2a.4
  opening: 大過棟橈利有
  translation: '4'
- first: 028-3a.2
  last: 028-3a.13
  opening: 彖曰大過大者
  kind: commentary
  translation: '7'
- first: 028-4a.2
  last: 028-4a.6
  opening: 象曰澤滅木大
  kind: commentary
  translation: '10'
- first: 028-5a.2
  last: 028-5a.4
  opening: 初六藉用白茅
  translation: '13'
- first: 028-6a.2
  last: 028-6a.4
  opening: 象曰藉用白茅
  kind: commentary
  translation: '16'
- first: 028-7a.2
  last: 028-7a.5
  opening: 九二枯楊生稊
  translation: '19'
- first: 028-8a.2
  last: 028-8a.4
  opening: 象曰老夫女妻
  kind: commentary
  translation: '22'
- first: 028-9a.2
  last: 028-9a.4
  opening: 九三棟橈凶
  translation: '25'
- first: 028-10a.2
  last: 028-10a.6
  opening: 象曰棟橈之凶
  kind: commentary
  translation: '28'
- first: 028-11a.2
  last: 028-11a.5
  opening: 九四棟隆吉有
  translation: '31'
- first: 028-12a.2
  last: 028-12a.6
  opening: 象曰棟隆之吉
  kind: commentary
  translation: '34'
- first: 028-13a.2
  last: 028-13a.5
  opening: 九五枯楊生華
  translation: '37'
- first: 028-14a.2
  last: 028-14a.6
  opening: 象曰枯楊生華
  kind: commentary
  translation: '40'
- first: 028-15a.2
  last: 028-15a.4
  opening: 上六過涉滅頂
  translation: '43'
- first: 028-16a.2
  last: 028-16a.6
  opening: 象曰過涉之凶
  kind: commentary
  translation: '46'
