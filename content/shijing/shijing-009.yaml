section: shijing-zhou-nan
title: {zh: 漢廣, en: The Han Is Wide}
aliases: [漢有游女, 南有喬木, Han Guang]
translationSource: corpus/shijing/shijing010.txt
introduction:
  zh: 砍柴的男子愛慕漢水邊的女子，明知無望，仍願替她餵馬。《毛詩序》的傳統說法認為文王的教化遠及江漢，人們不再想違禮相求。三章末四句一字不改，把不可渡越的江水反覆推到眼前；句末的「思」是語助詞。
  en: A woodcutter loves a girl beyond his reach and would be glad just to feed her horses. The Mao preface traditionally says King Wen’s influence had taught the south restraint. The unchanging refrain keeps returning to rivers that cannot be crossed; 思 is only a particle.
anthology: 南方的樹太高，底下沒有可以歇腳的蔭涼；漢水邊的那位姑娘，他也同樣無從親近。他一面砍柴一面想，等她出嫁那天，自己能替她把馬餵飽也好。可是抬起頭來，漢水還是那麼寬，游不過去；長江還是那麼長，紮了筏子也到不了她身邊。
corrections:
  - {segment: 001-53a.2, old: 薪。, new: 薪，, reason: Verse punctuation.}
  - {segment: 001-53a.4, old: 歸？, new: 歸，, reason: Verse punctuation.}
  - {segment: 001-54a.2, old: 薪。, new: 薪，, reason: Verse punctuation.}
  - {segment: 001-54a.4, old: 歸？, new: 歸，, reason: Verse punctuation.}
paragraphs:
  - first: 001-52a.2
    last: 001-52a.9
    opening: 南有喬木
    lines:
      - {last: 001-52a.3, translation: 8-9}
      - {last: 001-52a.5, translation: 10-11}
      - {last: 001-52a.7, translation: 12-13}
      - {last: 001-52a.9, translation: 14-15}
    vernacular: 南方有高大的樹，卻不能在樹下歇息。漢水邊有出遊的女子，卻不能去追求。漢水多麼寬廣啊，不能游過去。長江多麼綿長啊，不能乘筏渡過去。
    variants:
      - lemma: 休息
        kind: textual
        text: 休思
        witness: shi-kao
        note:
          zh: 《詩攷》所錄作「休思」，「思」是語助詞，正與下文句式一致；《釋文》則認為這是臆改。
          en: The Shikao has 休思, with the particle that ends the following lines. The Shiwen dismisses this reading as a guess.
      - lemma: 永
        kind: textual
        text: 漾
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「江之漾矣」，薛君解「漾」為長。
          en: The Shikao gives 漾 for the Han school, which its commentator Xue glosses as “long.”
    famousLines:
      - {lemma: 漢有游女不可求思, english: 'By the Han a girl is walking, but she cannot be won.'}
  - first: 001-53a.2
    last: 001-53a.9
    opening: 翹翹錯薪
    lines:
      - {last: 001-53a.3, translation: 19-20}
      - {last: 001-53a.5, translation: 21-22}
      - {last: 001-53a.7, translation: 23-24}
      - {last: 001-53a.9, translation: 25-26}
    vernacular: 叢雜的柴草長得高高的，我要割那裡的荊條。這位姑娘要是出嫁，我願餵飽她的馬。漢水多麼寬廣啊，不能游過去。長江多麼綿長啊，不能乘筏渡過去。
  - first: 001-54a.2
    last: 001-54a.9
    opening: 翹翹錯薪
    lines:
      - {last: 001-54a.3, translation: 30-31}
      - {last: 001-54a.5, translation: 32-33}
      - {last: 001-54a.7, translation: 34-35}
      - {last: 001-54a.9, translation: 36-37}
    vernacular: 叢雜的柴草長得高高的，我要割那裡的蔞蒿。這位姑娘要是出嫁，我願餵飽她的馬駒。漢水多麼寬廣啊，不能游過去。長江多麼綿長啊，不能乘筏渡過去。
