section: shijing-qi-feng
title: {zh: 南山, en: The Southern Hill and the Fox}
aliases: [匪媒不得, Nan Shan]
translationSource: corpus/shijing/shijing102.txt
introduction:
  zh: 齊襄公與妹妹文姜私通，文姜嫁給魯桓公後仍不斷絕。《毛詩序》的傳統說法認為此詩即諷刺襄公。前兩章責問齊侯，後兩章多被認為責問魯侯；鞋必成雙、劈柴用斧，都是人人明白的常理，每章卻以一個「曷又」追問到底。
  en: Duke Xiang of Qi continued an affair with his sister Wen Jiang after her marriage to the duke of Lu. The Mao preface traditionally reads the song as an attack on him. Homely rules about shoes, hemp and axes lead each time to an unanswerable “why?”
anthology: 通往魯國的大路平平坦坦，齊國的女兒就是從這條路嫁過去的。既然嫁了，做哥哥的為什麼還像南山的雄狐一樣惦記她、跟著她？再說那位魯侯，種麻要先耕地，劈柴要用斧頭，你娶她也是稟告了父母、請了媒人的。既然是明媒正娶，為什麼又由著她鬧到這個地步？
corrections:
  - {segment: 008-33a.6, old: 止。, new: 止，, reason: Verse punctuation.}
paragraphs:
  - first: 008-32a.2
    last: 008-33a.1
    opening: 南山崔崔
    lines:
      - {last: 008-32a.3, translation: 7-8}
      - {last: 008-32a.5, translation: 9-10}
      - {last: 008-33a.1, translation: 11-12}
    vernacular: 南山高高聳立，雄狐慢慢地徘徊。通往魯國的道路平坦，齊國的女兒從這裡出嫁。既然已經出嫁了，為什麼還要想念她？
  - first: 008-33a.2
    last: 008-34a.1
    opening: 葛屨五兩
    lines:
      - {last: 008-33a.3, translation: 16-17}
      - {last: 008-33a.5, translation: 18-19}
      - {last: 008-34a.1, translation: 20-21}
    vernacular: 葛鞋兩兩成對，帽帶雙雙下垂。通往魯國的道路平坦，齊國的女兒走這條路出嫁。既然已經走這條路出嫁了，為什麼還要追隨她？
  - first: 008-34a.2
    last: 008-35a.1
    opening: 蓺麻如之
    lines:
      - {last: 008-34a.3, translation: 25-26}
      - {last: 008-34a.5, translation: 27-28}
      - {last: 008-35a.1, translation: 29-30}
    vernacular: 種麻該怎麼辦？要把田地橫著豎著耕好。娶妻該怎麼辦？一定要稟告父母。既然已經稟告了，為什麼還放縱她？
    readings:
      - {lemma: 從, pinyin: zòng, reason: {zh: 通「縱」, en: 'For 縱: lengthwise'}}
    variants:
      - lemma: 衡
        kind: textual
        text: 橫
        witness: liji-031
        note:
          zh: 《禮記·坊記》引作「橫從其畝」，可見「衡」即橫，指東西向耕作。
          en: The Rites quotes the line with 橫, showing that 衡 means plowing crosswise.
      - lemma: 從
        kind: textual
        text: 由
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「由」，並說南北向耕作叫「由」，與毛詩的「從」（縱）同義。
          en: The Han text has 由, defined as plowing north to south, the same sense as Mao’s “lengthwise.”
  - first: 008-35a.2
    last: 008-36a.1
    opening: 析薪如之
    lines:
      - {last: 008-35a.3, translation: 34-35}
      - {last: 008-35a.5, translation: 36-37}
      - {last: 008-36a.1, translation: 38-39}
    vernacular: 劈柴該怎麼辦？沒有斧頭就不行。娶妻該怎麼辦？沒有媒人就娶不成。既然已經娶到了，為什麼還由她鬧到極點？
