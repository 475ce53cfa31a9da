section: shijing-qin-feng
title: {zh: 蒹葭, en: The Reeds}
aliases:
- Jian Jia
- 秋水伊人
translationSource: shijing-english.txt
introduction:
  zh: 深秋清晨，詩人隔水尋找思慕的人，怎麼走都到不了。《毛詩序》的傳統說法認為它諷刺秦襄公不能用周禮。這裡節選第一章，「伊人」是誰，詩裡始終沒有說明。
  en: On a frosty morning the singer seeks someone across the water and never arrives. The traditional Mao preface reads it as criticism of Duke Xiang of Qin. This first stanza never says who is sought.
anthology: 秋天的早晨，河邊的蘆葦一片蒼茫，露水結成了白霜。心裡想的那個人，就在河的另一邊。逆著水流去找，道路又險又長；順著水流去找，那人又彷彿站在水的中央。總是看得見，總是走不到，尋找的人卻不肯回頭。
paragraphs:
- first: 129-1
  last: 129-4
  opening: 蒹葭蒼蒼
  lines:
  - {last: 129-1, translation: 84-85}
  - {last: 129-2, translation: 86-87}
  - {last: 129-3, translation: 88-89}
  - {last: 129-4, translation: 90-91}
  vernacular: 蘆葦茂密蒼蒼，白露凝成了霜。我所思念的那個人，在水的另一邊。逆流去追尋，道路險阻又漫長。順流去追尋，彷彿就在水的中央。
  readings:
  - {lemma: 長, pinyin: cháng}
  variants:
  - lemma: 遡
    occurrence: 1
    kind: graphic
    text: 溯
    note:
      zh: 「遡」是「溯」的異體字。
      en: 遡 is another form of 溯, “to follow a stream”.
  famousLines:
  - {lemma: 所謂伊人，在水一方, english: The one I speak of is somewhere across the water.}
