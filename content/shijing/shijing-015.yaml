section: shijing-shao-nan
title: {zh: 采蘋, en: Gathering Water Clover}
aliases: [有齊季女, Cai Pin]
translationSource: corpus/shijing/shijing016.txt
introduction:
  zh: 全詩用五問五答，依次寫採菜、盛放、烹煮、陳設，最後才讓主祭的少女出場。《毛詩序》的傳統說法認為寫大夫之妻能遵循法度；毛傳、鄭箋把它同女子出嫁前的祭禮相聯繫。祭品微薄，可貴的是誠敬。
  en: Questions and answers follow an offering from stream to basket, pot and shrine, and only then reveal the girl who presides. The Mao preface traditionally praises a grandee’s wife for keeping the rules; early commentators connect the rite with a bride’s preparation for marriage.
anthology: 蘋菜從南邊的澗水旁採來，水藻從淺淺的流水裡撈起，分別裝進方筐和圓筥，再下鍋煮熟，端到宗廟的窗下擺好。東西都很平常，每一步卻一點也不馬虎。主持這場祭祀的是誰呢？原來是家裡那位快要出嫁的小女兒，神情十分恭敬。
corrections:
  - {segment: 002-21a.2, old: 蘋？, new: 蘋，, reason: Verse punctuation.}
  - {segment: 002-21a.4, old: 藻？, new: 藻，, reason: Verse punctuation.}
  - {segment: 002-22a.2, old: 之？, new: 之，, reason: Verse punctuation.}
  - {segment: 002-22a.4, old: 之？, new: 之，, reason: Verse punctuation.}
  - {segment: 002-23a.2, old: 之？, new: 之，, reason: Verse punctuation.}
  - {segment: 002-21a.2, old: 蘋，, new: 蘋？, reason: The first half asks and the second answers.}
  - {segment: 002-21a.4, old: 藻，, new: 藻？, reason: The first half asks and the second answers.}
  - {segment: 002-22a.2, old: 之，, new: 之？, reason: The first half asks and the second answers.}
  - {segment: 002-22a.4, old: 之，, new: 之？, reason: The first half asks and the second answers.}
  - {segment: 002-23a.2, old: 之，, new: 之？, reason: The first half asks and the second answers.}
paragraphs:
  - first: 002-21a.2
    last: 002-21a.5
    opening: 于以采蘋
    lines:
      - {last: 002-21a.3, translation: 6-7}
      - {last: 002-21a.5, translation: 8-9}
    vernacular: 到哪裡去採蘋菜？到南邊山澗的水濱。到哪裡去採水藻？到那流動的淺水裡。
  - first: 002-22a.2
    last: 002-22a.5
    opening: 于以盛之
    lines:
      - {last: 002-22a.3, translation: 13-14}
      - {last: 002-22a.5, translation: 15-16}
    vernacular: 用什麼來盛它？用方筐和圓筥。用什麼來煮它？用三足的錡和無足的釜。
    readings:
      - {lemma: 盛, pinyin: chéng}
    variants:
      - lemma: 湘
        kind: textual
        text: 鬺
        witness: shi-kao
        note:
          zh: 《詩攷》據《漢書》注引作「鬺」，意為烹煮；毛詩的「湘」是借字。
          en: The Shikao cites 鬺, “to boil,” from the Hanshu commentary. Mao’s 湘 is a loan for it.
  - first: 002-23a.2
    last: 002-23a.5
    opening: 于以奠之
    lines:
      - {last: 002-23a.3, translation: 20-21}
      - {last: 002-23a.5, translation: 22-23}
    vernacular: 把它供在哪裡？供在宗廟的窗下。誰來主持祭祀？是那位恭敬的少女。
    readings:
      - {lemma: 齊, pinyin: zhāi}
    variants:
      - lemma: 齊
        kind: textual
        text: 齋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「齋」，點明這裡是莊敬的意思，不是齊國。
          en: The Shiwen records 齋, making clear that the word is “reverent,” not the state of Qi.
