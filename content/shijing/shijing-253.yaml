section: shijing-da-ya-sheng-min
title: {zh: 民勞, en: The People Are Weary}
aliases: [民亦勞止, 小康, 柔遠能邇, Min Lao]
author: {zh: 召穆公（舊說）, en: Duke Mu of Shao (traditional attribution)}
translationSource: corpus/shijing/shijing258.txt
introduction:
  zh: 勸執政者讓疲憊的人民歇一歇，不要縱容詭詐暴虐的人。《毛詩序》的傳統說法認為是召穆公諷刺厲王。五章句式相同，反覆叮嚀；「小康」一詞最早見於此，意為稍得安寧，「中國」則指京師一帶，與四方相對。
  en: The people are tired; let them rest a little, and stop indulging the cunning and the cruel. The Mao preface traditionally hears Duke Mu of Shao addressing King Li. Here first appears the term later used for modest prosperity, and “central state” still means the capital region.
anthology: 一位老臣把同樣的話說了五遍：百姓實在太累了，讓他們稍微喘口氣吧。先照顧好京城的人，四方才安定得下來。別縱容那些見風轉舵的傢伙，要制止搶掠和暴虐。最後他對那位年輕的當權者說：你年紀雖輕，擔子卻很重；王是想把你琢成一塊美玉，我才這樣不客氣地勸你。
corrections:
  - {segment: 024-75a.9, old: 明？, new: 明。, reason: Verse punctuation.}
  - {segment: 024-76a.3, old: 休，, new: 休。, reason: Verse punctuation.}
  - {segment: 024-79a.7, old: 綣，, new: 綣。, reason: Verse punctuation.}
  - {segment: 024-79a.10, old: 女。, new: 女，, reason: Verse punctuation.}
paragraphs:
  - first: 024-75a.2
    last: 024-76a.1
    opening: 民亦勞止
    lines:
      - {last: 024-75a.3, translation: 8-9}
      - {last: 024-75a.5, translation: 10-11}
      - {last: 024-75a.7, translation: 12-13}
      - {last: 024-75a.9, translation: 14-15}
      - {last: 024-76a.1, translation: 16-17}
    vernacular: 人民也夠勞苦了，該讓他們稍稍安康。愛護這京畿的人，來安定四方。不要縱容詭詐盲從的人，來防範不良之徒。要制止掠奪暴虐的人，他們竟不畏懼明法。安撫遠方，親善近處，來安定我們的王。
    variants:
      - lemma: 汔
        kind: textual
        text: 迄
        witness: shi-kao
        note:
          zh: 《漢書》引作「迄可小康」，「迄」「汔」同音；鄭玄解作「幾」，即差不多可以。
          en: The Hanshu quotes the homophone 迄. Zheng Xuan explains the word as “nearly, it is about time.”
    famousLines:
      - {lemma: 民亦勞止汔可小康, english: The people are worn out; it is time they had a little ease.}
  - first: 024-76a.2
    last: 024-77a.1
    opening: 民亦勞止
    lines:
      - {last: 024-76a.3, translation: 22-23}
      - {last: 024-76a.5, translation: 24-25}
      - {last: 024-76a.7, translation: 26-27}
      - {last: 024-76a.9, translation: 28-29}
      - {last: 024-77a.1, translation: 30-31}
    vernacular: 人民也夠勞苦了，該讓他們稍稍休息。愛護這京畿的人，使人民能夠聚居。不要縱容詭詐盲從的人，來防範喧嚷作亂之徒。要制止掠奪暴虐的人，不要使人民憂愁。不要拋棄你從前的功勞，來成就王的美名。
    readings:
      - {lemma: 惽, pinyin: hūn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 024-77a.2
    last: 024-78a.1
    opening: 民亦勞止
    lines:
      - {last: 024-77a.3, translation: 36-37}
      - {last: 024-77a.5, translation: 38-39}
      - {last: 024-77a.7, translation: 40-41}
      - {last: 024-77a.9, translation: 42-43}
      - {last: 024-78a.1, translation: 44-45}
    vernacular: 人民也夠勞苦了，該讓他們稍稍喘息。愛護這京城的人，來安定四方各國。不要縱容詭詐盲從的人，來防範沒有準則之徒。要制止掠奪暴虐的人，不要讓他們作惡。恭敬謹慎地保持儀態，來親近有德的人。
  - first: 024-78a.2
    last: 024-79a.1
    opening: 民亦勞止
    lines:
      - {last: 024-78a.3, translation: 50-51}
      - {last: 024-78a.5, translation: 52-53}
      - {last: 024-78a.7, translation: 54-55}
      - {last: 024-78a.9, translation: 56-57}
      - {last: 024-79a.1, translation: 58-59}
    vernacular: 人民也夠勞苦了，該讓他們稍稍歇息。愛護這京畿的人，使人民的憂愁得以消散。不要縱容詭詐盲從的人，來防範醜惡之徒。要制止掠奪暴虐的人，不要使正道敗壞。你雖然是年輕人，作用卻很重大。
    readings:
      - {lemma: 愒, pinyin: qì}
      - {lemma: 泄, pinyin: yì}
  - first: 024-79a.2
    last: 024-79a.11
    opening: 民亦勞止
    lines:
      - {last: 024-79a.3, translation: 64-65}
      - {last: 024-79a.5, translation: 66-67}
      - {last: 024-79a.7, translation: 68-69}
      - {last: 024-79a.9, translation: 70-71}
      - {last: 024-79a.11, translation: 72-73}
    vernacular: 人民也夠勞苦了，該讓他們稍稍安定。愛護這京畿的人，使國中沒有殘害。不要縱容詭詐盲從的人，來防範結黨糾纏之徒。要制止掠奪暴虐的人，不要使正道顛倒。王想把你造就成美玉，因此我鄭重地勸諫。
    readings:
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 女
        kind: textual
        text: 汝
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「玉汝」，後世「玉汝于成」的說法即由此而來。
          en: The Kaowen’s old copy has 汝, “you.” The later saying about being polished like jade derives from this line.
