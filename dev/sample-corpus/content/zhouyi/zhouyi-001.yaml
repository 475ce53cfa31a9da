section: zhouyi-shang-jing
title: {zh: 乾, en: 'Qian: The Creative'}
aliases:
- 乾卦
- 自強不息
hexagram: '111111'
translationSource: zhouyi-english.txt
introduction:
  zh: 《周易》第一卦，六爻都是陽爻，象徵天與剛健。爻辭以龍為喻，從潛藏寫到高飛，再到過高而有悔。這裡節選卦辭、爻辭和《象傳》的第一句。六個爻位由下往上讀，正是事物發展的次序。
  en: The first hexagram, six unbroken lines, stands for heaven and strength. Its line statements follow a dragon from hiding to flight to overreach. This excerpt ends with the first sentence of the Image commentary.
anthology: 乾卦講一條龍的經歷。起初它潛在水底，不急著有所作為；後來出現在田野，又在深淵邊試著躍起，終於飛上天空。可是飛得過高，就有了悔恨。《象傳》從天的運轉不停得出一個道理：君子應當自己奮發，永不停息。
paragraphs:
- first: 001-1
  last: 001-1
  opening: 乾元亨利
  translation: 1
  vernacular: 乾卦象徵創始、通達、適宜、正固。
- first: 001-2
  last: 001-2
  opening: 初九潛龍
  translation: 2
  vernacular: 初九：龍潛伏著，暫時不要施展。
- first: 001-3
  last: 001-3
  opening: 九二見龍
  translation: 3
  vernacular: 九二：龍出現在田野，適宜會見大人。
  variants:
  - lemma: 見
    context: 見龍
    kind: loan
    text: 現
    note:
      zh: 「見」通「現」，意思是出現。
      en: 見 stands for 現, “to appear”.
- first: 001-4
  last: 001-4
  opening: 九三君子
  translation: 4
  vernacular: 九三：君子整天勤勉不懈，夜裡也保持警惕，雖處險境而沒有過失。
- first: 001-5
  last: 001-5
  opening: 九四或躍
  translation: 5
  vernacular: 九四：有時躍起，有時留在深淵，沒有過失。
- first: 001-6
  last: 001-6
  opening: 九五飛龍
  translation: 6
  vernacular: 九五：龍飛在天上，適宜會見大人。
- first: 001-7
  last: 001-7
  opening: 上九亢龍
  translation: 7
  vernacular: 上九：龍飛得過高，會有悔恨。
- first: 001-8
  last: 001-8
  opening: 象曰天行
  kind: commentary
  translation: 8
  vernacular: 《象傳》說：天的運行剛健有力，君子因此自己奮發，永不停息。
  famousLines:
  - {lemma: 天行健，君子以自強不息, english: Heaven moves with strength; the gentleman strengthens himself without ceasing.}
