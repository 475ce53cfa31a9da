section: zhouyi-shang-jing
title:
  zh: 否
aliases:
- 否卦
hexagram: '000111'
translationSource: corpus/yijing/yijing012.txt
corrections:
- {segment: 012-2a.2, old: 否否之匪人。, new: 否之匪人，, reason: The hexagram name is the first word of the judgment and is not repeated in the received text.}
- {segment: 012-2a.3, old: 不利君子貞。, new: 不利君子貞，, reason: Conventional punctuation.}
- {segment: 012-3a.5, old: 大往小來。, new: 大往小來，, reason: Conventional punctuation.}
- {segment: 012-3a.7, old: 上下不交而天下无邦也；, new: 上下不交而天下无邦也。, reason: Conventional punctuation.}
- {segment: 012-5a.4, old: 以其彙。, new: 以其彙，, reason: Conventional punctuation.}
- {segment: 012-5a.5, old: 貞吉亨。, new: 貞吉，亨。, reason: Conventional punctuation.}
- {segment: 012-7a.3, old: 苞承，, new: 包承，, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 012-7a.5, old: 大人否。, new: 大人否，, reason: Conventional punctuation.}
- {segment: 012-9a.3, old: 苞羞。, new: 包羞。, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 012-10a.3, old: 苞羞，, new: 包羞，, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 012-16a.6, old: 何可長也。, new: 何可長也？, reason: Conventional punctuation.}
translationCorrections:
- {line: 10, old: manifestation) of), new: manifestation of), reason: Transcription error.}
- {line: 22, old: 'success: - ''he', new: 'success:'' - he', reason: Transcription error.}
- {line: 40, old: The good, new: '''The good', reason: Transcription error.}
paragraphs:
- first: 012-2a.2
  last: 012-2a.4
  opening: 否之匪人不利
  translation: '4'
- first: 012-3a.2
  last: 012-3a.12
  opening: 彖曰否之匪人
  kind: commentary
  translation: '7'
- first: 012-4a.2
  last: 012-4a.6
  opening: 象曰天地不交
  kind: commentary
  translation: '10'
- first: 012-5a.2
  last: 012-5a.5
  opening: 初六拔茅茹以
  translation: '13'
- first: 012-6a.2
  last: 012-6a.4
  opening: 象曰拔茅貞吉
  kind: commentary
  translation: '16'
- first: 012-7a.2
  last: 012-7a.6
  opening: 六二包承小人
  translation: '19'
- first: 012-8a.2
  last: 012-8a.4
  opening: 象曰大人否亨
  kind: commentary
  translation: '22'
- first: 012-9a.2
  last: 012-9a.3
  opening: 六三包羞
  translation: '25'
- first: 012-10a.2
  last: 012-10a.4
  opening: 象曰包羞位不
  kind: commentary
  translation: '28'
- first: 012-11a.2
  last: 012-11a.5
  opening: 九四有命无咎
  translation: '31'
- first: 012-12a.2
  last: 012-12a.4
  opening: 象曰有命无咎
  kind: commentary
  translation: '34'
- first: 012-13a.2
  last: 012-13a.6
  opening: 九五休否大人
  translation: '37'
- first: 012-14a.2
  last: 012-14a.6
  opening: 象曰大人之吉
  kind: commentary
  translation: '40'
- first: 012-15a.2
  last: 012-15a.4
  opening: 上九傾否先否
  translation: '43'
- first: 012-16a.2
  last: 012-16a.6
  opening: 象曰否終則傾
  kind: commentary
  translation: '46'
