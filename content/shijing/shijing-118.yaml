section: shijing-tang-feng
title: {zh: 綢繆, en: Bound Fast}
aliases: [今夕何夕, 三星在天, Chou Mou]
translationSource: corpus/shijing/shijing119.txt
introduction:
  zh: 寫新婚之夜又驚又喜、不知如何是好的心情。《毛詩序》的傳統說法認為晉國動亂，男女不能及時成婚；今人多看作賀新婚、鬧新房的歌。捆柴比喻結合，三星由天上移到屋角、門前，暗示夜一點點深了。
  en: What night is this, that I see someone so fine? The Mao preface traditionally says disorder in Jin delayed marriages; it is now usually read as a wedding song. Bound firewood stands for union, and three stars mark the passing night as they move toward the door.
anthology: 柴草捆得緊緊的，三顆星升上了天。新人終於面對面坐下，都有些不敢相信：今晚是什麼好日子，竟讓我遇見這樣的人？星星移到屋角，又照到門口，兩個人還是只會看著對方。賀喜的人在旁邊打趣：你呀你呀，這麼好的人就在眼前，你打算怎麼辦呢？
corrections:
  - {segment: 010-27a.1, old: 何。, new: 何？, reason: Verse punctuation.}
  - {segment: 010-28a.1, old: 何。, new: 何？, reason: Verse punctuation.}
  - {segment: 010-29a.1, old: 何。, new: 何？, reason: Verse punctuation.}
paragraphs:
  - first: 010-26a.2
    last: 010-27a.1
    opening: 綢繆束薪
    lines:
      - {last: 010-26a.3, translation: 7-8}
      - {last: 010-26a.5, translation: 9-10}
      - {last: 010-27a.1, translation: 11-12}
    vernacular: 把柴草緊緊捆起，三星出現在天上。今晚是怎樣的夜晚，竟見到這樣好的人？你呀你呀，對這樣好的人該怎麼辦呢？
    famousLines:
      - {lemma: 今夕何夕見此良人, english: 'What night is this, that I see this good man?'}
  - first: 010-27a.2
    last: 010-28a.1
    opening: 綢繆束芻
    lines:
      - {last: 010-27a.3, translation: 16-17}
      - {last: 010-27a.5, translation: 18-19}
      - {last: 010-28a.1, translation: 20-21}
    vernacular: 把草料緊緊捆起，三星移到了天的一角。今晚是怎樣的夜晚，竟有這樣意外的相逢？你呀你呀，對這意外的相逢該怎麼辦呢？
    variants:
      - lemma: 逅
        context: 逅子
        kind: textual
        text: 覯
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「邂覯」，「覯」是遇見；毛傳把這個詞解作和悅。
          en: The Kaowen’s old copy has 覯, “to meet.” Mao explains the two-syllable word as “delight.”
  - first: 010-28a.2
    last: 010-29a.1
    opening: 綢繆束楚
    lines:
      - {last: 010-28a.3, translation: 25-26}
      - {last: 010-28a.5, translation: 27-28}
      - {last: 010-29a.1, translation: 29-30}
    vernacular: 把荊條緊緊捆起，三星正對著房門。今晚是怎樣的夜晚，竟見到這樣美的人？你呀你呀，對這樣美的人該怎麼辦呢？
