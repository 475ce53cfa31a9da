section: liji-conduct
title: {zh: 曲禮上, en: 'Summary of the Rules, Part One'}
aliases:
- Qu Li
- 禮尚往來
translationSource: liji-english.txt
introduction:
  zh: 《禮記》的第一篇，匯集日常生活中各種細小的禮節。這裡節選開篇論節制的四句，以及講人與人有來有往的一段，可見禮既約束自己，也用來維繫彼此。
  en: The first chapter of the Rites gathers the small rules of daily life. These excerpts, on restraint and on reciprocity, show ritual both limiting the self and binding people together.
anthology: 學禮先要管住自己：傲氣不能讓它滋長，欲望不能任它放縱，得意不可過頭，享樂不可到頂。對待別人，則講究有來有往。我去拜訪了你，你卻不回訪，這不合禮；你送來了心意，我卻毫無回應，同樣不合禮。人情就是這樣維持的。
paragraphs:
- first: 001-1
  last: 001-1
  opening: 敖不可長
  translation: 1
  vernacular: 傲氣不可滋長，欲望不可放縱，心志不可自滿，享樂不可過度。
  readings:
  - {lemma: 敖, pinyin: ào, reason: {zh: 同「傲」, en: 'For 傲, pride'}}
  - {lemma: 從, pinyin: zòng}
  - {lemma: 樂, pinyin: lè}
  variants:
  - lemma: 從
    kind: loan
    text: 縱
    note:
      zh: 「從」通「縱」，意思是放縱。
      en: 從 stands for 縱, “to indulge”.
- first: 001-2
  last: 001-2
  opening: 禮尚往來
  translation: 2
  vernacular: 禮崇尚有來有往。我去了而對方不來，不合禮；對方來了而我不去，也不合禮。
  famousLines:
  - {lemma: 禮尚往來, english: Ritual values reciprocity.}
