section: shijing-xiao-ya-fu-tian
title: {zh: 甫田, en: The Broad Fields}
aliases: [千倉萬箱, Fu Tian]
translationSource: corpus/shijing/shijing216.txt
introduction:
  zh: 寫領主巡視農田，祭祀土地、四方與農神，祈求豐收。《毛詩序》的傳統說法認為君子傷今思古，藉以諷刺幽王。「曾孫」是主祭的周王或貴族；第三章寫他在田頭嘗農夫的飯菜，末章的千倉萬箱則是對收成的想像。
  en: A lord inspects his fields, sacrifices to the spirits of land and farming, and prays for rain. The Mao preface traditionally hears nostalgia aimed at King You. The third stanza has him tasting the workers’ lunch; the last imagines a thousand barns and ten thousand carts.
anthology: 田地一望無際，倉裡的陳糧還夠農人吃。大家鋤草培土，又彈琴擊鼓，迎接農神，求一場好雨。這天主人親自下田來了，正趕上婦女孩子送飯，他便叫過身邊的人，拿起飯來嘗嘗好不好吃。滿田的禾苗長得齊齊整整，他心裡高興，已經在盤算要準備一千座倉、一萬輛車了。
corrections:
  - {segment: 021-5a.2, old: 止。, new: 止，, reason: Verse punctuation.}
  - {segment: 021-5a.3, old: 子，, new: 子。, reason: Verse punctuation.}
  - {segment: 021-6a.3, old: 梁，, new: 梁。, reason: Verse punctuation.}
paragraphs:
  - first: 021-3a.2
    last: 021-3a.11
    opening: 倬彼甫田
    lines:
      - {last: 021-3a.3, translation: 7-8}
      - {last: 021-3a.6, translation: 9-11}
      - {last: 021-3a.9, translation: 12-14}
      - {last: 021-3a.11, translation: 15-16}
    vernacular: 那廣大的田地多麼開闊，每年收取成千上萬的糧食。我拿出那些陳糧，供養我的農人，自古以來都是豐年。如今到南邊的田裡去，有人除草，有人培土，黍稷長得多麼茂盛。我在這裡停下歇息，召來我那些出色的農人慰勞。
    readings:
      - {lemma: 食, pinyin: sì}
    variants:
      - lemma: 倬
        kind: textual
        text: 箌
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「箌」，解作高大；毛傳把「倬」解作明亮。
          en: The Han text has 箌, “great.” Mao explains 倬 as “bright.”
  - first: 021-4a.2
    last: 021-4a.11
    opening: 以我齊明
    lines:
      - {last: 021-4a.4, translation: 22-24}
      - {last: 021-4a.6, translation: 25-26}
      - {last: 021-4a.8, translation: 27-28}
      - {last: 021-4a.11, translation: 29-31}
    vernacular: 用我滿盛的潔淨黍稷，和我毛色純一的羊，祭土地神，祭四方神。我的田已經種得很好，這是農夫的福氣。彈起琴瑟，敲起鼓，來迎接農神。祈求及時的好雨，來助長我的稷和黍，來養活我的男男女女。
    readings:
      - {lemma: 齊, pinyin: zī, reason: {zh: 通「粢」, en: 'For 粢: sacrificial grain'}}
      - {lemma: 御, pinyin: yà, reason: {zh: 通「迓」, en: 'For 迓: to meet'}}
    variants:
      - lemma: 齊
        kind: textual
        text: 齍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「齍」，指盛在祭器裡的穀物；「齊」在此讀zī。
          en: The Shiwen records 齍, grain in a sacrificial vessel; 齊 is read zī here.
  - first: 021-5a.2
    last: 021-5a.11
    opening: 曾孫來止
    lines:
      - {last: 021-5a.3, translation: 37-38}
      - {last: 021-5a.5, translation: 39-40}
      - {last: 021-5a.7, translation: 41-42}
      - {last: 021-5a.9, translation: 43-44}
      - {last: 021-5a.11, translation: 45-46}
    vernacular: 曾孫來到了，農夫帶著他們的妻子兒女。把飯送到南邊的田裡，管農事的官來了很高興。他取過左右人的飯菜，嘗嘗味道好不好。整片田的禾苗都治理得好，終將又好又多。曾孫沒有不滿，農夫都很勤快。
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 021-6a.2
    last: 021-7a.1
    opening: 曾孫之稼
    lines:
      - {last: 021-6a.3, translation: 52-53}
      - {last: 021-6a.5, translation: 54-55}
      - {last: 021-6a.7, translation: 56-57}
      - {last: 021-6a.9, translation: 58-59}
      - {last: 021-7a.1, translation: 60-61}
    vernacular: 曾孫的莊稼，密得像屋頂，高得像車梁。曾孫的露天穀堆，像水中的高地，像高高的山丘。於是要找上千座糧倉，於是要找上萬輛車。有黍有稷，有稻有粱，這是農夫的福氣。神用大福來回報，萬年長壽，沒有止境。
