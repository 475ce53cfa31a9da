section: zuo-xiang
title: {zh: 諸侯滅偪陽, en: The Lords Destroy Biyang}
subtitle: {zh: 襄公十年, en: 'Duke Xiang, year 10 (563 BCE)'}
aliases: [有力如虎, 勝之不武, 桑林之舞, Zhu Hou Mie Bi Yang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十年，晉國率諸侯圍攻小城偪陽，久攻不下。魯國三位勇士各顯身手，其中托起城門的郰人紇就是孔子的父親。主帥荀罃起初反對出兵，到部將要求撤退時卻擲几怒斥，限期七日破城，前後對照最見性格。
  en: In 563 BCE the allies stall before the small city of Biyang. Three men of Lu perform feats of strength; the one who holds up the portcullis is Confucius’s father. Notice the commander Xun Ying, who opposed the attack but refuses to let its authors abandon it. Shorter notices of the year’s other fighting follow.
anthology: 諸侯圍攻偪陽，守軍故意開門，等士兵衝進去便放下閘門，魯國的郰人紇雙手托住，讓眾人脫身。守軍又從城頭垂下布匹，秦堇父攀到城垛，布被割斷，他摔昏了再爬，一連三次。圍城日久，主張出兵的荀偃、士匄想撤退，荀罃抓起几案擲過去：「七天攻不下，就拿你們問罪！」兩人冒著箭石衝鋒，第五天便破了城。
corrections:
  - {segment: 009-227a.31, old: 陽、, new: 陽，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-233a.3, text: 侵, reason: 'Edition difference, not a copying error: a witness has 伐 for 侵.'}
paragraphs:
  - first: 009-209a.2
    last: 009-213a.2
    opening: 十年春公
    kind: annals
    vernacular: 十年春，襄公會合晉侯、宋公、衛侯、曹伯、莒子、邾子、滕子、薛伯、杞伯、小邾子、齊國世子光，在柤地與吳國會見。夏五月甲午日，接著滅掉了偪陽。襄公從會上回來。楚國公子貞、鄭國公孫輒率軍攻打宋國。晉軍攻打秦國。
    english: In the tenth year, in spring, the duke joined the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, the Viscount of Teng, the Earl of Xue, the Earl of Qǐ, the Viscount of Little Zhu and Guang, heir of Qi, in meeting Wu at Zha. In summer, in the fifth month, on the day jiawu, they went on to destroy Biyang. The duke arrived from the meeting. Gongzi Zhen of Chu and Gongsun Zhe of Zheng led armies and attacked Song. An army of Jin attacked Qin.
    variants:
      - lemma: 偪
        kind: textual
        text: 傅
        witness: guliang
        note:
          zh: 《穀梁》經文作「傅陽」，與「偪陽」是同一個小國的不同寫法。
          en: The Guliang’s Annals has 傅陽, another spelling of the same small state.
      - lemma: 偪
        kind: textual
        text: 逼
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「逼陽」，「逼」「偪」是同一個詞的兩種寫法。
          en: The Shiwen records 逼陽 in another copy; 逼 and 偪 write the same word.
  - first: 009-214a.2
    last: 009-219a.2
    opening: 秋莒人伐
    kind: annals
    vernacular: 秋，莒國人攻打我國東部邊境。襄公會合晉侯、宋公、衛侯、曹伯、莒子、邾子、齊國世子光、滕子、薛伯、杞伯、小邾子攻打鄭國。冬，盜賊殺死鄭國的公子騑、公子發、公孫輒。派兵戍守鄭國的虎牢。楚國公子貞率軍救援鄭國。襄公從攻打鄭國的戰事中回來。
    english: In autumn men of Ju attacked our eastern border. The duke joined the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, Guang, heir of Qi, the Viscount of Teng, the Earl of Xue, the Earl of Qǐ and the Viscount of Little Zhu in attacking Zheng. In winter bandits killed Gongzi Fei, Gongzi Fa and Gongsun Zhe of Zheng. We garrisoned Hulao in Zheng. Gongzi Zhen of Chu led an army to relieve Zheng. The duke arrived from the attack on Zheng.
    variants:
      - lemma: 騑
        kind: textual
        text: 斐
        witness: gongyang
        note:
          zh: 《公羊》經文把子駟的名寫作「斐」，《穀梁》相同。
          en: The Gongyang’s Annals writes Zisi’s name as 斐, as does the Guliang’s.
  - first: 009-221a.2
    last: 009-224a.1
    opening: 十年春會
    vernacular: 十年春，在柤地會見，是為了會見吳子壽夢。三月癸丑日，齊國的高厚輔佐太子光，先在鍾離與諸侯會見，態度不恭敬。士莊子說：「高子輔佐太子來會見諸侯，本是要保衛社稷的，兩人卻都不恭敬，這是拋棄社稷，恐怕免不了禍患吧！」夏四月戊午日，在柤地會見。
    english: The meeting at Zha in the spring of the tenth year was held to meet Shoumeng, Viscount of Wu. In the third month, on the day guichou, Gao Hou of Qi, attending the heir Guang, met the lords beforehand at Zhongli, and they behaved disrespectfully. Shi Zhuangzi said, “Gaozi attends the heir at a meeting of the lords in order to protect the altars, yet both are disrespectful. They are throwing the altars away. They will hardly escape disaster!” In summer, in the fourth month, on the day wuwu, the meeting was held at Zha.
    readings:
      - {lemma: 相, context: 厚相, pinyin: xiàng}
      - {lemma: 相, context: 子相, pinyin: xiàng}
  - first: 009-224a.2
    last: 009-224a.30
    opening: 晉荀偃士
    vernacular: 晉國的荀偃、士匄請求攻打偪陽，把它封給宋國的向戌。荀罃說：「這座城小而堅固，打勝了算不上勇武，打不勝卻要被人恥笑。」兩人堅決請求。丙寅日，包圍偪陽，沒有攻下。孟氏的家臣秦堇父拉著輜重車來到戰地。偪陽人打開城門，諸侯的士兵趁機攻進門去。閘門突然放下，郰邑大夫紇把它托起來，讓攻進門的人退了出來。狄虒彌豎起大車的輪子，蒙上皮甲，當作大盾牌。他左手拿著它，右手拔出戟，自成一隊。孟獻子說：「這就是《詩》所說的『有力如虎』的人啊。」守城的人垂下一條布，堇父拉著布往上爬，快到城垛時，守城的人把布割斷了。
    english: Xun Yan and Shi Gai of Jin asked to attack Biyang and make it a fief for Xiang Xu of Song. Xun Ying said, “The city is small but strong. To take it would be no feat of arms, and to fail would make us a laughingstock.” They insisted. On the day bingyin they laid siege to it, but could not take it. Qin Jinfu, a retainer of the Meng family, came to the campaign hauling a baggage cart. The men of Biyang opened a gate and the lords’ soldiers stormed it. The portcullis dropped, but He, the governor of Zou, heaved it up and let the attackers out. Di Simi stood a wagon wheel on end and covered it with armor to make a great shield. Holding it in his left hand and drawing his halberd with his right, he made a company by himself. Meng Xianzi said, “This is what the Songs means by ‘strong as a tiger.’” The defenders hung down a strip of cloth. Jinfu climbed it, and as he reached the parapet they cut it.
    readings:
      - {lemma: 父, context: 父輦, pinyin: fǔ}
      - {lemma: 縣, context: 縣門, pinyin: xuán}
      - {lemma: 隊, pinyin: duì}
      - {lemma: 縣, context: 縣布, pinyin: xuán}
      - {lemma: 父, context: 父登, pinyin: fǔ}
  - first: 009-224a.31
    last: 009-225a.28
    opening: 隊則又縣
    vernacular: 他摔了下來，守城的人又把布垂下。他蘇醒過來再往上爬，這樣一連三次，守城的人表示佩服，不再垂布，他才退下。他把斷布當作帶子繫著，在軍中巡行誇示了三天。諸侯的軍隊在偪陽耽擱久了，荀偃、士匄向荀罃請求說：「雨季就要來了，恐怕回不去，請撤軍吧。」知伯發怒，把几案朝他們擲去，從兩人中間飛過，說：「你們把兩件事商定了，然後才來告訴我。我怕擾亂軍令，所以沒有違背你們。你們既已勞動國君，發動諸侯，把我這個老頭子拖到這裡，既不能堅持進攻，又想把罪責推給我，說：『實在是他下令撤軍的。不然，早就攻下了。』我已經衰弱年老，還能再承擔一次罪責嗎？七天攻不下來，一定拿你們抵罪！」
    english: He fell, and they hung it down again. Three times he came to and climbed again, until the defenders declined to go on; only then did he withdraw. He wore the cut pieces as a sash and paraded them through the army for three days. When the lords’ armies had been long at Biyang, Xun Yan and Shi Gai said to Xun Ying, “The rains are coming, and we fear we will be unable to get home. Please withdraw the army.” Zhi Bo was furious. He hurled his armrest, which passed between them, and said, “You settled two matters and told me afterward. I did not oppose you, for fear of confusing the command. You have troubled our ruler, raised the lords, and dragged an old man all this way. Now you will not hold to the fight, and want to shift the blame to me, saying, ‘It was he who withdrew the army. Otherwise we would have won.’ I am feeble and old. Can I bear such a burden twice? If it is not taken in seven days, I will have it out of you!”
    readings:
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 女, context: 女成, pinyin: rǔ}
      - {lemma: 女, context: 女違, pinyin: rǔ}
      - {lemma: 女, context: 女既, pinyin: rǔ}
      - {lemma: 重, pinyin: chóng}
  - first: 009-225a.29
    last: 009-227a.11
    opening: 五月庚寅
    vernacular: 五月庚寅日，荀偃、士匄率領步兵進攻偪陽，親自冒著箭和石塊，甲午日，滅掉了它。《春秋》記作「遂滅偪陽」，是說從會見之後接著出兵。晉國把偪陽給向戌。向戌推辭說：「君王如果還肯屈尊安撫宋國，用偪陽來擴大我們國君的疆土，群臣就安心了，還有甚麼賞賜比得上這個！如果專門賜給下臣，那就是下臣發動諸侯來為自己求封地，還有甚麼罪過比這更大！謹以一死來請求。」於是把偪陽給了宋公。宋公在楚丘設享禮招待晉侯，請求用《桑林》的樂舞。荀罃推辭。荀偃、士匄說：「諸侯之中，在宋國、魯國可以觀看古禮。魯國有禘祭的樂舞，招待貴賓和大祭時都使用。宋國用《桑林》招待國君，不也可以嗎？」
    english: 'In the fifth month, on the day gengyin, Xun Yan and Shi Gai led the infantry against Biyang, exposing themselves to the arrows and stones, and on the day jiawu they destroyed it. The text says “went on to destroy Biyang” to show that they came from the meeting. It was offered to Xiang Xu, who declined: “If you will still deign to protect Song and enlarge our ruler’s lands with Biyang, all his officers will be content. What gift could equal that? But if you give it to me alone, I will have raised the lords to get myself a fief. What crime could be greater? I beg this of you on my life.” So it was given to the Duke of Song. He feasted the Marquis of Jin at Chuqiu and asked to present the Mulberry Grove dance. Xun Ying declined. Xun Yan and Shi Gai said, “Among the states, Song and Lu are where the rites can be seen. Lu has the music of the di sacrifice and uses it for guests and offerings. May Song not entertain our ruler with the Mulberry Grove?”'
    readings:
      - {lemma: 予, pinyin: yǔ}
  - first: 009-227a.12
    last: 009-229a.1
    opening: 舞師題以
    vernacular: 舞蹈開始，樂師舉著五色羽毛的大旗作為標誌領隊入場。晉侯害怕，退進了廂房。撤去大旗，他才把享禮進行完畢，然後回國。到著雍時，他生了病。占卜，兆象顯出是桑林之神作祟。荀偃、士匄想奔回宋國去祈禱，荀罃不同意，說：「我們已經辭謝過這種禮了，是他們要用的。如果真有鬼神，應該把災禍加在他們身上。」晉侯病好了，帶著偪陽子回國，在武宮獻俘，稱他為夷人俘虜。偪陽是妘姓國。晉侯請周朝的內史挑選它宗族中的後嗣，安置在霍人，這是合於禮的。軍隊回國後，孟獻子讓秦堇父擔任車右。秦堇父生了秦丕茲，後來師從仲尼。
    english: 'When the dance began, the leader marked its opening with a great plumed banner. The Marquis of Jin took fright and withdrew to a side room. The banner was removed, and he finished the feast and started home. At Zhuyong he fell ill. The shell was consulted, and the spirit of the Mulberry Grove appeared in it. Xun Yan and Shi Gai wanted to hurry back and pray, but Xun Ying would not allow it: “We declined the ceremony; it was they who used it. If there are spirits, let them visit it on Song.” The marquis recovered. He took the Viscount of Biyang home and presented him at the temple of Duke Wu, calling him an Yi captive. Biyang was of the Yun surname. He had the Zhou court scribe choose a successor from its clan and settled him at Huoren, which accorded with ritual. When the army returned, Meng Xianzi made Qin Jinfu the spearman on his chariot’s right. Jinfu’s son was Qin Pizi, who studied under Zhongni.'
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 父, pinyin: fǔ}
  - first: 009-229a.2
    last: 009-231a.1
    opening: 六月楚子
    vernacular: 六月，楚國的子囊、鄭國的子耳攻打宋國，軍隊駐紮在訾毋。庚午日，包圍宋都，攻打桐門。晉國的荀罃攻打秦國，報復它的入侵。
    english: In the sixth month Zinang of Chu and Zi’er of Zheng attacked Song and camped at Ziwu. On the day gengwu they besieged its capital and assaulted the Tong Gate. Xun Ying of Jin attacked Qin in retaliation for its invasion.
  - first: 009-231a.2
    last: 009-233a.1
    opening: 衛侯救宋
    vernacular: 衛侯救援宋國，軍隊駐紮在襄牛。鄭國的子展說：「一定要攻打衛國。不這樣，就是不親附楚國。得罪了晉國，又得罪楚國，國家將怎麼辦？」子駟說：「國家已經很困乏了。」子展說：「得罪兩個大國，一定滅亡。困乏，不是還勝過滅亡嗎？」大夫們都認為他說得對。所以鄭國的皇耳率軍侵襲衛國，這也是出於楚國的命令。孫文子為追擊鄭軍占卜，把龜兆獻給定姜。姜氏問繇辭是甚麼。回答說：「兆象如同山陵，有人出國征伐，喪失了他們的首領。」姜氏說：「出征的人喪失首領，對抵禦敵寇的一方有利。請大夫考慮！」衛國人追擊鄭軍，孫蒯在犬丘俘獲了鄭國的皇耳。
    english: The Marquis of Wey went to relieve Song and camped at Xiangniu. Zizhan of Zheng said, “We must attack Wey. Otherwise we are not siding with Chu. Having offended Jin, if we offend Chu too, what will become of the state?” Zisi said, “The state is exhausted.” Zizhan said, “If we offend both great states we are sure to perish. Is exhaustion not better than ruin?” The grandees all agreed. So Huang Er of Zheng led an army and invaded Wey, on Chu’s orders. Sun Wenzi divined about pursuing him and presented the cracked shell to Ding Jiang. She asked for the oracle. It ran, “The crack is like a hill. A man goes out to war and loses his champion.” Lady Jiang said, “If the invader loses his champion, that favors those who resist. Consider it, grandees!” The men of Wey gave chase, and Sun Kuai captured Huang Er of Zheng at Quanqiu.
    readings:
      - {lemma: 喪, context: 喪其, pinyin: sàng}
      - {lemma: 喪, context: 喪雄, pinyin: sàng}
  - first: 009-233a.2
    last: 009-237a.1
    opening: 秋七月楚
    vernacular: 秋七月，楚國的子囊、鄭國的子耳侵襲我國西部邊境。回軍時，包圍了蕭邑。八月丙寅日，攻下了它。九月，子耳侵襲宋國北部邊境。孟獻子說：「鄭國恐怕要有災禍了吧！軍隊爭戰得太過分了。周王室尚且經不起頻繁爭戰，何況鄭國呢！有災禍的話，大概會落在執政的三位大夫身上吧！」莒國人趁著諸侯有戰事的空子，攻打我國東部邊境。諸侯攻打鄭國，齊國的崔杼讓太子光先到軍中，所以名次排在滕國前面。己酉日，軍隊駐紮在牛首。
    english: In autumn, in the seventh month, Zinang of Chu and Zi’er of Zheng raided our western border. On their way back they besieged Xiao, and in the eighth month, on the day bingyin, they took it. In the ninth month Zi’er raided Song’s northern border. Meng Xianzi said, “Surely disaster is coming to Zheng! Its army has fought far too much. Even Zhou could not bear such strife, much less Zheng. If disaster comes, it will fall on the three men who govern!” The men of Ju took advantage of the lords’ being occupied to attack our eastern border. When the lords attacked Zheng, Cui Zhu of Qi had the heir Guang reach the army early, and so he was ranked above Teng. On the day jiyou the army camped at Niushou.
    readings:
      - {lemma: 間, pinyin: jiàn}
