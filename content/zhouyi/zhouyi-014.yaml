section: zhouyi-shang-jing
title: {zh: 大有, en: 'Da You: Great Possession'}
aliases: [大有卦, 遏惡揚善, 自天祐之, Da You]
hexagram: '111101'
translationSource: corpus/yijing/yijing014.txt
introduction:
  zh: 火在天上，普照萬物，象徵盛大富有。唯一的陰爻居於君位，五個陽爻都歸它所有，靠的是虛心和誠信。各爻講富有之後如何自處：不忘艱難，能負重，肯獻納，不張揚。上九在別卦多有過極之憂，此卦卻得天祐。
  en: 'Fire high in the sky lights everything, an image of abundance. One yielding line in the ruler’s place holds five firm ones by trust. The lines concern living with wealth: remembering hardship, bearing loads, giving and avoiding display. Unusually, the top line brings blessing rather than excess.'
anthology: 太陽升到高空，田野、倉廩、滿載的大車都照得清清楚楚。擁有這一切的君主，自己反而謙和。他待人誠信，別人也以誠信回報；他又保有威嚴，不讓人因親近而怠慢。諸侯把收穫獻給天子，近臣不炫耀自己的聲勢。富足而不自滿，古人說，連上天也願意幫助這樣的人。
corrections:
  - {segment: 014-2a.2, old: 大有元亨。, new: 大有：元亨。, reason: Conventional punctuation.}
  - {segment: 014-3a.4, old: 尊位大中而上下應之曰大, new: 尊位，大中而上下應之，曰大, reason: Conventional punctuation.}
  - {segment: 014-13a.4, old: 威如吉。, new: 威如，吉。, reason: Conventional punctuation.}
  - {segment: 014-14a.4, old: 信以發志也，, new: 信以發志也。, reason: Conventional punctuation.}
paragraphs:
  - first: 014-2a.2
    last: 014-2a.2
    opening: 大有元亨
    translation: '4'
    vernacular: 大有卦：大為亨通。
  - first: 014-3a.2
    last: 014-3a.8
    opening: 彖曰大有柔得
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：大有，是陰柔得到尊位，博大而守中，上下的陽爻都來應和，所以叫大有。它的德性剛健而文明，順應天道，按時行事，所以大為亨通。
  - first: 014-4a.2
    last: 014-4a.6
    opening: 象曰火在天上
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：火在天上，這就是大有卦。君子因此遏止邪惡，發揚善行，順應上天美好的命令。
    famousLines:
      - {lemma: 君子以遏惡揚善, english: The gentleman checks evil and promotes good.}
  - first: 014-5a.2
    last: 014-5a.5
    opening: 初九无交害匪
    translation: '13'
    vernacular: 初九：沒有涉及禍害，這本不是過錯；不忘艱難，才能一直沒有過錯。
  - first: 014-6a.2
    last: 014-6a.4
    opening: 象曰大有初九
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：大有卦的初九，是還沒有涉及禍害。
  - first: 014-7a.2
    last: 014-7a.5
    opening: 九二大車以載
    translation: '19'
    vernacular: 九二：用大車裝載貨物，有所前往，沒有過錯。
  - first: 014-8a.2
    last: 014-8a.4
    opening: 象曰大車以載
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「用大車裝載」，是說貨物堆積在當中，不會毀壞。
    variants:
      - lemma: 車
        kind: textual
        text: 輿
        witness: jingdian-shiwen
        note:
          zh: 蜀才本作「大輿」，「輿」也是車，與大壯卦的用字相同。
          en: Shucai’s text has 輿, another word for a wagon, as in the hexagram Da Zhuang.
  - first: 014-9a.2
    last: 014-9a.4
    opening: 九三公用亨于
    translation: '25'
    vernacular: 九三：公侯向天子進獻貢物，小人做不到。
    readings:
      - {lemma: 亨, pinyin: xiǎng}
  - first: 014-10a.2
    last: 014-10a.5
    opening: 象曰公用亨于
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「公侯向天子進獻貢物」，若是小人處在這個位置就有禍害。
    readings:
      - {lemma: 亨, pinyin: xiǎng}
  - first: 014-11a.2
    last: 014-11a.4
    opening: 九四匪其彭无
    translation: '31'
    vernacular: 九四：不炫耀自己的盛大，沒有過錯。
    readings:
      - {lemma: 彭, pinyin: bāng}
  - first: 014-12a.2
    last: 014-12a.5
    opening: 象曰匪其彭无
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「不炫耀盛大，沒有過錯」，是因為他有明辨事理的智慧。
    readings:
      - {lemma: 彭, pinyin: bāng}
    variants:
      - lemma: 彭
        kind: textual
        text: 旁
        witness: jingdian-shiwen
        note:
          zh: 《子夏易傳》作「旁」；王弼也按「旁」解，指不依附身旁的九三。
          en: 'The Zixia commentary has 旁, “beside.” Wang Bi understands it so too: the line does not side with its neighbor.'
  - first: 014-13a.2
    last: 014-13a.4
    opening: 六五厥孚交如
    translation: '37'
    vernacular: 六五：他以誠信與人相交，又有威嚴，吉祥。
  - first: 014-14a.2
    last: 014-14a.8
    opening: 象曰厥孚交如
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「以誠信與人相交」，是用自己的誠信激發別人的心志。有威嚴所以吉祥，是因為他平易而無須戒備。
  - first: 014-15a.2
    last: 014-15a.4
    opening: 上九自天祐之
    translation: '43'
    vernacular: 上九：得到來自上天的保佑，吉祥，沒有什麼不利。
  - first: 014-16a.2
    last: 014-16a.6
    opening: 象曰大有上吉
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：大有卦上九的吉祥，是來自上天的保佑。
