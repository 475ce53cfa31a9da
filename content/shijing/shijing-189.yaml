section: shijing-xiao-ya-hong-yan
title: {zh: 斯干, en: The House by the Stream}
aliases: [弄璋, 弄瓦, 竹苞松茂, 夢熊, Si Gan]
translationSource: corpus/shijing/shijing194.txt
introduction:
  zh: 新宮室落成時的頌歌。《毛詩序》的傳統說法認為寫宣王的宮室。前五章由山水、築牆寫到飛簷、庭院，後四章轉入臥室裡的吉夢與生兒育女。生男「弄璋」、生女「弄瓦」出於此，兩者待遇懸殊，反映當時的男尊女卑。
  en: A song for a new palace, which the Mao preface traditionally assigns to King Xuan. It moves from the site and the winged roofs to the bedroom, lucky dreams and children. Sons get jade and daughters a spindle whorl, a contrast that shows the period’s unequal expectations.
anthology: 新房子臨著清澗，對著南山，牆夯得結結實實，風雨進不來，鳥鼠鑽不透，屋簷翹起，像錦雞正要展翅。願住在這裡的兄弟和和氣氣。夜裡鋪好竹蓆，安穩睡一覺，夢見熊就生男孩，夢見蛇就生女孩。照那時的規矩，男孩放在床上玩玉璋，女孩放在地上玩紡錘。
corrections:
  - {segment: 018-52a.5, old: 處；, new: 處，, reason: Verse punctuation.}
  - {segment: 018-54a.3, old: 棘，, new: 棘。, reason: Verse punctuation.}
  - {segment: 018-57a.2, old: 之：, new: 之，, reason: Verse punctuation.}
  - {segment: 018-57a.3, old: 羆？, new: 羆，, reason: Verse punctuation.}
  - {segment: 018-57a.5, old: 蛇？, new: 蛇，, reason: Verse punctuation.}
  - {segment: 018-58a.2, old: 子：, new: 子，, reason: Verse punctuation.}
  - {segment: 018-58a.3, old: 床，, new: 床。, reason: Verse punctuation.}
  - {segment: 018-59a.2, old: 子：, new: 子，, reason: Verse punctuation.}
  - {segment: 018-59a.3, old: 地，, new: 地。, reason: Verse punctuation.}
paragraphs:
  - first: 018-51a.2
    last: 018-52a.1
    opening: 秩秩斯干
    lines:
      - {last: 018-51a.3, translation: 8-9}
      - {last: 018-51a.5, translation: 10-11}
      - {last: 018-52a.1, translation: 12-14}
    vernacular: 這山澗的水清清地流，那南山幽深遙遠。像竹子一樣叢生，像松樹一樣茂盛。哥哥和弟弟，要互相友愛，不要互相算計。
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 018-52a.2
    last: 018-52a.6
    opening: 似續妣祖
    lines:
      - {last: 018-52a.4, translation: 19-21}
      - {last: 018-52a.6, translation: 22-23}
    vernacular: 繼承先妣先祖的基業，築起上百堵牆的宮室，門戶有的朝西，有的朝南。在這裡居住，在這裡安身，在這裡歡笑，在這裡交談。
  - first: 018-53a.2
    last: 018-54a.1
    opening: 約之閣閣
    lines:
      - {last: 018-53a.3, translation: 28-29}
      - {last: 018-54a.1, translation: 30-32}
    vernacular: 把築牆的夾板捆得緊緊的，夯土的聲音橐橐響。風雨被擋在外面，鳥鼠被趕得遠遠的，這是君子安居的地方。
    readings:
      - {lemma: 芋, pinyin: yǔ, reason: {zh: 通「宇」, en: 'For 宇: to shelter'}}
    variants:
      - lemma: 芋
        kind: textual
        text: 幠
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「芋」讀作「幠」，即覆蓋、庇身；毛傳解作大。
          en: Zheng Xuan reads 幠, “to shelter”; Mao explains 芋 as “great.”
  - first: 018-54a.2
    last: 018-55a.1
    opening: 如跂斯翼
    lines:
      - {last: 018-54a.3, translation: 37-38}
      - {last: 018-55a.1, translation: 39-41}
    vernacular: 宮室像人踮腳站立那樣端正，像箭那樣稜角筆直。像鳥張開翅膀，像錦雞正在飛翔，這是君子登臨的廳堂。
    readings:
      - {lemma: 跂, pinyin: qǐ, reason: {zh: 通「企」, en: 'For 企: on tiptoe'}}
    variants:
      - lemma: 棘
        kind: textual
        text: 朸
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「朸」，指屋角的稜；毛傳也把「棘」解作稜角。
          en: The Han text has 朸, “corner.” Mao too explains 棘 as a sharp edge.
  - first: 018-55a.2
    last: 018-56a.1
    opening: 殖殖其庭
    lines:
      - {last: 018-55a.3, translation: 46-47}
      - {last: 018-56a.1, translation: 48-50}
    vernacular: 庭院平平正正，柱子又高又直。向陽的正室寬敞明亮，深處的內室幽靜寬廣，這是君子安歇的地方。
  - first: 018-56a.2
    last: 018-56a.8
    opening: 下莞上簟
    lines:
      - {last: 018-56a.3, translation: 55-56}
      - {last: 018-56a.5, translation: 57-58}
      - {last: 018-56a.8, translation: 59-61}
    vernacular: 下面鋪蒲蓆，上面鋪竹蓆，於是安穩地睡覺。睡了又起來，於是占問我的夢。吉祥的夢是什麼？是熊，是羆，是虺，是蛇。
  - first: 018-57a.2
    last: 018-58a.1
    opening: 大人占之
    lines:
      - {last: 018-57a.4, translation: 66-68}
      - {last: 018-58a.1, translation: 69-70}
    vernacular: 占夢的官來解說：是熊是羆，那是生男孩的吉兆。是虺是蛇，那是生女孩的吉兆。
  - first: 018-58a.2
    last: 018-59a.1
    opening: 乃生男子
    lines:
      - {last: 018-58a.3, translation: 75-76}
      - {last: 018-58a.5, translation: 77-78}
      - {last: 018-59a.1, translation: 79-81}
    vernacular: 如果生了男孩，就讓他睡在床上。給他穿上衣裳，給他玩弄玉璋。他的哭聲多麼洪亮，將來朱紅的蔽膝多麼輝煌，是一家之主，是國君或天子。
    readings:
      - {lemma: 衣, pinyin: yì}
  - first: 018-59a.2
    last: 018-60a.1
    opening: 乃生女子
    lines:
      - {last: 018-59a.3, translation: 86-87}
      - {last: 018-59a.5, translation: 88-89}
      - {last: 018-60a.1, translation: 90-92}
    vernacular: 如果生了女孩，就讓她睡在地上。給她裹上襁褓，給她玩弄陶製的紡錘。她不要違命，也不要自作主張，只管商量酒食的事，不要給父母帶來憂愁。
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 裼, pinyin: tì}
