section: zuo-zhuang
title: {zh: 曹劌論戰, en: Cao Gui on Warfare}
subtitle: {zh: 莊公十年, en: 'Duke Zhuang, year 10 (684 BCE)'}
aliases: [一鼓作氣, 長勺之戰, 肉食者鄙, 轍亂旗靡, Cao Gui Lun Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 長勺之戰是以弱勝強的著名戰例。全篇重在「論」而不在「戰」：戰前三問，歸結到盡心斷案才能得民；戰時只有兩個「未可」、兩個「可矣」；戰後才揭出道理。同年蔡侯對息媯無禮，引楚入蔡，是另一段長故事的開端。
  en: Lu’s victory at Changshao is a classic of the weak defeating the strong, told almost wholly through talk. Before the battle Cao Gui asks what entitles the duke to fight; during it he says only “not yet” and “now”; afterward he explains. The year also begins the story of Lady Gui of Xi.
anthology: 齊軍來犯，平民曹劌求見莊公，問他憑什麼作戰。莊公說到分衣食、敬鬼神，他都搖頭；說到斷案力求合乎實情，他才說可以一戰。到了長勺，齊軍擂過三通鼓，他才讓魯軍出擊；看清敵人車轍亂了、旗子倒了，才准追趕。事後他解釋：第一通鼓士氣最旺，第三通就洩了，那時我們正飽滿，所以能贏。
paragraphs:
  - first: 003-106a.2
    last: 003-111a.4
    opening: 十年春王
    kind: annals
    vernacular: 十年春季，周曆正月，莊公在長勺打敗齊軍。二月，莊公侵襲宋國。三月，宋國人遷走宿國的居民。夏季六月，齊軍、宋軍駐紮在郎地。莊公在乘丘打敗宋軍。秋季九月，楚國在莘地打敗蔡軍，把蔡侯獻舞帶了回去。冬季十月，齊軍滅了譚國。譚子逃到莒國。
    english: In the tenth year, in spring, in the king’s first month, the duke defeated the Qi army at Changshao. In the second month, he invaded Song. In the third month, the men of Song relocated Su. In summer, in the sixth month, the armies of Qi and Song encamped at Lang. The duke defeated the Song army at Shengqiu. In autumn, in the ninth month, Jing, that is, Chu, defeated the Cai army at Shen and carried off Xianwu, Marquis of Cai. In winter, in the tenth month, the Qi army extinguished Tan. The Viscount of Tan fled to Ju.
    variants:
      - lemma: 舞
        kind: textual
        text: 武
        witness: guliang
        note:
          zh: 《穀梁》把蔡侯的名字寫作「獻武」，「武」「舞」同音。
          en: The Guliang writes the Marquis of Cai’s name with 武, a homophone of 舞.
  - first: 003-113a.2
    last: 003-114a.1
    opening: 十年春齊
    vernacular: 十年春季，齊軍攻打我國。莊公準備迎戰。曹劌請求進見。他的同鄉說：「那些吃肉的大官會謀劃的，你又何必參與？」曹劌說：「吃肉的人見識淺陋，不能深謀遠慮。」於是入宮進見，問莊公憑什麼作戰。莊公說：「衣食這些安身的東西，我不敢獨自享用，一定分給別人。」曹劌回答說：「小恩小惠不能遍及眾人，百姓不會跟從您。」莊公說：「祭祀用的牲畜、玉帛，我不敢虛報。一定對神誠實。」曹劌回答說：「小小的誠信不能使神信服，神不會保佑您。」莊公說：「大大小小的案件，雖然不能一一明察，但一定依據實情處理。」曹劌回答說：「這是為百姓盡心的一類事，可以憑它打一仗。作戰時，請讓我跟隨。」
    english: In the tenth year, in spring, the Qi army attacked us. The duke was about to fight when Cao Gui asked for an audience. A neighbor said, “The meat eaters are making the plans. Why interfere?” Gui said, “The meat eaters are shallow and cannot plan far ahead.” He went in and asked on what basis the duke would fight. The duke said, “I dare not keep the comforts of food and clothing to myself, but always share them.” He replied, “Small kindnesses do not reach everyone. The people will not follow you.” The duke said, “With sacrificial animals, jade and silk, I dare not exaggerate, but am always truthful.” He replied, “Small honesty does not win trust. The spirits will not bless you.” The duke said, “In lawsuits great and small, though I cannot examine everything, I always go by the facts.” He replied, “That is a kind of loyalty to the people. With that you can fight a battle. When you do, let me go with you.”
    readings:
      - {lemma: 見, context: 見其, pinyin: xiàn}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 見, context: 見問, pinyin: xiàn}
    variants:
      - lemma: 徧
        kind: graphic
        text: 遍
        note:
          zh: 「徧」是「遍」的古體，指恩惠普及眾人；今天的課本多寫作「遍」。
          en: 徧 is the older form of 遍, “reach everywhere,” which modern textbooks usually print.
    famousLines:
      - {lemma: 肉食者鄙未能遠謀, english: The meat eaters are shallow and cannot plan far ahead.}
  - first: 003-114a.2
    last: 003-116a.1
    opening: 公與之乘
    vernacular: 莊公和他同乘一輛戰車。在長勺交戰。莊公要擊鼓進軍。曹劌說：「還不行。」齊國人擊了三次鼓。曹劌說：「可以了！」齊軍大敗。莊公要驅車追趕。曹劌說：「還不行。」他下車察看齊軍的車轍，又登上車前橫木遠望，說：「可以了！」於是追擊齊軍。戰勝以後，莊公問他緣故。他回答說：「作戰靠的是勇氣。第一次擊鼓振作士氣，第二次就衰退了，第三次就耗盡了。他們的士氣耗盡而我們的正旺盛，所以戰勝了他們。大國是難以揣測的，我怕他們有埋伏。我看見他們的車轍亂了，望見他們的旗幟倒了，所以才追擊。」
    english: The duke took him in his chariot, and they fought at Changshao. The duke was about to drum the advance. Gui said, “Not yet.” The men of Qi drummed three times. Gui said, “Now!” The Qi army was routed. The duke was about to race after it. Gui said, “Not yet.” He got down and examined the wheel tracks, climbed on the crossbar and gazed after them, and said, “Now!” So they pursued the Qi army. After the victory, the duke asked his reasons. He replied, “Battle is a matter of courage. The first drumming rouses the spirit; at the second it fades; at the third it is spent. Theirs was spent and ours was full, so we overcame them. A great state is hard to fathom, and I feared an ambush. I saw that their tracks were confused and their banners drooping, so we pursued.”
    readings:
      - {lemma: 夫, context: 夫戰, pinyin: fú}
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 夫, context: 夫大, pinyin: fú}
    famousLines:
      - {lemma: 一鼓作氣再而衰三而竭, english: The first drumming rouses the spirit; at the second it fades; at the third it is spent.}
  - first: 003-116a.2
    last: 003-117a.1
    opening: 夏六月齊
    vernacular: 夏季六月，齊軍、宋軍駐紮在郎地。公子偃說：「宋軍陣容不整，可以打敗。宋軍敗了，齊軍一定撤回。請攻擊宋軍。」莊公不答應。公子偃從雩門私自出城，給馬蒙上虎皮，率先衝擊宋軍。莊公跟著出兵，在乘丘大敗宋軍。齊軍於是撤回。
    english: In summer, in the sixth month, the armies of Qi and Song encamped at Lang. Prince Yan said, “The Song army is in poor order and can be beaten. If Song is beaten, Qi will withdraw. Let us strike.” The duke refused. Yan slipped out by the Yu Gate, covered his horses with tiger skins, and charged first. The duke followed and defeated the Song army utterly at Shengqiu. The Qi army then withdrew.
    readings:
      - {lemma: 比, pinyin: pí, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 003-117a.2
    last: 003-118a.1
    opening: 蔡哀侯娶
    vernacular: 蔡哀侯從陳國娶妻，息侯也從陳國娶妻。息媯出嫁時，路過蔡國。蔡侯說：「她是我妻子的姊妹。」留下她來相見，卻不以賓客之禮相待。息侯聽說後很憤怒，派人對楚文王說：「請來攻打我，我向蔡國求救，您就乘機攻打它。」楚王聽從了。秋季九月，楚國在莘地打敗蔡軍，把蔡侯獻舞帶了回去。
    english: 'Marquis Ai of Cai had married a woman of Chen, and so did the Marquis of Xi. On her way to her marriage, Xi Gui passed through Cai. The Marquis of Cai said, “She is my wife’s sister.” He detained her for a meeting and did not treat her as a guest should be treated. Hearing this, the Marquis of Xi was angry and sent word to King Wen of Chu: “Attack me. I will ask Cai for help, and you can then attack Cai.” The Viscount of Chu agreed. In autumn, in the ninth month, Chu defeated the Cai army at Shen and carried off Xianwu, Marquis of Cai.'
  - first: 003-118a.2
    last: 003-119a.1
    opening: 齊侯之出
    vernacular: 齊桓公出逃的時候，路過譚國，譚國對他不加禮遇。等到他回國即位，諸侯都來祝賀，譚國又不來。冬季，齊軍滅了譚國，是因為譚國無禮。譚子逃到莒國，是因為兩國是同盟。
    english: When the Marquis of Qi went into exile, he had passed through Tan, and Tan had shown him no courtesy. When he returned, all the lords congratulated him, but again Tan stayed away. In winter, the Qi army extinguished Tan for its discourtesy. The Viscount of Tan fled to Ju, because they were covenant partners.
