section: zhouyi-xia-jing
title: {zh: 解, en: 'Xie: Release', pinyin: xiè}
aliases: [解卦, 赦過宥罪, 負乘致寇, Xie]
hexagram: '010100'
translationSource: corpus/yijing/yijing040.txt
introduction:
  zh: 蹇難之後是緩解。雷雨一來，凍結的天地鬆開，草木的種殼紛紛裂開，《象傳》由此講到寬赦。卦辭說無事就休息，有事就早辦。爻辭中的獵狐、射隼都比喻清除餘患；六三背著東西坐車而招來強盜，後成為典故。
  en: After hardship comes release, like the spring storm that splits the seed cases. The Image draws from it a policy of pardon. The lines clear away remaining dangers, pictured as foxes and a hawk, while the third shows a porter whose ride in a carriage attracts robbers.
anthology: 一場雷雨過後，冰凍的大地鬆開了，百果草木都頂破了外殼。患難剛過去，執政的人赦免過失，讓百姓歇一口氣，只把田裡的狐狸、城頭的惡鳥及早除掉。這時有個背貨的人也坐上了貴人的車，包袱還扛在肩上。強盜一眼看出他不配，便動了手；這場禍是他自己招來的，怪不得別人。
corrections:
  - {segment: 040-2a.2, old: 解利西南。, new: 解：利西南。, reason: Conventional punctuation.}
  - {segment: 040-3a.9, old: 往得眾也，, new: 往得眾也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 37, old: will he good, new: will be good, reason: Transcription error.}
paragraphs:
  - first: 040-2a.2
    last: 040-2a.6
    opening: 解利西南无所
    translation: '4'
    vernacular: 解卦：利於往西南。沒有需要前往的事，回來安居就吉祥。有需要前往的事，及早去辦就吉祥。
    readings:
      - {lemma: 解, pinyin: xiè}
  - first: 040-3a.2
    last: 040-3a.16
    opening: 彖曰解險以動
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：解，是在危險中行動，因行動而脫離危險，這就是解。解卦「利於往西南」，是因為前往能得到眾人擁護。「回來安居就吉祥」，是因為合乎中道。「有事前往，及早就吉祥」，是說前往會有功效。天地解凍，雷雨就興起；雷雨興起，各種果樹草木的種殼都裂開發芽。解的時勢真重大啊！
    readings:
      - {lemma: 解, context: 解險, pinyin: xiè}
      - {lemma: 解, context: 險解, pinyin: xiè}
      - {lemma: 解, context: 解利, pinyin: xiè}
      - {lemma: 解, context: 解而, pinyin: xiè}
      - {lemma: 解, context: 解之, pinyin: xiè}
    variants:
      - lemma: 坼
        kind: textual
        text: 宅
        witness: jingdian-shiwen
        note:
          zh: 馬融、陸績本作「甲宅」，「宅」解作根，說的是草木的外殼和根，不是殼裂開。
          en: 'Ma Rong and Lu Ji have 宅, explained as “root”: the plants form husks and roots rather than bursting open.'
  - first: 040-4a.2
    last: 040-4a.5
    opening: 象曰雷雨作解
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：雷雨興起，這就是解卦。君子因此赦免過失，寬恕罪行。
    readings:
      - {lemma: 解, pinyin: xiè}
  - first: 040-5a.2
    last: 040-5a.3
    opening: 初六无咎
    translation: '13'
    vernacular: 初六：沒有過錯。
  - first: 040-6a.2
    last: 040-6a.6
    opening: 象曰剛柔之際
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：處在陽剛與陰柔相交接的地方，按道理沒有過錯。
  - first: 040-7a.2
    last: 040-7a.5
    opening: 九二田獲三狐
    translation: '19'
    vernacular: 九二：打獵捕獲三隻狐狸，得到黃色的箭，守正吉祥。
  - first: 040-8a.2
    last: 040-8a.5
    opening: 象曰九二貞吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「九二守正吉祥」，是因為合乎中道。
  - first: 040-9a.2
    last: 040-9a.5
    opening: 六三負且乘致
    translation: '25'
    vernacular: 六三：背著東西卻又坐在車上，把強盜招來了，固執不改會有憾惜。
  - first: 040-10a.2
    last: 040-10a.6
    opening: 象曰負且乘亦
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「背著東西卻又坐車」，也是可羞的事。自己招來了兵禍，又能怪誰呢？
  - first: 040-11a.2
    last: 040-11a.4
    opening: 九四解而拇朋
    translation: '31'
    vernacular: 九四：解開你大腳趾上的糾纏，朋友來了才會信任你。
  - first: 040-12a.2
    last: 040-12a.4
    opening: 象曰解而拇未
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「解開你大腳趾上的糾纏」，是因為位置還不恰當。
  - first: 040-13a.2
    last: 040-13a.4
    opening: 六五君子維有
    translation: '37'
    vernacular: 六五：君子能夠解除禍患，吉祥，連小人也信服他。
    readings:
      - {lemma: 解, pinyin: xiè}
  - first: 040-14a.2
    last: 040-14a.5
    opening: 象曰君子有解
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「君子能解除禍患」，小人就退去了。
    readings:
      - {lemma: 解, pinyin: xiè}
  - first: 040-15a.2
    last: 040-15a.5
    opening: 上六公用射隼
    translation: '43'
    vernacular: 上六：王公射高牆上的鷹隼，把牠射獲了，沒有什麼不利。
  - first: 040-16a.2
    last: 040-16a.4
    opening: 象曰公用射隼
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「王公射鷹隼」，是為了解除悖亂。
