section: shijing-xiao-ya-lu-ming
title: {zh: 魚麗, en: Fish in the Trap, pinyin: yú lí}
aliases: [Yu Li]
translationSource: corpus/shijing/shijing171.txt
introduction:
  zh: 宴饗時讚美魚多酒好的樂歌。《毛詩序》的傳統說法認為萬物豐盛，足以備禮而告於神明。前三章數出六種魚，又把酒的「旨」「多」「有」輪換著說；後三章各接一個字再唱一遍，像是眾人的和聲，最後歸到合乎時令。
  en: A feast is praised for its six kinds of fish and its good, plentiful wine. The Mao preface traditionally sees abundance fit to report to the spirits. Three short closing stanzas each pick up a word from the first three, like a chorus, ending on the virtue of being in season.
anthology: 魚簍一提上來，裡面活蹦亂跳：黃鱨、吹沙、魴魚、黑魚、鯰魚、鯉魚，樣樣都有。主人的酒也搬出來了，又香又多，喝完還有。客人們邊吃邊唱：東西多，難得還都這樣好；味道好，難得還這樣齊全；樣樣都有，更難得每一樣都正當時令。
corrections:
  - {segment: 016-79a.3, old: 酒, new: 酒，, reason: Verse punctuation.}
  - {segment: 016-79a.4, old: 旨，, new: 旨, reason: Verse punctuation.}
  - {segment: 016-80a.4, old: 酒, new: 酒，, reason: Verse punctuation.}
  - {segment: 016-80a.5, old: 多，, new: 多, reason: Verse punctuation.}
  - {segment: 016-81a.4, old: 酒, new: 酒，, reason: Verse punctuation.}
  - {segment: 016-81a.5, old: 旨，, new: 旨, reason: Verse punctuation.}
paragraphs:
  - first: 016-79a.1
    last: 016-79a.4
    opening: 魚麗于罶
    lines:
      - {last: 016-79a.2, translation: 7-8}
      - {last: 016-79a.4, translation: 9-10}
    vernacular: 魚兒落進了竹簍，有黃鱨和吹沙魚。主人備有酒，又甘美又充足。
    readings:
      - {lemma: 麗, pinyin: lí, reason: {zh: 通「罹」, en: 'For 罹: to be caught'}}
  - first: 016-80a.2
    last: 016-80a.5
    opening: 魚麗于罶
    lines:
      - {last: 016-80a.3, translation: 14-15}
      - {last: 016-80a.5, translation: 16-17}
    vernacular: 魚兒落進了竹簍，有魴魚和黑魚。主人備有酒，又充足又甘美。
    readings:
      - {lemma: 麗, pinyin: lí, reason: {zh: 通「罹」, en: 'For 罹: to be caught'}}
  - first: 016-81a.2
    last: 016-81a.5
    opening: 魚麗于罶
    lines:
      - {last: 016-81a.3, translation: 21-22}
      - {last: 016-81a.5, translation: 23-24}
    vernacular: 魚兒落進了竹簍，有鯰魚和鯉魚。主人備有酒，又甘美又豐富。
    readings:
      - {lemma: 麗, pinyin: lí, reason: {zh: 通「罹」, en: 'For 罹: to be caught'}}
  - first: 016-82a.2
    last: 016-82a.3
    opening: 物其多矣
    lines:
      - {last: 016-82a.3, translation: 28-29}
    vernacular: 食物是這樣多啊，又是這樣好啊。
  - first: 016-83a.2
    last: 016-83a.3
    opening: 物其旨矣
    lines:
      - {last: 016-83a.3, translation: 33-34}
    vernacular: 食物是這樣甘美啊，又是這樣齊全啊。
    variants:
      - lemma: 旨
        kind: textual
        text: 指
        witness: shi-kao
        note:
          zh: 《荀子》引作「物其指矣」，「指」借作「旨」，仍是味美。
          en: Xunzi quotes 指, a loan for 旨, still “delicious.”
  - first: 016-84a.2
    last: 016-84a.3
    opening: 物其有矣
    lines:
      - {last: 016-84a.3, translation: 38-39}
    vernacular: 食物是這樣豐富啊，又是這樣合時令啊。
