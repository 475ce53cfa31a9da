section: liji-discourses
title: {zh: 中庸, en: The Doctrine of the Mean}
aliases:
- Zhong Yong
- 仁者人也
author: {zh: 子思（舊說）, en: Zisi (traditional)}
translationSource: liji-english.txt
introduction:
  zh: 《中庸》論不偏不倚的常道與「誠」，宋代以後列為「四書」之一。這裡節選孔子回答魯哀公問政的兩段，用讀音相近的字解釋仁和義，又指出入德的門徑。舊說作者是子思。
  en: One of the Four Books, on balance and sincerity. In these excerpts Confucius answers Duke Ai, explaining humaneness and rightness by words of like sound and showing where virtue begins.
anthology: 魯哀公問怎樣治國，孔子卻從做人講起。他說，仁就是把人當人來愛，從愛自己的親人做起；義就是把事做得合宜，最要緊的是尊重賢人。這些並不遙遠：喜歡學習就接近智慧，努力去做就接近仁，懂得羞恥就接近勇敢。
paragraphs:
- first: 032-1
  last: 032-1
  opening: 仁者人也
  translation: 11
  vernacular: 仁就是愛人，以親愛親人最為重要。義就是合宜，以尊重賢人最為重要。
- first: 032-2
  last: 032-2
  opening: 子曰好學
  translation: 12
  vernacular: 孔子說：「愛好學習就接近智，努力實行就接近仁，知道羞恥就接近勇。」
  readings:
  - {lemma: 好, pinyin: hào}
  - {lemma: 知, occurrence: 1, pinyin: zhì}
  variants:
  - lemma: 知
    occurrence: 1
    kind: loan
    text: 智
    note:
      zh: 「知」通「智」，指智慧。
      en: 知 stands for 智, “wisdom”.
  famousLines:
  - {lemma: 好學近乎知，力行近乎仁，知恥近乎勇, english: 'Love of learning is near to wisdom, earnest practice to humaneness, a sense of shame to courage.'}
