section: zuo-ai
title: {zh: 吳許越成, en: Wu Grants Yue Peace}
subtitle: {zh: 哀公元年, en: 'Duke Ai, year 1 (494 BCE)'}
aliases: [十年生聚, 十年教訓, 少康中興, 視民如傷, 食不二味, 夫椒之戰, Wu Xu Yue Cheng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前494年，夫差大敗越國，卻答應講和。伍員舉夏代少康憑一成之田、一旅之眾復國的故事力諫，並預言二十年後吳宮將成池沼。其後逢滑、子西又各從對待百姓的態度論吳國必敗：正當全盛，敗亡已被說了三遍。
  en: In 494 BCE Fuchai crushes Yue and then spares it. Wu Yun protests with the story of Shaokang, who restored the Xia from almost nothing. Speakers in Chen and Chu then judge Wu by its treatment of the people. At the height of its power, its fall is foretold three times.
anthology: 越王句踐只剩五千甲兵，退守會稽山，派人求和。伍員勸夫差不要答應：從前少康只有十里見方的田、五百個部眾，尚且恢復了夏朝；如今越國比少康強大，又與我們世代為仇，除害一定要除乾淨。夫差不聽。伍員退下來對人說：越國用十年繁衍積聚，再用十年教育訓練，二十年後，吳國的宮殿怕要變成池塘了！
corrections:
  - {segment: 012-14a.2, old: 十月, new: 十一月, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 012-2a.2
    last: 012-6a.3
    opening: 元年春王
    kind: annals
    vernacular: 魯哀公元年春季，周曆正月，哀公即位。楚王、陳侯、隨侯、許男包圍蔡國。鼷鼠咬了準備用於郊祭的牛，另行占卜選牛。夏季四月辛巳日，舉行郊祭。秋季，齊侯、衛侯攻打晉國。冬季，仲孫何忌率軍攻打邾國。
    english: In the first year, in spring, in the king’s first month, the duke acceded. The Viscount of Chu, the Marquis of Chen, the Marquis of Sui and the Baron of Xu besieged Cai. Mice gnawed the bull for the suburban sacrifice, and we divined for another. In summer, in the fourth month, on the day xinsi, we held the suburban sacrifice. In autumn the Marquis of Qi and the Marquis of Wey attacked Jin. In winter Zhongsun Heji led an army to attack Zhu.
    variants:
      - lemma: 郊牛
        kind: textual
        text: 郊牛角
        witness: guliang
        note:
          zh: 《穀梁》經文多一個「角」字，說明鼷鼠咬的是牛角。
          en: The Guliang’s Annals adds “horns,” specifying where the mice gnawed the sacrificial ox.
  - first: 012-8a.2
    last: 012-9a.1
    opening: 元年春楚
    vernacular: 元年春季，楚王包圍蔡國，是為了報復柏舉那一仗。楚軍在離城一里的地方立板築壘，壘厚一丈，高度加倍。役夫日夜駐守，九天完工，同子西預定的計劃一樣。蔡國人男女分開排列，出城投降。楚王命令他們遷到長江、汝水之間劃界居住，就回去了。蔡國在這時卻向吳國請求遷到吳國去。
    english: In the first year, in spring, the Viscount of Chu besieged Cai in revenge for Boju. One li from the city he built a rampart ten feet thick and twice as high. The laborers stayed on the site day and night for nine days, just as Zixi had planned. The people of Cai came out to surrender, men and women in separate groups. He assigned them a territory between the Yangzi and the Ru River and went home. Cai thereupon asked to move to Wu.
    readings:
      - {lemma: 屯, pinyin: tún}
  - first: 012-9a.2
    last: 012-9a.28
    opening: 吳王夫差
    vernacular: 吳王夫差在夫椒打敗越國，是為了報復檇李那一仗。接著攻入越國。越王帶著五千名披甲持盾的士兵退守會稽山，派大夫文種通過吳國的太宰嚭去求和。吳王準備答應。伍員說：「不可以。下臣聽說：『樹立德行，最好是不斷培植；去除禍害，最好是除得乾淨。』從前有過國的澆殺了斟灌的國君，又攻打斟鄩，滅了夏王相。相的妻子后緡正懷著身孕，從牆洞裡逃出去，回到娘家有仍國，在那裡生下少康。少康後來做了有仍的牧正，痛恨澆，又能對他保持戒備。澆派椒去搜尋少康，少康逃到有虞國，做了那裡的庖正，才躲過了禍害。虞君思於是把姚家的兩個女兒嫁給他，把綸邑封給他，他有十里見方的田地，有五百人的部眾。
    english: Fuchai, King of Wu, defeated Yue at Fujiao in revenge for Zuili and went on to enter Yue. The Viscount of Yue held out on Mount Kuaiji with five thousand armored shield-bearers and sent the grandee Zhong to sue for peace through Pi, Wu’s grand steward. The Viscount of Wu was about to agree. Wu Yun said, “You must not. I have heard, ‘In planting virtue, nothing is better than to keep it growing; in removing a disease, nothing is better than to be thorough.’ Long ago Ao of Guo killed the lord of Zhenguan, attacked Zhenxun, and destroyed Xiang, king of Xia. Queen Min, who was pregnant, escaped through a hole in the wall, went home to Reng, and there bore Shaokang. He became chief herdsman of Reng, hating Ao and ever on guard against him. When Ao sent Jiao to hunt for him, he fled to Yu and became its chief cook, and so escaped harm. Si of Yu then gave him two daughters of the Yao clan as wives and settled him at Lun, where he had land ten li square and five hundred men.
    readings:
      - {lemma: 夫, context: 夫椒, pinyin: fú}
      - {lemma: 楯, pinyin: dùn, reason: {zh: 通「盾」, en: 'For 盾: shield'}}
      - {lemma: 過, pinyin: guō, reason: {zh: 國名、族名, en: The name of a state or people}}
      - {lemma: 澆, context: 澆殺, pinyin: ào, reason: {zh: 人名, en: A personal name}}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 澆, context: 澆能, pinyin: ào, reason: {zh: 人名, en: A personal name}}
      - {lemma: 澆, context: 澆使, pinyin: ào, reason: {zh: 人名, en: A personal name}}
  - first: 012-9a.29
    last: 012-10a.1
    opening: 能布其德
    vernacular: 他能夠廣施恩德，開始實行他的計劃，收集夏朝的遺民，安撫他們的官員；派女艾去刺探澆，派季杼去引誘澆的弟弟豷。於是滅了過國、戈國，恢復了大禹的功業，祭祀夏朝的祖先以配享上天，沒有喪失原有的天下。如今吳國不如當年的過國，越國卻比少康強大，上天或許還要使它壯大，不也很難對付嗎！句踐能親近別人，又致力於施恩，施恩不漏掉該得的人，親近不拋棄有功的人。越國同我們土地相連，又世世代代是仇敵。在這種時候戰勝了卻不佔取，還要保全它，違背天意而助長仇敵，以後即使懊悔，也無法消除禍患了。姬姓的衰亡，指日可待了。我們夾在蠻夷之間，卻去助長仇敵，用這種辦法謀求霸業，一定行不通。」吳王不聽。伍員退下來對人說：「越國用十年繁衍人口、積聚財物，再用十年教育訓練，二十年以後，吳國的宮室恐怕要變成池沼了！」三月，越國同吳國講和。吳國攻入越國，《春秋》沒有記載，是因為吳國沒有來報捷，越國也沒有來報告戰敗。
    english: “He was able to spread his kindness and begin his plans, gathering the people of Xia and reassuring its officers. He sent Ru Ai to spy on Ao and Ji Zhu to lure Yi. So he destroyed Guo and Ge, restored the work of Yu, sacrificed to the Xia ancestors as Heaven’s counterparts, and lost nothing of the old inheritance. Now Wu is not the equal of Guo, and Yue is greater than Shaokang. If Heaven should make it flourish, will that not be hard for us? Goujian knows how to draw people close and works at being generous. His generosity misses no one, and his affection neglects none who have served. Yue shares our soil and has been our enemy for generations. To conquer it now and not take it, but preserve it, is to defy Heaven and nourish a foe. You may regret it later, but you will not undo it. The decline of the Ji clan is only a matter of days. Wedged among the Man and Yi, we strengthen our enemy. To seek to be overlord that way will never work.” The king did not listen. Wu Yun withdrew and told others, “Give Yue ten years to breed and gather, and ten to teach and train. After twenty years, Wu will be a pond!” In the third month Yue made peace with Wu. Wu’s entry into Yue is not recorded, because Wu did not announce its victory, nor Yue its defeat.
    readings:
      - {lemma: 女, pinyin: rǔ, reason: {zh: 人名, en: A personal name}}
      - {lemma: 澆, pinyin: ào, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, context: 過戈, pinyin: guō, reason: {zh: 國名、族名, en: The name of a state or people}}
      - {lemma: 過, context: 過而, pinyin: guō, reason: {zh: 國名、族名, en: The name of a state or people}}
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 伯, pinyin: bà, reason: {zh: 通「霸」, en: 'For 霸: overlord'}}
    variants:
      - lemma: 績
        kind: textual
        text: 迹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「復禹之迹」，指恢復大禹走過的疆土；今本「績」則偏指功業。
          en: 'The Shiwen records 迹, “tracks,” in one copy: Shaokang recovers the lands Yu traveled. The received 績 stresses Yu’s achievement.'
    famousLines:
      - {lemma: 越十年生聚而十年教訓, english: 'Give Yue ten years to breed and gather, and ten to teach and train.'}
  - first: 012-10a.2
    last: 012-11a.1
    opening: 夏四月齊
    vernacular: 夏季四月，齊侯、衛侯救援邯鄲，包圍五鹿。
    english: In summer, in the fourth month, the Marquises of Qi and Wey went to relieve Handan and besieged Wulu.
  - first: 012-11a.2
    last: 012-11a.25
    opening: 吳之入楚
    vernacular: 吳國攻入楚國的時候，派人召見陳懷公。懷公召集國都的人來詢問，說：「想親附楚國的站到右邊，想親附吳國的站到左邊。陳國人按田地所在的方位站，沒有田地的跟著自己的鄉黨站。」逢滑正對著懷公走上前，說：「下臣聽說，國家興盛是由於有福，滅亡是由於有禍。如今吳國還沒有福，楚國還沒有禍，楚國不可以拋棄，吳國不可以跟從。而晉國是盟主，如果拿晉國作理由來辭謝吳國，怎麼樣？」懷公說：「國家被人戰勝，國君逃亡在外，這不是禍又是甚麼？」
    english: When Wu had entered Chu, it sent a summons to Duke Huai of Chen. He assembled the people of the capital to consult them and said, “Those who would side with Chu, to the right; those who would side with Wu, to the left. Let the people of Chen go by where their fields lie, and those without fields by their neighbors.” Pang Hua came straight up to the duke and said, “I have heard that a state rises through blessing and falls through calamity. Wu has as yet no blessing, and Chu no calamity. Chu cannot be abandoned, nor Wu followed. But Jin is leader of the covenant. What if we use Jin as our excuse to Wu?” The duke said, “Its state is conquered and its ruler has fled. What is that, if not calamity?”
    variants:
      - lemma: 滑
        kind: textual
        text: 猾
        witness: qijing-kaowen
        note:
          zh: 《考文》記足利本作「逢猾」，是這位陳國大夫名字的另一寫法。
          en: The Kaowen reports 猾 in the Ashikaga copy, another spelling of this Chen grandee’s name.
  - first: 012-11a.26
    last: 012-12a.1
    opening: 對曰國之
    vernacular: 逢滑回答說：「國家遇到這種情況的多得很，怎麼見得一定不能恢復？小國尚且能恢復，何況大國呢？下臣聽說，國家興盛的時候，看待百姓如同看待受傷的人，這就是它的福；國家滅亡的時候，把百姓當作泥土草芥，這就是它的禍。楚國雖然沒有德行，也沒有殘殺它的百姓。吳國天天被戰爭拖得疲敝，暴露的屍骨多得像野草，卻看不到它有甚麼德行。上天或許正是在教訓楚國吧，災禍落到吳國頭上，還會有多少日子呢？」陳侯聽從了他。等到夫差戰勝越國，就來清算先君留下的怨恨。秋季八月，吳國侵襲陳國，就是為了清算舊怨。
    english: He answered, “Many states have been through this. Why should it not recover? Even small states recover; how much more a great one? I have heard that a rising state looks on its people as on the wounded, and that is its blessing. A falling state treats them as dirt and weeds, and that is its calamity. Chu may lack virtue, but it does not mow down its people. Wu is daily worn out by war, its bones lie exposed like wild grass, and no virtue has been seen in it. Perhaps Heaven is only teaching Chu a lesson. How many days can it be before calamity comes to Wu?” The Marquis of Chen followed his advice. Once Fuchai had conquered Yue, he took up his father’s grudge. In autumn, in the eighth month, Wu invaded Chen to settle the old score.
    readings:
      - {lemma: 艾, pinyin: yì, reason: {zh: 通「刈」, en: 'For 刈: to mow down'}}
      - {lemma: 暴, pinyin: pù}
  - first: 012-12a.2
    last: 012-13a.1
    opening: 齊侯衛侯
    vernacular: 齊侯、衛侯在乾侯會見，是為了救援范氏。魯軍同齊軍、衛國的孔圉、鮮虞人一起攻打晉國，奪取了棘蒲。
    english: The Marquises of Qi and Wey met at Ganhou to rescue the Fan family. Our army, with the Qi army, Kong Yu of Wey and the men of Xianyu, attacked Jin and took Jipu.
  - first: 012-13a.2
    last: 012-13a.26
    opening: 吳師在陳
    vernacular: 吳軍駐在陳國，楚國的大夫都很害怕，說：「闔廬正因為善於使用他的百姓，才在柏舉打敗了我們。如今聽說他的繼承人比他還厲害，該怎麼辦？」子西說：「各位只該憂慮彼此不和睦，不必擔心吳國。從前闔廬吃飯不用兩樣菜，坐臥不鋪兩層席，房屋不建在高壇上，器物不塗紅漆、不加雕刻，宮室不造樓臺，車船不加裝飾；衣服和用具，只挑實用的，不取奢費的。在國內，遇到天災疫病，他親自巡視孤兒寡婦，供給他們所缺的東西。在軍中，熟食分給了大家，自己才敢吃，他嘗到的東西，步兵和車兵都有一份。
    english: With the Wu army in Chen, the grandees of Chu were all afraid. They said, “It was just because Helu knew how to use his people that he defeated us at Boju. Now we hear that his successor outdoes him. What shall we do?” Zixi said, “Worry about your own disunity, gentlemen, and not about Wu. Helu never ate two dishes at a meal or sat on a double mat. His rooms were not raised on platforms, his vessels were not lacquered or carved, his palace had no towers, and his boats and carriages had no ornament. In clothing and equipment he chose nothing costly. At home, when Heaven sent disaster or plague, he went in person among the orphans and widows and supplied their needs. In the field he would not eat until the cooked food had been shared out, and whatever he tasted, the foot soldiers and chariot crews had their part.
    readings:
      - {lemma: 觀, pinyin: guàn}
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
      - {lemma: 與, pinyin: yù}
  - first: 012-13a.27
    last: 012-14a.1
    opening: 勤恤其民
    vernacular: 他殷勤地體恤百姓，同他們一起勞苦，一起安逸，所以百姓不覺得疲勞，也知道死了不會白死。我們的先大夫子常所作所為正好相反，這才是我們被打敗的原因。如今聽說夫差，停留的地方一定有樓臺池沼，過夜一定有妃嬪宮女；哪怕只出行一天，想要的東西一定要到手，玩賞的器物一定要隨身帶著；專門聚斂珍奇，一心追求遊樂；把百姓看作仇人，役使他們的花樣卻天天翻新。他是先把自己打敗了，哪裡能打敗我們？」
    english: “He cared diligently for his people and shared their toil and their rest. So they did not grow weary, and they knew that if they died it would not be for nothing. Our late grandee Zichang did the opposite, and that is why we were beaten. Now I hear that wherever Fuchai halts there must be terraces, pavilions and ponds, and wherever he sleeps there must be consorts and concubines. Even on a day’s journey, his every wish must be met and his playthings must come along. He collects rarities and lives for spectacles and pleasure. He looks on his people as enemies and finds new uses for them every day. He has already defeated himself. How could he defeat us?”
    readings:
      - {lemma: 罷, pinyin: pí, reason: {zh: 通「疲」, en: 'For 疲: exhausted'}}
      - {lemma: 好, pinyin: hào}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 夫, context: 夫先, pinyin: fú}
    variants:
      - lemma: 嬙
        kind: textual
        text: 牆
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「牆」，又作「廧」，都借指宮中的女官。
          en: The Shiwen records 牆 and 廧, both borrowed to write this title of palace women.
  - first: 012-14a.2
    last: 012-15a.1
    opening: 冬十一月
    vernacular: 冬季十一月，晉國的趙鞅攻打朝歌。
    english: In winter, in the eleventh month, Zhao Yang of Jin attacked Zhaoge.
