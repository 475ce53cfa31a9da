section: shijing-da-ya-sheng-min
title: {zh: 鳧鷖, en: Ducks and Gulls}
aliases: [公尸燕飲, Fu Yi]
translationSource: corpus/shijing/shijing253.txt
introduction:
  zh: 正祭的次日，設宴答謝代祖先受祭的公尸。《毛詩序》的傳統說法認為太平之世的君子能守住成業，神明祖考都感到安樂。水鳥由河中到沙灘、小洲、港汊、峽口，處處自在；末句不說得福，而說以後沒有艱難，略含戒意。
  en: On the day after a sacrifice, the man who impersonated the ancestor is thanked with a feast. The Mao preface traditionally praises a ruler who preserves what he inherited. Waterbirds are at ease in five places; the last blessing is simply that no trouble may follow.
anthology: 昨天他端坐在上面，代替祖先受了一整天的祭；今天主人特地再擺一席，請他以自己的身分好好吃一頓。河上的野鴨和白鷗，一會兒在水裡，一會兒在沙灘，自在得很，他也同樣輕鬆。酒是濾清的，肉是剛烤的。大家說：您吃得高興，福氣就會降下來，往後也不會有難處了。
corrections:
  - {segment: 024-32a.2, old: 涇。, new: 涇，, reason: Verse punctuation.}
  - {segment: 024-33a.2, old: 沙。, new: 沙，, reason: Verse punctuation.}
  - {segment: 024-34a.2, old: 渚。, new: 渚，, reason: Verse punctuation.}
  - {segment: 024-35a.2, old: 潀。, new: 潀，, reason: Verse punctuation.}
  - {segment: 024-36a.2, old: 亹。, new: 亹，, reason: Verse punctuation.}
translationCorrections:
  - {line: 7, old: on the King;, new: on the Jing;, reason: Transcription error.}
paragraphs:
  - first: 024-32a.2
    last: 024-33a.1
    opening: 鳧鷖在涇
    lines:
      - {last: 024-32a.3, translation: 7-8}
      - {last: 024-32a.5, translation: 9-10}
      - {last: 024-33a.1, translation: 11-12}
    vernacular: 野鴨和鷗鳥在涇水中，公尸來赴宴，多麼安寧。你的酒很清，你的菜很香。公尸宴飲，福祿來成全你。
    readings:
      - {lemma: 殽, pinyin: yáo}
  - first: 024-33a.2
    last: 024-34a.1
    opening: 鳧鷖在沙
    lines:
      - {last: 024-33a.3, translation: 16-17}
      - {last: 024-33a.5, translation: 18-19}
      - {last: 024-34a.1, translation: 20-21}
    vernacular: 野鴨和鷗鳥在沙灘上，公尸來赴宴，多麼合宜。你的酒很多，你的菜很好。公尸宴飲，福祿來幫助你。
    readings:
      - {lemma: 殽, pinyin: yáo}
      - {lemma: 為, pinyin: wèi}
  - first: 024-34a.2
    last: 024-35a.1
    opening: 鳧鷖在渚
    lines:
      - {last: 024-34a.3, translation: 25-26}
      - {last: 024-34a.5, translation: 27-28}
      - {last: 024-35a.1, translation: 29-30}
    vernacular: 野鴨和鷗鳥在小洲上，公尸來赴宴，安然止息。你的酒已經濾清，你的菜是乾肉。公尸宴飲，福祿降臨給你。
    readings:
      - {lemma: 殽, pinyin: yáo}
  - first: 024-35a.2
    last: 024-36a.1
    opening: 鳧鷖在潀
    lines:
      - {last: 024-35a.3, translation: 34-35}
      - {last: 024-35a.5, translation: 36-37}
      - {last: 024-36a.1, translation: 38-39}
    vernacular: 野鴨和鷗鳥在水流交會的地方，公尸來赴宴，受人尊敬。已經在宗廟宴飲，福祿就降在這裡。公尸宴飲，福祿層層積聚。
    readings:
      - {lemma: 降, pinyin: xiáng}
  - first: 024-36a.2
    last: 024-37a.1
    opening: 鳧鷖在亹
    lines:
      - {last: 024-36a.3, translation: 43-44}
      - {last: 024-36a.5, translation: 45-46}
      - {last: 024-37a.1, translation: 47-48}
    vernacular: 野鴨和鷗鳥在峽口，公尸來到這裡，和悅歡暢。美酒使人歡欣，燒肉烤肉香氣芬芳。公尸宴飲，今後不會有艱難。
    readings:
      - {lemma: 亹, pinyin: mén}
    variants:
      - lemma: 止熏熏
        kind: textual
        text: 燕醺醺
        witness: shi-kao
        note:
          zh: 《詩攷》記《說文》引作「公尸來燕醺醺」，是說公尸宴飲而醉；毛傳則解「熏熏」為和悅。
          en: The Shikao records the Shuowen’s “comes to feast and is tipsy.” Mao understands the received 熏熏 as contented.
