section: zuo-zhao
title: {zh: 子革對靈王, en: Zige Answers King Ling}
subtitle: {zh: 昭公十二年, en: 'Duke Zhao, year 12 (530 BCE)'}
aliases: [篳路藍縷, 克己復禮, 摩厲以須, 三墳五典, 祈招之詩, Zi Ge Dui Ling Wang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚靈王在雪中盛裝而出，連問能否得到周鼎、鄭田和諸侯的畏服。子革句句順著他說，像回聲一樣，最後才借周穆王的故事和一首《祈招》詩猛然刺入。靈王數日寢食不安，終究不能自克，孔子為此引了「克己復禮」的古語。
  en: Splendidly dressed in the falling snow, King Ling asks whether he can have Zhou’s cauldrons, Zheng’s lands and the world’s fear. Zige echoes every boast, sharpening his blade, then strikes with a forgotten poem about a king who restrained himself. The king is shaken but cannot change.
anthology: 大雪天，楚靈王披著翠羽斗篷，得意地問子革：我要周鼎，周王會給嗎？我要田地，鄭國會給嗎？諸侯怕我嗎？子革一概回答：會的，怕的。旁人怪他只會附和，他說刀已經磨好了。等靈王再出來，他念了一首勸周穆王愛惜民力、不要貪求的古詩。靈王作個揖進去，幾天吃不下、睡不著，卻到底管不住自己。
paragraphs:
  - first: 010-319a.2
    last: 010-319a.12
    opening: 楚子狩于
    vernacular: 楚王在州來打獵，駐紮在潁尾，派蕩侯、潘子、司馬督、囂尹午、陵尹喜率軍包圍徐國，來威脅吳國。楚王駐紮在乾谿，作為他們的後援。天下著雪，楚王戴著皮帽，穿著秦國送的羽衣，披著翠鳥羽毛的披風，腳穿豹皮鞋，拿著鞭子走出來。
    english: The Viscount of Chu hunted at Zhoulai and encamped at the mouth of the Ying. He sent the Marquis of Dang, Master Pan, the marshal Du, Wu, governor of Xiao, and Xi, governor of Ling, with an army to besiege Xú and frighten Wu. He himself encamped at Ganxi to support them. Snow was falling. The king came out in a fur cap, a feather coat from Qin, a kingfisher cape and leopard-skin shoes, with a whip in his hand.
    readings:
      - {lemma: 被, pinyin: pī}
    variants:
      - lemma: 王皮冠
        kind: textual
        text: 楚子皮冠
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本稱「楚子」，用的是《春秋》對楚君的稱呼。
          en: The Shiwen records a copy with “the Viscount of Chu,” the title that the Annals gives Chu’s kings.
  - first: 010-319a.13
    last: 010-319a.38
    opening: 僕析父從
    vernacular: 僕析父跟隨著。右尹子革傍晚來進見，楚王接見他，摘下帽子，脫去披風，放下鞭子，和他談話，說：「從前我們先王熊繹和齊國的呂級、衛國的王孫牟、晉國的燮父、魯國的禽父一起事奉周康王，那四國都分到了寶器，唯獨我們沒有。現在我派人到周王室，要求把鼎分給我們，天子會給我嗎？」子革回答說：「會給君王的！從前我們先王熊繹住在偏僻的荊山，駕著柴車，穿著破衣，住在草莽之中，跋山涉水去事奉天子，只有桃木弓、荊棘箭用來進貢。齊國，是天子的舅父；晉國和魯國、衛國，是天子的同母弟。楚國因此沒有分到寶器，他們卻都有。現在周王室和那四國都事奉君王，將會唯命是從，難道還捨不得鼎？」
    english: 'The groom Xifu attended him. Zige, governor of the right, came for the evening audience. The king received him, took off his cap and cape, put down his whip, and talked with him: “Long ago our former king Xiong Yi served King Kang together with Lü Ji, Wangsun Mou, Xiefu and Qinfu. Their four states all received treasures, and we alone had none. If I now send to Zhou and ask for the cauldrons as our share, will the king give them to me?” He replied, “He will give them to you, my king! Long ago our former king Xiong Yi lived far off in the Jing Mountains. With a brushwood cart and tattered clothes he dwelt in the wilds, and crossed mountains and forests to serve the Son of Heaven, with only peachwood bows and thorn arrows to offer for the king’s service. Qi was the king’s maternal uncle; Jin, Lu and Wey were kings’ full brothers. That is why Chu had no share and they all did. Now Zhou and the four states serve you and will do whatever you command. Would they grudge the cauldrons?”'
    readings:
      - {lemma: 父, context: 父從, pinyin: fǔ}
      - {lemma: 從, context: 從右, pinyin: zòng}
      - {lemma: 被, pinyin: pī}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 父, context: 父禽, pinyin: fǔ}
      - {lemma: 父, context: 父並, pinyin: fǔ}
      - {lemma: 分, context: 分我, pinyin: fèn}
      - {lemma: 分, context: 分王, pinyin: fèn}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 分, context: 分而, pinyin: fèn}
    variants:
      - lemma: 級
        kind: textual
        text: 伋
        witness: qijing-kaowen
        note:
          zh: 《考文》記所校本作「呂伋」，是齊太公之子丁公名字的通行寫法。
          en: The Kaowen records 呂伋, the usual spelling of the name of Taigong’s son, Duke Ding of Qi.
  - first: 010-319a.39
    last: 010-319a.74
    opening: 王曰昔我
    vernacular: 楚王說：「從前我們遠祖的哥哥昆吾，住在許國的舊地。現在鄭國人貪圖那裡的田地，不肯給我。我如果去要，他們會給我嗎？」回答說：「會給君王的！周王室不吝惜鼎，鄭國敢吝惜田地嗎？」楚王說：「從前諸侯疏遠我們而畏懼晉國，現在我們大規模修築陳、蔡和兩座不羹的城池，每處都能出一千輛戰車，您也有功勞，諸侯會畏懼我嗎！」回答說：「會畏懼君王的！單是這四座大城，就足以使人畏懼了。再加上楚國，誰敢不畏懼君王呢！」工尹路來請示說：「君王命令剖開圭玉來裝飾斧柄，請問做成什麼樣式。」楚王進去察看。析父對子革說：「您是楚國所仰望的人。現在和君王說話卻像回聲一樣，國家該怎麼辦？」子革說：「我磨好了刀等著，君王出來，我的刀就要砍下去了。」
    english: 'The king said, “Long ago Kunwu, elder brother of our august ancestor, lived in old Xu. Now Zheng greedily profits from those lands and will not give them to us. If I ask for them, will it give them?” He replied, “It will give them to you, my king! If Zhou does not grudge its cauldrons, will Zheng dare grudge its lands?” The king said, “The lords used to keep their distance from us and fear Jin. Now we have built great walls at Chen, Cai and the two Bulangs, each furnishing a thousand chariots, and you have had a share in the work. Will the lords fear me?” He replied, “They will fear you, my king! Those four cities alone are enough to inspire fear. With Chu added, who would dare not fear you?” Lu, director of works, came with a question: “You ordered a jade tablet split to adorn an axe handle. May I ask your instructions?” The king went in to look. Xifu told Zige, “You are the man Chu looks to. Now you talk to the king like an echo. What will become of the state?” Zige said, “I have whetted my blade and am waiting. When the king comes out, it will fall.”'
    readings:
      - {lemma: 與, context: 與有, pinyin: yù}
      - {lemma: 父, context: 父謂, pinyin: fǔ}
    variants:
      - lemma: 響
        kind: textual
        text: 嚮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「嚮」，與「響」同音通用，指回聲。
          en: The Shiwen records 嚮, a homophone used for 響, “echo.”
  - first: 010-319a.75
    last: 010-321a.1
    opening: 王出復語
    vernacular: 楚王出來，又接著談話。左史倚相快步走過，楚王說：「這是位好史官，您要好好看待他！他能讀《三墳》、《五典》、《八索》、《九丘》。」子革回答說：「臣曾經問過他，從前周穆王想放縱自己的心意，走遍天下，要讓到處都有他的車轍馬跡。祭公謀父作了《祈招》這首詩來遏止穆王的心思，穆王因此能在祗宮善終。臣問他這首詩，他卻不知道。如果問更久遠的事，他哪能知道？」楚王問：「您知道嗎？」回答說：「知道。那首詩說：『祈招安詳和悅，彰顯美好的聲譽。想想我們君王的風度，要像玉，要像金。量度百姓的力量來使用，而沒有貪求醉飽的心。』」楚王作了個揖就進去了，送上飯來吃不下，躺下睡不著，這樣過了好幾天，還是不能克制自己，終於遭到禍難。孔子說：「古時有這樣的記載：『克制自己，回到禮上，就是仁。』說得真好啊！楚靈王如果能這樣，難道還會在乾谿受辱嗎？」
    english: 'The king came out and resumed the conversation. Yixiang, scribe of the left, hurried past. The king said, “That is a good scribe. Treat him well! He can read the Three Mounds, Five Canons, Eight Cords and Nine Hills.” Zige replied, “I once put a question to him. Long ago King Mu wanted to indulge his heart and travel the whole world, so that every place would have his wheel ruts and hoofprints. Moufu, Duke of Zhai, made the poem ‘Qizhao’ to check the king’s heart, and so the king was able to die peacefully in the Zhi Palace. I asked him for the poem, and he did not know it. If I asked about remoter things, how would he know them?” The king said, “Do you know it?” He replied, “I do. It says, ‘How calm and gentle is Qizhao, making a good name shine. Think of our king’s measure: may it be like jade, may it be like gold. He gauges the people’s strength and has no heart for drunkenness and gluttony.’” The king bowed and went in. He did not eat when food was brought, or sleep when he lay down. For several days it went on, but he could not master himself, and so he came to disaster. Confucius said, “There is an ancient record: ‘To master oneself and return to ritual is benevolence.’ How truly good! Had King Ling of Chu been able to do this, would he have been disgraced at Ganxi?”'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 行, pinyin: xíng}
      - {lemma: 招, context: 招之詩, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 招, context: 招之愔, pinyin: sháo, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 索
        kind: textual
        text: 素
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「八素」，這部已失傳的古書連書名也有兩說。
          en: The Shiwen records 八素, so even the title of this lost book is uncertain.
    famousLines:
      - {lemma: 克己復禮仁也, english: To master oneself and return to ritual is benevolence.}
  - first: 010-321a.2
    last: 010-322a.1
    opening: 晉伐鮮虞
    vernacular: 晉國攻打鮮虞，是趁著滅肥國那次戰役的餘勢。
    english: Jin attacked Xianyu, following up the campaign against Fei.
