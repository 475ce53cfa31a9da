section: zhouyi-shang-jing
title: {zh: 泰, en: 'Tai: Peace'}
aliases: [泰卦, 天地交泰, 无平不陂, 小往大來, Tai]
hexagram: '111000'
translationSource: corpus/yijing/yijing011.txt
introduction:
  zh: 泰卦把地放在上、天放在下，看似顛倒，卻因天氣上升、地氣下降而彼此交融，所以象徵通暢太平。值得注意的是它並不一味稱頌：九三提醒沒有永遠平坦的路，上六已是城牆倒塌。它與下一卦否恰好相反，宜合起來讀。
  en: 'Earth above heaven looks upside down, but the rising and sinking forces meet, and everything flows. Even so, peace is not permanent: the third line warns that every plain ends in a slope, and by the sixth the city wall has collapsed. Read it with its opposite, Pi.'
anthology: 天的氣往下降，地的氣往上升，兩相交會，萬物就活了。人間也一樣，上下說得上話，賢人便像連根的茅草，一個帶著一個出來做事。只是太平日子最容易使人忘記，平路走久了總有斜坡。當年挖溝取土築起的城牆，如果長久無人照管，終有一天又會塌回那條溝裡去。
corrections:
  - {segment: 011-2a.2, old: 泰小往大來，, new: 泰：小往大來，, reason: Conventional punctuation.}
  - {segment: 011-3a.5, old: 吉，亨。, new: 吉，亨，, reason: Conventional punctuation.}
  - {segment: 011-5a.3, old: 拔茅茹以其彙。, new: 拔茅茹，以其彙，, reason: Conventional punctuation.}
  - {segment: 011-7a.3, old: 苞荒，, new: 包荒，, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 011-8a.3, old: 苞荒，, new: 包荒，, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 011-9a.5, old: 艱貞，, new: 艱貞, reason: Conventional punctuation.}
  - {segment: 011-12a.4, old: 皆失實也，, new: 皆失實也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: little come and the great gone, new: little gone and the great come, reason: 'The Chinese is 小往大來, as in the judgment.'}
  - {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
  - {line: 43, old: sixth six, new: sixth SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 011-2a.2
    last: 011-2a.3
    opening: 泰小往大來吉
    translation: '4'
    vernacular: 泰卦：小的離去，大的到來，吉祥，亨通。
  - first: 011-3a.2
    last: 011-3a.12
    opening: 彖曰泰小往大
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：泰卦「小的離去，大的到來，吉祥，亨通」，這就是說天地交合而萬物暢通，上下交流而心志相同。陽在內而陰在外，內裡剛健而外表柔順，君子在朝內而小人在朝外，君子之道增長，小人之道消退。
  - first: 011-4a.2
    last: 011-4a.7
    opening: 象曰天地交泰
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：天地交合，這就是泰卦。君主因此裁度成就天地運行的規律，輔助天地化育的所宜，來扶助百姓。
    variants:
      - lemma: 財
        kind: textual
        text: 裁
        witness: jingdian-shiwen
        note:
          zh: 荀爽本作「裁」，可證「財成」是裁度而成就，與錢財無關。
          en: Xun Shuang has 裁, “cut to measure,” confirming that 財 here has nothing to do with wealth.
  - first: 011-5a.2
    last: 011-5a.4
    opening: 初九拔茅茹以
    translation: '13'
    vernacular: 初九：拔起茅草，根鬚相連，帶出了同類，前進吉祥。
  - first: 011-6a.2
    last: 011-6a.4
    opening: 象曰拔茅征吉
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「拔起茅草，前進吉祥」，是因為志在向外發展。
  - first: 011-7a.2
    last: 011-7a.7
    opening: 九二包荒用馮
    translation: '19'
    vernacular: 九二：能包容荒穢，敢徒步過河，不遺忘遠方的人。不結朋黨，因而能配得上中正的行為。
    variants:
      - lemma: 包
        kind: textual
        text: 苞
        witness: jingdian-shiwen
        note:
          zh: 別本作「苞」，本指叢生的草木，在這裡與「包」通用。
          en: Another copy has 苞, properly a clump of plants, here interchangeable with 包, “embrace.”
  - first: 011-8a.2
    last: 011-8a.5
    opening: 象曰包荒得尚
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「包容荒穢，配得上中正的行為」，是因為心胸光明廣大。
  - first: 011-9a.2
    last: 011-9a.8
    opening: 九三无平不陂
    translation: '25'
    vernacular: 九三：沒有只平坦而不傾斜的地，沒有只前往而不返回的事。在艱難中守正就沒有過錯。不必憂慮自己的誠信不被了解，在食祿上自有福分。
    readings:
      - {lemma: 陂, pinyin: bì}
    famousLines:
      - {lemma: 无平不陂无往不復, english: 'No plain is without a slope, no going without a return.'}
  - first: 011-10a.2
    last: 011-10a.4
    opening: 象曰无往不復
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「沒有只前往而不返回的事」，是因為正處在天地交接的地方。
  - first: 011-11a.2
    last: 011-11a.5
    opening: 六四翩翩不富
    translation: '31'
    vernacular: 六四：翩翩地飛下來，不靠財富就能帶動鄰人，不用告誡，大家都出於誠心。
  - first: 011-12a.2
    last: 011-12a.6
    opening: 象曰翩翩不富
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「翩翩飛下，並不富有」，是因為幾個陰爻都失去了實在的根基。「不用告誡而出於誠心」，是因為這是內心的願望。
  - first: 011-13a.2
    last: 011-13a.5
    opening: 六五帝乙歸妹
    translation: '37'
    vernacular: 六五：商王帝乙嫁出少女，因此得福，大為吉祥。
  - first: 011-14a.2
    last: 011-14a.4
    opening: 象曰以祉元吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「因此得福，大為吉祥」，是因為居於中位而實現了心願。
  - first: 011-15a.2
    last: 011-15a.6
    opening: 上六城復于隍
    translation: '43'
    vernacular: 上六：城牆倒塌在乾涸的壕溝裡，不可出兵，只能在自己的城邑裡發布命令，即使守正也有憾惜。
  - first: 011-16a.2
    last: 011-16a.4
    opening: 象曰城復于隍
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「城牆倒塌在壕溝裡」，是說政令已經混亂。
