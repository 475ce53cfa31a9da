section: zhouyi-xia-jing
title: {zh: 晉, en: 'Jin: Advancement'}
aliases: [晉卦, 自昭明德, 晝日三接, Jin]
hexagram: '000101'
translationSource: corpus/yijing/yijing035.txt
introduction:
  zh: 太陽從地平線上升起，「晉」就是前進、上升。卦辭寫康侯受賜車馬，一天之內三次被接見，近代學者多認為他是周初封於衛的康叔。爻辭寫晉升途中的挫折、憂愁與信任，並以鼫鼠比喻貪據高位的人。
  en: The sun rises over the earth. In the judgment a lord receives many horses and three audiences in one day; modern scholars often identify him as Kang Shu, founder of Wey. The lines describe the setbacks, worries and trust that attend promotion, with a greedy rodent as the bad example.
anthology: 朝陽越升越高，它的光是自己發出來的。一位安定了地方的諸侯入朝，天子賜給他成群的馬，一天裡接見他三次。他起初也曾受挫，不被人信任，只是放寬心懷，照正路走，漸漸得到了眾人的認可。另有一種人，像田鼠那樣又貪又怕，竊據著高位，日夜不得安寧。
corrections:
  - {segment: 035-2a.2, old: 晉康侯用錫馬蕃庶，, new: 晉：康侯用錫馬蕃庶，, reason: Conventional punctuation.}
  - {segment: 035-3a.5, old: 明出地上。, new: 明出地上，, reason: Conventional punctuation.}
  - {segment: 035-3a.11, old: 錫馬蕃庶晝日三接, new: 錫馬蕃庶，晝日三接, reason: Conventional punctuation.}
  - {segment: 035-6a.4, old: 獨行正也，, new: 獨行正也。, reason: Conventional punctuation.}
  - {segment: 035-7a.3, old: 晉如，, new: 晉如, reason: Conventional punctuation.}
  - {segment: 035-7a.6, old: 受茲介福于其王母。, new: 受茲介福，于其王母。, reason: Conventional punctuation.}
  - {segment: 035-10a.4, old: 之，志上行也。, new: 之志，上行也。, reason: Conventional punctuation.}
paragraphs:
  - first: 035-2a.2
    last: 035-2a.3
    opening: 晉康侯用錫馬
    translation: '4'
    vernacular: 晉卦：康侯得到賞賜的許多馬匹，一天之內三次被接見。
  - first: 035-3a.2
    last: 035-3a.12
    opening: 彖曰晉進也明
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：晉，是前進的意思。光明出現在大地上，柔順地依附著太陽，陰柔前進而向上升，所以「康侯得到賞賜的許多馬匹，一天之內三次被接見」。
  - first: 035-4a.2
    last: 035-4a.5
    opening: 象曰明出地上
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：光明出現在大地上，這就是晉卦。君子因此自己彰顯光明的德行。
    famousLines:
      - {lemma: 君子以自昭明德, english: The gentleman makes his own bright virtue shine.}
  - first: 035-5a.2
    last: 035-5a.6
    opening: 初六晉如摧如
    translation: '13'
    vernacular: 初六：想前進卻受到挫折，守正吉祥。還不被人信任，寬裕從容就沒有過錯。
  - first: 035-6a.2
    last: 035-6a.6
    opening: 象曰晉如摧如
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「想前進卻受挫折」，是獨自走著正道。「寬裕從容就沒有過錯」，是因為還沒有受到任命。
  - first: 035-7a.2
    last: 035-7a.6
    opening: 六二晉如愁如
    translation: '19'
    vernacular: 六二：前進而心懷憂愁，守正吉祥。將從祖母那裡得到這樣大的福分。
  - first: 035-8a.2
    last: 035-8a.4
    opening: 象曰受茲介福
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「得到這樣大的福分」，是因為居中而端正。
  - first: 035-9a.2
    last: 035-9a.4
    opening: 六三眾允悔亡
    translation: '25'
    vernacular: 六三：眾人都信任他，悔恨消失。
  - first: 035-10a.2
    last: 035-10a.4
    opening: 象曰眾允之志
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：眾人信任他的那份心志，是要向上前進。
  - first: 035-11a.2
    last: 035-11a.4
    opening: 九四晉如鼫鼠
    translation: '31'
    vernacular: 九四：像貪婪而膽怯的鼫鼠那樣前進，固守下去有危險。
  - first: 035-12a.2
    last: 035-12a.4
    opening: 象曰鼫鼠貞厲
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「像鼫鼠那樣，固守有危險」，是因為位置不當。
    variants:
      - lemma: 鼫
        kind: textual
        text: 碩
        witness: jingdian-shiwen
        note:
          zh: 《子夏易傳》作「碩鼠」，即大老鼠，與《詩經》諷刺貪婪者的用語相同。
          en: The Zixia commentary has 碩鼠, “big rat,” the very term used for the greedy in the Songs.
  - first: 035-13a.2
    last: 035-13a.6
    opening: 六五悔亡失得
    translation: '37'
    vernacular: 六五：悔恨消失，不必為得失憂慮。前往吉祥，沒有什麼不利。
  - first: 035-14a.2
    last: 035-14a.4
    opening: 象曰失得勿恤
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「不必為得失憂慮」，是說前往會有福慶。
    variants:
      - lemma: 失
        kind: textual
        text: 矢
        witness: jingdian-shiwen
        note:
          zh: 孟喜、馬融、鄭玄等本作「矢得」，是得到箭；虞翻則把「矢」看作古「誓」字。
          en: Meng Xi, Ma Rong, Zheng Xuan and others read 矢, “arrow,” for “loss.” Yu Fan takes it as an old form of “oath.”
  - first: 035-15a.2
    last: 035-15a.7
    opening: 上九晉其角維
    translation: '43'
    vernacular: 上九：前進到了角尖上，只可用來討伐自己的屬邑，雖危險卻吉祥，沒有過錯，但固守此道會有憾惜。
  - first: 035-16a.2
    last: 035-16a.4
    opening: 象曰維用伐邑
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「只可用來討伐屬邑」，說明前進之道還不夠光大。
