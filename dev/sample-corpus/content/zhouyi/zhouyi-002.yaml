section: zhouyi-shang-jing
title: {zh: 坤, en: 'Kun: The Receptive'}
aliases:
- 坤卦
- 厚德載物
hexagram: '000000'
translationSource: zhouyi-english.txt
introduction:
  zh: 《周易》第二卦，六爻都是陰爻，象徵地與柔順，和乾卦相對。這裡節選《象傳》和初六爻辭：前者從大地承載萬物講到德行，後者從薄霜講到事情的積漸。兩卦宜對照著讀。
  en: The second hexagram, six broken lines, stands for earth and yielding, the counterpart of Qian. The Image draws a virtue from the earth’s carrying of all things; the first line shows how great changes begin small.
anthology: 坤卦說的是大地。大地從不爭先，卻把山河草木全都承載起來，君子看了，便學著用寬厚的德行容納別人。卦裡還有一個細心的觀察：腳下剛踩到薄薄的霜，就該想到堅硬的冰快要來了，因為大的變化都是一點點積成的。
paragraphs:
- first: 002-1
  last: 002-1
  opening: 象曰地勢
  kind: commentary
  translation: 9
  vernacular: 《象傳》說：大地的形勢厚實和順，君子因此用深厚的德行承載萬物。
  readings:
  - {lemma: 載, pinyin: zài}
  variants:
  - lemma: 坤
    kind: graphic
    text: 巛
    note:
      zh: 「坤」的古體寫作「巛」。
      en: An old form of the name is written 巛.
  famousLines:
  - {lemma: 地勢坤，君子以厚德載物, english: The earth is receptive; the gentleman carries all things with ample virtue.}
- first: 002-2
  last: 002-2
  opening: 初六履霜
  translation: 10
  vernacular: 初六：踩到了霜，堅冰就要到來。
