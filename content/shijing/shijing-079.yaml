section: shijing-zheng-feng
title: {zh: 清人, en: The Men of Qing}
aliases: [河上逍遙, Qing Ren]
translationSource: corpus/shijing/shijing080.txt
introduction:
  zh: 清邑的軍隊甲馬鮮明，卻只在黃河邊遊蕩。《左傳》閔公二年記鄭文公厭惡高克，派他領兵駐在河上，久不召回，軍隊終於潰散；《毛詩序》的傳統說法據此認為諷刺文公。字面句句誇讚，譏刺只藏在「翱翔」「逍遙」裡。
  en: A splendidly equipped army idles by the Yellow River. The Zuo Tradition says the ruler of Zheng left Gao Ke there unrecalled until his troops melted away, and the Mao preface traditionally blames the ruler. Every line sounds like praise; the sting lies in “roam” and “saunter.”
anthology: 鄭文公討厭高克，便叫他帶著清邑的兵去黃河邊防守，從此再也不提召回的事。這支軍隊真是漂亮：四匹馬都披著甲，車上兩支長矛掛著重重紅纓。他們今天到彭地，明天到消地，後天到軸地，轉轉車，拔拔刀，主將擺個好看的架勢，就這樣一直閒逛到散了夥。
paragraphs:
  - first: 007-27a.2
    last: 007-28a.1
    opening: 清人在彭
    lines:
      - {last: 007-27a.3, translation: 7-8}
      - {last: 007-28a.1, translation: 9-10}
    vernacular: 清邑的軍隊駐在彭地，披甲的四匹馬多麼強壯。兩支長矛掛著重重纓飾，他們在黃河邊上來回遊蕩。
    readings:
      - {lemma: 旁旁, pinyin: bēng bēng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 重, pinyin: chóng}
  - first: 007-28a.2
    last: 007-29a.1
    opening: 清人在消
    lines:
      - {last: 007-28a.3, translation: 14-15}
      - {last: 007-29a.1, translation: 16-17}
    vernacular: 清邑的軍隊駐在消地，披甲的四匹馬多麼威武。兩支長矛掛著重重雉羽，他們在黃河邊上逍遙自在。
    readings:
      - {lemma: 重, pinyin: chóng}
    variants:
      - lemma: 喬
        kind: textual
        text: 鷮
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「鷮」，是一種長尾野雞，可見指的是矛上的羽飾。
          en: The Han text has 鷮, a long-tailed pheasant, pointing to feather ornaments on the spears.
  - first: 007-29a.2
    last: 007-30a.1
    opening: 清人在軸
    lines:
      - {last: 007-29a.3, translation: 21-22}
      - {last: 007-30a.1, translation: 23-24}
    vernacular: 清邑的軍隊駐在軸地，披甲的四匹馬來回奔馳。左邊的御者旋轉戰車，右邊的武士抽出兵器，中間的主將擺出好看的樣子。
    readings:
      - {lemma: 陶陶, pinyin: dào dào, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 抽
        kind: textual
        text: 搯
        witness: shi-kao
        note:
          zh: 《詩攷》據《說文》引作「搯」，意為拔出兵刃練習擊刺。
          en: The Shikao cites the Shuowen’s 搯, to draw a blade for practice.
