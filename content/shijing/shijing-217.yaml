section: shijing-xiao-ya-fu-tian
title: {zh: 頍弁, en: The Leather Caps}
aliases: [樂酒今夕, 蔦蘿, Kui Bian]
translationSource: corpus/shijing/shijing222.txt
introduction:
  zh: 兄弟親戚戴著皮弁來赴宴，自比攀附松柏的藤蘿。《毛詩序》的傳統說法認為同姓諸公諷刺幽王不親九族，危亡將至。前兩章還是一般的歡宴，末章忽然說下雪之前先落雪珠，死期不遠，歡樂裡透出末世的寒意。
  en: 'Kinsmen at a feast liken themselves to vines on a pine. The Mao preface traditionally says they are warning King You, who neglected his family. The last stanza turns cold: sleet comes before snow, death may come any day, so let us drink tonight.'
anthology: 戴著皮帽來赴宴的沒有外人，不是兄弟就是甥舅，都像藤蘿一樣靠著主人這棵松柏。酒好，菜也好，見了面大家總算放下心來。可是喝著喝著，有人望著門外說：下大雪以前，總是先落一陣雪珠。誰知道哪天就死了，還能見上幾回？今晚有酒，就盡情地喝吧。
corrections:
  - {segment: 021-44a.2, old: 弁。, new: 弁，, reason: Verse punctuation.}
  - {segment: 021-45a.2, old: 弁。, new: 弁，, reason: Verse punctuation.}
  - {segment: 021-46a.2, old: 弁。, new: 弁，, reason: Verse punctuation.}
paragraphs:
  - first: 021-44a.2
    last: 021-45a.1
    opening: 有頍者弁
    lines:
      - {last: 021-44a.3, translation: 9-10}
      - {last: 021-44a.5, translation: 11-12}
      - {last: 021-44a.7, translation: 13-14}
      - {last: 021-44a.9, translation: 15-16}
      - {last: 021-44a.11, translation: 17-18}
      - {last: 021-45a.1, translation: 19-20}
    vernacular: 高高戴著的是皮帽，戴著它是為了什麼？你的酒既甘美，你的菜又精良。來的哪裡是外人？都是兄弟，不是別人。蔦草和女蘿，攀附在松柏上。沒見到君子，心裡憂愁不定。已經見到了君子，大概可以歡喜了。
    readings:
      - {lemma: 殽, pinyin: yáo}
      - {lemma: 施, pinyin: yì}
  - first: 021-45a.2
    last: 021-46a.1
    opening: 有頍者弁
    lines:
      - {last: 021-45a.3, translation: 26-27}
      - {last: 021-45a.5, translation: 28-29}
      - {last: 021-45a.7, translation: 30-31}
      - {last: 021-45a.9, translation: 32-33}
      - {last: 021-45a.11, translation: 34-35}
      - {last: 021-46a.1, translation: 36-37}
    vernacular: 高高戴著的是皮帽，戴著它是為了什麼呀？你的酒既甘美，你的菜又合時。來的哪裡是外人？兄弟們全都來了。蔦草和女蘿，攀附在松樹上。沒見到君子，心裡滿是憂愁。已經見到了君子，大概會有好處了。
    readings:
      - {lemma: 期, pinyin: jī, reason: {zh: 通「其」, en: 'For 其: a question particle'}}
      - {lemma: 殽, pinyin: yáo}
      - {lemma: 施, pinyin: yì}
    variants:
      - lemma: 期
        kind: textual
        text: 其
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「其」，音基，是疑問語氣詞；「期」在此不是日期。
          en: The Shiwen records 其, a question particle. 期 does not mean “date” here.
  - first: 021-46a.2
    last: 021-47a.1
    opening: 有頍者弁
    lines:
      - {last: 021-46a.3, translation: 43-44}
      - {last: 021-46a.5, translation: 45-46}
      - {last: 021-46a.7, translation: 47-48}
      - {last: 021-46a.9, translation: 49-50}
      - {last: 021-46a.11, translation: 51-52}
      - {last: 021-47a.1, translation: 53-54}
    vernacular: 高高戴著的是皮帽，正戴在頭上。你的酒既甘美，你的菜又豐盛。來的哪裡是外人？都是兄弟和甥舅。就像那下雪，先落下的是雪珠。死亡不知在哪一天，相見的日子沒有多少了。今晚且開懷飲酒，君子只管歡宴。
    readings:
      - {lemma: 殽, pinyin: yáo}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 樂, pinyin: lè}
