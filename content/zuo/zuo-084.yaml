section: zuo-xi
title: {zh: 秦晉韓之戰, en: Qin and Jin Fight at Han}
subtitle: {zh: 僖公十五年, en: 'Duke Xi, year 15 (645 BCE)'}
aliases: [韓原之戰, 外彊中乾, 外強中乾, 皇天后土, 甘拜下風, 秦穆姬登臺, Qin Jin Han Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 《左傳》第一場詳寫的大戰。開頭先列出晉惠公的五次背信，勝負在交兵前已定；戰鬥只有馬陷泥中一個鏡頭，筆墨都用在戰後：晉大夫的跪拜、穆姬的以死相脅、秦廷的爭論。末尾韓簡說禍由人起，不關占卜，點明全篇主旨。
  en: 'The first great battle narrated in full. A list of Duke Hui’s broken promises decides it beforehand; the fighting is a single scene of horses stuck in mud. Most of the space goes to the aftermath, as Jin’s grandees and the duke’s sister plead for his life. Han Jian draws the moral: men, not oracles, make disasters.'
anthology: 晉惠公一再對秦國背信，秦穆公終於打了過來。慶鄭勸惠公別用鄭國送的馬，說牠們外強中乾，惠公不聽。交戰時馬果然陷進泥裡，惠公做了俘虜。穆公的夫人是惠公的姊姊，她帶著兒女登上高臺，腳下堆滿柴草，派人傳話：晉君早上進城，我晚上就死。穆公只好把他安置在城外，答應講和。
corrections:
  - {segment: 005-234a.5, old: 子」。, new: 子。」, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 005-235a.12, old: ䷑曰, new: ，曰, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 005-240a.10, old: 以動我, new: 以重我, reason: 'Received reading 重, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-241a.12, old: 卜貣圉, new: 卜貳圉, reason: 'Received reading 貳, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-242a.4, old: 》䷵之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 005-242a.5, old: ䷥。, new: 。, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 005-242a.39, old: 龜、, new: 龜，, reason: Enumeration comma used after a topic.}
  - {segment: 005-242a.41, old: 筮、, new: 筮，, reason: Enumeration comma used after a topic.}
  - {segment: 005-242a.51, old: 之孼，, new: 之孽，, reason: Rare graphic form of 孽.}
retained:
  - {segment: 005-240a.29, text: 衹, reason: 衹 and 祇 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 005-218a.2
    last: 005-229a.4
    opening: 十有五年
    kind: annals
    vernacular: 十五年春季，周曆正月，僖公到齊國去。楚國人攻打徐國。三月，僖公會見齊侯、宋公、陳侯、衛侯、鄭伯、許男、曹伯，在牡丘結盟，隨後駐紮在匡地。公孫敖率軍和諸侯的大夫救援徐國。夏季五月，發生日食。秋季七月，齊軍、曹軍攻打厲國。八月，發生蝗災。九月，僖公從盟會回來。季姬回到鄫國。己卯日，月末，雷擊夷伯的廟。冬季，宋國人攻打曹國。楚國人在婁林打敗徐國。十一月壬戌日，晉侯和秦伯在韓地交戰，晉侯被俘。
    english: In the fifteenth year, in spring, in the king’s first month, the duke went to Qi. The men of Chu attacked Xú. In the third month, the duke met the Marquis of Qi, the Duke of Song, the Marquises of Chen and Wey, the Earl of Zheng, the Baron of Xu and the Earl of Cao, made a covenant at Muqiu, and then encamped at Kuang. Gongsun Ao led troops with the lords’ grandees to relieve Xú. In summer, in the fifth month, there was an eclipse of the sun. In autumn, in the seventh month, the armies of Qi and Cao attacked Li. In the eighth month, there were locusts. In the ninth month, the duke returned from the meeting. Ji Ji went home to Zeng. On the day jimao, the last of the month, lightning struck the temple of Yibo. In winter, the men of Song attacked Cao. The men of Chu defeated Xú at Loulin. In the eleventh month, on the day renxu, the Marquis of Jin fought the Earl of Qin at Han and was captured.
  - first: 005-231a.2
    last: 005-234a.1
    opening: 十五年春
    vernacular: 十五年春季，楚國人攻打徐國，是因為徐國親附中原各國。三月，諸侯在牡丘結盟，重申葵丘的盟約，並且救援徐國。孟穆伯率軍和諸侯的軍隊救徐，諸侯駐紮在匡地等候。夏季五月，發生日食。經文不記初一和日子的干支，是史官漏記了。秋季，攻打厲國，是為了救徐國。
    english: In the fifteenth year, in spring, the men of Chu attacked Xú because it had gone over to the central states. In the third month, the covenant at Muqiu renewed that of Kuiqiu and arranged relief for Xú. Meng Mubo led troops with the lords’ armies to relieve it, while the lords encamped at Kuang to wait. In summer, in the fifth month, there was an eclipse of the sun. Neither the new moon nor the day is recorded, because the officials missed them. In autumn, Li was attacked in order to relieve Xú.
  - first: 005-234a.2
    last: 005-235a.5
    opening: 晉侯之入
    vernacular: 晉惠公回國的時候，秦穆姬把賈君託付給他，並且說：「把公子們全都接回國去。」晉侯卻和賈君私通，又不接納公子們，因此穆姬怨恨他。晉侯曾答應給中大夫們好處，後來都背棄了。他答應送給秦伯黃河以南的五座城，東到虢略，南到華山，河內到解梁城，後來也不給。晉國鬧饑荒，秦國給它運去糧食；秦國鬧饑荒，晉國卻拒絕賣糧，所以秦伯攻打晉國。卜徒父為此占筮，得到吉兆：「渡過黃河，侯的車毀壞。」
    english: 'When the Marquis of Jin returned to his state, Mu Ji of Qin had entrusted Lady Jia to him and said, “Take back all the princes.” He lay with Lady Jia and did not take back the princes, so Mu Ji resented him. He had promised bribes to the middle grandees, and afterward broke his word to them all. He had promised the Earl of Qin five walled towns beyond the Yellow River, east to the bounds of Guo and south to Mount Hua, and on the near side as far as Xieliang, and afterward did not give them. When Jin had a famine, Qin sent it grain; when Qin had a famine, Jin refused to sell. So the Earl of Qin attacked Jin. Diviner Tufu consulted the stalks, and they were auspicious: “Cross the river; the lord’s chariot is wrecked.”'
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 解, pinyin: xiè, reason: {zh: 地名, en: A place name}}
      - {lemma: 父, pinyin: fǔ}
  - first: 005-235a.6
    last: 005-236a.10
    opening: 詰之對曰
    vernacular: 秦伯追問他。他回答說：「這是大吉。打敗他們三次，一定能俘獲晉君。占得的是《蠱》卦，繇辭說：『千輛兵車三次驅趕，三次驅趕之後，捉到那隻雄狐。』《蠱》卦所說的狐，一定是他們的國君。《蠱》的內卦是風，外卦是山。現在已是秋天，我們的風吹落他們山上的果實，再取走他們的木材，所以能取勝。果實落了，木材沒了，不敗還等什麼？」晉軍三次戰敗，退到韓地。晉侯對慶鄭說：「敵人深入了，怎麼辦？」慶鄭回答說：「是您讓他們深入的，能怎麼辦！」惠公說：「放肆！」
    english: The earl questioned him. He replied, “It is highly auspicious. After three defeats, you will surely capture the ruler of Jin. The hexagram is Gu, and it says, ‘A thousand chariots are driven off three times; after the third, the male fox is caught.’ The fox in Gu must be their ruler. The lower trigram of Gu is wind, and the upper is mountain. It is now autumn. We blow down their fruit and take their timber; that is how we win. With fruit fallen and timber gone, what awaits them but defeat?” Jin was defeated three times and fell back to Han. The Marquis of Jin said to Qing Zheng, “The raiders have come deep. What shall we do?” He replied, “It was you who brought them deep. What can be done?” The duke said, “Insolence!”
    readings:
      - {lemma: 去, context: 去三, pinyin: qū, reason: {zh: 通「驅」, en: 'For 驅: drive'}}
      - {lemma: 去, context: 去之, pinyin: qū, reason: {zh: 通「驅」, en: 'For 驅: drive'}}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 孫, pinyin: xùn}
  - first: 005-236a.11
    last: 005-237a.1
    opening: 卜右慶鄭
    vernacular: 占卜車右的人選，慶鄭吉利。惠公不用他。由步揚駕戰車，家僕徒任車右。駕車用的是名叫小駟的馬，是鄭國獻來的。慶鄭說：「古時候打仗，一定用本國出產的馬，牠們生長在本國的水土上，懂得主人的心意；安於主人的調教，熟悉本國的道路；不論怎樣驅使，沒有不如意的。現在用別國出產的馬去打仗，等到牠們一受驚而失常，就會和人的意願相違。牠們呼吸紊亂，暴躁不安，血液在全身奔湧，血脈膨脹突起，外表強壯而內裡枯竭。進不能進，退不能退，轉身也不能，您一定會後悔。」惠公不聽。
    english: They divined for a spearman on the right, and Qing Zheng was auspicious. The duke would not use him. Bu Yang drove the chariot, with Jiapu Tu on the right. The horses were the Little Team, a gift from Zheng. Qing Zheng said, “In ancient times, for war one always drove horses bred at home. Born to the water and soil, they know their master’s mind. They are at ease with his training and used to the roads. Wherever he puts them, they do as he wishes. Now you take foreign horses to war. When they are frightened they will change and work against you. Their breath will be wild and furious, their blood will race, their veins will swell and stand out; they will be strong outside and dried up within. They will not go forward or back, and will be unable to turn. You will surely regret it.” He did not listen.
    readings:
      - {lemma: 張, pinyin: zhàng, reason: {zh: 通「脹」，血脈膨脹。, en: 'A loan for 脹, “swollen.”'}}
      - {lemma: 乾, pinyin: gān}
  - first: 005-237a.2
    last: 005-238a.1
    opening: 九月晉侯
    vernacular: 九月，晉侯迎戰秦軍，派韓簡去察看敵軍。韓簡回報說：「兵力比我們少，肯拚命的戰士卻比我們多一倍。」惠公說：「什麼緣故？」回答說：「您出逃時靠他們資助，回國時靠他們厚愛，饑荒時吃他們的糧食，三次施恩都沒有得到報答，所以他們才來。現在又去迎擊他們，我軍懈怠，秦軍振奮，相差一倍還不止呢。」惠公說：「一個普通人尚且不可輕侮，何況一個國家？」便派他去約戰，說：「我沒有才能，能把軍隊集合起來，卻不能解散他們。您如果不回去，我就無法逃避您的命令了。」秦伯派公孫枝回答說：「您沒有回國的時候，我替您擔心；回國而君位沒有穩定，仍然是我的憂慮。如果君位已經穩定了，我怎敢不接受您的命令。」韓簡退下來說：「我能做個俘虜就算幸運了。」
    english: 'In the ninth month, the Marquis of Jin went to meet the Qin army and sent Han Jian to observe it. He reported, “They have fewer troops than we, but twice as many fighting men.” The duke said, “Why?” He replied, “In exile you relied on their support, you returned by their favor, and in famine you ate their grain. Three kindnesses have gone unrepaid, and that is why they have come. Now we attack them too. We are listless and Qin is roused. Twice is an understatement.” The duke said, “Even a common man will not be insulted; how much less a state?” So he sent him to offer battle: “I have no talent. I could gather my men but cannot disperse them. If you do not turn back, I have no way to evade your command.” The Earl of Qin had Gongsun Zhi reply, “Before you returned to your state, I feared for you. When you had returned but were not yet secure, that was still my care. If you are now secure, how dare I not accept your command?” Han Jian withdrew and said, “I shall be lucky to be taken prisoner.”'
    readings:
      - {lemma: 少, pinyin: shǎo}
  - first: 005-238a.2
    last: 005-238a.26
    opening: 壬戌戰于
    vernacular: 壬戌日，在韓原交戰。晉侯的戰馬在泥濘中打轉，出不來。惠公向慶鄭呼救。慶鄭說：「不聽勸諫，違背占卜，本來就是自求失敗，又何必逃呢？」便離開了。梁由靡為韓簡駕車，虢射任車右，迎上秦伯，眼看就要捉住他。慶鄭叫他們去救惠公，耽誤了時機，於是放走了秦伯。秦軍俘獲晉侯，帶著他回國。晉國的大夫們披散頭髮，拔起帳篷，跟在後面。秦伯派人勸止他們說：「諸位何必這樣悲傷！我跟隨你們國君往西去，不過是應驗晉國那個怪夢罷了，哪敢做得太過分？」
    english: 'On the day renxu, they fought on the plain of Han. The Jin duke’s horses floundered in the mud and stuck. He shouted to Qing Zheng, who said, “You spurned advice and defied the oracle. You were asking for defeat. Why run from it?” And he left him. Liang Youmi, driving for Han Jian with Guo She on the right, had intercepted the Earl of Qin and was about to seize him. Qing Zheng distracted them by calling them to rescue the duke, and so they lost the earl. Qin captured the Marquis of Jin and took him away. The Jin grandees followed with hair disheveled, pulling up their tents as they went. The earl sent to dissuade them: “Why such grief, gentlemen? In accompanying your ruler westward, I am only fulfilling Jin’s uncanny dream. Would I dare go to extremes?”'
    readings:
      - {lemma: 還, pinyin: xuán}
      - {lemma: 號, pinyin: háo}
      - {lemma: 輅, pinyin: yà, reason: {zh: 通「迓」, en: 'For 迓: to meet'}}
  - first: 005-238a.27
    last: 005-240a.1
    opening: 晉大夫三
    vernacular: 晉國的大夫們三次下拜叩頭，說：「您腳踏后土，頭頂皇天，皇天后土都聽到了您的話，我們群臣謹在下風聽候。」穆姬聽說晉侯就要被帶來，領著太子罃、兒子弘和女兒簡璧登上高臺，站在柴草上。她派人穿著喪服去迎接穆公，並且告訴他說：「上天降下災禍，使我們兩國國君不是用玉帛相見，而是動了刀兵。如果晉君早上進城，我就晚上死；晚上進城，我就第二天早上死。請您裁奪！」穆公便把晉侯安置在靈臺。
    english: The Jin grandees bowed three times to the ground and said, “You tread Sovereign Earth and have August Heaven overhead. Heaven and Earth have heard your words, and we venture to stand downwind of them.” Hearing that the Marquis of Jin was about to arrive, Mu Ji climbed a terrace with the heir Ying, her son Hong and her daughter Jianbi, and stood on a pile of firewood. She sent a messenger in mourning dress to meet her husband and say, “Heaven has sent down calamity, making our two rulers meet not with jade and silk but in arms. If the ruler of Jin enters in the morning, your handmaid dies that evening. If he enters in the evening, she dies next morning. It is for you to decide!” So he lodged the captive at the Spirit Terrace.
    readings:
      - {lemma: 免, pinyin: wèn, reason: {zh: 通「絻」, en: 'For 絻: mourning cap'}}
      - {lemma: 朝, context: 君朝, pinyin: zhāo}
      - {lemma: 朝, context: 則朝, pinyin: zhāo}
    variants:
      - lemma: 履
        context: 履薪
        kind: textual
        text: 屨
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記徐邈本作「屨薪」，「屨」也當踩踏講，同指站在柴堆上準備自焚。
          en: 'Xu Miao’s copy, cited in the Shiwen, has 屨, also “to tread”: she stands on the pyre ready to burn.'
  - first: 005-240a.2
    last: 005-241a.1
    opening: 大夫請以
    vernacular: 大夫們請求把晉侯帶進國都。穆公說：「俘獲晉侯，本是帶著豐厚的收穫回來；結果卻回來辦喪事，那有什麼用？大夫們又能得到什麼？況且晉國人用憂傷來打動我，用天地來約束我。不顧晉國人的憂傷，會加重他們的憤怒；我說話不算數，就是背棄天地。加重憤怒，難以承當；背棄上天，不吉祥，一定要放晉君回去。」公子縶說：「不如殺了他，免得他再聚眾作惡。」子桑說：「放他回去，而用他的太子作人質，一定能得到十分有利的和約。晉國還滅不掉，卻殺了它的國君，只會造成仇恨。況且史佚有句話：『不要挑起禍端，不要乘人之亂，不要加重別人的憤怒。』加重憤怒，難以承當；欺凌別人，不吉祥。」於是答應和晉國講和。
    english: The grandees asked to bring him into the capital. The duke said, “In capturing the Marquis of Jin, I thought to come home with rich spoils. If I come home to a funeral, what use is he? What would you gain by it? Besides, the men of Jin have weighed on me with their grief and bound me by Heaven and Earth. To disregard their grief would redouble their anger; to eat my words would betray Heaven and Earth. Redoubled anger is hard to bear, and betraying Heaven is unlucky. I must send him home.” Prince Zhi said, “Better to kill him, so that he does not gather more evil.” Zisang said, “Send him home and hold his heir hostage, and you will get a great settlement. Jin cannot yet be destroyed, and killing its ruler would only create hatred. Moreover, Scribe Yi said, ‘Do not begin a calamity, do not trade on disorder, do not redouble anger.’ Redoubled anger is hard to bear, and bullying others is unlucky.” So he granted Jin peace.
    readings:
      - {lemma: 要, pinyin: yāo}
  - first: 005-241a.2
    last: 005-241a.31
    opening: 晉侯使郤
    vernacular: 晉侯派郤乞回國告訴瑕呂飴甥，並且召他前來。子金即飴甥教郤乞怎樣說話，說：「把國都的人召到朝廷，用國君的名義給予賞賜。並且告訴他們說：『我即使回來，也已經使國家蒙受恥辱了，還是占卜立我的繼承人圉吧。』」眾人都哭了，晉國從這時開始實行爰田制。呂甥說：「國君不為自己流落在外擔憂，卻為群臣擔憂，恩惠到了極點，我們該怎樣對待國君？」眾人說：「怎麼做才好？」回答說：「徵收賦稅，修整軍備，來輔佐太子。諸侯聽說我們失去國君又有了國君，群臣和睦，武器更多。和我們友好的會受到鼓勵，憎惡我們的會感到害怕，也許有好處吧！」
    english: 'The Marquis of Jin sent Xi Qi to inform Xia Lü Yisheng and summon him. Yisheng, known as Zijin, told him what to say: “Assemble the people of the capital and reward them in the ruler’s name. Then tell them, ‘Even if I return, I have disgraced the altars. Divine about putting my heir Yu in my place.’” Everyone wept, and it was then that Jin instituted the reallotment of fields. Lü Sheng said, “Our ruler cares nothing for his own exile and worries about his subjects. This is the height of kindness. What shall we do for him?” They said, “What can we do?” He replied, “Raise levies and repair arms to support the young heir. The lords will hear that having lost a ruler we have a ruler, that the officials are united and our weapons more numerous than ever. Our friends will be encouraged and our enemies afraid. Perhaps that will help!”'
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 好, pinyin: hào}
      - {lemma: 惡, pinyin: wù}
  - first: 005-241a.32
    last: 005-242a.32
    opening: 眾說晉於
    vernacular: 眾人很高興，晉國從這時開始實行州兵制。當初，晉獻公為把伯姬嫁到秦國而占筮，得到《歸妹》卦變為《睽》卦。史蘇解釋說：「不吉利。繇辭說：『男子宰羊，不見有血；女子捧筐，一無所得。西邊的鄰國責備，無法應對。《歸妹》變成《睽》，就像沒有人幫助。』《震》變成《離》，也就是《離》變成《震》。『又是雷，又是火，是嬴姓打敗姬姓。車子脫落了車軸的伏兔，大火燒了軍旗，不利於出兵，在宗丘戰敗。《歸妹》嫁女，《睽》卦孤單，敵人拉開了弓。姪兒跟著姑母，六年之後逃走，逃回自己的國家，拋棄了他的妻室，第二年死在高梁的廢墟。』」
    english: 'They were pleased, and it was then that Jin instituted the district troops. Earlier, Duke Xian of Jin had consulted the stalks about marrying Bo Ji to Qin, and obtained Guimei changing to Kui. Scribe Su interpreted: “Inauspicious. The oracle says, ‘The man stabs a sheep, but there is no blood. The woman holds a basket, but there is no gift. The western neighbor reproaches us, and we cannot make it good. Guimei changing to Kui is like having no helper.’ Zhen changing to Li is also Li changing to Zhen. ‘There is thunder and there is fire; Ying defeats Ji. The chariot loses its axle blocks, and fire burns its banners. It is not beneficial to march; there is defeat at Zongqiu. The bride is estranged and alone, and the raider draws his bow. The nephew follows his aunt; in six years he absconds, flees home to his state and abandons his wife. The next year he dies on the waste of Gaoliang.’”'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 說, context: 說其, pinyin: tuō}
    variants:
      - lemma: 貺
        kind: textual
        text: 況
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「況」，是「貺」的借字，指賞賜。
          en: Another copy has 況, a loan for 貺, “gift.”
  - first: 005-242a.33
    last: 005-243a.1
    opening: 及惠公在
    vernacular: 等到惠公被留在秦國，說：「先君如果聽從史蘇的占筮，我不會落到這個地步啊！」韓簡在旁侍候，說：「龜甲顯示的是形象，蓍草顯示的是數目。事物產生以後才有形象，有形象以後才會滋長，滋長以後才有數目。先君敗壞的德行，哪裡數得完？史蘇的這次占筮，即使聽從了又有什麼用？《詩》說：『百姓的災禍，不是從天上降下來的。當面奉承，背後憎恨，都是由人爭著造成的。』」
    english: 'When Duke Hui was in Qin, he said, “If my father had followed Scribe Su’s divination, I would not have come to this!” Han Jian, in attendance, said, “The shell gives images and the stalks give numbers. Things come into being, and then there are images; after images comes increase, and after increase, numbers. Could your father’s failures of virtue even be numbered? As for Scribe Su’s divination, what good would following it have done? The Songs say, ‘The afflictions of the people below do not come down from Heaven. Flattery to the face and hatred behind the back: all this strife comes from men.’”'
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 數, context: 數乎, pinyin: shǔ}
    variants:
      - lemma: 僔
        kind: textual
        text: 噂
        witness: shijing-193
        note:
          zh: 今本《詩經·十月之交》作「噂沓」，從「口」，指聚在一起談笑奉承。
          en: The received Song has 噂, with the mouth element, for people chattering agreeably together.
  - first: 005-243a.2
    last: 005-246a.1
    opening: 震夷伯之
    vernacular: 雷擊夷伯的廟，是上天降罪於他，可見這時展氏有不為人知的罪惡。冬季，宋國人攻打曹國，是為了報舊怨。楚國在婁林打敗徐國，是因為徐國只依賴別國的救援。
    english: Lightning struck the temple of Yibo to condemn him; the Zhan family then had some hidden wickedness. In winter, the men of Song attacked Cao over an old grievance. Chu defeated Xú at Loulin because Xú counted on being rescued.
