section: zuo-ai
title: {zh: 楚昭王不祭河, en: King Zhao of Chu Will Not Sacrifice to the River}
subtitle: {zh: 哀公六年, en: 'Duke Ai, year 6 (489 BCE)'}
aliases: [祭不越望, 孺子牛, 腹心之疾, 陳乞弒其君, Chu Zhao Wang Bu Ji He]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前489年，楚昭王病死軍中。他不肯把災禍轉給大臣，也不肯越界祭祀黃河，孔子稱讚他「知大道」。同年齊國的陳乞兩面挑撥，趕走國、高二氏，另立悼公。「孺子牛」的典故，就出自鮑牧對他的一句責問。
  en: King Zhao of Chu dies in 489 BCE, having refused to shift an evil omen onto his ministers or to appease a river outside his realm. Confucius praises him. In Qi, Chen Qi sets the great families against each other and replaces the child ruler, whose father had once played ox for him.
anthology: 楚昭王病重那年，天上有雲像一群紅鳥，夾著太陽飛了三天。周太史說這應在君王身上，不過祭禱一番，可以轉給令尹和司馬。昭王說：把心腹的病移到手腳上，有甚麼好處？占卜的人又說是黃河之神作怪，他也不肯去祭，因為黃河不在楚國境內。孔子聽說後感歎：楚昭王懂得大道理，他沒有失去國家，是應該的。
corrections:
  - {segment: 012-98a.11, old: 雎, new: 睢, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 012-96a.38, old: 壁, new: 塗, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 012-81a.2
    last: 012-90a.2
    opening: 六年春城
    kind: annals
    vernacular: 魯哀公六年春季，在邾瑕築城。晉國的趙鞅率軍攻打鮮虞。吳國攻打陳國。夏季，齊國的國夏和高張逃來魯國。叔還在柤地會見吳國人。秋季七月庚寅日，楚王軫去世。齊國的陽生進入齊國。齊國的陳乞殺了他的國君荼。冬季，仲孫何忌率軍攻打邾國。宋國的向巢率軍攻打曹國。
    english: In the sixth year, in spring, we walled Zhuxia. Zhao Yang of Jin led an army to attack Xianyu. Wu attacked Chen. In summer Guo Xia and Gao Zhang of Qi fled to us. Shu Xuan met with Wu at Zha. In autumn, in the seventh month, on the day gengyin, Zhen, Viscount of Chu, died. Yangsheng of Qi entered Qi. Chen Qi of Qi assassinated his ruler, Tu. In winter Zhongsun Heji led an army to attack Zhu. Xiang Chao of Song led an army to attack Cao.
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 軫
        kind: textual
        text: 珍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《史記》把楚昭王的名字寫作「珍」，與「軫」聲旁相同。
          en: The Shiwen notes that the Shiji writes King Zhao’s name as 珍, which has the same phonetic element as 軫.
  - first: 012-92a.2
    last: 012-94a.1
    opening: 六年春晉
    vernacular: 六年春季，晉國攻打鮮虞，是為了懲治它參與范氏的叛亂。吳國攻打陳國，是再次清算舊怨。楚王說：「我們的先君同陳國有盟約，不能不去救援。」於是救援陳國，軍隊駐在城父。
    english: In the sixth year, in spring, Jin attacked Xianyu to punish its part in the Fan revolt. Wu attacked Chen, again pursuing its old grudge. The Viscount of Chu said, “Our former ruler had a covenant with Chen. We cannot fail to help.” So he went to its aid and stationed his army at Chengfu.
    readings:
      - {lemma: 父, pinyin: fǔ}
  - first: 012-94a.2
    last: 012-96a.1
    opening: 齊陳乞偽
    vernacular: 齊國的陳乞假裝事奉高氏、國氏，每逢上朝，一定陪他們同乘一車。每次跟隨，一定說起大夫們：「他們都很傲慢，將要拋棄您的命令。他們都說：『高氏、國氏得到國君的信任，一定會逼迫我們，何不除掉他們？』他們本來就要算計您，您要早作打算！要對付他們，不如全部消滅。遲疑等待，是最下等的做法。」到了朝廷上，他就說：「他們是虎狼。看到我在您身邊，用不了幾天就會殺我，請讓我站到他們那邊去。」他又對大夫們說：「那兩位要作亂了，仗著國君的信任，想算計各位，說：『國家多難，都是由那些顯貴得寵的人造成的，把他們全部除掉，國君的地位才能安定。』他們已經商量好了，何不趁他們還沒有動手，搶先下手？等他們動了手，後悔也來不及了。」大夫們聽從了他。夏季六月戊辰日，陳乞、鮑牧和大夫們帶著甲士進入公宮。高昭子聽說了，同國惠子乘車趕往國君那裡。雙方在莊街交戰，高氏、國氏戰敗。國都的人追趕他們，國夏逃往莒國，接著同高張、晏圉、弦施逃來魯國。
    english: 'Chen Qi of Qi pretended to serve the Gao and Guo, and whenever they went to court he rode with them. On the way he always spoke of the grandees: “They are all arrogant and will cast off your orders. They all say, ‘Gao and Guo have the ruler and are sure to press us. Why not get rid of them?’ They certainly mean to plot against you. Plan for it early! And the best plan is to destroy them all. Waiting is the worst course.” On reaching court he would say, “They are tigers and wolves. If they see me at your side, they will kill me any day. Let me go and stand with them.” Then he told the grandees, “Those two are going to make trouble. Relying on their hold over the ruler, they are plotting against you. They say, ‘The state’s many troubles come from the high and favored. Only when they are all removed will the ruler be secure.’ Their plan is made. Why not strike first, before they act? Once they do, regret will come too late.” The grandees agreed. In summer, in the sixth month, on the day wuchen, Chen Qi, Bao Mu and the grandees entered the duke’s palace with armed men. Gao Zhaozi heard of it and drove with Guo Huizi to reach the duke. They fought in Zhuang Avenue and were beaten, and the people of the capital pursued them. Guo Xia fled to Ju and then, with Gao Zhang, Yan Yu and Xian Shi, fled to us.'
  - first: 012-96a.2
    last: 012-96a.36
    opening: 秋七月楚
    vernacular: 秋季七月，楚王在城父，準備救援陳國。為作戰占卜，不吉利；為撤退占卜，也不吉利。楚王說：「那麼只有一死了。讓楚軍再一次戰敗，不如死；背棄盟約，逃避仇敵，也不如死。同樣是死，還是同仇敵拚死吧！」他命令公子申繼任為王，公子申不肯；就命令公子結，也不肯；又命令公子啟，公子啟推辭了五次才答應。將要交戰時，楚王得了病。庚寅日，昭王進攻大冥，在城父去世。子閭，也就是公子啟，退兵說：「君王捨棄自己的兒子而讓位，群臣怎敢忘記君王呢？聽從君王的命令，是順理的；擁立君王的兒子，也是順理的。這兩樣都不可以丟掉。」
    english: In autumn, in the seventh month, the Viscount of Chu was at Chengfu, preparing to relieve Chen. He divined about fighting, and it was unfavorable; he divined about withdrawing, and that was unfavorable too. He said, “Then it is death. Better to die than let Chu’s army be defeated a second time. Better to die, too, than abandon a covenant and run from an enemy. If it is death either way, let me die facing the enemy!” He ordered Prince Shen to succeed him, but he refused; then Prince Jie, who also refused; then Prince Qi, who declined five times before agreeing. As battle approached, the king fell ill. On the day gengyin King Zhao attacked Daming, and he died at Chengfu. Prince Qi, styled Zilü, withdrew and said, “The king passed over his own son and yielded the throne. Dare his subjects forget him? To follow his command is right, and to set up his son is also right. Neither must be lost.”
    readings:
      - {lemma: 父, context: 父將, pinyin: fǔ}
      - {lemma: 父, context: 父子, pinyin: fǔ}
      - {lemma: 舍, pinyin: shě}
  - first: 012-96a.37
    last: 012-98a.1
    opening: 與子西子
    vernacular: 他同子西、子期商量，秘密調動軍隊，封鎖道路，迎接越國女子所生的兒子章，立他為王，然後才回國。這一年，有雲彩像一群紅色的鳥，夾著太陽飛了三天。楚王派人去問周的太史。周太史說：「恐怕要應在君王身上吧！如果舉行禳災的祭祀，可以轉移到令尹、司馬身上。」楚王說：「去掉心腹的疾病，卻把它放到大腿和胳膊上，有甚麼好處？我如果沒有大的過錯，上天難道會讓我早死嗎？如果有罪，就該受罰，又能轉移到哪裡去？」於是不舉行禳祭。
    english: He took counsel with Zixi and Ziqi. They moved the army in secret, closed the roads, fetched Zhang, the king’s son by a woman of Yue, and made him king, and only then went home. That year there had been clouds like a flock of red birds, flying on both sides of the sun for three days. The king sent to ask the grand scribe of Zhou, who said, “It will fall on the king’s person! But with a sacrifice of aversion it can be shifted to the prime minister or the marshal.” The king said, “What good is it to take a disease from the heart and belly and put it in the arms and legs? If I have done no great wrong, will Heaven cut my life short? If I am guilty, I must take the punishment. Where could I shift it?” And he did not sacrifice.
  - first: 012-98a.2
    last: 012-100a.1
    opening: 初昭王有
    vernacular: 當初，昭王生病，占卜的人說：「是黃河之神在作祟。」昭王不去祭祀。大夫們請求在郊外祭祀它。昭王說：「夏、商、周三代規定的祭祀，不超出本國的山川。長江、漢水、睢水、漳水，是楚國應當祭祀的大川。禍福的到來，不會超出這個範圍。我雖然沒有德行，也不會得罪到黃河之神。」於是不去祭祀。孔子說：「楚昭王懂得大道理了。他沒有失去國家，是應該的啊！《夏書》說：『那位陶唐氏，遵循上天的常道，擁有這冀州一方。如今丟掉了他的正道，擾亂了他的綱紀，於是就滅亡了。』又說：『確實付出了甚麼，就得到甚麼。』由自己來遵循常道，就可以了。」
    english: Earlier, when King Zhao was ill, the diviner had said, “The Yellow River is afflicting you.” The king did not sacrifice to it. The grandees asked to do so in the suburbs. He said, “By the rules of the three dynasties, a ruler’s sacrifices do not go beyond his own mountains and rivers. The Yangzi, Han, Sui and Zhang are Chu’s rivers. Neither misfortune nor blessing comes from beyond them. I may lack virtue, but it is not the Yellow River that I have offended.” And he did not sacrifice. Confucius said, “King Zhao of Chu understood the great Way. How fitting that he did not lose his state! The Documents of Xia say, ‘That lord of Taotang followed Heaven’s constant rule and held this land of Ji. Now his path is lost and his order confounded, and so comes ruin.’ They also say, ‘Truly, what goes out from here comes back here.’ It is enough to follow the constant rule oneself.”
    variants:
      - lemma: 大道
        kind: textual
        text: 天道
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有的本子作「知天道」，孔子稱讚的便成了懂得天意；陸德明認為不對。
          en: The Shiwen reports copies with 天道, making Confucius praise the king for knowing Heaven’s Way, and rejects the reading.
      - lemma: 其行
        kind: textual
        text: 厥道
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《尚書·五子之歌》作「厥道」，與孔子所引的「其行」不同。
          en: The Shiwen notes that the “Songs of the Five Sons” in the Documents has “its way,” 厥道, where Confucius quotes “its conduct.”
  - first: 012-100a.2
    last: 012-101a.1
    opening: 八月齊邴
    vernacular: 八月，齊國的邴意茲逃來魯國。
    english: In the eighth month Bing Yizi of Qi fled to us.
  - first: 012-101a.2
    last: 012-102a.1
    opening: 陳僖子使
    vernacular: 陳僖子派人召公子陽生回國。陽生套好車去見南郭且于，說：「我曾經獻馬給季孫，沒能列入上等，所以又來獻這幾匹，請同您一起坐車試一試。」出了萊門，才把實情告訴他。家臣闞止知道了，先在城外等候。陽生說：「事情還難以預料，你回去，同我的兒子壬在一起。」告誡他以後，就動身了。到了夜裡，抵達齊都，國都的人都知道了。僖子讓子士的母親照料他，又讓他混在送飯的人當中一起進宮。
    english: Chen Qi, known as Chen Xizi, sent for Prince Yangsheng. Yangsheng harnessed his carriage and called on Nanguo Juyu, saying, “I once presented horses to Jisun, but they were not ranked among his best. So I am presenting these. Please try them with me.” Once outside the Lai Gate, he told him the real reason. Kan Zhi had learned of it and was waiting outside the city. The prince said, “There is no knowing how this will go. Turn back and stay with my son Ren.” He gave him his instructions and set out. He reached Qi after nightfall, and the people of the capital knew of it. Xizi had Zishi’s mother look after him and got him into the palace along with the servers of food.
    readings:
      - {lemma: 且, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 乘, context: 乘故, pinyin: shèng}
  - first: 012-102a.2
    last: 012-103a.1
    opening: 冬十月丁
    vernacular: 冬季十月丁卯日，立陽生為君，就是悼公。將要盟誓的時候，鮑牧喝醉了酒前去。他手下管車的家臣鮑點說：「這是誰的命令？」陳僖子說：「是奉了鮑子的命令。」接著就誣賴鮑牧說：「這是您的命令啊！」鮑牧說：「你忘了先君給那孩子當牛牽著玩，跌斷了牙齒的事嗎？如今卻要背棄他？」悼公叩頭說：「您是遵照道義行事的人。如果我可以做國君，不必失去一位大夫；如果我不可以，也不必失去一位公子。合乎道義我就上前，不合我就退下，怎敢不完全聽從您？不論廢誰立誰，都不要因此發生禍亂，這就是我的願望。」鮑牧說：「哪一位不是先君的兒子呢？」於是接受了盟約。悼公讓胡姬帶著安孺子荼前往賴地，送走鬻姒，殺了王甲，拘禁江說，把王豹囚禁在句竇之丘。
    english: In winter, in the tenth month, on the day dingmao, Yangsheng was made ruler, as Duke Dao. When the covenant was to be made, Bao Mu arrived drunk. His chariot officer, Bao Dian, asked, “On whose orders is this?” Chen Xizi said, “I had them from Lord Bao,” and told Bao Mu, falsely, “They were your orders!” Bao Mu said, “Have you forgotten how our ruler played ox for the child and broke his teeth? And now you betray him?” Duke Dao bowed his head to the ground and said, “You, sir, are one who acts by what is right. If I am acceptable, there is no need to lose a grandee; if I am not, there is no need to lose a prince. If it is right, I will come forward, and if not, withdraw. Would I dare do anything but follow you? My only wish is that neither deposing nor enthroning should bring disorder.” Bao Mu said, “Which of you is not our ruler’s son?” and accepted the covenant. The duke had Hu Ji take the child ruler to Lai. He sent away Yu Si, killed Wang Jia, detained Jiang Yue, and imprisoned Wang Bao at Goudou Hill.
    readings:
      - {lemma: 差, pinyin: cī, reason: {zh: 《釋文》音所宜反；「差車」是主管車輛的官，「差」取排列等次之義。, en: The Shiwen marks a special reading. The cīchē is the officer in charge of chariots; 差 has its sense “to rank.”}}
      - {lemma: 女, pinyin: rǔ}
  - first: 012-103a.2
    last: 012-104a.1
    opening: 公使朱毛
    vernacular: 悼公派朱毛對陳僖子說：「沒有您，我就到不了這個地位。然而國君同器物不一樣，不可以有兩個。器物有兩件就不會缺乏，國君有兩個就多禍難，謹向大夫陳述。」僖子不回答，哭著說：「國君對群臣全都不信任嗎？因為齊國困窮，困窮之外又有憂患，年幼的國君無法請示，所以才尋求年長的國君，想來總該容得下群臣吧！不然的話，那孩子有甚麼罪？」朱毛回去覆命，悼公後悔了。朱毛說：「您大事徵詢陳子，小事自己拿主意就可以了。」悼公派朱毛把那孩子遷到駘地。還沒有到達，就在野外的帳幕裡殺了他，葬在殳冒淳。
    english: The duke sent Zhu Mao to tell Chen Xizi, “But for you, I would not be where I am. Yet a ruler is not like a utensil; there cannot be two. With two utensils one is never short, but with two rulers there is much trouble. I venture to lay this before you.” Xizi gave no answer but wept and said, “Does the ruler trust none of his subjects? Qi was in distress, with dangers on top of distress, and a child could not be consulted. That is why we sought a grown ruler, hoping he might at least bear with his subjects! Otherwise, what wrong had the child done?” Mao reported back, and the duke was sorry he had spoken. Mao said, “Consult Chen Xizi on great matters, and settle the small ones yourself.” The duke had Mao move the child to Tai. Before they arrived, Mao killed him in a tent in the open country and buried him at Shumaochun.
    readings:
      - {lemma: 夫, context: 夫孺, pinyin: fú}
