section: shijing-da-ya-sheng-min
title: {zh: 板, en: Heaven Has Turned}
aliases: [不可救藥, 詢于芻蕘, 同僚, Ban]
author: {zh: 凡伯（舊說）, en: The Earl of Fan (traditional attribution)}
translationSource: corpus/shijing/shijing259.txt
introduction:
  zh: 一位老臣告誡年輕的同僚：上天正在降災，不要再嬉笑敷衍。《毛詩序》的傳統說法認為是凡伯諷刺厲王。詩中說引導人民本來很容易，又把善人、民眾、宗族比作國家的藩籬城牆；此篇與下一篇合稱「板蕩」，成為亂世的代稱。
  en: An old minister warns flippant younger colleagues that Heaven has turned against them. The Mao preface traditionally hears the Earl of Fan criticizing King Li. People are easy to lead, he says, and are the state’s real walls. This title and the next together became a word for turmoil.
anthology: 我同你們是同僚，來找你們商量正事，你們卻聽得不耐煩，當我是老糊塗。古人還說要向砍柴的人請教呢。百姓已經在呻吟了，再拿憂患當玩笑，火一燒大就沒藥可救。其實引導百姓，就像壎和篪相應那樣容易。他們才是你的城牆，別把牆毀了。老天亮著眼睛，你走到哪裡都看得見。
corrections:
  - {segment: 024-85a.3, old: 寮, new: 僚, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 024-83a.2, old: 板。, new: 板，, reason: Verse punctuation.}
  - {segment: 024-85a.8, old: 言：, new: 言，, reason: Verse punctuation.}
  - {segment: 024-87a.7, old: 葵？, new: 葵。, reason: Verse punctuation.}
  - {segment: 024-88a.1, old: 師？, new: 師。, reason: Verse punctuation.}
  - {segment: 024-88a.2, old: 民：, new: 民，, reason: Verse punctuation.}
  - {segment: 024-88a.3, old: 篪；, new: 篪。, reason: Verse punctuation.}
  - {segment: 024-88a.4, old: 圭；, new: 圭，, reason: Verse punctuation.}
  - {segment: 024-88a.7, old: 易，, new: 易。, reason: Verse punctuation.}
  - {segment: 024-89a.3, old: 垣，, new: 垣。, reason: Verse punctuation.}
translationCorrections:
  - {line: 57, old: 'flattering,.', new: 'flattering,', reason: Transcription error.}
