section: shijing-zheng-feng
title: {zh: 緇衣, en: The Black Robe}
aliases: [緇衣之好, Zi Yi]
translationSource: corpus/shijing/shijing076.txt
introduction:
  zh: 《鄭風》的首篇，說你的朝服舊了，我再給你做；你從官署回來，我給你備飯。《毛詩序》的傳統說法認為讚美鄭武公父子相繼擔任周的司徒。《禮記》以它為好賢的典範，今人也有讀作妻子對丈夫的體貼。
  en: When your court robe wears out I will make another, and a meal will be waiting. The Mao preface traditionally praises Duke Wu of Zheng, minister to Zhou like his father. The Rites treats it as the model of love for the worthy; some now hear a wife.
anthology: 這身黑色的朝服穿在你身上，真是再合適不過，又好看，又寬舒。你只管穿，穿舊了我就再做一件，再舊了還做。早上你安心到官署去辦事，等你回來，飯菜一定已經擺好。說話的人沒有一句誇他的才幹，可是那份敬愛，全在一衣一飯裡了。
corrections:
  - {segment: 007-3a.3, old: 敝、, new: 敝, reason: Verse punctuation.}
  - {segment: 007-3a.5, old: 還、, new: 還, reason: Verse punctuation.}
  - {segment: 007-4a.3, old: 敝、, new: 敝, reason: Verse punctuation.}
  - {segment: 007-4a.5, old: 還、, new: 還, reason: Verse punctuation.}
  - {segment: 007-5a.3, old: 敝、, new: 敝, reason: Verse punctuation.}
  - {segment: 007-5a.5, old: 還、, new: 還, reason: Verse punctuation.}
paragraphs:
  - first: 007-3a.2
    last: 007-3a.5
    opening: 緇衣之宜
    lines:
      - {last: 007-3a.3, translation: 7-8}
      - {last: 007-3a.5, translation: 9-10}
    vernacular: 黑色的朝服多麼合身啊，破了我再給你另做啊。你到你的官署去啊，回來我給你送上飯食啊。
    readings:
      - {lemma: 適, pinyin: shì}
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
  - first: 007-4a.2
    last: 007-4a.5
    opening: 緇衣之好
    lines:
      - {last: 007-4a.3, translation: 14-15}
      - {last: 007-4a.5, translation: 16-17}
    vernacular: 黑色的朝服多麼美好啊，破了我再給你另製啊。你到你的官署去啊，回來我給你送上飯食啊。
    readings:
      - {lemma: 適, pinyin: shì}
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
    variants:
      - lemma: 敝
        kind: textual
        text: 弊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「弊」，與「敝」同指衣服破舊。
          en: The Shiwen records 弊, which like 敝 means “worn out.”
  - first: 007-5a.2
    last: 007-5a.5
    opening: 緇衣之蓆
    lines:
      - {last: 007-5a.3, translation: 21-22}
      - {last: 007-5a.5, translation: 23-24}
    vernacular: 黑色的朝服多麼寬大啊，破了我再給你另縫啊。你到你的官署去啊，回來我給你送上飯食啊。
    readings:
      - {lemma: 適, pinyin: shì}
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
