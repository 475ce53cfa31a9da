section: zuo-zhao
title: {zh: 吳楚雞父之戰, en: Wu Defeats Chu at Jifu}
subtitle: {zh: 昭公二十三年, en: 'Duke Zhao, year 23 (519 BCE)'}
aliases: [守在四夷, 叔孫婼被執, 一日必葺, Wu Chu Ji Fu Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 吳國的公子光看出楚國聯軍「同役而不同心」，先用三千囚犯攪亂弱國的陣腳，一舉擊潰七國之師。楚國轉而加修郢都的城牆，沈尹戌卻說真正的防線在民心與四鄰。前半寫叔孫婼被晉國扣留，不肯行賄，處處守住尊嚴。
  en: Prince Guang of Wu sees that Chu’s seven-state army shares a campaign but not a purpose, and routs it by throwing convicts at its weakest members. Chu responds by walling its capital, which a critic calls the surest sign of decline. Earlier, a Lu envoy held in Jin refuses every chance to buy his release.
anthology: 叔孫婼被晉國扣押，晉國的大臣派人來「要帽子」，其實是索賄。他照樣做了兩頂送去，說就這些了。家裡送錢來打點，他把來人留住，不讓出門。看守想要他的狗，他不給；到獲釋的時候，卻把狗殺了請看守一起吃。他住過的地方，哪怕只住一天，也要把牆和屋頂修好，走的時候像剛來時一樣。
corrections:
  - {segment: 010-554a.2, old: 取, new: 聚, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-540a.2
    last: 010-549a.6
    opening: 二十有三
    kind: annals
    vernacular: 二十三年春季，周曆正月，叔孫婼到晉國去。癸丑日，叔鞅去世。晉國人拘捕了我國的使者叔孫婼。晉國人包圍郊邑。夏季六月，蔡侯東國在楚國去世。秋季七月，莒子庚輿逃來魯國。戊辰日，吳國在雞父打敗頓、胡、沈、蔡、陳、許各國的軍隊。胡子髡、沈子逞戰死，陳國的夏齧被俘獲。周天子住在狄泉。尹氏立王子朝為王。八月乙未日，發生地震。冬季，昭公到晉國去，走到黃河邊，生了病，就回來了。
    english: In the twenty-third year, in spring, in the king’s first month, Shusun Chuo went to Jin. On the day guichou, Shu Yang died. The men of Jin seized our envoy Shusun Chuo. The men of Jin besieged Jiao. In summer, in the sixth month, Dongguo, Marquis of Cai, died in Chu. In autumn, in the seventh month, Gengyu, Viscount of Ju, came in flight. On the day wuchen, Wu defeated the armies of Dun, Hu, Shen, Cai, Chen and Xu at Jifu. Kun, Viscount of Hu, and Cheng, Viscount of Shen, were destroyed, and Xia Nie of Chen was captured. The Heavenly King resided at Diquan. The Yin family established Prince Zhao. In the eighth month, on the day yiwei, there was an earthquake. In winter the duke set out for Jin, but at the Yellow River he fell ill and turned back.
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 父
        kind: textual
        text: 甫
        witness: guliang
        note:
          zh: 戰場的地名，《穀梁》經文作「雞甫」，可知「父」在這裡與「甫」同音。
          en: The Guliang spells the battlefield 雞甫, confirming that 父 is read fǔ here.
      - lemma: 逞
        kind: textual
        text: 楹
        witness: gongyang
        note:
          zh: 《公羊》經文把戰死的沈國國君的名字寫作「楹」。
          en: The Gongyang’s Annals gives the fallen Viscount of Shen’s name as Ying rather than Cheng.
      - lemma: 有疾
        kind: textual
        text: 公有疾
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》的經文都作「公有疾」，再次點明生病的是昭公。
          en: The Gongyang and Guliang Annals both repeat “the duke,” stating who fell ill at the river.
  - first: 010-551a.2
    last: 010-552a.1
    opening: 二十三年
    vernacular: 二十三年春季，周曆正月初一壬寅日，王室和晉國的兩支軍隊包圍郊邑。癸卯日，郊邑、鄩邑的人潰散。丁未日，晉軍在平陰，王室的軍隊在澤邑。周王派人告訴晉軍局勢已經緩和，庚戌日，晉軍回國。
    english: In the spring of the twenty-third year, in the king’s first month, on renyin, the first day, the two armies besieged Jiao. On the day guimao the people of Jiao and Xun scattered. On the day dingwei the Jin army was at Pingyin and the royal army at Zeyi. The king sent word that the crisis had eased, and on the day gengxu the Jin army went home.
    readings:
      - {lemma: 間, pinyin: xián}
  - first: 010-552a.2
    last: 010-553a.8
    opening: 邾人城翼
    vernacular: 邾國人到翼地築城，回去時打算從離姑走。公孫鉏說：「魯國會攔截我們。」想從武城折回，沿著山往南走。徐鉏、丘弱、茅地說：「那條路低窪，遇上下雨就走不出來，那就回不去了。」於是從離姑走。魯國的武城人堵住他們的前路，又把他們後路的樹木砍到將斷未斷，等邾軍過去，就把樹推倒，於是消滅了邾軍，俘虜了徐鉏、丘弱、茅地。邾國人向晉國控訴，晉國人前來問罪。叔孫婼到晉國去，晉國人拘捕了他。《春秋》記載「晉人執我行人叔孫婼」，是說他是使者。
    english: Men of Zhu had walled Yi and meant to return by way of Ligu. Gongsun Chu said, “Lu will block us.” He wanted to turn back at Wucheng and go south along the hills. Xu Chu, Qiu Ruo and Mao Di said, “That road is low. If it rains we shall not get out, and then we shall not get home.” So they went by Ligu. The men of Wucheng blocked the way in front and cut the trees behind almost through. When the Zhu troops had passed, they pushed the trees over. They then took the whole force and captured Chu, Ruo and Di. Zhu complained to Jin, which sent to call us to account. Shusun Chuo went to Jin and was seized. The Annals says, “The men of Jin seized our envoy Shusun Chuo,” to show that he was on a mission.
    readings:
      - {lemma: 蹶, pinyin: jué}
    variants:
      - lemma: 將御
        kind: textual
        text: 將禦
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「禦」，是攔阻的意思；「御」是它的古寫。
          en: The Shiwen’s own text has 禦, “to block,” of which 御 is the older spelling.
  - first: 010-553a.9
    last: 010-554a.27
    opening: 晉人使與
    vernacular: 晉國人讓他和邾國的大夫對質，叔孫說：「各國的卿相當於小國的國君，這本來是周朝的制度。何況邾國又是夷人。我們國君任命的副使子服回在這裡，請讓他去對質，這是不敢廢棄周朝制度的緣故。」於是沒有對質。韓宣子讓邾國人聚集他們的人手，準備把叔孫交給他們。叔孫聽說後，不帶隨從和兵器去朝見。士彌牟對韓宣子說：「您不好好考慮，卻把叔孫交給他的仇人，叔孫一定會死。魯國失去叔孫，一定會滅掉邾國。邾君亡了國，將回到哪裡去？您那時即使後悔，哪裡來得及？所謂盟主，是討伐違抗命令的國家的。如果都互相抓人，還要盟主做什麼？」於是沒有交出去。讓叔孫和子服回各住一處賓館。士彌牟聽了他們的申辯，報告宣子，就把他們都拘捕起來。士彌牟為叔孫駕車，只帶四個隨從，經過邾國人的賓館，送到法官那裡。
    english: Jin wanted him to plead against the Zhu grandee. Shusun said, “A minister of a major state ranks with the ruler of a small one. That has always been the Zhou system. And Zhu is of the Yi besides. Zifu Hui, the deputy appointed by our ruler, is here. Let him face the man, since I dare not set aside the Zhou system.” So he did not plead. Han Xuanzi had the men of Zhu gather their followers, meaning to hand Shusun over. Hearing of it, Shusun went to court without followers or weapons. Shi Mimou told Han Xuanzi, “If you plan badly and give Shusun to his enemies, he is sure to die. If Lu loses Shusun, it is sure to destroy Zhu. When the ruler of Zhu has lost his state, where will he go? What use will regret be then? The leader of the covenant is there to punish those who disobey. If they all seize one another, what need is there for a leader?” So he was not handed over. He and his deputy were lodged separately. Shi Bo, that is, Shi Mimou, heard their pleas and complained to Xuanzi, and both were arrested. Shi Bo drove Shusun, with four attendants, past the Zhu lodging on the way to the law officers.
    readings:
      - {lemma: 從, pinyin: zòng}
  - first: 010-554a.28
    last: 010-556a.1
    opening: 先歸邾子
    vernacular: 晉國先讓邾子回國。士彌牟說：「因為柴草供應困難，您的隨從又很辛苦，準備讓您住到別的城邑去。」叔孫一早就站著等候，整整一天。於是讓他住在箕邑。把子服昭伯安置在另一個城邑。范獻子向叔孫索取財物，派人去要帽子。叔孫拿來他帽子的式樣，給了他兩頂，說：「全在這裡了。」為了叔孫的緣故，申豐帶著財物到晉國。叔孫說：「來見我，我告訴你該把財物送到哪裡。」申豐來見他，他就不讓申豐出去。和叔孫一起住在箕邑的看守官吏，向他要看門的狗，他不給。等到將要回國時，卻把狗殺了，和他們一起吃。叔孫住過的地方，即使只住一天，也一定修補牆壁屋頂，離開時就像剛到時一樣。
    english: The Viscount of Zhu was sent home first. Shi Bo said, “Because fodder and fuel are hard to supply, and your followers are suffering, we are going to lodge you in another town.” Shusun stood waiting from dawn for a full day. He was lodged at Ji, and Zifu Zhaobo was placed elsewhere. Fan Xianzi wanted a bribe from Shusun and sent to ask for a cap. Shusun took the pattern of his cap and gave him two, saying, “That is all I have.” On Shusun’s account Shen Feng went to Jin with goods. Shusun said, “Come and see me, and I will tell you where to distribute them.” When he came, Shusun did not let him leave. The officers who lived with Shusun at Ji asked for his watchdog, and he refused. When he was about to go home, he killed it and ate it with them. Wherever Shusun lodged, even for one day, he always repaired the walls and roof, and left it as it was when he came.
    readings:
      - {lemma: 難, pinyin: nán}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 期, pinyin: jī}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 期焉
        kind: textual
        text: 朞焉
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「朞」，並解釋為從早晨到傍晚。
          en: The Shiwen records 朞 and explains it as a full period from dawn to dusk.
  - first: 010-556a.2
    last: 010-557a.1
    opening: 夏四月乙
    vernacular: 夏季四月乙酉日，單子攻取訾地，劉子攻取牆人、直人。六月壬午日，王子朝進入尹地。癸未日，尹圉誘騙劉佗，殺了他。丙戌日，單子從山道，劉子從通往尹地的大道攻打尹地。單子先到而戰敗，劉子就退回去了。己丑日，召伯奐、南宮極帶著成周的人戍守尹地。庚寅日，單子、劉子、樊齊帶著敬王到劉邑。甲午日，王子朝進入王城，駐紮在左巷。秋季七月戊申日，鄩羅把他送進莊宮。尹辛在唐地打敗劉氏的軍隊。丙辰日，又在鄩地打敗他們。甲子日，尹辛攻取西闈。丙寅日，攻打蒯地，蒯地的人潰散。
    english: In summer, in the fourth month, on the day yiyou, the Viscount of Shan took Zi, and the Viscount of Liu took Qiangren and Zhiren. In the sixth month, on the day renwu, Prince Zhao entered Yin. On the day guiwei, Yin Yu lured Liu Tuo and killed him. On the day bingxu the Viscount of Shan attacked Yin by the hill road and the Viscount of Liu by the Yin road. Shan arrived first and was defeated, and Liu turned back. On the day jichou, Huan, Earl of Shao, and Nangong Ji garrisoned Yin with men of Chengzhou. On the day gengyin the Viscounts of Shan and Liu and Fan Qi took the king to Liu. On the day jiawu, Prince Zhao entered the Royal City and encamped in the Left Lane. In autumn, in the seventh month, on the day wushen, Xun Luo installed him in the Zhuang Palace. Yin Xin defeated the Liu army at Tang, and on the day bingchen defeated it again at Xun. On the day jiazi he took Xiwei. On the day bingyin he attacked Kuai, and its people scattered.
    readings:
      - {lemma: 朝, context: 朝入于尹, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 朝, context: 朝入于王, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
  - first: 010-557a.2
    last: 010-558a.1
    opening: 莒子庚輿
    vernacular: 莒子庚輿暴虐而喜歡劍。只要鑄了新劍，一定拿人來試。國都的人深以為患。他又打算背叛齊國。烏存率領國都的人驅逐他。庚輿將要出城，聽說烏存拿著長殳站在路的左邊，害怕會被攔住殺死。苑羊牧之說：「國君過去吧！烏存憑勇力出名就夠了，何必靠殺國君來成名？」庚輿就逃來魯國。齊國人把郊公送回莒國。
    english: Gengyu, Viscount of Ju, was cruel and fond of swords. Whenever one was cast, he had to test it on a person. The people of the capital suffered under him, and he was also going to revolt from Qi. Wu Cun led them to drive him out. As he was leaving, he heard that Wu Cun was standing on the left of the road with a staff, and feared that he would be stopped and killed. Yuanyang Muzhi said, “Go past him, my lord! It is enough for Wu Cun to be famous for strength. Why should he make his name by assassinating his ruler?” So he came in flight to Lu. Qi restored Duke Jiao.
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 苑, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
  - first: 010-558a.2
    last: 010-558a.37
    opening: 吳人伐州
    vernacular: 吳國人攻打州來，楚國的薳越率領楚軍和諸侯的軍隊奉命趕去救援。吳國人在鍾離抵禦他們。令尹子瑕去世，楚軍士氣低落。吳國的公子光說：「跟從楚國的諸侯很多，但都是小國，畏懼楚國而不得已，所以才來。我聽說：『做事時威嚴勝過私愛，即使弱小，也一定成功。』胡國、沈國的國君年輕而狂躁，陳國的大夫夏齧壯年而頑鈍，頓國和許國、蔡國憎恨楚國的政令。楚國的令尹死了，他們的軍隊士氣低落。主帥地位低，受寵的人又多，政令不統一。七國參加同一場戰役卻不同心，主帥地位低而不能整頓軍隊，沒有很高的威信，楚國是可以打敗的。如果分兵先去進攻胡、沈和陳三國，他們一定先逃。三國一敗，諸侯的軍隊就動搖了。諸侯離散混亂，楚軍一定大潰。請讓先頭部隊撤去戒備，減少威勢，後續部隊加強陣勢，整頓隊伍。」吳王聽從了。七月最後一天戊辰日，在雞父交戰。
    english: Wu attacked Zhoulai. Wei Yue of Chu led his army and those of the states in rushing to relieve it, and Wu met them at Zhongli. The prime minister Zixia died, and the Chu army’s fire went out. Prince Guang of Wu said, “Many states follow Chu, but they are all small. They have come because they fear Chu and cannot help it. I have heard, ‘When authority prevails over affection in an undertaking, even the small are sure to succeed.’ The rulers of Hu and Shen are young and wild. The Chen grandee Nie is in his prime but dull. Dun, Xu and Cai hate Chu’s rule. Chu’s prime minister is dead, and its army’s fire is out. Its commander is of low rank, favorites are many, and orders are not consistent. The seven states share a campaign but not a purpose. Their commander is too lowly to keep order and has no great authority. Chu can be defeated. If we divide our army and first strike Hu, Shen and Chen, they are sure to run first. When those three are beaten, the other allies will waver. When the allies are in confusion, Chu is sure to be routed. Let those in front drop their guard and make a weak show, and those behind thicken their formations and keep their ranks.” The Viscount of Wu agreed. On wuchen, the last day of the month, they fought at Jifu.
    readings:
      - {lemma: 陳, context: 陳整, pinyin: zhèn}
  - first: 010-558a.38
    last: 010-560a.1
    opening: 吳子以罪
    vernacular: 吳王派三千名罪犯先去進攻胡、沈和陳三國的軍隊，三國爭著抓俘虜。吳國編成三軍緊跟在後面，中軍跟隨吳王，公子光率領右軍，掩餘率領左軍。吳國的罪犯有的奔逃，有的停下，三國的軍隊亂了陣腳，吳軍發起攻擊，三國戰敗，胡、沈兩國的國君和陳國的大夫都被擒獲。吳軍放走胡、沈兩國的俘虜，讓他們跑到許國、蔡國、頓國的軍中，喊道：「我們的國君死了！」吳軍吶喊著跟上去，這三國也奔逃了，楚軍大潰。《春秋》記載「胡子髡、沈子逞滅，獲陳夏齧」，是對國君和臣子用不同的措辭。不說「戰」，是因為楚軍還沒有擺好陣勢。
    english: The Viscount of Wu first sent three thousand convicts against Hu, Shen and Chen, and the three states scrambled to capture them. Wu formed three armies close behind. The center followed the king, Guang led the right, and Yanyu the left. Some of the convicts ran and some stood still, and the three states fell into disorder. The Wu army struck and defeated them, taking the rulers of Hu and Shen and the Chen grandee. It released the Hu and Shen prisoners and had them run to the troops of Xu, Cai and Dun, crying, “Our rulers are dead!” The army followed with a roar. Those three states fled, and the Chu army was routed. The Annals says that the Viscounts of Hu and Shen “were destroyed” and Xia Nie of Chen “was captured,” using different terms for rulers and subjects. It does not say “fought,” because Chu had not formed ranks.
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 陳, context: 陳也, pinyin: zhèn}
  - first: 010-560a.2
    last: 010-561a.1
    opening: 八月丁酉
    vernacular: 八月丁酉日，南宮極在地震中被壓死。萇弘對劉文公說：「您努力吧！先君所致力的事可以成功了。西周滅亡的時候，涇、渭、洛三川一帶發生地震。現在西王的大臣也死於地震，上天拋棄他了。東王一定大勝。」
    english: In the eighth month, on the day dingyou, Nangong Ji was killed in an earthquake. Chang Hong told Duke Wen of Liu, “Do your utmost! What your father strove for can be achieved. When Zhou fell, its three rivers were shaken. Now the western king’s great minister has been shaken too. Heaven has abandoned him. The eastern king is sure to win a great victory.”
  - first: 010-561a.2
    last: 010-563a.1
    opening: 楚大子建
    vernacular: 楚國太子建的母親住在郹地，她召來吳國人，為他們打開城門。冬季十月甲申日，吳國的太子諸樊進入郹地，帶著楚國夫人和她的寶器回國。楚國的司馬薳越追趕，沒有追上。他準備自殺，部眾說：「請趁勢攻打吳國，也許僥倖能得勝。」薳越說：「再一次讓國君的軍隊打敗仗，死了也還有罪。丟了國君的夫人，不能沒有人為此而死。」就在薳澨上吊死了。昭公為了叔孫的緣故到晉國去，到了黃河邊，生了病，就回來了。
    english: The mother of Jian, heir of Chu, was at Ju. She called in the men of Wu and opened the gates to them. In winter, in the tenth month, on the day jiashen, Zhufan, heir of Wu, entered the town and took the lady of Chu home with her treasures. Chu’s marshal Wei Yue pursued but did not overtake him. He prepared to die. His men said, “Let us go on and attack Wu, and try our luck.” Wei Yue said, “If I lost the ruler’s army a second time, I would be guilty even in death. When the ruler’s lady has been lost, someone must die for it.” He hanged himself at Weishi. The duke set out for Jin on Shusun’s account, but at the Yellow River he fell ill and turned back.
    readings:
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 大
        context: 吳大
        kind: textual
        text: 太
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「太子」，用後起的「太」字。
          en: The Sibu congkan edition writes “heir” with the later character 太.
  - first: 010-563a.2
    last: 010-563a.26
    opening: 楚囊瓦為
    vernacular: 楚國的囊瓦做令尹，增修郢都的城牆。沈尹戌說：「子常一定會丟掉郢都。如果不能保衛，築城也沒有用。古時候，天子的防線在四方的夷人那裡；天子衰微了，防線在諸侯那裡。諸侯的防線在四方的鄰國；諸侯衰微了，防線在四方的邊境。謹慎地守衛四境，結交四方的援助，百姓在田野裡安居，春夏秋三季的農事都有收穫。百姓沒有內憂，又沒有外患，國都哪裡用得著城牆？如今害怕吳國，卻在郢都築城，防守的範圍已經很小了。連衰微時的水準都達不到，能不滅亡嗎？
    english: Nang Wa became prime minister of Chu and walled Ying. Xu, governor of Shen, said, “Zichang is sure to lose Ying. If he cannot defend it, a wall is of no use. In antiquity the Son of Heaven’s defense lay with the peoples of the four borders; when he was weakened, with the lords. The lords’ defense lay with their four neighbors; when they were weakened, at their four frontiers. They watched their frontiers and bound allies on every side. The people were at home in their fields, and the work of the three seasons was done. When the people have no cares within and no fears without, what need has a capital of walls? Now we fear Wu and wall Ying. Our defense has become very small. If we cannot even do what the weakened did, can we avoid ruin?
  - first: 010-563a.27
    last: 010-564a.1
    opening: 昔梁伯溝
    vernacular: 「從前梁伯在宮室周圍挖壕溝，百姓就潰散了，百姓拋棄了上面的人，不滅亡還等什麼？劃定疆界，整治土地，加固邊境的壁壘，親近百姓，明確邊民編伍偵察的制度，對鄰國守信，使官吏謹守職責，遵守交往的禮節，不失信，不貪婪，不懦弱，不逞強，修整守備，來防備意外，又有什麼可怕的？《詩》說：『怎能不想念你的祖先，繼承發揚他們的德行。』何不看看從若敖、蚡冒直到武王、文王，土地不過方圓百里，他們謹慎地守衛四境，尚且不在郢都築城。如今土地方圓幾千里，卻在郢都築城，不是很難守住了嗎？」
    english: “Long ago the Earl of Liang dug a moat around his palace, and his people scattered. When the people abandon their superiors, what can follow but ruin? Set your borders right, put your fields in order, strengthen your frontier posts, draw your people close, organize your watches, keep faith with your neighbors, see that your officials are careful, and observe the rites of diplomacy. Be neither false nor greedy, neither weak nor overbearing. Keep your defenses complete against the unforeseen. What then is there to fear? The Songs say, ‘Think always of your ancestors, and cultivate their virtue.’ Why not look at Ruo’ao and Fenmao, down to Wu and Wen? Their land was no more than a hundred li square. They watched their frontiers, and even they did not wall Ying. Now our land is several thousand li square, and we wall Ying. Will it not be hard?”
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 監, pinyin: jiàn}
