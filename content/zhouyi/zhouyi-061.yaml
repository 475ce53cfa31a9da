section: zhouyi-xia-jing
title:
  zh: 中孚
aliases:
- 中孚卦
hexagram: '110011'
translationSource: corpus/yijing/yijing061.txt
corrections:
- {segment: 061-2a.2, old: 中孚豚魚，, new: 中孚：豚魚, reason: Conventional punctuation.}
- {segment: 061-2a.3, old: 吉。利涉大川，, new: 吉，利涉大川，, reason: Conventional punctuation.}
- {segment: 061-3a.6, old: 孚，乃化邦也。, new: 孚乃化邦也。, reason: Conventional punctuation.}
- {segment: 061-3a.8, old: 信及豚魚也，, new: 信及豚魚也。, reason: Conventional punctuation.}
- {segment: 061-3a.10, old: 乘木舟虛也，, new: 乘木舟虛也。, reason: Conventional punctuation.}
- {segment: 061-6a.3, old: 初九，, new: 初九, reason: Conventional punctuation.}
- {segment: 061-16a.4, old: 何可長也。, new: 何可長也？, reason: Conventional punctuation.}
translationCorrections:
- {line: 13, old: I. The, new: The, reason: Transcription error.}
- {line: 28, old: is the appropriate, new: is not the appropriate, reason: The negative of 位不當 is missing.}
paragraphs:
- first: 061-2a.2
  last: 061-2a.4
  opening: 中孚豚魚吉利
  translation: '4'
- first: 061-3a.2
  last: 061-3a.13
  opening: 彖曰中孚柔在
  kind: commentary
  translation: '7'
- first: 061-4a.2
  last: 061-4a.5
  opening: 象曰澤上有風
  kind: commentary
  translation: '10'
- first: 061-5a.2
  last: 061-5a.4
  opening: 初九虞吉有它
  translation: '13'
- first: 061-6a.2
  last: 061-6a.5
  opening: 象曰初九虞吉
  kind: commentary
  translation: '16'
- first: 061-7a.2
  last: 061-7a.6
  opening: 九二鳴鶴在陰
  translation: '19'
- first: 061-8a.2
  last: 061-8a.4
  opening: 象曰其子和之
  kind: commentary
  translation: '22'
- first: 061-9a.2
  last: 061-9a.5
  opening: 六三得敵或鼓
  translation: '25'
- first: 061-10a.2
  last: 061-10a.4
  opening: 象曰或鼓或罷
  kind: commentary
  translation: '28'
- first: 061-11a.2
  last: 061-11a.5
  opening: 六四月幾望馬
  translation: '31'
- first: 061-12a.2
  last: 061-12a.4
  opening: 象曰馬匹亡絕
  kind: commentary
  translation: '34'
- first: 061-13a.2
  last: 061-13a.4
  opening: 九五有孚攣如
  translation: '37'
- first: 061-14a.2
  last: 061-14a.4
  opening: 象曰有孚攣如
  kind: commentary
  translation: '40'
- first: 061-15a.2
  last: 061-15a.4
  opening: 上九翰音登于
  translation: '43'
- first: 061-16a.2
  last: 061-16a.4
  opening: 象曰翰音登于
  kind: commentary
  translation: '46'
