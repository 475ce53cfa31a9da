section: shijing-chen-feng
title: {zh: 株林, en: The Woods of Zhu}
aliases: [Zhu Lin]
translationSource: corpus/shijing/shijing145.txt
introduction:
  zh: 陳靈公與夏姬私通，常往她的封邑株林去，事見《左傳》宣公九年、十年。《毛詩序》的傳統說法認為此詩即諷刺靈公。夏南是夏姬的兒子，詩人故意只說是去找他，一問一答，裝作不知，始終不提那位母親。
  en: Duke Ling of Chen kept visiting Zhu, home of his mistress Xia Ji, and the Mao preface traditionally reads this as a satire on him. The singers solemnly agree that he goes to see her son Xia Nan. The lady herself is never mentioned.
anthology: 國君的車又往株林去了。路邊一個人故意問：他老去株林做什麼呀？另一個一本正經地答：找夏南唄。頭一個點點頭：對，對，不是為了株林的什麼人，就是找夏南。只是找個年輕人，何必連夜換馬，趕到那裡去吃早飯呢？兩個人對看一眼，都不說了。
corrections:
  - {segment: 012-48a.2, old: 林、, new: 林？, reason: Verse punctuation.}
  - {segment: 012-48a.3, old: 南？, new: 南。, reason: Verse punctuation.}
  - {segment: 012-48a.4, old: 林、, new: 林，, reason: Verse punctuation.}
paragraphs:
  - first: 012-48a.2
    last: 012-49a.1
    opening: 胡為乎株
    lines:
      - {last: 012-48a.3, translation: 7-8}
      - {last: 012-49a.1, translation: 9-10}
    vernacular: 他為什麼到株林去？是去找夏南。他並不是要到株林去，只是去找夏南。
  - first: 012-49a.2
    last: 012-49a.5
    opening: 駕我乘馬
    lines:
      - {last: 012-49a.3, translation: 14-15}
      - {last: 012-49a.5, translation: 16-17}
    vernacular: 「駕起我的四匹馬，到株邑的郊野歇息。駕起我的四匹馬駒，趕到株邑去吃早飯。」
    readings:
      - {lemma: 乘, context: 乘馬, pinyin: shèng}
      - {lemma: 說, pinyin: shuì}
      - {lemma: 乘, context: 乘駒, pinyin: shèng}
      - {lemma: 朝, pinyin: zhāo}
    variants:
      - lemma: 說
        kind: loan
        text: 稅
        note:
          zh: 「說」通「稅」，讀shuì，指卸車歇息。
          en: '說 stands for 稅 and is read shuì: to unhitch and rest.'
