section: shijing-zhou-nan
title: {zh: 螽斯, en: The Katydids}
aliases: [螽斯衍慶, Zhong Si]
translationSource: corpus/shijing/shijing006.txt
introduction:
  zh: 祝人多子多孫的短歌，以成群繁衍的螽斯作比。《毛詩序》的傳統說法認為后妃不妒忌，所以子孫眾多。全詩靠六組疊字寫出蟲群的形與聲，後世便以「螽斯衍慶」作為賀人生子的吉語。
  en: This short song wishes someone descendants as numerous as swarming katydids. The Mao preface traditionally credits the many children to a queen free of jealousy. Six doubled words carry the whole poem, giving the sight and the hum of the swarm.
anthology: 田野裡的螽斯張開翅膀，密密麻麻地飛起來，嗡嗡的聲音響成一片，落下時又親親熱熱地擠在一處。古人見牠們生得這樣多，處得這樣好，就拿來向人道賀：願你家的子孫也是如此，人丁興旺，一代接著一代，和和氣氣地聚在一起。
translationCorrections:
  - {line: 17, old: descendents, new: descendants, reason: Misspelling.}
  - {line: 24, old: descendents, new: descendants, reason: Misspelling.}
paragraphs:
  - first: 001-28a.1
    last: 001-29a.1
    opening: 螽斯羽詵
    lines:
      - {last: 001-28a.2, translation: 8-9}
      - {last: 001-29a.1, translation: 10-11}
    vernacular: 螽斯張開翅膀，密密地聚成一群啊。你的子孫正該這樣，眾多而興盛啊。
    readings:
      - {lemma: 振振, pinyin: zhēn zhēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 斯
        kind: textual
        text: 蜤
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《爾雅》作「蜤」。依此「斯」是蟲名的一部分，不是語助詞。
          en: The Shiwen notes 蜤 in the Erya. Written so, the syllable belongs to the insect’s name and is not a particle.
  - first: 001-29a.2
    last: 001-29a.4
    opening: 螽斯羽薨
    lines:
      - {last: 001-29a.3, translation: 15-16}
      - {last: 001-29a.4, translation: 17-18}
    vernacular: 螽斯張開翅膀，嗡嗡地一齊飛啊。你的子孫正該這樣，綿延不絕啊。
  - first: 001-30a.2
    last: 001-31a.1
    opening: 螽斯羽揖
    lines:
      - {last: 001-30a.3, translation: 22-23}
      - {last: 001-31a.1, translation: 24-25}
    vernacular: 螽斯張開翅膀，紛紛會聚在一起啊。你的子孫正該這樣，和睦地團聚啊。
    readings:
      - {lemma: 揖揖, pinyin: jí jí, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
