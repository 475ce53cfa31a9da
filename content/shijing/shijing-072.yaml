section: shijing-wang-feng
title: {zh: 采葛, en: Gathering Kudzu}
aliases: [一日三秋, 一日不見如隔三秋, Cai Ge]
translationSource: corpus/shijing/shijing073.txt
introduction:
  zh: 一天不見，就像隔了三月、三秋、三年。《毛詩序》的傳統說法認為臣子害怕一離開君主便遭讒言，今人則讀作相思之歌。全詩不寫容貌，也不寫往事，只把心裡的時間越拉越長；「三秋」在此指三個季節。
  en: One day apart feels like three months, three autumns, three years. The Mao preface traditionally hears a courtier afraid of slander in his absence; it is now read as a love song. Nothing is described but the stretching of time, and “three autumns” here means three seasons.
anthology: 她不過是出門採葛去了，才一天沒有見著，他就覺得過了三個月。第二天她去採香蒿，他覺得過了三個季節。第三天她去採艾草，他簡直覺得過了整整三年。日子明明還是一樣長，太陽照常升起落下，只是等人的那顆心，自有另一種算法。
corrections:
  - {segment: 006-43a.1, old: 兮？, new: 兮，, reason: Verse punctuation.}
  - {segment: 006-44a.2, old: 兮？, new: 兮，, reason: Verse punctuation.}
  - {segment: 006-45a.2, old: 兮？, new: 兮，, reason: Verse punctuation.}
paragraphs:
  - first: 006-43a.1
    last: 006-44a.1
    opening: 彼采葛兮
    lines:
      - {last: 006-44a.1, translation: 7-9}
    vernacular: 那個人去採葛了啊，一天見不到，就像隔了三個月啊。
    variants:
      - lemma: 采
        kind: graphic
        text: 採
        note:
          zh: 「采」上爪下木，本義就是摘取；後來才加手旁寫作「採」。
          en: 采 shows a hand above a tree and already means “to pick.” The hand radical of 採 was added later.
  - first: 006-44a.2
    last: 006-45a.1
    opening: 彼采蕭兮
    lines:
      - {last: 006-45a.1, translation: 13-15}
    vernacular: 那個人去採香蒿了啊，一天見不到，就像隔了三個季節啊。
    famousLines:
      - {lemma: 一日不見如三秋兮, english: One day without seeing you is like three autumns.}
  - first: 006-45a.2
    last: 006-46a.1
    opening: 彼采艾兮
    lines:
      - {last: 006-46a.1, translation: 19-21}
    vernacular: 那個人去採艾草了啊，一天見不到，就像隔了三年啊。
