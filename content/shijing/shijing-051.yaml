section: shijing-yong-feng
title: {zh: 蝃蝀, en: The Rainbow}
aliases: [Di Dong]
translationSource: corpus/shijing/shijing052.txt
introduction:
  zh: 責備一個不依父母之命而嫁的女子。《毛詩序》的傳統說法認為衛文公以正道教民，國人因而不齒私奔。古人把虹看作陰陽不正之氣，不敢用手去指；前兩章借它起興，末章連用四個「也」字，變成直接的斥責。
  en: A woman is condemned for marrying on her own terms. The Mao preface traditionally credits Duke Wen of Wey with making elopement shameful. The rainbow was an ill-omened mingling of forces at which no one dared point. The last stanza drops the image and scolds outright.
anthology: 東邊出了虹，大人趕緊按下孩子的手，不許去指。村裡人議論那個姑娘時，也是這副神情。女子長大了本來就要離開父母兄弟，可她等不及媒人，也不等爹娘點頭，自己就跟人走了。眾人搖著頭說：這個人啊，一心只想成親，信用和本分全不要了。
corrections:
  - {segment: 004-38a.3, old: 雨？, new: 雨。, reason: Verse punctuation.}
  - {segment: 004-39a.2, old: 也。, new: 也，, reason: Verse punctuation.}
  - {segment: 004-39a.4, old: 也。, new: 也，, reason: Verse punctuation.}
paragraphs:
  - first: 004-37a.2
    last: 004-37a.5
    opening: 蝃蝀在東
    lines:
      - {last: 004-37a.3, translation: 7-8}
      - {last: 004-37a.5, translation: 9-10}
    vernacular: 彩虹出現在東方，沒有人敢用手指它。女子出嫁，就遠離了父母兄弟。
    variants:
      - lemma: 蝃
        kind: textual
        text: 螮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《爾雅》作「螮蝀」，讀音相同，都是虹的古名。
          en: The Shiwen notes the Erya’s 螮蝀, another spelling of this old name for the rainbow.
  - first: 004-38a.2
    last: 004-38a.5
    opening: 朝隮于西
    lines:
      - {last: 004-38a.3, translation: 14-15}
      - {last: 004-38a.5, translation: 16-17}
    vernacular: 早晨彩虹升起在西方，整個早上都下雨。女子出嫁，就遠離了兄弟父母。
    readings:
      - {lemma: 朝, context: 朝隮, pinyin: zhāo}
  - first: 004-39a.2
    last: 004-40a.1
    opening: 乃如之人
    lines:
      - {last: 004-39a.3, translation: 21-22}
      - {last: 004-40a.1, translation: 23-24}
    vernacular: 竟有這樣的人啊，一心只想著婚嫁啊。太不守貞信啊，不懂得父母之命啊。
    readings:
      - {lemma: 大, pinyin: tài}
