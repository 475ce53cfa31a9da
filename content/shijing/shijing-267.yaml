section: shijing-zhou-song
title: {zh: 維天之命, en: The Mandate of Heaven}
aliases: [於穆不已, Wei Tian Zhi Ming]
translationSource: corpus/shijing/shijing272.txt
introduction:
  zh: 祭祀文王的樂歌，《毛詩序》的傳統說法認為是天下太平後向文王稟告。前四句把天命的運行不息與文王德行的純粹並列，後四句是子孫的承諾。《中庸》引用它，說明天之所以為天、文王之所以為文，都在於不停息。
  en: This hymn sets Heaven’s unceasing course beside the purity of King Wen’s virtue, then pledges his descendants to follow. The Mao preface traditionally says it announced peace to his spirit. The Doctrine of the Mean quotes it to show that what they share is never stopping.
anthology: 天道深遠，日夜運行，從來沒有停過；文王的德行也是這樣，純純粹粹，沒有一點雜質，也沒有一刻間斷。主祭的王站在神位前說：您把這麼多美好的東西留給了我們，我們一定好好收下。我們要照著您的路走下去，後世的子子孫孫，也都會切實地奉行。
corrections:
  - {segment: 026-7a.4, old: 顯, new: 顯，, reason: Verse punctuation.}
  - {segment: 026-7a.6, old: 我？, new: 我，, reason: Verse punctuation.}
paragraphs:
  - first: 026-7a.2
    last: 026-8a.1
    opening: 維天之命
    lines:
      - {last: 026-7a.3, translation: 10-11}
      - {last: 026-7a.5, translation: 12-13}
      - {last: 026-7a.7, translation: 14-15}
      - {last: 026-8a.1, translation: 16-17}
    vernacular: 上天的運行，啊，深遠莊嚴，永不止息。啊，多麼顯耀，文王的德行是那樣純粹。他把美善充分地賜給我們，我們要把它承受下來。努力順從我們的文王，後世子孫都要切實奉行。
    readings:
      - {lemma: 不, context: 不顯, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
      - {lemma: 假, pinyin: xià, reason: {zh: 通「嘉」, en: 'For 嘉: goodness'}}
    variants:
      - lemma: 維
        kind: textual
        text: 惟
        witness: shi-kao
        note:
          zh: 《禮記》引作「惟天之命」；《韓詩》把這個字解作「念」，不當作虛詞。
          en: The Rites quotes 惟. The Han school took the word as “to ponder,” not as a particle.
      - lemma: 假
        kind: textual
        text: 誐
        witness: shi-kao
        note:
          zh: 《說文》引作「誐以溢我」，「誐」是嘉美的言辭；毛傳也把「假」解作嘉。
          en: The Shuowen quotes 誐, “fine words.” Mao likewise glosses 假 as “good.”
      - lemma: 溢
        kind: textual
        text: 恤
        witness: zuo-220
        note:
          zh: 《左傳》引作「何以恤我」，成了問句：拿什麼來體恤我？理雅各即依此翻譯。
          en: The Zuo Tradition quotes it as a question, “How will he care for us?” Legge follows this reading.
