section: zuo-cheng
title: {zh: 郤至與周爭田, en: Xi Zhi Disputes Land with the King}
subtitle: {zh: 成公十一年, en: 'Duke Cheng, year 11 (580 BCE)'}
aliases: [鄇田之爭, 施氏婦, 不能庇其伉儷, 令狐之盟, Xi Zhi Yu Zhou Zheng Tian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一年的幾件事都與失信、爭奪有關。郤犨強娶施氏之妻，這位沒有留下名字的婦人兩度受害，終於當面痛斥丈夫；郤至竟同周王室爭田，可見郤氏的驕橫。秦、晉兩君約會，卻隔著黃河各自立誓，盟約隨即作廢。
  en: The overbearing Xi family takes one man’s wife and contests land with the king himself. The unnamed woman, wronged twice, is given the year’s most memorable words. Hua Yuan shuttles between Chu and Jin for peace, while the rulers of Qin and Jin will not even cross the river to meet.
anthology: 晉國的郤犨來魯國要一個妻子，聲伯就把已經嫁給施孝叔的妹妹奪來給他。她問丈夫：鳥獸還不肯失去伴侶，你打算怎麼辦？丈夫說：我不能為此送命或逃亡。多年後郤氏滅亡，她帶著兩個孩子回來，丈夫在黃河邊迎接，卻把孩子沉進了河裡。她怒斥道：你保不住自己的妻子，又容不下別人的孤兒！從此發誓與他斷絕。
corrections:
  - {segment: 008-258a.7, old: 溫、, new: 溫，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-246a.2
    last: 008-250a.2
    opening: 十有一年
    kind: annals
    vernacular: 十一年春天，周曆三月，成公從晉國回來。晉侯派郤犨來聘問，己丑日，與郤犨結盟。夏天，季孫行父前往晉國。秋天，叔孫僑如前往齊國。冬十月。
    english: In the eleventh year, in spring, in the king’s third month, the duke returned from Jin. The Marquis of Jin sent Xi Chou on a friendly mission, and on the day jichou a covenant was made with him. In summer Jisun Xingfu went to Jin. In autumn Shusun Qiaoru went to Qi. Winter, the tenth month.
  - first: 008-252a.2
    last: 008-254a.1
    opening: 十一年春
    vernacular: 十一年春天，周曆三月，成公從晉國回來。晉國人認為成公私通楚國，所以扣留了他。成公請求接受盟約，然後才讓他回國。郤犨來聘問，並且參加結盟。
    english: In the spring of the eleventh year, in the king’s third month, the duke returned from Jin. The men of Jin had thought that he was leaning toward Chu, and so had detained him. Only after he asked to accept a covenant did they let him go. Xi Chou came on a friendly mission and to attend the covenant.
  - first: 008-254a.2
    last: 008-255a.1
    opening: 聲伯之母
    vernacular: 聲伯的母親沒有經過正式的聘禮，穆姜說：「我不能把一個妾當作妯娌。」她生下聲伯後就被休棄，改嫁給齊國的管于奚，生了兩個孩子又守了寡，便帶著孩子回到聲伯那裡。聲伯讓異父的弟弟做了大夫，把異父的妹妹嫁給施孝叔。郤犨來聘問，向聲伯求娶妻子。聲伯把施氏的妻子奪過來給他。婦人對丈夫說：「鳥獸尚且不肯失去配偶，您打算怎麼辦？」施孝叔說：「我不能為此去死或者逃亡。」婦人就走了。她在郤家生了兩個孩子。郤氏滅亡後，晉國人把她送還施氏。施孝叔在黃河邊迎接，把她的兩個孩子沉到河裡。婦人發怒說：「自己不能保護配偶而失去了她，又不能撫養別人的孤兒而殺了他們，你還能有什麼好下場？」於是發誓不再做施氏的妻子。
    english: Shengbo’s mother had not been formally betrothed, and Mu Jiang said, “I will not have a concubine for a sister-in-law.” After bearing Shengbo she was sent away and married Guan Yuxi of Qi. She had two children, was widowed and brought them to Shengbo. He made his half brother a grandee and married his half sister to Shi Xiaoshu. When Xi Chou came on his mission he asked Shengbo for a wife, and Shengbo took Shi’s wife away and gave her to him. She said to her husband, “Even birds and beasts do not give up their mates. What will you do?” He said, “I cannot face death or exile.” So she went, and bore two children in the Xi family. When that family was destroyed, Jin sent her back to Shi. He met her at the Yellow River and drowned the two children. She said in fury, “You could not protect your own wife, and lost her. Now you cannot care for another man’s orphans, and have killed them. What end do you expect to come to?” And she swore to have done with him.
    readings:
      - {lemma: 沈, pinyin: chén}
  - first: 008-255a.2
    last: 008-258a.1
    opening: 夏季文子
    vernacular: 夏天，季文子前往晉國，回報聘問，並且參加結盟。周公楚厭惡周惠王、襄王的後人對他的逼迫，又與伯與爭奪政權，沒有得勝，一怒之下出走。到了陽樊，周王派劉子請他回來，在鄄地立盟後回到都城。三天後他又出走，逃到晉國。秋天，叔孫僑如到齊國聘問，重修從前的友好。
    english: In summer Ji Wenzi went to Jin to return the mission and to attend a covenant. Chu, Duke of Zhou, resented the pressure of the descendants of Kings Hui and Xiang. He also contended with Boyu for power, lost, and left in anger. When he reached Yangfan, the king sent the Viscount of Liu to bring him back, and after a covenant at Juan he returned. Three days later he left again and fled to Jin. In autumn Shusun Qiaoru went on a friendly mission to Qi to restore the former friendship.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 與, context: 與爭, pinyin: yú, reason: {zh: 人名, en: A personal name}}
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 伯與
        kind: textual
        text: 伯輿
        witness: jingdian-shiwen
        note:
          zh: 別本作「伯輿」，與襄公十年所見的周王卿士同名，「與」在這裡讀如「輿」。
          en: Another copy has 伯輿, the name of a royal minister who appears under Duke Xiang. The received 與 is read the same way.
  - first: 008-258a.2
    last: 008-259a.1
    opening: 晉郤至與
    vernacular: 晉國的郤至與周王室爭奪鄇地的田地，周王命令劉康公、單襄公到晉國申訴。郤至說：「溫地本來是我家的，所以不敢放棄。」劉子、單子說：「從前周朝戰勝商朝，讓諸侯各自據有封地，蘇忿生憑溫地擔任司寇，與檀伯達一同封在黃河邊。蘇氏投靠狄人，又和狄人處不好，逃到了衛國。襄王為了慰勞晉文公，把溫地賜給他，狐氏、陽氏先住在那裡，然後才輪到您。如果追究它的來歷，那本是天子屬官的封邑，您怎麼能得到它？」晉侯叫郤至不要再爭。
    english: Xi Zhi of Jin disputed the fields of Hou with Zhou, and the king ordered Duke Kang of Liu and Duke Xiang of Shan to plead the case in Jin. Xi Zhi said, “Wen has long been mine, so I dare not give any of it up.” They said, “When Zhou conquered Shang, it had the lords take possession of their fiefs. Su Fensheng held Wen as minister of justice, and he and Da, Earl of Tan, were enfeoffed on the Yellow River. The Su family went over to the Di, could not get on with them either, and fled to Wey. King Xiang gave Wen to Duke Wen as a reward. The Hu and Yang families held it first, and only then did it come to you. If we go into its past, it is the town of a royal officer. How did you come by it?” The Marquis of Jin told Xi Zhi not to presume to dispute it.
    readings:
      - {lemma: 勞, pinyin: lào}
  - first: 008-259a.2
    last: 008-260a.1
    opening: 宋華元善
    vernacular: 宋國的華元與楚國的令尹子重交好，又與晉國的欒書交好，聽說楚國人已經答應了晉國糴茷的求和，讓他回國覆命了。冬天，華元前往楚國，接著前往晉國，促成晉、楚的和好。
    english: Hua Yuan of Song was on good terms with Zichong, prime minister of Chu, and also with Luan Shu. He heard that Chu had agreed to the peace proposed by Di Fa of Jin and sent him home to report. In winter Hua Yuan went to Chu and then to Jin, to bring about peace between them.
    readings:
      - {lemma: 重, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
  - first: 008-260a.2
    last: 008-261a.1
    opening: 秦晉為成
    vernacular: 秦國、晉國講和，準備在令狐會面。晉侯先到了。秦伯不肯渡過黃河，停駐在王城，派史顆到河東與晉侯結盟。晉國的郤犨到河西與秦伯結盟。范文子說：「這樣結盟有什麼用？齋戒盟誓，是用來保證信用的。約定會面的地點，是信用的開端。開端都不遵守，還能保證什麼呢？」秦伯回國後就背棄了與晉國的和約。
    english: Qin and Jin were making peace and were to meet at Linghu. The Marquis of Jin arrived first. The Earl of Qin would not cross the Yellow River; he stopped at Wangcheng and sent Scribe Ke to make the covenant with the marquis on the east bank, while Xi Chou of Jin made it with the earl on the west. Fan Wenzi said, “What good is this covenant? A solemn covenant is meant to guarantee good faith, and the meeting place is where good faith begins. If the beginning is not kept to, what can be guaranteed?” The Earl of Qin went home and broke the peace with Jin.
    readings:
      - {lemma: 齊, pinyin: zhāi}
    variants:
      - lemma: 何
        context: 何質
        kind: textual
        text: 可
        witness: siku-zuo
        note:
          zh: 四庫本作「其可質乎」，問還能不能保證；今本作「何」，問還能保證什麼。
          en: The Siku edition asks “can it be guaranteed?” where the received text asks “what can be guaranteed?”
