section: shijing-shao-nan
title: {zh: 甘棠, en: The Sweet Pear Tree}
aliases: [甘棠遺愛, Gan Tang]
translationSource: corpus/shijing/shijing017.txt
introduction:
  zh: 人們愛惜一棵棠梨樹，只因召伯曾在樹下停留。《毛詩序》的傳統說法認為它讚美召伯的教化行於南國。全詩不提任何政績，從不許砍、不許折寫到不許攀彎，傷害越輕而護惜越深，「甘棠」後來成為良吏遺愛的代稱。
  en: A pear tree is cherished because the Earl of Shao once stayed beneath it. The Mao preface traditionally reads it as praise of his government. No achievement is named; the prohibitions simply grow gentler, from felling to breaking to bending a branch.
anthology: 相傳召伯巡行鄉間，不肯打擾百姓，就在一棵棠梨樹下搭個草棚，聽人訴說是非。他走後許多年，樹越長越茂盛。村裡的人總是互相叮囑：別砍它，別折它，連枝條也別拉彎了。他們說不出多少頌揚的話，只記得那位好人曾在這裡歇過腳。
paragraphs:
  - first: 002-27a.2
    last: 002-28a.1
    opening: 蔽芾甘棠
    lines:
      - {last: 002-27a.3, translation: 6-7}
      - {last: 002-28a.1, translation: '8'}
    vernacular: 枝葉茂密的棠梨樹，不要修剪它，不要砍伐它。召伯曾在樹下搭棚住宿。
    famousLines:
      - {lemma: 蔽芾甘棠勿翦勿伐, english: 'The shady sweet pear tree: do not clip it, do not fell it.'}
  - first: 002-28a.2
    last: 002-29a.1
    opening: 蔽芾甘棠
    lines:
      - {last: 002-28a.3, translation: 12-13}
      - {last: 002-29a.1, translation: '14'}
    vernacular: 枝葉茂密的棠梨樹，不要修剪它，不要毀壞它。召伯曾在樹下休息。
    variants:
      - lemma: 翦
        kind: textual
        text: 剗
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「剗」，意為剷除，比毛詩的剪去枝葉語氣更重。
          en: The Han text has 剗, “to hack away,” stronger than Mao’s “clip.”
  - first: 002-29a.2
    last: 002-29a.4
    opening: 蔽芾甘棠
    lines:
      - {last: 002-29a.3, translation: 18-19}
      - {last: 002-29a.4, translation: '20'}
    vernacular: 枝葉茂密的棠梨樹，不要修剪它，不要拉彎它。召伯曾在樹下停車歇腳。
    readings:
      - {lemma: 說, pinyin: shuì}
    variants:
      - lemma: 說
        kind: textual
        text: 稅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「稅」，指停車止息，可見「說」不是說話。
          en: The Shiwen records 稅, “to unhitch and rest,” showing that 說 here has nothing to do with speech.
