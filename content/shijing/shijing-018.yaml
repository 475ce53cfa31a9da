section: shijing-shao-nan
title: {zh: 羔羊, en: The Lambskin Coat}
aliases: [羔羊素絲, 退食自公, Gao Yang]
translationSource: corpus/shijing/shijing019.txt
introduction:
  zh: 一位大夫穿著白絲縫飾的羔裘，從公門從容退下。《毛詩序》的傳統說法認為讚美在位者節儉正直，近人也有讀出諷刺意味的。詩中只有衣著與步態，同樣幾個字顛倒來去，恰好寫出他悠然自得的樣子。
  en: An official in a silk-stitched lambskin coat strolls from court to his meal. The Mao preface traditionally praises his thrift and uprightness, though some modern readers suspect irony. The same few phrases change places from stanza to stanza, as leisurely as his walk.
anthology: 公事辦完，一位大夫走出衙門，要回家吃飯去。他身上是一件羔羊皮袍，接縫處用白絲線細細地綴著，乾淨而不張揚。他不慌不忙，一步一搖，看上去心裡沒有半點牽掛。路旁的人望著那個背影，把他的衣裳和步子編成了一支歌。
corrections:
  - {segment: 002-39a.3, old: 紽？, new: 紽。, reason: Verse punctuation.}
  - {segment: 002-40a.3, old: 緎？, new: 緎。, reason: Verse punctuation.}
  - {segment: 002-41a.3, old: 總？, new: 總。, reason: Verse punctuation.}
translationCorrections:
  - {line: 9, old: possesed, new: possessed, reason: Misspelling.}
  - {line: 8, old: take their their meal;, new: take their meal;, reason: Transcription error.}
  - {line: 16, old: take their their meal., new: take their meal., reason: Transcription error.}
  - {line: 23, old: their their meal from, new: their meal from, reason: Transcription error.}
paragraphs:
  - first: 002-39a.2
    last: 002-40a.1
    opening: 羔羊之皮
    lines:
      - {last: 002-39a.3, translation: 6-7}
      - {last: 002-40a.1, translation: 8-9}
    vernacular: 羔羊皮做的袍子，用白絲線縫出五道花紋。他從公門退下去吃飯，多麼從容，多麼自得。
    variants:
      - lemma: 委蛇
        context: 委蛇委
        kind: loan
        text: 逶迤
        note:
          zh: 「委蛇」讀wēi yí，即「逶迤」，形容行步從容，與蛇無關。
          en: 委蛇, read wēi yí, is the word later written 逶迤. It describes an easy gait and has nothing to do with snakes.
  - first: 002-40a.2
    last: 002-40a.5
    opening: 羔羊之革
    lines:
      - {last: 002-40a.3, translation: 13-14}
      - {last: 002-40a.5, translation: 15-16}
    vernacular: 羔羊革做的袍子，用白絲線綴成五道接縫。多麼從容，多麼自得，他從公門退下去吃飯。
  - first: 002-41a.2
    last: 002-41a.5
    opening: 羔羊之縫
    lines:
      - {last: 002-41a.3, translation: 20-21}
      - {last: 002-41a.5, translation: 22-23}
    vernacular: 羔羊皮縫成的袍子，用白絲線結成五個絲結。多麼從容，多麼自得，他退下去吃飯，走出公門。
