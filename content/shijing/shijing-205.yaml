section: shijing-xiao-ya-gu-feng
title: {zh: 北山, en: The Northern Hill}
aliases: [普天之下, 莫非王土, 率土之濱, 鞅掌, Bei Shan]
translationSource: corpus/shijing/shijing210.txt
introduction:
  zh: 一名士人抱怨差事分派不公，使他不能奉養父母。《毛詩序》的傳統說法也著眼於役使不均。「溥天之下」四句常被用來宣揚王權，原意卻是：既然都是王臣，為何只累我一個？後三章連用十二個「或」字，六組對比，戛然而止。
  en: 'An officer complains that the work is unfairly shared, as the Mao preface traditionally explains. The famous lines about all land being the king’s are part of the grievance: if everyone is his servant, why only me? Twelve phrases then contrast the idle and the exhausted, and the poem stops.'
anthology: 天下都是王的土地，人人都是王的臣子，憑什麼差事全派給我？上司還誇我年紀不老，身體正壯，正好四處奔走。看看吧：有人在家裡舒舒服服，有人為國事累垮；有人躺在床上，有人走在路上；有人喝酒作樂，有人提心吊膽；有人進進出出只管發議論，有人什麼事都得做。
corrections:
  - {segment: 020-40a.4, old: 老：, new: 老，, reason: Verse punctuation.}
  - {segment: 020-40a.5, old: 將，, new: 將。, reason: Verse punctuation.}
paragraphs:
  - first: 020-38a.2
    last: 020-39a.1
    opening: 陟彼北山
    lines:
      - {last: 020-38a.3, translation: 7-8}
      - {last: 020-38a.5, translation: 9-10}
      - {last: 020-39a.1, translation: 11-12}
    vernacular: 登上那北山，去採山上的枸杞。身強力壯的士人，從早到晚辦理公事。王家的差事沒有止息，使我的父母擔憂。
  - first: 020-39a.2
    last: 020-40a.1
    opening: 溥天之下
    lines:
      - {last: 020-39a.3, translation: 16-17}
      - {last: 020-39a.5, translation: 18-19}
      - {last: 020-40a.1, translation: 20-21}
    vernacular: 普天之下，沒有一處不是王的土地。沿著土地直到海邊，沒有一個不是王的臣子。大夫分派得不公平，唯獨我做的事最勞苦。
    variants:
      - lemma: 溥
        kind: textual
        text: 普
        witness: shi-kao
        note:
          zh: 《左傳》《孟子》引作「普天之下」，後世通行的正是這個寫法。
          en: The Zuo Tradition and Mencius quote 普, the form in which the saying is now known.
      - lemma: 濱
        kind: textual
        text: 賓
        witness: shi-kao
        note:
          zh: 《詩攷》記《漢書》引作「率土之賓」，是「濱」的同音借字。
          en: The Shikao records 賓 from the Han History, a homophone used for 濱, the land’s edge.
    famousLines:
      - {lemma: 溥天之下莫非王土率土之濱莫非王臣, english: 'Under all of Heaven, no land is not the king’s; to the edges of the earth, no one is not his subject.'}
  - first: 020-40a.2
    last: 020-40a.7
    opening: 四牡彭彭
    lines:
      - {last: 020-40a.3, translation: 25-26}
      - {last: 020-40a.5, translation: 27-28}
      - {last: 020-40a.7, translation: 29-30}
    vernacular: 四匹公馬奔跑不停，王家的差事忙個不完。他們誇我還沒有老，稱讚我正當強壯。說我體力正剛健，可以奔走四方。
    readings:
      - {lemma: 傍傍, pinyin: bēng bēng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 020-41a.2
    last: 020-41a.5
    opening: 或燕燕居
    lines:
      - {last: 020-41a.3, translation: 34-35}
      - {last: 020-41a.5, translation: 36-37}
    vernacular: 有人安安逸逸在家休息，有人為國事耗盡心力。有人躺在床上歇著，有人在路上奔走不停。
    readings:
      - {lemma: 行, pinyin: háng}
    variants:
      - lemma: 盡
        kind: textual
        text: 憔
        witness: zuo-249
        note:
          zh: 《左傳》引作「或憔悴事國」，著重形容枯槁；毛詩的「盡瘁」著重竭盡心力。
          en: The Zuo Tradition quotes 憔悴, “haggard,” where Mao’s phrase means giving all one’s strength.
  - first: 020-42a.2
    last: 020-42a.5
    opening: 或不知叫
    lines:
      - {last: 020-42a.3, translation: 41-42}
      - {last: 020-42a.5, translation: 43-44}
    vernacular: 有人從不知道徵召呼喊，有人憂愁不安地辛苦勞累。有人悠閒地仰臥自在，有人為王事忙得不可開交。
    readings:
      - {lemma: 號, pinyin: háo}
  - first: 020-43a.2
    last: 020-43a.5
    opening: 或湛樂飲
    lines:
      - {last: 020-43a.3, translation: 48-49}
      - {last: 020-43a.5, translation: 50-51}
    vernacular: 有人沉溺於飲酒作樂，有人憂愁不安地怕得罪。有人進進出出高談闊論，有人沒有一件事不得去做。
    readings:
      - {lemma: 風, pinyin: fěng}
