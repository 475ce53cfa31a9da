section: zuo-zhao
title: {zh: 南蒯以費叛, en: Nan Kuai Revolts with Bi, pinyin: nán kuǎi yǐ bì pàn}
subtitle: {zh: 昭公十二年, en: 'Duke Zhao, year 12 (530 BCE)'}
aliases: [黃裳元吉, 易不可以占險, 晉齊投壺, Nan Kuai Yi Bi Pan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 季氏的家臣南蒯打算據費邑反叛，占得「黃裳元吉」，以為大吉。子服惠伯卻說，《周易》不能用來占問險惡的事，德行不配，卦再吉也無用，這是以德解《易》的重要例子。篇中又有子產為民改期下葬、晉齊兩君投壺鬥氣等事。
  en: A retainer plotting revolt draws one of the luckiest lines in the Zhouyi. He is told that the book cannot be used for treacherous ends, and that a good omen holds only for someone with the virtues it describes. Also here are Zichan delaying a state funeral to spare a house, and a barbed drinking game.
anthology: 南蒯準備背叛季氏，悄悄占了一卦，得到「黃裳元吉」，高興地拿給子服惠伯看，只說自己想辦一件事。惠伯說：忠信的事才行，不然必敗。黃是中正的顏色，裳是在下的服飾，元是眾善之首；內心不忠、居下不恭、做事不善，就都配不上。《周易》不能用來占問險惡的事，德行有缺，卦雖吉也不算數。
corrections:
  - {segment: 010-316a.13, old: ䷁, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-316a.13, old: ䷇, new: '', reason: Hexagram symbol; the name precedes it.}
paragraphs:
  - first: 010-292a.2
    last: 010-301a.2
    opening: 十有二年
    kind: annals
    vernacular: 十二年春季，齊國的高偃率軍把北燕伯送進陽地。三月壬申日，鄭伯嘉去世。夏季，宋公派華定來聘問。昭公到晉國去，走到黃河邊就回來了。五月，安葬鄭簡公。楚國殺了它的大夫成熊。秋季七月。冬季十月，公子憖出逃到齊國。楚王攻打徐國。晉國攻打鮮虞。
    english: In the twelfth year, in spring, Gao Yan of Qi led an army and installed the Earl of Northern Yan at Yang. In the third month, on the day renshen, Jia, Earl of Zheng, died. In summer the Duke of Song sent Hua Ding on a friendly mission. The duke set out for Jin but turned back at the Yellow River. In the fifth month Duke Jian of Zheng was buried. Chu put to death its grandee Cheng Xiong. Autumn, the seventh month. In winter, in the tenth month, Prince Yin fled to Qi. The Viscount of Chu attacked Xú. Jin attacked Xianyu.
    variants:
      - lemma: 熊
        kind: textual
        text: 虎
        witness: guliang
        note:
          zh: 被殺的楚國大夫，《穀梁》經文作「成虎」，與《左傳》的傳文相同；《公羊》作「成然」。
          en: The Guliang’s Annals names the victim Cheng Hu, as the Zuo narrative does; the Gongyang has Cheng Ran.
      - lemma: 憖
        kind: textual
        text: 整
        witness: gongyang
        note:
          zh: 《公羊》經文作「公子整」，《釋文》也記有把「憖」讀作「整」的一說。
          en: The Gongyang has Prince Zheng, 整; the Shiwen also records a reading of 憖 as 整.
  - first: 010-303a.2
    last: 010-304a.1
    opening: 十二年春
    vernacular: 十二年春季，齊國的高偃把北燕伯款送進唐地，是依靠那裡民眾的支持。
    english: In the spring of the twelfth year Gao Yan of Qi installed Kuan, Earl of Northern Yan, at Tang, relying on the support of its people.
  - first: 010-304a.2
    last: 010-305a.1
    opening: 三月鄭簡
    vernacular: 三月，鄭簡公去世。要為安葬清除道路，到了游氏的祖廟，準備拆掉它。子太叔讓他手下清道的役夫拿著工具站著，不要動手拆，說：「子產經過你們這裡，問為什麼不拆，你們就說：『不忍心拆祖廟。好吧，就要拆了。』」這樣做了以後，子產就讓道路避開它。管墓人的房屋有擋在路上的，拆掉它，早晨就能下葬；不拆，要到中午才能下葬。子太叔請求拆掉，說：「不然，怎麼對各國的賓客交代？」子產說：「各國的賓客能來參加我們的喪禮，難道怕等到中午？對賓客沒有損害，百姓又不受害，為什麼不這樣做？」於是不拆，到中午才下葬。君子認為子產在這件事上懂得禮。禮，不損害別人來成全自己。
    english: In the third month Duke Jian of Zheng died. In clearing the way for his burial they came to the You family’s temple and were going to demolish it. Zitaishu had his laborers stand holding their tools without demolishing it, and said, “When Zichan passes and asks why you have not, say, ‘We cannot bear to, because it is a temple. Very well, we will.’” When they had done so, Zichan had the route avoid it. The house of the keeper of the tombs stood in the way. If it were demolished, the burial could be in the morning; if not, at noon. Zitaishu asked that it be demolished, saying, “Otherwise what about the guests from the states?” Zichan said, “If they could come to attend our funeral, will they mind waiting until noon? It does the guests no injury and spares the people harm. Why not do it?” So it was not demolished, and the burial was at noon. The gentleman says that in this Zichan knew ritual. Ritual does not destroy what is another’s to complete what is one’s own.
    readings:
      - {lemma: 為, context: 為葬, pinyin: wèi}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 朝, pinyin: zhāo}
    variants:
      - lemma: 中而塴
        kind: textual
        text: 中而窆
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說禮家把「塴」寫作「窆」，都指下棺入穴。
          en: The Shiwen notes that ritual specialists write 窆 for 塴; both mean lowering the coffin.
  - first: 010-305a.2
    last: 010-306a.1
    opening: 夏宋華定
    vernacular: 夏季，宋國的華定來聘問，是為新即位的國君通好。魯國設宴招待他，為他吟誦《蓼蕭》，他不懂，又不吟詩回答。昭子說：「他一定會逃亡。詩中說的宴飲笑語他不懷念，恩寵光榮他不宣揚，美好的德行他不知道，共同的福祿他不接受，還憑什麼保住地位？」
    english: In summer Hua Ding of Song came on a friendly mission to establish relations for the new ruler. At the feast “Tall Southernwood” was recited for him. He did not understand it and recited nothing in reply. Zhaozi said, “He is sure to end in exile. He does not cherish the feasting and talk, proclaim the favor and glory, recognize the fine virtue, or accept the shared blessings of which it speaks. How can he keep his place?”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 蓼, pinyin: lù}
  - first: 010-306a.2
    last: 010-308a.10
    opening: 齊侯衛侯
    vernacular: 齊侯、衛侯、鄭伯到晉國去，朝見新即位的國君。昭公到晉國去，走到黃河邊就回來了。魯國奪取郠邑那一仗，莒國人曾向晉國控訴，晉國正有平公的喪事，沒有處理，所以這次辭謝昭公。公子憖於是到晉國去。晉侯設宴招待諸侯，子產輔佐鄭伯，辭謝宴會，請求等喪期滿了再聽候命令。晉國人答應了，這是合於禮的。晉侯和齊侯飲宴，中行穆子做贊禮。玩投壺，晉侯先投，穆子說：「有酒像淮水，有肉像高地，我們國君投中這一箭，就做諸侯的首領。」
    english: The Marquis of Qi, the Marquis of Wey and the Earl of Zheng went to Jin to pay court to its new ruler. The duke set out for Jin but turned back at the Yellow River. When we took Geng, Ju had complained to Jin, which was in mourning for Duke Ping and had not yet dealt with it. So it declined the duke’s visit, and Prince Yin went on to Jin. The Marquis of Jin feasted the lords. Zichan, assisting the Earl of Zheng, declined the feast and asked to await such commands until the mourning was over. Jin agreed. This accorded with ritual. The Marquis of Jin banqueted with the Marquis of Qi, with Zhonghang Muzi assisting. They played pitch-pot, and the Marquis of Jin went first. Muzi said, “We have wine like the Huai and meat like an islet. If our ruler hits this, he is master of the lords.”
    readings:
      - {lemma: 相, context: 相鄭, pinyin: xiàng}
      - {lemma: 相, context: 相投, pinyin: xiàng}
      - {lemma: 中, context: 中此, pinyin: zhòng}
  - first: 010-308a.11
    last: 010-309a.1
    opening: 中之齊侯
    vernacular: 晉侯投中了。齊侯舉起箭，說：「有酒像澠水，有肉像山陵。寡人投中這一箭，就接替君侯而興起。」也投中了。伯瑕對穆子說：「您說錯話了。我們本來就是諸侯的首領，投壺算什麼，怎麼把投中當作了不起的事？齊君看輕我們國君，回去就不會再來了。」穆子說：「我們的將帥強悍，步兵、車兵爭相努力，現在還和從前一樣，齊國能做什麼？」齊國的公孫叟快步上前，說：「天晚了，國君累了，可以出去了！」就和齊侯出去了。
    english: He hit it. The Marquis of Qi raised his arrow and said, “We have wine like the Sheng and meat like a hill. If I hit this, I shall rise in your place.” He hit it too. Boxia told Muzi, “You misspoke. We are already master of the lords. What has the pot to do with it, that hitting it should mark us out? The ruler of Qi thinks our ruler weak. When he goes home, he will not come again.” Muzi said, “Our commanders are strong, and our infantry and charioteers vie in zeal, now as of old. What can Qi do?” Gongsun Sou hurried forward and said, “The day is late and our ruler is tired. We may go!” And he took the Marquis of Qi out.
    readings:
      - {lemma: 中, context: 中之齊, pinyin: zhòng}
      - {lemma: 中, context: 中此, pinyin: zhòng}
      - {lemma: 中, context: 亦中, pinyin: zhòng}
      - {lemma: 中, context: 中儁, pinyin: zhòng}
      - {lemma: 乘, pinyin: shèng}
  - first: 010-309a.2
    last: 010-313a.1
    opening: 楚子謂成
    vernacular: 楚王認為成虎是若敖氏的餘黨，就殺了他。有人在楚王面前誣陷成虎，成虎知道了，卻不能出走。《春秋》記載「楚殺其大夫成虎」，是因為他留戀恩寵。六月，安葬鄭簡公。晉國的荀吳假裝去和齊軍會合，向鮮虞借路，趁機進入昔陽。秋季八月壬午日，滅了肥國，把肥國國君緜皋帶回去。周王室的原伯絞虐待他的眾多臣屬，使他們成群逃走。冬季十月初一壬申日，原邑的民眾趕走絞，立公子跪尋。絞逃到郊地。
    english: The Viscount of Chu regarded Cheng Hu as a remnant of the Ruo’ao and killed him. Someone had slandered him to the viscount, and he knew of it but could not bring himself to leave. The Annals says, “Chu put to death its grandee Cheng Hu,” because he clung to favor. In the sixth month Duke Jian of Zheng was buried. Xun Wu of Jin, pretending to be joining the Qi army, borrowed a passage through Xianyu and then entered Xiyang. In autumn, in the eighth month, on the day renwu, he extinguished Fei and took home its viscount, Miangao. Jiao, Earl of Yuan in Zhou, was cruel to his many subordinates and made them flee in droves. In winter, in the tenth month, on renshen, the first day, the people of Yuan drove out Jiao and established Prince Guixun. Jiao fled to the town of Jiao.
  - first: 010-313a.2
    last: 010-314a.1
    opening: 甘簡公無
    vernacular: 甘簡公沒有兒子，立他的弟弟過。過打算除掉成公、景公的族人。成公、景公的族人賄賂劉獻公，丙申日，殺了甘悼公過，立成公的孫子鰌。丁酉日，殺了獻太子的師傅庾皮的兒子過，在街市上殺了瑕辛，又殺了宮嬖綽、王孫沒、劉州鳩、陰忌、老陽子。
    english: Duke Jian of Gan had no son and established his younger brother Guo. Guo meant to get rid of the lineages of Dukes Cheng and Jing. They bribed Duke Xian of Liu, and on the day bingshen killed Guo, Duke Dao of Gan, and established Duke Cheng’s grandson Qiu. On the day dingyou they killed another Guo, son of Yu Pi, tutor to the heir Xian. They killed Xia Xin in the market, along with the palace favorite Chuo, Wangsun Mo, Liu Zhoujiu, Yin Ji and Laoyangzi.
    readings:
      - {lemma: 過, context: 弟過, pinyin: guō, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, context: 過將, pinyin: guō, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, context: 過殺, pinyin: guō, reason: {zh: 人名, en: A personal name}}
  - first: 010-314a.2
    last: 010-315a.11
    opening: 季平子立
    vernacular: 季平子繼位後，對南蒯不加禮遇。南蒯對子仲說：「我趕走季氏，把他的家產歸還國君，您接替他的地位，我帶著費邑做國君的臣子。」子仲答應了。南蒯又告訴叔仲穆子，並且說明緣故。季悼子去世時，叔孫昭子以再命的身分做卿。等到平子攻打莒國得勝，昭子也改受三命。叔仲子想挑撥兩家，對平子說：「他受三命，超過了父兄，這不合於禮。」平子說：「對。」就要昭子自己辭去。
    english: When Ji Pingzi succeeded, he did not treat Nan Kuai with courtesy. Nan Kuai told Zizhong, that is, Prince Yin, “I will expel the Jis and return their property to the duke. You will take their place, and I will hold Bi as the duke’s subject.” Zizhong agreed. Nan Kuai spoke to Shuzhong Muzi and told him the reason. When Ji Daozi died, Shusun Zhaozi had become a minister of the second investiture. After Pingzi attacked and overcame Ju, Zhaozi too received the third. Shuzhong Zi wanted to set the two houses at odds and told Pingzi, “With the third investiture he outranks his father and elders. That is contrary to ritual.” Pingzi said, “True,” and told Zhaozi to give it up.
    readings:
      - {lemma: 費, pinyin: bì}
      - {lemma: 語, pinyin: yù}
  - first: 010-315a.12
    last: 010-315a.28
    opening: 昭子曰叔
    vernacular: 昭子說：「叔孫氏發生家禍，殺了嫡子而立庶子，所以我才到了這個位置。如果因為那場禍亂來處置我，我就聽從命令。如果不廢棄國君的任命，那麼我本來就有我的位次。」昭子上朝，命令官吏說：「我要和季氏打官司，記錄訟辭不要偏袒。」季孫害怕了，把罪過推給叔仲子。所以叔仲小、南蒯、公子憖一起圖謀季氏。公子憖告訴了昭公，隨後跟昭公到晉國去。
    english: Zhaozi said, “The Shusuns had a family disaster, in which the rightful heirs were killed and a concubine’s son established. That is how I came to this. If you would use that disaster to bring me down, I accept your command. But if the ruler’s appointment is not set aside, I do have my place.” At court he ordered the clerks, “I am going to law with the Jis. Record the pleas without bias.” Jisun was afraid and put the blame on Shuzhong Zi. So Shuzhong Xiao, Nan Kuai and Prince Yin plotted against the Jis. Yin told the duke, and then accompanied him toward Jin.
    readings:
      - {lemma: 適, pinyin: dí}
  - first: 010-315a.29
    last: 010-316a.19
    opening: 南蒯懼不
    vernacular: 南蒯怕不能成功，帶著費邑叛變，投靠齊國。子仲回國，到了衛國，聽說發生變亂，就丟下副使先走。到了都城郊外，聽說費邑叛變，就逃到齊國。南蒯將要叛變時，他的同鄉有人知道了，經過他家門口而歎息，並且說：「叫人擔憂啊，發愁啊，危險啊！想得深而謀劃淺，身在近處而志向遠，做家臣卻為國君圖謀，竟有這樣的人啊！」南蒯不說明所問的事而占筮，得到《坤》卦變為《比》卦，爻辭說：「黃色的下裳，大吉。」他認為非常吉利。拿給子服惠伯看，說：「如果想做一件事，會怎麼樣？」
    english: 'Fearing that they would fail, Nan Kuai revolted with Bi and went over to Qi. On his way back Zizhong reached Wey, heard of the trouble, and went ahead without his deputy. In the outskirts he heard that Bi had revolted, and fled to Qi. When Nan Kuai was about to revolt, a man of his village who knew of it sighed as he passed and said, “How worrying! How sad, how precarious! Deep thoughts and shallow plans, a place close by and aims far off, a family’s retainer scheming for the ruler. That there should be such a man!” Nan Kuai divined without stating his question and obtained Kun changing to Bi, whose line says, “A yellow skirt: great good fortune.” He thought it most auspicious. He showed it to Zifu Huibo and asked, “If I wanted to undertake something, how would it go?”'
    readings:
      - {lemma: 費, context: 以費, pinyin: bì}
      - {lemma: 費, context: 聞費, pinyin: bì}
  - first: 010-316a.20
    last: 010-317a.1
    opening: 惠伯曰吾
    vernacular: 惠伯說：「我曾經學過這個，忠信的事就可以，不然，一定失敗。外表剛強而內心溫和，是忠；用和順來實行貞正，是信，所以說『黃裳元吉』。黃，是居中的顏色；裳，是下身的服飾；元，是眾善之首。內心不忠，就配不上這顏色；在下位不恭敬，就配不上這服飾；做事不善，就達不到這最高的準則。內外互相應和是忠，按誠信辦事是恭，培養三種德行是善，不具備這三點就當不起這個卦。況且《周易》不可以用來占問險惡的事，您要做什麼事呢？而且能在下位做到恭敬嗎？中間美好才能是黃，上面美好才是元，下面美好才是裳，三者齊備才可以照卦辭去斷。如果還有欠缺，占筮雖然吉利，也是不行的。」
    english: 'Huibo said, “I have studied this. If it is a matter of loyalty and good faith, it will do. If not, it is sure to fail. Strong without and mild within is loyalty; practicing steadfastness with harmony is good faith. So it says, ‘A yellow skirt: great good fortune.’ Yellow is the color of the center; a skirt is the adornment of what is below; ‘great’ is the chief of good things. If the center is not loyal, it does not have that color. If the one below is not respectful, he does not have that adornment. If the deed is not good, it does not reach that height. Outer and inner answering each other is loyalty; conducting affairs in good faith is respect; nourishing the three virtues is goodness. Without these three, the line does not apply. Besides, the Changes cannot be used to divine about treacherous things. What are you going to do? And can it be so adorned? Fine at the center makes yellow, fine above makes great, and fine below makes the skirt. With all three complete, one may trust the stalks. If any is lacking, though the divination is auspicious, it will not be so.”'
    readings:
      - {lemma: 和, context: 和為, pinyin: hè}
      - {lemma: 參, pinyin: sān}
  - first: 010-317a.2
    last: 010-319a.1
    opening: 將適費飲
    vernacular: 南蒯將要到費邑去，請同鄉喝酒。同鄉有人唱道：「我有一塊菜園，卻長出了杞柳啊！跟從我的是君子啊，離開我的是鄙夫啊，背棄鄰里的可恥啊！算了吧，算了吧！他不是我們一夥的人啊！」平子想讓昭子驅逐叔仲小。叔仲小聽說了，不敢上朝。昭子命令官吏通知叔仲小到朝廷上等候辦事，說：「我不做怨恨聚集的地方。」
    english: About to go to Bi, he gave his fellow villagers wine. One of them sang, “I have a vegetable garden, and a willow has grown in it! He who follows me is a gentleman; he who leaves me is base; he who turns on his neighbors is shameful! Enough, enough! He is no man of our company!” Pingzi wanted Zhaozi to expel Shuzhong Xiao. Xiao heard of it and dared not come to court. Zhaozi had a clerk tell him to attend court and await business, saying, “I will not be a storehouse for grudges.”
    readings:
      - {lemma: 費, pinyin: bì}
      - {lemma: 飲, pinyin: yìn}
