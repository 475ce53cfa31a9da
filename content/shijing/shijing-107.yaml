section: shijing-wei-feng
title: {zh: 葛屨, en: Shoes of Kudzu}
aliases: [褊心, Ge Ju]
translationSource: corpus/shijing/shijing108.txt
introduction:
  zh: 《魏風》的首篇，把縫衣的女子與穿衣的貴人放在一起對照。《毛詩序》的傳統說法認為魏地狹小，人民機巧，國君吝嗇褊急。夏天的葛鞋穿到下霜，纖弱的手還在趕工；末兩句直接說明作詩是為了諷刺，在《國風》中很少見。
  en: A girl in summer shoes sews through the frost for someone who turns away to adjust an ivory pin. The Mao preface traditionally criticizes the meanness of Wei and its ruler. Unusually for the Airs, the last couplet states outright that the song is meant to sting.
anthology: 地上已經結了霜，她腳上還是夏天那雙葛草鞋。一雙瘦弱的手縫好了腰，又縫好了領，恭恭敬敬捧去請那位貴人試穿。貴人穿上新衣，一句話也沒有，把身子往左一扭，只顧戴自己的象牙簪子。這樣小的心眼，實在叫人看不過去，所以編支歌來刺一刺。
corrections:
  - {segment: 009-4a.5, old: 揥：, new: 揥。, reason: Verse punctuation.}
paragraphs:
  - first: 009-3a.2
    last: 009-4a.2
    opening: 糾糾葛屨
    lines:
      - {last: 009-3a.3, translation: 7-8}
      - {last: 009-3a.5, translation: 9-10}
      - {last: 009-4a.2, translation: 11-12}
    vernacular: 纏纏繞繞的葛草鞋，怎麼能用來踩霜？纖細瘦弱的女子的手，怎麼能用來縫衣裳？縫好了裙腰，縫好了衣領，讓那位貴人穿上它。
    readings:
      - {lemma: 摻摻, pinyin: xiān xiān, reason: {zh: 通「纖」, en: 'For 纖: slender'}}
      - {lemma: 要, pinyin: yāo}
    variants:
      - lemma: 以
        context: 以履
        kind: textual
        text: 用
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「可用履霜」，「以」與「用」同義，句意相同。
          en: The Kaowen’s old copy has 用 for 以; both mean “be used to.”
  - first: 009-4a.3
    last: 009-5a.1
    opening: 好人提提
    lines:
      - {last: 009-4a.5, translation: 16-18}
      - {last: 009-5a.1, translation: 19-20}
    vernacular: 那貴人安安穩穩，扭轉身子向左避開，佩戴她的象牙簪子。只因她心胸這樣狹窄，所以作這首詩來諷刺。
    readings:
      - {lemma: 提提, pinyin: tí tí, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 辟
        kind: textual
        text: 僻
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「僻」。《釋文》把「辟」讀作「避」，指向左側讓開。
          en: The Kaowen’s old copy has 僻. The Shiwen reads the word as 避, stepping aside to the left.
