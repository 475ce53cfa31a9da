section: shijing-wang-feng
title: {zh: 葛藟, en: Vines by the River}
aliases: [謂他人父, Ge Lei]
translationSource: corpus/shijing/shijing072.txt
introduction:
  zh: 流落異鄉的人喊別人作父母兄長，也得不到照顧。《毛詩序》的傳統說法認為周室衰微，平王拋棄九族，王族作詩諷刺。葛藟尚且能在河邊連綿生長，人卻失去了親族；重複的那一句，寫盡低聲下氣的難堪。
  en: A wanderer calls strangers father, mother and brother, and is still ignored. The Mao preface traditionally hears royal kinsmen cast off by King Ping. The vines have a riverbank to hold on to; the repeated line makes us hear the humiliation twice.
anthology: 黃河岸邊的葛藤一根連著一根，長得好好的。他卻離開了自己的兄弟，一個人流落到這裡。為了討一口飯，他見了年長的男人就叫爹，見了婦人就叫娘，見了年輕些的就叫大哥。這樣的稱呼都叫出口了，人家還是不看他一眼，只當沒有聽見。
corrections:
  - {segment: 006-37a.6, old: 父？, new: 父，, reason: Verse punctuation.}
  - {segment: 006-38a.6, old: 母？, new: 母，, reason: Verse punctuation.}
  - {segment: 006-39a.6, old: 昆？, new: 昆，, reason: Verse punctuation.}
paragraphs:
  - first: 006-37a.2
    last: 006-37a.7
    opening: 綿綿葛藟
    lines:
      - {last: 006-37a.3, translation: 7-8}
      - {last: 006-37a.5, translation: 9-10}
      - {last: 006-37a.7, translation: 11-12}
    vernacular: 連綿不斷的葛藟，長在黃河的水邊。我遠離了自己的兄弟，把別人叫作父親。把別人叫作父親，他也不肯照顧我。
  - first: 006-38a.2
    last: 006-39a.1
    opening: 綿綿葛藟
    lines:
      - {last: 006-38a.3, translation: 16-17}
      - {last: 006-38a.5, translation: 18-19}
      - {last: 006-39a.1, translation: 20-21}
    vernacular: 連綿不斷的葛藟，長在黃河的岸旁。我遠離了自己的兄弟，把別人叫作母親。把別人叫作母親，她也不肯親近我。
  - first: 006-39a.2
    last: 006-40a.1
    opening: 綿綿葛藟
    lines:
      - {last: 006-39a.3, translation: 25-26}
      - {last: 006-39a.5, translation: 27-28}
      - {last: 006-40a.1, translation: 29-30}
    vernacular: 連綿不斷的葛藟，長在黃河的崖岸。我遠離了自己的兄弟，把別人叫作兄長。把別人叫作兄長，他也不肯理睬我。
    variants:
      - lemma: 聞
        kind: loan
        text: 問
        note:
          zh: 「聞」可照字面解作聽見；一說通「問」，是慰問、體恤的意思。
          en: 聞 can be taken literally as “hear,” or as a loan for 問, “to ask after” someone.
