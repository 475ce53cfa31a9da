section: zuo-xiang
title: {zh: 祁奚請免叔向, en: Qi Xi Pleads for Shuxiang}
subtitle: {zh: 襄公二十一年, en: 'Duke Xiang, year 21 (552 BCE)'}
aliases: [外舉不棄讎, 食肉寢皮, 深山大澤實生龍蛇, 優哉游哉, Qi Xi Qing Mian Shu Xiang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公二十一年，范宣子聽信讒言驅逐欒盈，叔向因弟弟是欒氏同黨而下獄。他不理會主動來示好的寵臣，認定只有祁奚能救他。祁奚果然趕來說情，事成後不見叔向就走，叔向也不去道謝，兩人都只為國家。
  en: 'When Luan Ying is driven from Jin in 552 BCE, Shuxiang is jailed for his brother’s part in the faction. He ignores a favorite’s offer of help and trusts to the retired Qi Xi. Notice the ending: rescuer and rescued neither meet nor exchange thanks, since the plea was made for the state.'
anthology: 叔向受弟弟牽連下獄。寵臣樂王鮒說要替他求情，他理也不理，只說：「一定要靠祁大夫。他舉薦外人不避仇人，舉薦親屬不避兒子，難道會單單漏掉我？」早已告老的祁奚果然乘驛車趕來，對范宣子說，叔向是國家的柱石，不能因為弟弟而捨棄他。叔向獲釋後，祁奚不見他就回家了，叔向也不去道謝，逕自上朝。
corrections:
  - {segment: 009-489a.7, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-492a.4, old: (corr=妬, new: 妬, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 009-492a.13, old: 女、敝, new: 女，敝, reason: Enumeration comma used after a topic.}
  - {segment: 009-493a.19, old: 臣、, new: 臣，, reason: Enumeration comma used after a topic.}
  - {segment: 009-493a.21, old: 氏。, new: 氏，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-496a.7, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
  - {segment: 009-496a.9, old: 政、, new: 政，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-488a.2
    last: 009-488a.35
    opening: 欒桓子娶
    vernacular: 欒桓子娶了范宣子的女兒，生下懷子。范鞅因為自己曾經被迫逃亡，怨恨欒氏，所以與欒盈同任公族大夫卻不能相處。桓子去世後，他的妻子欒祁與家臣首領州賓私通，家產幾乎被侵佔光了。懷子為此憂慮。欒祁害怕他追究，就向宣子誣告說：「欒盈將要作亂，他認為范氏害死了桓主而獨攬政權，說：『我父親趕走范鞅，范鞅回來，父親不但不發怒，反而用寵信來對待他，他又與我擔任同樣的官職而獨斷專行。我父親死後，范氏更加富有。害死我父親而在國內專權，我只有一死罷了，決不順從他們。』他的圖謀就是這樣，我怕會傷害到您，不敢不說。」范鞅為她作證。懷子喜歡施捨，很多士人歸附他。宣子害怕他手下士人多，就相信了這些話。懷子當時任下卿，宣子派他到著地築城，趁機驅逐了他。
    english: 'Luan Huanzi had married a daughter of Fan Xuanzi, who bore Huaizi. Fan Yang resented the Luan for his exile, and so although he and Luan Ying were both grandees of the ruling house, they could not get along. After Huanzi died, his widow Luan Qi had an affair with their steward Zhou Bin, and the family’s property was nearly lost. Huaizi was troubled by it. Fearing that he would act against her, she accused him to Xuanzi: “Ying is going to rebel. He thinks that the Fan caused Lord Huan’s death and have monopolized the government. He says, ‘My father banished Yang, yet on his return showed no anger and treated him with favor. Then he held the same office as I and ran it alone. Since my father died they have grown richer still. They caused my father’s death and hold sole power in the state. I will die before I follow them.’ Such is his plan. I fear harm to you, and dare not keep silent.” Fan Yang bore her out. Huaizi was generous, and many officers had attached themselves to him. Xuanzi feared their number and believed the story. Huaizi was a junior minister, and Xuanzi sent him to wall Zhu and then banished him.'
    readings:
      - {lemma: 為, context: 為之, pinyin: wèi}
      - {lemma: 好, pinyin: hào}
  - first: 009-488a.36
    last: 009-490a.10
    opening: 秋欒盈出
    vernacular: 秋天，欒盈逃奔楚國。宣子殺了箕遺、黃淵、嘉父、司空靖、邴豫、董叔、邴師、申書、羊舌虎、叔羆，囚禁了伯華、叔向、籍偃。有人對叔向說：「您遭了罪，恐怕是不明智吧？」叔向說：「比起那些死去和逃亡的，怎麼樣？《詩》說：『悠閒啊，自在啊，姑且這樣度過歲月』，這就是明智。」樂王鮒去見叔向，說：「我去替您求情。」叔向不回答。樂王鮒出去，他也不拜送。他身邊的人都責怪他。叔向說：「一定要祁大夫才行。」
    english: In autumn Luan Ying fled to Chu. Xuanzi killed Ji Yi, Huang Yuan, Jiafu, Sikong Jing, Bing Yu, Dong Shu, Bing Shi, Shen Shu, Yangshe Hu and Shupi, and imprisoned Bohua, Shuxiang and Ji Yan. Someone said to Shuxiang, “You have fallen under a charge. Was that not unwise of you?” He said, “How does it compare with death or exile? The Songs says, ‘At ease, at leisure, so I see out the years.’ That is wisdom.” Yue Wangfu visited Shuxiang and said, “I will plead for you.” Shuxiang made no answer, and did not bow when he left. His people all blamed him. He said, “It must be Grandee Qi.”
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 離, pinyin: lí, reason: {zh: 通「罹」, en: 'For 罹: suffer'}}
      - {lemma: 知, context: 知乎, pinyin: zhì}
      - {lemma: 知, context: 知也, pinyin: zhì}
      - {lemma: 為, context: 為子, pinyin: wèi}
    variants:
      - lemma: 弗
        kind: textual
        text: 不
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「不應」，意思相同；「弗」通常隱含「不應他」的賓語。
          en: The Shiwen records 不 in one copy. The sense is the same, though 弗 usually implies an object, “did not answer him.”
  - first: 009-490a.11
    last: 009-491a.5
    opening: 室老聞之
    vernacular: 家臣首領聽到了，說：「樂王鮒對國君說的話，沒有不照辦的，他要請求赦免您，您卻不答應。這是祁大夫辦不到的，您卻說一定要靠他，為甚麼？」叔向說：「樂王鮒是個順從國君的人，怎麼辦得到？祁大夫舉薦外人不捨棄仇人，舉薦自家人不遺漏親人，難道會單單遺漏我嗎？《詩》說：『有正直的德行，四方的國家都順從他。』他老人家就是正直的人。」晉侯向樂王鮒問起叔向的罪。樂王鮒回答說：「他不會背棄自己的親人，恐怕是有份的。」
    english: His steward heard of it and said, “Whatever Yue Wangfu says to the ruler is done. He offered to seek your pardon, and you would not have it. It is beyond Grandee Qi’s power, yet you say it must come through him. Why?” Shuxiang said, “Yue Wangfu is a man who goes along with the ruler. What could he do? In recommending outsiders Grandee Qi did not pass over an enemy, and in recommending his own he did not omit his kin. Will he overlook me alone? The Songs says, ‘When a man’s conduct is upright, the states on all sides follow him.’ He is such an upright man.” The Marquis of Jin asked Yue Wangfu about Shuxiang’s guilt. He replied, “He is not one to abandon his kin. There is probably something in it.”
  - first: 009-491a.6
    last: 009-492a.1
    opening: 於是祁奚
    vernacular: 這時祁奚已經告老了，聽說這件事，乘坐驛車去見宣子，說：「《詩》說：『賜給我們的恩惠沒有止境，子孫永遠保有它。』《書》說：『聖哲有謀略和功勳，應當明白地信任他，使他安定。』謀劃而很少有過失、教誨別人而不知疲倦的，叔向就是這樣的人，他是社稷的柱石，即使他十代的子孫有罪也還要寬恕，以勉勵有才能的人。如今因為一件事連他自身都不能倖免，從而拋棄社稷，不是太糊塗了嗎？鯀被處死，他的兒子禹卻得到起用；伊尹放逐太甲，後來又做他的相，太甲始終沒有怨恨的神色；管叔、蔡叔被懲處，他們的兄弟周公卻輔佐成王。怎麼能因為羊舌虎而拋棄社稷之臣？您做善事，誰敢不努力？多殺人做甚麼？」宣子很高興，與他同乘一輛車，去向晉侯進言，赦免了叔向。祁奚不見叔向就回去了，叔向也不向他報告獲釋，就去上朝。
    english: 'By this time Qi Xi had retired. Hearing the news, he took a post carriage to see Xuanzi and said, “The Songs says, ‘Their kindness to us has no bounds; our descendants will preserve it.’ The Documents says, ‘The sage who has counsels and merit should be openly trusted and kept secure.’ To plan with few mistakes and to teach kindly without tiring: Shuxiang has these qualities. He is a bulwark of the altars. Even his descendants for ten generations should be pardoned, to encourage the able. Now for a single matter he himself is not to be spared, and the altars are thrown away. Is that not deluded? Gun was executed, yet Yu was raised up. Yi Yin banished Taijia and then served as his minister, and Taijia never showed resentment. Guan and Cai were punished, yet the Duke of Zhou aided the king. How can you throw away the altars because of Hu? If you do good, who will dare not strive? Why kill so many?” Xuanzi was pleased, rode with him to speak to the marquis, and had Shuxiang released. Qi Xi went home without seeing Shuxiang, and Shuxiang went to court without telling him of his release.'
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 乘, context: 乘以, pinyin: shèng, reason: {zh: 《釋文》音繩證反，指同乘一車。, en: 'The Shiwen gives the departing tone; here, to share a carriage.'}}
    variants:
      - lemma: 勳
        kind: textual
        text: 訓
        witness: shujing-009
        note:
          zh: 今本《尚書·胤征》作「聖有謨訓」。祁奚下文說「惠訓不倦」，似乎也照應「訓」字。
          en: The received “Punitive Expedition of Yin” has 訓, “teachings,” for 勳, “merit.” Qi Xi’s praise of tireless teaching seems to echo that word.
  - first: 009-492a.2
    last: 009-493a.1
    opening: 初叔向之
    vernacular: 當初，叔向的母親嫉妒叔虎的母親美麗，不讓她侍寢，兒子們都勸諫母親。母親說：「深山大澤，確實會生出龍蛇。她那麼美，我怕她生下龍蛇來禍害你們。你們是衰敗的家族。國內有權勢的寵臣很多，再有不仁的人從中挑撥，不是很難自保嗎？我自己有甚麼捨不得的？」就讓她去侍寢，生下叔虎，叔虎俊美而且有勇力，欒懷子寵愛他，所以羊舌氏這一族遭到了禍難。
    english: Earlier, Shuxiang’s mother had been jealous of the beauty of Shuhu’s mother and would not let her attend their husband. Her sons all remonstrated. She said, “Deep mountains and great marshes breed dragons and serpents. She is beautiful, and I fear she will bear a dragon or serpent to bring you ruin. Yours is a declining house. The state has many powerful favorites, and if ill-disposed men come between you, will it not go hard? What have I to grudge?” She sent her to his bed, and she bore Shuhu, who was handsome, brave and strong. Luan Huaizi made a favorite of him, and that is how the Yangshe family was caught in the disaster.
    readings:
      - {lemma: 女, context: 禍女, pinyin: rǔ}
      - {lemma: 女, context: 女敝, pinyin: rǔ}
      - {lemma: 間, pinyin: jiàn}
  - first: 009-493a.2
    last: 009-494a.1
    opening: 欒盈過於
    vernacular: 欒盈經過周地，周的西部邊境的人搶劫了他。他向周王的行人申訴說：「天子的陪臣盈，得罪了天子的守土之臣，打算逃避懲罰。如今又在天子的郊甸再次獲罪，沒有地方躲藏，謹冒死陳述：從前陪臣欒書能為王室效力，天子給了他恩惠。他的兒子欒黶不能保全父親的功勞。天子如果不忘欒書的效力，逃亡的臣子還有地方可逃。如果丟開欒書的效力，而只想著欒黶的罪過，那麼下臣本是刑戮之下的倖存者，將到刑官那裡去領死，不敢再回去了。謹把全身呈上，聽憑天子發落。」周王說：「責備別人的過錯卻去仿效，過錯就更大了。」他派司徒制止搶劫欒氏的人，歸還所搶的東西，派迎送賓客的候人把欒盈送出轘轅山。
    english: 'As Luan Ying passed through Zhou, people on its western border robbed him. He appealed to the king’s envoy: “Ying, a servant of the Son of Heaven’s servant, has offended the king’s warden and is fleeing punishment. Having offended again in the royal domain, I have nowhere to hide, and so I speak at the risk of my life. In the past your servant’s servant Shu was able to work for the royal house, and the king showed him favor. His son Yan could not maintain his father’s service. If the great ruler has not cast aside Shu’s work, this fugitive still has somewhere to flee. If you cast aside Shu’s work and think of Yan’s offenses, then I, who am only what the executioner has left, will go to die at the hands of your judges and not dare return. I lay my four limbs before you, to do with as you command.” The king said, “To fault a thing and then copy it is worse still.” He had the minister of the multitude stop those who were robbing the Luan and return what they had taken, and had an escort see him out through Huanyuan.'
    readings:
      - {lemma: 重, pinyin: chóng}
  - first: 009-494a.2
    last: 009-497a.1
    opening: 冬曹武公
    vernacular: 冬天，曹武公來朝見，這是他第一次來見襄公。諸侯在商任會見，是為了禁錮欒氏，不讓各國收留。齊侯、衛侯態度不恭敬。叔向說：「這兩位國君一定免不了禍患。會見和朝見，是禮的常規；禮，是政事的車子；政事，是自身的保障。怠慢禮，就會失去政事；失去政事，就不能立身，因此會發生禍亂。」
    english: In winter Duke Wu of Cao paid a court visit, his first. The meeting at Shangren was held to bar the Luan from every state. The marquises of Qi and Wey were disrespectful. Shuxiang said, “These two rulers will certainly not escape. Meetings and court visits are the constants of ritual; ritual is the carriage of government; government is the safeguard of one’s person. Neglect ritual and you lose the government; lose the government and you cannot stand. That is how disorder comes.”
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 任, pinyin: rén}
  - first: 009-497a.2
    last: 009-499a.1
    opening: 知起中行
    vernacular: 知起、中行喜、州綽、邢蒯逃奔齊國，他們都是欒氏的同黨。樂王鮒對范宣子說：「為甚麼不讓州綽、邢蒯回來？他們是勇士。」宣子說：「他們是欒氏的勇士，我能得到甚麼？」王鮒說：「您做他們的欒氏，他們也就是您的勇士了。」齊莊公上朝，指著殖綽、郭最說：「這是我的雄雞。」州綽說：「國君認為他們是雄雞，誰敢不認為是雄雞？不過下臣雖然不才，在平陰那一戰，比這兩位先啼叫。」莊公設置了勇士的爵位。殖綽、郭最想列入其中。州綽說：「在東閭那一戰，下臣左邊的驂馬被擠住，在門洞裡盤旋，記下了門板的數目，是不是可以列入其中呢？」莊公說：「您那是為了晉君。」州綽回答說：「下臣做您的僕隸不久，不過這兩位，如果比作禽獸，下臣已經吃了他們的肉，睡在他們的皮上了。」
    english: Zhi Qi, Zhonghang Xi, Zhou Chuo and Xing Kuai fled to Qi; all were partisans of the Luan. Yue Wangfu said to Fan Xuanzi, “Why not recall Zhou Chuo and Xing Kuai? They are brave men.” Xuanzi said, “They are the Luan’s brave men. What would I gain?” Wangfu said, “Be to them what the Luan were, and they will be your brave men.” At court, Duke Zhuang of Qi pointed to Zhi Chuo and Guo Zui and said, “These are my fighting cocks.” Zhou Chuo said, “If you consider them so, who dares say otherwise? But dull as I am, at the battle of Pingyin I crowed before they did.” Duke Zhuang created a rank for the brave, and Zhi Chuo and Guo Zui wished to be included. Zhou Chuo said, “In the fight at the Donglü Gate my left trace horse was hemmed in, and I circled in the gateway and noted the number of its boards. May I be included for that?” The duke said, “You did that for the ruler of Jin.” He replied, “I am new in your service. But if these two were beasts, I would already have eaten their flesh and slept on their hides.”
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 與, context: 與焉, pinyin: yù}
      - {lemma: 還, pinyin: xuán}
      - {lemma: 識, pinyin: zhì}
      - {lemma: 與, context: 與於, pinyin: yù}
      - {lemma: 為, context: 為晉, pinyin: wèi}
    variants:
      - lemma: 枚
        kind: textual
        text: 板
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「板」，那麼州綽記下的就明確是門板的數目。
          en: The Shiwen records 板 in another copy, making it explicit that he counted the door’s boards.
