section: shijing-da-ya-wen-wang
title: {zh: 棫樸, en: Oak Thickets}
aliases: [金玉其相, 綱紀四方, Yu Pu]
translationSource: corpus/shijing/shijing243.txt
introduction:
  zh: 讚美周王得到眾多賢才：祭祀時有人捧璋，出征時六軍相隨。《毛詩序》的傳統說法認為寫文王善於任用人。五章用了叢木、行船、銀河、金玉等比喻；「作人」指造就人才，末章說文采要靠雕琢，本質則須是金玉。
  en: Able men surround the king at sacrifice and follow him to war. The Mao preface traditionally praises King Wen’s skill in appointing officers. They are like stacked firewood, rowers in one boat and the Milky Way; finish comes from carving, but the material must be gold or jade.
anthology: 山上的樹長得密，才有砍不完的柴；周王身邊的人才也是這樣多。祭祀的時候，俊秀的士人捧著玉璋站在兩旁；出征的時候，六軍緊跟著他，像一船的人同時划槳。他年歲高，造就的人也多，就像銀河給夜空添上花紋。這些人本是金玉，又經他細細雕琢，四方便都有了條理。
corrections:
  - {segment: 023-40a.1, old: 人。, new: 人？, reason: Verse punctuation.}
paragraphs:
  - first: 023-36a.2
    last: 023-36a.4
    opening: 芃芃棫樸
    lines:
      - {last: 023-36a.2, translation: 7-8}
      - {last: 023-36a.4, translation: 9-10}
    vernacular: 棫樹和樸樹多麼茂盛，砍它作柴，堆起來燒。儀容莊重的君王，左右的人都奔向他。
    readings:
      - {lemma: 樸, pinyin: pú}
  - first: 023-37a.2
    last: 023-37a.5
    opening: 濟濟辟王
    lines:
      - {last: 023-37a.3, translation: 14-15}
      - {last: 023-37a.5, translation: 16-17}
    vernacular: 儀容莊重的君王，左右的人捧著玉璋助祭。捧著玉璋，儀態盛美，正是俊傑之士所適宜的。
  - first: 023-38a.2
    last: 023-38a.5
    opening: 淠彼涇舟
    lines:
      - {last: 023-38a.3, translation: 21-22}
      - {last: 023-38a.5, translation: 23-24}
    vernacular: 那涇水上的船順流而行，眾人一齊划著槳。周王出征，六軍都跟隨著他。
  - first: 023-39a.2
    last: 023-40a.1
    opening: 倬彼雲漢
    lines:
      - {last: 023-39a.3, translation: 28-29}
      - {last: 023-40a.1, translation: 30-31}
    vernacular: 那廣闊的銀河，在天上形成花紋。周王長壽，怎能不造就人才？
  - first: 023-40a.2
    last: 023-41a.1
    opening: 追琢其章
    lines:
      - {last: 023-40a.3, translation: 35-36}
      - {last: 023-41a.1, translation: 37-38}
    vernacular: 雕琢出來的是他的文采，金玉一般的是他的本質。勤勉不倦的我們的王，治理著四方。
    readings:
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 追
        kind: textual
        text: 彫
        witness: shi-kao
        note:
          zh: 《荀子》引作「彫琢其章」，可知「追」讀duī，就是雕刻。
          en: Xunzi quotes 彫, “to carve,” which is the meaning of 追 here, read duī.
