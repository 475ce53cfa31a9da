section: shujing-xu
title: {zh: 書序, en: The Prefaces to the Documents}
aliases: [尚書序, 百篇之序, 小序, Shu Xu]
introduction:
  zh: 《書序》用一兩句話說明每篇因何而作，共涉及一百篇，其中許多早已亡佚，只靠這裡留下篇名。舊說是孔子所作，宋代以來學者多不相信，一般認為成於戰國到西漢之間；《史記》已有許多相同的文字。連起來讀，就是一部上古史綱。
  en: In a sentence or two each, these prefaces give the occasion of a hundred documents, many now known only by title. Tradition credited Confucius, but they probably date from the Warring States or early Han. Read in order, they form an outline history from Yao to Duke Mu of Qin.
anthology: 相傳《尚書》原有一百篇，每一篇都有它的來由：堯要讓位給舜，於是有《堯典》；盤庚遷都，百姓埋怨，於是有《盤庚》；武王生了病，於是有《金縢》；秦穆公在崤山戰敗，於是有《秦誓》。也有許多篇章早已失傳，像唐叔得到一株兩壟同穗的禾而作的《歸禾》，今天只剩下一個題目和這一句說明，讓人想像它的內容。
corrections:
  - {segment: 002-1a.3, old: 虞舜側微。, new: 虞舜側微，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-1a.4, old: 堯聞之聰明。, new: 堯聞之聰明，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-1a.5, old: 將使嗣位。, new: 將使嗣位，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-1a.6, old: 歷試諸難。, new: 歷試諸難，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-3a.6, old: 《九共》九篇。, new: 《九共》九篇、, reason: Punctuation follows the sentence structure.}
  - {segment: 003-1a.5, old: 帝舜申之。, new: 帝舜申之，, reason: Punctuation follows the sentence structure.}
  - {segment: 006-1a.3, old: 禹別九州, new: 禹別九州，, reason: Punctuation follows the sentence structure.}
  - {segment: 006-1a.4, old: 隨山濬川。, new: 隨山濬川，, reason: Punctuation follows the sentence structure.}
  - {segment: 006-1a.5, old: 任土作《貢》。, new: 任土作貢。, reason: Punctuation follows the sentence structure.}
  - {segment: 007-1a.3, old: 啟與有扈戰于甘之野。, new: 啟與有扈戰于甘之野，, reason: Punctuation follows the sentence structure.}
  - {segment: 008-1a.4, old: 昆弟五人須于洛汭。, new: 昆弟五人須于洛汭，, reason: Punctuation follows the sentence structure.}
  - {segment: 009-1a.5, old: 胤往征之。, new: 胤往征之，, reason: Punctuation follows the sentence structure.}
  - {segment: 009-3a.4, old: 從先王居。, new: 從先王居，, reason: Punctuation follows the sentence structure.}
  - {segment: 009-4a.4, old: 湯始征之。, new: 湯始征之，, reason: Punctuation follows the sentence structure.}
  - {segment: 009-5a.6, old: 乃遇汝鳩汝方。, new: 乃遇汝鳩汝方，, reason: Punctuation follows the sentence structure.}
  - {segment: 010-3a.2, old: 湯既勝夏。, new: 湯既勝夏，, reason: Punctuation follows the sentence structure.}
  - {segment: 010-3a.3, old: 欲遷其社不可。, new: 欲遷其社，不可，, reason: Punctuation follows the sentence structure.}
  - {segment: 011-1a.5, old: 仲虺作《誥》。, new: 仲虺作誥。, reason: Punctuation follows the sentence structure.}
  - {segment: 012-1a.4, old: 復歸于亳。, new: 復歸于亳，, reason: Punctuation follows the sentence structure.}
  - {segment: 012-3a.2, old: 咎單。, new: 咎單, reason: Punctuation follows the sentence structure.}
  - {segment: 013-1a.4, old: 太甲元年, new: 太甲元年，, reason: Punctuation follows the sentence structure.}
  - {segment: 014-1a.6, old: 三年復歸于亳, new: 三年復歸于亳，, reason: Punctuation follows the sentence structure.}
  - {segment: 017-4a.3, old: 亳有祥桑榖共生于朝，, new: 亳有祥，桑榖共生于朝，, reason: Punctuation follows the sentence structure.}
  - {segment: 018-1a.5, old: 民咨胥怨。, new: 民咨胥怨，, reason: Punctuation follows the sentence structure.}
  - {segment: 021-1a.5, old: 得諸傅巖。, new: 得諸傅巖，, reason: Punctuation follows the sentence structure.}
  - {segment: 024-1a.5, old: 祖己訓諸王。, new: 祖己訓諸王，, reason: Punctuation follows the sentence structure.}
  - {segment: 025-1a.6, old: 奔告于受。, new: 奔告于受，, reason: Punctuation follows the sentence structure.}
  - {segment: 026-1a.3, old: 殷既錯天命。, new: 殷既錯天命，, reason: Punctuation follows the sentence structure.}
  - {segment: 027-1a.3, old: 惟十有一年, new: 惟十有一年，, reason: Punctuation follows the sentence structure.}
  - {segment: 027-1a.5, old: 一月戊午, new: 一月戊午，, reason: Punctuation follows the sentence structure.}
  - {segment: 027-1a.6, old: 師渡孟津。, new: 師渡孟津，, reason: Punctuation follows the sentence structure.}
  - {segment: 030-1a.5, old: 與受戰于牧野。, new: 與受戰于牧野，, reason: Punctuation follows the sentence structure.}
  - {segment: 031-1a.3, old: 武王伐殷。, new: 武王伐殷，, reason: Punctuation follows the sentence structure.}
  - {segment: 031-1a.4, old: 往伐。歸獸, new: 往伐歸獸，, reason: Punctuation follows the sentence structure.}
  - {segment: 031-1a.5, old: 識其政事。, new: 識其政事，, reason: Punctuation follows the sentence structure.}
  - {segment: 032-1a.6, old: 以箕子歸。, new: 以箕子歸，, reason: Punctuation follows the sentence structure.}
  - {segment: 033-1a.3, old: 西旅獻獒。, new: 西旅獻獒，, reason: Punctuation follows the sentence structure.}
  - {segment: 034-1a.3, old: 武王有疾。, new: 武王有疾，, reason: Punctuation follows the sentence structure.}
  - {segment: 035-1a.6, old: 將黜殷。, new: 將黜殷，, reason: Punctuation follows the sentence structure.}
  - {segment: 036-1a.5, old: 命微子啟代殷後。, new: 命微子啟代殷後，, reason: Punctuation follows the sentence structure.}
  - {segment: 036-3a.5, old: 王命唐叔歸周公于東。, new: 王命唐叔歸周公于東，, reason: Punctuation follows the sentence structure.}
  - {segment: 036-4a.3, old: 旅天子之命。, new: 旅天子之命，, reason: Punctuation follows the sentence structure.}
  - {segment: 037-1a.4, old: 以殷餘民封康叔。, new: 以殷餘民封康叔，, reason: Punctuation follows the sentence structure.}
  - {segment: 040-1a.5, old: 使召公先相宅。, new: 使召公先相宅，, reason: Punctuation follows the sentence structure.}
  - {segment: 041-1a.5, old: 使來告卜。, new: 使來告卜，, reason: Punctuation follows the sentence structure.}
  - {segment: 045-1a.5, old: 踐諸侯位。, new: 踐諸侯位，, reason: Punctuation follows the sentence structure.}
  - {segment: 046-1a.5, old: 誥庶邦。, new: 誥庶邦，, reason: Punctuation follows the sentence structure.}
  - {segment: 048-1a.5, old: 還歸在豐。, new: 還歸在豐，, reason: Punctuation follows the sentence structure.}
  - {segment: 048-4a.7, old: 告周公。, new: 告周公，, reason: Punctuation follows the sentence structure.}
  - {segment: 049-1a.4, old: 命君陳分正東郊成周。, new: 命君陳分正東郊成周，, reason: Punctuation follows the sentence structure.}
  - {segment: 050-1a.4, old: 命召公畢公率諸侯相康王。, new: 命召公、畢公率諸侯相康王，, reason: Punctuation follows the sentence structure.}
  - {segment: 051-1a.3, old: 康王既尸天子。, new: 康王既尸天子，, reason: Punctuation follows the sentence structure.}
  - {segment: 051-1a.4, old: 遂誥諸侯。, new: 遂誥諸侯，, reason: Punctuation follows the sentence structure.}
  - {segment: 052-1a.5, old: 成周郊。, new: 成周郊，, reason: Punctuation follows the sentence structure.}
  - {segment: 053-1a.4, old: 為周大司徒。, new: 為周大司徒，, reason: Punctuation follows the sentence structure.}
  - {segment: 054-1a.4, old: 為周太僕正。, new: 為周太僕正，, reason: Punctuation follows the sentence structure.}
  - {segment: 055-1a.3, old: 呂命，穆王訓夏贖刑。, new: 呂命，穆王訓夏贖刑，, reason: Punctuation follows the sentence structure.}
  - {segment: 056-1a.3, old: 平王錫晉文侯秬鬯圭瓚。, new: 平王錫晉文侯秬鬯圭瓚，, reason: Punctuation follows the sentence structure.}
  - {segment: 058-1a.3, old: 秦穆公伐鄭。, new: 秦穆公伐鄭，, reason: Punctuation follows the sentence structure.}
  - {segment: 058-1a.4, old: 晉襄公帥師敗諸崤。, new: 晉襄公帥師敗諸崤，, reason: Punctuation follows the sentence structure.}
  - {segment: 058-1a.5, old: 還歸。, new: 還歸，, reason: Punctuation follows the sentence structure.}
