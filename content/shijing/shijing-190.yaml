section: shijing-xiao-ya-hong-yan
title: {zh: 無羊, en: 'Who Says You Have No Sheep?'}
aliases: [Wu Yang]
translationSource: corpus/shijing/shijing195.txt
introduction:
  zh: 一幅牧場的圖畫。《毛詩序》的傳統說法認為讚美宣王恢復了畜牧。羊寫角，牛寫耳，有的下坡，有的飲水，牧人披蓑戴笠，手臂一揮，全都進了圈；末章忽然轉入牧人的夢，以豐年和人丁興旺作結。
  en: Flocks and herds are sketched by their horns and twitching ears, and come home at a wave of the herdsman’s arm. The Mao preface traditionally praises King Xuan for restoring the pastures. The poem ends unexpectedly in a dream that promises harvests and children.
anthology: 誰說你沒有牛羊？羊一群就是三百隻，犄角挨著犄角；大黃牛有九十頭，耳朵一扇一扇。牠們有的下坡，有的喝水，有的臥著。牧人披著蓑衣，背著乾糧，順便還打些柴。傍晚他手臂一揮，羊就全進了圈。夜裡他夢見許多魚和旗子，占夢的人說：這是豐收添丁的好兆頭。
corrections:
  - {segment: 018-66a.2, old: 夢：, new: 夢，, reason: Verse punctuation.}
  - {segment: 018-66a.4, old: 矣。, new: 矣，, reason: Verse punctuation.}
  - {segment: 018-66a.5, old: 之：, new: 之。, reason: Verse punctuation.}
  - {segment: 018-66a.6, old: 矣？, new: 矣，, reason: Verse punctuation.}
  - {segment: 018-66a.8, old: 矣？, new: 矣，, reason: Verse punctuation.}
paragraphs:
  - first: 018-63a.2
    last: 018-63a.9
    opening: 誰謂爾無
    lines:
      - {last: 018-63a.3, translation: 8-9}
      - {last: 018-63a.5, translation: 10-11}
      - {last: 018-63a.7, translation: 12-13}
      - {last: 018-63a.9, translation: 14-15}
    vernacular: 誰說你沒有羊？一群就有三百隻。誰說你沒有牛？黑嘴的大黃牛就有九十頭。你的羊來了，犄角密密地聚在一起。你的牛來了，耳朵不停地搖動。
    readings:
      - {lemma: 濕, context: 耳濕, pinyin: qì, reason: {zh: 「濕濕」形容牛耳搖動, en: 濕濕 describes the twitching of the cattle’s ears}}
      - {lemma: 濕, occurrence: 2, pinyin: qì, reason: {zh: 「濕濕」形容牛耳搖動, en: 濕濕 describes the twitching of the cattle’s ears}}
  - first: 018-64a.2
    last: 018-64a.9
    opening: 或降于阿
    lines:
      - {last: 018-64a.4, translation: 20-22}
      - {last: 018-64a.7, translation: 23-25}
      - {last: 018-64a.9, translation: 26-27}
    vernacular: 有的走下山坡，有的在池邊喝水，有的躺著，有的走動。你的牧人來了，披著蓑衣，戴著斗笠，有的還背著乾糧。各種毛色的有三十類，你祭祀用的牲畜就齊備了。
    readings:
      - {lemma: 何, context: 何蓑, pinyin: hè, reason: {zh: 通「荷」, en: 'For 荷: to shoulder'}}
      - {lemma: 何, context: 何笠, pinyin: hè, reason: {zh: 通「荷」, en: 'For 荷: to shoulder'}}
    variants:
      - lemma: 訛
        kind: textual
        text: 譌
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「譌」，解作醒來，與「寢」相對；毛傳把「訛」解作動。
          en: The Han text has 譌, “to wake,” the opposite of lying asleep. Mao explains 訛 as “to move.”
  - first: 018-65a.2
    last: 018-66a.1
    opening: 爾牧來思
    lines:
      - {last: 018-65a.4, translation: 32-34}
      - {last: 018-65a.7, translation: 35-37}
      - {last: 018-66a.1, translation: 38-39}
    vernacular: 你的牧人來了，帶著粗柴和細柴，帶著獵得的雌鳥雄鳥。你的羊來了，一隻緊跟一隻，不走失，不散群。牧人把手臂一揮，全都跑來進了圈。
  - first: 018-66a.2
    last: 018-67a.1
    opening: 牧人乃夢
    lines:
      - {last: 018-66a.3, translation: 44-45}
      - {last: 018-66a.5, translation: 46-47}
      - {last: 018-66a.7, translation: 48-49}
      - {last: 018-67a.1, translation: 50-51}
    vernacular: 牧人於是做了個夢，夢見眾多的魚。又夢見龜蛇旗和鳥隼旗，占夢的官來解說：夢見眾多的魚，這是豐年的兆頭。夢見龜蛇旗和鳥隼旗，這是家中人丁興旺。
