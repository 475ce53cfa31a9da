section: zuo-xiang
title: {zh: 子產獻捷于晉, en: Zichan Reports a Victory to Jin}
subtitle: {zh: 襄公二十五年, en: 'Duke Xiang, year 25 (548 BCE)'}
aliases: [言之無文行而不遠, 舉棋不定, 政如農功, Zi Chan Xian Jie Yu Jin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭國攻入陳國，子產身穿軍服向晉國獻捷。晉人連發三問，他援引歷史一一駁回，孔子因此說「言之無文，行而不遠」。篇中另記楚國清丈土地、子產以農事比政事，以及太叔文子用「舉棋不定」批評甯喜。
  en: After Zheng overruns Chen, Zichan comes to Jin in battle dress and meets three hostile questions with history and precedent. His performance prompts Confucius’s famous praise of well-wrought language. The passage also records Chu’s land survey and a warning against changing rulers like a hesitant player moving a game piece.
anthology: 鄭國打敗陳國，子產穿著軍服到晉國報捷。晉人問陳國有什麼罪，他歷數陳國忘恩負義、填井砍樹的事。又問為什麼欺負小國，他反問：如今的大國方圓幾千里，不吞併小國，地是哪裡來的？再問為什麼穿軍服，他說這是當年晉文公定下的規矩。晉人無話可答，只好接受。孔子感歎：說話沒有文采，就傳不到遠處。
paragraphs:
  - first: 009-610a.2
    last: 009-612a.1
    opening: 初陳侯會
    vernacular: 當初，陳侯會合楚王攻打鄭國，陳軍經過的路上，水井被填塞，樹木被砍光，鄭國人很怨恨。六月，鄭國的子展、子產率領七百輛戰車攻打陳國，夜裡突襲陳都，攻了進去。陳侯扶著太子偃師逃往墓地，遇見司馬桓子，說：「讓我上車！」桓子說：「我正要巡城。」又遇見賈獲，車上載著他的母親和妻子，他讓她們下車，把車交給陳侯。陳侯說：「讓你母親留在車上吧。」賈獲推辭說：「這樣不吉利。」他和妻子扶著母親逃往墓地，也免於禍難。子展命令軍隊不得進入陳侯的宮室，和子產親自把守宮門。陳侯派司馬桓子把宗廟的禮器送給他們。陳侯穿著喪服，抱著土地神的神主，讓手下男女分開捆綁起來，在朝廷上等候。子展拿著絆馬的繩索進見，拜了兩拜，叩頭到地，捧著酒杯上前進獻。子產進去，清點了俘虜的人數就出來了。鄭國的祝官為陳國的社壇除災，司徒歸還百姓，司馬歸還兵符，司空歸還土地，然後回國。
    english: 'Earlier, when the Marquis of Chen joined the Viscount of Chu in attacking Zheng, wells had been filled and trees felled along Chen’s route, and Zheng resented it. In the sixth month Zizhan and Zichan of Zheng led seven hundred chariots against Chen, broke through its wall by night, and entered. The marquis fled toward the tombs, supporting his heir Yanshi. Meeting the marshal Huanzi, he said, “Give me a ride!” Huanzi said, “I am about to inspect the walls.” He then met Jia Huo, who was driving his mother and wife, and who set them down and gave him the carriage. The marquis said, “Let your mother stay.” He declined: “It would be unlucky.” He and his wife helped his mother to the tombs, and they too escaped. Zizhan ordered the army not to enter the palace and guarded its gates in person with Zichan. The marquis sent the marshal Huanzi to present the ancestral vessels. In mourning headdress, clasping the tablet of the altar of soil, he had his men and women separated and bound and waited in the court. Zizhan came before him holding a horse tether, bowed twice with his head to the ground, and advanced to offer a cup. Zimei, that is, Zichan, went in, counted the captives, and left. The invocator purified the altar; the minister of the people handed back the people, the marshal the tallies, and the minister of works the land. Then they withdrew.'
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 免, context: 免擁, pinyin: wèn, reason: {zh: 喪禮中脫冠、以布束髮，也寫作「絻」。, en: A mourning headdress of cloth worn in place of the cap; also written 絻.}}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 數, pinyin: shǔ}
  - first: 009-612a.2
    last: 009-614a.1
    opening: 秋七月己
    vernacular: 秋季七月己巳日，諸侯在重丘共同結盟，是因為齊國已經講和。趙文子主持國政，下令減輕諸侯的貢禮，而提高對他們的禮遇。穆叔去見他。他對穆叔說：「從今以後，戰爭大概可以稍稍平息了。齊國的崔氏、慶氏剛掌握政權，會向諸侯謀求友好。我和楚國的令尹有交情。如果恭敬地依禮行事，用辭令加以引導，來安定諸侯，戰爭是可以平息的。」
    english: In autumn, in the seventh month, on the day jisi, the lords made a covenant together at Chongqiu, because Qi had made peace. Zhao Wenzi now headed the government and ordered less tribute taken from the states and more courtesy shown them. When Mushu visited him, he said, “From now on, warfare may abate a little. Cui and Qing have just gained power in Qi and will seek the goodwill of the states. I know Chu’s prime minister. If we reverently observe ritual and guide them with well-chosen words, so as to calm the states, warfare can be ended.”
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 道, pinyin: dǎo}
  - first: 009-614a.2
    last: 009-615a.1
    opening: 楚薳子馮
    vernacular: 楚國的薳子馮去世，屈建做令尹，屈蕩做莫敖。舒鳩人終於背叛楚國，令尹子木去攻打，到達離城，吳國人前來救援。子木急忙率右翼部隊搶先前進，子彊、息桓、子捷、子駢、子盂率左翼部隊後退。吳軍夾在兩軍之間七天。子彊說：「時間一久，我們就會困於低濕而疲弱，疲弱了就要被擒，不如速戰。請讓我們用自己的親兵去引誘敵人，你們挑選精兵，列陣等候。我們得勝就前進，敗逃就看情形接應，這樣才能脫險。不然，一定被吳國俘虜。」大家聽從了。五個人率領親兵先攻擊吳軍，吳軍敗逃；登上山頭一望，看見楚軍沒有後援，又回頭追趕，逼近楚軍陣地，楚國的精兵便與親兵會合作戰。吳軍大敗。楚軍於是包圍舒鳩，舒鳩潰散。八月，楚國滅了舒鳩。
    english: Wei Ziping of Chu died. Qu Jian became prime minister and Qu Dang mo’ao. Shujiu did in the end revolt from Chu. The prime minister Zimu attacked it and had reached Licheng when Wu came to its aid. Zimu rushed ahead with the right army, while Ziqiang, Xi Huan, Zijie, Zipian and Ziyu drew back with the left. The men of Wu stayed between them for seven days. Ziqiang said, “Before long the damp will wear us down, and then we shall be captured. Better to fight quickly. Let us lure them with our personal troops while you pick the best men and wait in formation. If we win, advance; if we flee, act as you see fit. That way we can escape. Otherwise Wu will surely capture us.” They agreed. The five struck first with their own troops, and the Wu army fled. Climbing a hill to look, it saw that they had no support and turned to chase them, right up to the Chu lines, where the picked troops joined in. Wu was badly defeated. Chu then besieged Shujiu, whose people scattered. In the eighth month Chu extinguished Shujiu.
    readings:
      - {lemma: 馮, pinyin: píng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 陳, pinyin: zhèn}
  - first: 009-616a.1
    last: 009-616a.1
    opening: 衛獻公入
    vernacular: 流亡在外的衛獻公進入了夷儀。
    english: Duke Xian of Wey entered Yiyi.
  - first: 009-616a.2
    last: 009-616a.21
    opening: 鄭子產獻
    vernacular: 鄭國的子產到晉國進獻戰利品，穿著軍服辦事。晉國人質問陳國有什麼罪。他回答說：「從前虞閼父做周朝掌管製陶的官，服事我們先王。先王嘉許他能製作器物以利民用，又因為他是虞舜這位聖王的後代，就把長女太姬許配給他的兒子胡公，封在陳國，使受尊禮的三個前代後裔之國得以齊備。可見陳國是我們周室的外甥，直到今天還依靠周室。陳桓公死後發生動亂，蔡國人想立蔡女所生的兒子，我們先君莊公擁戴五父，立他為君；蔡國人殺了五父，我們又和蔡國人一起擁戴厲公。直到陳莊公、陳宣公，都是我們所立的。
    english: Zichan of Zheng presented the spoils to Jin, conducting the business in battle dress. Jin asked what Chen’s offense was. He replied, “Long ago Efu of Yu was director of pottery for Zhou and served our former king. The king valued the useful vessels he made, and his descent from a divine sage. He therefore gave his eldest daughter, Tai Ji, to Duke Hu and enfeoffed him in Chen, completing the three honored lines. Chen thus issues from our Zhou and depends on it to this day. In the disorder after Duke Huan, Cai wanted to install the son of a Cai woman. Our former ruler Duke Zhuang supported Wufu and established him. Cai killed him, and we then joined Cai in supporting Duke Li. Down to Dukes Zhuang and Xuan, all were established by us.
    readings:
      - {lemma: 父, context: 父為, pinyin: fǔ}
      - {lemma: 父, context: 父而, pinyin: fǔ}
    variants:
      - lemma: 配
        kind: textual
        text: 妃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「妃胡公」，「妃」讀同「配」，即許配。
          en: 'The Shiwen’s base text has 妃, read pei: the king gave his daughter in marriage to Duke Hu.'
  - first: 009-616a.22
    last: 009-616a.43
    opening: 夏氏之亂
    vernacular: 「夏氏作亂時，陳成公流離失所，又是我們送他回國的，這是貴國國君所知道的。如今陳國忘記周室的大德，抹殺我們的大恩，拋棄我們這門姻親，倚仗楚國人多，侵犯敝國，貪心沒有止境，我們因此去年向貴國提出請求。還沒有得到准許的命令，就發生了他們攻打我國東門的戰事。陳軍經過的路上，水井被填塞，樹木被砍光。敝國非常害怕國勢不振而使太姬蒙羞，上天開導我們，啟發了敝國伐陳的心意。陳國知道自己有罪，向我們束手投降。因此冒昧前來獻功。」
    english: “In the disorder of the Xia family, Duke Cheng was driven abroad, and again it was we who restored him, as your lord knows. Now Chen has forgotten Zhou’s great favor, scorned our great kindness, and cast off our ties of marriage. Relying on Chu’s numbers, it has encroached on our humble state, and there is no satisfying it. That is why we made our request last year. Before we received your consent, there came the attack on our east gate. Along Chen’s route wells were filled and trees felled. We greatly feared that our weakness would shame Tai Ji. Heaven moved us and opened our minds. Chen has acknowledged its guilt and given itself into our hands. We therefore venture to present our achievement.”
    variants:
      - lemma: 憑
        kind: textual
        text: 馮
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「馮陵」。「馮」是「憑」的古字，都表示侵逼。
          en: The Sibu congkan edition has 馮陵; 馮 is the older spelling of 憑 in this word for “encroach.”
  - first: 009-616a.44
    last: 009-617a.1
    opening: 晉人曰何
    vernacular: 晉國人問：「為什麼侵犯小國？」子產回答說：「先王的命令是，只要有罪，就分別給予懲罰。況且從前天子的土地方圓一千里，諸侯方圓一百里，以下依次遞減。如今大國的土地多到方圓幾千里了，如果沒有侵犯小國，怎麼會到這個地步？」晉國人問：「為什麼穿軍服？」回答說：「我們先君武公、莊公做過周平王、桓王的卿士。城濮之戰後，晉文公發布命令說：『各自恢復原來的職務。』命令我們文公穿軍服輔佐天子，把戰勝楚國的俘獲獻給天子。我這樣做，是不敢廢棄天子命令的緣故。」士莊伯無法再追問，向趙文子回報。文子說：「他的話順理成章。違背情理，不吉利。」於是接受了獻捷。
    english: Jin asked, “Why did you invade a small state?” He replied, “The former kings commanded that wherever there is guilt, each be given its punishment. Besides, the Son of Heaven’s land was once a thousand li square, a state’s a hundred, and so on downward. Now the great states have several times the royal domain. If they had not invaded small ones, how did they come by it?” Jin asked, “Why the battle dress?” He replied, “Our former rulers Wu and Zhuang were ministers to Kings Ping and Huan. After Chengpu, your Duke Wen proclaimed, ‘Let each resume his old office.’ He ordered our Duke Wen to assist the king in battle dress at the presentation of the Chu spoils. It is because we dare not set aside the king’s command.” Shi Zhuangbo could press him no further and reported to Zhao Wenzi. Wenzi said, “His words are reasonable. To go against reason is unlucky.” So they accepted the spoils.
    readings:
      - {lemma: 辟, pinyin: pì}
      - {lemma: 衰, pinyin: cuī, reason: {zh: 依次遞減。, en: To decrease by degrees.}}
  - first: 009-617a.2
    last: 009-619a.1
    opening: 冬十月子
    vernacular: 冬季十月，子展輔佐鄭伯到晉國，拜謝晉國接受伐陳的戰功。子西再次攻打陳國，陳國和鄭國講和。孔子說：「《志》上有這樣的話：『言語用來充分表達心意，文采用來充分發揮言語。』不說話，誰知道他的心意？說話沒有文采，就傳播不遠。晉國是霸主，鄭國攻入陳國，沒有文辭就不能算作功勞。要慎重地使用辭令啊。」
    english: In winter, in the tenth month, Zizhan attended the Earl of Zheng on a visit to Jin to give thanks for its recognition of the victory. Zixi attacked Chen again, and Chen made peace with Zheng. Confucius said, “The Records say, ‘Words give fullness to intent, and artistry gives fullness to words.’ If you do not speak, who will know your intent? Words without artistry will not travel far. With Jin as overlord, Zheng’s entry into Chen would have counted for nothing without well-wrought speech. Take care with words!”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 伯, context: 伯鄭, pinyin: bà}
    famousLines:
      - {lemma: 言之無文行而不遠, english: Words without artistry will not travel far.}
  - first: 009-619a.2
    last: 009-620a.1
    opening: 楚蒍掩為
    vernacular: 楚國的蒍掩做司馬，子木讓他整頓軍賦，清點鎧甲兵器。甲午日，蒍掩登記土地和田畝：估量山林的木材，匯總湖澤的出產，區分高地和丘陵，標出鹽鹼地，統計易澇的地方，規劃蓄水的池塘，把堤防間的零碎土地劃成小塊，在水邊窪地放牧，把平坦肥沃的土地劃為井田，按收入制定賦稅，徵收戰車，登記馬匹，規定車兵、步兵的兵器和鎧甲盾牌的徵收數目。完成以後，交給子木，這是合於禮的。
    english: Wei Yan of Chu was marshal, and Zimu had him put the levies in order and count the armor and weapons. On the day jiawu, Wei Yan registered the lands and fields. He measured mountain forests, totaled the marshes, distinguished heights and hills, marked salt flats, counted land liable to flood, planned reservoirs, divided the ground between dikes into plots, assigned wet lowlands to pasture, and laid out fertile plains in well-fields. He fixed the levies according to yield, levying chariots, registering horses, and setting the quotas of chariot weapons, infantry weapons, armor and shields. When it was done he handed it to Zimu. This accorded with ritual.
    readings:
      - {lemma: 數, context: 數甲, pinyin: shǔ}
      - {lemma: 度, pinyin: duó}
      - {lemma: 數, context: 數疆, pinyin: shǔ}
  - first: 009-620a.2
    last: 009-621a.1
    opening: 十二月吳
    vernacular: 十二月，吳王諸樊攻打楚國，以報復楚國水軍來攻那一仗。他進攻巢邑的城門。巢牛臣說：「吳王勇敢而輕率，如果我們打開城門，他會親自衝進來。我得到機會射他，一定能射死。這個國君一死，邊境大概可以稍微安定些。」大家聽從了。吳王衝進城門，牛臣躲在矮牆後面射他，吳王死了。
    english: In the twelfth month Zhufan, Viscount of Wu, attacked Chu to avenge the naval campaign and assaulted the gate of Chao. Niuchen of Chao said, “The king of Wu is brave and rash. If we open the gate, he will come through it himself. If I get a shot at him, I am sure to kill him. With this ruler dead, the frontier should have a little peace.” They agreed. The viscount entered the gate. Niuchen hid behind a low wall and shot him, and he died.
    readings:
      - {lemma: 少, pinyin: shǎo}
  - first: 009-621a.2
    last: 009-622a.1
    opening: 楚子以滅
    vernacular: 楚王因為滅了舒鳩而賞賜子木。子木推辭說：「這是先大夫蒍子的功勞。」楚王就把賞賜給了他的兒子蒍掩。
    english: The Viscount of Chu rewarded Zimu for extinguishing Shujiu. He declined, saying, “The merit belongs to the late grandee Wei Ziping.” The reward was given to Wei Yan.
  - first: 009-622a.2
    last: 009-624a.1
    opening: 晉程鄭卒
    vernacular: 晉國的程鄭死了，子產這才瞭解然明，向他請教怎樣施政。然明回答說：「把百姓看作自己的孩子。見到不仁的人就懲罰他，像鷹鸇追逐鳥雀一樣。」子產很高興，把這話告訴子太叔，並且說：「往日我只看到然明的面貌，現在我看到他的心了。」子太叔向子產請教政事。子產說：「政事好比農活，要日夜想著它，想好怎樣開始，並且做到圓滿結束，從早到晚去實行。所做的不超出想好的範圍，就像農田有田埂一樣，過失就少了。」
    english: When Cheng Zheng of Jin died, Zichan first appreciated Ran Ming and asked him about governing. He replied, “Regard the people as your children. When you see someone without benevolence, punish him as a hawk pursues small birds.” Delighted, Zichan told Zitaishu, adding, “Before, I saw only the man’s face. Now I see his heart.” Zitaishu asked Zichan about government. Zichan said, “Government is like farming. Think about it day and night; think out its beginning and bring it to completion; work at it morning and evening. Let action not overstep thought, as a field has its boundaries, and your errors will be few.”
    readings:
      - {lemma: 語, pinyin: yù}
  - first: 009-624a.2
    last: 009-625a.1
    opening: 衛獻公自
    vernacular: 衛獻公從夷儀派人和甯喜商談復位的事，甯喜答應了。太叔文子聽說後說：「唉！《詩》所說的『我自身尚且不被容納，哪有工夫顧念我的後人』，甯子可以說是不顧念他的後人了。這難道行得通嗎？恐怕一定不行。君子做事，要想到它的結局，想到它能否再做。《書》說：『慎重地開始，恭敬地結束，最終就不會困窘。』《詩》說：『早晚不懈怠，來事奉一個人。』如今甯子看待國君還不如下棋，他怎麼能免於禍難呢？下棋的人舉著棋子拿不定主意，就不能勝過對手；何況安置國君卻拿不定主意呢？一定不能免禍了。九代相傳的卿族，一舉而滅亡，可悲啊！」
    english: From Yiyi, Duke Xian of Wey sent to negotiate with Ning Xi, who agreed to help him. Hearing of it, Taishu Wenzi said, “Alas! The Songs say, ‘I myself find no welcome; what leisure have I to care for those after me?’ Master Ning may truly be said not to care for those after him. Can it succeed? Almost certainly not. When a gentleman acts, he thinks of how it will end and whether it could be done again. The Documents say, ‘Be careful at the start and reverent at the finish, and in the end you will not be in straits.’ The Songs say, ‘Never slack, early or late, in serving the one man.’ Now Master Ning gives his ruler less thought than a game of go. How can he escape? A player who lifts a stone and cannot decide will not beat his opponent. What then of one who cannot decide in placing a ruler? He will surely not escape. A house of ministers for nine generations, destroyed in a single move. How sad!”
    variants:
      - lemma: 說
        kind: textual
        text: 閱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《詩經》原文作「閱」，是容納的意思；傳文引作「說」。
          en: The Shiwen notes that the Song itself has 閱, “to be accepted,” where this quotation has 說.
    famousLines:
      - {lemma: 弈者舉棋不定不勝其耦, english: A player who lifts a stone and cannot decide will not beat his opponent.}
  - first: 009-625a.2
    last: 009-626a.1
    opening: 會于夷儀
    vernacular: 在夷儀會見的那一年，齊國人修築郟邑的城牆。那年五月，秦國和晉國講和，晉國的韓起到秦國參加盟誓，秦國的伯車到晉國參加盟誓。雖然講了和，卻並不牢固。
    english: In the year of the meeting at Yiyi, the men of Qi walled Jia. In its fifth month Qin and Jin made peace. Han Qi of Jin went to Qin to attend the covenant, and Boju of Qin went to Jin to do the same. Peace was made but did not hold firm.
    readings:
      - {lemma: 車, pinyin: jū, reason: {zh: 人名, en: A personal name}}
