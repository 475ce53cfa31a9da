section: shijing-shao-nan
title: {zh: 殷其靁, en: Rolling Thunder, pinyin: yǐn qí léi}
aliases: [Yin Qi Lei]
translationSource: corpus/shijing/shijing020.txt
introduction:
  zh: 雷聲在南山滾動，妻子想起奔走在外、不敢稍歇的丈夫。《毛詩序》的傳統說法認為她體恤丈夫的勤勞，又以大義相勸。雷從山南移到山側、山下，彷彿越來越近，每章結尾的呼喚卻始終不變。
  en: Thunder on the southern hill makes a wife think of her husband, away and never at rest. The Mao preface traditionally says she pities him yet encourages him in his duty. The storm moves with each stanza, while her call for his return stays the same.
anthology: 南山那邊響起了悶雷，眼看就要下雨。她站在門口，聽雷聲從山坡滾到山腰，又滾到山腳，心想：這樣的天氣，他為什麼還得離家在外，連停一停都不敢呢？他是個老實厚道的人，公事一點也不肯耽誤。她只能對著風一遍遍地說：回來吧，回來吧。
corrections:
  - {segment: 002-46a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 002-47a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 002-48a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
  - first: 002-45a.2
    last: 002-46a.1
    opening: 殷其靁在
    lines:
      - {last: 002-45a.3, translation: 6-7}
      - {last: 002-45a.5, translation: 8-9}
      - {last: 002-46a.1, translation: 10-11}
    vernacular: 雷聲隆隆，響在南山的南坡。為什麼這個人要離開這裡，不敢有一點閒暇？誠實厚道的夫君啊，回來吧，回來吧！
    readings:
      - {lemma: 殷, pinyin: yǐn}
      - {lemma: 振振, pinyin: zhēn zhēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 002-46a.8
    last: 002-47a.1
    opening: 殷其靁在
    lines:
      - {last: 002-46a.9, translation: 15-16}
      - {last: 002-46a.11, translation: 17-18}
      - {last: 002-47a.1, translation: 19-20}
    vernacular: 雷聲隆隆，響在南山的旁邊。為什麼這個人要離開這裡，不敢抽空歇息？誠實厚道的夫君啊，回來吧，回來吧！
    readings:
      - {lemma: 殷, pinyin: yǐn}
      - {lemma: 振振, pinyin: zhēn zhēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 靁
        kind: textual
        text: 雷
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「雷」；「靁」是它的古體，音義全同。
          en: The Shiwen records 雷, the usual form of the archaic 靁.
  - first: 002-47a.2
    last: 002-48a.1
    opening: 殷其靁在
    lines:
      - {last: 002-47a.3, translation: 24-25}
      - {last: 002-47a.5, translation: 26-27}
      - {last: 002-48a.1, translation: 28-29}
    vernacular: 雷聲隆隆，響在南山的腳下。為什麼這個人要離開這裡，沒有工夫安居？誠實厚道的夫君啊，回來吧，回來吧！
    readings:
      - {lemma: 殷, pinyin: yǐn}
      - {lemma: 振振, pinyin: zhēn zhēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
