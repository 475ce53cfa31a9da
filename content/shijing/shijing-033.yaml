section: shijing-bei-feng
title: {zh: 雄雉, en: The Cock Pheasant}
aliases: [不忮不求, Xiong Zhi]
translationSource: corpus/shijing/shijing034.txt
introduction:
  zh: 妻子望見雄雉飛翔，思念遠行的丈夫。《毛詩序》的傳統說法認為諷刺衛宣公屢興軍旅，使男女怨曠。前三章寫相思，末章轉而責問在位的人；「不忮不求」兩句，《論語》記子路曾終身誦讀。
  en: A pheasant in flight reminds a wife of her distant husband. The Mao preface traditionally blames Duke Xuan of Wey and his campaigns. The last stanza turns to address men in office; the Analects says Zilu kept reciting its closing couplet.
anthology: 一隻雄雉舒展著翅膀飛遠了，叫聲忽高忽低。她想起丈夫也是這樣走的，從此日出月落，不知數了多少回，路那麼遠，他哪天才回得來？想久了，她不禁要問那些當權的人：你們難道不懂什麼是德行？不害人，不貪求，還有什麼事會辦不好？
corrections:
  - {segment: 003-54a.4, old: 矣。, new: 矣，, reason: Verse punctuation.}
  - {segment: 003-55a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 003-57a.3, old: 行？, new: 行。, reason: Verse punctuation.}
  - {segment: 003-58a.1, old: 臧。, new: 臧？, reason: Verse punctuation.}
paragraphs:
  - first: 003-54a.2
    last: 003-55a.1
    opening: 雄雉于飛
    lines:
      - {last: 003-54a.3, translation: 7-8}
      - {last: 003-55a.1, translation: 9-10}
    vernacular: 雄雉在飛翔，緩緩地扇動翅膀。我懷念的那個人啊，給自己招來了這樣的阻隔。
    variants:
      - lemma: 詒
        kind: loan
        text: 貽
        note:
          zh: 「詒」通「貽」，意為留給、招致，與言語無關。
          en: 詒 stands for 貽, “to bring upon,” and has nothing to do with speech.
  - first: 003-55a.2
    last: 003-55a.5
    opening: 雄雉于飛
    lines:
      - {last: 003-55a.3, translation: 14-15}
      - {last: 003-55a.5, translation: 16-17}
    vernacular: 雄雉在飛翔，叫聲時而在下，時而在上。誠實的夫君啊，實在使我心中愁苦。
  - first: 003-56a.2
    last: 003-57a.1
    opening: 瞻彼日月
    lines:
      - {last: 003-56a.3, translation: 21-22}
      - {last: 003-57a.1, translation: 23-24}
    vernacular: 望著那太陽和月亮，我的思念綿綿不斷。道路是那樣遙遠，他什麼時候才能回來？
  - first: 003-57a.2
    last: 003-58a.1
    opening: 百爾君子
    lines:
      - {last: 003-57a.3, translation: 28-29}
      - {last: 003-58a.1, translation: 30-31}
    vernacular: 你們這些在位的君子，難道不知道什麼是德行？不忌恨，不貪求，做什麼會不好呢？
    famousLines:
      - {lemma: 不忮不求何用不臧, english: 'Without envy, without greed, what can one do that is not good?'}
