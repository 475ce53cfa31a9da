section: shijing-zheng-feng
title: {zh: 揚之水, en: Rushing Water (Zheng)}
aliases:
- Yang Zhi Shui
translationSource: shijing-english.txt
introduction:
  zh: 勸親近的人不要聽信挑撥。《毛詩序》的傳統說法認為它哀憐鄭昭公沒有忠臣。這是《鄭風》的《揚之水》，節選第一章，起興的句子與《王風》的同名詩幾乎相同。
  en: A plea not to believe those who sow discord. The traditional Mao preface reads it as pity for a ruler without loyal officers. This first stanza opens almost exactly as its namesake in the Royal Domain does.
anthology: 流水再急，也沖不散捆緊的荊條。說話的人拉著對方懇求：我本來就沒有什麼兄弟，能夠互相依靠的，只有我和你兩個人。外面那些閒言閒語，你千萬不要相信；他們說得好聽，其實都是在騙你，想把我們拆開。
paragraphs:
- first: 092-1
  last: 092-3
  opening: 揚之水不
  lines:
  - {last: 092-1, translation: 78-79}
  - {last: 092-2, translation: 80-81}
  - {last: 092-3, translation: 82-83}
  vernacular: 激揚的流水，沖不走一捆荊條。本來就少有兄弟，只有我和你。不要相信別人的話，別人實在是騙你。
  readings:
  - {lemma: 女, occurrence: 1, pinyin: rǔ}
  - {lemma: 女, occurrence: 2, pinyin: rǔ}
  - {lemma: 迋, pinyin: guàng, reason: {zh: 欺騙, en: To deceive}}
  variants:
  - lemma: 女
    occurrence: 1
    kind: loan
    text: 汝
    note:
      zh: 「女」通「汝」，就是你。
      en: 女 stands for 汝, “you”.
