section: zuo-xi
title: {zh: 晉文公勤王, en: Duke Wen of Jin Comes to the King’s Aid}
subtitle: {zh: 僖公二十五年, en: 'Duke Xi, year 25 (635 BCE)'}
aliases: [請隧, 伐原示信, 信國之寶, 倉葛呼, Jin Wen Gong Qin Wang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 狐偃一句「求諸侯，莫如勤王」，定下晉國稱霸的第一步。文公送襄王復位，卻要求死後用天子的葬禮，被襄王婉言駁回：寧可割地，不肯讓禮。年底圍原，文公為守三日之約而放棄即將到手的城，原邑反而歸降。
  en: '“To win the lords, nothing is better than serving the king”: Hu Yan names Jin’s first step to hegemony. Duke Wen restores the king and asks for a royal burial privilege; the king would rather give land. Besieging Yuan, the duke withdraws on the promised day with victory in sight, and the town submits.'
anthology: 晉文公包圍原邑，出發時說好只帶三天的糧。三天到了，城還沒降，他便下令撤兵。探子正好從城裡出來，說他們就要投降了，軍官都勸再等一等。文公說：信用是國家的寶貝，百姓靠它庇護；得到一座原邑卻丟了信用，損失更大。大軍照樣開拔，才退了三十里，原邑的人就追上來歸降了。
corrections:
  - {segment: 005-410a.13, old: 「曰, new: 曰, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 005-412a.15, old: 》䷍之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 005-412a.16, old: ䷥，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 005-417a.13, old: 信、, new: 信，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 005-415a.4, text: 倉, reason: 倉 and 蒼 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 005-402a.2
    last: 005-408a.5
    opening: 二十有五
    kind: annals
    vernacular: 二十五年春季，周曆正月丙午日，衛侯燬滅了邢國。夏季四月癸酉日，衛侯燬去世。宋國的蕩伯姬來為兒子迎娶媳婦。宋國殺了它的大夫。秋季，楚國人包圍陳國，把頓子送回頓國。安葬衛文公。冬季十二月癸亥日，僖公會見衛子、莒國的慶，在洮地結盟。
    english: In the twenty-fifth year, in spring, in the king’s first month, on the day bingwu, Hui, Marquis of Wey, extinguished Xing. In summer, in the fourth month, on the day guiyou, Hui, Marquis of Wey, died. Bo Ji of the Dang family of Song came to fetch a bride for her son. Song put its grandee to death. In autumn, the men of Chu besieged Chen and restored the Viscount of Dun to Dun. Duke Wen of Wey was buried. In winter, in the twelfth month, on the day guihai, the duke met the son of Wey and Qing of Ju and made a covenant at Tao.
  - first: 005-410a.2
    last: 005-411a.1
    opening: 二十五年
    vernacular: 二十五年春季，衛國人攻打邢國，禮氏兩兄弟跟隨國子巡城，挾住他的胳膊拖到城外，殺了他。正月丙午日，衛侯燬滅了邢國。兩國同姓，所以經文直書他的名字。禮至作銘文說：「我挾持殺死了國子，沒有人敢阻止我。」
    english: 'In the twenty-fifth year, in spring, the men of Wey attacked Xing. The two Li brothers, accompanying Guozi on his round of the walls, gripped him under the arms, dragged him outside and killed him. In the first month, on the day bingwu, Hui, Marquis of Wey, extinguished Xing. They were of the same clan, so he is named. Li Zhi had an inscription made: “I gripped and killed Guozi, and no one dared stop me.”'
  - first: 005-411a.2
    last: 005-412a.11
    opening: 秦伯師于
    vernacular: 秦伯駐軍在黃河邊，準備送周王回去。狐偃對晉侯說：「要得到諸侯擁護，沒有比為天子效力更好的。諸侯會信任我們，而且這合乎大義。繼承晉文侯的事業，使信義在諸侯中傳揚，現在正是時候。」晉侯讓卜偃占卜，他說：「吉利。得到黃帝在阪泉作戰的兆象。」文公說：「我擔當不起。」回答說：「周朝的禮制沒有改變，現在的王，就是古代的帝。」
    english: The Earl of Qin camped with his army by the Yellow River, intending to restore the king. Hu Yan told the Marquis of Jin, “To win the lords, nothing is better than serving the king. They will trust you, and it is a great duty besides. Now is the time to continue the work of Marquis Wen and make your good faith known among them.” Diviner Yan was told to consult the shell, and said, “Auspicious. It is the sign of the Yellow Emperor’s battle at Banquan.” The duke said, “I am not equal to that.” He replied, “The ritual of Zhou has not changed. Today’s king is the emperor of old.”
  - first: 005-412a.12
    last: 005-414a.1
    opening: 公曰筮之
    vernacular: 文公說：「再用蓍草占一下！」占筮的結果，是《大有》卦變為《睽》卦，卜偃說：「吉利。得到『公侯受天子宴饗』的卦。戰勝之後天子設宴，還有什麼比這更吉利？而且這一卦，天變成澤來承受太陽，象徵天子屈尊來迎接您，不是很好嗎？《大有》變為《睽》再回到本卦，也就是天子回到他的位置。」晉侯辭退秦軍，順黃河而下。三月甲辰日，駐紮在陽樊，右軍包圍溫地，左軍迎接周王。夏季四月丁巳日，周王進入王城。在溫地捉住太叔，在隰城殺了他。
    english: 'The duke said, “Consult the stalks!” They gave Dayou changing to Kui. Yan said, “Auspicious. It is the line ‘The duke is feasted by the Son of Heaven.’ You win the battle and the king feasts you. What could be more auspicious? Moreover, in this hexagram heaven becomes a marsh to receive the sun: the Son of Heaven humbles himself to welcome you. Is that not good? And when Dayou leaves Kui and returns, he too is back in his place.” The marquis declined the Qin army’s help and went downriver. In the third month, on the day jiachen, he encamped at Yangfan. His right wing besieged Wen, and his left went to fetch the king. In summer, in the fourth month, on the day dingsi, the king entered the royal city. Taishu was taken at Wen and killed at Xicheng.'
    variants:
      - lemma: 饗
        kind: textual
        text: 享
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「王享」，與上句所引爻辭「公用享于天子」用字一致。
          en: The Sibu Congkan edition has 享, matching the word in the line of the Changes just quoted.
  - first: 005-414a.2
    last: 005-415a.10
    opening: 戊午晉侯
    vernacular: 戊午日，晉侯朝見周王。周王用甜酒款待，准許他向自己敬酒。晉侯請求死後用隧道下葬，周王不答應，說：「這是天子的典章。還沒有取代周室的德行，卻有兩個天子，這也是叔父所厭惡的。」把陽樊、溫、原、欑茅的田地賜給他。晉國從這時起開闢了南陽的疆土。陽樊不肯歸服，晉軍包圍了它。倉葛高喊道：「德行用來安撫中原，刑罰用來威懾四夷，你們這樣做，難怪我們不敢歸服。這裡的人，誰不是天子的親戚，難道要把他們當俘虜嗎？」晉侯便放城裡的百姓出去。
    english: On the day wuwu, the marquis attended the king, who feasted him with sweet wine and bade him offer a toast. He asked for the right to a tunnel in his tomb. The king refused, saying, “That is the mark of a king. To have two kings before any virtue has replaced Zhou’s is something you too, uncle, would hate.” He gave him the lands of Yangfan, Wen, Yuan and Cuanmao. Thus Jin first opened up Nanyang. Yangfan would not submit and was besieged. Cang Ge shouted, “Virtue is for winning the central states, and punishments for awing the peoples of the four quarters. No wonder we dare not submit! Who here is not the king’s kin by blood or marriage? Will you make them captives?” So its people were allowed to leave.
    variants:
      - lemma: 饗
        kind: textual
        text: 享
        witness: qijing-kaowen
        note:
          zh: 《考文》所據足利本作「享醴」；「饗」「享」都可以指隆重的宴禮。
          en: The Ashikaga text in the Kaowen has 享; both characters can denote the king’s formal banquet.
      - lemma: 倉
        kind: textual
        text: 蒼
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「蒼葛」，是這位陽樊人名字的另一寫法。
          en: The Sibu Congkan edition writes the Yangfan spokesman’s name with 蒼.
  - first: 005-416a.2
    last: 005-417a.1
    opening: 秋秦晉伐
    vernacular: 秋季，秦國、晉國攻打鄀國。楚國的鬭克、屈禦寇率領申、息兩縣的軍隊戍守商密。秦國人繞過析邑，從河灣處進入，把自己的役夫捆起來冒充俘虜，包圍商密，黃昏時逼近城下。夜裡，挖坑殺牲，把盟書放在上面，假裝和子儀、子邊結了盟。商密人害怕了，說：「秦軍已經攻下析邑了！戍守的人叛變了！」便向秦軍投降。秦軍囚禁了申公子儀、息公子邊，帶回國去。楚國令尹子玉追趕秦軍，沒有追上。於是包圍陳國，把頓子送回頓國。
    english: In autumn, Qin and Jin attacked Ruo. Dou Ke and Qu Yukou of Chu garrisoned Shangmi with the troops of Shen and Xi. The men of Qin passed Xi town, entered by a bend in the river, tied up their own porters as if they were captives, and besieged Shangmi, closing in at dusk. That night they dug a pit, poured blood and laid a document on it, pretending to have made a covenant with those two, Ziyi and Zibian. The people of Shangmi were frightened and said, “Qin has taken Xi! The garrison has turned!” They surrendered to the Qin army, which took Ziyi, lord of Shen, and Zibian, lord of Xi, home as prisoners. Ziyu, prime minister of Chu, pursued but did not catch it. He went on to besiege Chen and restored the Viscount of Dun to Dun.
    readings:
      - {lemma: 降, pinyin: xiáng}
  - first: 005-417a.2
    last: 005-418a.1
    opening: 冬晉侯圍
    vernacular: 冬季，晉侯包圍原邑，命令攜帶三天的糧食。原邑不投降，他就下令撤離。間諜從城裡出來，說：「原邑就要投降了。」軍官說：「請等一等。」文公說：「信用是國家的珍寶，是百姓的庇護。得到原邑而失去信用，用什麼庇護百姓？失去的更多。」退兵三十里，原邑就投降了。把原伯貫遷到冀地。趙衰做原邑的大夫，狐溱做溫邑的大夫。
    english: In winter, the Marquis of Jin besieged Yuan, ordering three days’ provisions. Yuan did not surrender, and he gave the order to leave. A spy came out and said, “Yuan is about to surrender.” The officers said, “Please wait for it.” The duke said, “Good faith is the treasure of the state and the shelter of the people. If I gain Yuan and lose good faith, how shall I shelter them? I would lose far more.” He had withdrawn one day’s march when Yuan surrendered. Guan, Earl of Yuan, was moved to Ji. Zhao Cui was made grandee of Yuan, and Hu Zhen grandee of Wen.
    readings:
      - {lemma: 降, context: 降命, pinyin: xiáng}
      - {lemma: 降, context: 降矣, pinyin: xiáng}
      - {lemma: 降, context: 降遷, pinyin: xiáng}
  - first: 005-418a.2
    last: 005-419a.6
    opening: 衛人平莒
    vernacular: 衛國人調停莒國和我國的關係，十二月，在洮地結盟，重修衛文公時的友好，並且和莒國講和。晉侯向宦官勃鞮詢問誰可以鎮守原邑，他回答說：「從前趙衰帶著一壺飯跟隨您，獨自走小路，餓了也不吃。」所以讓趙衰駐在原邑。
    english: The men of Wey reconciled Ju with us. In the twelfth month, the covenant at Tao renewed Duke Wen of Wey’s friendship and made peace with Ju. The Marquis of Jin had asked the eunuch Bodi who should guard Yuan. He replied, “Once Zhao Cui was following you with a pot of food. Alone on a bypath, he went hungry and did not eat it.” So he was placed at Yuan.
    readings:
      - {lemma: 好, pinyin: hào}
