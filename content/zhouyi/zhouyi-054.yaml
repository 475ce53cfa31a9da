section: zhouyi-xia-jing
title: {zh: 歸妹, en: 'Gui Mei: The Marrying Maiden'}
aliases: [歸妹卦, 帝乙歸妹, 永終知敝, Gui Mei]
hexagram: '110100'
translationSource: corpus/yijing/yijing054.txt
introduction:
  zh: 「歸妹」就是嫁少女。古代貴族出嫁，常由妹妹陪嫁做側室，稱為「娣」，爻辭多寫她們的處境。與依禮漸進的前一卦不同，此卦因喜悅而動，所以卦辭說凶。六五的王女衣著反不如陪嫁者華美，上六則是一場有名無實的婚禮。
  en: In noble marriages a younger sister often accompanied the bride as a secondary wife, and most lines concern her position. Unlike the orderly wedding of Jian, this union begins in impulse, and the judgment is dark. A plainly dressed princess in the fifth line contrasts with the empty ceremony of the sixth.
anthology: 商王帝乙嫁妹的那一天，人們發現新娘的衣袖還不如陪嫁女子的漂亮。她身分最高，卻不靠衣裳顯示，像將圓未圓的月亮。另有一場婚禮，樣樣儀式都做了：新娘捧著筐，筐裡是空的；新郎去宰羊，刀下不見血。想要白頭到老的人，在開始時就該看清，事情可能壞在什麼地方。
corrections:
  - {segment: 054-2a.2, old: 歸妹征凶，, new: 歸妹：征凶，, reason: Conventional punctuation.}
  - {segment: 054-3a.11, old: 位不當也，, new: 位不當也。, reason: Conventional punctuation.}
  - {segment: 054-5a.3, old: 歸妹以娣。, new: 歸妹以娣，, reason: Conventional punctuation.}
  - {segment: 054-6a.4, old: 以恆也，, new: 以恆也。, reason: Conventional punctuation.}
  - {segment: 054-6a.5, old: 跛能履，, new: 跛能履, reason: Conventional punctuation.}
  - {segment: 054-6a.6, old: 吉, new: 吉，, reason: Conventional punctuation.}
  - {segment: 054-15a.3, old: 女承筐，, new: 女承筐, reason: Conventional punctuation.}
  - {segment: 054-15a.5, old: 士刲羊，, new: 士刲羊, reason: Conventional punctuation.}
translationCorrections:
  - {line: 46, old: '),about', new: '), about', reason: Missing space.}
paragraphs:
  - first: 054-2a.2
    last: 054-2a.3
    opening: 歸妹征凶无攸
    translation: '4'
    vernacular: 歸妹卦：前進有凶險，沒有什麼好處。
  - first: 054-3a.2
    last: 054-3a.13
    opening: 彖曰歸妹天地
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：嫁女，是天地間的大道理。天地不交合，萬物就不能興旺。嫁女，是人類終而復始的大事。因喜悅而行動，所嫁的是少女。「前進有凶險」，是因為位置不當。「沒有什麼好處」，是因為陰柔凌駕在陽剛之上。
  - first: 054-4a.2
    last: 054-4a.5
    opening: 象曰澤上有雷
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：澤上有雷，這就是歸妹卦。君子因此為了長久保持到最後，而預先明白弊病所在。
  - first: 054-5a.2
    last: 054-5a.5
    opening: 初九歸妹以娣
    translation: '13'
    vernacular: 初九：少女出嫁做陪嫁的側室，像跛了腳還能走路，前進吉祥。
  - first: 054-6a.2
    last: 054-6a.7
    opening: 象曰歸妹以娣
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「少女出嫁做側室」，是合乎常規的。「跛腳還能走路而吉祥」，是因為能輔助正室，承奉丈夫。
  - first: 054-7a.2
    last: 054-7a.4
    opening: 九二眇能視利
    translation: '19'
    vernacular: 九二：瞎了一隻眼還能看，利於像幽靜自守的人那樣守正。
  - first: 054-8a.2
    last: 054-8a.4
    opening: 象曰利幽人之
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「利於像幽靜的人那樣守正」，是沒有改變常道。
  - first: 054-9a.2
    last: 054-9a.4
    opening: 六三歸妹以須
    translation: '25'
    vernacular: 六三：少女等待著出嫁，結果回頭做了陪嫁的側室。
  - first: 054-10a.2
    last: 054-10a.4
    opening: 象曰歸妹以須
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「少女等待著出嫁」，是因為所處不當。
    variants:
      - lemma: 須
        kind: textual
        text: 嬬
        witness: jingdian-shiwen
        note:
          zh: 荀爽、陸績本作「嬬」，陸績解作妾；今本的「須」，《釋文》解作等待。
          en: Xun Shuang and Lu Ji have 嬬, which Lu explains as “concubine.” The Shiwen takes the received 須 as “wait.”
  - first: 054-11a.2
    last: 054-11a.4
    opening: 九四歸妹愆期
    translation: '31'
    vernacular: 九四：少女出嫁誤了婚期，遲些出嫁，自有適當的時候。
  - first: 054-12a.2
    last: 054-12a.5
    opening: 象曰愆期之志
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：延誤婚期的用意，是有所等待然後才出嫁。
    variants:
      - lemma: 待
        kind: textual
        text: 時
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「有時而行」，是到了時候才出嫁，與爻辭「遲歸有時」相應。
          en: 'The Shiwen records 時 in one copy: she goes when the time comes, echoing the line statement.'
  - first: 054-13a.2
    last: 054-13a.6
    opening: 六五帝乙歸妹
    translation: '37'
    vernacular: 六五：帝乙嫁出少女，這位正室的衣袖還不如陪嫁者的衣袖華美。像月亮將圓未圓，吉祥。
    variants:
      - lemma: 幾
        kind: textual
        text: 既
        witness: jingdian-shiwen
        note:
          zh: 荀爽本作「月既望」，是已過月圓；「幾望」則是將圓而未滿。
          en: Xun Shuang has the moon already past the full, where the received text has it nearly full.
  - first: 054-14a.2
    last: 054-14a.6
    opening: 象曰帝乙歸妹
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「帝乙嫁出少女，她的衣袖不如陪嫁者的華美」。她居於中位，是憑尊貴的德行出嫁的。
  - first: 054-15a.2
    last: 054-15a.7
    opening: 上六女承筐无
    translation: '43'
    vernacular: 上六：女子捧著筐，筐裡沒有東西；男子宰羊，卻不見血，沒有什麼好處。
  - first: 054-16a.2
    last: 054-16a.8
    opening: 象曰上六无實
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：上六沒有東西，是捧著一隻空筐。
