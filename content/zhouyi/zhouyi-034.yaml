section: zhouyi-xia-jing
title: {zh: 大壯, en: 'Da Zhuang: Great Strength'}
aliases: [大壯卦, 羝羊觸藩, 非禮弗履, 正大, Da Zhuang]
hexagram: '111100'
translationSource: corpus/yijing/yijing034.txt
introduction:
  zh: 四個陽爻並進，雷又響在天上，氣勢極盛，卦辭卻只說「利貞」：強大必須正當。爻辭的主角是一隻好鬥的公羊，牠撞向籬笆，角被纏住，最後進退不得。《象傳》因此認為，真正的強壯是不做不合禮的事。
  en: Four firm lines surge upward beneath thunder in the sky, yet the judgment speaks only of being correct. The lines follow a ram that charges a fence, tangles its horns and can go neither forward nor back. For the Image, real strength lies in refusing to do what is improper.
anthology: 一隻公羊仗著力氣大，低頭就往籬笆上撞，兩隻角卡在裡面，退不出，也過不去。小人有了力量，往往就是這個樣子。一輛大車卻不同，它的力量藏在車軸底下，不聲不響，等籬笆有了缺口便穩穩駛過。雷在天上響得再威風，君子也記得，不合禮的路一步都不能走。
corrections:
  - {segment: 034-2a.2, old: 大壯利貞。, new: 大壯：利貞。, reason: Conventional punctuation.}
  - {segment: 034-3a.9, old: 大者，, new: 大者, reason: Conventional punctuation.}
  - {segment: 034-5a.4, old: 征凶有孚。, new: 征凶，有孚。, reason: Conventional punctuation.}
  - {segment: 034-10a.4, old: 君子用罔, new: 君子罔, reason: Intruded text; absent from sbck-zhouyi.}
  - {segment: 034-16a.5, old: 不詳也，, new: 不詳也。, reason: Conventional punctuation.}
paragraphs:
  - first: 034-2a.2
    last: 034-2a.2
    opening: 大壯利貞
    translation: '4'
    vernacular: 大壯卦：利於守正。
  - first: 034-3a.2
    last: 034-3a.11
    opening: 彖曰大壯大者
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：大壯，是剛大的一方強盛。剛健而又行動，所以強盛。大壯卦「利於守正」，是說剛大的必須端正。端正而又剛大，天地的實情就可以看出來了。
  - first: 034-4a.2
    last: 034-4a.5
    opening: 象曰雷在天上
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：雷響在天上，這就是大壯卦。君子因此不做不合禮的事。
  - first: 034-5a.2
    last: 034-5a.4
    opening: 初九壯于趾征
    translation: '13'
    vernacular: 初九：強壯在腳趾上，前進有凶險，這是必然的。
  - first: 034-6a.2
    last: 034-6a.6
    opening: 象曰壯于趾其
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「強壯在腳趾上」，他必定會走入困境。
  - first: 034-7a.2
    last: 034-7a.3
    opening: 九二貞吉
    translation: '19'
    vernacular: 九二：守正吉祥。
  - first: 034-8a.2
    last: 034-8a.4
    opening: 象曰九二貞吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「九二守正吉祥」，是因為居於中位。
  - first: 034-9a.2
    last: 034-9a.7
    opening: 九三小人用壯
    translation: '25'
    vernacular: 九三：小人仗恃強壯，君子卻不這樣，固執逞強就有危險。好比公羊頂撞籬笆，角被纏住了。
    variants:
      - lemma: 羸
        kind: textual
        text: 纍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄、虞翻本作「纍」，王肅作「縲」，都指被繩索纏住，不是瘦弱。
          en: 'The Shiwen reports 纍 from Zheng Xuan and Yu Fan and 縲 from Wang Su: the horns are entangled, not weakened.'
  - first: 034-10a.2
    last: 034-10a.5
    opening: 象曰小人用壯
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：小人仗恃強壯，君子是不這樣的。
  - first: 034-11a.2
    last: 034-11a.6
    opening: 九四貞吉悔亡
    translation: '31'
    vernacular: 九四：守正吉祥，悔恨消失。籬笆衝開了，角沒有被纏住，像大車縛軸的輹一樣強固。
  - first: 034-12a.2
    last: 034-12a.4
    opening: 象曰藩決不羸
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「籬笆衝開，角沒有被纏住」，是說可以向前進了。
  - first: 034-13a.2
    last: 034-13a.4
    opening: 六五喪羊于易
    translation: '37'
    vernacular: 六五：在田界上丟失了羊，沒有悔恨。
  - first: 034-14a.2
    last: 034-14a.4
    opening: 象曰喪羊于易
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「在田界上丟失了羊」，是因為位置不當。
    variants:
      - lemma: 易
        kind: textual
        text: 埸
        witness: jingdian-shiwen
        note:
          zh: 陸績本作「埸」，指疆界，羊是在邊界上丟的；也有人把「易」解作輕易。
          en: Lu Ji has 埸, “border,” the place where the sheep is lost. Others take 易 to mean that it is lost through ease.
  - first: 034-15a.2
    last: 034-15a.7
    opening: 上六羝羊觸藩
    translation: '43'
    vernacular: 上六：公羊頂撞籬笆，不能後退，也不能前進，沒有什麼好處；知道艱難而自守，就吉祥。
  - first: 034-16a.2
    last: 034-16a.7
    opening: 象曰不能退不
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「不能後退，不能前進」，是因為考慮不周詳。「知道艱難就吉祥」，是說過錯不會長久。
    readings:
      - {lemma: 長, pinyin: cháng}
    variants:
      - lemma: 詳
        kind: textual
        text: 祥
        witness: jingdian-shiwen
        note:
          zh: 鄭玄、王肅本作「不祥」，是不吉善；今本「不詳」是不審慎。
          en: Zheng Xuan and Wang Su have “inauspicious” where the received text has “not thought through.”
