section: shujing-zhou
title: {zh: 顧命, en: The Testamentary Charge}
aliases: [彌留, 顧命大臣, Gu Ming]
introduction:
  zh: 「顧命」是臨終的遺命。成王病危，把太子釗託付給召公等人；他死後，太子在嚴整的典禮中受命，即康王。篇中對坐席、寶器、車輛、衛士的方位記得極細，是了解西周禮制的珍貴材料，讀時不妨畫一張平面圖。
  en: The dying King Cheng entrusts his son Zhao to the ministers, and the heir, King Kang, receives the charge in a solemn ceremony. The placing of every mat, treasure, chariot and guard is recorded, making this a major source for Western Zhou ritual. Sketching a plan of the hall helps in reading it.
anthology: 成王知道自己不行了，勉強洗了臉，穿戴整齊，靠著玉几把大臣們叫來，請他們保護太子釗渡過難關。第二天他就去世了。幾天以後，堂上鋪好四處坐席，歷代的寶玉、弓矢一件件陳列出來，衛士執著兵器肅立。太史當眾宣讀遺命。年輕的新王拜了兩拜，回答說：我這樣渺小的人，怎麼能治理好四方呢？
corrections:
  - {segment: 050-2a.21, old: 昔君文王武王, new: 昔君文王、武王, reason: Punctuation follows the sentence structure.}
  - {segment: 050-2a.23, old: 陳教，則肄，, new: 陳教則肄，, reason: Punctuation follows the sentence structure.}
  - {segment: 050-2a.30, old: 今天降疾、殆，, new: 今天降疾，殆, reason: Punctuation follows the sentence structure.}
  - {segment: 050-2a.65, old: 越玉五重：陳寶，, new: 越玉五重，陳寶：, reason: Punctuation follows the sentence structure.}
  - {segment: 050-2a.106, old: 御王冊命。, new: 御王冊命，, reason: Punctuation follows the sentence structure.}
  - {segment: 050-2a.124, old: 宗曰：「饗」。, new: 宗曰：「饗。」, reason: Punctuation follows the sentence structure.}
  - {segment: 050-2a.126, old: 降，盥。, new: 降，盥，, reason: Punctuation follows the sentence structure.}
  - {segment: 050-2a.127, old: 以異同，秉璋以酢。, new: 以異同秉璋以酢，, reason: Punctuation follows the sentence structure.}
  - {segment: 050-2a.128, old: 授宗人同；拜，, new: 授宗人同，拜，, reason: Punctuation follows the sentence structure.}
  - {segment: 050-2a.134, old: 太保降。, new: 太保降，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 050-2a.2
    last: 050-2a.13
    opening: 惟四月哉生
    vernacular: 四月月亮開始發光的時候，王身體不適。甲子日，王洗了頭髮和臉；侍從給他戴上冕，穿上禮服，他靠著玉几。於是把太保奭、芮伯、彤伯、畢公、衛侯、毛公、師氏、虎臣、各部長官和辦事官員一同召來。
    english: In the fourth month, when the moon first shone, the king was unwell. On the day jiazi he washed his hair and face. His attendants dressed him in cap and robes, and he leaned on a jade armrest. He summoned together the grand protector Shi, the Earl of Rui, the Earl of Tong, the Duke of Bi, the Marquis of Wey, the Duke of Mao, the captain of the guard, the chief of the tiger warriors, the heads of offices and the officials.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 被, pinyin: pī, reason: {zh: 通「披」, en: 'For 披: to put on'}}
  - first: 050-2a.14
    last: 050-2a.39
    opening: 王曰嗚呼疾
    vernacular: 王說：「啊！我的病大大加重，已經危險了。病勢一天天發展，已經拖了很久，我怕來不及鄭重地交代繼位的事，所以現在詳細地囑咐你們。從前的君主文王、武王相繼放出光輝，安定民生，宣布教化，人民就勤勉遵行，勤勉而不違背，因此能夠打敗殷，成就大命。後來我這無知的人，恭敬地迎受上天的威嚴，繼承遵守文王、武王的大訓，不敢昏亂逾越。現在上天降下疾病，我恐怕起不來，也醒不過來了。希望你們明白我的話，恭敬地保護長子釗，渡過重重艱難。安撫遠方，親善近處，安定勸勉大大小小的各國。要想到人人都應當用威儀約束自己，你們不要讓釗冒進而陷入不當的事。」
    english: The king said, “Ah! My illness has greatly advanced, and the danger is near. It worsens daily and has lingered long. I fear that I may not be able to declare my will about the succession, so I now give you my careful instruction and charge. Our former rulers, Kings Wen and Wu, shone one after the other. They secured the people’s livelihood and set forth their teaching, and the people practiced it, practiced it without disobeying, so that they could overcome Yin and achieve the great mandate. After them I, in my ignorance, have reverently received Heaven’s majesty and kept the great teachings of Wen and Wu, not daring blindly to transgress. Now Heaven has sent sickness, and it is likely that I shall not rise or wake. Understand these words of mine, and reverently protect my eldest son Zhao, bringing him safely through his hardships. Be gentle to the distant and good to the near, and calm and encourage the states, small and great. Remember that every man must govern himself with dignity. Do not let Zhao rush into what is wrong.”
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 麗, pinyin: lí, reason: {zh: 通「附」, en: 'For 附: to depend on'}}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 侗
        kind: textual
        text: 詷
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「詷」，解作共同；今本的「侗」是成王自謙幼稚無知。
          en: Ma Rong has 詷, “together.” With the received 侗 the king modestly calls himself ignorant.
      - lemma: 冒
        kind: textual
        text: 勗
        witness: jingdian-shiwen
        note:
          zh: 馬融、鄭玄、王肅的本子都作「勗」，是勉力的意思；今本「冒」解作冒進。
          en: Ma Rong, Zheng Xuan and Wang Su all had 勗, “strive,” where the received 冒 means “rush into.”
      - lemma: 貢
        kind: textual
        text: 贛
        witness: jingdian-shiwen
        note:
          zh: 馬融、鄭玄、王肅作「贛」，馬融解作陷入，比「貢」解作進獻更合文意。
          en: Ma Rong, Zheng Xuan and Wang Su have 贛. Ma’s gloss, “fall into,” suits the warning better than 貢, “present.”
  - first: 050-2a.40
    last: 050-2a.49
    opening: 茲既受命還
    vernacular: 大臣們接受了遺命，退了回去，把王的幄帳撤出，放到庭中。第二天乙丑日，王去世了。太保命令仲桓、南宮毛，讓他們隨同齊侯呂伋，各執干戈，率領一百名虎賁，在南門外迎接太子釗；把他請進側室，居喪做喪主。丁卯日，命人寫成冊書，制定典禮的程序。
    english: When they had received the charge they withdrew, and the king’s canopy was carried out into the courtyard. On the next day, yichou, the king passed away. The grand protector ordered Zhong Huan and Nangong Mao to go with Lü Ji, Marquis of Qi, with two sets of shield and dagger-axe and a hundred guards, to meet Prince Zhao outside the south gate. They led him into the side chamber, to stay there as chief mourner. On the day dingmao he ordered the document and the order of ceremony drawn up.
    readings:
      - {lemma: 還, pinyin: xuán}
    variants:
      - lemma: 王崩
        kind: textual
        text: 成王崩
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「成王崩」，多出王號，並注說「安民立政曰成」。
          en: Ma Rong’s text names the king, “King Cheng passed away,” and explains Cheng as one who settles the people and establishes government.
  - first: 050-2a.50
    last: 050-2a.64
    opening: 越七日癸酉
    vernacular: 過了七天是癸酉日，擔任輔相的召公命令官員備辦器材。小吏擺設繪有斧紋的屏風和幄帳。門窗之間朝南，鋪上幾層細篾席，用黑白斧紋的絲織品鑲邊，照舊擺放飾有彩玉的几。西牆下朝東，鋪上幾層細密的蒲席，用雜彩鑲邊，照舊擺放飾有花貝的几。東牆下朝西，鋪上幾層莞草席，用彩畫的絲帛鑲邊，照舊擺放飾有雕玉的几。西夾室前朝南，鋪上幾層嫩竹皮席，用黑絲帶鑲邊，照舊擺放漆几。
    english: On the seventh day after, guiyou, the chief minister ordered the officers to prepare the materials. The stewards set out the screen with axe patterns and the canopy. Between window and door, facing south, they spread layered mats of split bamboo with axe-patterned borders, and the usual armrest with colored jade. By the west wall, facing east, they spread layered mats of fine rush with multicolored borders, and the usual armrest with patterned shells. By the east wall, facing west, they spread layered mats of thick sedge with painted borders, and the usual armrest with carved jade. At the western side room, facing south, they spread layered mats of young bamboo with borders of black cord, and the usual lacquered armrest.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 重, context: 重篾, pinyin: chóng}
      - {lemma: 純, context: 純華, pinyin: zhǔn}
      - {lemma: 重, context: 重厎, pinyin: chóng}
      - {lemma: 純, context: 純文, pinyin: zhǔn}
      - {lemma: 重, context: 重豐, pinyin: chóng}
      - {lemma: 純, context: 純雕, pinyin: zhǔn}
      - {lemma: 重, context: 重筍, pinyin: chóng}
      - {lemma: 純, context: 純漆, pinyin: zhǔn}
  - first: 050-2a.65
    last: 050-2a.78
    opening: 越玉五重陳
    vernacular: 又擺出五組玉器，陳列寶物：赤刀、記載先王大訓的典冊、大璧、琬圭和琰圭在西牆下；大玉、東夷的玉、天球、河圖在東牆下；胤國製的舞衣、大貝、大鼓在西房；兌製的戈、和製的弓、垂製的竹箭在東房。大輅停在西邊的賓階前，綴輅停在東邊的阼階前，先輅停在門內左側堂屋前，次輅停在門內右側堂屋前。
    english: Five sets of jade were laid out, and the treasures displayed. The red knife, the great teachings, the large disk, and the rounded and pointed tablets were by the west wall. The great jade, the jade of the Yi, the sky-colored stone and the River Chart were by the east wall. The dance robes of Yin, the great cowrie and the great drum were in the west room. The dagger-axe of Dui, the bow of He and the bamboo arrows of Chui were in the east room. The great chariot stood before the guests’ stairs and the second chariot before the host’s stairs. The leading chariot stood before the left gatehouse and the following chariot before the right gatehouse.
  - first: 050-2a.79
    last: 050-2a.92
    opening: 二人雀弁執
    vernacular: 兩個人戴著赤黑色的禮帽，手執三稜矛，站在畢門裡面；四個人戴著青黑色的禮帽，手執戈，刃口向上，夾立在兩座臺階的邊石旁；一個人戴冕，手執叫作劉的斧，站在東堂；一個人戴冕，手執大斧，站在西堂；一個人戴冕，手執叫作戣的戟，站在堂的東邊；一個人戴冕，手執叫作瞿的戟，站在堂的西邊；一個人戴冕，手執矛，站在側面的臺階上。
    english: Two men in dark red caps, holding three-edged spears, stood inside the last gate. Four men in blue-black caps, holding dagger-axes with the blades up, flanked the edges of the two stairways. One man in a ceremonial crown, holding a liu axe, stood in the east hall; one in a crown, holding a battle-axe, stood in the west hall. One in a crown, holding a kui halberd, stood at the eastern edge; one in a crown, holding a qu halberd, stood at the western edge. One in a crown, holding a lance, stood on the side stairs.
    readings:
      - {lemma: 瞿, pinyin: qú}
    variants:
      - lemma: 綦
        kind: textual
        text: 騏
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「騏」，本指青黑色的馬，這裡指禮帽的顏色。
          en: Ma Rong has 騏, properly a blue-black horse, here giving the color of the caps.
  - first: 050-2a.93
    last: 050-2a.120
    opening: 王麻冕黼裳
    vernacular: 王戴著麻冕，穿著繡有斧紋的下裳，從賓階登堂。卿士和各國君主戴著麻冕，穿著黑色的下裳，進來各就各位。太保、太史、太宗都戴著麻冕，穿著紅色的下裳。太保捧著大圭，太宗捧著酒杯和玉瑁，從阼階登堂。太史拿著冊書，從賓階登堂，向王宣讀冊命，說：「偉大的君王靠著玉几，宣布臨終的命令，命你繼承先王的教訓，君臨周國；遵循大法，協和天下，以報答並發揚文王、武王光明的教訓。」王拜了兩拜，起身，回答說：「我這渺小微末的小子，怎能治理四方，敬畏上天的威嚴呢。」
    english: 'The king, in a hempen crown and a skirt with axe patterns, went up by the guests’ stairs. The ministers and rulers of states, in hempen crowns and ant-black skirts, entered and took their places. The grand protector, grand scribe and grand master of ritual all wore hempen crowns and red skirts. The grand protector bore the great tablet and the master of ritual the cup and the jade cover, and they went up by the host’s stairs. The grand scribe, holding the document, went up by the guests’ stairs and presented the written charge to the king: “The august sovereign, leaning on the jade armrest, declared his last command. He charges you to continue the teachings and rule over the state of Zhou, to follow the great law and harmonize the world, and so to answer and extend the glorious teachings of Wen and Wu.” The king bowed twice, rose, and answered, “How slight am I, the least of little children! Can I govern the four quarters and stand in reverent awe of Heaven’s majesty?”'
  - first: 050-2a.121
    last: 050-2a.136
    opening: 乃受同瑁王
    vernacular: 於是王接過酒杯和玉瑁，三次徐步向前，三次灑酒祭奠，三次放下酒杯。太宗說：「請享用。」太保接過酒杯，下堂洗手，另用一隻酒杯，握著璋柄自己斟酒回敬，把酒杯交給宗人，下拜，王回拜。太保又接過酒杯，祭奠，嘗酒，退回原位。把酒杯交給宗人，下拜，王回拜。太保下堂，眾人撤去陳設。諸侯走出廟門等候。
    english: The king then received the cup and the jade cover. Three times he advanced, three times he poured an offering, and three times he set down the cup. The master of ritual said, “Partake.” The grand protector received the cup, went down, and washed his hands. Taking another cup and holding the half tablet, he made the answering libation. He gave the cup to an assistant and bowed, and the king bowed in return. The grand protector received the cup, poured an offering, tasted the wine, and returned to his place. He gave the cup to the assistant and bowed, and the king bowed in return. The grand protector went down, and everything was cleared away. The lords went out of the temple gate and waited.
    variants:
      - lemma: 咤
        kind: textual
        text: 宅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「宅」，與下文太保「祭，嚌，宅」同字，兩處或許是同一個儀節。
          en: Another copy in the Shiwen has 宅, the word used below of the grand protector, so the two may be the same ritual act.
