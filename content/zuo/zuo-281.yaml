section: zuo-zhao
title: {zh: 魏獻子舉賢, en: Wei Xianzi Promotes the Worthy}
subtitle: {zh: 昭公二十八年, en: 'Duke Zhao, year 28 (514 BCE)'}
aliases: [唯食忘憂, 以小人之腹為君子之心, 其貌不揚, 如皋射雉, Wei Xian Zi Ju Xian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魏舒把祁氏、羊舌氏的田地分為十縣，派官治理，是縣制取代世襲封邑的重要一步。他舉用親子而不自安，勉勵貌醜的賈辛又講了兩個故事。篇末兩位屬下吃飯時三次歎氣，勸他拒賄，是「以小人之心度君子之腹」的源頭。
  en: Jin’s new chief minister turns two confiscated estates into ten districts under appointed officials, an important step away from hereditary fiefs. He worries about promoting his own son and encourages an ugly protégé with two anecdotes. When he is tempted by a bribe, two aides cure him by sighing three times over dinner.
anthology: 有人為打官司，要送給魏獻子一班歌女，他打算收下。兩個屬下留在院裡不走，被叫去一起吃飯，席間歎了三次氣。魏獻子問緣故，他們說：昨晚沒吃飯，菜剛上來，怕不夠，所以歎氣；吃到一半，怪自己多心，又歎氣；吃完了，只願君子的心也像小人的肚子，飽了就知足。魏獻子聽懂了，退掉了那份禮。
paragraphs:
  - first: 010-675a.2
    last: 010-675a.16
    opening: 秋晉韓宣
    vernacular: 秋季，晉國的韓宣子去世，魏獻子執政，把祁氏的田地分為七個縣，把羊舌氏的田地分為三個縣。司馬彌牟做鄔縣大夫，賈辛做祁縣大夫，司馬烏做平陵大夫，魏戊做梗陽大夫，知徐吾做塗水大夫，韓固做馬首大夫，孟丙做盂縣大夫，樂霄做銅鞮大夫，趙朝做平陽大夫，僚安做楊氏大夫。
    english: In autumn Han Xuanzi of Jin died, and Wei Xianzi took over the government. He divided the lands of the Qi family into seven districts, and the lands of the Yangshe family into three. Sima Mimou became grandee of Wu, Jia Xin grandee of Qi, and Sima Wu grandee of Pingling. Wei Wu became grandee of Gengyang, and Zhi Xuwu grandee of Tushui. Han Gu became grandee of Mashou, Meng Bing grandee of Yu, and Yue Xiao grandee of Tongdi. Zhao Zhao became grandee of Pingyang, and Liao An grandee of Yangshi.
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 盂
        kind: textual
        text: 孟
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本把縣名「盂」寫作「孟」，與人名孟丙的「孟」相同，兩字形近。
          en: The Sibu congkan edition names the district 孟, like its grandee’s surname; the characters look alike.
  - first: 010-675a.17
    last: 010-676a.21
    opening: 謂賈辛司
    vernacular: 他認為賈辛、司馬烏對王室有功，所以舉用他們；認為知徐吾、趙朝、韓固、魏戊，是卿的庶子中不失職、能守住家業的人；另外那四個人，都是接受了縣職以後才來見魏獻子，是因為賢能而被舉用的。魏獻子對成鱄說：「我給了魏戊一個縣，別人會認為我偏私嗎？」成鱄回答說：「怎麼會呢！魏戊的為人，疏遠時不忘國君，親近時不逼迫同僚；面對利益想到道義，身處困窘保持純正，有守禮的心而沒有放縱的行為，即使給他一個縣，不也是可以的嗎！從前武王戰勝商朝，廣有天下，他的兄弟封國的有十五人，姬姓封國的有四十人，都是舉用親屬。舉用人沒有別的標準，只看善在哪裡，親近的、疏遠的都一樣。
    english: He considered that Jia Xin and Sima Wu had done service to the royal house, and so promoted them. He considered Zhi Xuwu, Zhao Zhao, Han Gu and Wei Wu to be younger sons who had not failed in their duties and could maintain their inheritance. The other four all received their districts before they met Master Wei; they were promoted for their worth. Master Wei asked Cheng Zhuan, “I have given my son Wu a district. Will people think me partial?” He replied, “Why should they? Wu is a man who does not forget his ruler when far away or press on his colleagues when near. Amid profit he thinks of rightness, and in hardship of integrity. He has a steadfast mind and no loose conduct. Why should he not be given a district? When King Wu conquered Shang and possessed the whole world, fifteen of his brothers had states, and forty men of the Ji surname. All were promotions of kin. There is nothing to promotion but where the good lies. Near and distant are alike.
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 夫, pinyin: fú}
  - first: 010-676a.22
    last: 010-677a.1
    opening: 詩曰唯此
    vernacular: 「《詩》說：『這位文王，上帝使他的心能衡量事理。他的美名清靜，他的德行能夠光明。能明察，能分辨善類，能做師長，能做君主。在這大國稱王，能使人順服，能擇善而從。到了文王，他的德行沒有遺憾。已經承受上帝的福祿，還延續到子孫。』內心能按道義裁斷叫作度，德行端正而得到應和叫作莫，光照四方叫作明，勤於施捨而沒有私心叫作類，教誨人而不知疲倦叫作長，用獎賞施恩、用刑罰立威叫作君，慈祥和藹而使人人歸服叫作順，選擇好的而跟從叫作比，經緯天地叫作文。這九種德行都沒有差錯，做事就沒有悔恨，所以承受上天的福祿，子孫都依賴它。您這次舉用人才，已經接近文德了，影響會很深遠啊！」
    english: '“The Songs say, ‘This King Wen: the Lord gave measure to his mind. Serene was his good name, and his virtue could shine. He could shine and be fair, could lead and rule. As king of this great state he could win compliance and could follow the good. And as for King Wen, his virtue left no regret. Having received the Lord’s blessing, he passed it to his descendants.’ A mind that can judge what is right is ‘measure.’ Correct virtue that meets with a harmonious response is ‘serene.’ To shed light on the four quarters is to ‘shine.’ To give diligently without partiality is to be ‘fair.’ To teach without tiring is to ‘lead.’ To gladden with rewards and awe with punishments is to ‘rule.’ Kindness to which all submit is ‘compliance.’ To choose the good and go with it is to ‘follow.’ To be warp and weft to heaven and earth is wen, ‘pattern.’ When these nine virtues are without fault, one acts without regret. So one inherits Heaven’s bounty, and descendants rely on it. Your promotions come close to the virtue of Wen. They will reach far!”'
    readings:
      - {lemma: 度, context: 度其, pinyin: duó}
      - {lemma: 王, context: 王此, pinyin: wàng}
      - {lemma: 比, context: 克比, pinyin: bì}
      - {lemma: 比, context: 比于, pinyin: bì}
      - {lemma: 施, context: 施于, pinyin: yì}
      - {lemma: 度, context: 度德, pinyin: duó}
      - {lemma: 和, context: 和曰, pinyin: hè}
      - {lemma: 比, context: 比經, pinyin: bì}
    variants:
      - lemma: 莫
        context: 莫其
        kind: textual
        text: 貊
        witness: shijing-241
        note:
          zh: 今本《詩經·皇矣》作「貊其德音」，而且這一章說的是「王季」，傳文引作「文王」。
          en: The received Song has 貊, and this stanza there praises King Ji, where the Zuo’s quotation has King Wen.
  - first: 010-677a.2
    last: 010-677a.30
    opening: 賈辛將適
    vernacular: 賈辛將要到他的縣去，來見魏獻子。魏獻子說：「賈辛，過來！從前叔向到鄭國去，鬷蔑長得醜，想看看叔向，就跟著收拾器皿的人前去，站在堂下，說了一句話，說得很好。叔向正要喝酒，聽見了，說：『一定是鬷明！』走下堂來，拉著他的手上堂，說：『從前賈國有位大夫長得醜，娶的妻子卻很美，三年不說不笑。他駕車帶她到沼澤邊去，射野雞，射中了，他的妻子才開始笑著說話。賈大夫說：「才能是不可以沒有的。我要是不會射箭，你就永遠不說不笑了吧！」
    english: Jia Xin was about to go to his district and called on Master Wei, who said, “Come here, Xin! When Shuxiang once went to Zheng, Zong Mie, who was ugly, wanted a look at him. He went in with the servants who cleared the dishes, stood below the hall, and made one remark, a good one. Shuxiang was about to drink. Hearing it, he said, ‘That must be Zong Ming!’ He went down, took his hand, led him up, and said, ‘Long ago a grandee of Jia who was ugly married a beautiful wife, and for three years she did not speak or smile. He drove her to a marsh, shot at a pheasant, and got it, and for the first time she smiled and spoke. The grandee said, “One cannot do without talent. If I could not shoot, you would never have spoken or smiled!”
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 夫, context: 笑夫, pinyin: fú}
  - first: 010-677a.31
    last: 010-679a.1
    opening: 今子少不
    vernacular: 「『現在您的相貌不大出眾，您如果不說話，我幾乎錯過您了。言語就是這樣不可以沒有啊！』兩人從此就像老朋友一樣。現在你對王室有功，我因此舉用你。去吧！要恭敬啊！不要毀了你的功勞！」孔子聽說魏獻子舉用人才的事，認為合乎道義，說：「近的不遺漏親屬，遠的不遺漏應當舉用的人，可以說合乎道義了。」又聽說他告誡賈辛的話，認為是忠誠，說：「《詩》說：『永遠配合天命，自己求得眾多的福祿』，這就是忠誠。魏子的舉用合乎道義，他的告誡出於忠誠，他在晉國大概會長久有後代吧！」
    english: '“‘Now you, sir, are not very prepossessing. If you had not spoken, I would almost have missed you. So indispensable are words!’ And they were like old friends. Now you have done service to the royal house, and so I have promoted you. Go! Be reverent! Do not undo your achievement!” When Confucius heard of Master Wei’s promotions, he thought them right, saying, “Near at hand he did not overlook his kin, and far off he did not overlook those who deserved promotion. That may be called right.” When he heard of the charge to Jia Xin, he thought it loyal: “The Songs say, ‘Always accord with the Mandate, and seek many blessings for yourself.’ That is loyalty. Master Wei’s promotions were right and his charge loyal. He will surely long have descendants in Jin!”'
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 女, context: 女有, pinyin: rǔ}
      - {lemma: 女, context: 女行, pinyin: rǔ}
      - {lemma: 長, pinyin: cháng}
    variants:
      - lemma: 力
        context: 力於
        kind: textual
        text: 功
        witness: siku-zuo
        note:
          zh: 《四庫》本作「有功於王室」，與「有力」意思相同。
          en: The Siku edition has 功, “merit,” with the same sense as 力 here.
  - first: 010-679a.2
    last: 010-680a.1
    opening: 冬梗陽人
    vernacular: 冬季，梗陽有人打官司，魏戊不能判決，把案子上報。當事人中的大宗用歌女樂隊行賄，魏獻子打算收下。魏戊對閻沒、女寬說：「主人以不受賄賂聞名於諸侯，如果收了梗陽人的東西，就沒有比這更大的賄賂了。你們一定要勸諫！」兩人都答應了。退朝以後，他們在庭院裡等著。飯菜送進來，魏獻子叫他們一起吃。從擺上飯菜起，他們歎了三次氣。吃完以後，讓他們坐下。魏獻子說：「我聽伯父叔父們說過，俗話講：『只有吃飯時能忘記憂愁。』你們在上菜吃飯之間歎了三次氣，為什麼？」兩人異口同聲地回答說：「昨天有人賞給我們兩個小人酒喝，沒有吃晚飯。飯菜剛送來時，怕它不夠，所以歎氣。上到一半，我們責備自己說：『難道將軍請我們吃飯，還會不夠？』所以第二次歎氣。等到飯菜上完，但願把小人的肚子當作君子的心，剛好滿足就行了。」魏獻子就拒絕了梗陽人。
    english: 'In winter a man of Gengyang had a lawsuit that Wei Wu could not decide, and he referred it upward. The senior line of the family offered a bribe of women musicians, and Master Wei was going to accept. Wei Wu told Yan Mo and Ru Kuan, “Our master is known among the states for not taking bribes. If he accepts this from the Gengyang man, there could be no greater bribe. You must remonstrate!” Both agreed. After court they waited in the courtyard. When the meal was brought in, he called them to it. While it was being served they sighed three times. After eating he had them sit, and said, “I have heard a proverb from my uncles: ‘Only at meals does one forget one’s cares.’ Why did you sigh three times during the meal?” They replied with one voice, “Someone gave us two wine yesterday, and we had no supper. When the food first came, we feared that it would not be enough, and so we sighed. Halfway through we reproached ourselves: ‘Would the general feed us and not have enough?’ So we sighed again. When the meal was over, we wished that the gentleman’s heart were like our petty bellies: satisfied when it has had just enough.” Xianzi refused the man of Gengyang.'
    readings:
      - {lemma: 女, context: 女寬, pinyin: rǔ, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 比, pinyin: bì}
      - {lemma: 食, context: 軍食, pinyin: sì}
      - {lemma: 屬, pinyin: zhǔ}
