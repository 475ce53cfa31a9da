section: zuo-zhao
title: {zh: 孟僖子學禮, en: Meng Xizi Studies Ritual}
subtitle: {zh: 昭公七年, en: 'Duke Zhao, year 7 (535 BCE)'}
aliases: [正考父鼎銘, 禮人之幹也, 三命而俯, 衛靈公之立, Meng Xi Zi Xue Li]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 孟僖子出使時不會行禮，深以為恥，回國後到處求教，臨終還囑咐兩個兒子拜孔丘為師。這是《左傳》記述孔子家世的重要段落，所引正考父的鼎銘尤其有名。篇末寫衛國憑夢兆和《周易》選立靈公。
  en: Shamed by his ignorance on a state visit, Meng Xizi takes up the study of ritual and on his deathbed sends his sons to Confucius. His speech is our earliest account of Confucius’s ancestry and quotes a famous inscription on humility. Wey meanwhile chooses a ruler by dreams and the Zhouyi.
anthology: 孟僖子臨終前對家臣說：禮是做人的根本，有個叫孔丘的將會大有成就。他的祖先正考父輔佐三代國君，官越大越謙恭，鼎上刻著：第一次受命低頭，第二次彎腰，第三次俯下身子，貼著牆根快步走，也沒有人敢欺侮我。這樣的人家必出賢人，我死後，讓兩個兒子去跟他學禮。孔子後來稱讚他是能補過的君子。
corrections:
  - {segment: 010-200a.4, old: 不能禮, new: 不能相禮, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 010-203a.21, old: ䷂, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-203a.25, old: ䷂, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-203a.26, old: ䷇, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-203a.11, old: 夢恊。, new: 夢協。, reason: Standard form of the character.}
