section: zuo-ai
title: {zh: 衛莊公之死, en: The Death of Duke Zhuang of Wey}
subtitle: {zh: 哀公十七年, en: 'Duke Ai, year 17 (478 BCE)'}
aliases: [璧其焉往, 執牛耳, 笠澤之戰, Wei Zhuang Gong Zhi Si]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 衛莊公回國不到兩年，殺了功臣渾良夫，得罪晉國，又虐待工匠和戎人，最後逃進己氏家中，死在曾被他剪去妻子頭髮的人手裡。同年越國在笠澤大敗吳軍，楚國滅陳。留意作者用兩個「初」字補敘前因，顯出報應不爽。
  en: In 478 BCE Duke Zhuang of Wey runs out of friends. Haunted by the servant he let be killed, and hated by his craftsmen and his Rong neighbors, he takes refuge with a man whose wife he once had shorn. The same year Yue routs Wu and Chu extinguishes Chen.
anthology: 衛莊公曾在城上望見己氏的妻子頭髮很美，就派人把它剪下來，給自己的夫人做假髮。後來工匠造反，他翻牆逃命，摔斷了腿，慌亂中躲進一戶人家，偏偏就是己氏家。他掏出一塊玉璧說：「救我一命，這塊璧給你。」己氏說：「殺了你，這塊璧還能跑到哪裡去？」於是殺了他，拿走了玉璧。
retained:
  - {segment: 012-307a.9, text: 禦, reason: 禦 and 御 are interchangeable.}
