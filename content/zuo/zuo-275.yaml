section: zuo-zhao
title: {zh: 齊魯炊鼻之戰, en: Qi and Lu Fight at Chuibi}
subtitle: {zh: 昭公二十六年, en: 'Duke Zhao, year 26 (516 BCE)'}
aliases: [子西讓國, 梁丘據受賂, Qi Lu Chui Bi Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊景公準備送魯昭公回國，季氏只用兩匹錦買通寵臣，就使他不再親征。炊鼻一戰，雙方將士互相認識，邊打邊罵，處處手下留情，可見誰都無意為昭公拼命。篇末楚國的子西怒拒王位，與魯國的君臣相爭恰成對照。
  en: Two bolts of brocade, slipped to a favorite, keep the Marquis of Qi from leading the campaign to restore Duke Zhao. The battle that follows is a string of half-hearted duels between men who know each other. In Chu, by contrast, a prince furiously refuses a throne that is not rightly his.
anthology: 楚平王死後，令尹子常嫌太子年幼，生母的名分又不正，想改立年長而賢明的子西。子西大怒說：這是擾亂國家，張揚先王的醜事。太子有秦國做外援，又是正式的繼承人，怎麼可以更換？就是把天下送給我，我也不接受，何況一個楚國？一定要殺了令尹！子常害怕了，趕緊擁立太子，這就是楚昭王。
corrections:
  - {segment: 010-634a.1, old: 汝寬, new: 女寬, reason: sbck-zuo and siku-zuo agree on this reading.}
retained:
  - {segment: 010-628a.29, text: 邪, reason: 邪 and 耶 are interchangeable.}
paragraphs:
  - first: 010-617a.2
    last: 010-623a.6
    opening: 二十有六
    kind: annals
    vernacular: 二十六年春季，周曆正月，安葬宋元公。三月，昭公從齊國回來，住在鄆邑。夏季，昭公包圍成邑。秋季，昭公會見齊侯、莒子、邾子、杞伯，在鄟陵結盟。昭公從盟會回來，住在鄆邑。九月庚申日，楚王居去世。冬季十月，周天子進入成周。尹氏、召伯、毛伯帶著王子朝逃到楚國。
    english: In the twenty-sixth year, in spring, in the king’s first month, Duke Yuan of Song was buried. In the third month the duke returned from Qi and resided at Yun. In summer the duke besieged Cheng. In autumn the duke met the Marquis of Qi, the Viscount of Ju, the Viscount of Zhu and the Earl of Qǐ and made a covenant at Zhuanling. The duke returned from the meeting and resided at Yun. In the ninth month, on the day gengshen, Ju, Viscount of Chu, died. In winter, in the tenth month, the Heavenly King entered Chengzhou. The lord of Yin, the Earl of Shao and the Earl of Mao fled to Chu with Prince Zhao.
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 鄆
        context: 鄆夏
        kind: textual
        text: 運
        witness: gongyang
        note:
          zh: 《公羊》經文把昭公所住的鄆邑寫作「運」。
          en: The Gongyang’s Annals spells the duke’s place of residence 運.
  - first: 010-625a.2
    last: 010-628a.1
    opening: 二十六年
    vernacular: 二十六年春季，周曆正月庚申日，齊侯攻取鄆邑。安葬宋元公，規格和先君一樣，這是合於禮的。三月，《春秋》記昭公「至自齊」，住在鄆邑，是說那裡是魯國的地方。
    english: 'In the spring of the twenty-sixth year, in the king’s first month, on the day gengshen, the Marquis of Qi took Yun. Duke Yuan of Song was buried like the former rulers. This accorded with ritual. In the third month the duke “returned from Qi” and stayed at Yun: the wording shows that it was Lu territory.'
  - first: 010-628a.2
    last: 010-628a.12
    opening: 夏齊侯將
    vernacular: 夏季，齊侯準備送昭公回國，下令不許接受魯國的財物。季氏的家臣申豐跟著女賈，帶了兩匹錦做禮物，捲得緊緊的像個耳塞，到齊軍中去，對梁丘據的家臣高齮說：「如果能買通梁丘據，就讓你做高氏的繼承人，再給五千庾糧食。」
    english: In summer the Marquis of Qi prepared to restore the duke and ordered that no gifts be accepted from Lu. Shen Feng went with Ru Jia to the Qi army, taking two lengths of brocade rolled up as tight as an ear plug. They told Gao Yi, a man of Ziyou, that is, Liangqiu Ju, “If you can bribe Ziyou, we will make you head of the Gao family and give you five thousand yu of grain.”
    readings:
      - {lemma: 女, pinyin: rǔ, reason: {zh: 姓氏, en: A surname}}
  - first: 010-628a.13
    last: 010-629a.1
    opening: 高齮以錦
    vernacular: 高齮把錦拿給梁丘據看，梁丘據很想要。高齮說：「魯國人買這種錦，一百匹一堆。因為道路不通，先送這點來做樣品。」梁丘據收下了，對齊侯說：「群臣不肯為魯君盡力，並不是不能事奉國君。然而我覺得有些奇怪。宋元公為了魯君到晉國去，死在曲棘；叔孫昭子想接他的國君回國，沒有病就死了。不知道是上天拋棄了魯國呢，還是魯君得罪了鬼神，才到這個地步？國君不如在曲棘等候，派群臣跟隨魯君去試探一下。如果可行，軍隊有了成功的把握，國君再跟上去，這就沒有人能抵擋了。如果不成功，國君也不必屈駕。」齊侯聽從了，派公子鉏率軍跟隨昭公。
    english: Gao Yi showed Ziyou the brocade, and Ziyou wanted it. Yi said, “The men of Lu have bought it in lots of a hundred. Since the roads are closed, they have sent this ahead as a sample.” Ziyou accepted it and told the Marquis of Qi, “If your officers do not exert themselves for the ruler of Lu, it is not that they cannot serve you. But I find something strange. Duke Yuan of Song was going to Jin on his behalf and died at Quji. Shusun Zhaozi sought to restore his ruler and died without an illness. I do not know whether Heaven has abandoned Lu, or whether its ruler has offended the spirits and so come to this. Suppose you wait at Quji and send your officers with him to test the matter. If it goes well and the army is succeeding, you can follow, and then no one will resist. If it fails, you will be spared the indignity.” The marquis agreed and sent Prince Chu with an army to accompany the duke.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 邪, pinyin: yé}
    variants:
      - lemma: 邪
        kind: textual
        text: 耶
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「耶」，「邪」是這個疑問語氣詞的古寫。
          en: The Sibu congkan edition has 耶; 邪 is the older spelling of this question particle.
  - first: 010-629a.2
    last: 010-630a.18
    opening: 成大夫公
    vernacular: 成邑的大夫公孫朝對平子說：「設置大城，是用來保衛國家的，請讓我來抵擋齊軍。」平子答應了。他請求送上人質，平子不答應，說：「我相信你，這就夠了。」公孫朝告訴齊軍說：「孟氏是魯國的破落家族。役使成邑太過分了，我們不能忍受，請求歸附齊國，好歇歇肩。」齊軍包圍成邑。成邑人攻擊在淄水飲馬的齊軍，說：「這是為了安撫眾人。」等魯國作好了防備，他才告訴齊軍說：「我拗不過眾人。」魯軍和齊軍在炊鼻交戰。齊國的子淵捷追趕洩聲子，用箭射他，射中盾脊，那箭穿過車軛、擦過車轅，箭頭還射進去三寸。聲子射他的馬，射斷了馬頸上的皮帶，馬死了。子淵捷換乘別的車，有個魯國人把他當成鬷戾，上來幫助他。子淵捷說：「我是齊國人。」那人就要攻擊他，他一箭射去，把那人射死了。
    english: 'Gongsun Zhao, grandee of Cheng, told Pingzi, “Great towns exist to guard the state. Let me take on their army.” Pingzi agreed. He offered hostages, but Pingzi refused: “I trust you. That is enough.” He told the Qi army, “The Mengs are a broken-down house in Lu. They have used Cheng so hard that we cannot bear it. Let us rest our shoulders with Qi.” The Qi army surrounded Cheng. Its men attacked Qi soldiers who were watering horses in the Zi River, and explained, “It is to satisfy the crowd.” Only when Lu’s preparations were complete did he announce, “I cannot prevail over the crowd.” Our army fought Qi’s at Chuibi. Ziyuan Jie of Qi pursued Xie Shengzi and shot at him, hitting the ridge of his shield. The arrow had passed the yoke and grazed the pole, yet its head went in three inches. Shengzi shot his horse, cutting the collar strap and killing it. He changed chariots, and a man of Lu, taking him for Zong Li, came to help him. Ziju, that is, Ziyuan Jie, said, “I am from Qi.” The man was about to strike him, and Ziju shot him dead.'
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 厭, pinyin: yā}
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 繇, pinyin: yóu}
      - {lemma: 車, context: 車曰, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 車, context: 車子, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 車, context: 車射, pinyin: jū, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 朐
        kind: textual
        text: 軥
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「軥」，指車軛兩邊下彎的部分，「朐」是借字。
          en: The Shiwen records 軥, the curved end of a yoke, for which 朐 is a loan.
  - first: 010-630a.19
    last: 010-631a.1
    opening: 其御曰又
    vernacular: 他的車夫說：「再射一個。」子淵捷說：「對眾人可以使他們害怕，不可以激怒他們。」子囊帶追趕洩聲子，大聲呵斥他。聲子說：「打仗沒有私人的憤怒，我要是回罵就是為私了，我要和您對打。」子囊帶又呵斥他，他也就回罵。冉豎射陳武子，射中了手，陳武子的弓掉了，破口大罵。冉豎告訴平子說：「有一位君子，皮膚白，鬍鬚眉毛又黑又密，很會罵人。」平子說：「一定是子彊，你沒有和他對打吧？」回答說：「既然稱他為君子，怎麼敢和他對打？」林雍以做顏鳴的車右為恥，下了車。苑何忌割了他的耳朵。顏鳴駕車離開了。苑何忌的車夫說：「看下面！」眼睛盯著林雍的腳。苑何忌砍林雍，砍斷了他的一隻腳，林雍用一隻腳跳著，搭上別的車回來了。顏鳴三次衝進齊軍，喊道：「林雍，上車！」
    english: His driver said, “Shoot another.” Ziju said, “A crowd may be frightened but must not be enraged.” Zinang Dai pursued Ye Xie and shouted abuse at him. Xie said, “In battle there is no private anger. To answer you would be private. I will fight you.” He abused him again, and Xie abused him back. Ran Shu shot at Chen Wuzi and hit his hand. He dropped his bow and cursed. Ran Shu told Pingzi, “There was a gentleman with fair skin and thick black beard and brows, and a very loud mouth.” Pingzi said, “That must be Ziqiang. You did not fight him, I hope?” He replied, “I called him a gentleman. How would I dare fight him?” Lin Yong was ashamed to be Yan Ming’s spearman and got down. Yuan Heji cut off his ear. Yan Ming drove away. Master Yuan’s driver said, “Look down!” and turned to look. Master Yuan slashed at Lin Yong and cut off his foot. He hopped onto another chariot and got home. Yan Ming drove into the Qi army three times, calling, “Lin Yong, get on!”
    readings:
      - {lemma: 車, context: 車曰, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 苑, context: 苑何, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 苑, context: 之苑, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 苑, context: 顧苑, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
  - first: 010-631a.2
    last: 010-633a.1
    opening: 四月單子
    vernacular: 四月，單子到晉國告急。五月戊午日，劉邑的人在尸氏打敗王城的軍隊。戊辰日，王城的人和劉邑的人在施谷交戰，劉軍大敗。秋季，在鄟陵結盟，是商量送昭公回國。
    english: In the fourth month the Viscount of Shan went to Jin to report an emergency. In the fifth month, on the day wuwu, the men of Liu defeated the army of the Royal City at Shishi. On the day wuchen the men of the Royal City and of Liu fought at Shigu, and the Liu army was routed. The covenant at Zhuanling in autumn was to plan the duke’s restoration.
  - first: 010-633a.2
    last: 010-634a.1
    opening: 七月己巳
    vernacular: 七月己巳日，劉子帶著敬王離開劉邑。庚午日，駐紮在渠地。王城的人放火燒了劉邑。丙子日，敬王住在褚氏。丁丑日，敬王駐紮在萑谷。庚辰日，敬王進入胥靡。辛巳日，敬王駐紮在滑地。晉國的知躒、趙鞅率軍護送敬王，派女寬把守闕塞。
    english: In the seventh month, on the day jisi, the Viscount of Liu left with the king. On the day gengwu they encamped at Qu. The men of the Royal City burned Liu. On the day bingzi the king spent the night at Zhushi. On the day dingchou he encamped at Huangu. On the day gengchen he entered Xumi. On the day xinsi he encamped at Hua. Zhi Li and Zhao Yang of Jin led an army to install the king, and had Ru Kuan hold the Que Pass.
    readings:
      - {lemma: 褚, pinyin: zhǔ}
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 女, pinyin: rǔ, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 闕, pinyin: què}
      - {lemma: 塞, pinyin: sài}
    variants:
      - lemma: 女
        kind: textual
        text: 汝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把晉國大夫女寬的姓寫作「汝」，可知應讀如「汝」。
          en: The Shiwen records Ru Kuan’s surname as 汝, which shows how it is read.
  - first: 010-634a.2
    last: 010-635a.1
    opening: 九月楚平
    vernacular: 九月，楚平王去世。令尹子常想立子西，說：「太子壬年紀小，他的母親不是嫡夫人，本來是王子建聘定的。子西年長而愛好善行。立年長的就順理，立善良的國家就治理得好。君王順理，國家太平，能不致力於此嗎？」子西發怒說：「這是擾亂國家，張揚君王的醜事。國家有秦國做外援，不可以輕慢；君王有嫡子繼位，不可以攪亂。敗壞親人的名聲，招來仇敵，攪亂繼承，都不吉利。我還要承受這個惡名。即使拿天下來收買我，我也更不會聽從，楚國又算什麼？一定要殺了令尹！」令尹害怕，就立了昭王。
    english: In the ninth month King Ping of Chu died. The prime minister Zichang wanted to establish Zixi, saying, “The heir Ren is young, and his mother was not the proper consort; she had been betrothed to Prince Jian. Zixi is the eldest and loves goodness. To establish the eldest is in order, and to set up the good brings good government. With a rightful king and a well-governed state, should we not strive for it?” Zixi said angrily, “This is to disorder the state and defame our late king. The state has an ally abroad that must not be insulted. The king has a rightful heir who must not be displaced. To shame one’s parent, invite an enemy and upset the succession is ill-omened, and I would bear the name for it. If you bribed me with the world, I would refuse all the more. What is Chu to me? The prime minister must be killed!” The prime minister was afraid and established King Zhao.
    readings:
      - {lemma: 適, context: 適也, pinyin: dí}
      - {lemma: 好, pinyin: hào}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 適, context: 適嗣, pinyin: dí}
