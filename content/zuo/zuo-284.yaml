section: zuo-zhao
title: {zh: 伍員獻疲楚之計, en: Wu Yun’s Plan to Wear Out Chu}
subtitle: {zh: 昭公三十年, en: 'Duke Zhao, year 30 (512 BCE)'}
aliases: [三師以肄, 亟肄以罷之, 小事大大字小, 吳滅徐, Wu Yun Xian Pi Chu Zhi Ji]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 闔廬即位後向伍員問伐楚之策。伍員建議把軍隊分成三支，輪番騷擾，敵出我歸，敵歸我出，使楚軍疲於奔命，再以全軍出擊，這是中國軍事史上著名的疲敵戰略。前半游吉答晉人責問，說明禮是大國小國雙方的義務。
  en: 'Now king of Wu, Helü asks Wu Zixu how to attack Chu. The answer is a classic strategy of attrition: three forces raiding in rotation, withdrawing whenever the enemy marches, until he is exhausted. Earlier, a Zheng envoy reminds Jin that ritual obliges the great state as well as the small.'
anthology: 吳王闔廬對伍員說：你當初主張伐楚，我知道可行，只是不願功勞歸了別人；現在該怎麼打？伍員說：楚國當政的人多，又彼此不和，誰也不肯擔責任。我們編成三支軍隊輪流騷擾，一支過去，他們必定全軍出動；他們出來我們就回，他們回去我們再去。等把他們拖垮了，三軍一齊壓上，必獲全勝。
corrections:
  - {segment: 010-704a.19, old: 好吾, new: 好吳, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-703a.46, old: －－, new: '', reason: Redundant dash after a punctuation mark.}
