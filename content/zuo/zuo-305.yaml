section: zuo-ai
title: {zh: 晉鄭鐵之戰, en: The Battle of Tie}
subtitle: {zh: 哀公二年, en: 'Duke Ai, year 2 (493 BCE)'}
aliases: [鐵之戰, 趙簡子誓師, 桐棺三寸, 伏弢嘔血, Jin Zheng Tie Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前493年，趙鞅在鐵丘截擊替范氏運糧的鄭軍，以少勝多。他的誓詞按軍功賞給縣、郡，許諾奴僕可得自由，是研究春秋末年社會變化的重要材料。傳文也不避諱人的膽怯：嚇得跳車的衛太子，後來竟成了救主的人。
  en: 'In 493 BCE Zhao Yang defeats a larger Zheng army escorting grain to his enemies. His oath, promising districts to officers and freedom to bondsmen, is a key source on social change. The account is frank about fear: the Wey heir who jumps from the chariot later saves his commander.'
anthology: 開戰前，衛太子蒯聵望見鄭軍人多，嚇得跳下戰車，被車夫笑作婦人。他向祖先禱告，只求別斷筋折骨，別傷了臉。真打起來，主帥趙鞅中擊倒下，倒是他揮戈相救，又率軍大敗敵人。戰後三人爭功：趙鞅說自己吐著血還在擊鼓，太子說自己救了主帥，車夫說馬具快斷了他還駕得住，當場一試，兩條皮帶果然都斷了。
corrections:
  - {segment: 012-26a.1, old: 衹, new: 祇, reason: Standard form of 祇 (only).}
  - {segment: 012-29a.5, old: 太子, new: 大子, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 012-16a.2
    last: 012-22a.4
    opening: 二年春王
    kind: annals
    vernacular: 魯哀公二年春季，周曆二月，季孫斯、叔孫州仇、仲孫何忌率軍攻打邾國，取得漷水以東和沂水以西的田地。癸巳日，叔孫州仇、仲孫何忌同邾子在句繹結盟。夏季四月丙子日，衛侯元去世。滕子前來朝見。晉國的趙鞅率軍把衛國太子蒯聵送進戚地。秋季八月甲戌日，晉國的趙鞅率軍同鄭國罕達率領的軍隊在鐵地交戰。鄭軍大敗。冬季十月，安葬衛靈公。十一月，蔡國遷到州來。蔡國殺了它的大夫公子駟。
    english: In the second year, in spring, in the king’s second month, Jisun Si, Shusun Zhouchou and Zhongsun Heji led an army to attack Zhu and took the lands east of the Kuo and west of the Yi. On the day guisi Shusun Zhouchou and Zhongsun Heji made a covenant with the Viscount of Zhu at Gouyi. In summer, in the fourth month, on the day bingzi, Yuan, Marquis of Wey, died. The Viscount of Teng came on a court visit. Zhao Yang of Jin led an army to install Kuaikui, heir of Wey, at Qi. In autumn, in the eighth month, on the day jiaxu, Zhao Yang of Jin and Han Da of Zheng led their armies into battle at Tie. The Zheng army was routed. In winter, in the tenth month, Duke Ling of Wey was buried. In the eleventh month Cai moved to Zhoulai. Cai put to death its grandee Prince Si.
    variants:
      - lemma: 鐵
        kind: textual
        text: 栗
        witness: gongyang
        note:
          zh: 《公羊》經文把戰場寫作「栗」，與「鐵」古音相近，指同一地點。
          en: The Gongyang’s Annals names the battlefield 栗, close to 鐵 in ancient sound.
  - first: 012-24a.2
    last: 012-25a.1
    opening: 二年春伐
    vernacular: 二年春季，魯國攻打邾國，準備進攻絞邑。邾國人愛惜那裡的土地，所以用漷水、沂水一帶的田地作為賄賂，接受了盟約。
    english: In the second year, in spring, Lu attacked Zhu and prepared to attack Jiao. The men of Zhu valued that land, so they bought Lu off with the fields by the Kuo and Yi and accepted a covenant.
  - first: 012-25a.2
    last: 012-28a.1
    opening: 初衛侯遊
    vernacular: 當初，衛侯到郊外遊玩，公子郢為他駕車。衛侯說：「我沒有嫡子，打算立你。」公子郢不回答。過了些日子衛侯又對他說起，他回答說：「郢不配擔當國家的重任，請您另作打算。君夫人在堂上，卿、大夫、士在下面，您不同他們商量就下令，我只會辱沒您的命令。」夏季，衛靈公去世。夫人說：「立公子郢為太子，這是國君的命令。」公子郢回答說：「郢的志向同別的兒子不一樣，況且國君是在我的服侍下去世的，如果有這樣的遺命，郢一定會聽到。再說，流亡者的兒子輒還在。」於是立了輒。六月乙酉日，晉國的趙鞅把衛太子送進戚地。夜裡迷了路，陽虎說：「讓黃河在我們右邊，往南走，一定能到。」他們讓太子換上居喪的髮式，八個人穿上喪服，假裝是從衛都來迎接太子的人。向守門的人通報以後，哭著進了城，於是就住在那裡。
    english: Earlier, when the Marquis of Wey was on an outing in the suburbs, his son Ying, styled Zinan, was driving. The marquis said, “I have no heir. I will appoint you.” He did not reply. Another day the marquis spoke again, and he answered, “I am unworthy of the altars of soil and grain. Please think again. Your consort is in the hall, and the three ranks of officers are below. Your command would only be dishonored.” In summer Duke Ling died. His consort said, “Make Prince Ying the heir. It was the ruler’s command.” Ying answered, “I am not like the other sons. Besides, the ruler died in my arms, and had there been such a command, I would have heard it. And Zhe, the exile’s son, is here.” So Zhe was made ruler. In the sixth month, on the day yiyou, Zhao Yang of Jin installed the Wey heir at Qi. They lost their way in the night, and Yang Hu said, “Keep the Yellow River on the right and go south, and we are sure to get there.” They put a mourning band on the heir and dressed eight men in sackcloth, as if they had come from the capital to fetch him. They announced themselves at the gate and went in wailing, and he settled there.
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 祇, pinyin: zhǐ}
  - first: 012-28a.2
    last: 012-28a.24
    opening: 秋八月齊
    vernacular: 秋季八月，齊國人給范氏運送糧食，鄭國的子姚、子般負責護送。士吉射前去迎接，趙鞅前去攔截，雙方在戚地相遇。陽虎說：「我們的兵車少，應當把大旗插在兵車上，先同罕達、駟弘的兵車對陣。等罕達、駟弘從後面跟上來，他們看到我們的陣容，一定會有畏懼之心，這時再同他們交戰，一定能把他們打得大敗。」趙鞅聽從了。為作戰占卜，龜甲燒焦了。樂丁說：「《詩》說：『於是開始商量，於是刻灼我們的龜甲。』大家的意見既然一致，依照以前占得的吉兆來決定就可以了。」
    english: In autumn, in the eighth month, Qi sent grain to the Fan family, escorted by Ziyao and Ziban of Zheng. Shi Jiyi went to meet it, and Zhao Yang to intercept it; they met at Qi in Wey. Yang Hu said, “We have few chariots. Let us mount the great banners on them and form our line first, facing the chariots of Han and Si. When those two come up from behind and see how we look, they will surely be afraid. If we engage then, we will rout them.” This was agreed. They divined about the battle, and the tortoise shell was scorched. Yue Ding said, “The Songs say, ‘So we began, so we planned, so we notched our tortoise shell.’ Our plans agree, and we may go by the earlier omen.”
    readings:
      - {lemma: 射, pinyin: yì, reason: {zh: 人名, en: A personal name}}
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 契, pinyin: qì}
  - first: 012-28a.25
    last: 012-29a.1
    opening: 簡子誓曰
    vernacular: 趙簡子誓師說：「范氏、中行氏違背天道，殘殺百姓，想獨攬晉國大權而滅掉國君。寡君原是依靠鄭國來保全自己的。如今鄭國做出無道的事，拋棄國君而幫助臣子。各位順應天道，服從君命，維護德義，洗雪恥辱，就在這一次了。戰勝敵人的，上大夫得到縣，下大夫得到郡，士得到十萬田，平民、工匠、商人可以做官，奴僕可以恢復自由。我志父如果沒有罪過，請國君加以考慮！如果有罪，就用絞刑把我處死，只用三寸厚的桐木棺，不加內外各層套棺，用沒有裝飾的車、沒有修剪鬃毛的馬送葬，不准葬入家族的墓地，這是對下卿的懲罰。」
    english: 'Zhao Jianzi took this oath: “The Fan and Zhonghang have overturned Heaven’s clear order and mown down the people, wishing to take Jin for themselves and destroy its ruler. Our ruler relied on Zheng for his safety. Now Zheng acts against the Way, abandoning the ruler to help his subjects. This is your chance, gentlemen, to follow Heaven’s order, obey your ruler, uphold virtue and rightness, and wipe out our shame. Of those who defeat the enemy, upper grandees shall receive a county and lower grandees a commandery; officers shall have a hundred thousand in land; commoners, artisans and merchants shall enter office; servants and bondsmen shall go free. If I, Zhifu, am without guilt, let the ruler consider my reward. If I am guilty, let me be strangled and put in a paulownia coffin three inches thick, with no other casings, drawn on a plain cart by ungroomed horses, and kept out of the family graveyard. That is the punishment of a lower minister.”'
    readings:
      - {lemma: 艾, pinyin: yì, reason: {zh: 通「刈」, en: 'For 刈: to mow down'}}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 屬, pinyin: zhǔ}
    variants:
      - lemma: 滅
        kind: textual
        text: 戕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記「滅」字或作「戕」，指控便從消滅國君變成殘害國君。
          en: The Shiwen records 戕 in some copies, making the charge one of murdering the ruler rather than destroying him.
  - first: 012-29a.2
    last: 012-29a.24
    opening: 甲戌將戰
    vernacular: 甲戌日，將要交戰，郵無恤為簡子駕車，衛太子擔任車右。登上鐵丘，望見鄭軍人數眾多，太子害怕，自己跳到了車下。郵無恤把登車的拉繩遞給太子，讓他上車，說：「簡直是個婦人。」簡子巡視隊列，說：「畢萬本是個普通人，七次作戰都有俘獲，後來擁有四百匹馬，在家中窗下壽終。各位努力吧！人未必就死在敵人手裡。」繁羽為趙羅駕車，宋勇擔任車右。
    english: On the day jiaxu, as battle approached, You Wuxu drove for Jianzi, with the Wey heir as spearman on the right. They climbed Tie Hill and saw how large the Zheng army was, and the heir in his fright threw himself from the chariot. Wuxu handed him the strap and pulled him up, saying, “You are a woman.” Jianzi went along the ranks and said, “Bi Wan was a commoner. He took captives in seven battles, came to own a hundred teams of horses, and died at home under his window. Do your best, men! Death does not depend on the enemy.” Fan Yu drove for Zhao Luo, with Song Yong as spearman on the right.
  - first: 012-29a.25
    last: 012-30a.1
    opening: 羅無勇麇
    vernacular: 趙羅沒有膽量，人們把他捆在車上。軍吏查問，車夫回答說：「他瘧疾發作，所以趴下了。」衛太子禱告說：「後代子孫蒯聵謹向偉大的祖先文王、功業顯赫的祖先康叔、有文德的祖父襄公稟告：鄭君勝擾亂常道，晉君午處在危難之中，不能平定禍亂，派趙鞅前來討伐。蒯聵不敢自圖安逸，也在持矛的行列裡充數。謹請保佑我不斷筋，不折骨，臉上不受傷，以成就大事，不給三位祖先帶來羞辱。生死的大命我不敢請求，佩玉我不敢吝惜。」
    english: 'Zhao Luo had no courage, so they tied him to the chariot. When an officer asked why, the driver said, “He has collapsed with a fit of malaria.” The Wey heir prayed: “I, your descendant Kuaikui, dare to declare to my august ancestor King Wen, my glorious ancestor Kang Shu, and my cultivated grandfather Duke Xiang: Sheng of Zheng has upset the proper order. Wu of Jin is in trouble, cannot quell the disorder, and has sent Yang to punish it. I dare not take my ease, and I fill a place among the spearmen. I venture to ask that no sinew be cut, no bone broken, and my face not wounded, so that the great task may succeed and I may not shame you three. For my life I dare not ask; my girdle jade I dare not withhold.”'
    readings:
      - {lemma: 麇, pinyin: qǔn, reason: {zh: 《釋文》音丘隕反，意為捆綁。, en: 'The Shiwen’s spelling gives qǔn, “to tie up.”'}}
      - {lemma: 難, pinyin: nàn}
  - first: 012-30a.2
    last: 012-31a.9
    opening: 鄭人擊簡
    vernacular: 鄭國人擊中簡子的肩膀，簡子倒在車中，鄭國人奪走了他的蠭旗。太子用戈救了他。鄭軍敗退，卻俘獲了溫邑大夫趙羅。太子再次進攻，鄭軍大敗，晉軍繳獲齊國的糧食一千車。趙簡子高興地說：「這下行了。」傅叟說：「雖然戰勝了鄭國，還有知氏在，憂患還沒有完呢。」當初，周人給了范氏田地，公孫尨替范氏在那裡收稅，趙氏的人捉住他獻上來。軍吏請求殺掉他。趙簡子說：「他是為了自己的主人，有甚麼罪？」
    english: A man of Zheng struck Jianzi on the shoulder; he fell in the chariot, and they captured his wasp banner. The heir saved him with his dagger-axe. The Zheng army fell back, though it took Zhao Luo, grandee of Wen. The heir attacked again, Zheng was routed, and a thousand cartloads of Qi’s grain were taken. Jianzi said happily, “That will do.” Fu Sou said, “We have beaten Zheng, but there is still the Zhi family. Our worries are not over.” Earlier, Zhou had given the Fan some land, and Gongsun Mang collected its taxes. The Zhao caught him and handed him in, and the officers asked to kill him. Jianzi said, “He was acting for his master. What is his crime?”
    readings:
      - {lemma: 中, context: 中肩, pinyin: zhòng}
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 斃
        kind: textual
        text: 弊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「弊」。這裡的「斃」是仆倒，不是死亡，趙鞅其後仍在擊鼓。
          en: 'The Shiwen records 弊 in another copy. 斃 here means “to fall down,” not “to die”: Zhao Yang goes on drumming.'
  - first: 012-31a.10
    last: 012-32a.1
    opening: 止而與之
    vernacular: 簡子留下他，還給了他田地。到了鐵地這一仗，公孫尨帶領五百名步兵夜襲鄭軍，從子姚的帳幕下奪回蠭旗，獻給簡子，說：「請讓我以此報答主人的恩德。」晉軍追擊鄭軍，子姚、子般、公孫林斷後射箭，晉軍前列的人死了很多。趙簡子說：「國家再小也不可輕視。」戰鬥結束，簡子說：「我伏在弓袋上吐血，鼓聲卻沒有減弱，今天我的功勞最大。」太子說：「我在車上救了主帥，在車下擊退敵人，我是車右中功勞最大的。」郵無恤說：「我那兩條拉車的皮帶都快斷了，我還能控制住，我是御者中功勞最大的。」他套上車，裝上一點木材，兩條皮帶就都斷了。
    english: He kept him on and gave him land. At the battle of Tie, Gongsun Mang attacked the Zheng army by night with five hundred foot soldiers, took the wasp banner from Ziyao’s tent, and presented it, saying, “Let this repay my master’s kindness.” In the pursuit, Ziyao, Ziban and Gongsun Lin held the Zheng rear and shot, and many in the front ranks died. Jianzi said, “There is no such thing as a small state.” After the battle he said, “I lay on my bow case spitting blood, and the drum never faltered. Today I was the best.” The heir said, “I saved the commander in the chariot and drove off the enemy on the ground. I was the best of the spearmen.” You Wuxu said, “Both my traces were about to snap, and I kept them from it. I was the best of the drivers.” He harnessed the chariot and loaded a little timber, and both traces snapped.
    readings:
      - {lemma: 衰, pinyin: shuāi}
  - first: 012-32a.2
    last: 012-33a.1
    opening: 吳洩庸如
    vernacular: 吳國的洩庸到蔡國送聘禮，趁機把軍隊一點一點帶了進去。軍隊全部進城以後，大家才知道。蔡侯告訴大夫們，殺了公子駟來向吳國解釋。蔡國人哭著遷走先君的墳墓。冬季，蔡國遷到州來。
    english: Xie Yong of Wu went to Cai to present gifts and brought in troops a few at a time. Only when they were all inside did people realize it. The Marquis of Cai informed his grandees and killed Prince Si by way of excuse. Wailing, they moved their ancestors’ graves. In winter Cai moved to Zhoulai.
    readings:
      - {lemma: 說, pinyin: shuō}
