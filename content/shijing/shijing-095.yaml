section: shijing-zheng-feng
title: {zh: 溱洧, en: The Zhen and the Wei}
aliases: [贈之以勺藥, 採蘭贈芍, Zhen Wei]
translationSource: corpus/shijing/shijing096.txt
introduction:
  zh: 春水漲時，鄭國男女到溱、洧兩河邊持蘭遊樂，互贈芍藥。《毛詩序》的傳統說法認為諷刺淫風盛行；《韓詩》則把它同三月上巳祓除不祥的風俗相聯繫。詩從人潮中拈出一對男女，直接記下他們的對話。
  en: At the spring flood, young people of Zheng gather by two rivers with fragrant herbs. The Mao preface traditionally condemns their freedom; the Han school connects the scene with a purification festival. Out of the crowd the poem picks one couple and lets us overhear them.
anthology: 冰化了，溱水和洧水漲得滿滿的，兩岸擠滿了手拿蘭草的年輕人。一個姑娘問：去那邊看看吧？小夥子老實地說：我去過了。姑娘說：再去一趟嘛，洧水那邊又寬敞又好玩。他這才明白過來。兩個人一路說笑打趣，分手的時候，一枝芍藥已經送到了對方手裡。
corrections:
  - {segment: 007-114a.8, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 007-114a.10, old: 。」, new: 。, reason: Verse punctuation.}
  - {segment: 007-114a.11, old: 女。, new: 女，, reason: Verse punctuation.}
  - {segment: 007-115a.8, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 007-115a.11, old: 女。, new: 女，, reason: Verse punctuation.}
paragraphs:
  - first: 007-114a.2
    last: 007-114a.13
    opening: 溱與洧方
    lines:
      - {last: 007-114a.3, translation: 7-8}
      - {last: 007-114a.5, translation: 9-10}
      - {last: 007-114a.7, translation: 11-12}
      - {last: 007-114a.10, translation: 13-15}
      - {last: 007-114a.13, translation: 16-18}
    vernacular: 溱水和洧水，正漲得浩浩蕩蕩。小夥子和姑娘們，手裡正拿著蘭草。姑娘說：「去看看吧？」小夥子說：「已經去過了。」「再去看看吧？洧水的那邊，實在又寬廣又好玩。」於是小夥子和姑娘，互相說笑打趣，拿芍藥贈給對方。
    readings:
      - {lemma: 且, context: 既且, pinyin: cú, reason: {zh: 通「徂」, en: 'For 徂: to go'}}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 渙渙
        kind: textual
        text: 洹洹
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「洹洹」，音丸；毛詩作「渙渙」，都形容春水盛大。
          en: The Han text has 洹洹, with a slightly different sound. Both words describe the spring flood.
      - lemma: 訏
        kind: textual
        text: 盱
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「盱」，解作快樂的樣子；毛詩的「訏」是說地方寬大。
          en: The Han text has 盱, “delightful,” where Mao’s 訏 says that the place is spacious.
  - first: 007-115a.2
    last: 007-115a.13
    opening: 溱與洧瀏
    lines:
      - {last: 007-115a.3, translation: 22-23}
      - {last: 007-115a.5, translation: 24-25}
      - {last: 007-115a.7, translation: 26-27}
      - {last: 007-115a.10, translation: 28-30}
      - {last: 007-115a.13, translation: 31-33}
    vernacular: 溱水和洧水，又深又清澈。小夥子和姑娘們，多得擠滿了河岸。姑娘說：「去看看吧？」小夥子說：「已經去過了。」「再去看看吧？洧水的那邊，實在又寬廣又好玩。」於是小夥子和姑娘，盡情說笑打趣，拿芍藥贈給對方。
    readings:
      - {lemma: 且, context: 既且, pinyin: cú, reason: {zh: 通「徂」, en: 'For 徂: to go'}}
      - {lemma: 樂, pinyin: lè}
