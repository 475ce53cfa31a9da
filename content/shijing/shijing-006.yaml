section: shijing-zhou-nan
title: {zh: 桃夭, en: The Young Peach Tree}
aliases: [桃之夭夭, 宜室宜家, 之子于歸, Tao Yao]
translationSource: corpus/shijing/shijing007.txt
introduction:
  zh: 送女子出嫁的賀歌，以桃樹的花、果、葉起興，祝她使夫家和順興旺。《毛詩序》的傳統說法認為后妃不妒忌，使天下男女及時婚嫁。《大學》曾引末章說明齊家的道理，桃花比美人也由此成為傳統。
  en: A wedding song moves from the peach tree’s blossom to its fruit and leaves, wishing the bride a flourishing home. The Mao preface traditionally attributes timely marriages to the queen’s influence. The Great Learning quotes the last stanza on ordering one’s family.
anthology: 春天，年輕的桃樹開了滿枝的花，紅得像要燒起來。就在這樣的日子裡，一位姑娘出嫁了。送親的人望著桃樹唱道：花開過後會結出肥大的果子，果子摘了還有一樹濃蔭。她到了那邊，也一定會讓夫妻和美，讓一家老小都過得好。
paragraphs:
  - first: 001-34a.1
    last: 001-34a.4
    opening: 桃之夭夭
    lines:
      - {last: 001-34a.2, translation: 7-8}
      - {last: 001-34a.4, translation: 9-10}
    vernacular: 桃樹年輕又茂盛，花兒開得鮮豔耀眼。這位姑娘要出嫁了，定能使她的家庭和順。
    variants:
      - lemma: 華
        kind: graphic
        text: 花
        note:
          zh: 「華」是「花」的古字，這裡讀huā，指桃花。
          en: 華 is the older way of writing 花. Read huā, it means the blossom itself.
    famousLines:
      - {lemma: 桃之夭夭灼灼其華, english: 'The peach tree is young and fresh, ablaze with blossom.'}
      - {lemma: 之子于歸宜其室家, english: This girl goes to be married; she will be good for her home.}
  - first: 001-35a.2
    last: 001-35a.5
    opening: 桃之夭夭
    lines:
      - {last: 001-35a.3, translation: 14-15}
      - {last: 001-35a.5, translation: 16-17}
    vernacular: 桃樹年輕又茂盛，果實結得又多又大。這位姑娘要出嫁了，定能使她的家室美滿。
  - first: 001-36a.2
    last: 001-36a.5
    opening: 桃之夭夭
    lines:
      - {last: 001-36a.3, translation: 21-22}
      - {last: 001-36a.5, translation: 23-24}
    vernacular: 桃樹年輕又茂盛，葉子長得密密層層。這位姑娘要出嫁了，定能使她的家人和睦。
