section: shijing-bei-feng
title: {zh: 日月, en: Sun and Moon}
aliases: [Ri Yue]
translationSource: corpus/shijing/shijing030.txt
introduction:
  zh: 被丈夫冷落的女子向日月申訴，最後呼喚起父母。《毛詩序》的傳統說法認為是衛莊姜傷嘆不被先君禮待，以致困窮。日月運行有常，人心卻沒有定準，四章反覆追問「胡能有定」，怨恨之中仍盼他回頭。
  en: A neglected wife appeals to the sun and moon, and finally to her parents. The Mao preface traditionally names her as Zhuang Jiang of Wey. The heavens keep their course while her husband does not; her repeated question, when will he be steady, still holds some hope.
anthology: 太陽和月亮每天從東方升起，照著大地，從來不曾失信。她仰頭問它們：世上怎麼會有這樣的人？話說得好聽，卻不再像從前那樣待我，連看也不看我一眼。他的心什麼時候才定得下來？問到最後，她哭喊起爹娘來：你們為什麼不養我一輩子？
corrections:
  - {segment: 003-25a.2, old: 諸。, new: 諸，, reason: Verse punctuation.}
  - {segment: 003-25a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 003-26a.1, old: 顧。, new: 顧？, reason: Verse punctuation.}
  - {segment: 003-26a.2, old: 諸。, new: 諸，, reason: Verse punctuation.}
  - {segment: 003-26a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 003-27a.1, old: 報。, new: 報？, reason: Verse punctuation.}
  - {segment: 003-27a.2, old: 諸。, new: 諸，, reason: Verse punctuation.}
  - {segment: 003-27a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 003-28a.2, old: 諸。, new: 諸，, reason: Verse punctuation.}
  - {segment: 003-28a.4, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
  - first: 003-25a.2
    last: 003-26a.1
    opening: 日居月諸
    lines:
      - {last: 003-25a.3, translation: 7-8}
      - {last: 003-25a.5, translation: 9-10}
      - {last: 003-26a.1, translation: 11-12}
    vernacular: 太陽啊，月亮啊，光芒照耀著大地。竟有這樣的人啊，不再像從前那樣待我。他的心怎樣才能安定？為什麼竟不顧念我？
    readings:
      - {lemma: 居, pinyin: jī}
  - first: 003-26a.2
    last: 003-27a.1
    opening: 日居月諸
    lines:
      - {last: 003-26a.3, translation: 16-17}
      - {last: 003-26a.5, translation: 18-19}
      - {last: 003-27a.1, translation: 20-21}
    vernacular: 太陽啊，月亮啊，光芒覆蓋著大地。竟有這樣的人啊，不再同我相好。他的心怎樣才能安定？為什麼竟不理睬我？
    readings:
      - {lemma: 居, pinyin: jī}
      - {lemma: 好, pinyin: hào}
  - first: 003-27a.2
    last: 003-28a.1
    opening: 日居月諸
    lines:
      - {last: 003-27a.3, translation: 25-26}
      - {last: 003-27a.5, translation: 27-28}
      - {last: 003-28a.1, translation: 29-30}
    vernacular: 太陽啊，月亮啊，從東方升起。竟有這樣的人啊，話說得好聽，心地卻不好。他的心怎樣才能安定？好讓我把憂傷忘掉。
    readings:
      - {lemma: 居, pinyin: jī}
  - first: 003-28a.2
    last: 003-29a.1
    opening: 日居月諸
    lines:
      - {last: 003-28a.3, translation: 34-35}
      - {last: 003-28a.5, translation: 36-37}
      - {last: 003-29a.1, translation: 38-39}
    vernacular: 太陽啊，月亮啊，升起在東方。父親啊，母親啊，你們不能養我到底。他的心怎樣才能安定？對待我全不依常理。
    readings:
      - {lemma: 居, pinyin: jī}
    variants:
      - lemma: 述
        kind: textual
        text: 術
        witness: shi-kao
        note:
          zh: 《韓詩》作「不術」，薛君解「術」為法，即不合法度；毛詩的「述」是遵循。
          en: 'The Han text has 術, explained by Master Xue as “rule”: he treats her lawlessly. Mao’s 述 means “to follow” what is right.'
