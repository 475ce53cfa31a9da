section: shijing-wey-feng
title: {zh: 河廣, en: The River Is Wide}
aliases: [一葦可航, He Guang]
translationSource: corpus/shijing/shijing062.txt
introduction:
  zh: 身在衛國的人想念河對岸的宋國。《毛詩序》的傳統說法認為是宋襄公的母親被遣回衛國後所作。詩把黃河說得窄到容不下小船，把路說得近到不用一個早上；越是誇張它近，越顯出攔住歸路的並不是距離。
  en: Someone in Wey longs for Song, across the Yellow River. The Mao preface traditionally attributes the poem to Duke Xiang of Song’s mother, sent back to her native state. By shrinking river and road to nothing, it shows that distance is not what keeps the speaker away.
anthology: 她常常站在黃河邊上望著對岸。別人說河太寬，她說一根蘆葦就渡得過去，窄得連小船都擱不下；別人說宋國太遠，她說踮起腳就看得見，早上動身，不等吃飯便到了。既然這樣近，為什麼不去呢？這一句她始終沒有回答，只是第二天又來到河邊。
paragraphs:
  - first: 005-43a.2
    last: 005-43a.5
    opening: 誰謂河廣
    lines:
      - {last: 005-43a.3, translation: 7-8}
      - {last: 005-43a.5, translation: 9-10}
    vernacular: 誰說黃河寬廣？一根蘆葦就能渡過去。誰說宋國遙遠？我踮起腳就能望見它。
    readings:
      - {lemma: 跂, pinyin: qǐ, reason: {zh: 通「企」, en: 'For 企: on tiptoe'}}
    variants:
      - lemma: 跂
        kind: textual
        text: 企
        witness: shi-kao
        note:
          zh: 《詩攷》據《楚辭章句》引作「企」，即踮起腳跟。
          en: The Shikao cites 企, “to stand on tiptoe,” from Wang Yi’s Chuci commentary.
    famousLines:
      - {lemma: 誰謂河廣一葦杭之, english: 'Who says the Yellow River is wide? I could cross it on a reed.'}
  - first: 005-44a.2
    last: 005-44a.5
    opening: 誰謂河廣
    lines:
      - {last: 005-44a.3, translation: 14-15}
      - {last: 005-44a.5, translation: 16-17}
    vernacular: 誰說黃河寬廣？竟容不下一條小船。誰說宋國遙遠？竟用不了一個早上就能到。
    variants:
      - lemma: 刀
        kind: textual
        text: 舠
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說字書作「舠」，可知「刀」是小船，不是兵器。
          en: 'The Shiwen cites 舠 from a wordbook: the “knife” of the text is a small boat.'
