section: zhouyi-xia-jing
title: {zh: 旅, en: 'Lü: The Traveler'}
aliases: [旅卦, 鳥焚其巢, 喪牛于易, 先笑後號, Lü]
hexagram: '001101'
translationSource: corpus/yijing/yijing056.txt
introduction:
  zh: 山上的野火一路燒過，不在一處停留，好比旅人。寄居在外，最好也不過「小亨」。爻辭像一段行商的經歷，有客舍、錢財、僮僕，也有失火和損失；柔順者得安，高傲者遭殃。近人認為「喪牛于易」說的是商人先祖王亥的故事。
  en: Fire crosses a mountain and never stays, like a traveler, who can hope only for small success. The lines read like a merchant’s journey, with inns, money, servants and losses. Modern scholars connect the cattle lost in the last line with Wang Hai, a Shang ancestor killed abroad.
anthology: 出門在外的人，住進客舍，懷裡有盤纏，身邊有個忠實的僮僕，就算很好的光景了。他若對下人傲慢，客舍失火時，連僮僕也會跑掉。即使找到了落腳的地方，心裡也總不暢快，因為那不是家。有個旅人忘了自己是客，得意地大笑，後來像鳥被燒了巢，牛群也丟了，只剩下放聲痛哭。
corrections:
  - {segment: 056-2a.2, old: 旅小亨。, new: 旅：小亨，, reason: Conventional punctuation.}
  - {segment: 056-3a.8, old: 小亨旅貞吉, new: 小亨，旅貞吉, reason: Conventional punctuation.}
  - {segment: 056-5a.3, old: 旅瑣瑣斯，, new: 旅瑣瑣，斯, reason: Conventional punctuation.}
  - {segment: 056-9a.4, old: 喪其童僕貞，, new: 喪其童僕，貞, reason: Conventional punctuation.}
  - {segment: 056-13a.3, old: 射雉一矢亡，, new: 射雉，一矢亡，, reason: Conventional punctuation.}
  - {segment: 056-16a.9, old: 也，, new: 也。, reason: Conventional punctuation.}
paragraphs:
  - first: 056-2a.2
    last: 056-2a.3
    opening: 旅小亨旅貞吉
    translation: '4'
    vernacular: 旅卦：小有亨通，旅居在外，守正就吉祥。
  - first: 056-3a.2
    last: 056-3a.9
    opening: 彖曰旅小亨柔
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：旅卦小有亨通，是因為陰柔在外卦得居中位而順從陽剛，安靜而依附著光明，所以「小有亨通，旅居守正就吉祥」。旅卦所含的時勢和意義真大啊！
  - first: 056-4a.2
    last: 056-4a.5
    opening: 象曰山上有火
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：山上有火，這就是旅卦。君子因此明察而慎重地用刑，不拖延案件。
  - first: 056-5a.2
    last: 056-5a.4
    opening: 初六旅瑣瑣斯
    translation: '13'
    vernacular: 初六：旅居時卑瑣小氣，這是他自己招來災禍的原因。
  - first: 056-6a.2
    last: 056-6a.6
    opening: 象曰旅瑣瑣志
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「旅居時卑瑣小氣」，是志氣窮窘而招災。
  - first: 056-7a.2
    last: 056-7a.5
    opening: 六二旅即次懷
    translation: '19'
    vernacular: 六二：旅人住進客舍，懷裡帶著錢財，又得到忠貞的僮僕。
  - first: 056-8a.2
    last: 056-8a.4
    opening: 象曰得童僕貞
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「得到忠貞的僮僕」，終究沒有過失。
  - first: 056-9a.2
    last: 056-9a.5
    opening: 九三旅焚其次
    translation: '25'
    vernacular: 九三：旅人的客舍被燒了，又失去了僮僕，固執不改就有危險。
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 056-10a.2
    last: 056-10a.8
    opening: 象曰旅焚其次
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「客舍被燒」，也夠受傷害了。把下人當作路人對待，按道理是要失去他們的。
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 056-11a.2
    last: 056-11a.5
    opening: 九四旅于處得
    translation: '31'
    vernacular: 九四：旅人有了暫住的地方，得到了錢財和斧頭，我的心裡卻不暢快。
    variants:
      - lemma: 資
        kind: textual
        text: 齊
        witness: jingdian-shiwen
        note:
          zh: 《子夏易傳》及眾家作「齊斧」，舊解為利斧或象徵征伐的黃鉞，與錢財無關。
          en: The Zixia commentary and most schools have 齊斧, explained as a sharp axe or an axe of command, with no reference to money.
  - first: 056-12a.2
    last: 056-12a.9
    opening: 象曰旅于處未
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「有了暫住的地方」，是還沒有得到正當的位置。「得到了錢財和斧頭」，心裡仍不暢快。
  - first: 056-13a.2
    last: 056-13a.4
    opening: 六五射雉一矢
    translation: '37'
    vernacular: 六五：射野雞，丟了一支箭，最終得到讚譽和爵命。
  - first: 056-14a.2
    last: 056-14a.4
    opening: 象曰終以譽命
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「最終得到讚譽和爵命」，是因為名聲傳到了上面。
  - first: 056-15a.2
    last: 056-15a.6
    opening: 上九鳥焚其巢
    translation: '43'
    vernacular: 上九：鳥的巢被燒了，旅人先是歡笑，後來號啕大哭。在邊界上丟失了牛，凶險。
    readings:
      - {lemma: 號, pinyin: háo}
  - first: 056-16a.2
    last: 056-16a.11
    opening: 象曰以旅在上
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：身為旅人卻高居上位，按道理是要被燒的。「在邊界上丟失了牛」，終究沒有人過問。
    variants:
      - lemma: 其義
        kind: textual
        text: 冝其
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「宜其焚也」，馬融也把「義」解為宜，即理應被燒。
          en: The Shiwen records “fitting that it burns” in one copy; Ma Rong likewise glosses 義 as “fitting.”
