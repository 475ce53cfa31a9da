section: zuo-zhao
title: {zh: 王子朝作亂, en: Prince Zhao Revolts, pinyin: wáng zǐ zhāo zuò luàn}
subtitle: {zh: 昭公二十二年, en: 'Duke Zhao, year 22 (520 BCE)'}
aliases: [雄雞斷尾, 王子朝之亂, 王室亂, Wang Zi Zhao Zuo Luan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 周景王想改立寵愛的庶子王子朝，未及動手就猝然去世，王室隨即分裂，單、劉兩家與王子朝一黨展開多年混戰。賓起借雄雞自斷其尾催促景王決斷，是篇中名段；後半逐日記錄攻守，近乎一份戰時日誌。
  en: King Jing dies before he can make his favorite son heir, and the royal house splits into armed camps for years. A courtier’s parable of a cock that bites off its own tail to avoid being sacrificed precedes the crisis. The rest reads almost like a war diary, recording each day’s fighting.
anthology: 周景王想立王子朝為太子，卻遲遲不決。王子朝的師傅賓起在郊外看見一隻公雞啄斷自己的尾巴，隨從說，牠是怕長得太好，被選去做祭品。賓起趕回去對景王說：雞怕被人使用，人卻不同，讓自己人得到尊貴，有什麼害處？景王沒有作聲。不久景王突然病死，賓起被殺，王室從此大亂。
corrections:
  - {segment: 010-532a.38, old: 司馬, new: 司城, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-520a.2
    last: 010-529a.3
    opening: 二十有二
    kind: annals
    vernacular: 二十二年春季，齊侯攻打莒國。宋國的華亥、向寧、華定從宋都的南里出逃到楚國。在昌間舉行大規模閱兵。夏季四月乙丑日，周天子駕崩。六月，叔鞅到王都去，參加景王的葬禮。王室發生動亂。劉子、單子帶著王猛住在皇地。秋季，劉子、單子帶著王猛進入王城。冬季十月，王子猛去世。十二月初一癸酉日，發生日食。
    english: In the twenty-second year, in spring, the Marquis of Qi attacked Ju. Hua Hai, Xiang Ning and Hua Ding of Song fled from the South Ward of the Song capital to Chu. There was a great muster at Changjian. In summer, in the fourth month, on the day yichou, the Heavenly King passed away. In the sixth month Shu Yang went to the royal capital for the burial of King Jing. The royal house was in disorder. The Viscounts of Liu and Shan took King Meng to stay at Huang. In autumn the Viscounts of Liu and Shan took King Meng into the Royal City. In winter, in the tenth month, Prince Meng died. In the twelfth month, on guiyou, the first day, there was an eclipse of the sun.
  - first: 010-531a.2
    last: 010-532a.1
    opening: 二十二年
    vernacular: 二十二年春季，周曆二月甲子日，齊國的北郭啟率軍攻打莒國。莒子準備迎戰，苑羊牧之勸諫說：「齊國的主將地位低，他的要求不多，不如向他低頭，大國是不可以激怒的。」莒子不聽，在壽餘打敗了齊軍。齊侯親自攻打莒國，莒子求和。司馬竈到莒國參加盟誓；莒子到齊國參加盟誓，在稷門外結盟。莒國人從此非常厭惡他們的國君。
    english: 'In the spring of the twenty-second year, in the king’s second month, on the day jiazi, Beiguo Qi of Qi led an army against Ju. The Viscount of Ju prepared to fight. Yuanyang Muzhi remonstrated: “Qi’s commander is of low rank, and his demands are not many. Better to yield to him. A great state must not be angered.” He would not listen, and defeated the Qi army at Shouyu. The Marquis of Qi then attacked Ju, and the viscount sued for peace. Marshal Zao went to Ju to attend a covenant, and the viscount went to Qi to do the same, swearing outside the Ji Gate. From then on Ju greatly hated its ruler.'
    readings:
      - {lemma: 苑, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 惡, pinyin: wù}
  - first: 010-532a.2
    last: 010-532a.21
    opening: 楚薳越使
    vernacular: 楚國的薳越派人告訴宋國說：「我們國君聽說貴國國君有不好的臣子使他憂慮，恐怕會成為宗廟的羞恥，我們國君請求把他們接過來加以懲處。」宋元公回答說：「我沒有才能，不能討得父兄們的歡心，使貴國國君擔憂，謹拜謝他的命令。不過君臣天天交戰，貴國國君如果說『我一定要幫助臣子』，我也只有聽命。人們有句話說：『不要經過有亂事的人家門口。』貴國國君如果加恩保護敝國，不去庇護不正的人，以免鼓勵作亂者，那是我的願望。請貴國國君考慮！」
    english: 'Wei Yue of Chu sent word to Song: “Our ruler has heard that you have bad subjects who cause you sorrow. Lest they bring shame on your ancestral house, he asks to receive and punish them.” The duke replied, “Lacking ability, I could not please my elders and have caused your ruler concern. I thank him for deigning to send this message. But ruler and subjects are fighting daily, and if he says, ‘I am determined to help the subjects,’ I can only obey. People have a saying, ‘Do not pass a disorderly gate.’ If he would kindly protect our state, and not shield the dishonest and so encourage rebels, that is my hope. May he consider it!”'
    readings:
      - {lemma: 寧, pinyin: nìng}
  - first: 010-532a.22
    last: 010-533a.1
    opening: 楚人患之
    vernacular: 楚國人為此犯難。各國派來戍守的將領商量說：「如果華氏知道沒有出路而拼死，楚國因為無功感到羞恥而急於交戰，這對我們不利。不如放他們出去，算作楚國的功勞，他們也不能再有什麼作為了。救了宋國，又除去它的禍害，還要求什麼？」於是堅決請求放他們出去，宋國人聽從了。己巳日，宋國的華亥、向寧、華定、華貙、華登、皇奄傷、省臧、士平出逃到楚國。宋公任命公孫忌做大司馬，邊卬做大司徒，樂祁做司城，仲幾做左師，樂大心做右師，樂輓做大司寇，來安定國人。
    english: 'Chu was troubled by this. The commanders of the allied garrisons conferred: “If the Huas see that they are trapped and fight to the death, and Chu, ashamed of achieving nothing, rushes into battle, it will not be to our advantage. Better to let them out and give Chu the credit. They will be able to do nothing more. If we have saved Song and removed its affliction, what more do we want?” So they insisted that they be let out, and Song agreed. On the day jisi, Hua Hai, Xiang Ning, Hua Ding, Hua Chu, Hua Deng, Huang Yanshang, Xing Zang and Shi Ping of Song fled to Chu. The Duke of Song made Gongsun Ji grand marshal, Bian Ang grand minister of the people, Yue Qi minister of works, Zhong Ji preceptor of the left, Yue Daxin preceptor of the right, and Yue Wan grand minister of justice, to calm the people of the capital.'
  - first: 010-533a.2
    last: 010-534a.1
    opening: 王子朝賓
    vernacular: 王子朝和他的師傅賓起受周景王寵信，景王和賓起都喜歡王子朝，想立他為太子。劉獻公的庶子伯蚠事奉單穆公，厭惡賓起的為人，想殺掉他；又厭惡王子朝說的話，認為會引起禍亂，想除掉他。賓起到郊外去，看見一隻公雞自己啄斷尾巴。他問侍從，侍從說：「這是牠自己怕做祭品。」賓起急忙回去告訴景王，並且說：「雞大概是怕被人使用吧！人卻和這不同。受到祭牲般尊養的人是要使用別人的，讓別人受尊養確實有禍難，讓自己的人受尊養又有什麼害處？」景王沒有回答。夏季四月，景王到北山打獵，讓公卿都跟隨，準備殺掉單子、劉子。景王有心臟病，乙丑日，在榮錡氏那裡駕崩。戊辰日，劉子摯去世，沒有嫡子，單子立了劉蚠。五月庚辰日，他們進見新王，隨即攻打賓起，殺了他，在單氏家裡和王子們盟誓。
    english: Prince Zhao and his tutor Bin Qi were favorites of King Jing. The king and Bin Meng, that is, Bin Qi, were fond of the prince and wanted to make him heir. Bofen, a concubine’s son of Duke Xian of Liu, served Duke Mu of Shan. He hated Bin Meng’s character and wished to kill him. He also hated Prince Zhao’s talk, thinking it seditious, and wished to be rid of him. Bin Meng went to the outskirts and saw a cock biting off its own tail. He asked an attendant, who said, “It is afraid of being a sacrifice.” He hurried back and told the king, adding, “A cock may fear being used by men, but it is different with people. One who is groomed like a victim is the one who uses others. For someone else to be so groomed is trouble indeed. What harm is there if it is one’s own?” The king did not answer. In summer, in the fourth month, the king hunted on the Northern Hills and had all the dukes and ministers attend, intending to kill the Viscounts of Shan and Liu. He had a heart ailment, and on the day yichou passed away at the house of Rong Qi. On the day wuchen, Zhi, Viscount of Liu, died without a son by his principal wife, and the Viscount of Shan established Liu Fen. In the fifth month, on the day gengchen, they saw the new king, then attacked and killed Bin Qi, and bound the princes by a covenant at the Shan house.
    readings:
      - {lemma: 朝, context: 朝賓, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 惡, context: 惡賓, pinyin: wù}
      - {lemma: 惡, context: 惡王, pinyin: wù}
      - {lemma: 朝, context: 朝之, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 見, context: 見王, pinyin: xiàn}
  - first: 010-534a.2
    last: 010-536a.1
    opening: 晉之取鼓
    vernacular: 晉國攻取鼓國的時候，在宗廟獻俘以後，就把鼓國國君放了回去。他又背叛晉國，投靠鮮虞。六月，荀吳巡視東陽，讓士兵假裝成買糧的人，背著鎧甲在昔陽城門外休息，乘機襲擊鼓國，滅了它，把鼓國國君鳶鞮帶回去，派涉佗鎮守那裡。
    english: When Jin took Gu, it presented its viscount in the temple and then sent him back. He revolted again and went over to Xianyu. In the sixth month Xun Wu toured Dongyang. He had soldiers disguised as grain buyers rest outside the gate of Xiyang with their armor on their backs, then surprised Gu and extinguished it. He took Yuandi, Viscount of Gu, home and had She Tuo hold it.
  - first: 010-536a.2
    last: 010-536a.28
    opening: 丁巳葬景
    vernacular: 丁巳日，安葬景王。王子朝依靠那些失去官職俸祿的舊官、百工，以及靈王、景王的族人，發動叛亂。他率領郊、要、餞三地的甲士，驅逐劉子。壬戌日，劉子逃到揚地。單子到莊宮把悼王接回自己家裡。王子還夜裡又把悼王帶到莊宮。癸亥日，單子出走。王子還和召莊公商量說：「不殺單旗，不能取勝。和他重新結盟，他一定會來。背棄盟約而取勝的人多得很。」召莊公聽從了。樊頃子說：「這不像話，一定不能取勝。」他們就擁著悼王去追單子，追到山嶺，隆重地結盟以後回去。殺了摯荒來向單子交代。
    english: 'On the day dingsi, King Jing was buried. Prince Zhao revolted, relying on former officials and artisans who had lost their posts and stipends, and on the lineages of Kings Ling and Jing. He led the armored men of Jiao, Yao and Jian and drove out the Viscount of Liu, who on the day renxu fled to Yang. The Viscount of Shan fetched King Dao from the Zhuang Palace and took him home. Prince Xuan took the king back to the Zhuang Palace in the night. On the day guihai the Viscount of Shan left. Prince Xuan plotted with Duke Zhuang of Shao: “Unless we kill Shan Qi, we shall not win. If we offer him a new covenant, he is sure to come. Many have broken covenants and prevailed.” He agreed. Fan Qingzi said, “That is no way to talk. They will certainly not prevail.” They took the king and pursued the Viscount of Shan. At the ridge they made a great covenant and returned, killing Zhi Huang by way of explanation.'
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 要, pinyin: yāo, reason: {zh: 地名, en: A place name}}
      - {lemma: 還, context: 還夜, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
      - {lemma: 還, context: 還與, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
      - {lemma: 召, pinyin: shào}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 頃, pinyin: qīng}
      - {lemma: 說, pinyin: shuō}
    variants:
      - lemma: 頃子
        kind: textual
        text: 須子
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說「頃」字有的本子作「須」，這位樊氏大夫的謚號因而有兩說。
          en: The Shiwen notes 須 in some copies, giving this Fan grandee a different name.
  - first: 010-536a.29
    last: 010-538a.9
    opening: 劉子如劉
    vernacular: 劉子回到劉邑，單子逃亡。乙丑日，逃到平畤。王子們追趕他，單子殺了還、姑、發、弱、鬷、延、定、稠八位王子，王子朝逃到京地。丙寅日，單子攻打京地。京地的人逃進山裡。劉子進入王城。辛未日，鞏簡公在京地大敗。乙亥日，甘平公也在那裡戰敗。叔鞅從王都回來，講起王室的動亂。閔馬父說：「王子朝一定不能取勝。他所依靠的，都是上天所廢棄的人。」單子想向晉國告急。秋季七月戊寅日，帶著悼王到平畤，又到圃車，駐紮在皇地。劉子回到劉邑。單子派王子處守衛王城。在平王廟和百工盟誓。
    english: The Viscount of Liu went to Liu, and the Viscount of Shan escaped. On the day yichou he fled to Pingzhi. The princes pursued him, and he killed Xuan, Gu, Fa, Ruo, Zong, Yan, Ding and Chou. Prince Zhao fled to Jing. On the day bingyin they attacked it, and its people fled to the hills. The Viscount of Liu entered the Royal City. On the day xinwei, Duke Jian of Gong was routed at Jing. On the day yihai, Duke Ping of Gan was also defeated there. Shu Yang returned from the royal capital and told of the disorder in the royal house. Min Mafu said, “Prince Zhao will certainly not prevail. His supporters are those whom Heaven has cast off.” The Viscount of Shan wanted to report the emergency to Jin. In autumn, in the seventh month, on the day wuyin, he took the king to Pingzhi and then to Puche, and encamped at Huang. The Viscount of Liu went to Liu. The Viscount of Shan had Prince Chu hold the Royal City, and bound the artisans by a covenant in King Ping’s temple.
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
      - {lemma: 朝, context: 朝奔, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 朝, context: 朝必, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
  - first: 010-538a.10
    last: 010-538a.31
    opening: 辛卯鄩肸
    vernacular: 辛卯日，鄩肸攻打皇地。他大敗，被俘。壬辰日，在王城的街市上把他燒死。八月辛酉日，司徒醜率領王室的軍隊在前城大敗。百工叛變。己巳日，他們攻打單氏的住宅，被打敗。庚午日，單氏反攻。辛未日，攻打東圉。冬季十月丁巳日，晉國的籍談、荀躒率領九州的戎人和焦、瑕、溫、原四地的軍隊，把悼王送進王城。庚申日，單子、劉蚠率領王室的軍隊在郊地大敗，前城的人在社地打敗了陸渾的戎人。
    english: On the day xinmao, Xun Xi attacked Huang. He was routed and captured, and on the day renchen was burned in the market of the Royal City. In the eighth month, on the day xinyou, Chou, minister of the people, was routed with the royal army at Qiancheng. The artisans revolted. On the day jisi they attacked the Shan mansion and were defeated there. On the day gengwu the Shans counterattacked, and on the day xinwei attacked Dongyu. In winter, in the tenth month, on the day dingsi, Ji Tan and Xun Li of Jin led the Rong of Jiuzhou and the troops of Jiao, Xia, Wen and Yuan to install the king in the Royal City. On the day gengshen the Viscount of Shan and Liu Fen were routed with the royal army at Jiao, and the men of Qiancheng defeated the Luhun at She.
    variants:
      - lemma: 社
        kind: textual
        text: 杜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把地名「社」寫作「杜」，下文相同，兩字形近。
          en: The Shiwen records the place name as 杜, here and below; the two characters look alike.
  - first: 010-538a.32
    last: 010-539a.1
    opening: 十一月乙
    vernacular: 十一月乙酉日，王子猛去世。《春秋》不稱「崩」，是因為沒有按天子的禮辦喪事。己丑日，敬王即位。住在子旅氏家裡。十二月庚戌日，晉國的籍談、荀躒、賈辛、司馬督率軍分別駐紮在陰地、侯氏、谿泉，又進駐社地。王室的軍隊駐紮在氾地、解地，又進駐任人。閏月，晉國的箕遺、樂徵、右行詭率軍渡河，攻取前城，駐紮在它的東南。王室的軍隊駐紮在京楚。辛丑日，攻打京地，毀掉了它的西南部。
    english: In the eleventh month, on the day yiyou, “Prince Meng died.” It is so recorded because he was not given a king’s funeral. On the day jichou, King Jing acceded and lodged with the Zilü family. In the twelfth month, on the day gengxu, Ji Tan, Xun Li, Jia Xin and the marshal Du of Jin led armies and took up positions at Yin, Houshi and Xiquan, and encamped at She. The royal army took up positions at Fan and Xie, and encamped at Renren. In the intercalary month Ji Yi, Yue Zheng and Youhang Gui of Jin took their troops across the river, captured Qiancheng, and took up a position to its southeast. The royal army took up a position at Jingchu. On the day xinchou they attacked the town of Jing and destroyed its southwest side.
    readings:
      - {lemma: 氾, pinyin: fán, reason: {zh: 地名, en: A place name}}
      - {lemma: 解, pinyin: xiè, reason: {zh: 地名, en: A place name}}
      - {lemma: 任, pinyin: rén, reason: {zh: 地名, en: A place name}}
      - {lemma: 行, pinyin: háng}
