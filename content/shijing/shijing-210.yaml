section: shijing-xiao-ya-gu-feng
title: {zh: 信南山, en: The Long Southern Hill}
aliases: [我疆我理, 上天同雲, Xin Nan Shan]
translationSource: corpus/shijing/shijing215.txt
introduction:
  zh: 從大禹治過的土地說起，寫劃田、雨雪、豐收，直到以酒、瓜、赤牛祭祖。《毛詩序》的傳統說法認為君子追思成王的事業，藉以諷刺幽王。「曾孫」是主祭者對祖先的自稱；第二章寫冬雪春雨滋潤土地，筆墨十分細膩。
  en: Land first ordered by Yu is divided, watered and harvested, and its produce offered to the ancestors. The Mao preface traditionally contrasts this with King You’s neglect. The “distant descendant” is the sacrificer’s name for himself; the stanza on snow and drizzle is especially fine.
anthology: 終南山下這片平原，是大禹整治過的。後人劃好田界，田壟有的朝南，有的朝東。冬天彤雲密布，下一場大雪，開春再添一陣細雨，土地吸得飽飽的，百穀便都長了起來。收成以後，釀好酒，把田埂上的瓜醃好，再牽一頭紅色的公牛，一起獻給祖先，香氣飄滿了宗廟。
corrections:
  - {segment: 020-78a.5, old: 渥，, new: 渥。, reason: Verse punctuation.}
  - {segment: 020-81a.4, old: 考：, new: 考。, reason: Verse punctuation.}
  - {segment: 020-82a.5, old: 皇：, new: 皇，, reason: Verse punctuation.}
translationCorrections:
  - {line: 36, old: The fruits is, new: The fruit is, reason: Transcription error.}
  - {line: 48, old: its flesh and fat, new: its blood and fat, reason: Transcription error.}
paragraphs:
  - first: 020-77a.2
    last: 020-77a.7
    opening: 信彼南山
    lines:
      - {last: 020-77a.3, translation: 7-8}
      - {last: 020-77a.5, translation: 9-10}
      - {last: 020-77a.7, translation: 11-12}
    vernacular: 那綿延的終南山，是大禹治理過的。平整的高原和窪地，曾孫在那裡墾田。我們劃定疆界，整治溝壟，田壟有的朝南，有的朝東。
  - first: 020-78a.2
    last: 020-78a.7
    opening: 上天同雲
    lines:
      - {last: 020-78a.3, translation: 16-17}
      - {last: 020-78a.5, translation: 18-19}
      - {last: 020-78a.7, translation: 20-21}
    vernacular: 天上布滿了陰雲，大雪紛紛落下。再加上濛濛的細雨，雨水既充沛又豐厚。土地既濕潤又飽足，生長出我們的百穀。
  - first: 020-79a.2
    last: 020-80a.1
    opening: 疆埸翼翼
    lines:
      - {last: 020-79a.3, translation: 25-26}
      - {last: 020-79a.5, translation: 27-28}
      - {last: 020-80a.1, translation: 29-30}
    vernacular: 田界整整齊齊，黍稷茂茂盛盛。曾孫收穫了莊稼，用它做成酒食。獻給我們的尸和賓客，祈求長壽萬年。
  - first: 020-80a.2
    last: 020-81a.1
    opening: 中田有廬
    lines:
      - {last: 020-80a.3, translation: 34-35}
      - {last: 020-80a.5, translation: 36-37}
      - {last: 020-81a.1, translation: 38-39}
    vernacular: 田地中間有草棚，田界上面種著瓜。把它削皮，把它醃好，獻給偉大的祖先。曾孫得以長壽，承受上天的福佑。
  - first: 020-81a.2
    last: 020-81a.7
    opening: 祭以清酒
    lines:
      - {last: 020-81a.4, translation: 43-45}
      - {last: 020-81a.7, translation: 46-48}
    vernacular: 用清酒來祭祀，接著獻上紅色的公牛，供祖先享用。手拿那帶鈴的刀，割開牠的皮毛，取出牠的血和脂膏。
    variants:
      - lemma: 鸞
        kind: textual
        text: 鑾
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「鑾刀」，從金，可知是柄上有鈴的刀，與鸞鳥無關。
          en: 'The Kaowen’s old copy has 鑾, with the metal radical: a knife with bells, not the luan bird.'
  - first: 020-82a.2
    last: 020-83a.1
    opening: 是烝是享
    lines:
      - {last: 020-82a.4, translation: 52-54}
      - {last: 020-83a.1, translation: 55-57}
    vernacular: 於是進呈，於是獻上，香氣濃郁芬芳，祭祀的事十分周備。先祖於是降臨，用大福來回報，萬年長壽，沒有止境。
