section: shijing-wang-feng
title: {zh: 黍離, en: The Millet Hangs Heavy}
aliases: [黍離之悲, 悠悠蒼天, Shu Li]
translationSource: corpus/shijing/shijing066.txt
introduction:
  zh: 《王風》的首篇。《毛詩序》的傳統說法認為東周大夫路過西周故都，見宗廟宮室盡成禾黍，徬徨不忍離去。詩中並未明說亡國，只有莊稼由苗到穗到實，心情由搖到醉到噎；「黍離」從此成為故國之悲的代稱。
  en: The Mao preface traditionally says an officer passed the old Zhou capital and found its temples and palaces under millet. The poem never names the loss. As the grain sprouts, ears and ripens, the speaker’s heart shakes, reels and chokes; the title came to mean grief for a fallen state.
anthology: 他因公事路過舊日的都城，從前是宮殿宗廟的地方，如今長著一行行的黍子。他的腳步再也快不起來，心裡像喝醉了酒，又像有什麼堵在喉頭。懂得他的人知道他在傷心，不懂的人還問他在田裡找什麼。他只能仰起頭問那高遠的青天：這究竟是誰造成的？
corrections:
  - {segment: 006-3a.2, old: 離。, new: 離，, reason: Verse punctuation.}
  - {segment: 006-3a.3, old: 苗？, new: 苗。, reason: Verse punctuation.}
  - {segment: 006-3a.7, old: 憂；, new: 憂。, reason: Verse punctuation.}
  - {segment: 006-3a.9, old: 求。, new: 求？, reason: Verse punctuation.}
  - {segment: 006-3a.10, old: 天。, new: 天，, reason: Verse punctuation.}
  - {segment: 006-4a.2, old: 離。, new: 離，, reason: Verse punctuation.}
  - {segment: 006-4a.3, old: 穗？, new: 穗。, reason: Verse punctuation.}
  - {segment: 006-4a.7, old: 憂；, new: 憂。, reason: Verse punctuation.}
  - {segment: 006-4a.9, old: 求。, new: 求？, reason: Verse punctuation.}
  - {segment: 006-4a.10, old: 天。, new: 天，, reason: Verse punctuation.}
  - {segment: 006-5a.2, old: 離。, new: 離，, reason: Verse punctuation.}
  - {segment: 006-5a.3, old: 實？, new: 實。, reason: Verse punctuation.}
  - {segment: 006-5a.7, old: 憂；, new: 憂。, reason: Verse punctuation.}
  - {segment: 006-5a.9, old: 求。, new: 求？, reason: Verse punctuation.}
  - {segment: 006-5a.10, old: 天。, new: 天，, reason: Verse punctuation.}
paragraphs:
  - first: 006-3a.2
    last: 006-4a.1
    opening: 彼黍離離
    lines:
      - {last: 006-3a.3, translation: 7-8}
      - {last: 006-3a.5, translation: 9-10}
      - {last: 006-3a.7, translation: 11-12}
      - {last: 006-3a.9, translation: 13-14}
      - {last: 006-4a.1, translation: 15-16}
    vernacular: 那黍子長得一行一行，那稷子正長出嫩苗。我腳步遲緩地走著，心中搖盪不安。了解我的人，說我心裡憂愁。不了解我的人，問我在尋求什麼。高遠的蒼天啊，這是什麼人造成的？
    variants:
      - lemma: 蒼
        kind: textual
        text: 倉
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「倉天」，省去草頭，仍指青色的天。
          en: A copy in the Shiwen omits the grass radical; the word is still “blue,” not “granary.”
    famousLines:
      - {lemma: 知我者謂我心憂不知我者謂我何求, english: Those who know me say my heart is sad; those who do not ask what I am seeking.}
      - {lemma: 悠悠蒼天此何人哉, english: 'Far blue Heaven, what man has done this?'}
  - first: 006-4a.2
    last: 006-5a.1
    opening: 彼黍離離
    lines:
      - {last: 006-4a.3, translation: 20-21}
      - {last: 006-4a.5, translation: 22-23}
      - {last: 006-4a.7, translation: 24-25}
      - {last: 006-4a.9, translation: 26-27}
      - {last: 006-5a.1, translation: 28-29}
    vernacular: 那黍子長得一行一行，那稷子已經抽穗。我腳步遲緩地走著，心中像喝醉了一樣。了解我的人，說我心裡憂愁。不了解我的人，問我在尋求什麼。高遠的蒼天啊，這是什麼人造成的？
  - first: 006-5a.2
    last: 006-6a.1
    opening: 彼黍離離
    lines:
      - {last: 006-5a.3, translation: 33-34}
      - {last: 006-5a.5, translation: 35-36}
      - {last: 006-5a.7, translation: 37-38}
      - {last: 006-5a.9, translation: 39-40}
      - {last: 006-6a.1, translation: 41-42}
    vernacular: 那黍子長得一行一行，那稷子已經結實。我腳步遲緩地走著，心中像被堵住了一樣。了解我的人，說我心裡憂愁。不了解我的人，問我在尋求什麼。高遠的蒼天啊，這是什麼人造成的？
