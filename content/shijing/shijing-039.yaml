section: shijing-bei-feng
title: {zh: 泉水, en: The Spring Water}
aliases: [Quan Shui]
translationSource: corpus/shijing/shijing040.txt
introduction:
  zh: 遠嫁的衛國女子思念故國，在心裡安排了一次回鄉的旅程。《毛詩序》的傳統說法認為父母已故，她想歸寧而於禮不可，所以作詩。第二章追憶出嫁時的路，第三章設想回去的路，一連串地名都是鄉愁所寄。
  en: A woman of Wey, married abroad, plans a journey home that she will never make. The Mao preface traditionally explains that ritual forbade a visit once her parents had died. One string of place names recalls her wedding journey; another maps the imagined return.
anthology: 泉水還能流進故鄉的淇水，她卻回不了衛國。她同陪嫁來的姊妹們一遍遍商量：當年是在哪裡過夜、在哪裡餞行的，如今回去又該走哪條路，車軸上足了油，很快就能到。話說完了，哪裡也去不成。她只好叫人套上車，到城外轉一轉，散散心。
corrections:
  - {segment: 003-97a.2, old: 泲？, new: 泲，, reason: Verse punctuation.}
  - {segment: 003-97a.3, old: 禰？, new: 禰。, reason: Verse punctuation.}
  - {segment: 003-98a.2, old: 干？, new: 干，, reason: Verse punctuation.}
  - {segment: 003-98a.3, old: 言？, new: 言。, reason: Verse punctuation.}
translationCorrections:
  - {line: 9, old: My heart is in Wei, new: My heart is in Wei, reason: Transcription error.}
paragraphs:
  - first: 003-96a.2
    last: 003-96a.7
    opening: 毖彼泉水
    lines:
      - {last: 003-96a.3, translation: 7-8}
      - {last: 003-96a.5, translation: 9-10}
      - {last: 003-96a.7, translation: 11-12}
    vernacular: 那汩汩湧出的泉水，也流進淇水裡去。我懷念著衛國，沒有一天不想它。同來的姬姓姊妹多麼美好，姑且同她們商量商量。
    variants:
      - lemma: 毖
        kind: textual
        text: 祕
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「祕」。毛詩的「毖」形容泉水湧流，兩者都是借音的字。
          en: The Han text has 祕. Like Mao’s 毖, it is borrowed for its sound to describe welling water.
  - first: 003-97a.2
    last: 003-97a.7
    opening: 出宿于泲
    lines:
      - {last: 003-97a.3, translation: 16-17}
      - {last: 003-97a.5, translation: 18-19}
      - {last: 003-97a.7, translation: 20-21}
    vernacular: 當初出門在泲地住宿，在禰地飲酒餞行。女子出嫁，就遠離了父母兄弟。我要問候各位姑母，還要問候我的大姊。
    readings:
      - {lemma: 禰, pinyin: nǐ, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 禰
        kind: textual
        text: 坭
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》把餞行的地名寫作「坭」，與「禰」同音。
          en: The Han text writes the place of the farewell as 坭, pronounced like 禰.
  - first: 003-98a.2
    last: 003-99a.1
    opening: 出宿于干
    lines:
      - {last: 003-98a.3, translation: 25-26}
      - {last: 003-98a.5, translation: 27-28}
      - {last: 003-99a.1, translation: 29-30}
    vernacular: 如今出門可在干地住宿，在言地飲酒餞行。給車軸塗好油，插好銷子，掉轉車頭就上路。很快就能到達衛國，該不會有什麼妨害吧？
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to turn'}}
  - first: 003-99a.2
    last: 003-100a.1
    opening: 我思肥泉
    lines:
      - {last: 003-99a.3, translation: 34-35}
      - {last: 003-99a.5, translation: 36-37}
      - {last: 003-100a.1, translation: 38-39}
    vernacular: 我思念那肥泉，為此長長地嘆息。思念須邑和漕邑，我心中的愁思綿綿不斷。駕起車出去走走，來排解我的憂愁。
    readings:
      - {lemma: 寫, pinyin: xiè, reason: {zh: 通「瀉」, en: 'For 瀉: to pour out'}}
    famousLines:
      - {lemma: 駕言出遊以寫我憂, english: 'I will harness up and go out driving, to pour away my sorrow.'}
