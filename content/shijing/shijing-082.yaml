section: shijing-zheng-feng
title: {zh: 女曰雞鳴, en: The Wife Says the Cock Has Crowed}
aliases: [琴瑟在御, 莫不靜好, Nü Yue Ji Ming]
translationSource: corpus/shijing/shijing083.txt
introduction:
  zh: 一對夫妻黎明前的對話，從催起床說到射雁、飲酒、白頭到老。《毛詩序》的傳統說法認為陳述古人的好德，諷刺今人的好色。末章舊解為妻子願贈佩給丈夫的賓友，今人多解作丈夫贈佩答謝妻子，白話從後說。
  en: Before dawn a couple talk of hunting, wine and growing old together. The Mao preface traditionally holds them up against an age that preferred beauty to virtue. Legge has the wife offering pendants to her husband’s friends; the vernacular, like many modern readers, has him giving them to her.
anthology: 妻子說：雞叫了。丈夫說：天還沒亮呢。妻子說：你起來看看，啟明星多亮，野鴨大雁就要飛了，快去射幾隻回來，我做好了給你下酒；我們彈琴鼓瑟，就這樣安安靜靜地一起到老。丈夫聽得心裡發熱，解下身上的佩玉遞給她，說：你待我的好，我都知道。
corrections:
  - {segment: 007-44a.4, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 007-44a.6, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 007-45a.2, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 007-45a.7, old: 。」, new: 。, reason: Verse punctuation.}
  - {segment: 007-46a.2, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 007-46a.7, old: 。」, new: 。, reason: Verse punctuation.}
translationCorrections:
  - {line: 21, old: Will emits, new: Will emit, reason: Transcription error.}
paragraphs:
  - first: 007-44a.2
    last: 007-44a.7
    opening: 女曰雞鳴
    lines:
      - {last: 007-44a.3, translation: 7-8}
      - {last: 007-44a.5, translation: 9-10}
      - {last: 007-44a.7, translation: 11-12}
    vernacular: 妻子說雞叫了，丈夫說天還沒全亮。「你起來看看夜色，啟明星正閃閃發光。」「鳥兒就要飛起來了，我去射野鴨和大雁。」
  - first: 007-45a.2
    last: 007-45a.7
    opening: 弋言加之
    lines:
      - {last: 007-45a.3, translation: 16-17}
      - {last: 007-45a.5, translation: 18-19}
      - {last: 007-45a.7, translation: 20-21}
    vernacular: 「你射中了牠們，我給你烹調成佳餚。就著佳餚喝酒，我同你一起到老。琴和瑟就在身邊彈奏，沒有一樣不安靜美好。」
    famousLines:
      - {lemma: 琴瑟在御莫不靜好, english: 'With the zithers at our side, all is quiet and good.'}
  - first: 007-46a.2
    last: 007-46a.7
    opening: 知子之來
    lines:
      - {last: 007-46a.3, translation: 25-26}
      - {last: 007-46a.5, translation: 27-28}
      - {last: 007-46a.7, translation: 29-30}
    vernacular: 「知道你對我殷勤體貼，我把成串的佩玉贈給你。知道你對我溫柔和順，我把成串的佩玉送給你。知道你對我真心喜愛，我用成串的佩玉報答你。」
    variants:
      - lemma: 來
        kind: loan
        text: 勑
        note:
          zh: 「來」舊解為招來賓客；一說通「勑」，是殷勤慰勞的意思。
          en: 來 was traditionally taken as inviting guests; others read it as a loan for 勑, “to be attentive to.”
