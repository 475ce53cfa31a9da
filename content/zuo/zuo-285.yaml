section: zuo-zhao
title: {zh: 季孫會荀躒于適歷, en: Jisun Meets Xun Li at Dili, pinyin: jì sūn huì xún lì yú dí lì}
subtitle: {zh: 昭公三十一年, en: 'Duke Zhao, year 31 (511 BCE)'}
aliases: [欲蓋彌彰, 微而顯婉而辨, 一慚之不忍, Ji Sun Hui Xun Li Yu Di Li]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 在晉國的調停下，季孫意如赤腳認罪，親自來迎昭公，昭公卻發誓不再見他，錯過了最後一次回國的機會。後半借邾國一個小人物叛逃被記名，闡明《春秋》的筆法：求名的偏不給名，想掩蓋的偏要寫明，「欲蓋彌彰」即出於此。
  en: 'Under Jin’s mediation Jisun comes barefoot to fetch his exiled ruler, who swears never to look at him and so loses his last chance to go home. A comment on a minor defector then explains how the Annals punishes: it denies a name to those who seek fame and records those who would hide.'
anthology: 季孫意如穿著喪服，光著腳，到乾侯來接魯昭公回國。子家羈勸昭公：一時的羞恥忍不下，難道要羞恥一輩子嗎？昭公答應了。可是隨從們慫恿他趁機要晉國趕走季孫，他便對著黃河發誓，絕不再見那個人。晉國使者捂著耳朵跑開了。子家羈又勸他獨自駕車進入魯軍，卻被隨從攔住，他從此再也沒能回去。
corrections:
  - {segment: 010-722a.14, old: 不為不義, new: 不為義, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-721a.1, old: －－, new: '', reason: Redundant dash after a punctuation mark.}
