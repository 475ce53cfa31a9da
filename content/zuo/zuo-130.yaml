section: zuo-xuan
title: {zh: 晉靈公不君, en: Duke Ling of Jin Is No True Ruler}
subtitle: {zh: 宣公二年, en: 'Duke Xuan, year 2 (607 BCE)'}
aliases: [董狐直筆, 過而能改, 鉏麑觸槐, 翳桑餓人, 趙盾弒其君, Jin Ling Gong Bu Jun]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉靈公殘暴拒諫，兩次謀殺趙盾，最後被趙穿所殺。太史董狐卻記下「趙盾弒其君」，因為他身為正卿，出亡未出國境，回來又不討賊。鉏麑、提彌明、靈輒三人各以性命作出抉擇，孔子的評語則同時稱許史官與被他定罪的人。
  en: The cruel Duke Ling twice tries to murder his minister Zhao Dun, and is himself killed by Zhao’s kinsman. The scribe Dong Hu nevertheless records Zhao Dun as the assassin. Three lesser men, a hired killer, a guard and a former beggar, make their own choices along the way. Confucius praises both the historian and the man he condemned.
anthology: 晉靈公厭煩趙盾一再勸諫，先派刺客，又在酒席上埋伏甲士，趙盾只好出逃。還沒逃出國境，族人趙穿就殺了靈公，他便回來了。太史董狐寫下「趙盾弒其君」，拿到朝廷上給大家看。趙盾喊冤，董狐說：「您是正卿，逃亡沒出國境，回來又不討伐凶手，不是您是誰？」孔子稱讚董狐是良史，記事毫不隱諱。
corrections:
  - {segment: 007-44a.3, old: 穿殺靈, new: 穿攻靈, reason: 'Received reading 攻, as in sbck-zuo and siku-zuo.'}
  - {segment: 007-44a.22, old: 狐、, new: 狐，, reason: Enumeration comma used after a topic.}
  - {segment: 007-44a.25, old: 子、, new: 子，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 007-44a.17, text: 《詩》曰, reason: 'Edition difference, not a copying error: a witness lacks 詩曰.'}
  - {segment: 007-46a.8, text: 而為之田, reason: 'Edition difference, not a copying error: a witness adds 子.'}
