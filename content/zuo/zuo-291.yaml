section: zuo-ding
title: {zh: 吳楚柏舉之戰, en: The Battle of Boju and the Fall of Ying}
subtitle: {zh: 定公四年, en: 'Duke Ding, year 4 (506 BCE)'}
aliases: [柏舉之戰, 申包胥哭秦庭, 秦庭之哭, 困獸猶鬥, 封豕長蛇, 吳師入郢, Wu Chu Bai Ju Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前506年，吳軍在柏舉大敗楚軍，攻入郢都，楚昭王出逃。前半寫令尹子常因私心壞了夾擊之計，後半寫危難中的人：捨命的司馬、擋戈的由于、不報父仇的鬭辛、守盟的隨人，最後以申包胥在秦庭痛哭七日作結。
  en: In 506 BCE Wu routs Chu at Boju and takes its capital. The first half shows a sound plan ruined by the prime minister’s jealousy. The second follows the fugitive king and those who stand by him, ending with Shen Baoxu weeping for seven days in the court of Qin.
anthology: 伍員逃離楚國時，對朋友申包胥說：「我一定要顛覆楚國。」申包胥回答：「你能顛覆它，我就能復興它。」多年後吳軍果然攻入郢都，申包胥趕到秦國求救。秦哀公請他先去客館休息，他說國君還流落在荒野，自己怎敢安歇，便靠著庭牆痛哭，七天滴水不進。哀公終於為他唱起《無衣》，派出了軍隊。
corrections:
  - {segment: 011-66a.4, old: 雎, new: 睢, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 011-69a.2, old: 雎, new: 睢, reason: sbck-zuo and siku-zuo agree on this reading.}
retained:
  - {segment: 011-69a.77, text: 宦, reason: 宦 (to serve in a household) fits the context; 官 is an edition difference.}
paragraphs:
  - first: 011-61a.2
    last: 011-64a.1
    opening: 沈人不會
    vernacular: 沈國人不參加召陵的盟會，晉國人讓蔡國去討伐它。夏季，蔡國滅了沈國。秋季，楚國為了沈國的緣故，包圍蔡國。伍員擔任吳國的外交官，謀劃對付楚國。當初楚國殺郤宛的時候，伯氏一族逃亡國外。伯州犂的孫子伯嚭做了吳國的太宰，也謀劃對付楚國。楚國自從昭王即位，沒有一年不遭吳軍侵擾，蔡侯便借助吳國，把自己的兒子乾和大夫的兒子送到吳國做人質。
    english: The men of Shen did not attend the meeting at Shaoling, and Jin had Cai attack them. In summer Cai extinguished Shen. In autumn Chu besieged Cai on Shen’s account. Wu Yun was serving as Wu’s envoy in order to plot against Chu. When Chu killed Xi Wan, the Bo lineage had left the state, and Pi, grandson of Bo Zhouli, had become grand steward of Wu, also to plot against Chu. Since King Zhao’s accession, Chu had not had a year without an army from Wu. The Marquis of Cai took advantage of this and sent his son Qian and his grandees’ sons to Wu as hostages.
    readings:
      - {lemma: 為, context: 為沈, pinyin: wèi}
  - first: 011-64a.2
    last: 011-64a.18
    opening: 冬蔡侯吳
    vernacular: 冬季，蔡侯、吳王、唐侯攻打楚國。他們把船留在淮水的彎曲處，從豫章進軍，與楚軍隔著漢水對峙。左司馬戌對子常說：「您沿著漢水同他們上下周旋，我調動方城以外的全部兵力去毀掉他們的船，回頭再堵住大隧、直轅、冥阨三處隘口。那時您渡過漢水進攻，我從背後夾擊，一定能把他們打得大敗。」商定以後，他就出發了。武城大夫黑對子常說：「吳國的戰具是木製的，我們的是皮革製的，不能持久，不如速戰。」
    english: In winter the Marquis of Cai, the Viscount of Wu and the Marquis of Tang attacked Chu. They left their boats at the bend of the Huai, advanced from Yuzhang, and faced Chu across the Han River. Xu, the marshal of the left, said to Zichang, “Shadow them up and down the Han. I will take all the forces beyond Fangcheng and destroy their boats, then turn back and block the passes of Dasui, Zhiyuan and Ming’e. You cross the Han and attack, I strike from behind, and we are sure to rout them.” With the plan agreed, he set out. Hei of Wucheng said to Zichang, “Wu’s equipment is wood and ours is leather. We cannot last long. It is better to fight soon.”
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 阨, pinyin: ài, reason: {zh: 通「隘」, en: 'For 隘: a narrow pass'}}
    variants:
      - lemma: 冥
        kind: textual
        text: 寘
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「寘」，與「冥」形近而音不同，隘口的名稱因此有兩種讀法。
          en: The Shiwen records 寘, similar in shape but different in sound, so the name of the pass was transmitted in two forms.
      - lemma: 阨
        kind: textual
        text: 隘
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「隘」，讀音相同，直接點明這是一處險隘。
          en: The Shiwen records 隘, read the same way, which plainly marks the place as a defile.
  - first: 011-64a.19
    last: 011-65a.1
    opening: 史皇謂子
    vernacular: 史皇對子常說：「楚國人厭惡您而喜愛司馬。如果司馬在淮水毀了吳國的船，堵住隘口再打回來，那就是他獨自戰勝吳國了。您一定要速戰！不然，就免不了禍難。」於是子常渡過漢水擺開陣勢，從小別山直到大別山。打了三仗，子常知道不能取勝，想要逃走。史皇說：「太平時您謀求執政，有了禍難就逃避，能逃到哪裡去？您一定要拚死一戰，以前的罪過必定可以全部解脫。」
    english: Shi Huang said to Zichang, “The people of Chu hate you and love the marshal. If he destroys Wu’s boats on the Huai, blocks the passes and comes in, he will have beaten Wu alone. You must fight soon! Otherwise you will not escape ruin.” So Zichang crossed the Han and formed his lines from Xiaobie to Dabie. After three engagements he knew he could not win and wanted to flee. Shi Huang said, “In peace you sought the office. If you run from it in trouble, who will take you in? You must fight to the death, and all your earlier offenses will be cleared.”
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 好, pinyin: hào}
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 說, pinyin: tuō, reason: {zh: 通「脫」, en: 'For 脫: to be cleared of'}}
  - first: 011-65a.2
    last: 011-65a.23
    opening: 十一月庚
    vernacular: 十一月庚午日，兩軍在柏舉列陣。闔廬的弟弟夫概王清早向闔廬請求說：「楚國的囊瓦不仁，他的部下沒有誰肯拚死。先攻打他，他的士卒必定逃跑；然後大軍跟上，一定能取勝。」闔廬不答應。夫概王說：「所謂『臣子認為合乎道義就去做，不必等待命令』，說的就是這種情形吧。今天我拚死一戰，楚國的都城就能攻進去了。」他率領自己的五千部下，搶先攻擊子常的士卒。子常的士卒逃跑，楚軍大亂，吳軍把他們打得大敗。子常逃往鄭國。史皇帶著子常的兵車戰死。
    english: 'In the eleventh month, on the day gengwu, the two armies drew up at Boju. At dawn Helu’s younger brother, King Fugai, made a request: “Wa of Chu is not benevolent, and none of his men is willing to die. Attack him first and his troops will surely run. Then let the main army follow, and we are certain to win.” Helu refused. Fugai said, “The saying ‘A subject does what is right without waiting for orders’ must mean just this. If I fight to the death today, Chu can be entered.” With his own five thousand men he struck first at Zichang’s troops. They ran, the Chu army fell into disorder, and Wu routed it. Zichang fled to Zheng. Shi Huang died with Zichang’s chariots.'
    readings:
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 大, context: 大師, pinyin: dà}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 廣, pinyin: guàng, reason: {zh: 《釋文》音古曠反，是楚國兵車編制的名稱。, en: 'The Shiwen reads guàng, the name of a Chu chariot unit.'}}
  - first: 011-65a.24
    last: 011-66a.1
    opening: 吳從楚師
    vernacular: 吳軍追趕楚軍，到了清發水，準備攻擊。夫概王說：「被困的野獸尚且要搏鬥，何況是人呢？如果他們知道逃不掉而拚死作戰，一定會打敗我們。如果讓先渡河的人知道可以逃脫，後面的人羨慕他們，就沒有鬥志了。等他們渡過一半，然後才可以攻擊。」吳軍照他的話做，又打敗了楚軍。楚國人正在做飯，吳國人趕到，楚國人就逃了。吳軍吃了這些飯再追，在雍澨打敗他們。經過五次戰鬥，到達郢都。
    english: The Wu army pursued Chu to the Qingfa River and prepared to strike. Fugai said, “Even a cornered beast fights; how much more will men? If they know there is no escape and fight to the death, they will surely defeat us. Let the first to cross see that they can get away. Those behind will envy them and lose all will to fight. We can strike when half are across.” This was done, and Chu was beaten again. The men of Chu were cooking when Wu caught up, and they ran. Wu ate the meal, pursued, and defeated them at Yongshi. After five battles they reached Ying.
    famousLines:
      - {lemma: 困獸猶鬭況人乎, english: 'Even a cornered beast fights; how much more will men?'}
  - first: 011-66a.2
    last: 011-68a.4
    opening: 己卯楚子
    vernacular: 己卯日，楚王帶著妹妹季羋畀我逃出郢都，渡過睢水。鍼尹固與楚王同船，楚王讓他把火把繫在象尾上，驅趕大象衝向吳軍。庚辰日，吳軍進入郢都，按照爵位高低分住楚國的宮室。子山住進令尹的府第，夫概王要攻打他，他害怕而搬走，夫概王就住了進去。左司馬戌到達息地便回師，在雍澨打敗吳軍，自己也受了傷。
    english: On the day jimao the Viscount of Chu left the city with his younger sister Ji Mi Biwo and crossed the Sui River. Gu, the Zhen officer, shared the king’s boat, and the king had him drive elephants with torches tied to their tails at the Wu army. On the day gengchen Wu entered Ying and occupied its palaces by rank. Zishan took the prime minister’s residence. Fugai meant to attack him, so he left in fear, and Fugai moved in. Xu, the marshal of the left, turned back on reaching Xi and defeated the Wu army at Yongshi, but was wounded.
    readings:
      - {lemma: 鍼, pinyin: zhēn, reason: {zh: 人名, en: A personal name}}
  - first: 011-68a.5
    last: 011-69a.16
    opening: 初司馬臣
    vernacular: 當初，司馬做過闔廬的臣下，所以把被他擒獲看作恥辱，對部下說：「誰能使我的頭不落到敵人手裡？」吳句卑說：「下臣地位低賤，可以嗎？」司馬說：「我過去竟沒有看重您，可以啊！」司馬三次交戰都負了傷，說：「我已經不中用了。」句卑鋪開下裳，割下司馬的頭包好，藏起他的身體，帶著他的頭逃脫了。楚王渡過睢水，又渡過長江，進入雲夢澤中。楚王正在睡覺，強盜來襲，用戈擊打楚王，王孫由于用背去擋，被擊中了肩膀。楚王逃往鄖地。鍾建背著季羋跟隨。由于慢慢甦醒過來，也跟了上去。鄖公鬭辛的弟弟鬭懷要殺楚王，說：「平王殺了我的父親，我殺他的兒子，不也是應該的嗎？」
    english: The marshal had once served Helu and so thought it shameful to be captured by him. He asked his men, “Who can keep my head from the enemy?” Wu Goubei said, “I am of low rank. Will I do?” The marshal said, “I have overlooked you. You will do!” Wounded in each of three engagements, he said, “I am of no more use.” Goubei spread out his lower garment, cut off the marshal’s head and wrapped it, hid the body, and escaped with the head. The Viscount of Chu crossed the Sui and the Yangzi and entered the Yun marshes. While he slept, robbers attacked and struck at him with a dagger-axe. Wangsun Youyu took the blow on his back and was hit in the shoulder. The king fled to Yun, and Zhong Jian followed, carrying Ji Mi on his back. Youyu slowly came to and followed too. Huai, younger brother of Xin, lord of Yun, meant to assassinate the king. He said, “King Ping killed our father. Is it not right for me to kill his son?”
    readings:
      - {lemma: 中, context: 中肩, pinyin: zhòng}
      - {lemma: 從, context: 從由, pinyin: zòng}
      - {lemma: 從, context: 從鄖, pinyin: zòng}
  - first: 011-69a.17
    last: 011-69a.54
    opening: 辛曰君討
    vernacular: 鬭辛說：「國君懲罰臣子，誰敢把他當作仇人？國君的命令就是天意。如果死於天意，又能仇恨誰？《詩》說：『軟的也不吞下，硬的也不吐出。不欺侮鰥夫寡婦，不畏懼強暴的人』，只有仁者才能做到。躲避強者，欺凌弱者，不是勇；趁別人困窘下手，不是仁；招致滅族，斷絕祭祀，不是孝；行動而得不到好名聲，不是智。你一定要犯這些過錯，我就殺了你。」鬭辛和弟弟鬭巢保護楚王逃往隨國。吳國人追來，對隨國人說：「周的子孫封在漢水一帶的，都被楚國滅光了。如今上天顯示心意，對楚國降下懲罰，您卻又把楚王藏起來，周王室有甚麼罪？您如果顧念並報答周王室，恩惠延及寡人，來成全上天的心意，這是您的恩德。漢水以北的田地，都歸您所有。」
    english: Xin said, “When a ruler punishes a subject, who dares treat him as an enemy? The ruler’s command is Heaven’s. If a man dies by Heaven’s command, on whom will you take revenge? The Songs say, ‘He neither swallows the soft nor spits out the hard; he does not bully the widowed or fear the violent.’ Only the benevolent can do that. To avoid the strong and abuse the weak is not courage. To exploit another’s distress is not benevolence. To destroy your lineage and end its sacrifices is not filial. To act without earning a good name is not wisdom. If you insist on these offenses, I will kill you.” Dou Xin and his younger brother Chao fled with the king to Sui. The men of Wu followed and told Sui, “Chu has wiped out the descendants of Zhou along the Han. Heaven has shown its will and brought punishment on Chu, yet you hide its king. What wrong has the house of Zhou done? If you will remember and repay Zhou, and let the benefit reach me, so fulfilling Heaven’s will, it will be your kindness. The lands north of the Han shall be yours.”
    readings:
      - {lemma: 知, pinyin: zhì}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 施, pinyin: yì}
  - first: 011-69a.55
    last: 011-70a.1
    opening: 楚子在公
    vernacular: 楚王住在隨君宮室的北面，吳國人在它的南面。子期長得像楚王，他讓楚王逃走，自己扮成楚王，說：「把我交給他們，君王一定能脫身。」隨國人為交出他而占卜，不吉利，就辭謝吳國說：「隨國偏僻狹小，又緊挨著楚國，實在是楚國保全了我們。兩國世代有盟誓，到今天沒有改變。如果楚國有難就拋棄它，我們又拿甚麼來事奉您？您所憂慮的並不只是楚王一個人，如果您能安定楚國全境，我們怎敢不聽從命令？」吳國人於是退兵。鑢金起初在子期家做家臣，正是他與隨國人訂下了約定。楚王讓他來進見，他推辭說：「不敢趁君王困窘來謀取私利。」楚王割破子期胸口的皮膚，取血與隨國人結盟。
    english: 'The Viscount of Chu was north of the Sui ruler’s palace, and the men of Wu were south of it. Ziqi, who resembled the king, had him slip away and dressed as the king himself, saying, “Hand me over, and the king will surely escape.” Sui divined about handing him over, and the result was unfavorable. So they refused Wu: “Sui is remote and small and lies close to Chu. It is Chu that has preserved us. For generations we have had sworn covenants, unchanged to this day. If we abandon Chu in its trouble, how could we serve you? Your concern is not with one man alone. If you bring peace to Chu’s territory, how would we dare disobey?” The men of Wu withdrew. Lü Jin, who had first served in Ziqi’s household, was the one who made the agreement with Sui. The king summoned him to an audience, but he declined: “I dare not profit from your distress.” The king drew blood from over Ziqi’s heart to make a covenant with Sui.'
    readings:
      - {lemma: 辟, pinyin: pì}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 要, pinyin: yāo}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 鑢
        kind: textual
        text: 鑪
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鑪」，是同一位家臣姓氏的不同寫法。
          en: The Shiwen records 鑪, another spelling of this retainer’s lineage name.
  - first: 011-70a.2
    last: 011-70a.26
    opening: 初伍員與
    vernacular: 當初，伍員和申包胥是朋友。伍員逃亡的時候，對申包胥說：「我一定要顛覆楚國。」申包胥說：「努力吧！您能顛覆它，我就一定能復興它。」等到昭王逃到隨國，申包胥前往秦國請求出兵，說：「吳國是大野豬、長毒蛇，一再吞食中原各國，禍害從楚國開始。寡君沒能守住國家，流落在荒野之中，派下臣來告急，說：『夷人的本性貪得無厭，如果成了您的鄰國，就是貴國邊境的禍患。趁吳國還沒有平定楚國，請您來分取一份土地。如果楚國就此滅亡，那就是您的土地了。如果仰仗您的威靈得到安撫，楚國將世世代代事奉您。』」
    english: Earlier, Wu Yun and Shen Baoxu had been friends. When Wu Yun fled, he said, “I will overthrow Chu.” Shen Baoxu said, “Do your best! If you can overthrow it, I can surely raise it up.” Now, with King Zhao in Sui, Shen Baoxu went to Qin to beg for troops. He said, “Wu is a great boar, a long serpent, devouring the upper states one after another, and its cruelty has begun with Chu. Our ruler has lost his altars of soil and grain and is far off in the wilds. He sends me to report our peril and to say, ‘The Yi are by nature insatiable. If they become your neighbors, they will be a plague on your borders. Before Wu has secured its hold, come and take your share. If Chu then perishes, the land is yours. If by your power you bring us relief, we will serve you for generations.’”
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 分, pinyin: fèn}
    variants:
      - lemma: 草
        kind: textual
        text: 茅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說舊本作「草茅」，當時通行的本子才多作「草莽」，都指荒野。
          en: The Shiwen says that old copies had 草茅, “grass and thatch,” while most of its own day had 草莽; both mean the wilds.
  - first: 011-70a.27
    last: 011-71a.1
    opening: 秦伯使辭
    vernacular: 秦伯派人婉言推辭，說：「寡人聽到您的話了。您暫且到客館休息，我們商量以後再告訴您。」申包胥回答說：「寡君流落在荒野之中，還沒有得到安身的地方，下臣怎敢去安歇？」他站在那裡，靠著庭院的牆痛哭，日夜哭聲不斷，七天沒有喝一勺水。秦哀公為他賦了《無衣》這首詩。申包胥叩了九次頭，然後才坐下。秦軍於是出動。
    english: 'The Earl of Qin sent someone to put him off: “I have heard your request. Go to the guest lodge for now. We will consider it and let you know.” He answered, “Our ruler is far off in the wilds with nowhere to lie down. How dare I take my ease?” He stood leaning against the courtyard wall and wept, day and night without ceasing, and for seven days not a spoonful of water passed his lips. Duke Ai of Qin recited “No Clothes” for him. He knocked his head on the ground nine times and only then sat down. The Qin army set out.'
    readings:
      - {lemma: 為, pinyin: wèi}
