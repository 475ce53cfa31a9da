section: shijing-xiao-ya-yu-zao
title: {zh: 菀柳, en: The Leafy Willow}
aliases: [Yu Liu]
translationSource: corpus/shijing/shijing229.txt
introduction:
  zh: 柳蔭雖好，卻不敢去歇息；君王喜怒無常，不可親近。《毛詩序》的傳統說法認為幽王暴虐，刑罰不當，諸侯都不願朝見。「上帝」舊說是借指周王。末章說鳥飛得再高也有天作界限，那個人的心卻不知會到哪一步。
  en: Who would not rest under a willow? But this ruler is too changeable to approach. The Mao preface traditionally says the lords were unwilling to attend King You, here called “the Lord on High.” Even a bird’s flight ends at the sky; that man’s heart has no limit.
anthology: 大熱天看見一棵茂盛的柳樹，誰不想過去歇歇？王的朝廷本來也該是這樣的地方。可是上頭那一位說變就變，千萬別自己湊上去。當初是他叫我去辦事，事情辦完，受罰被趕走的也是我。鳥飛得再高，到天也就到頭了；那個人的心，誰知道會走到哪裡？
corrections:
  - {segment: 022-28a.2, old: 柳。, new: 柳，, reason: Verse punctuation.}
  - {segment: 022-29a.2, old: 柳。, new: 柳，, reason: Verse punctuation.}
  - {segment: 022-30a.2, old: 飛？, new: 飛，, reason: Verse punctuation.}
paragraphs:
  - first: 022-28a.2
    last: 022-29a.1
    opening: 有菀者柳
    lines:
      - {last: 022-28a.3, translation: 7-8}
      - {last: 022-28a.5, translation: 9-10}
      - {last: 022-29a.1, translation: 11-12}
    vernacular: 那枝葉茂盛的柳樹，誰不希望在樹下休息？上帝太變化無常，不要自己去親近他。他叫我去治理國事，過後又把我懲罰。
    variants:
      - lemma: 蹈
        kind: textual
        text: 悼
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「蹈」讀作「悼」，是向上帝哭訴的口氣；毛傳解作變動。
          en: Zheng Xuan reads 悼, making the line a cry of distress. Mao explains 蹈 as “changeable.”
      - lemma: 蹈
        kind: textual
        text: 慆
        witness: shi-kao
        note:
          zh: 《韓詩外傳》引作「慆」，有怠慢、放縱之意。
          en: The Hanshi waizhuan quotes 慆, “reckless, insolent.”
  - first: 022-29a.2
    last: 022-30a.1
    opening: 有菀者柳
    lines:
      - {last: 022-29a.3, translation: 16-17}
      - {last: 022-29a.5, translation: 18-19}
      - {last: 022-30a.1, translation: 20-21}
    vernacular: 那枝葉茂盛的柳樹，誰不希望在樹下歇腳？上帝太變化無常，不要自己去招禍。他叫我去治理國事，過後又把我放逐。
    readings:
      - {lemma: 愒, pinyin: qì}
  - first: 022-30a.2
    last: 022-31a.1
    opening: 有鳥高飛
    lines:
      - {last: 022-30a.3, translation: 25-26}
      - {last: 022-30a.5, translation: 27-28}
      - {last: 022-31a.1, translation: 29-30}
    vernacular: 有隻鳥高高地飛，也只能飛到天邊。那個人的心，會到什麼地步？為什麼叫我治理國事，卻把我置於凶險的境地？
