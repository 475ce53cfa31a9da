section: liji-learning-and-music
title: {zh: 樂記, en: Record of Music}
aliases:
- Yue Ji
- 禮樂
translationSource: liji-english.txt
introduction:
  zh: 儒家論音樂的專篇，說明音樂怎樣從人心產生，又怎樣與禮配合來治理社會。這裡節選開篇的一段和論禮樂分工的兩句，留意「聲」與「音」的分別。篇名的「樂」指音樂。
  en: The Confucian treatise on music explains how it arises from the heart and works with ritual to order society. In these excerpts, notice the distinction between mere sound and patterned tone.
anthology: 音樂是從哪裡來的？是從人的心裡來的。外界的事物打動了心，心裡有了感受，就從聲音裡流露出來。往大處說，音樂體現的是天地之間的和諧，禮體現的是天地之間的秩序；一個使萬物相親，一個使萬物各有分寸。
paragraphs:
- first: 020-1
  last: 020-1
  opening: 凡音之起
  translation: 9
  vernacular: 一切樂音的興起，都是從人心產生的。人心的活動，是外物使它這樣的。心受外物觸動，所以表現為聲音。
  variants:
  - lemma: 於
    occurrence: 1
    kind: graphic
    text: 于
    note:
      zh: 介詞「於」在更早的典籍裡多寫作「于」。
      en: Earlier books mostly write the preposition 於 as 于.
- first: 020-2
  last: 020-2
  opening: 樂者天地
  translation: 10
  vernacular: 樂體現天地的和諧；禮體現天地的秩序。