paragraphs:
  - first: 010-200a.2
    last: 010-200a.16
    opening: 九月公至
    vernacular: 九月，昭公從楚國回國。孟僖子為自己不會贊助禮儀而苦惱，就研習禮，只要是懂禮的人，就去向他學習。到他將死的時候，召來手下的大夫，說：「禮，是做人的主幹。沒有禮，就無法立身。我聽說將有一位通達的人叫孔丘，是聖人的後代，他的家族卻在宋國衰亡了。
    english: In the ninth month the duke returned from Chu. Meng Xizi was distressed at having been unable to direct the rites, so he studied them, going to anyone who was versed in ritual. When he was about to die, he summoned his grandees and said, “Ritual is a person’s trunk. Without it one cannot stand. I have heard that there is to be a man of penetration named Kong Qiu. He descends from a sage, though his family was destroyed in Song.
    variants:
      - lemma: 不能相禮
        kind: textual
        text: 不能禮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本沒有「相」字，只說不懂禮；有「相」字則專指不會贊助禮儀。
          en: The Shiwen’s own text lacks 相, saying that he did not know ritual; with it, he could not direct a ceremony.
    famousLines:
      - {lemma: 禮人之幹也無禮無以立, english: Ritual is a person’s trunk. Without it one cannot stand.}
  - first: 010-200a.17
    last: 010-201a.1
    opening: 其祖弗父
    vernacular: 「他的祖先弗父何本該擁有宋國，卻讓給了厲公。到了正考父，輔佐戴公、武公、宣公，三次受命，一次比一次恭敬，所以他的鼎銘說：『第一次受命就低頭，第二次受命就彎腰，第三次受命就俯身，沿著牆根快步走，也沒有人敢欺侮我。在這鼎裡煮稠粥，在這鼎裡煮稀粥，用來餬我的口。』他恭敬到這個地步。臧孫紇有句話說：『有光明德行的聖人，如果自己不能當政，他的後代一定有通達的人。』現在大概要應在孔丘身上吧！我如果能得善終，一定要把說和何忌託付給這位先生，讓他們事奉他，向他學禮，來穩固他們的地位。」所以孟懿子和南宮敬叔拜孔子為師。孔子說：「能夠彌補過失的人，是君子。《詩》說『君子是準則，是榜樣』，孟僖子可以作為準則和榜樣了。」
    english: “His ancestor Fufu He could have had Song but gave it to Duke Li. Later Zheng Kaofu assisted Dukes Dai, Wu and Xuan, and grew more respectful with each of his three appointments. So the inscription on his cauldron says, ‘At the first appointment I bowed my head; at the second I bent my back; at the third I stooped low. I hurry along by the wall, yet no one dares insult me. In this I cook my porridge, in this my gruel, to fill my mouth.’ Such was his respectfulness. Zangsun He once said, ‘If a sage of bright virtue does not rule in his own time, there is sure to be a man of penetration among his descendants.’ Now it will surely be Kong Qiu! If I die in peace, be sure to entrust Yue and Heji to the Master. Have them serve him and study ritual with him, to secure their positions.” So Meng Yizi and Nangong Jingshu took Confucius as their teacher. Confucius said, “One who can make up for his faults is a gentleman. The Songs say, ‘The gentleman is a pattern and an example.’ Meng Xizi may be taken as a pattern and an example.”
    readings:
      - {lemma: 父, context: 父何, pinyin: fǔ}
      - {lemma: 鬻, pinyin: zhōu, reason: {zh: 通「粥」, en: 'For 粥: gruel'}}
      - {lemma: 屬, pinyin: zhǔ}
  - first: 010-201a.2
    last: 010-202a.1
    opening: 單獻公棄
    vernacular: 單獻公拋棄親族，任用外來的人。冬季十月辛酉日，襄公、頃公的族人殺了獻公，立成公為君。
    english: Duke Xian of Shan set aside his kinsmen and employed outsiders. In winter, in the tenth month, on the day xinyou, the lineages of Dukes Xiang and Qing killed him and established Duke Cheng.
    readings:
      - {lemma: 頃, pinyin: qīng}
  - first: 010-202a.2
    last: 010-203a.1
    opening: 十一月季
    vernacular: 十一月，季武子去世。晉侯對士文伯說：「我問的日食那件事，應驗了。可以經常這樣推斷嗎？」回答說：「不可以。六物各不相同，民心不一致，事情的次序不相類，官員的好壞不一樣，開頭相同而結局不同，怎麼可以經常這樣推斷？《詩》說：『有的人安閒地在家休息，有的人為國事操勞憔悴』，結局的不同就像這樣。」晉侯問：「什麼叫六物？」回答說：「說的是歲、時、日、月、星、辰。」晉侯說：「很多人對我講過辰，說法卻都不同，什麼叫辰？」回答說：「日月相會叫作辰，所以用它來和記日的天干相配。」
    english: In the eleventh month Ji Wuzi died. The Marquis of Jin said to Boxia, that is, Shi Wenbo, “What I asked about the eclipse has come true. Can it always be done?” He replied, “No. The six things differ, the people’s minds are not one, the order of affairs is not alike, and officials are not of one standard. Things that begin alike end differently. How could it always be done? The Songs say, ‘Some rest at home in comfort; some wear themselves out serving the state.’ So different are the ends.” The marquis asked, “What are the six things?” He replied, “The year, the season, the sun, the moon, the stars and the chen.” The marquis said, “Many have told me about the chen, and no two agree. What is it?” He replied, “The conjunction of sun and moon is called chen. That is why the twelve are paired with the names of the days.”
    readings:
      - {lemma: 語, pinyin: yù}
    variants:
      - lemma: 憔
        kind: textual
        text: 盡
        witness: shijing-205
        note:
          zh: 今本《詩經·北山》作「或盡瘁事國」，是竭盡勞苦的意思，《釋文》也指出了這一點。
          en: The received Song “Northern Hills” has 盡瘁, “utterly exhaust themselves,” as the Shiwen also notes.
  - first: 010-203a.2
    last: 010-203a.14
    opening: 衛襄公夫
    vernacular: 衛襄公的夫人姜氏沒有兒子，寵姬婤姶生了孟縶。孔成子夢見衛國的始祖康叔對自己說：「立元為國君，我讓孔羈的孫子孔圉和史苟輔佐他。」史朝也夢見康叔對自己說：「我將命令你的兒子史苟和孔烝鉏的曾孫孔圉輔佐元。」史朝去見成子，把夢告訴他，兩人的夢相合。晉國韓宣子執政、到各國聘問的那一年，婤姶又生了一個兒子，就給他取名叫元。
    english: Lady Jiang, consort of Duke Xiang of Wey, had no son. His favorite Zhou’e bore Meng Zhi. Kong Chengzi dreamed that Kangshu, the founder of Wey, told him, “Establish Yuan. I will have Ji’s grandson Yu and the scribe Gou assist him.” The scribe Zhao also dreamed that Kangshu told him, “I shall order your son Gou and Kong Zhengchu’s great-grandson Yu to assist Yuan.” The scribe Zhao went to see Chengzi and told him the dream, and the dreams agreed. In the year when Han Xuanzi of Jin took over the government and toured the states, Zhou’e bore a son, and he was named Yuan.
    readings:
      - {lemma: 相, context: 相之, pinyin: xiàng}
      - {lemma: 朝, context: 朝亦, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 相, context: 相元, pinyin: xiàng}
      - {lemma: 朝, context: 朝見, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
  - first: 010-203a.15
    last: 010-204a.1
    opening: 孟縶之足
    vernacular: 孟縶的腳有毛病，走路不便。孔成子用《周易》占筮，祝告說：「希望元享有衛國，主持國家。」得到《屯》卦。又祝告說：「我想立縶，希望神靈能夠讚許。」得到《屯》卦變為《比》卦。他拿給史朝看。史朝說：「卦辭說『元亨』，就是元享有國家，還有什麼可疑的？」成子說：「『元』不是指年長的嗎？」回答說：「康叔給他取了這個名字，可以說是為首的了。孟縶不是健全的人，不能列為宗主，不可以叫作為首的。況且那爻辭說：『利於建立諸侯。』如果按次序繼位吉利，還說什麼建立？建立就不是按次序繼位。兩次的卦都這樣說，您還是立他吧！康叔這樣命令，兩次的卦這樣告知，占筮和夢相合，這是武王所依從的，為什麼不聽從？腳有毛病的人只能待在家裡。國君要主持國家，親臨祭祀，撫養百姓，事奉鬼神，參加盟會朝見，又怎能待在家裡？各按對他有利的去做，不也很好嗎？」所以孔成子立了靈公。十二月癸亥日，安葬衛襄公。
    english: Meng Zhi had bad feet and could not walk well. Kong Chengzi divined with the Zhouyi, saying, “May Yuan enjoy the state of Wey and preside over its altars.” He obtained Zhun, Difficult Beginning. He then said, “I would establish Zhi. May it be approved.” He obtained Zhun changing to Bi, Union. He showed these to the scribe Zhao, who said, “‘Yuan succeeds.’ What doubt is there?” Chengzi said, “Does yuan not mean the eldest?” He replied, “Kangshu named him, so he may be called the first. Meng is not a whole man and will have no place in the ancestral line. He cannot be called the first. Besides, the text says, ‘It is beneficial to set up a lord.’ If regular succession were auspicious, why set one up? Setting up is not succession. Both hexagrams say it. Set him up! Kangshu has commanded it, and two hexagrams have declared it. When the stalks agree with a dream, that is what King Wu acted on. Why not follow it? One with weak feet stays at home. A lord presides over the altars, attends sacrifices, cares for the people, serves the spirits, and goes to meetings and court visits. How can he stay at home? Is it not well for each to do what benefits him?” So Kong Chengzi established Duke Ling. In the twelfth month, on the day guihai, Duke Xiang of Wey was buried.
    readings:
      - {lemma: 朝, context: 朝史, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 朝, context: 朝曰, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 何建
        kind: textual
        text: 可建
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「可建」，反問就變成了肯定，與下句「建非嗣也」不大連貫。
          en: Another copy in the Shiwen has 可, “may set up,” turning the question into a statement that fits the next sentence poorly.
