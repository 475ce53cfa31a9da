section: zuo-zhao
title: {zh: 芋尹無宇執閽, en: Wuyu Seizes His Gatekeeper in the Palace}
subtitle: {zh: 昭公七年, en: 'Duke Zhao, year 7 (535 BCE)'}
aliases: [人有十等, 章華之臺, 守不假器, Yu Yin Wu Yu Zhi Hun]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚靈王收容逃奴充實章華宮，芋尹無宇竟闖進宮去捉回自己的守門人，還引經據典，把靈王比作窩藏逃犯的紂王。他所說的「人有十等」，是研究春秋等級制度的常用材料。後半寫魯昭公被半請半逼地召到楚國。
  en: King Ling staffs his new palace with runaways, and an officer walks in to take his own gatekeeper back, arguing that the king is no better than a receiver of stolen goods. His list of ten ranks is a key source on early society. Lu’s duke is then coaxed and threatened into visiting Chu.
anthology: 魯昭公到楚國參加章華臺的落成典禮，楚靈王一高興，把寶弓「大屈」送給了他，過後又捨不得。薳啟彊便去見昭公，一聽說這件事就下拜道賀。昭公問賀什麼，他說：齊國、晉國、越國想要這張弓很久了，如今到了您手裡，您只要防備好這三個鄰國，守住寶貝就行了。昭公嚇得連忙把弓還了回去。
corrections:
  - {segment: 010-192a.10, old: 公曰：, new: 公曰：「何賀？」, reason: Omitted text; sbck-zuo and siku-zuo have it.}
