section: zuo-cheng
title: {zh: 趙氏孤兒復立, en: The Orphan of Zhao Is Restored}
subtitle: {zh: 成公八年, en: 'Duke Cheng, year 8 (583 BCE)'}
aliases: [趙氏孤兒, 下宮之難, 從善如流, 二三其德, 勇夫重閉, Zhao Shi Gu Er Fu Li]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 後世家喻戶曉的「趙氏孤兒」，最早的記載就在這裡，情節卻大不相同：沒有屠岸賈和程嬰，禍端是趙莊姬的誣告，孤兒趙武隨母親養在宮中，靠韓厥一席話而復立。篇首季文子責備晉國把汶陽之田一給一奪，也是有名的辭令。
  en: This is the earliest account of the Orphan of Zhao, and it lacks the villain and the heroic retainers of the later play. The boy’s own mother brings the accusation, he is raised in the palace, and a speech by Han Jue restores him. Earlier, Ji Wenzi reproaches Jin for giving land and then taking it back.
anthology: 趙莊姬恨趙同、趙括趕走了她的情人，便向晉侯誣告他們要作亂，欒、郤兩家出面作證。趙氏就這樣被滅了族，田地也給了別人，只剩下年幼的趙武跟著母親住在宮裡。韓厥對晉侯說：趙衰有那樣的功勳，趙盾有那樣的忠心，卻落得沒有後代，以後誰還敢做好人？晉侯於是立趙武繼承趙氏，把田地還給了他。
corrections:
  - {segment: 008-192a.14, old: 然、, new: 然，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-171a.2
    last: 008-181a.2
    opening: 八年春晉
    kind: annals
    vernacular: 八年春天，晉侯派韓穿來談汶水以北田地的事，要把它歸還齊國。晉國的欒書率領軍隊侵襲蔡國。公孫嬰齊前往莒國。宋公派華元來聘問。夏天，宋公派公孫壽來送聘禮。晉國殺了它的大夫趙同、趙括。秋七月，天子派召伯來頒賜成公策命。冬十月癸卯日，杞叔姬去世。晉侯派士燮來聘問。叔孫僑如會合晉國的士燮、齊國人、邾國人攻打郯國。衛國人送女子來陪嫁。
    english: In the eighth year, in spring, the Marquis of Jin sent Han Chuan to speak about returning the fields north of the Wen to Qi. Luan Shu of Jin led an army and invaded Cai. Gongsun Yingqi went to Ju. The Duke of Song sent Hua Yuan on a friendly mission. In summer the Duke of Song sent Gongsun Shou with betrothal gifts. Jin put to death its grandees Zhao Tong and Zhao Kuo. In autumn, in the seventh month, the Son of Heaven sent the Earl of Shao to confer a charge on the duke. In winter, in the tenth month, on the day guimao, Shu Ji of Qǐ died. The Marquis of Jin sent Shi Xie on a friendly mission. Shusun Qiaoru joined Shi Xie of Jin and men of Qi and Zhu in attacking Tan. Men of Wey brought a companion bride.
    variants:
      - lemma: 賜
        kind: textual
        text: 錫
        witness: gongyang
        note:
          zh: 《公羊》經文作「錫公命」，《穀梁》也相同；「錫」「賜」同義，《春秋》別處多用「錫」。
          en: The Gongyang’s Annals, like the Guliang’s, has 錫, the older word for “confer” that the Annals uses elsewhere.
  - first: 008-183a.2
    last: 008-184a.1
    opening: 八年春晉
    vernacular: 八年春天，晉侯派韓穿來談汶水以北田地的事，要魯國把它歸還齊國。季文子為他餞行，私下對他說：「大國處事合乎道義，因而成為盟主，所以諸侯感念它的恩德，害怕它的討伐，沒有二心。你們說汶水以北的田地本是敝國舊有的，便對齊國用兵，讓它歸還敝國。現在又有第二道命令，說『歸還齊國』。用信用來推行道義，用道義來完成命令，這是小國所盼望和感念的。信用靠不住，道義無處樹立，四方的諸侯誰能不離心？《詩》說：『女子並沒有差錯，男子的行為卻前後不一。男子沒有準則，德行三心二意。』七年之中，一給一奪，還有比這更三心二意的嗎？男子三心二意，尚且會失去配偶，何況霸主？霸主靠的是德，卻三心二意，憑什麼長久擁有諸侯呢？《詩》說：『謀劃不夠長遠，所以我極力規勸。』行父擔心晉國不作長遠打算而失去諸侯，所以才敢私下說這些。」
    english: 'In the spring of the eighth year, the Marquis of Jin sent Han Chuan to say that the fields north of the Wen should be returned to Qi. Ji Wenzi gave him a farewell feast and said in private, “Your great state leads the covenant because it decides what is right. That is why the lords cherish its kindness, fear its punishment and are loyal. You said that those fields had long been ours, and you used your army against Qi to make it return them. Now there is a second command: ‘Return them to Qi.’ Good faith that carries out what is right, and rightness that makes commands effective, are what small states hope for and cherish. If good faith cannot be counted on and rightness has nowhere to stand, which of the lords on any side will not fall away? The Songs says, ‘The woman was not at fault; the man was double in his conduct. The man has no standard; his virtue goes two or three ways.’ To give and take away within seven years: what could be more changeable? A man who is changeable loses his mate; how much more an overlord! An overlord depends on virtue. If his goes two or three ways, how can he keep the lords for long? The Songs says, ‘Your plans do not reach far, and so I strongly admonish you.’ I fear that Jin, by not planning far ahead, will lose the lords, and so I venture to say this privately.”'
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 妃, pinyin: pèi}
      - {lemma: 長, pinyin: cháng}
  - first: 008-184a.2
    last: 008-190a.1
    opening: 晉欒書侵
    vernacular: 晉國的欒書侵襲蔡國，接著侵襲楚國，俘獲了申驪。先前楚軍退回的時候，晉軍侵襲沈國，俘獲了沈子揖初，這是聽從荀首、士燮、韓厥意見的結果。君子說：「聽從好的意見像流水一樣迅速，成功是應當的啊！《詩》說：『和樂平易的君子，怎麼會不起用人才？』說的就是尋求善人吧！起用人才，就有功績了。」這次行動中，鄭伯要去會合晉軍，途中攻打許國的東門，俘獲很多。聲伯前往莒國，是去迎娶妻子。宋國的華元來聘問，是為宋公聘定共姬。夏天，宋公派公孫壽來送聘禮，這是合禮的。
    english: Luan Shu of Jin invaded Cai, went on to invade Chu and captured Shen Li. When the Chu army had withdrawn, Jin had invaded Shen and captured its viscount, Jichu. This came of following Xun Shou, Shi Xie and Han Jue. The gentleman says, “He followed good advice as water flows; how fitting his success! The Songs says, ‘The joyful and easy gentleman, how could he not raise up men?’ That is seeking the good. Raise up men, and there will be achievements.” During this campaign the Earl of Zheng, on his way to join the Jin army, assaulted the east gate of Xu and took much booty. Shengbo went to Ju to fetch his bride. Hua Yuan of Song came to ask for Gong Ji in marriage. In summer the Duke of Song sent Gongsun Shou with betrothal gifts. This accorded with ritual.
    readings:
      - {lemma: 揖, pinyin: jí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
    famousLines:
      - {lemma: 從善如流, english: He follows good advice as readily as water flows.}
  - first: 008-190a.2
    last: 008-191a.1
    opening: 晉趙莊姬
    vernacular: 晉國的趙莊姬因為趙嬰被逐的緣故，向晉侯誣陷說：「趙同、趙括將要作亂。」欒氏、郤氏為她作證。六月，晉國誅殺了趙同、趙括。趙武跟著母親莊姬，養在晉侯的宮中。晉侯把趙氏的田地給了祁奚。韓厥對晉侯說：「趙衰那樣的功勳，趙盾那樣的忠心，卻沒有後代，做好事的人恐怕要害怕了。三代的賢王都能幾百年保有上天賜的福祿。其間難道沒有邪僻的君王？是靠著先代的賢人才得以免禍。《周書》說：『不敢欺侮鰥夫寡婦。』這是用來彰明德行的。」晉侯於是立趙武為繼承人，把田地還給了他。
    english: Because of Zhao Ying’s exile, Zhao Zhuang Ji slandered his brothers to the Marquis of Jin, saying, “Tong and Kuo are going to rebel.” The Luan and Xi families bore witness. In the sixth month Jin put Zhao Tong and Zhao Kuo to death. Her son Wu was being raised with her in the ducal palace. The Zhao lands were given to Qi Xi. Han Jue said to the marquis, “If Zhao Cui, for all his merit, and Zhao Dun, for all his loyalty, are left without heirs, those who do good will be afraid. The good kings of the three dynasties all kept Heaven’s blessing for hundreds of years. Were there no depraved kings among their heirs? They were spared thanks to their wise forebears. The Documents of Zhou says, ‘He did not dare to mistreat widowers and widows.’ That is how he made virtue shine.” So the marquis made Wu the heir and returned the lands to him.
    readings:
      - {lemma: 為, context: 為趙, pinyin: wèi}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 辟, pinyin: pì}
  - first: 008-191a.2
    last: 008-194a.1
    opening: 秋召桓公
    vernacular: 秋天，召桓公來頒賜成公策命。晉侯派申公巫臣前往吳國，向莒國借道。巫臣與莒君渠丘公站在護城河邊，說：「城牆太破了。」莒子說：「我國偏僻簡陋，處在夷人地區，誰會打我們的主意？」巫臣回答說：「狡猾地想開拓疆土來使自己國家得利的人，哪個國家沒有？正因為這樣，才有了那麼多大國。只不過有的國家想到防備，有的放任不管罷了。勇士尚且要層層關門，何況國家呢？」冬天，杞叔姬去世。因為她是從杞國被休回來的，所以加以記載。
    english: In autumn Duke Huan of Shao came to confer a charge on the duke. The Marquis of Jin sent Wuchen, Lord of Shen, to Wu, and he asked passage through Ju. Standing by the moat with its ruler, Duke Quqiu, he said, “Your walls are in very bad repair.” The Viscount of Ju said, “We are remote and poor, out among the Yi. Who would have designs on us?” He replied, “What state is without cunning men who think of extending its borders for the good of its altars? That is just why there are so many large states. It is only that some take thought and others let things go. Even a brave man bars his doors twice over; how much more should a state!” In winter Shu Ji of Qǐ died. It is recorded because she had come home from Qǐ.
    readings:
      - {lemma: 召, pinyin: shào}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 夫, context: 夫狡, pinyin: fú}
      - {lemma: 重, pinyin: chóng}
    variants:
      - lemma: 唯
        context: 唯然
        kind: textual
        text: 雖
        witness: jingdian-shiwen
        note:
          zh: 別本作「雖然」，陸德明認為是後人所改；「唯然」是正因如此，「雖然」則變成轉折。
          en: Another copy has “even so,” which Lu Deming calls a later alteration. The received phrase means “just because of this.”
  - first: 008-194a.2
    last: 008-195a.1
    opening: 晉士燮來
    vernacular: 晉國的士燮來聘問，提出要攻打郯國，因為郯國事奉吳國。成公送他財物，請求延緩出兵。士燮不答應，說：「國君的命令不能打折扣，失去信用就無法立身。禮節之外不能另加財物，事情不能兩頭都成全。您如果落在諸侯後面，我們國君就不能再事奉您了。我將這樣回去報告。」季文子害怕，派叔孫僑如率領軍隊會合攻打郯國。
    english: Shi Xie of Jin came on a friendly mission to speak of attacking Tan, because it was serving Wu. The duke offered him gifts and asked to delay sending troops. He refused, saying, “A ruler’s command allows no second version, and one who breaks faith cannot stand. Ritual admits no extra presents, and a matter cannot be settled both ways. If you come later than the other lords, our ruler will no longer be able to serve you. I shall report it so.” Ji Wenzi was afraid and sent Shusun Qiaoru with an army to join the attack on Tan.
  - first: 008-195a.2
    last: 008-196a.1
    opening: 衛人來媵
    vernacular: 衛國人送女子來給共姬陪嫁，這是合禮的。凡是諸侯嫁女，同姓的國家送女陪嫁，異姓的就不送。
    english: Men of Wey brought a companion bride for Gong Ji. This accorded with ritual. Whenever a lord gives a daughter in marriage, states of the same surname send companions, and those of other surnames do not.
