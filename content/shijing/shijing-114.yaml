section: shijing-tang-feng
title: {zh: 蟋蟀, en: The Cricket}
aliases: [好樂無荒, 蟋蟀在堂, Xi Shuai]
translationSource: corpus/shijing/shijing115.txt
introduction:
  zh: 《唐風》的首篇，歲暮時勸人及時行樂，隨即又告誡不可過度。《毛詩序》的傳統說法認為諷刺晉僖公儉不中禮，並說詩中憂深思遠，有唐堯的遺風。每章前四句放開，後四句收回，要的是樂與憂之間的分寸。
  en: 'The cricket has come indoors and the year is ending: enjoy yourself, but not too much. The Mao preface traditionally urges the over-frugal Duke Xi of Jin to take proper pleasure. Each stanza spends four phrases letting go and four drawing back.'
anthology: 蟋蟀躲進了堂屋，幹活的車也收起來了，一年又到了頭。有人舉起杯說：現在再不樂一樂，日子可就全溜走了。喝了一口，他又放下杯子：不過也別樂過了頭，分內的事要想著，分外的事要防著，將來的難處也要料著。會享樂又不誤正事，才算得上好樣的。
paragraphs:
  - first: 010-3a.2
    last: 010-4a.1
    opening: 蟋蟀在堂
    lines:
      - {last: 010-3a.3, translation: 7-8}
      - {last: 010-3a.5, translation: 9-10}
      - {last: 010-3a.7, translation: 11-12}
      - {last: 010-4a.1, translation: 13-14}
    vernacular: 蟋蟀進了堂屋，一年就要到頭了。現在我若不行樂，光陰就要過去。可不要過分安樂，還要想想自己擔任的職事。喜歡享樂而不荒廢正業，賢良的人時時警惕。
    readings:
      - {lemma: 除, pinyin: zhù}
      - {lemma: 大, pinyin: tài}
      - {lemma: 好, pinyin: hào}
      - {lemma: 樂, context: 樂無, pinyin: lè}
    variants:
      - lemma: 大
        kind: textual
        text: 太
        witness: sbck-shijing
        note:
          zh: 《四部叢刊》本作「太康」，可知「大」是過分，讀tài。
          en: The Sibu Congkan edition has 太, showing that 大 means “too much” and is read tài.
    famousLines:
      - {lemma: 好樂無荒良士瞿瞿, english: 'Love pleasure, but not to ruin; a good man stays watchful.'}
  - first: 010-4a.2
    last: 010-5a.1
    opening: 蟋蟀在堂
    lines:
      - {last: 010-4a.3, translation: 18-19}
      - {last: 010-4a.5, translation: 20-21}
      - {last: 010-4a.7, translation: 22-23}
      - {last: 010-5a.1, translation: 24-25}
    vernacular: 蟋蟀進了堂屋，一年就要過去了。現在我若不行樂，光陰就要遠去。可不要過分安樂，還要想想職事以外的事。喜歡享樂而不荒廢正業，賢良的人勤快敏捷。
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 好, pinyin: hào}
      - {lemma: 樂, context: 樂無, pinyin: lè}
  - first: 010-5a.2
    last: 010-6a.1
    opening: 蟋蟀在堂
    lines:
      - {last: 010-5a.3, translation: 29-30}
      - {last: 010-5a.5, translation: 31-32}
      - {last: 010-5a.7, translation: 33-34}
      - {last: 010-6a.1, translation: 35-36}
    vernacular: 蟋蟀進了堂屋，服役的車也歇下了。現在我若不行樂，光陰就要流走。可不要過分安樂，還要想想可憂慮的事。喜歡享樂而不荒廢正業，賢良的人安閒而有節制。
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 好, pinyin: hào}
      - {lemma: 樂, context: 樂無, pinyin: lè}
