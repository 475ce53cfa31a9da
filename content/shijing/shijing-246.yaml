section: shijing-da-ya-sheng-min
title: {zh: 行葦, en: Reeds by the Road}
aliases: [敦彼行葦, 黃耇台背, Hang Wei]
translationSource: corpus/shijing/shijing251.txt
introduction:
  zh: 寫一場宗族宴會：設席、獻酒、比射、敬老。《毛詩序》的傳統說法認為周家忠厚，仁愛及於草木。開頭不許牛羊踐踏路邊的嫩葦，引出兄弟應當相親；比射排名次，先看射得準，再看是否不輕慢別人。
  en: A clan feast moves from seating to toasts to archery to honoring the old. The Mao preface traditionally says Zhou’s kindness reached even to plants, since it opens by shielding young reeds from cattle. The archers are ranked first by skill, then by their courtesy.
anthology: 路邊的蘆葦剛冒出嫩葉，別讓牛羊踩了；同根的兄弟，更不該疏遠。於是把大家都請來，鋪上蓆子，給老人加一張几。吃過烤肉，唱過歌，便比賽射箭，射得準的排在前面，贏了而不驕傲的更受敬重。最後主人用大勺舀出最醇的酒，敬給白髮駝背的長輩，祝他們長壽。
corrections:
  - {segment: 024-15a.7, old: 炙，, new: 炙。, reason: Verse punctuation.}
  - {segment: 024-15a.8, old: 臄。, new: 臄，, reason: Verse punctuation.}
translationCorrections:
  - {line: 39, old: And the quests, new: And the guests, reason: Transcription error.}
  - {line: 47, old: among his quests, new: among his guests, reason: Transcription error.}
paragraphs:
  - first: 024-14a.2
    last: 024-14a.9
    opening: 敦彼行葦
    lines:
      - {last: 024-14a.3, translation: 8-9}
      - {last: 024-14a.5, translation: 10-11}
      - {last: 024-14a.7, translation: 12-13}
      - {last: 024-14a.9, translation: 14-15}
    vernacular: 那路邊叢生的蘆葦，牛羊不要去踐踏。它正在含苞，正在成形，葉子柔嫩潤澤。相親相愛的兄弟，不要疏遠，都要親近。給有的人鋪上竹蓆，給有的人送上几案。
    readings:
      - {lemma: 敦, pinyin: tuán, reason: {zh: 通「團」, en: 'For 團: clustered'}}
      - {lemma: 泥泥, pinyin: nǐ nǐ, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 泥泥
        kind: textual
        text: 苨苨
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說張揖作「苨苨」，從草，形容草木茂盛，與泥土無關。
          en: The Shiwen reports Zhang Yi’s 苨苨, with the grass radical, for lush growth; no mud is meant.
  - first: 024-15a.2
    last: 024-15a.9
    opening: 肆筵設席
    lines:
      - {last: 024-15a.3, translation: 20-21}
      - {last: 024-15a.5, translation: 22-23}
      - {last: 024-15a.7, translation: 24-25}
      - {last: 024-15a.9, translation: 26-27}
    vernacular: 鋪好竹蓆，再加一層蓆，送上几案，侍者接連不斷。主人獻酒，客人回敬，洗過酒爵，放下酒斝。端上肉汁和肉醬，有燒的肉，有烤的肉。好菜有牛百葉和牛舌，有人唱歌，有人擊鼓。
    readings:
      - {lemma: 殽, pinyin: yáo}
  - first: 024-16a.2
    last: 024-16a.9
    opening: 敦弓既堅
    lines:
      - {last: 024-16a.3, translation: 32-33}
      - {last: 024-16a.5, translation: 34-35}
      - {last: 024-16a.7, translation: 36-37}
      - {last: 024-16a.9, translation: 38-39}
    vernacular: 彩繪的弓十分堅勁，四支箭輕重均勻。射出的箭都已中靶，按照本領排定賓客的次序。彩繪的弓已經拉滿，四支箭都已搭過。四支箭像栽在靶上一樣，按照不輕慢別人來排定賓客的次序。
    readings:
      - {lemma: 敦, context: 敦弓既堅, pinyin: diāo, reason: {zh: 通「雕」, en: 'For 雕: painted'}}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 敦, context: 賢敦, pinyin: diāo, reason: {zh: 通「雕」, en: 'For 雕: painted'}}
      - {lemma: 句, pinyin: gòu, reason: {zh: 通「彀」, en: 'For 彀: to draw a bow'}}
  - first: 024-17a.2
    last: 024-18a.1
    opening: 曾孫維主
    lines:
      - {last: 024-17a.3, translation: 44-45}
      - {last: 024-17a.5, translation: 46-47}
      - {last: 024-17a.7, translation: 48-49}
      - {last: 024-18a.1, translation: 50-51}
    vernacular: 曾孫是主人，甜酒味道醇厚。用大勺來斟酒，為黃髮老人祈福。黃髮駝背的老人，有人在前引導，有人在旁攙扶。長壽就是吉祥，來祈求大福。
    readings:
      - {lemma: 台, pinyin: tái, reason: {zh: 通「鮐」, en: 'For 鮐: the mottled back of old age'}}
    variants:
      - lemma: 斗
        kind: textual
        text: 枓
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「枓」，即舀酒的長柄勺，不是量器。
          en: The Shiwen records 枓, a long-handled ladle, not the measure.
