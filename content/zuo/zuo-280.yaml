section: zuo-zhao
title: {zh: 晉滅祁氏羊舌氏, en: Jin Destroys the Qi and Yangshe Families}
subtitle: {zh: 昭公二十八年, en: 'Duke Zhao, year 28 (514 BCE)'}
aliases: [狼子野心, 甚美必有甚惡, 尤物移人, 叔向之母, Jin Mie Qi Shi Yang She Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 祁盈處置兩個淫亂的家臣，對方行賄反告，祁氏和同黨羊舌氏竟因此滅族，晉國的舊公族至此凋零。傳文追敘叔向之母反對他娶夏姬的女兒，又聽哭聲斷定孫兒是「狼子野心」。把禍亂歸於美女，是當時常見的看法。
  en: A bribe turns a household disciplinary case into the destruction of two old families, including Shuxiang’s. The narrative then looks back to his mother’s warning against marrying a great beauty and her recognition of a wolf’s voice in her newborn grandson. Blaming catastrophe on beautiful women is a recurring habit of the age.
anthology: 叔向想娶夏姬的女兒，母親反對說：極美的必有極惡，她母親已經害了多少人，夏、商、周的滅亡也都由於美色。叔向不敢娶，晉平公卻硬要他娶。孩子出生時，叔向的母親前去探望，走到堂前聽見哭聲，轉身就走，說：這是豺狼的聲音，狼崽子天生有野心，毀掉羊舌家的一定是他。多年以後，這話果然應驗。
paragraphs:
  - first: 010-665a.2
    last: 010-670a.3
    opening: 二十有八
    kind: annals
    vernacular: 二十八年春季，周曆三月，安葬曹悼公。昭公到晉國去，停留在乾侯。夏季四月丙戌日，鄭伯寧去世。六月，安葬鄭定公。秋季七月癸巳日，滕子寧去世。冬季，安葬滕悼公。
    english: In the twenty-eighth year, in spring, in the king’s third month, Duke Dao of Cao was buried. The duke went to Jin and stopped at Ganhou. In summer, in the fourth month, on the day bingxu, Ning, Earl of Zheng, died. In the sixth month Duke Ding of Zheng was buried. In autumn, in the seventh month, on the day guisi, Ning, Viscount of Teng, died. In winter Duke Dao of Teng was buried.
  - first: 010-672a.2
    last: 010-673a.1
    opening: 二十八年
    vernacular: 二十八年春季，昭公到晉國去，準備前往乾侯。子家子說：「有求於人，卻先去安穩地住下，誰還會同情您？還是到邊境上去等著吧。」昭公不聽，派人請晉國來迎接。晉國人說：「上天降禍給魯國，君侯滯留在外，也不派一個使者來問候寡人，卻安穩地住在甥舅之國齊國，難道還要我們派人到齊國去迎接君侯？」讓昭公回到邊境上，然後才去迎接。
    english: In the spring of the twenty-eighth year the duke went to Jin, meaning to go to Ganhou. Zijiazi said, “If you want something of others and go straight to a comfortable place, who will pity you? You should go to the border.” He would not listen, and sent to ask Jin to meet him. Jin said, “Heaven has afflicted Lu, and you have languished abroad. You did not deign to send a single man to inquire after us, but made yourself comfortable with your in-laws. Were we to send there to fetch you?” They made the duke go back to the border, and only then met him.
  - first: 010-673a.2
    last: 010-674a.1
    opening: 晉祁勝與
    vernacular: 晉國的祁勝和鄔臧互換妻子。他們的主人祁盈準備把他們抓起來，去徵求司馬叔游的意見。叔游說：「《鄭書》有這樣的話：『嫉恨正直的人，實在多得很。』無道的人在位，您恐怕不能免禍。《詩》說：『百姓多有邪僻，不要自己去立法度。』暫且算了，怎麼樣？」祁盈說：「祁氏懲治自己的家臣，和國家有什麼關係？」就抓了他們。祁勝賄賂荀躒，荀躒替他在晉侯面前說話。晉侯逮捕了祁盈。祁盈的家臣說：「反正都是一死，寧可讓我們主人聽到祁勝和鄔臧死了，也好痛快一下。」就殺了這兩個人。夏季六月，晉國殺了祁盈和楊食我。楊食我是祁盈的同黨，又幫助作亂，所以殺了他，於是滅了祁氏、羊舌氏。
    english: Qi Sheng and Wu Zang of Jin exchanged wives. Their lord Qi Ying meant to arrest them and consulted Sima Shuyou. Shuyou said, “The Documents of Zheng say, ‘Those who hate the straight and loathe the upright are many indeed.’ Men without the Way are in power, and I fear you will not escape. The Songs say, ‘When the people have many vices, do not set up the law yourself.’ Why not let it go for now?” Ying said, “If the Qis punish their own, what is that to the state?” He arrested them. Qi Sheng bribed Xun Li, who spoke for him to the Marquis of Jin, and the marquis arrested Qi Ying. Qi Ying’s retainers said, “They will all die either way. Let our lord at least have the satisfaction of hearing that Sheng and Zang are dead.” So they killed them. In summer, in the sixth month, Jin killed Qi Ying and Yang Siwo. Siwo was of Qi Ying’s party and had abetted the disorder, and so was killed. The Qi and Yangshe families were then destroyed.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 辟, context: 辟無, pinyin: pì}
      - {lemma: 為, context: 為之, pinyin: wèi}
      - {lemma: 食, context: 楊食, pinyin: sì, reason: {zh: 人名, en: A personal name}}
      - {lemma: 食, context: 我食, pinyin: sì, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 多辟
        kind: textual
        text: 多僻
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「多僻」，又記別本作「辟」；可知前一個「辟」指邪僻，後一個才指法度。
          en: 'The Shiwen’s text has 僻 and records 辟 in another copy: the first 辟 means “vice,” and only the second “law.”'
  - first: 010-674a.2
    last: 010-674a.41
    opening: 初叔向欲
    vernacular: 當初，叔向想娶申公巫臣的女兒，他的母親想讓他娶自己娘家的人。叔向說：「我的庶母很多，庶出的兄弟卻很少，我拿舅家的女子作鑑戒了。」他母親說：「巫臣的妻子夏姬害死了三個丈夫、一個國君、一個兒子，又使一個國家滅亡、兩個卿逃亡，能不引以為戒嗎？我聽說：『特別美的，一定有特別壞的一面。』她是鄭穆公的少妃姚子的女兒，子貉的妹妹。子貉早死，沒有後代，上天把美麗都集中在她身上，一定是要用她來造成大的禍敗。從前有仍氏生了個女兒，頭髮又密又黑，非常美麗，光澤可以照人，名叫玄妻。樂正后夔娶了她，生下伯封，心地和豬一樣，貪婪沒有滿足，暴躁乖戾沒有限度，人們叫他大豬。有窮氏的后羿滅了他，夔因此斷了祭祀。況且夏、商、周三代的滅亡，太子申生的被廢，都是由於這種人，你娶她做什麼？有了特別出眾的美人，足以改變人的心性。如果沒有德義，就一定有禍患。」
    english: Earlier, Shuxiang had wanted to marry the daughter of Wuchen, lord of Shen, while his mother wanted him to marry one of her own kin. Shuxiang said, “I have many mothers and few half brothers. I take warning from my uncles’ family.” His mother said, “Wuchen’s wife was the death of three husbands, one ruler and one son, and the ruin of one state and two ministers. Can you not take warning from that? I have heard, ‘Great beauty is sure to have great evil.’ She is the daughter of Yao Zi, a lesser consort of Duke Mu of Zheng, and the younger sister of Zimo. Zimo died early without heirs, and Heaven gathered all the beauty in her. It surely means to work great ruin through her. Long ago the lord of Reng had a daughter with thick black hair, very beautiful, so glossy that it could serve as a mirror. She was called the Dark Wife. Kui, the director of music, married her and had Bofeng, who had the heart of a pig. He was insatiably greedy and endlessly ill-tempered, and was called the Great Boar. Yi of Youqiong destroyed him, and so Kui had no sacrifices. Moreover, the fall of the three dynasties and the deposing of the heir Shensheng were all due to such creatures. What do you want with her? An extraordinary creature is enough to change a man. Unless he has virtue and rightness, there is sure to be disaster.”
    readings:
      - {lemma: 女, context: 女何, pinyin: rǔ}
      - {lemma: 夫, context: 夫有, pinyin: fú}
    variants:
      - lemma: 黰
        kind: textual
        text: 鬒
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說這個字又寫作「鬒」，指頭髮稠密。
          en: The Shiwen notes the spelling 鬒, “thick-haired.”
      - lemma: 饜
        kind: textual
        text: 厭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「無厭」，「厭」「饜」都是滿足的意思。
          en: 'Another copy in the Shiwen has 厭, which like 饜 means “sated”: his greed knew no limit.'
      - lemma: 纇
        kind: textual
        text: 類
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本和服虔本作「忿類」，「類」是「纇」的借字，指乖戾。
          en: The Shiwen says that Fu Qian and others had 類, a loan for 纇, “perverse.”
      - lemma: 共
        kind: textual
        text: 恭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「恭子」，即謚號為恭的晉太子申生。
          en: The Shiwen records 恭子, the Jin heir Shensheng, whose posthumous name was Gong.
  - first: 010-674a.42
    last: 010-675a.1
    opening: 叔向懼不
    vernacular: 叔向害怕了，不敢娶。晉平公硬要他娶，生了伯石，就是楊食我。伯石剛生下來，叔向的嫂子、子容的母親跑去告訴婆婆，說：「大弟媳生了個男孩。」婆婆去看。走到堂前，聽到孩子的哭聲就往回走，說：「這是豺狼的聲音。狼崽子有野性。不是這個孩子，沒有人會毀掉羊舌氏。」就不去看他。
    english: Shuxiang was frightened and dared not marry her. Duke Ping forced him to, and she bore Boshi, that is, Yang Siwo. When he was born, Zirong’s mother ran to tell her mother-in-law, “My eldest brother-in-law’s wife has had a boy.” The old lady went to see him. Reaching the hall, she heard his cry and turned back, saying, “That is the voice of a jackal or wolf. A wolf cub has a wild heart. If not he, no one will destroy the Yangshes.” And she would not look at him.
    readings:
      - {lemma: 強, pinyin: qiǎng}
