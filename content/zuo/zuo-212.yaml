section: zuo-xiang
title: {zh: 子產告范宣子輕幣, en: Zichan Urges Fan Xuanzi to Lighten the Tribute}
subtitle: {zh: 襄公二十四年, en: 'Duke Xiang, year 24 (549 BCE)'}
aliases: [象齒焚身, 部婁無松柏, 張骼輔躒致師, Zi Chan Gao Fan Xuan Zi Qing Bi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國向諸侯索取的貢禮太重，子產寫信給執政范宣子，以「令名」與「重幣」對舉，說明聚財反會壞國毀家，末尾用象齒焚身作比。同年還有晉國兩位勇士彈著琴闖楚營的故事，筆調輕快，與書信的嚴正相映成趣。
  en: 'In a celebrated letter Zichan sets a good name against heavy tribute and warns Jin’s chief minister that an elephant dies for its tusks. The same year offers a lighter scene: two Jin warriors play their zithers on the way to raid the Chu camp, driven by a Zheng noble they have snubbed.'
anthology: 范宣子執政，各國進貢的負擔越來越重。子產託人帶去一封信：鄰國聽不到您的美德，只聽到您要厚禮。財貨堆進晉國，諸侯就離心；堆進您家，晉人就離心。您是願意別人說「是您養活了我」，還是說「您榨取我來養活自己」？大象正因為長著值錢的牙，才送了命。范宣子讀後心悅誠服，減輕了貢禮。
corrections:
  - {segment: 009-572a.2, old: 「夫令名、, new: 夫令名，, reason: Unbalanced or misplaced quotation mark. Enumeration comma used after a topic.}
  - {segment: 009-572a.4, old: 德、, new: 德，, reason: Enumeration comma used after a topic.}
  - {segment: 009-574a.12, old: 請請罪, new: 請罪, reason: 請 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 009-580a.18, old: 部, new: 「不然。部, reason: 不然 is omitted; restored from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 009-571a.2
    last: 009-572a.9
    opening: 范宣子為
    vernacular: 范宣子主持國政，諸侯進貢的禮物很重，鄭國人深以為苦。二月，鄭伯到晉國去，子產託子西帶信告訴宣子說：「您治理晉國，四鄰的諸侯聽不到您的美德，只聽到貢禮很重，我對此感到困惑。我聽說君子掌管國家和家族，不擔心沒有財貨，只發愁沒有好名聲。諸侯的財貨聚集到晉國公室，諸侯就會離心。如果您從中得利，晉國人就會離心。諸侯離心，晉國就要敗壞；晉國人離心，您的家就要敗壞，為什麼這樣沉迷不悟呢！要財貨有什麼用？好名聲，是裝載德行的車子；德行，是國家和家族的根基。有根基才不會敗壞，不正該致力於此嗎！有德行就快樂，快樂就能長久。
    english: 'When Fan Xuanzi headed the government, the tribute required of the states was heavy, and Zheng suffered under it. In the second month the Earl of Zheng went to Jin, and Zichan entrusted Zixi with a letter for Xuanzi: “You govern Jin, and the neighboring lords hear nothing of fine virtue, only of heavy tribute. I am puzzled. I have heard that a gentleman who leads a state or a house worries not about lacking wealth but about lacking a good name. If the wealth of the states is gathered in your ruler’s house, the states will be disaffected. If you profit by it yourself, Jin will be disaffected. If the states are disaffected, Jin is ruined; if Jin is disaffected, your house is ruined. Why be so sunk in it? What use will wealth be? A good name is the carriage of virtue, and virtue is the foundation of state and house. With a foundation there is no ruin. Should you not strive for this? With virtue there is joy, and with joy one can endure.'
    readings:
      - {lemma: 夫, context: 夫諸, pinyin: fú}
      - {lemma: 夫, context: 夫令, pinyin: fú}
      - {lemma: 樂, context: 則樂, pinyin: lè}
      - {lemma: 樂, context: 樂則, pinyin: lè}
  - first: 009-572a.10
    last: 009-575a.1
    opening: 詩云樂只
    vernacular: 「《詩》說：『快樂的君子，是國家的根基』，這是因為有美德啊！『上帝在看著你，你不要三心二意』，這是因為有好名聲啊！用體諒別人的心思來發揚德行，好名聲就會載著它傳播出去，因此遠方的人來歸附，近處的人得安寧。您是寧可讓人說『是您養活了我』，還是說『您榨取我來養活自己』呢？大象因為有象牙而喪命，就因為象牙是財貨。」宣子很高興，於是減輕了貢禮。這一次，鄭伯朝見晉國，是為了貢禮太重的緣故，同時請求攻打陳國。鄭伯叩頭到地，宣子辭謝不敢當。子西做贊禮，說：「由於陳國倚仗大國，欺凌侵害敝國，我們國君因此請求向它問罪，怎敢不叩頭？」
    english: “The Songs say, ‘Joyful is the gentleman, foundation of the state.’ That is having fine virtue! ‘The Lord on High watches over you; do not be of two minds.’ That is having a good name! Make your virtue shine through consideration for others, and a good name will carry it abroad, so that the distant come and the near are at peace. Would you rather have people say of you, ‘You give us life,’ or ‘You drain us to live’? The elephant’s tusks destroy its body, because they are wealth.” Xuanzi was pleased and lightened the tribute. On this journey the Earl of Zheng visited the Jin court on account of the heavy tribute, and also to ask leave to attack Chen. He bowed his head to the ground, and Xuanzi declined the honor. Zixi, assisting, said, “Chen, relying on a great state, bullies and abuses us. Our ruler therefore asks to call it to account. How could he not bow to the ground?”
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 寧, pinyin: nìng}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 只
        kind: textual
        text: 㫖
        witness: qijing-kaowen
        note:
          zh: 《考文》記所校本引詩作「樂旨君子」。「只」是語助詞，「旨」則可解作美。
          en: The Kaowen records 旨 in this quotation. 只 is a particle, whereas 旨 can be understood as “excellent.”
  - first: 009-575a.2
    last: 009-580a.1
    opening: 孟孝伯侵
    vernacular: 孟孝伯侵襲齊國，是為了晉國的緣故。夏季，楚王組織水軍攻打吳國，沒有制定軍中的賞罰政令，無功而回。齊侯攻打晉國以後感到害怕，想要會見楚王。楚王派薳啟彊到齊國聘問，並且詢問會見的日期。齊國祭祀土地神，檢閱車馬兵器，讓客人觀看。陳文子說：「齊國將要遭到侵犯。我聽說，兵器不收藏起來，一定會傷害自己的族類。」秋季，齊侯聽說晉國將要出兵，派陳無宇跟隨薳啟彊到楚國，說明不能赴會，同時請求援兵。崔杼率軍護送他們，趁勢攻打莒國，侵襲介根。諸侯在夷儀會見，準備攻打齊國。因為發大水，沒有實現。
    english: Meng Xiaobo invaded Qi on Jin’s account. In summer the Viscount of Chu formed a fleet to attack Wu, but set no military regulations and returned without success. Having attacked Jin, the Marquis of Qi was afraid and wanted to meet the Viscount of Chu. The viscount sent Wei Qiqiang on a friendly mission to Qi, also to ask for a date. Qi sacrificed at its altar of soil and reviewed its arms, having the guest look on. Chen Wenzi said, “Qi is going to be invaded. I have heard that weapons not put away are sure to claim their own kin.” In autumn, hearing that a Jin army was coming, the marquis sent Chen Wuyu to Chu with Wei Qiqiang to excuse him from the meeting and ask for troops. Cui Zhu escorted them with an army, then attacked Ju and invaded Jiegen. The meeting at Yiyi was held in order to attack Qi, but floods prevented it.
    variants:
      - lemma: 彊
        context: 彊如齊
        kind: textual
        text: 疆
        witness: siku-zuo
        note:
          zh: 《四庫》本把這位楚國大夫的名字寫作「啟疆」，字面是開拓疆土的意思。
          en: The Siku edition writes the Chu grandee’s name as 啟疆, literally “opening the frontier.”
  - first: 009-580a.2
    last: 009-580a.27
    opening: 冬楚子伐
    vernacular: 冬季，楚王攻打鄭國來救援齊國，進攻鄭都東門，駐紮在棘澤。諸侯回軍救援鄭國。晉侯派張骼、輔躒向楚軍挑戰，向鄭國要一名駕車的人。鄭國人占卜派宛射犬去，結果吉利。子太叔告誡他說：「大國的人，是不能和他們平起平坐的。」他回答說：「不論國家人多人少，駕車的人位在上位是一樣的。」太叔說：「不是這樣。小土丘上長不出松柏。」張骼、輔躒二人坐在帳幕裡，讓射犬坐在外面；自己吃完了，才讓他吃。讓他駕著戰車前進，自己卻都坐平時乘用的車。快到楚軍跟前，才登上他的車，都蹲坐在車上的衣物包上彈琴。
    english: In winter the Viscount of Chu attacked Zheng to relieve Qi, assaulted the east gate, and encamped at Jize. The lords turned back to rescue Zheng. The Marquis of Jin sent Zhang Ge and Fu Li to challenge the Chu army and asked Zheng for a driver. Zheng divined about Yuan Shequan, and the result was auspicious. Zitaishu warned him, “You cannot put yourself on a level with men of a great state.” He replied, “Be the state large or small, the driver’s high place is the same.” Taishu said, “Not so. A little mound grows no pines or cypresses.” The two men sat in their tent and seated Shequan outside; they fed him only after they had eaten. They had him drive the war chariot while they rode in ordinary carriages. Only when nearing the Chu army did they join him, and both perched on the baggage and played their zithers.
    readings:
      - {lemma: 宛, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 部, pinyin: pǒu, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 婁, pinyin: lǒu, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 食, context: 食之, pinyin: sì}
      - {lemma: 廣, pinyin: guàng}
      - {lemma: 乘, context: 乘車, pinyin: shèng}
      - {lemma: 乘, context: 乘皆, pinyin: shèng}
      - {lemma: 轉, pinyin: zhuàn, reason: {zh: 讀去聲，杜預解作車上的衣裝。, en: Read zhuàn; Du Yu explains it as the baggage on a chariot.}}
    variants:
      - lemma: 婁
        kind: textual
        text: 樓
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「部樓」，同是指小土丘的聯綿詞，後世多寫作「培塿」。
          en: The Shiwen records 部樓, another spelling of the binome for a small mound, later usually written 培塿.
  - first: 009-580a.28
    last: 009-582a.1
    opening: 近不告而
    vernacular: 靠近楚營，射犬不打招呼就驅車衝了進去。二人都從袋子裡取出頭盔戴上，進入營壘，都跳下車，抓起楚兵扔出去，把擒獲的人捆起來，挾在腋下。射犬不等他們就駕車出營。二人都跳上車，抽出弓來射追兵。脫險以後，又蹲坐在衣物包上彈琴，說：「公孫！同坐一輛車，就是兄弟，為什麼兩次都不商量？」射犬回答說：「剛才是一心想著衝進去，這回是害怕了。」二人都笑了，說：「公孫的性子真急啊！」楚王從棘澤回國，派薳啟彊率軍護送陳無宇。
    english: When they were close, he charged without telling them. Both pulled their helmets from their bags and put them on. Inside the ramparts both jumped down, seized men and hurled them, and gathered up captives under their arms. He drove out without waiting. Both leaped aboard, drew their bows, and shot. Once safe, they perched on the baggage again, played their zithers, and said, “Gongsun! Men who share a chariot are brothers. Why did you twice fail to consult us?” He replied, “The first time I thought only of getting in. This time I was scared.” Both laughed and said, “What a hasty man Gongsun is!” The Viscount of Chu returned from Jize and sent Wei Qiqiang with an army to escort Chen Wuyu home.
    readings:
      - {lemma: 乘, context: 乘抽, pinyin: shèng}
      - {lemma: 轉, pinyin: zhuàn, reason: {zh: 讀去聲，杜預解作車上的衣裝。, en: Read zhuàn; Du Yu explains it as the baggage on a chariot.}}
      - {lemma: 乘, context: 乘兄, pinyin: shèng}
  - first: 009-582a.2
    last: 009-583a.1
    opening: 吳人為楚
    vernacular: 吳國人因為楚國水軍來攻那一仗，招引舒鳩人。舒鳩人背叛了楚國。楚王駐軍荒浦，派沈尹壽和師祁犁去責備他們。舒鳩國君恭敬地迎接二人，告訴他們沒有這回事，並且請求接受盟約。二人回來覆命。楚王想攻打舒鳩。薳子說：「不行。他們說沒有背叛，還請求接受盟約，我們卻去攻打，這是攻打無罪的國家。姑且回去讓百姓休息，等著看結果。如果他們終究沒有二心，我們還要求什麼？如果還是背叛我們，他們就無話可說，我們出兵也能成功。」於是回國。
    english: Because of Chu’s naval campaign, Wu made overtures to Shujiu, and Shujiu revolted from Chu. The Viscount of Chu brought his army to Huangpu and sent Shou, governor of Shen, and Shi Qili to rebuke it. The Viscount of Shujiu received the two respectfully, denied the charge, and asked to accept a covenant. They reported back, and the king wanted to attack. Wei Ziping said, “No. They say they have not revolted and ask for a covenant. To attack them anyway is to attack the innocent. Let us go home, rest the people, and await the outcome. If they prove loyal, what more do we want? If they still revolt, they will have no excuse, and we shall succeed.” So they withdrew.
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 009-583a.2
    last: 009-585a.1
    opening: 陳人復討
    vernacular: 陳國人再次懲治慶氏的黨羽，鍼宜咎出逃到楚國。齊國人為周王修築郟邑的城牆。穆叔到周王室聘問，並且祝賀築城完工。周王嘉許他有禮，賜給他大路之車。
    english: Chen again punished the partisans of the Qings, and Qian Yijiu fled to Chu. The men of Qi walled Jia. Mushu went to Zhou on a friendly mission and to offer congratulations on the wall. The king commended his ritual propriety and gave him a great carriage.
    readings:
      - {lemma: 鍼, pinyin: qián, reason: {zh: 姓氏, en: A surname}}
  - first: 009-585a.2
    last: 009-586a.1
    opening: 晉侯嬖程
    vernacular: 晉侯寵愛程鄭，讓他做下軍的副帥。鄭國的外交官公孫揮到晉國聘問，程鄭問他說：「請問怎樣才能降低官階？」子羽回答不出，回國後告訴了然明。然明說：「這個人快死了。不然，就是要逃亡。地位尊貴而知道戒懼，戒懼而想到降低身分，就能找到合適的位置。不過是謙居人下罷了，又有什麼可問的？況且已經登上高位而要求降級的，是明智的人，程鄭不是這種人。他大概有了逃亡的跡象吧！不然，就是得了心神惑亂的病，快要死了而憂慮。」
    english: The Marquis of Jin favored Cheng Zheng and made him second in command of the lower army. When the Zheng envoy Gongsun Hui came to Jin on a friendly mission, Cheng Zheng asked him, “May I ask how one steps down in rank?” Ziyu, that is, Gongsun Hui, could not answer. On returning he told Ran Ming, who said, “That man is about to die, or else to flee. One who is noble and knows fear, and in fear thinks of stepping down, finds his proper level. He need only defer to others; what is there to ask? Besides, one who has climbed and seeks to descend is a wise man, and Cheng Zheng is not such a man. Perhaps he has some cause for flight. Otherwise his mind is disordered, and he is anxious because death is near.”
    readings:
      - {lemma: 語, pinyin: yù}
      - {lemma: 知, context: 知人, pinyin: zhì}
