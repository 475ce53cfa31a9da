section: shijing-cao-feng
title: {zh: 蜉蝣, en: The Mayfly}
aliases: [衣冠楚楚, 蜉蝣之羽, Fu You]
translationSource: corpus/shijing/shijing151.txt
introduction:
  zh: 《曹風》的首篇，從朝生暮死的蜉蝣想到人的歸宿。《毛詩序》的傳統說法認為曹昭公國小而好奢，將無所依靠。詩把蟲翅寫成鮮明的衣裳，越美越顯得短促；「於我歸處」或解作到我這裡來，或解作我將歸於何處。
  en: The mayfly’s wings are like fine new clothes, and it lives a day. The Mao preface traditionally warns the extravagant Duke Zhao of little Cao. The refrain may invite the doomed to shelter with the speaker, as Legge has it, or ask where he himself will come to rest.
anthology: 蜉蝣剛從土裡鑽出來，一對翅膀又薄又亮，像穿著一身雪白的新麻衣，在水面上得意地飛。牠不知道自己活不過今天。看牠的人卻知道，於是想到朝堂上那些衣冠楚楚的人，又想到自己：這一身光鮮能穿多久？到了最後，我又要歸到哪裡去呢？
corrections:
  - {segment: 014-3a.2, old: 羽。, new: 羽，, reason: Verse punctuation.}
  - {segment: 014-4a.1, old: 處？, new: 處。, reason: Verse punctuation.}
  - {segment: 014-4a.2, old: 翼。, new: 翼，, reason: Verse punctuation.}
  - {segment: 014-5a.1, old: 息？, new: 息。, reason: Verse punctuation.}
  - {segment: 014-6a.1, old: 說？, new: 說。, reason: Verse punctuation.}
paragraphs:
  - first: 014-3a.2
    last: 014-4a.1
    opening: 蜉蝣之羽
    lines:
      - {last: 014-3a.3, translation: 7-8}
      - {last: 014-4a.1, translation: 9-10}
    vernacular: 蜉蝣的翅膀，像鮮明整潔的衣裳。我心裡憂愁啊，哪裡是我歸去安居的地方？
    famousLines:
      - {lemma: 蜉蝣之羽衣裳楚楚, english: The mayfly’s wings are robes so fresh and fine.}
  - first: 014-4a.2
    last: 014-5a.1
    opening: 蜉蝣之翼
    lines:
      - {last: 014-4a.3, translation: 14-15}
      - {last: 014-5a.1, translation: 16-17}
    vernacular: 蜉蝣的羽翼，像光彩華麗的衣服。我心裡憂愁啊，哪裡是我歸去安息的地方？
  - first: 014-5a.2
    last: 014-6a.1
    opening: 蜉蝣掘閱
    lines:
      - {last: 014-5a.3, translation: 21-22}
      - {last: 014-6a.1, translation: 23-24}
    vernacular: 蜉蝣破土而出，像穿著雪白的麻衣。我心裡憂愁啊，哪裡是我歸去止宿的地方？
    readings:
      - {lemma: 說, pinyin: shuì}
    variants:
      - lemma: 掘
        kind: textual
        text: 堀
        witness: shi-kao
        note:
          zh: 《詩攷》據《說文》引作「堀閱」，「堀」是洞穴，指蜉蝣從土穴中鑽出。
          en: The Shikao cites the Shuowen’s 堀, “burrow,” from which the insect emerges.
