section: zuo-zhao
title: {zh: 子產不與韓起玉環, en: Zichan Refuses Han Qi the Jade Ring}
subtitle: {zh: 昭公十六年, en: 'Duke Zhao, year 16 (526 BCE)'}
aliases: [韓宣子求環, 鄭六卿賦詩, 爾無我叛我無強賈, Zi Chan Bu Yu Han Qi Yu Huan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國執政韓起想要鄭國商人手中的一隻玉環，先索討，後強買，子產兩次都不答應。他說出鄭國立國時與商人訂下的盟誓：商人不背叛國家，國家不強買、不干預。這是先秦商業史上的珍貴材料，也見出小國以禮自守的分寸。
  en: Jin’s chief minister covets a jade ring owned by a Zheng merchant, and Zichan refuses both to requisition it and to allow a forced sale. He cites a founding pact under which merchants stay loyal and the state leaves their trade alone. The visit ends with six ministers reciting Zheng’s own love songs as diplomacy.
anthology: 韓宣子有一隻玉環，配對的那隻在鄭國商人手裡。他向鄭伯討要，子產說那不是公家的東西。他又壓價向商人買，子產說：我們先君和商人一起開荒立國，世代有約，你不背叛我，我不強買你的貨。您為了一塊玉，叫我們背棄盟誓，值得嗎？韓宣子退了玉，臨走還送禮致謝，說子產這是救了他一命。
corrections:
  - {segment: 010-407a.2, old: 二月, new: 三月, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-395a.2
    last: 010-401a.3
    opening: 十有六年
    kind: annals
    vernacular: 十六年春季，齊侯攻打徐國。楚王誘騙戎蠻的國君，殺了他。夏季，昭公從晉國回國。秋季八月己亥日，晉侯夷去世。九月，舉行盛大的求雨祭。季孫意如到晉國去。冬季十月，安葬晉昭公。
    english: In the sixteenth year, in spring, the Marquis of Qi attacked Xú. The Viscount of Chu lured the Viscount of the Rong Man and killed him. In summer the duke returned from Jin. In autumn, in the eighth month, on the day jihai, Yi, Marquis of Jin, died. In the ninth month there was a great rain sacrifice. Jisun Yiru went to Jin. In winter, in the tenth month, Duke Zhao of Jin was buried.
    variants:
      - lemma: 蠻
        kind: textual
        text: 曼
        witness: gongyang
        note:
          zh: 《公羊》經文作「戎曼子」，「曼」「蠻」音近，是同一部族名的不同譯寫。
          en: The Gongyang has 戎曼, another transcription of the same people’s name.
      - lemma: 意
        kind: textual
        text: 隱
        witness: gongyang
        note:
          zh: 《公羊》經文把季孫意如寫作「季孫隱如」。
          en: The Gongyang’s Annals names him Jisun Yinru.
  - first: 010-403a.2
    last: 010-404a.1
    opening: 十六年春
    vernacular: 十六年春季，周曆正月，昭公在晉國，晉國人扣留了他。《春秋》不記載，是為此隱諱。
    english: In the spring of the sixteenth year, in the king’s first month, the duke was in Jin, and Jin detained him. It is not recorded, in order to conceal it.
  - first: 010-405a.1
    last: 010-407a.1
    opening: 齊侯伐徐
    vernacular: 齊侯攻打徐國。楚王聽說蠻氏發生動亂，蠻氏的國君又沒有信用，就派然丹誘騙戎蠻的國君嘉，殺了他，佔取了蠻氏。不久又立了他的兒子，這是合於禮的。二月丙申日，齊軍到達蒲隧，徐國人求和。徐子和郯國人、莒國人會見齊侯，在蒲隧結盟，把甲父國的鼎送給齊國。叔孫昭子說：「諸侯沒有霸主，真是禍害啊！齊君無道，發兵攻打遠方的國家，召集會見，訂了和約才回去，沒有人能抵抗他。這是因為沒有霸主啊！《詩》說：『宗周已經滅亡，沒有地方可以安身。執政的大夫四散離居，沒有人知道我的勞苦。』說的就是這個吧！」
    english: The Marquis of Qi attacked Xú. Hearing that the Man were in disorder and their viscount faithless, the Viscount of Chu had Ran Dan lure Jia, Viscount of the Rong Man, and kill him, and then took their land. Afterward he restored it to the son. This accorded with ritual. In the second month, on the day bingshen, the Qi army reached Pusui, and Xú sued for peace. The Viscount of Xú and men of Tan and Ju met the Marquis of Qi, made a covenant at Pusui, and presented him with the cauldron of Jiafu. Shusun Zhaozi said, “What harm it does when the states have no overlord! The ruler of Qi, lacking the Way, raises an army, attacks a distant state, calls a meeting, makes peace and goes home, and no one opposes him. It is because there is no overlord! The Songs say, ‘Ancestral Zhou is destroyed, and there is nowhere to rest. The chief grandees have scattered, and no one knows our toil.’ Is this not what they mean?”
    readings:
      - {lemma: 伯, context: 伯害, pinyin: bà}
      - {lemma: 伯, context: 伯也, pinyin: bà}
  - first: 010-407a.2
    last: 010-407a.26
    opening: 三月晉韓
    vernacular: 三月，晉國的韓起到鄭國聘問，鄭伯設宴招待他。子產告誡說：「凡是在朝廷上有位置的，不得有不恭敬的表現！」孔張遲到了，站在賓客中間，主管禮儀的人攔住他；他走到賓客後面，又被攔住；只好站到懸掛的鐘磬之間。賓客因此笑話他。事情結束後，富子勸諫說：「對大國的人，不可以不慎重，被他們笑話幾次，還能不欺侮我們嗎？我們樣樣都有禮，他們尚且看不起我們。國家如果沒有禮，憑什麼求得榮譽？孔張站錯了位置，是您的恥辱。」
    english: 'In the third month Han Qi of Jin came to Zheng on a friendly mission, and the Earl of Zheng feasted him. Zichan gave warning: “Let no one who has a place at court be less than respectful!” Kong Zhang arrived late and stood among the guests. The usher stopped him. He went behind the guests and was stopped again. He went in among the hanging bells, and the guests laughed at him. When it was over, Fuzi remonstrated: “One must be careful with men of a great state. How often can we be laughed at before they bully us? Even when we are all correct, they despise us. If a state lacks ritual, how can it seek honor? Kong Zhang’s losing his place is a disgrace to you.”'
    readings:
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 夫, context: 夫大, pinyin: fú}
      - {lemma: 幾, pinyin: jǐ}
      - {lemma: 夫, context: 夫猶, pinyin: fú}
  - first: 010-407a.27
    last: 010-408a.1
    opening: 子產怒曰
    vernacular: 子產發怒說：「發布命令不恰當，頒布政令不守信，刑罰偏頗不公，訴訟放任混亂，盟會朝見不恭敬，命令沒有人聽從，招致大國的欺凌，使百姓疲憊而沒有成效，罪過臨頭還不知道，這才是我的恥辱。孔張是國君的兄長的孫子，子孔的後代，執政者的繼承人，做了世襲的大夫；奉命出使，走遍各國；國人尊敬他，諸侯知道他。他在朝廷上有位置，在家裡有祭祀，在國家有俸祿，在軍隊裡出軍賦，喪事、祭祀都有職責，接受國君的祭肉，也向國君進獻祭肉。他在宗廟助祭，已經有固定的位置。幾代人都在位，世世守著這份職業，卻忘了自己該站的地方，我怎麼能為此感到恥辱？有了行為不正的人就都歸罪於執政，那就是先王沒有刑罰了。您還是拿別的事來規勸我吧。」
    english: 'Zichan said angrily, “If orders issued are not apt, decrees not trusted, punishments biased, lawsuits lax and confused, meetings and court visits disrespectful, or commands not obeyed; if we invite bullying by the great states, weary the people to no purpose, or incur blame without knowing it: that is my disgrace. Kong Zhang is the grandson of a ruler’s elder brother, the descendant of Zikong, heir to a chief minister, and a hereditary grandee. He has been sent on missions to all the states. Our people honor him, and the lords know him. He has a place at court and sacrifices at home, a salary from the state and a levy in the army, and duties at funerals and sacrifices. He receives sacrificial meat and presents it. When he assists in the temple, he has his fixed place. His family has held its position and kept its calling for generations. If he forgets where to stand, how can I be ashamed of it? If every wrongheaded man is to be blamed on the government, then the former kings had no punishments. You had better correct me on something else.”'
    readings:
      - {lemma: 罷, pinyin: pí}
      - {lemma: 歸, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to present'}}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 寧, pinyin: nìng}
  - first: 010-408a.2
    last: 010-408a.19
    opening: 宣子有環
    vernacular: 韓宣子有一副玉環，其中一隻在鄭國商人手裡。宣子向鄭伯請求，子產不給，說：「這不是官府保管的器物，我們國君不知道。」子太叔、子羽對子產說：「韓子也沒有多少要求，對晉國也不可以有二心。晉國和韓子都不能怠慢。如果正好有壞人在中間挑撥，鬼神又幫助他，激起他們的兇狠怒氣，後悔哪裡來得及？您何必吝惜一隻玉環，因此招來大國的憎恨？何不找來給他？」
    english: Xuanzi had a jade ring whose mate was with a Zheng merchant. He asked the Earl of Zheng for it, but Zichan would not give it, saying, “It is not an object in the government’s keeping. Our ruler knows nothing of it.” Zitaishu and Ziyu told Zichan, “Master Han is not asking much, and we cannot afford to be disloyal to Jin. Neither Jin nor Master Han can be slighted. If some slanderer should stir things up between us, and the spirits help him to rouse their fury, what use will regret be? Why grudge one ring and earn a great state’s hatred? Why not find it and give it to him?”
    readings:
      - {lemma: 屬, pinyin: zhǔ}
  - first: 010-408a.20
    last: 010-409a.1
    opening: 子產曰吾
    vernacular: 子產說：「我不是怠慢晉國而有二心，正是要始終事奉它，所以才不給，這是為了忠誠守信。我聽說君子不擔心沒有財物，只擔心身居其位而沒有好名聲。我聽說治理國家不擔心不能事奉大國、愛護小國，只擔心沒有禮來穩定自己的地位。大國的人對小國發號施令，如果所求都能得到，我們拿什麼供給？這次給了，下次不給，罪過就更大。大國的要求，不依禮加以拒絕，哪有滿足的時候？我們將變成它的邊邑，那就失去國家的地位了。如果韓子奉命出使，卻來求取玉環，那就太貪婪無度了，難道不是罪過嗎？拿出一隻玉環而引起兩種罪過，我們失去地位，韓子成了貪人，何必這樣做？況且我們用一塊玉買來罪過，不是太不值得了嗎？」
    english: 'Zichan said, “I am not slighting Jin or being disloyal. It is because I mean to serve it to the end that I will not give it, out of loyalty and good faith. I have heard that the gentleman worries not about lacking wealth but about holding office without a good name. I have heard that in governing a state one worries not about being unable to serve the great and cherish the small, but about lacking the ritual to secure its position. If men of a great state give orders to a small one and get all they ask, how shall we supply them? To comply once and refuse next time makes the offense greater. Unless a great state’s demands are rebuffed by ritual, when will it be satisfied? We shall become one of its border towns and lose our position. And if Master Han comes on a mission and asks for jade, it is greed in the extreme. Is that not an offense? To produce one piece of jade and give rise to two offenses, with our position lost and Master Han made greedy: what is the use of that? And would it not be petty of us to buy guilt with a piece of jade?”'
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 賈, pinyin: gǔ}
  - first: 010-409a.2
    last: 010-409a.42
    opening: 韓子買諸
    vernacular: 韓子向商人購買，已經講定了價錢。商人說：「一定要報告國君的大夫！」韓子向子產請求說：「前些日子我請求那隻玉環，執政認為不合道義，我不敢再提。現在向商人買它，商人說『一定要讓官府知道』，謹以此為請。」子產回答說：「從前我們先君桓公和商人們都從周的王畿遷出來，並肩協作，開闢這片土地，砍去蓬、蒿、藜、藋等野草，一起住在這裡；世世代代都有盟誓，互相信任，說：『你不要背叛我，我不強買你的貨物，也不索討、不掠奪。你有賺錢的買賣和珍貴的貨物，我不過問。』依靠這個可信的盟誓，所以能互相保全，直到今天。現在您為友好而光臨，卻叫敝國去強奪商人的東西，這是教敝國背棄盟誓，恐怕不可以吧！得到玉環而失去諸侯，您一定不會這樣做。如果大國發號施令，要我們沒有限度地供給，鄭國就成了邊邑，我們也不會這樣做。我如果獻上玉環，不知道有什麼好處。謹私下向您陳述。」
    english: Master Han bought it from the merchant and had agreed on the price. The merchant said, “You must inform our ruler’s grandees!” Master Han asked Zichan, “The other day I requested that ring. You thought it not right, and I dared not ask again. Now I have bought it from the merchant, who says, ‘It must be reported.’ I venture to make the request.” Zichan replied, “Long ago our former ruler Duke Huan and the merchants came out of Zhou together. They worked side by side to clear this land, cutting down its brambles, mugwort and goosefoot, and settled it together. For generations we have had a sworn covenant of mutual trust, which says, ‘You will not revolt from us, and we will not force you to sell, or beg or seize anything from you. If you have profitable trade and precious goods, we will take no notice.’ Relying on this solemn oath, we have been able to protect each other to this day. Now you honor us with a friendly visit, yet tell us to rob a merchant. That is teaching us to break our covenant. Surely it will not do! You would certainly not gain a jade and lose the states. And if a great state gives orders and we must supply it without limit, Zheng is a border town, and we will not have that either. If I presented the jade, I do not know what it would achieve. I venture to set this out privately.”
    readings:
      - {lemma: 賈, context: 賈人, pinyin: gǔ}
      - {lemma: 賈, context: 賈矣, pinyin: jià}
      - {lemma: 夫, context: 夫環, pinyin: fú}
      - {lemma: 比, pinyin: bì}
      - {lemma: 艾, pinyin: yì}
      - {lemma: 共, context: 共處, pinyin: gòng}
      - {lemma: 強, context: 強賈, pinyin: qiǎng}
      - {lemma: 賈, context: 賈毋, pinyin: gǔ}
      - {lemma: 好, pinyin: hào}
      - {lemma: 強, context: 強奪, pinyin: qiǎng}
    variants:
      - lemma: 成賈
        kind: textual
        text: 成價
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「成價」，可知這個「賈」是價錢，與上文「賈人」的「賈」不同。
          en: The Shiwen records 價, “price,” distinguishing this 賈 from the one meaning “merchant” just before it.
      - lemma: 賄
        kind: textual
        text: 貨
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「寶貨」，「賄」在古代本指財貨，並無貶義。
          en: The Shiwen records 寶貨; in early usage 賄 simply meant “goods,” not a bribe.
  - first: 010-409a.43
    last: 010-410a.18
    opening: 韓子辭玉
    vernacular: 韓子退掉玉環，說：「我雖然不聰明，怎敢為求一塊玉而招來兩種罪過？請允許我退還。」夏季四月，鄭國的六位卿在郊外為宣子餞行。宣子說：「請各位君子都吟誦一首詩，我也可以藉此瞭解鄭國的心意。」子齹吟誦《野有蔓草》。宣子說：「年輕人，好啊！我有希望了。」子產吟誦鄭國的《羔裘》。宣子說：「我不敢當。」子太叔吟誦《褰裳》。宣子說：「有我在這裡，怎敢勞累您去找別人呢？」子太叔下拜。
    english: Master Han gave up the jade, saying, “Dull as I am, how dare I seek jade and incur two offenses? Allow me to withdraw.” In summer, in the fourth month, Zheng’s six ministers gave Xuanzi a farewell feast in the outskirts. Xuanzi said, “Would you gentlemen each recite a Song, so that I may know Zheng’s mind?” Zicuo recited “Creepers in the Wilds.” Xuanzi said, “Excellent, young man! I have hope.” Zichan recited Zheng’s “Lamb’s Fur.” Xuanzi said, “I am not worthy.” Zitaishu recited “Lift Your Skirt.” Xuanzi said, “While I am here, would I dare trouble you to go to someone else?” Zitaishu bowed.
  - first: 010-410a.19
    last: 010-412a.1
    opening: 宣子曰善
    vernacular: 宣子說：「好啊，您說到這件事！沒有這樣的警戒，友好能保持到底嗎？」子游吟誦《風雨》。子旗吟誦《有女同車》。子柳吟誦《蘀兮》。宣子高興地說：「鄭國大概要興盛了吧！各位君子以國君的名義款待我，吟誦的都不出鄭國的詩，都表示親密友好。各位君子都是能傳幾代的大夫，可以不必擔心了。」宣子給每人都獻上馬，並吟誦《我將》。子產下拜，讓五位卿都下拜，說：「您要平定禍亂，怎敢不拜謝恩德！」宣子私下帶著玉和馬去見子產，說：「您讓我放棄那隻玉環，這等於賜給我玉，又免了我一死，怎敢不藉這點禮物來拜謝！」
    english: Xuanzi said, “How good that you spoke of this! Without such warnings, could our friendship last to the end?” Ziyou recited “Wind and Rain,” Ziqi “A Girl Shares My Carriage,” and Ziliu “Falling Leaves.” Delighted, Xuanzi said, “Zheng should do well! You gentlemen have honored me in your ruler’s name, reciting nothing but Zheng’s own Songs, all full of closeness and goodwill. You will head your houses for several generations and need have no fear.” He presented each with a horse and recited “We Bring Our Offerings.” Zichan bowed and had the other five ministers bow, saying, “You will quell disorder. How dare we not bow to your kindness?” Xuanzi paid Zichan a private visit with jade and horses, saying, “In telling me to give up that jade, you gave me jade and saved me from death. How dare I not bring something in my hands to thank you?”
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 夫, pinyin: fú}
  - first: 010-412a.2
    last: 010-416a.1
    opening: 公至自晉
    vernacular: 昭公從晉國回來，子服昭伯對季平子說：「晉國的公室恐怕從此要衰微了。國君年幼力弱，六卿強大而奢侈驕傲，將會由此成為習慣，習慣就成了常規，能不衰微嗎！」平子說：「你還年輕，哪裡懂得國家的事？」秋季八月，晉昭公去世。九月，舉行盛大的求雨祭，是因為天旱。鄭國大旱，派屠擊、祝款、豎柎到桑山祭祀。他們砍了山上的樹，還是不下雨。子產說：「祭祀山神，應當培植山林；他們卻砍了樹，罪過太大了。」就剝奪了他們的官職和封邑。
    english: When the duke returned from Jin, Zifu Zhaobo told Ji Pingzi, “Jin’s ducal house is going to go on declining. The ruler is young and weak, and the six ministers strong, extravagant and proud. This will become a habit, and habit becomes the rule. How can it not decline?” Pingzi said, “You are young. What do you know about states?” In autumn, in the eighth month, Duke Zhao of Jin died. In the ninth month there was a great rain sacrifice because of drought. Zheng had a great drought and sent Tu Ji, the invocator Kuan and the page Fu to sacrifice on Mulberry Mountain. They cut down its trees, and it did not rain. Zichan said, “One sacrifices to a mountain to make its forests grow. To cut down its trees is a great offense.” He took away their offices and towns.
    readings:
      - {lemma: 語, pinyin: yù}
      - {lemma: 惡, pinyin: wū}
  - first: 010-416a.2
    last: 010-417a.1
    opening: 冬十月季
    vernacular: 冬季十月，季平子到晉國去，參加晉昭公的葬禮。平子說：「子服回的話還真是可信。子服氏有個好兒子啊！」
    english: In winter, in the tenth month, Ji Pingzi went to Jin for the burial of Duke Zhao. He said, “What Zifu Hui said was true after all. The Zifus have a real son!”
