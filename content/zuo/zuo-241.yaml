section: zuo-zhao
title: {zh: 司馬侯論險與馬, en: Marshal Hou on Mountains and Horses}
subtitle: {zh: 昭公四年, en: 'Duke Zhao, year 4 (538 BCE)'}
aliases: [多難興邦, 晉有三不殆, 申豐論藏冰, Si Ma Hou Lun Xian Yu Ma]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚靈王要會合諸侯，晉平公自恃地險、馬多、鄰國多難，不想答應。司馬侯把這「三不殆」反說成「三殆」，指出多難可以固國，無難也會亡國，可靠的只有修德。篇末申豐談藏冰，保存了古代取冰、用冰的制度。
  en: 'Duke Ping thinks Jin safe because it has mountains, horses and troubled neighbors. His marshal calls these its three dangers: hardship can strengthen a state and ease destroy it, and only virtue can be relied on. A closing discussion of hail preserves a detailed account of how ice was stored and distributed.'
anthology: 楚國想召集諸侯，來徵求晉國同意。晉平公說：我們地勢險要，馬匹又多，齊國楚國還老出亂子，有什麼可怕？司馬侯說：這正是三個危險。天下的險地，從沒有一直屬於一家；盛產良馬的北方，也沒興起過大國。有的國家因多難而強盛，有的因無難而滅亡，齊桓公、晉文公不都是從禍亂中出來的嗎？平公於是答應了楚國。
retained:
  - {segment: 010-100a.68, text: 丕, reason: 丕鄭 is the person meant; siku-zuo agrees.}
