section: shujing-zhou
title: {zh: 召誥, en: The Announcement of the Duke of Shao}
aliases: [祈天永命, 營建洛邑, Shao Gao]
author: {zh: 召公奭, en: 'Shi, Duke of Shao'}
introduction:
  zh: 本篇先逐日記載勘察、營建洛邑的經過，再記召公託周公轉達給成王的告誡。他回顧夏、殷兩代都曾受命，又都失去，歸結為一句「王其疾敬德」。留意他連說「我不敢知」：國運長短無從預料，能把握的只有德行。
  en: 'A day-by-day record of laying out the new capital at Luo leads into the Duke of Shao’s advice to King Cheng. Xia and Yin both held the mandate and lost it. Notice his refrain, “I do not presume to know”: the length of a dynasty cannot be foreseen, and only virtue is within reach.'
anthology: 召公先到洛水邊選定城址，幾天工夫就劃好了地基。新都動工，他想到的卻是夏朝和商朝：它們也得過天命，也都丟了。周能維持多少年，他不敢說；他只知道那兩朝是因為不敬德才早早亡了。他請人轉告年輕的成王，建國就像孩子出生，起頭最要緊，趕快修德，善待小民，才有資格向上天祈求長久。
corrections:
  - {segment: 040-2a.74, old: 王不敢後用，, new: 王不敢後，用, reason: Punctuation follows the sentence structure.}
  - {segment: 040-2a.89, old: 王敬作所, new: 王敬作所，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 040-2a.2
    last: 040-2a.19
    opening: 惟二月既望
    vernacular: 二月十六日以後，過了六天是乙未日，王一早從周都出發，到了豐邑。太保召公在周公之前去勘察建都的地方，到了三月，丙午日新月初現。過了三天是戊申日，太保一早到達洛地，占卜建都的位置。得到吉兆以後，就開始測量規劃。過了三天是庚戌日，太保便率領眾多殷民，在洛水的彎曲處整治各處建築的基址。過了五天是甲寅日，基址完成。第二天乙卯日，周公一早到達洛地，全面視察了新城的規劃。
    english: In the second month, on yiwei, the sixth day after the full moon, the king set out in the morning from Zhou and came to Feng. The grand protector went ahead of the Duke of Zhou to inspect the site. In the third month the new moon appeared on bingwu. On the third day, wushen, the grand protector reached Luo in the morning and divined about the site. Having obtained a favorable answer, he measured and laid it out. On the third day, gengxu, he set the people of Yin to work on the foundations at the bend of the Luo. On the fifth day, jiayin, the foundations were complete. On the next day, yimao, the Duke of Zhou reached Luo in the morning and thoroughly surveyed the plan of the new city.
    readings:
      - {lemma: 朝, context: 朝步, pinyin: zhāo}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 朝, context: 保朝, pinyin: zhāo}
      - {lemma: 朝, context: 公朝, pinyin: zhāo}
  - first: 040-2a.20
    last: 040-2a.30
    opening: 越三日丁巳
    vernacular: 過了三天是丁巳日，在郊外獻牲祭天，用了兩頭牛。第二天戊午日，在新城祭社神，用了一頭牛、一隻羊、一頭豬。過了七天是甲子日，周公一早用文書向眾殷民和侯、甸、男各服的諸侯之長下達命令。向殷民下達命令以後，眾殷民就大舉動工。
    english: On the third day, dingsi, he offered two oxen in the suburban sacrifice. On the next day, wuwu, he sacrificed at the altar of the soil in the new city, with one ox, one sheep and one pig. On the seventh day, jiazi, the Duke of Zhou in the morning gave written orders to the people of Yin and the chiefs of the hou, dian and nan states. When the people of Yin had received their orders, they all set to work.
    readings:
      - {lemma: 朝, pinyin: zhāo}
  - first: 040-2a.31
    last: 040-2a.45
    opening: 太保乃以庶
    vernacular: 太保於是同各國的大君出去取來禮物，再進來獻給周公，說：「我跪拜叩頭，向王和您陳述。也告誡眾殷民，以及您的辦事官員。啊！皇天上帝，改換了他的長子，終止了這大國殷的天命。王承受了天命，有無窮的福澤，也有無窮的憂患。啊！怎麼能不謹慎呢！
    english: The grand protector then went out with the great lords of the states to fetch gifts, came back in, and presented them to the Duke of Zhou. He said, “I bow with my head to my hands and to the ground and lay this before the king and the duke. I announce it also to the people of Yin and to your officials. Ah! August Heaven, the Lord on High, has changed his eldest son and the mandate of this great state of Yin. Our king has received the mandate. Boundless is the blessing, and boundless too the care. Ah! How can he fail to be reverent!
    famousLines:
      - {lemma: 無疆惟休亦無疆惟恤, english: 'Boundless is the blessing, and boundless too the care.'}
  - first: 040-2a.46
    last: 040-2a.65
    opening: 天既遐終大
    vernacular: 上天早已終止了大國殷的天命。殷的許多聖明先王都在天上，他們的後王後民，起初也能服從天命；到了最後，明智的人隱藏起來，害人的人卻在位。男子只知道背著、抱著、牽著、扶著妻子兒女，悲哀地呼告上天；想要逃亡，一出去就被捉住。啊！上天也哀憐四方的人民，它把眷顧和天命轉給努力的人，王要趕快敬修德行。看那古代的先民夏人，上天引導他們，像對子女一樣保護；他們努力考求天意而順從，如今已經喪失了天命。再看殷人，上天引導他們，匡正保護；他們努力考求天意而順從，如今也已經喪失了天命。
    english: Heaven has long since ended the mandate of the great state of Yin. Yin’s many former wise kings are in Heaven, and their later kings and people held to the mandate. But in the end the wise were in hiding and the harmful in office. Men could only carry and lead their wives and children and cry sorrowfully to Heaven; when they tried to flee, they were seized as they went out. Ah! Heaven too pitied the people of the four quarters and turned its favoring mandate to the diligent. Let the king quickly attend to virtue with reverence. Look at the people of old, the Xia. Heaven guided them and protected them as its children, and they strove to learn and follow its will; yet now they have lost their mandate. Now look at Yin. Heaven guided, corrected and protected them, and they strove to learn and follow its will; yet now they have lost their mandate.
    readings:
      - {lemma: 相, context: 相古, pinyin: xiàng}
      - {lemma: 稽, context: 子保面稽, pinyin: jī}
      - {lemma: 相, context: 相有, pinyin: xiàng}
      - {lemma: 稽, context: 格保面稽, pinyin: jī}
  - first: 040-2a.66
    last: 040-2a.84
    opening: 今沖子嗣則
    vernacular: 現在年輕的王繼位，不要遺棄年高有德的人；他們能考求我們古人的德行，更何況還能從天意來考求謀略。啊！王雖然年輕，卻是上天的長子啊，要能與小民十分和諧。現在情形很好；王不敢怠慢，要顧念畏懼民情的險惡。王來卜問上帝，親自在天下的中央治理。周公旦說：『要建造大城，從此配合上天；謹慎地祭祀天地，從此居中治理。王有了上天確定的命令，治理人民，現在就會美好。』
    english: Now a young man has succeeded. Let him not neglect the aged, for they have studied the virtue of our ancients; still more, they can seek counsel from Heaven. Ah! Though the king is young, he is the eldest son. May he be in full harmony with the common people. Now all is well; but let the king not dare to lag, and let him consider and fear how dangerous the people can be. The king has come to learn the will of the Lord on High and to serve in person at the center of the land. Dan has said, ‘Build a great city, and from here be a match for august Heaven. Sacrifice carefully to the powers above and below, and from here govern at the center. The king will then have a settled mandate, and his government of the people will now be blessed.’
    readings:
      - {lemma: 稽, context: 稽我, pinyin: jī}
      - {lemma: 稽, context: 稽謀, pinyin: jī}
  - first: 040-2a.85
    last: 040-2a.106
    opening: 王先服殷御
    vernacular: 王要先使殷的辦事官員順服，讓他們親近我們周的辦事官員。節制他們的性情，他們就會天天進步。王要以恭敬自處，不可不敬修德行。我們不可不以夏為鑒，也不可不以殷為鑒。我不敢說知道夏承受天命該有多少年；我也不敢說知道它不能再延續，只知道因為不敬修德行，才早早喪失了天命。我不敢說知道殷承受天命該有多少年；我也不敢說知道它不能再延續。只知道因為不敬修德行，才早早喪失了天命。
    english: Let the king first win over the officials of Yin and bring them close to our officials of Zhou. When their natures are tempered, they will advance daily. Let the king make reverence his dwelling; he must not fail to be reverent about virtue. We must not fail to take Xia as a mirror, nor to take Yin as a mirror. I do not presume to know how many years Xia was to hold the Mandate of Heaven; I do not presume to know that it could not have lasted longer. It was because they were not reverent about their virtue that they lost it early. I do not presume to know how many years Yin was to hold the Mandate of Heaven; I do not presume to know that it could not have lasted longer. It was because they were not reverent about their virtue that they lost it early.
    readings:
      - {lemma: 比, pinyin: bì}
      - {lemma: 監, context: 監于有夏, pinyin: jiàn}
      - {lemma: 監, context: 監于有殷, pinyin: jiàn}
    variants:
      - lemma: 介
        kind: textual
        text: 迩
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「迩」，即「邇」。「比邇」就是親近，今本的「介」可能是形近而誤。
          en: The Kaowen’s old copy has a form of 邇, “near,” which suits the sense; the received 介 may be a copyist’s misreading of it.
      - lemma: 亦不可不監
        kind: textual
        text: 亦不可不鍳
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本寫作「鑑」的異體，點明是把殷的滅亡當作鏡子。
          en: The Kaowen’s old copy writes the word for “mirror,” making explicit how Yin’s fall is to be used.
  - first: 040-2a.107
    last: 040-2a.121
    opening: 今王嗣受厥
    vernacular: 現在王繼承了天命，我們也要想想這兩國的天命，繼承他們的功業。王才剛開始執政。啊！就像生養孩子，無不在於他初生的時候；明智的稟賦是自己給自己留下的。現在上天將賜予明智，賜予吉或凶，賜予年數的長短。只知道如今我們剛開始執政，住到新城，所以王要趕快敬修德行。願王施行德政，來祈求上天賜給長久的國運。
    english: 'Now that the king has inherited the mandate, let us think of the mandates of these two states and carry on their achievements. The king is just beginning his work. Ah! It is like the birth of a child: everything depends on the start of life, when he secures wisdom for himself. Now Heaven will decree wisdom, decree good or ill fortune, and decree the number of our years. What we know is that we are now beginning our work and settling in the new city. So let the king quickly attend to virtue with reverence. Let him use virtue to pray to Heaven for a lasting mandate.'
  - first: 040-2a.122
    last: 040-2a.146
    opening: 其惟王勿以
    vernacular: 願王不要因為小民過分地做了不法的事，就敢於殺戮；這樣治理人民，才會有功效。願王居於德行的首位，小民就會在天下效法，王也就顯耀了。君臣上下都勤勞憂慮，這才可以說：我們承受天命，要像夏的年代那樣長久，也不要少於殷的年代。希望王同小民一起承受上天長久的命令。」召公跪拜叩頭說：「我這小臣冒昧地率領王的那些曾與我們為敵的殷民、眾位君子以及友好的人民，一同安然接受王的威命和明德。王終於有了確定的天命，王也就顯耀了。我不敢說有什麼辛勞，只是恭敬地獻上禮物，供王向上天祈求長久的國運。」
    english: May the king not venture on slaughter because the common people go too far in lawlessness; by governing them so, he will have success. May the king stand first in virtue. The common people will then imitate him throughout the world, and he will be illustrious. When high and low are diligent and concerned, we may say that the mandate we have received will be as long as the years of Xia and not fall short of the years of Yin. I wish the king, together with the common people, to receive Heaven’s lasting mandate.” He bowed with his head to his hands and to the ground and said, “I, a humble servant, venture with the king’s former enemies, the many gentlemen and the friendly people to uphold and receive the king’s majestic command and bright virtue. May the king at last have a settled mandate, and be illustrious. I do not presume to claim any toil. I only respectfully present these gifts, to help the king pray to Heaven for a lasting mandate.”
    variants:
      - lemma: 讎
        kind: textual
        text: 酬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字或作「酬」，有匹配之意。舊注因此把「讎民」解作與王相匹的人，而非仇敵。
          en: The Shiwen records 酬, suggesting “counterpart.” The old commentary likewise understands the king’s partners here, not his enemies.
