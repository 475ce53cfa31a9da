section: zuo-ai
title: {zh: 芋尹蓋以尸將命, en: An Envoy Completes His Mission in Death}
subtitle: {zh: 哀公十五年, en: 'Duke Ai, year 15 (480 BCE)'}
aliases: [以尸將命, 事死如事生, Yu Yin Gai Yi Shi Jiang Ming]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 陳國使者死在赴吳途中，吳國不願讓靈柩入城，副使芋尹蓋據禮力爭，終於完成使命。同年，子路勸陳瓘善待魯國，子貢又借齊國厚待衛國的舊事，討回叛變的成邑。三段都是以言辭取勝的外交場面。
  en: When Chen’s envoy dies on the way to Wu, his deputy argues that ritual requires the body to be admitted and the mission completed. Later in 480 BCE two of Confucius’s disciples, Zilu and Zigong, use well-aimed words to ease Lu’s quarrel with Qi and recover a rebel town.
anthology: 陳國派公孫貞子去慰問吳國，他卻死在半路。副使芋尹蓋帶著靈柩繼續前行，吳國派人推辭，說雨水太多，怕傷了大夫的遺體。芋尹蓋說：事奉死者要像事奉活人，使者死了，就用靈柩完成使命，這是禮；連禮都不要，還怎麼做諸侯的盟主？只要君命送到，即使沉入深淵，我們也不怪誰。吳國人只好讓他們進了城。
corrections:
  - {segment: 012-281a.5, old: 寡君, new: 寡人, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 012-268a.2
    last: 012-275a.2
    opening: 十有五年
    kind: annals
    vernacular: 十五年春天，周曆正月，成邑叛變。夏天五月，齊國的高無丕出逃到北燕。鄭伯攻打宋國。秋天八月，舉行求雨的大祭。晉國的趙鞅率領軍隊攻打衛國。冬天，晉侯攻打鄭國。魯國和齊國講和。衛國的公孟彄出逃到齊國。
    english: In the fifteenth year, in spring, in the king’s first month, Cheng revolted. In summer, in the fifth month, Gao Wupi of Qi fled to Northern Yan. The Earl of Zheng attacked Song. In autumn, in the eighth month, there was a great rain sacrifice. Zhao Yang of Jin led an army to attack Wey. In winter, the Marquis of Jin attacked Zheng. We made peace with Qi. Gongmeng Kou of Wey fled to Qi.
  - first: 012-277a.2
    last: 012-278a.1
    opening: 十五年春
    vernacular: 十五年春天，成邑背叛孟氏，投靠齊國。孟武伯攻打成邑，沒有攻下，就在輸地築城。
    english: In the fifteenth year, in spring, Cheng revolted and went over to Qi. Meng Wubo attacked Cheng, failed to take it, and so walled Shu.
  - first: 012-278a.2
    last: 012-278a.23
    opening: 夏楚子西
    vernacular: 夏天，楚國的子西、子期攻打吳國，到達桐水的彎曲處。陳侯派公孫貞子去吳國慰問，他走到良地就死了，隨行的人準備帶著靈柩進入吳都。吳王派太宰嚭去慰勞，並且推辭說：「因為雨水不合時節，恐怕大水氾濫，毀壞了大夫的靈柩，加重敝國國君的憂慮，敝國國君謹此辭謝。」首席副使芋尹蓋回答說：「敝國國君聽說楚國不講道義，屢次攻打吳國，殘害你們的百姓，就派我充數隨行，來慰問貴國國君的下屬。不幸，使臣遇上天降的憂患，喪了性命，在良地離開人世。
    english: 'In summer, Zixi and Ziqi of Chu attacked Wu and reached the bend of the Tong River. The Marquis of Chen sent Gongsun Zhenzi to offer sympathy, but he died on reaching Liang, and his party prepared to enter the capital with his body. The Viscount of Wu sent the grand steward Pi to greet them and to decline: “The rains are out of season. Might the floods not sweep away the grandee’s body and add to our ruler’s sorrow? Our ruler ventures to decline.” The chief deputy, Gai, who held the office of yuyin, replied: “Our ruler heard that Chu, against the Way, had attacked Wu again and again and destroyed its people. He sent me to make up the number of a mission of sympathy to your ruler’s lower officers. Unhappily the envoy met with Heaven’s affliction; his life fell away, and he left the world at Liang.'
    readings:
      - {lemma: 勞, pinyin: lào}
    variants:
      - lemma: 隊
        kind: textual
        text: 墜
        witness: siku-zuo
        note:
          zh: 《四庫》本作「墜」；「隊」是它的古字，這裡指喪命。
          en: The Siku edition has 墜, “fall,” of which 隊 is the older form; here it means losing one’s life.
  - first: 012-278a.24
    last: 012-279a.1
    opening: 廢日共積
    vernacular: 我們耗費了時日來備辦殯殮的物品，又每天趕路，更換住處。如今貴國國君派人迎著使者說『不要帶著靈柩到城門來』，這就是把敝國國君的使命丟棄在野草裡了。而且我聽說：『事奉死者像事奉活人一樣，這是禮。』因此有朝聘途中使者去世、帶著靈柩完成使命的禮，又有朝聘時遇上對方喪事的禮。如果不帶著靈柩完成使命，就像是遇上對方的喪事而折回了，恐怕不可以吧！用禮來防範百姓，還有人越過它；如今大夫卻說『死了就丟開他』，這是拋棄禮，還憑什麼做諸侯的盟主？古人有句話說：『不要把死者看作污穢。』我奉著靈柩來完成使命，只要敝國國君的話能傳達到貴國國君那裡，即使掉進深淵，那也是天命，不是貴國國君和船夫的過錯。」吳國人就讓他們進了城。
    english: '“We lost days gathering what the dead man needed, and have moved camp every day since. Now your ruler’s order meets the mission with ‘Do not bring the body to our gate.’ That throws our ruler’s charge into the weeds. Moreover, I have heard that ‘to serve the dead as one serves the living is ritual.’ Hence there is a rite for completing the business with the body when an envoy dies on a mission, and another for a mission that finds its host in mourning. If we do not deliver our charge with the body, it will be as though we had found you in mourning and turned back. Surely that will not do! Even when ritual is used as a dike for the people, some get over it. If you now say, ‘He is dead, so discard him,’ you discard ritual. How then will you lead the lords of the states? The ancients had a saying: ‘Do not treat the dead as unclean.’ I bring the body to deliver our charge. If only our ruler’s message reaches your ruler, then even should we fall into the deep, that will be Heaven’s decree and no fault of your ruler or the ferrymen.” The men of Wu admitted them.'
    readings:
      - {lemma: 內, pinyin: nà}
  - first: 012-279a.2
    last: 012-280a.1
    opening: 秋齊陳瓘
    vernacular: 秋天，齊國的陳瓘到楚國去，經過衛國，仲由去見他，說：「上天或許是把陳氏當作斧頭，砍倒了齊國的公室以後，卻讓別人得到它，這無法知道；或許讓陳氏最終享有它，這也無法知道。如果善待魯國來等待時機，不也很好嗎！何必和魯國交惡呢？」陳瓘說：「對。我領受您的指教了，請您派人去告訴我的弟弟。」
    english: 'In autumn, Chen Guan of Qi passed through Wey on his way to Chu. Zhong You (Zilu) met him and said: “Perhaps Heaven is using the Chen family as an axe, and once it has hewn down the ducal house, others will have the timber; there is no knowing. Perhaps it will let you enjoy it to the end; there is no knowing that either. Would it not be well to treat Lu kindly and wait for the time? Why must you be on bad terms?” Chen Guan said, “You are right. I accept your advice. Send someone to tell my younger brother.”'
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 012-280a.2
    last: 012-282a.1
    opening: 冬及齊平
    vernacular: 冬天，魯國和齊國講和。子服景伯到齊國去，子貢做副使，他會見公孫成，說：「人人都是別人的臣子，卻還有背叛別人的心思；何況齊國人，即使替您效力，難道會沒有二心嗎？您是周公的後代，享有很多大的利益，還想做不義的事。利益得不到，反而失去了祖國，何必這樣做呢？」公孫成說：「說得好啊！可惜我沒有早聽到您的指教。」陳成子到賓館會見客人，說：「敝國國君派我陳恆來告訴各位：『寡人願意像事奉衛君那樣事奉貴國國君。』」景伯向子貢作揖，請他上前，子貢回答說：「這正是敝國國君的願望。從前晉國人攻打衛國，齊國為了衛國，攻打晉國的冠氏，損失了五百輛戰車。又給衛國土地，從濟水以西，禚、媚、杏以南，登記在冊的有五百個社。吳國人把禍亂加給敝國，齊國卻趁敝國困難，奪取了讙和闡，敝國國君因此寒心。如果能像衛君那樣事奉貴國國君，那本來就是我們所希望的。」陳成子感到難堪，就把成邑歸還魯國，公孫宿帶著他的兵器鎧甲進入嬴地。
    english: 'In winter, we made peace with Qi. Zifu Jingbo went to Qi with Zigong as his deputy. Zigong met Gongsun Cheng and said: “Everyone serves someone, and still people have it in their hearts to turn against their masters. The men of Qi may work for you, but will they not be double-minded too? You are a descendant of the Duke of Zhou and have enjoyed great benefits, yet you contemplate what is not right. You will not get the profit, and you will lose your ancestral state. What use is that?” Cheng said, “Well said! I did not hear your advice soon enough.” Chen Chengzi called on the guests at their lodging and said, “Our ruler has sent me, Heng, to tell you: ‘I wish to serve your ruler as I serve the ruler of Wey.’” Jingbo bowed to Zigong and put him forward. Zigong replied: “That is our ruler’s wish. When Jin once attacked Wey, Qi for Wey’s sake attacked Guanshi in Jin and lost five hundred chariots. It then gave Wey land, five hundred registered communities west of the Ji River and south of Zhuo, Mei and Xing. But when Wu brought disorder on our humble town, Qi took advantage of our distress to seize Huan and Chan, and that chilled our ruler’s heart. If he may serve your ruler on the same footing as the ruler of Wey, it is just what he desires.” Chengzi was embarrassed and returned Cheng. Gongsun Su withdrew to Ying with his weapons and armor.'
    readings:
      - {lemma: 喪, context: 喪宗, pinyin: sàng}
      - {lemma: 為, context: 為衛, pinyin: wèi}
      - {lemma: 喪, context: 喪車, pinyin: sàng}
      - {lemma: 濟, pinyin: jǐ}
