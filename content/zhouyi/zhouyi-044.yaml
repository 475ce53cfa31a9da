section: zhouyi-xia-jing
title: {zh: 姤, en: 'Gou: Encounter'}
aliases: [姤卦, 天地相遇, 以杞包瓜, Gou]
hexagram: '011111'
translationSource: corpus/yijing/yijing044.txt
introduction:
  zh: 夬卦剛把陰爻決去，它又從最下面不期而至，「姤」就是相遇。卦辭以過於強壯的女子比喻這股新生的陰氣，帶有古代的性別觀念；《彖傳》卻也承認，天地不相遇就沒有萬物。爻辭用剎車、瘦豬和魚，講如何及早約束微小的勢力。
  en: No sooner expelled, the yielding line turns up again at the bottom. The judgment, with its age’s view of gender, likens it to a woman too strong to marry, though the commentary grants that all life comes from encounters. A brake, a lean pig and a wrapped fish illustrate early restraint.
anthology: 風在天下吹過，沒有什麼碰不到。有些相遇成就了萬物，有些相遇卻要當心。一頭小豬現在還很瘦弱，可是牠來回躁動，遲早要闖出去，最好趁早把車剎住，把繩拴緊。也有人不急著出手，像用杞樹葉包著瓜那樣含藏著自己的美質，等到瓜熟，它自然從高處落下來。
corrections:
  - {segment: 044-2a.2, old: 姤女壯，, new: 姤：女壯，, reason: Conventional punctuation.}
  - {segment: 044-5a.6, old: 見凶，, new: 見凶。, reason: Conventional punctuation.}
  - {segment: 044-14a.5, old: 中正也，, new: 中正也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 40, old: 'Heaven: - ''his', new: 'Heaven:'' - his', reason: Transcription error.}
paragraphs:
  - first: 044-2a.2
    last: 044-2a.3
    opening: 姤女壯勿用取
    translation: '4'
    vernacular: 姤卦：女子過於強壯，不宜娶這樣的女子。
  - first: 044-3a.2
    last: 044-3a.12
    opening: 彖曰姤遇也柔
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：姤，是相遇的意思，是陰柔遇上了陽剛。「不宜娶這樣的女子」，是因為不能同她長久相處。天地相遇，各類事物都彰顯出來。陽剛遇到中正的位置，教化就大行於天下。姤卦所含的時勢和意義真大啊！
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 044-4a.2
    last: 044-4a.5
    opening: 象曰天下有風
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：天的下面有風，這就是姤卦。君主因此發布命令，傳告四方。
    variants:
      - lemma: 誥
        kind: textual
        text: 詰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄、王肅本作「詰」，解為禁止，不是布告四方。
          en: The Shiwen reports 詰, “to restrain,” from Zheng Xuan and Wang Su, in place of proclaiming to the four quarters.
  - first: 044-5a.2
    last: 044-5a.7
    opening: 初六繫于金柅
    translation: '13'
    vernacular: 初六：繫在銅製的剎車上，守正吉祥。有所前往，就會遇到凶險。好比瘦弱的豬，必定躁動著來回亂走。
    readings:
      - {lemma: 蹢, pinyin: zhí}
    variants:
      - lemma: 柅
        kind: textual
        text: 檷
        witness: jingdian-shiwen
        note:
          zh: 《說文》引作「檷」，是絡絲的架子；今本「柅」通常解作止住車輪的東西。
          en: The Shuowen has 檷, a stand for winding silk. The received word is usually understood as a brake.
  - first: 044-6a.2
    last: 044-6a.4
    opening: 象曰繫于金柅
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「繫在銅製的剎車上」，是說陰柔之道要受到牽制。
  - first: 044-7a.2
    last: 044-7a.5
    opening: 九二包有魚无
    translation: '19'
    vernacular: 九二：包裹裡有魚，沒有過錯，但不宜拿來待客。
    variants:
      - lemma: 包
        kind: textual
        text: 庖
        witness: jingdian-shiwen
        note:
          zh: 別本作「庖有魚」，魚是在廚房裡，而不是包裹著。
          en: Another copy has 庖, “kitchen,” so that the fish is in the kitchen rather than in a wrapping.
  - first: 044-8a.2
    last: 044-8a.6
    opening: 象曰包有魚義
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「包裹裡有魚」，按道義不該讓牠到賓客那裡去。
  - first: 044-9a.2
    last: 044-9a.5
    opening: 九三臀无膚其
    translation: '25'
    vernacular: 九三：臀部沒有了皮肉，走路遲疑難進，有危險，卻沒有大的過錯。
    readings:
      - {lemma: 次且, pinyin: zī jū, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 044-10a.2
    last: 044-10a.4
    opening: 象曰其行次且
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「走路遲疑難進」，是說行動還沒有被陰柔牽住。
    readings:
      - {lemma: 次且, pinyin: zī jū, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 044-11a.2
    last: 044-11a.4
    opening: 九四包无魚起
    translation: '31'
    vernacular: 九四：包裹裡沒有魚，有所舉動就凶險。
  - first: 044-12a.2
    last: 044-12a.6
    opening: 象曰无魚之凶
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：沒有魚的凶險，是因為遠離了民眾。
  - first: 044-13a.2
    last: 044-13a.5
    opening: 九五以杞包瓜
    translation: '37'
    vernacular: 九五：用杞樹的枝葉包著瓜，內含文采，自有好的遇合從天而降。
  - first: 044-14a.2
    last: 044-14a.7
    opening: 象曰九五含章
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「九五內含文采」，是因為居中而端正。「從天而降」，是說他的心志不違背天命。
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 044-15a.2
    last: 044-15a.4
    opening: 上九姤其角吝
    translation: '43'
    vernacular: 上九：用角去與人相遇，有憾惜，卻沒有過錯。
  - first: 044-16a.2
    last: 044-16a.6
    opening: 象曰姤其角上
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「用角去相遇」，是處在最上而走到盡頭，所以有憾惜。
