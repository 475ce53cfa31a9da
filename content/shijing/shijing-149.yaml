section: shijing-kuai-feng
title: {zh: 匪風, en: The Wind and the Carriage}
aliases: [顧瞻周道, Fei Feng]
translationSource: corpus/shijing/shijing150.txt
introduction:
  zh: 風起車馳，詩人回望通往西周的大道，心中悲傷。《毛詩序》的傳統說法認為檜國小而政亂，人們思念周的治道；今人多讀作東方的旅人思鄉。「匪」舊解為「非」，今多解作「彼」；末章只求有人捎個平安的消息。
  en: Wind blows, carriages rush past, and someone gazes down the road to Zhou. The Mao preface traditionally finds a small, troubled state longing for Zhou’s good order; many now hear a homesick traveler. At the end he asks only for someone going west to carry a message.
anthology: 風呼呼地颳，車一輛接一輛從身邊飛馳過去。他站在大路旁，回頭朝西望，那是家的方向，自己卻回不去。誰會煮魚，他情願替人刷鍋；誰要往西走，他更情願替人做任何事，只求那人順路到他家裡說一聲：他在外頭，一切都好。
paragraphs:
  - first: 013-21a.2
    last: 013-22a.1
    opening: 匪風發兮
    lines:
      - {last: 013-21a.3, translation: 7-8}
      - {last: 013-22a.1, translation: 9-10}
    vernacular: 那風呼呼地颳啊，那車飛快地跑啊。回頭望那通往周地的大道，我心中悲傷啊。
  - first: 013-22a.2
    last: 013-23a.1
    opening: 匪風飄兮
    lines:
      - {last: 013-22a.3, translation: 14-15}
      - {last: 013-23a.1, translation: 16-17}
    vernacular: 那風打著旋啊，那車顛簸疾馳啊。回頭望那通往周地的大道，我心中淒楚啊。
    readings:
      - {lemma: 嘌, pinyin: piāo, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 嘌
        kind: textual
        text: 票
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「票」，與「嘌」同音，形容車行疾速而沒有節制。
          en: The Shiwen records the homophone 票, describing a carriage driven fast and wildly.
  - first: 013-23a.2
    last: 013-24a.1
    opening: 誰能亨魚
    lines:
      - {last: 013-23a.3, translation: 21-22}
      - {last: 013-24a.1, translation: 23-24}
    vernacular: 誰能烹魚？我替他把鍋洗淨。誰要回西方去？請他捎去平安的好消息。
    readings:
      - {lemma: 亨, pinyin: pēng}
