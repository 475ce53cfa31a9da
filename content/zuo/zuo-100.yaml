section: zuo-xi
title: {zh: 晉楚城濮之戰, en: Jin and Chu Fight at Chengpu}
subtitle: {zh: 僖公二十八年, en: 'Duke Xi, year 28 (632 BCE)'}
aliases: [城濮之戰, 退避三舍, 師直為壯, 知難而退, 表裡山河, 踐土之盟, 險阻艱難, Jin Chu Cheng Pu Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這是決定中原霸權的一戰。大半篇幅寫戰前的外交：晉國怎樣拉住齊、秦，拆散曹、衛，激怒子玉，又藉退避三舍占住道理。交鋒只用百餘字，卻層次分明。戰後周王冊命文公為諸侯之長；子玉捨不得一頂玉冠的故事，則為敗因作結。
  en: 'This battle decides the mastery of the central states. Most of the account is diplomacy: Jin draws in Qi and Qin, detaches Cao and Wey, provokes Ziyu, and gains the moral advantage by retreating three marches. The fighting takes a few precise sentences. Then the king names Duke Wen overlord, and Ziyu dies.'
anthology: 楚將子玉怒沖沖追來，晉文公卻下令後退九十里，兌現當年對楚王的諾言。楚軍不肯罷休，一直追到城濮。開戰那天，晉軍給戰馬蒙上虎皮，先衝垮楚國的右翼；又拖著樹枝揚起塵土，假裝敗逃，引楚國左翼追來，再攔腰夾擊。楚軍大敗，子玉自殺。文公聽到死訊才露出笑容：再沒有人能害我了。
corrections:
  - {segment: 005-478a.26, old: 伯（󰇚）, new: 伯, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 005-483a.3, old: 、靳、, new: 、靷、, reason: 'Received reading 靷, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-487a.28, old: 休、, new: 休, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 005-476a.8, text: 稱, reason: 'Edition difference, not a copying error: a witness adds 曰.'}
paragraphs:
  - first: 005-453a.2
    last: 005-461a.2
    opening: 二十有八
    kind: annals
    vernacular: 二十八年春季，晉侯侵襲曹國，晉侯攻打衛國。公子買戍守衛國，沒有守到期滿，魯國處死了他。楚國人救援衛國。三月丙午日，晉侯攻入曹國，捉住曹伯。把他交給宋國人。夏季四月己巳日，晉侯、齊軍、宋軍、秦軍和楚國人在城濮交戰，楚軍大敗。楚國殺了它的大夫得臣。衛侯逃到楚國。五月癸丑日，僖公會見晉侯、齊侯、宋公、蔡侯、鄭伯、衛子、莒子，在踐土結盟。陳侯趕來赴會。
    english: In the twenty-eighth year, in spring, the Marquis of Jin invaded Cao; the Marquis of Jin attacked Wey. Prince Mai was garrisoning Wey, did not complete his duty, and was put to death. The men of Chu went to Wey’s aid. In the third month, on the day bingwu, the Marquis of Jin entered Cao and seized its earl. He gave him to the men of Song. In summer, in the fourth month, on the day jisi, the Marquis of Jin and the armies of Qi, Song and Qin fought the men of Chu at Chengpu. The Chu army was routed. Chu put to death its grandee Dechen. The Marquis of Wey fled to Chu. In the fifth month, on the day guichou, the duke met the Marquises of Jin and Qi, the Duke of Song, the Marquis of Cai, the Earl of Zheng, the son of Wey and the Viscount of Ju and made a covenant at Jiantu. The Marquis of Chen came to the meeting.
  - first: 005-462a.2
    last: 005-472a.3
    opening: 公朝于王
    kind: annals
    vernacular: 僖公到周王的駐地朝見。六月，衛侯鄭從楚國重新回到衛國。衛國的元咺逃到晉國。陳侯款去世。秋季，杞伯姬回來。公子遂到齊國去。冬季，僖公在溫地會見晉侯、齊侯、宋公、蔡侯、鄭伯、陳子、莒子、邾子、秦國人。周天子在河陽打獵。壬申日，僖公到周王的駐地朝見。晉國人捉住衛侯，把他送到京師。衛國的元咺從晉國重新回到衛國。諸侯接著包圍許國。曹伯襄重新回到曹國，隨即會同諸侯包圍許國。
    english: The duke attended court where the king was. In the sixth month, Zheng, Marquis of Wey, returned from Chu to Wey. Yuan Xuan of Wey fled to Jin. Kuan, Marquis of Chen, died. In autumn, Bo Ji of Qǐ came. Prince Sui went to Qi. In winter, the duke met the Marquises of Jin and Qi, the Duke of Song, the Marquis of Cai, the Earl of Zheng, the son of Chen, the Viscounts of Ju and Zhu and men of Qin at Wen. The Heavenly King hunted at Heyang. On the day renshen, the duke attended court where the king was. The men of Jin seized the Marquis of Wey and sent him to the capital. Yuan Xuan of Wey returned from Jin to Wey. The lords went on to besiege Xu. Xiang, Earl of Cao, returned to Cao, and then joined the lords in besieging Xu.
    variants:
      - lemma: 晉侯齊侯
        kind: textual
        text: 晉侯
        witness: guliang
        note:
          zh: 《穀梁》經文所記溫地之會沒有齊侯。
          en: The Guliang’s Annals omits the Marquis of Qi from the meeting at Wen.
      - lemma: 狩
        kind: textual
        text: 守
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《左傳》也有作「守」的本子，兩字同音通用。
          en: The Shiwen notes that some copies of the Zuo also had 守, an interchangeable homophone.
  - first: 005-474a.2
    last: 005-475a.1
    opening: 二十八年
    vernacular: 二十八年春季，晉侯準備攻打曹國，向衛國借路。衛國人不答應。晉軍折回，從南河渡過黃河，侵襲曹國，攻打衛國。正月戊申日，攻取五鹿。二月，晉國的郤縠去世。原軫統率中軍，胥臣輔佐下軍，這是崇尚才德。晉侯、齊侯在斂盂結盟。衛侯請求參加結盟，晉國人不答應。衛侯想親附楚國，國都的人不願意，所以趕走了他們的國君，來討好晉國。衛侯出居在襄牛。
    english: In the twenty-eighth year, in spring, the Marquis of Jin, about to attack Cao, asked Wey for passage. Wey refused. He turned back, crossed the Yellow River at the southern ford, invaded Cao and attacked Wey. In the first month, on the day wushen, he took Wulu. In the second month, Xi Hu of Jin died. Yuan Zhen, that is, Xian Zhen, took command of the central army, and Xu Chen became second in the lower; this was to honor ability. The Marquises of Jin and Qi made a covenant at Lianyu. The Marquis of Wey asked to join, but Jin refused. He then wished to side with Chu, but the people of his capital did not, and drove him out to please Jin. He went to live at Xiangniu.
    readings:
      - {lemma: 斂, pinyin: lián, reason: {zh: 地名, en: A place name}}
  - first: 005-475a.2
    last: 005-476a.1
    opening: 公子買戍
    vernacular: 公子買戍守衛國，楚國人救援衛國，沒有成功。僖公害怕晉國，殺了子叢即公子買來討好它。卻對楚國人說：「因為他沒有守到期滿。」
    english: Prince Mai was garrisoning Wey. The men of Chu tried to relieve Wey and failed. Afraid of Jin, our duke killed Mai, known as Zicong, to please it. He told Chu, “He did not complete his garrison duty.”
  - first: 005-476a.2
    last: 005-476a.35
    opening: 晉侯圍曹
    vernacular: 晉侯包圍曹國，攻打城門，死了很多人。曹國人把晉軍的屍體陳列在城上，晉侯很憂慮。他聽從役夫們的主意，揚言「到曹國人的墓地上紮營」。軍隊便移到那裡。曹國人非常恐懼，把得到的晉軍屍體裝進棺材送出來。晉軍趁他們恐懼而攻城。三月丙午日，攻入曹國，責備曹伯不任用僖負羈，而乘坐大夫車子的倒有三百人，並且說要他們交出立功的情狀。下令不准進入僖負羈的住宅，並赦免他的族人，以報答他的恩惠。魏犨、顛頡發怒說：「我們的功勞都不考慮，還談什麼報答？」放火燒了僖負羈的家。魏犨胸部受了傷。文公想殺他，又愛惜他的才能。派人去慰問，同時察看他的傷勢。如果傷得重，就殺掉他。
    english: The Marquis of Jin besieged Cao and assaulted its gates, losing many men. The men of Cao displayed the corpses on their walls, and he was troubled. On the advice of his porters he gave out, “We shall camp among the graves,” and moved the army there. In terror the men of Cao coffined the bodies they held and sent them out. He took advantage of their terror and attacked. In the third month, on the day bingwu, he entered Cao. He rebuked its ruler for not employing Xi Fuji while three hundred men rode in grandees’ carriages, and told them to present their records of service. He ordered that no one enter Xi Fuji’s house and that his clan be spared, to repay his kindness. Wei Chou and Dian Xie said angrily, “He gives no thought to our labors. What is this talk of repaying?” They set fire to Xi Fuji’s house, and Wei Chou was injured in the chest. The duke wanted to kill him but valued his ability. He sent someone to ask after him and look him over, meaning to kill him if he was badly hurt.
    readings:
      - {lemma: 棺, pinyin: guàn}
      - {lemma: 數, pinyin: shǔ}
  - first: 005-476a.36
    last: 005-477a.23
    opening: 魏犨束胸
    vernacular: 魏犨捆緊胸口出來見使者，說：「託國君的福，我不是很安好嗎！」說著向前跳了許多次，又向上跳了許多次。文公便饒了他。殺了顛頡，在軍中示眾，任命舟之僑為車右。宋國人派門尹般到晉軍中告急。文公說：「宋國人來告急，丟下不管，它就會和我們斷絕關係，請楚國解圍，楚國不會答應。我想打一仗，齊、秦兩國又不同意，怎麼辦？」先軫說：「讓宋國撇開我們，去給齊、秦送禮，借他們出面請楚國解圍。我們捉住曹君，把曹、衛的田地分給宋國人。楚國捨不得曹、衛，一定不答應。齊、秦喜歡宋國的禮物，又惱怒楚國的頑固，能不參戰嗎？」
    english: Wei Chou bound his chest and received the messenger, saying, “By our ruler’s blessing, am I not well?” He leaped forward many times and sprang up many times. So he was spared. Dian Xie was killed and displayed to the army, and Zhou Zhiqiao was made spearman on the right. Song sent Ban, keeper of the gates, to the Jin army to report its emergency. The duke said, “Song is in peril. If we abandon it, it will break with us; if we appeal to Chu, Chu will refuse. I want to fight, but Qi and Qin are not willing. What shall we do?” Xian Zhen said, “Have Song bypass us, bribe Qi and Qin, and appeal to Chu through them. We will seize the ruler of Cao and give Song some of the lands of Cao and Wey. Chu cares for those two and will surely refuse. Pleased with the bribes and angry at its obstinacy, can Qi and Qin fail to fight?”
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 百, context: 百曲, pinyin: mò, reason: {zh: 舊注解作勉力，讀如「陌」；一說「三百」泛指多次。, en: 'Traditionally read mò, “an effort”; others take the phrase simply as “many times.”'}}
      - {lemma: 百, context: 百乃, pinyin: mò, reason: {zh: 舊注解作勉力，讀如「陌」；一說「三百」泛指多次。, en: 'Traditionally read mò, “an effort”; others take the phrase simply as “many times.”'}}
      - {lemma: 舍, context: 乃舍, pinyin: shě}
      - {lemma: 舍, context: 急舍, pinyin: shě}
      - {lemma: 舍, context: 舍我, pinyin: shě}
  - first: 005-477a.24
    last: 005-478a.30
    opening: 公說執曹
    vernacular: 文公很高興，捉住曹伯，把曹、衛的田地分給宋國人。楚王退到申地住下，叫申叔撤離穀邑，叫子玉撤離宋國，說：「不要追逼晉軍！晉侯在國外十九年了，終於得到晉國。艱難險阻，他都嘗遍了；民情的真假，他全知道了。上天給他年壽，又除去他的禍害，上天所安排的人，難道可以廢掉嗎？《軍志》說：『適可而止。』又說：『知難而退。』又說：『有德的人不可抵擋。』這三條，說的就是晉國了。」子玉派伯棼去請求出戰，說：「不敢說一定能立功，只想藉此堵住那些說壞話的人的嘴。」
    english: The duke was pleased. He seized the Earl of Cao and gave Song lands from Cao and Wey. The Viscount of Chu withdrew to Shen and ordered Shuhou of Shen to leave Gu and Ziyu to leave Song, saying, “Do not pursue the Jin army! The marquis was abroad nineteen years, and in the end won Jin. He has tasted every danger and hardship, and knows all that is true and false in people. Heaven has granted him years and removed those who would harm him. Can one whom Heaven has placed be cast down? The Military Maxims say, ‘When you have done enough, go home.’ Again, ‘Know the difficulty and retreat.’ And again, ‘The virtuous cannot be opposed.’ All three apply to Jin.” Ziyu sent Bofen to ask leave to fight, saying, “I do not presume to promise success, but I wish to stop the mouths of slanderers.”
    readings:
      - {lemma: 當, pinyin: dàng}
      - {lemma: 間, pinyin: jiàn}
  - first: 005-478a.31
    last: 005-479a.30
    opening: 王怒少與
    vernacular: 楚王發怒，只給了他少量軍隊，只有西廣、東宮和若敖氏的六卒跟隨他。子玉派宛春告訴晉軍說：「請恢復衛侯的君位，把曹國的土地還給曹國，臣也解除對宋國的包圍。」子犯說：「子玉無禮啊！我們做國君的只得到一樣，他做臣子的卻得到兩樣，不能放過他。」先軫說：「您答應他吧！安定別人叫作禮，楚國一句話安定三個國家，我們一句話就斷送了它們。是我們無禮，還憑什麼作戰？不答應楚國的話，就是拋棄宋國；來救它卻又拋棄它，怎麼向諸侯交代？楚國有三份恩惠，我們有三份仇怨，仇怨太多，將靠什麼作戰？不如私下答應恢復曹、衛，來離間它們和楚國，再扣留宛春來激怒楚國，打完仗再作打算。」
    english: The king was angry and gave him few troops. Only the Western Guard, the Eastern Palace guard and the six companies of the Ruo’ao followed him. Ziyu sent Yuan Chun to tell the Jin army, “Restore the Marquis of Wey and give Cao back its land, and I will lift the siege of Song.” Zifan said, “How discourteous Ziyu is! A ruler is to get one thing and a subject two. We must not miss this chance.” Xian Zhen said, “Grant it! To settle others is called ritual. With one word Chu would settle three states, and with one word we would ruin them. If it is we who lack ritual, with what shall we fight? To refuse Chu’s proposal is to abandon Song. If we come to save it and then abandon it, what shall we say to the lords? Chu will have done three kindnesses and we shall have earned three grudges. With so many enemies, how shall we fight? Better to promise Cao and Wey their restoration in private, to detach them, and seize Yuan Chun to anger Chu. We can consider the rest after the battle.”
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 廣, pinyin: guàng}
      - {lemma: 宛, context: 使宛, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 宛, context: 執宛, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
  - first: 005-479a.31
    last: 005-481a.1
    opening: 公說乃拘
    vernacular: 文公很高興。於是把宛春扣留在衛國，並且私下答應恢復曹、衛，曹、衛便通告楚國斷絕關係。子玉發怒，追逼晉軍。晉軍後退。軍官說：「做國君的躲避做臣子的，是恥辱；而且楚軍已經疲憊了，為什麼要退？」子犯說：「軍隊理直就氣壯，理屈就氣衰，哪裡在於出兵的久暫？沒有楚國的恩惠，我們到不了今天，後退九十里避開他們，就是用來報答的。背棄恩惠，說話不算數，去庇護他們的仇敵，就是我們理屈、楚國理直，他們的士氣一向飽滿，不能說是疲憊。我們後退而楚軍回去，我們還求什麼？如果他們不回去，國君退讓，臣子進犯，理屈的就是他們了。」晉軍後退九十里。楚軍將士想停下來，子玉不同意。
    english: The duke was pleased. He detained Yuan Chun in Wey and privately promised to restore Cao and Wey, which then told Chu that they were breaking with it. Ziyu was furious and pursued the Jin army, which retreated. Its officers said, “For a ruler to avoid a subject is a disgrace. Besides, the Chu army is stale. Why retreat?” Zifan said, “An army in the right is vigorous, and one in the wrong is stale. It is not a matter of time in the field. But for Chu’s kindness we would not be here. To withdraw three marches is how we repay it. If we betray that kindness and eat our words to shield its enemy, we are wrong and Chu is right. Its men have always been full of spirit and cannot be called stale. If we retreat and Chu goes home, what more do we want? If it does not, then a ruler will have retreated and a subject attacked, and the wrong will be theirs.” They withdrew three marches. The Chu troops wanted to stop, but Ziyu would not.
    readings:
      - {lemma: 宛, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
    famousLines:
      - {lemma: 師直為壯曲為老, english: 'An army in the right is vigorous, and one in the wrong is stale.'}
  - first: 005-481a.2
    last: 005-482a.1
    opening: 夏四月戊
    vernacular: 夏季四月戊辰日，晉侯、宋公、齊國的國歸父、崔夭、秦國的小子憖駐紮在城濮。楚軍背靠險要的丘陵紮營，晉侯很憂慮。他聽到役夫們唱道：「原野上的草多茂盛，捨棄舊田去謀新田。」文公猶豫不決。子犯說：「打吧！打勝了，一定能得到諸侯。如果不勝，我國外有黃河，內有高山，一定沒有危害。」文公說：「楚國的恩惠怎麼辦？」欒貞子說：「漢水以北的姬姓各國，都被楚國滅光了。想著小恩惠而忘了大恥辱，不如一戰。」晉侯夢見和楚王搏鬥，楚王伏在自己身上吸自己的腦髓，因此害怕。子犯說：「吉利。我們臉朝上得到天助，楚王伏著是服罪，我們將要使他馴服了。」
    english: In summer, in the fourth month, on the day wuchen, the Marquis of Jin, the Duke of Song, Guo Guifu and Cui Yao of Qi and Xiaozi Yin of Qin encamped at Chengpu. The Chu army camped with its back to a steep hill, and the marquis was troubled. He heard his porters chanting, “Lush are the fields on the plain; leave the old and plan for the new.” He hesitated. Zifan said, “Fight! If we win, we shall have the lords. If not, with the river outside us and the mountains within, we shall come to no harm.” The duke said, “What of Chu’s kindness?” Luan Zhenzi said, “Chu has wiped out all the Ji states north of the Han. Better to fight than to dwell on a small kindness and forget a great disgrace.” The marquis dreamed that he was wrestling with the Viscount of Chu, who lay on top of him and sucked out his brains. This frightened him. Zifan said, “It is auspicious. We face Heaven, and Chu lies prostrate for its crimes. We are going to soften it.”
    readings:
      - {lemma: 舍, context: 舍其, pinyin: shě}
  - first: 005-482a.2
    last: 005-484a.6
    opening: 子玉使鬭
    vernacular: 子玉派鬭勃來約戰，說：「請和您的戰士較量一番，您靠在車前橫木上觀看，得臣也陪著看看。」晉侯派欒枝回答說：「敝國國君聽到命令了。楚君的恩惠，我們不敢忘記，所以退到這裡。對大夫尚且退讓，難道敢抵擋貴國國君嗎？既然得不到退兵的命令，那就麻煩大夫轉告各位：『備好你們的戰車，認真執行國君的事，明天早上見。』」晉國有戰車七百輛，馬背、馬胸、馬腹、馬後的皮帶樣樣齊全。晉侯登上有莘國的廢墟檢閱軍隊，說：「年少的和年長的都有禮，可以使用了。」於是砍伐那裡的樹木，來補充兵器。己巳日，晉軍在莘地北面列陣，胥臣以下軍副帥的身分對付陳、蔡兩軍。
    english: 'Ziyu sent Dou Bo to offer battle: “Let me have some sport with your men. You may lean on your crossbar and watch, and I, Dechen, will look on too.” The marquis had Luan Zhi reply, “Our ruler has heard your command. He has not dared forget the kindness of Chu’s ruler, and that is why he is here. Having retreated before a grandee, would he dare oppose the ruler? Since we have not received your command to stop, may we trouble you to tell your officers, ‘Ready your chariots, attend to your ruler’s business, and we shall see you in the morning.’” Jin had seven hundred chariots, complete with back straps, traces, girths and cruppers. The marquis climbed the ruins of Youshen to view his army and said, “Young and old observe ritual. They can be used.” He had the trees there cut to add to his weapons. On the day jisi, the Jin army formed up north of Shen. Xu Chen, as second in the lower army, faced Chen and Cai.'
    readings:
      - {lemma: 馮, pinyin: píng}
      - {lemma: 與, context: 與寓, pinyin: yù}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 陳, context: 陳于, pinyin: zhèn}
  - first: 005-484a.7
    last: 005-484a.26
    opening: 子玉以若
    vernacular: 子玉率領若敖氏的六卒統率中軍，說：「今天一定沒有晉國了。」子西統率左軍，子上統率右軍。胥臣給馬蒙上虎皮，先衝擊陳、蔡兩軍。陳、蔡兩軍奔逃，楚國的右軍潰散。狐毛豎起兩面大旗，假裝後退。欒枝讓戰車拖著樹枝，假裝逃跑，楚軍驅車追趕，原軫、郤溱率領中軍的公族子弟攔腰攻擊。狐毛、狐偃率領上軍夾攻子西，楚國的左軍潰散。楚軍大敗。
    english: Ziyu commanded the center with the six Ruo’ao companies, and said, “After today there will be no Jin.” Zixi commanded the left and Zishang the right. Xu Chen covered his horses with tiger skins and charged Chen and Cai first. They fled, and the Chu right collapsed. Hu Mao set up two great banners and fell back. Luan Zhi had chariots drag brushwood and feigned flight. The Chu troops raced after them, and Yuan Zhen and Xi Zhen struck them in the flank with the ducal kinsmen of the central army. Hu Mao and Hu Yan closed on Zixi from both sides with the upper army, and the Chu left collapsed. The Chu army was routed.
    readings:
      - {lemma: 將, context: 將左, pinyin: jiàng}
      - {lemma: 將, context: 將右, pinyin: jiàng}
  - first: 005-484a.27
    last: 005-487a.7
    opening: 子玉收其
    vernacular: 子玉收住他的部隊不動，所以中軍沒有敗。晉軍在楚營住了三天，吃楚軍的糧食，到癸酉日才回師。甲午日，到達衡雍，在踐土為周王建造行宮。這一仗之前三個月，鄭伯到楚國去，把鄭軍交給楚國指揮。因為楚軍已經戰敗，他害怕了，派子人九向晉國求和。晉國的欒枝進入鄭都和鄭伯訂盟。五月丙午日，晉侯和鄭伯在衡雍結盟。丁未日，晉侯向周王獻上楚國的俘虜：四馬披甲的戰車一百輛，步兵一千人。鄭伯擔任周王的贊禮，用的是周平王當年的禮儀。
    english: 'Ziyu gathered his own companies and halted, and so was not defeated. The Jin army lodged in the Chu camp and ate its grain for three days, and turned home on the day guiyou. On the day jiawu, it reached Hengyong and built a palace for the king at Jiantu. Three months before the battle, the Earl of Zheng had gone to Chu and put his army at its disposal. Frightened by Chu’s defeat, he sent Ziren Jiu to make peace with Jin. Luan Zhi of Jin entered Zheng and made a covenant with him. In the fifth month, on the day bingwu, the marquis and the earl made a covenant at Hengyong. On the day dingwei, the Chu spoils were presented to the king: a hundred chariots with armored teams, and a thousand foot soldiers. The Earl of Zheng assisted the king, using the rites of King Ping.'
    readings:
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 為, pinyin: wèi}
  - first: 005-487a.8
    last: 005-488a.7
    opening: 己酉王享
    vernacular: 己酉日，周王用甜酒設宴，准許晉侯向自己敬酒。周王命令尹氏和王子虎、內史叔興父用策書任命晉侯為諸侯之長，賜給他大輅及相配的禮服、戎輅及相配的軍服，紅弓一張、紅箭一百支，黑弓十張、黑箭一千支，黑黍香酒一卣，勇士三百人，說：「天子對叔父說：『恭敬地服從王命，安撫四方各國，懲治天子所厭惡的人。』」晉侯辭讓三次，才接受命令，說：「重耳謹再拜叩頭，接受並宣揚天子偉大光明的美好命令。」他接過策書退出。前後三次朝見周王。衛侯聽說楚軍戰敗，很害怕，逃到楚國，又到陳國，派元咺侍奉叔武去接受盟約。
    english: 'On the day jiyou, the king gave a feast with sweet wine and bade the marquis toast him. He ordered Lord Yin, Prince Hu and Shuxingfu, the inner scribe, to appoint him overlord by written charge. He gave him a great carriage with its robes and a war carriage with its robes, one red bow and a hundred red arrows, black bows with a thousand arrows, a jar of fragrant black millet wine, and three hundred guards. The charge said, “The king says to his uncle: ‘Reverently obey the king’s command, to pacify the states of the four quarters and drive off those who wrong the king.’” The marquis declined three times, then obeyed, saying, “Chong’er ventures to bow twice to the ground, and to receive and proclaim the Son of Heaven’s great, bright and gracious command.” He took the document and went out. From first to last he had three audiences. Hearing of Chu’s defeat, the Marquis of Wey took fright and fled to Chu, then went on to Chen, and had Yuan Xuan attend his brother Shuwu to accept the covenant.'
    readings:
      - {lemma: 父, context: 父策, pinyin: fǔ}
    variants:
      - lemma: 玈
        kind: textual
        text: 旅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「旅弓」，並認為不對；「玈」是黑色。
          en: The Shiwen records and rejects 旅; 玈 means “black.”
  - first: 005-488a.8
    last: 005-489a.1
    opening: 癸亥王子
    vernacular: 癸亥日，王子虎在周王的行宮庭中和諸侯結盟，約定說：「大家都要扶助王室，不要互相侵害！有誰違背這個盟約，神明就誅殺他，使他的軍隊覆滅，不能享有國家，一直到你的玄孫，不論老幼。」君子認為這次結盟是守信用的，認為晉國在這一戰中，能夠依靠德行來進攻。
    english: On the day guihai, Prince Hu made a covenant with the lords in the king’s court. The oath ran, “Let all support the royal house and not harm one another! If any breaks this covenant, may the bright spirits strike him down, destroy his army and deny him his state, even to his great-great-grandchildren, sparing neither old nor young.” The gentleman says that this covenant was made in good faith, and that in this campaign Jin was able to attack by means of virtue.
    readings:
      - {lemma: 要, pinyin: yāo}
    variants:
      - lemma: 殛
        kind: textual
        text: 極
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「極」，借作「殛」，仍是誅罰的意思。
          en: Another copy has 極, a loan for 殛, “strike down.”
  - first: 005-489a.2
    last: 005-491a.1
    opening: 初楚子玉
    vernacular: 當初，楚國的子玉給自己做了鑲玉的皮冠和飾玉的帽帶，還沒有用過。開戰之前，他夢見黃河之神對自己說：「把它們給我！我賜給你孟諸澤邊的土地。」他沒有獻出。大心和子西讓榮黃去勸他，他不聽。榮黃說：「如果死了對國家有利，有人尚且去死，何況是美玉呢？這不過是糞土。如果可以使軍隊成功，有什麼捨不得的？」他還是不聽。榮黃出來，告訴兩人說：「不是神要使令尹失敗，令尹不肯為百姓盡力，實在是自取失敗。」戰敗以後，楚王派人對他說：「大夫如果回來，怎麼向申、息兩地的父老交代？」子西、孫伯說：「得臣本來要自殺。我們兩人攔住他，說：『國君大概要親自處死你。』」到了連穀，子玉就自殺了。晉侯聽到後，喜悅之情才顯露出來，說：「沒有人能害我了。蒍呂臣做了令尹，只會保全自己罷了，心思不在百姓身上。」
    english: 'Earlier, Ziyu of Chu had made himself a jeweled cap with jade-studded cords, which he had not yet worn. Before the battle he dreamed that the god of the Yellow River said to him, “Give them to me, and I will grant you the marshes of Mengzhu.” He did not offer them. Daxin and Zixi had Rong Huang remonstrate, but he would not listen. Rong said, “Men will even die to benefit their state. What are jewels? They are dung. If they can bring the army success, why begrudge them?” He would not listen. Rong came out and told the two, “It is not the god who will defeat the prime minister. He does not exert himself for the people, and will defeat himself.” After the defeat, the king sent word to him: “If you come home, how will you face the elders of Shen and Xi?” Zixi and Sunbo said, “Dechen was going to die, but we two stopped him, saying, ‘The ruler will want to execute you himself.’” On reaching Liangu, he killed himself. Only when the Marquis of Jin heard this could his joy be seen. He said, “Now there is no one to harm me. Wei Lüchen will be prime minister, and he will merely look after himself, with no thought for the people.”'
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 麋, pinyin: méi, reason: {zh: 通「湄」, en: 'For 湄: water’s edge'}}
