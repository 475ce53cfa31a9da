section: zuo-xiang
title: {zh: 樂喜備火, en: Yue Xi Fights the Fire in Song}
subtitle: {zh: 襄公九年, en: 'Duke Xiang, year 9 (564 BCE)'}
aliases: [宋災, 商主大火, Yue Xi Bei Huo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公九年，宋國都城失火，執政樂喜調度百官，拆屋、塗泥、蓄水、標示火路，是古代城市救火的詳細記錄。晉悼公由此問起天道，士弱先講商人與大火星的淵源，最後卻把關鍵歸到國家是否有道。
  en: When the capital of Song burns in 564 BCE, Yue Xi assigns every office its task, leaving a detailed record of early firefighting. In Jin the news prompts a question about Heaven’s way. Shi Ruo explains Song’s ancestral tie to the Fire Star, yet concludes that everything depends on how a state is governed.
anthology: 宋國都城起了大火。執政的樂喜下令：火還沒燒到的地方，小屋拆掉，大屋塗泥；備好土筐、井繩和水罐，蓄水堆土，標明火勢的走向。他又調來郊外的人手救火，讓各官署守好文書，把馬匹、戰車移出，看緊府庫和宮室。晉悼公聽說宋人能由火災知道天道，問是否一定靈驗。士弱說：「要看國家是否有道。」
corrections:
  - {segment: 009-193a.33, old: 師命四, new: 師令四, reason: 'Received reading 令, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 009-186a.2
    last: 009-191a.2
    opening: 九年春宋
    kind: annals
    vernacular: 九年春，宋國發生火災。夏，季孫宿前往晉國。五月辛酉日，夫人姜氏去世。秋八月癸未日，安葬我國的小君穆姜。冬，襄公會合晉侯、宋公、衛侯、曹伯、莒子、邾子、滕子、薛伯、杞伯、小邾子、齊國世子光攻打鄭國。十二月己亥日，在戲地共同結盟。楚子攻打鄭國。
    english: In the ninth year, in spring, there was a fire in Song. In summer Jisun Su went to Jin. In the fifth month, on the day xinyou, Lady Jiang died. In autumn, in the eighth month, on the day guiwei, we buried our lady Mu Jiang. In winter the duke joined the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, the Viscount of Teng, the Earl of Xue, the Earl of Qǐ, the Viscount of Little Zhu and Guang, heir of Qi, in attacking Zheng. In the twelfth month, on the day jihai, they made a covenant together at Xi. The Viscount of Chu attacked Zheng.
    readings:
      - {lemma: 戲, pinyin: xī, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 災
        kind: textual
        text: 火
        witness: gongyang
        note:
          zh: 《公羊》經文作「宋火」，並特別解釋「災」與「火」用字的分別。
          en: The Guliang and Zuo have 災, but the Gongyang’s Annals has 火, and its commentary discusses the difference between the two words.
      - lemma: 穆
        kind: textual
        text: 繆
        witness: gongyang
        note:
          zh: 《公羊》經文作「繆姜」，「繆」與「穆」作謚號時通用。
          en: The Gongyang’s Annals has 繆姜; 繆 and 穆 interchange as a posthumous name.
  - first: 009-193a.2
    last: 009-193a.32
    opening: 九年春宋
    vernacular: 九年春，宋國發生火災，樂喜以司城的身分執政，派伯氏管理城中的里巷。火還沒有燒到的地方，拆掉小屋，給大屋塗上泥，擺好盛土和抬土的器具；備齊井繩、水罐，準備盛水的器皿；估量任務的輕重，蓄積用水，堆積泥土；巡視城牆，修繕守備，標明火勢蔓延的路線。派華臣調集常備的役夫，命令隧正召來郊外城堡的人手，奔赴起火的地方。派華閱督察右師的屬官，讓各官備齊自己掌管的事務。向戌督察左師的屬官，也是這樣。派樂遄保管好刑具和刑書，也是這樣。派皇鄖命令校正牽出馬匹，工正推出戰車，備好盔甲兵器，守護武庫。派西鉏吾守護府庫，命令司宮、巷伯在宮中戒備。
    english: In the ninth year, in spring, there was a fire in Song. Yue Xi, the minister of works, was in charge of the government. He put Bo Shi over the wards of the city. Where the fire had not yet reached, they were to pull down small buildings and plaster large ones with mud; set out baskets and barrows; provide well ropes and jars and prepare water vessels; weigh the heavier and lighter tasks, store water and heap up earth and mud; patrol the walls, repair the defenses and mark the path of the fire. He had Hua Chen assemble the regular laborers and order the district officers to bring in men from the outlying forts and rush them to the fire. He had Hua Yue supervise the officers of the right, each to see to his own charge. Xiang Xu supervised those of the left in the same way. He had Yue Chuan see to the instruments of justice in the same way. He had Huang Yun order the master of horse to bring out the horses and the master of works the chariots, ready the armor and weapons, and guard the arsenal. He had Xi Chuwu guard the storehouses and order the palace stewards and eunuchs to keep watch in the palace.
    readings:
      - {lemma: 吾, pinyin: yú, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 鄖
        kind: textual
        text: 貟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把皇鄖的名字寫作「貟」（員），讀音相同。
          en: The Shiwen records Huang Yun’s name as 貟 (員) in another copy, with the same sound.
  - first: 009-193a.33
    last: 009-195a.1
    opening: 二師令四
    vernacular: 左師、右師命令四鄉的鄉正恭敬地祭祀，祝官、宗人用馬在四面城牆上獻祭，在西門外祭祀盤庚。晉侯問士弱說：「我聽說，宋國發生火災，由此知道有天道，是甚麼緣故？」士弱回答說：「古代的火正，有的配祭於心宿，有的配祭於柳宿，按這兩個星宿的出沒來頒令用火、禁火。所以柳宿叫作鶉火，心宿叫作大火。陶唐氏的火正閼伯住在商丘，祭祀大火星，並用大火星來記錄時節。相土沿襲了這個做法，所以商人主祭大火星。商人考察他們禍亂敗亡的徵兆，總是從火開始，因此往日就知道其中有天道。」晉侯說：「一定能靠得住嗎？」士弱回答說：「在於是否有道。國家混亂，上天不顯示徵象，就無從知道了。」
    english: The ministers of the left and right ordered the heads of the four districts to make reverent offerings, and the invocators and temple officers to sacrifice horses at the four walls and to make an offering to Pan Geng outside the west gate. The Marquis of Jin asked Shi Ruo, “I have heard that from the fire in Song people knew that there is a way of Heaven. Why?” He replied, “The ancient regulators of fire shared in the offerings either to the Heart or to the Beak, stars by which the use of fire was opened and closed. So the Beak is called Quail Fire, and the Heart Great Fire. Ebo, regulator of fire under Taotang, lived at Shangqiu, sacrificed to Great Fire and marked the seasons by it. Xiangtu followed him, and so the Shang presided over Great Fire. The Shang people observed that the first signs of their disasters always began with fire. That is how they came to know in days past that there is a way of Heaven.” The marquis said, “Can one be certain of it?” He replied, “It depends on the Way. When a state is in disorder there are no signs, and nothing can be known.”
    readings:
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 盤
        kind: textual
        text: 般
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本把商王盤庚寫作「般庚」，讀音不變。
          en: The Shiwen’s text writes the Shang king’s name as 般庚, still read Pan Geng.
  - first: 009-195a.2
    last: 009-196a.1
    opening: 夏季武子
    vernacular: 夏天，季武子前往晉國，回報范宣子的聘問。
    english: In summer Ji Wuzi went to Jin to return Xuanzi’s friendly mission.
