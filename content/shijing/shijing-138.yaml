section: shijing-chen-feng
title: {zh: 衡門, en: The Crossbeam Door}
aliases: [衡門之下, 泌水樂飢, Heng Men]
translationSource: corpus/shijing/shijing139.txt
introduction:
  zh: 橫木為門也可以安身，吃魚、娶妻都不必求最好的。《毛詩序》的傳統說法認為勸誘陳僖公，國雖小也可有為；後人多讀作隱者安貧之歌，「衡門」遂成隱居的代稱。黃河的魴鯉與齊、宋的貴族女子，都是當時的上選。
  en: A beam for a gate is home enough, and neither fish nor wife need be the finest. The Mao preface traditionally encourages Duke Xi to make the most of small Chen; later readers hear a contented recluse. Jiang and Zi were the surnames of the houses of Qi and Song.
anthology: 他家的門只是一根橫木，他卻覺得在下面歇著很舒服；門前一道泉水流個不停，看著看著連餓也忘了。有人替他不值，他笑著反問：吃魚難道非得是黃河的魴魚、鯉魚？娶妻難道非得是齊國的姜家、宋國的子家？手邊有的，就已經很好了。
paragraphs:
  - first: 012-15a.2
    last: 012-15a.5
    opening: 衡門之下
    lines:
      - {last: 012-15a.3, translation: 7-8}
      - {last: 012-15a.5, translation: 9-10}
    vernacular: 在橫木做的門下，也可以遊息。泌泉的水洋洋流淌，也可以使人樂而忘飢。
    readings:
      - {lemma: 泌, pinyin: bì, reason: {zh: 地名, en: A place name}}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 樂
        kind: textual
        text: 療
        witness: shi-kao
        note:
          zh: 《韓詩外傳》作「療飢」，即充飢；毛詩的「樂飢」是樂道而忘飢。
          en: The Hanshi waizhuan has 療, “to cure” hunger. Mao’s text has one who is happy in spite of it.
    famousLines:
      - {lemma: 衡門之下可以棲遲, english: Under a crossbeam door one can rest at ease.}
  - first: 012-16a.2
    last: 012-17a.1
    opening: 豈其食魚
    lines:
      - {last: 012-16a.3, translation: 14-15}
      - {last: 012-17a.1, translation: 16-17}
    vernacular: 難道吃魚，一定要黃河的魴魚？難道娶妻，一定要齊國姜姓的女子？
  - first: 012-17a.2
    last: 012-18a.1
    opening: 豈其食魚
    lines:
      - {last: 012-17a.3, translation: 21-22}
      - {last: 012-18a.1, translation: 23-24}
    vernacular: 難道吃魚，一定要黃河的鯉魚？難道娶妻，一定要宋國子姓的女子？
