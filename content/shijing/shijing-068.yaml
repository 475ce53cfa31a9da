section: shijing-wang-feng
title: {zh: 揚之水, en: 'The Tossing Stream: On Garrison'}
aliases: [Yang Zhi Shui]
translationSource: corpus/shijing/shijing069.txt
introduction:
  zh: 周王畿的士兵被派到申、甫、許等地駐守，思家難歸。《毛詩序》的傳統說法認為諷刺周平王不恤百姓，卻遠戍母親的娘家。激揚的水連一捆柴也沖不走；「彼其之子」或指家中妻子，或指不來換防的人。
  en: Royal troops garrison Shen, Fu and Xu and long for home. The Mao preface traditionally blames King Ping for sending them to guard his mother’s people. The splashing water cannot move a bundle of sticks. The absent “that one” may be a wife or men who escaped the duty.
anthology: 哨所旁有一條小河，水花濺得很高，卻連一捆柴也漂不動。守在這裡的士兵看著它，覺得自己也像那捆柴，擱住了，走不了。他先守申國，又調去甫國、許國，守的都是別人的家，心上的那個人始終不在身邊。想啊，想啊，究竟哪一個月才輪到他回去？
corrections:
  - {segment: 006-19a.3, old: 薪？, new: 薪。, reason: Verse punctuation.}
  - {segment: 006-19a.5, old: 申？, new: 申。, reason: Verse punctuation.}
  - {segment: 006-19a.6, old: 哉。, new: 哉，, reason: Verse punctuation.}
  - {segment: 006-20a.3, old: 楚？, new: 楚。, reason: Verse punctuation.}
  - {segment: 006-20a.5, old: 甫？, new: 甫。, reason: Verse punctuation.}
  - {segment: 006-20a.6, old: 哉。, new: 哉，, reason: Verse punctuation.}
  - {segment: 006-21a.3, old: 蒲？, new: 蒲。, reason: Verse punctuation.}
  - {segment: 006-21a.5, old: 許？, new: 許。, reason: Verse punctuation.}
  - {segment: 006-21a.6, old: 哉。, new: 哉，, reason: Verse punctuation.}
paragraphs:
  - first: 006-19a.2
    last: 006-20a.1
    opening: 揚之水不
    lines:
      - {last: 006-19a.3, translation: 6-7}
      - {last: 006-19a.5, translation: 8-9}
      - {last: 006-20a.1, translation: 10-11}
    vernacular: 激揚的流水，漂不走一捆柴。我心上的那個人，不能同我一起駐守申國。想念啊，想念啊，哪一月我才能回家呢？
    readings:
      - {lemma: 其, pinyin: jì}
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
    variants:
      - lemma: 揚
        kind: textual
        text: 楊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本子作楊樹的「楊」，並指為誤；「揚」是水流激揚。
          en: The Shiwen rejects a copy with 楊, “poplar.” The word is 揚, describing tossing water.
  - first: 006-20a.2
    last: 006-21a.1
    opening: 揚之水不
    lines:
      - {last: 006-20a.3, translation: 15-16}
      - {last: 006-20a.5, translation: 17-18}
      - {last: 006-21a.1, translation: 19-20}
    vernacular: 激揚的流水，漂不走一捆荊條。我心上的那個人，不能同我一起駐守甫國。想念啊，想念啊，哪一月我才能回家呢？
    readings:
      - {lemma: 其, pinyin: jì}
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
  - first: 006-21a.2
    last: 006-22a.1
    opening: 揚之水不
    lines:
      - {last: 006-21a.3, translation: 24-25}
      - {last: 006-21a.5, translation: 26-27}
      - {last: 006-22a.1, translation: 28-29}
    vernacular: 激揚的流水，漂不走一捆蒲柳。我心上的那個人，不能同我一起駐守許國。想念啊，想念啊，哪一月我才能回家呢？
    readings:
      - {lemma: 其, pinyin: jì}
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
