section: zhouyi-xia-jing
title: {zh: 中孚, en: 'Zhong Fu: Inner Trust'}
aliases: [中孚卦, 鳴鶴在陰, 信及豚魚, 議獄緩死, Zhong Fu]
hexagram: '110011'
translationSource: corpus/yijing/yijing061.txt
introduction:
  zh: 「中孚」是心中誠信。全卦中間兩爻是陰，像虛心，也像一條空船；上下卦的中爻是陽，又像實心。誠信到了極處，連豬和魚都能感動。九二「鳴鶴在陰」四句押韻，宛如一首小詩，與上九飛不上天的雞鳴形成真情和虛聲的對照。
  en: The figure is open at its center, like a receptive heart or an empty boat, yet firm in the middle of each trigram. Such sincerity reaches even pigs and fish. The second line is a small rhymed poem about calling cranes; the last, a cock’s crow aimed at heaven, is its hollow counterpart.
anthology: 一隻鶴在山陰看不見的地方鳴叫，小鶴遠遠聽到，立刻應和。這就像有人斟滿了好酒，說一聲「我和你一起喝」，不用多勸，朋友自然就來。從心裡發出的聲音，不高也傳得遠。公雞卻伸長脖子，想把叫聲送到天上，身子還留在地面，那聲音又能響多久呢？
corrections:
  - {segment: 061-2a.2, old: 中孚豚魚，, new: 中孚：豚魚, reason: Conventional punctuation.}
  - {segment: 061-2a.3, old: 吉。利涉大川，, new: 吉，利涉大川，, reason: Conventional punctuation.}
  - {segment: 061-3a.6, old: 孚，乃化邦也。, new: 孚乃化邦也。, reason: Conventional punctuation.}
  - {segment: 061-3a.8, old: 信及豚魚也，, new: 信及豚魚也。, reason: Conventional punctuation.}
  - {segment: 061-3a.10, old: 乘木舟虛也，, new: 乘木舟虛也。, reason: Conventional punctuation.}
  - {segment: 061-6a.3, old: 初九，, new: 初九, reason: Conventional punctuation.}
  - {segment: 061-16a.4, old: 何可長也。, new: 何可長也？, reason: Conventional punctuation.}
translationCorrections:
  - {line: 13, old: I. The, new: The, reason: Transcription error.}
  - {line: 28, old: is the appropriate, new: is not the appropriate, reason: The negative of 位不當 is missing.}
paragraphs:
  - first: 061-2a.2
    last: 061-2a.4
    opening: 中孚豚魚吉利
    translation: '4'
    vernacular: 中孚卦：誠信能感動豬和魚，吉祥，利於渡過大河，利於守正。
    variants:
      - lemma: 豚
        kind: textual
        text: 遯
        witness: jingdian-shiwen
        note:
          zh: 黃穎本作「遯魚」，字面成了潛逃的魚，不再是豬和魚兩物。
          en: Huang Ying has 遯, literally “fleeing” fish, instead of the pair pigs and fish.
  - first: 061-3a.2
    last: 061-3a.13
    opening: 彖曰中孚柔在
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：中孚，是陰柔在內而陽剛得居中位，和悅而又謙遜，誠信於是能感化邦國。「感動豬和魚，吉祥」，是說誠信連豬和魚都達到了。「利於渡過大河」，是像乘著中空的木船。心中誠信而利於守正，這就與天道相應了。
  - first: 061-4a.2
    last: 061-4a.5
    opening: 象曰澤上有風
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：澤上有風，這就是中孚卦。君子因此審議案件，寬緩死刑。
  - first: 061-5a.2
    last: 061-5a.4
    opening: 初九虞吉有它
    translation: '13'
    vernacular: 初九：安守誠信就吉祥，另有他求就不得安寧。
  - first: 061-6a.2
    last: 061-6a.5
    opening: 象曰初九虞吉
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「初九安守就吉祥」，是因為心志沒有改變。
  - first: 061-7a.2
    last: 061-7a.6
    opening: 九二鳴鶴在陰
    translation: '19'
    vernacular: 九二：鶴在山陰鳴叫，牠的小鶴應和著。我有一杯好酒，我和你一同分享。
    readings:
      - {lemma: 和, pinyin: hè}
      - {lemma: 靡, pinyin: mí}
    variants:
      - lemma: 靡
        kind: textual
        text: 縻
        witness: jingdian-shiwen
        note:
          zh: 別本作「縻」，《釋文》解作分散；後人也有按「縻」的本義解作繫戀的。
          en: Another copy has 縻, glossed in the Shiwen as “divide.” Some later readers take it in its ordinary sense of “bind.”
    famousLines:
      - {lemma: 鳴鶴在陰其子和之, english: 'A crane calls in the shade, and its young one answers.'}
  - first: 061-8a.2
    last: 061-8a.4
    opening: 象曰其子和之
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「小鶴應和著」，是出於內心的意願。
    readings:
      - {lemma: 和, pinyin: hè}
  - first: 061-9a.2
    last: 061-9a.5
    opening: 六三得敵或鼓
    translation: '25'
    vernacular: 六三：遇上了對手，時而擊鼓，時而停下，時而哭泣，時而歌唱。
  - first: 061-10a.2
    last: 061-10a.4
    opening: 象曰或鼓或罷
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「時而擊鼓，時而停下」，是因為位置不當。
  - first: 061-11a.2
    last: 061-11a.5
    opening: 六四月幾望馬
    translation: '31'
    vernacular: 六四：月亮將要圓了，馬失去了同駕的夥伴，沒有過錯。
    variants:
      - lemma: 幾
        kind: textual
        text: 旣
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記荀爽本作「既望」，是已過十五；京房本作「近望」，是將到十五。
          en: The Shiwen reports Xun Shuang’s “already full” and Jing Fang’s “nearly full,” on opposite sides of the full moon.
  - first: 061-12a.2
    last: 061-12a.4
    opening: 象曰馬匹亡絕
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「馬失去了夥伴」，是斷絕同類而向上依從。
  - first: 061-13a.2
    last: 061-13a.4
    opening: 九五有孚攣如
    translation: '37'
    vernacular: 九五：懷著誠信與人緊密相連，沒有過錯。
  - first: 061-14a.2
    last: 061-14a.4
    opening: 象曰有孚攣如
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「懷著誠信與人緊密相連」，是因為位置正當。
  - first: 061-15a.2
    last: 061-15a.4
    opening: 上九翰音登于
    translation: '43'
    vernacular: 上九：雞的叫聲想升到天上，固執下去有凶險。
  - first: 061-16a.2
    last: 061-16a.4
    opening: 象曰翰音登于
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「雞的叫聲想升到天上」，怎麼能長久呢？
    readings:
      - {lemma: 長, pinyin: cháng}
