section: zhouyi-shang-jing
title: {zh: 履, en: 'Lü: Treading'}
aliases: [履卦, 履虎尾, 履道坦坦, Lü]
hexagram: '110111'
translationSource: corpus/yijing/yijing010.txt
introduction:
  zh: 踩到老虎尾巴卻沒有被咬，這個驚險的比喻貫串全卦。下卦兌柔和，跟在剛健的乾後面，靠的是和悅與分寸，所以古人又把「履」解作禮。六三與九四同樣「履虎尾」，一個逞強被咬，一個戒懼得吉，可以對照著讀。
  en: 'Someone treads on a tiger’s tail and is not bitten. Gentle Dui follows powerful Qian, and tradition takes such careful stepping as an image of ritual conduct. Compare the third and fourth lines: the same act ends badly for the overconfident and well for the wary.'
anthology: 兩個人都踩到了老虎的尾巴。一個眼力不濟卻自以為看得清，腿腳不便卻自以為走得快，莽莽撞撞，結果被咬了。另一個知道身在險地，戰戰兢兢，老虎竟沒有傷他。路是同一條路，差別只在怎樣走。走到盡頭的人回過身來，查看自己一路的腳印，禍福的來由都寫在那裡。
corrections:
  - {segment: 010-2a.2, old: 履履虎尾，, new: 履虎尾，, reason: The hexagram name is the first word of the judgment and is not repeated in the received text.}
  - {segment: 010-2a.3, old: 不咥人。, new: 不咥人，, reason: Conventional punctuation.}
  - {segment: 010-3a.9, old: 亨，, new: 亨。, reason: Conventional punctuation.}
  - {segment: 010-5a.3, old: 素履往，, new: 素履，往, reason: Conventional punctuation.}
  - {segment: 010-9a.6, old: 咥人凶。, new: 咥人，凶。, reason: Conventional punctuation.}
  - {segment: 010-10a.4, old: 不足以有明也，, new: 不足以有明也。, reason: Conventional punctuation.}
  - {segment: 010-10a.10, old: 位不當也，, new: 位不當也。, reason: Conventional punctuation.}
  - {segment: 010-11a.3, old: 履虎尾愬愬，, new: 履虎尾，愬愬，, reason: Conventional punctuation.}
  - {segment: 010-13a.3, old: 夬履貞厲。, new: 夬履，貞厲。, reason: Conventional punctuation.}
  - {segment: 010-15a.4, old: 其旋，, new: 其旋, reason: Conventional punctuation.}
paragraphs:
  - first: 010-2a.2
    last: 010-2a.4
    opening: 履虎尾不咥人
    translation: '4'
    vernacular: 踩到老虎的尾巴，老虎卻不咬人，亨通。
  - first: 010-3a.2
    last: 010-3a.12
    opening: 彖曰履柔履剛
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：履，是陰柔跟在陽剛後面行走。以和悅的態度應和剛健的乾，所以「踩到老虎尾巴，老虎不咬人，亨通」。九五剛健中正，登上帝位而問心無愧，德行是光明的。
    variants:
      - lemma: 疚
        kind: textual
        text: 疾
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記陸績本作「疾」；馬融解「疚」為病，兩字義近。
          en: The Shiwen reports Lu Ji’s 疾, “ailment,” close to Ma Rong’s gloss of 疚 as “ill.”
  - first: 010-4a.2
    last: 010-4a.6
    opening: 象曰上天下澤
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：上面是天，下面是澤，這就是履卦。君子因此分辨上下的名分，安定百姓的心志。
  - first: 010-5a.2
    last: 010-5a.4
    opening: 初九素履往无
    translation: '13'
    vernacular: 初九：質樸地行走，前往沒有過錯。
  - first: 010-6a.2
    last: 010-6a.6
    opening: 象曰素履之往
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：質樸地前往，是獨自實行自己的心願。
  - first: 010-7a.2
    last: 010-7a.4
    opening: 九二履道坦坦
    translation: '19'
    vernacular: 九二：走在平平坦坦的大道上，幽靜自守的人守正吉祥。
  - first: 010-8a.2
    last: 010-8a.4
    opening: 象曰幽人貞吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「幽靜自守的人守正吉祥」，是因為他內心不自亂。
  - first: 010-9a.2
    last: 010-9a.7
    opening: 六三眇能視跛
    translation: '25'
    vernacular: 六三：瞎了一隻眼卻自以為能看，跛了腳卻自以為能走，踩到老虎尾巴，被老虎咬了，凶險。好比一介武夫要做大君。
  - first: 010-10a.2
    last: 010-10a.12
    opening: 象曰眇能視不
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「瞎了一隻眼而能看」，不足以看得分明。「跛了腳而能走」，不足以與人同行。被咬的凶險，是因為位置不當。「武夫要做大君」，是因為心志太剛強。
  - first: 010-11a.2
    last: 010-11a.4
    opening: 九四履虎尾愬
    translation: '31'
    vernacular: 九四：踩到老虎的尾巴，心中戒懼，最終吉祥。
    readings:
      - {lemma: 愬愬, pinyin: sè sè, reason: {zh: 「愬愬」是恐懼的樣子，《釋文》音山革反。, en: 愬愬 describes fear; the Shiwen gives the reading sè.}}
  - first: 010-12a.2
    last: 010-12a.4
    opening: 象曰愬愬終吉
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「心中戒懼，最終吉祥」，是說志向得以實行。
    readings:
      - {lemma: 愬愬, pinyin: sè sè, reason: {zh: 「愬愬」是恐懼的樣子，《釋文》音山革反。, en: 愬愬 describes fear; the Shiwen gives the reading sè.}}
    variants:
      - lemma: 愬愬
        kind: textual
        text: 虩虩
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「虩虩」，同樣形容恐懼，與震卦的用字相同。
          en: Ma Rong has 虩虩, another word for terror, the one used in the hexagram Zhen.
  - first: 010-13a.2
    last: 010-13a.3
    opening: 九五夬履貞厲
    translation: '37'
    vernacular: 九五：果決地行走，即使守正也有危險。
  - first: 010-14a.2
    last: 010-14a.4
    opening: 象曰夬履貞厲
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「果決地行走，守正也有危險」，是因為他正當尊位。
  - first: 010-15a.2
    last: 010-15a.5
    opening: 上九視履考祥
    translation: '43'
    vernacular: 上九：回顧走過的路，考察其中的禍福，若是周全圓滿，就大為吉祥。
    variants:
      - lemma: 祥
        kind: textual
        text: 詳
        witness: jingdian-shiwen
        note:
          zh: 別本作「考詳」，是詳細省察；今本「考祥」則是考察吉凶的徵兆。
          en: 'Another copy has 詳: one examines the path in detail, rather than examining its omens.'
  - first: 010-16a.2
    last: 010-16a.5
    opening: 象曰元吉在上
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：居於最上而大為吉祥，是大有喜慶。
