section: zhouyi-shang-jing
title: {zh: 小畜, en: 'Xiao Xu: Small Restraint'}
aliases: [小畜卦, 密雲不雨, 夫妻反目, Xiao Xu]
hexagram: '111011'
translationSource: corpus/yijing/yijing009.txt
introduction:
  zh: 「畜」兼有蓄積和阻止兩層意思。卦中只有六四一個陰爻，要留住五個陽爻，力量有限，所以稱「小畜」。卦辭的「密雲不雨」寫蓄積未足，到上九才「既雨既處」，一首一尾的天氣變化正好標出全卦的進程。
  en: One yielding line holds back five firm ones, so both the restraint and the accumulation are small. The hexagram opens with dense clouds that give no rain and closes when the rain has fallen. Between them come a turning back, a broken carriage and a marital quarrel.
anthology: 濃雲從西郊湧來，遮滿了天空，雨卻遲遲不下，因為積蓄得還不夠。想往前趕的人，有的自己折回原路，有的被同伴牽了回來；硬要闖的，車輻脫落，夫妻也翻了臉。只有彼此信任，才能把力量一點點聚攏。雨終於落了，這時便該停下，就像將圓的月亮，再過一步就要虧缺。
corrections:
  - {segment: 009-2a.2, old: 小畜亨。, new: 小畜：亨。, reason: Conventional punctuation.}
  - {segment: 009-3a.11, old: 尚往也，, new: 尚往也。, reason: Conventional punctuation.}
  - {segment: 009-9a.3, old: 輿說輻。, new: 輿說輻，, reason: Conventional punctuation.}
  - {segment: 009-11a.3, old: 有孚血去惕出，, new: 有孚，血去惕出，, reason: Conventional punctuation.}
translationCorrections:
  - {line: 10, old: Xiao Xu The, new: Xiao Xu. The, reason: Transcription error.}
paragraphs:
  - first: 009-2a.2
    last: 009-2a.4
    opening: 小畜亨密雲不
    translation: '4'
    vernacular: 小畜卦：亨通。濃雲密布卻不下雨，雲從我們西邊的郊野升起。
  - first: 009-3a.2
    last: 009-3a.13
    opening: 彖曰小畜柔得
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：小畜，是陰柔得到正位，上下的陽爻都來應和，所以叫小畜。剛健而又謙遜，陽剛居中而志向得以實行，於是亨通。「濃雲密布卻不下雨」，是說陽氣還在往上走。「雲從我們西邊的郊野升起」，是說恩澤還沒有施行。
  - first: 009-4a.2
    last: 009-4a.5
    opening: 象曰風行天上
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：風在天上吹行，這就是小畜卦。君子因此修美自己的文德。
  - first: 009-5a.2
    last: 009-5a.5
    opening: 初九復自道何
    translation: '13'
    vernacular: 初九：回到自己的正路上，會有什麼過錯呢？吉祥。
  - first: 009-6a.2
    last: 009-6a.6
    opening: 象曰復自道其
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「回到自己的正路上」，按道理應當吉祥。
  - first: 009-7a.2
    last: 009-7a.4
    opening: 九二牽復吉
    translation: '19'
    vernacular: 九二：被牽引著返回，吉祥。
  - first: 009-8a.2
    last: 009-8a.5
    opening: 象曰牽復在中
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：被牽引著返回而居於中位，也沒有喪失自己的操守。
  - first: 009-9a.2
    last: 009-9a.4
    opening: 九三輿說輻夫
    translation: '25'
    vernacular: 九三：車子的輪輻脫落了，夫妻怒目相對。
    readings:
      - {lemma: 說, pinyin: tuō}
    variants:
      - lemma: 輻
        kind: textual
        text: 輹
        witness: jingdian-shiwen
        note:
          zh: 別本作「輹」，是把車身縛在車軸上的部件；脫落的便不是輪輻。
          en: Another copy has 輹, the fastening that holds the carriage to its axle, instead of the spokes.
  - first: 009-10a.2
    last: 009-10a.4
    opening: 象曰夫妻反目
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「夫妻怒目相對」，說明不能把家室治理端正。
  - first: 009-11a.2
    last: 009-11a.4
    opening: 六四有孚血去
    translation: '31'
    vernacular: 六四：心懷誠信，免去了流血，擺脫了恐懼，沒有過錯。
    variants:
      - lemma: 血
        kind: textual
        text: 恤
        witness: jingdian-shiwen
        note:
          zh: 馬融認為「血」應當作「恤」，即憂慮，與下文的「惕」相對。
          en: Ma Rong would read 恤, “worry,” for “blood,” making it parallel to the fear that follows.
  - first: 009-12a.2
    last: 009-12a.4
    opening: 象曰有孚惕出
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「心懷誠信，擺脫恐懼」，是因為與在上者心志相合。
  - first: 009-13a.2
    last: 009-13a.4
    opening: 九五有孚攣如
    translation: '37'
    vernacular: 九五：懷著誠信與人緊密相連，和鄰人一同富裕。
    variants:
      - lemma: 攣
        kind: textual
        text: 戀
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《子夏傳》作「戀」，解為思念；馬融解「攣」為相連。
          en: The Shiwen reports 戀, “longing,” from the Zixia commentary; Ma Rong glosses 攣 as “linked.”
  - first: 009-14a.2
    last: 009-14a.4
    opening: 象曰有孚攣如
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「懷著誠信與人緊密相連」，是不獨自享有財富。
  - first: 009-15a.2
    last: 009-15a.7
    opening: 上九既雨既處
    translation: '43'
    vernacular: 上九：雨已經下了，也已經停了，所崇尚的德已經積滿。婦人固守不變會有危險。月亮快要圓了，君子再往前進就有凶險。
    variants:
      - lemma: 幾
        kind: textual
        text: 近
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《子夏傳》作「近」，明說月亮接近圓滿。
          en: The Shiwen reports 近 from the Zixia commentary, saying plainly that the moon is near the full.
  - first: 009-16a.2
    last: 009-16a.9
    opening: 象曰既雨既處
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「雨已經下了，也已經停了」，是說德已經積滿。「君子再往前進就有凶險」，是因為有所疑阻。
