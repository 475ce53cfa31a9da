section: zuo-xi
title: {zh: 冀缺相敬如賓, en: Ji Que and His Wife Treat Each Other as Guests}
subtitle: {zh: 僖公三十三年, en: 'Duke Xi, year 33 (627 BCE)'}
aliases: [相敬如賓, 先軫免冑, 老師費財, Ji Que Xiang Jing Ru Bin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 先軫因為曾向國君吐唾沫而未受責罰，在箕之戰中脫下頭盔衝入敵陣，自己執行了懲罰。同一戰立功的郤缺是罪臣之子，當年在田間與妻子相敬如賓，才被人發現。末段晉、楚兩軍隔河對峙，陽處父用一個小花招不戰而退。
  en: Unpunished for spitting before his ruler, Xian Zhen takes off his helmet and rides into the enemy to punish himself. The hero of the same battle, a traitor’s son, was discovered in a field, where he and his wife treated each other like guests. Finally a Jin commander tricks his way out of a standoff.
anthology: 臼季出使路過冀地，看見一個農夫在鋤草，妻子來送飯，兩人恭恭敬敬，像對待賓客一樣。他把這人帶回去推薦給晉文公，說能恭敬的人一定有德。文公一問，原來是曾想燒死自己的郤芮的兒子。臼季說：舜懲罰了鯀，照樣重用他的兒子禹。文公便用了郤缺。幾年後，他在戰場上活捉了白狄的首領。
corrections:
  - {segment: 005-586a.11, old: 敬、, new: 敬，, reason: Enumeration comma used after a topic.}
  - {segment: 005-586a.26, old: 仲、桓, new: 仲，桓, reason: Enumeration comma used after a topic.}
  - {segment: 005-592a.7, old: 卒器而, new: 卒哭而, reason: 'Received reading 哭, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 005-584a.2
    last: 005-586a.19
    opening: 狄伐晉及
    vernacular: 狄人攻打晉國，到達箕地。八月戊子日，晉侯在箕地打敗狄人。郤缺俘獲了白狄的首領。先軫說：「一個普通人在國君面前逞一時之快，卻沒有受到懲罰，怎敢不懲罰自己？」他脫下頭盔衝進狄軍，戰死了。狄人送回他的頭，面色像活著一樣。當初，臼季出使，經過冀地，看見冀缺在鋤草，他的妻子給他送飯，很恭敬，兩人彼此像對待賓客一樣。臼季帶他一起回去，對文公說：「恭敬是各種德行的匯聚。能恭敬就一定有德行。德行用來治理百姓，請您任用他！臣聽說：出門好像去見貴賓，辦事好像參加祭祀，這是仁的準則。」
    english: The Di attacked Jin and reached Ji. In the eighth month, on the day wuzi, the Marquis of Jin defeated them there. Xi Que captured the chief of the White Di. Xian Zhen said, “A common man vented his feelings on his ruler and was not punished. How dare I not punish myself?” He took off his helmet, went in among the Di troops and died. They returned his head, and the face was as in life. Earlier, Jiu Ji, passing through Ji district on a mission, had seen Xi Que weeding. His wife brought him his meal, and they were respectful, treating each other like guests. Jiu Ji took him back and told Duke Wen, “Reverence is where the virtues gather. One who can be reverent must have virtue, and it is by virtue that the people are governed. Please employ him! I have heard that to go out of one’s door as if to meet a guest, and to undertake a task as if it were a sacrifice, is the rule of benevolence.”
    famousLines:
      - {lemma: 相待如賓, english: They treated each other like guests.}
  - first: 005-586a.20
    last: 005-587a.1
    opening: 公曰其父
    vernacular: 文公說：「他的父親有罪，可以嗎？」臼季回答說：「舜懲辦罪人，流放了鯀；他舉用人才，卻起用了鯀的兒子禹。管敬仲是傷害過齊桓公的人，桓公用他為相而獲得成功。《康誥》說：『父親不慈愛，兒子不恭敬；哥哥不友愛，弟弟不恭順；罪責互不牽連。』《詩》說：『採蔓菁，採蘿蔔，不要因為根不好就丟掉。』您取他的長處就可以了。」文公讓郤缺做下軍大夫。從箕地回來，襄公用三命的等級任命先且居統率中軍，用再命的等級把先茅的縣賞給胥臣，說：「舉薦郤缺，是您的功勞。」用一命的等級任命郤缺為卿，把冀地還給他，但還沒有軍中的職位。
    english: The duke said, “His father was a criminal. Will it do?” He replied, “When Shun punished, he banished Gun; when he promoted, he raised up Gun’s son Yu. Guan Jingzhong had tried to kill Duke Huan, who made him chief minister and so succeeded. The Announcement to Kang says, ‘If a father is unkind or a son irreverent, an elder brother unfriendly or a younger disrespectful, the guilt does not extend from one to the other.’ The Songs say, ‘In gathering turnips and radishes, do not judge by the root.’ You need only take the good part.” Duke Wen made him a grandee of the lower army. On returning from the battle, Duke Xiang appointed Xian Juju commander of the central army with the third degree of rank. With the second degree he awarded Xu Chen, that is, Jiu Ji, the district of Xian Mao, saying, “Recommending Xi Que was your achievement.” With the first degree he made Xi Que a minister and gave him back Ji, though as yet with no army command.
    readings:
      - {lemma: 相, context: 相以, pinyin: xiàng}
      - {lemma: 且, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 行, pinyin: háng}
    variants:
      - lemma: 共
        kind: loan
        text: 恭
        note:
          zh: 「弟不共」的「共」通「恭」，指弟弟對兄長恭敬，與上句的「兄不友」相對。
          en: 共 stands for 恭, the respect a younger brother owes, paired here with the elder brother’s affection.
  - first: 005-587a.2
    last: 005-590a.1
    opening: 冬公如齊
    vernacular: 冬季，僖公到齊國去。是去朝見，並且慰問齊國遭到狄軍侵襲。回國後，在內寢去世，是因為貪圖安適。晉、陳、鄭三國攻打許國，是討伐它親附楚國。楚國令尹子上侵襲陳、蔡兩國。陳、蔡求和，他便攻打鄭國，準備送公子瑕回國。攻打桔柣門時，公子瑕的車翻在周氏的池塘裡，掌管營舍的僕人髡屯捉住他，獻給鄭伯。文公夫人為他收殮，葬在鄶城下。
    english: In winter, our duke went to Qi to pay a court visit and offer sympathy for the Di invasion. On returning he expired in the small chamber, having gone there for comfort. Jin, Chen and Zheng attacked Xu to punish its leaning toward Chu. Zishang, prime minister of Chu, invaded Chen and Cai. When they made peace, he went on to attack Zheng, intending to install Prince Xia. In the assault on the Jiedie Gate, Xia’s chariot overturned in the Zhou family’s pond, and the camp servant Kun Tun captured and presented him. Duke Wen’s widow had him dressed and buried below the walls of Kuai.
    readings:
      - {lemma: 屯, pinyin: tún}
  - first: 005-590a.2
    last: 005-592a.1
    opening: 晉陽處父
    vernacular: 晉國的陽處父侵襲蔡國，楚國的子上去救援，和晉軍隔著泜水駐紮。陽處父為此擔憂，派人對子上說：「我聽說：『講文的不冒犯有理的人，講武的不躲避敵人。』您如果想打，我就後退三十里，您渡河列陣，早打晚打都聽您的。不然，就讓我從容渡河。使軍隊疲憊，耗費錢財，也沒有好處。」於是套好戰車等候。子上想渡河，大孫伯說：「不行。晉國人不講信用，我們渡到一半時他們逼上來，敗了再後悔，哪裡來得及？不如讓他們過來。」於是後退三十里。陽處父揚言說：「楚軍逃跑了。」就回國了。楚軍也回國了。太子商臣誣陷子上說：「他受了晉國的賄賂而躲避晉軍，這是楚國的恥辱。沒有比這更大的罪。」楚王殺了子上。
    english: 'Yang Chufu of Jin invaded Cai. Zishang of Chu came to its aid and camped across the Zhi River from the Jin army. Yang was worried and sent word to him: “I have heard, ‘The cultivated do not offend against reason, and the martial do not avoid an enemy.’ If you wish to fight, I will withdraw one march while you cross and form ranks, early or late as you command. Otherwise give me the same room. There is no gain in wearying our armies and wasting our goods.” He harnessed his chariots and waited. Zishang wanted to cross, but Da Sunbo said, “No. The men of Jin have no good faith. If they press us when we are half across, it will be too late to regret defeat. Better to give them room.” So he withdrew one march. Yang announced, “The Chu army has fled,” and went home. The Chu army went home too. The heir Shangchen slandered Zishang: “He took a bribe from Jin and avoided it, to Chu’s shame. There is no greater crime.” The king put Zishang to death.'
    readings:
      - {lemma: 泜, pinyin: zhì, reason: {zh: 地名, en: A place name}}
      - {lemma: 陳, pinyin: zhèn}
  - first: 005-592a.2
    last: 005-592a.10
    opening: 葬僖公緩
    vernacular: 安葬僖公，遲遲才製作神主，這是不合禮的。凡是國君去世，葬後停止不定時的號哭，就把他附祭於祖廟，附祭時製作神主，單獨向這個神主祭祀，到烝祭、嘗祭、禘祭時，才在祖廟裡一同祭祀。
    english: Duke Xi was buried, and the making of his tablet was delayed. This was contrary to ritual. When a ruler expires, he is placed with his ancestors once the continual wailing ends, and his tablet is made at that time. Special offerings are made to the tablet, while the winter, autumn and di sacrifices are held in the temple.
