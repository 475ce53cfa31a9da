section: shijing-wey-feng
title: {zh: 竹竿, en: The Bamboo Rod}
aliases: [Zhu Gan]
translationSource: corpus/shijing/shijing060.txt
introduction:
  zh: 遠嫁的衛國女子回想少女時代在淇水邊釣魚、嬉遊的日子。《毛詩序》的傳統說法認為她嫁到異國不受禮遇，思歸而能以禮自持。泉源與淇水的左右位置說了兩遍，故鄉的地形記得越清楚，回不去的悵惘就越深。
  en: A woman married far from Wey remembers fishing in the Qi as a girl. The Mao preface traditionally says she was unhappy in her marriage but bore it with propriety. She twice rehearses which stream lay to the left and which to the right.
anthology: 閉上眼睛，她還說得出家鄉的樣子：泉源在左邊，淇水在右邊，她拿著細長的竹竿坐在岸上釣魚，一笑露出白白的牙，走起路來佩玉輕輕地響。如今淇水想必還在流，松木船也還在水上，她卻嫁得太遠，只能坐車出去走一走，把想家的心事散一散。
paragraphs:
  - first: 005-31a.2
    last: 005-32a.1
    opening: 籊籊竹竿
    lines:
      - {last: 005-31a.3, translation: 7-8}
      - {last: 005-32a.1, translation: 9-10}
    vernacular: 竹竿又細又長，拿它在淇水邊釣魚。難道我不想念你？只是路遠沒法回去。
  - first: 005-32a.2
    last: 005-32a.5
    opening: 泉源在左
    lines:
      - {last: 005-32a.3, translation: 14-15}
      - {last: 005-32a.5, translation: 16-17}
    vernacular: 泉源在左邊，淇水在右邊。女子出嫁，就遠離了兄弟父母。
  - first: 005-33a.2
    last: 005-33a.5
    opening: 淇水在右
    lines:
      - {last: 005-33a.3, translation: 21-22}
      - {last: 005-33a.5, translation: 23-24}
    vernacular: 淇水在右邊，泉源在左邊。輕巧地一笑露出潔白的牙齒，身上的佩玉隨著步子有節奏地擺動。
  - first: 005-34a.2
    last: 005-35a.1
    opening: 淇水滺滺
    lines:
      - {last: 005-34a.3, translation: 28-29}
      - {last: 005-35a.1, translation: 30-31}
    vernacular: 淇水悠悠地流，檜木做的槳，松木做的船。駕起車出去走走，來排解我的憂愁。
    readings:
      - {lemma: 檜, pinyin: guì}
      - {lemma: 寫, pinyin: xiè, reason: {zh: 通「瀉」, en: 'For 瀉: to pour out'}}
    variants:
      - lemma: 楫
        kind: textual
        text: 檝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「檝」，與「楫」同是划船的槳。
          en: The Shiwen records 檝, another way of writing “oar.”
