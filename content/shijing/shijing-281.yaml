section: shijing-zhou-song
title: {zh: 潛, en: The Fish Shelters}
aliases: [Qian]
translationSource: corpus/shijing/shijing286.txt
introduction:
  zh: 用魚祭祀宗廟的樂歌。《毛詩序》的傳統說法是冬末薦魚，春天獻鮪。「潛」舊解為放在水中供魚棲息的柴堆。漆、沮是周人發祥地的兩條河；短短六句，倒有兩句全是魚名，以故鄉的物產奉獻祖先，樸素而親切。
  en: Fish from the Qi and Ju, the rivers of Zhou’s homeland, are offered in the temple; the Mao preface traditionally specifies late winter and spring. The title is explained as brushwood sunk in the water to shelter fish. A third of the hymn is simply their names.
anthology: 漆水和沮水真是好地方，祖先當年就住在這兩條河邊。人們在水裡放下一堆堆柴枝，天一冷，魚都躲了進去。撈起來一看，有大鱣魚，有鮪魚，還有白鰷、黃鱨、鯰魚和鯉魚。挑最好的送進宗廟，請祖先再嘗一嘗老家的味道，也求他們賜下大福。
corrections:
  - {segment: 027-23a.2, old: 沮。, new: 沮，, reason: Verse punctuation.}
  - {segment: 027-23a.3, old: 魚：, new: 魚。, reason: Verse punctuation.}
paragraphs:
  - first: 027-23a.2
    last: 027-24a.1
    opening: 猗與漆沮
    lines:
      - {last: 027-23a.3, translation: 9-10}
      - {last: 027-23a.5, translation: 11-12}
      - {last: 027-24a.1, translation: 13-14}
    vernacular: 多麼美好啊，漆水和沮水，水中的柴堆裡藏著許多魚。有鱣魚，有鮪魚，還有白鰷、黃鱨、鯰魚和鯉魚。用來獻神，用來祭祀，來祈求大福。
    readings:
      - {lemma: 沮, pinyin: jū, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 潛
        kind: loan
        text: 涔
        note:
          zh: 「潛」在此通「涔」，指積在水中供魚棲息的柴木；也有人照字面解作水深處。
          en: 潛 here stands for 涔, brushwood piled in water to gather fish. Some take it literally as “the depths.”
