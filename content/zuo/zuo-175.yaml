section: zuo-cheng
title: {zh: 晉悼公即位, en: Duke Dao of Jin Takes the Throne}
subtitle: {zh: 成公十八年, en: 'Duke Cheng, year 18 (573 BCE)'}
aliases: [不辨菽麥, 晉悼公復霸, 周子入晉, 魚石復入彭城, Jin Dao Gong Ji Wei]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉厲公被弒，十四歲的周子從京師被迎回。他還沒進城，就先與弒君的大臣們講明條件；即位後減稅救貧，選任賢能，晉國因此復霸。文中詳列的官職和人選，是了解晉國制度的重要材料。「不辨菽麥」說的是他的哥哥。
  en: Duke Li is murdered, and a boy of fourteen is fetched from the royal capital. Before entering the city he makes the regicides swear to obey him; then he eases taxes and fills every office with care, restoring Jin’s leadership. The list of appointments is a valuable picture of its government.
anthology: 晉國的大臣殺了國君，到京師接來十四歲的周子。大夫們在郊外迎接，這個少年開口便說：我本沒有想到會有今天。人們要國君，是要他發號施令的，立了又不聽，要國君做什麼？你們用我，就在今天；不用，也在今天。眾人齊聲答應唯命是從。他與大家立了盟才進城，隨即趕走了七個不守臣道的人。
corrections:
  - {segment: 008-430a.8, old: 、土魴, new: 、士魴, reason: 'Received reading 士, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 008-414a.2
    last: 008-421a.3
    opening: 十有八年
    kind: annals
    vernacular: 十八年春天，周曆正月，晉國殺了它的大夫胥童。庚申日，晉國弒殺了它的國君州蒲。齊國殺了它的大夫國佐。成公前往晉國。夏天，楚子、鄭伯攻打宋國。宋國的魚石重新進入彭城。成公從晉國回來。晉侯派士匄來聘問。秋天，杞伯來朝見。
    english: In the eighteenth year, in spring, in the king’s first month, Jin put to death its grandee Xu Tong. On the day gengshen, Jin assassinated its ruler Zhoupu. Qi put to death its grandee Guo Zuo. The duke went to Jin. In summer the Viscount of Chu and the Earl of Zheng attacked Song. Yu Shi of Song reentered Pengcheng. The duke returned from Jin. The Marquis of Jin sent Shi Gai on a friendly mission. In autumn the Earl of Qǐ paid a court visit.
  - first: 008-422a.2
    last: 008-428a.3
    opening: 八月邾子
    kind: annals
    vernacular: 八月，邾子來朝見。修築鹿苑。己丑日，成公在正寢去世。冬天，楚國人、鄭國人侵襲宋國。晉侯派士魴來請求出兵。十二月，仲孫蔑會合晉侯、宋公、衛侯、邾子、齊國的崔杼，在虛朾共同結盟。丁未日，安葬我國國君成公。
    english: In the eighth month the Viscount of Zhu paid a court visit. A deer park was built. On the day jichou the duke expired in the main chamber. In winter men of Chu and Zheng invaded Song. The Marquis of Jin sent Shi Fang to ask for troops. In the twelfth month Zhongsun Mie met the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Viscount of Zhu and Cui Zhu of Qi, and they made a covenant together at Xucheng. On the day dingwei our ruler Duke Cheng was buried.
    variants:
      - lemma: 魴
        kind: textual
        text: 彭
        witness: gongyang
        note:
          zh: 《公羊》經文作「士彭」，「彭」「魴」古音相近，指同一個人。
          en: The Gongyang’s Annals calls him Shi Peng. The two names were close in ancient sound.
  - first: 008-430a.2
    last: 008-431a.1
    opening: 十八年春
    vernacular: 十八年春天，周曆正月庚申日，晉國的欒書、荀偃派程滑殺了厲公，把他葬在翼城東門外，只用一輛車隨葬。派荀罃、士魴到京師迎接周子，立他為君，這時他十四歲。大夫們到清原迎接。周子說：「我起初的願望並沒有想到這一步，現在到了這一步，難道不是天意嗎！不過人們要有國君，是為了讓他發布命令。立了卻不聽從，要國君做什麼？各位要用我，就在今天；不用，也在今天。恭敬地聽從國君，是神明所賜福的。」大夫們回答說：「這正是群臣的願望，怎敢不唯命是聽。」庚午日，周子與他們結盟後進入國都，住在伯子同家裡。辛巳日，朝拜武公的廟。驅逐了七個不守臣道的人。周子有個哥哥，卻是個痴呆的人，分不清豆子和麥子，所以不能立為國君。
    english: In the spring of the eighteenth year, in the king’s first month, on the day gengshen, Luan Shu and Zhonghang Yan of Jin had Cheng Hua assassinate Duke Li, and buried him outside the east gate of Yi with a single carriage. They sent Xun Ying and Shi Fang to fetch Zhouzi from the royal capital and made him ruler. He was fourteen. The grandees met him at Qingyuan, and he said, “I never hoped for this. Now that it has come, is it not Heaven’s doing? But people seek a ruler so that he may give orders. If they set him up and do not obey, what use is he? If you gentlemen want me, it is today; if not, that too is today. To be respectful and obey one’s ruler is what the spirits bless.” They replied, “That is our wish. How could we dare do anything but obey?” On the day gengwu he made a covenant with them and entered the capital, lodging with the family of Bo Zitong. On the day xinsi he presented himself at the temple of Duke Wu. He expelled seven men who had not behaved as subjects. Zhouzi had an elder brother, but he was simple and could not tell beans from wheat, so he could not be made ruler.
    readings:
      - {lemma: 乘, pinyin: shèng}
    famousLines:
      - {lemma: 不能辨菽麥, english: He could not tell beans from wheat.}
  - first: 008-431a.2
    last: 008-432a.1
    opening: 齊為慶氏
    vernacular: 齊國因為慶氏那場禍難，甲申日，月末，齊侯派法官華免用戈把國佐殺死在內宮的朝堂上。眾人逃到夫人的宮中。《春秋》記載說「齊殺其大夫國佐」，是因為他丟下使命、擅自殺人、據守穀地反叛。齊侯又讓清地的人殺了國勝。國弱逃來我國。王湫逃到萊國。慶封做了大夫，慶佐做了司寇。事後，齊侯讓國弱回國，繼承國氏，這是合禮的。
    english: In Qi, because of the trouble over the Qing family, on the day jiashen, the last of the month, the marquis had the judge Hua Mian kill Guo Zuo with a halberd in the hall of the inner palace. The attendants fled to the lady’s quarters. The record says, “Qi put to death its grandee Guo Zuo,” because he had abandoned his mission, killed on his own authority and revolted at Gu. The men of Qing were made to kill Guo Sheng. Guo Ruo fled to us, and Wang Jiao to Lai. Qing Feng became a grandee and Qing Zuo minister of justice. Afterward the marquis recalled Guo Ruo and had him succeed to the Guo family. This accorded with ritual.
    readings:
      - {lemma: 為, context: 為慶, pinyin: wèi}
      - {lemma: 華, pinyin: huà, reason: {zh: 姓氏, en: A surname}}
  - first: 008-432a.2
    last: 008-432a.30
    opening: 二月乙酉
    vernacular: 二月乙酉日，初一，晉悼公在朝廷即位。開始任命百官，施予恩惠，免除勞役和欠債，照顧到鰥夫寡婦，起用被廢黜和久不升遷的人，救濟貧困，援救災患，禁止邪惡，減輕賦稅，寬恕罪過，節省器用，按時令役使百姓，不因私欲侵佔農時。任命魏相、士魴、魏頡、趙武為卿；荀家、荀會、欒黶、韓無忌為公族大夫，讓他們教導卿的子弟恭敬、節儉、孝順、友愛。任命士渥濁為太傅，讓他修訂范武子的法度；右行辛為司空，讓他修訂士蒍的法度。弁糾駕馭國君的戰車，掌馬的校正歸他管，讓他教導車夫們懂得道義。荀賓做車右，司士歸他管，讓他訓練勇士，隨時聽候使用。
    english: In the second month, on the day yiyou, the first of the month, Duke Dao of Jin acceded at court. He began by appointing his officials. He gave bounty, remitted labor and canceled debts, provided for widowers and widows, raised up the dismissed and neglected, helped the poor, relieved disasters, forbade wickedness, lightened taxes, pardoned offenses, economized on equipment, and employed the people only in season, letting no wish of his own encroach on their time. He made Wei Xiang, Shi Fang, Wei Xie and Zhao Wu ministers. He made Xun Jia, Xun Hui, Luan Yan and Han Wuji grandees for the ducal clans, to teach the ministers’ sons respect, frugality, filial devotion and brotherly duty. He made Shi Wozhuo grand tutor, to revise the laws of Fan Wuzi, and Youhang Xin minister of works, to revise the laws of Shi Wei. Bian Jiu drove the ruler’s chariot, with the master of horse under him, and was to teach the drivers what was right. Xun Bin was spearman on the right, with the master of spearmen under him, and was to train the strong men to be ready for use.
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 責, pinyin: zhài, reason: {zh: 通「債」, en: 'For 債: debt'}}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 行, pinyin: háng}
    variants:
      - lemma: 孝弟
        kind: textual
        text: 孝悌
        witness: jingdian-shiwen
        note:
          zh: 別本作「孝悌」；「悌」是敬愛兄長一義的後起專字。
          en: Another copy has 悌, the later specialized character for a younger brother’s duty.
  - first: 008-432a.31
    last: 008-433a.1
    opening: 卿無共御
    vernacular: 各卿不再有專設的車夫，設立軍尉來兼管這件事。祁奚任中軍尉，羊舌職輔佐他；魏絳任司馬，張老任偵察長官候奄。鐸遏寇任上軍尉，籍偃做他的司馬，讓他們訓練步兵和車兵，彼此親睦，聽從命令。程鄭任國君乘車的車夫，六廄的馬官歸他管，讓他教導馬官們懂得禮節。各部門的長官，都是百姓所稱讚的人。舉用的人不失職，做官的不改變常規，爵位不超過德行，師不欺凌正，旅不逼迫師，百姓沒有怨言，這就是晉國重新稱霸的原因。
    english: The ministers no longer had drivers assigned to them; army commandants were appointed to cover the duty. Qi Xi was commandant of the central army, with Yangshe Zhi as second; Wei Jiang was marshal and Zhang Lao chief of scouts. Duo Ekou was commandant of the upper army, with Ji Yan as his marshal, and they were to teach foot soldiers and chariot crews to work together and obey orders. Cheng Zheng drove the ruler’s carriage, with the six stables under him, and was to teach the grooms ritual. The heads of all six departments were men whom the people praised. Those promoted did not fail in their duties, officials did not depart from their rules, and rank did not exceed virtue. Middle officers did not overbear their chiefs, nor juniors press upon them, and the people had no complaints. That is how Jin became overlord again.
    readings:
      - {lemma: 乘, context: 乘親, pinyin: shèng}
      - {lemma: 乘, context: 乘馬, pinyin: shèng}
  - first: 008-433a.2
    last: 008-434a.1
    opening: 公如晉朝
    vernacular: 成公前往晉國，是去朝見新即位的國君。
    english: The duke went to Jin to pay a court visit to its new ruler.
  - first: 008-434a.2
    last: 008-435a.1
    opening: 夏六月鄭
    vernacular: 夏六月，鄭伯侵襲宋國，到達曹門外。接著會合楚子攻打宋國，奪取朝郟。楚國的子辛、鄭國的皇辰侵襲城郜，奪取幽丘。他們一同攻打彭城，把宋國的魚石、向為人、鱗朱、向帶、魚府送進去，留下三百輛戰車駐守，然後回國。《春秋》記載說「復入」。凡是離開本國的人，本國迎接而立他，叫做「入」；恢復原來的地位，叫做「復歸」；諸侯送他回去，叫做「歸」；用不正當的手段回去，叫做「復入」。宋國人為此憂慮。西鉏吾說：「憂慮什麼？如果楚國人和我們憎惡同樣的人，對我們有恩德，我們本來就會事奉它，不敢有二心了。可是大國貪得無厭，把我們當作邊邑還嫌不夠。再不然，它收留我們憎惡的人，讓他們輔助政事，來鑽我們的空子，那也是我們的禍患。現在它卻尊崇諸侯的奸臣，分給他們土地，堵塞各國往來的大道。使奸臣得意，使順服的國家離心，損害諸侯，又使吳國、晉國害怕，這對我們的好處可多了，不是我們的憂患。況且事奉晉國是為了什麼？晉國必定會來救助我們。」
    english: In summer, in the sixth month, the Earl of Zheng invaded Song and reached the outside of the Cao Gate. He then joined the Viscount of Chu in attacking Song and took Chaojia. Zixin of Chu and Huang Chen of Zheng invaded Chenggao and took Youqiu. Together they attacked Pengcheng and installed there Yu Shi, Xiang Weiren, Lin Zhu, Xiang Dai and Yu Fu of Song, left three hundred chariots as a garrison and went home. The record says “reentered.” Whenever someone has left his state, if the state welcomes and installs him it says “entered”; if he is restored to his place, “returned again”; if the lords put him in, “returned”; and if he comes by foul means, “reentered.” The men of Song were worried. Xi Chuwu said, “Why? If Chu hated those we hate and did us kindness, we would of course serve it and not dare to waver. But a great state is never satisfied, and would be discontented even with us as its border district. Or if it took in those we detest and had them help in its government, watching for our weak points, that too would be a trouble. But now it is exalting the traitors of other states and carving out land for them so as to block the great highway. It gratifies traitors and alienates the obedient; it harms the lords and alarms Wu and Jin. That does much for us and is no cause for worry. Besides, what do we serve Jin for? It is sure to come to our aid.”
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 地名, en: A place name}}
      - {lemma: 吾, context: 吾曰, pinyin: yú, reason: {zh: 人名, en: A personal name}}
      - {lemma: 惡, context: 惡以, pinyin: wù}
      - {lemma: 間, pinyin: jiàn}
  - first: 008-435a.2
    last: 008-441a.1
    opening: 公至自晉
    vernacular: 成公從晉國回來。晉國的范宣子來聘問，並且答謝成公的朝見。君子認為晉國在這件事上有禮。秋天，杞桓公來朝見，慰勞成公，並且打聽晉國的情況。成公把晉君的事告訴了他。杞伯於是趕緊到晉國朝見，並請求通婚。七月，宋國的老佐、華喜包圍彭城，老佐死在那裡。八月，邾宣公來朝見，是即位後前來相見。修築鹿苑，記載它是因為不合時令。己丑日，成公在正寢去世，這是說合乎常道。
    english: The duke returned from Jin. Fan Xuanzi of Jin came on a friendly mission and to give thanks for the court visit. The gentleman says that in this Jin observed ritual. In autumn Duke Huan of Qǐ paid a court visit, to inquire after the duke’s journey and ask about Jin. The duke told him about its ruler, and he thereupon hurried to Jin’s court and asked for a marriage alliance. In the seventh month Lao Zuo and Hua Xi of Song besieged Pengcheng, and Lao Zuo died there. In the eighth month Duke Xuan of Zhu paid a court visit, presenting himself on his accession. The building of the deer park is recorded because it was out of season. “On the day jichou the duke expired in the main chamber” means that he died as was proper.
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 見, pinyin: xiàn}
  - first: 008-441a.2
    last: 008-442a.1
    opening: 冬十一月
    vernacular: 冬十一月，楚國的子重救援彭城，攻打宋國。宋國的華元到晉國告急。這時韓厥執政，說：「想要得到別人的擁護，必須先為他們出力。成就霸業，安定疆土，就從宋國開始了。」晉侯駐軍在台谷來救援宋國。在靡角的山谷遇到楚軍，楚軍退了回去。
    english: In winter, in the eleventh month, Zichong of Chu came to relieve Pengcheng and attacked Song. Hua Yuan of Song went to Jin to report the emergency. Han Jue, who was in charge of the government, said, “To win others, one must first exert oneself for them. The making of our overlordship and the securing of our borders begin with Song.” The Marquis of Jin camped at Taigu to rescue Song. He met the Chu army in the valley of Mijiao, and it withdrew.
    readings:
      - {lemma: 重, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 台, pinyin: tái}
    variants:
      - lemma: 疆
        kind: textual
        text: 彊
        witness: qijing-kaowen
        note:
          zh: 《考文》所記足利本等作「安彊」，可解作使強國安分；今本「安疆」則是安定疆土。
          en: The Ashikaga copy in the Kaowen has 彊, which may mean “quieting the strong.” The received word means securing the borders.
  - first: 008-442a.2
    last: 008-444a.3
    opening: 晉士魴來
    vernacular: 晉國的士魴來請求出兵。季文子向臧武仲詢問該出多少兵，他回答說：「攻打鄭國那一次，來的是知伯，他是下軍佐。現在士魴也是下軍佐，照攻打鄭國時的數目就可以了。事奉大國，不弄錯來人的等級，再加上恭敬，這是合禮的。」季文子聽從了。十二月，孟獻子到虛朾參加盟會，商量救援宋國。宋國人辭謝諸侯親臨，只請求派兵包圍彭城。孟獻子向諸侯請假，先回國參加葬禮。丁未日，安葬我國國君成公。這樣記載，是表示一切順當。
    english: Shi Fang of Jin came to ask for troops. Ji Wenzi asked Zang Wuzhong how many to send, and he replied, “For the attack on Zheng it was Xun Ying who came, and he was second in the lower army. Shi Fang now holds that same post, so the same number will do. In serving a great state, to make no mistake about its envoy’s rank and to add respect accords with ritual.” His advice was followed. In the twelfth month Meng Xianzi attended the meeting at Xucheng to plan the rescue of Song. Song declined the lords’ personal presence but asked for troops to besiege Pengcheng. Meng Xianzi asked the lords’ leave and came home ahead for the funeral. “On the day dingwei our ruler Duke Cheng was buried” records that all was in order.
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
