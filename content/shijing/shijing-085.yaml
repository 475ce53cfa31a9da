section: shijing-zheng-feng
title: {zh: 蘀兮, en: Falling Leaves}
aliases: [倡予和女, Tuo Xi]
translationSource: corpus/shijing/shijing086.txt
introduction:
  zh: 風吹落葉，歌者招呼同伴：你們領唱，我來應和。《毛詩序》的傳統說法認為諷刺鄭昭公時君弱臣強，上下不相唱和。今人多看作男女對歌的開場；葉隨風起，正如歌隨人和，也隱約帶著時光易逝的感觸。
  en: Dry leaves lift in the wind, and a singer invites others to lead so that she can join in. The Mao preface traditionally finds a weak ruler whose ministers would not follow him. Many now hear the opening call of a singing match between young men and women.
anthology: 秋風一起，枯葉紛紛離開枝頭，跟著風打轉。場上的姑娘看得心動，朝那邊的小夥子們喊：葉子等的是風，我等的是你們開口。哥哥也好，弟弟也好，誰先起個頭吧；只要你唱出第一句，我就接得上第二句，一直陪你把這支歌唱完。
corrections:
  - {segment: 007-60a.3, old: 女？, new: 女。, reason: Verse punctuation.}
  - {segment: 007-61a.3, old: 女？, new: 女。, reason: Verse punctuation.}
paragraphs:
  - first: 007-60a.2
    last: 007-61a.1
    opening: 蘀兮蘀兮
    lines:
      - {last: 007-60a.3, translation: 7-8}
      - {last: 007-61a.1, translation: 9-10}
    vernacular: 枯葉啊，枯葉啊，風把你吹起。弟弟啊，哥哥啊，你們領唱，我來應和你們。
    readings:
      - {lemma: 女, context: 女叔, pinyin: rǔ}
      - {lemma: 和, pinyin: hè}
      - {lemma: 女, context: 和女, pinyin: rǔ}
  - first: 007-61a.2
    last: 007-62a.1
    opening: 蘀兮蘀兮
    lines:
      - {last: 007-61a.3, translation: 14-15}
      - {last: 007-62a.1, translation: 16-17}
    vernacular: 枯葉啊，枯葉啊，風使你飄蕩。弟弟啊，哥哥啊，你們領唱，我來同你們唱完。
    readings:
      - {lemma: 女, context: 女叔, pinyin: rǔ}
      - {lemma: 要, pinyin: yāo}
      - {lemma: 女, context: 要女, pinyin: rǔ}
    variants:
      - lemma: 漂
        kind: textual
        text: 飄
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「飄」，可知「漂」是隨風飄動，不是在水上漂。
          en: The Shiwen records 飄, showing that the leaves drift on the wind, not on water.
