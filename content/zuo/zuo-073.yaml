section: zuo-xi
title: {zh: 士蒍築蒲與屈, en: Shi Wei Walls Pu and Qu}
subtitle: {zh: 僖公五年, en: 'Duke Xi, year 5 (655 BCE)'}
aliases: [一國三公, 吾誰適從, 寺人披斬袪, 首止之盟, Shi Wei Zhu Pu Yu Qu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 士蒍奉命為兩位公子築城，故意馬虎，因為他料定這些城不久就會成為國君的敵壘；「一國三公，吾誰適從」道盡了臣子的兩難。重耳不肯抵抗父命，被斬斷衣袖而逃。同年齊桓公在首止擁護周太子，鄭伯卻受周王挑唆而逃盟。
  en: 'Told to wall two princes’ towns, Shi Wei builds badly, foreseeing that they will soon be enemy forts: with three masters in one state, whom should he obey? Chong’er refuses to resist his father and loses a sleeve escaping. Meanwhile Qi rallies the lords behind the royal heir, and Zheng deserts.'
anthology: 士蒍替重耳、夷吾築城，牆裡竟夾著柴草。獻公責問，他說：沒有戰事卻築城，這城遲早落到仇敵手裡，何必築得結實？退下後他唱道：一個國家三個主人，叫我聽誰的？不久獻公果然派兵來攻蒲城。重耳下令，誰敢抵抗父親的軍隊，誰就是我的仇人，自己翻牆逃走，被追兵一刀削去了袖口。
paragraphs:
  - first: 005-71a.2
    last: 005-79a.3
    opening: 五年春晉
    kind: annals
    vernacular: 五年春季，晉侯殺了他的世子申生。杞伯姬回來，讓她的兒子朝見僖公。夏季，公孫茲到牟國去。僖公和齊侯、宋公、陳侯、衛侯、鄭伯、許男、曹伯在首止會見周王的世子。秋季八月，諸侯在首止結盟。鄭伯逃回國去，沒有參加結盟。楚國人滅了弦國，弦子逃到黃國。九月戊申日，初一，發生日食。冬季，晉國人捉住虞公。
    english: In the fifth year, in spring, the Marquis of Jin killed his heir Shensheng. Bo Ji of Qǐ came and presented her son at court. In summer, Gongsun Zi went to Mou. The duke, the Marquis of Qi, the Duke of Song, the Marquises of Chen and Wey, the Earl of Zheng, the Baron of Xu and the Earl of Cao met the king’s heir at Shouzhi. In autumn, in the eighth month, the lords made a covenant at Shouzhi. The Earl of Zheng slipped home without joining it. The men of Chu extinguished Xian, and its viscount fled to Huang. In the ninth month, on the day wushen, the first of the month, there was an eclipse of the sun. In winter, the men of Jin seized the Duke of Yu.
    variants:
      - lemma: 茲
        kind: textual
        text: 慈
        witness: gongyang
        note:
          zh: 《公羊》作「公孫慈」，這位魯國大夫的名字多了「心」旁。
          en: The Gongyang writes this Lu minister’s name as 慈.
      - lemma: 止
        context: 止秋
        kind: textual
        text: 戴
        witness: guliang
        note:
          zh: 《穀梁》作「首戴」，與《公羊》相同；「止」「戴」古音相近。
          en: The Guliang, like the Gongyang, calls the place Shoudai; the two final syllables were anciently close.
      - lemma: 止
        context: 止鄭
        kind: textual
        text: 戴
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》的經文都把盟地寫作「首戴」。
          en: The Gongyang and Guliang Annals both call the site of the covenant Shoudai.
  - first: 005-81a.2
    last: 005-82a.1
    opening: 五年春王
    vernacular: 五年春季，周曆正月辛亥日，初一，冬至。僖公在太廟告朔聽政以後，就登上觀臺瞭望，並且加以記錄，這是合禮的。凡是春分秋分、夏至冬至、立春立夏、立秋立冬，一定要記下雲氣的顏色，是為了預防災害。
    english: In the fifth year, in spring, in the king’s first month, on the day xinhai, the first of the month, the sun reached its southern limit. Having held the new moon audience, the duke climbed the observation terrace to look out, and a record was made. This accorded with ritual. At the equinoxes, the solstices and the days that open and close the seasons, the appearance of the clouds must be recorded, so that preparations can be made.
    readings:
      - {lemma: 觀, pinyin: guàn}
      - {lemma: 為, pinyin: wèi}
  - first: 005-83a.1
    last: 005-85a.1
    opening: 晉侯使以
    vernacular: 晉侯派人來通告殺太子申生的緣故。當初，晉侯派士蒍為兩位公子在蒲地和屈地築城，他不認真，在牆裡放了柴草。夷吾告發了他。獻公派人責備他。士蒍叩頭回答說：「臣聽說：『沒有喪事卻悲傷，憂愁一定跟著來；沒有戰事卻築城，仇敵一定據守它。』既然是仇敵要據守的，又何必認真？身居官位而廢棄命令，是不敬；替仇敵加固堡壘，是不忠。失去了忠和敬，拿什麼事奉國君？《詩》說：『心懷德行就是安寧，宗室子弟就是城牆。』您如果修養德行，鞏固宗子的地位，什麼城比得上？三年之內就要對那裡用兵，哪裡用得著認真？」他退下後賦詩說：「狐皮袍子亂蓬蓬，一個國家三個主，叫我專心跟從誰？」等到禍難發生，獻公派宦官披攻打蒲城。重耳說：「國君和父親的命令不能抵抗。」於是通告眾人說：「抵抗的人就是我的仇敵。」他翻牆逃走。披砍下了他的袖口。重耳便逃到狄人那裡。
    english: The Marquis of Jin sent to report why he had killed the heir Shensheng. Earlier, he had had Shi Wei wall Pu and Qu for the two princes. Shi Wei was careless and put brushwood in the walls. Yiwu complained, and the duke sent a rebuke. Shi Wei bowed to the ground and replied, “I have heard, ‘Grieve without a death, and sorrow is sure to answer; build walls without a war, and an enemy is sure to hold them.’ Why take care over an enemy’s stronghold? To hold office and neglect an order is irreverent; to strengthen an enemy’s stronghold is disloyal. Without loyalty and reverence, how can I serve my ruler? The Songs say, ‘Cherishing virtue is peace; the sons of the house are a wall.’ If you cultivate virtue and secure your sons, what wall could equal that? Within three years you will send troops there. What need for care?” On withdrawing he chanted, “The fox fur is all in tangles; one state has three lords. Which am I to follow?” When the trouble came, the duke sent the eunuch Pi to attack Pu. Chong’er said, “The command of a ruler and father may not be resisted,” and proclaimed, “Whoever resists is my enemy.” He fled over a wall, and Pi cut off his cuff. He then escaped to the Di.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 尨, pinyin: méng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 適, pinyin: dí}
      - {lemma: 難, pinyin: nàn}
    famousLines:
      - {lemma: 一國三公吾誰適從, english: 'One state has three lords. Which am I to follow?'}
  - first: 005-85a.2
    last: 005-87a.1
    opening: 夏公孫茲
    vernacular: 夏季，公孫茲到牟國去，在那裡娶妻。諸侯在首止聚會，會見周王的太子鄭，是為了設法安定周室。
    english: In summer, Gongsun Zi went to Mou and took a wife there. At Shouzhi the lords met Zheng, the king’s heir, to plan for the peace of Zhou.
    variants:
      - lemma: 娶
        kind: textual
        text: 取
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「取焉」，用不加女旁的古字表示娶妻。
          en: The Shiwen’s base text has 取, “took,” the older way of writing “took a wife.”
  - first: 005-87a.2
    last: 005-88a.1
    opening: 陳轅宣仲
    vernacular: 陳國的轅宣仲怨恨鄭國的申侯在召陵出賣自己，所以勸他在受賜的封邑築城，說：「把城築得壯觀些，可以得到大名聲，子孫不會忘記。我幫您去請求。」於是替他向諸侯請求，築起了城，很壯觀。接著便向鄭伯誣陷他，說：「他把受賜的封邑築得那麼壯觀，是準備用來反叛。」申侯因此得罪了鄭伯。
    english: 'Yuan Xuanzhong of Chen resented Shen Hou of Zheng for betraying him at Shaoling. So he urged him to wall the town he had been given, saying, “Wall it splendidly. It will make you a great name that your descendants will not forget. I will help you ask.” He made the request to the lords on his behalf, and it was splendidly walled. Then he slandered him to the Earl of Zheng: “He has walled his town so splendidly because he means to rebel with it.” Thus Shen Hou fell under suspicion.'
  - first: 005-88a.2
    last: 005-89a.1
    opening: 秋諸侯盟
    vernacular: 秋季，諸侯結盟。周王派周公召見鄭伯，說：「我支持你去跟從楚國，再讓晉國輔助你，這樣可以稍得安寧。」鄭伯對周王的命令感到高興，又因為沒有朝見齊國而害怕，所以逃回國去，不參加結盟。孔叔勸阻他，說：「國君不可以輕率，輕率就會失去親近的人；失去親近的人，禍患一定到來。等到困苦了再去乞求結盟，失去的就多了。您一定會後悔的。」鄭伯不聽，丟下自己的軍隊逃了回去。
    english: 'In autumn, the lords made a covenant. The king sent the Duke of Zhou to summon the Earl of Zheng and say, “I will support you in following Chu, and have Jin assist you, so that you may have some peace.” Pleased by the king’s command, and afraid because he had not paid court to Qi, the earl slipped home without joining the covenant. Kong Shu tried to stop him: “A ruler must not be rash. If rash, he loses his friends, and when he loses his friends, trouble is sure to come. If you beg for a covenant only when in distress, you will have lost much. You will surely regret this.” He did not listen, but deserted his army and went home.'
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 喪, pinyin: sàng}
  - first: 005-89a.2
    last: 005-91a.1
    opening: 楚鬭穀於
    vernacular: 楚國的鬭穀於菟滅了弦國，弦子逃到黃國。這時江、黃、道、柏四國正和齊國友好，它們都是弦國的姻親。弦子依仗它們而不事奉楚國，又不設防備，所以亡國。
    english: Dou Gouwutu of Chu extinguished Xian, and its viscount fled to Huang. At this time Jiang, Huang, Dao and Bai were on good terms with Qi, and all were related to Xian by marriage. Relying on them, the viscount did not serve Chu, nor did he take precautions, and so he perished.
    readings:
      - {lemma: 穀, pinyin: gòu, reason: {zh: 人名, en: A personal name}}
