section: shijing-xiao-ya-yu-zao
title: {zh: 魚藻, en: Fish in the Waterweed}
aliases: [Yu Zao]
translationSource: corpus/shijing/shijing226.txt
introduction:
  zh: 魚在水藻間自在，王在鎬京飲酒安樂。《毛詩序》的傳統說法認為幽王將不能安居鎬京，君子因而思念武王。「魚在在藻」是自問自答的句法：魚在哪裡？在水藻裡。大頭、長尾、依著蒲草，三筆寫出各得其所的樣子。
  en: 'The fish are at home in the weeds and the king at ease in Hao. The Mao preface traditionally hears longing for King Wu in the days of King You. The doubled 在 makes each opening a question and answer: where are the fish? In the weeds.'
anthology: 魚在哪裡？在水藻裡，露出大大的頭，擺著長長的尾巴，一會兒又靠到蒲草邊上去了。王在哪裡？在鎬京，正和和樂樂地喝著酒，住得安安穩穩。唱歌的人只說了這兩件事，因為在他看來，水裡的魚和城裡的王都待在該待的地方，天下就算太平了。
corrections:
  - {segment: 022-3a.2, old: 藻？, new: 藻，, reason: Verse punctuation.}
  - {segment: 022-3a.4, old: 鎬？, new: 鎬，, reason: Verse punctuation.}
  - {segment: 022-4a.2, old: 藻？, new: 藻，, reason: Verse punctuation.}
  - {segment: 022-4a.4, old: 鎬？, new: 鎬，, reason: Verse punctuation.}
  - {segment: 022-5a.2, old: 藻？, new: 藻，, reason: Verse punctuation.}
  - {segment: 022-5a.4, old: 鎬？, new: 鎬，, reason: Verse punctuation.}
paragraphs:
  - first: 022-3a.2
    last: 022-4a.1
    opening: 魚在在藻
    lines:
      - {last: 022-3a.3, translation: 7-8}
      - {last: 022-4a.1, translation: 9-10}
    vernacular: 魚在哪裡？在水藻間，牠的頭大大的。王在哪裡？在鎬京，歡樂地飲酒。
    readings:
      - {lemma: 頒, pinyin: fén}
      - {lemma: 豈, pinyin: kǎi}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 豈
        kind: textual
        text: 愷
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「愷」，即歡樂；「豈」在此不是反問詞。
          en: The Shiwen records 愷, “joyful.” 豈 is not the interrogative here.
  - first: 022-4a.2
    last: 022-5a.1
    opening: 魚在在藻
    lines:
      - {last: 022-4a.3, translation: 14-15}
      - {last: 022-5a.1, translation: 16-17}
    vernacular: 魚在哪裡？在水藻間，牠的尾巴長長的。王在哪裡？在鎬京，飲酒多歡樂。
    readings:
      - {lemma: 樂, pinyin: lè}
      - {lemma: 豈, pinyin: kǎi}
  - first: 022-5a.2
    last: 022-6a.1
    opening: 魚在在藻
    lines:
      - {last: 022-5a.3, translation: 21-22}
      - {last: 022-6a.1, translation: 23-24}
    vernacular: 魚在哪裡？在水藻間，依傍著那蒲草。王在哪裡？在鎬京，他的居處多麼安閒。