paragraphs:
  - first: 010-176a.2
    last: 010-183a.3
    opening: 七年春王
    kind: annals
    vernacular: 七年春季，周曆正月，北燕和齊國講和。三月，昭公到楚國去。叔孫婼到齊國參加盟誓。夏季四月初一甲辰日，發生日食。秋季八月戊辰日，衛侯惡去世。九月，昭公從楚國回國。冬季十一月癸未日，季孫宿去世。十二月癸亥日，安葬衛襄公。
    english: In the seventh year, in spring, in the king’s first month, peace was made with Qi. In the third month the duke went to Chu. Shusun Chuo went to Qi to attend a covenant. In summer, in the fourth month, on jiachen, the first day, there was an eclipse of the sun. In autumn, in the eighth month, on the day wuchen, E, Marquis of Wey, died. In the ninth month the duke returned from Chu. In winter, in the eleventh month, on the day guiwei, Jisun Su died. In the twelfth month, on the day guihai, Duke Xiang of Wey was buried.
  - first: 010-185a.2
    last: 010-186a.1
    opening: 七年春王
    vernacular: 七年春季，周曆正月，北燕和齊國講和，這是齊國要求的。癸巳日，齊侯駐紮在虢地。燕國人求和，說：「敝國知道有罪，怎敢不聽從命令？請用先君留下的破舊器物來謝罪。」公孫晳說：「接受他們的歸服而退兵，等有了機會再行動，就可以了。」二月戊午日，在濡水邊結盟。燕國人把燕姬嫁給齊侯，又送上玉甕、玉匣和帶耳的玉杯。齊國沒能送燕簡公回國就回去了。
    english: In the spring of the seventh year, in the king’s first month, Yan made peace with Qi, at Qi’s request. On the day guisi the Marquis of Qi encamped at Guo. Yan sued for peace, saying, “Our humble state knows its offense. How dare we not obey? Let us apologize with these poor vessels of our former rulers.” Gongsun Xi said, “We may accept their submission and withdraw, and move when an opening comes.” In the second month, on the day wuwu, they made a covenant on the Ru River. Yan gave a daughter in marriage and presented a jade jar, a jade casket and a jade cup with handles. Qi went home without achieving its aim.
    readings:
      - {lemma: 濡, pinyin: rú}
      - {lemma: 燕, context: 燕姬, pinyin: yān}
  - first: 010-186a.2
    last: 010-186a.50
    opening: 楚子之為
    vernacular: 楚靈王做令尹的時候，製作了楚王用的旌旗去打獵。芋尹無宇把旗上的飄帶斬斷，說：「一個國家兩個君主，有誰受得了？」等到靈王即位，建造章華宮，收容逃亡的人住在裡面。無宇的守門人也逃了進去。無宇去抓他，管事的官員不給，說：「在王宮裡抓人，罪過可大了。」就把無宇抓起來去見楚王。楚王正要喝酒，無宇申辯說：「天子經營天下，諸侯治理封疆，這是自古以來的制度。封疆之內，哪裡不是國君的土地？吃著土地上出產的東西，誰不是國君的臣民？所以《詩》說：『普天之下，沒有不是天子的土地；直到大地的邊際，沒有不是天子的臣民。』天有十個日名，人有十個等級。下級以此事奉上級，上級以此供奉神靈。所以王統屬公，公統屬大夫，大夫統屬士，士統屬皁，皁統屬輿，輿統屬隸，隸統屬僚，僚統屬僕，僕統屬臺。養馬有圉人，放牛有牧人，來應付各種事務。如今管事的說：『你為什麼在王宮裡抓人？』那又該到哪裡去抓呢？
    english: 'When the Viscount of Chu was prime minister, he had made a royal banner to use in hunting. Wuyu, governor of Yu, cut it short, saying, “Two rulers in one state: who can bear it?” On acceding, he built the Zhanghua Palace and took in runaways to fill it. Wuyu’s gatekeeper went there. Wuyu tried to seize him, but the official in charge would not hand him over, saying, “It is a great offense to seize a man in the king’s palace.” He arrested Wuyu and brought him before the king, who was about to drink. Wuyu pleaded, “The Son of Heaven orders the realm, and the lords govern their fiefs. That is the ancient system. Within the borders, what is not the ruler’s land? Of those who eat what grows on it, who is not his subject? So the Songs say, ‘Under the whole of heaven there is no land that is not the king’s. To the shores of the earth there is none who is not the king’s subject.’ Heaven has ten days, and men have ten ranks. Thus inferiors serve superiors, and superiors attend to the spirits. The king has dukes as subjects, dukes have grandees, grandees have officers, officers have runners, runners have porters, porters have menials, menials have laborers, laborers have servants, and servants have drudges. Horses have grooms and cattle have herdsmen, so that every task is provided for. Now the official says, ‘Why do you seize a man in the king’s palace?’ Where then should I seize him?'
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 010-186a.51
    last: 010-187a.1
    opening: 周文王之
    vernacular: 「周文王的法令說：『有逃亡的人，就大舉搜查。』他因此得到天下。我們的先君文王制定懲治窩藏的法令，說：『隱藏盜賊贓物的，和盜賊同罪。』他因此把疆土擴展到汝水。如果依從管事的，那就沒有地方抓逃亡的奴僕了。逃了就不管，那就沒有最下等的僕役了。君王的事務恐怕會有缺失吧？從前武王列舉紂的罪狀，通告諸侯說：『紂是天下逃亡者的窩主，是他們聚集的淵藪。』所以人人拼死攻打他。君王剛開始謀求諸侯的擁護，卻效法紂王，恐怕不可以吧？如果按照兩位文王的法令來捉拿，盜賊是有所在的。」楚王說：「帶著你的奴僕走吧。那個盜賊正受上天寵愛，還抓不得呢。」於是赦免了無宇。
    english: “The law of King Wen of Zhou said, ‘When there is a runaway, make a general search.’ That is how he won the world. Our own former ruler King Wen made the law on concealment, which said, ‘Whoever hides a thief’s goods is as guilty as the thief.’ That is how he extended our borders to the Ru River. If we follow this official, there will be nowhere to seize a runaway servant. If they run away and we let them go, there will be no drudges. Will the king’s work not suffer? King Wu once listed Zhòu’s crimes and told the lords, ‘Zhòu is host to all the runaways of the world, the pool and marsh where they gather.’ So they fought him to the death. You are just beginning to seek the states’ allegiance. Surely it will not do to take Zhòu as your model? If we make arrests under the laws of the two Kings Wen, the thief is not far to seek.” The king said, “Take your servant and go. The thief is in favor, and you cannot have him yet.” And he pardoned him.
    readings:
      - {lemma: 區, pinyin: ōu, reason: {zh: 「僕區」是楚國懲治窩藏的法令名，「區」指隱匿。, en: 'In 僕區, a Chu law against harboring; 區 here means “to conceal.”'}}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 數, pinyin: shǔ}
  - first: 010-187a.2
    last: 010-187a.25
    opening: 楚子成章
    vernacular: 楚王建成章華臺，希望和諸侯一起舉行落成典禮。太宰薳啟彊說：「臣能請到魯侯。」薳啟彊來召請昭公，致辭說：「從前貴國先君成公對我國先大夫嬰齊說：『我不忘先君的友好，將派衡父光臨楚國，安撫你們的國家，使你們的百姓和睦安寧。』嬰齊在蜀地接受了這個命令。他帶著命令回來，不敢失落，祭告了宗廟。往日我們先君共王伸長脖子向北盼望，日日月月地期待，君位依次相傳，到現在已經四位君王了。貴國的恩惠卻還沒有到來，只有襄公屈駕來參加過我國的喪禮。那時新君和幾位臣子心中悲痛，失了主張，連國家的事都顧不上，哪裡還能感念貴國國君的恩德？
    english: The Viscount of Chu completed the Zhanghua Terrace and wished to dedicate it with the lords. The grand steward Wei Qiqiang said, “I can get the Marquis of Lu.” He came to summon the duke and said, “Your former ruler Duke Cheng once told our late grandee Yingqi, ‘I will not forget our former rulers’ friendship, and shall send Hengfu to shed light on Chu, steady its altars, and bring harmony and peace to your people.’ Yingqi received this message at Shu. He brought it home, not daring to let it fall, and presented it in the ancestral temple. In those days our former ruler King Gong craned his neck toward the north, hoping day after day and month after month. The throne has been handed down in order, and there have now been four kings. Your gracious favor has not arrived, except that Duke Xiang deigned to attend our funeral. The orphaned king and his ministers were then distracted with grief and had no leisure even for the altars. How could they dwell on your ruler’s kindness?
    readings:
      - {lemma: 召, pinyin: zhào}
      - {lemma: 好, pinyin: hào}
      - {lemma: 父, pinyin: fǔ}
    variants:
      - lemma: 日
        context: 日我
        kind: textual
        text: 曰
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「曰」，下文便成了祭告宗廟的話；作「日」則是「往日」的意思。
          en: The Sibu congkan edition has 曰, making what follows an announcement in the temple; 日 means “in former days.”
  - first: 010-187a.26
    last: 010-188a.1
    opening: 今君若步
    vernacular: 「現在君侯如果移動尊貴的腳步，屈駕來見我們國君，賜福給楚國，來兌現蜀地之會的諾言，送來君侯的恩惠，那麼我們國君就已經受到賞賜了，哪敢再指望蜀地那次的人質？敝國先君的神靈都會嘉許而仰賴，豈只是我們國君？君侯如果不來，使臣請問君侯出行的日期，我們國君將帶著進見的禮物，到蜀地相見，來請求貴國先君許下的賞賜。」
    english: “If you will now move your jade feet and deign to visit our ruler, blessing Chu, making good the pledge of Shu and bringing your gracious favor, our ruler will already have received his gift. How would he dare hope for what was given at Shu? The spirits of our former rulers will be pleased and benefited, and not our ruler alone. If you do not come, let me ask the date on which you will march. Our ruler will bring his gifts and meet you at Shu, to request what your former ruler promised.”
    readings:
      - {lemma: 見, context: 見于, pinyin: xiàn}
  - first: 010-188a.2
    last: 010-190a.1
    opening: 公將往夢
    vernacular: 昭公準備前往，夢見襄公為他祭路神。梓慎說：「國君去不成。襄公到楚國去的時候，是夢見周公祭路神才走的。現在是襄公祭路神，國君還是不要去。」子服惠伯說：「去！先君從來沒有到過楚國，所以周公祭路神來引導他；襄公已經到過楚國了，所以由他祭路神來引導國君。不去楚國，還能去哪裡？」三月，昭公到楚國去。鄭伯在師之梁慰勞他。孟僖子做副使，不會贊助禮儀。到了楚國，又不會答謝郊外的慰勞。
    english: As the duke was about to go, he dreamed that Duke Xiang was sacrificing to the spirit of the road. Zi Shen said, “You will not go after all. When Duke Xiang went to Chu, he set out after dreaming that the Duke of Zhou made the road sacrifice. Now it is Duke Xiang who makes it. You had better not go.” Zifu Huibo said, “Go! Our former ruler had never been to Chu, so the Duke of Zhou sacrificed to guide him. Duke Xiang has been to Chu, and he sacrifices to guide you. If you do not go there, where will you go?” In the third month the duke went to Chu. The Earl of Zheng greeted him at Shizhiliang. Meng Xizi was his deputy but could not direct the ceremony. On reaching Chu, he could not respond to the welcome in the outskirts.
    readings:
      - {lemma: 道, context: 道之, pinyin: dǎo}
      - {lemma: 道, context: 道君, pinyin: dǎo}
      - {lemma: 勞, context: 勞于, pinyin: lào}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 勞, context: 郊勞, pinyin: lào}
  - first: 010-190a.2
    last: 010-191a.1
    opening: 夏四月甲
    vernacular: 夏季四月初一甲辰日，發生日食。晉侯問士文伯說：「誰將承當這次日食的災禍？」回答說：「魯國、衛國會遭殃。衛國的禍大，魯國的禍小。」晉侯問：「什麼緣故？」回答說：「日食時太陽離開衛國的分野，進入魯國的分野，在這時發生災禍，魯國也要承受。大禍恐怕應在衛君身上吧！魯國將應在上卿。」晉侯問：「《詩》所說的『那太陽發生虧蝕，是多麼不好』，是什麼意思？」回答說：「說的是政事不善。國家沒有善政，不任用善人，就會在日月的災異中自取譴責，所以政事不可不慎重。致力於三件事就行了：一是選擇人才，二是依靠百姓，三是順應時令。」
    english: 'In summer, in the fourth month, on jiachen, the first day, there was an eclipse of the sun. The Marquis of Jin asked Shi Wenbo, “Who will bear this eclipse?” He replied, “It bodes ill for Lu and Wey, greatly for Wey and slightly for Lu.” “Why?” He replied, “It left Wey’s part of the sky and went into Lu’s. When there is a disaster at such a time, Lu receives it too. The great misfortune will surely fall on the ruler of Wey. In Lu it will be the senior minister.” The marquis asked, “What do the Songs mean by ‘That the sun should be eclipsed, how bad it is’?” He replied, “They mean bad government. When a state lacks good government and does not employ good men, it brings reproof on itself in disasters of the sun and moon. So one must be careful in governing. There are only three things to strive for: choosing men, relying on the people, and following the seasons.”'
  - first: 010-191a.2
    last: 010-192a.1
    opening: 晉人來治
    vernacular: 晉國人來處理歸還杞國田地的事，季孫打算把成邑給他們。謝息替孟孫守著成邑，不同意，說：「人們有句話說：『即使只有提瓶打水的小聰明，守著器物也不借給別人，這是禮。』我家主人跟隨國君在外，守城的臣子卻丟了城邑，就是您也會懷疑我的。」季孫說：「國君在楚國，對晉國來說已經是罪過了。又不聽從晉國，魯國的罪就更重了。晉軍一定會來，我沒有辦法抵擋，不如給他們。等晉國有機可乘，再從杞國取回來。我給您桃邑，成邑收回來，誰敢佔有它？這等於得到兩個成邑。魯國沒有憂患，孟孫又增加了封邑，您擔心什麼呢？」謝息推辭說桃邑沒有山，季孫又給他萊山、柞山。謝息這才遷到桃邑。晉國人替杞國取得了成邑。
    english: 'Men of Jin came to settle the matter of Qǐ’s lands, and Jisun was going to give them Cheng. Xie Xi, who held it for Mengsun, refused: “People have a saying, ‘Though you have only the wit to carry a water jar, you do not lend out the vessel in your charge. That is ritual.’ If the warden lost the town while his master was attending the ruler, even you would distrust him.” Jisun said, “Our ruler’s being in Chu is an offense against Jin. If we also disobey Jin, Lu’s offense will be grave. A Jin army is sure to come, and I have no means of meeting it. Better to hand the town over, and take it back from Qǐ when Jin gives us an opening. I will give you Tao, and when Cheng comes back, who else would dare possess it? You will have two Chengs. Lu will be free of worry, and Mengsun will have more towns. What is your objection?” He objected that Tao had no hills, and was given Lai and Zuo. He then moved to Tao, and Jin took Cheng for Qǐ.'
    readings:
      - {lemma: 為, context: 為孟, pinyin: wèi}
      - {lemma: 知, pinyin: zhì}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 為, context: 為杞, pinyin: wèi}
  - first: 010-192a.2
    last: 010-193a.1
    opening: 楚子享公
    vernacular: 楚王在新建的臺上設宴招待昭公，讓一個長鬍鬚的人做贊禮。把名叫大屈的寶弓送給昭公表示友好。不久又後悔了。薳啟彊聽說後，去見昭公。昭公對他說起這件事，他下拜祝賀。昭公問：「為什麼祝賀？」回答說：「齊國和晉國、越國想要它很久了。我們國君沒有決定給哪一國，卻傳給了君侯。君侯只要防備這三個鄰國，小心地守住寶物就是了，我怎敢不祝賀？」昭公害怕，就把弓還了回去。
    english: The Viscount of Chu feasted the duke on the new terrace, with a long-bearded man directing the ceremony, and as a token of friendship gave him the bow Daqu. Afterward he regretted it. Wei Qiqiang heard and called on the duke. When the duke told him of the gift, he bowed and congratulated him. The duke asked, “Why congratulate me?” He replied, “Qi, Jin and Yue have long wanted it. Our ruler would not give it to any of them, but has passed it to you. You need only defend yourself against these three neighbors and guard the treasure carefully. How dare I not congratulate you?” The duke was frightened and gave it back.
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 好, pinyin: hào}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 適, pinyin: dí}
