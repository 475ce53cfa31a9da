section: shijing-wey-feng
title: {zh: 考槃, en: Joy in Seclusion}
aliases: [永矢弗諼, Kao Pan]
translationSource: corpus/shijing/shijing057.txt
introduction:
  zh: 寫一位隱士獨居山間而自得其樂，常被看作隱逸詩的源頭。《毛詩序》的傳統說法認為諷刺衛莊公使賢者退居窮處。「考槃」舊解為成就快樂，也有築屋、敲盤等說。住處雖窄，詩人偏說他「寬」，說的是心境。
  en: A recluse sleeps, wakes and sings alone in the hills, and swears never to give it up. The Mao preface traditionally blames Duke Zhuang of Wey for leaving good men in obscurity. The title phrase is variously explained as finding joy, building a hut or beating a basin.
anthology: 山澗旁住著一個高大的人。他一個人睡，一個人醒，醒來自己同自己說話，高興了便唱上一段。有時搬到山坳，有時住上高地，到哪裡都覺得天地寬闊。他發誓永遠不忘這份快樂，不再回到人群裡去，也不打算把其中的滋味告訴任何人。
translationCorrections:
  - {line: 10, old: never forgets, new: never forget, reason: Transcription error.}
paragraphs:
  - first: 005-9a.2
    last: 005-10a.1
    opening: 考槃在澗
    lines:
      - {last: 005-9a.3, translation: 7-8}
      - {last: 005-10a.1, translation: 9-10}
    vernacular: 在山澗邊自得其樂，那高大的人心胸寬廣。獨自睡，獨自醒，獨自說話，發誓永遠不忘這種樂趣。
    variants:
      - lemma: 澗
        kind: textual
        text: 干
        witness: sbck-shijing
        note:
          zh: 此本所附《釋文》記韓詩作「干」，解為貧瘠的地方，隱士便不是住在山澗邊。
          en: The Shiwen note in this edition gives 干, barren ground, for the Han school, so the recluse no longer lives by a stream.
      - lemma: 矢
        kind: loan
        text: 誓
        note:
          zh: 「矢」通「誓」，「永矢」即永遠立誓，與箭無關。
          en: 矢 stands for 誓, “to swear,” and has nothing to do with arrows here.
  - first: 005-10a.2
    last: 005-11a.1
    opening: 考槃在阿
    lines:
      - {last: 005-10a.3, translation: 14-15}
      - {last: 005-11a.1, translation: 16-17}
    vernacular: 在山坳裡自得其樂，那高大的人心境寬和。獨自睡，獨自醒，獨自歌唱，發誓永遠不與世人來往。
  - first: 005-11a.2
    last: 005-12a.1
    opening: 考槃在陸
    lines:
      - {last: 005-11a.3, translation: 21-22}
      - {last: 005-12a.1, translation: 23-24}
    vernacular: 在高平的地方自得其樂，那高大的人從容盤桓。獨自睡，獨自醒，獨自躺臥，發誓永遠不把這樂趣告訴別人。
