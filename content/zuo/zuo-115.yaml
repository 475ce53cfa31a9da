section: zuo-wen
title: {zh: 晉秦令狐之役, en: Jin and Qin Clash at Linghu, pinyin: jìn qín líng hú zhī yì}
subtitle: {zh: 文公七年, en: 'Duke Wen, year 7 (620 BCE)'}
aliases: [言猶在耳, 冬日可愛夏日可畏, 先聲奪人, 葛藟庇根, 同官為寮, Jin Qin Ling Hu Zhi Yi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 趙盾已派人去秦國迎立新君，卻擋不住襄公夫人天天抱著孩子哭鬧，臨時變卦，反過來夜襲護送的秦軍。這次失信逼走了先蔑、士會，立的又是日後要殺他的靈公。賈季把趙衰父子比作冬天和夏天的太陽，是有名的人物品評。
  en: Zhao Dun has sent to Qin for a new ruler, but gives way before a widow weeping daily with her baby, and ambushes the escort he invited. The reversal exiles two envoys and enthrones a boy who will one day try to kill him. An old rival compares him and his father to the summer and winter sun.
anthology: 晉國大臣已經派人去秦國接公子雍，襄公的夫人卻天天抱著小太子在朝廷上哭，散了朝又追到趙盾家裡叩頭：先君把這孩子託付給您，話還在耳邊，您就不要他了？趙盾招架不住，只好改立太子。可是秦軍已經護送公子雍上了路。他把心一橫，說不接待就是敵人，連夜出兵，把請來的客人打了回去。
corrections:
  - {segment: 006-137a.5, old: 族、, new: 族，, reason: Enumeration comma used after a topic.}
  - {segment: 006-143a.9, old: 衰、, new: 衰，, reason: Enumeration comma used after a topic.}
  - {segment: 006-143a.11, old: 盾、, new: 盾，, reason: Enumeration comma used after a topic.}
  - {segment: 006-146a.18, old: 寇、猶, new: 寇，猶, reason: Enumeration comma used after a topic.}
  - {segment: 006-146a.19, old: 亂、自, new: 亂，自, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 006-123a.2
    last: 006-132a.2
    opening: 七年春公
    kind: annals
    vernacular: 七年春季，文公攻打邾國。三月甲戌日，奪取須句。接著在郚地築城。夏季四月，宋公王臣去世。宋國人殺了他們的大夫。戊子日，晉國人和秦國人在令狐交戰。晉國的先蔑逃到秦國。狄人侵襲我國西部邊境。秋季八月，文公會見諸侯和晉國的大夫，在扈地結盟。冬季，徐國攻打莒國。公孫敖到莒國參加結盟。
    english: In the seventh year, in spring, the duke attacked Zhu. In the third month, on the day jiaxu, we took Xuqu. We went on to wall Wu. In summer, in the fourth month, Wangchen, Duke of Song, died. The men of Song killed their grandees. On the day wuzi, the men of Jin fought the men of Qin at Linghu. Xian Mie of Jin fled to Qin. The Di invaded our western border. In autumn, in the eighth month, the duke met the lords and a grandee of Jin and made a covenant at Hu. In winter, Xú attacked Ju. Gongsun Ao went to Ju to attend a covenant.
    readings:
      - {lemma: 令, pinyin: líng, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 王
        kind: textual
        text: 壬
        witness: guliang
        note:
          zh: 《穀梁》把宋成公的名字寫作「壬臣」，「壬」「王」形近。
          en: The Guliang gives the Song duke’s name with 壬, which looks much like 王.
  - first: 006-134a.2
    last: 006-136a.1
    opening: 七年春公
    vernacular: 七年春季，文公攻打邾國，是趁晉國有內亂的空隙。三月甲戌日，奪取須句，把邾文公的兒子安置在那裡，這是不合禮的。
    english: In the seventh year, in spring, the duke attacked Zhu, taking advantage of Jin’s troubles. In the third month, on the day jiaxu, he took Xuqu and placed a son of Duke Wen of Zhu there. This was contrary to ritual.
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 難, pinyin: nàn}
  - first: 006-136a.2
    last: 006-138a.1
    opening: 夏四月宋
    vernacular: 夏季四月，宋成公去世。這時公子成任右師，公孫友任左師，樂豫任司馬，鱗矔任司徒，公子蕩任司城，華御事任司寇。昭公打算除掉公子們，樂豫說：「不可以。公族是公室的枝葉，如果除掉它，樹幹和樹根就沒有遮蔽了。葛藤尚且能遮蔽它的根幹，所以君子拿它作比喻，何況是國君呢？這就是諺語所說的『受著它的蔭庇，卻任意用斧子砍它』。一定不可以。您考慮一下吧！用德行去親近他們，他們都是得力的輔佐，誰敢有二心？為什麼要除掉他們？」昭公不聽。穆公、襄公的族人率領國都的人攻打昭公，在宮裡殺了公孫固、公孫鄭。六卿出面與公室調解，樂豫放棄司馬的職位，讓給公子卬。昭公即位，然後安葬成公。《春秋》寫作「宋人殺其大夫」，不寫名字，是因為人多，而且表示不是他們的罪過。
    english: In summer, in the fourth month, Duke Cheng of Song died. Prince Cheng was then preceptor of the right, Gongsun You preceptor of the left, Yue Yu marshal, Lin Guan minister of the people, Prince Dang minister of works and Hua Yushi minister of justice. Duke Zhao planned to get rid of the princes. Yue Yu said, “You must not. The ducal lineages are the branches and leaves of the ducal house. Remove them, and trunk and root have no shade. Even the creeping vine can shelter its own root, and so the gentleman uses it as a comparison. How much more should a ruler! This is what the proverb calls ‘taking its shelter and laying the axe to it.’ It must not be. Consider it! Draw them close with virtue, and they will all be your arms and legs. Who would dare be disloyal? Why get rid of them?” He did not listen. The lineages of Dukes Mu and Xiang led the people of the capital against him and killed Gongsun Gu and Gongsun Zheng in the palace. The six ministers made peace with the ducal house, and Yue Yu gave up the post of marshal to Prince Ang. Duke Zhao acceded and then held the burial. The record says, “The men of Song killed their grandees,” without names, because they were many and to show that they were not at fault.
    readings:
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 藟
        kind: textual
        text: 虆
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「虆」，同指蔓生的藤。
          en: The Shiwen records 虆, another character for the creeping vine.
  - first: 006-138a.2
    last: 006-139a.28
    opening: 秦康公送
    vernacular: 秦康公送公子雍回晉國，說：「文公回國時沒有衛隊，所以有呂甥、郤芮的禍難。」於是多給他步兵作護衛。穆嬴每天抱著太子在朝廷上哭，說：「先君有什麼罪？他的繼承人又有什麼罪？捨棄嫡子不立，卻到外面去找國君，要把這孩子放到哪裡？」出了朝廷，就抱著孩子到趙家，向宣子叩頭，說：「先君捧著這個孩子託付給您，說：『這孩子如果成材，我就是受了您的恩賜；如果不成材，我只怨您。』現在國君雖然去世了，話還在耳邊，您卻拋棄他，這怎麼說？」宣子和大夫們都為穆嬴感到頭痛，又怕受到逼迫，於是背棄先蔑，立靈公為君，並且出兵抵禦秦軍。
    english: Duke Kang of Qin sent Prince Yong off to Jin, saying, “When Duke Wen went in he had no guards, and so came the trouble with Lü and Xi.” He gave him a large escort of infantry. Every day Mu Ying carried the heir to court and wailed, “What was the late ruler’s crime? What is his heir’s? If you pass over the rightful heir and look abroad for a ruler, where will you put this child?” Leaving court, she would carry him to the Zhao house, knock her head on the ground before Xuanzi and say, “The late ruler held up this child and entrusted him to you, saying, ‘If he turns out well, I shall owe it to you; if not, I shall blame only you.’ The ruler is dead, but his words are still in our ears. How can you cast them aside?” Xuanzi and the grandees were all troubled by her, and feared coercion. So they betrayed Xian Mie, established Duke Ling and went out to resist the Qin army.
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 適, context: 適嗣, pinyin: dí}
      - {lemma: 屬, pinyin: zhǔ}
    variants:
      - lemma: 適
        context: 適嗣
        kind: textual
        text: 嫡
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「嫡嗣」，指正妻所生的太子，即後來的晉靈公。
          en: The Shiwen’s base text has 嫡, the principal wife’s heir, here the future Duke Ling.
  - first: 006-139a.29
    last: 006-139a.54
    opening: 箕鄭居守
    vernacular: 箕鄭留守。趙盾統率中軍，先克輔佐他；荀林父輔佐上軍；先蔑統率下軍，先都輔佐他。步招駕戰車，戎津任車右。軍隊到達堇陰。宣子說：「我們如果接受秦國送來的人，秦軍就是賓客；不接受，就是敵寇。既然不接受了，又遲遲不進兵，秦國就會生出別的念頭。搶在敵人之前，可以奪去敵人的鬥志，這是用兵的好謀略。驅逐敵寇像追趕逃犯一樣，這是用兵的好辦法。」於是訓示士兵，磨利兵器，餵飽戰馬，讓大家飽餐一頓，夜裡悄悄出發。
    english: Ji Zheng stayed on guard. Zhao Dun commanded the central army, with Xian Ke as his second; Xun Linfu was second in the upper army; Xian Mie commanded the lower, with Xian Du as his second. Bu Zhao drove the chariot, with Rong Jin on the right. They reached Jinyin. Xuanzi said, “If we accept Qin’s man, Qin is our guest; if not, it is an invader. Having refused him, if we also delay, Qin will get ideas. To strike first and rob the enemy of heart is good strategy. To chase invaders as one hunts fugitives is good generalship.” They instructed the soldiers, sharpened their weapons, fed their horses, ate a full meal and set out secretly by night.
  - first: 006-139a.55
    last: 006-143a.1
    opening: 戊子敗秦
    vernacular: 戊子日，在令狐打敗秦軍，一直追到刳首。己丑日，先蔑逃到秦國，士會跟隨他。先蔑出使的時候，荀林父勸阻他說：「夫人和太子都還在，卻到外面去找國君，這一定行不通。您推說有病不去，怎麼樣？不然，將會遭禍。派一個代理的卿去就可以了，何必一定要您去？在一起做官叫同僚，我曾經和您是同僚，怎敢不盡心呢？」先蔑不聽。荀林父為他賦《板》的第三章，他還是不聽。等到他逃亡，荀林父把他的妻兒和器物財貨全部送到秦國，說：「因為是同僚的緣故。」士會在秦國三年，不和先蔑見面。他的隨從說：「能和人家一起從本國逃出來，卻不能在這裡見面，何必這樣？」士會說：「我和他罪過相同，並不是認為他做得對，為什麼要見他？」一直到回國，始終沒有見他。
    english: 'On the day wuzi, they defeated the Qin army at Linghu and pursued it to Kushou. On the day jichou, Xian Mie fled to Qin, and Shi Hui followed him. When Xian Mie was sent on his mission, Xun Linfu had tried to stop him: “The consort and the heir are still here, yet we look abroad for a ruler. This is bound to fail. Why not plead illness? Otherwise you will be caught up in it. An acting minister could go. Why must it be you? Those who hold office together are colleagues. I have been your colleague; how dare I not do my utmost?” He did not listen. Xun recited the third stanza of “Ban” for him, and still he did not listen. When he fled, Xun sent his whole family and all his goods to Qin, saying, “It is because we were colleagues.” Shi Hui was in Qin three years without seeing Xian Mie. His men said, “You could flee the state with him, yet cannot see him here. What is the point?” He said, “I shared his offense, but not because I thought him right. Why should I see him?” Until his return he never did.'
    readings:
      - {lemma: 令, pinyin: líng, reason: {zh: 地名, en: A place name}}
      - {lemma: 為, context: 為賦, pinyin: wèi}
      - {lemma: 為, context: 為同, pinyin: wèi}
  - first: 006-143a.2
    last: 006-145a.1
    opening: 狄侵我西
    vernacular: 狄人侵襲我國西部邊境，文公派人告訴晉國。趙宣子派人通過賈季問候酆舒，並且責備他。酆舒問賈季說：「趙衰、趙盾哪一個賢明？」賈季回答說：「趙衰是冬天的太陽，趙盾是夏天的太陽。」秋季八月，齊侯、宋公、衛侯、陳侯、鄭伯、許男、曹伯會見晉國的趙盾，在扈地結盟，是因為晉侯新即位。文公到得晚，所以經文不記與會的國家。凡是會見諸侯，不記與會的國家，就是因為到得晚。到得晚而不記那些國家，是為了避免弄錯。
    english: The Di invaded our western border, and the duke informed Jin. Zhao Xuanzi sent through Jia Ji to greet their minister Feng Shu and to rebuke him. Feng Shu asked Jia Ji, “Which is the worthier, Zhao Cui or Zhao Dun?” He replied, “Zhao Cui is the winter sun, and Zhao Dun the summer sun.” In autumn, in the eighth month, the Marquis of Qi, the Duke of Song, the Marquises of Wey and Chen, the Earl of Zheng, the Baron of Xu and the Earl of Cao met Zhao Dun of Jin and made a covenant at Hu, because the Marquis of Jin had been established. Our duke arrived late, so those he met are not recorded. Whenever those met at a meeting of the lords are not recorded, it is because of lateness. The states are then left out to avoid mistakes.
    famousLines:
      - {lemma: 趙衰冬日之日也趙盾夏日之日也, english: 'Zhao Cui is the winter sun, and Zhao Dun the summer sun.'}
  - first: 006-145a.2
    last: 006-147a.1
    opening: 穆伯娶于
    vernacular: 穆伯從莒國娶妻，名叫戴己，生了文伯；她的妹妹聲己生了惠叔。戴己去世後，穆伯又到莒國求婚，莒國人因為有聲己而推辭，他就替襄仲訂了婚。冬季，徐國攻打莒國，莒國人來請求結盟，穆伯到莒國參加結盟，同時替襄仲迎親。到了鄢陵，他登上城牆看見那女子，很美，就自己娶了她。襄仲請求攻打他，文公準備答應，叔仲惠伯勸諫說：「臣聽說：『戰事發生在內部叫作亂，發生在外部叫作寇。寇，還能傷到別人；亂，傷的全是自己。』現在臣子作亂而國君不禁止，以致招來外敵，怎麼辦？」文公便制止了襄仲。惠伯為他們調解，讓襄仲放棄那女子，公孫敖把她送回莒國，兩人恢復兄弟關係，像從前一樣。兩人都聽從了。
    english: 'Mubo had taken a wife from Ju, called Dai Ji, who bore Wenbo; her younger sister Sheng Ji bore Huishu. When Dai Ji died, he sought another bride from Ju. The men of Ju declined on account of Sheng Ji, so he arranged the match for Xiangzhong instead. In winter, Xú attacked Ju, which asked for a covenant. Mubo went to attend it, and also to fetch the bride for Xiangzhong. At Yanling he climbed the wall and saw her. She was beautiful, and he married her himself. Xiangzhong asked leave to attack him, and the duke was about to agree. Shuzhong Huibo remonstrated: “I have heard, ‘Fighting that starts within is called disorder, and from without, invasion. In an invasion others are hurt too; in disorder we hurt only ourselves.’ If subjects make disorder and the ruler does not forbid it, opening the way for enemies, what then?” The duke stopped it. Huibo made peace between them: Xiangzhong was to give her up, Gongsun Ao was to send her back, and they were to be brothers as before. They agreed.'
    readings:
      - {lemma: 為, context: 為襄, pinyin: wèi}
      - {lemma: 為, context: 為仲, pinyin: wèi}
      - {lemma: 為, context: 為娶, pinyin: wèi}
      - {lemma: 舍, pinyin: shě}
  - first: 006-147a.2
    last: 006-148a.1
    opening: 晉郤缺言
    vernacular: 晉國的郤缺對趙宣子說：「往日衛國不順服，所以奪取它的土地。現在已經順服了，可以歸還它。背叛了不討伐，用什麼顯示威嚴？順服了不安撫，用什麼顯示關懷？沒有威嚴，沒有關懷，用什麼顯示德行？沒有德行，憑什麼主持盟會？您身為正卿，主持諸侯的事，卻不致力於德行，打算怎麼辦？《夏書》說：『用美好的事告誡他們，用威刑督察他們，用《九歌》勉勵他們，不要讓事業敗壞。』九種功業的德行都可以歌唱，叫作《九歌》。六府、三事，叫作九功。水、火、金、木、土、穀，叫作六府；端正德行、便利器用、使生活富足，叫作三事。合乎道義地推行這些，叫作德和禮。沒有禮，人們就不快樂，這是背叛的由來。像您的德行，沒有什麼可以歌唱的，誰會來歸附？何不讓順服的國家歌頌您呢？」宣子聽了很高興。
    english: Xi Que of Jin told Zhao Xuanzi, “Formerly Wey was unfriendly, so we took its land. Now that it is friendly, we can give it back. If we do not punish revolt, how do we show authority? If we are not gentle with submission, how do we show care? Without authority or care, how do we show virtue? Without virtue, how do we lead the covenant? You are chief minister and preside over the lords. If you do not strive for virtue, what will you do? The Documents of Xia say, ‘Admonish them with kindness, oversee them with authority, encourage them with the Nine Songs, and let nothing decay.’ The virtues of the nine works can all be sung, and are called the Nine Songs. The six treasuries and three tasks are the nine works. Water, fire, metal, wood, earth and grain are the six treasuries; correcting virtue, making things useful and enriching life are the three tasks. To carry these out rightly is called virtue and ritual. Without ritual there is no joy, and that is where revolt begins. If there is nothing in your virtue to sing of, who will come to you? Why not give the friendly states reason to sing of you?” Xuanzi was pleased.
    readings:
      - {lemma: 樂, pinyin: lè}
