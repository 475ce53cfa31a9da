section: zhouyi-shang-jing
title: {zh: 坤, en: 'Kun: The Receptive Earth'}
aliases: [坤卦, 厚德載物, 履霜堅冰, 坤文言, Kun]
hexagram: '000000'
translationSource: corpus/yijing/yijing002.txt
introduction:
  zh: 坤卦六爻全是陰爻，象徵大地，與乾卦相配：乾使萬物開始，坤使萬物生成。全卦以母馬比喻柔順而能遠行，爻辭從腳下的薄霜寫到原野上的龍戰。《文言》由霜與冰推論善惡都是逐漸積成的，尤其值得細讀。
  en: 'Six broken lines stand for the earth, the partner of heaven: Qian begins things and Kun brings them to birth. Its emblem is the mare, gentle but enduring. The lines move from first frost to dragons at war, and the Words of the Text draws from the frost a lesson on how good and evil accumulate.'
anthology: 秋天的早晨，腳下踩到一層薄霜，有見識的人便想到河水封凍的日子不遠了。人事也是這樣：一家的福澤，是一件件善行積起來的；臣子殺君、兒子殺父的大禍，也不是一天釀成的，只因苗頭初現時沒有人分辨。大地默默承載萬物，從不居功，它的深厚同樣來自一點一滴的積累。
corrections:
  - {segment: 002-2a.2, old: 坤元亨。, new: 坤：元亨，, reason: Conventional punctuation.}
  - {segment: 002-2a.5, old: 先迷後得主，, new: 先迷，後得主，, reason: Conventional punctuation.}
  - {segment: 002-2a.6, old: 利，西南得朋，, new: 利。西南得朋，, reason: Conventional punctuation.}
  - {segment: 002-4a.3, old: 地勢坤。, new: 地勢坤，, reason: Conventional punctuation.}
  - {segment: 002-7a.3, old: 直，方，, new: 直方, reason: Conventional punctuation.}
  - {segment: 002-8a.7, old: 也，, new: 也。, reason: Conventional punctuation.}
  - {segment: 002-13a.3, old: 黃裳元吉。, new: 黃裳，元吉。, reason: Conventional punctuation.}
  - {segment: 002-19a.4, old: 至靜而德方，, new: 至靜而德方。, reason: Conventional punctuation.}
  - {segment: 002-19a.7, old: 坤道其順乎，, new: 坤道其順乎！, reason: Conventional punctuation.}
  - {segment: 002-19a.9, old: 積善之家必有餘慶，, new: 積善之家，必有餘慶；, reason: Conventional punctuation.}
  - {segment: 002-19a.10, old: 積不善之家必有餘殃。, new: 積不善之家，必有餘殃。, reason: Conventional punctuation.}
  - {segment: 002-20a.2, old: 《易》曰，, new: 《易》曰：, reason: Conventional punctuation.}
  - {segment: 002-20a.3, old: 履霜，, new: 「履霜，, reason: Conventional punctuation.}
  - {segment: 002-20a.4, old: 堅冰至，, new: 堅冰至」，, reason: Conventional punctuation.}
  - {segment: 002-20a.6, old: 直, new: 直，, reason: Conventional punctuation.}
  - {segment: 002-20a.7, old: 其正也，, new: 其正也；, reason: Conventional punctuation.}
  - {segment: 002-20a.8, old: 方, new: 方，, reason: Conventional punctuation.}
  - {segment: 002-20a.13, old: 直，, new: 「直, reason: Conventional punctuation.}
  - {segment: 002-20a.14, old: 方，大，, new: 方大，, reason: Conventional punctuation.}
  - {segment: 002-20a.15, old: 不習无不利，, new: 不習无不利」，, reason: Conventional punctuation.}
  - {segment: 002-20a.17, old: 陰雖有美, new: 陰雖有美，, reason: Conventional punctuation.}
  - {segment: 002-20a.27, old: 有終, new: 有終也。, reason: Moves the segment boundary to the end of the paragraph.}
  - {segment: 002-20a.28, old: 也。天地變化，, new: 天地變化，, reason: Moves the segment boundary to the end of the paragraph.}
  - {segment: 002-20a.29, old: 草木蕃。, new: 草木蕃；, reason: Conventional punctuation.}
  - {segment: 002-20a.32, old: 《易》曰，, new: 《易》曰：, reason: Conventional punctuation.}
  - {segment: 002-20a.33, old: 括囊，, new: 「括囊，, reason: Conventional punctuation.}
  - {segment: 002-20a.34, old: 无咎无譽，, new: 无咎无譽」，, reason: Conventional punctuation.}
  - {segment: 002-20a.53, old: 者，天地之雜也。, new: 者，天地之雜也，, reason: Conventional punctuation.}
