section: zhouyi-xia-jing
title: {zh: 漸, en: 'Jian: Gradual Progress'}
aliases: [漸卦, 鴻漸, 鴻漸于陸, 羽儀, Jian]
hexagram: '001011'
translationSource: corpus/yijing/yijing053.txt
introduction:
  zh: 山上的樹慢慢長高，女子出嫁要依禮一步步進行，都是「漸」。六爻全以大雁起興，從水邊、磐石到高地、樹木、山陵，位置逐層升高，句式整齊，很像《詩經》的歌謠。雁群來去有序，古代婚禮也用雁，正與卦辭相應。
  en: A tree grows slowly on a mountain, and a wedding proceeds by fixed steps. All six lines open with a wild goose, moving from shore to rock, plateau, tree and height, in verses much like the Songs. Geese, orderly in flight, were also the gifts in ancient betrothals.
anthology: 一隻大雁先落在水邊，年紀小，還有些膽怯；後來登上磐石，同夥伴安心地吃喝。牠走過高地，在樹上尋到一根平穩的橫枝，又飛上山陵。地上的人家也經歷著離別和等待，多年之後終於如願。最後大雁飛得又高又遠，落下的羽毛被人拾起，做了典禮上的儀飾。
corrections:
  - {segment: 053-2a.2, old: 漸女歸吉。, new: 漸：女歸吉，, reason: Conventional punctuation.}
  - {segment: 053-3a.3, old: 漸之進也。, new: 漸之進也，, reason: Conventional punctuation.}
  - {segment: 053-3a.5, old: 也，進得位，, new: 也。進得位，, reason: Conventional punctuation.}
  - {segment: 053-3a.9, old: 其位，, new: 其位, reason: Conventional punctuation.}
  - {segment: 053-5a.3, old: 鴻漸于干。, new: 鴻漸于干，, reason: Conventional punctuation.}
  - {segment: 053-5a.4, old: 小子厲有言，, new: 小子厲，有言，, reason: Conventional punctuation.}
  - {segment: 053-9a.3, old: 鴻漸于陸。, new: 鴻漸于陸，, reason: Conventional punctuation.}
  - {segment: 053-9a.6, old: 凶。利禦寇。, new: 凶，利禦寇。, reason: Conventional punctuation.}
  - {segment: 053-10a.4, old: 離群醜也，, new: 離群醜也。, reason: Conventional punctuation.}
  - {segment: 053-10a.6, old: 失其道也，, new: 失其道也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: '''In (the', new: In (the, reason: Transcription error.}
paragraphs:
  - first: 053-2a.2
    last: 053-2a.3
    opening: 漸女歸吉利貞
    translation: '4'
    vernacular: 漸卦：女子出嫁吉祥，利於守正。
  - first: 053-3a.2
    last: 053-3a.12
    opening: 彖曰漸之進也
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：漸，是逐步前進，像女子依禮出嫁那樣就吉祥。前進而得到正位，是說前往會有功效。按正道前進，可以端正邦國。它的位置，是陽剛得居中位。沉靜而又謙遜，行動就不會陷於困窮。
    variants:
      - lemma: 女歸吉也
        kind: textual
        text: 女歸吉利貞
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「女歸吉，利貞」，把卦辭完整地引了出來。
          en: Wang Su’s text quotes the judgment in full, adding “it is beneficial to be steadfast.”
  - first: 053-4a.2
    last: 053-4a.5
    opening: 象曰山上有木
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：山上有樹木，這就是漸卦。君子因此積累賢德，改善風俗。
    variants:
      - lemma: 善俗
        kind: textual
        text: 善風俗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記王肅本作「善風俗」，與上文「居賢德」同為三字，句式整齊。
          en: The Shiwen reports Wang Su’s 善風俗, which balances the three characters of the preceding phrase.
  - first: 053-5a.2
    last: 053-5a.5
    opening: 初六鴻漸于干
    translation: '13'
    vernacular: 初六：大雁漸漸飛到水邊，年輕人有危險，受到議論，卻沒有過錯。
  - first: 053-6a.2
    last: 053-6a.8
    opening: 象曰小子之厲
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：年輕人雖有危險，按道理卻沒有過錯。
  - first: 053-7a.2
    last: 053-7a.5
    opening: 六二鴻漸于磐
    translation: '19'
    vernacular: 六二：大雁漸漸飛到磐石上，和樂地飲水進食，吉祥。
  - first: 053-8a.2
    last: 053-8a.4
    opening: 象曰飲食衎衎
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「和樂地飲水進食」，並不是白白地吃飽。
  - first: 053-9a.2
    last: 053-9a.6
    opening: 九三鴻漸于陸
    translation: '25'
    vernacular: 九三：大雁漸漸飛到高平之地，丈夫出征不回來，妻子懷了孕卻不能養育，凶險，利於抵禦強盜。
    variants:
      - lemma: 孕
        kind: textual
        text: 乗
        witness: jingdian-shiwen
        note:
          zh: 荀爽本作「乘」，與「孕」古音相近；《釋文》仍按懷孕解釋此字。
          en: Xun Shuang has 乘, close to 孕 in ancient sound. The Shiwen keeps the sense “pregnant.”
  - first: 053-10a.2
    last: 053-10a.8
    opening: 象曰夫征不復
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「丈夫出征不回來」，是離開了自己的同類。「妻子懷孕卻不能養育」，是失去了正道。「利於抵禦強盜」，是要和順地互相保護。
  - first: 053-11a.2
    last: 053-11a.5
    opening: 六四鴻漸于木
    translation: '31'
    vernacular: 六四：大雁漸漸飛到樹上，或許能找到一根平直的樹枝，沒有過錯。
  - first: 053-12a.2
    last: 053-12a.4
    opening: 象曰或得其桷
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「或許能找到平直的樹枝」，是因為柔順而又謙遜。
  - first: 053-13a.2
    last: 053-13a.6
    opening: 九五鴻漸于陵
    translation: '37'
    vernacular: 九五：大雁漸漸飛到山陵上，妻子三年沒有懷孕，但終究沒有誰能阻擋他們，吉祥。
  - first: 053-14a.2
    last: 053-14a.4
    opening: 象曰終莫之勝
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「終究沒有誰能阻擋，吉祥」，是實現了心願。
  - first: 053-15a.2
    last: 053-15a.5
    opening: 上九鴻漸于陸
    translation: '43'
    vernacular: 上九：大雁漸漸飛到高地上，牠的羽毛可以用作儀飾，吉祥。
  - first: 053-16a.2
    last: 053-16a.4
    opening: 象曰其羽可用
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「羽毛可以用作儀飾，吉祥」，是說他的心志不可擾亂。
