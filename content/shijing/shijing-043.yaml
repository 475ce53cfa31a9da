section: shijing-bei-feng
title: {zh: 新臺, en: The New Tower}
aliases: [燕婉之求, 魚網鴻離, Xin Tai]
translationSource: corpus/shijing/shijing044.txt
introduction:
  zh: 新娘本想嫁個好郎君，得到的卻是個醜老頭。《毛詩序》的傳統說法認為衛宣公在黃河邊築臺，截娶了兒子伋的新婦，國人作詩諷刺。臺越華美，人越顯得醜；「籧篨」「戚施」舊解為不能俯、不能仰的病人。
  en: A bride hoped for a gentle husband and got a grotesque one. The Mao preface traditionally says Duke Xuan of Wey built a tower by the Yellow River and there took his son’s bride for himself. The splendid building makes its owner look all the uglier.
anthology: 黃河邊新起了一座高臺，漆得光鮮，映著滿河的水。齊國的姑娘遠道而來，以為等她的是年輕溫和的太子，進了門才知道，新郎換成了太子的父親。衛國人編歌挖苦道：張網原是想捕魚，撞進來的卻是大雁；想求個如意郎，得到的竟是個駝背。
corrections:
  - {segment: 003-123a.2, old: 設。, new: 設，, reason: Verse punctuation.}
paragraphs:
  - first: 003-121a.2
    last: 003-122a.1
    opening: 新臺有泚
    lines:
      - {last: 003-121a.3, translation: 6-7}
      - {last: 003-122a.1, translation: 8-9}
    vernacular: 新築的高臺多麼鮮明，黃河的水滿滿地流。本想求個溫柔美好的伴侶，卻遇上彎不下腰的醜漢，真不像樣。
    readings:
      - {lemma: 瀰瀰, pinyin: mǐ mǐ, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 燕婉之求
        kind: textual
        text: 嬿婉之求
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「嬿婉」，解為容貌美好；毛傳則解作安順。
          en: The Shikao gives 嬿婉, “handsome,” for the Han school; Mao understands “peaceable and gentle.”
  - first: 003-122a.2
    last: 003-123a.1
    opening: 新臺有洒
    lines:
      - {last: 003-122a.3, translation: 13-14}
      - {last: 003-123a.1, translation: 15-16}
    vernacular: 新築的高臺多麼高峻，黃河的水平平地流。本想求個溫柔美好的伴侶，卻遇上彎不下腰的醜漢，老也不死。
    readings:
      - {lemma: 洒, pinyin: cuǐ, reason: {zh: 形容高峻。, en: Describes a towering height.}}
    variants:
      - lemma: 洒
        kind: textual
        text: 漼
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「漼」，解作鮮明；毛傳把「洒」解作高峻。
          en: The Han text has 漼, “bright and new,” where Mao explains 洒 as “lofty.”
      - lemma: 殄
        kind: textual
        text: 腆
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「殄」改讀為「腆」，「不腆」即不善；毛傳則解作不絕。
          en: 'Zheng Xuan emends to 腆, giving “no good.” Mao keeps 殄: the creature does not come to an end.'
  - first: 003-123a.2
    last: 003-124a.1
    opening: 魚網之設
    lines:
      - {last: 003-123a.3, translation: 20-21}
      - {last: 003-124a.1, translation: 22-23}
    vernacular: 張設的是捕魚的網，落進網裡的卻是大雁。本想求個溫柔美好的伴侶，得到的卻是這個駝背。