paragraphs:
  - first: 024-83a.2
    last: 024-84a.1
    opening: 上帝板板
    lines:
      - {last: 024-83a.3, translation: 8-9}
      - {last: 024-83a.5, translation: 10-11}
      - {last: 024-83a.7, translation: 12-13}
      - {last: 024-84a.1, translation: 14-15}
    vernacular: 上帝一反常道，天下的人民都勞苦成病。你說出的話不合道理，制定的謀略沒有遠見。目無聖人，任意妄為，不肯實實在在地守信。謀略沒有遠見，因此我鄭重地勸諫。
  - first: 024-84a.2
    last: 024-84a.9
    opening: 天之方難
    lines:
      - {last: 024-84a.3, translation: 20-21}
      - {last: 024-84a.5, translation: 22-23}
      - {last: 024-84a.7, translation: 24-25}
      - {last: 024-84a.9, translation: 26-27}
    vernacular: 上天正降下災難，不要這樣欣欣自得。上天正製造動亂，不要這樣喋喋不休。政令如果和順，人民就融洽了。政令如果可喜，人民就安定了。
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 024-85a.2
    last: 024-86a.1
    opening: 我雖異事
    lines:
      - {last: 024-85a.3, translation: 32-33}
      - {last: 024-85a.5, translation: 34-35}
      - {last: 024-85a.7, translation: 36-37}
      - {last: 024-86a.1, translation: 38-39}
    vernacular: 我雖然職務不同，同你們總是同僚。我來找你們商量，你們聽我說話卻傲慢不耐煩。我說的都是正事，不要當作笑話。古人有句話：要向割草打柴的人請教。
    famousLines:
      - {lemma: 先民有言詢于芻蕘, english: 'The ancients had a saying: ask the grass cutters and woodcutters.'}
  - first: 024-86a.2
    last: 024-87a.1
    opening: 天之方虐
    lines:
      - {last: 024-86a.3, translation: 44-45}
      - {last: 024-86a.5, translation: 46-47}
      - {last: 024-86a.7, translation: 48-49}
      - {last: 024-87a.1, translation: 50-51}
    vernacular: 上天正在肆虐，不要這樣嬉笑取樂。我這老頭子誠誠懇懇，你們年輕人卻趾高氣揚。不是我說話老糊塗，是你們把憂患當作玩笑。壞事做多了就像烈火熾盛，不可救藥。
    readings:
      - {lemma: 蹻蹻, pinyin: jué jué, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 024-87a.2
    last: 024-88a.1
    opening: 天之方懠
    lines:
      - {last: 024-87a.3, translation: 56-57}
      - {last: 024-87a.5, translation: 58-59}
      - {last: 024-87a.7, translation: 60-61}
      - {last: 024-88a.1, translation: 62-63}
    vernacular: 上天正在發怒，不要卑躬屈膝地諂媚。禮儀全都迷亂了，好人像祭祀的尸一樣不敢開口。人民正在痛苦呻吟，沒有誰敢替我們推究原因。死喪禍亂，資財一空，竟沒有人肯施恩給我們大眾。
    readings:
      - {lemma: 屎, pinyin: xī, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 殿
        kind: textual
        text: 唸
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「唸吚」，都從口，指呻吟；毛詩的「殿屎」只是借音。
          en: The Shuowen writes both syllables with the mouth radical, for groaning. Mao’s characters are borrowed for their sound.
  - first: 024-88a.2
    last: 024-89a.1
    opening: 天之牖民
    lines:
      - {last: 024-88a.3, translation: 68-69}
      - {last: 024-88a.5, translation: 70-71}
      - {last: 024-88a.7, translation: 72-73}
      - {last: 024-89a.1, translation: 74-75}
    vernacular: 上天引導人民，像壎和篪一樣相和。像璋和圭一樣相合，像拿東西、提東西一樣容易。提起來不必另外費力，引導人民是很容易的。人民已多有邪僻的行為，你們不要自己再立下邪僻的榜樣。
    readings:
      - {lemma: 辟, context: 辟無, pinyin: pì}
    variants:
      - lemma: 牖
        context: 之牖
        kind: textual
        text: 誘
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「誘民」，即誘導人民；「牖」本是窗戶，在此借用。
          en: The Kaowen’s old copy has 誘, “to guide.” 牖, properly “window,” is a loan.
  - first: 024-89a.2
    last: 024-90a.1
    opening: 价人維藩
    lines:
      - {last: 024-89a.3, translation: 80-81}
      - {last: 024-89a.5, translation: 82-83}
      - {last: 024-89a.7, translation: 84-85}
      - {last: 024-90a.1, translation: 86-87}
    vernacular: 善人是籬笆，大眾是圍牆。大國是屏障，大宗是棟樑。懷有德行就能安寧，宗族子弟就是城牆。不要使城牆毀壞，不要使自己孤立，那才可怕。
    readings:
      - {lemma: 大, context: 大師, pinyin: dà}
  - first: 024-90a.2
    last: 024-91a.1
    opening: 敬天之怒
    lines:
      - {last: 024-90a.3, translation: 92-93}
      - {last: 024-90a.5, translation: 94-95}
      - {last: 024-90a.7, translation: 96-97}
      - {last: 024-91a.1, translation: 98-99}
    vernacular: 要敬畏上天的震怒，不敢嬉戲逸樂。要敬畏上天的變異，不敢任意馳騁。蒼天是那樣明察，同你一道出入往來。蒼天是那樣清亮，同你一道四處遊逛。
    readings:
      - {lemma: 王, pinyin: wǎng, reason: {zh: 通「往」, en: 'For 往: to go'}}
    variants:
      - lemma: 怒
        kind: textual
        text: 威
        witness: shi-kao
        note:
          zh: 《詩攷》記《後漢書》引作「敬天之威」，所敬畏的是天的威嚴。
          en: 'The Shikao records 威 from the Later Han History: revere Heaven’s majesty, rather than its anger.'
