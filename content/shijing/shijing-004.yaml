section: shijing-zhou-nan
title: {zh: 樛木, en: Trees with Drooping Boughs}
aliases: [Jiu Mu]
translationSource: corpus/shijing/shijing005.txt
introduction:
  zh: 一首祝福的歌，以葛藟攀附彎垂的樹枝，比喻福祿圍繞著君子。《毛詩序》的傳統說法認為讚美后妃能施恩於下而不嫉妒。三章每章只換兩個字，藤蔓越纏越密，福祿也由安定、扶助而至於成全。
  en: 'A blessing: as vines cling to a bending tree, so may good fortune surround the lord. The Mao preface traditionally praises a queen who stoops to those below her without jealousy. Only two characters change in each stanza, and with them the blessing grows.'
anthology: 南方有一種樹，枝條彎彎地垂向地面，野葡萄藤便順著它往上爬，先是攀住，繼而蓋滿，最後一圈圈繞了個遍。唱歌的人看著這棵樹，向席上那位快樂的君子祝福：願福祿也這樣跟著您，使您安穩，給您扶持，成全您的一生。
corrections:
  - {segment: 001-22a.3, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 001-23a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 001-24a.4, old: 子。, new: 子，, reason: Verse punctuation.}
translationCorrections:
  - {line: 9, old: doliches, new: dolichos, reason: Misspelling.}
paragraphs:
  - first: 001-22a.1
    last: 001-22a.4
    opening: 南有樛木
    lines:
      - {last: 001-22a.2, translation: 8-9}
      - {last: 001-22a.4, translation: 10-11}
    vernacular: 南方有枝條彎垂的樹，葛藟攀附著它。快樂的君子啊，願福祿使他安寧。
    variants:
      - lemma: 樛
        kind: textual
        text: 朻
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說馬融本與《韓詩》都作「朻」，讀音相同；《說文》把「朻」解作樹高。
          en: The Shiwen says Ma Rong and the Han text have 朻, with the same sound. The Shuowen explains that word as “tall,” not “drooping.”
      - lemma: 纍
        kind: textual
        text: 虆
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本加草頭作「虆」，仍是藤蔓纏繞的意思。
          en: Another copy in the Shiwen adds the grass radical; the sense is still “to twine around.”
  - first: 001-23a.2
    last: 001-23a.5
    opening: 南有樛木
    lines:
      - {last: 001-23a.3, translation: 15-16}
      - {last: 001-23a.5, translation: 17-18}
    vernacular: 南方有枝條彎垂的樹，葛藟覆蓋著它。快樂的君子啊，願福祿扶助他。
  - first: 001-24a.2
    last: 001-24a.5
    opening: 南有樛木
    lines:
      - {last: 001-24a.3, translation: 22-23}
      - {last: 001-24a.5, translation: 24-25}
    vernacular: 南方有枝條彎垂的樹，葛藟纏繞著它。快樂的君子啊，願福祿成全他。
