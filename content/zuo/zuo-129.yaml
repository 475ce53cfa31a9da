section: zuo-xuan
title: {zh: 華元敗于大棘, en: Hua Yuan Is Defeated at Daji}
subtitle: {zh: 宣公二年, en: 'Duke Xuan, year 2 (607 BCE)'}
aliases: [各自為政, 羊斟慚羹, 棄甲而復, 大棘之戰, Hua Yuan Bai Yu Da Ji]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋軍主帥華元戰前殺羊犒軍，漏掉了車夫羊斟，開戰後竟被他駕車送入敵陣。「各自為政」由此而來。華元逃回後不追究羊斟，又被築城的役夫編歌取笑，只好走開；這幾段問答寫出一位寬厚而略帶窘態的敗將。
  en: Hua Yuan leaves his driver out of a feast of mutton, and the driver delivers him to the enemy in mid-battle. Back in Song, the defeated general is teased in song by conscript laborers and loses the exchange. Notice both the harsh verdict on private resentment and Hua Yuan’s good nature.
anthology: 宋鄭交戰前夕，華元殺羊犒勞將士，偏偏沒分給車夫羊斟。到了戰場上，羊斟說：「前天的羊，你做主；今天的車，我做主。」說完把車直趕進鄭軍陣中，華元被俘，宋軍大敗。後來華元逃回，監督築城，役夫唱道：「瞪著眼，挺著肚，丟了盔甲往回跑。」他叫人回了一句，又被駁倒，只好說：「走吧，他們嘴多。」
corrections:
  - {segment: 007-34a.9, old: 戎、, new: 戎，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 007-35a.3, text: 焉, reason: 'Edition difference, not a copying error: a witness lacks 焉.'}
