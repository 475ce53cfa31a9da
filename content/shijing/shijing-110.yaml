section: shijing-wei-feng
title: {zh: 陟岵, en: Climbing the Wooded Hill}
aliases: [陟岵陟屺, Zhi Hu]
translationSource: corpus/shijing/shijing111.txt
introduction:
  zh: 服役的人登高望鄉，想像父親、母親和兄長正在念叨他。《毛詩序》的傳統說法認為是孝子行役、思念父母之作。詩不說我怎樣想家，卻寫家人怎樣想我；三人的叮嚀由別滯留說到別死去，這種寫法對後世影響很深。
  en: A conscript climbs a hill, looks homeward, and imagines his father, mother and brother speaking of him. The Mao preface traditionally calls it a filial son’s song. He never says that he misses them; he lets us hear them missing him, each more frankly afraid.
anthology: 隊伍歇下來，他獨自爬上山頭，朝家的方向望。什麼也望不見，耳邊卻響起了聲音。父親在說：我的兒子日夜不得歇，可要小心，早些回來。母親在說：我的小兒子連覺也睡不成，別把娘丟下。哥哥說得最直：弟弟啊，千萬保重，別死在外頭。
corrections:
  - {segment: 009-19a.5, old: 子，行役, new: 子行役，, reason: Verse punctuation.}
  - {segment: 009-20a.5, old: 季，行役, new: 季行役，, reason: Verse punctuation.}
  - {segment: 009-20a.6, old: 寐，, new: 寐。, reason: Verse punctuation.}
  - {segment: 009-21a.5, old: 弟，行役, new: 弟行役，, reason: Verse punctuation.}
paragraphs:
  - first: 009-19a.2
    last: 009-20a.1
    opening: 陟彼岵兮
    lines:
      - {last: 009-19a.3, translation: 7-8}
      - {last: 009-19a.6, translation: 9-10}
      - {last: 009-20a.1, translation: 11-12}
    vernacular: 登上那草木茂盛的山啊，遠望我的父親。父親在說：「唉，我的兒子在外服役，早晚都不得休息。你可要小心啊，還是回來吧，不要滯留在外。」
    variants:
      - lemma: 無
        context: 無已
        kind: textual
        text: 毋
        witness: shi-kao
        note:
          zh: 《詩攷》所錄漢石經魯詩殘碑作「夙夜毋已」，父親的話便帶有叮囑的口氣。
          en: The Han stone fragment of the Lu school, recorded in the Shikao, has 毋, “do not,” making the father’s words an injunction.
      - lemma: 上
        kind: loan
        text: 尚
        note:
          zh: 「上」通「尚」，表示希望，「上慎旃哉」即但願你小心。
          en: '上 stands for 尚, expressing a wish: “do be careful.”'
  - first: 009-20a.2
    last: 009-21a.1
    opening: 陟彼屺兮
    lines:
      - {last: 009-20a.3, translation: 16-17}
      - {last: 009-20a.6, translation: 18-19}
      - {last: 009-21a.1, translation: 20-21}
    vernacular: 登上那光禿禿的山啊，遠望我的母親。母親在說：「唉，我的小兒子在外服役，早晚都不得睡覺。你可要小心啊，還是回來吧，不要拋下親人。」
  - first: 009-21a.2
    last: 009-22a.1
    opening: 陟彼岡兮
    lines:
      - {last: 009-21a.3, translation: 25-26}
      - {last: 009-21a.6, translation: 27-28}
      - {last: 009-22a.1, translation: 29-30}
    vernacular: 登上那山岡啊，遠望我的兄長。兄長在說：「唉，我的弟弟在外服役，早晚都得同大家一起行動。你可要小心啊，還是回來吧，不要死在他鄉。」
