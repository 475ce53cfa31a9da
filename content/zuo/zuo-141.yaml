section: zuo-xuan
title: {zh: 申叔時諫縣陳, en: Shen Shushi Objects to the Annexation of Chen}
subtitle: {zh: 宣公十一年, en: 'Duke Xuan, year 11 (598 BCE)'}
aliases: [蹊田奪牛, 牽牛蹊田, 蒍艾獵城沂, Shen Shu Shi Jian Xian Chen]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚莊王以討伐弒君者為名攻入陳國，隨即把它改為楚國的縣。群臣道賀，只有申叔時用「蹊田奪牛」的比喻，指出這是以討罪始、以貪利終，莊王便恢復了陳國。前面寫蒍艾獵築城的一段，是先秦工程管理的難得記錄。
  en: 'King Zhuang enters Chen to punish a regicide and then annexes it. Shen Shushi alone withholds congratulations: a man whose ox tramples a field is at fault, but one does not confiscate the ox. The king restores the state. An earlier paragraph gives a rare step-by-step account of planning a city wall.'
anthology: 楚莊王殺了弒君的夏徵舒，順勢把陳國變成楚國的一個縣。人人都來道賀，只有申叔時不說話。莊王責問他，他說：「有人牽牛踩了別人的田，固然不對；可是因此奪走他的牛，就罰得太重了。您以討罪號召諸侯，卻以貪心收場，恐怕不行吧？」莊王說：「說得好！」於是重新封立了陳國。
paragraphs:
  - first: 007-204a.2
    last: 007-210a.3
    opening: 十有一年
    kind: annals
    vernacular: 十一年春天，周曆正月。夏天，楚王、陳侯、鄭伯在辰陵結盟。公孫歸父會合齊國人攻打莒國。秋天，晉侯在欑函會見狄人。冬天十月，楚國人殺了陳國的夏徵舒。丁亥日，楚王進入陳國。把公孫寧、儀行父送回陳國。
    english: In the eleventh year, it was spring, the royal first month. In summer, the Viscount of Chu, the Marquis of Chen and the Earl of Zheng made a covenant at Chenling. Gongsun Guifu joined the men of Qi in attacking Ju. In autumn, the Marquis of Jin met the Di at Cuanhan. In winter, in the tenth month, the men of Chu killed Xia Zhengshu of Chen. On the day dinghai, the Viscount of Chu entered Chen. He restored Gongsun Ning and Yi Xingfu to Chen.
    variants:
      - lemma: 辰
        kind: textual
        text: 夷
        witness: guliang
        note:
          zh: 《穀梁》經文作「夷陵」，與《左傳》的「辰陵」不同，記的是同一次盟會。
          en: The Guliang’s Annals places the same covenant at 夷陵, Yiling.
  - first: 007-212a.2
    last: 007-215a.1
    opening: 十一年春
    vernacular: 十一年春天，楚王攻打鄭國，到達櫟地。子良說：「晉國、楚國不致力於德行而用武力相爭，誰來我們就順從誰好了。晉國、楚國不講信用，我們怎能講信用？」於是順從了楚國。夏天，楚國在辰陵主持結盟，是因為陳國、鄭國順服了。楚國的左尹子重侵襲宋國，楚王在郔地等待。令尹蒍艾獵在沂地築城，派封人籌劃工程，再交給司徒。他估量工作量，規定日期，分配材料和用具，取平夾板和支柱，使運土和夯土的人力相稱，計算土方和材料，研究取料的遠近，巡視城基，準備乾糧，審選主管的人員。工程三十天完成，沒有超出原定的計畫。
    english: In the eleventh year, in spring, the Viscount of Chu attacked Zheng and reached Li. Ziliang said, “Jin and Chu contend by arms instead of cultivating virtue. We may as well side with whichever comes. If Jin and Chu keep no faith, how can we?” So Zheng followed Chu. In summer, Chu made a covenant at Chenling, Chen and Zheng having submitted. Zizhong, Chu’s minister of the left, invaded Song, while the king waited at Yan. Chief Minister Wei Ailie walled Yi. He had the border officer plan the work and hand the plan to the minister of the people. He estimated the labor and set the days, allotted materials and tools, leveled the boards and posts, matched the basket carriers to the rammers, calculated earth and supplies, considered distances, surveyed the foundations, prepared provisions and assessed the overseers. The work was finished in thirty days, without exceeding the plan.
    readings:
      - {lemma: 重, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 稱, pinyin: chèn}
      - {lemma: 度, pinyin: duó}
    variants:
      - lemma: 榦
        kind: textual
        text: 幹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「幹」，別本作「榦」，指築牆時立在兩頭的木柱。
          en: 'The Shiwen’s text has 幹, with 榦 in another copy: the posts that hold the boards for a rammed-earth wall.'
  - first: 007-215a.2
    last: 007-217a.1
    opening: 晉郤成子
    vernacular: 晉國的郤成子向各部狄人謀求和好。各部狄人痛恨赤狄的役使，就歸服了晉國。秋天，在欑函會見，是因為各部狄人歸服了。這一次出行，大夫們想把狄人召來。郤成子說：「我聽說，沒有德行，就不如勤勞；不勤勞，憑什麼要求別人？能夠勤勞，就會有成果。還是到他們那裡去吧。《詩》說：『文王已經很勤勞了。』文王尚且勤勞，何況缺少德行的人呢？」
    english: Xi Chengzi of Jin sought peace with the various Di tribes. They resented their servitude to the Red Di and so submitted to Jin. In autumn, the meeting at Cuanhan marked their submission. On this occasion the high officers wanted to summon the Di. Xi Chengzi said, “I have heard that, lacking virtue, there is nothing like hard work. Without hard work, how can we ask anything of others? If we can work hard, results will follow. Let us go to them. The Songs say, ‘King Wen labored hard.’ If even King Wen labored, how much more should those of little virtue?”
  - first: 007-217a.2
    last: 007-218a.36
    opening: 冬楚子為
    vernacular: 冬天，楚王因為陳國夏氏作亂的緣故，攻打陳國。他對陳國人說：「不要驚慌！我只是要討伐少西氏。」於是進入陳國，殺了夏徵舒，在栗門把他車裂。隨即把陳國改為楚國的縣。這時陳侯正在晉國。申叔時出使齊國，回來，覆命以後就退下了。楚王派人責備他，說：「夏徵舒做出無道的事，殺了他的國君，寡人率領諸侯討伐並殺了他，諸侯、縣公都來祝賀寡人，唯獨你不祝賀寡人，是什麼緣故？」申叔時回答說：「還可以申述理由嗎？」楚王說：「可以啊！」他說：「夏徵舒殺了他的國君，罪過很大；討伐並殺了他，是君王的義舉。不過人們也有句話說：『有人牽著牛踩過別人的田，田主就奪了他的牛。』牽牛踩田的人，確實有罪；可是奪走他的牛，懲罰就太重了。諸侯跟從您，是說要討伐有罪的人。現在把陳國改為縣，就是貪圖它的財富。用討伐罪人號召諸侯，卻以貪婪收場，恐怕不可以吧？」
    english: 'In winter, the Viscount of Chu attacked Chen because of the Xia lineage’s revolt. He told its people, “Do not be alarmed! I mean to punish only the house of Shaoxi.” He entered Chen, killed Xia Zhengshu, and had him torn apart by chariots at the Li Gate. He then made Chen a district of Chu. The Marquis of Chen was in Jin. Shen Shushi, back from a mission to Qi, made his report and withdrew. The king sent someone to reprove him: “Xia Zhengshu acted wickedly and assassinated his ruler. With the lords I punished and executed him. The lords and the district governors have all congratulated me. You alone have not. Why?” He replied, “May I still explain?” The king said, “You may!” He said, “Xia Zhengshu’s crime in assassinating his ruler was great, and to punish and execute him was just. But people have a saying: ‘He led his ox across another’s field, and they took his ox away.’ The one who led the ox across was certainly at fault, but to take his ox is too heavy a penalty. The lords followed you because you said you were punishing the guilty. To make Chen a district now is to covet its wealth. You summoned the lords to punish and would end in greed. Surely that will not do?”'
    readings:
      - {lemma: 為, context: 為陳, pinyin: wèi}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 蹊, context: 蹊人, pinyin: xī}
      - {lemma: 蹊, context: 蹊者, pinyin: xī}
    variants:
      - lemma: 弒
        context: 道弒
        kind: textual
        text: 殺
        witness: siku-zuo
        note:
          zh: 四庫本作「殺」，少了「弒」字以下犯上的意味。
          en: The Siku edition has plain 殺, “killed,” without the sense of a crime against a superior.
  - first: 007-218a.37
    last: 007-219a.1
    opening: 王曰善哉
    vernacular: 楚王說：「說得好啊！我沒有聽過這樣的話。把它還回去，可以嗎？」申叔時回答說：「這就是我們小人所說的『從別人懷裡拿了東西再還給他』。」於是重新封立陳國。從每個鄉帶一個人回楚國，把他們聚居的地方叫作夏州。所以《春秋》寫作「楚王進入陳國。把公孫寧、儀行父送回陳國」，是記下楚王合乎禮。
    english: The king said, “Excellent! I had not heard this before. May I give it back?” He replied, “That is what we common folk call ‘taking something from a man’s bosom and handing it to him.’” So the king restored Chen. He took one man from each of its districts back with him, and called their settlement Xiazhou. Thus the record says, “The Viscount of Chu entered Chen. He restored Gongsun Ning and Yi Xingfu to Chen,” recording that he acted with ritual propriety.
  - first: 007-219a.2
    last: 007-220a.1
    opening: 厲之役鄭
    vernacular: 厲地那一役，鄭伯逃了回去，從那以後楚國一直沒能如願。鄭國在辰陵接受了盟約以後，又請求事奉晉國。
    english: In the affair at Li, the Earl of Zheng had fled home, and since then Chu had not had its way. Having accepted the covenant at Chenling, Zheng again sought to serve Jin.