translationCorrections:
  - {line: 21, old: '),is', new: '), is', reason: Missing space.}
  - {line: 21, old: second six, new: second SIX, reason: Small capitals lost in transcription.}
  - {line: 27, old: tinder, new: under, reason: Transcription error.}
  - {line: 27, old: 'service: -', new: 'service:'' -', reason: Transcription error.}
  - {line: 39, old: S. 'The Yellow, new: '''The yellow', reason: Transcription error.}
  - {line: 45, old: 'wild: -', new: 'wild:'' -', reason: Transcription error.}
  - {line: 48, old: number six, new: number SIX, reason: Small capitals lost in transcription.}
  - {line: 51, old: 'SIX: -', new: 'SIX:'' -', reason: Transcription error.}
  - {line: 65, old: is-'not, new: is 'not, reason: Transcription error.}
paragraphs:
  - first: 002-2a.2
    last: 002-2a.8
    opening: 坤元亨利牝馬
    translation: '3'
    vernacular: 坤卦：大為亨通，利於像母馬那樣柔順地守正。君子有所前往，搶先就會迷路，隨後就能找到主人，這樣才有利。往西南會得到朋友，往東北會失去朋友。安於正道就吉祥。
  - first: 002-3a.2
    last: 002-3a.32
    opening: 彖曰至哉坤元
    kind: commentary
    translation: '6'
    vernacular: 《彖傳》說：至善啊，坤的創始之力！萬物靠它生長，它順從地承接著天。大地深厚，承載萬物，德性與天相合而沒有邊際。它包容寬宏，光明廣大，各類事物都得以暢達。母馬與地同類，在大地上奔走沒有止境，性情柔順，利於守正。君子的行動，搶先就迷失正道，隨後順從便合乎常理。「往西南得到朋友」，是與同類一道前行。「往東北失去朋友」，是說最終仍有喜慶。安於正道的吉祥，正與大地的廣闊無邊相應。
  - first: 002-4a.2
    last: 002-4a.4
    opening: 象曰地勢坤君
    kind: commentary
    translation: '9'
    vernacular: 《象傳》說：大地的形勢寬厚和順，君子因此以深厚的德行承載萬物。
    famousLines:
      - {lemma: 地勢坤君子以厚德載物, english: The earth lies broad and yielding; so the gentleman bears all things with deep virtue.}
  - first: 002-5a.2
    last: 002-5a.4
    opening: 初六履霜堅冰
    translation: '12'
    vernacular: 初六：腳下踩到了霜，堅硬的冰就要到來。
    famousLines:
      - {lemma: 履霜堅冰至, english: 'When frost is underfoot, hard ice is coming.'}
  - first: 002-6a.2
    last: 002-6a.8
    opening: 象曰履霜堅冰
    kind: commentary
    translation: '15'
    vernacular: 《象傳》說：「踩到霜而堅冰將至」，是說陰氣開始凝結。順著這個趨勢發展下去，就會結成堅冰。
  - first: 002-7a.2
    last: 002-7a.4
    opening: 六二直方大不
    translation: '18'
    vernacular: 六二：正直、端方、宏大，不必刻意練習，也沒有什麼不利。
  - first: 002-8a.2
    last: 002-8a.9
    opening: 象曰六二之動
    kind: commentary
    translation: '21'
    vernacular: 《象傳》說：六二的行動，正直而又端方。「不必練習也沒有不利」，是因為大地之道光明廣大。
  - first: 002-9a.2
    last: 002-9a.5
    opening: 六三含章可貞
    translation: '24'
    vernacular: 六三：內含文采，可以守正；有時去為君王辦事，不以成功自居，卻能把事情做完。
  - first: 002-10a.2
    last: 002-10a.6
    opening: 象曰含章可貞
    kind: commentary
    translation: '27'
    vernacular: 《象傳》說：「內含文采，可以守正」，是要等到合適的時候才發揮。「有時去為君王辦事」，說明他的智慧光明遠大。
    readings:
      - {lemma: 知, pinyin: zhì}
  - first: 002-11a.2
    last: 002-11a.4
    opening: 六四括囊无咎
    translation: '30'
    vernacular: 六四：紮緊口袋，沒有過錯，也沒有讚譽。
  - first: 002-12a.2
    last: 002-12a.4
    opening: 象曰括囊无咎
    kind: commentary
    translation: '33'
    vernacular: 《象傳》說：「紮緊口袋，沒有過錯」，是說謹慎就不會受害。
  - first: 002-13a.2
    last: 002-13a.3
    opening: 六五黃裳元吉
    translation: '36'
    vernacular: 六五：穿著黃色的下裳，大為吉祥。
  - first: 002-14a.2
    last: 002-14a.4
    opening: 象曰黃裳元吉
    kind: commentary
    translation: '39'
    vernacular: 《象傳》說：「黃色的下裳，大為吉祥」，是因為文德蘊含在內。
  - first: 002-15a.2
    last: 002-15a.4
    opening: 上六龍戰于野
    translation: '42'
    vernacular: 上六：龍在原野上交戰，流出的血青黑與黃色相雜。
  - first: 002-16a.2
    last: 002-16a.4
    opening: 象曰龍戰于野
    kind: commentary
    translation: '45'
    vernacular: 《象傳》說：「龍在原野上交戰」，是因為陰的路已經走到盡頭。
  - first: 002-17a.2
    last: 002-17a.3
    opening: 用六利永貞
    translation: '48'
    vernacular: 用六：利於永遠守正。
  - first: 002-18a.2
    last: 002-18a.4
    opening: 象曰用六永貞
    kind: commentary
    translation: '51'
    vernacular: 《象傳》說：用六說「永遠守正」，是要以盛大告終。
  - first: 002-19a.2
    last: 002-19a.8
    opening: 文言曰坤至柔
    kind: commentary
    translation: '55'
    vernacular: 《文言》說：坤最柔順，動起來卻很剛強；最安靜，德性卻很方正。它居後而得到主人，所以有常道；包容萬物，化育之功光明廣大。坤道是多麼柔順啊！它承接著天，按時運行。
  - first: 002-19a.9
    last: 002-20a.5
    opening: 積善之家必有
    kind: commentary
    translation: '58'
    vernacular: 積累善行的人家，必定有福慶留給後人；積累惡行的人家，必定有災殃留給後人。臣子殺害君主，兒子殺害父親，不是一朝一夕造成的，它的由來是逐漸的，是因為該分辨時沒有及早分辨。《易》說「踩到了霜，堅冰就要到來」，講的大概就是順勢發展的道理。
    variants:
      - lemma: 辯
        context: 辯之
        kind: textual
        text: 變
        witness: jingdian-shiwen
        note:
          zh: 荀爽本「由辯」作「由變」，把禍亂的根源說成事態的漸變。
          en: Xun Shuang reads 變, “change,” for the first 辯, tracing the disaster to a gradual shift in affairs.
    famousLines:
      - {lemma: 積善之家必有餘慶, english: A family that stores up goodness will have blessings to spare.}
  - first: 002-20a.6
    last: 002-20a.16
    opening: 直其正也方其
    kind: commentary
    translation: '61'
    vernacular: 「直」，是說心地端正；「方」，是說行事合宜。君子用恭敬使內心正直，用道義使外在的行為方正，恭敬和道義都確立了，德行就不會孤立。「正直、端方、宏大，不必練習也沒有不利」，是說他對自己所做的事沒有疑惑。
    famousLines:
      - {lemma: 君子敬以直內義以方外, english: The gentleman keeps straight within by reverence and square without by rightness.}
  - first: 002-20a.17
    last: 002-20a.27
    opening: 陰雖有美含之
    kind: commentary
    translation: {lines: '65', endsBefore: Through the changes}
    vernacular: 陰雖然有美質，卻含藏著它去為君王辦事，不敢以成功自居。這是地的原則，妻的原則，臣的原則。地的原則是不居成功之名，而替天把事情做完。
  - first: 002-20a.28
    last: 002-20a.35
    opening: 天地變化草木
    kind: commentary
    translation: {lines: '65', startsAt: Through the changes}
    vernacular: 天地交感變化，草木就茂盛；天地閉塞不通，賢人就隱退。《易》說「紮緊口袋，沒有過錯，也沒有讚譽」，講的大概就是謹慎。
  - first: 002-20a.36
    last: 002-20a.42
    opening: 君子黃中通理
    kind: commentary
    translation: '68'
    vernacular: 君子有黃色所象徵的中和之德，通達事理，身居正位而安守本分；美德存在心中，暢達到四肢，表現在事業上，這是美的極致。
  - first: 002-20a.43
    last: 002-20a.54
    opening: 陰疑於陽必戰
    kind: commentary
    translation: '71'
    vernacular: 陰強盛到與陽匹敵，就必定發生爭戰；因為怕人誤以為這時沒有陽，所以爻辭稱「龍」。陰又還沒有脫離它的本類，所以稱「血」。所謂「玄黃」，是天地顏色的混雜，天是青黑色的，地是黃色的。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 夫, pinyin: fú}
