section: shijing-zhou-song
title: {zh: 思文, en: Accomplished Hou Ji}
aliases: [貽我來牟, 克配彼天, Si Wen]
translationSource: corpus/shijing/shijing280.txt
introduction:
  zh: 祭祀周人始祖后稷的樂歌，《毛詩序》的傳統說法認為用於以后稷配天。《生民》用八章講他的故事，這裡只用八句說他的功德：使萬民有糧可吃。「來牟」是小麥和大麥；詩中特別指出，這份恩惠不分疆界。
  en: 'This hymn honors Hou Ji as the partner of Heaven, which is its use in the traditional Mao preface. Where Song 245 tells his story, this gives only his gift: grain for everyone. The wheat and barley, it insists, were meant for all, without regard to borders.'
anthology: 憑什麼讓后稷同上天一起受祭？因為天下的人能吃上飯，沒有一個不是靠了他。他留給我們小麥和大麥，說這是上帝吩咐用來養活所有人的。所以他教人耕種的時候，從不問這是你的地界，還是我的地界，把這套長久的辦法傳遍了華夏。
corrections:
  - {segment: 026-39a.2, old: 稷。, new: 稷，, reason: Verse punctuation.}
  - {segment: 026-39a.7, old: 育，, new: 育。, reason: Verse punctuation.}
paragraphs:
  - first: 026-39a.2
    last: 026-40a.1
    opening: 思文后稷
    lines:
      - {last: 026-39a.3, translation: 8-9}
      - {last: 026-39a.5, translation: 10-11}
      - {last: 026-39a.7, translation: 12-13}
      - {last: 026-40a.1, translation: 14-15}
    vernacular: 有文德的后稷，能夠配得上那上天。使我們眾多的人民有糧食吃，沒有誰不受你的大恩。你留給我們小麥和大麥，上帝命令用它普遍地養育人民。不分這裡的疆土、那裡的地界，把農耕的常法推行到這華夏各地。
    variants:
      - lemma: 貽
        kind: textual
        text: 詒
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「詒」，與「貽」同是留給、贈給。
          en: The Shiwen records 詒, like 貽 meaning “to bequeath.”
      - lemma: 牟
        kind: textual
        text: 麰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說字書作「麰」，加麥旁，專指大麥。
          en: The Shiwen cites 麰 from a wordbook, with the wheat radical, specifically barley.
