section: shijing-tang-feng
title: {zh: 采苓, en: Gathering Licorice}
aliases: [Cai Ling]
translationSource: corpus/shijing/shijing126.txt
introduction:
  zh: 勸人不要輕信謠言。《毛詩序》的傳統說法認為諷刺晉獻公好聽讒言。苓草本生在低濕之處，偏說到山頂去採，舊說以此比喻似是而非的話。詩的辦法很簡單：不信，不附和，不聽從，造謠的人就什麼也得不到。
  en: 'Do not believe what people say. The Mao preface traditionally addresses this to Duke Xian of Jin, who listened to slander. Gathering a marsh plant on a mountaintop may stand for a plausible falsehood. The remedy is simple: give rumor no hearing and it gains nothing.'
anthology: 有人說，首陽山頂上採得到甘草；又有人說，山腳下、山東邊採得到別的菜。說得有鼻子有眼，你就真的去嗎？別人編出來的話，先別相信，別附和，更別照著去做。把它擱在一邊，擱在一邊。只要人人都不當真，那些造謠的人還能撈到什麼呢？
corrections:
  - {segment: 010-66a.3, old: 巔？, new: 巔。, reason: Verse punctuation.}
  - {segment: 010-67a.3, old: 下？, new: 下。, reason: Verse punctuation.}
  - {segment: 010-68a.3, old: 東？, new: 東。, reason: Verse punctuation.}
paragraphs:
  - first: 010-66a.2
    last: 010-67a.1
    opening: 采苓采苓
    lines:
      - {last: 010-66a.3, translation: 7-8}
      - {last: 010-66a.5, translation: 9-10}
      - {last: 010-66a.7, translation: 11-12}
      - {last: 010-67a.1, translation: 13-14}
    vernacular: 採甘草啊採甘草，到首陽山的山頂。別人編造的假話，千萬不要相信。拋開它，拋開它，千萬不要以為是對的。別人編造的假話，還能得到什麼呢？
    readings:
      - {lemma: 為, context: 為言苟, pinyin: wěi, reason: {zh: 通「偽」, en: 'For 偽: false'}}
      - {lemma: 舍, context: 信舍, pinyin: shě}
      - {lemma: 舍, context: 旃舍, pinyin: shě}
      - {lemma: 為, context: 為言胡, pinyin: wěi, reason: {zh: 通「偽」, en: 'For 偽: false'}}
    variants:
      - lemma: 為
        context: 為言苟
        kind: textual
        text: 偽
        witness: qijing-kaowen
        note:
          zh: 《考文》記一本作「偽言」，即假話；《釋文》也見過這種本子，但認為不對。
          en: The Kaowen records 偽, “false,” in one copy. The Shiwen knew this reading and rejected it.
  - first: 010-67a.2
    last: 010-68a.1
    opening: 采苦采苦
    lines:
      - {last: 010-67a.3, translation: 18-19}
      - {last: 010-67a.5, translation: 20-21}
      - {last: 010-67a.7, translation: 22-23}
      - {last: 010-68a.1, translation: 24-25}
    vernacular: 採苦菜啊採苦菜，到首陽山的山下。別人編造的假話，千萬不要贊同。拋開它，拋開它，千萬不要以為是對的。別人編造的假話，還能得到什麼呢？
    readings:
      - {lemma: 為, context: 為言苟, pinyin: wěi, reason: {zh: 通「偽」, en: 'For 偽: false'}}
      - {lemma: 舍, context: 與舍, pinyin: shě}
      - {lemma: 舍, context: 旃舍, pinyin: shě}
      - {lemma: 為, context: 為言胡, pinyin: wěi, reason: {zh: 通「偽」, en: 'For 偽: false'}}
  - first: 010-68a.2
    last: 010-69a.1
    opening: 采葑采葑
    lines:
      - {last: 010-68a.3, translation: 29-30}
      - {last: 010-68a.5, translation: 31-32}
      - {last: 010-68a.7, translation: 33-34}
      - {last: 010-69a.1, translation: 35-36}
    vernacular: 採蔓菁啊採蔓菁，到首陽山的東邊。別人編造的假話，千萬不要聽從。拋開它，拋開它，千萬不要以為是對的。別人編造的假話，還能得到什麼呢？
    readings:
      - {lemma: 為, context: 為言苟, pinyin: wěi, reason: {zh: 通「偽」, en: 'For 偽: false'}}
      - {lemma: 舍, context: 從舍, pinyin: shě}
      - {lemma: 舍, context: 旃舍, pinyin: shě}
      - {lemma: 為, context: 為言胡, pinyin: wěi, reason: {zh: 通「偽」, en: 'For 偽: false'}}
