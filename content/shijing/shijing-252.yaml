section: shijing-da-ya-sheng-min
title: {zh: 卷阿, en: The Winding Hill}
aliases: [鳳鳴朝陽, 鳳凰于飛, 梧桐生矣, Quan E]
author: {zh: 召康公（舊說）, en: Duke Kang of Shao (traditional attribution)}
translationSource: corpus/shijing/shijing257.txt
introduction:
  zh: 隨周王出遊的臣子獻上的頌歌。《毛詩序》的傳統說法認為召康公告誡成王要求賢用士。前半祝王長壽，後半轉到賢臣；第九章高岡鳴鳳、朝陽梧桐互相映襯，比喻賢才遇到明時，「鳳棲梧桐」的意象由此而來。
  en: A minister sings during a royal outing. The Mao preface traditionally hears the Duke of Shao urging King Cheng to seek good men. Blessings turn into advice, and the ninth stanza’s phoenix and sunlit parasol trees became the classic image of talent meeting its moment.
anthology: 南風吹進彎彎的山坳，君王來這裡遊玩唱歌，一位老臣便接著唱下去。他先祝王國土廣大，福壽綿長，然後說：您所以能做四方的榜樣，是因為身邊有賢人。您聽，鳳凰在高岡上叫了；您看，梧桐在朝陽裡長得多好。車已經夠多，馬也夠快了。我的詩不長，意思都在裡面。
corrections:
  - {segment: 024-62a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 024-63a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 024-64a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 024-65a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 024-66a.5, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 024-67a.5, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 024-70a.3, old: 岡，, new: 岡。, reason: Verse punctuation.}
translationCorrections:
  - {line: 33, old: ackowledged, new: acknowledged, reason: Misspelling.}
paragraphs:
  - first: 024-62a.2
    last: 024-63a.1
    opening: 有卷者阿
    lines:
      - {last: 024-62a.3, translation: 7-8}
      - {last: 024-63a.1, translation: 9-11}
    vernacular: 有一座彎曲的山丘，旋風從南方吹來。和樂平易的君子，來遊玩，來歌唱，我便獻上我的歌聲。
    readings:
      - {lemma: 卷, pinyin: quán}
  - first: 024-63a.2
    last: 024-63a.6
    opening: 伴奐爾游
    lines:
      - {last: 024-63a.3, translation: 15-16}
      - {last: 024-63a.6, translation: 17-19}
    vernacular: 您自在地遊玩啊，您從容地休息啊。和樂平易的君子，願您享盡天年，像先公一樣善始善終。
  - first: 024-64a.2
    last: 024-64a.6
    opening: 爾土宇昄
    lines:
      - {last: 024-64a.3, translation: 25-26}
      - {last: 024-64a.6, translation: 27-29}
    vernacular: 您的疆土廣大而分明，也實在富厚啊。和樂平易的君子，願您享盡天年，做百神的主祭人。
  - first: 024-65a.2
    last: 024-65a.6
    opening: 爾受命長
    lines:
      - {last: 024-65a.3, translation: 33-34}
      - {last: 024-65a.6, translation: 35-37}
    vernacular: 您承受天命長久啊，福祿使您安康啊。和樂平易的君子，願您享盡天年，大福常伴著您。
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 024-66a.2
    last: 024-66a.6
    opening: 有馮有翼
    lines:
      - {last: 024-66a.4, translation: 41-43}
      - {last: 024-66a.6, translation: 44-45}
    vernacular: 有可依靠的人，有能輔佐的人，有盡孝的人，有有德的人，在前引導，在旁扶助。和樂平易的君子，四方都以您為準則。
    readings:
      - {lemma: 馮, pinyin: píng}
    variants:
      - lemma: 馮
        kind: textual
        text: 憑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「憑」，即依靠；「馮」是它的古字。
          en: The Shiwen records 憑, “to rely on,” of which 馮 is the older form.
  - first: 024-67a.2
    last: 024-67a.6
    opening: 顒顒卬卬
    lines:
      - {last: 024-67a.4, translation: 49-51}
      - {last: 024-67a.6, translation: 52-53}
    vernacular: 溫和恭敬，氣宇軒昂，像玉圭，像玉璋，有好名聲，有好威望。和樂平易的君子，四方都以您為綱領。
    readings:
      - {lemma: 聞, pinyin: wèn}
  - first: 024-68a.2
    last: 024-69a.1
    opening: 鳳皇于飛
    lines:
      - {last: 024-68a.4, translation: 57-59}
      - {last: 024-69a.1, translation: 60-62}
    vernacular: 鳳凰在飛翔，翅膀翽翽作響，又落在該停的地方。王的身邊有眾多賢士，聽憑君子差遣，愛戴著天子。
    variants:
      - lemma: 藹藹
        kind: textual
        text: 譪譪
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「譪譪」，解作臣子盡力的美德；毛傳則解作眾多。
          en: The Shuowen has 譪譪, the beauty of ministers doing their utmost. Mao understands “numerous.”
  - first: 024-69a.2
    last: 024-70a.1
    opening: 鳳皇于飛
    lines:
      - {last: 024-69a.4, translation: 66-68}
      - {last: 024-70a.1, translation: 69-71}
    vernacular: 鳳凰在飛翔，翅膀翽翽作響，一直飛到天上。王的身邊有眾多賢人，聽從君子的命令，愛護著百姓。
  - first: 024-70a.2
    last: 024-71a.1
    opening: 鳳皇鳴矣
    lines:
      - {last: 024-70a.3, translation: 75-76}
      - {last: 024-70a.5, translation: 77-78}
      - {last: 024-71a.1, translation: 79-80}
    vernacular: 鳳凰鳴叫了，在那高高的山岡上。梧桐生長了，在那朝陽的山坡上。梧桐長得蓬勃茂盛，鳳凰叫得和諧悠揚。
    famousLines:
      - {lemma: 鳳皇鳴矣于彼高岡梧桐生矣于彼朝陽, english: The phoenix sings on the high ridge; the parasol tree grows on the slope facing the morning sun.}
  - first: 024-71a.2
    last: 024-71a.7
    opening: 君子之車
    lines:
      - {last: 024-71a.3, translation: 84-85}
      - {last: 024-71a.5, translation: 86-87}
      - {last: 024-71a.7, translation: 88-89}
    vernacular: 君子的車，又多又齊全。君子的馬，又熟練又善跑。我獻上的詩不多，只是用來接續您的歌。
