section: zhouyi-shang-jing
title: {zh: 坎, en: 'Kan: The Repeated Pit'}
aliases: [坎卦, 習坎, 坎為水, 行險而不失其信, Kan]
hexagram: '010010'
translationSource: corpus/yijing/yijing029.txt
introduction:
  zh: 坎是水，也是陷坑；上下都是坎，所以卦名前加一個「習」字，表示險而又險。六爻沒有一個說「吉」，但卦辭仍說內心可以亨通。《彖傳》從流水看出歷險而不失信的品格，又指出險阻也能用來守國。
  en: Kan is water and also a pit, here doubled into danger upon danger. No line is called fortunate, yet the judgment says that the heart can get through. The commentary admires water, which passes every hazard without changing its nature, and notes that dangerous terrain also protects a state.
anthology: 水流進一個坑，注滿了，再流向下一個坑，不論前面多險，從不改變自己的性子。人落在險境裡，往前是坑，退後也是坑，一時只能求小小的所得。這時候用不著排場：一壺酒，兩碗飯，盛在瓦器裡，從窗口遞進去，彼此的誠意就通了。身子雖然困住，心卻仍有路可走。
corrections:
  - {segment: 029-2a.2, old: 習坎有孚，, new: 習坎：有孚，, reason: Conventional punctuation.}
  - {segment: 029-2a.3, old: 維心，, new: 維心, reason: Conventional punctuation.}
  - {segment: 029-2a.4, old: 亨。行有尚。, new: 亨，行有尚。, reason: Conventional punctuation.}
  - {segment: 029-3a.5, old: 水流而不盈。, new: 水流而不盈，, reason: Conventional punctuation.}
  - {segment: 029-3a.8, old: 乃以剛中也，, new: 乃以剛中也。, reason: Conventional punctuation.}
  - {segment: 029-3a.10, old: 往有功也，, new: 往有功也。, reason: Conventional punctuation.}
  - {segment: 029-3a.12, old: 不可升也，, new: 不可升也；, reason: Conventional punctuation.}
  - {segment: 029-13a.4, old: 衹既平，, new: 祗既平，, reason: Wrong radical; the received text has 祗.}
retained:
  - {segment: 029-2a.2, text: 習坎, reason: The received judgment opens with 習坎; the lead is the hexagram heading.}
translationCorrections:
  - {line: 4, old: is. pen, new: is pen, reason: Transcription error.}
  - {line: 25, old: ( =descends, new: (= descends, reason: Transcription error.}
paragraphs:
  - first: 029-2a.2
    last: 029-2a.4
    opening: 習坎有孚維心
    translation: '4'
    vernacular: 習坎卦：懷有誠信，內心就能亨通，行動會受到崇尚。
  - first: 029-3a.2
    last: 029-3a.16
    opening: 彖曰習坎重險
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：習坎，是重重的險陷。水不停地流而不滿溢，經歷險阻而不失去它的信用。「內心亨通」，是因為陽剛居中。「行動會受到崇尚」，是說前往會有功效。天的險，在於高得不可攀登；地的險，在於山川丘陵。王公設置險阻，來守衛自己的國家。險在適當時候的功用真大啊！
    readings:
      - {lemma: 重, pinyin: chóng}
  - first: 029-4a.2
    last: 029-4a.6
    opening: 象曰水洊至習
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：水接連不斷地流來，這就是習坎卦。君子因此恆久地保持德行，反覆熟習教化的事。
    variants:
      - lemma: 洊
        kind: textual
        text: 臻
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記京房本作「臻」，是到達；「洊」則是一再，說水接連而來。
          en: The Shiwen reports Jing Fang’s 臻, “to arrive”; 洊 means “again,” of water that keeps coming.
  - first: 029-5a.2
    last: 029-5a.5
    opening: 初六習坎入于
    translation: '13'
    vernacular: 初六：在重重的坑裡，又落入坑底的深穴，凶險。
  - first: 029-6a.2
    last: 029-6a.6
    opening: 象曰習坎入坎
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「在重重的坑裡又落入深穴」，是迷失了道路，所以凶險。
  - first: 029-7a.2
    last: 029-7a.4
    opening: 九二坎有險求
    translation: '19'
    vernacular: 九二：坑中有危險，所求只能小有所得。
  - first: 029-8a.2
    last: 029-8a.4
    opening: 象曰求小得未
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「所求小有所得」，是因為還沒有走出險境之中。
  - first: 029-9a.2
    last: 029-9a.6
    opening: 六三來之坎坎
    translation: '25'
    vernacular: 六三：來也是坑，去也是坑，前面有險，身後又靠著險，落入坑底的深穴，不可有所作為。
    variants:
      - lemma: 險
        kind: textual
        text: 檢
        witness: jingdian-shiwen
        note:
          zh: 古文及鄭玄本作「檢」。鄭玄把「檢」和「枕」都解作刑具，一在手上，一在頭上。
          en: The ancient-script text and Zheng Xuan have 檢. Zheng takes it and 枕 as wooden restraints for the hands and head.
  - first: 029-10a.2
    last: 029-10a.4
    opening: 象曰來之坎坎
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「來去都是坑」，終究不會有功效。
  - first: 029-11a.2
    last: 029-11a.7
    opening: 六四樽酒簋貳
    translation: '31'
    vernacular: 六四：一樽酒，兩簋飯，用瓦器盛著，從窗口送進這簡約的禮物，最終沒有過錯。
    variants:
      - lemma: 牖
        kind: textual
        text: 誘
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記陸績本作「誘」，是引導，不再指窗戶。
          en: The Shiwen reports Lu Ji’s 誘, “to guide,” which removes the window from the scene.
  - first: 029-12a.2
    last: 029-12a.4
    opening: 象曰樽酒簋貳
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「一樽酒，兩簋飯」，是陽剛與陰柔以誠相交。
  - first: 029-13a.2
    last: 029-13a.5
    opening: 九五坎不盈祗
    translation: '37'
    vernacular: 九五：坑裡的水還沒有滿，等到水與坑口齊平，就沒有過錯。
  - first: 029-14a.2
    last: 029-14a.4
    opening: 象曰坎不盈中
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「坑裡的水還沒有滿」，是說雖然居中，功業還不夠大。
  - first: 029-15a.2
    last: 029-15a.6
    opening: 上六係用徽纆
    translation: '43'
    vernacular: 上六：被繩索捆綁，囚禁在荊棘叢中，三年不得解脫，凶險。
    variants:
      - lemma: 寘
        kind: textual
        text: 示
        witness: jingdian-shiwen
        note:
          zh: 劉表本作「示」，解作在朝廷的九棘之下公開議罪，而不是關進荊棘叢。
          en: 'Liu Biao has 示, “display”: the case is debated publicly under the court’s thorn trees, rather than the prisoner being put among thorns.'
  - first: 029-16a.2
    last: 029-16a.7
    opening: 象曰上六失道
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：上六迷失了正道，凶險要延續三年。
