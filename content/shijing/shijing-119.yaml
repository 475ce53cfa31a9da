section: shijing-tang-feng
title: {zh: 杕杜, en: The Lone Pear Tree}
aliases: [踽踽獨行, Di Du]
translationSource: corpus/shijing/shijing120.txt
introduction:
  zh: 沒有兄弟的人獨自行路，盼望路人伸手相助。《毛詩序》的傳統說法認為諷刺晉君不能親近宗族，將被曲沃吞併。孤生的棠梨尚有茂密的葉子，人卻無所依傍；明知別人不如同胞，仍向別人呼求，更見孤苦。
  en: A man without brothers walks alone and appeals to passers-by. The Mao preface traditionally blames a ruler of Jin for estranging his kin. Even the solitary pear tree has its leaves; he knows strangers are no substitute for family, yet has nobody else to ask.
anthology: 路邊孤零零地立著一棵棠梨，葉子倒長得密密的。他從樹下走過，只有影子跟著。路上並不是沒有人，可是再多的人，也抵不上一個同父的兄弟。他看著一張張陌生的臉，心裡一遍遍地問：你們為什麼不肯同我親近一點？看見沒有兄弟的人，為什麼不幫一把？
corrections:
  - {segment: 010-32a.4, old: 踽。, new: 踽，, reason: Verse punctuation.}
  - {segment: 010-33a.4, old: 睘。, new: 睘，, reason: Verse punctuation.}
paragraphs:
  - first: 010-32a.2
    last: 010-32a.10
    opening: 有杕之杜
    lines:
      - {last: 010-32a.3, translation: 6-7}
      - {last: 010-32a.6, translation: 8-10}
      - {last: 010-32a.8, translation: 11-12}
      - {last: 010-32a.10, translation: 13-14}
    vernacular: 有一棵孤零零的棠梨，它的葉子十分茂盛。我孤單地獨自行走，難道沒有別人？都不如我同父的兄弟。唉，路上的行人啊，為什麼不來親近我？一個人沒有兄弟，為什麼不幫助他？
  - first: 010-33a.2
    last: 010-33a.10
    opening: 有杕之杜
    lines:
      - {last: 010-33a.3, translation: 18-19}
      - {last: 010-33a.6, translation: 20-22}
      - {last: 010-33a.8, translation: 23-24}
      - {last: 010-33a.10, translation: 25-26}
    vernacular: 有一棵孤零零的棠梨，它的葉子十分繁密。我無依無靠地獨自行走，難道沒有別人？都不如我同姓的親族。唉，路上的行人啊，為什麼不來親近我？一個人沒有兄弟，為什麼不幫助他？
    variants:
      - lemma: 睘睘
        kind: graphic
        text: 煢煢
        note:
          zh: 「睘睘」即「煢煢」，形容孤獨無依，《釋文》記有這一寫法。
          en: 睘睘 is the word usually written 煢煢, “all alone,” a spelling that the Shiwen records.
