section: shijing-wei-feng
title: {zh: 園有桃, en: Peaches in the Garden}
aliases: [我歌且謠, Yuan You Tao]
translationSource: corpus/shijing/shijing110.txt
introduction:
  zh: 一位士人憂心國事，旁人卻說他驕傲、沒有分寸。《毛詩序》的傳統說法認為大夫憂慮國君不能用民，國土日削。詩裡插入別人的質問，又把「其誰知之」連說兩遍；最後勸自己不要再想，正因為不能不想。
  en: 'An officer worries about his country and is called arrogant for it. The Mao preface traditionally hears a grandee watching Wei shrink under a poor ruler. The poem quotes his critics, asks twice who understands him, and ends with advice he cannot follow: stop thinking.'
anthology: 園裡的桃子、棗子熟了還有人吃，他滿腹的主張卻沒有人要。心裡煩悶，他便唱歌，或者在城裡到處走。不明白的人說他狂傲，還來教訓他：上頭的人做得都對，你嘀咕些什麼？他張了張口，又閉上了。誰能懂呢？既然沒有人懂，不如連自己也別去想吧。
corrections:
  - {segment: 009-14a.8, old: 哉，, new: 哉？, reason: Verse punctuation.}
  - {segment: 009-14a.11, old: 之。, new: 之？, reason: Verse punctuation.}
  - {segment: 009-15a.8, old: 哉，, new: 哉？, reason: Verse punctuation.}
  - {segment: 009-15a.11, old: 之。, new: 之？, reason: Verse punctuation.}
paragraphs:
  - first: 009-14a.2
    last: 009-15a.1
    opening: 園有桃其
    lines:
      - {last: 009-14a.3, translation: 7-8}
      - {last: 009-14a.5, translation: 9-10}
      - {last: 009-14a.7, translation: 11-12}
      - {last: 009-14a.9, translation: 13-14}
      - {last: 009-14a.11, translation: 15-16}
      - {last: 009-15a.1, translation: 17-18}
    vernacular: 園子裡有桃樹，它的果實可以吃。我心裡憂愁啊，只好又唱歌又吟謠。不了解我的人，說我這個士人太驕傲。「那些人做得對呀，你說這些是為什麼？」我心裡憂愁啊，有誰知道呢？有誰知道呢，何不索性不去想它。
    readings:
      - {lemma: 殽, pinyin: yáo}
      - {lemma: 其, context: 其心, pinyin: jī}
      - {lemma: 蓋, pinyin: hé, reason: {zh: 通「盍」, en: 'For 盍: why not'}}
    variants:
      - lemma: 殽
        kind: textual
        text: 肴
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「肴」，即菜餚，這裡用作動詞，指拿來吃。
          en: The Shiwen records 肴, “a dish of food,” used here for eating the fruit.
  - first: 009-15a.2
    last: 009-16a.1
    opening: 園有棘其
    lines:
      - {last: 009-15a.3, translation: 22-23}
      - {last: 009-15a.5, translation: 24-25}
      - {last: 009-15a.7, translation: 26-27}
      - {last: 009-15a.9, translation: 28-29}
      - {last: 009-15a.11, translation: 30-31}
      - {last: 009-16a.1, translation: 32-33}
    vernacular: 園子裡有酸棗樹，它的果實可以吃。我心裡憂愁啊，姑且在國中到處走走。不了解我的人，說我這個士人沒有分寸。「那些人做得對呀，你說這些是為什麼？」我心裡憂愁啊，有誰知道呢？有誰知道呢，何不索性不去想它。
    readings:
      - {lemma: 其, context: 其心, pinyin: jī}
      - {lemma: 蓋, pinyin: hé, reason: {zh: 通「盍」, en: 'For 盍: why not'}}
