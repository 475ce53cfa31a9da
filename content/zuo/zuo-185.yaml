section: zuo-xiang
title: {zh: 鄭大夫議從晉楚, en: Zheng’s Ministers Debate Jin and Chu}
subtitle: {zh: 襄公八年, en: 'Duke Xiang, year 8 (565 BCE)'}
aliases: [俟河之清, 發言盈庭, 人壽幾何, Zheng Da Fu Yi Cong Jin Chu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公八年，鄭國侵蔡得勝，舉國歡喜，只有年少的子產看出禍患。楚軍果然來討，子駟主張誰來就服從誰，子展主張守信等待晉國。兩人的辯論道盡小國夾在兩強之間的困境，也是子產在《左傳》中第一次發言。
  en: In 565 BCE Zheng celebrates a victory over Cai, and only the young Zichan, speaking for the first time in the Zuo, foresees trouble. When Chu retaliates, Zisi would submit to whichever power arrives, while Zizhan would keep faith with Jin. Their debate sets out the predicament of a small state between two great ones.
anthology: 鄭國打敗蔡國，人人高興，少年子產卻說：「小國沒有文德而有武功，是最大的禍患。」父親罵他多嘴。到冬天，楚軍果然來了。子展主張守信，堅守城池等待晉國；子駟說：「等黃河變清，人能活多久？百姓已經危急，先順從楚國，罪責由我承擔。」鄭國便與楚國講和。晉國得知後回答：我們將率領諸侯，與你們在城下相見。
paragraphs:
  - first: 009-161a.2
    last: 009-169a.2
    opening: 八年春王
    kind: annals
    vernacular: 八年春，周曆正月，襄公前往晉國。夏，安葬鄭僖公。鄭國人侵襲蔡國，俘獲蔡國的公子燮。季孫宿在邢丘與晉侯、鄭伯、齊國人、宋國人、衛國人、邾國人會見。襄公從晉國回來。莒國人攻打我國東部邊境。秋九月，舉行求雨的大雩祭。冬，楚國公子貞率軍攻打鄭國。晉侯派士匄來聘問。
    english: In the eighth year, in spring, in the king’s first month, the duke went to Jin. In summer Duke Xi of Zheng was buried. Men of Zheng invaded Cai and captured Gongzi Xie of Cai. Jisun Su met the Marquis of Jin, the Earl of Zheng, and men of Qi, Song, Wey and Zhu at Xingqiu. The duke arrived from Jin. Men of Ju attacked our eastern border. In autumn, in the ninth month, there was a great rain sacrifice. In winter Gongzi Zhen of Chu led an army and attacked Zheng. The Marquis of Jin sent Shi Gai on a friendly mission.
    variants:
      - lemma: 燮
        kind: textual
        text: 濕
        witness: guliang
        note:
          zh: 《穀梁》經文把被俘的蔡國公子寫作「濕」，是同一人名的不同寫法。
          en: The Guliang’s Annals names the captured prince of Cai 濕, another spelling of the same man’s name.
      - lemma: 邢
        kind: textual
        text: 刑
        witness: qijing-kaowen
        note:
          zh: 《考文》記足利本把「邢丘」寫作「刑丘」，並懷疑它有誤。
          en: The Kaowen reports that the Ashikaga copy writes the place as 刑丘, and suspects an error.
  - first: 009-171a.2
    last: 009-173a.1
    opening: 八年春公
    vernacular: 八年春，襄公前往晉國朝見，同時聽取晉國對朝見聘問數額的規定。鄭國的公子們因為僖公之死，謀劃除掉子駟。子駟搶先下手。夏四月庚辰日，他假借罪名殺了子狐、子熙、子侯、子丁。孫擊、孫惡逃奔衛國。
    english: In the eighth year, in spring, the duke went to Jin to pay a court visit and to hear the quotas for court visits and missions. The princes of Zheng, because of Duke Xi’s death, plotted against Zisi. Zisi struck first. In summer, in the fourth month, on the day gengchen, he had Zihu, Zixi, Zihou and Ziding charged and put to death. Sun Ji and Sun E fled to Wey.
    readings:
      - {lemma: 辟, pinyin: pì}
  - first: 009-173a.2
    last: 009-174a.1
    opening: 庚寅鄭子
    vernacular: 庚寅日，鄭國的子國、子耳侵襲蔡國，俘獲蔡國的司馬公子燮。鄭國人都很高興，只有子產不附和，說：「小國沒有文德，卻有了武功，沒有比這更大的禍患了。楚國人來討伐，我們能不順從嗎？順從了楚國，晉國的軍隊必定會來。晉國、楚國輪番攻打鄭國，從今以後，鄭國不過上四五年是得不到安寧的。」子國對他發怒說：「你懂甚麼！國家有出兵的重大命令，自有正卿作主，小孩子議論這些，是要被殺頭的！」
    english: On the day gengyin, Ziguo and Zi’er of Zheng invaded Cai and captured its marshal, Gongzi Xie. Everyone in Zheng rejoiced. Zichan alone did not join in. He said, “For a small state to win military success without civil virtue is the greatest of misfortunes. When Chu comes to punish us, can we refuse to submit? If we submit, Jin’s army is sure to come. With Jin and Chu both attacking, Zheng will have no peace for four or five years at the least.” Ziguo said to him angrily, “What do you know? The state has its great decisions, and a chief minister to make them. A boy who talks about them will get himself executed!”
  - first: 009-174a.2
    last: 009-177a.1
    opening: 五月甲辰
    vernacular: 五月甲辰日，在邢丘會見，晉國頒布朝見聘問的數額，讓諸侯的大夫來聽取命令。季孫宿、齊國的高厚、宋國的向戌、衛國的甯殖、邾國的大夫參加了會見。鄭伯要在會上進獻戰利品，所以親自來聽取命令。《春秋》不記各國大夫的名字，是為了尊崇晉侯。莒國人攻打我國東部邊境，為的是劃定鄫國土地的疆界。秋九月，舉行大雩祭，是因為天旱。
    english: In the fifth month, on the day jiachen, a meeting was held at Xingqiu to lay down the quotas for court visits and missions, and the lords’ grandees were summoned to receive the orders. Jisun Su, Gao Hou of Qi, Xiang Xu of Song, Ning Zhi of Wey and a grandee of Zhu attended. The Earl of Zheng was presenting his spoils at the meeting, and so received the orders in person. The grandees are not named, out of respect for the Marquis of Jin. Men of Ju attacked our eastern border in order to fix the boundaries of the lands of Zeng. In autumn, in the ninth month, there was a great rain sacrifice because of drought.
  - first: 009-177a.2
    last: 009-179a.1
    opening: 冬楚子囊
    vernacular: 冬天，楚國的子囊攻打鄭國，討伐它侵襲蔡國。子駟、子國、子耳想順從楚國，子孔、子蟜、子展想等待晉國。子駟說：「《周詩》有這樣的話：『等待黃河變清，人的壽命能有多長？占卜太多，問的人太多，只是爭著給自己編織羅網。』參與謀劃的家族太多，百姓的意見多有分歧，事情就更辦不成。百姓已經危急了，姑且順從楚國，來緩解我們百姓的苦難。晉軍來了，我們再順從晉國。恭敬地備好財禮，等待前來的人，這是小國的生存之道。把犧牲玉帛擺在兩邊的國境上，等待強者來庇護百姓。敵寇不造成禍害，百姓不疲勞困苦，不也可以嗎？」
    english: 'In winter Zinang of Chu attacked Zheng to punish its invasion of Cai. Zisi, Ziguo and Zi’er wished to submit to Chu; Zikong, Zijiao and Zizhan wished to wait for Jin. Zisi said, “A Zhou song has it: ‘Wait for the Yellow River to run clear, and how long does a man live? Too many omens, too many consultations, and we only vie in weaving a net.’ When many houses take part in planning and the people pull many ways, still less gets done. The people are desperate. Let us submit to Chu for now to relieve them. When Jin’s army comes, we will submit to that in turn. To have gifts respectfully ready for whoever comes is the way of a small state. Let us wait on both borders with victims, jade and silk for the stronger party, and so shelter the people. The invaders will do no harm and the people will not be worn out. Is that not acceptable?”'
    readings:
      - {lemma: 共, pinyin: gōng, reason: {zh: 通「供」, en: 'For 供: supply'}}
      - {lemma: 罷, pinyin: pí}
  - first: 009-179a.2
    last: 009-180a.1
    opening: 子展曰小
    vernacular: 子展說：「小國用來事奉大國的，是信用。小國沒有信用，戰禍天天都會到來，離滅亡就沒有幾天了。五次盟會立下的信約，如今要背棄它，即使楚國來救我們，又有甚麼用？楚國親近我們不會有好結果，它想的是把我們變成它的邊邑，不能順從它。不如等待晉國。晉君正當賢明，四軍完備無缺，八卿和睦，一定不會拋棄鄭國。楚軍遠道而來，糧食快要吃完，一定會很快回去，有甚麼可擔心的？我舍之聽說：可以依仗的，沒有甚麼比得上信用。加固守備來拖垮楚軍，依仗信用來等待晉國，不也可以嗎？」
    english: Zizhan said, “What a small state serves a great one with is good faith. If a small state has none, war and disorder come daily, and its end is near. We are about to betray the pledges of five meetings. Even if Chu comes to our aid, what use will that be? Its friendship will come to nothing; what it wants is to make us a border district. We must not submit. Better to wait for Jin. Its ruler is enlightened, its four armies are complete, and its eight ministers are in harmony. It will certainly not abandon Zheng. Chu’s army is far from home and its provisions are running out; it must soon go back. What is there to fear? I, Shezhi, have heard that there is no staff like good faith. Strengthen the defenses to wear Chu out, and lean on good faith to wait for Jin. Is that not acceptable?”
  - first: 009-180a.2
    last: 009-182a.1
    opening: 子駟曰詩
    vernacular: 子駟說：「《詩》說：『出主意的人太多，因此事情辦不成。發言的人擠滿庭院，有誰敢承擔過錯？好比向那過路的人討主意，因此找不到正路。』請順從楚國，由我騑來承擔罪責。」於是與楚國講和，派王子伯駢向晉國報告說：「君王命令敝國：『整修你們的戰車，警戒你們的軍隊，去討伐作亂的人。』蔡國人不服從，敝國的人不敢安居，徵發了全部的兵力去討伐蔡國，俘獲司馬燮，獻到了邢丘。如今楚國來討伐，說：『你們為甚麼對蔡國用兵？』焚燒我們郊外的城堡，侵逼我們的城郭。敝國的民眾，不論夫妻男女，都顧不上歇息，互相救援。眼看國家就要完全傾覆，卻沒有地方可以控訴。死去和逃亡的百姓，不是誰的父兄，就是誰的子弟。人人憂愁悲痛，不知道哪裡可以得到庇護。百姓知道已經走投無路，便接受了楚國的盟約。我和幾位臣子不能禁止，不敢不來報告。」
    english: 'Zisi said, “The Songs says, ‘The planners are very many, and so nothing is achieved. Speakers fill the court, but who dares take the blame? It is like consulting passersby, and so the road is never found.’ Let us submit to Chu. I, Fei, will take the blame.” So they made peace with Chu and sent Wangzi Bopian to report to Jin: “You commanded our humble state, ‘Put your chariots in order and alert your troops, to punish the disorderly.’ Cai would not obey, and our people did not dare rest at ease. We called up all our levies to punish Cai, captured its marshal Xie and presented him at Xingqiu. Now Chu has come to punish us, saying, ‘Why did you take up arms against Cai?’ It has burned our outlying forts and pressed upon our walls. Our people, husbands and wives, men and women, have had no time to rest in helping one another. We were about to be utterly overthrown, with nowhere to appeal. Those who died or fled were their own fathers and elder brothers, or their sons and younger brothers. Everyone grieved, and no one knew where to find shelter. Knowing themselves at the end of their strength, the people accepted a covenant from Chu. I and my few ministers could not prevent it, and we dare not fail to report it.”'
    readings:
      - {lemma: 女, context: 女何, pinyin: rǔ}
      - {lemma: 馮, pinyin: píng}
      - {lemma: 夫, context: 夫人, pinyin: fú}
    variants:
      - lemma: 遑
        kind: textual
        text: 皇
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「不皇」，「皇」通「遑」，指閒暇。
          en: The Sibu congkan edition has 皇, a loan for 遑, “leisure.”
  - first: 009-182a.2
    last: 009-183a.1
    opening: 知武子使
    vernacular: 知武子派行人子員回答說：「君王受到楚國的討伐，也不派一個使者來告訴我們國君，就安心地投向楚國。這是君王自己的願望，誰敢違背君王？我們國君將率領諸侯，與君王在城下相見。請君王好好考慮。」
    english: Zhi Wuzi had the envoy Ziyun reply, “When you received Chu’s demands you did not send a single messenger to tell our ruler, but at once settled down with Chu. That is what you wanted, and who would dare oppose you? Our ruler will lead the lords to meet you beneath your walls. Consider it well.”
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 員, pinyin: yún, reason: {zh: 人名, en: A personal name}}
      - {lemma: 將, pinyin: jiāng}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 个
        kind: textual
        text: 介
        witness: siku-zuo
        note:
          zh: 《四庫》本作「一介行李」，「一介」與「一个」同義，都指一名使者。
          en: The Siku edition has 一介; like 一个, it means a single messenger.
  - first: 009-183a.2
    last: 009-185a.1
    opening: 晉范宣子
    vernacular: 晉國的范宣子來聘問，同時拜謝襄公屈尊朝見，並告知將要對鄭國用兵。襄公設享禮招待他。宣子賦《摽有梅》。季武子說：「誰敢不及時呢？如今拿草木來比方，我們國君對於貴國國君，就像是他散發的氣味。高高興興地接受命令，哪有甚麼時間早晚？」武子賦《角弓》。客人將要退出，武子又賦《彤弓》。宣子說：「城濮那一戰，我們先君文公在衡雍進獻戰功，從襄王那裡接受了紅色的弓，作為子孫的珍藏。我士匄是先君官員的後代，怎敢不接受您的命令？」君子認為他懂得禮。
    english: Fan Xuanzi of Jin came on a friendly mission, to thank the duke for the honor of his visit and to announce a campaign against Zheng. The duke feasted him. Xuanzi recited “The Plums Are Falling.” Ji Wuzi said, “Who would dare be late? To take a comparison from plants, our ruler is to yours as the scent is to the tree. He receives your orders gladly. What question of timing can there be?” Wuzi recited “The Horn Bow.” As the guest was about to leave, Wuzi recited “The Red Bow.” Xuanzi said, “After the battle of Chengpu our former ruler Duke Wen presented his spoils at Hengyong and received a red bow from King Xiang, to be treasured by his descendants. I, Gai, am heir to an officer of that ruler. How would I dare not accept your charge?” The gentleman considers that he understood ritual.
    variants:
      - lemma: 譬
        kind: textual
        text: 辟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「辟」，讀為「譬」，並說各本多直接寫作「譬」。
          en: The Shiwen’s text has 辟, read as 譬, “compare,” and notes that most copies simply write 譬.
