section: shijing-xiao-ya-nan-you-jia-yu
title: {zh: 南有嘉魚, en: Fine Fish in the South}
aliases: [嘉賓式燕, Nan You Jia Yu]
translationSource: corpus/shijing/shijing175.txt
introduction:
  zh: 主人以酒宴客，賓主盡歡。《毛詩序》的傳統說法認為太平之世的君子真心樂於與賢者共處。起興的景物由水中的魚，到地上攀樹的葫蘆，再到空中飛來的鳥，都有相聚相依的意思；末章的「又」是再勸一杯。
  en: A host has wine and his guests enjoy it. The Mao preface traditionally sees a ruler glad to share good times with worthy men. The images rise from fish in the water to gourds on a tree to doves in the air, all of them gathering or clinging together.
anthology: 南方的江裡，好魚成群地擺著尾巴；彎彎的樹上，甜葫蘆一個挨一個地掛著；天上的鵓鴣也結伴飛來。主人家的客人正像這樣，一批接一批到了。酒斟上來，起先大家還只是高興，漸漸都放鬆下來，安安穩穩地坐著不想走，於是主人又勸了一巡。
paragraphs:
  - first: 017-3a.2
    last: 017-3a.5
    opening: 南有嘉魚
    lines:
      - {last: 017-3a.3, translation: 7-8}
      - {last: 017-3a.5, translation: 9-10}
    vernacular: 南方有鮮美的魚，成群地擺尾游動。主人備有酒，嘉賓宴飲而快樂。
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 017-4a.2
    last: 017-4a.5
    opening: 南有嘉魚
    lines:
      - {last: 017-4a.3, translation: 14-15}
      - {last: 017-4a.5, translation: 16-17}
    vernacular: 南方有鮮美的魚，成群地悠然游動。主人備有酒，嘉賓宴飲而歡暢。
  - first: 017-5a.2
    last: 017-5a.5
    opening: 南有樛木
    lines:
      - {last: 017-5a.3, translation: 21-22}
      - {last: 017-5a.5, translation: 23-24}
    vernacular: 南方有枝條彎垂的樹，甜葫蘆攀附著它。主人備有酒，嘉賓宴飲而安適。
  - first: 017-6a.2
    last: 017-6a.5
    opening: 翩翩者鵻
    lines:
      - {last: 017-6a.3, translation: 28-29}
      - {last: 017-6a.5, translation: 30-31}
    vernacular: 翩翩飛翔的是鵓鴣，成群地飛來。主人備有酒，嘉賓宴飲，喝了又喝。
    variants:
      - lemma: 鵻
        kind: textual
        text: 隹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「隹」，本是短尾鳥的總名，這裡專指鵓鴣。
          en: The Shiwen records 隹, originally any short-tailed bird, here the dove.
