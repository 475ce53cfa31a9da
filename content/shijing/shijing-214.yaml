section: shijing-xiao-ya-fu-tian
title: {zh: 裳裳者華, en: Splendid Are the Flowers, pinyin: cháng cháng zhě huā}
aliases: [左宜右有, Chang Chang Zhe Hua]
translationSource: corpus/shijing/shijing219.txt
introduction:
  zh: 見到一位才德出眾的人，由衷地讚美他。《毛詩序》的傳統說法認為幽王棄絕賢者和功臣的後代，詩人藉此諷刺。前三章以花起興，依次寫自己的歡喜、對方的文采和車馬；末章不再用比，說他向左向右無所不宜。
  en: Meeting an accomplished man sets the speaker’s heart at rest. The Mao preface traditionally contrasts this with King You’s rejection of worthy families. After three stanzas of flowers and horses, the last says that he is right whichever way he turns, because he truly has what he shows.
anthology: 花開得堂堂皇皇，有黃有白，葉子也茂盛。我見到那個人，就像見到這樣一樹花，心裡一下子敞亮了。他談吐有文采，駕著四匹黑鬃白馬，韁繩光潤。要他向左，他做得恰到好處；要他向右，他也應付自如。這不是裝得出來的，因為裡面真有，外面才顯得這樣。
paragraphs:
  - first: 021-23a.2
    last: 021-23a.7
    opening: 裳裳者華
    lines:
      - {last: 021-23a.3, translation: 7-8}
      - {last: 021-23a.5, translation: 9-10}
      - {last: 021-23a.7, translation: 11-12}
    vernacular: 鮮明盛美的是那花朵，它的葉子多麼茂盛。我見到這個人，我的心情多麼舒暢。我的心情多麼舒暢，因此大家安樂相處。
    readings:
      - {lemma: 華, pinyin: huā}
      - {lemma: 寫, context: 寫兮我, pinyin: xiè, reason: {zh: 通「瀉」, en: 'For 瀉: to pour out'}}
      - {lemma: 寫, context: 寫兮是, pinyin: xiè, reason: {zh: 通「瀉」, en: 'For 瀉: to pour out'}}
  - first: 021-24a.2
    last: 021-24a.7
    opening: 裳裳者華
    lines:
      - {last: 021-24a.3, translation: 16-17}
      - {last: 021-24a.5, translation: 18-19}
      - {last: 021-24a.7, translation: 20-21}
    vernacular: 鮮明盛美的是那花朵，它的顏色一片深黃。我見到這個人，他是那樣有文采。他是那樣有文采，因此得到福慶。
    readings:
      - {lemma: 華, pinyin: huā}
  - first: 021-25a.2
    last: 021-25a.7
    opening: 裳裳者華
    lines:
      - {last: 021-25a.3, translation: 25-26}
      - {last: 021-25a.5, translation: 27-28}
      - {last: 021-25a.7, translation: 29-30}
    vernacular: 鮮明盛美的是那花朵，有的黃，有的白。我見到這個人，駕著四匹黑鬃的白馬。駕著四匹黑鬃的白馬，六條韁繩光亮柔潤。
    readings:
      - {lemma: 華, pinyin: huā}
  - first: 021-26a.2
    last: 021-26a.7
    opening: 左之左之
    lines:
      - {last: 021-26a.3, translation: 34-35}
      - {last: 021-26a.5, translation: 36-37}
      - {last: 021-26a.7, translation: 38-39}
    vernacular: 向左啊向左，君子都做得合宜。向右啊向右，君子都有這本領。正因為他有這本領，所以表現出來正相稱。
    variants:
      - lemma: 維
        kind: textual
        text: 唯
        witness: shi-kao
        note:
          zh: 《新序》引作「唯其有之」，「唯」「維」通用，都是「正因為」。
          en: The Xinxu quotes 唯, interchangeable with 維 in the sense “just because.”
