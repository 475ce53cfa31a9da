section: zuo-wen
title: {zh: 士會歸晉, en: Shi Hui Returns to Jin}
subtitle: {zh: 文公十三年, en: 'Duke Wen, year 13 (614 BCE)'}
aliases: [繞朝贈策, 勿謂秦無人, 邾文公卜遷, 命在養民, Shi Hui Gui Jin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國派人詐降，把士會從秦國騙回來。一個踩腳的暗號，一段以退為進的推辭，再加上繞朝臨別那句「子無謂秦無人」，寫得像一齣短劇。後半邾文公明知遷都對自己不利，仍說國君是為百姓而立的，是民本思想的又一名段。
  en: Jin stages a defection to get Shi Hui back from Qin. A foot trodden in secret, a show of reluctance, and one Qin officer’s parting remark that he was not fooled make a miniature play. Then the ruler of Zhu moves his capital for his people’s good, though told that it will shorten his life.
anthology: 邾文公想把都城遷到繹，占卜的人說：對百姓有利，對您不利。文公說：上天生了百姓，才給他們立國君，為的就是讓他們得利；百姓得了利，我自然也在其中。身邊的人勸道：不遷就能多活幾年，何樂不為？他說：我的使命是養育百姓，壽命長短只是時候問題。於是遷了都。五月，他去世了。君子說，他才真懂得命。
corrections:
  - {segment: 006-259a.18, old: 人、, new: 人，, reason: Enumeration comma used after a topic.}
  - {segment: 006-265a.1, old: 公荅拜, new: 公答拜, reason: Rare graphic form of 答.}
paragraphs:
  - first: 006-247a.2
    last: 006-255a.3
    opening: 十有三年
    kind: annals
    vernacular: 十三年春季，周曆正月。夏季五月壬午日，陳侯朔去世。邾子蘧蒢去世。從正月不下雨，直到秋季七月。太廟正室的屋頂塌壞了。冬季，文公到晉國去。衛侯在沓地會見文公。狄人侵襲衛國。十二月己丑日，文公和晉侯結盟。文公從晉國回來，鄭伯在棐地會見文公。
    english: The thirteenth year, spring, the king’s first month. In summer, in the fifth month, on the day renwu, Shuo, Marquis of Chen, died. Quchu, Viscount of Zhu, died. It did not rain from the first month until autumn, the seventh month. The roof of the great hall of the temple collapsed. In winter, the duke went to Jin. The Marquis of Wey met him at Ta. The Di invaded Wey. In the twelfth month, on the day jichou, the duke made a covenant with the Marquis of Jin. As he returned from Jin, the Earl of Zheng met him at Fei.
  - first: 006-257a.2
    last: 006-258a.1
    opening: 十三年春
    vernacular: 十三年春季，晉侯派詹嘉駐在瑕地，防守桃林的要塞。
    english: In the thirteenth year, in spring, the Marquis of Jin stationed Zhan Jia at Xia to guard the pass of Taolin.
    readings:
      - {lemma: 塞, pinyin: sài}
  - first: 006-258a.2
    last: 006-259a.8
    opening: 晉人患秦
    vernacular: 晉國人擔心秦國任用士會，夏季，六卿在諸浮相見。趙宣子說：「隨會在秦國，賈季在狄人那裡，禍難天天都會到來，怎麼辦？」中行桓子說：「請讓賈季回來，他能處理對外的事，而且有舊日的功勳。」郤成子說：「賈季好作亂，而且罪大，不如隨會。隨會能安於卑賤而知道羞恥，性情柔和卻不可侵犯；他的智謀足以任用。而且沒有罪。」於是派魏壽餘假裝率領魏地叛變，去引誘士會。晉國把壽餘的妻兒抓起來，讓他夜裡逃走。他請求帶著魏地歸附秦國，秦伯答應了。
    english: The men of Jin were worried that Qin was employing Shi Hui. In summer, the six ministers met at Zhufu. Zhao Xuanzi said, “With Hui in Qin and Jia Ji among the Di, trouble comes daily. What shall we do?” Zhonghang Huanzi said, “Let us recall Jia Ji. He is able in foreign affairs and has his family’s past services.” Xi Chengzi said, “Jia Ji is rebellious and his crime was great. Hui is better. He can bear low rank yet has a sense of shame; he is mild but not to be imposed on; and his intelligence is worth employing. Besides, he committed no crime.” So they had Shouyu of Wei pretend to rebel with his town, to lure Shi Hui. They arrested his family in Jin and let him escape by night. He asked to go over to Qin, and the earl agreed.
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 知, pinyin: zhì}
  - first: 006-259a.9
    last: 006-260a.1
    opening: 履士會之
    vernacular: 壽餘在朝廷上踩了一下士會的腳。秦伯駐軍在黃河西岸，魏地的人在東岸，壽餘說：「請派一位原是河東的人、能和魏地那幾位官員說得上話的，我和他先過去。」秦伯派士會去。士會推辭說：「晉國人是虎狼，如果他們說話不算數，臣死了，妻子兒女也被殺，對您沒有好處，後悔也來不及。」秦伯說：「如果他們說話不算數，我不送還你的妻兒，有黃河為證！」士會這才動身。繞朝送給他一條馬鞭，說：「您不要以為秦國沒有人，只是我的計謀恰好不被採用罷了。」渡過黃河以後，魏地的人歡呼著擁他回去。秦國人送還了他的妻兒。他的族人留在秦國的，就是劉氏。
    english: 'At court he trod on Shi Hui’s foot. The Earl of Qin camped with his army west of the Yellow River, and the men of Wei were on the east. Shouyu said, “Give me an easterner who can talk with the officers there, and I will go ahead with him.” Shi Hui was chosen. He declined: “The men of Jin are tigers and wolves. If they break their word, I shall die and my wife and children be executed. It will do you no good, and it will be too late for regret.” The earl said, “If they break their word and I do not send your family back to you, may the river be my witness!” So he went. Rao Zhao gave him a whip and said, “Do not think that Qin has no men. It just happens that my advice was not taken.” Once he had crossed, the men of Wei raised a cheer and went home. Qin sent back his family. Those who stayed became the Liu lineage.'
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 朝, context: 朝贈, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
  - first: 006-260a.2
    last: 006-262a.1
    opening: 邾文公卜
    vernacular: 邾文公為遷都到繹地而占卜。史官說：「對百姓有利，對國君不利。」邾子說：「如果對百姓有利，就是我的利益。上天生育百姓而為他們設立國君，是為了使他們得利。百姓已經得利了，我一定也在其中。」身邊的人說：「不遷都，壽命可以延長，您為什麼不這樣做？」邾子說：「我的使命在於養育百姓。死得早或晚，是時運。如果對百姓有利，就遷吧，沒有比這更吉利的！」於是遷到繹地。五月，邾文公去世。君子說：「他懂得天命。」
    english: Duke Wen of Zhu divined about moving his capital to Yi. The scribe said, “It will benefit the people but not the ruler.” He said, “If it benefits the people, that is my benefit. Heaven gave birth to the people and set up rulers in order to benefit them. If they benefit, I am sure to share in it.” His attendants said, “Your life could be lengthened. Why not choose that?” He said, “My mandate lies in nourishing the people. Whether death comes soon or late is a matter of time. If the people benefit, let us move. Nothing could be more auspicious!” So they moved to Yi. In the fifth month, Duke Wen of Zhu died. The gentleman says, “He understood his mandate.”
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 長, context: 長也, pinyin: cháng}
      - {lemma: 長, context: 長時, pinyin: cháng}
    famousLines:
      - {lemma: 天生民而樹之君以利之也, english: Heaven gave birth to the people and set up rulers in order to benefit them.}
  - first: 006-262a.2
    last: 006-265a.1
    opening: 秋七月大
    vernacular: 秋季七月，太廟正室的屋頂塌壞了，記下來是因為不恭敬。冬季，文公到晉國去，朝見，並且重申舊盟。衛侯在沓地會見文公，請他幫助與晉國講和。文公回國途中，鄭伯在棐地會見他，也請他幫助與晉國講和。文公都替他們辦成了。鄭伯和文公在棐地宴飲，鄭國的子家賦《鴻鴈》。季文子說：「敝國國君也免不了這樣的憂患。」文子賦《四月》，子家賦《載馳》的第四章。文子賦《采薇》的第四章。鄭伯拜謝。文公答拜。
    english: In autumn, in the seventh month, the roof of the great hall collapsed; it is recorded to show a lack of respect. In winter, the duke went to Jin to pay a court visit and renew the covenant. The Marquis of Wey met him at Ta and asked for help in making peace with Jin. On his way back, the Earl of Zheng met him at Fei and asked the same. He arranged it for both. At the earl’s banquet for him at Fei, Zijia of Zheng recited “The Wild Geese.” Ji Wenzi said, “Our ruler is not free of such cares himself,” and recited “The Fourth Month.” Zijia recited the fourth stanza of “Galloping On.” Wenzi recited the fourth stanza of “Gathering Ferns.” The earl bowed, and the duke bowed in return.
    variants:
      - lemma: 共
        kind: loan
        text: 恭
        note:
          zh: 「共」通「恭」，是說聽任宗廟失修，就是對祖先不恭。
          en: '共 stands for 恭: letting the temple decay shows disrespect for the ancestors.'
