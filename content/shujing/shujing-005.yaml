section: shujing-yu
title: {zh: 益稷, en: 'Yi and Ji: Yu Tells of the Flood'}
aliases: [有鳳來儀, 簫韶九成, 元首股肱, Yi Ji]
introduction:
  zh: 今文本中本篇原是《皋陶謨》的後半，因禹提到益和稷而得名。禹自述治水的辛勞，舜把臣子比作自己的手足耳目，隨後樂聲大作，鳳凰來舞。篇末君臣唱和的歌辭，常被看作最早的賡和之作。
  en: Originally the second half of Gao Yao’s Counsels, this chapter is named for two men who helped Yu. Yu recalls his labors against the flood, and Shun calls his ministers his limbs, ears and eyes. Music then draws the phoenix to court, and ruler and minister exchange songs that mix praise with warning.
anthology: 舜請禹也說幾句，禹說自己沒什麼可說，只知道每天埋頭做事。洪水淹到山腰的那些年，他翻山開路，疏通江河，又同益和稷設法給災民找糧食。他在塗山成婚，只住了四天就走；兒子啟呱呱啼哭，他也顧不上照看。後來水土平定，朝堂上奏起《簫韶》，連鳳凰都飛來了，君臣卻仍在歌裡互相提醒，不可懈怠。
corrections:
  - {segment: 005-1a.6, old: 「都！帝。予何言？, new: 「都！帝，予何言？, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.21, old: 暨稷播奏庶艱食、鮮食，, new: 暨稷播，奏庶艱食鮮食。, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.29, old: 「都！帝。慎乃在位。」, new: 「都！帝，慎乃在位。」, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.36, old: 惟動丕應。, new: 惟動丕應, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.37, old: 徯志以昭受上帝，, new: 徯志。以昭受上帝，, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.52, old: 山、龍、華蟲、, new: 山、龍、華蟲，, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.53, old: 作會，宗彝、, new: 作會；宗彝、, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.55, old: 黼黻、絺繡，, new: 黼、黻，絺繡，, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.63, old: 汝聽；, new: 汝聽。, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.68, old: 欽四鄰，, new: 欽四鄰。, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.80, old: 「俞哉！帝。, new: 「俞哉！帝, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.84, old: 萬邦黎獻, new: 萬邦黎獻，, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.85, old: 共惟帝臣。, new: 共惟帝臣，, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.86, old: 惟帝時舉，, new: 惟帝時舉。, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.120, old: 夔曰, new: 夔曰：, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.121, old: 戛擊鳴球，, new: 「戛擊鳴球、, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.122, old: 搏拊琴瑟，, new: 搏拊琴瑟, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.126, old: 下管鼗、鼓，, new: 下管鼗鼓，, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.130, old: 簫韶九成，, new: 《簫韶》九成，, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.131, old: 鳳皇來儀。, new: 鳳皇來儀。」, reason: Punctuation follows the sentence structure.}
  - {segment: 005-1a.136, old: 帝庸作歌。, new: 帝庸作歌，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 005-1a.3
    last: 005-1a.27
    opening: 帝曰來禹汝
    vernacular: 帝舜說：「來！禹，你也說些善言吧。」禹下拜說：「啊！帝，我有什麼可說的呢？我只想著每天勤勉不息。」皋陶說：「噢！是怎樣的呢？」禹說：「洪水漫天，浩浩蕩蕩地包圍高山，漫上丘陵，百姓迷惘，陷溺在水中。我乘坐四種交通工具，沿著山勢砍樹開路。我和益一起，把新獵獲的鳥獸送給民眾吃。我疏通九州的大河，使它們流到四海；挖深田間的溝渠，使它們流入大河。又和稷一起播種，把辛苦種出的糧食和鮮肉送給民眾。我勉勵他們互通有無，交換積存的貨物。百姓這才吃上糧食，各邦開始安定。」皋陶說：「是啊！要效法你的善言。」
    english: The emperor said, “Come! Yu, you too must have good words.” Yu bowed and said, “Ah! Emperor, what can I say? I think only of working hard each day.” Gao Yao said, “Oh! How so?” Yu said, “The flood rose to the sky, enfolding the mountains and overtopping the hills, and the people were bewildered and drowning. I rode my four conveyances and followed the mountains, cutting through the trees. With Yi I supplied the people with fresh meat. I opened the nine rivers to the four seas and deepened the ditches and canals to the rivers. With Ji I sowed, and supplied the people with hard-won grain as well as fresh meat. I urged them to trade what they had for what they lacked and to exchange their stores. So the people had grain to eat, and all the states began to be orderly.” Gao Yao said, “Yes! We will take your good words as our model.”
    variants:
      - lemma: 艱
        kind: textual
        text: 根
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「根食」，指有根生長的百穀；「艱食」則指辛苦耕種才得到的糧食。
          en: Ma Rong has 根, “food from rooted plants,” instead of food won by hard labor.
  - first: 005-1a.28
    last: 005-1a.41
    opening: 禹曰都帝慎
    vernacular: 禹說：「啊！帝，您在位要謹慎。」帝舜說：「是啊！」禹說：「安守您應處的位置，留心事情的苗頭，求得安穩；輔臣正直，您一有舉動，天下就會大加響應，等候您的意旨。這樣明白地承受上帝的使命，上天就會再三賜給您福澤。」帝舜說：「唉！大臣就是親近的人啊！親近的人就是大臣啊！」
    english: Yu said, “Ah! Emperor, be careful in your position.” The emperor said, “Yes!” Yu said, “Rest in your proper place, watch the beginnings of things, and seek stability. If your helpers are upright, every move will meet a great response from those who await your will. So you will manifestly receive the charge of the Lord on High, and Heaven will renew its mandate with blessings.” The emperor said, “Ah! Ministers are my close companions! My close companions are my ministers!”
  - first: 005-1a.42
    last: 005-1a.63
    opening: 禹曰俞帝曰
    vernacular: 禹說：「是啊！」帝舜說：「大臣是我的腿、臂、耳、目。我想幫助人民，你們來輔佐；我想在四方施展力量，你們來實行；我想展示古人服飾的圖象，把日、月、星辰、山、龍、雉鳥畫在上衣上，把宗廟彝器、水藻、火、白米、斧形、兩弓相背形繡在下裳上，用五種顏料鮮明地染出五色，製成禮服，你們來辨明；我想聽六律、五聲、八音，從中考察治亂，並傳布和採納合於五德的言論，你們來審聽。
    english: 'Yu said, “Yes!” The emperor said, “My ministers are my legs and arms, my ears and eyes. When I wish to help the people, you assist me. When I wish to extend my strength to the four quarters, you act. I wish to display the emblems of the ancients: sun, moon, stars, mountain, dragon and pheasant in painting; temple vessels, waterweed, fire, rice, the axe and the paired bows in embroidery. When the five dyes are brightly applied in five colors to make the robes, you distinguish them. When I wish to hear the six pitches, five notes and eight kinds of instrument, to examine order and neglect and to send out and receive the five kinds of utterance, you listen for me.'
    readings:
      - {lemma: 絺, pinyin: zhǐ, reason: {zh: 通「黹」, en: 'For 黹: to embroider'}}
    variants:
      - lemma: 會
        kind: textual
        text: 繪
        witness: jingdian-shiwen
        note:
          zh: 馬融、鄭玄作「繪」，明說這六種圖案是畫上去的，與下文的刺繡相對。
          en: Ma Rong and Zheng Xuan have 繪, making explicit that these six emblems are painted while the next six are embroidered.
      - lemma: 粉米
        kind: textual
        text: 黺
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》把「粉」寫作「黺」，是專指衣上繡紋的字。
          en: The Shiwen notes that the Shuowen writes the first word as 黺, a character reserved for this design on robes.
  - first: 005-1a.64
    last: 005-1a.78
    opening: 予違汝弼汝
    vernacular: 我有過失，你們要匡正；你們不要當面順從，退下去又在背後議論。要敬重前後左右的近臣。那些愚頑而好進讒言的人，如果不在正道上，就用射侯之禮使他們明白是非，用鞭打使他們記住教訓，把過錯寫下來作為記錄，是想讓他們改過，一同生存啊。樂官採納他們的言論，適時宣揚出來；改正了就提拔任用，否則就用刑罰威懾。」
    english: When I err, you must correct me. Do not agree to my face and then withdraw to say something else. Respect the companions on my four sides. As for the obstinate and slanderous, if they are not on the right path, use the archery target to show them up, the rod to make them remember, and writing to keep a record, for we wish them to live along with us. Let the music officers take in their words and make them known in due time. If they reform, receive and employ them; if not, overawe them.”
    readings:
      - {lemma: 說, pinyin: shuō}
      - {lemma: 識, pinyin: zhì}
    variants:
      - lemma: 威
        kind: textual
        text: 畏
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「畏之」，即使他們畏懼；「威」「畏」古時通用。
          en: The Kaowen’s old copy has 畏, “make them fear”; early texts often exchange it with 威, “overawe.”
  - first: 005-1a.79
    last: 005-1a.99
    opening: 禹曰俞哉帝
    vernacular: 禹說：「是啊！帝的光輝照耀天下，直到海邊草木叢生的地方，各邦的賢人都是帝的臣子，全靠帝及時舉用。廣泛採納他們的言論，用功績明白地考察眾人，用車馬服飾酬報功勞。這樣誰敢不謙讓？誰敢不恭敬地響應？帝如果不這樣，好壞不分地一同任用，天天進用人也不會有功效。不要像丹朱那樣傲慢，只喜歡懶散遊蕩，專做戲謔暴虐的事，不分晝夜地胡鬧不休，沒有水也要推著船走。他成群結夥在家裡淫亂，因此斷送了自己的世系。
    english: Yu said, “Yes indeed! The emperor’s light fills the world, to the green growth at the corners of the sea. The worthies of all the states are your subjects, and it is for you to raise them up. Receive their words widely, distinguish them by their achievements, and give chariots and robes for service. Who will then dare not to yield? Who will dare not to respond with reverence? If you do otherwise, treating all alike, they will come forward daily and achieve nothing. Do not be arrogant like Danzhu, who loved only idle roaming and practiced insolence and cruelty, unceasing day and night. He had boats moved where there was no water. He and his companions were dissolute at home, and so he cut off his succession.
    readings:
      - {lemma: 共, pinyin: gòng}
      - {lemma: 好, pinyin: hào}
      - {lemma: 敖, pinyin: ào}
    variants:
      - lemma: 庶
        kind: textual
        text: 試
        witness: zuo-099
        note:
          zh: 《左傳》引作「明試以功」，與《舜典》相同，指用實績來考核。
          en: 'The Zuo Tradition quotes 試, “test,” as in the Canon of Shun: men are tested by their achievements.'
      - lemma: 傲
        kind: textual
        text: 奡
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記「傲」又作「奡」。《論語》有「奡盪舟」，因此有人把它同下文的「罔水行舟」聯繫起來。
          en: The Shiwen records the spelling 奡. The Analects names an Ao who pushed a boat, and some connect him with the boats on dry land here.
  - first: 005-1a.100
    last: 005-1a.119
    opening: 予創若時娶
    vernacular: 我以此為戒，在塗山娶妻，只住了辛、壬、癸、甲四天；啟出生後呱呱啼哭，我也顧不上撫愛他，只是全力籌劃治理水土的工程。我輔助建成五服，範圍達到五千里；每州徵用十二師的人力。向外直到四海，每五國都設立一個首領。他們各自依循正道，建立功績，只有苗民頑抗，不肯出力，帝要留心啊！」帝舜說：「使人遵行我的德教，是你的功業有條有理的結果。」皋陶正恭敬地遵循禹所定的次序，正在施行明示的刑法，務求嚴明。
    english: I took warning from this. I married at Tushan and stayed only the days xin, ren, gui and jia. When Qi wailed and cried, I did not tend him as my son, but gave myself to planning the work on the land. I helped to complete the five domains, extending five thousand li, with twelve companies in each province. Outward to the four seas, I set up a chief for every five states. Each has followed the way and done good work. Only the Miao are obstinate and will not take up their tasks. Let the emperor bear this in mind!” The emperor said, “That they follow my virtue is due to the good order of your work.” Gao Yao was reverently keeping to that order and applying the published punishments with clarity.
    readings:
      - {lemma: 度, pinyin: duó}
  - first: 005-1a.120
    last: 005-1a.135
    opening: 夔曰戛擊鳴
    vernacular: 夔說：「敲起玉磬，打起搏拊，彈起琴瑟來伴唱，祖先的神靈就降臨了。虞舜的貴賓就位，諸侯以德相讓。堂下吹管，搖起小鼓，擊起大鼓，用柷起樂，用敔止樂，笙和大鐘交替演奏，鳥獸都翩翩起舞。《簫韶》演奏了九遍，鳳凰也飛來，舞姿端莊。」夔又說：「啊！我或重或輕地敲起石磬，各種野獸都相隨起舞，眾官之長也真正和諧了。」
    english: Kui said, “When the jade chimes are struck and the hand drum and zithers accompany the singing, the ancestors arrive. The guest of Yu is in his place, and the lords defer to one another in virtue. Below the hall are pipes, rattle drums and drums; the wooden box starts the music and the wooden tiger stops it; mouth organs and great bells take turns; and birds and beasts step in time. When the nine movements of the Xiaoshao are complete, the phoenixes come in stately dance.” Kui said, “Ah! When I strike the stone chimes and tap them, all the beasts join in the dance, and the heads of the offices are truly in harmony.”
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 於, pinyin: wū}
    famousLines:
      - {lemma: 簫韶九成鳳皇來儀, english: 'When the nine movements of the Xiaoshao are complete, the phoenixes come in stately dance.'}
  - first: 005-1a.136
    last: 005-1a.160
    opening: 帝庸作歌曰
    vernacular: 帝舜因此作歌，說：「謹奉上天的命令，要時時留意，要留意細微的苗頭。」於是唱道：「大臣歡欣啊！君主奮起啊！百官的事業興盛啊！」皋陶跪拜叩頭，高聲說：「要記住啊！帶頭興辦事業，要慎守您的法度，要恭敬啊！要屢次省察您的成效，要恭敬啊！」於是接著唱道：「君主英明啊，大臣賢良啊，萬事安寧啊！」又唱道：「君主瑣碎啊，大臣懶惰啊，萬事敗壞啊！」帝舜下拜說：「是啊，去吧，要恭敬啊！」
    english: 'The emperor therefore made a song, saying, “Attend to the Mandate of Heaven at every moment and in every small beginning.” Then he sang, “When the limbs are joyful, the head is lifted up, and all the work prospers!” Gao Yao bowed with his head to his hands and to the ground and said in a loud voice, “Remember! In leading your undertakings, be careful of your laws. Be reverent! Examine your results often. Be reverent!” Then he continued the song: “When the head is wise, the limbs are good, and all affairs are well!” Again he sang, “When the head is taken up with trifles, the limbs are lazy, and everything falls to ruin!” The emperor bowed and said, “Yes. Go, and be reverent!”'
