section: zhouyi-shang-jing
title:
  zh: 隨
aliases:
- 隨卦
hexagram: '100110'
translationSource: corpus/yijing/yijing017.txt
corrections:
- {segment: 017-2a.2, old: 隨元亨，, new: 隨：元亨，, reason: Conventional punctuation.}
- {segment: 017-3a.8, old: 亨，, new: 亨, reason: Conventional punctuation.}
- {segment: 017-3a.9, old: 貞，无咎, new: 貞，无咎，, reason: Conventional punctuation.}
- {segment: 017-3a.10, old: 而天下隨之，, new: 而天下隨時。隨時之, reason: 'Omitted phrase, restored from sbck-zhouyi.'}
- {segment: 017-3a.11, old: 隨之時義大矣哉！, new: 義大矣哉！, reason: Intruded text; absent from sbck-zhouyi.}
- {segment: 017-6a.6, old: 也，, new: 也。, reason: Conventional punctuation.}
- {segment: 017-9a.5, old: 隨有求，, new: 隨有求, reason: Conventional punctuation.}
- {segment: 017-9a.6, old: 得。利居貞。, new: 得，利居貞。, reason: Conventional punctuation.}
- {segment: 017-11a.5, old: 有孚在道，, new: 有孚在道, reason: Conventional punctuation.}
- {segment: 017-12a.6, old: 也，, new: 也。, reason: Conventional punctuation.}
- {segment: 017-15a.3, old: 拘係之乃從，, new: 拘係之，乃從, reason: Conventional punctuation.}
- {segment: 017-15a.4, old: 維之，, new: 維之。, reason: Conventional punctuation.}
translationCorrections:
- {line: 13, old: will he good, new: will be good, reason: Transcription error.}
- {line: 25, old: go. the, new: go the, reason: Transcription error.}
paragraphs:
- first: 017-2a.2
  last: 017-2a.4
  opening: 隨元亨利貞无
  translation: '4'
- first: 017-3a.2
  last: 017-3a.11
  opening: 彖曰隨剛來而
  kind: commentary
  translation: '7'
- first: 017-4a.2
  last: 017-4a.5
  opening: 象曰澤中有雷
  kind: commentary
  translation: '10'
- first: 017-5a.2
  last: 017-5a.5
  opening: 初九官有渝貞
  translation: '13'
- first: 017-6a.2
  last: 017-6a.8
  opening: 象曰官有渝從
  kind: commentary
  translation: '16'
- first: 017-7a.2
  last: 017-7a.4
  opening: 六二係小子失
  translation: '19'
- first: 017-8a.2
  last: 017-8a.4
  opening: 象曰係小子弗
  kind: commentary
  translation: '22'
- first: 017-9a.2
  last: 017-9a.6
  opening: 六三係丈夫失
  translation: '25'
- first: 017-10a.2
  last: 017-10a.4
  opening: 象曰係丈夫志
  kind: commentary
  translation: '28'
- first: 017-11a.2
  last: 017-11a.7
  opening: 九四隨有獲貞
  translation: '31'
- first: 017-12a.2
  last: 017-12a.9
  opening: 象曰隨有獲其
  kind: commentary
  translation: '34'
- first: 017-13a.2
  last: 017-13a.4
  opening: 九五孚于嘉吉
  translation: '37'
- first: 017-14a.2
  last: 017-14a.4
  opening: 象曰孚于嘉吉
  kind: commentary
  translation: '40'
- first: 017-15a.2
  last: 017-15a.5
  opening: 上六拘係之乃
  translation: '43'
- first: 017-16a.2
  last: 017-16a.4
  opening: 象曰拘係之上
  kind: commentary
  translation: '46'
