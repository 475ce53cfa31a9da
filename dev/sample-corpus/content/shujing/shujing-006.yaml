section: shujing-xia
title: {zh: 禹貢, en: The Tribute of Yu}
aliases:
- Yu Gong
- 九州
introduction:
  zh: 託名大禹治水的地理文獻，記九州的山川、土壤和貢物，是《夏書》的第一篇。這裡節選疏導黃河的一段，沿著一連串地名，可以看出河道先向南、再轉向東。
  en: A geography of the nine provinces, framed as Yu’s taming of the flood. This excerpt traces the Yellow River; the place names show it running south and then turning east.
anthology: 大禹治水，順著黃河一路察看。他從遙遠的積石山開始疏導，把河水引到龍門；河水由此向南，流到華山的北面，再轉身向東，經過立在急流中的底柱山，一直到達孟津。一條大河的走向，就這樣被一個個地名記了下來。
paragraphs:
- first: 006-1
  last: 006-1
  opening: 導河積石
  vernacular: 禹從積石山疏導黃河，到達龍門，向南到華山北面，向東到底柱山，再向東到孟津。
  english: He led the Yellow River from Jishi to Longmen, south to the north side of Mount Hua, east to Dizhu, and east again to the ford of Meng.
  readings:
  - {lemma: 華, pinyin: huà, reason: {zh: 山名, en: The name of a mountain}}
  variants:
  - lemma: 厎
    kind: loan
    text: 砥
    note:
      zh: 「厎」通「砥」，山名後來寫作砥柱。
      en: 厎 stands for 砥; the rock was later written 砥柱.
