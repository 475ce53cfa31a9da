section: shijing-zhou-song
title: {zh: 賚, en: The Bestowal}
aliases: [Lai]
translationSource: corpus/shijing/shijing300.txt
introduction:
  zh: 「賚」是賜予，此字不見於詩中。《毛詩序》的傳統說法是武王在宗廟大封功臣時所歌；《左傳》則記它為《武》的第三章。全篇只有六句，先說基業來自文王的辛勞，再用兩個「繹思」囑咐受封的人不要忘本。
  en: The Mao preface traditionally explains the title by King Wu’s granting of fiefs in the temple; the Zuo Tradition counts it the third part of the Martial suite. In six phrases the speaker credits everything to King Wen’s toil and twice urges his hearers to keep it in mind.
anthology: 滅商之後，武王在宗廟裡分封功臣。他沒有誇耀自己的戰功，只說：這份基業是文王辛苦了一輩子得來的，我理當接下它。如今把他的恩德分給大家，你們要反覆體會。我從今往後所求的，只是天下安定。這就是周所承受的天命，啊，你們可要時時放在心上！
corrections:
  - {segment: 028-39a.2, old: 止。, new: 止，, reason: Verse punctuation.}
  - {segment: 028-39a.4, old: 思：, new: 思，, reason: Verse punctuation.}
  - {segment: 028-39a.5, old: 定，, new: 定。, reason: Verse punctuation.}
  - {segment: 028-39a.6, old: 命。, new: 命，, reason: Verse punctuation.}
paragraphs:
  - first: 028-39a.2
    last: 028-40a.1
    opening: 文王既勤
    lines:
      - {last: 028-39a.3, translation: 8-9}
      - {last: 028-39a.5, translation: 10-11}
      - {last: 028-40a.1, translation: 12-13}
    vernacular: 文王已經辛勞了一生，我應當承受他的基業。我要推廣他的恩德，時時尋思體會；從今往後，我只求天下安定。這就是周所承受的天命，啊，大家要時時尋思體會！
    readings:
      - {lemma: 應, pinyin: yīng}
      - {lemma: 於, pinyin: wū}
    variants:
      - lemma: 維
        kind: textual
        text: 惟
        witness: zuo-143
        note:
          zh: 《左傳》宣公十二年楚莊王引作「我徂惟求定」，上句「敷」也作「鋪」，並說這是《武》的第三章。
          en: King Zhuang of Chu quotes the line with 惟, and with 鋪 for 敷, in the Zuo Tradition, calling it the third part of the Martial suite.
