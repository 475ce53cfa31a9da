section: zuo-yin
title: {zh: 鄭莊公以王命討宋, en: Duke Zhuang of Zheng Punishes Song in the King’s Name}
subtitle: {zh: 隱公十年, en: 'Duke Yin, year 10 (713 BCE)'}
aliases: [鄭伯取三師, Zheng Zhuang Gong Yi Wang Ming Tao Song]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭莊公打著周王的旗號，聯合齊、魯伐宋，攻下郜、防兩邑，轉手都交給魯國，君子稱許他不貪土地。對照經文只寫魯國「取郜」「取防」，可見傳文補出了多少內情。宋、衛、蔡三國聯軍則因彼此不和而被一網打盡。
  en: Under royal authority, Duke Zhuang of Zheng leads Qi and Lu against Song and hands both captured towns to Lu, winning the gentleman’s praise. The Annals merely says that Lu took them; compare how much the commentary adds. The opposing allies, Song, Wey and Cai, quarrel and are captured together.
anthology: 鄭莊公奉王命討伐宋國，先打下郜邑，第二天就送給魯國；再打下防邑，第二天又送給魯國。宋、衛兩國趁鄭軍在外，闖進鄭國，然後才叫上蔡國去打小小的戴國。蔡國人覺得受了輕慢，一肚子氣。三家正鬧彆扭，鄭莊公已經圍了上來，只用一天，就把三國的軍隊全部收拾了。
paragraphs:
  - first: 001-176a.2
    last: 001-180a.4
    opening: 十年春王
    kind: annals
    vernacular: 十年春季，周曆二月，隱公在中丘會見齊侯、鄭伯。夏季，翬率軍會同齊國人、鄭國人攻打宋國。六月壬戌日，隱公在菅地打敗宋軍。辛未日，取得郜邑。辛巳日，取得防邑。秋季，宋國人、衛國人攻入鄭國。宋國人、蔡國人、衛國人攻打戴國。鄭伯進攻並俘獲了他們。冬季十月壬午日，齊國人、鄭國人攻入郕國。
    english: In the tenth year, in spring, in the king’s second month, the duke met the Marquis of Qi and the Earl of Zheng at Zhongqiu. In summer, Hui led troops to join the men of Qi and Zheng in attacking Song. In the sixth month, on the day renxu, the duke defeated the Song army at Jian. On the day xinwei, we took Gao. On the day xinsi, we took Fang. In autumn, the men of Song and Wey entered Zheng. The men of Song, Cai and Wey attacked Dai. The Earl of Zheng attacked and took them. In winter, in the tenth month, on the day renwu, the men of Qi and Zheng entered Cheng.
    variants:
      - lemma: 戴
        kind: textual
        text: 載
        witness: gongyang
        note:
          zh: 《公羊》把這個小國寫作「載」，《釋文》所據的《左傳》本也用此字，與「戴」古通。
          en: The Gongyang writes the small state as 載, as did the Shiwen’s copy of the Zuo; the two characters were interchangeable.
      - lemma: 郕
        kind: textual
        text: 盛
        witness: gongyang
        note:
          zh: 《公羊》作「入盛」，「盛」與「郕」是同一國名的兩種寫法。
          en: The Gongyang has 盛, another writing of the state name Cheng.
  - first: 001-182a.2
    last: 001-184a.1
    opening: 十年春王
    vernacular: 十年春季，周曆正月，隱公在中丘會見齊侯、鄭伯。癸丑日，在鄧地結盟，約定出兵的日期。夏季五月，羽父先行會合齊侯、鄭伯攻打宋國。
    english: In the tenth year, in spring, in the king’s first month, the duke met the Marquis of Qi and the Earl of Zheng at Zhongqiu. On the day guichou, they made a covenant at Deng and set a date for the campaign. In summer, in the fifth month, Yufu went ahead to join the Marquis of Qi and the Earl of Zheng in attacking Song.
  - first: 001-184a.2
    last: 001-186a.1
    opening: 六月戊申
    vernacular: 六月戊申日，隱公在老桃會見齊侯、鄭伯。壬戌日，隱公在菅地打敗宋軍。庚午日，鄭軍攻入郜邑。辛未日，把它交給我國。庚辰日，鄭軍攻入防邑。辛巳日，又把它交給我國。君子評論鄭莊公說：「他在這件事上可以說合乎正道了，奉周王的命令討伐不來朝見的國家，不貪圖它的土地，而用來慰勞受王爵的諸侯，這是正道的根本。」
    english: In the sixth month, on the day wushen, the duke met the Marquis of Qi and the Earl of Zheng at Laotao. On the day renxu, he defeated the Song army at Jian. On the day gengwu, the Zheng army entered Gao, and on the day xinwei handed it to us. On the day gengchen, it entered Fang, and on the day xinsi handed it to us. The gentleman says of Duke Zhuang of Zheng, “In this he may be called correct. By the king’s command he punished one who did not come to court; he did not covet the land, but used it to reward a holder of royal rank. This is the essence of correctness.”
    readings:
      - {lemma: 勞, pinyin: lào}
  - first: 001-186a.2
    last: 001-191a.1
    opening: 蔡人衛人
    vernacular: 蔡國人、衛國人、郕國人沒有遵照王命會師。秋季七月庚寅日，鄭軍回到本國郊外，還停留在郊外。宋國人、衛國人乘虛攻入鄭國，蔡國人跟著他們攻打戴國。八月壬戌日，鄭伯包圍戴國。癸亥日，攻克了它，在那裡俘獲了三國的軍隊。宋、衛攻入鄭國以後，才為攻打戴國而召來蔡國人，蔡國人很生氣，所以三國不和而失敗。九月戊寅日，鄭伯攻入宋國。冬季，齊國人、鄭國人攻入郕國，是討伐它違抗王命。
    english: The men of Cai, Wey and Cheng had not assembled at the king’s command. In autumn, in the seventh month, on the day gengyin, the Zheng army reached its own outskirts and was still there when the men of Song and Wey entered Zheng. The men of Cai followed them in attacking Dai. In the eighth month, on the day renxu, the Earl of Zheng besieged Dai. On the day guihai, he overcame it and captured the three armies there. Song and Wey had summoned Cai only after entering Zheng, and only to attack Dai. The men of Cai were angry, and so discord brought defeat. In the ninth month, on the day wuyin, the Earl of Zheng entered Song. In winter, the men of Qi and Zheng entered Cheng to punish it for defying the king’s command.
