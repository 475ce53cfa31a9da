section: shijing-chen-feng
title: {zh: 月出, en: Moonrise}
aliases: [月出皎兮, Yue Chu]
translationSource: corpus/shijing/shijing144.txt
introduction:
  zh: 月光下想起一位美人，心中憂思不已，是中國詩歌望月懷人的開端。《毛詩序》的傳統說法認為諷刺在位者好色不好德。每章依次寫月、人、姿態、心情，用的多是聲音相近的生僻字，讀來朦朧宛轉，也像月色。
  en: The moon rises, a lovely woman moves in its light, and the watcher’s heart aches. The Mao preface traditionally criticizes rulers who preferred beauty to virtue. This is the ancestor of Chinese moonlight poems; its rare, echoing words blur together much as the light does.
anthology: 月亮出來了，四下一片清白。他彷彿看見她就在那月光裡，臉龐被照得發亮，慢慢地走著，身子輕輕地轉過來，又轉過去。他分不清是月光使她這樣美，還是她使月光這樣美。夜越深，月越明，那身影越清楚，他的心也就越發不得安寧。
corrections:
  - {segment: 012-42a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 012-43a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 012-44a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
  - first: 012-42a.2
    last: 012-42a.5
    opening: 月出皎兮
    lines:
      - {last: 012-42a.3, translation: 7-8}
      - {last: 012-42a.5, translation: 9-10}
    vernacular: 月亮出來多麼皎潔啊，那美人多麼俊俏啊。她舉止舒緩，身姿窈窕啊，想得我心中憂愁啊。
    readings:
      - {lemma: 僚, pinyin: liǎo, reason: {zh: 通「嫽」, en: 'For 嫽: lovely'}}
      - {lemma: 糾, pinyin: jiǎo, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 佼
        kind: textual
        text: 姣
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「姣」，並引《方言》說關東稱美好為「姣」。
          en: 'The Shiwen records 姣 and cites the Fangyan: east of the passes this was the word for “pretty.”'
      - lemma: 僚
        kind: textual
        text: 嫽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作女旁的「嫽」，可知「僚」是美好，不是同僚。
          en: 'The Shiwen records 嫽, with the woman radical: the word is “lovely,” not “colleague.”'
    famousLines:
      - {lemma: 月出皎兮佼人僚兮, english: The moon comes out so bright; how lovely is that fair one.}
  - first: 012-43a.2
    last: 012-43a.5
    opening: 月出皓兮
    lines:
      - {last: 012-43a.3, translation: 14-15}
      - {last: 012-43a.5, translation: 16-17}
    vernacular: 月亮出來多麼潔白啊，那美人多麼嫵媚啊。她舉止舒緩，體態輕柔啊，想得我心中不安啊。
  - first: 012-44a.2
    last: 012-44a.5
    opening: 月出照兮
    lines:
      - {last: 012-44a.3, translation: 21-22}
      - {last: 012-44a.5, translation: 23-24}
    vernacular: 月亮出來四處照耀啊，那美人多麼光彩啊。她舉止舒緩，風姿婀娜啊，想得我心中煩悶啊。
    readings:
      - {lemma: 燎, pinyin: liǎo}
