section: shijing-shao-nan
title: {zh: 采蘩, en: Gathering White Artemisia}
aliases: [夙夜在公, Cai Fan]
translationSource: corpus/shijing/shijing014.txt
introduction:
  zh: 女子到水邊採白蒿，供公侯祭祀之用。《毛詩序》的傳統說法認為寫夫人能奉祭祀而不失職，近人也有讀作宮女勞作之歌的。前兩章一問一答，末章不寫面貌，只借頭上的髮飾寫出從早到晚的辛勞。
  en: Women gather artemisia for their lord’s sacrifice. The Mao preface traditionally sees a consort faithful to her ritual duties; others hear palace servants at work. Two stanzas of question and answer give way to a portrait drawn entirely through a headdress.
anthology: 要用白蒿，就得到池沼邊、沙洲上，甚至走進山澗裡去採，因為公侯的宗廟裡等著它祭祖。天還沒亮，她已經把髮髻梳得高高的，在廟裡忙開了，一直忙到夜裡。等到祭事完畢，她才鬆下一口氣，頂著那一頭髮飾，慢慢地走回家去。
corrections:
  - {segment: 002-9a.2, old: 蘩？, new: 蘩，, reason: Verse punctuation.}
  - {segment: 002-9a.4, old: 之？, new: 之，, reason: Verse punctuation.}
  - {segment: 002-10a.2, old: 蘩？, new: 蘩，, reason: Verse punctuation.}
  - {segment: 002-10a.4, old: 之？, new: 之，, reason: Verse punctuation.}
  - {segment: 002-9a.2, old: 蘩，, new: 蘩？, reason: The first half asks and the second answers.}
  - {segment: 002-9a.4, old: 之，, new: 之？, reason: The first half asks and the second answers.}
  - {segment: 002-10a.2, old: 蘩，, new: 蘩？, reason: The first half asks and the second answers.}
  - {segment: 002-10a.4, old: 之，, new: 之？, reason: The first half asks and the second answers.}
translationCorrections:
  - {line: 22, old: dead-dress, new: head-dress, reason: Transcription error.}
paragraphs:
  - first: 002-9a.2
    last: 002-9a.5
    opening: 于以采蘩
    lines:
      - {last: 002-9a.3, translation: 6-7}
      - {last: 002-9a.5, translation: 8-9}
    vernacular: 到哪裡去採白蒿？到池沼邊，到沙洲上。採來用在哪裡？用在公侯的祭祀上。
    variants:
      - lemma: 蘩
        kind: textual
        text: 繁
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本省去草頭作「繁」，仍指白蒿。
          en: A copy in the Shiwen drops the grass radical; the plant is still white artemisia.
  - first: 002-10a.2
    last: 002-10a.5
    opening: 于以采蘩
    lines:
      - {last: 002-10a.3, translation: 13-14}
      - {last: 002-10a.5, translation: 15-16}
    vernacular: 到哪裡去採白蒿？到那山澗之中。採來用在哪裡？用在公侯的宗廟裡。
  - first: 002-11a.2
    last: 002-11a.5
    opening: 被之僮僮
    lines:
      - {last: 002-11a.3, translation: 20-21}
      - {last: 002-11a.5, translation: 22-23}
    vernacular: 頭上的髮飾高聳端莊，她從早到晚在公侯的廟中忙碌。頭上的髮飾舒緩從容，她這才動身回家去。
    readings:
      - {lemma: 被, context: 被之僮, pinyin: bì, reason: {zh: 通「髲」, en: 'For 髲: a hairpiece'}}
      - {lemma: 被, context: 公被, pinyin: bì, reason: {zh: 通「髲」, en: 'For 髲: a hairpiece'}}
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
    variants:
      - lemma: 還
        kind: textual
        text: 旋
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「旋歸」，正合「還」在此讀xuán的舊音。
          en: The Kaowen’s old copy has 旋, which agrees with the old reading of 還 as xuán.