paragraphs:
  - first: 007-40a.2
    last: 007-40a.25
    opening: 晉靈公不
    vernacular: 晉靈公不守做國君的道理：他加重賦稅來彩飾牆壁，從高臺上用彈弓射人，看他們怎樣躲避彈丸；廚師燉熊掌沒有燉熟，他就殺了廚師，放在畚箕裡，讓婦女用車載著經過朝廷。趙盾、士季看見露出的手，問明緣故，為此很憂慮。兩人準備進諫，士季說：「一起進諫如果聽不進去，就沒有人接著勸了。請讓我士會先去，聽不進去，您再接著去。」士季往前走了三次，到了屋簷下，靈公才抬眼看他，說：「我知道自己的過錯了，打算改正。」
    english: Duke Ling of Jin did not behave as a ruler. He levied heavy taxes to decorate his walls, and shot pellets at people from a terrace to watch them dodge. When his cook stewed bear’s paws and left them underdone, he killed him, put him in a basket, and had women cart it through the court. Zhao Dun and Shi Ji saw the man’s hand, asked the reason, and were troubled. They were about to remonstrate when Shi Ji said, “If we both remonstrate and are not heeded, there will be no one to follow us. Let me go first. If I am not heeded, you can follow.” He advanced three times and had reached the eaves before the duke looked at him and said, “I know my faults. I will correct them.”
    readings:
      - {lemma: 彈, pinyin: tán}
    variants:
      - lemma: 手
        kind: textual
        text: 首
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「首」，那麼趙盾他們看見的是死者的頭，而不是手。
          en: 'The Shiwen records 首 in another copy: the ministers would see the dead man’s head, not his hand.'
  - first: 007-40a.26
    last: 007-42a.1
    opening: 稽首而對
    vernacular: 士季叩頭回答說：「誰能沒有過錯，有了過錯而能改正，沒有比這更好的了。《詩》說：『沒有誰沒有開頭，卻很少能堅持到底。』這樣看來，能彌補過錯的人是很少的。國君能堅持到底，國家就穩固了，豈只是群臣有了依靠。《詩》又說：『天子的職事有了缺失，只有仲山甫能彌補』，這是說能彌補過錯。國君能彌補過錯，君位就不會廢棄了。」靈公仍然不改。趙宣子屢次進諫，靈公很厭煩，派鉏麑去刺殺他。鉏麑清早前去，寢室的門已經開了，趙宣子穿戴整齊，準備上朝。時間還早，他坐著閉目養神。鉏麑退出來，嘆息說：「不忘記恭敬，真是百姓的主人。殺害百姓的主人，是不忠；背棄國君的命令，是不信。這兩樣只要有一樣，都不如死了。」就撞在槐樹上死了。
    english: 'Shi Ji bowed his head to the ground and replied, “Who is without faults? To err and be able to change: there is no greater good. The Songs say, ‘All have a beginning, but few can reach the end.’ If so, few indeed can mend their faults. If you can persevere to the end, the altars of the state will be secure, and it is not only your ministers who will benefit. They also say, ‘When the royal robe has a flaw, it is Zhong Shanfu who mends it.’ This is about mending faults. If you can mend your faults, your robe will not be cast aside.” Still the duke did not change. Xuanzi remonstrated again and again, and the duke, weary of it, sent Chu Ni to murder him. Chu Ni went at dawn. The bedchamber door was already open, and Xuanzi was fully dressed for court. As it was still early, he sat dozing. Ni withdrew and said with a sigh, “One who never forgets reverence is the people’s true master. To murder the people’s master is disloyal; to abandon the ruler’s command is faithless. Death is better than either.” He dashed his head against a pagoda tree and died.'
    readings:
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 惟
        context: 惟仲
        kind: textual
        text: 維
        witness: shijing-260
        note:
          zh: 今本《詩經·烝民》作「維仲山甫補之」，發語詞的寫法與士會所引不同。
          en: The received Song “Zheng min” writes the particle before Zhong Shanfu’s name as 維.
      - lemma: 盛
        kind: textual
        text: 成
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「成服」，並把「盛」讀作「成」，指朝服已穿戴齊備。
          en: 'The Shiwen records 成 in another copy and reads 盛 the same way: his court dress was complete.'
    famousLines:
      - {lemma: 人誰無過過而能改善莫大焉, english: 'Who is without faults? To err and be able to change: there is no greater good.'}
  - first: 007-42a.2
    last: 007-43a.1
    opening: 秋九月晉
    vernacular: 秋天九月，晉侯請趙盾喝酒，埋伏了甲士，準備攻殺他。趙盾的車右提彌明察覺了，快步登上殿堂，說：「臣子陪侍國君宴飲，超過三杯，就不合乎禮了。」於是扶著趙盾下堂。靈公唆使那條猛犬撲上去，提彌明和牠搏鬥，把牠殺了。趙盾說：「不用人而用狗，就算凶猛又有什麼用！」他們一邊搏鬥一邊往外退。提彌明為此戰死。
    english: In autumn, in the ninth month, the Marquis of Jin invited Zhao Dun to drink and hid armored men to attack him. Timi Ming, Zhao’s spearman on the right, learned of it, hurried up into the hall and said, “When a subject attends his ruler at a feast, to exceed three cups is contrary to ritual.” He then helped him down the steps. The duke set his mastiff on them, but Ming grappled with it and killed it. Dun said, “You discard men and use dogs. Fierce as they are, what good will they do?” They fought their way out. Timi Ming died for him.
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 扶
        kind: textual
        text: 跣
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說服虔本作「跣」，是說趙盾來不及穿鞋，赤腳下堂；舊本都作「扶」。
          en: 'The Shiwen says Fu Qian’s text had 跣: Zhao Dun went down barefoot, with no time for his shoes. The old copies had 扶, “helped.”'
  - first: 007-43a.2
    last: 007-44a.1
    opening: 初宣子田
    vernacular: 當初，趙宣子在首山打獵，在翳桑歇宿，看見靈輒餓倒在地，問他得了什麼病。他說：「三天沒吃東西了。」宣子給他東西吃，他留下一半。宣子問他為什麼。他說：「在外給人當差三年了，不知道母親還在不在，現在離家近了，請讓我把這些送給她。」宣子讓他吃完，又為他準備了一筐飯和肉，放在袋子裡給他。後來靈輒做了靈公的甲士，這時把戟掉過頭來抵擋靈公的手下，使宣子脫了險。宣子問他為什麼這樣做。他回答說：「我就是翳桑那個挨餓的人。」問他的姓名和住處，他不回答就退下了，隨後自己也逃走了。
    english: Earlier, when Xuanzi was hunting on Mount Shou, he had lodged at Yisang, where he saw Ling Zhe starving and asked what ailed him. The man said, “I have not eaten for three days.” Xuanzi gave him food, and he set half aside. Asked why, he said, “I have been in service for three years and do not know whether my mother is alive. Now that I am near home, let me take this to her.” Xuanzi had him finish it, then prepared a basket of rice and meat, put it in a sack and gave it to him. Later the man became one of the duke’s guards. He now turned his halberd against the duke’s men and saved Xuanzi. Asked why, he replied, “I am the starving man of Yisang.” Asked his name and where he lived, he withdrew without telling, and then fled himself.
    readings:
      - {lemma: 食, context: 食之, pinyin: sì}
      - {lemma: 舍, context: 舍其, pinyin: shě}
      - {lemma: 遺, pinyin: wèi}
      - {lemma: 為, context: 為之, pinyin: wèi}
      - {lemma: 與, context: 與為, pinyin: yù}
  - first: 007-44a.2
    last: 007-46a.1
    opening: 乙丑趙穿
    vernacular: 乙丑日，趙穿在桃園攻殺了靈公。趙宣子還沒有走出國境的山就回來了。太史記載說「趙盾殺了他的國君」，拿到朝廷上給大家看。宣子說：「不是這樣。」太史回答說：「您是正卿，逃亡沒有越過國境，回來又不討伐凶手，不是您又是誰？」宣子說：「唉！《詩》說：『因為我心有留戀，給自己招來這憂傷。』說的大概就是我了。」孔子說：「董狐，是古代的好史官，依照法則記事，毫不隱諱。趙宣子，是古代的好大夫，為了記事的法則而蒙受惡名。可惜啊，越過國境就可以免去了。」宣子派趙穿到周地迎接公子黑臀，立他為國君。壬申日，黑臀到武公的廟裡朝拜。
    english: On the day yichou, Zhao Chuan attacked and killed Duke Ling in the Peach Garden. Xuanzi, who had not yet crossed the border hills, came back. The grand scribe wrote, “Zhao Dun assassinated his ruler,” and displayed it in court. Xuanzi said, “That is not so.” The scribe replied, “You are the chief minister. You fled but did not cross the border, and on returning you did not punish the culprit. If not you, then who?” Xuanzi said, “Alas! The Songs say, ‘By my own attachment I have brought this sorrow on myself.’ That surely means me.” Confucius said, “Dong Hu was a good scribe of old; he wrote by the rules and hid nothing. Zhao Xuanzi was a good high officer of old; for the sake of the rules he accepted a bad name. What a pity! Had he crossed the border he would have escaped it.” Xuanzi sent Zhao Chuan to fetch Gongzi Heitun from Zhou and installed him. On the day renshen, the new ruler presented himself at the temple of Duke Wu.
    readings:
      - {lemma: 為, context: 為法, pinyin: wèi}
    variants:
      - lemma: 懷
        kind: textual
        text: 憂
        witness: shijing-207
        note:
          zh: 今本《小雅·小明》作「心之憂矣」，下句相同；趙盾所引的「懷」是留戀，正切合他未出國境。
          en: The received Song “Xiao Ming” has 憂, “grief,” before the same closing line. Zhao Dun’s 懷, “attachment,” fits his failure to leave the state.
  - first: 007-46a.2
    last: 007-48a.1
    opening: 初麗姬之
    vernacular: 當初，驪姬作亂的時候，曾在神前立誓不收留各位公子，從此晉國沒有公族這個官職。等到成公即位，就把官職授給卿的嫡長子，並給他們田地，讓他們做公族。又把官職授給卿的其他嫡子，也就叫作餘子；卿的庶子則做公行。晉國從此有了公族、餘子、公行。趙盾請求讓趙括做公族，說：「他是君姬氏的愛子。如果沒有君姬氏，臣就是狄人了。」成公答應了。冬天，趙盾掌管旄車之族，讓屏季統率他原來的族眾，做公族大夫。
    english: Earlier, during the troubles caused by Li Ji, an oath had been sworn not to maintain the ruler’s sons in the state, and since then Jin had had no ducal lineage. When Duke Cheng acceded, he gave offices and fields to the ministers’ heirs and made them the Ducal Lineage. He also gave offices to their other sons by principal wives, who became the Remaining Sons; their sons by concubines became the Ducal Ranks. Thus Jin came to have the Ducal Lineage, the Remaining Sons and the Ducal Ranks. Zhao Dun asked that Kuo be placed in the Ducal Lineage, saying, “He is the beloved son of the Lady Ji. But for her, I would be a man of the Di.” The duke agreed. In winter, Zhao Dun took charge of the pennant chariots, and had Ping Ji lead his former kinsmen as high officer of the Ducal Lineage.
    readings:
      - {lemma: 麗, pinyin: lí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 適, pinyin: dí}
      - {lemma: 為, context: 為之, pinyin: wèi}
      - {lemma: 行, context: 行晉, pinyin: háng}
      - {lemma: 行, context: 行趙, pinyin: háng}
    variants:
      - lemma: 適
        kind: textual
        text: 嫡
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「嫡」，指卿的嫡子，與下文的「餘子」「庶子」相對。
          en: Another copy in the Shiwen has 嫡, the ministers’ heirs, as against the younger sons and concubines’ sons below.
      - lemma: 旄
        kind: textual
        text: 軞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「軞」，從車旁，是公行所掌兵車的專名。
          en: One copy in the Shiwen has 軞, with the chariot radical, a special term for the duke’s war chariots.
