section: shijing-wey-feng
title: {zh: 氓, en: A Man of the People}
aliases:
- Meng
- 二三其德
translationSource: shijing-english.txt
introduction:
  zh: 一位被遺棄的女子自述從戀愛、成婚到決裂的經過。《毛詩序》的傳統說法認為它諷刺當時的風氣。這裡節選第四章，桑葉由綠轉黃，正是她處境改變的寫照。
  en: An abandoned wife tells of her courtship, marriage and parting. The traditional Mao preface reads it as criticism of the times. In this fourth stanza the yellowing mulberry mirrors her lot.
anthology: 桑葉黃了，一片片落下來。女子想起自己嫁過去以後，過了多少年窮日子。如今她坐車渡過浩蕩的淇水回娘家，水花打濕了車上的帷幔。她自問沒有做錯什麼，是那個男人前後不一，心意變了又變，沒有個準。
paragraphs:
- first: 058-1
  last: 058-5
  opening: 桑之落矣
  lines:
  - {last: 058-1, translation: 34-35}
  - {last: 058-2, translation: 36-37}
  - {last: 058-3, translation: 38-39}
  - {last: 058-4, translation: 40-41}
  - {last: 058-5, translation: 42-43}
  vernacular: 桑樹落葉了，葉子枯黃飄零。自從我嫁到你家，多年過著窮日子。淇水浩浩蕩蕩，浸濕了車上的帷幔。女子沒有差錯，男子的行為卻前後不一。男子沒有準則，三心二意。
  readings:
  - {lemma: 漸, pinyin: jiān, reason: {zh: 浸濕, en: To wet}}
  variants:
  - lemma: 罔
    kind: loan
    text: 無
    note:
      zh: 「罔」與「無」相通，「罔極」是沒有準則。
      en: '罔 stands for 無: 罔極 is “without a standard”.'
