section: shujing-shang
title: {zh: 說命上, en: 'The Charge to Yue, Part One'}
aliases:
- Yue Ming
- 木從繩則正
introduction:
  zh: 記商王武丁得到賢臣傅說、任他為相的經過，屬於晚出的古文《尚書》。這裡節選傅說的回答，他用木匠彈墨線作比喻，說明君主為什麼需要聽取勸諫。「說」是人名。
  en: King Wuding of Shang finds Fu Yue and makes him chief minister, in this late Old Text chapter. In the excerpt Yue uses the carpenter’s line to explain why a ruler needs criticism.
anthology: 商王武丁把築牆的傅說請來做宰相，要他早晚指出自己的過失。傅說回答：木頭本來有彎有曲，照著墨線去鋸就直了；君主也不是天生聖明，肯聽勸告才會聖明。只要大王真能這樣，臣子不等吩咐，也會主動進言。
paragraphs:
- first: 021-1
  last: 021-1
  opening: 說復于王
  vernacular: 傅說回答商王說：「木料依照墨線就會平直，君主聽從勸諫就會聖明。」
  english: Yue replied to the king, “Wood that follows the line becomes straight; a ruler who follows criticism becomes wise.”
  readings:
  - {lemma: 說, pinyin: yuè, reason: {zh: 人名，即傅說, en: The name of Fu Yue}}
  variants:
  - lemma: 于
    kind: graphic
    text: 於
    note:
      zh: 《尚書》多用「于」，後來的文章多寫作「於」。
      en: The Documents mostly write 于 where later prose has 於.
