section: shijing-shao-nan
title: {zh: 野有死麕, en: A Dead Deer in the Wilds}
aliases: [有女懷春, 有女如玉, Ye You Si Jun]
translationSource: corpus/shijing/shijing024.txt
introduction:
  zh: 獵人用白茅包著獵物向少女求愛，末章是她又羞又怕的低語。《毛詩序》的傳統說法認為寫亂世之中人們仍厭惡無禮。前兩章是旁觀的敘述，最後三句忽然改為人物口吻，句式也變長，情景便活了起來。
  en: 'A hunter courts a girl with game wrapped in white grass. The Mao preface traditionally reads the song as a protest against courtship without ritual. After two narrative stanzas we suddenly hear her own whisper: go slowly, and do not set the dog barking.'
anthology: 年輕的獵人在郊野打到一頭獐子，用潔白的茅草仔細包好，又砍了些柴，一起送給他喜歡的姑娘。姑娘像玉一樣美，心裡也正有他。他走近的時候，她卻慌了，壓低聲音說：慢一點，輕一點，別扯我的佩巾，可千萬別惹得那條狗叫起來。
corrections:
  - {segment: 002-68a.2, old: 麇, new: 麕, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 002-68a.3, old: 苞, new: 包, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 002-69a.3, old: 鹿，, new: 鹿。, reason: Verse punctuation.}
  - {segment: 002-69a.4, old: 束。, new: 束，, reason: Verse punctuation.}
  - {segment: 002-70a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 002-70a.3, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
  - first: 002-68a.2
    last: 002-68a.5
    opening: 野有死麕
    lines:
      - {last: 002-68a.3, translation: 7-8}
      - {last: 002-68a.5, translation: 9-10}
    vernacular: 郊野有一頭獵死的獐子，用白茅把它包起來。有位少女動了春心，英俊的男子來挑逗她。
    variants:
      - lemma: 麕
        kind: textual
        text: 麇
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「麇」，與「麕」同指獐子。
          en: The Shiwen records 麇, another way to write the name of the river deer.
  - first: 002-69a.2
    last: 002-70a.1
    opening: 林有樸樕
    lines:
      - {last: 002-69a.3, translation: 14-15}
      - {last: 002-70a.1, translation: 16-17}
    vernacular: 樹林裡有叢生的小樹，郊野有一頭獵死的鹿。用白茅把它們捆紮起來，有位少女美得像玉。
    readings:
      - {lemma: 樸, pinyin: pú, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 純, pinyin: tún}
  - first: 002-70a.2
    last: 002-71a.1
    opening: 舒而脫脫
    lines:
      - {last: 002-71a.1, translation: 21-23}
    vernacular: 「慢慢地、輕輕地來啊，不要扯動我的佩巾啊，不要惹得那長毛狗叫起來。」
    readings:
      - {lemma: 脫脫, pinyin: tuì tuì, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 感, pinyin: hàn, reason: {zh: 通「撼」, en: 'For 撼: to shake'}}
