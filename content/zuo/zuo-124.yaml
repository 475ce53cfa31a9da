section: zuo-wen
title: {zh: 楚莊王滅庸, en: King Zhuang of Chu Extinguishes Yong}
subtitle: {zh: 文公十六年, en: 'Duke Wen, year 16 (611 BCE)'}
aliases: [宋人弒昭公, 公子鮑禮於國人, Chu Zhuang Wang Mie Yong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚國鬧大饑荒，戎、庸、百濮一齊來犯。蒍賈反對遷都，主張出兵；楚軍七次佯敗，使庸人驕傲鬆懈，終於滅庸。後半寫宋國公子鮑散糧收攬人心，宋昭公明知祖母要殺自己，仍不肯逃亡，可與楚國的轉危為安對讀。
  en: Famine exposes Chu to attack on every side. Wei Jia argues against moving the capital, and seven feigned defeats lull Yong into ruin. In Song, meanwhile, Gongzi Bao wins the people with grain, while Duke Zhao, knowing that his grandmother plans his death, declines to flee.
anthology: 楚國大饑，四鄰趁機反叛，有人提議遷都。蒍賈說：「我們能去的地方，敵人也能去，不如攻打庸國。」楚軍一出動，百濮果然散去。到了庸國，楚軍交戰七次，七次都假裝敗逃。庸人說：「楚國不值得一打。」從此不再防備。楚莊王乘驛車趕到前線，分兩路進攻，聯合秦人、巴人，一舉滅了庸國。
corrections:
  - {segment: 006-342a.18, old: 子、, new: 子，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 006-325a.2
    last: 006-331a.3
    opening: 十有六年
    kind: annals
    vernacular: 十六年春天，季孫行父在陽穀會見齊侯，齊侯不肯和他結盟。夏天五月，文公第四次沒有在朔日聽政。六月戊辰日，公子遂和齊侯在郪丘結盟。秋天八月辛未日，夫人姜氏去世。拆毀泉臺。楚國人、秦國人、巴國人滅了庸國。冬天十一月，宋國人殺了他們的國君杵臼。
    english: In the sixteenth year, in spring, Jisun Xingfu met the Marquis of Qi at Yanggu, but the marquis would not make a covenant with him. In summer, in the fifth month, the duke for the fourth time did not hold the new-moon audience. In the sixth month, on the day wuchen, Gongzi Sui and the Marquis of Qi made a covenant at Qiqiu. In autumn, in the eighth month, on the day xinwei, the consort, Lady Jiang, expired. The Quan Terrace was demolished. The men of Chu, Qin and Ba extinguished Yong. In winter, in the eleventh month, the people of Song assassinated their ruler, Chujiu.
    variants:
      - lemma: 郪
        kind: textual
        text: 犀
        witness: gongyang
        note:
          zh: 《公羊》經文作「犀丘」。「郪」舊有西音，與「犀」相近。
          en: The Gongyang’s Annals has 犀丘, Xiqiu. An old reading of 郪 was close to 犀.
      - lemma: 郪
        kind: textual
        text: 師
        witness: guliang
        note:
          zh: 《穀梁》經文作「師丘」，三傳對這個會盟地點各有一種寫法。
          en: The Guliang’s Annals has 師丘, Shiqiu, so each of the three traditions spells the site differently.
      - lemma: 杵
        kind: textual
        text: 處
        witness: gongyang
        note:
          zh: 《公羊》經文把宋昭公的名字寫作「處臼」。
          en: The Gongyang’s Annals spells Duke Zhao of Song’s name Chujiu with 處.
  - first: 006-333a.2
    last: 006-336a.1
    opening: 十六年春
    vernacular: 十六年春天，周曆正月，魯國和齊國講和。文公有病，派季文子在陽穀會見齊侯。季文子請求結盟，齊侯不肯，說：「請等貴國國君病好了再說。」夏天五月，文公第四次沒有在朔日聽政，是因為生病。文公派襄仲向齊侯送上財禮，所以在郪丘結了盟。有蛇從泉宮出來，進入國都，數目和魯國先君的數目相同。秋天八月辛未日，聲姜去世。於是拆毀了泉臺。
    english: In the sixteenth year, in spring, in the royal first month, Lu made peace with Qi. The duke was ill and sent Ji Wenzi to meet the Marquis of Qi at Yanggu. He asked for a covenant, but the marquis refused, saying, “Let us wait until your ruler is better.” In summer, in the fifth month, the duke for the fourth time did not hold the new-moon audience, because he was ill. He sent Xiangzhong to present gifts to the Marquis of Qi, and so a covenant was made at Qiqiu. Snakes came out of the Quan Palace and entered the capital, as many as there had been former rulers. In autumn, in the eighth month, on the day xinwei, Sheng Jiang expired. The Quan Terrace was demolished.
    readings:
      - {lemma: 間, pinyin: jiàn}
  - first: 006-336a.2
    last: 006-339a.8
    opening: 楚大饑戎
    vernacular: 楚國發生大饑荒，戎人攻打它的西南，到達阜山，駐軍在大林。又攻打它的東南，到達陽丘，進而侵襲訾枝。庸國人率領各部蠻人背叛楚國，麇國人率領百濮聚集在選地，準備攻打楚國。這時申、息兩地的北門都不敢打開。楚國人商量遷到阪高去。蒍賈說：「不行。我們能去，敵人也能去，不如攻打庸國。麇和百濮以為我們鬧饑荒不能出兵，所以來攻打我們。如果我們出兵，他們一定害怕而回去。百濮分散居住，將各自奔回自己的城邑，誰還有空打別人的主意？」於是出兵。過了十五天，百濮就撤兵了。從廬地往前，楚軍沿途打開糧倉，上下吃同樣的飯。軍隊駐紮在句澨。派廬戢梨侵襲庸國，到達庸國的方城。庸國人趕走楚軍，俘虜了子揚窗。
    english: There was a great famine in Chu. The Rong attacked its southwest, reached Mount Fu, and camped at Dalin. They also attacked its southeast, reached Yangqiu, and went on to invade Zizhi. The men of Yong led the Man tribes in revolt against Chu, and the men of Jun gathered the Hundred Pu at Xuan, intending to attack it. At this time the north gates of Shen and Xi were kept shut. The men of Chu considered moving to Bangao. Wei Jia said, “No. Where we can go, the enemy can go too. Better to attack Yong. Jun and the Hundred Pu attack us because they think we are too hungry to field an army. If we march, they are sure to take fright and go home. The Hundred Pu live scattered, and each will run to his own town. Who will have time to plot against others?” So the army marched. In fifteen days the Hundred Pu withdrew. From Lu onward, the granaries were opened and all ate alike. The army halted at Goushi. Jili of Lu was sent to invade Yong and reached its Fangcheng. The men of Yong drove him off and captured Ziyang Chuang.
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 有, pinyin: yòu}
    variants:
      - lemma: 饑
        context: 饑戎
        kind: textual
        text: 飢
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記「饑」也作「飢」。前者指荒年，後者本指飢餓。
          en: The Shiwen also records 飢, properly “hunger,” for 饑, “famine.”
  - first: 006-339a.9
    last: 006-341a.1
    opening: 三宿而逸
    vernacular: 過了三夜，子揚窗逃了回來，說：「庸國的軍隊人數眾多，各部蠻人都聚集在那裡，不如再發大軍，並且出動君王的親兵，會合以後再前進。」師叔說：「不行。姑且再和他們交戰，使他們驕傲。他們驕傲，我們憤怒，然後才可以取勝，先君蚡冒就是這樣降服陘隰的。」楚軍又和他們交戰，七次交戰都敗逃，庸國只派裨、鯈、魚三邑的人來追趕。庸國人說：「楚國不值得一戰了。」於是不再設防。楚王乘坐驛車，在臨品和軍隊會合，分成兩隊，子越從石溪、子貝從仞地出發，攻打庸國。秦國人、巴國人跟隨楚軍。各部蠻人歸順楚王，和他結盟，於是滅了庸國。
    english: After three nights he escaped and said, “Yong’s army is large, and the Man tribes are gathered there. We had better call up the main army again, raise the king’s own troops as well, and advance when all have joined.” Shishu said, “No. For now let us engage them again to make them proud. When they are proud and we are angry, they can be beaten. That is how our former ruler Fenmao subdued Xingxi.” They engaged them again, and fled in all seven encounters; only the men of Pi, Chou and Yu pursued them. The men of Yong said, “Chu is not worth fighting.” They took no more precautions. The Viscount of Chu rode by post carriage to join the army at Linpin and divided it into two columns, Ziyue advancing from Shixi and Zibei from Ren to attack Yong. The men of Qin and Ba followed the Chu army. The Man tribes submitted to a covenant with the Viscount of Chu, and so Yong was extinguished.
    readings:
      - {lemma: 大, pinyin: dà}
      - {lemma: 鯈, pinyin: chóu, reason: {zh: 地名, en: A place name}}
      - {lemma: 隊, pinyin: duì}
    variants:
      - lemma: 馹
        kind: textual
        text: 驛
        witness: siku-zuo
        note:
          zh: 四庫本作「驛」。「馹」專指驛站的傳車，「驛」是較常見的字。
          en: The Siku edition has the commoner 驛, “post relay,” for 馹, a post carriage.
      - lemma: 貝
        kind: textual
        text: 貟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說當時俗本多作「貟」，音云，這位楚將便成了「子員」。
          en: The Shiwen says that popular copies often had 貟, read yún, making the Chu commander Ziyun.
  - first: 006-341a.2
    last: 006-342a.7
    opening: 宋公子鮑
    vernacular: 宋國的公子鮑對國人以禮相待，宋國鬧饑荒，他拿出全部糧食借給大家。年紀在七十歲以上的，他沒有不饋送的，還按時加送珍奇的食品。他沒有一天不屢次出入六卿的家門。國內有才能的人，他沒有不事奉的；親族中從桓公的子孫以下，他沒有不周濟的。公子鮑長得俊美豔麗，襄夫人想和他私通，他不肯，夫人就幫助他施捨。昭公無道，國人便擁戴公子鮑來依附夫人。這時華元任右師，公孫友任左師，華耦任司馬，鱗矔任司徒，蕩意諸任司城，公子朝任司寇。
    english: Gongzi Bao of Song treated the people of the capital with courtesy. When Song had a famine, he lent out all his grain. He sent food to everyone of seventy or more, adding rare delicacies in season. Not a day passed without his calling repeatedly at the gates of the six ministers. There was no man of talent in the state whom he did not serve, and no kinsman descended from Duke Huan whom he did not care for. Gongzi Bao was strikingly handsome, and the widow of Duke Xiang wanted an affair with him. He refused, so she helped him with his giving. Duke Zhao was unprincipled, and the people supported Gongzi Bao and looked to the lady. At this time Hua Yuan was preceptor of the right, Gongsun You preceptor of the left, Hua Ou marshal, Lin Guan minister of the people, Dang Yizhu minister of works, and Gongzi Zhao minister of justice.
    readings:
      - {lemma: 數, pinyin: shuò}
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
  - first: 006-342a.8
    last: 006-345a.1
    opening: 初司城蕩
    vernacular: 當初，司城公子蕩去世，公孫壽辭讓司城的官職，請求讓兒子意諸擔任。事後他告訴別人說：「國君無道，我的官位靠近他，恐怕受到牽連。拋棄官職，家族就沒有庇護。兒子是我的替身，姑且靠他讓我晚些死。即使失去兒子，還不至於失去家族。」不久，夫人打算讓昭公到孟諸打獵，趁機殺他。昭公知道了，帶上全部珍寶出發。蕩意諸說：「何不投奔諸侯去？」昭公說：「我和自己的大夫，乃至祖母和國人都不能相容，諸侯誰肯接納我？而且已經做了人君，又去做人臣，還不如死。」他把珍寶全都賜給左右的人，讓他們離開。夫人派人告訴司城離開昭公。司城回答說：「做他的臣子，卻逃避他的禍難，怎麼面對以後的國君呢？」
    english: Earlier, when Dang, the minister of works, died, Gongsun Shou declined the office and asked that his son Yizhu hold it. Afterward he told someone, “The ruler is unprincipled, and the office would bring me close to him. I fear being caught up in his ruin. If I give up the office, my lineage has no shelter. A son is a second self; through him I can put off death for a while. Even if I lose my son, I shall not lose my lineage.” Later the lady planned to have the duke hunt at Mengzhu and to kill him there. The duke knew it and set out with all his treasures. Dang Yizhu said, “Why not go to one of the lords?” The duke said, “I could not get along with my high officers, or even with my grandmother and the people. Which of the lords would take me in? Besides, death is better than becoming a subject after having been a ruler.” He gave all his treasures to his attendants and sent them away. The lady sent word to the minister of works to leave the duke. He replied, “If I serve him and then flee his troubles, how shall I face the next ruler?”
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 006-345a.2
    last: 006-347a.1
    opening: 冬十一月
    vernacular: 冬天十一月甲寅日，宋昭公要到孟諸打獵，還沒有到達，夫人王姬就派帥甸進攻，殺了他。蕩意諸為他而死。《春秋》寫作「宋國人殺了他們的國君杵臼」，是因為國君無道。文公即位，讓同母弟須擔任司城。華耦去世，就讓蕩虺擔任司馬。
    english: In winter, in the eleventh month, on the day jiayin, Duke Zhao of Song was on his way to hunt at Mengzhu. Before he arrived, the lady Wang Ji had the officer of the outlying district attack and kill him. Dang Yizhu died for him. The record says, “The people of Song assassinated their ruler, Chujiu,” because the ruler was unprincipled. Duke Wen acceded and made his full brother Xu minister of works. When Hua Ou died, he made Dang Hui marshal.