paragraphs:
  - first: 007-27a.2
    last: 007-31a.3
    opening: 二年春王
    kind: annals
    vernacular: 二年春天，周曆二月壬子日，宋國的華元率軍和鄭國的公子歸生率領的軍隊在大棘交戰。宋軍大敗，宋國的華元被俘。秦軍攻打晉國。夏天，晉國人、宋國人、衛國人、陳國人侵襲鄭國。秋天九月乙丑日，晉國的趙盾殺了他的國君夷皋。冬天十月乙亥日，周天子去世。
    english: In the second year, in spring, in the royal second month, on the day renzi, Hua Yuan of Song, leading an army, fought Gongzi Guisheng of Zheng, leading an army, at Daji. The Song army was routed, and Hua Yuan of Song was captured. A Qin army attacked Jin. In summer, the men of Jin, Song, Wey and Chen invaded Zheng. In autumn, in the ninth month, on the day yichou, Zhao Dun of Jin assassinated his ruler, Yigao. In winter, in the tenth month, on the day yihai, the Heavenly King passed away.
  - first: 007-33a.2
    last: 007-35a.9
    opening: 二年春鄭
    vernacular: 二年春天，鄭國的公子歸生接受楚國的命令攻打宋國，宋國的華元、樂呂率軍抵禦。二月壬子日，在大棘交戰。宋軍大敗。鄭國活捉了華元，殺了樂呂，繳獲戰車四百六十輛，俘虜二百五十人，割下一百個戰死者的左耳。狂狡迎戰一個鄭國人，那個鄭國人掉進井裡。狂狡把戟倒過來拉他出井，他卻俘虜了狂狡。君子說：「喪失禮法，違背命令，他被擒是應該的。作戰，發揚果敢剛毅的精神來聽從命令，這叫作禮。殺死敵人就是果敢，做到果敢就是剛毅。反其道而行，就要被殺。」將要開戰的時候，華元殺羊給士兵吃，他的車夫羊斟沒有分到。等到交戰，羊斟說：「前些天的羊，是您做主；今天的事，是我做主。」
    english: In the second year, in spring, Gongzi Guisheng of Zheng attacked Song on orders from Chu, and Hua Yuan and Yue Lü of Song opposed him. In the second month, on the day renzi, they fought at Daji. The Song army was routed. Zheng took Hua Yuan prisoner, killed Yue Lü, and seized four hundred and sixty armored chariots, two hundred and fifty captives, and the ears of a hundred slain. Kuang Jiao engaged a man of Zheng, who fell into a well. He reversed his halberd and pulled him out, and the man captured him. The gentleman says, “He abandoned ritual and disobeyed orders, and deserved to be taken. In war, ritual means showing boldness and resolve in obeying commands. To kill the enemy is boldness; to carry boldness through is resolve. To do otherwise brings death.” Before the battle, Hua Yuan had slaughtered sheep to feed his men, but his driver Yang Zhen got no share. When the fighting began, the driver said, “With the mutton the other day, you were in charge. With today’s business, I am in charge.”
    readings:
      - {lemma: 輅, pinyin: yà, reason: {zh: 通「迓」, en: 'For 迓: meet'}}
      - {lemma: 食, pinyin: sì}
  - first: 007-35a.10
    last: 007-38a.1
    opening: 與入鄭師
    vernacular: 他駕車帶著華元衝進鄭軍，所以宋軍戰敗。君子評論羊斟：「他不算是人，因為私人的怨恨，使國家戰敗、百姓遭殃，還有什麼罪比這更該受重刑呢？《詩》所說的『人沒有好品行』，說的就是羊斟吧！他殘害百姓來求自己痛快。」宋國人用一百輛兵車、四百匹毛色有文彩的馬，向鄭國贖回華元。才送去一半，華元就逃回來了。他站在城門外，通報了身分才進去。見到叔牂，他說：「是您的馬不聽使喚才那樣的吧？」叔牂回答說：「不是馬，是人。」答完話就逃到魯國來了。宋國築城，華元主持工程，巡視工地。築城的人唱道：「鼓著他的眼，挺著他的肚，丟了鎧甲跑回來。大鬍子啊大鬍子，丟了鎧甲又回來。」華元讓他的陪乘對他們說：「有牛就有皮，犀牛、兕牛還多得很，丟了鎧甲又怎麼樣？」役夫說：「縱然有皮，紅漆又從哪裡來？」華元說：「走吧！他們嘴多，我們嘴少。」
    english: He drove with him into the Zheng army, and so Song was defeated. The gentleman says of Yang Zhen, “He was not human. For a private grudge he brought defeat on his state and destruction on its people. What could deserve greater punishment? When the Songs speak of ‘a man with no good in him,’ surely they mean Yang Zhen! He ruined the people to gratify himself.” The men of Song offered Zheng a hundred war chariots and a hundred teams of dappled horses to ransom Hua Yuan. When half had been delivered, Hua Yuan escaped and came home. He stood outside the gate and announced himself before entering. Seeing Shuzang, the driver, he said, “Was it your horses that did it?” He replied, “It was not the horses. It was the man.” Having answered, he fled to Lu. When Song was building walls, Hua Yuan was in charge and went round inspecting the work. The builders sang, “Bulging his eyes, bulging his belly, he dropped his armor and came back. Bushy beard, bushy beard, he dropped his armor and here he is again.” He had the third man in his chariot tell them, “Oxen have hides, and there are still plenty of rhinoceroses and wild buffalo. What of it if armor is dropped?” A laborer said, “There may be hides, but what about the red lacquer?” Hua Yuan said, “Let us go! They have many mouths and we have few.”
    readings:
      - {lemma: 思, context: 思于, pinyin: sāi, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 思, context: 思棄, pinyin: sāi, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 從, pinyin: zòng, reason: {zh: 通「縱」, en: 'For 縱: even if'}}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 憾
        kind: textual
        text: 感
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「私感」，又記別本作「憾」。古書常借「感」表示怨恨。
          en: The Shiwen’s own text has 感, with 憾 in another copy. Early books often use 感 for “resentment.”
  - first: 007-38a.2
    last: 007-40a.1
    opening: 秦師伐晉
    vernacular: 秦軍攻打晉國，是為了報復侵襲崇國的事，接著包圍了焦地。夏天，晉國的趙盾救援焦地，隨後從陰地出發，和諸侯的軍隊一起侵襲鄭國，來報復大棘那一仗。楚國的鬭椒救援鄭國，說：「難道能既想得到諸侯，又厭惡為他們承擔艱難嗎？」於是駐紮在鄭國，等待晉軍。趙盾說：「他那個宗族在楚國爭強，大概快要垮了。姑且加重他的毛病吧。」於是撤離了鄭國。
    english: A Qin army attacked Jin to avenge Chong and went on to besiege Jiao. In summer, Zhao Dun of Jin relieved Jiao and then, setting out from Yindi, invaded Zheng with the armies of the lords to avenge the battle of Daji. Dou Jiao of Chu came to Zheng’s relief, saying, “Can we want the lords’ allegiance and yet shrink from the trouble?” He halted in Zheng to await the Jin army. Zhao Dun said, “His lineage is too powerful in Chu and is probably about to fall. Let us make his sickness worse.” And he withdrew.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 難, pinyin: nàn}
