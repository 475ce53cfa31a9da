section: zhouyi-xia-jing
title: {zh: 恆, en: 'Heng: Constancy'}
aliases: [恆卦, 立不易方, 不恆其德, 從一而終, Heng]
hexagram: '011100'
translationSource: corpus/yijing/yijing032.txt
introduction:
  zh: 咸卦寫男女相感，恆卦接著寫長久相守。它取雷與風為象，兩者都動個不停，可見「恆」不是靜止，而是像日月四季那樣在變化中持續。九三爻辭曾被孔子引用；六五的「從一而終」則反映了古代對夫婦不同的要求。
  en: 'After courtship comes lasting union. Its images, thunder and wind, never keep still: constancy here means persisting through change, like the sun and seasons. Confucius quotes the third line in the Analects. The fifth reflects the unequal demands that the ancient world made of wives and husbands.'
anthology: 太陽天天升落，所以能永遠照耀；四季年年更換，所以能永遠生養。長久並不是不動，而是動而不離自己的道。有人剛開始就想挖到最深處，有人三天兩頭改變操守，有人在沒有禽獸的地方守了多年，都得不到結果。雷聲風聲之中，君子站定自己的方向，不輕易改換。
corrections:
  - {segment: 032-2a.2, old: 恆亨。, new: 恆：亨，, reason: Conventional punctuation.}
  - {segment: 032-2a.3, old: 无咎。, new: 无咎，, reason: Conventional punctuation.}
  - {segment: 032-2a.4, old: 利貞。, new: 利貞，, reason: Conventional punctuation.}
  - {segment: 032-3a.5, old: 剛上而柔下。, new: 剛上而柔下，, reason: Conventional punctuation.}
  - {segment: 032-3a.6, old: 雷風相與。, new: 雷風相與，, reason: Conventional punctuation.}
  - {segment: 032-3a.10, old: 恆亨无咎利貞，, new: 恆亨无咎，利貞，, reason: Conventional punctuation.}
  - {segment: 032-3a.18, old: 所恆而天, new: 所恆，而天, reason: Conventional punctuation.}
  - {segment: 032-4a.3, old: 雷風恆。, new: 雷風，恆。, reason: Conventional punctuation.}
  - {segment: 032-12a.6, old: 也。, new: 也？, reason: Conventional punctuation.}
translationCorrections:
  - {line: 22, old: '(undivided,),', new: '(undivided),', reason: Transcription error.}
paragraphs:
  - first: 032-2a.2
    last: 032-2a.5
    opening: 恆亨无咎利貞
    translation: '4'
    vernacular: 恆卦：亨通，沒有過錯，利於守正，利於有所前往。
  - first: 032-3a.2
    last: 032-3a.18
    opening: 彖曰恆久也剛
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：恆，是長久的意思。陽剛在上而陰柔在下，雷與風相互助長，順理而動，剛爻柔爻都彼此應和，這就是恆。恆卦「亨通，沒有過錯，利於守正」，是因為長久地守著正道。天地的規律恆久而不停息。「利於有所前往」，是說終結之後又有開始。日月依託著天，所以能長久照耀；四季交替變化，所以能長久生成萬物。聖人長久地守著正道，天下就受到教化而形成好的風俗。觀察它們所恆守的是什麼，天地萬物的實情就可以看出來了。
  - first: 032-4a.2
    last: 032-4a.4
    opening: 象曰雷風恆君
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：雷與風相伴，這就是恆卦。君子因此立身堅定，不改變自己的原則。
  - first: 032-5a.2
    last: 032-5a.5
    opening: 初六浚恆貞凶
    translation: '13'
    vernacular: 初六：一開始就深求恆久，固執下去有凶險，沒有什麼好處。
  - first: 032-6a.2
    last: 032-6a.6
    opening: 象曰浚恆之凶
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：深求恆久的凶險，是因為剛開始就要求太深。
  - first: 032-7a.2
    last: 032-7a.3
    opening: 九二悔亡
    translation: '19'
    vernacular: 九二：悔恨消失。
  - first: 032-8a.2
    last: 032-8a.4
    opening: 象曰九二悔亡
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「九二悔恨消失」，是因為能長久地守住中道。
  - first: 032-9a.2
    last: 032-9a.5
    opening: 九三不恆其德
    translation: '25'
    vernacular: 九三：不能恆久保持自己的德行，就可能蒙受羞辱，固執不改會有憾惜。
    variants:
      - lemma: 或
        kind: textual
        text: 咸
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「咸承」，是說人人都來羞辱他，比「或」的語氣重得多。
          en: 'Zheng Xuan has 咸, “all”: everyone shames him, which is much stronger than “someone may.”'
    famousLines:
      - {lemma: 不恆其德或承之羞, english: One who is not constant in virtue may meet with disgrace.}
  - first: 032-10a.2
    last: 032-10a.4
    opening: 象曰不恆其德
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「不能恆久保持德行」，就沒有地方可以容身。
  - first: 032-11a.2
    last: 032-11a.3
    opening: 九四田无禽
    translation: '31'
    vernacular: 九四：打獵卻沒有禽獸。
  - first: 032-12a.2
    last: 032-12a.6
    opening: 象曰久非其位
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：長久處在不該處的位置，怎麼能獵到禽獸呢？
  - first: 032-13a.2
    last: 032-13a.5
    opening: 六五恆其德貞
    translation: '37'
    vernacular: 六五：恆久保持柔順的德行，堅守不變，對婦人是吉祥的，對男子卻有凶險。
    variants:
      - lemma: 貞
        kind: textual
        text: 偵
        witness: liji-034
        note:
          zh: 《禮記》的《緇衣》引作「偵」，鄭玄解作問，即凡事向人請問。
          en: 'The Black Robes chapter of the Rites quotes 偵, which Zheng Xuan explains as “inquire”: always asking others what is right.'
  - first: 032-14a.2
    last: 032-14a.9
    opening: 象曰婦人貞吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：婦人堅守不變而吉祥，是因為她跟從一個丈夫直到終身。男子應當裁斷事理，像婦人那樣一味順從就有凶險。
  - first: 032-15a.2
    last: 032-15a.4
    opening: 上六振恆凶
    translation: '43'
    vernacular: 上六：把動盪不安當作常態，凶險。
    variants:
      - lemma: 振
        kind: textual
        text: 震
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記張璠本作「震」；馬融解「振」為動，鄭玄解為搖落。
          en: The Shiwen reports Zhang Fan’s 震, “to quake”; Ma Rong glosses 振 as “to move,” Zheng Xuan as “to shake down.”
  - first: 032-16a.2
    last: 032-16a.5
    opening: 象曰振恆在上
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：身居上位而總是動盪不安，完全不會有功效。
