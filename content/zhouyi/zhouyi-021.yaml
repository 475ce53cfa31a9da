section: zhouyi-shang-jing
title: {zh: 噬嗑, en: 'Shi He: Biting Through'}
aliases: [噬嗑卦, 明罰勑法, 屨校滅趾, Shi He]
hexagram: '100101'
translationSource: corpus/yijing/yijing021.txt
introduction:
  zh: 卦形像一張嘴，上下兩個陽爻是唇，當中的九四是梗在口裡的東西，咬斷它才能合攏，借以比喻用刑獄除去阻礙。初、上兩爻是受刑的人，刑具由腳上加到頸上；中間四爻是斷案的人，用肉的軟硬表示案情的難易。
  en: 'The figure resembles a mouth with something lodged between the jaws: only biting through will close it. This becomes an image of criminal justice. The bottom and top lines show the punished, in fetters and then a cangue; the middle four show judges, whose cases are like meats of differing toughness.'
anthology: 嘴裡梗著東西，非咬斷不可，審案也是如此。有的案子像嫩肉，一口就咬透；有的像陳年的臘肉，還帶著毒；有的像連骨的肉乾，裡面藏著箭頭。斷案的人既要有雷的威，也要有電的明。一個犯人初次犯錯，戴上腳枷，從此止步；另一個屢勸不聽，終於扛上了遮沒耳朵的大枷。
corrections:
  - {segment: 021-2a.2, old: 噬嗑亨。, new: 噬嗑：亨，, reason: Conventional punctuation.}
  - {segment: 021-3a.3, old: 頤中有物曰噬嗑。, new: 頤中有物，曰噬嗑。, reason: Conventional punctuation.}
  - {segment: 021-4a.3, old: 雷電噬嗑。, new: 雷電，噬嗑。, reason: Conventional punctuation.}
  - {segment: 021-9a.3, old: 噬腊肉遇毒，, new: 噬腊肉，遇毒，, reason: Conventional punctuation.}
paragraphs:
  - first: 021-2a.2
    last: 021-2a.3
    opening: 噬嗑亨利用獄
    translation: '4'
    vernacular: 噬嗑卦：亨通，利於審理刑獄。
  - first: 021-3a.2
    last: 021-3a.12
    opening: 彖曰頤中有物
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：口中有東西，叫做噬嗑。咬合而後亨通，陽剛與陰柔分開，行動而又明察，雷與電相合而威明彰顯。陰柔得居中位而向上行進，雖然位置不當，卻利於審理刑獄。
  - first: 021-4a.2
    last: 021-4a.4
    opening: 象曰雷電噬嗑
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：雷電交作，這就是噬嗑卦。先王因此申明刑罰，整飭法令。
  - first: 021-5a.2
    last: 021-5a.4
    opening: 初九屨校滅趾
    translation: '13'
    vernacular: 初九：腳上套著木枷，遮沒了腳趾，沒有過錯。
  - first: 021-6a.2
    last: 021-6a.4
    opening: 象曰屨校滅趾
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「腳套木枷，遮沒腳趾」，是使他不能再去作惡。
  - first: 021-7a.2
    last: 021-7a.4
    opening: 六二噬膚滅鼻
    translation: '19'
    vernacular: 六二：咬柔嫩的肉，連鼻子都陷了進去，沒有過錯。
  - first: 021-8a.2
    last: 021-8a.4
    opening: 象曰噬膚滅鼻
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「咬嫩肉而陷沒鼻子」，是因為凌駕在陽剛之上。
  - first: 021-9a.2
    last: 021-9a.5
    opening: 六三噬腊肉遇
    translation: '25'
    vernacular: 六三：咬堅硬的乾肉，碰上了毒，稍有憾惜，沒有過錯。
  - first: 021-10a.2
    last: 021-10a.4
    opening: 象曰遇毒位不
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「碰上了毒」，是因為位置不當。
  - first: 021-11a.2
    last: 021-11a.6
    opening: 九四噬乾胏得
    translation: '31'
    vernacular: 九四：咬帶骨的乾肉，得到銅箭頭。利於在艱難中守正，吉祥。
    variants:
      - lemma: 胏
        kind: textual
        text: 脯
        witness: jingdian-shiwen
        note:
          zh: 《子夏易傳》作「脯」，是一般的肉乾；「胏」則是帶骨的。
          en: The Zixia commentary has 脯, ordinary dried meat; 胏 is meat dried on the bone.
  - first: 021-12a.2
    last: 021-12a.4
    opening: 象曰利艱貞吉
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「利於在艱難中守正，吉祥」，是說治獄之道還不夠光大。
  - first: 021-13a.2
    last: 021-13a.5
    opening: 六五噬乾肉得
    translation: '37'
    vernacular: 六五：咬乾肉，得到黃金。守正而心知危險，就沒有過錯。
  - first: 021-14a.2
    last: 021-14a.4
    opening: 象曰貞厲无咎
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「守正而知危，沒有過錯」，是因為處置得當。
    readings:
      - {lemma: 當, pinyin: dàng}
  - first: 021-15a.2
    last: 021-15a.4
    opening: 上九何校滅耳
    translation: '43'
    vernacular: 上九：肩上扛著木枷，遮沒了耳朵，凶險。
    readings:
      - {lemma: 何, pinyin: hè}
  - first: 021-16a.2
    last: 021-16a.4
    opening: 象曰何校滅耳
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「肩扛木枷，遮沒耳朵」，是因為他聽不明白勸誡。
    readings:
      - {lemma: 何, pinyin: hè}
    variants:
      - lemma: 何
        kind: textual
        text: 荷
        witness: jingdian-shiwen
        note:
          zh: 別本作「荷」，可見「何校」的「何」是肩扛，不是疑問詞。
          en: Another copy has 荷, showing that 何 here means “carry on the shoulders,” not “what.”