paragraphs:
  - first: 010-697a.2
    last: 010-700a.4
    opening: 三十年春
    kind: annals
    vernacular: 三十年春季，周曆正月，昭公在乾侯。夏季六月庚辰日，晉侯去疾去世。秋季八月，安葬晉頃公。冬季十二月，吳國滅了徐國，徐子章羽逃到楚國。
    english: In the thirtieth year, in spring, in the king’s first month, the duke was at Ganhou. In summer, in the sixth month, on the day gengchen, Quji, Marquis of Jin, died. In autumn, in the eighth month, Duke Qing of Jin was buried. In winter, in the twelfth month, Wu extinguished Xú, and Zhangyu, Viscount of Xú, fled to Chu.
    readings:
      - {lemma: 頃, pinyin: qīng}
    variants:
      - lemma: 羽
        kind: textual
        text: 禹
        witness: gongyang
        note:
          zh: 徐國國君的名字，《公羊》經文作「章禹」，與《左傳》的傳文相同。
          en: The Gongyang’s Annals names the ruler 章禹, as the Zuo narrative does.
  - first: 010-702a.2
    last: 010-703a.1
    opening: 三十年春
    vernacular: 三十年春季，周曆正月，《春秋》記「公在乾侯」。先前幾年不記他在鄆邑和乾侯，現在才記，是認為昭公不對，並且表明他的過錯。
    english: In the spring of the thirtieth year, in the king’s first month, “the duke was at Ganhou.” His being at Yun and Ganhou was not so recorded before. It is now, to criticize the duke and make his fault clear.
  - first: 010-703a.2
    last: 010-703a.30
    opening: 夏六月晉
    vernacular: 夏季六月，晉頃公去世。秋季八月，安葬。鄭國的游吉前去弔唁，同時送葬。魏獻子派士景伯質問他說：「悼公的喪事，子西來弔唁，子蟜來送葬。現在只有您一位，沒有第二個人，是什麼緣故？」游吉回答說：「諸侯所以歸附晉君，是因為禮。所謂禮，是說小國事奉大國，大國愛護小國。事奉大國，在於恭敬地執行它隨時的命令；愛護小國，在於體恤它所缺乏的。敝國處在大國之間，供給貢品，參與防備意外的禍患，哪裡會忘記恭敬聽命？先王的制度是：諸侯的喪事，士去弔唁，大夫去送葬；只有朝會、聘問宴享和軍事行動，才派卿去。
    english: 'In summer, in the sixth month, Duke Qing of Jin died. In autumn, in the eighth month, he was buried. You Ji of Zheng offered condolences and also attended the burial. Wei Xianzi sent Shi Jingbo to question him: “When Duke Dao died, Zixi offered condolences and Zijiao attended the burial. Why have you no second now?” He replied, “The states turn to the ruler of Jin because of ritual. Ritual means that the small serve the great and the great cherish the small. Serving the great lies in respectfully obeying its timely commands. Cherishing the small lies in making allowance for what it lacks. Our state lies between great ones, supplies its tribute, and shares in guarding against unforeseen troubles. How could it forget to obey? By the former kings’ system, at a lord’s death an officer offers condolences and a grandee attends the burial. Only for friendly gatherings, missions and feasts, and military affairs is a minister sent.'
    readings:
      - {lemma: 頃, pinyin: qīng}
      - {lemma: 好, pinyin: hào}
  - first: 010-703a.31
    last: 010-704a.1
    opening: 晉之喪事
    vernacular: 「晉國有喪事，遇上敝國安閒的時候，先君也曾親自來幫著拉柩車的繩子。如果不得安閒，即使是士、大夫，也有不能按禮數派出的時候。大國的恩惠，在於嘉許它增加的禮數，而不責備它的欠缺，明察它的誠意，只求大體具備，就認為合禮了。周靈王的喪事，我們先君簡公正在楚國，是先大夫印段去的，他是敝國的下卿。天子的官吏沒有責備，因為體恤我們缺少人手。現在大夫說：『你們何不依照舊例？』舊例有隆重的，有簡省的，不知道該依照哪一種。依照隆重的，那麼我們國君年幼，因此不能前來。依照簡省的，那麼我已經在這裡了。請大夫考慮！」晉國人無法再質問。
    english: “At Jin’s funerals, when our state was at leisure, our former rulers have sometimes helped to hold the ropes. When it was not, even the due number of officers and grandees could not always be sent. A great state shows its kindness by welcoming what is extra and not punishing what is lacking. It discerns the sincerity, asks only that the essentials be there, and counts that as ritual. At King Ling’s funeral our former ruler Duke Jian was in Chu, and it was our late grandee Yin Duan who went, a junior minister. The king’s officers did not punish us; they made allowance for what we lacked. Now you say, ‘Why do you not follow precedent?’ There are lavish precedents and sparing ones, and I do not know which to follow. If the lavish, our ruler is a child and so cannot attend. If the sparing, I am here. May you consider it!” Jin could not question him further.
    readings:
      - {lemma: 間, context: 間先, pinyin: xián}
      - {lemma: 間, context: 間雖, pinyin: xián}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 省, context: 省不, pinyin: shěng}
      - {lemma: 省, context: 省則, pinyin: shěng}
  - first: 010-704a.2
    last: 010-704a.18
    opening: 吳子使徐
    vernacular: 吳王讓徐國人逮捕掩餘，讓鍾吾人逮捕燭庸，兩位公子逃到楚國。楚王封給他們大片土地，安排他們遷居，派監馬尹大心去迎接吳國的公子，讓他們住在養地，莠尹然、左司馬沈尹戌為他們築城；又從城父和胡地劃出田地給他們，準備用他們來危害吳國。子西勸諫說：「吳國的公子光剛得到國家，親近他的百姓，待百姓像自己的孩子，和他們同甘共苦，是要使用他們。
    english: 'The Viscount of Wu had Xú arrest Yanyu and Zhongwu arrest Zhuyong, and the two princes fled to Chu. The Viscount of Chu gave them large fiefs and arranged their move. He sent Daxin, superintendent of horses, to meet them and settled them at Yang, which Ran, governor of You, and Xu, governor of Shen and marshal of the left, walled. He took lands from Chengfu and Hu to give them, meaning to use them against Wu. Zixi remonstrated: “Guang of Wu has newly gained his state and is close to his people. He regards them as his children and shares their hardships. He means to use them.'
    readings:
      - {lemma: 父, pinyin: fǔ}
  - first: 010-704a.19
    last: 010-705a.1
    opening: 若好吳邊
    vernacular: 「即使和吳國的邊境友好，使他們溫和順服，還怕他們打過來。我們卻加強他們的仇人，加重他們的憤怒，恐怕不可以吧！吳國是周朝的後裔，被拋棄在海邊，不和姬姓各國來往，如今才開始強大，可以和中原各國相比。公子光又很有文德，要使自己和先王一樣。不知道上天是要讓他施行暴虐，使他毀掉吳國而擴大異姓的國家呢，還是要最終賜福給吳國呢，結果不會太遠了。我們何不暫且安定我們的鬼神，安撫我們的百姓，等著看結果，哪裡用得著自己去興師動眾呢？」楚王不聽。
    english: “Even if we were friendly along Wu’s borders and kept it mild and compliant, we would still fear its coming. To strengthen its enemies and add to its anger surely will not do! Wu descends from Zhou, but was cast away on the seacoast and had no dealings with the Ji states. Now it has begun to be great and compares with the central states. Guang is also very cultivated, and would make himself the equal of the former kings. I do not know whether Heaven means him to be a tyrant, to cut down Wu and enlarge states of other surnames, or whether it means in the end to bless Wu. The outcome is not far off. Why not for now put our spirits at ease and give our clans peace, and wait to see where it ends? Why stir ourselves up?” The king would not listen.
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 吳
        context: 吳邊
        kind: textual
        text: 吾
        witness: qijing-kaowen
        note:
          zh: 《考文》記足利本作「若好吾邊疆」，是說安撫我們自己的邊境。
          en: 'The Kaowen records 吾 in the Ashikaga copy: “keep our own borders friendly.”'
  - first: 010-705a.2
    last: 010-706a.1
    opening: 吳子怒冬
    vernacular: 吳王發怒。冬季十二月，吳王抓了鍾吾的國君。接著攻打徐國，堵住山上的水來灌城。己卯日，滅了徐國。徐子章禹剪斷頭髮，帶著夫人迎接吳王。吳王慰問了他，送他走，讓他的近臣跟隨，他就逃到楚國。楚國的沈尹戌率軍救援徐國，沒有趕上。於是在夷地築城，讓徐子住在那裡。
    english: The Viscount of Wu was angry. In winter, in the twelfth month, he seized the Viscount of Zhongwu. He then attacked Xú, damming the mountain streams to flood it. On the day jimao he extinguished it. Zhangyu, Viscount of Xú, cut off his hair and came with his consort to meet him. The Viscount of Wu consoled him and sent him off, letting his close attendants follow, and he fled to Chu. Xu, governor of Shen, led a Chu army to relieve Xú but came too late. He walled Yi and settled the viscount there.
    variants:
      - lemma: 二
        kind: textual
        text: 一
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「冬十一月」，比經文所記早一個月。
          en: The Sibu congkan edition has the eleventh month, a month earlier than the Annals.
  - first: 010-706a.2
    last: 010-707a.1
    opening: 吳子問於
    vernacular: 吳王問伍員說：「當初你說攻打楚國，我知道是可行的，只是怕他們派我去，又不願意別人佔有我的功勞。現在我將自己佔有這份功勞了。攻打楚國，怎麼樣？」伍員回答說：「楚國執政的人多而彼此不和，沒有誰肯承擔禍患。如果組成三支軍隊去騷擾他們，一支軍隊過去，他們一定全部出動。他們出動，我們就回來；他們回去，我們就出動，楚軍一定在路上疲於奔命。屢次騷擾使他們疲憊，用各種辦法使他們失誤。等他們疲憊以後，再用三軍接著進攻，一定大勝。」闔廬聽從了，楚國從此開始困頓。
    english: The Viscount of Wu asked Wu Yun, “When you first spoke of attacking Chu, I knew that it could be done. But I feared that I would be sent, and hated that another should have the credit for my work. Now I shall have it myself. What about attacking Chu?” He replied, “Those who govern Chu are many and at odds, and none will take responsibility for trouble. Suppose we form three armies to harass them. When one arrives, they are sure to come out in full. When they come out, we go home; when they go home, we come out. Chu is sure to wear itself out on the road. Harass them often to tire them, and mislead them by many means. When they are tired, follow up with all three armies, and we are sure to win a great victory.” Helü followed his advice, and from then on Chu began to suffer.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 適, pinyin: dí}
      - {lemma: 任, pinyin: rén}
      - {lemma: 亟, pinyin: qì}
      - {lemma: 罷, context: 罷之, pinyin: pí}
      - {lemma: 罷, context: 罷而, pinyin: pí}
    variants:
      - lemma: 肄
        context: 肄焉
        kind: textual
        text: 肆
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「肆」，有突襲的意思；作「肄」則是使之勞苦。
          en: The Shiwen records 肆, which can mean “to raid”; 肄 means “to weary.”
