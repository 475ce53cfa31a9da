section: shijing-xiao-ya-yu-zao
title: {zh: 隰桑, en: Mulberries in the Lowland}
aliases: [中心藏之, 何日忘之, Xi Sang]
translationSource: corpus/shijing/shijing233.txt
introduction:
  zh: 想到與君子相見便滿心歡喜，真要開口卻說不出來。《毛詩序》的傳統說法認為小人在位，詩人思念在野的君子；今人多讀作情詩。前三章的桑葉越來越濃，末章捨去比興，直說藏在心裡的愛，是全篇的精華。
  en: The thought of meeting him is all delight, but the love goes unspoken. The Mao preface traditionally hears longing for good men kept out of office; most now read a love poem. Three stanzas of darkening mulberry leaves lead to a last one with no image at all.
anthology: 窪地裡的桑樹長得真好，葉子由嫩綠變得油亮，又變得濃黑。她在樹下想：要是見到他，該有多快活，一定有說不完的貼心話。可是真的見了，她又一句也沒有說。心裡明明愛著，為什麼不告訴他呢？她也答不上來，只是把他藏在心的最深處，沒有一天忘記。
corrections:
  - {segment: 022-60a.4, old: 臧, new: 藏, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 022-58a.1, old: 何。, new: 何？, reason: Verse punctuation.}
  - {segment: 022-58a.3, old: 沃，, new: 沃。, reason: Verse punctuation.}
  - {segment: 022-59a.1, old: 樂。, new: 樂？, reason: Verse punctuation.}
  - {segment: 022-60a.3, old: 矣。, new: 矣？, reason: Verse punctuation.}
  - {segment: 022-61a.1, old: 之。, new: 之？, reason: Verse punctuation.}
paragraphs:
  - first: 022-57a.2
    last: 022-58a.1
    opening: 隰桑有阿
    lines:
      - {last: 022-57a.3, translation: 7-8}
      - {last: 022-58a.1, translation: 9-10}
    vernacular: 窪地的桑樹多麼柔美，它的葉子多麼茂盛。已經見到了君子，那快樂該是怎樣？
    readings:
      - {lemma: 難, pinyin: nuó, reason: {zh: 通「儺」, en: 'For 儺: luxuriant'}}
      - {lemma: 樂, pinyin: lè}
  - first: 022-58a.2
    last: 022-59a.1
    opening: 隰桑有阿
    lines:
      - {last: 022-58a.3, translation: 14-15}
      - {last: 022-59a.1, translation: 16-17}
    vernacular: 窪地的桑樹多麼柔美，它的葉子多麼潤澤。已經見到了君子，怎麼會不快樂？
  - first: 022-59a.2
    last: 022-59a.5
    opening: 隰桑有阿
    lines:
      - {last: 022-59a.3, translation: 21-22}
      - {last: 022-59a.5, translation: 23-24}
    vernacular: 窪地的桑樹多麼柔美，它的葉子綠得發黑。已經見到了君子，他的好話情意十分牢固。
  - first: 022-60a.2
    last: 022-61a.1
    opening: 心乎愛矣
    lines:
      - {last: 022-60a.3, translation: 28-29}
      - {last: 022-61a.1, translation: 30-31}
    vernacular: 心裡愛著他啊，為什麼不對他說呢？把他深藏在心中，哪一天能忘記他？
    variants:
      - lemma: 遐
        kind: textual
        text: 瑕
        witness: liji-033
        note:
          zh: 《禮記·表記》引作「瑕不謂矣」，「瑕」與「遐」都借作疑問詞「何」。
          en: The Rites quotes 瑕. Both it and 遐 are loans for the interrogative “why.”
      - lemma: 藏
        kind: textual
        text: 臧
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「臧」，鄭玄即解作善，是心裡認為他好；作「藏」則是深藏心中。
          en: The Kaowen’s old copy has 臧, which Zheng Xuan explains as “to think well of.” 藏 means keeping him hidden in the heart.
    famousLines:
      - {lemma: 中心藏之何日忘之, english: 'I keep him deep in my heart; on what day could I forget him?'}
