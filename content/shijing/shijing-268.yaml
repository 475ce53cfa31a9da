section: shijing-zhou-song
title: {zh: 維清, en: Clear and Bright}
aliases: [維周之禎, Wei Qing]
translationSource: corpus/shijing/shijing273.txt
introduction:
  zh: 全詩只有十八個字，是《詩經》中最短的一篇，讚美文王留下的法典。《毛詩序》的傳統說法認為是演奏象舞時所唱，象舞模仿文王用兵的動作。文辭簡古，朱熹懷疑有缺文；大意是從開始祭天到終於成功，靠的都是這套法度。
  en: At eighteen characters this is the shortest of the Songs. It praises King Wen’s statutes as the source of Zhou’s success, and the Mao preface traditionally says it accompanied a dance miming his campaigns. Zhu Xi suspected that part had been lost.
anthology: 舞隊在廟堂上擺開，一招一式，模仿著文王當年用兵的樣子。歌者只唱了短短幾句：天下所以這樣清明，是因為有文王定下的法度。從他第一次點起祭天的煙火，到今天大功告成，我們一直照著它做。別的國家把奇鳥異獸當作祥瑞，周的祥瑞就是這套法度。
paragraphs:
  - first: 026-11a.2
    last: 026-12a.1
    opening: 維清緝熙
    lines:
      - {last: 026-11a.4, translation: 8-10}
      - {last: 026-12a.1, translation: 11-12}
    vernacular: 多麼清明，多麼光輝，是文王的法典，從他開始祭天。直到如今用它而獲得成功，這是周朝的吉祥。
    variants:
      - lemma: 禎
        kind: graphic
        text: 祺
        note:
          zh: 《釋文》所據本作「祺」，並記別本作「禎」；兩字都從示，都指吉祥。
          en: The Shiwen’s own text has 祺 and records 禎 from other copies. Both have the altar radical and mean “good omen.”