paragraphs:
  - first: 012-306a.2
    last: 012-307a.1
    opening: 十七年春
    vernacular: 十七年春天，衛侯在藉圃搭了一座飾有虎紋的帳幕，落成以後，要找一位有好名聲的人和他在裡面吃第一頓飯。太子請求讓渾良夫來。渾良夫坐著兩匹公馬拉的卿車，穿著紫色的衣服和狐皮袍。到了以後，敞開皮袍，不解下佩劍就吃飯。太子派人把他拖下去，列舉他的三條罪狀，把他殺了。
    english: In the seventeenth year, in spring, the Marquis of Wey built a tiger pavilion in the Ji Garden. When it was finished, he looked for a man of good name with whom to take the first meal there. The heir asked that it be Liangfu. Liangfu came in a minister’s carriage drawn by two stallions, wearing a purple robe and fox fur. On arriving he opened his fur and ate without removing his sword. The heir had him dragged out, charged him with three crimes, and killed him.
    readings:
      - {lemma: 藉, pinyin: jí}
      - {lemma: 甸, pinyin: shèng, reason: {zh: 通「乘」, en: 'For 乘: a carriage'}}
      - {lemma: 數, pinyin: shǔ}
    variants:
      - lemma: 甸
        kind: textual
        text: 佃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《說文》引作「中佃」，解作一根車轅的車。
          en: The Shiwen notes that the Shuowen quotes this as 中佃, explained as a carriage with a single pole.
  - first: 012-307a.2
    last: 012-308a.1
    opening: 三月越子
    vernacular: 三月，越王攻打吳國，吳王在笠澤抵禦，兩軍隔著河水擺開陣勢。越王編成左右兩支小部隊，讓他們在夜裡忽左忽右，擊鼓吶喊著前進；吳軍分兵去抵禦。越王率領三軍悄悄渡河，對準吳國的中軍擊鼓進攻，吳軍大亂，於是打敗了吳軍。
    english: In the third month, the Viscount of Yue attacked Wu. The Viscount of Wu opposed him at Lize, and they drew up on opposite sides of the water. The Viscount of Yue formed flanking companies on left and right and had them advance by night, now on the left and now on the right, drumming and shouting. The Wu army divided to meet them. The Viscount of Yue then crossed in secret with his three armies and sounded the drums against Wu’s center. The Wu army fell into utter disorder, and he defeated it.
    readings:
      - {lemma: 陳, pinyin: zhèn}
  - first: 012-308a.2
    last: 012-310a.1
    opening: 晉趙鞅使
    vernacular: 晉國的趙鞅派人告訴衛國說：「您在晉國的時候，是我志父做主人。請您或者太子來一趟，好讓我免於罪責。不然，敝國國君恐怕會說這是我指使的。」衛侯以國內有禍難為由推辭，太子又派人在使者面前說他的壞話。夏天六月，趙鞅包圍衛國。齊國的國觀、陳瓘救援衛國，捉到了晉國前來挑戰的人。陳瓘讓他穿上原來的衣服，接見他，說：「國子實際掌握著齊國的大權，他命令我說：『不要躲避晉軍！』我怎敢廢棄命令？又何必勞您屈尊前來？」趙鞅說：「我占卜的是攻打衛國，沒有占卜和齊國作戰。」就撤兵回去了。
    english: 'Zhao Yang of Jin sent word to Wey: “When you were in Jin, I, Zhifu, was your host. I ask that you or your heir come, to clear me of blame. Otherwise our ruler will say that this is my doing.” The Marquis of Wey excused himself on the ground of troubles at home, and the heir also sent someone to slander him. In summer, in the sixth month, Zhao Yang besieged Wey. Guo Guan and Chen Guan of Qi came to its aid and captured a Jin challenger. Chen Guan had him put his own clothes back on, received him, and said, “It is Guozi who holds power in Qi, and he has ordered me, ‘Do not avoid the Jin army!’ How would I dare neglect his order? Why need you trouble to come?” Zhao Yang said, “I divined about attacking Wey, not about fighting Qi.” So he withdrew.'
    readings:
      - {lemma: 父, context: 父為, pinyin: fǔ}
      - {lemma: 父, context: 父不, pinyin: fǔ}
      - {lemma: 父, context: 父之, pinyin: fǔ}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 觀, pinyin: guàn}
  - first: 012-310a.2
    last: 012-310a.30
    opening: 楚白公之
    vernacular: 楚國白公作亂的時候，陳國人仗著自己有積蓄而侵犯楚國。楚國安定以後，準備奪取陳國的麥子。楚王向太師子穀和葉公諸梁詢問統帥的人選，子穀說：「右領差車和左史老，都輔佐過令尹、司馬攻打陳國，大概可以派遣。」葉公說：「統帥出身低賤，百姓輕視他們，恐怕不會聽從命令。」子穀說：「觀丁父是鄀國的俘虜，武王讓他做軍隊的統帥，因此攻克州國、蓼國，降服隨國、唐國，大大開拓了群蠻的地方。彭仲爽是申國的俘虜，文王讓他做令尹，是他把申國、息國變成楚國的縣，使陳國、蔡國來朝見，疆界擴展到汝水。只看他能不能勝任，有什麼低賤不低賤？」
    english: 'During the revolt of the Lord of Bai, the people of Chen, trusting in their stores, had invaded Chu. Once Chu was at peace, it prepared to seize Chen’s wheat. The Viscount of Chu asked the grand preceptor Zigu and Zhuliang, Lord of She, whom to put in command. Zigu said, “Chaju, commander of the right, and Lao, scribe of the left, both assisted the prime minister and the marshal in attacking Chen. They could be sent.” The Lord of She said, “When commanders are of low birth, the people slight them. I fear their orders will not be obeyed.” Zigu said: “Guan Dingfu was a captive from Ruo. King Wu made him commander of the army, and so conquered Zhou and Liao, subdued Sui and Tang, and opened up the lands of the Man. Peng Zhongshuang was a captive from Shen. King Wen made him prime minister, and it was he who turned Shen and Xi into districts, brought Chen and Cai to court, and pushed our border to the Ru River. All that matters is fitness for the task. What has low birth to do with it?”'
    readings:
      - {lemma: 車, pinyin: jū}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 觀, pinyin: guàn}
      - {lemma: 父, pinyin: fǔ}
    variants:
      - lemma: 率
        context: 率賤
        kind: textual
        text: 帥
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「帥」，可見「率賤」是說統帥出身低賤。
          en: The Shiwen records 帥, showing that the phrase means the commanders are of low birth.
      - lemma: 蓼
        kind: textual
        text: 鄝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鄝」，加「邑」旁表明是國名。
          en: The Shiwen records 鄝, with the element that marks a place name.
  - first: 012-310a.31
    last: 012-312a.1
    opening: 子高曰天
    vernacular: 葉公說：「天命是不容懷疑的。已故的令尹對陳國有遺恨，上天如果要滅亡陳國，一定會幫助令尹的兒子，您何不捨棄那兩個人呢？我怕右領和左史有那兩位俘虜的低賤，卻沒有他們的美德。」楚王占卜，令尹的兒子武城尹吉利。就派他率領軍隊奪取陳國的麥子。陳國人抵抗，戰敗了，楚軍就包圍陳國。秋天七月己卯日，楚國的公孫朝率領軍隊滅亡了陳國。楚王和葉公不說明所問的事，占卜讓子良做令尹。沈尹朱說：「吉利。還會超過他的期望。」葉公說：「身為王子而做國相，再超過，還要做什麼！」過了些日子，改為占卜子國，讓他做了令尹。
    english: 'The Lord of She said: “The Mandate of Heaven is not to be doubted. The late prime minister had a grievance against Chen. If Heaven means to destroy it, it will surely favor his son. Why not set these two aside? I fear that the commander of the right and the scribe of the left have the low birth of those two captives without their fine virtue.” The king divined, and the governor of Wucheng, the prime minister’s son, was auspicious. He was sent with an army to seize Chen’s wheat. The men of Chen resisted and were defeated, and he went on to besiege Chen. In autumn, in the seventh month, on the day jimao, Gongsun Chao of Chu led an army and extinguished Chen. The king and the Lord of She divined, without stating the question, about making Ziliang prime minister. Zhu, the governor of Shen, said, “Auspicious. He will go beyond his ambition.” The Lord of She said, “A king’s son who is chief minister of the state: if he goes beyond that, what will he be?” Another day they divined instead about Ziguo and made him prime minister.'
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 謟
        kind: textual
        text: 滔
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「滔」，仍解作疑惑。
          en: The Shiwen records 滔, still glossed as “doubt.”
      - lemma: 憾
        kind: textual
        text: 感
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「感」，古書常用它寫遺恨的「憾」。
          en: The Shiwen records 感, often used in early texts for 憾, “grievance.”
  - first: 012-312a.2
    last: 012-314a.1
    opening: 衛侯夢于
    vernacular: 衛侯在北宮做夢，夢見一個人登上昆吾的高臺，披著頭髮，面向北叫嚷說：「登上這昆吾的廢墟，瓜兒綿綿不斷地生長。我是渾良夫，向上天喊冤，我沒有罪。」衛侯親自用蓍草占問，胥彌赦解說道：「沒有妨害。」衛侯賜給他城邑，他丟下城邑就逃，跑到宋國去了。衛侯又用龜甲占卜，卜辭說：「像那紅了尾巴的魚，橫在水流中彷徨不安。緊挨著大國，大國來滅它，就要敗亡。關上門，堵住洞，於是從後面翻牆。」冬天十月，晉國再次攻打衛國，進入外城，將要進入內城。趙鞅說：「停下！叔向有句話說：『趁著別人的內亂去滅亡人家國家的，沒有後代。』」衛國人趕走莊公，和晉國講和。晉國立了襄公的孫子般師，然後回去。
    english: 'The Marquis of Wey dreamed in the north palace that he saw a man climb the tower of Kunwu and, with his hair loose, face north and cry: “I climb this mound of Kunwu, where the melon vines spread on and on. I am Hun Liangfu, and I cry to Heaven that I am guiltless.” The duke himself cast the stalks, and Xu Mishe interpreted them, saying, “There is no harm.” He was given a town, but left it and ran, fleeing to Song. The marquis then consulted the tortoise shell, and the oracle said: “Like a fish with reddened tail, it lies across the current and wavers. A great state borders it and will destroy it; it is about to fall. Shut the gates, stop the holes, and climb out at the back.” In winter, in the tenth month, Jin attacked Wey again, entered the outer wall, and was about to enter the city. Zhao Yang said, “Stop! Shuxiang had a saying: ‘He who takes advantage of disorder to extinguish a state will have no posterity.’” The people of Wey drove out Duke Zhuang and made peace with Jin. Jin installed Banshi, a grandson of Duke Xiang, and withdrew.'
    readings:
      - {lemma: 觀, pinyin: guàn}
      - {lemma: 方, pinyin: páng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 012-314a.2
    last: 012-314a.27
    opening: 十一月衛
    vernacular: 十一月，衛侯從鄄地回到都城，般師出走。當初，衛侯登上城牆遠望，看見了戎州。他問那是什麼地方，有人告訴了他。衛侯說：「我是姬姓，這裡怎麼會有戎人？」就把它毀了。衛侯役使工匠，長久不讓休息。他又想驅逐石圃，還沒來得及，禍亂就發生了。辛巳日，石圃依靠工匠們攻打衛侯。衛侯關上門請求和解，他們不答應。他從北面翻牆，掉下來，摔斷了大腿。戎州人也來攻打他，太子疾、公子青翻牆跟著衛侯，戎州人殺了他們。衛侯逃進戎州的己氏家裡。
    english: In the eleventh month, the Marquis of Wey reentered from Juan, and Banshi left. Earlier, the duke had climbed the city wall to look out and had seen Rongzhou. He asked about it and was told. He said, “We are of the Ji clan. What are Rong doing here?” and had it laid waste. He kept his craftsmen at work too long. He also wished to expel Shi Pu, but before he could, the trouble broke out. On the day xinsi, Shi Pu attacked the duke with the help of the craftsmen. The duke shut his gates and asked for terms, but was refused. He climbed over the north wall, fell, and broke his thigh. The people of Rongzhou attacked him. The heir Ji and Prince Qing climbed over after the duke, and the people of Rongzhou killed them. The duke went into the house of the Ji family of Rongzhou.
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 012-314a.28
    last: 012-315a.1
    opening: 初公自城
    vernacular: 當初，衛侯從城上看見己氏的妻子頭髮很美，就派人剃下來，給夫人呂姜做假髮。這時他進了己氏家，拿出玉璧給己氏看，說：「救我的命，我給你玉璧。」己氏說：「殺了你，玉璧還能跑到哪裡去？」就殺了他，拿走了他的玉璧。衛國人讓公孫般師回來，立他為君。十二月，齊國人攻打衛國，衛國人請求講和，齊國人立了公子起，捉住般師帶回去，把他安置在潞地。
    english: Earlier, the duke had seen from the wall that this man’s wife had beautiful hair, and had had it shaved off to make a hairpiece for his consort Lü Jiang. Now, having entered the house, he showed the man a jade disk and said, “Save my life and I will give you the jade.” The man said, “If I kill you, where is the jade going to go?” So he killed him and took the jade. The people of Wey brought back Gongsun Banshi and installed him. In the twelfth month, the men of Qi attacked Wey, and Wey asked for peace. They installed Prince Qi, seized Banshi and took him home with them, and lodged him at Lu.
    readings:
      - {lemma: 女, context: 與女, pinyin: rǔ}
      - {lemma: 女, context: 殺女, pinyin: rǔ}
  - first: 012-315a.2
    last: 012-316a.1
    opening: 公會齊侯
    vernacular: 哀公在蒙地會見齊侯並結盟，孟武伯擔任相禮。齊侯叩頭至地，哀公只是彎腰下拜。齊國人發怒。武伯說：「不是對天子，敝國國君沒有叩頭至地的道理。」武伯問高柴說：「諸侯結盟，由誰執牛耳？」高柴說：「鄫衍那一次，是吳國的公子姑曹；發陽那一次，是衛國的石魋。」武伯說：「那麼這次就是我孟彘了。」
    english: The duke met the Marquis of Qi and made a covenant at Meng, with Meng Wubo assisting. The Marquis of Qi touched his head to the ground, but the duke only bowed. The men of Qi were angry. Wubo said, “Our ruler touches his head to the ground to no one but the Son of Heaven.” Wubo asked Gao Chai, “When the lords of the states make a covenant, who holds the ox’s ear?” Gao Chai said, “At Zengyan it was Prince Gucao of Wu; at Fayang it was Shi Tui of Wey.” Wubo said, “Then it falls to me, Zhi.”
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 012-316a.2
    last: 012-317a.1
    opening: 宋皇瑗之
    vernacular: 宋國皇瑗的兒子麇有個朋友叫田丙，麇奪了哥哥酁般的封邑送給他。酁般氣憤地出走，告訴了桓司馬的家臣子儀克。子儀克到宋國去，告訴夫人說：「麇將要接納桓氏回國。」宋公向子仲詢問這件事。當初，子仲打算立杞姒的兒子非我做繼承人。麇說：「一定要立老大，他是好材料。」子仲發怒，沒有聽從，所以這時回答說：「右師皇瑗是已經老了，麇怎麼樣，我就不知道了。」宋公就把麇抓了起來。皇瑗逃奔到晉國，宋公又召他回來。
    english: Jun, a son of Huang Yuan of Song, had a friend named Tian Bing, and he seized the town of his own elder brother Chan Ban to give to him. Chan Ban left in anger and told Ziyi Ke, a retainer of Marshal Huan. Ziyi Ke went to Song and told the duke’s mother, “Jun is going to bring the Huan family back.” The duke asked Zizhong about it. Earlier, Zizhong had meant to make Feiwo, his son by Qi Si, his heir. Jun had said, “You must appoint the eldest; he is good material.” Zizhong had been angry and had not listened. So now he replied, “The commander of the right is old, but I cannot speak for Jun.” The duke seized Jun. Huang Yuan fled to Jin, and was then recalled.
