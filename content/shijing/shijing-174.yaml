section: shijing-xiao-ya-nan-you-jia-yu
title: {zh: 湛露, en: Heavy Dew}
aliases: [不醉無歸, Zhan Lu]
translationSource: corpus/shijing/shijing179.txt
introduction:
  zh: 寫一場夜宴。《毛詩序》的傳統說法認為是天子宴請諸侯的樂歌，《左傳》中甯武子也這樣解釋。前兩章勸客不醉不歸，顯出主人情厚；後兩章稱讚客人醉了仍有美德、不失儀態。露水非日出不乾，也暗示宴飲將到天明。
  en: At a night feast nobody may leave sober, yet nobody loses his dignity. The Mao preface traditionally says the king sang it for the lords, as Ning Wuzi also explains in the Zuo Tradition. Dew that only the sun can dry suggests how long the evening will last.
anthology: 夜深了，露水重重地壓在草上、枸杞上、酸棗樹上，不到太陽出來是不會乾的。宗廟旁的宴席也還沒有散，天子早就發了話：今晚不醉，誰也不許回去。諸侯們一杯接一杯地喝，卻沒有一個失態，個個像結滿果實的桐樹，沉甸甸地，端端正正。
corrections:
  - {segment: 017-31a.3, old: 離，, new: 離。, reason: Verse punctuation.}
paragraphs:
  - first: 017-28a.2
    last: 017-28a.5
    opening: 湛湛露斯
    lines:
      - {last: 017-28a.3, translation: 7-8}
      - {last: 017-28a.5, translation: 9-10}
    vernacular: 濃重的露水啊，不見太陽就不會乾。安樂地在夜裡飲酒，不喝醉就不回去。
    readings:
      - {lemma: 厭, context: 晞厭, pinyin: yān, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 厭, context: 厭夜, pinyin: yān, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 017-29a.2
    last: 017-29a.5
    opening: 湛湛露斯
    lines:
      - {last: 017-29a.3, translation: 14-15}
      - {last: 017-29a.5, translation: 16-17}
    vernacular: 濃重的露水啊，落在那豐茂的草上。安樂地在夜裡飲酒，在宗室裡完成宴禮。
    readings:
      - {lemma: 厭, context: 草厭, pinyin: yān, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 厭, context: 厭夜, pinyin: yān, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 厭厭
        kind: textual
        text: 愔愔
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「愔愔」，形容和悅；毛傳把「厭厭」解作安，都不是厭倦。
          en: The Han text has 愔愔, “mellow and pleased.” Mao explains 厭厭 as “at ease”; neither means “weary.”
  - first: 017-30a.2
    last: 017-30a.5
    opening: 湛湛露斯
    lines:
      - {last: 017-30a.3, translation: 21-22}
      - {last: 017-30a.5, translation: 23-24}
    vernacular: 濃重的露水啊，落在那枸杞和酸棗樹上。光明誠信的君子，沒有一個不具美德。
  - first: 017-31a.2
    last: 017-31a.5
    opening: 其桐其椅
    lines:
      - {last: 017-31a.3, translation: 28-29}
      - {last: 017-31a.5, translation: 30-31}
    vernacular: 那桐樹，那椅樹，果實纍纍下垂。和樂平易的君子，沒有一個不儀態美好。
