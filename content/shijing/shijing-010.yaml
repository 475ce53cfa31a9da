section: shijing-zhou-nan
title: {zh: 汝墳, en: The Banks of the Ru}
aliases: [魴魚赬尾, Ru Fen]
translationSource: corpus/shijing/shijing011.txt
introduction:
  zh: 妻子在汝水堤上砍柴，盼望服役的丈夫；重逢之後，又以父母就在身邊來勸留他。《毛詩序》的傳統說法認為婦人憐惜丈夫，仍以正道勉勵他。由「條枚」到新生的「條肄」，暗示又過了一年。
  en: Cutting wood by the Ru, a wife hungers for her absent husband, then reminds him on his return that his parents are near. The Mao preface traditionally sees her pitying him while urging him to his duty. The regrown shoots show that a year has passed.
anthology: 她沿著汝水的大堤砍柴，想念丈夫的滋味，就像清早空著肚子。去年砍過的樹又抽出新枝，他總算回來了，並沒有把她拋下。可是王室的差事急得像火，人累得像紅了尾巴的魴魚。她只輕輕說了一句：事情再急，爹娘可就在跟前啊。
corrections:
  - {segment: 001-60a.1, old: 棄？, new: 棄。, reason: Verse punctuation.}
paragraphs:
  - first: 001-58a.1
    last: 001-59a.1
    opening: 遵彼汝墳
    lines:
      - {last: 001-58a.2, translation: 7-8}
      - {last: 001-59a.1, translation: 9-10}
    vernacular: 沿著那汝水的堤岸，砍伐樹枝和樹幹。見不到我的丈夫，憂思就像早晨挨餓一樣難受。
    readings:
      - {lemma: 調, pinyin: zhōu, reason: {zh: 通「朝」, en: 'For 朝: morning'}}
    variants:
      - lemma: 墳
        kind: textual
        text: 濆
        witness: shi-kao
        note:
          zh: 《詩攷》記《爾雅》注引作「汝濆」，指汝水的支流；毛傳的「墳」則是大堤。
          en: The Shikao records 濆, a side stream of the Ru, from the Erya commentary. Mao’s 墳 is an embankment.
      - lemma: 惄
        kind: textual
        text: 愵
        witness: shi-kao
        note:
          zh: 《韓詩》作「愵」，指憂愁；毛傳則把「惄」解作飢餓的感覺。
          en: The Han text has 愵, “sorrowful,” where Mao explains 惄 as a feeling of hunger.
      - lemma: 調
        kind: textual
        text: 輖
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「輖」，與「調」同音，都借來表示早晨。
          en: The Shiwen records 輖. Like 調, it is borrowed for its sound to mean “morning.”
  - first: 001-59a.2
    last: 001-60a.1
    opening: 遵彼汝墳
    lines:
      - {last: 001-59a.3, translation: 14-15}
      - {last: 001-60a.1, translation: 16-17}
    vernacular: 沿著那汝水的堤岸，砍伐新長出的枝條。已經見到了我的丈夫，他沒有把我遠遠拋棄。
  - first: 001-60a.2
    last: 001-61a.1
    opening: 魴魚赬尾
    lines:
      - {last: 001-60a.3, translation: 21-22}
      - {last: 001-61a.1, translation: 23-24}
    vernacular: 魴魚累得尾巴發紅，王室的事急得像烈火燒。雖然急得像烈火燒，父母卻近在身邊啊。
