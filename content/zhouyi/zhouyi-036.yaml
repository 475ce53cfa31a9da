section: zhouyi-xia-jing
title: {zh: 明夷, en: 'Ming Yi: The Wounded Light'}
aliases: [明夷卦, 用晦而明, 箕子之明夷, Ming Yi]
hexagram: '101000'
translationSource: corpus/yijing/yijing036.txt
introduction:
  zh: 把晉卦倒過來，太陽便沉入地下，「夷」是傷的意思。此卦寫昏暗時代裡明白人的處境，《彖傳》舉了商末兩個例子：被囚的周文王和裝瘋的箕子。前五爻是受傷者的不同出路，上六則是先登天、後入地的昏君。
  en: Turn Jin upside down and the sun sinks into the earth. This hexagram is about clear-sighted people in a dark age. The commentary names two from the end of the Shang, the imprisoned King Wen and Jizi, who feigned madness. The top line is the tyrant who rises to heaven and falls.
anthology: 商朝末年，天色暗了下來。有人像受傷的鳥，垂著翅膀遠走，三天吃不上飯也不回頭。周文王被關在牢裡，外表順從，心中清明。箕子是紂王的親人，無處可去，只好裝瘋做了奴隸，把那一點光藏在心底。高高在上的紂王終於跌落，而藏起來的光始終沒有熄滅。
corrections:
  - {segment: 036-2a.2, old: 明夷利艱貞。, new: 明夷：利艱貞。, reason: Conventional punctuation.}
  - {segment: 036-4a.5, old: 君子以莅眾用晦而明。, new: 君子以莅眾，用晦而明。, reason: Conventional punctuation.}
  - {segment: 036-7a.5, old: 用拯馬，, new: 用拯馬, reason: Conventional punctuation.}
  - {segment: 036-7a.6, old: 壯吉。, new: 壯，吉。, reason: Conventional punctuation.}
  - {segment: 036-11a.4, old: 獲明夷之心于出門庭。, new: 獲明夷之心，于出門庭。, reason: Conventional punctuation.}
  - {segment: 036-15a.3, old: 不明，, new: 不明, reason: Conventional punctuation.}
  - {segment: 036-15a.4, old: 晦。初登于天，, new: 晦，初登于天，, reason: Conventional punctuation.}
  - {segment: 036-16a.4, old: 照四國也，, new: 照四國也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: 'K?', new: Ji, reason: Unencoded letter; the name is given in pinyin.}
  - {line: 7, old: 'correctness: -', new: 'correctness:'' -', reason: Transcription error.}
  - {line: 31, old: fourth six, new: fourth SIX, reason: Small capitals lost in transcription.}
  - {line: 37, old: 'K?', new: Ji, reason: Unencoded letter; the name is given in pinyin.}
  - {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
  - {line: 40, old: 'K?', new: Ji, reason: Unencoded letter; the name is given in pinyin.}
  - {line: 43, old: sixth six, new: sixth SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 036-2a.2
    last: 036-2a.2
    opening: 明夷利艱貞
    translation: '4'
    vernacular: 明夷卦：利於在艱難中守正。
  - first: 036-3a.2
    last: 036-3a.11
    opening: 彖曰明入地中
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：光明沉入地中，這就是明夷。內懷文明而外表柔順，以此承受大難，周文王就是這樣做的。「利於在艱難中守正」，是要隱藏自己的光明；身陷家國內部的禍難而能端正心志，箕子就是這樣做的。
    readings:
      - {lemma: 難, context: 難文, pinyin: nàn}
      - {lemma: 難, context: 難而, pinyin: nàn}
    variants:
      - lemma: 以之
        context: 以之利
        kind: textual
        text: 似之
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄、荀爽、向秀本作「似之」，是說文王的處境與此卦相似；王肅則說唯有文王能用此道。
          en: 'The Shiwen reports 似 from Zheng Xuan, Xun Shuang and Xiang Xiu: King Wen was like this. Wang Su says that only he could use this way.'
  - first: 036-4a.2
    last: 036-4a.5
    opening: 象曰明入地中
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：光明沉入地中，這就是明夷卦。君子因此在治理民眾時，收斂明察，反而更為明智。
  - first: 036-5a.2
    last: 036-5a.8
    opening: 初九明夷于飛
    translation: '13'
    vernacular: 初九：光明受傷時，鳥兒飛翔，低垂著翅膀。君子上路遠行，三天吃不上飯。所到之處，主人都有責備的話。
  - first: 036-6a.2
    last: 036-6a.6
    opening: 象曰君子于行
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「君子上路遠行」，是按道義不再吃那份俸祿。
  - first: 036-7a.2
    last: 036-7a.6
    opening: 六二明夷夷于
    translation: '19'
    vernacular: 六二：光明受傷，傷在左大腿，用強壯的馬來救助，吉祥。
    variants:
      - lemma: 夷夷
        kind: textual
        text: 夷睇
        witness: jingdian-shiwen
        note:
          zh: 《子夏易傳》及鄭玄、陸績本作「睇」，是斜眼看左股，不是左股受傷。
          en: 'The Zixia commentary, Zheng Xuan and Lu Ji have 睇: he glances at the left thigh rather than being wounded in it.'
      - lemma: 股
        kind: textual
        text: 般
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記馬融、王肅本作「般」，解為旋轉，說太陽隨天向左運行。
          en: 'The Shiwen reports 般, “to turn,” from Ma Rong and Wang Su: the sun wheels leftward with the sky, and no thigh is meant.'
  - first: 036-8a.2
    last: 036-8a.6
    opening: 象曰六二之吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：六二的吉祥，是因為柔順而又守法則。
  - first: 036-9a.2
    last: 036-9a.5
    opening: 九三明夷于南
    translation: '25'
    vernacular: 九三：光明受傷時到南方征獵，擒獲了元凶，但不可急於匡正一切。
  - first: 036-10a.2
    last: 036-10a.5
    opening: 象曰南狩之志
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：到南方征獵的志向，於是大大實現了。
  - first: 036-11a.2
    last: 036-11a.4
    opening: 六四入于左腹
    translation: '31'
    vernacular: 六四：進入左邊的腹部，探知了傷害光明者的心思，於是走出門庭離去。
  - first: 036-12a.2
    last: 036-12a.4
    opening: 象曰入于左腹
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「進入左邊的腹部」，是說探知了他的心意。
  - first: 036-13a.2
    last: 036-13a.4
    opening: 六五箕子之明
    translation: '37'
    vernacular: 六五：像箕子那樣自掩光明，利於守正。
    variants:
      - lemma: 箕
        kind: textual
        text: 其
        witness: jingdian-shiwen
        note:
          zh: 蜀才本作「其子」，這樣讀，爻辭裡就沒有箕子這個人物了。
          en: Shucai has 其子, “his son,” a reading that removes the historical Jizi from the line.
  - first: 036-14a.2
    last: 036-14a.7
    opening: 象曰箕子之貞
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：箕子的守正，說明光明是不可熄滅的。
  - first: 036-15a.2
    last: 036-15a.5
    opening: 上六不明晦初
    translation: '43'
    vernacular: 上六：不發光明，一片昏暗，起初升到天上，後來墜入地下。
  - first: 036-16a.2
    last: 036-16a.6
    opening: 象曰初登于天
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「起初升到天上」，是本可以照耀四方各國。「後來墜入地下」，是因為喪失了法則。
