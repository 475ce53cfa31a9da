section: shijing-zhou-song
title: {zh: 雝, en: In Harmony They Come}
aliases: [天子穆穆, 以雍徹, Yong]
translationSource: corpus/shijing/shijing287.txt
introduction:
  zh: 天子祭祀父母、諸侯助祭的樂歌，相傳在撤去祭品時演唱。《毛詩序》的傳統說法認為用於禘祭太祖。《論語》記魯國三家大夫也唱它來撤祭，孔子便引「相維辟公，天子穆穆」質問：這兩句同你們的廳堂有什麼相干？
  en: The king sacrifices to his father and mother while the lords assist; the Mao preface traditionally assigns it to the great ancestral rite. It was sung as the offerings were cleared. When three Lu families used it, Confucius asked what its Son of Heaven was doing in their halls.
anthology: 諸侯們一路和和氣氣地來，進了廟門便都肅靜下來，站在神情莊重的天子兩旁。天子獻上一頭大公牛，輕聲禱告：偉大的父親，請安撫您的兒子吧。您明達智慧，能文能武，使上天安心，使後代昌盛。請賜我長壽和多福。這祭品敬獻給您，也敬獻給我有文德的母親。
corrections:
  - {segment: 027-27a.6, old: 牡。, new: 牡，, reason: Verse punctuation.}
  - {segment: 027-27a.8, old: 考。, new: 考，, reason: Verse punctuation.}
paragraphs:
  - first: 027-27a.2
    last: 027-28a.1
    opening: 有來雝雝
    lines:
      - {last: 027-27a.3, translation: 9-10}
      - {last: 027-27a.5, translation: 11-12}
      - {last: 027-27a.7, translation: 13-14}
      - {last: 027-27a.9, translation: 15-16}
      - {last: 027-27a.11, translation: 17-18}
      - {last: 027-27a.13, translation: 19-20}
      - {last: 027-27a.15, translation: 21-22}
      - {last: 027-28a.1, translation: 23-24}
    vernacular: 他們來的時候和和睦睦，到了這裡恭恭敬敬。助祭的是各國諸侯，天子端莊肅穆。啊，進獻這肥大的公牛，幫助我陳設祭品。偉大啊，我的先父，請安撫我這孝子。您做人明達智慧，做君主能文能武。使上天也得到安寧，能使您的後代昌盛。賜給我長壽，又賜給我許多福。既請功業顯赫的先父享用，也請有文德的先母享用。
    readings:
      - {lemma: 於, pinyin: wū}
      - {lemma: 相, context: 相予, pinyin: xiàng}
      - {lemma: 假, pinyin: xià, reason: {zh: 通「嘉」, en: 'For 嘉: admirable'}}
    variants:
      - lemma: 雝雝
        kind: graphic
        text: 雍雍
        note:
          zh: 「雝」後來多寫作「雍」，指和睦；《論語》《禮記》稱引這篇詩，都寫作「雍」。
          en: 雝, “harmonious,” was later usually written 雍, the form in which the Analects and the Rites cite this hymn.
