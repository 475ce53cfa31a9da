section: shijing-shao-nan
title: {zh: 小星, en: Little Stars}
aliases: [Xiao Xing]
translationSource: corpus/shijing/shijing022.txt
introduction:
  zh: 天還沒亮就為公事趕路的人，望著小星自嘆命不如人。《毛詩序》的傳統說法認為寫眾妾侍奉國君而安於本分，「小星」因此成為妾的代稱；今人多讀作小吏的怨歌。兩章都在四句之後多出一句，是全詩的嘆息所在。
  en: Someone hurrying through the night on duty looks at the faint stars and reflects that lots differ. The Mao preface traditionally hears a concubine accepting her rank; most modern readers hear a minor official. Each stanza ends with one extra line, like a sigh.
anthology: 東邊的天上只剩三五顆小星，別人都還在熟睡，他已經抱著鋪蓋上路了。公家的差事不分早晚，走慢一步也不行。他抬頭認出了參星和昴星，知道離天亮還有一陣。為什麼偏偏是自己這樣辛苦？想來想去，只好說一句：各人的命不一樣。
paragraphs:
  - first: 002-57a.2
    last: 002-58a.1
    opening: 嘒彼小星
    lines:
      - {last: 002-57a.3, translation: 7-8}
      - {last: 002-57a.5, translation: 9-10}
      - {last: 002-58a.1, translation: '11'}
    vernacular: 那些小星閃著微光，三顆五顆掛在東方。我急急忙忙連夜趕路，從早到晚為公家奔忙。實在是命運與人不同。
    variants:
      - lemma: 寔
        kind: textual
        text: 實
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「實」，解作「有」；毛詩的「寔」解作「是」。
          en: The Han text has 實, explained as “there is”; Mao’s 寔 is explained as “this is.”
  - first: 002-58a.2
    last: 002-59a.1
    opening: 嘒彼小星
    lines:
      - {last: 002-58a.3, translation: 15-16}
      - {last: 002-58a.5, translation: 17-18}
      - {last: 002-59a.1, translation: '19'}
    vernacular: 那些小星閃著微光，是參星和昴星。我急急忙忙連夜趕路，抱著被子和床帳。實在是命運不如別人。
    readings:
      - {lemma: 參, pinyin: shēn}
