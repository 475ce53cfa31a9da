section: zuo-zhao
title: {zh: 師曠論石言, en: Music Master Kuang on the Stone That Spoke}
subtitle: {zh: 昭公八年, en: 'Duke Zhao, year 8 (534 BCE)'}
aliases: [石言于晉, 信而有徵, 楚滅陳, Shi Kuang Lun Shi Yan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國傳說有石頭開口說話，師曠不在怪異上糾纏，只說百姓的怨氣無處申訴，才會有不能說話的東西說話，藉此諷諫晉平公大修虒祁宮。同年陳國因廢立太子而內亂，被楚國乘機吞滅，史趙卻預言陳氏將在齊國興起。
  en: 'A stone is said to have spoken in Jin. Music Master Kuang turns the marvel into a protest: when a ruler exhausts his people building palaces, even mute things find a voice. In the same year a succession murder lets Chu swallow Chen, whose line, a scribe predicts, will rise again in Qi.'
anthology: 晉國有塊石頭忽然說起話來，晉平公問師曠是怎麼回事。師曠說：石頭不會說話，也許是有什麼附在上面，不然就是百姓聽錯了。不過我聽說，興工不合時令，民間怨聲四起，不會說話的東西也會開口。如今宮殿越修越大，民力都耗盡了，石頭說話，不也應該嗎？那時平公正在修建虒祁宮。
corrections:
  - {segment: 010-225a.6, old: 公曰：, new: 公曰：「何故？」, reason: Omitted text; sbck-zuo and siku-zuo have it.}
retained:
  - {segment: 010-217a.8, text: 癈, reason: Valid form of 廢 for a chronic illness.}
paragraphs:
  - first: 010-205a.2
    last: 010-214a.2
    opening: 八年春陳
    kind: annals
    vernacular: 八年春季，陳侯的弟弟招殺了陳國的太子偃師。夏季四月辛丑日，陳侯溺去世。叔弓到晉國去。楚國人抓住陳國的使者干徵師，殺了他。陳國的公子留出逃到鄭國。秋季，在紅地檢閱軍隊。陳國人殺了他們的大夫公子過。舉行盛大的求雨祭。冬季十月壬午日，楚軍滅了陳國。抓住陳國的公子招，把他流放到越國。殺了陳國的孔奐。安葬陳哀公。
    english: In the eighth year, in spring, Shao, younger brother of the Marquis of Chen, killed Yanshi, the heir of Chen. In summer, in the fourth month, on the day xinchou, Ni, Marquis of Chen, died. Shu Gong went to Jin. The men of Chu seized the Chen envoy Gan Zhengshi and killed him. Prince Liu of Chen fled to Zheng. In autumn there was a muster at Hong. The men of Chen killed their grandee Prince Guo. There was a great rain sacrifice. In winter, in the tenth month, on the day renwu, a Chu army extinguished Chen. It seized Prince Shao of Chen and banished him to Yue. It killed Kong Huan of Chen. Duke Ai of Chen was buried.
    readings:
      - {lemma: 招, context: 招殺, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, pinyin: guō, reason: {zh: 人名, en: A personal name}}
      - {lemma: 招, context: 招放, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 奐
        kind: textual
        text: 瑗
        witness: gongyang
        note:
          zh: 《公羊》經文把這位陳國大夫的名字寫作「孔瑗」。
          en: The Gongyang’s Annals names this Chen grandee Kong Yuan, 孔瑗.
  - first: 010-216a.2
    last: 010-217a.1
    opening: 八年春石
    vernacular: 八年春季，晉國的魏榆有塊石頭說話。晉侯問師曠說：「石頭為什麼說話？」師曠回答說：「石頭不能說話，也許有什麼東西附在上面。不然，就是百姓聽錯了。不過臣又聽說：『興辦工程不合時令，怨言在百姓中發生，就會有不能說話的東西說話。』如今宮室高大奢侈，百姓的財力耗盡，怨言四起，沒有人能保住自己的生計，石頭說話，不也是應該的嗎？」當時晉侯正在修建虒祁宮，叔向說：「子野的話真是君子的話啊！君子的話，誠實而有根據，所以怨恨遠離他。小人的話，虛假而沒有根據，所以怨恨和災禍落到他身上。《詩》說：『可悲啊，不會說話的人，話不是從舌頭上說出來，只落得自身勞苦。可喜啊，會說話的人，巧妙的言辭像流水，使自身安處於福樂』，說的就是這個吧！這座宮殿建成，諸侯一定背叛，國君一定有災禍，那位先生已經知道了。」
    english: In the spring of the eighth year a stone spoke at Weiyu in Jin. The Marquis of Jin asked Music Master Kuang, “Why did the stone speak?” He replied, “Stones cannot speak. Perhaps something possessed it. Otherwise the people heard wrongly. Yet I have also heard, ‘When works are undertaken out of season and resentment stirs among the people, things that do not speak will speak.’ Now the palaces are lofty and lavish, the people’s strength is worn out, complaints rise on all sides, and no one can sustain his life. Is it not fitting that a stone should speak?” The marquis was then building the Siqi Palace. Shuxiang said, “Ziye’s words are those of a gentleman! A gentleman’s words are truthful and have evidence, so resentment keeps far from him. A petty man’s are false and lack evidence, so resentment and blame reach him. The Songs say, ‘Alas for those who cannot speak! Their tongues bring nothing out, and they only wear themselves down. Happy are those who can! Their skillful words flow like water and let them live at ease.’ Is this not what they mean? When this palace is finished, the states are sure to revolt, and the ruler to suffer for it. That gentleman knows it.”
    readings:
      - {lemma: 馮, pinyin: píng}
    variants:
      - lemma: 唯
        kind: textual
        text: 維
        witness: shijing-194
        note:
          zh: 今本《詩經·雨無正》作「維躬是瘁」，虛詞的寫法不同。
          en: The received Song “Rain Without Limit” spells the particle 維.
    famousLines:
      - {lemma: 君子之言信而有徵, english: A gentleman’s words are truthful and have evidence.}
  - first: 010-217a.2
    last: 010-220a.1
    opening: 陳哀公元
    vernacular: 陳哀公的正夫人鄭姬生了悼太子偃師，第二位夫人生了公子留，第三位夫人生了公子勝。第二位夫人受寵，公子留也得寵，哀公把他託付給司徒招和公子過。哀公患有久治不癒的病，三月甲申日，公子招、公子過殺了悼太子偃師，立公子留為太子。夏季四月辛亥日，哀公上吊而死。干徵師到楚國報喪，並且報告已經立了新君。公子勝向楚國控訴。楚國人抓住干徵師，殺了他。公子留逃到鄭國。《春秋》記載「陳侯之弟招殺陳世子偃師」，是說罪在公子招；記載「楚人執陳行人干徵師殺之」，是說罪不在使者。
    english: Duke Ai of Chen’s first consort, Zheng Ji, bore the heir Yanshi, known as Dao. His second consort bore Prince Liu, and a lesser consort Prince Sheng. The second was his favorite, and so Liu was favored, and was entrusted to Shao, minister of the people, and Prince Guo. Duke Ai had an incurable illness. In the third month, on the day jiashen, Princes Shao and Guo killed the heir Yanshi and established Prince Liu. In summer, in the fourth month, on the day xinhai, Duke Ai hanged himself. Gan Zhengshi took the death notice to Chu and reported that a ruler had been established. Prince Sheng laid a complaint in Chu, which seized the envoy and killed him. Prince Liu fled to Zheng. The Annals says, “Shao, younger brother of the Marquis of Chen, killed Yanshi, the heir of Chen,” because the guilt was Shao’s. It says, “The men of Chu seized the Chen envoy Gan Zhengshi and killed him,” because the guilt was not the envoy’s.
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 招, context: 招與, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, context: 過哀, pinyin: guō, reason: {zh: 人名, en: A personal name}}
      - {lemma: 招, context: 招公, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, context: 過殺, pinyin: guō, reason: {zh: 人名, en: A personal name}}
      - {lemma: 招, context: 招殺, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 招, context: 招也, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 癈
        kind: textual
        text: 廢
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「廢疾」。「癈」是專指痼疾的字，後來多寫作「廢」。
          en: The Sibu congkan edition has 廢; 癈, specific to chronic illness, was later usually written that way.
  - first: 010-220a.2
    last: 010-222a.1
    opening: 叔弓如晉
    vernacular: 叔弓到晉國去，是祝賀虒祁宮落成。游吉輔佐鄭伯到晉國去，也是祝賀虒祁宮。史趙見到子太叔，說：「互相欺騙得太厲害了！這是該弔唁的事，你們卻來祝賀。」子太叔說：「為什麼要弔唁？不只是我們來祝賀，天下各國都要來祝賀呢。」秋季，魯國在紅地舉行大規模閱兵，從根牟直到宋國、衛國的邊境，兵車有一千輛。
    english: Shu Gong went to Jin with congratulations on the Siqi Palace. You Ji attended the Earl of Zheng on a visit for the same purpose. The scribe Zhao met Zitaishu and said, “How grossly we deceive one another! It calls for condolences, yet you congratulate.” Zitaishu said, “Why condolences? It is not only we who congratulate. The whole world will.” In autumn there was a great muster at Hong. From Genmou to the borders of Song and Wey there were a thousand war chariots.
    readings:
      - {lemma: 相, context: 相鄭, pinyin: xiàng}
    variants:
      - lemma: 何
        kind: textual
        text: 可
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「若可弔也」，意思變成「如果真該弔唁」，是讓步而不是反問。
          en: The Shiwen records 若可, “if it does call for condolences,” a concession instead of a question.
  - first: 010-222a.2
    last: 010-222a.19
    opening: 七月甲戌
    vernacular: 七月甲戌日，齊國的子尾去世。子旗想接管他的家政。丁丑日，殺了子尾的家宰梁嬰。八月庚戌日，驅逐子成、子工、子車，他們都逃來魯國，子旗又為子尾的兒子子良另立家宰。子良的家臣說：「少主已經長大了，他卻來管我們的家，是想兼併我們。」就分發鎧甲，準備攻打子旗。陳桓子和子尾交好，也分發鎧甲，準備幫助他們。
    english: In the seventh month, on the day jiaxu, Ziwei of Qi died. Ziqi wanted to manage his household. On the day dingchou he killed its steward Liang Ying. In the eighth month, on the day gengxu, he expelled Zicheng, Zigong and Ziju, who all fled to Lu, and appointed a steward for Ziwei’s son Ziliang. The retainers said, “Our young master is grown, yet he would run our house. He wants to annex us.” They issued armor and prepared to attack him. Chen Huanzi had been friendly with Ziwei, and he too issued armor to help them.
    readings:
      - {lemma: 車, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 相, pinyin: xiàng}
  - first: 010-222a.20
    last: 010-223a.1
    opening: 或告子旗
    vernacular: 有人告訴子旗，子旗不相信，接著又有幾個人來報告。他正要到子良家去，路上又有幾個人來報告，他就轉到陳家去。桓子正要出發，聽說他來了就折回去，換上便服迎接他，問他有什麼吩咐。桓子接著說：「聽說子良家分發鎧甲要攻打您，您聽說了嗎？」子旗說：「沒聽說。」桓子說：「您何不也分發鎧甲，我願意跟隨您。」子旗說：「您怎麼這樣說？他是個孩子。我教導他，還怕他不能成材，我又愛護他，為他立了家宰。要是互相攻打，怎麼對得起先人？您何不去勸勸他。《周書》說：『施惠給不知感恩的人，勉勵不肯努力的人』，這是康叔能夠做事寬宏大量的原因。」桓子叩頭說：「頃公、靈公會保佑您，我也還指望您的恩惠。」於是調解兩家，和好如初。
    english: Someone told Ziqi, who did not believe it, and then several more told him. He was going to Ziliang’s house when several others told him on the road, so he went to the Chens. Huanzi was about to set out. Hearing that he had come, he turned back, met him in leisure clothes, and asked his wishes. Then he said, “I hear that Ziliang’s house has issued armor to attack you. Have you heard?” “I have not.” “Why not issue armor too? Allow me to follow you.” Ziqi said, “Why do you speak so? He is a child. I instruct him and still fear that he will not succeed, and I have favored him with a steward. What would I say to our ancestors? Why not speak to him? The Documents of Zhou say, ‘Be kind to the unkind, and encourage those who make no effort.’ That is how Kangshu could act with such magnanimity.” Huanzi knocked his forehead on the ground and said, “Dukes Qing and Ling will bless you, and I too have hopes of you.” He then reconciled the two as before.
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 頃, pinyin: qīng}
  - first: 010-223a.2
    last: 010-225a.1
    opening: 陳公子招
    vernacular: 陳國的公子招把罪過推給公子過，殺了他。九月，楚國的公子棄疾率軍，擁奉太子偃師的兒子孫吳包圍陳國，宋國的戴惡領兵會合。冬季十一月壬午日，滅了陳國。哀公寵信的管車人袁克殺了馬、毀了玉來為哀公殉葬。楚國人要殺他，他請求放過自己，隨後又請求去小便。他在帳幕裡小便，把麻帶纏在額頭上逃走了。楚王讓穿封戌做陳縣的長官，說：「在城麇那次戰役中，他不諂媚。」穿封戌陪楚王喝酒，楚王說：「城麇那次戰役，你要是知道我會有今天，大概會讓著我吧！」他回答說：「如果知道君王會有今天，臣一定為先君拼死盡禮，來安定楚國。」
    english: Prince Shao of Chen put the blame on Prince Guo and killed him. In the ninth month Prince Qiji of Chu led an army to besiege Chen in the name of Wu, the duke’s grandson, and Dai E of Song joined him. In winter, in the eleventh month, on the day renwu, they extinguished Chen. Yuan Ke, a favorite among the carriage staff, killed horses and broke jades for the duke’s burial. The men of Chu were going to kill him. He asked to be spared, and then asked leave to relieve himself. He did so in a tent, tied a mourning band on his forehead, and escaped. The king made Chuanfeng Xu lord of Chen, saying, “In the Chengjun campaign he did not fawn.” Once when Xu was attending him at wine, the king said, “At Chengjun, if you had known that I would come to this, you would surely have given way to me!” He replied, “If I had known that you would come to this, I would have done my duty to the death, and given Chu peace.”
    readings:
      - {lemma: 招, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, pinyin: guō, reason: {zh: 人名, en: A personal name}}
      - {lemma: 謟, pinyin: chǎn, reason: {zh: 通「諂」, en: 'For 諂: to flatter'}}
      - {lemma: 女, context: 女知, pinyin: rǔ}
      - {lemma: 女, context: 女其, pinyin: rǔ}
  - first: 010-225a.2
    last: 010-226a.1
    opening: 晉侯問於
    vernacular: 晉侯問史趙說：「陳國大概就此滅亡了吧！」回答說：「還沒有。」晉侯問：「什麼緣故？」回答說：「陳國是顓頊的後代，顓頊氏是歲星在鶉火的時候最終滅亡的。陳國也將是這樣。現在歲星在析木的銀河渡口，陳國還會重新萌生。而且要等陳氏在齊國取得政權以後，陳國才最終滅亡。他們的祖先從幕到瞽瞍都沒有違背天命，舜又增添了光明的德行，德行一直傳到遂。遂的後代世世保持。到了胡公不淫，周朝因此賜給他姓，讓他祭祀虞舜。臣聽說盛大的德行一定享有一百代的祭祀。虞舜的世數還沒有滿，繼續保持祭祀的將在齊國，它的預兆已經存在了。」
    english: The Marquis of Jin asked the scribe Zhao, “Is Chen now gone for good?” He replied, “Not yet.” “Why?” He replied, “Chen is of the line of Zhuanxu, which came to its end when Jupiter was in Quail Fire. It will be the same with Chen. Jupiter is now at the Ford of Ximu, so Chen will sprout again. Moreover, it will finally perish only after the Chen family has gained the government of Qi. From Mu down to Gusou none disobeyed the Mandate. Shun added bright virtue and lodged it in Sui, whose line kept it for generations. When it came to Duke Hu, Buyin, Zhou therefore gave him a surname and had him sacrifice to Emperor Shun of Yu. I have heard that abundant virtue is sure of sacrifices for a hundred generations. Yu’s generations are not yet complete. They will be continued in Qi, and the signs are already there.”
    readings:
      - {lemma: 重, pinyin: chóng}
