section: shijing-shao-nan
title: {zh: 摽有梅, en: The Plums Are Falling}
aliases: [摽梅之年, Biao You Mei]
translationSource: corpus/shijing/shijing021.txt
introduction:
  zh: 女子看見梅子一天天落下，催促有意的男子快來求婚。《毛詩序》的傳統說法認為寫男女得以及時婚嫁。樹上的果子由七成、三成到落盡，她的條件也由挑個吉日、就在今天，退到只要開口，心情愈來愈急。
  en: As the plums fall, a young woman urges her suitors to act. The Mao preface traditionally celebrates marriage at the proper age. Seven-tenths of the fruit remain, then three, then none; her terms shrink from a lucky day to today to a single word.
anthology: 梅子熟了，開始往下掉。樹上還有七成的時候，姑娘想：要來提親的人，挑個好日子來吧。只剩三成的時候，她想：別挑了，今天就很好。等到梅子落了一地，得拿筐去撿，她什麼禮數也顧不上了：只要你肯開口說一聲，我就答應。
paragraphs:
  - first: 002-51a.2
    last: 002-52a.1
    opening: 摽有梅其
    lines:
      - {last: 002-51a.3, translation: 6-7}
      - {last: 002-52a.1, translation: 8-9}
    vernacular: 梅子紛紛落下，樹上的果實還剩七成。追求我的各位男子，要趁著好日子啊。
  - first: 002-52a.2
    last: 002-53a.1
    opening: 摽有梅其
    lines:
      - {last: 002-52a.3, translation: 13-14}
      - {last: 002-53a.1, translation: 15-16}
    vernacular: 梅子紛紛落下，樹上的果實只剩三成。追求我的各位男子，要趁著今天啊。
    variants:
      - lemma: 梅
        kind: textual
        text: 楳
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「楳」；《釋文》引《說文》指出它就是「梅」字。
          en: The Han text has 楳, which the Shiwen, citing the Shuowen, identifies as another way to write “plum.”
  - first: 002-53a.2
    last: 002-54a.1
    opening: 摽有梅頃
    lines:
      - {last: 002-53a.3, translation: 20-21}
      - {last: 002-54a.1, translation: 22-23}
    vernacular: 梅子紛紛落下，拿淺筐來收取它。追求我的各位男子，趁這時候快開口吧。
    readings:
      - {lemma: 頃, pinyin: qīng}
      - {lemma: 塈, pinyin: xì}
