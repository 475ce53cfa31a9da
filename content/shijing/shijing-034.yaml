section: shijing-bei-feng
title: {zh: 匏有苦葉, en: The Gourd Has Bitter Leaves}
aliases: [深厲淺揭, Pao You Ku Ye]
translationSource: corpus/shijing/shijing035.txt
introduction:
  zh: 一位女子清晨守在渡口，等對岸的人來迎娶。《毛詩序》的傳統說法認為諷刺衛宣公與夫人淫亂，以渡水須量深淺比喻行事須合禮。詩中的水漲、雉鳴、雁聲都與婚期有關，直到最後一句才說破她為什麼不上船。
  en: A woman waits at a ford at dawn. The Mao preface traditionally reads it as a satire on Duke Xuan of Wey and his consort. Rising water, a calling pheasant and wild geese all hint at marriage; only the last line tells why she will not cross.
anthology: 葫蘆的葉子枯了，渡口的水漲得滿滿的。她一早就來到岸邊，心想：水深就和衣蹚過來，水淺就提起衣裳，有什麼難的？野雞在叫伴，大雁在晨光裡飛過，要娶親可得趁冰還沒化。船夫連連招手，旁人都上了船，她只搖頭說：我在等我的朋友。
corrections:
  - {segment: 003-64a.2, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 003-64a.4, old: 否？, new: 否，, reason: Verse punctuation.}
paragraphs:
  - first: 003-61a.2
    last: 003-61a.4
    opening: 匏有苦葉
    lines:
      - {last: 003-61a.3, translation: 7-8}
      - {last: 003-61a.4, translation: 9-10}
    vernacular: 葫蘆的葉子已經枯苦，渡口的水也深了。水深就穿著衣裳蹚過去，水淺就提起衣裳走過去。
    variants:
      - lemma: 厲
        kind: textual
        text: 砅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》作「砅」，指踩著石頭渡水；毛傳則解為穿著衣服涉水。
          en: The Shiwen reports the Shuowen’s 砅, “to cross on stepping stones.” Mao understands wading with one’s clothes on.
    famousLines:
      - {lemma: 深則厲淺則揭, english: 'Where it is deep, wade in with your clothes on; where shallow, lift them.'}
  - first: 003-62a.2
    last: 003-62a.5
    opening: 有瀰濟盈
    lines:
      - {last: 003-62a.3, translation: 14-15}
      - {last: 003-62a.5, translation: 16-17}
    vernacular: 渡口的水漲得滿滿的，雌雉在咯咯地叫。水雖滿卻沾不濕車軸，雌雉鳴叫是在尋求牠的配偶。
    readings:
      - {lemma: 瀰, pinyin: mǐ, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 003-63a.2
    last: 003-63a.5
    opening: 雝雝鳴雁
    lines:
      - {last: 003-63a.3, translation: 21-22}
      - {last: 003-63a.5, translation: 23-24}
    vernacular: 大雁和諧地鳴叫，朝陽初升，天剛放亮。男子如果要娶妻，要趁著河冰還沒融化。
  - first: 003-64a.2
    last: 003-65a.1
    opening: 招招舟子
    lines:
      - {last: 003-64a.3, translation: 28-29}
      - {last: 003-65a.1, translation: 30-31}
    vernacular: 船夫連連招手，別人都渡河，我卻不渡。別人都渡河，我卻不渡，我要等待我的朋友。
    variants:
      - lemma: 卬
        context: 否人涉卬
        kind: textual
        text: 仰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「仰」，讀音同「卬」，仍是「我」的意思。
          en: The Shiwen records 仰, read like 卬 and still meaning “I.”
