section: shijing-tang-feng
title: {zh: 鴇羽, en: The Bustard’s Feathers}
aliases: [王事靡盬, Bao Yu]
translationSource: corpus/shijing/shijing122.txt
introduction:
  zh: 公家的差役沒完沒了，田地荒廢，父母無人奉養。《毛詩序》的傳統說法認為晉國大亂五世，君子從役而不得養親。鴇鳥沒有後趾，本不能在樹上棲息，如今卻落在樹叢裡，正像離開了土地的農人。
  en: Endless royal service leaves the fields unplanted and parents unfed. The Mao preface traditionally sets the song in Jin’s five generations of strife. The bustard has no hind toe and cannot perch; settling in the trees, it is as misplaced as a farmer taken from his land.
anthology: 一群鴇鳥撲著翅膀落在樹叢上，搖搖晃晃，怎麼也站不穩。服役的人看著，覺得那就是自己。差事一件接一件，播種的時節早已過去，家裡的田還空著，年老的爹娘拿什麼下鍋？他抬起頭來問蒼天：這樣的日子哪天才到頭，哪天才能讓人照常過活？
corrections:
  - {segment: 010-42a.5, old: 黍；, new: 黍，, reason: Verse punctuation.}
  - {segment: 010-42a.6, old: 怙。, new: 怙？, reason: Verse punctuation.}
  - {segment: 010-42a.7, old: 天。, new: 天，, reason: Verse punctuation.}
  - {segment: 010-43a.5, old: 稷；, new: 稷，, reason: Verse punctuation.}
  - {segment: 010-43a.6, old: 食。, new: 食？, reason: Verse punctuation.}
  - {segment: 010-43a.7, old: 天。, new: 天，, reason: Verse punctuation.}
  - {segment: 010-44a.5, old: 粱；, new: 粱，, reason: Verse punctuation.}
  - {segment: 010-44a.6, old: 嘗。, new: 嘗？, reason: Verse punctuation.}
  - {segment: 010-44a.7, old: 天。, new: 天，, reason: Verse punctuation.}
translationCorrections:
  - {line: 31, old: shalll, new: shall, reason: Misspelling.}
paragraphs:
  - first: 010-42a.2
    last: 010-43a.1
    opening: 肅肅鴇羽
    lines:
      - {last: 010-42a.3, translation: 7-8}
      - {last: 010-42a.6, translation: 9-11}
      - {last: 010-43a.1, translation: 12-13}
    vernacular: 鴇鳥肅肅地拍著羽毛，落在叢生的柞樹上。王家的差事沒有止息，我不能種稷和黍，父母依靠什麼？高遠的蒼天啊，什麼時候才能安居？
    variants:
      - lemma: 蓺
        kind: graphic
        text: 藝
        note:
          zh: 「蓺」是「藝」的古體，本義是種植，不是技藝。
          en: 蓺 is an older form of 藝 and has its original meaning, “to plant,” not “skill.”
      - lemma: 蒼
        kind: textual
        text: 倉
        witness: shi-kao
        note:
          zh: 《詩攷》記《韓詩外傳》引作「悠悠倉天」，以「倉」為「蒼」。
          en: The Shikao records that the Han Outer Commentary writes 倉, “granary,” for the 蒼 of “blue Heaven.”
  - first: 010-43a.2
    last: 010-44a.1
    opening: 肅肅鴇翼
    lines:
      - {last: 010-43a.3, translation: 17-18}
      - {last: 010-43a.6, translation: 19-21}
      - {last: 010-44a.1, translation: 22-23}
    vernacular: 鴇鳥肅肅地拍著翅膀，落在叢生的酸棗樹上。王家的差事沒有止息，我不能種黍和稷，父母吃什麼？高遠的蒼天啊，什麼時候才有盡頭？
  - first: 010-44a.2
    last: 010-45a.1
    opening: 肅肅鴇行
    lines:
      - {last: 010-44a.3, translation: 27-28}
      - {last: 010-44a.6, translation: 29-31}
      - {last: 010-45a.1, translation: 32-33}
    vernacular: 鴇鳥肅肅地成行飛來，落在叢生的桑樹上。王家的差事沒有止息，我不能種稻和粱，父母拿什麼入口？高遠的蒼天啊，什麼時候才能恢復正常？
    readings:
      - {lemma: 行, pinyin: háng}
