section: shijing-xiao-ya-nan-you-jia-yu
title: {zh: 車攻, en: The Chariots Are Sturdy}
aliases: [蕭蕭馬鳴, 車攻馬同, Che Gong]
translationSource: corpus/shijing/shijing184.txt
introduction:
  zh: 天子到東都會合諸侯，舉行大規模的田獵。《毛詩序》的傳統說法認為寫宣王復興文武的舊業，藉田獵檢閱車徒。八章依次寫備車、出發、會同、射獵、收隊；「蕭蕭馬鳴，悠悠旆旌」以聲音和動態寫肅靜，最為後人稱道。
  en: 'The king gathers the lords for a great hunt in the east. The Mao preface traditionally sees King Xuan restoring Zhou’s power and reviewing his forces. The most admired couplet conveys an army’s discipline through the only things heard and seen: neighing horses and drifting banners.'
anthology: 車修得結實，馬選得整齊，天子往東方的敖山去打獵。諸侯穿著紅蔽膝、金飾鞋，一隊隊趕來會合。射手戴好扳指，車不亂跑，箭不虛發，獵物堆得老高。收隊的時候，那麼多人馬，只聽見幾聲馬嘶，只看見旗幟緩緩飄動。看過的人都說：這樣的君王，是真能成大事的。
corrections:
  - {segment: 017-67a.3, old: 調，, new: 調。, reason: Verse punctuation.}
  - {segment: 017-70a.1, old: 盈？, new: 盈。, reason: Verse punctuation.}
  - {segment: 017-70a.4, old: 子。, new: 子，, reason: Verse punctuation.}
retained:
  - {segment: 017-65a.3, text: 囂囂, reason: 嚻 in the witnesses is a graphic variant of the standard form.}
paragraphs:
  - first: 017-63a.2
    last: 017-63a.5
    opening: 我車既攻
    lines:
      - {last: 017-63a.3, translation: 7-8}
      - {last: 017-63a.5, translation: 9-10}
    vernacular: 我們的車已經修得堅固，我們的馬已經選得整齊。四匹公馬高大強壯，駕起車往東方去。
    readings:
      - {lemma: 龐龐, pinyin: lóng lóng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 017-64a.2
    last: 017-64a.5
    opening: 田車既好
    lines:
      - {last: 017-64a.3, translation: 14-15}
      - {last: 017-64a.5, translation: 16-17}
    vernacular: 獵車已經備好，四匹公馬十分肥壯。東方有廣大的草地，駕起車去那裡狩獵。
    variants:
      - lemma: 甫
        kind: textual
        text: 圃
        witness: shi-kao
        note:
          zh: 《韓詩》作「圃草」，解作廣大的茂草；鄭玄則認為指鄭國的圃田澤。
          en: The Han text has 圃, explained as broad grassland. Zheng Xuan identifies the place as the Putian marsh.
  - first: 017-65a.2
    last: 017-65a.5
    opening: 之子于苗
    lines:
      - {last: 017-65a.3, translation: 21-22}
      - {last: 017-65a.5, translation: 23-24}
    vernacular: 這些人去夏獵，清點隨從，人聲喧嚷。豎起龜蛇旗，裝上犛牛尾，到敖山去捕獸。
  - first: 017-66a.2
    last: 017-66a.5
    opening: 駕彼四牡
    lines:
      - {last: 017-66a.3, translation: 28-29}
      - {last: 017-66a.5, translation: 30-31}
    vernacular: 諸侯駕著四匹公馬，四匹公馬從容高大。繫著紅色蔽膝，穿著金飾的鞋，前來會同，絡繹不絕。
  - first: 017-67a.2
    last: 017-67a.5
    opening: 決拾既佽
    lines:
      - {last: 017-67a.3, translation: 35-36}
      - {last: 017-67a.5, translation: 37-38}
    vernacular: 扳指和護臂都已戴好，弓和箭都已調配妥當。射手們已經會齊，幫我們搬起成堆的獵物。
    readings:
      - {lemma: 柴, pinyin: zì, reason: {zh: 通「㧘」, en: 'For 㧘: a heap of game'}}
  - first: 017-68a.2
    last: 017-68a.5
    opening: 四黃既駕
    lines:
      - {last: 017-68a.3, translation: 42-43}
      - {last: 017-68a.5, translation: 44-45}
    vernacular: 四匹黃馬已經駕好，兩旁的驂馬不偏不斜。駕車奔馳不失法度，一放箭就射穿獵物。
    readings:
      - {lemma: 猗, pinyin: yǐ, reason: {zh: 通「倚」, en: 'For 倚: to lean'}}
      - {lemma: 舍, pinyin: shě}
  - first: 017-69a.2
    last: 017-70a.1
    opening: 蕭蕭馬鳴
    lines:
      - {last: 017-69a.3, translation: 49-50}
      - {last: 017-70a.1, translation: 51-52}
    vernacular: 馬兒蕭蕭地嘶鳴，旗幟悠悠地飄揚。步卒和車夫毫不喧擾，天子的廚房也不求堆滿。
    variants:
      - lemma: 驚
        kind: textual
        text: 警
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「不警」，依此是反問「豈不警戒」；照「驚」字讀，則是不喧擾。
          en: The Kaowen’s old copy has 警, read as “are they not alert?” With 驚 the men make no disturbance.
  - first: 017-70a.2
    last: 017-70a.5
    opening: 之子于征
    lines:
      - {last: 017-70a.3, translation: 56-57}
      - {last: 017-70a.5, translation: 58-59}
    vernacular: 這些人出獵歸來，只聽說隊伍在行進，卻沒有喧嘩聲。真是一位君子啊，確實大有成就。
