section: shijing-da-ya-wen-wang
title: {zh: 旱麓, en: The Foot of Mount Han}
aliases: [鳶飛魚躍, 求福不回, Han Lu]
translationSource: corpus/shijing/shijing244.txt
introduction:
  zh: 讚美和樂平易的君子祭祀得福。《毛詩序》的傳統說法認為周的先祖世代修德，太王、王季因而多受福祿。「鳶飛戾天，魚躍于淵」寫萬物各得其性，《中庸》引來說明道的無所不在；末句點出求福要走正路。
  en: A genial lord sacrifices and is blessed. The Mao preface traditionally credits the accumulated virtue of Zhou’s ancestors. The hawk in the sky and the fish in the deep, each in its element, were taken by the Doctrine of the Mean as an image of the Way.
anthology: 旱山腳下樹木茂密，那位和氣的君子正要祭祀。玉勺裡盛著金黃的香酒，紅色的公牛也備好了。在他治下，人人都能施展自己的本性，就像鷹飛上高天，魚躍在深潭。神明自然要慰勞這樣的人。福氣像葛藤順著樹幹往上長，他求福，卻從來不走歪路。
paragraphs:
  - first: 023-44a.2
    last: 023-44a.5
    opening: 瞻彼旱麓
    lines:
      - {last: 023-44a.3, translation: 7-8}
      - {last: 023-44a.5, translation: 9-10}
    vernacular: 看那旱山的山腳，榛樹楛樹多麼茂密。和樂平易的君子，憑著和樂平易求得福祿。
    variants:
      - lemma: 麓
        kind: textual
        text: 鹿
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鹿」，是「麓」的借字，指山腳。
          en: The Shiwen records 鹿, a loan for 麓, “foot of a mountain.”
  - first: 023-45a.2
    last: 023-45a.5
    opening: 瑟彼玉瓚
    lines:
      - {last: 023-45a.3, translation: 14-15}
      - {last: 023-45a.5, translation: 16-17}
    vernacular: 那玉柄的酒勺多麼鮮潔，金黃的香酒盛在當中。和樂平易的君子，福祿降臨到他身上。
  - first: 023-46a.2
    last: 023-46a.5
    opening: 鳶飛戾天
    lines:
      - {last: 023-46a.3, translation: 21-22}
      - {last: 023-46a.5, translation: 23-24}
    vernacular: 老鷹高飛到天上，魚兒跳躍在深淵。和樂平易的君子，怎能不造就人才？
    famousLines:
      - {lemma: 鳶飛戾天魚躍于淵, english: The hawk soars to the sky; the fish leaps in the deep.}
  - first: 023-47a.2
    last: 023-47a.5
    opening: 清酒既載
    lines:
      - {last: 023-47a.3, translation: 28-29}
      - {last: 023-47a.5, translation: 30-31}
    vernacular: 清酒已經擺好，紅色的公牛已經備齊。用來獻神，用來祭祀，來祈求大福。
  - first: 023-48a.2
    last: 023-49a.1
    opening: 瑟彼柞棫
    lines:
      - {last: 023-48a.3, translation: 35-36}
      - {last: 023-49a.1, translation: 37-38}
    vernacular: 那柞樹棫樹多麼茂密，是百姓用來燒的柴。和樂平易的君子，是神明所慰勞的人。
    readings:
      - {lemma: 燎, pinyin: liǎo}
      - {lemma: 勞, pinyin: lào}
  - first: 023-49a.2
    last: 023-50a.1
    opening: 莫莫葛藟
    lines:
      - {last: 023-49a.3, translation: 42-43}
      - {last: 023-50a.1, translation: 44-45}
    vernacular: 茂盛的葛藟，蔓延在樹枝樹幹上。和樂平易的君子，求福不走邪路。
    readings:
      - {lemma: 施, pinyin: yì}
    variants:
      - lemma: 施
        kind: textual
        text: 延
        witness: shi-kao
        note:
          zh: 《韓詩外傳》等引作「延于條枚」，正好說明「施」讀yì，是蔓延。
          en: The Hanshi waizhuan and others quote 延, “to spread,” the sense of 施 when read yì.
