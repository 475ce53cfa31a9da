section: zhouyi-yi-zhuan
title: {zh: 繫辭上, en: 'The Appended Statements, Part One'}
aliases:
- Xi Ci
- 二人同心
introduction:
  zh: 《易傳》中通論全書道理的一篇，舊說是孔子所作。這裡節選論陰陽與道的幾句，以及孔子解說同人卦的一段，後者是「金蘭」一詞的來源。同一個道，各人所見不同。
  en: A general essay on the Zhouyi, traditionally ascribed to Confucius. One excerpt defines the Way as the alternation of yin and yang; the other is the source of a Chinese word for sworn friendship.
anthology: 一陰一陽輪流變化，這就叫作道。道只有一個，各人看見的卻不同：仁厚的人說它是仁，聰明的人說它是智，普通人天天在用，反而沒有察覺。人與人若能同心，力量鋒利得可以切斷金屬，說出的話也像蘭草一樣芬芳。
paragraphs:
- first: 065-1
  last: 065-1
  opening: 一陰一陽
  vernacular: 一陰一陽的交替叫作道。仁者見了稱它為仁，智者見了稱它為智，百姓天天運用卻不知道。
  english: 'One yin, one yang: this is called the Way. The humane see it and call it humaneness; the wise see it and call it wisdom; the people use it daily without knowing.'
  readings:
  - {lemma: 知, occurrence: 1, pinyin: zhì}
  - {lemma: 知, occurrence: 2, pinyin: zhì}
  famousLines:
  - {lemma: 一陰一陽之謂道, english: 'One yin, one yang: this is called the Way.'}
- first: 065-2
  last: 065-2
  opening: 二人同心
  vernacular: 兩個人心意相同，鋒利得能切斷金屬。心意相同的話，氣味像蘭草一樣芳香。
  english: When two people share one heart, their edge cuts metal. Words from a shared heart smell like orchids.
  readings:
  - {lemma: 臭, pinyin: xiù, reason: {zh: 氣味, en: A scent}}
  variants:
  - lemma: 臭
    kind: loan
    text: 嗅
    note:
      zh: 「臭」與「嗅」相通，這裡指聞到的氣味。
      en: 臭 is akin to 嗅, “to smell”, and here means a scent.
