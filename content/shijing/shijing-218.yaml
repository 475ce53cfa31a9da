section: shijing-xiao-ya-fu-tian
title: {zh: 車舝, en: The Linchpins Creak}
aliases: [高山仰止, 景行行止, Che Xia]
translationSource: corpus/shijing/shijing223.txt
introduction:
  zh: 新郎駕車去迎親，一路想著新娘的美德。《毛詩序》的傳統說法認為周人痛恨褒姒，希望得到賢女來配君王。第三章連說沒有好酒、好菜、美德，謙虛中滿是歡喜；「高山仰止，景行行止」被司馬遷借來讚美孔子。
  en: A bridegroom drives to fetch a wife whose virtue he admires. The Mao preface traditionally wishes such a woman in place of Bao Si. He apologizes happily for his wine, his food and himself. Sima Qian later applied the lines on the high mountain to Confucius.
anthology: 車軸吱吱地響，我去迎娶那位好姑娘。不是餓，也不是渴，心裡卻比飢渴還急。我沒有好酒，沒有好菜，也沒有配得上你的德行，只盼你將就吃一點，陪我唱歌跳舞。一路上高山在望，大道在前，四匹馬跑個不停，六條韁繩像琴弦一樣。見到了你，我的心就安了。
paragraphs:
  - first: 021-50a.2
    last: 021-50a.7
    opening: 間關車之
    lines:
      - {last: 021-50a.3, translation: 7-8}
      - {last: 021-50a.5, translation: 9-10}
      - {last: 021-50a.7, translation: 11-12}
    vernacular: 車軸的銷子間關作響啊，我想念那美麗的少女，前去迎娶。不是因為飢，不是因為渴，是盼望有美德的人來相會。雖然沒有好朋友，也要宴飲歡喜。
  - first: 021-51a.2
    last: 021-52a.1
    opening: 依彼平林
    lines:
      - {last: 021-51a.3, translation: 16-17}
      - {last: 021-51a.5, translation: 18-19}
      - {last: 021-52a.1, translation: 20-21}
    vernacular: 那平原上的樹林多麼茂密，有長尾的野雞棲息。那正當年華的高大女子，帶著美德來教導我。宴飲又歡樂，我喜愛你，永不厭倦。
    readings:
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 射
        kind: textual
        text: 斁
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「無斁」，即不厭；「射」在此讀yì。
          en: The Kaowen’s old copy has 斁, “to tire of,” for which 射, read yì, stands here.
  - first: 021-52a.2
    last: 021-53a.1
    opening: 雖無旨酒
    lines:
      - {last: 021-52a.3, translation: 25-26}
      - {last: 021-52a.5, translation: 27-28}
      - {last: 021-53a.1, translation: 29-30}
    vernacular: 雖然沒有美酒，也希望你喝一些。雖然沒有佳餚，也希望你吃一些。雖然沒有美德與你相配，也請你一起唱歌跳舞。
    readings:
      - {lemma: 殽, pinyin: yáo}
      - {lemma: 女, pinyin: rǔ}
  - first: 021-53a.2
    last: 021-54a.1
    opening: 陟彼高岡
    lines:
      - {last: 021-53a.3, translation: 34-35}
      - {last: 021-53a.5, translation: 36-37}
      - {last: 021-54a.1, translation: 38-39}
    vernacular: 登上那高高的山岡，劈那柞樹當柴。劈那柞樹當柴，它的葉子多麼茂盛。多麼幸運我遇見了你，我的心情多麼舒暢。
    readings:
      - {lemma: 寫, pinyin: xiè, reason: {zh: 通「瀉」, en: 'For 瀉: to pour out'}}
  - first: 021-54a.2
    last: 021-55a.1
    opening: 高山仰止
    lines:
      - {last: 021-54a.3, translation: 43-44}
      - {last: 021-54a.5, translation: 45-46}
      - {last: 021-55a.1, translation: 47-48}
    vernacular: 高山，讓人仰望；大道，讓人行走。四匹公馬不停地奔跑，六條韁繩像琴弦一樣協調。見到你這位新娘，我的心得到了安慰。
    readings:
      - {lemma: 行, context: 景行, pinyin: háng}
    variants:
      - lemma: 行止
        kind: textual
        text: 行之
        witness: shi-kao
        note:
          zh: 《史記》引作「景行行之」，句末的語氣詞「止」成了代詞「之」。
          en: The Shiji quotes 之, “it,” in place of the final particle 止.
      - lemma: 慰
        kind: textual
        text: 慍
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「以慍我心」，解為惱恨，與「安慰」的意思正相反。
          en: The Shikao gives 慍, “to vex,” for the Han school, the opposite of the received “to comfort.”
    famousLines:
      - {lemma: 高山仰止景行行止, english: The high mountain we look up to; the great road we walk.}
