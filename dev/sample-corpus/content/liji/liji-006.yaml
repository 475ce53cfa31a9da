section: liji-institutions
title: {zh: 月令, en: The Monthly Ordinances}
aliases:
- Yue Ling
- 東風解凍
translationSource: liji-english.txt
introduction:
  zh: 按十二個月記錄天象、物候和應行的政令，把音律、數字、氣味都配進四季。這裡節選孟春、孟夏、孟秋的幾句，後世的七十二候有許多出自這一篇。留意古人觀察的細緻。
  en: Month by month this chapter records the sky, the signs of nature and the proper acts of government, matching notes and numbers to the seasons. These excerpts come from the first months of spring, summer and autumn.
anthology: 古人靠身邊的變化認識季節。東風吹開冰凍，蟲子在土裡動起來，魚游到冰面下，就是春天到了。夏天屬火，連音樂也配上明亮的徵音。等到涼風吹來，清早有了露水，寒蟬開始鳴叫，人們便知道秋天已經來臨。
paragraphs:
- first: 006-1
  last: 006-1
  opening: 東風解凍
  translation: 3
  vernacular: 東風使冰凍融化，冬眠的蟲開始活動，魚游到冰下，水獺把魚擺在岸邊，大雁飛來。
  variants:
  - lemma: 雁
    kind: graphic
    text: 鴈
    note:
      zh: 「雁」在古書裡又寫作從鳥的「鴈」。
      en: Old books also write 雁, “wild goose”, as 鴈.
- first: 006-2
  last: 006-2
  opening: 其蟲羽其
  translation: 4
  vernacular: 這個月的動物是鳥類，音是徵音，音律應合中呂。
  readings:
  - {lemma: 中中, pinyin: zhòng zhòng, reason: {zh: 前一字是應合，後一字同「仲」, en: 'First “to match”, then for 仲'}}
- first: 006-3
  last: 006-3
  opening: 涼風至白
  translation: 5
  vernacular: 涼風吹來，白露降下，寒蟬鳴叫。
