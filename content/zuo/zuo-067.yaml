section: zuo-min
title: {zh: 申生伐東山, en: Shensheng Is Sent Against the Eastern Hills}
subtitle: {zh: 閔公二年, en: 'Duke Min, year 2 (660 BCE)'}
aliases: [偏衣金玦, 撫軍監國, 邢遷如歸, 衛文公中興, Shen Sheng Fa Dong Shan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉獻公派太子出征，賜給他一件左右異色的衣服和一塊金玦。六位隨從各自揣摩其中的意思，有的勸他努力，有的勸他逃走，有的勸他赴死，唯獨不寫申生怎麼想。篇末衛文公布衣素冠、勤儉復國，是難得的一抹亮色。
  en: Duke Xian sends his heir to war in a parti-colored robe, wearing a broken ring of bronze. Six companions read these signs and urge him to strive, to flee or to die; we never hear what he thinks. The year closes more brightly, with Duke Wen rebuilding Wey in homespun.
anthology: 太子申生奉命出征，父親給他穿上一件兩色拼成的衣服，佩上一塊有缺口的金玦。狐突一看就嘆氣：雜色表示疏遠，金屬表示寒涼，玦表示訣別，國君已經不要這個兒子了。有人說，既然如此不如逃走；有人卻說，違抗父命就是不孝，明知他心冷，也只能去死。申生什麼也沒說，仍舊準備上陣。
corrections:
  - {segment: 004-36a.14, old: 謀；, new: 謀，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 004-38a.20, old: 時、, new: 時，, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.22, old: 衣、, new: 衣，, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.24, old: 佩、, new: 佩，, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.40, old: 尨、涼, new: 尨，涼, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.41, old: 冬、, new: 冬，, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.43, old: 金、, new: 金，, reason: Enumeration comma used after a topic.}
  - {segment: 004-38a.45, old: 玦、, new: 玦，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 004-36a.2
    last: 004-36a.26
    opening: 晉侯使大
    vernacular: 晉侯派太子申生攻打東山的皋落氏。里克勸諫說：「太子是主持宗廟大祭、進奉社稷的黍稷，並且早晚照看國君飲食的人，所以稱為冢子。國君出行，他就留守；另有人留守，他就隨行。隨行叫撫軍，留守叫監國，這是自古的制度。至於率領軍隊，獨自決定謀略，向軍隊發布號令，那是國君和執政大臣所考慮的。不是太子的事。帶兵全在於發號施令，事事請示就沒有威信，擅自下令又是不孝，所以國君的嫡嗣不可以帶兵。國君用人失當，太子帶兵沒有威信，何必這樣做呢？況且臣聽說皋落氏準備迎戰。您還是別派他去吧！」
    english: 'The Marquis of Jin sent the heir Shensheng to attack the Gaoluo of the Eastern Hills. Li Ke remonstrated: “The heir presents the grain at the great ancestral sacrifices and the altars of soil and grain, and oversees the ruler’s meals morning and evening; so he is called the great son. When the ruler travels, he stays on guard; if another stays on guard, he follows. Following is called tending the army, and staying is called overseeing the state. That is the ancient rule. To lead an army, decide its plans and give the troops their orders is for the ruler and his chief ministers. It is not the heir’s business. Command consists simply in giving orders. If he asks for orders, he has no authority; if he gives them on his own, he is unfilial. So the ruler’s heir cannot lead an army. The ruler would misassign his offices and the commander lack authority. What is the use of that? Besides, I hear that the Gaoluo mean to fight. Please give this up!”'
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 適, pinyin: dí}
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 適
        kind: textual
        text: 嫡
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「嫡」，是表示正妻之子的專字。
          en: The Shiwen records 嫡, the specific character for a principal wife’s son.
  - first: 004-36a.27
    last: 004-38a.18
    opening: 公曰寡人
    vernacular: 獻公說：「我有好幾個兒子，還不知道要立誰呢！」里克沒有回答就退下了。他去見太子。太子說：「我要被廢了吧？」里克回答說：「國君把治理百姓的事告訴您，又拿軍事來教導您，您該怕的是不能盡職，為什麼會被廢呢？況且做兒子的只怕不孝，不該怕不能繼位。修養自己而不責備別人，就可以免於禍難。」太子率軍出發，獻公給他穿左右兩色的衣服，給他佩上金玦。狐突駕戰車，先友任車右。梁餘子養為罕夷駕車，先丹木任車右。羊舌大夫任軍尉。先友說：「穿著國君衣服的一半顏色，掌握著軍隊的大權，成敗就在這一次，您要努力！分給您半身衣服，沒有惡意；兵權在手，可以遠離災禍，既親近又沒有災禍，還擔心什麼？」
    english: The duke said, “I have several sons, and do not yet know which I shall establish!” Li Ke withdrew without replying and went to see the heir, who asked, “Am I to be deposed?” He replied, “He has told you how to govern the people and is training you in war. Fear only that you may fall short in your duty. Why should you be deposed? A son should fear being unfilial, not failing to succeed. Cultivate yourself and blame no one, and you will escape trouble.” When the heir led out the army, the duke dressed him in a robe of two halves and hung a broken ring of bronze at his belt. Hu Tu drove his chariot, with Xian You on the right. Liangyu Ziyang drove for Han Yi, with Xian Danmu on the right. The grandee Yangshe was adjutant. Xian You said, “You wear half the ruler’s own color and hold the key command. Everything rests on this campaign, so do your best! Sharing his dress shows no ill will, and military power keeps disaster away. Close to him and safe from disaster, what have you to fear?”
    readings:
      - {lemma: 衣, context: 衣之, pinyin: yì}
      - {lemma: 衣, context: 衣身, pinyin: yì}
    variants:
      - lemma: 共
        kind: textual
        text: 供
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「供」，則太子該怕的是不能供職；讀作「恭」便是怕不恭敬。
          en: With 供, as in another copy, the heir should fear failing in his duties; read as 恭, he should fear being disrespectful.
  - first: 004-38a.19
    last: 004-38a.63
    opening: 狐突歎曰
    vernacular: 狐突嘆息說：「時令是事情的徵兆，衣服是身分的標誌，佩飾是內心的旗幟。所以看重這件事，就在年初下令；要他穿得合身分，就給他穿純色的衣服；要他發揮忠心，就給他佩合乎法度的東西。現在到年終才下令，是讓事情行不通；給他穿雜色衣服，是疏遠他本人；給他佩金玦，是拋棄他的忠心。用衣服疏遠他，用時令阻塞他；雜色表示涼薄，冬天表示肅殺，金表示寒冷，玦表示離別；哪裡可以依靠呢？即使想努力，狄人能殺得盡嗎？」梁餘子養說：「率領軍隊的人，在宗廟接受命令，在社壇接受祭肉，有規定的服裝。現在得不到它而得到雜色衣服，命令的用意可以知道了。死了還落個不孝，不如逃走。」罕夷說：「雜色奇異不合常規，金玦表示不再回來。即使回來又能怎樣？國君已經另有心思了。」
    english: Hu Tu sighed, “The season is the sign of an undertaking, clothing the emblem of the person, and a pendant the banner of the heart. If a ruler respects the undertaking, he orders it at the year’s beginning. If he would clothe the person, he gives a robe of one color. If he would use the heart, he gives a proper pendant. Now the order comes at the year’s end, to block the undertaking. The robe is motley, to put the person at a distance. The pendant is a broken ring of bronze, to reject the heart. The robe distances him and the season blocks him. Motley is chill, winter is killing, metal is cold, and a broken ring is parting. What is there to rely on? Even if he does his best, can the Di all be destroyed?” Liangyu Ziyang said, “A commander receives his orders in the temple and the sacrificial meat at the altar, and has a regular dress. He has been given motley instead, so we know what the order means. He would die and still be called unfilial. Better to flee.” Han Yi said, “Motley is strange and irregular, and a broken ring means no return. Even if he returns, what can he do? The ruler’s mind is made up.”
    readings:
      - {lemma: 衣, context: 則衣, pinyin: yì}
      - {lemma: 衣, context: 衣之尨, pinyin: yì}
    variants:
      - lemma: 也
        context: 也死
        kind: textual
        text: 矣
        witness: qijing-kaowen
        note:
          zh: 《考文》記有本作「命可知矣」，推斷的語氣比「也」更重。
          en: The Kaowen records the final particle 矣, which makes the inference about the order sound more conclusive.
  - first: 004-38a.64
    last: 004-40a.1
    opening: 先丹木曰
    vernacular: 先丹木說：「這種衣服，連狂人也不肯穿。國君說『殺盡敵人再回來』，敵人能殺盡嗎？即使殺盡了敵人，宮內還有讒言，不如離開。」狐突想要走。羊舌大夫說：「不可以。違抗命令是不孝，拋棄職事是不忠。雖然知道國君心冷，不孝不忠的惡名也不能承當。您還是為此而死吧！」太子準備出戰，狐突勸諫說：「不可以。從前辛伯規勸周桓公說：『寵妾與王后並列，寵臣與正卿分權，庶子與嫡子匹敵，大邑與國都相當，這是禍亂的根源。』周公不聽，所以遭了禍。現在禍亂的根源已經形成了，您還一定能繼位嗎？盡孝而使百姓安定，您考慮一下吧！這勝過使自身危險而招來罪名。」
    english: 'Xian Danmu said, “Even a madman would balk at this robe. He says, ‘Destroy every enemy, then return.’ Can every enemy be destroyed? Even if they are, there will still be slander at home. Better to leave.” Hu Tu wanted to go. The grandee Yangshe said, “No. To disobey an order is unfilial, and to abandon a task disloyal. Though we know his coldness, we cannot choose what is wrong. You should die for it.” As the heir was about to give battle, Hu Tu remonstrated: “Do not. Long ago Xin Bo warned Duke Huan of Zhou, ‘A favorite in the harem level with the queen, a favorite at court dividing the government, a concubine’s son matching the heir, a great city rivaling the capital: these are the roots of disorder.’ The Duke of Zhou did not listen and met disaster. Now the roots of disorder have formed. Can you be sure of succeeding? Consider how to be filial and give the people peace. That is better than endangering yourself and hastening an accusation.”'
    readings:
      - {lemma: 適, pinyin: dí}
  - first: 004-40a.2
    last: 004-42a.11
    opening: 成風聞成
    vernacular: 成風聽說了成季出生時的卜辭，就和他結交，把僖公託付給他，所以成季立了僖公。僖公元年，齊桓公把邢國遷到夷儀。二年，在楚丘重建衛國。邢國人遷居好像回家，衛國人忘記了亡國。衛文公穿粗布衣服，戴粗帛帽子，致力生產物資，教導農耕，便利商販，優待工匠，重視教化，鼓勵學習，傳授為官之道，任用有才能的人。第一年，只有三十輛兵車；到晚年，竟有了三百輛。
    english: Cheng Feng had heard the oracle about Chengji, so she cultivated him and entrusted her son, the future Duke Xi, to him; hence Chengji established him. In Duke Xi’s first year, Duke Huan of Qi moved Xing to Yiyi. In the second, he refounded Wey at Chuqiu. The people of Xing moved as if going home, and Wey forgot that it had perished. Duke Wen of Wey wore coarse cloth and a cap of coarse silk. He built up resources, taught farming, eased trade, favored artisans, honored teaching, encouraged study, instructed officials in their duties and employed the able. In his first year he had thirty war chariots; in his last, three hundred.
    readings:
      - {lemma: 屬, pinyin: zhǔ}
