section: zuo-wen
title: {zh: 鄭子家告趙宣子, en: Zijia of Zheng Writes to Zhao Dun}
subtitle: {zh: 文公十七年, en: 'Duke Wen, year 17 (610 BCE)'}
aliases: [畏首畏尾, 鋌而走險, 鹿死不擇音, Zheng Zi Jia Gao Zhao Xuan Zi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉靈公疑心鄭國倒向楚國，不肯接見鄭伯。鄭國的子家寫信給趙盾，先逐年列舉朝晉的事實，再以被逼急的鹿自比，表明不惜一戰，晉國終於讓步。這是小國辭令的名篇，「畏首畏尾」「鋌而走險」都出於此。
  en: Suspecting Zheng of leaning toward Chu, Jin refuses to receive its ruler. Zijia answers with a letter that first counts Zheng’s court visits, date by date, and then warns that a hunted deer will run anywhere. Jin gives way. The letter is a classic of small-state diplomacy and the source of two common idioms.
anthology: 晉侯懷疑鄭國有二心，拒絕接見鄭伯。子家寫信給趙盾說：「我們國君一次次朝見貴國，小國能做的都做了，你們還不滿意。怕頭又怕尾，身子還剩多少？大國講恩德，我們就是人；不講恩德，我們就是鹿，逼急了便往險處狂奔，哪裡顧得上選擇？我們只好集合全部兵力等著。」晉國收到信，便派人來講和。
corrections:
  - {segment: 006-359a.43, old: 「『, new: 『, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 006-359a.52, old: 德、, new: 德，, reason: Enumeration comma used after a topic.}
  - {segment: 006-359a.54, old: 德、, new: 德，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 006-348a.2
    last: 006-353a.3
    opening: 十有七年
    kind: annals
    vernacular: 十七年春天，晉國人、衛國人、陳國人、鄭國人攻打宋國。夏天四月癸亥日，安葬我國的夫人聲姜。齊侯攻打我國西部邊境。六月癸未日，文公和齊侯在穀地結盟。諸侯在扈地會見。秋天，文公從穀地回國。冬天，公子遂前往齊國。
    english: In the seventeenth year, in spring, the men of Jin, Wey, Chen and Zheng attacked Song. In summer, in the fourth month, on the day guihai, we buried our lady Sheng Jiang. The Marquis of Qi attacked our western border. In the sixth month, on the day guiwei, the duke and the Marquis of Qi made a covenant at Gu. The lords met at Hu. In autumn, the duke arrived from Gu. In winter, Gongzi Sui went to Qi.
    variants:
      - lemma: 聲
        kind: textual
        text: 聖
        witness: gongyang
        note:
          zh: 《公羊》經文作「聖姜」，「聖」「聲」古音相近，指的都是文公的母親。
          en: The Gongyang’s Annals writes her name 聖姜. The two graphs sounded alike; both mean Duke Wen’s mother.
      - lemma: 西
        kind: textual
        text: 北
        witness: jingdian-shiwen
        note:
          zh: 《釋文》據杜注說「西」當作「北」，因為傳文寫的是「北鄙」。這是校改的意見。
          en: Following Du Yu, the Shiwen says that 西, “western,” should be 北, “northern,” as in the commentary’s account. This is a proposed emendation.
  - first: 006-355a.2
    last: 006-358a.1
    opening: 十七年春
    vernacular: 十七年春天，晉國的荀林父、衛國的孔達、陳國的公孫寧、鄭國的石楚攻打宋國，責問說：「為什麼殺害國君？」結果還是立了宋文公才回去。《春秋》不記載各卿的名字，是因為他們失去了應有的立場。夏天四月癸亥日，安葬聲姜。因為有齊國來犯的禍難，所以延遲了。齊侯攻打我國北部邊境，襄仲請求結盟。六月，在穀地結盟。
    english: In the seventeenth year, in spring, Xun Linfu of Jin, Kong Da of Wey, Gongsun Ning of Chen and Shi Chu of Zheng attacked Song, demanding, “Why did you assassinate your ruler?” Yet they confirmed Duke Wen and went home. The ministers are not named because they failed in their duty. In summer, in the fourth month, on the day guihai, Sheng Jiang was buried. The burial was delayed by the troubles with Qi. The Marquis of Qi attacked our northern border, and Xiangzhong asked for a covenant. In the sixth month one was made at Gu.
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 006-358a.2
    last: 006-359a.18
    opening: 晉侯蒐于
    vernacular: 晉侯在黃父閱兵，接著再次在扈地會合諸侯，是為了平定宋國。文公沒有參加會見，是因為有齊國來犯的禍難。《春秋》只寫「諸侯」，是因為他們沒有成效。這時晉侯不肯接見鄭伯，認為他有二心，親近楚國。鄭國的子家派通訊官前去，交給他一封信，用來告訴趙宣子，說：「我們國君即位三年，就召請蔡侯，和他一起事奉貴國國君。九月，蔡侯來到敝國，從這裡動身。敝國由於侯宣多的禍難，我們國君因此不能和蔡侯同行。十一月，稍稍平定了侯宣多之亂，就隨著蔡侯來朝見執事。
    english: The Marquis of Jin reviewed his troops at Huangfu and then assembled the lords again at Hu to settle the affairs of Song. The duke did not attend, because of the troubles with Qi. The record says only “the lords” because they achieved nothing. On this occasion the Marquis of Jin would not receive the Earl of Zheng, believing that he had divided his loyalty with Chu. Zijia of Zheng sent a courier with a letter to inform Zhao Xuanzi. It said, “In the third year after our ruler acceded, he summoned the Marquis of Cai to join him in serving your ruler. In the ninth month, the Marquis of Cai came to our humble state and set out from here. Because of the trouble caused by Hou Xuanduo, our ruler could not go with him. In the eleventh month, having curbed Hou Xuanduo, he followed the Marquis of Cai to attend at your court.
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 與, context: 與會, pinyin: yù}
      - {lemma: 難, context: 難故, pinyin: nàn}
  - first: 006-359a.19
    last: 006-359a.41
    opening: 十二年六
    vernacular: 十二年六月，我歸生輔佐我們國君的嫡子夷，為陳侯向楚國請求，然後帶他來朝見貴國國君。十四年七月，我們國君又來朝見，以完成陳國的事。十五年五月，陳侯從敝國前去朝見貴國國君。去年正月，燭之武前去，是陪太子夷朝見。八月，我們國君又前去朝見。像陳國、蔡國那樣緊挨著楚國，卻不敢對晉國有二心，那正是敝國的緣故。敝國這樣事奉貴國國君，為什麼還不能免罪？我們國君在位期間，一次朝見襄公，兩次朝見現在的國君。夷和我們的幾位臣子接連不斷地來到絳都。我們雖然是小國，也沒有誰能做得比這更多了。
    english: “In the sixth month of the twelfth year, I, Guisheng, assisted our ruler’s heir Yi in obtaining Chu’s leave for the Marquis of Chen and bringing him to your ruler’s court. In the seventh month of the fourteenth year, our ruler came to court again to conclude the business of Chen. In the fifth month of the fifteenth year, the Marquis of Chen went from our humble state to your ruler’s court. In the first month of last year, Zhu Zhiwu went to present Yi at court. In the eighth month, our ruler went to court once more. If Chen and Cai, close as they are to Chu, dare not divide their loyalty, that is our doing. When we have served your ruler so, why do we not escape blame? During his reign, our ruler has attended Duke Xiang’s court once and appeared before your present ruler twice. Yi and several of our ministers have followed one another to Jiang. Small as our state is, no one could have done more.
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 006-359a.42
    last: 006-361a.1
    opening: 今大國曰
    vernacular: 如今大國卻說：『你們沒有讓我稱心。』敝國只有滅亡，再也不能增加什麼了。古人有句話說：『怕頭又怕尾，身子還剩下多少？』又說：『鹿快死的時候，顧不上選擇蔭蔽的地方。』小國事奉大國，大國講恩德，小國就是人；不講恩德，小國就是鹿，狂奔著跑向險地，危急之中哪能選擇？你們的命令沒有止境，我們也知道要滅亡了，只好集合敝國全部的兵力，在鯈地等待。就聽憑執事吩咐吧。我們文公二年六月壬申日，曾到齊國朝見。四年二月壬戌日，為齊國侵襲蔡國，也還是和楚國達成了和議。處在大國之間，而服從強者的命令，難道是我們的罪過嗎？大國如果不加體諒，我們就無處逃避你們的命令了。」晉國的鞏朔到鄭國講和，趙穿、公壻池留在那裡做人質。
    english: '“Now your great state says, ‘You have not satisfied my wishes.’ Our humble state can only perish; it has nothing more to add. The ancients had a saying: ‘Fear for the head and fear for the tail, and how much of the body is left?’ They also said, ‘A dying deer does not choose its shelter.’ When a small state serves a great one, if it is treated kindly it is a man; if not, it is a deer, bolting headlong into danger. In its desperation, how can it choose? Your commands have no limit, and we know that we shall perish. We will muster all our poor forces and wait at Chou. It is for your officers to command. In our Duke Wen’s second year, in the sixth month, on the day renshen, he attended the court of Qi. In his fourth year, in the second month, on the day renxu, he invaded Cai for Qi, and still obtained peace with Chu. Is it a crime to live between great states and obey the commands of the strong? If your great state will not consider this, we have nowhere to flee from your commands.” Gong Shuo of Jin went to make peace with Zheng, and Zhao Chuan and Gongxu Chi became hostages there.'
    readings:
      - {lemma: 幾, pinyin: jǐ}
      - {lemma: 音, pinyin: yìn, reason: {zh: 通「蔭」, en: 'For 蔭: shelter'}}
      - {lemma: 鯈, pinyin: chóu, reason: {zh: 地名, en: A place name}}
      - {lemma: 為, context: 為齊, pinyin: wèi}
    variants:
      - lemma: 音
        kind: loan
        text: 蔭
        note:
          zh: 杜預讀「音」為「蔭」，指蔭蔽之處；另一說照本字解作鹿的鳴聲。
          en: Du Yu reads 音 as 蔭, “shelter.” Others take it literally, of the dying deer’s cry.
      - lemma: 弗
        kind: textual
        text: 不
        witness: siku-zuo
        note:
          zh: 四庫本作「不圖」。「弗」暗含賓語，意思是不考慮這件事。
          en: The Siku edition has the plain negative 不; 弗 implies an object, “not consider it.”
  - first: 006-361a.2
    last: 006-364a.1
    opening: 秋周甘歜
    vernacular: 秋天，周朝的甘歜在邥垂打敗戎人，是趁他們喝酒的時候進攻的。冬天十月，鄭國的太子夷、石楚到晉國做人質。襄仲前往齊國，拜謝穀地的結盟。他回來報告說：「臣聽說齊國人打算來吃魯國的麥子。依臣看來，他們做不到。齊國國君說話苟且隨便。臧文仲有句話說：『百姓的君主苟且隨便，必定會死。』」
    english: 'In autumn, Gan Chu of Zhou defeated the Rong at Shenchui, catching them while they were drinking. In winter, in the tenth month, Yi, the heir of Zheng, and Shi Chu became hostages in Jin. Xiangzhong went to Qi to give thanks for the covenant at Gu. On his return he reported, “I have heard that the men of Qi mean to eat the wheat of Lu. From what I saw, they will not be able to. The ruler of Qi speaks carelessly. Zang Wenzhong had a saying: ‘When the master of the people is careless, he is sure to die.’”'
