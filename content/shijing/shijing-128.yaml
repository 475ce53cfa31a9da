section: shijing-qin-feng
title: {zh: 小戎, en: The Light War Chariot}
aliases: [溫其如玉, 亂我心曲, Xiao Rong]
translationSource: corpus/shijing/shijing129.txt
introduction:
  zh: 妻子思念出征西戎的丈夫。《毛詩序》的傳統說法認為讚美秦襄公整軍討戎，國人誇耀車甲，婦人掛念征人。每章前六句細數戰車、戰馬、兵器，名物繁密；後四句忽然轉柔，那個全副武裝的人在她心中溫潤如玉。
  en: A wife recalls every fitting of her husband’s chariot, team and weapons. The Mao preface traditionally connects the poem with Duke Xiang of Qin’s war on the western Rong. In each stanza six phrases of hard technical detail melt into four of longing for a man gentle as jade.
anthology: 他出發那天的情景，她一樣樣都記得：車轅上纏著五道皮條，車裡鋪著虎皮，盾上畫著龍，兩張弓交叉插在弓袋裡。人人都誇那隊伍威風，她想的卻是車上的人，性情溫和得像一塊玉。如今他住在西戎的木板屋裡，不知哪天回來，害得她躺下又起來，心全亂了。
corrections:
  - {segment: 011-15a.9, old: 玉，, new: 玉。, reason: Verse punctuation.}
paragraphs:
  - first: 011-15a.2
    last: 011-16a.1
    opening: 小戎俴收
    lines:
      - {last: 011-15a.4, translation: 7-9}
      - {last: 011-15a.7, translation: 10-12}
      - {last: 011-15a.9, translation: 13-14}
      - {last: 011-16a.1, translation: 15-16}
    vernacular: 輕便的兵車，車廂很淺，彎曲的車轅上纏著五道皮條，活動的皮環和脅驅約束著驂馬。車前的引繩連著白銅的環，車上鋪著虎皮墊，車轂長長的，駕著我們青黑花紋的馬和白腳的馬。想起我的夫君，性情溫和得像玉。他住在那西戎的木板屋裡，攪亂了我的內心深處。
    famousLines:
      - {lemma: 言念君子溫其如玉, english: 'I think of my lord, as gentle as jade.'}
  - first: 011-16a.2
    last: 011-17a.1
    opening: 四牡孔阜
    lines:
      - {last: 011-16a.3, translation: 20-21}
      - {last: 011-16a.5, translation: 22-23}
      - {last: 011-16a.7, translation: 24-25}
      - {last: 011-16a.9, translation: 26-27}
      - {last: 011-17a.1, translation: 28-29}
    vernacular: 四匹公馬十分肥壯，六條韁繩握在手中。青黑的馬和紅身黑鬣的馬在中間，黃身黑嘴的馬和黑馬在兩旁。畫龍的盾牌並排合在一起，繫內側韁繩的環用白銅裝飾。想起我的夫君，溫和的他正在邊邑。哪一天才是歸期？為什麼我這樣想念他？
  - first: 011-17a.2
    last: 011-18a.1
    opening: 俴駟孔群
    lines:
      - {last: 011-17a.4, translation: 33-35}
      - {last: 011-17a.7, translation: 36-38}
      - {last: 011-17a.9, translation: 39-40}
      - {last: 011-18a.1, translation: 41-42}
    vernacular: 披著薄甲的四匹馬十分協調，三稜的長矛柄端包著白銅，畫著雜色羽紋的盾牌多麼華美。虎皮弓袋的正面雕著花紋，兩張弓交叉插在袋裡，用繩子綁在竹製的弓架上。想起我的夫君，我睡下又起來。那安詳的好人啊，言談有條有理，聲譽美好。
    readings:
      - {lemma: 錞, pinyin: duì}
      - {lemma: 厭厭, pinyin: yān yān, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 閉
        kind: textual
        text: 柲
        witness: shi-kao
        note:
          zh: 《詩攷》據《儀禮》注引作「柲」，即保護弓身的竹架；毛詩的「閉」是借字。
          en: The Shikao cites 柲, a frame that keeps a bow in shape, from the Yili commentary. Mao’s 閉 is a loan.
