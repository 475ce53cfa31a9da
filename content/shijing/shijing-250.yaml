section: shijing-da-ya-sheng-min
title: {zh: 公劉, en: Duke Liu}
aliases: [篤公劉, 爰方啟行, Gong Liu]
author: {zh: 召康公（舊說）, en: Duke Kang of Shao (traditional attribution)}
translationSource: corpus/shijing/shijing255.txt
introduction:
  zh: 周人的開國史詩之一，寫公劉率族人遷到豳地。《毛詩序》的傳統說法認為召康公獻此詩，告誡成王要厚待人民。六章都以「篤公劉」開頭，依次寫備糧啟程、察看地形、定居、宴飲、測田、築室；全詩沒有神蹟，只有實幹。
  en: Duke Liu leads the Zhou to Bin. The Mao preface traditionally says the Duke of Shao offered this epic as a lesson to the young King Cheng. Unlike the tale of Hou Ji it contains no miracles, only provisions, surveys and a pig shared with his followers.
anthology: 公劉不肯貪圖安逸。他先讓大家存足糧食，裝好乾糧，才帶著弓箭盾斧上路。到了豳地，他一會兒爬上山頂，一會兒下到平原，看哪裡向陽，哪裡有泉水。地方選定，人們有說有笑；他從圈裡捉了豬，用葫蘆瓢舀酒請大家，大家便推他做首領。後來人越聚越多，河兩岸都住滿了。
corrections:
  - {segment: 024-49a.6, old: 迺覯, new: 乃覯, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 024-50a.6, old: 迺依, new: 乃依, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 024-50a.7, old: 迺造, new: 乃造, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 024-52a.10, old: 迺密, new: 乃密, reason: 'Received reading, as in siku-shijing.'}
  - {segment: 024-47a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
  - {segment: 024-47a.7, old: 囊。, new: 囊，, reason: Verse punctuation.}
  - {segment: 024-48a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
  - {segment: 024-49a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
  - {segment: 024-49a.9, old: 旅，, new: 旅。, reason: Verse punctuation.}
  - {segment: 024-50a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
  - {segment: 024-50a.8, old: 牢；, new: 牢，, reason: Verse punctuation.}
  - {segment: 024-51a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
  - {segment: 024-51a.5, old: 陽。, new: 陽，, reason: Verse punctuation.}
  - {segment: 024-51a.6, old: 泉；, new: 泉。, reason: Verse punctuation.}
  - {segment: 024-51a.8, old: 原。, new: 原，, reason: Verse punctuation.}
  - {segment: 024-51a.9, old: 糧；, new: 糧。, reason: Verse punctuation.}
  - {segment: 024-52a.2, old: 劉。, new: 劉，, reason: Verse punctuation.}
  - {segment: 024-52a.7, old: 有，, new: 有。, reason: Verse punctuation.}
translationCorrections:
  - {line: 82, old: boudaries, new: boundaries, reason: Misspelling.}
  - {line: 28, old: He ascended again, new: He descended again, reason: Transcription error.}
paragraphs:
  - first: 024-47a.2
    last: 024-48a.1
    opening: 篤公劉匪
    lines:
      - {last: 024-47a.3, translation: 8-9}
      - {last: 024-47a.5, translation: 10-11}
      - {last: 024-47a.8, translation: 12-14}
      - {last: 024-48a.1, translation: 15-17}
    vernacular: 厚道的公劉，不敢安居，不敢享樂。他劃分田界，整治疆域，把糧食堆在露天，收進倉裡。又包好乾糧，裝進小袋和大袋，要使人民和睦，為國增光。張開弓，備好箭，拿起盾、戈、斧、鉞，於是開始出發。
  - first: 024-48a.2
    last: 024-49a.1
    opening: 篤公劉于
    lines:
      - {last: 024-48a.3, translation: 22-23}
      - {last: 024-48a.6, translation: 24-26}
      - {last: 024-48a.8, translation: 27-28}
      - {last: 024-49a.1, translation: 29-31}
    vernacular: 厚道的公劉，去察看這片原野。人口已經又多又密，民心已經順適舒暢，沒有人長聲嘆息。他時而登上小山，時而又下到平原。他身上佩帶著什麼？是美玉和瑤石，還有鞘上飾玉的佩刀。
  - first: 024-49a.2
    last: 024-49a.11
    opening: 篤公劉逝
    lines:
      - {last: 024-49a.4, translation: 36-38}
      - {last: 024-49a.6, translation: 39-40}
      - {last: 024-49a.9, translation: 41-43}
      - {last: 024-49a.11, translation: 44-45}
    vernacular: 厚道的公劉，前往那眾多的泉水邊，眺望那廣闊的平原。於是登上南面的山岡，於是看見了京這個地方。在京邑的原野上，在這裡定居，在這裡搭起寄住的房舍。在這裡說說笑笑，在這裡談談講講。
  - first: 024-50a.2
    last: 024-50a.11
    opening: 篤公劉于
    lines:
      - {last: 024-50a.3, translation: 50-51}
      - {last: 024-50a.6, translation: 52-54}
      - {last: 024-50a.9, translation: 55-57}
      - {last: 024-50a.11, translation: 58-59}
    vernacular: 厚道的公劉，在京地安頓下來。眾人步履有節，儀容莊重，他叫人鋪蓆，叫人設几，大家登上蓆，靠著几。於是到豬群那裡去，從圈裡捉出豬，用葫蘆瓢斟酒。請大家吃，請大家喝，大家推他做君主，做族長。
    readings:
      - {lemma: 食, pinyin: sì}
      - {lemma: 飲, pinyin: yìn}
  - first: 024-51a.2
    last: 024-52a.1
    opening: 篤公劉既
    lines:
      - {last: 024-51a.3, translation: 64-65}
      - {last: 024-51a.6, translation: 66-68}
      - {last: 024-51a.9, translation: 69-71}
      - {last: 024-52a.1, translation: 72-73}
    vernacular: 厚道的公劉，開闢的土地又寬又長。測了日影，又登上山岡，察看山的北面和南面，觀察泉水的流向。他把軍隊分成三部，測量那窪地和高原，整治田地，出產糧食。又測量山的西面，豳地的居處實在廣大。
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 景, pinyin: yǐng, reason: {zh: 通「影」, en: 'For 影: shadow'}}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 單, pinyin: dān}
      - {lemma: 度, context: 單度, pinyin: duó}
      - {lemma: 度, context: 糧度, pinyin: duó}
  - first: 024-52a.2
    last: 024-53a.1
    opening: 篤公劉于
    lines:
      - {last: 024-52a.3, translation: 78-79}
      - {last: 024-52a.5, translation: 80-81}
      - {last: 024-52a.7, translation: 82-83}
      - {last: 024-52a.9, translation: 84-85}
      - {last: 024-53a.1, translation: 86-87}
    vernacular: 厚道的公劉，在豳地建造館舍。橫渡渭水，採來磨石，採來砧石。居住的基地已經治理好，人口眾多，物資富足。人們住在皇澗的兩岸，又面向著過澗。定居的人越來越密，一直住到水灣的內外。
    readings:
      - {lemma: 過, pinyin: guō, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 厲
        kind: textual
        text: 礪
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「礪」，即磨刀石；「厲」是它的古字。
          en: The Shiwen records 礪, “whetstone,” of which 厲 is the older form.
      - lemma: 芮
        kind: textual
        text: 汭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「汭」，指水灣的內側；朱熹則把「芮」當作水名。
          en: The Shiwen records 汭, the inside of a river bend. Zhu Xi takes 芮 as a river’s name.
