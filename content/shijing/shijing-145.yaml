section: shijing-chen-feng
title: {zh: 澤陂, en: The Bank of the Marsh}
aliases: [涕泗滂沱, Ze Bei]
translationSource: corpus/shijing/shijing146.txt
introduction:
  zh: 看著池塘裡的蒲草與荷花，想念一個高大美好的人，日夜不能安睡。《毛詩序》的傳統說法認為陳靈公君臣淫亂，國中男女因而相悅感傷。三章由痛哭到鬱悶，再到伏枕無言，動作越來越小，愁卻越來越深。
  en: Rushes and lotus in a pond bring to mind someone tall and fine, and the speaker can do nothing but grieve. The Mao preface traditionally links such lovesickness to Duke Ling’s loose court. The stanzas move from streaming tears to a face buried in the pillow.
anthology: 池塘邊，蒲草挨著荷花長在一起。她看一眼就想起那個人來：高高大大，鬢髮漂亮，神情又那麼端莊。可是想有什麼用呢？她醒著做不成事，躺下也睡不著，起初還哭得滿臉是淚，後來連哭也哭不出了，只是翻過來，翻過去，把臉埋在枕頭裡。
corrections:
  - {segment: 012-54a.5, old: 卷：, new: 卷。, reason: Verse punctuation.}
  - {segment: 012-55a.5, old: 儼：, new: 儼。, reason: Verse punctuation.}
paragraphs:
  - first: 012-53a.2
    last: 012-54a.1
    opening: 彼澤之陂
    lines:
      - {last: 012-53a.3, translation: 7-8}
      - {last: 012-53a.5, translation: 9-10}
      - {last: 012-54a.1, translation: 11-12}
    vernacular: 在那池塘的堤岸邊，有蒲草和荷花。有一位美好的人，我為他傷心又能怎麼辦？醒著睡著都沒有辦法，眼淚鼻涕像大雨一樣流下。
    readings:
      - {lemma: 荷, pinyin: hé}
    variants:
      - lemma: 荷
        kind: textual
        text: 茄
        witness: shi-kao
        note:
          zh: 《詩攷》據《爾雅》樊光注引作「茄」，古時指荷的莖，不是茄子。
          en: The Shikao cites 茄 from Fan Guang’s Erya commentary. It then meant the lotus stem, not eggplant.
  - first: 012-54a.2
    last: 012-55a.1
    opening: 彼澤之陂
    lines:
      - {last: 012-54a.3, translation: 16-17}
      - {last: 012-54a.5, translation: 18-19}
      - {last: 012-55a.1, translation: 20-21}
    vernacular: 在那池塘的堤岸邊，有蒲草和蘭草。有一位美好的人，身材高大又俊美。醒著睡著都沒有辦法，心中鬱鬱不樂。
    readings:
      - {lemma: 卷, pinyin: quán, reason: {zh: 通「婘」, en: 'For 婘: handsome'}}
    variants:
      - lemma: 卷
        kind: textual
        text: 婘
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「婘」，形容美好，可知「卷」不是捲曲的本義。
          en: The Shiwen records 婘, “handsome,” showing that 卷 does not have its usual sense “to roll.”
  - first: 012-55a.2
    last: 012-55a.7
    opening: 彼澤之陂
    lines:
      - {last: 012-55a.3, translation: 25-26}
      - {last: 012-55a.5, translation: 27-28}
      - {last: 012-55a.7, translation: 29-30}
    vernacular: 在那池塘的堤岸邊，有蒲草和荷花的花苞。有一位美好的人，身材高大又莊重。醒著睡著都沒有辦法，翻來覆去伏在枕上。
    variants:
      - lemma: 儼
        kind: textual
        text: 㜝
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「碩大且㜝」，薛君解為雙下巴；毛傳的「儼」是端莊。
          en: The Shikao gives 㜝 for the Han school, explained as a double chin; Mao’s 儼 means dignified.
