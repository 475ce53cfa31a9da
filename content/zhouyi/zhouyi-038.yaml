section: zhouyi-xia-jing
title: {zh: 睽, en: 'Kui: Estrangement'}
aliases: [睽卦, 載鬼一車, 同而異, 見豕負塗, Kui]
hexagram: '110101'
translationSource: corpus/yijing/yijing038.txt
introduction:
  zh: 火往上燒，水往下流，兩相背離，叫做「睽」。但《彖傳》指出，天地、男女正因有差異才能合作。各爻多是先離後合：丟了的馬自己回來，主人在小巷裡遇見。上九因猜疑而看見一車鬼，是全書最奇特的畫面之一。
  en: Fire rises and water sinks, yet the commentary observes that heaven and earth, or man and woman, work together precisely by differing. Most lines move from separation to reunion. In the last, suspicion conjures up a muddy pig and a cartload of ghosts out of a wedding party.
anthology: 一個人孤獨得久了，看什麼都可疑。遠處來了一隊人，他先看見一頭滿身污泥的豬，又看見一輛車，車上坐的全是鬼。他拉開弓，正要放箭，再定睛一看，又把弓放下了：哪裡是什麼強盜，原來是上門求親的。他迎上前去，恰好落下一陣雨，滿腹的猜疑都被沖洗乾淨。
corrections:
  - {segment: 038-2a.2, old: 睽小事吉。, new: 睽：小事吉。, reason: Conventional punctuation.}
  - {segment: 038-3a.13, old: 天地睽而其事同也。, new: 天地睽而其事同也，, reason: Conventional punctuation.}
  - {segment: 038-3a.14, old: 男女睽而其志通也。, new: 男女睽而其志通也，, reason: Conventional punctuation.}
  - {segment: 038-3a.15, old: 萬物睽而其事類也，, new: 萬物睽而其事類也。, reason: Conventional punctuation.}
  - {segment: 038-5a.6, old: 見惡人无咎。, new: 見惡人，无咎。, reason: Conventional punctuation.}
  - {segment: 038-10a.4, old: 位不當也，, new: 位不當也。, reason: Conventional punctuation.}
  - {segment: 038-13a.3, old: 悔亡。, new: 悔亡，, reason: Conventional punctuation.}
  - {segment: 038-15a.7, old: 後說之弧，, new: 後說之弧。, reason: Conventional punctuation.}
  - {segment: 038-15a.8, old: 匪寇，, new: 匪寇, reason: Conventional punctuation.}
  - {segment: 038-15a.9, old: 婚媾。, new: 婚媾，, reason: Conventional punctuation.}
  - {segment: 038-15a.10, old: 往遇雨，, new: 往遇雨, reason: Conventional punctuation.}
paragraphs:
  - first: 038-2a.2
    last: 038-2a.2
    opening: 睽小事吉
    translation: '4'
    vernacular: 睽卦：做小事吉祥。
  - first: 038-3a.2
    last: 038-3a.16
    opening: 彖曰睽火動而
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：睽，火動起來向上燒，澤水動起來向下流。兩個女子住在一起，心志卻不朝一個方向。和悅地依附著光明，陰柔前進而上升，得居中位而與陽剛相應，所以「做小事吉祥」。天地上下分離，化育的事功卻相同；男女彼此有別，心志卻相通；萬物各不一樣，生長的情形卻相類。乖離在適當時候的功用真大啊！
  - first: 038-4a.2
    last: 038-4a.5
    opening: 象曰上火下澤
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：上面是火，下面是澤，這就是睽卦。君子因此在求同之中保持差異。
  - first: 038-5a.2
    last: 038-5a.6
    opening: 初九悔亡喪馬
    translation: '13'
    vernacular: 初九：悔恨消失。丟了馬，不必追趕，牠自己會回來。與惡人相見，沒有過錯。
  - first: 038-6a.2
    last: 038-6a.6
    opening: 象曰見惡人以
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「與惡人相見」，是為了避免禍咎。
  - first: 038-7a.2
    last: 038-7a.4
    opening: 九二遇主于巷
    translation: '19'
    vernacular: 九二：在小巷裡遇見主人，沒有過錯。
  - first: 038-8a.2
    last: 038-8a.4
    opening: 象曰遇主于巷
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「在小巷裡遇見主人」，並沒有偏離正道。
  - first: 038-9a.2
    last: 038-9a.6
    opening: 六三見輿曳其
    translation: '25'
    vernacular: 六三：看見車子被往後拖，拉車的牛被牽制住，趕車的人額上刺了字，鼻子也被割去；開頭不好，卻有好的結局。
    variants:
      - lemma: 掣
        kind: textual
        text: 觢
        witness: jingdian-shiwen
        note:
          zh: 《說文》引作「觢」，說的是牛角的形狀，而不是牛被牽制。
          en: The Shuowen has 觢, which describes the set of the ox’s horns rather than its being held back.
  - first: 038-10a.2
    last: 038-10a.6
    opening: 象曰見輿曳位
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「看見車子被往後拖」，是因為位置不當。「開頭不好而有好結局」，是因為遇合了陽剛。
  - first: 038-11a.2
    last: 038-11a.6
    opening: 九四睽孤遇元
    translation: '31'
    vernacular: 九四：在乖離中孤獨無援，遇到一位大丈夫，彼此以誠相待，雖有危險，沒有過錯。
  - first: 038-12a.2
    last: 038-12a.4
    opening: 象曰交孚无咎
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「以誠相待，沒有過錯」，是說志向得以實行。
  - first: 038-13a.2
    last: 038-13a.5
    opening: 六五悔亡厥宗
    translation: '37'
    vernacular: 六五：悔恨消失，他的同宗像咬嫩肉一樣容易與他相合，前往又有什麼過錯？
  - first: 038-14a.2
    last: 038-14a.5
    opening: 象曰厥宗噬膚
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「同宗像咬嫩肉一樣與他相合」，是說前往會有福慶。
  - first: 038-15a.2
    last: 038-15a.11
    opening: 上九睽孤見豕
    translation: '43'
    vernacular: 上九：在乖離中孤獨多疑，看見一頭豬背上滿是污泥，又看見一輛車載滿了鬼，先拉開弓，後來又放下弓。來的不是強盜，而是求婚的人，前往遇到下雨就吉祥。
    readings:
      - {lemma: 說, pinyin: tuō}
    variants:
      - lemma: 說之弧
        kind: textual
        text: 說之壺
        witness: jingdian-shiwen
        note:
          zh: 京房、馬融、鄭玄等本作「後說之壺」，是先張弓相向，後來擺出酒壺相待。
          en: 'Jing Fang, Ma Rong, Zheng Xuan and others have 壺, “jar,” for the second “bow”: first he draws his bow, then he sets out wine.'
  - first: 038-16a.2
    last: 038-16a.6
    opening: 象曰遇雨之吉
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：遇雨的吉祥，是說種種猜疑都消失了。
