section: liji-mourning
title: {zh: 間傳}
translationSource: corpus/liji/liji037.txt
translationCorrections:
- {line: 13, old: not drink. prepared, new: not drink prepared, reason: Transcription error.}
paragraphs:
- first: 038-1a.3
  last: 038-1a.11
  opening: 斬衰何以
  translation: '4'
- first: 038-1a.12
  last: 038-1a.20
  opening: 斬衰之哭
  translation: '7'
- first: 038-1a.21
  last: 038-1a.29
  opening: 斬衰唯而
  translation: '10'
- first: 038-1a.30
  last: 038-1a.51
  opening: 斬衰三日
  translation: '13'
- first: 038-1a.52
  last: 038-1a.63
  opening: 父母之喪
  translation: '16'
- first: 038-1a.64
  last: 038-1a.75
  opening: 父母之喪
  translation: '19'
- first: 038-1a.76
  last: 038-1a.86
  opening: 父母之喪
  translation: '22'
- first: 038-1a.87
  last: 038-1a.93
  opening: 斬衰三升
  translation: '25'
- first: 038-1a.94
  last: 038-1a.116
  opening: 斬衰三升
  translation: '28'
- first: 038-1a.117
  last: 038-3a.12
  opening: 易服者何
  translation: '31'
