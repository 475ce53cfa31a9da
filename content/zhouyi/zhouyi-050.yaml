section: zhouyi-xia-jing
title: {zh: 鼎, en: 'Ding: The Cauldron'}
aliases: [鼎卦, 革故鼎新, 折足覆餗, 正位凝命, Ding]
hexagram: '011101'
translationSource: corpus/yijing/yijing050.txt
introduction:
  zh: 卦形本身就像一隻鼎：最下是足，中間三個陽爻是腹，六五是耳，上九是抬鼎的橫槓。鼎把生食煮熟，又是政權的象徵，所以緊接革卦，表示建立新秩序。爻辭由倒出舊物寫起；九四折足打翻美食，後用來比喻力不勝任。
  en: The figure itself is a cauldron, with legs, belly, ears and carrying pole. It turns raw food into offerings and symbolizes the state, so it follows Revolution as the founding of a new order. The broken leg and spilled stew of the fourth line became a byword for an official unequal to his post.
anthology: 要煮新的食物，先把鼎倒過來，清掉陳年的渣滓。然後架柴生火，鼎裡裝得滿滿的，煮好了先獻給上帝，再用來供養賢人。鼎耳若是壞了，再肥美的野雞也端不上席；鼎足若是撐不住，王公的佳餚就潑了一地。只有足穩、耳正、橫槓結實，這件重器才抬得起來，一個國家也是如此。
corrections:
  - {segment: 050-2a.2, old: 鼎元吉，, new: 鼎：元吉，, reason: Conventional punctuation.}
  - {segment: 050-3a.3, old: 鼎象也，, new: 鼎，象也。, reason: Conventional punctuation.}
  - {segment: 050-6a.4, old: 未悖也，, new: 未悖也。, reason: Conventional punctuation.}
  - {segment: 050-8a.4, old: 慎所之也，, new: 慎所之也。, reason: Conventional punctuation.}
  - {segment: 050-9a.6, old: 方雨，, new: 方雨, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: We have the symbol of), new: (We have the symbol of), reason: Transcription error.}
  - {line: 31, old: Its Subject, new: Its subject, reason: Transcription error.}
  - {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 050-2a.2
    last: 050-2a.3
    opening: 鼎元吉亨
    translation: '4'
    vernacular: 鼎卦：大為吉祥，亨通。
  - first: 050-3a.2
    last: 050-3a.12
    opening: 彖曰鼎象也以
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：鼎卦，取的是鼎的形象。把木柴送進火裡，就是烹煮食物。聖人烹煮食物來祭祀上帝，又大量烹煮來供養聖賢。謙遜而耳聰目明，陰柔前進而上升，得居中位而與陽剛相應，所以大為亨通。
    readings:
      - {lemma: 亨, context: 亨飪, pinyin: pēng, reason: {zh: 通「烹」, en: 'For 烹: to cook'}}
      - {lemma: 亨, context: 人亨, pinyin: pēng, reason: {zh: 通「烹」, en: 'For 烹: to cook'}}
      - {lemma: 亨, context: 大亨, pinyin: pēng, reason: {zh: 通「烹」, en: 'For 烹: to cook'}}
  - first: 050-4a.2
    last: 050-4a.5
    opening: 象曰木上有火
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：木的上面有火，這就是鼎卦。君子因此端正自己的位置，穩固所受的使命。
    variants:
      - lemma: 凝
        kind: textual
        text: 擬
        witness: jingdian-shiwen
        note:
          zh: 翟玄本作「擬命」，解作揣度天命；鄭玄則把今本的「凝」解作成就。
          en: Zhai Xuan has 擬, “gauge” the mandate. Zheng Xuan explains the received 凝 as “fulfill.”
  - first: 050-5a.2
    last: 050-5a.6
    opening: 初六鼎顛趾利
    translation: '13'
    vernacular: 初六：鼎足朝天翻倒，利於倒出污穢。好比娶妾而得了兒子，沒有過錯。
    readings:
      - {lemma: 否, pinyin: pǐ}
  - first: 050-6a.2
    last: 050-6a.6
    opening: 象曰鼎顛趾未
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「鼎足朝天」，並不違背常理。「利於倒出污穢」，是為了接納貴重的新物。
    readings:
      - {lemma: 否, pinyin: pǐ}
  - first: 050-7a.2
    last: 050-7a.6
    opening: 九二鼎有實我
    translation: '19'
    vernacular: 九二：鼎裡裝著食物，我的對頭有病，不能接近我，吉祥。
    readings:
      - {lemma: 仇, pinyin: qiú}
  - first: 050-8a.2
    last: 050-8a.6
    opening: 象曰鼎有實慎
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「鼎裡裝著食物」，要謹慎所去的地方。「我的對頭有病」，終究沒有過失。
    readings:
      - {lemma: 仇, pinyin: qiú}
  - first: 050-9a.2
    last: 050-9a.8
    opening: 九三鼎耳革其
    translation: '25'
    vernacular: 九三：鼎耳變了形，無法抬著走，肥美的野雞肉吃不到；等到下雨，悔恨就會減少，最終吉祥。
  - first: 050-10a.2
    last: 050-10a.4
    opening: 象曰鼎耳革失
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「鼎耳變了形」，是失去了它應有的作用。
  - first: 050-11a.2
    last: 050-11a.6
    opening: 九四鼎折足覆
    translation: '31'
    vernacular: 九四：鼎足折斷，打翻了王公的美食，鼎身沾得濕漉漉的，凶險。
    variants:
      - lemma: 渥
        kind: textual
        text: 剭
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「剭」，指在屋內處死的重刑；照此讀，說的是大臣失職受誅，而不是鼎身沾濕。
          en: Zheng Xuan has 剭, execution indoors. On this reading the failed minister is put to death, rather than the vessel being soaked.
  - first: 050-12a.2
    last: 050-12a.4
    opening: 象曰覆公餗信
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「打翻了王公的美食」，這樣的人怎麼能信任呢？
  - first: 050-13a.2
    last: 050-13a.4
    opening: 六五鼎黃耳金
    translation: '37'
    vernacular: 六五：鼎有黃色的耳和銅製的橫槓，利於守正。
  - first: 050-14a.2
    last: 050-14a.4
    opening: 象曰鼎黃耳中
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「鼎有黃色的耳」，是以中道作為自己的實德。
  - first: 050-15a.2
    last: 050-15a.5
    opening: 上九鼎玉鉉大
    translation: '43'
    vernacular: 上九：鼎配著玉飾的橫槓，大為吉祥，沒有什麼不利。
  - first: 050-16a.2
    last: 050-16a.6
    opening: 象曰玉鉉在上
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：玉飾的橫槓在上面，是剛與柔調節得當。
