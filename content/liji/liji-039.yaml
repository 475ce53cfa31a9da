section: liji-mourning
title: {zh: 三年問}
translationSource: corpus/liji/liji038.txt
retained:
- {segment: 039-1a.8, text: 而不可損益也, reason: Edition difference; the sense is the same with 弗.}
- {segment: 039-2a.1, text: 復生有節也哉, reason: Edition difference; the text is complete as it stands.}
paragraphs:
- first: 039-1a.3
  last: 039-1a.10
  opening: 三年之喪
  translation: '4'
- first: 039-1a.11
  last: 039-2a.1
  opening: 創鉅者其
  translation: '7'
- first: 039-2a.2
  last: 039-3a.1
  opening: 凡生天地
  translation: '10'
- first: 039-3a.2
  last: 039-6a.1
  opening: 將由夫患
  translation: '13'
- first: 039-6a.2
  last: 039-8a.4
  opening: 然則何以
  translation: '16'
- first: 039-8a.5
  last: 039-8a.22
  opening: 故三年以
  translation: '19'
