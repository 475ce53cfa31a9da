section: zuo-zhao
title: {zh: 宋華氏之亂, en: The Revolt of the Huas in Song}
subtitle: {zh: 昭公二十一年, en: 'Duke Zhao, year 21 (521 BCE)'}
aliases: [先人有奪人之心, 泠州鳩論鐘, 赭丘之戰, Song Hua Shi Zhi Luan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋國華氏兄弟因讒言反目，引得流亡者回國，佔據都城一角，吳、齊、晉、楚各國都被捲入。傳文寫戰陣極為生動：廚人濮裹著一顆人頭謊報得勝，華豹因對方一句「不輪流射就是卑鄙」而放下弓箭，隨即喪命。
  en: A brother’s slander drives the Huas into revolt and draws four states into street fighting in the Song capital. The battle scenes are among the book’s most vivid, from a false victory cry over a wrapped head to an archer who honors the rule of taking turns and dies for it.
anthology: 赭丘之戰中，公子城和華豹迎面相遇。公子城剛要搭箭，華豹已經拉滿了弓，一箭從他身邊飛過。他再要搭箭，華豹又拉滿了。他喊道：不讓人輪著射，太卑鄙了！華豹竟真的把箭抽了下來，結果被一箭射死。華豹的車夫也求一死，公子城說可以替他求情，他答道：同車的人都死了，我不能獨活，你快射吧。
corrections:
  - {segment: 010-516a.44, old: 汝, new: 女, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-501a.2
    last: 010-507a.3
    opening: 二十有一
    kind: annals
    vernacular: 二十一年春季，周曆三月，安葬蔡平公。夏季，晉侯派士鞅來聘問。宋國的華亥、向寧、華定從陳國進入宋都的南里，據以叛變。秋季七月初一壬午日，發生日食。八月乙亥日，叔輒去世。冬季，蔡侯朱出逃到楚國。昭公到晉國去，走到黃河邊就回來了。
    english: In the twenty-first year, in spring, in the king’s third month, Duke Ping of Cai was buried. In summer the Marquis of Jin sent Shi Yang on a friendly mission. Hua Hai, Xiang Ning and Hua Ding of Song entered the South Ward of the Song capital from Chen and revolted. In autumn, in the seventh month, on renwu, the first day, there was an eclipse of the sun. In the eighth month, on the day yihai, Shu Zhe died. In winter Zhu, Marquis of Cai, fled to Chu. The duke set out for Jin but turned back at the Yellow River.
    variants:
      - lemma: 叛
        kind: textual
        text: 畔
        witness: gongyang
        note:
          zh: 《公羊》經文作「畔」，是「叛」的借字。
          en: The Gongyang writes 畔, a loan for 叛, “to revolt.”
      - lemma: 輒
        kind: textual
        text: 痤
        witness: gongyang
        note:
          zh: 《公羊》經文把這位魯國大夫的名字寫作「叔痤」。
          en: The Gongyang’s Annals names this Lu grandee Shu Cuo, 叔痤.
      - lemma: 朱
        kind: textual
        text: 東
        witness: guliang
        note:
          zh: 《穀梁》經文作「蔡侯東」，認為出奔的就是東國；《左傳》則說是被東國取代的朱。
          en: The Guliang has “Dong,” taking the fugitive to be Dongguo; in the Zuo it is Zhu, whom Dongguo displaced.
  - first: 010-509a.2
    last: 010-510a.1
    opening: 二十一年
    vernacular: 二十一年春季，周天子將要鑄造無射大鐘，樂官州鳩說：「天子恐怕會因心病而死吧！音樂，是天子的職掌。聲音，是音樂的車子；鐘，是發出聲音的器具。天子考察風俗來製作音樂，用樂器來匯聚它，用聲音來傳達它。小的樂器聲音不過於細弱，大的不過於粗大，就能和萬物協調。萬物協調，美好的音樂就完成了。所以和諧的聲音進入耳朵，藏在心裡，心安就快樂。過於細弱就不能遍及，過於粗大就難以承受，心因此不安，不安就會生病。如今這口鐘的聲音太粗大了，天子的心受不了，能夠長久嗎！」
    english: In the spring of the twenty-first year the Heavenly King was about to cast the Wuyi bell. The musician Zhoujiu said, “The king will surely die of a heart ailment! Music is the Son of Heaven’s charge. Sound is the carriage of music, and bells are the vessels of sound. The Son of Heaven examines customs to make music, gathers it in vessels, and conveys it by the carriage. When the small is not too thin and the large not too heavy, it is in harmony with things, and when things are in harmony, the music is excellent and complete. So harmonious sound enters the ear and is stored in the heart, and the heart at ease is joyful. If too thin, it does not fill; if too heavy, it cannot be contained. The heart is then disturbed, and disturbance produces illness. This bell is too heavy. The king’s heart will not bear it. Can he last long?”
    readings:
      - {lemma: 夫, context: 夫樂, pinyin: fú}
      - {lemma: 夫, context: 夫音, pinyin: fú}
      - {lemma: 樂, context: 樂窕, pinyin: lè}
      - {lemma: 感, context: 以感, pinyin: hàn, reason: {zh: 通「憾」, en: 'For 憾: uneasy'}}
      - {lemma: 感, context: 感實, pinyin: hàn, reason: {zh: 通「憾」, en: 'For 憾: uneasy'}}
    variants:
      - lemma: 泠
        kind: textual
        text: 伶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「伶」，指樂官，並說寫作「冷」的是誤字。
          en: The Shiwen records 伶, “musician,” and calls the spelling 冷 an error.
      - lemma: 咸
        kind: textual
        text: 感
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「不感」，是說聲音太細就不能動人；作「咸」則是不能遍及。
          en: 'Another copy in the Shiwen has 感: too thin a sound does not move anyone. With 咸 it fails to reach everyone.'
  - first: 010-510a.2
    last: 010-511a.1
    opening: 三月葬蔡
    vernacular: 三月，安葬蔡平公。蔡國的太子朱站錯了位置，站在卑下的地方。魯國去送葬的大夫回來，進見昭子。昭子問起蔡國的事，他照實說了。昭子歎息說：「蔡國恐怕要滅亡了吧！如果不滅亡，這位國君一定不得善終。《詩》說：『在位不懈怠，百姓就得到休息。』如今蔡侯剛即位，就站到卑下的位置上去，他本人也將跟著卑下。」
    english: In the third month Duke Ping of Cai was buried. Zhu, the heir of Cai, missed his place and stood in a lowly one. The grandee who attended the funeral called on Zhaozi on his return. Zhaozi asked about affairs in Cai, and he told him. Zhaozi sighed and said, “Cai will surely perish! If it does not, this ruler will certainly not end well. The Songs say, ‘He is not slack in his place, and the people find rest.’ The Marquis of Cai has only just acceded, and goes to a lowly place. His person will follow.”
    readings:
      - {lemma: 塈, pinyin: xì}
  - first: 010-511a.2
    last: 010-512a.1
    opening: 夏晉士鞅
    vernacular: 夏季，晉國的士鞅來聘問，叔孫主持接待。季孫想讓他得罪晉國，就叫官吏用當年接待齊國鮑國歸還費邑時的禮節來接待士鞅。士鞅發怒說：「鮑國的地位低，他的國家小，卻讓我依照他的牲牢規格，這是輕視敝國，我要報告我們國君。」魯國人害怕，又加了四牢，成為十一牢。
    english: In summer Shi Yang of Jin came on a friendly mission, and Shusun was in charge. Jisun wanted to make Jin hate him, and had the officials treat Shi Yang with the ceremony used for Bao Guo of Qi when he returned Bi. Shi Yang said angrily, “Bao Guo’s rank is low and his state small. To give me the same number of animals as him is to belittle our state. I shall report it to our ruler.” Lu was afraid and added four sets, making eleven.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 費, pinyin: bì}
      - {lemma: 為, context: 為士, pinyin: wèi}
  - first: 010-512a.2
    last: 010-512a.31
    opening: 宋華費遂
    vernacular: 宋國的華費遂生了華貙、華多僚、華登。華貙做少司馬，多僚做國君的侍衛，和華貙不和，就在宋元公面前誣陷他說：「華貙要把逃亡的人接回來。」屢次這樣說。元公說：「司馬因為我的緣故，已經使他的好兒子華登逃亡了。是死是亡自有天命，我不能讓他再失去一個兒子。」多僚回答說：「國君如果愛惜司馬，就不如自己逃亡。如果可以逃過一死，還怕什麼路遠？」元公害怕了，派侍從召來司馬的侍從宜僚，給他酒喝，讓他去告訴司馬。司馬歎息說：「一定是多僚。我有個說人壞話的兒子，卻不能殺他，我自己又不死。可是國君有命令，又能怎麼辦？」就和元公商量驅逐華貙，打算讓他到孟諸打獵，就此打發他走。
    english: 'Hua Feisui of Song had three sons, Hua Chu, Hua Duoliao and Hua Deng. Chu was junior marshal. Duoliao was an attendant of the duke and on bad terms with him, so he slandered him to the duke: “Chu is going to bring back the exiles.” He said it repeatedly. The duke said, “On my account the marshal has lost one good son to exile. Death and exile are fated. I cannot make him lose another.” He replied, “If you care so for the marshal, you had better go into exile yourself. If death can be escaped, what does distance matter?” The duke was frightened. He had an attendant summon the marshal’s attendant Yiliao, gave him wine, and sent him to tell the marshal. The marshal sighed and said, “It must be Duoliao. I have a slanderous son and cannot kill him, nor do I die myself. But the ruler has commanded. What can be done?” So he planned with the duke to expel Hua Chu, by sending him to hunt at Mengzhu and dismissing him from there.'
    readings:
      - {lemma: 華, context: 華多, pinyin: huà}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 亟, pinyin: qì}
  - first: 010-512a.32
    last: 010-513a.1
    opening: 公飲之酒
    vernacular: 元公請華貙喝酒，送給他厚禮，連隨從都有賞賜。司馬也這樣做。華貙的家臣張匄覺得奇怪，說：「一定有緣故。」讓華貙用劍頂著宜僚追問。宜僚把實情全說了。張匄想殺多僚。華貙說：「司馬老了，華登的事已經使他很傷心，我再加重它，不如逃亡。」五月丙申日，華貙準備見過司馬就走，卻遇見多僚為司馬駕車上朝。張匄壓不住怒火，就和華貙、臼任、鄭翩殺了多僚，劫持司馬叛變，並且召回逃亡的人。壬寅日，華氏、向氏進入宋國。樂大心、豐愆、華牼在橫地抵禦他們。華氏住在盧門，佔據南里叛變。六月庚午日，宋國修築舊城牆和桑林門，加以防守。
    english: The duke gave him wine and rich gifts, extending to his followers. The marshal did the same. Zhang Gai thought it strange and said, “There must be a reason.” He had Zipi, that is, Hua Chu, question Yiliao at sword point, and Yiliao told him everything. Zhang Gai wanted to kill Duoliao. Zipi said, “The marshal is old, and Deng’s exile was hard enough on him. Better to go into exile than add to it.” In the fifth month, on the day bingshen, Zipi was going to see the marshal before leaving when he met Duoliao driving him to court. Zhang Gai could not contain his anger. With Zipi, Jiu Ren and Zheng Pian he killed Duoliao, forced the marshal into revolt, and called back the exiles. On the day renyin the Huas and Xiangs entered. Yue Daxin, Feng Qian and Hua Keng resisted them at Heng. The Huas lived by the Lu Gate and revolted with the South Ward. In the sixth month, on the day gengwu, Song fortified the old wall and the Mulberry Grove Gate and manned them.
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 任, pinyin: rén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 華, context: 華向, pinyin: huà}
    variants:
      - lemma: 愆
        kind: textual
        text: 衍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把宋國的豐愆寫作「豐衍」。
          en: The Shiwen records Feng Yan for Feng Qian of Song in another copy.
      - lemma: 鄘
        kind: textual
        text: 墉
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「舊墉」，「墉」是城牆，即修築舊城。
          en: 'Another copy in the Shiwen has 墉, “wall”: Song repaired its old rampart.'
  - first: 010-513a.2
    last: 010-515a.1
    opening: 秋七月壬
    vernacular: 秋季七月初一壬午日，發生日食。昭公問梓慎說：「這是什麼事？是禍還是福？」梓慎回答說：「冬至、夏至、春分、秋分發生日食，不成為災害。日月的運行，春分、秋分時軌道相同；冬至、夏至時互相交錯。其他月份發生就成為災害，因為陽氣不能得勝，所以常常是水災。」這時叔輒為日食而哭。昭子說：「子叔快要死了，這不是該哭的事。」八月，叔輒去世。
    english: In autumn, in the seventh month, on renwu, the first day, there was an eclipse of the sun. The duke asked Zi Shen, “What is this? Does it mean calamity or blessing?” He replied, “An eclipse at the solstices or equinoxes is no disaster. In their courses the sun and moon share a path at the equinoxes and pass each other at the solstices. In other months it is a disaster. The yang does not prevail, and so it usually means floods.” On this occasion Shu Zhe wailed over the eclipse. Zhaozi said, “Zishu is going to die. It is not a thing to wail over.” In the eighth month Shu Zhe died.
  - first: 010-515a.2
    last: 010-515a.26
    opening: 冬十月華
    vernacular: 冬季十月，華登率領吳軍來救華氏。齊國的烏枝鳴在宋國戍守。廚邑大夫濮說：「《軍志》有這樣的話：『先發制人可以摧毀敵人的鬥志，後發制人要等敵人士氣衰落。』何不趁他們疲勞而且還沒有安頓下來就進攻！如果他們進了城站穩腳跟，華氏的人就多了，後悔也來不及。」大家聽從了。丙寅日，齊軍、宋軍在鴻口打敗吳軍，俘虜了兩位將領公子苦雂、偃州員。華登率領餘部反過來打敗了宋軍。元公想出逃，廚邑大夫濮說：「我是個小人，可以為國君而死，卻不能護送國君逃亡，請國君等一等。」於是巡行全軍說：「揮舞旗幟的，就是國君的部下。」
    english: In winter, in the tenth month, Hua Deng brought a Wu army to relieve the Huas. Wu Zhiming of Qi was garrisoning Song. Pu of Chu town said, “The Military Records say, ‘Move first, and you rob the enemy of his heart. Move later, and you wait for him to flag.’ Why not attack while they are tired and not yet settled? If they get in and dig in, the Huas will be many, and it will be too late for regret.” They agreed. On the day bingyin the armies of Qi and Song defeated the Wu army at Hongkou and captured its two commanders, Prince Kuqin and Yan Zhouyuan. Hua Deng led the remainder and defeated the Song army. The duke wanted to leave. Pu said, “I am a humble man. I can die for you, but I cannot see you off into exile. Please wait.” He went round proclaiming, “Whoever waves his emblem is the duke’s man.”
    readings:
      - {lemma: 衰, pinyin: shuāi}
  - first: 010-515a.27
    last: 010-516a.1
    opening: 眾從之公
    vernacular: 眾人都跟著揮舞。元公從揚門上看見了，下城巡視，說：「國家滅亡，國君死去，是各位的恥辱，難道只是我一個人的罪過？」齊國的烏枝鳴說：「用少量的兵力，最好是一齊拼死；一齊拼死，最好是撤去防護。他們的兵器多，請我們都用短劍。」元公聽從了。華氏敗退，宋軍又追上去。廚邑大夫濮用下裳包著一顆人頭，扛著奔跑，喊道：「抓到華登了！」於是在新里打敗了華氏。翟僂新住在新里，交戰以後，到元公那裡脫下鎧甲歸順。華妵住在公里，也照樣到華氏那邊去了。
    english: The troops did so. The duke saw it from the Yang Gate, came down, and went among them, saying, “If the state perishes and its ruler dies, it will be your disgrace. Will the fault be mine alone?” Wu Zhiming of Qi said, “With few men, the best thing is for all to fight to the death, and for that the best thing is to give up defense. They have many weapons. Let us all use swords.” They agreed. The Huas fell back, and they closed with them again. Pu wrapped a head in his skirt, shouldered it, and ran, shouting, “We have got Hua Deng!” So they defeated the Huas at Xinli. Di Lüxin lived in Xinli; once the fighting began, he went over to the duke and took off his armor. Hua Tou lived in the duke’s ward, and did the same for the other side.
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 說, pinyin: tuō}
      - {lemma: 華, context: 華妵, pinyin: huà}
  - first: 010-516a.2
    last: 010-516a.31
    opening: 十一月癸
    vernacular: 十一月癸未日，公子城帶著晉軍來到。曹國的翰胡會合晉國的荀吳、齊國的苑何忌、衛國的公子朝救援宋國。丙戌日，和華氏在赭丘交戰。鄭翩想擺鸛陣，他的車夫想擺鵝陣。子祿為公子城駕車，莊堇做車右。干犨為呂地的守邊官華豹駕車，張匄做車右。兩車相遇，公子城掉頭要走。華豹喊：「那是城！」公子城發怒，又轉回來。他正要搭箭，華豹已經拉滿了弓。他祝告說：「平公的神靈，請保佑我！」華豹射來，箭從車上兩人之間穿過。他又要搭箭，華豹又拉滿了弓。他說：「不讓人輪流射，卑鄙。」
    english: In the eleventh month, on the day guiwei, Prince Cheng arrived with a Jin army. Han Hu of Cao joined Xun Wu of Jin, Yuan Heji of Qi and Prince Zhao of Wey in relieving Song. On the day bingxu they fought the Huas at Zheqiu. Zheng Pian wanted the stork formation, and his driver the goose. Zilu drove for Prince Cheng, with Zhuang Jin as spearman on the right. Gan Chou drove for Hua Bao, border warden of Lü, with Zhang Gai on the right. They met, and Cheng turned away. Hua Bao cried, “It is Cheng!” Cheng was angry and turned back. As he was about to fit an arrow, Bao had already drawn. Cheng said, “Spirit of Duke Ping, help me!” Bao shot, and the arrow passed between the riders. Cheng was about to fit an arrow when Bao had drawn again. He said, “Not to take turns is base.”
    readings:
      - {lemma: 苑, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 華, context: 人華, pinyin: huà}
      - {lemma: 華, context: 還華, pinyin: huà}
      - {lemma: 關, context: 則關, pinyin: wān, reason: {zh: 通「彎」, en: 'For 彎: to draw a bow'}}
      - {lemma: 關, context: 又關, pinyin: wān, reason: {zh: 通「彎」, en: 'For 彎: to draw a bow'}}
    variants:
      - lemma: 關
        context: 則關
        kind: textual
        text: 彎
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「彎」，可知「關」是拉滿弓的意思。
          en: The Shiwen records 彎, showing that 關 means to draw a bow.
  - first: 010-516a.32
    last: 010-516a.61
    opening: 抽矢城射
    vernacular: 華豹把箭抽了下來，公子城一箭射去，把他射死。張匄抽出長殳下車，公子城又射他，射斷了大腿。他爬著過來擊打，打斷了車後的橫木。公子城又射一箭，他才死了。干犨請求給自己一箭，公子城說：「我替你向國君說情。」他回答說：「不和同車的人一起死，是犯軍中的大法。犯了法而跟從您，國君哪裡用得著我？您快射吧！」公子城就射死了他。宋軍大敗華氏，把他們包圍在南里。華亥捶著胸脯呼喊，去見華貙，說：「我們成了晉國的欒氏了！」華貙說：「您不要嚇唬我，運氣不好才會滅亡呢。」
    english: Bao took his arrow from the string, and Cheng shot him dead. Zhang Gai pulled out a staff and got down. Cheng shot him and broke his thigh. He crawled up and struck, breaking the chariot’s rear beam. Cheng shot him again, and he died. Gan Chou asked for an arrow too. Cheng said, “I will speak to the ruler for you.” He replied, “Not to die with one’s squad or crew is a capital offense in the army. If I broke the law and followed you, what use would the ruler have for me? Be quick!” So he shot him dead. They routed the Huas and besieged them in the South Ward. Hua Hai beat his breast and cried out. He went to Hua Chu and said, “We have become the Luans!” Chu said, “Do not frighten me. We shall perish only if we are unlucky.”
    readings:
      - {lemma: 扶, pinyin: pú, reason: {zh: 通「匍」, en: 'For 匍: to crawl'}}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 乘, pinyin: shèng}
  - first: 010-516a.62
    last: 010-517a.1
    opening: 使華登如
    vernacular: 他們派華登到楚國請求援兵，華貙帶著十五輛戰車、七十名步兵衝破包圍，在睢水邊吃了飯，哭著送走華登，又衝回南里。楚國的薳越率軍準備去接應華氏，太宰犯勸諫說：「諸侯之中，只有宋國的臣子還事奉國君。現在他們又爭奪國政，我們撇開國君而幫助臣子，恐怕不可以吧！」楚王說：「你告訴我太晚了，我已經答應他們了。」
    english: 'They sent Hua Deng to Chu to ask for troops. Hua Chu broke out through the besiegers with fifteen chariots and seventy foot soldiers. They ate by the Sui River, and he saw Deng off with tears and fought his way in again. Wei Yue of Chu led an army to fetch the Huas. The grand steward Fan remonstrated: “Of all the states, only Song still serves its ruler. Now they too are fighting for the state. Surely it will not do to leave the ruler and help his subjects!” The king said, “You tell me too late. I have already promised.”'
    readings:
      - {lemma: 乘, pinyin: shèng}
  - first: 010-517a.2
    last: 010-518a.1
    opening: 蔡侯朱出
    vernacular: 蔡侯朱出逃到楚國。費無極收了朱的叔父東國的財物，就對蔡國人說：「朱不聽從楚國的命令，君王要立東國。如果不先順從君王的意思，楚國一定包圍蔡國。」蔡國人害怕，趕走朱而立了東國。朱向楚國控訴，楚王準備討伐蔡國。無極說：「蔡平侯和楚國有盟約，所以封了他。他的兒子有二心，所以廢了他。靈王殺了隱太子，隱太子的兒子東國和君王有共同的仇人，一定非常感激君王。再讓他做國君，不也很好嗎！況且廢立都在君王手裡，蔡國就不會有別的念頭了。」
    english: Zhu, Marquis of Cai, fled to Chu. Fei Wuji had taken a bribe from Dongguo and told the men of Cai, “Zhu does not obey Chu’s orders, and the king is going to establish Dongguo. If you do not anticipate his wishes, Chu is sure to besiege Cai.” They were frightened, expelled Zhu, and established Dongguo. Zhu complained to Chu, and the viscount was going to punish Cai. Wuji said, “Marquis Ping had a covenant with Chu, and so was enfeoffed. His son is disloyal, and so was deposed. King Ling killed the heir Yin, whose son has the same enemy as you and is sure to be deeply grateful. Is it not well to have him established? Besides, when deposing and appointing rest with you, Cai will have no other thoughts.”
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 010-518a.2
    last: 010-519a.1
    opening: 公如晉及
    vernacular: 昭公到晉國去，到了黃河邊。這時鼓國背叛晉國，晉國將要攻打鮮虞，所以辭謝了昭公。
    english: The duke set out for Jin and reached the Yellow River. Gu had revolted from Jin, which was about to attack Xianyu, and so it declined his visit.
