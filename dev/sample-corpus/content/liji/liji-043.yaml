section: liji-scholar
title: {zh: 大學, en: The Great Learning}
aliases:
- Da Xue
- 明明德
author: {zh: 曾子（舊說）, en: Zengzi (traditional)}
translationSource: liji-english.txt
introduction:
  zh: 《大學》講為學與治國的次第，宋代以後列為「四書」之一。這裡節選開篇的三條綱領，以及引用《淇奧》的一段，可以看出古人怎樣借詩句講修養。舊說它出自曾子一派。
  en: The Great Learning sets out the steps from self-cultivation to government and became one of the Four Books. These excerpts give its three aims, then show how it quotes a Song to describe the work of learning.
anthology: 大人的學問有三件事：擦亮自己本有的德性，親近百姓，做到最好才肯停下。知道該停在哪裡，心就定了，想事情也就周全了。《詩》裡說君子像骨器經過切磋，像玉石經過琢磨，講的正是求學和修身的工夫。
paragraphs:
- first: 043-1
  last: 043-1
  opening: 大學之道
  translation: 13
  vernacular: 大學的宗旨，在於彰明光明的德性，在於親愛民眾，在於達到至善的境界。知道目標所在才有定向，有定向才能心靜，心靜才能安穩，安穩才能思慮周詳，思慮周詳才能有所得。
  variants:
  - lemma: 后
    occurrence: 1
    kind: loan
    text: 後
    note:
      zh: 「后」通「後」，「而后」就是然後。
      en: 后 stands for 後, “afterwards”.
  famousLines:
  - {lemma: 大學之道，在明明德，在親民，在止於至善, english: 'The way of great learning lies in making bright virtue shine, in loving the people and in resting in the highest good.'}
- first: 043-2
  last: 043-2
  opening: 詩云瞻彼
  translation: 14
  vernacular: 《詩》說：「看那淇水的彎曲處，綠竹多麼茂美。有文采的君子，像切磋過的骨角，像琢磨過的玉石。」「如切如磋」是說求學。「如琢如磨」是說自我修養。
  readings:
  - {lemma: 澳, pinyin: yù, reason: {zh: 水岸彎曲處, en: A bend in a riverbank}}
  - {lemma: 切, occurrence: 1, pinyin: qiē, reason: {zh: 切割骨角, en: To cut bone or horn}}
  - {lemma: 切, occurrence: 2, pinyin: qiē, reason: {zh: 切割骨角, en: To cut bone or horn}}
