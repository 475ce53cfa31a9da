section: shijing-zhou-nan
title: {zh: 桃夭, en: The Peach Tree Is Young}
aliases:
- Tao Yao
- 桃之夭夭
translationSource: shijing-english.txt
introduction:
  zh: 祝賀女子出嫁的歌。詩人用盛開的桃花比喻新娘，祝願她使夫家和順美滿。《毛詩序》的傳統說法把它歸功於后妃的教化。這裡節選前兩章，留意重章中只換幾個字的寫法。
  en: A wedding song that likens the bride to a peach tree in flower. The traditional Mao preface credits such timely marriages to a queen’s influence. In these two stanzas, notice how few words change.
anthology: 春天到了，年輕的桃樹開滿了花，紅得像要燒起來。就在這樣的日子裡，有位姑娘要出嫁了。送親的人望著桃樹唱歌：今天花開得這樣好，將來果子一定結得又大又多；這姑娘到了夫家，一定會讓全家和和睦睦。
paragraphs:
- first: 006-1
  last: 006-2
  opening: 桃之夭夭
  lines:
  - {last: 006-1, translation: 21-22}
  - {last: 006-2, translation: 23-24}
  vernacular: 桃樹年輕又茂盛，花開得鮮豔明亮。這位姑娘要出嫁，會使家庭和順。
  readings:
  - {lemma: 華, pinyin: huā, reason: {zh: 同「花」, en: 'For 花, blossom'}}
  variants:
  - lemma: 華
    kind: graphic
    text: 花
    note:
      zh: 「華」是「花」的古字。
      en: 華 is the ancient form of 花, “blossom”.
  famousLines:
  - {lemma: 桃之夭夭，灼灼其華, english: The peach tree is young and fresh; its blossoms blaze.}
- first: 006-3
  last: 006-4
  opening: 桃之夭夭
  lines:
  - {last: 006-3, translation: 25-26}
  - {last: 006-4, translation: 27-28}
  vernacular: 桃樹年輕又茂盛，果實結得又大又多。這位姑娘要出嫁，會使家人和睦。
