section: zuo-xiang
title: {zh: 荀偃死不瞑目, en: Xun Yan Will Not Close His Eyes}
subtitle: {zh: 襄公十九年, en: 'Duke Xiang, year 19 (554 BCE)'}
aliases: [百穀仰膏雨, 臧武仲論銘, Xun Yan Si Bu Ming Mu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十九年，荀偃伐齊歸來病死，雙眼不閉。范宣子以為他牽掛兒子，直到發誓繼續伐齊，他才瞑目。同年，臧武仲反對季孫鑄鐘銘功；齊靈公廢太子引起殺戮，鄭國誅殺專權的子孔，子產從此成為卿。
  en: Xun Yan dies in 554 BCE with his eyes open, and closes them only when his colleague stops guessing at private worries and swears to finish the war. The year also brings a warning against boasting in bronze of a borrowed victory, a bloody succession in Qi, and Zichan’s appointment as a minister of Zheng.
anthology: 晉國主帥荀偃伐齊歸來，病死在路上，眼睛睜著，牙關緊閉，連含玉都放不進去。范宣子撫著他說：「我們一定像事奉您一樣事奉您的兒子！」他仍然睜著眼。欒盈說：「是因為齊國的事還沒有了結吧？」范宣子又撫著他，對黃河發誓一定繼續伐齊，他這才閉上眼睛。范宣子走出來，慚愧地說：「我把這位大丈夫看得太淺了。」
corrections:
  - {segment: 009-437a.23, old: 也（乎）？, new: 也乎？, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 009-440a.6, old: 銘、, new: 銘，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-418a.2
    last: 009-432a.2
    opening: 十有九年
    kind: annals
    vernacular: 十九年春，周曆正月，諸侯在祝柯結盟。晉國人拘捕邾子。襄公從攻打齊國的戰事中回來。取得邾國的田地，以漷水為界。季孫宿前往晉國。安葬曹成公。夏，衛國孫林父率軍攻打齊國。秋七月辛卯日，齊侯環去世。晉國士匄率軍侵襲齊國，到達穀地，聽說齊侯去世，就回去了。八月丙辰日，仲孫蔑去世。齊國殺了它的大夫高厚。鄭國殺了它的大夫公子嘉。冬，安葬齊靈公。修築西面的外城。叔孫豹在柯地與晉國士匄會見。在武城築城。
    english: In the nineteenth year, in spring, in the king’s first month, the lords made a covenant at Zhuke. The men of Jin seized the Viscount of Zhu. The duke arrived from the attack on Qi. We took lands of Zhu, from the Kuo River. Jisun Su went to Jin. Duke Cheng of Cao was buried. In summer Sun Linfu of Wey led an army and attacked Qi. In autumn, in the seventh month, on the day xinmao, Huan, Marquis of Qi, died. Shi Gai of Jin led an army to invade Qi; on reaching Gu he heard that the marquis had died, and turned back. In the eighth month, on the day bingchen, Zhongsun Mie died. Qi put to death its grandee Gao Hou. Zheng put to death its grandee Gongzi Jia. In winter Duke Ling of Qi was buried. We built the western outer wall. Shusun Bao met Shi Gai of Jin at Ke. We walled Wucheng.
    variants:
      - lemma: 柯
        context: 柯晉
        kind: textual
        text: 阿
        witness: gongyang
        note:
          zh: 《公羊》經文作「祝阿」，「阿」「柯」聲旁相同，指同一地。
          en: The Gongyang’s Annals has 祝阿 for the same place; 阿 and 柯 share a phonetic.
      - lemma: 環
        kind: textual
        text: 瑗
        witness: gongyang
        note:
          zh: 《公羊》經文把齊靈公的名字寫作「瑗」。「環」「瑗」音近，也都是圓形的玉器。
          en: The Gongyang’s Annals gives Duke Ling’s name as 瑗. The two words are close in sound, and both name jade rings.
      - lemma: 嘉
        kind: textual
        text: 喜
        witness: gongyang
        note:
          zh: 《公羊》經文作「公子喜」，「喜」與「嘉」字形相近。
          en: The Gongyang’s Annals names him 喜, which resembles 嘉 in form.
  - first: 009-434a.2
    last: 009-437a.1
    opening: 十九年春
    vernacular: 十九年春，諸侯從沂水邊回師，在督揚結盟，說：「大國不要侵犯小國。」晉國拘捕邾悼公，因為他攻打過我國。於是駐軍在泗水邊，劃定我國田地的疆界。取得邾國的田地，從漷水起劃歸我國。晉侯先回國。襄公在蒲圃設享禮招待晉國的六卿，賜給他們三命的禮服；軍尉、司馬、司空、輿尉、候奄都接受了一命的禮服；又送給荀偃五匹錦，加上玉璧和四匹馬，然後送上吳王壽夢的鼎。
    english: 'In the nineteenth year, in spring, the lords came back from the Yi River and made a covenant at Duyang: “The great shall not encroach on the small.” Duke Dao of Zhu was seized because he had attacked us. They then halted by the Si and fixed the boundaries of our lands, taking Zhu’s lands from the Kuo River and handing them to us. The Marquis of Jin went home first. The duke feasted Jin’s six ministers in the Pu garden and gave them robes of the third rank. The army commandants, marshals, works officers, baggage commandants and chief scouts all received robes of the first rank. To Xun Yan he gave a bundle of brocade with a jade disk and a team of four horses, followed by the cauldron of Shoumeng of Wu.'
    readings:
      - {lemma: 乘, pinyin: shèng}
  - first: 009-437a.2
    last: 009-438a.1
    opening: 荀偃癉疽
    vernacular: 荀偃患了惡瘡，頭上生了癰疽。渡過黃河，到達著雍時，病情加重，眼珠都鼓了出來。先回去的大夫都趕了回來。士匄請求進見，他不讓進去。派人問他誰做繼承人，他說：「鄭國女子生的那個可以。」二月甲寅日，荀偃去世，眼睛卻睜著，嘴也緊閉，不能放入含玉。范宣子洗了手，撫著屍體說：「我們事奉荀吳，怎敢不像事奉您一樣！」他仍然睜著眼。欒懷子說：「大概是因為對齊國的戰事還沒有完成吧？」宣子就又撫著屍體說：「您如果就此去世，我們若不繼續對齊國的戰事，有河神為證！」他這才閉上眼睛，接受了含玉。宣子出來，說：「我作為一個男子漢，見識太淺了。」
    english: Xun Yan had a malignant boil, and an ulcer broke out on his head. After he crossed the Yellow River and reached Zhuyong he grew critically ill, and his eyes bulged. The grandees who had gone ahead all came back. Shi Gai asked to see him and was not admitted. Asked about his successor, he said, “The son by the lady of Zheng will do.” In the second month, on the day jiayin, he died, but his eyes stayed open and the burial jade could not be put in his mouth. Xuanzi washed his hands, stroked him and said, “Would we dare not serve Wu as we served you?” He still stared. Luan Huaizi said, “Might it be because the business with Qi is unfinished?” Xuanzi stroked him again and said, “If, now that you are gone, we do not carry on the business with Qi, may the Yellow River be witness!” Then he closed his eyes and took the jade. Xuanzi came out and said, “How shallow a man I have been.”
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 內, pinyin: nà}
      - {lemma: 含, context: 可含, pinyin: hàn}
      - {lemma: 為, context: 為未, pinyin: wèi}
      - {lemma: 含, context: 受含, pinyin: hàn}
    variants:
      - lemma: 含
        context: 可含
        kind: textual
        text: 唅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「唅」，專指放入死者口中的珠玉。
          en: The Shiwen records 唅 in another copy, specifying what is placed in the mouth of the dead.
  - first: 009-439a.1
    last: 009-440a.1
    opening: 晉欒魴帥
    vernacular: 晉國的欒魴率軍跟隨衛國的孫文子攻打齊國。季武子前往晉國拜謝出兵，晉侯設享禮招待他。范宣子執政，賦《黍苗》。季武子站起來，拜了兩拜，叩頭說：「小國仰望大國，就像各種穀物仰望滋潤的雨水。如果能常常滋潤它們，天下都會和睦，豈只是敝國？」他賦了《六月》。
    english: Luan Fang of Jin led an army to follow Sun Wenzi of Wey in attacking Qi. Ji Wuzi went to Jin to give thanks for the campaign, and the marquis feasted him. Fan Xuanzi, now head of the government, recited “Millet Shoots.” Ji Wuzi rose, bowed twice with his head to the ground and said, “Small states look up to a great one as the hundred grains look up for enriching rain. If you always enrich them, the whole world will be in harmony, not our humble state alone.” He recited “The Sixth Month.”
    readings:
      - {lemma: 膏, context: 膏之, pinyin: gào}
    variants:
      - lemma: 輯
        kind: textual
        text: 集
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「集睦」，「集」「輯」都有和合的意思。
          en: The Shiwen records 集 in another copy; like 輯, it means “brought into harmony.”
  - first: 009-440a.2
    last: 009-441a.1
    opening: 季武子以
    vernacular: 季武子用從齊國繳獲的兵器鑄成一口林鐘，在上面銘刻魯國的功勞。臧武仲對季孫說：「這是不合於禮的。銘文，天子用來記美德，諸侯用來記舉動合時、計量功績，大夫用來稱述征伐。如今要說稱述征伐，那是降了一等；要說計量功績，那是借助別人的力量；要說合時，那又妨害百姓太多了，憑甚麼作銘文？況且大國攻打小國，拿得到的東西製作宗廟的禮器，銘刻功業，給子孫看，是為了顯揚美德而懲戒無禮。如今是借別人的力量來挽救自己的死亡，怎麼能銘刻它？小國僥倖勝了大國，卻炫耀所得的東西去激怒它，這是亡國之道。」
    english: Ji Wuzi had the weapons taken from Qi cast into a bell of the linzhong pitch and inscribed it with Lu’s achievement. Zang Wuzhong told him, “This is contrary to ritual. In inscriptions the Son of Heaven records fine virtue, a lord speaks of timely action and counts his achievements, and a grandee names his campaigns. If you name a campaign, you take the lowest grade. If you count an achievement, it was borrowed from others. If you speak of timeliness, the people were much hindered. What is there to inscribe? Moreover, when a great state attacks a small one, it makes ritual vessels from the spoils and inscribes its deeds for its descendants, to display bright virtue and warn against the breach of ritual. But we borrowed another’s strength to save our lives. How can we inscribe that? For a small state that has been lucky against a great one to flaunt its spoils and anger it is the way to ruin.”
    readings:
      - {lemma: 夫, context: 夫銘, pinyin: fú}
  - first: 009-441a.2
    last: 009-444a.1
    opening: 齊侯娶于
    vernacular: 齊侯從魯國娶妻，名叫顏懿姬，沒有兒子。她陪嫁的姪女鬷聲姬生了光，被立為太子。姬妾中有仲子、戎子，戎子受寵。仲子生了牙，把他託付給戎子。戎子請求立牙為太子，齊侯答應了。仲子說：「不行。廢棄常規，不吉祥；觸犯諸侯，難以成事。光立為太子，已經列席諸侯的盟會了。如今無緣無故廢掉他，這是專橫而輕視諸侯，用難成的事去觸犯不吉祥。國君一定會後悔的。」齊侯說：「這全在我罷了。」於是把太子光遷到東部邊境。派高厚做牙的太傅，立牙為太子，夙沙衛做少傅。齊侯生病，崔杼暗中把光接回來，趁齊侯病危立他為太子。光殺了戎子，把屍體陳列在朝廷上，這是不合於禮的。婦女沒有專設的刑罰。即使用刑，也不在朝廷和市場上陳屍。夏五月壬辰日，是月底，齊靈公去世。莊公即位。他在句瀆之丘抓住了公子牙。他認為是夙沙衛出主意換掉自己的，夙沙衛逃到高唐，據城反叛。
    english: The Marquis of Qi had taken a wife from Lu, called Yan Yi Ji, who had no son. Her niece Zong Sheng Ji bore Guang, who was made heir. Among the concubines were Zhong Zi and Rong Zi, and Rong Zi was the favorite. Zhong Zi bore Ya and entrusted him to Rong Zi, who asked that he be made heir. The marquis agreed. Zhong Zi said, “It will not do. To set aside the rule is unlucky, and to cross the lords is difficult. Since Guang was appointed he has taken his place among the lords. To depose him now without cause is to slight them willfully, and to court ill luck by attempting the difficult. You will surely regret it.” The marquis said, “It rests with me alone.” He sent the heir Guang to the east, appointed Gao Hou tutor to Ya, whom he made heir, and made Susha Wei junior tutor. When the marquis fell ill, Cui Zhu secretly fetched Guang, and when the illness became grave he restored him. Guang killed Rong Zi and exposed her body in the court, which was contrary to ritual. There are no set punishments for women, and even when one is punished, it is not in the court or the market. In summer, in the fifth month, on the day renchen, the last of the month, Duke Ling of Qi died. Duke Zhuang took the throne and seized Gongzi Ya at the hill of Goudou. He held Susha Wei responsible for his replacement, and Wei fled to Gaotang and rebelled.
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 間, pinyin: jiàn}
  - first: 009-444a.2
    last: 009-447a.1
    opening: 晉士匄侵
    vernacular: 晉國的士匄侵襲齊國，到達穀地，聽到喪事就回去了，這是合於禮的。四月丁未日，鄭國的公孫蠆去世，向晉國的大夫發了訃告。范宣子向晉侯進言，因為他在攻打秦國時表現很好。六月，晉侯向周王請求，周王追賜給他大路車，讓它隨著出葬，這是合於禮的。秋八月，齊國的崔杼在灑藍殺了高厚，兼併了他的家產。《春秋》記作「齊殺其大夫」，是因為高厚順從國君做昏亂的事。
    english: Shi Gai of Jin invaded Qi, reached Gu, heard of the death and turned back. This accorded with ritual. In the fourth month, on the day dingwei, Gongsun Chai of Zheng had died, and notice was sent to the grandees of Jin. Fan Xuanzi spoke of him to the marquis, because he had done well in the attack on Qin. In the sixth month the marquis petitioned the king, who posthumously granted him a grand carriage to go in his funeral procession. This accorded with ritual. In autumn, in the eighth month, Cui Zhu of Qi killed Gao Hou at Salan and took over his property. The text says “Qi put to death its grandee” because he had followed his ruler in folly.
  - first: 009-447a.2
    last: 009-449a.1
    opening: 鄭子孔之
    vernacular: 鄭國的子孔執政專斷，國人為此憂慮，就追究西宮那次禍難和楚軍攻打純門的責任。子孔應當抵罪，便帶著自己的甲士和子革、子良兩家的甲士防守。甲辰日，子展、子西率領國人攻打他，殺了子孔，瓜分了他的家產。《春秋》記作「鄭殺其大夫」，是因為他專權。子然、子孔，是宋子的兒子；士子孔，是圭媯的兒子。圭媯的位次在宋子之下，兩人卻互相親近；兩個子孔也互相親近。鄭僖公四年，子然去世；鄭簡公元年，士子孔去世。司徒子孔實際上照管著子革、子良兩家，三家如同一家，所以兩人受到牽連。子革、子良逃奔楚國。子革做了楚國的右尹。鄭國人讓子展掌管國家，子西主持政務，立子產為卿。
    english: Zikong of Zheng governed despotically, and the people of the capital, troubled by it, called him to account for the killings in the Western Palace and the assault on the Chun Gate. Found guilty, he defended himself with his own armed men and those of Zige and Ziliang. On the day jiachen, Zizhan and Zixi led the people against him, killed him and divided his property. The text says “Zheng put to death its grandee” because he was despotic. Ziran and Zikong were sons of Song Zi; Shi Zikong was the son of Gui Gui. Gui Gui ranked below Song Zi, but they were close, and so were the two Zikongs. Ziran died in Duke Xi’s fourth year, and Shi Zikong in Duke Jian’s first. Zikong, the minister of the multitude, looked after the households of their sons Zige and Ziliang, and the three households were like one. That is why they were caught in the trouble. Zige and Ziliang fled to Chu, where Zige became deputy of the right. Zheng put Zizhan at the head of the state and Zixi in charge of the administration, and made Zichan a minister.
    readings:
      - {lemma: 相, context: 相子, pinyin: xiàng}
  - first: 009-449a.2
    last: 009-452a.1
    opening: 齊慶封圍
    vernacular: 齊國的慶封包圍高唐，沒有攻下。冬十一月，齊侯親自包圍它。看見夙沙衛在城上，便高聲叫他，他就下來了。齊侯問他守備的情況，他告訴說沒有防備。齊侯向他作揖，他又登上城去。他聽說齊軍將要貼著城牆進攻，就讓高唐人飽吃一頓。殖綽、工僂會在夜裡垂下繩子接齊軍進城，把夙沙衛在軍中剁成了肉醬。魯國修築西面的外城，是因為害怕齊國。齊國與晉國講和，在大隧結盟。所以穆叔在柯地與范宣子會見。穆叔去見叔向，賦《載馳》的第四章。叔向說：「我羊舌肸怎敢不接受命令！」穆叔回國，說：「齊國還不會罷休，不能不警惕。」於是在武城築城。
    english: Qing Feng of Qi besieged Gaotang but could not take it. In winter, in the eleventh month, the marquis besieged it himself. Seeing Wei on the wall, he called to him, and he came down. The marquis asked about his defenses, and he said that there were none. The marquis bowed to him, and he went up again. Hearing that the army was about to scale the wall, he gave the men of Gaotang a meal. Zhi Chuo and Gonglü Hui let down ropes by night and admitted the army, and Wei was made into mincemeat in the camp. We built the western outer wall for fear of Qi. Qi made peace with Jin, and they made a covenant at Dasui. That is why Mushu met Fan Xuanzi at Ke. Mushu visited Shuxiang and recited the fourth stanza of “Galloping.” Shuxiang said, “Would I dare not accept your charge?” Mushu came home and said, “Qi has not finished yet. We must stay on our guard.” So we walled Wucheng.
    readings:
      - {lemma: 號, pinyin: háo}
      - {lemma: 食, pinyin: sì}
  - first: 009-452a.2
    last: 009-453a.1
    opening: 衛石共子
    vernacular: 衛國的石共子去世，他的兒子悼子不悲哀。孔成子說：「這叫作拔掉自己的根本，他一定不能保有他的宗族。」
    english: Shi Gongzi of Wey died, and his son Daozi showed no grief. Kong Chengzi said, “This is called tearing up one’s own root. He will certainly not keep his lineage.”
    readings:
      - {lemma: 蹶, pinyin: jué}
