section: shijing-yong-feng
title: {zh: 君子偕老, en: To Grow Old with Her Lord}
aliases: [胡天胡帝, 鬒髮如雲, Jun Zi Xie Lao]
translationSource: corpus/shijing/shijing048.txt
introduction:
  zh: 極力鋪寫一位國君夫人的首飾、禮服和容貌。《毛詩序》的傳統說法認為諷刺衛夫人宣姜失德，配不上這一身服飾。全篇只有「子之不淑」兩句露出鋒芒；「不淑」也可解作不幸，那樣讀便成了惋惜。
  en: A ruler’s consort is described in all her ceremonial splendor. The Mao preface traditionally reads it as a rebuke to Xuan Jiang, whose conduct did not match her robes. Only one couplet breaks the praise, and its words can mean either “not good” or “unfortunate.”
anthology: 她一出來，滿堂都靜了。髮簪上垂著六件玉飾，禮服上畫著山雞，黑髮濃得像雲，根本用不著假髮。她走得從容，穩重如山，深廣如河，簡直是天上下來的神女。這樣一位本該與國君白頭到老的美人，偏偏德行配不上這身衣裳，叫人說什麼好呢？
corrections:
  - {segment: 004-14a.2, old: 老。, new: 老，, reason: Verse punctuation.}
  - {segment: 004-15a.1, old: 何。, new: 何？, reason: Verse punctuation.}
  - {segment: 004-15a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 004-15a.9, old: 也。, new: 也？, reason: Verse punctuation.}
  - {segment: 004-16a.1, old: 也。, new: 也？, reason: Verse punctuation.}
  - {segment: 004-16a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
  - first: 004-14a.2
    last: 004-15a.1
    opening: 君子偕老
    lines:
      - {last: 004-14a.3, translation: 7-8}
      - {last: 004-14a.6, translation: 9-11}
      - {last: 004-15a.1, translation: 12-13}
    vernacular: 她是要與國君白頭到老的人，頭戴假髻，橫簪上垂著六件玉飾。舉止雍容自得，像山一樣穩重，像河一樣深廣，穿起彩繪的禮服正合適。可是你的品行不好，又能拿你怎麼辦？
    readings:
      - {lemma: 委委, pinyin: wēi wēi, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 004-15a.2
    last: 004-16a.1
    opening: 玼兮玼兮
    lines:
      - {last: 004-15a.3, translation: 17-18}
      - {last: 004-15a.5, translation: 19-20}
      - {last: 004-15a.8, translation: 21-23}
      - {last: 004-16a.1, translation: 24-25}
    vernacular: 多麼鮮豔啊，多麼鮮豔，她那繪著雉羽的禮服。黑髮濃密如雲，用不著添假髮。耳邊垂著玉瑱，髮間插著象牙簪，前額寬廣又白淨。怎麼竟像天仙一樣？怎麼竟像帝女一樣？
    readings:
      - {lemma: 且, pinyin: jū}
    variants:
      - lemma: 而
        context: 而天
        kind: textual
        text: 如
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「胡然如天」，直接說她像天神。
          en: The Kaowen’s old copy has 如, “like,” making the comparison with Heaven explicit.
  - first: 004-16a.2
    last: 004-17a.1
    opening: 瑳兮瑳兮
    lines:
      - {last: 004-16a.3, translation: 29-30}
      - {last: 004-16a.5, translation: 31-32}
      - {last: 004-16a.7, translation: 33-34}
      - {last: 004-17a.1, translation: 35-36}
    vernacular: 多麼鮮潔啊，多麼鮮潔，她那白色的禮服。罩在細縐的葛衣外面，那是貼身消暑的內衣。你的眼睛清亮，眉宇開朗，前額寬廣，容顏豐滿。像這樣的人啊，實在是一國的美女。
    readings:
      - {lemma: 袢, pinyin: fán}
      - {lemma: 且, pinyin: jū}
    variants:
      - lemma: 媛
        kind: textual
        text: 援
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「援」，《釋文》錄其訓為「取」；毛詩的「媛」是美女。
          en: The Han text has 援, glossed in the Shiwen as “to take,” where Mao has “a beauty.”
