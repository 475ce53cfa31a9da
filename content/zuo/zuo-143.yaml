section: zuo-xuan
title: {zh: 晉楚邲之戰, en: The Battle of Bi}
subtitle: {zh: 宣公十二年, en: 'Duke Xuan, year 12 (597 BCE)'}
aliases: [邲之戰, 止戈為武, 篳路藍縷, 先人有奪人之心, 剛愎自用, 知難而退, 武有七德, Jin Chu Bi Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 邲之戰是楚莊王稱霸的決定一役。傳文用大半篇幅寫晉軍將帥和戰不一、各行其是，真正的交鋒只是一場誤會引起的潰逃。敗退中的幾個小故事各見性情；戰後莊王拒築京觀，提出「止戈為武」和武有七德，是全篇的歸宿。
  en: Chu’s victory at Bi makes King Zhuang the leading ruler of his day. Most of the account concerns Jin’s quarreling commanders; the fighting itself begins by accident and ends in a scramble for boats. After a series of vivid episodes from the rout, the king refuses to build a monument of corpses and explains what warfare is for.
anthology: 晉軍救鄭來遲，主帥荀林父想退兵，副帥先縠卻擅自渡河，全軍只得跟進。兩名心懷怨氣的將領又去楚營挑釁，引得楚軍全線壓來。荀林父慌忙下令「先渡河的有賞」，士兵爭船，船裡砍下的手指多得可以用手捧。戰後有人勸楚莊王堆屍示威，莊王說：「止戈才是武。武有七德，我一樣也沒有。」祭過黃河便回國了。
corrections:
  - {segment: 007-231a.5, old: 》䷆之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 007-231a.6, old: ䷒，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 007-231a.21, old: 行謂之《, new: 行之謂《, reason: 'Received reading 之謂, as in sbck-zuo.'}
  - {segment: 007-233a.35, old: 「『, new: 『, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 007-233a.51, old: 良、, new: 良，, reason: Enumeration comma used after a topic.}
  - {segment: 007-233a.53, old: 叔、, new: 叔，, reason: Enumeration comma used after a topic.}
  - {segment: 007-238a.39, old: 之可也, new: 之也, reason: 可 is intruded; absent from sbck-zuo and siku-zuo.}
retained:
  - {segment: 007-230a.29, text: 君, reason: 'Edition difference, not a copying error: a witness has 軍 for 君.'}
paragraphs:
  - first: 007-230a.2
    last: 007-230a.21
    opening: 夏六月晉
    vernacular: 夏天六月，晉軍救援鄭國。荀林父率領中軍，先縠輔佐他；士會率領上軍，郤克輔佐他；趙朔率領下軍，欒書輔佐他。趙括、趙嬰齊任中軍大夫，鞏朔、韓穿任上軍大夫，荀首、趙同任下軍大夫。韓厥任司馬。到達黃河，聽說鄭國已經和楚國講和，桓子想要回去，說：「救鄭國已經來不及，又使百姓勞苦，出兵有什麼用？等楚軍回去再行動，也不算晚。」
    english: In summer, in the sixth month, the Jin army went to relieve Zheng. Xun Linfu commanded the central army, with Xian Hu as second; Shi Hui commanded the upper army, with Xi Ke as second; Zhao Shuo commanded the lower army, with Luan Shu as second. Zhao Kuo and Zhao Yingqi were high officers of the central army, Gong Shuo and Han Chuan of the upper, and Xun Shou and Zhao Tong of the lower. Han Jue was marshal. On reaching the Yellow River they heard that Zheng had already made peace with Chu. Huanzi, Xun Linfu, wished to turn back, saying, “We are too late for Zheng and would only wear out the people. What is the use? If we move after Chu has gone home, it will be soon enough.”
    variants:
      - lemma: 縠
        kind: textual
        text: 榖
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把先縠的名字寫作「榖」，讀音相同。
          en: The Shiwen records 榖 for Xian Hu’s name in another copy, with the same pronunciation.
  - first: 007-230a.22
    last: 007-230a.63
    opening: 隨武子曰
    vernacular: 隨武子說：「好。我聽說用兵，要看到對方有空隙才行動。德行、刑罰、政令、事務、典章、禮儀都不違背常道的國家，是不能與它為敵的，不能去征討這樣的國家。楚君討伐鄭國，惱恨它有二心，又哀憐它的卑順。背叛就討伐它，順服就赦免它，德行和刑罰都具備了。討伐背叛，是刑罰；安撫順服，是德行；這兩樣都樹立起來了。去年進入陳國，今年進入鄭國，百姓不覺得疲勞，國君沒有受到怨謗，政令是有常規的了。擺出荊尸的陣法出兵，行商、農夫、工匠、坐賈都不荒廢本業，步兵和車兵又很和睦，各種事務互不妨礙了。蒍敖做令尹，選用楚國好的典章；軍隊行進時，右軍傍著車轅，左軍搜集草蓐，前軍舉著茅旌探路以防意外，中軍制定謀略，後軍以精兵殿後。百官依照各自的旗幟行動，軍中的事務不等下令就已齊備，是能運用典章了。他們的國君選拔人才，同姓的從親族中挑選，異姓的從舊臣中挑選。
    english: Sui Wuzi, Shi Hui, said, “Good. I have heard that in war one watches for an opening before moving. A state that does not swerve in its virtue, punishments, government, affairs, statutes and ritual cannot be opposed; one does not campaign against it. When the ruler of Chu punished Zheng, he was angry at its disloyalty and pitied its humility. He attacked it when it rebelled and spared it when it submitted, so his virtue and his punishments are complete. To attack rebels is punishment; to be gentle with the submissive is virtue. Both are established. Last year he entered Chen and this year Zheng, yet the people are not weary and the ruler is not resented. His government has a steady course. When he marches in the Jingshi array, merchants, farmers, artisans and shopkeepers suffer no harm to their work, and foot soldiers and chariot crews are in harmony. His affairs do not interfere with one another. Wei Ao, as chief minister, has chosen the best statutes of Chu. On the march, the right keeps by the chariot poles, the left gathers bedding, the van carries signal flags against surprises, the center makes the plans, and the rear holds the strongest troops. Every officer moves according to his banner, and the army’s business is ready without orders. He knows how to use the statutes. In making appointments, the ruler chooses those of his own surname from his close kin, and those of other surnames from the old families.
    readings:
      - {lemma: 為, context: 為是, pinyin: wèi}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 罷, pinyin: pí}
      - {lemma: 賈, pinyin: gǔ}
      - {lemma: 奸, pinyin: gān, reason: {zh: 通「干」, en: 'For 干: interfere'}}
  - first: 007-230a.64
    last: 007-230a.96
    opening: 舉不失德
    vernacular: 選拔不遺漏有德行的人，賞賜不遺漏有功勞的人。老人得到額外的恩惠，旅客得到施與。君子和小人，各有規定的服飾。尊貴的有固定的尊位，低賤的有等級的威儀，禮儀沒有不順的了。德行樹立，刑罰施行，政令完備，事務合時，典章得到遵從，禮儀順當，怎麼能與它為敵？看到可行就前進，知道困難就後退，這是治軍的好辦法。兼併弱小的，攻打昏昧的，這是用武的好原則。您姑且整頓軍隊、籌劃武備吧！還有弱小而昏昧的國家，何必一定要打楚國？仲虺有句話說：『攻取動亂的，欺侮將亡的』，說的是兼併弱小。《汋》說：『啊，天子的軍隊多麼輝煌！率領他們攻取這昏昧的國家』，說的是攻打昏昧。《武》說：『功業強盛無比。』安撫弱小，攻打昏昧，來致力於功業所在，這就可以了。」
    english: '“Promotions do not pass over virtue, and rewards do not pass over service. The old receive extra kindness, and travelers receive gifts. Gentlemen and commoners each have their proper dress. The noble have their constant honors, and the lowly their degrees of dignity. Ritual is not violated. With virtue established, punishments enforced, government complete, affairs timely, statutes followed and ritual observed, how can we oppose him? To advance when it is possible and withdraw when it is plainly hard is good army management. To absorb the weak and attack the benighted is a good principle of war. For now, put the army in order and see to our defenses! There are still weak and benighted states. Why must it be Chu? Zhonghui had a saying, ‘Take the disordered and humble the doomed’: that is absorbing the weak. The ‘Zhuo’ says, ‘Oh, glorious the king’s army! He led it to take that darkened land’: that is striking the benighted. The ‘Wu’ says, ‘Matchless are his deeds.’ To soothe the weak and strike the benighted, and so work toward such deeds, is the right course.”'
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 於, pinyin: wū}
      - {lemma: 耆, context: 晦耆, pinyin: zhǐ}
      - {lemma: 耆, context: 弱耆, pinyin: zhǐ}
  - first: 007-230a.97
    last: 007-230a.113
    opening: 彘子曰不
    vernacular: 彘子說：「不行。晉國所以能稱霸，是因為軍隊勇武、臣子盡力。現在失去諸侯，不能說是盡力；有敵人卻不去追擊，不能說是勇武。從我們手裡失去霸業，還不如死。況且組成大軍出征，聽說敵人強大就退卻，不是大丈夫。受命做軍隊的統帥，卻落得個不是大丈夫的結果，只有各位能做到，我是不幹的。」
    english: 'Zhizi, Xian Hu, said, “No. Jin became overlord because its armies were valiant and its ministers exerted themselves. To lose the lords now cannot be called exertion; to have an enemy and not pursue him cannot be called valor. Better to die than let the overlordship be lost through us. Besides, to march out with a full army and retreat on hearing that the enemy is strong is unmanly. To be appointed commander and end as less than a man: you gentlemen may be capable of that, but I will not do it.”'
  - first: 007-231a.1
    last: 007-231a.29
    opening: 以中軍佐
    vernacular: 他帶著中軍副帥所屬的部隊渡過黃河。知莊子說：「這支軍隊危險了！《周易》裡有這種情形，在《師》卦變為《臨》卦的那一爻，說：『軍隊出動要靠紀律，紀律不好，就凶險。』辦事順著道理而成功叫作臧，反過來叫作否。眾人離散就變為柔弱，河流壅塞就變成沼澤。有紀律，指揮軍隊就如同指揮自己，所以叫作律。執行得不好，紀律就枯竭了。由充盈而枯竭，阻塞而又不整齊，所以凶險。水不流動叫作《臨》，有統帥卻不服從，還有比這更嚴重的『臨』嗎？說的就是這種情形了。果真遇上敵人，一定失敗，彘子要承擔這個罪責，即使免於戰死而回國，也必定有大禍。」
    english: 'He crossed the river with the troops of the second in command. Zhi Zhuangzi, Xun Shou, said, “This force is in danger! The Zhouyi has the case, in the line where Shi changes to Lin: ‘An army goes out under discipline. If that is not good, misfortune.’ To carry out a task obediently and complete it is ‘good’; to go against it is ‘not.’ A multitude scattered becomes weakness; a river blocked becomes a marsh. With discipline, an army responds like one’s own self; that is why it is called discipline. When that is not good, discipline runs dry. Full and then dry, obstructed and disordered: hence misfortune. Failure to flow is called Lin. To have a commander and not follow him: what could be more Lin than that? This is what the line means. If they do meet the enemy they are sure to be beaten, and Zhizi will be responsible. Even if he escapes and gets home, he will surely suffer a great calamity.”'
    readings:
      - {lemma: 知, pinyin: zhì}
      - {lemma: 否, context: 否臧凶, pinyin: pǐ}
      - {lemma: 否, context: 否眾, pinyin: pǐ}
      - {lemma: 否, context: 否臧且, pinyin: pǐ}
    variants:
      - lemma: 壅
        kind: textual
        text: 雍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「雍」，古書常借它表示壅塞。
          en: The Shiwen records 雍 in another copy, a common early way of writing “blocked.”
  - first: 007-231a.30
    last: 007-232a.22
    opening: 韓獻子謂
    vernacular: 韓獻子對桓子說：「彘子帶著一部分軍隊陷入敵手，您的罪就大了。您是元帥，軍隊不聽命令，是誰的罪過？失去屬國，又損失軍隊，罪已經很重，不如進軍。事情如果不成功，罪過還有人分擔。與其一個人獨擔罪責，六個人共同承擔，不是還好一些嗎？」於是全軍渡過黃河。楚王率軍北上，駐紮在郔地。沈尹率領中軍，子重率領左軍，子反率領右軍，準備到黃河飲馬以後就回國。聽說晉軍已經渡河，楚王想回去，寵臣伍參想要交戰。令尹孫叔敖不願意，說：「去年進入陳國，今年進入鄭國，不是沒有戰事了。打起來如果不能取勝，伍參的肉夠大家吃嗎？」伍參說：「如果戰事勝利，孫叔就是沒有謀略了。如果不勝，我伍參的肉將在晉軍那裡，你們還吃得到嗎？」
    english: Han Xianzi said to Huanzi, “If Zhizi is lost with his detachment, your guilt will be great. You are commander in chief. If the army disobeys orders, whose fault is it? To lose a dependent state and lose troops as well is already a heavy offense. Better to advance. If the affair fails, the blame can be divided. Rather than bear the guilt alone, is it not better for six men to share it?” So the army crossed. The Viscount of Chu had marched north and halted at Yan. The governor of Shen commanded the center, Zichong the left and Zifan the right. They meant to water their horses at the Yellow River and go home. Hearing that the Jin army had crossed, the king wished to withdraw, but his favorite Wu Can wished to fight. Chief Minister Sunshu Ao did not. He said, “Last year we entered Chen and this year Zheng. We have had no lack of campaigns. If we fight and do not win, will there be enough of Can’s flesh for us to eat?” Can said, “If we win, Sunshu will have proved a poor planner. If we do not, my flesh will be with the Jin army. How will you get to eat it?”
    readings:
      - {lemma: 重, context: 重將, pinyin: chóng}
      - {lemma: 將, context: 將左, pinyin: jiàng}
      - {lemma: 將, context: 將右, pinyin: jiàng}
      - {lemma: 飲, pinyin: yìn}
  - first: 007-232a.23
    last: 007-233a.16
    opening: 令尹南轅
    vernacular: 令尹把車轅轉向南方，掉轉大旗，伍參對楚王說：「晉國執政的是新人，還不能使命令通行。他的副帥先縠剛愎不仁，不肯聽從命令。他們的三位統帥，想專斷行事也辦不到。部下想聽令卻沒有作主的上級，大家聽從誰呢？這一仗，晉軍必敗。況且國君逃避別國的臣子，把國家的體面放在哪裡？」楚王對此感到難堪，告訴令尹調轉車轅向北，駐紮在管地等待晉軍。晉軍駐在敖、鄗兩山之間。鄭國的皇戌出使到晉軍中，說：「鄭國順從楚國，是為了保全國家，對晉國並沒有二心。楚軍屢次獲勝而驕傲，士氣已經衰疲，又不設防備。您去攻擊他們，鄭軍作為後繼，楚軍必敗。」彘子說：「打敗楚國，降服鄭國，就在這一次了。一定要答應他！」
    english: The chief minister turned his chariot south and reversed his banner. Wu Can said to the king, “Jin’s chief minister is new and cannot yet enforce his orders. His second, Xian Hu, is obstinate and unfeeling and will not obey. None of their three commanders can act on his own authority. The men would listen, but have no leader. Whom are they to follow? In this campaign the Jin army is sure to be beaten. Besides, if a ruler flees from subjects, what becomes of the altars of the state?” Stung by this, the king told the chief minister to turn the chariots north, and halted at Guan to wait. The Jin army lay between Ao and Qiao. Huang Xu of Zheng came to it as an envoy and said, “Zheng has followed Chu to save its altars; we have no divided heart. The Chu army is proud from repeated victories, it is worn out, and it takes no precautions. If you strike and the Zheng army supports you, Chu is sure to be beaten.” Zhizi said, “Here is our chance to defeat Chu and win Zheng. We must agree!”
    readings:
      - {lemma: 適, pinyin: dí}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 鄗, pinyin: qiāo, reason: {zh: 地名, en: A place name}}
  - first: 007-233a.17
    last: 007-233a.43
    opening: 欒武子曰
    vernacular: 欒武子說：「楚國自從戰勝庸國以來，他們的國君沒有一天不治理國人，教訓他們：百姓的生計不容易，禍患不知哪天就會到來，戒備警惕不可以鬆懈；在軍中，沒有一天不整治官兵，再三告誡他們：勝利不能永保，紂王百戰百勝而終究沒有後代，又用若敖、蚡冒駕著柴車、穿著破衣開闢山林的事蹟來教導他們。還規勸說：『百姓的生計在於勤勞，勤勞就不會匱乏。』這不能說是驕傲。先大夫子犯有句話說：『出兵理直就氣壯，理屈就氣衰。』是我們做事不合道德，向楚國招怨。我們理屈，楚國理直，這不能說他們衰疲。他們國君的親兵戰車分為兩廣，每廣有一卒，每卒又分為兩偏。
    english: 'Luan Wuzi said, “Ever since Chu conquered Yong, not a day has passed without its ruler taking his people in hand and teaching them that a livelihood is not easily won, that disaster may come any day, and that vigilance must never slacken. In the army, not a day passes without his reviewing the troops and warning them again that victory cannot be counted on, and that Zhòu won a hundred times yet left no heir. He teaches them how Ruo’ao and Fenmao opened up the hills and forests with brushwood carts and ragged clothes. He admonishes them, ‘The people’s livelihood lies in hard work; with hard work there is no want.’ They cannot be called proud. Our late high officer Zifan had a saying: ‘An army in the right is vigorous; one in the wrong is worn out.’ It is we who lack virtue and are courting Chu’s resentment. We are in the wrong and Chu in the right. They cannot be called worn out. Their ruler’s own chariots are divided into two squadrons, each of one company, and each company has two sections.'
    readings:
      - {lemma: 廣, context: 二廣, pinyin: guàng}
      - {lemma: 廣, context: 廣有, pinyin: guàng}
    famousLines:
      - {lemma: 民生在勤勤則不匱, english: The people’s livelihood lies in hard work; with hard work there is no want.}
  - first: 007-233a.44
    last: 007-233a.70
    opening: 右廣初駕
    vernacular: 右廣先駕車值勤，計算時刻直到中午，左廣就接替它，一直到黃昏。近臣按次序值夜，以防意外。這不能說是沒有防備。子良，是鄭國的賢良；師叔，是楚國尊崇的人。師叔進入鄭國結盟，子良住在楚國，楚國和鄭國是很親近的了。鄭國來勸我們作戰，我們勝了就來歸服，不勝就去投靠楚國，這是拿我們來占卜啊！鄭國的話不能聽從。」趙括、趙同說：「率領軍隊前來，就是為了尋找敵人。戰勝敵人，得到屬國，還等什麼？一定要聽彘子的！」知季說：「趙同、趙括，是自取禍殃的一類人。」
    english: '“The right squadron harnesses first and counts the hours until midday; then the left takes over until dusk. The household officers keep watch in turn through the night against surprises. They cannot be called unprepared. Ziliang is the best man in Zheng, and Shishu is highly honored in Chu. Shishu entered Zheng to make the covenant, and Ziliang is in Chu: the two states are close. They come urging us to fight. If we win they will come to us; if not, they will go to Chu. They are using us as a divination! Zheng must not be heeded.” Zhao Kuo and Zhao Tong said, “We led the army here for nothing but to seek the enemy. We can defeat the enemy and gain a dependent. Why wait? We must follow Zhizi!” Zhi Ji, Xun Shou, said, “Those two, of Yuan and Ping, are the kind who bring on calamity.”'
    readings:
      - {lemma: 廣, pinyin: guàng}
      - {lemma: 數, pinyin: shǔ}
      - {lemma: 知, pinyin: zhì}
  - first: 007-233a.71
    last: 007-234a.17
    opening: 趙莊子曰
    vernacular: 趙莊子說：「欒伯說得好啊！能實踐他的話，他一定會執掌晉國。」楚國的少宰來到晉軍，說：「我們國君年輕時就遭遇憂患，不善於辭令。聽說兩位先君往來於這條道路，是為了教導和安定鄭國，哪裡敢得罪晉國？各位不要久留了！」隨季回答說：「從前周平王命令我們的先君文侯說：『和鄭國一同輔佐周室，不要廢棄天子的命令！』現在鄭國不遵從，我們國君派群臣來責問鄭國，哪裡敢勞動貴國的候人？謹拜謝貴國國君屈尊賜命。」
    english: Zhao Zhuangzi said, “Well spoken, Luan Bo! If he lives up to his words, he is sure to lead Jin.” The junior steward of Chu came to the Jin army and said, “Our ruler met with sorrow in his youth and is not skilled with words. He has heard that two of our former rulers came and went by this road, only to instruct and settle Zheng. How would he dare give offense to Jin? Gentlemen, do not linger!” Sui Ji, Shi Hui, replied, “Long ago King Ping charged our former ruler Marquis Wen, ‘Join with Zheng in supporting the house of Zhou, and do not neglect the king’s command!’ Now Zheng does not comply, and our ruler has sent us to question it. How would we dare trouble your scouts? We venture to thank your ruler for the honor of his message.”
    readings:
      - {lemma: 行, pinyin: háng}
  - first: 007-234a.18
    last: 007-235a.17
    opening: 彘子以為
    vernacular: 彘子認為這是奉承，派趙括追上去更改，說：「我們的使者說錯了話。我們國君派群臣把大國的足跡從鄭國挪開，說：『不要躲避敵人！』群臣無法逃避這個命令。」楚王又派人向晉國求和，晉國人答應了，結盟的日期也定了。楚國的許伯為樂伯駕車，攝叔做車右，去向晉軍挑戰。許伯說：「我聽說挑戰的，駕車的人要疾馳得使旌旗傾斜，擦過敵人的營壘再回來。」樂伯說：「我聽說挑戰的，車左要用好箭射敵，替駕車的人握著韁繩，駕車的人下車，把馬排整齊，調好馬頸上的皮帶再回來。」
    english: Zhizi thought this fawning, and sent Zhao Kuo after the envoy to change it, saying, “Our spokesman misspoke. Our ruler sent us to remove your great state’s footprints from Zheng, and said, ‘Do not avoid the enemy!’ We have no way to evade that command.” The Viscount of Chu again sent to seek peace with Jin. The men of Jin agreed, and a day was set for the covenant. Xu Bo of Chu drove for Yue Bo, with She Shu as spearman on the right, to challenge the Jin army. Xu Bo said, “I have heard that in a challenge the driver speeds until the flag streams low, grazes the enemy’s ramparts, and returns.” Yue Bo said, “I have heard that in a challenge the man on the left shoots choice arrows and then takes the reins, while the driver gets down, lines up the horses and adjusts their harness, and then they return.”
  - first: 007-235a.18
    last: 007-236a.12
    opening: 攝叔曰吾
    vernacular: 攝叔說：「我聽說挑戰的，車右要衝進敵人的營壘，割下敵人的左耳，抓住俘虜再回來。」三個人都照自己聽說的做了，然後返回。晉國人追趕他們，從左右兩面夾攻。樂伯向左射馬，向右射人，夾攻的人不能前進。他只剩下一支箭了。有一隻麋鹿在前面跳出來，他射麋鹿，正中背脊。晉國的鮑癸正追在後面，樂伯讓攝叔捧著麋鹿獻給他，說：「因為今年還不到時令，應當進獻的禽獸還沒有送到，冒昧地拿牠給您的隨從做膳食。」鮑癸止住部下，說：「他們的車左善於射箭，車右善於辭令，都是君子啊。」三人都得以脫身。晉國的魏錡想做公族大夫沒有如願，因而惱怒，想讓晉軍失敗。他請求去挑戰，沒有獲准。請求出使，獲准了。他就前往楚軍，卻向楚軍請戰，然後回來。
    english: She Shu said, “I have heard that in a challenge the man on the right enters the ramparts, cuts off an ear, seizes a captive, and returns.” Each did as he had heard, and they turned back. The men of Jin pursued them, closing in from both sides. Yue Bo shot horses on the left and men on the right, and the wings could not advance. He had just one arrow left. An elaphure deer started up in front, and he shot it in the ridge of the back. Bao Gui of Jin was right behind. Yue Bo had She Shu present the deer to him, saying, “As it is not the season and the tribute of game has not arrived, I venture to offer this as a meal for your followers.” Bao Gui halted the pursuit, saying, “The man on the left shoots well, and the man on the right speaks well. They are gentlemen.” So they all escaped. Wei Qi of Jin had sought a place in the Ducal Lineage without success, and in his anger he wanted the Jin army defeated. He asked to deliver a challenge and was refused. He asked to go as an envoy and was allowed. He went, invited Chu to battle, and started back.
  - first: 007-236a.13
    last: 007-236a.39
    opening: 楚潘黨逐
    vernacular: 楚國的潘黨追趕他，到了熒澤，魏錡看見六隻麋鹿，射死一隻，回車獻給潘黨，說：「您有軍務在身，掌管獵物的人恐怕供應不上新鮮的野味吧？謹把牠獻給您的隨從。」叔黨下令撤回，不再追趕。趙旃想做卿沒有如願，又因為放走了楚國來挑戰的人而惱怒，請求去挑戰，沒有獲准。請求去召楚國人來結盟，獲准了，他和魏錡都奉命前往。郤獻子說：「兩個心懷怨恨的人去了，不加防備，必定失敗。」彘子說：「鄭國人勸我們作戰，不敢聽從；楚國人求和，又不能和好。出兵沒有一定的主張，多加防備做什麼？」
    english: Pan Dang of Chu chased him. At the Ying marsh, Wei Qi saw six deer, shot one, and turned to present it, saying, “You are busy with the war, and your huntsmen may not be keeping you in fresh meat. I venture to offer this to your followers.” Shu Dang, that is, Pan Dang, ordered the chase given up. Zhao Zhan had sought to become a minister without success, and was angry besides that the Chu challengers had got away. He asked to provoke a battle and was refused. He asked to summon Chu to the covenant and was allowed. He and Wei Qi both went under orders. Xi Xianzi said, “Two men with grudges have gone. If we do not prepare, we are sure to be beaten.” Zhizi said, “When Zheng urged us to fight, we dared not listen. When Chu sought peace, we could not be friendly. The army has no settled policy. What is the point of more preparations?”
    readings:
      - {lemma: 熒, pinyin: xíng, reason: {zh: 地名, en: A place name}}
      - {lemma: 鮮, pinyin: xiān}
      - {lemma: 挑, pinyin: tiǎo}
      - {lemma: 好, pinyin: hào}
  - first: 007-236a.40
    last: 007-238a.5
    opening: 士季曰備
    vernacular: 士季說：「還是防備的好。如果那兩個人激怒了楚國，楚國人突然襲來，我們馬上就會全軍覆沒，不如加以防備。楚國如果沒有惡意，撤除防備再結盟，對和好有什麼損害？如果懷著惡意而來，有了防備，就不會失敗。況且即使是諸侯相見，軍隊的守衛也不撤除，這就是警戒。」彘子不同意。士季派鞏朔、韓穿在敖山前面率領七處伏兵，所以上軍沒有戰敗。趙嬰齊派他的部下事先在黃河邊備好船隻，所以戰敗後能先渡河。潘黨趕走魏錡以後，趙旃在夜裡到達楚軍駐地，在軍門外鋪開蓆子坐下，派他的部下衝進去。
    english: Shi Ji said, “It is best to prepare. If those two anger Chu and its men fall on us, we shall lose the army in no time. Better to be ready. If Chu means no harm, we can stand down and make the covenant; how will that hurt our friendship? If it comes with ill intent and we are prepared, we shall not be beaten. Besides, even when lords meet, their guards are not withdrawn. That is vigilance.” Zhizi would not agree. Shi Ji had Gong Shuo and Han Chuan lay seven ambushes in front of Ao, and so the upper army was not defeated. Zhao Yingqi had his men get boats ready at the river beforehand, and so in the defeat he crossed first. After Pan Dang had chased off Wei Qi, Zhao Zhan reached the Chu army by night, spread a mat outside the camp gate, and sent his men in.
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 007-238a.6
    last: 007-238a.26
    opening: 楚子為乘
    vernacular: 楚王建立親兵車隊，每廣三十輛，分為左右兩廣。右廣雞叫時駕車，到中午卸車；左廣就接替它，到日落卸車。許偃為右廣駕車，養由基做車右；彭名為左廣駕車，屈蕩做車右。乙卯日，楚王乘坐左廣追趕趙旃。趙旃丟下戰車跑進樹林，屈蕩和他搏鬥，扯下了他的甲裳。晉國人怕那兩個人激怒楚軍，派出守衛用的軘車去接他們。潘黨望見揚起的塵土，派人飛馳報告說：「晉軍來了！」
    english: The Viscount of Chu had formed chariot squadrons of thirty, divided into left and right. The right harnessed at cockcrow and unharnessed at midday; then the left took over and unharnessed at sunset. Xu Yan drove in the right squadron, with Yang Youji as spearman on the right; Peng Ming drove in the left, with Qu Dang as spearman. On the day yimao, the king rode with the left squadron in pursuit of Zhao Zhan. Zhao Zhan abandoned his chariot and ran into a wood. Qu Dang grappled with him and got his armored skirt. The men of Jin, fearing that the two would anger the Chu army, sent guard wagons to meet them. Pan Dang saw their dust from afar and sent a man at full speed to report, “The Jin army is here!”
    readings:
      - {lemma: 乘, context: 乘廣, pinyin: shèng}
      - {lemma: 廣, context: 廣三, pinyin: guàng}
      - {lemma: 廣, context: 廣雞, pinyin: guàng}
      - {lemma: 說, context: 說左, pinyin: shuì}
      - {lemma: 說, context: 說許, pinyin: shuì}
      - {lemma: 廣, context: 廣養, pinyin: guàng}
      - {lemma: 廣, context: 廣屈, pinyin: guàng}
      - {lemma: 廣, context: 廣以, pinyin: guàng}
  - first: 007-238a.27
    last: 007-239a.1
    opening: 楚人亦懼
    vernacular: 楚國人也怕楚王陷入晉軍之中，就出營列陣。孫叔說：「前進！寧可我們逼近敵人，不要讓敵人逼近我們。《詩》說：『大戰車十輛，衝在前面開路』，這是要搶在敵人之先。《軍志》說『搶在敵人之先，可以奪去敵人的鬥志』，這是要逼近敵人。」於是急速進軍，戰車奔馳，士兵飛跑，掩殺晉軍。桓子不知道怎麼辦，在軍中擊鼓說：「先渡河的有賞！」中軍、下軍爭奪船隻，船裡被砍下的手指多得可以用手捧起來。
    english: 'The men of Chu for their part feared that the king would run into the Jin army, so they came out in battle order. Sunshu said, “Advance! Better that we press them than that they press us. The Songs say, ‘Ten great chariots go ahead to open the way’: that means forestalling the enemy. The Records of War says, ‘Forestall the enemy and you rob him of his will’: that means pressing him.” So they advanced at speed, chariots racing and soldiers running, and fell on the Jin army. Huanzi did not know what to do. He beat the drum in the midst of the army and cried, “A reward for those who cross the river first!” The central and lower armies fought over the boats, until the severed fingers in the boats could be scooped up in handfuls.'
    readings:
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 寧, pinyin: nìng}
  - first: 007-239a.2
    last: 007-239a.27
    opening: 晉師右移
    vernacular: 晉軍向右移動，上軍沒有動。工尹齊率領右翼方陣的士兵追擊下軍。楚王派唐狡和蔡鳩居告訴唐惠侯說：「我沒有德行而又貪心，以致遇上強敵，這是我的罪過。然而楚國如果不能取勝，也是您的羞恥。冒昧地藉助您的威靈，來幫助楚軍成功。」又派潘黨率領四十輛機動的後備戰車，跟隨唐侯組成左翼方陣，去追擊晉國的上軍。駒伯說：「要迎戰他們嗎？」隨季說：「楚軍士氣正旺，如果集中兵力對付我們，我軍必定全部覆沒，不如收兵撤離。分擔戰敗的指責，保全士兵的性命，不也可以嗎？」
    english: The Jin army shifted to the right, but the upper army did not move. Qi, the director of works, led the soldiers of the right phalanx in pursuit of the lower army. The Viscount of Chu sent Tang Jiao and Cai Jiuju to tell Marquis Hui of Tang, “Lacking virtue and being greedy, I have met a great enemy. The fault is mine. Yet if Chu does not win, it will be your disgrace too. I venture to borrow your spiritual power to carry the Chu army through.” He sent Pan Dang with forty reserve chariots to follow the Marquis of Tang as the left phalanx and go after the upper army. Ju Bo said, “Shall we wait for them?” Sui Ji said, “The Chu army is at the height of its vigor. If it masses against us, our force will be wiped out. Better to gather the men and leave. We shall share the blame and save lives. Is that not acceptable?”
    readings:
      - {lemma: 將, pinyin: jiàng}
      - {lemma: 拒, context: 拒卒, pinyin: jǔ, reason: {zh: 通「矩」, en: 'For 矩: phalanx'}}
      - {lemma: 拒, context: 拒以, pinyin: jǔ, reason: {zh: 通「矩」, en: 'For 矩: phalanx'}}
    variants:
      - lemma: 拒
        context: 拒卒
        kind: textual
        text: 矩
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「矩」。「拒」在這裡不是抵拒，而是方形的軍陣。
          en: The Shiwen records 矩, “square,” in another copy, confirming that 拒 here is a square formation.
  - first: 007-239a.28
    last: 007-242a.16
    opening: 殿其卒而
    vernacular: 他親自為部隊殿後而撤退，沒有戰敗。楚王見到右廣，準備換乘。屈蕩阻止他，說：「君王乘左廣開始作戰，也一定要乘它結束。」從此楚國的親兵車隊以左廣為先。晉國有人的兵車陷在坑裡，不能前進，楚國人教他們抽掉車前的橫木。稍微前進了一點，馬又盤旋不走，楚國人又教他們拔掉大旗，扔掉車軛，這才出了坑。晉國人回過頭來說：「我們可不像大國那樣經常逃跑啊。」趙旃用他的兩匹好馬幫助哥哥和叔父脫險，自己用別的馬駕車回來。遇到敵人不能逃脫，就丟下車跑進樹林。逢大夫和兩個兒子乘車經過，他叫兩個兒子不要回頭。兒子卻回頭說：「趙老先生在後面。」逢大夫對他們發怒，讓他們下車，指著一棵樹說：「就在這裡收你們的屍首。」他把登車的繩索遞給趙旃，使他脫了險。
    english: He brought up the rear of his troops and withdrew undefeated. The king saw the right squadron and was about to change to it. Qu Dang stopped him, saying, “You began with this one, and you must finish with it.” From then on, the left squadron had precedence in Chu. Some men of Jin had a chariot stuck in a hole and could not go on. The men of Chu advised them to pull off the front crossbar. They went a little way, and the horses wheeled about. The men of Chu then advised them to pull out the banner and throw off the yoke, and so they got out. They looked back and said, “We have not had your great state’s practice in running away.” Zhao Zhan used his two good horses to save his elder brother and his uncle, and came back with other horses. Meeting the enemy and unable to get away, he abandoned his chariot and ran into a wood. The high officer Pang was riding with his two sons and told them not to look back. They looked back and said, “Old Zhao is behind us.” Furious, he made them get down, pointed to a tree and said, “I shall find your bodies there.” He handed Zhao Zhan the mounting cord, and so saved him.
    readings:
      - {lemma: 廣, context: 廣將, pinyin: guàng}
      - {lemma: 乘, context: 乘廣, pinyin: shèng}
      - {lemma: 廣, context: 廣先, pinyin: guàng}
      - {lemma: 廣, context: 廣隊, pinyin: guàng}
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 還, pinyin: xuán}
      - {lemma: 數, pinyin: shuò}
      - {lemma: 逢, pinyin: páng, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 女, pinyin: rǔ}
  - first: 007-242a.17
    last: 007-245a.1
    opening: 明日以表
    vernacular: 第二天，逢大夫按照標記去收屍，兩個兒子都被殺了，屍體疊在那棵樹下。楚國的熊負羈俘虜了知罃，知莊子帶著自己的族兵返回去找，廚武子駕車，下軍的士兵有很多跟著他。他每次射箭，抽出箭來，如果是好箭，就放進廚子的箭袋裡。廚子發怒說：「不去找兒子，卻愛惜蒲柳做的箭，董澤的蒲柳，難道用得完嗎？」知季說：「不抓到別人的兒子，我的兒子能換得回來嗎？這就是我不能隨便射箭的緣故。」他射中連尹襄老，得到他的屍體，就裝在車上；又射中公子穀臣，俘虜了他。帶著這兩個人回去。到了黃昏，楚軍駐紮在邲地。晉國剩餘的軍隊已經不能成軍，連夜渡河，喧嚷聲也整夜不斷。
    english: The next day he went to the marker for their bodies; both had been killed and lay one on the other beneath the tree. Xiong Fuji of Chu captured Zhi Ying. His father, Zhi Zhuangzi, turned back with his kinsmen, with Chu Wuzi driving, and many men of the lower army followed. Whenever he drew an arrow to shoot and it was a choice one, he put it in Chuzi’s quiver. Chuzi said angrily, “Instead of seeking your son, you are saving willow shafts. Can the willows of Dong Marsh ever be used up?” Zhi Ji said, “Without another man’s son, can I get mine? That is why I cannot shoot at random.” He shot Xiang Lao, the Lianyin, killed him, and loaded his body on the chariot; he shot Gongzi Guchen and took him prisoner. With these two he returned. At dusk, the Chu army camped at Bi. The remnants of the Jin army could not form a camp. They crossed the river in the dark, and the noise went on all night.
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 知, context: 知罃, pinyin: zhì}
      - {lemma: 知, context: 知莊, pinyin: zhì}
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 知, context: 知季, pinyin: zhì}
  - first: 007-245a.2
    last: 007-245a.35
    opening: 丙辰楚重
    vernacular: 丙辰日，楚軍的輜重到達邲地，於是進駐衡雍。潘黨說：「君王何不修築顯示武功的營壘，收集晉國人的屍體堆成京觀？臣聽說戰勝敵人一定要昭示子孫，使他們不忘武功。」楚王說：「這不是你所懂得的。從文字上看，止、戈合起來就是『武』。武王戰勝商朝，作《頌》說：『收起干戈，藏好弓箭。我追求美好的德行，施行在這華夏大地，確實能成就王業而保有天下。』又作《武》，它的末章說：『致力奠定你的功業。』第三章說：『布陳這功德而繼續發揚，我去征伐只為求得安定。』第六章說：『安定萬邦，屢獲豐年。』武，是用來禁止暴虐、收起兵器、保持強大、奠定功業、安定百姓、調和大眾、豐富財物的，所以要讓子孫不忘記這些篇章。
    english: On the day bingchen, the Chu baggage train reached Bi, and the army went on to halt at Hengyong. Pan Dang said, “Why not build a victory camp and gather the Jin dead into a great mound? I have heard that a victory must be displayed to one’s descendants, so that the feat of arms is not forgotten.” The Viscount of Chu said, “This is not something you understand. In writing, ‘stop’ and ‘dagger-axe’ make ‘martial.’ When King Wu conquered Shang, he made a hymn that says, ‘Put away shields and dagger-axes; case the bows and arrows. I seek admirable virtue, to spread through this land of Xia. Truly the king will preserve it.’ He also made the ‘Wu,’ whose last stanza says, ‘You have made your achievement firm.’ The third says, ‘Spread this and carry it on; we go forth seeking only peace.’ The sixth says, ‘He calms the myriad states, and rich harvests come again and again.’ The martial is that which checks violence, puts away weapons, preserves greatness, secures achievement, gives peace to the people, harmonizes the multitude and increases wealth. That is why descendants are taught not to forget these stanzas.
    readings:
      - {lemma: 觀, pinyin: guàn}
      - {lemma: 夫, context: 夫文, pinyin: fú}
      - {lemma: 耆, pinyin: zhǐ}
      - {lemma: 夫, context: 夫武, pinyin: fú}
    variants:
      - lemma: 鋪
        kind: textual
        text: 敷
        witness: shijing-295
        note:
          zh: 今本《周頌·賚》作「敷時繹思」，「敷」「鋪」都是布陳的意思。楚莊王把這首詩算作《武》的第三章。
          en: The received Song “Lai” has 敷, also “to spread.” King Zhuang counts this separate Song as the third stanza of the “Wu.”
    famousLines:
      - {lemma: 止戈為武, english: “Stop” and “dagger-axe” make “martial.”}
  - first: 007-245a.36
    last: 007-246a.1
    opening: 今我使二
    vernacular: 現在我使兩國士兵暴露屍骨，這是暴虐了；炫耀武力來威嚇諸侯，兵器沒有收起了；暴虐而不收起兵器，怎能保持強大？晉國還在，怎能奠定功業？違背百姓願望的事還很多，百姓怎能安定？沒有德行而勉強和諸侯相爭，憑什麼調和大眾？從別人的危難中取利，以別人的動亂為安樂，當作自己的榮耀，憑什麼豐富財物？武有七種德行，我一種也沒有，拿什麼昭示子孫？還是為先君修一座廟，報告戰事成功就罷了，武不是我的功業。古代的聖明君王討伐不恭敬的國家，抓住那些罪魁禍首，殺了埋成土丘，作為最大的刑戮，這才有了京觀，用來懲戒邪惡。現在晉國沒有什麼罪可指，士兵又都是竭盡忠誠、為國君的命令而死，又怎麼能築京觀呢？」於是在黃河邊祭祀，修建先君的廟，報告戰事成功，然後回國。
    english: '“Now I have left the bones of two states lying exposed: that is violence. I have paraded my troops to overawe the lords: weapons are not put away. Being violent and not putting weapons away, how can I preserve greatness? Jin still stands, so how have I secured an achievement? I have gone against the people’s wishes in much, so what peace have they? Lacking virtue, I contend for the lords by force, so how do I harmonize the multitude? I profit from others’ peril and take comfort in their disorder, and count it my glory, so how do I increase wealth? The martial has seven virtues, and I have not one. What have I to show my descendants? Let us make a shrine to our former rulers and report that the task is done, no more. The martial is not my achievement. In ancient times, enlightened kings attacked the irreverent, took the whales among them and heaped earth over them, as the supreme punishment. That is how there came to be great mounds, to warn the depraved. Now no guilt can be laid anywhere, and these men all died in utmost loyalty to their ruler’s command. How can I make a mound of them?” He sacrificed to the Yellow River, built a shrine to the former rulers, reported that the task was done, and went home.'
    readings:
      - {lemma: 暴, context: 暴骨, pinyin: pù}
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 觀, context: 觀以, pinyin: guàn}
      - {lemma: 觀, context: 觀乎, pinyin: guàn}
    variants:
      - lemma: 暴
        context: 暴骨
        kind: textual
        text: 曝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「曝骨」，把暴露的「暴」與緊接著的暴虐的「暴」分別開來。
          en: The Shiwen records 曝, “expose,” in another copy, distinguishing it from the 暴, “violence,” that follows at once.
      - lemma: 何
        context: 又何
        kind: textual
        text: 可
        witness: qijing-kaowen
        note:
          zh: 《考文》記別本作「又可以為京觀乎」，由問憑什麼變成反問可不可以，結論相同。
          en: 'The Kaowen reports 可 for 何: “Can I make a mound of them?” rather than “How can I?”'
