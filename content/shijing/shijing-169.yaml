section: shijing-xiao-ya-lu-ming
title: {zh: 杕杜, en: The Pear Tree and the Soldier’s Wife}
aliases: [征夫不遠, Di Du]
translationSource: corpus/shijing/shijing170.txt
introduction:
  zh: 妻子盼望服役逾期的丈夫，從秋天結果等到春天生葉。《毛詩序》的傳統說法認為是慰勞還役士卒的樂歌，代他們說出家人的思念。四章的末句由該有空了、該回來了，到不遠了、很近了，全是她自己的推想。
  en: 'A wife waits from autumn fruit to spring leaves for a soldier overdue. The Mao preface traditionally says it was sung to welcome troops home. Each stanza ends with a guess, a little more hopeful than the last: he must be free, returning, not far, near.'
anthology: 棠梨結果的時候，他就該回來了，差事卻一天天往後延。等到樹又長滿新葉，她上北山採枸杞，朝大路望著，心想他的車該破了，馬該累了，人總不會太遠了吧。日期過了還不見人，她又去占卜，又去問卦。龜甲和蓍草都說近了。她便對自己說：聽見沒有，他就快到了。
corrections:
  - {segment: 016-73a.1, old: 止？, new: 止。, reason: Verse punctuation.}
  - {segment: 016-75a.4, old: 至？, new: 至，, reason: Verse punctuation.}
paragraphs:
  - first: 016-72a.2
    last: 016-73a.1
    opening: 有杕之杜
    lines:
      - {last: 016-72a.3, translation: 6-7}
      - {last: 016-72a.5, translation: 8-9}
      - {last: 016-73a.1, translation: 10-12}
    vernacular: 有一棵孤零零的棠梨，結著渾圓的果實。王家的差事沒有止息，我等待的日子一再延長。時光已到十月，女子的心裡悲傷，出征的人該有空閒了吧。
  - first: 016-73a.2
    last: 016-74a.1
    opening: 有杕之杜
    lines:
      - {last: 016-73a.3, translation: 16-17}
      - {last: 016-73a.5, translation: 18-19}
      - {last: 016-74a.1, translation: 20-22}
    vernacular: 有一棵孤零零的棠梨，它的葉子多麼茂盛。王家的差事沒有止息，我的心裡悲傷。草木又茂盛了，女子的心裡悲哀，出征的人該回來了吧。
  - first: 016-74a.2
    last: 016-75a.1
    opening: 陟彼北山
    lines:
      - {last: 016-74a.3, translation: 26-27}
      - {last: 016-74a.5, translation: 28-29}
      - {last: 016-75a.1, translation: 30-32}
    vernacular: 登上那北山，去採山上的枸杞。王家的差事沒有止息，使我的父母擔憂。檀木的車該已破舊，四匹公馬該已疲憊，出征的人該不遠了吧。
  - first: 016-75a.2
    last: 016-76a.1
    opening: 匪載匪來
    lines:
      - {last: 016-75a.3, translation: 36-37}
      - {last: 016-75a.5, translation: 38-39}
      - {last: 016-76a.1, translation: 40-42}
    vernacular: 不見他裝車，不見他回來，我憂愁的心十分痛苦。期限已過他還不到，使我更添憂慮。龜卜和蓍筮都用過了，都說他已經近了，出征的人就快到了。
    variants:
      - lemma: 期
        kind: textual
        text: 斯
        witness: sbck-shijing
        note:
          zh: 《四部叢刊》本作「斯逝不至」，與「期」形近；作「期」才有歸期已過的意思。
          en: The Sibu Congkan edition has the similar-looking 斯. Only 期 gives the sense that the appointed time has passed.
