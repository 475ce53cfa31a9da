section: shijing-wang-feng
title: {zh: 揚之水, en: Rushing Water (Royal Domain)}
aliases:
- Yang Zhi Shui
translationSource: shijing-english.txt
introduction:
  zh: 遠戍士兵的思家之歌。《毛詩序》的傳統說法認為它諷刺周平王派人遠戍母家申國。《詩經》有三篇同名的《揚之水》，這是《王風》的一篇，節選第一章。留意以流水起興的寫法。
  en: A garrison soldier longs for home. The traditional Mao preface reads it as criticism of King Ping, who sent men to guard his mother’s state of Shen. Three Songs share this title; this is the first stanza of the earliest.
anthology: 河水嘩嘩地流，卻連一捆柴也沖不走。被派到申國駐守的士兵看著河水，覺得自己就像那捆柴，困在這裡動不了。心裡惦記的那個人不能同來，他只好一遍一遍地想念，一遍一遍地問：到底哪一個月，我才能回家？
paragraphs:
- first: 068-1
  last: 068-3
  opening: 揚之水不
  lines:
  - {last: 068-1, translation: 48-49}
  - {last: 068-2, translation: 50-51}
  - {last: 068-3, translation: 52-53}
  vernacular: 激揚的流水，沖不走一捆柴。我心中的那個人，不能和我一起駐守申國。想念啊想念！哪個月我才能回家呢？
  readings:
  - {lemma: 其, pinyin: jì, reason: {zh: 語助詞, en: A particle}}
  variants:
  - lemma: 曷
    kind: loan
    text: 何
    note:
      zh: 「曷」與「何」相通，用來發問。
      en: 曷 stands for the question word 何.