paragraphs:
  - first: 010-708a.2
    last: 010-714a.3
    opening: 三十有一
    kind: annals
    vernacular: 三十一年春季，周曆正月，昭公在乾侯。季孫意如在適歷會見晉國的荀躒。夏季四月丁巳日，薛伯穀去世。晉侯派荀躒到乾侯慰問昭公。秋季，安葬薛獻公。冬季，黑肱帶著濫邑來投奔。十二月初一辛亥日，發生日食。
    english: In the thirty-first year, in spring, in the king’s first month, the duke was at Ganhou. Jisun Yiru met Xun Li of Jin at Dili. In summer, in the fourth month, on the day dingsi, Gu, Earl of Xue, died. The Marquis of Jin sent Xun Li to console the duke at Ganhou. In autumn Duke Xian of Xue was buried. In winter Heigong came in flight, bringing Lan. In the twelfth month, on xinhai, the first day, there was an eclipse of the sun.
    readings:
      - {lemma: 適, pinyin: dí}
    variants:
      - lemma: 躒
        context: 躒于
        kind: textual
        text: 櫟
        witness: guliang
        note:
          zh: 《穀梁》經文把晉卿荀躒寫作「荀櫟」。
          en: The Guliang’s Annals writes the name of the Jin minister Xun Li with 櫟.
      - lemma: 躒
        context: 躒唁
        kind: textual
        text: 櫟
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》經文都把荀躒的名字寫作「櫟」。
          en: The Gongyang and the Guliang both write Xun Li’s name as 櫟.
      - lemma: 黑肱
        kind: textual
        text: 黑弓
        witness: gongyang
        note:
          zh: 《公羊》經文把這位邾國人的名字寫作「黑弓」，「弓」「肱」古音相近。
          en: The Gongyang names the defector 黑弓; 弓 and 肱 were close in ancient sound.
  - first: 010-716a.2
    last: 010-717a.1
    opening: 三十一年
    vernacular: 三十一年春季，周曆正月，《春秋》記「公在乾侯」，是說他在國外、國內都不能見容。
    english: 'In the spring of the thirty-first year, in the king’s first month, “the duke was at Ganhou”: this means that he could get on neither abroad nor at home.'
  - first: 010-717a.2
    last: 010-718a.1
    opening: 晉侯將以
    vernacular: 晉侯準備用軍隊送昭公回國。范獻子說：「如果召見季孫而他不來，那就確實不守臣道了，然後再討伐他，怎麼樣？」晉國人召見季孫。獻子派人私下對他說：「您一定要來，我擔保您沒有事。」季孫意如在適歷會見晉國的荀躒。荀躒說：「我們國君派我對您說：『為什麼趕走國君？有國君而不事奉，周朝有常設的刑罰。您還是考慮一下！』」季孫戴著練冠，穿著麻衣，光著腳走來，伏在地上回答說：「事奉國君，是臣求之不得的，怎敢逃避處罰的命令？國君如果認為臣有罪，請把臣囚禁在費邑，等候國君審查，也聽憑國君。如果因為先臣的緣故，不斷絕季氏，而只賜臣一死，也聽憑國君。如果不殺，也不讓臣流亡，那是國君的恩惠，臣死了也不會忘記。如果能跟隨國君回國，那本來就是臣的願望，怎敢有別的念頭？」
    english: 'The Marquis of Jin was going to restore the duke with an army. Fan Xianzi said, “If we summon Jisun and he does not come, he is truly no subject, and we can attack him then. How would that be?” Jin summoned Jisun. Xianzi sent him a private message: “Be sure to come. I guarantee that you will suffer no harm.” Jisun Yiru met Xun Li of Jin at Dili. Xun Li said, “Our ruler has sent me to say to you, ‘Why did you expel your ruler? For one who has a ruler and does not serve him, Zhou has a regular punishment. Consider it!’” Jisun came barefoot, in a mourning cap and hemp robe, prostrated himself, and replied, “To serve my ruler is what I have not been allowed to do. How dare I flee a sentence? If he thinks me guilty, let me be confined at Bi to await his investigation, as he wishes. Or for my forebears’ sake he may spare the Ji line and grant me death. If he neither kills nor banishes me, it will be his kindness, and though I die it will not perish. If I may follow him home, that has always been my wish. How dare I have any other thought?”'
    readings:
      - {lemma: 適, pinyin: dí}
      - {lemma: 費, pinyin: bì}
  - first: 010-718a.2
    last: 010-719a.1
    opening: 夏四月季
    vernacular: 夏季四月，季孫跟隨荀躒到乾侯。子家子說：「國君和他一起回去吧。一時的羞恥不能忍受，卻要終身羞恥嗎？」昭公說：「好。」眾人卻說：「就在這一句話了，國君一定要趕走他！」荀躒以晉侯的名義慰問昭公，並且說：「我們國君派我用君侯的名義責問意如，意如不敢逃避死罪，君侯還是回國吧！」昭公說：「貴國國君加恩顧念先君的友好，延及我這個流亡的人，要讓我回去打掃宗廟來事奉他，那麼我不能見那個人。我要是能見那個人，有河神為證！」荀躒捂著耳朵跑開，說：「我們國君唯恐獲罪，怎敢過問魯國的禍難！臣請回去向我們國君覆命。」他退出來對季孫說：「國君的怒氣還沒有消，您暫且回去主持祭祀。」子家子說：「國君乘一輛車進入魯軍，季孫一定和國君一起回去。」昭公想聽從。隨從們脅迫昭公，他沒能回去。
    english: In summer, in the fourth month, Jisun went with Zhi Bo, that is, Xun Li, to Ganhou. Zijiazi said, “Go home with him, my lord. If you cannot bear one humiliation, will you be humiliated all your life?” The duke agreed. But the others said, “It all hangs on one word. You must have him expelled!” Xun Li consoled the duke in the name of the Marquis of Jin, and said, “Our ruler has had me call Yiru to account in your name, and Yiru does not dare flee death. Please go home!” The duke said, “Your ruler kindly remembers our former rulers’ friendship and extends it to this exile. If he would send me home to sweep the ancestral temple and serve him, I cannot see that man. If I can ever see that man, may the Yellow River be witness!” Xun Li covered his ears and ran, saying, “Our ruler only fears giving offense. How dare he meddle in Lu’s troubles? Allow me to report to him.” Withdrawing, he told Jisun, “Your ruler’s anger has not abated. Go home for now and see to the sacrifices.” Zijiazi said, “If you drive into the Lu army with a single chariot, Jisun is sure to go home with you.” The duke wanted to do so, but his followers coerced him, and he could not go home.
    readings:
      - {lemma: 知, context: 知伯, pinyin: zhì}
      - {lemma: 好, pinyin: hào}
      - {lemma: 施, pinyin: yì}
      - {lemma: 夫, context: 夫人己, pinyin: fú}
      - {lemma: 夫, context: 夫人者, pinyin: fú}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 從, context: 從者, pinyin: zòng}
  - first: 010-719a.2
    last: 010-721a.1
    opening: 薛伯穀卒
    vernacular: 薛伯穀去世，因為是同盟國，所以《春秋》加以記載。秋季，吳國人侵襲楚國，攻打夷地，侵襲潛地、六地。楚國的沈尹戌率軍救援潛地，吳軍退走。楚軍把潛地的人遷到南岡，然後回去。吳軍又包圍弦地，左司馬戌、右司馬稽率軍救援弦地，到達豫章，吳軍又退走。這是開始採用伍子胥的計謀。
    english: Gu, Earl of Xue, died. He was a covenant ally, and so it is recorded. In autumn Wu invaded Chu, attacked Yi, and raided Qian and Lu. Xu, governor of Shen, led a Chu army to relieve Qian, and the Wu army withdrew. The Chu army moved Qian to Nangang and went home. The Wu army besieged Xian. Xu, marshal of the left, and Qi, marshal of the right, led an army to relieve it. When they reached Yuzhang, the Wu army withdrew. This was the first use of Zixu’s plan.
    readings:
      - {lemma: 稽, pinyin: jī}
  - first: 010-721a.2
    last: 010-722a.22
    opening: 冬邾黑肱
    vernacular: 冬季，邾國的黑肱帶著濫邑來投奔。他地位低賤，《春秋》卻記下名字，是因為重視土地。君子說：「名聲不可以不慎重，就像這樣啊，有時候有了名還不如沒有。帶著土地叛變，即使地位低賤，也一定記下地名，並且記下這個人的名字，使他永遠成為不義的人，不能磨滅。因此君子一有舉動就想到禮，一有行為就想到義；不為利益而做邪僻的事，不做有愧於道義的事。有的人想求名卻得不到，有的人想掩蓋，名字反而顯揚，這是懲罰不義。齊豹做衛國的司寇，是世襲的大夫，做事不義，《春秋》就把他記作『盜』。
    english: In winter Heigong of Zhu came in flight, bringing Lan. He was lowly, yet his name is recorded, because land is important. The gentleman says, “So careful must one be about one’s name! There are cases where having a name is worse than having none. When someone revolts with land, however lowly he is, the place must be recorded and the man named. He is unrighteous forever, and it cannot be erased. So when the gentleman moves he thinks of ritual, and when he acts he thinks of rightness. He does not swerve for profit or do what would shame him before rightness. Some seek a name and do not get it; some want to hide and their names are made plain. This is to punish the unrighteous. Qi Bao was Wey’s minister of justice and a hereditary grandee, but he acted unrighteously and is recorded as a ‘brigand.’
    readings:
      - {lemma: 夫, context: 夫有, pinyin: fú}
      - {lemma: 為, context: 為利, pinyin: wèi}
      - {lemma: 為, context: 為義, pinyin: wèi}
    famousLines:
      - {lemma: 或求名而不得或欲蓋而名章, english: Some seek a name and do not get it; some want to hide and their names are made plain.}
  - first: 010-722a.23
    last: 010-723a.1
    opening: 邾庶其莒
    vernacular: 「邾國的庶其、莒國的牟夷、邾國的黑肱帶著土地出逃，只是為了求口飯吃，並不求名。他們雖然低賤，卻一定要記下來。這兩類事，是用來懲戒放肆、去除貪婪的。如果自己歷經艱險，去危害在上的人，就能名聲顯揚，那麼好作亂的人就會爭著去做。如果竊取城邑、背叛國君來謀求大利，卻不留下惡名，那麼貪婪的人就會盡力去做。因此《春秋》把齊豹記作『盜』，記下三個叛逃者的名字，用來懲罰不義，譴責無禮，真是善於記事啊。所以說：《春秋》的措辭隱微而意思顯明，委婉而是非分明。在上位的人能使它的大義昭明，善人就得到鼓勵，惡人就感到畏懼，因此君子看重它。」
    english: '“Shuqi of Zhu, Mouyi of Ju and Heigong of Zhu left with their lands. They sought only a living, not a name. Lowly as they were, they had to be recorded. These two practices serve to punish recklessness and remove greed. If a man could win a shining name by risking himself to endanger the great, troublemakers would rush to do it. If one could steal a town and betray one’s ruler for great profit without being named, the greedy would put their strength into it. So the Annals records Qi Bao as a ‘brigand’ and names the three rebels, to punish the unrighteous and denounce the lack of ritual. How well it records! Hence it is said: the wording of the Annals is subtle yet clear, indirect yet discriminating. When those above can make it shine, the good are encouraged and the wicked are afraid. That is why the gentleman values it.”'
    readings:
      - {lemma: 難, context: 難之, pinyin: nàn}
      - {lemma: 數, pinyin: shǔ}
      - {lemma: 稱, pinyin: chèn}
  - first: 010-723a.2
    last: 010-724a.1
    opening: 十二月辛
    vernacular: 十二月初一辛亥日，發生日食。這天夜裡，趙簡子夢見一個小孩光著身子，按著節拍邊轉邊唱，早晨，讓史墨占夢，說：「我做了這樣的夢，今天又發生日食，是什麼意思？」史墨回答說：「六年以後的這個月，吳國大概要攻入郢都吧，但最終還是不能取勝。攻入郢都一定在庚辰日，因為這次日月在蒼龍的尾宿相會。庚午那天，太陽開始有變異。火勝過金，所以不能取勝。」
    english: In the twelfth month, on xinhai, the first day, there was an eclipse of the sun. That night Zhao Jianzi had dreamed of a naked boy turning about and singing. In the morning he had the scribe Mo interpret it, saying, “I had such a dream, and now the sun is eclipsed. What does it mean?” He replied, “In six years, in this month, Wu will surely enter Ying, but in the end it will not prevail. It is certain to enter on a gengchen day, since sun and moon are in the Dragon’s Tail. It was on the day gengwu that the sun first showed a blemish. Fire overcomes metal, and so Wu will not prevail.”
