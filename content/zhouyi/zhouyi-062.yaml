section: zhouyi-xia-jing
title: {zh: 小過, en: 'Xiao Guo: Small Excess'}
aliases: [小過卦, 行過乎恭, 飛鳥遺音, Xiao Guo]
hexagram: '001100'
translationSource: corpus/yijing/yijing062.txt
introduction:
  zh: 中間兩個陽爻像鳥身，上下四個陰爻像展開的翅膀，所以全卦以飛鳥為象。陰多於陽，是小有過越：小事可以，大事不行，宜往下而不宜往上。《象傳》舉出恭敬、哀傷、節儉三件不妨稍稍過頭的事，可與大過卦對讀。
  en: 'Two firm lines form a bird’s body and four broken ones its wings. A little excess is allowed here, in small matters and in a downward direction; birds that keep climbing come to grief. The Image names three things that may be slightly overdone: courtesy, mourning and thrift.'
anthology: 一隻鳥飛過山頭，留下幾聲鳴叫，彷彿在說：別往上，往下來。往下有樹可棲，往上卻是越來越空的天和張開的羅網。做人有時也得稍稍過一點頭，才能把偏差扳回來：待人寧可太恭敬，居喪寧可太哀傷，用錢寧可太節省。這些都是往低處走的過分，換成爭高逞強，就不行了。
corrections:
  - {segment: 062-2a.2, old: 小過亨。, new: 小過：亨，, reason: Conventional punctuation.}
  - {segment: 062-3a.3, old: 小過, new: 小過，, reason: Conventional punctuation.}
  - {segment: 062-3a.4, old: 亨，, new: '', reason: Intruded 亨; absent from sbck-zhouyi.}
  - {segment: 062-3a.17, old: 之象焉，, new: 之象焉。, reason: Conventional punctuation.}
  - {segment: 062-7a.6, old: 遇其臣。, new: 遇其臣，, reason: Conventional punctuation.}
  - {segment: 062-9a.3, old: 弗過，, new: 弗過, reason: Conventional punctuation.}
  - {segment: 062-11a.3, old: 无咎。, new: 无咎，, reason: Conventional punctuation.}
  - {segment: 062-11a.4, old: 弗過，, new: 弗過, reason: Conventional punctuation.}
  - {segment: 062-15a.3, old: 弗遇，, new: 弗遇, reason: Conventional punctuation.}
translationCorrections:
  - {line: 31, old: natural. course, new: natural course, reason: Transcription error.}
  - {line: 43, old: shows. its, new: shows its, reason: Transcription error.}
paragraphs:
  - first: 062-2a.2
    last: 062-2a.9
    opening: 小過亨利貞可
    translation: '4'
    vernacular: 小過卦：亨通，利於守正。可以做小事，不可以做大事。飛鳥留下鳴聲，不宜向上，適宜向下，大為吉祥。
  - first: 062-3a.2
    last: 062-3a.22
    opening: 彖曰小過小者
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：小過，是柔小的一方有所過越而得以亨通。過越而利於守正，是順著時勢行動。陰柔得居中位，所以做小事吉祥。陽剛失去正位又不居中，所以不可以做大事。卦中有飛鳥的形象。「飛鳥留下鳴聲，不宜向上，適宜向下，大為吉祥」，是因為向上違逆，向下順當。
  - first: 062-4a.2
    last: 062-4a.7
    opening: 象曰山上有雷
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：山上有雷，這就是小過卦。君子因此舉止稍過於恭敬，居喪稍過於哀傷，用度稍過於節儉。
  - first: 062-5a.2
    last: 062-5a.3
    opening: 初六飛鳥以凶
    translation: '13'
    vernacular: 初六：鳥往上飛，因而遭遇凶險。
  - first: 062-6a.2
    last: 062-6a.4
    opening: 象曰飛鳥以凶
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「鳥往上飛而遭凶險」，是無可奈何的。
  - first: 062-7a.2
    last: 062-7a.7
    opening: 六二過其祖遇
    translation: '19'
    vernacular: 六二：越過了祖父，遇見了祖母。不越到君主那裡，而遇見他的臣子，沒有過錯。
  - first: 062-8a.2
    last: 062-8a.4
    opening: 象曰不及其君
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「不越到君主那裡」，是因為臣子不可以超越本分。
  - first: 062-9a.2
    last: 062-9a.6
    opening: 九三弗過防之
    translation: '25'
    vernacular: 九三：不加倍地防備，隨後就可能有人傷害他，凶險。
  - first: 062-10a.2
    last: 062-10a.5
    opening: 象曰從或戕之
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「隨後可能有人傷害他」，這凶險多麼嚴重啊！
  - first: 062-11a.2
    last: 062-11a.7
    opening: 九四无咎弗過
    translation: '31'
    vernacular: 九四：沒有過錯，不過分而恰好相遇，前往有危險，必須戒備。不要有所作為，要長久守正。
  - first: 062-12a.2
    last: 062-12a.6
    opening: 象曰弗過遇之
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「不過分而恰好相遇」，是因為位置不當。「前往有危險，必須戒備」，是說那樣終究不能長久。
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 062-13a.2
    last: 062-13a.5
    opening: 六五密雲不雨
    translation: '37'
    vernacular: 六五：濃雲密布卻不下雨，雲從我們西邊的郊野升起。王公用帶繩的箭射取那躲在洞穴裡的獵物。
  - first: 062-14a.2
    last: 062-14a.4
    opening: 象曰密雲不雨
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「濃雲密布卻不下雨」，是因為陰氣已經升得太高。
    variants:
      - lemma: 上
        kind: textual
        text: 尚
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「已尚」，解作庶幾、差不多，不取升得太高的意思。
          en: Zheng Xuan has 尚, explained as “nearly there,” rather than having risen too high.
  - first: 062-15a.2
    last: 062-15a.6
    opening: 上六弗遇過之
    translation: '43'
    vernacular: 上六：不能相遇而越過了頭，像飛鳥陷入羅網，凶險，這就叫天災人禍。
    variants:
      - lemma: 離
        kind: loan
        text: 罹
        note:
          zh: 「離」通「罹」，指鳥陷入羅網；也有人照本字解作遠飛離去。
          en: 離 stands for 罹, “be caught,” as in a net. Some take it literally, as flying far away.
  - first: 062-16a.2
    last: 062-16a.4
    opening: 象曰弗遇過之
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「不能相遇而越過了頭」，是已經高到了極點。
