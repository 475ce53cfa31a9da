section: shijing-zhou-song
title: {zh: 昊天有成命, en: Heaven’s Settled Mandate}
aliases: [夙夜基命, Hao Tian You Cheng Ming]
translationSource: corpus/shijing/shijing276.txt
introduction:
  zh: 頌揚成王繼承文王、武王所受的天命，日夜勤勉。《毛詩序》的傳統說法認為用於郊祀天地，舊注並把「成王」解作成就王業；《國語》則說是稱道成王之德。七句詩有五句寫他，要點只在「不敢康」三字：守成同樣不易。
  en: Kings Wen and Wu received the Mandate, and King Cheng dared not rest on it. The Mao preface traditionally assigns the hymn to the suburban sacrifice, and old commentators read his name as a verb phrase. Its point is that keeping is as hard as winning.
anthology: 上天早就定下了旨意，文王和武王把它接了過來。傳到成王手裡，天下已經是現成的了，他卻不敢享一天清福，從早到晚，寬厚而安靜地把根基一點點夯實。他沒有打過什麼大仗，只是把整個心都用在這件事上，前人的光輝因此沒有暗下去，天下也因此安定。
corrections:
  - {segment: 026-23a.2, old: 昊文, new: 昊天, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 026-23a.6, old: 熙。, new: 熙，, reason: Verse punctuation.}
  - {segment: 026-23a.7, old: 心。, new: 心，, reason: Verse punctuation.}
paragraphs:
  - first: 026-23a.2
    last: 026-24a.1
    opening: 昊天有成
    lines:
      - {last: 026-23a.3, translation: 9-10}
      - {last: 026-23a.5, translation: 11-12}
      - {last: 026-24a.1, translation: 13-15}
    vernacular: 蒼天有既定的命令，文王、武王兩位君王承受了它。成王不敢貪圖安樂，早晚經營天命的根基，寬厚而又寧靜。啊，多麼光明，他竭盡了自己的心力，所以能使天下安定。
    readings:
      - {lemma: 於, pinyin: wū}
      - {lemma: 單, pinyin: dǎn, reason: {zh: 通「亶」, en: 'For 亶: sincere'}}
    variants:
      - lemma: 基
        kind: textual
        text: 其
        witness: liji-030
        note:
          zh: 《禮記·孔子閒居》引作「夙夜其命宥密」，鄭玄仍把「其」讀為「基」。
          en: The Rites quotes the line with 其, which Zheng Xuan still reads as 基.
      - lemma: 單
        kind: textual
        text: 亶
        witness: shi-kao
        note:
          zh: 《詩攷》記《國語》引作「亶厥心」，解為使其心篤厚。
          en: The Shikao records 亶 from the Guoyu, explained there as making the heart generous.
