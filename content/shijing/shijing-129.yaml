section: shijing-qin-feng
title: {zh: 蒹葭, en: The Reeds}
aliases: [在水一方, 秋水伊人, 蒹葭蒼蒼, Jian Jia]
translationSource: corpus/shijing/shijing130.txt
introduction:
  zh: 深秋清晨，詩人沿著河水尋找一個可望而不可即的人。《毛詩序》的傳統說法認為諷刺秦襄公不用周禮；後人或讀作訪賢，或讀作懷人。「伊人」是誰始終不明，白露由成霜到未乾、未盡，追尋也始終沒有結果。
  en: On a frosty morning someone searches up and down a river for a person always just out of reach. The Mao preface traditionally faults Duke Xiang of Qin for neglecting Zhou ritual; others see a sage or a beloved. We never learn who it is, and the search never ends.
anthology: 秋天的早晨，蘆葦一片蒼茫，葉上的露水結成了霜。我想念的那個人，就在水的那一邊。我逆著水流去找，路又險又長；順著水流去找，那人又彷彿在水中央。太陽漸漸升高，露水快要乾了，那個身影一會兒在岸邊，一會兒在小洲上，總是看得見，總是到不了。
corrections:
  - {segment: 011-21a.7, old: 逆, new: 道, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
  - first: 011-21a.2
    last: 011-21a.9
    opening: 蒹葭蒼蒼
    lines:
      - {last: 011-21a.3, translation: 7-8}
      - {last: 011-21a.5, translation: 9-10}
      - {last: 011-21a.7, translation: 11-12}
      - {last: 011-21a.9, translation: 13-14}
    vernacular: 蘆葦一片蒼蒼，白露凝結成霜。我所說的那個人，在水的那一邊。逆著水流去尋他，道路險阻又漫長。順著水流去尋他，他彷彿在水的中央。
    readings:
      - {lemma: 長, pinyin: cháng}
    famousLines:
      - {lemma: 蒹葭蒼蒼白露為霜, english: 'The reeds are gray-green, and the white dew turns to frost.'}
      - {lemma: 所謂伊人在水一方, english: The one I speak of is somewhere across the water.}
  - first: 011-22a.2
    last: 011-22a.9
    opening: 蒹葭萋萋
    lines:
      - {last: 011-22a.3, translation: 18-19}
      - {last: 011-22a.5, translation: 20-21}
      - {last: 011-22a.7, translation: 22-23}
      - {last: 011-22a.9, translation: 24-25}
    vernacular: 蘆葦一片茂密，白露還沒有乾。我所說的那個人，在水草相接的岸邊。逆著水流去尋他，道路險阻又高陡。順著水流去尋他，他彷彿在水中的高地上。
    variants:
      - lemma: 躋
        kind: textual
        text: 隮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「隮」，與「躋」同是上升，說道路越走越高。
          en: 'The Shiwen records 隮, which like 躋 means “to climb”: the path keeps rising.'
  - first: 011-23a.2
    last: 011-23a.9
    opening: 蒹葭采采
    lines:
      - {last: 011-23a.3, translation: 29-30}
      - {last: 011-23a.5, translation: 31-32}
      - {last: 011-23a.7, translation: 33-34}
      - {last: 011-23a.9, translation: 35-36}
    vernacular: 蘆葦一片鮮明，白露還沒有消盡。我所說的那個人，在水的邊上。逆著水流去尋他，道路險阻又迂迴。順著水流去尋他，他彷彿在水中的小洲上。
