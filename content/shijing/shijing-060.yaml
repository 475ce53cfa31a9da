section: shijing-wey-feng
title: {zh: 芄蘭, en: The Milkweed Vine}
aliases: [Wan Lan]
translationSource: corpus/shijing/shijing061.txt
introduction:
  zh: 一個孩子佩起成人的飾物，擺出大人的架子。《毛詩序》的傳統說法認為諷刺衛惠公年少驕傲；今人也讀作少女嗔怪舊日玩伴。芄蘭的莢像解結的角錐，葉子像射箭的扳指，起興的植物與佩飾正好相似。
  en: A boy wears a grown man’s ornaments and puts on airs. The Mao preface traditionally sees the young Duke Hui of Wey; others hear a girl teasing a former playmate. The vine’s pods resemble his knot pick, and its leaves his archer’s thumb ring.
anthology: 那孩子腰間掛上了解結的角錐，又掛上了射箭的扳指，活像芄蘭藤上吊著的莢和葉。東西是大人的，他便也學起大人來，慢條斯理地踱著步，衣帶一晃一晃，見了從前的玩伴竟裝作不認識。被冷落的人又好氣又好笑：瞧你那副一本正經的樣子！
corrections:
  - {segment: 005-38a.2, old: 支。, new: 支，, reason: Verse punctuation.}
  - {segment: 005-38a.6, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 005-39a.2, old: 葉。, new: 葉，, reason: Verse punctuation.}
  - {segment: 005-39a.6, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
  - first: 005-38a.2
    last: 005-39a.1
    opening: 芄蘭之支
    lines:
      - {last: 005-38a.3, translation: 7-8}
      - {last: 005-38a.5, translation: 9-10}
      - {last: 005-39a.1, translation: 11-12}
    vernacular: 芄蘭的枝上結著莢，那孩子佩上了角錐。雖然佩上了角錐，卻不肯理會我。大模大樣，慢條斯理啊，垂下的衣帶一搖一擺啊。
    variants:
      - lemma: 支
        kind: textual
        text: 枝
        witness: shi-kao
        note:
          zh: 《詩攷》記《說文》《說苑》都引作「芄蘭之枝」，與下章的「葉」相對。
          en: The Shikao records 枝, “branch,” from the Shuowen and the Shuoyuan, parallel to the leaves of the next stanza.
      - lemma: 悸
        kind: textual
        text: 萃
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「萃」，形容下垂，可見「悸」在此不是心驚。
          en: The Han text has 萃, “dangling,” showing that 悸 here is not about a pounding heart.
  - first: 005-39a.2
    last: 005-40a.1
    opening: 芄蘭之葉
    lines:
      - {last: 005-39a.3, translation: 16-17}
      - {last: 005-39a.5, translation: 18-19}
      - {last: 005-40a.1, translation: 20-21}
    vernacular: 芄蘭長著彎彎的葉，那孩子佩上了扳指。雖然佩上了扳指，卻不肯親近我。大模大樣，慢條斯理啊，垂下的衣帶一搖一擺啊。
    readings:
      - {lemma: 甲, pinyin: xiá, reason: {zh: 通「狎」, en: 'For 狎: to be close to'}}
    variants:
      - lemma: 甲
        kind: textual
        text: 狎
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「狎」，即親近；毛詩的「甲」是它的借字。
          en: The Han text has 狎, “to be familiar with,” for which Mao’s 甲 is a loan.
