section: shijing-bei-feng
title: {zh: 北門, en: The North Gate}
aliases: [Bei Men]
translationSource: corpus/shijing/shijing041.txt
introduction:
  zh: 一名小官吏公務繁重，家境貧寒，回家還要受埋怨。《毛詩序》的傳統說法認為寫衛國的忠臣不得志。詩中一連串的「我」字，寫出內外的壓力都落在一人身上；三章都以歸之於天作結，是無可奈何的口氣。
  en: An overworked, underpaid official comes home to his family’s reproaches. The Mao preface traditionally sees a loyal servant of Wey denied his due. Line after line ends in “me,” as everything lands on him, and each stanza closes with a shrug toward Heaven.
anthology: 他從北門走出來，心裡沉甸甸的。王室的差事派給他，衙門的雜務也全堆給他，俸祿卻少得撐不起門面。好容易回到家，一家人又輪番數落他沒出息。外頭沒有人知道他的難處，家裡也沒有。他嘆一口氣：算了吧，老天要這樣，還有什麼可說的？
corrections:
  - {segment: 003-103a.6, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 003-104a.6, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 003-105a.6, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
  - first: 003-103a.2
    last: 003-104a.1
    opening: 出自北門
    lines:
      - {last: 003-103a.3, translation: 7-8}
      - {last: 003-103a.5, translation: 9-10}
      - {last: 003-104a.1, translation: 11-13}
    vernacular: 我從北門走出來，心中憂愁深重。既寒酸又貧窮，沒有人知道我的艱難。算了吧！這實在是老天的安排，還能說什麼呢？
  - first: 003-104a.2
    last: 003-105a.1
    opening: 王事適我
    lines:
      - {last: 003-104a.3, translation: 17-18}
      - {last: 003-104a.5, translation: 19-20}
      - {last: 003-105a.1, translation: 21-23}
    vernacular: 王室的差事派給我，政務也全都加給我。我從外面回到家，家裡人輪番責備我。算了吧！這實在是老天的安排，還能說什麼呢？
  - first: 003-105a.2
    last: 003-106a.1
    opening: 王事敦我
    lines:
      - {last: 003-105a.3, translation: 27-28}
      - {last: 003-105a.5, translation: 29-30}
      - {last: 003-106a.1, translation: 31-33}
    vernacular: 王室的差事催逼我，政務也全都推給我。我從外面回到家，家裡人輪番譏刺我。算了吧！這實在是老天的安排，還能說什麼呢？
    readings:
      - {lemma: 遺, pinyin: wèi}
    variants:
      - lemma: 摧
        kind: textual
        text: 催
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「催」，讀音相同；毛傳把「摧」解作沮，即挫折、打擊。
          en: The Shiwen records the homophone 催, “to press.” Mao explains 摧 as “to discourage.”
