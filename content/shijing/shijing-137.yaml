section: shijing-chen-feng
title: {zh: 東門之枌, en: The Elms at the East Gate}
aliases: [婆娑, Dong Men Zhi Fen]
translationSource: corpus/shijing/shijing138.txt
introduction:
  zh: 陳國的男女挑了好日子聚會歌舞，姑娘連麻也不績了。《毛詩序》的傳統說法認為痛恨幽公荒淫，使百姓拋下本業。詩先遠遠地寫樹下的舞影，最後才出現「爾」與「我」：一句讚美，換來一把花椒。
  en: On a chosen day the young people of Chen leave their work to dance. The Mao preface traditionally blames Duke You’s example. The poem watches from a distance until the last couplet, when a compliment is answered with a handful of pepper.
anthology: 東門外的白榆、宛丘上的柞樹底下，子仲家的姑娘跳起舞來了。今天是大家挑定的好日子，她把沒績完的麻一丟，穿過市集，一路舞到南邊的平地上。小夥子跟著人群趕去，鼓起勇氣對她說：你真像一朵錦葵花。她沒有答話，往他手裡塞了一把香噴噴的花椒。
corrections:
  - {segment: 012-11a.3, old: 邁？, new: 邁。, reason: Verse punctuation.}
paragraphs:
  - first: 012-9a.2
    last: 012-9a.5
    opening: 東門之枌
    lines:
      - {last: 012-9a.3, translation: 7-8}
      - {last: 012-9a.5, translation: 9-10}
    vernacular: 東門外有白榆，宛丘上有柞樹。子仲家的姑娘，在那樹下翩翩起舞。
    variants:
      - lemma: 婆
        kind: textual
        text: 媻
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「媻娑」，與「婆娑」同音，都形容盤旋起舞。
          en: The Shuowen writes 媻娑, the same word for a whirling dance.
  - first: 012-10a.2
    last: 012-10a.5
    opening: 穀旦于差
    lines:
      - {last: 012-10a.3, translation: 14-15}
      - {last: 012-10a.5, translation: 16-17}
    vernacular: 挑選一個好日子，到南邊的平原上去。她不再績她的麻，到市集上翩翩起舞。
    readings:
      - {lemma: 差, pinyin: chāi}
    variants:
      - lemma: 差
        kind: textual
        text: 嗟
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「于嗟」，是歡呼或呼神的聲音；鄭玄把「差」解作選擇。
          en: The Han text has 于嗟, a cry or invocation. Zheng Xuan takes 差 as “to choose” a day.
  - first: 012-11a.2
    last: 012-11a.5
    opening: 穀旦于逝
    lines:
      - {last: 012-11a.3, translation: 21-22}
      - {last: 012-11a.5, translation: 23-24}
    vernacular: 趁著好日子前去，大家成群結隊地走。我看你像一朵錦葵花，你送給我一把花椒。
