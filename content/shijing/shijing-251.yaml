section: shijing-da-ya-sheng-min
title: {zh: 泂酌, en: Drawing Water from Afar}
aliases: [挹彼注茲, 民之父母, Jiong Zhuo]
author: {zh: 召康公（舊說）, en: Duke Kang of Shao (traditional attribution)}
translationSource: corpus/shijing/shijing256.txt
introduction:
  zh: 路邊的積水舀回來澄清，也可以蒸飯、洗祭器。《毛詩序》的傳統說法認為召康公告誡成王，上天只親近有德的人。微賤的水尚且有用，疏遠的百姓也可以歸附，關鍵在於君子是否和樂平易；成語「挹彼注茲」即出於此。
  en: Even puddle water, carried far and left to settle, can steam grain and wash ritual jars. The Mao preface traditionally hears the Duke of Shao advising King Cheng. If so humble a thing can serve, a genial ruler can surely become a parent to his people.
anthology: 路邊的一窪雨水，誰也看不上。可是有人老遠地把它舀回來，從這個罐子倒進那個罐子，澄得清清的，竟可以用來蒸祭神的飯，洗盛酒的罈子。可見東西不在貴賤，在於怎樣對待。做君主的若肯和和氣氣地對待百姓，再遠的人也會來投奔，把他當作父母。
translationCorrections:
  - {line: 9, old: to stream rice, new: to steam rice, reason: Transcription error.}
paragraphs:
  - first: 024-56a.2
    last: 024-57a.1
    opening: 泂酌彼行
    lines:
      - {last: 024-56a.4, translation: 7-9}
      - {last: 024-57a.1, translation: 10-11}
    vernacular: 到遠處舀那路邊的積水，從那裡舀來，倒進這裡，可以用來蒸飯做酒食。和樂平易的君子，是人民的父母。
    readings:
      - {lemma: 饎, pinyin: chì}
    variants:
      - lemma: 餴
        kind: textual
        text: 饙
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「饙」，指把米蒸到半熟，與「餴」是一字兩體。
          en: The Shiwen records 饙, another form of the word for part-steaming rice.
  - first: 024-57a.2
    last: 024-58a.1
    opening: 泂酌彼行
    lines:
      - {last: 024-57a.4, translation: 15-17}
      - {last: 024-58a.1, translation: 18-19}
    vernacular: 到遠處舀那路邊的積水，從那裡舀來，倒進這裡，可以用來洗酒罈。和樂平易的君子，是人民歸附的人。
  - first: 024-58a.2
    last: 024-59a.1
    opening: 泂酌彼行
    lines:
      - {last: 024-58a.4, translation: 23-25}
      - {last: 024-59a.1, translation: 26-27}
    vernacular: 到遠處舀那路邊的積水，從那裡舀來，倒進這裡，可以用來洗滌器具。和樂平易的君子，是使人民得到休息的人。
    readings:
      - {lemma: 塈, pinyin: xì}
