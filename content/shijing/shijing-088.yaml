section: shijing-zheng-feng
title: {zh: 丰, en: The Handsome Man}
aliases: [Feng]
translationSource: corpus/shijing/shijing089.txt
introduction:
  zh: 男子來迎娶時她沒有跟去，如今後悔，穿好嫁衣盼他再來。《毛詩序》的傳統說法認為諷刺婚姻之道缺失，男方來迎而女方不隨。前兩章三句，是追悔；後兩章四句，是盼望。當初為什麼沒有走，詩裡並未交代。
  en: A woman did not go with the man who came for her; now she dresses as a bride and calls for the carriage. The Mao preface traditionally laments the breakdown of marriage customs. Two stanzas of regret give way to two of hope, and we never learn why she refused.
anthology: 那一天他來接她，先在巷口等，又進到堂上等，長得那樣豐滿健壯。她卻沒有跟他走。從那以後，她沒有一天不後悔。如今她自己把錦緞的衣裳穿好，外面罩上出門的單衫，坐在家裡聽著巷子裡的動靜：迎親的人啊，再把車趕來吧，這一回我一定上車。
corrections:
  - {segment: 007-77a.2, old: 衣綿, new: 衣錦, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
  - first: 007-75a.2
    last: 007-76a.1
    opening: 子之丰兮
    lines:
      - {last: 007-76a.1, translation: 7-9}
    vernacular: 你的容貌多麼豐潤啊，在巷口等著我啊，我後悔沒有跟你走啊。
    variants:
      - lemma: 丰
        kind: textual
        text: 妦
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《方言》作「妦」，指容貌美好。這個「丰」本來就不是「豐」的簡寫。
          en: The Shiwen cites 妦, “good-looking,” from the Fangyan. This 丰 is an old character in its own right, not a simplified 豐.
  - first: 007-76a.2
    last: 007-77a.1
    opening: 子之昌兮
    lines:
      - {last: 007-77a.1, translation: 13-15}
    vernacular: 你的體格多麼健壯啊，在堂上等著我啊，我後悔沒有與你同行啊。
    variants:
      - lemma: 堂
        kind: textual
        text: 棖
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「堂」改讀為「棖」，即門旁的木柱，那人就只等在門邊，並未登堂。
          en: Zheng Xuan emends to 棖, “doorpost,” so that the man waits at the door and not in the hall.
  - first: 007-77a.2
    last: 007-78a.1
    opening: 衣錦褧衣
    lines:
      - {last: 007-77a.3, translation: 19-20}
      - {last: 007-78a.1, translation: 21-22}
    vernacular: 穿上錦衣，外罩單衫；繫上錦裙，外罩單裙。叔啊伯啊，駕車來接我一同走吧。
    readings:
      - {lemma: 衣, context: 衣錦, pinyin: yì}
  - first: 007-78a.2
    last: 007-79a.1
    opening: 裳錦褧裳
    lines:
      - {last: 007-78a.3, translation: 26-27}
      - {last: 007-79a.1, translation: 28-29}
    vernacular: 繫上錦裙，外罩單裙；穿上錦衣，外罩單衫。叔啊伯啊，駕車來接我一同回家吧。
    readings:
      - {lemma: 衣, context: 衣錦, pinyin: yì}
