section: shijing-zheng-feng
title: {zh: 狡童, en: That Sly Boy}
aliases: [Jiao Tong]
translationSource: corpus/shijing/shijing087.txt
introduction:
  zh: 情人不同她說話，不同她吃飯，她便寢食不安。《毛詩序》的傳統說法認為諷刺鄭昭公不能與賢人共謀國事。每章前兩句稱「彼」，像在向別人告狀；後兩句改稱「子」，又成了當面的埋怨，愛與惱都在其中。
  en: He will not talk or eat with her, so she can neither eat nor rest. The Mao preface traditionally hears a minister shut out by Duke Zhao of Zheng. Notice the shift from “that boy” to “you,” as a complaint about him becomes an appeal to him.
anthology: 兩個人不知為什麼鬧了彆扭。那個壞小子先是不同她說話，後來連飯也不肯同她一起吃了。她向人數落他的不是，數落到一半，卻像他就站在眼前似的，委屈起來：都是因為你，害得我飯也嚥不下，覺也睡不著，你到底知道不知道？
corrections:
  - {segment: 007-66a.3, old: 兮，, new: 兮。, reason: Verse punctuation.}
paragraphs:
  - first: 007-65a.2
    last: 007-66a.1
    opening: 彼狡童兮
    lines:
      - {last: 007-65a.3, translation: 7-8}
      - {last: 007-66a.1, translation: 9-10}
    vernacular: 那個滑頭的小子啊，不肯同我說話啊。都是因為你的緣故，害得我吃不下飯啊。
    variants:
      - lemma: 餐
        kind: textual
        text: 飡
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「飡」，是「餐」的另一寫法，句意不變。
          en: The Kaowen’s old copy writes “eat” as 飡; the sense is unchanged.
  - first: 007-66a.2
    last: 007-66a.5
    opening: 彼狡童兮
    lines:
      - {last: 007-66a.3, translation: 14-15}
      - {last: 007-66a.5, translation: 16-17}
    vernacular: 那個滑頭的小子啊，不肯同我一起吃飯啊。都是因為你的緣故，害得我不能安歇啊。