retained:
  - {segment: 017-8a.2, text: 圮于, reason: 圮 (ruin) is correct; 圯 is a transcription error in the witness.}
paragraphs:
  - first: 001-1a.3
    last: 001-1a.8
    opening: 昔在帝堯聰
    vernacular: 從前帝堯在位，耳聰目明，有文德，善思慮，光輝充滿天下；他將要退位，把帝位讓給虞舜。史官因此作《堯典》。
    english: Long ago Emperor Yao was perceptive, cultivated and thoughtful, and his light filled the world. He was about to retire from the throne and yield it to Shun of Yu. The “Canon of Yao” was composed.
  - first: 002-1a.3
    last: 002-1a.7
    opening: 虞舜側微堯
    vernacular: 虞舜出身微賤，堯聽說他聰明，打算讓他繼承帝位，就用各種難事一一考驗他。史官因此作《舜典》。
    english: Shun of Yu was obscure and lowly. Yao heard that he was perceptive and, intending him to succeed to the throne, tested him with one hard task after another. The “Canon of Shun” was composed.
  - first: 002-3a.2
    last: 002-3a.7
    opening: 帝釐下土方
    vernacular: 帝舜治理天下，為各方設立官長，使他們各居一方，區別姓氏，劃分族類。因此作《汩作》、《九共》九篇和《槀飫》。
    english: The emperor put the lands below in order, appointed officers to reside in each region, and distinguished the clans and sorted their kinds. “Gu Zuo,” the nine parts of “Jiu Gong,” and “Kao Yu” were composed.
    readings:
      - {lemma: 釐, pinyin: lí}
      - {lemma: 槀, pinyin: kào, reason: {zh: 通「犒」, en: 'For 犒: to reward'}}
  - first: 003-1a.3
    last: 003-1a.7
    opening: 皋陶矢厥謨
    vernacular: 皋陶陳述他的謀略，禹完成他的功業，帝舜加以申明。因此作《大禹謨》、《皋陶謨》、《益稷》。
    english: Gao Yao set forth his counsels, Yu completed his work, and Emperor Shun gave them further encouragement. “Yu the Great,” the “Counsels of Gao Yao” and “Yi and Ji” were composed.
    variants:
      - lemma: 成厥
        kind: textual
        text: 成亓
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「亓」，即古文的「其」字，與「厥」同義。
          en: The Kaowen’s old copy has 亓, an archaic form of 其, synonymous with 厥, “his.”
  - first: 006-1a.3
    last: 006-1a.5
    opening: 禹別九州隨
    vernacular: 禹劃分九州，順著山勢疏通河流，依據各地土地的出產制定貢賦。
    english: Yu marked off the nine provinces, followed the mountains and deepened the rivers, and fixed tribute according to the soil.
  - first: 007-1a.3
    last: 007-1a.4
    opening: 啟與有扈戰
    vernacular: 啟和有扈氏在甘地的郊野作戰，因此作《甘誓》。
    english: Qi fought the lord of Hu in the fields of Gan. The “Oath at Gan” was composed.
  - first: 008-1a.3
    last: 008-1a.5
    opening: 太康失邦昆
    vernacular: 太康失去了國家，他的五個兄弟在洛水的彎曲處等候他，因此作《五子之歌》。
    english: Tai Kang lost his state, and his five brothers waited for him at the bend of the Luo River. The “Songs of the Five Sons” was composed.
  - first: 009-1a.3
    last: 009-1a.6
    opening: 羲和湎淫廢
    vernacular: 羲氏、和氏沉迷於酒，荒廢了天時，弄亂了曆日，胤侯前去征討他們，因此作《胤征》。
    english: Xi and He sank into drink, neglected the seasons and confused the days, and the lord of Yin went to punish them. The “Expedition of Yin” was composed.
  - first: 009-3a.2
    last: 009-3a.5
    opening: 自契至于成
    vernacular: 從契到成湯，共遷都八次，湯才定居在亳，這是追隨先王住過的地方，因此作《帝告》、《釐沃》。
    english: From Xie to Tang the Victorious, the capital moved eight times. Tang first settled at Bo, following a former king who had lived there. “Di Gao” and “Li Wo” were composed.
    readings:
      - {lemma: 釐, pinyin: lí}
  - first: 009-4a.2
    last: 009-4a.5
    opening: 湯征諸侯葛
    vernacular: 湯征討諸侯，葛伯不舉行祭祀，湯首先征討他，因此作《湯征》。
    english: Tang campaigned against the lords of the states. The Earl of Ge did not offer sacrifices, and Tang began with him. The “Expedition of Tang” was composed.
  - first: 009-5a.2
    last: 009-5a.7
    opening: 伊尹去亳適
    vernacular: 伊尹離開亳到夏朝去，後來憎惡夏朝的政治，又回到亳。他從北門進城，遇見了汝鳩和汝方，因此作《汝鳩》、《汝方》。
    english: Yi Yin left Bo and went to Xia. Having come to loathe Xia, he returned to Bo. Entering by the north gate, he met Ru Jiu and Ru Fang. “Ru Jiu” and “Ru Fang” were composed.
  - first: 010-1a.3
    last: 010-1a.7
    opening: 伊尹相湯伐
    vernacular: 伊尹輔佐湯討伐夏桀，從陑地上山進軍，於是和桀在鳴條的郊野交戰。因此作《湯誓》。
    english: Yi Yin assisted Tang in attacking Jie. They went up by way of Er and fought Jie in the fields of Mingtiao. The “Oath of Tang” was composed.
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 010-3a.2
    last: 010-3a.6
    opening: 湯既勝夏欲
    vernacular: 湯戰勝夏朝以後，想要遷走夏的社壇，卻不能這樣做，因此作《夏社》、《疑至》、《臣扈》。
    english: After Tang had conquered Xia, he wished to move its altar of the soil, but it could not be done. The “Altar of Xia,” “Yi Zhi” and “Chen Hu” were composed.
  - first: 010-4a.2
    last: 010-4a.7
    opening: 夏師敗績湯
    vernacular: 夏軍大敗，湯就追擊他們，接著攻打三朡，繳獲了那裡的寶玉。誼伯、仲伯因此作《典寶》。
    english: The Xia army was routed. Tang pursued it, went on to attack Sanzong, and captured its precious jades. Yi Bo and Zhong Bo composed the “Statutory Treasures.”
  - first: 011-1a.3
    last: 011-1a.5
    opening: 湯歸自夏至
    vernacular: 湯從夏地回來，到達大坰。仲虺作了一篇誥。
    english: Returning from Xia, Tang reached Dajiong. Zhong Hui composed his announcement.
  - first: 012-1a.3
    last: 012-1a.5
    opening: 湯既黜夏命
    vernacular: 湯廢除了夏朝的天命以後，又回到亳，因此作《湯誥》。
    english: Having ended the mandate of Xia, Tang returned to Bo. The “Announcement of Tang” was composed.
  - first: 012-3a.2
    last: 012-3a.3
    opening: 咎單作明居
    vernacular: 湯的臣子咎單作了《明居》。
    english: Jiu Shan composed “Ming Ju,” on the settling of the people.
  - first: 013-1a.3
    last: 013-1a.6
    opening: 成湯既沒太
    vernacular: 成湯去世以後，太甲元年，伊尹作《伊訓》、《肆命》、《徂后》。
    english: After Tang the Victorious had died, in the first year of Tai Jia, Yi Yin composed the “Instructions of Yi,” “Si Ming” and “Cu Hou.”
  - first: 014-1a.3
    last: 014-1a.8
    opening: 太甲既立不
    vernacular: 太甲即位以後昏庸不明，伊尹把他放逐到桐地；三年後他回到亳，想著遵循常道。伊尹因此作《太甲》三篇。
    english: Once enthroned, Tai Jia proved unenlightened, and Yi Yin banished him to Tong. After three years he returned to Bo, his mind set on the constant way. Yi Yin composed “Tai Jia” in three parts.
    variants:
      - lemma: 不
        kind: textual
        text: 弗
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「弗明」；這個抄本常把「不」寫作「弗」。
          en: The Kaowen’s old copy has the negative 弗, which that manuscript often uses for 不.
  - first: 017-1a.3
    last: 017-1a.3
    opening: 伊尹作咸有
    vernacular: 伊尹作了《咸有一德》這一篇。
    english: Yi Yin composed “Both Possessed Pure Virtue.”
  - first: 017-3a.2
    last: 017-3a.5
    opening: 沃丁既葬伊
    vernacular: 沃丁把伊尹安葬在亳以後，咎單就用伊尹的事跡來訓導他，因此作《沃丁》。
    english: After Wo Ding had buried Yi Yin at Bo, Jiu Shan drew lessons from Yi Yin’s deeds. “Wo Ding” was composed.
  - first: 017-4a.2
    last: 017-4a.5
    opening: 伊陟相大戊
    vernacular: 伊陟輔佐太戊，亳都出現了怪異的徵兆，桑樹和楮樹合生在朝廷上；伊陟把這事告訴巫咸，因此作《咸乂》四篇。
    english: 'When Yi Zhi was minister to Tai Wu, there was a portent at Bo: a mulberry and a paper mulberry grew up together in the court. Yi Zhi told Wu Xian of it. “Xian Yi” was composed in four parts.'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 大, pinyin: tài}
      - {lemma: 共, pinyin: gòng}
    variants:
      - lemma: 大
        kind: textual
        text: 太
        witness: sbck-shujing
        note:
          zh: 《四部叢刊》本作「太戊」，與下一條序的寫法一致。
          en: The Sibu congkan edition has 太戊, matching the king’s name in the next preface.
  - first: 017-5a.2
    last: 017-5a.4
    opening: 太戊贊于伊
    vernacular: 太戊把自己的心意告訴伊陟，因此作《伊陟》、《原命》。
    english: Tai Wu addressed Yi Zhi. “Yi Zhi” and the “Charge to Yuan” were composed.
  - first: 017-6a.2
    last: 017-6a.3
    opening: 仲丁遷于囂
    vernacular: 仲丁把都城遷到囂地，因此作《仲丁》。
    english: Zhong Ding moved the capital to Ao. “Zhong Ding” was composed.
    readings:
      - {lemma: 囂, pinyin: áo, reason: {zh: 地名, en: A place name}}
  - first: 017-7a.2
    last: 017-7a.3
    opening: 河亶甲居相
    vernacular: 河亶甲定都在相地，因此作《河亶甲》。
    english: He Dan Jia resided at Xiang. “He Dan Jia” was composed.
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 017-8a.1
    last: 017-8a.3
    opening: 祖乙圮于耿
    vernacular: 祖乙的都城在耿地被河水沖毀，因此作《祖乙》。
    english: Zu Yi’s capital at Geng was ruined by flood. “Zu Yi” was composed.
  - first: 018-1a.3
    last: 018-1a.6
    opening: 盤庚五遷將
    vernacular: 到盤庚是第五次遷都，他將要在亳殷建都，百姓嘆息，都有怨言，因此作《盤庚》三篇。
    english: Pan Geng made the fifth move. As he was about to establish his seat at Yin in Bo, the people sighed and complained to one another. “Pan Geng” was composed in three parts.
  - first: 021-1a.3
    last: 021-1a.6
    opening: 高宗夢得說
    vernacular: 高宗夢見得到了傅說，派百官到民間去尋找，在傅巖找到了他，因此作《說命》三篇。
    english: Gaozong dreamed that he had found Yue. He sent his officers to search the countryside, and they found him at Fuyan. The “Charge to Yue” was composed in three parts.
  - first: 024-1a.3
    last: 024-1a.6
    opening: 高宗祭成湯
    vernacular: 高宗祭祀成湯，有一隻野雞飛到鼎耳上鳴叫，祖己借此訓誡君王，因此作《高宗肜日》、《高宗之訓》。
    english: When Gaozong was sacrificing to Tang the Victorious, a pheasant flew up onto the handle of a cauldron and crowed, and Zu Ji admonished the king. The “Day of Gaozong’s Second Sacrifice” and the “Instructions to Gaozong” were composed.
  - first: 025-1a.3
    last: 025-1a.7
    opening: 殷始咎周周
    vernacular: 殷朝開始憎惡周國，周人戰勝了黎國，祖伊很恐慌，跑去報告商王受，因此作《西伯戡黎》。
    english: Yin had begun to hate Zhou when the men of Zhou overcame Li. Zu Yi was alarmed and hurried to tell King Shou. “The Lord of the West Conquers Li” was composed.
    variants:
      - lemma: 始
        kind: textual
        text: 亂
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本原作「殷亂咎周」，後來又改成「始」。
          en: The Kaowen’s old copy first had 亂, “in disorder,” later corrected to 始, “began.”
  - first: 026-1a.3
    last: 026-1a.4
    opening: 殷既錯天命
    vernacular: 殷朝已經廢棄了天命，微子作誥，告訴父師和少師。
    english: When Yin had cast aside the Mandate of Heaven, the Viscount of Wei composed an announcement to the senior and junior preceptors.
  - first: 027-1a.3
    last: 027-1a.7
    opening: 惟十有一年
    vernacular: 十一年，武王討伐殷朝。一月戊午日，軍隊在孟津渡過黃河，因此作《泰誓》三篇。
    english: In the eleventh year, King Wu attacked Yin. In the first month, on the day wuwu, the army crossed at the Meng Ford. The “Great Oath” was composed in three parts.
  - first: 030-1a.3
    last: 030-1a.6
    opening: 武王戎車三
    vernacular: 武王率領三百輛戰車、三百名勇士，和商王受在牧野交戰，因此作《牧誓》。
    english: With three hundred war chariots and three hundred tiger warriors, King Wu fought Shou at Muye. The “Oath at Mu” was composed.
    readings:
      - {lemma: 兩, pinyin: liàng}
  - first: 031-1a.3
    last: 031-1a.6
    opening: 武王伐殷往
    vernacular: 武王討伐殷朝，從前去征伐，到回來放歸牛馬，史官記下這期間的政事，因此作《武成》。
    english: King Wu attacked Yin. He went out to war, returned and released the animals, and his acts of government were recorded. The “Completion of the War” was composed.
    readings:
      - {lemma: 識, pinyin: zhì}
  - first: 032-1a.3
    last: 032-1a.7
    opening: 武王勝殷殺
    vernacular: 武王戰勝殷朝，殺了商王受，立武庚為殷的後嗣，帶著箕子回來，因此作《洪範》。
    english: King Wu conquered Yin, killed Shou, installed Wu Geng, and brought the Viscount of Ji back with him. The “Great Plan” was composed.
  - first: 032-3a.2
    last: 032-3a.5
    opening: 武王既勝殷
    vernacular: 武王戰勝殷朝以後，分封諸侯，把宗廟的禮器頒賜給他們，因此作《分器》。
    english: Having conquered Yin, King Wu gave states to the lords and distributed the ancestral vessels. The “Apportioning of the Vessels” was composed.
    readings:
      - {lemma: 分, pinyin: fèn}
  - first: 033-1a.3
    last: 033-1a.4
    opening: 西旅獻獒太
    vernacular: 西方的旅國進獻大犬，太保因此作《旅獒》。
    english: The western Lü presented a mastiff. The grand protector composed the “Mastiff of Lü.”
  - first: 033-3a.2
    last: 033-3a.3
    opening: 巢伯來朝芮
    vernacular: 巢伯前來朝見。芮伯因此作《旅巢命》。
    english: The Earl of Chao paid a court visit. The Earl of Rui composed the “Charge Set Forth to Chao.”
  - first: 034-1a.3
    last: 034-1a.4
    opening: 武王有疾周
    vernacular: 武王生了病，周公因此作《金縢》。
    english: King Wu was ill. The Duke of Zhou composed the “Metal-Bound Coffer.”
  - first: 035-1a.3
    last: 035-1a.7
    opening: 武王崩三監
    vernacular: 武王去世，三監和淮夷反叛，周公輔佐成王，將要廢除殷的後嗣，因此作《大誥》。
    english: When King Wu passed away, the three overseers and the Huai Yi rebelled. The Duke of Zhou, assisting King Cheng, was about to put an end to Yin. The “Great Announcement” was composed.
    readings:
      - {lemma: 監, pinyin: jiàn}
      - {lemma: 相, pinyin: xiàng}
  - first: 036-1a.3
    last: 036-1a.6
    opening: 成王既黜殷
    vernacular: 成王廢除殷的封國以後，殺了武庚，命微子啟代替他做殷的後嗣，因此作《微子之命》。
    english: Having ended Yin’s mandate and killed Wu Geng, King Cheng charged Qi, Viscount of Wei, to carry on Yin’s line in his place. The “Charge to the Viscount of Wei” was composed.
  - first: 036-3a.2
    last: 036-3a.6
    opening: 唐叔得禾異
    vernacular: 唐叔得到一株禾，生在不同的田壟上，卻合成一個穗，把它獻給天子；成王命唐叔把它送給在東方的周公，因此作《歸禾》。
    english: Tang Shu found stalks of grain that grew from different ridges but joined in one ear, and presented them to the Son of Heaven. The king ordered him to take them to the Duke of Zhou in the east. The “Gift of Grain” was composed.
    readings:
      - {lemma: 歸, context: 歸周, pinyin: kuì}
      - {lemma: 歸, context: 歸禾, pinyin: kuì}
  - first: 036-4a.2
    last: 036-4a.4
    opening: 周公既得命
    vernacular: 周公得到成王賜的禾以後，宣揚天子的命令，因此作《嘉禾》。
    english: Having received the grain sent by the king, the Duke of Zhou proclaimed the Son of Heaven’s charge. The “Auspicious Grain” was composed.
  - first: 037-1a.3
    last: 037-1a.6
    opening: 成王既伐管
    vernacular: 成王討伐管叔、蔡叔以後，把殷的遺民封給康叔，因此作《康誥》、《酒誥》、《梓材》。
    english: Having attacked Guan Shu and Cai Shu, King Cheng placed Kang Shu over the remaining people of Yin. The “Announcement to Kang,” the “Announcement on Wine” and the “Catalpa Timber” were composed.
  - first: 040-1a.3
    last: 040-1a.6
    opening: 成王在豐欲
    vernacular: 成王在豐邑，想要到洛邑定居，派召公先去勘察地址，因此作《召誥》。
    english: King Cheng was at Feng and wished to reside at the city on the Luo. He sent the Duke of Shao ahead to inspect the site. The “Announcement of Shao” was composed.
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 041-1a.3
    last: 041-1a.6
    opening: 召公既相宅
    vernacular: 召公勘察地址以後，周公前去營建成周，派人來報告占卜的結果，因此作《洛誥》。
    english: After the Duke of Shao had inspected the site, the Duke of Zhou went to build Chengzhou and sent a messenger to report the divinations. The “Announcement on Luo” was composed.
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 042-1a.3
    last: 042-1a.6
    opening: 成周既成遷
    vernacular: 成周建成以後，把殷朝不肯順服的遺民遷到那裡。周公用成王的命令告誡他們，因此作《多士》。
    english: When Chengzhou was finished, the obstinate people of Yin were moved there. The Duke of Zhou addressed them in the king’s name. The “Many Officers” was composed.
  - first: 043-1a.3
    last: 043-1a.3
    opening: 周公作無逸
    vernacular: 周公作了《無逸》這一篇。
    english: The Duke of Zhou composed “Against Idleness.”
  - first: 044-1a.3
    last: 044-1a.7
    opening: 召公為保周
    vernacular: 召公做太保，周公做太師，輔佐成王，是他的左右大臣。召公不高興。周公因此作《君奭》。
    english: The Duke of Shao was protector and the Duke of Zhou preceptor, assisting King Cheng on his left and right. The Duke of Shao was displeased. The Duke of Zhou composed “Lord Shi.”
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 045-1a.3
    last: 045-1a.6
    opening: 蔡叔既沒王
    vernacular: 蔡叔死後，成王命蔡仲登上諸侯之位，因此作《蔡仲之命》。
    english: After Cai Shu died, the king charged Cai Zhong to take his place among the lords of the states. The “Charge to Cai Zhong” was composed.
  - first: 045-3a.2
    last: 045-3a.4
    opening: 成王東伐淮
    vernacular: 成王向東討伐淮夷，接著滅了奄國，因此作《成王政》。
    english: King Cheng attacked the Huai Yi in the east and went on to destroy Yan. The “Government of King Cheng” was composed.
  - first: 045-4a.2
    last: 045-4a.5
    opening: 成王既踐奄
    vernacular: 成王滅了奄國以後，將要把它的國君遷到蒲姑，周公把這事告訴召公，因此作《將蒲姑》。
    english: Having destroyed Yan, King Cheng was going to move its ruler to Pugu, and the Duke of Zhou informed the Duke of Shao. “Jiang Pugu” was composed.
  - first: 046-1a.3
    last: 046-1a.6
    opening: 成王歸自奄
    vernacular: 成王從奄國回來，在宗周告誡各國，因此作《多方》。
    english: King Cheng returned from Yan and, at Zongzhou, addressed all the states. The “Many Regions” was composed.
  - first: 047-1a.3
    last: 047-1a.3
    opening: 周公作立政
    vernacular: 周公作了《立政》這一篇。
    english: The Duke of Zhou composed “Establishing Government.”
  - first: 048-1a.3
    last: 048-1a.6
    opening: 成王既黜殷
    vernacular: 成王廢除殷的封國、滅了淮夷以後，回到豐邑，因此作《周官》。
    english: Having ended Yin’s mandate and extinguished the Huai Yi, King Cheng returned to Feng. The “Officers of Zhou” was composed.
  - first: 048-3a.2
    last: 048-3a.4
    opening: 成王既伐東
    vernacular: 成王討伐東夷以後，肅慎前來祝賀，成王讓榮伯作《賄肅慎之命》。
    english: After King Cheng had attacked the Eastern Yi, the Sushen came to congratulate him. The king had the Earl of Rong compose the “Charge with Gifts to the Sushen.”
  - first: 048-4a.2
    last: 048-4a.8
    opening: 周公在豐將
    vernacular: 周公在豐邑，臨終時希望葬在成周；周公去世後，成王把他葬在畢地，並祭告周公，因此作《亳姑》。
    english: The Duke of Zhou was at Feng and, near death, wished to be buried at Chengzhou. When he expired, King Cheng buried him at Bi and reported this to his spirit. “Bo Gu” was composed.
  - first: 049-1a.3
    last: 049-1a.5
    opening: 周公既沒命
    vernacular: 周公去世以後，成王命君陳分管東郊的成周，因此作《君陳》。
    english: After the Duke of Zhou died, the king charged Jun Chen to take over the governing of Chengzhou in the eastern outskirts. “Jun Chen” was composed.
  - first: 050-1a.3
    last: 050-1a.5
    opening: 成王將崩命
    vernacular: 成王將要去世，命召公、畢公率領諸侯輔佐康王，因此作《顧命》。
    english: When King Cheng was about to pass away, he charged the Duke of Shao and the Duke of Bi to lead the lords of the states in assisting King Kang. The “Testamentary Charge” was composed.
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 051-1a.3
    last: 051-1a.5
    opening: 康王既尸天
    vernacular: 康王登上天子之位以後，就告誡諸侯，因此作《康王之誥》。
    english: Having taken his place as Son of Heaven, King Kang addressed the lords of the states. The “Announcement of King Kang” was composed.
  - first: 052-1a.3
    last: 052-1a.6
    opening: 康王命作冊
    vernacular: 康王命人寫下冊書任命畢公，讓他區分百姓居住的里巷，安定周都的郊區，因此作《畢命》。
    english: King Kang ordered a written charge for the Duke of Bi, to separate the people’s neighborhoods and settle the outskirts of Zhou. The “Charge to the Duke of Bi” was composed.
  - first: 053-1a.3
    last: 053-1a.5
    opening: 穆王命君牙
    vernacular: 穆王任命君牙做周朝的大司徒，因此作《君牙》。
    english: King Mu appointed Jun Ya grand minister of the people of Zhou. “Jun Ya” was composed.
  - first: 054-1a.3
    last: 054-1a.5
    opening: 穆王命伯冏
    vernacular: 穆王任命伯冏做周朝的太僕之長，因此作《冏命》。
    english: King Mu appointed Bo Jiong chief of the royal attendants of Zhou. The “Charge to Jiong” was composed.
  - first: 055-1a.3
    last: 055-1a.4
    opening: 呂命穆王訓
    vernacular: 呂侯受命，把穆王的意旨和夏代用財物贖罪的刑法申明於天下，因此作《呂刑》。
    english: The Marquis of Lü received a charge, and King Mu expounded the Xia rules for redeeming punishments. The “Punishments of Lü” was composed.
  - first: 056-1a.3
    last: 056-1a.4
    opening: 平王錫晉文
    vernacular: 平王把黑黍香酒和玉柄的酒勺賜給晉文侯，因此作《文侯之命》。
    english: King Ping granted Marquis Wen of Jin fragrant black millet wine and a jade-handled ladle. The “Charge to Marquis Wen” was composed.
  - first: 057-1a.3
    last: 057-1a.6
    opening: 魯侯伯禽宅
    vernacular: 魯侯伯禽住在曲阜，徐戎和淮夷一同起兵，魯國東郊的門都不敢打開，因此作《費誓》。
    english: Bo Qin, Marquis of Lu, resided at Qufu. The Xú and the Yi rose together, and the eastern outskirts could not be opened. The “Oath at Bi” was composed.
    variants:
      - lemma: 夷
        kind: textual
        text: 戎
        witness: sbck-shujing
        note:
          zh: 《四部叢刊》本作「徐戎並興」，只舉徐戎；作「徐夷」則兼指徐戎和淮夷，與「並」字相應。
          en: The Sibu congkan edition has “the Xú Rong.” With 夷 the phrase names two peoples, which suits “rose together.”
  - first: 058-1a.3
    last: 058-1a.6
    opening: 秦穆公伐鄭
    vernacular: 秦穆公攻打鄭國，晉襄公率領軍隊在崤山打敗了秦軍；秦國的將帥回國以後，穆公作《秦誓》。
    english: Duke Mu of Qin attacked Zheng, and Duke Xiang of Jin led an army and defeated him at Xiao. When his commanders came home, the “Oath of Qin” was composed.
