section: zhouyi-shang-jing
title: {zh: 噬嗑, en: 'Shi He: Biting Through'}
aliases:
- 噬嗑卦
hexagram: '100101'
translationSource: zhouyi-english.txt
introduction:
  zh: 《周易》第二十一卦，卦形像口中含著東西，要咬斷才能合攏，古人用來比喻斷案用刑。這裡節選卦辭和六五爻辭，其中「乾肉」的「乾」是乾燥的意思。它和卦名的乾讀音不同。
  en: The twenty-first hexagram looks like a mouth with something between the teeth, an image of judging lawsuits. In the fifth line, the character that names the first hexagram has its other sense, “dried”.
anthology: 嘴裡卡著東西，上下就合不攏，非得用力咬斷不可。古人覺得審理案件也是這樣：把梗在中間的是非弄清楚，事情才能通順。案子有時硬得像風乾的肉，咬下去還會碰到銅箭頭，所以斷案的人必須守正，時時懷著戒懼。
paragraphs:
- first: 021-1
  last: 021-1
  opening: 噬嗑亨利
  translation: 11
  vernacular: 噬嗑卦象徵通達。適宜審理案件。
- first: 021-2
  last: 021-2
  opening: 六五噬乾
  translation: 12
  vernacular: 六五：咬乾肉，得到黃銅。守正而知危，沒有過失。
  variants:
  - lemma: 无
    kind: graphic
    text: 無
    note:
      zh: 《周易》把「無」都寫作古體的「无」。
      en: The Zhouyi always writes 無 in the old form 无.
