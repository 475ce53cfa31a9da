section: shijing-yong-feng
title: {zh: 鶉之奔奔, en: The Quails Keep to Their Mates}
aliases: [Chun Zhi Ben Ben]
translationSource: corpus/shijing/shijing050.txt
introduction:
  zh: 以鵪鶉、喜鵲尚且各有配偶，反襯人的品行敗壞。《毛詩序》的傳統說法認為諷刺衛宣姜，說她連禽鳥都不如；舊注以「兄」指公子頑，「君」指宣姜。詩只有八句，憤慨全在不得不尊這種人為兄、為君上。
  en: Even quails and magpies keep to their own mates. The Mao preface traditionally aims the comparison at Xuan Jiang of Wey; commentators take the “brother” to be her lover, Prince Wan. The anger lies in having to honor such people as one’s elders and rulers.
anthology: 鵪鶉總是成對地跑，喜鵲總是成雙地飛，連鳥都知道誰是自己的伴。宮裡那兩個人卻什麼規矩也不顧。最叫人嚥不下這口氣的是，明知他們沒有一點好品行，見了面還得恭恭敬敬，對這一個叫一聲兄長，對那一個稱一聲君上。
paragraphs:
  - first: 004-26a.2
    last: 004-27a.1
    opening: 鶉之奔奔
    lines:
      - {last: 004-26a.3, translation: 7-8}
      - {last: 004-27a.1, translation: 9-10}
    vernacular: 鵪鶉雙雙相隨，喜鵲對對齊飛。那個人沒有好品行，我卻得把他當作兄長。
    readings:
      - {lemma: 彊, context: 之彊, pinyin: jiāng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 彊, context: 彊人, pinyin: jiāng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 彊彊
        kind: textual
        text: 姜姜
        witness: shi-kao
        note:
          zh: 《詩攷》錄有「姜姜」，與《釋文》的注音相合，可見這是摹狀的疊字，與強弱無關。
          en: The Shikao records 姜姜, matching the Shiwen’s pronunciation. The doubled word is descriptive and has nothing to do with strength.
  - first: 004-27a.2
    last: 004-28a.1
    opening: 鵲之彊彊
    lines:
      - {last: 004-27a.3, translation: 14-15}
      - {last: 004-28a.1, translation: 16-17}
    vernacular: 喜鵲對對齊飛，鵪鶉雙雙相隨。那個人沒有好品行，我卻得把她當作小君。
    readings:
      - {lemma: 彊, context: 之彊, pinyin: jiāng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 彊, context: 彊鶉, pinyin: jiāng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
