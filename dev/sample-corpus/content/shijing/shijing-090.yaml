section: shijing-zheng-feng
title: {zh: 風雨, en: Wind and Rain}
aliases:
- Feng Yu
- 風雨如晦
translationSource: shijing-english.txt
introduction:
  zh: 在風雨昏暗、雞聲不停的時候，終於見到了所盼望的人。《毛詩序》的傳統說法認為它寫亂世中思念不改常度的君子。這裡節選末章，景越淒涼，相見越顯得歡喜。
  en: In a dark storm the awaited one arrives. The traditional Mao preface reads it as longing for a gentleman who stays constant in bad times. In this last stanza the gloom outside heightens the joy.
anthology: 風吹雨打，天色暗得像夜晚一樣，窗外的雞叫了一遍又一遍。屋裡的人等了很久，心情也和天氣一樣陰沉。就在這時候，她日夜盼望的那個人竟然來了。風雨還是那場風雨，可是既然見到了他，還有什麼不高興的呢？
paragraphs:
- first: 090-1
  last: 090-2
  opening: 風雨如晦
  lines:
  - {last: 090-1, translation: 62-63}
  - {last: 090-2, translation: 64-65}
  vernacular: 風雨交加，天色昏暗，雞叫個不停。已經見到了君子，怎麼會不歡喜？
  variants:
  - lemma: 雞
    kind: graphic
    text: 鷄
    note:
      zh: 「雞」又寫作從鳥的「鷄」。
      en: 雞, “cock”, is also written 鷄.
  famousLines:
  - {lemma: 風雨如晦，雞鳴不已, english: 'Wind and rain, dark as night; the cocks crow without end.'}