paragraphs:
  - first: 010-92a.2
    last: 010-97a.3
    opening: 四年春王
    kind: annals
    vernacular: 四年春季，周曆正月，下大冰雹。夏季，楚王、蔡侯、陳侯、鄭伯、許男、徐子、滕子、頓子、胡子、沈子、小邾子、宋國的太子佐和淮夷在申地會見。楚國人拘捕了徐子。秋季七月，楚王、蔡侯、陳侯、許男、頓子、胡子、沈子和淮夷攻打吳國，抓住齊國的慶封，殺了他。接著滅了賴國。九月，魯國取得鄫邑。冬季十二月乙卯日，叔孫豹去世。
    english: In the fourth year, in spring, in the king’s first month, there was a great fall of hail. In summer the Viscount of Chu, the Marquis of Cai, the Marquis of Chen, the Earl of Zheng, the Baron of Xu, the Viscounts of Xú, Teng, Dun, Hu, Shen and Lesser Zhu, Zuo, heir of Song, and the Huai Yi met at Shen. The men of Chu seized the Viscount of Xú. In autumn, in the seventh month, the Viscount of Chu, the Marquis of Cai, the Marquis of Chen, the Baron of Xu, the Viscounts of Dun, Hu and Shen, and the Huai Yi attacked Wu, seized Qing Feng of Qi, and killed him. They went on to extinguish Lai. In the ninth month we took Zeng. In winter, in the twelfth month, on the day yimao, Shusun Bao died.
    variants:
      - lemma: 雹
        kind: textual
        text: 雪
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》經文都作「大雨雪」，記的是大雪；《左傳》作「雹」，才有申豐論雹的一段。
          en: The Gongyang and the Guliang record heavy snow. The Zuo’s “hail” is what prompts Shen Feng’s discussion.
  - first: 010-99a.2
    last: 010-100a.14
    opening: 四年春王
    vernacular: 四年春季，周曆正月，許男到楚國去，楚王留住他；又留住鄭伯，再次到江南打獵，許男也參加了。楚王派椒舉到晉國去請求讓諸侯赴會，兩位國君在楚國等候。椒舉傳達使命說：「我們國君派我來說：從前承蒙君侯的恩惠，在宋國賜予盟約，說：『晉、楚的屬國互相朝見。』由於近年多難，寡人希望和幾位國君結好，派我來請您抽空聽取。君侯如果四方沒有憂患，那麼希望借您的威望去邀請諸侯。」
    english: 'In the spring of the fourth year, in the king’s first month, the Baron of Xu went to Chu, and the Viscount of Chu kept him there. He also kept the Earl of Zheng and hunted again south of the Yangzi, with the baron taking part. He sent Jiao Ju to Jin to ask for the states’ attendance, while the two rulers waited. Jiao Ju delivered his message: “Our ruler has sent me to say: You were once so kind as to grant us a covenant in Song, which said, ‘The followers of Jin and Chu shall each attend the other’s court.’ These being hard years, I wish to form bonds of friendship with the various rulers, and have sent Ju to ask for a moment of your leisure. If you have no worries on your borders, I would borrow your favor to invite the lords.”'
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 間, pinyin: xián}
  - first: 010-100a.15
    last: 010-100a.34
    opening: 晉侯欲勿
    vernacular: 晉侯想不答應。司馬侯說：「不行。楚王正在驕縱的時候，上天也許想讓他稱心如意，來加深他的罪惡，然後降下懲罰，這說不定。也許讓他得到善終，這也說不定。晉、楚只看上天幫助誰，不可以和他爭。國君還是答應他，自己修明德行，等著看他的結局。如果他歸向德行，我們還要去事奉他，何況諸侯呢？如果他走向荒淫暴虐，楚國自己就會拋棄他，我們又和誰爭呢？」
    english: The Marquis of Jin was inclined to refuse. The marshal Hou said, “No. The king of Chu is at the height of his extravagance. Heaven may wish to indulge him, deepening his poison so as to send down punishment; we cannot know. It may let him end well; we cannot know that either. Between Jin and Chu it is a matter of whom Heaven assists, and we cannot contend. Grant his request, cultivate your virtue, and wait to see where he ends. If he turns to virtue, even we shall serve him, to say nothing of the other states. If he goes toward excess and cruelty, Chu itself will abandon him, and with whom shall we have to contend?”
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 010-100a.35
    last: 010-100a.59
    opening: 公曰晉有
    vernacular: 晉侯說：「晉國有三個不會危險的條件，有誰能匹敵？地勢險要，馬匹又多，齊國、楚國禍難又多；有這三條，到哪裡不能成功？」司馬侯回答說：「倚仗險要和馬匹，又指望鄰國有禍難，這是三個危險。四嶽、三塗、陽城、太室、荊山、中南，是九州的險要，它們並不一直屬於一姓。冀州的北部，是出產馬的地方，卻沒有興起過強國。倚仗險要和馬匹，不能使國家鞏固，自古以來就是這樣。因此先王致力於修明德行，來溝通神和人，沒聽說他們致力於險要和馬匹。鄰國的禍難是不能指望的。
    english: The marquis said, “Jin has three safeguards against danger. What rival can it have? The state has natural defenses and many horses, and Qi and Chu have many troubles. With these three, where would we not succeed?” He replied, “To rely on defenses and horses and count on neighbors’ troubles are three dangers. The Four Peaks, Santu, Yangcheng, Taishi, Mount Jing and Zhongnan are the strongholds of the nine provinces, and they have not stayed with one family. The north of Ji is where horses are bred, and no great state has arisen there. Defenses and horses cannot make one secure. It has been so from of old. That is why the former kings strove to cultivate a name for virtue, to reach spirits and men. I have not heard that they strove for defenses and horses. Nor can a neighbor’s troubles be counted on.
    readings:
      - {lemma: 鄉, pinyin: xiàng}
    variants:
      - lemma: 鄉
        kind: textual
        text: 嚮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「嚮」，「何鄉」就是朝向哪裡。
          en: The Shiwen records 嚮, so 何鄉 means “in whatever direction.”
  - first: 010-100a.60
    last: 010-100a.92
    opening: 或多難以
    vernacular: 「有的因為多難而鞏固了國家，開拓了疆土；有的因為沒有禍難而喪失了國家，丟掉了疆土，怎麼能指望別人的禍難？齊國有仲孫之難而得到桓公，到今天還靠他的餘蔭。晉國有里克、丕鄭之難而得到文公，因此成為盟主。衛國、邢國沒有禍難，敵人卻也滅了它們。所以別人的禍難是不能指望的。倚仗這三條，卻不修明政事德行，挽救滅亡還來不及，又怎麼能成功？國君還是答應他吧！紂王荒淫暴虐，文王仁惠和善，殷朝因此滅亡，周朝因此興起，難道是靠爭奪諸侯？」晉侯於是答應了楚國的使者。派叔向回答說：「我們國君有國家的事務，因此不能在春秋按時相見。諸侯本來就是貴國國君所有的，何必勞煩來告知呢？」
    english: “Some states, through many troubles, have grown secure and enlarged their territory. Others, with no troubles, have been lost along with their lands. How can one count on troubles? Qi had the troubles of Zhongsun and gained Duke Huan, from whom it benefits to this day. Jin had the troubles of Li Ke and Pi Zheng and gained Duke Wen, and so became leader of the covenant. Wey and Xing had no troubles, yet enemies destroyed them. So other people’s troubles cannot be counted on. If you rely on these three things and neglect government and virtue, you will have no time even to stave off ruin. How could you succeed? Grant the request! Zhòu was licentious and cruel, King Wen kind and mild. That is why Yin fell and Zhou rose. Was it a matter of contending for the states?” So he consented to Chu’s envoy and had Shuxiang reply, “Our ruler is occupied with the affairs of his altars and so cannot visit in spring and autumn. The states are already yours. Why trouble to tell us?”
    readings:
      - {lemma: 難, context: 難以喪, pinyin: nàn}
      - {lemma: 喪, context: 喪其, pinyin: sàng}
      - {lemma: 難, context: 難齊, pinyin: nàn}
      - {lemma: 難, context: 難敵, pinyin: nàn}
      - {lemma: 喪, context: 喪之, pinyin: sàng}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 見, pinyin: xiàn}
    famousLines:
      - {lemma: 或多難以固其國啟其疆土或無難以喪其國失其守宇, english: 'Some states, through many troubles, grow secure and enlarge their territory; others, with no troubles, are lost along with their lands.'}
  - first: 010-100a.93
    last: 010-102a.1
    opening: 椒舉遂請
    vernacular: 椒舉接著為楚王求婚，晉侯答應了。楚王問子產說：「晉國會答應讓諸侯到我這裡來嗎？」子產回答說：「會答應君王。晉君貪圖小小的安逸，心思不在諸侯。他的大夫們多有貪求，沒有人匡正國君。在宋國的盟約又說兩國如同一體。如果不答應君王，那盟約還有什麼用？」楚王問：「諸侯會來嗎？」回答說：「一定來。遵從宋國的盟約，討得君王的歡心，又不必害怕晉國，為什麼不來？不來的，大概是魯、衛、曹、邾吧！曹國怕宋國，邾國怕魯國，魯國、衛國受齊國逼迫而親近晉國，只有這幾國不會來。其餘的，都是君王的威力所能達到的，誰敢不來？」楚王說：「那麼我所要求的，沒有辦不到的嗎？」回答說：「想在別人身上求得稱心，辦不到；和別人有共同的願望，就都能成功。」
    english: Jiao Ju went on to ask for a bride, and the Marquis of Jin consented. The Viscount of Chu asked Zichan, “Will Jin let me have the states?” He replied, “It will. The ruler of Jin is content with small comforts, and his mind is not on the states. His grandees are full of demands, and none corrects him. The covenant in Song also said that you two are as one. If he refused you, what use would it be?” The king said, “Will the lords come?” He replied, “They certainly will. They would be following the covenant of Song and pleasing you, with nothing to fear from the other great state. Why would they not come? Those who stay away will probably be Lu, Wey, Cao and Zhu. Cao fears Song, and Zhu fears Lu. Lu and Wey are pressed by Qi and close to Jin. Only these will not come. The rest are within your reach. Who would dare be absent?” The king said, “Then is there nothing I cannot have if I seek it?” He replied, “If you seek satisfaction at others’ expense, you cannot. If you share their wishes, you will succeed in everything.”
    readings:
      - {lemma: 少, pinyin: shǎo}
  - first: 010-102a.2
    last: 010-102a.26
    opening: 大雨雹季
    vernacular: 下大冰雹。季武子問申豐說：「冰雹可以防止嗎？」申豐回答說：「聖人在上位，就沒有冰雹。即使有，也不成災。古時候，太陽運行到北方的虛宿、危宿時就藏冰，西方的星宿早晨出現時就取冰。藏冰的時候，深山幽谷裡陰氣凝聚，嚴寒封凍，就到那裡鑿取。取出來以後，朝廷上有祿位的人，迎賓、用膳、辦喪事、祭祀，都用它。藏冰時，用黑色的公牲、黑黍祭祀司寒之神。取冰時，用桃木弓、荊棘箭來消除災禍。冰的收藏、取出都按時節。凡是有資格吃肉的官員，都能分到冰。
    english: There was a great fall of hail. Ji Wuzi asked Shen Feng, “Can hail be prevented?” He replied, “When a sage rules there is no hail, or if there is, it does no damage. In antiquity they stored ice when the sun was in the northern quarter, and brought it out when the stars of the western quarter appeared at dawn. For storing, they took it from deep mountains and remote valleys, where the yin is solid and the cold locked in. When it was brought out, those with salaries and places at court used it for guests, meals, funerals and sacrifices. At the storing they offered a black male victim and black millet to the Lord of Cold. At the bringing out they used a peachwood bow and thorn arrows to avert harm. It went in and came out in due season. All whose salary entitled them to meat had a share of the ice.
    readings:
      - {lemma: 朝, context: 朝覿, pinyin: zhāo}
      - {lemma: 與, pinyin: yù}
  - first: 010-102a.27
    last: 010-103a.1
    opening: 大夫命婦
    vernacular: 「大夫和受封的婦人死後，洗身要用冰。祭祀司寒之神而收藏，獻上羔羊而開啟冰窖，國君最先使用，大火星出現時就全部分發完畢，從受封的男女直到年老有病的人，沒有不分到冰的。管山的人鑿取，縣裡的官吏運送，役夫交納，僕隸收藏。冰靠寒風而堅實，也順著春風而取出。收藏得周密，使用得普遍，那麼冬天沒有反常的溫暖，夏天沒有潛伏的陰寒，春天沒有淒厲的風，秋天沒有連綿的雨，打雷不傷人，沒有成災的霜雹，瘟疫不流行，百姓不夭折病死。如今收藏河川池塘的冰，又丟著不用，風不能散發而使草木凋零，雷不能舒發而擊傷人畜。冰雹成災，誰能防止？《七月》的最後一章，說的就是藏冰的道理。」
    english: “Ice was used in washing the bodies of grandees and titled ladies. They sacrificed to the Cold and stored it, offered a lamb and opened the store. The duke used it first, and when the Fire Star appeared it was all distributed. From titled men and women down to the old and sick, none failed to receive ice. Foresters cut it, district officers conveyed it, laborers brought it in, and menials stored it. Ice is hardened by the wind and brought out with the wind. When it is stored thoroughly and used widely, winter has no unseasonable warmth, summer no lurking chill, spring no bitter winds, and autumn no ruinous rains. Thunder comes without striking, frost and hail do no damage, pestilence does not descend, and the people do not die untimely. Now we store the ice of rivers and ponds and throw it away unused. The wind blights instead of dispersing, and the thunder strikes instead of rolling forth. When hail does damage, who can prevent it? The last stanza of ‘The Seventh Month’ gives the right way to store ice.”
    readings:
      - {lemma: 夫, context: 夫冰, pinyin: fú}
      - {lemma: 菑, context: 菑霜, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
      - {lemma: 菑, context: 菑誰, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
