section: zuo-ai
title: {zh: 子服景伯諫伐邾, en: Zifu Jingbo Opposes the Attack on Zhu}
subtitle: {zh: 哀公七年, en: 'Duke Ai, year 7 (488 BCE)'}
aliases: [吳徵百牢, 斷髮文身, 執玉帛者萬國, 曹人夢社宮, Zi Fu Jing Bo Jian Fa Zhu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前488年，吳國向魯國索取一百套牲牢，魯國據禮爭辯，終究只能照給。受了大國欺壓的魯國，轉身卻去攻打更小的邾國，子服景伯以「信」「仁」相勸也沒有用。篇末用一個怪夢，追述曹國走向滅亡的經過。
  en: In 488 BCE Wu demands an unheard-of hundred sets of sacrificial animals, and Lu protests but pays. Bullied by a great state, Lu then turns on a smaller one, despite Zifu Jingbo’s appeal to good faith and benevolence. The passage ends with a dream that foretells the fall of Cao.
anthology: 曹國有人夢見一群君子站在社廟裡，商量滅掉曹國，開國之君曹叔請他們等公孫彊出現再說。他醒來到處打聽，並沒有這個人，便囑咐兒子：將來聽說公孫彊執政，一定要離開。多年以後，果然有個叫公孫彊的鄉下人，獻上一隻白雁，得到愛打獵的國君寵信，又鼓動國君爭霸。那人的兒子趕緊走了，不久宋軍就包圍了曹國。
paragraphs:
  - first: 012-105a.2
    last: 012-109a.3
    opening: 七年春宋
    kind: annals
    vernacular: 魯哀公七年春季，宋國的皇瑗率軍侵襲鄭國。晉國的魏曼多率軍侵襲衛國。夏季，哀公在鄫地會見吳國人。秋季，哀公攻打邾國。八月己酉日，攻入邾國，把邾子益帶回魯國。宋國人包圍曹國。冬季，鄭國的駟弘率軍救援曹國。
    english: In the seventh year, in spring, Huang Yuan of Song led an army to invade Zheng. Wei Manduo of Jin led an army to invade Wey. In summer the duke met with Wu at Zeng. In autumn the duke attacked Zhu. In the eighth month, on the day jiyou, we entered Zhu and brought back Yi, Viscount of Zhu. The men of Song besieged Cao. In winter Si Hong of Zheng led an army to relieve Cao.
    variants:
      - lemma: 鄫
        kind: textual
        text: 繒
        witness: guliang
        note:
          zh: 《穀梁》經文作「繒」，與「鄫」同音，指同一處會見的地點。
          en: The Guliang’s Annals has the homophone 繒 for the site of this meeting.
  - first: 012-111a.2
    last: 012-113a.1
    opening: 七年春宋
    vernacular: 七年春季，宋軍侵襲鄭國，是因為鄭國背叛了晉國。晉軍侵襲衛國，是因為衛國不順服。
    english: In the seventh year, in spring, the Song army invaded Zheng because Zheng had broken with Jin. The Jin army invaded Wey because Wey would not submit.
  - first: 012-113a.2
    last: 012-113a.27
    opening: 夏公會吳
    vernacular: 夏季，哀公在鄫地會見吳國人。吳國前來索取牛、羊、豬各一百頭的宴享。子服景伯回答說：「先王沒有過這樣的制度。」吳國人說：「宋國用百牢款待過我們，魯國不可以落在宋國後面。況且魯國款待晉國大夫都超過了十牢，給吳王一百牢，不也是應該的嗎？」景伯說：「晉國的范鞅貪婪而背棄禮制，仗著大國來恐嚇敝國，所以敝國才給了他十一牢。貴君如果依照禮制號令諸侯，那就有一定的數目。如果也要背棄禮制，那就比范鞅更過分了。周朝統治天下，制定禮儀，最高等級的物品也不超過十二，認為這是上天的大數。如今拋棄周禮，卻說一定要一百牢，那也只好聽從你們了。」
    english: In summer the duke met with Wu at Zeng, and Wu demanded a hundred sets of ox, sheep and pig. Zifu Jingbo answered, “The former kings had no such rule.” The men of Wu said, “Song gave us a hundred, and Lu cannot do less than Song. Besides, Lu gave a Jin grandee more than ten. Is a hundred not proper for the King of Wu?” Jingbo said, “Fan Yang of Jin was greedy and abandoned ritual. He frightened our humble state with his great one, and so we gave him eleven. If your ruler commands the lords by ritual, there is a fixed number. If he too abandons ritual, the excess will be greater still. When Zhou became king and made the rites, the highest grade of anything did not exceed twelve, which it held to be Heaven’s great number. If you now discard the rites of Zhou and say it must be a hundred, it will be as your officers wish.”
    readings:
      - {lemma: 王, context: 王也, pinyin: wàng}
  - first: 012-113a.28
    last: 012-115a.1
    opening: 吳人弗聽
    vernacular: 吳國人不聽。景伯說：「吳國快要滅亡了，它拋棄天道，背離根本。不給他們，他們一定會加害我們。」於是照數給了。太宰嚭召見季康子，康子派子貢去辭謝。太宰嚭說：「國君長途跋涉，大夫卻不出國門，這是甚麼禮？」子貢回答說：「哪裡敢把這當作禮，只是畏懼大國罷了。大國不依照禮來號令諸侯，既然不依照禮，後果哪裡能夠估量？寡君已經前來聽命了，他的老臣怎敢丟下國家？太伯穿戴著禮服禮帽推行周禮，仲雍繼位以後，卻剪短頭髮，身刺花紋，赤裸身體作為裝飾，這難道合於禮嗎？是有緣故才這樣的。」從鄫地回來以後，魯國人認為吳國不會有甚麼作為。
    english: Wu would not listen. Jingbo said, “Wu is going to perish. It abandons Heaven and turns from its roots. If we refuse, it is sure to vent its malice on us.” So they gave it. The grand steward Pi summoned Ji Kangzi, who sent Zigong to excuse him. Pi said, “The ruler makes a long journey, and his grandee does not leave the gate. What sort of ritual is that?” Zigong answered, “We hardly take it for ritual. It is fear of a great state. A great state is not commanding the lords by ritual, and without ritual who can tell what may happen? Our ruler has already come at your command. Would his senior minister dare leave the state? Taibo wore cap and robe and practiced the rites of Zhou. Zhongyong succeeded him, cut his hair, tattooed his body, and went naked for adornment. Was that ritual? He had his reasons.” On returning from Zeng, they concluded that Wu could accomplish nothing.
    readings:
      - {lemma: 長, pinyin: cháng}
    variants:
      - lemma: 太
        kind: textual
        text: 大
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「大宰」，與下一句的寫法一致；「大」讀如「太」。
          en: The Sibu congkan edition has 大, read as 太, matching the spelling of Pi’s title in the next sentence.
      - lemma: 臝
        kind: textual
        text: 倮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「倮」，與「臝」都是「裸」的古字，指赤身。
          en: The Shiwen records 倮 in another copy. Both it and 臝 are old ways of writing 裸, “naked.”
  - first: 012-115a.2
    last: 012-116a.1
    opening: 季康子欲
    vernacular: 季康子想攻打邾國，就設宴招待大夫們來商量。子服景伯說：「小國用來事奉大國的，是信；大國用來保護小國的，是仁。背棄大國，是不信；攻打小國，是不仁。百姓靠城邑來保全，城邑靠德行來保全。失去了信和仁這兩種德行，就危險了，還能靠甚麼保全？」孟孫說：「各位認為怎麼樣？哪一種意見高明，我就接受哪一種。」大夫們回答說：「大禹在塗山會合諸侯，拿著玉帛前來的有上萬個國家。如今還存在的，不到幾十個，就是因為大國不愛護小國，小國不事奉大國。明知一定有危險，為甚麼不說？魯國的德行同邾國差不多，卻要憑人多去欺壓它，可以嗎？」大家不歡而散。
    english: Ji Kangzi wanted to attack Zhu and gave the grandees a banquet to discuss it. Zifu Jingbo said, “The small serve the great with good faith, and the great protect the small with benevolence. To betray a great state is bad faith; to attack a small one is not benevolent. People are protected by walls, and walls by virtue. Lose these two virtues and you are in danger. What will protect you then?” Mengsun said, “What do you gentlemen think? Which view is the wiser, that I may adopt it?” They answered, “When Yu assembled the lords at Mount Tu, ten thousand states came bearing jade and silk. Not even a few dozen survive, just because the great do not cherish the small and the small do not serve the great. Knowing the danger is certain, why should we not speak? Lu’s virtue is no better than Zhu’s. Is it right to overwhelm it with numbers?” They left in displeasure.
    readings:
      - {lemma: 惡, pinyin: wū}
      - {lemma: 樂, pinyin: lè}
  - first: 012-116a.2
    last: 012-117a.1
    opening: 秋伐邾及
    vernacular: 秋季，魯國攻打邾國，打到范門，還聽得見城裡的鐘聲。邾國的大夫勸諫，邾子不聽。茅成子請求向吳國告急，邾子不答應，說：「魯國敲梆子的聲音，在邾國都聽得到；吳國遠在二千里外，沒有三個月到不了，怎麼來得及救我們？況且國內的力量難道不夠嗎？」茅成子佔據茅地叛變，魯軍於是攻入邾國，住進邾子的宮室。各路軍隊白天就搶掠，邾國的民眾退守繹山。魯軍夜裡又去搶掠，把邾子益帶回來，在亳社獻俘，把他囚禁在負瑕，負瑕因此有了繹地的人。
    english: In autumn Lu attacked Zhu. On reaching the Fan Gate, they could still hear bells being played. Zhu’s grandees protested, but their ruler would not listen. Mao Chengzi asked to appeal to Wu, and he refused, saying, “Lu’s night watch can be heard in Zhu. Wu is two thousand li away and could not come in under three months. What good is it to us? And have we not enough at home?” Chengzi revolted with the town of Mao. The army then entered Zhu and occupied the palace. The troops plundered by day, and the people of Zhu took refuge on Mount Yi. The army plundered by night, brought back Yi, Viscount of Zhu, presented him at the Bo altar, and imprisoned him at Fuxia. That is why there are people from Mount Yi in Fuxia.
  - first: 012-117a.2
    last: 012-118a.1
    opening: 邾茅夷鴻
    vernacular: 邾國的茅夷鴻，也就是茅成子，帶著一束帛和四張熟牛皮，自行去向吳國求救，說：「魯國認為晉國衰弱，吳國遙遠，倚仗自己人多，背棄同您訂立的盟約，看不起您的官員，來欺凌我們小國。邾國並不敢顧惜自己，怕的是您的威信樹立不起來。您的威信樹立不起來，是小國的憂慮。如果夏天在鄫衍結盟，秋天就背棄它，想要的都能得到而沒有人阻止，四方的諸侯還拿甚麼來事奉您？況且魯國有兵車八百輛，是您的對手；邾國有兵車六百輛，是您的部屬。把部屬送給對手，請您考慮一下！」吳王聽從了他。
    english: Mao Yihong of Zhu, that is, Chengzi, went to Wu on his own with a bundle of silk and four hides to ask for help. He said, “Lu thinks Jin weak and Wu far away. Trusting in its numbers, it has broken your covenant and slighted your officers in order to bully our small state. Zhu does not presume to care for itself; it fears that your authority will not stand. That is what worries small states. If one can make a covenant at Zengyan in summer, break it in autumn, and get what one wants unopposed, why should the lords on every side serve you? Besides, Lu’s levy of eight hundred chariots makes it your rival, while Zhu’s six hundred are your own. You would be giving your own to your rival. Please consider it!” The Viscount of Wu agreed.
    readings:
      - {lemma: 馮, pinyin: píng}
      - {lemma: 辟, pinyin: pì}
  - first: 012-118a.2
    last: 012-121a.1
    opening: 宋人圍曹
    vernacular: 宋國人包圍曹國，鄭國的桓子思說：「宋國人佔有了曹國，就是鄭國的禍患，不能不去救援。」冬季，鄭軍救援曹國，侵襲宋國。當初，曹國有人夢見一群君子站在社廟裡，商量滅亡曹國。曹國的始祖曹叔振鐸請求等到公孫彊出現，眾人答應了。天亮後那人在曹國尋找，沒有這個人。他告誡兒子說：「我死以後，你聽說公孫彊執政，一定要離開曹國。」等到曹伯陽即位，喜歡打獵射鳥。曹國邊邑的人公孫彊喜歡射鳥，捕到一隻白雁，獻給曹伯，並且講了打獵射鳥的道理，曹伯很喜歡他。於是向他詢問政事，更加喜歡他。公孫彊得到寵信，被任命為司城，掌管國政。做夢那人的兒子就離開了。公孫彊向曹伯講稱霸的主張，曹伯聽從了，於是背棄晉國，侵犯宋國。宋國人攻打曹國，晉國人不來救援，公孫彊在國都郊外修築了五座城邑，叫作黍丘、揖丘、大城、鍾、邘。
    english: When Song besieged Cao, Huan Zisi of Zheng said, “If Song holds Cao, it will be a menace to Zheng. We must go to its aid.” In winter the Zheng army relieved Cao and invaded Song. Earlier, a man of Cao had dreamed that a company of noblemen stood in the precinct of the altar of soil, planning Cao’s destruction. Its founder, Cao Shu Zhenduo, asked them to wait for Gongsun Qiang, and they agreed. In the morning the man searched Cao, but there was no such person. He warned his son, “After I die, if you hear that Gongsun Qiang is governing, you must leave.” When Yang became Earl of Cao, he loved hunting and fowling. Gongsun Qiang, a man from the borders who also loved fowling, caught a white goose, presented it, and talked about the art of the chase, which pleased the earl. Asked about government, he pleased him still more. He became a favorite and was made minister of works, in charge of the state. The dreamer’s son then left. Qiang told the earl how to become overlord, and the earl followed his advice, breaking with Jin and provoking Song. Song attacked, and Jin did not come to help. Five towns were built in Cao’s suburbs, named Shuqiu, Yiqiu, Dacheng, Zhong and Yu.
    readings:
      - {lemma: 好, context: 好田, pinyin: hào}
      - {lemma: 好, context: 好弋, pinyin: hào}
      - {lemma: 說, context: 之說, pinyin: shuō}
      - {lemma: 說, context: 說於, pinyin: shuō}
      - {lemma: 奸, pinyin: gān, reason: {zh: 通「干」, en: 'For 干: to offend against'}}
