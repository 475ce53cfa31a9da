section: zhouyi-shang-jing
title: {zh: 剝, en: 'Bo: Stripping Away'}
aliases: [剝卦, 碩果僅存, 碩果不食, Bo]
hexagram: '000001'
translationSource: corpus/yijing/yijing023.txt
introduction:
  zh: 五個陰爻自下而上侵蝕，只剩頂上一個陽爻，「剝」就是剝落。爻辭用一張床作比，從床腳壞到床身，再逼近人的肌膚。最上的陽爻卻像一枚沒被吃掉的大果子，留下了再生的種子，引出下一卦復；「碩果僅存」由此而來。
  en: Five broken lines have eaten upward, leaving one firm line at the top. The text pictures a bed decaying from its legs until the harm reaches the sleeper. Yet the last line is a great fruit left uneaten, whose seed leads to the next hexagram, Return.
anthology: 一張床先是腳朽了，沒有人在意；接著床框也壞了；等到睡在上面的人覺得疼，災禍已經貼身。高山之所以不倒，全靠底下的土厚，在上位的人想住得安穩，就得厚待百姓。深秋時節，滿樹的葉子落盡，枝頭還掛著一枚大果子。它沒有被吃掉，來年的生機就藏在裡面。
corrections:
  - {segment: 023-2a.2, old: 剝不利有攸往。, new: 剝：不利有攸往。, reason: Conventional punctuation.}
  - {segment: 023-3a.4, old: 剝也。, new: 剝也，, reason: Conventional punctuation.}
  - {segment: 023-5a.4, old: 蔑貞凶。, new: 蔑貞，凶。, reason: Conventional punctuation.}
  - {segment: 023-7a.4, old: 蔑貞凶。, new: 蔑貞，凶。, reason: Conventional punctuation.}
  - {segment: 023-9a.3, old: 剝之无咎。, new: 剝之，无咎。, reason: Conventional punctuation.}
  - {segment: 023-13a.3, old: 貫魚以宮人寵，, new: 貫魚，以宮人寵，, reason: Conventional punctuation.}
  - {segment: 023-16a.4, old: 民所載也，, new: 民所載也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 46, old: can. never, new: can never, reason: Transcription error.}
paragraphs:
  - first: 023-2a.2
    last: 023-2a.2
    opening: 剝不利有攸往
    translation: '4'
    vernacular: 剝卦：不利於有所前往。
  - first: 023-3a.2
    last: 023-3a.11
    opening: 彖曰剝剝也柔
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：剝，就是剝落，是陰柔在改變陽剛。「不利於有所前往」，是因為小人的勢力在增長。順應形勢而停止行動，是從觀察卦象得知的。君子重視消亡與生長、盈滿與虧虛的道理，因為這是天的運行規律。
  - first: 023-4a.2
    last: 023-4a.5
    opening: 象曰山附於地
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：山附著在地上，這就是剝卦。在上位的人因此厚待下民，使自己的居所安穩。
  - first: 023-5a.2
    last: 023-5a.4
    opening: 初六剝床以足
    translation: '13'
    vernacular: 初六：床從腳開始剝落，正道被侵蝕，凶險。
  - first: 023-6a.2
    last: 023-6a.4
    opening: 象曰剝床以足
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「床從腳開始剝落」，是先毀壞下面的根基。
  - first: 023-7a.2
    last: 023-7a.4
    opening: 六二剝床以辨
    translation: '19'
    vernacular: 六二：床剝落到了床身與床腳相接的地方，正道被侵蝕，凶險。
    variants:
      - lemma: 蔑
        kind: textual
        text: 滅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記荀爽本作「滅」，是毀滅；鄭玄解「蔑」為輕慢，馬融解為無。
          en: The Shiwen reports Xun Shuang’s 滅, “to destroy”; Zheng Xuan glosses 蔑 as “to slight,” Ma Rong as “without.”
  - first: 023-8a.2
    last: 023-8a.4
    opening: 象曰剝床以辨
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「剝落到床身與床腳相接的地方」，是因為沒有相助的人。
  - first: 023-9a.2
    last: 023-9a.3
    opening: 六三剝之无咎
    translation: '25'
    vernacular: 六三：雖然身在剝落的行列中，卻沒有過錯。
  - first: 023-10a.2
    last: 023-10a.4
    opening: 象曰剝之无咎
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「身在剝落之中而沒有過錯」，是因為它脫離了上下的陰爻。
  - first: 023-11a.2
    last: 023-11a.4
    opening: 六四剝床以膚
    translation: '31'
    vernacular: 六四：床剝落到了貼著肌膚的地方，凶險。
  - first: 023-12a.2
    last: 023-12a.4
    opening: 象曰剝床以膚
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「剝落到貼著肌膚的地方」，是說災禍已經迫近。
    variants:
      - lemma: 膚
        kind: textual
        text: 簠
        witness: jingdian-shiwen
        note:
          zh: 京房本作「簠」，是一種祭器，受損的便不是肌膚。
          en: Jing Fang reads 簠, a sacrificial grain vessel, so that the damage does not reach the skin.
  - first: 023-13a.2
    last: 023-13a.4
    opening: 六五貫魚以宮
    translation: '37'
    vernacular: 六五：像穿成一串的魚，帶領宮人依次承受寵愛，沒有什麼不利。
  - first: 023-14a.2
    last: 023-14a.4
    opening: 象曰以宮人寵
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「帶領宮人承受寵愛」，終究沒有過失。
  - first: 023-15a.2
    last: 023-15a.5
    opening: 上九碩果不食
    translation: '43'
    vernacular: 上九：碩大的果實沒有被吃掉，君子得到它就有車可乘，小人得到它卻連屋舍都要拆毀。
  - first: 023-16a.2
    last: 023-16a.6
    opening: 象曰君子得輿
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「君子有車可乘」，是說他受到百姓的擁戴。「小人拆毀屋舍」，是說小人終究不可任用。
    variants:
      - lemma: 得
        kind: textual
        text: 德
        witness: jingdian-shiwen
        note:
          zh: 京房本作「德輿」，君子不是得到車，而是以德為車。
          en: 'Jing Fang has 德, “virtue”: the gentleman does not gain a carriage but has virtue for his carriage.'
