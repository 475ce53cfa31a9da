section: zuo-xiang
title: {zh: 晉齊平陰之戰, en: The Battle of Pingyin}
subtitle: {zh: 襄公十八年, en: 'Duke Xiang, year 18 (555 BCE)'}
aliases: [南風不競, 班馬之聲, 平陰之戰, Jin Qi Ping Yin Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十八年，晉國率諸侯伐齊，虛設旗幟，拖柴揚塵，嚇得齊靈公連夜逃走。《左傳》不正面寫撤退，只借烏鴉的叫聲和離群的馬鳴點出。後段記楚軍乘虛伐鄭，三位晉臣各從音律、天象和君德判斷它的成敗。
  en: In 555 BCE Jin bluffs Duke Ling of Qi into flight with empty banners and clouds of dust. The retreat is conveyed only through the sounds of crows and horses. When Chu then strikes at Zheng, three men of Jin assess its chances by music, by the stars and, last, by its ruler’s virtue.
anthology: 晉軍在山澤間遍插旗幟，車上擺著假人，車後拖著樹枝揚起塵土。齊靈公登山一望，以為大軍無數，趁著沒有月亮的夜晚逃走了。師曠說：「烏鴉叫得歡快，齊軍逃了。」邢伯說：「有離群的馬在叫，齊軍逃了。」叔向說：「城上落了烏鴉，齊軍逃了。」聯軍一直追到齊都。靈公還想再逃，太子抽劍砍斷馬頸上的皮帶，才攔住他。
corrections:
  - {segment: 009-408a.4, old: 言, new: 言，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-410a.30, old: 甲而縛, new: 甲面縛, reason: 'Received reading 面, as in sbck-zuo.'}
  - {segment: 009-413a.8, old: 使揚豚, new: 使楊豚, reason: 'Received reading 楊, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-415a.1, old: 師, new: 師。, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 009-408a.4, text: 湨, reason: 湨 and 溴 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-397a.2
    last: 009-402a.2
    opening: 十有八年
    kind: annals
    vernacular: 十八年春，白狄來到魯國。夏，晉國人拘捕衛國的行人石買。秋，齊軍攻打我國北部邊境。冬十月，襄公會合晉侯、宋公、衛侯、鄭伯、曹伯、莒子、邾子、滕子、薛伯、杞伯、小邾子共同包圍齊國。曹伯負芻死在軍中。楚國公子午率軍攻打鄭國。
    english: In the eighteenth year, in spring, the White Di came. In summer the men of Jin seized Wey’s envoy Shi Mai. In autumn an army of Qi attacked our northern border. In winter, in the tenth month, the duke joined the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, the Viscount of Teng, the Earl of Xue, the Earl of Qǐ and the Viscount of Little Zhu, and together they besieged Qi. Fuchu, Earl of Cao, died with the army. Gongzi Wu of Chu led an army and attacked Zheng.
    variants:
      - lemma: 師
        context: 齊師
        kind: textual
        text: 侯
        witness: guliang
        note:
          zh: 《穀梁》經文作「齊侯」，與《左傳》傳文所說齊侯親自來伐相合。
          en: The Guliang’s Annals has “the Marquis of Qi,” agreeing with the Zuo’s narrative that he came in person.
  - first: 009-404a.2
    last: 009-406a.1
    opening: 十八年春
    vernacular: 十八年春，白狄第一次來魯國。夏天，晉國人在長子拘捕衛國的行人石買，在純留拘捕孫蒯，這是為了曹國的緣故。
    english: In the eighteenth year, in spring, the White Di came for the first time. In summer the men of Jin seized Wey’s envoy Shi Mai at Zhangzi and Sun Kuai at Tunliu, on Cao’s account.
    readings:
      - {lemma: 純, pinyin: tún, reason: {zh: 地名, en: A place name}}
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 純
        kind: textual
        text: 屯
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《漢書·地理志》作「屯留」，「純」在這裡就讀作「屯」。
          en: The Shiwen notes that the Han geographical treatise has 屯留; 純 is read tún here.
  - first: 009-406a.2
    last: 009-408a.1
    opening: 秋齊侯伐
    vernacular: 秋天，齊侯攻打我國北部邊境。中行獻子準備攻打齊國，夢見與晉厲公打官司，沒有勝訴。厲公用戈擊他，他的頭掉在面前，他跪下把頭安上，捧著頭奔跑，遇見梗陽的巫皋。過了幾天，他在路上遇見巫皋，與他談起，兩人做的夢相同。巫皋說：「今年您一定會死。如果在東方有戰事，倒可以如願。」獻子答應了。晉侯攻打齊國，將要渡黃河，獻子用紅絲線繫著兩對玉，禱告說：「齊國的環仗著地勢險要，靠著人口眾多，拋棄友好，違背盟約，欺凌虐待百姓。陪臣彪將率領諸侯去討伐他，他的屬臣偃在前後輔助。如果得勝有功，不使神靈蒙羞，屬臣偃不敢再渡河回來。請神靈裁奪。」他把玉沉入水中，然後渡河。
    english: 'In autumn the Marquis of Qi attacked our northern border. Zhonghang Xianzi, about to attack Qi, dreamed that he was in a lawsuit with Duke Li and lost. The duke struck him with a dagger-axe, and his head fell in front of him. He knelt and put it back on, and ran holding it in place, and saw the shaman Gao of Gengyang. Another day he met Gao on the road and spoke with him, and they had had the same dream. The shaman said, “This year you are sure to die. But if there is a campaign in the east, you can have your way.” Xianzi assented. The Marquis of Jin marched against Qi. As they were about to cross the Yellow River, Xianzi tied two pairs of jades with red silk and prayed: “Huan of Qi, trusting in his defenses and relying on his numbers, has cast off friendship, broken covenants and oppressed the people, the hosts of the spirits. Your servant’s servant Biao is leading the lords to punish him, and his officer Yan attends him before and behind. If we win and succeed, bringing no shame on you, I, the officer Yan, will not presume to cross again. May you, the spirit, decide.” He sank the jades and crossed.'
    readings:
      - {lemma: 奉, pinyin: pěng, reason: {zh: 通「捧」, en: 'For 捧: hold in both hands'}}
      - {lemma: 好, pinyin: hào}
      - {lemma: 沈, pinyin: chén}
  - first: 009-408a.2
    last: 009-409a.1
    opening: 冬十月會
    vernacular: 冬十月，諸侯在魯國的濟水邊會合，重申湨梁的誓言，共同攻打齊國。齊侯在平陰抵禦，在防門外挖壕溝據守，壕溝寬達一里。夙沙衛說：「既然不能出戰，不如據守險要。」齊侯不聽。諸侯的士兵攻打防門，齊國人死了很多。范宣子告訴析文子說：「我與您相知，怎敢隱瞞實情？魯國人、莒國人都請求各帶一千輛戰車從他們那個方向攻入，我們已經答應了。如果他們攻入，貴國國君一定會失去國家。您何不考慮一下！」子家把這話告訴齊侯。齊侯很害怕。晏嬰聽說了，說：「國君本來就沒有勇氣，又聽到這些話，支持不了多久了。」
    english: In winter, in the tenth month, the lords met by the Ji in Lu, renewed the pledge of Juliang and attacked Qi together. The Marquis of Qi opposed them at Pingyin, digging a trench a li across at Fangmen and holding it. Susha Wei said, “If we cannot fight, it would be best to hold the passes.” He was not heeded. The lords’ soldiers assaulted the gate, and many men of Qi died. Fan Xuanzi told Xi Wenzi, “I know you; would I dare hide the truth? Lu and Ju have both asked to enter from their own side with a thousand chariots, and we have agreed. If they do, your ruler is sure to lose his state. Why not think it over?” Zijia told the marquis, who was afraid. Yan Ying heard of it and said, “The ruler never had courage, and now he has heard this. He cannot hold out long.”
    readings:
      - {lemma: 濟, pinyin: jǐ}
      - {lemma: 鄉, pinyin: xiàng, reason: {zh: 通「向」, en: 'For 向: direction'}}
  - first: 009-409a.2
    last: 009-410a.1
    opening: 齊侯登巫
    vernacular: 齊侯登上巫山眺望晉軍。晉國人派司馬探察山林水澤的險要處，即使是軍隊到不了的地方，也一定豎起大旗，稀疏地佈下陣勢。又讓戰車左邊站真人，右邊放假人，用大旗開路，車後拖著樹枝跟進。齊侯看見了，害怕晉軍人多，就脫身回去了。丙寅日是月底，齊軍在夜裡逃走。師曠告訴晉侯說：「烏鴉的叫聲很歡快，齊軍大概逃走了。」邢伯告訴中行伯說：「有離群的馬在嘶叫，齊軍大概逃走了。」叔向告訴晉侯說：「城上有烏鴉，齊軍大概逃走了。」
    english: The Marquis of Qi climbed Mount Wu to view Jin’s army. Jin had its marshals scout the difficult ground in the hills and marshes and set out banners in open formation even where no troops would go. Chariots carried a real man on the left and a dummy on the right, with banners in front, and wagons followed dragging brushwood. Seeing this, the marquis feared their numbers and slipped away home. On the day bingyin, the last of the month, Qi’s army fled by night. Music Master Kuang told the Marquis of Jin, “The crows sound happy. Qi’s army must have fled.” Xing Bo told Zhonghang Bo, “There is the sound of horses parted from their fellows. Qi’s army must have fled.” Shuxiang told the marquis, “There are crows on the wall. Qi’s army must have fled.”
    readings:
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 樂, pinyin: lè}
  - first: 009-410a.2
    last: 009-411a.5
    opening: 十一月丁
    vernacular: 十一月丁卯日初一，晉軍進入平陰，接著追趕齊軍。夙沙衛把大車連起來堵住山間小道，自己殿後。殖綽、郭最說：「由您來為國家的軍隊殿後，是齊國的恥辱。您還是先走吧！」於是代替他殿後。夙沙衛在狹窄處殺了馬來堵塞道路。晉國的州綽追上來，射殖綽，射中肩膀，兩支箭夾住了他的脖子，說：「停下，你就做我們三軍的俘虜；不停，我就射兩箭的正中間。」殖綽回頭說：「你與我私下立個誓。」州綽說：「有太陽作證！」於是鬆開弓弦，從後面把他捆起來。州綽的車右具丙也放下兵器捆住郭最，兩人都沒有脫盔甲，雙手反綁，坐在中軍的戰鼓下。晉國人想追趕逃回的齊軍，魯國、衛國請求攻打險要的據點。己卯日，荀偃、士匄率領中軍攻下京茲。
    english: In the eleventh month, on the day dingmao, the first of the month, they entered Pingyin and went on in pursuit. Susha Wei linked wagons together to block the defile and brought up the rear. Zhi Chuo and Guo Zui said, “For you to guard the rear of the state’s army is a disgrace to Qi. Go on ahead, sir!” They took his place. Wei killed horses in the narrows to block the road. Zhou Chuo of Jin caught up and shot Zhi Chuo in the shoulders, an arrow on either side of his neck, and said, “Stop, and you will be our armies’ prisoner. If you do not, I will take the middle.” Zhi Chuo looked back and said, “Give me your personal oath.” Zhou Chuo said, “By the sun!” He unstrung his bow and bound him from behind. His spearman Ju Bing also laid down his weapon and bound Guo Zui. Both were seated beneath the drum of the central army, still in armor, with their hands tied behind them. Jin wanted to chase the fugitives, but Lu and Wey asked to attack the strongholds. On the day jimao, Xun Yan and Shi Gai took Jingzi with the central army.
    readings:
      - {lemma: 中, context: 中肩, pinyin: zhòng}
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 弛
        kind: textual
        text: 施
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「施」，讀同「弛」，指鬆開弓弦。
          en: The Shiwen records 施 in another copy, read as 弛, “unstring.”
  - first: 009-411a.6
    last: 009-411a.21
    opening: 乙酉魏絳
    vernacular: 乙酉日，魏絳、欒盈率領下軍攻下邿地；趙武、韓起率領上軍包圍盧地，沒有攻下。十二月戊戌日，到達秦周，砍伐雍門外的萩樹。范鞅攻打雍門，他的御者追喜用戈在門洞裡殺死一條狗；孟莊子砍下那裡的橁樹，給襄公做琴。己亥日，焚燒雍門和西面、南面的外城。劉難、士弱率領諸侯的軍隊焚燒申池邊的竹子樹木。
    english: On the day yiyou, Wei Jiang and Luan Ying took Shi with the lower army; Zhao Wu and Han Qi besieged Lu with the upper army but did not take it. In the twelfth month, on the day wuxu, they reached Qinzhou and felled the catalpas at the Yong Gate. Fan Yang assaulted the Yong Gate, and his driver Zhui Xi killed a dog in the gateway with a dagger-axe. Meng Zhuangzi cut down a chun tree there to make the duke a zither. On the day jihai they burned the Yong Gate and the western and southern outer walls. Liu Nan and Shi Ruo led the lords’ armies in burning the bamboos and trees at Shen Pool.
    variants:
      - lemma: 萩
        kind: textual
        text: 秋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「秋」，與樹名「萩」同音。
          en: The Shiwen records 秋 in another copy, a homophone of the tree name 萩.
  - first: 009-411a.22
    last: 009-413a.1
    opening: 壬寅焚東
    vernacular: 壬寅日，焚燒東面、北面的外城，范鞅攻打揚門。州綽攻打東閭門，左邊的驂馬被擠住，車在門洞裡盤旋，他用馬鞭數清了門板。齊侯套好車，準備逃往郵棠。太子和郭榮拉住馬，說：「敵軍來得快而且攻得猛，只是為了搶掠。他們就要退走了，國君怕甚麼呢？況且社稷的主人不可以輕舉妄動，輕舉妄動就會失去民眾。國君一定要等著！」齊侯要驅車衝過去。太子抽出劍砍斷馬頸上的皮帶，他才停下來。甲辰日，諸侯的軍隊向東侵襲到濰水，向南到沂水。
    english: On the day renyin they burned the eastern and northern outer walls, and Fan Yang assaulted the Yang Gate. Zhou Chuo assaulted the Donglü Gate. His left trace horse was hemmed in, and as he circled in the gateway he counted the boards of the door with his whip. The Marquis of Qi had his chariot harnessed to flee to Youtang. The heir and Guo Rong held the horses and said, “The enemy is moving fast and hard; this is a raid. They will soon withdraw. What have you to fear? Besides, the master of the altars must not act lightly. If he does, he loses the people. You must wait!” He was about to drive over them, when the heir drew his sword and cut the harness, and so he stayed. On the day jiachen the allies raided east as far as the Wei and south as far as the Yi.
    readings:
      - {lemma: 還, pinyin: xuán}
      - {lemma: 數, pinyin: shǔ}
    variants:
      - lemma: 濰
        kind: textual
        text: 維
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把濰水寫作「維」，不加水旁。
          en: The Shiwen records the river’s name as 維, without the water element.
  - first: 009-413a.2
    last: 009-413a.18
    opening: 鄭子孔欲
    vernacular: 鄭國的子孔想除掉各位大夫，打算背叛晉國，招來楚軍除掉他們。他派人告訴子庚，子庚不答應。楚子聽說了，派楊豚尹宜告訴子庚說：「國人都說我主持社稷卻不出兵，死後不能按先君的禮儀安葬祭祀。我即位到現在五年了，軍隊沒有出動過，人們恐怕會認為我只圖自己安逸，忘了先君的功業。請大夫考慮，該怎麼辦？」
    english: Zikong of Zheng wanted to get rid of the other grandees, and planned to desert Jin and bring in Chu’s army to do it. He sent word to Zigeng, who refused. The Viscount of Chu heard of it and sent Yi, the governor of Yangtun, to tell Zigeng, “The people say that since I preside over the altars and have sent out no army, I will not receive the full rites when I die. It is five years since I took the throne, and the troops have not gone out. People will think that I take my ease and have forgotten my forefathers’ work. Consider it, sir. What is to be done?”
    variants:
      - lemma: 楊
        kind: textual
        text: 揚
        witness: qijing-kaowen
        note:
          zh: 《考文》所據永懷堂本等把這位楚國官員寫作「揚豚尹宜」。
          en: Editions in the Kaowen, including the Yonghuaitang, write this Chu officer’s name Yang with 揚.
  - first: 009-413a.19
    last: 009-415a.3
    opening: 子庚歎曰
    vernacular: 子庚嘆息說：「君王大概以為我午貪圖安逸吧！我是為了有利於社稷啊。」他接見使者，叩頭回答說：「諸侯正與晉國親睦，請讓下臣去試探一下。如果可行，君王就接著出兵。如果不行，就收兵退回，這樣可以沒有損害，君王也不會受辱。」子庚率軍在汾地整訓。當時子蟜、伯有、子張跟隨鄭伯攻打齊國，子孔、子展、子西留守。子展、子西兩人知道子孔的圖謀，加固守備，入城據守。子孔不敢與楚軍會合。楚軍攻打鄭國，駐紮在魚陵。
    english: Zigeng sighed and said, “Does the king think that I, Wu, am fond of ease? I was acting for the good of the altars.” He received the messenger, bowed his head to the ground and replied, “The lords are just now on good terms with Jin. Allow me to test them. If it goes well, you may follow. If not, I will gather the army and withdraw. No harm will be done, and you will suffer no disgrace.” Zigeng led out the army and drilled it at Fen. At this time Zijiao, Boyou and Zizhang were with the Earl of Zheng attacking Qi, and Zikong, Zizhan and Zixi were guarding the capital. The latter two knew of Zikong’s plot, strengthened the defenses and stayed behind the walls. Zikong did not dare join Chu’s army. It attacked Zheng and halted at Yuling.
  - first: 009-415a.4
    last: 009-417a.1
    opening: 右師城上
    vernacular: 楚國的右軍在上棘築城，接著徒步渡過潁水。軍隊駐紮在旃然水邊。蒍子馮、公子格率領精銳部隊侵襲費滑、胥靡、獻于、雍梁，向右繞過梅山，侵襲鄭國東北部，到達蟲牢然後返回。子庚攻打純門，在城下住了兩夜就回去，在魚齒山下徒步渡河。正趕上大雨。楚軍很多人凍壞了，服雜役的人幾乎死光。晉國人聽說楚國出兵，師曠說：「沒有妨害。我屢次唱北方的曲調，又唱南方的曲調，南方的曲調不強勁，多是死亡的聲音。楚國一定不會成功。」董叔說：「今年天象大多在西北方。南方的軍隊不合天時，一定不會成功。」叔向說：「成敗在於他們國君的德行。」
    english: The right wing walled Shangji and then forded the Ying. It halted at the Zhanran. Wei Ziping and Gongzi Ge led picked troops in raiding Feihua, Xumi, Xianyu and Yongliang, wheeled right around Mount Mei, raided northeastern Zheng as far as Chonglao and turned back. Zigeng assaulted the Chun Gate, stayed two nights beneath the walls and withdrew, fording the river below Mount Yuchi. Heavy rain caught them. Many of the soldiers froze, and the camp laborers nearly all perished. When Jin heard that Chu’s army was out, Music Master Kuang said, “It will do no harm. I have sung the northern airs again and again, and the southern too. The southern airs are not strong, and are full of the sounds of death. Chu will certainly achieve nothing.” Dong Shu said, “Heaven’s course lies mostly in the northwest. A southern army is out of season and will certainly achieve nothing.” Shuxiang said, “It depends on their ruler’s virtue.”
    readings:
      - {lemma: 馮, pinyin: píng, reason: {zh: 人名, en: A personal name}}
