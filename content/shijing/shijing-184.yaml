section: shijing-xiao-ya-hong-yan
title: {zh: 鶴鳴, en: The Crane Cries}
aliases: [他山之石, 可以攻玉, 鶴鳴九皋, He Ming]
translationSource: corpus/shijing/shijing189.txt
introduction:
  zh: 全篇由鶴、魚、檀樹、山石四組景物組成，沒有一句說破用意。《毛詩序》的傳統說法認為是教誨宣王，舊注解為勸他訪求隱居的賢人；朱熹則讀出四層哲理。「它山之石，可以攻玉」後來比喻借助別人來改進自己。
  en: Crane, fish, trees and stones are set side by side with no explanation. The Mao preface traditionally calls it instruction for King Xuan, and commentators hear advice to seek hidden talent. The last couplet became the proverb for learning from outsiders.
anthology: 鶴藏在沼澤深處，叫聲卻傳到四野，傳上天空；魚有時潛在深淵，有時游到洲邊。那座園子多麼可愛，有高大的檀樹，樹下也有落葉和不成材的楮樹。別處山上的石頭看著粗糙，拿來卻正好磨玉。有用的人才不一定在眼前，也不一定合你的眼，就看你肯不肯去找。
corrections:
  - {segment: 018-21a.7, old: 檀；, new: 檀，, reason: Verse punctuation.}
  - {segment: 018-22a.7, old: 檀；, new: 檀，, reason: Verse punctuation.}
paragraphs:
  - first: 018-21a.2
    last: 018-21a.10
    opening: 鶴鳴于九
    lines:
      - {last: 018-21a.3, translation: 8-9}
      - {last: 018-21a.5, translation: 10-11}
      - {last: 018-21a.8, translation: 12-14}
      - {last: 018-21a.10, translation: 15-16}
    vernacular: 鶴在曲折的沼澤深處鳴叫，聲音傳遍四野。魚潛藏在深淵，有時也游到小洲邊。那園子真叫人喜愛，裡面種著檀樹，樹下是一地落葉。別的山上的石頭，可以用作磨石。
    readings:
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 它
        kind: textual
        text: 他
        witness: shi-kao
        note:
          zh: 《說文》引作「他山」，今天的成語即用此字；《釋文》說「它」是古「他」字。
          en: The Shuowen quotes 他, as in the modern proverb. The Shiwen explains 它 as its ancient form.
      - lemma: 錯
        kind: textual
        text: 厝
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「厝」，解作磨刀石；「錯」在這裡不是錯誤。
          en: The Shuowen has 厝, “whetstone.” 錯 does not mean “mistake” here.
  - first: 018-22a.2
    last: 018-22a.10
    opening: 鶴鳴于九
    lines:
      - {last: 018-22a.3, translation: 21-22}
      - {last: 018-22a.5, translation: 23-24}
      - {last: 018-22a.8, translation: 25-27}
      - {last: 018-22a.10, translation: 28-29}
    vernacular: 鶴在曲折的沼澤深處鳴叫，聲音傳到天上。魚游在小洲邊，有時也潛藏在深淵。那園子真叫人喜愛，裡面種著檀樹，樹下長著楮樹。別的山上的石頭，可以用來琢磨美玉。
    readings:
      - {lemma: 樂, pinyin: lè}
    famousLines:
      - {lemma: 鶴鳴于九皋聲聞于天, english: 'The crane cries deep in the marsh, and its voice is heard in the sky.'}
      - {lemma: 它山之石可以攻玉, english: Stones from other hills can polish our jade.}
