section: shijing-xiao-ya-lu-ming
title: {zh: 常棣, en: The Cherry Blossoms}
aliases: [兄弟鬩牆, 外禦其侮, 鶺鴒在原, 棠棣之華, Chang Di]
translationSource: corpus/shijing/shijing165.txt
introduction:
  zh: 宴請兄弟的樂歌，反覆說明世上沒有人比兄弟更親。《毛詩序》的傳統說法認為是因管叔、蔡叔失道而作，作者或說是周公，或說是召穆公。詩先舉死喪、急難、外侮三種處境，再指出太平時兄弟反易疏遠，最後歸到家宴。
  en: No one is like a brother. The Mao preface traditionally says this feasting song was prompted by the revolt of the Duke of Zhou’s brothers. It tests the claim against death, danger and attack, admits that in peacetime friends seem better, and ends at the family table.
anthology: 棠棣的花總是幾朵緊挨著開，兄弟也是這樣。遇上死喪，到荒野裡尋你的是兄弟；遇上急難，朋友至多長嘆一聲，趕來的還是兄弟。在家裡儘管吵架，外人來欺負就立刻站到一起。偏偏日子太平了，倒覺得兄弟不如朋友。擺上酒把他們都請來吧，再想想這話對不對。
corrections:
  - {segment: 016-26a.1, old: 弟：, new: 弟。, reason: Verse punctuation.}
  - {segment: 016-27a.2, old: 原？, new: 原，, reason: Verse punctuation.}
  - {segment: 016-28a.3, old: 務；, new: 務。, reason: Verse punctuation.}
  - {segment: 016-30a.1, old: 生？, new: 生。, reason: Verse punctuation.}
  - {segment: 016-31a.3, old: 琴，, new: 琴。, reason: Verse punctuation.}
paragraphs:
  - first: 016-25a.2
    last: 016-26a.1
    opening: 常棣之華
    lines:
      - {last: 016-25a.3, translation: 7-8}
      - {last: 016-26a.1, translation: 9-10}
    vernacular: 棠棣的花朵，連著花萼多麼鮮明。所有如今的人，沒有誰比得上兄弟。
    variants:
      - lemma: 不
        kind: textual
        text: 拊
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「不」改讀為「拊」，即花萼的底部，比喻兄弟相依；毛傳一派把它看作虛詞。
          en: Zheng Xuan reads 拊, the base of the calyx, an image of brothers supporting each other. Mao’s school treats 不 as a particle.
    famousLines:
      - {lemma: 凡今之人莫如兄弟, english: 'Of all the people in the world, none are like brothers.'}
  - first: 016-26a.2
    last: 016-26a.5
    opening: 死喪之威
    lines:
      - {last: 016-26a.3, translation: 14-15}
      - {last: 016-26a.5, translation: 16-17}
    vernacular: 死喪是可怕的事，只有兄弟最掛念。屍骨堆在高原窪地，也只有兄弟去尋找。
  - first: 016-27a.2
    last: 016-27a.5
    opening: 脊令在原
    lines:
      - {last: 016-27a.3, translation: 21-22}
      - {last: 016-27a.5, translation: 23-24}
    vernacular: 鶺鴒落在高原上，兄弟趕來解救急難。雖然有好朋友，也只是長嘆一聲。
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 016-28a.2
    last: 016-28a.5
    opening: 兄弟鬩于
    lines:
      - {last: 016-28a.3, translation: 28-29}
      - {last: 016-28a.5, translation: 30-31}
    vernacular: 兄弟在家裡爭吵，對外卻共同抵禦欺侮。雖然有好朋友，終究也不來相助。
    readings:
      - {lemma: 務, pinyin: wǔ, reason: {zh: 通「侮」, en: 'For 侮: insult'}}
    variants:
      - lemma: 務
        kind: textual
        text: 侮
        witness: shi-kao
        note:
          zh: 《左傳》《國語》引作「外禦其侮」，今天的成語即用此字；毛詩的「務」是借字。
          en: The Zuo Tradition and the Guoyu quote 侮, “insult,” as in the modern proverb. Mao’s 務 is a loan.
    famousLines:
      - {lemma: 兄弟鬩于牆外禦其務, english: 'Brothers may quarrel within the walls, but they stand together against insult from outside.'}
  - first: 016-29a.2
    last: 016-30a.1
    opening: 喪亂既平
    lines:
      - {last: 016-29a.3, translation: 35-36}
      - {last: 016-30a.1, translation: 37-38}
    vernacular: 死喪禍亂已經平定，日子既安穩又寧靜。這時雖然有兄弟，反倒不如朋友。
  - first: 016-30a.2
    last: 016-30a.5
    opening: 儐爾籩豆
    lines:
      - {last: 016-30a.3, translation: 42-43}
      - {last: 016-30a.5, translation: 44-45}
    vernacular: 擺好你的竹籩木豆，把酒喝個痛快。兄弟都已到齊，又和樂又親密。
  - first: 016-31a.2
    last: 016-31a.5
    opening: 妻子好合
    lines:
      - {last: 016-31a.3, translation: 49-50}
      - {last: 016-31a.5, translation: 51-52}
    vernacular: 同妻子兒女情意相合，像彈奏琴瑟一樣。兄弟都已和睦，又和樂又盡興。
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 湛, pinyin: dān}
    famousLines:
      - {lemma: 妻子好合如鼓瑟琴, english: Loving union with wife and children is like the music of zithers.}
  - first: 016-32a.2
    last: 016-33a.1
    opening: 宜爾室家
    lines:
      - {last: 016-32a.3, translation: 56-57}
      - {last: 016-33a.1, translation: 58-59}
    vernacular: 使你的家庭和順，使你的妻子兒女快樂。仔細推究，用心思量，確實是這樣吧？
    readings:
      - {lemma: 樂, pinyin: lè}
