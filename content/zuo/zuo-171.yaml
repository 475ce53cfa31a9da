section: zuo-cheng
title: {zh: 晉楚鄢陵之戰, en: The Battle of Yanling}
subtitle: {zh: 成公十六年, en: 'Duke Cheng, year 16 (575 BCE)'}
aliases: [鄢陵之戰, 好整以暇, 外寧必有內憂, 甚囂塵上, 養由基射呂錡, 巢車之望, 塞井夷竈, Jin Chu Yan Ling Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄢陵之戰是晉、楚爭霸的第三次大戰，晉國獲勝，范文子卻自始至終憂心忡忡，認為外患一去，內亂必起。寫法上最精彩的是楚王登巢車一段，晉軍的動靜全由一問一答映出；戰場上脫盔致敬、送酒給敵將等細節，保留著貴族戰爭的禮節。
  en: Jin wins its third great battle with Chu, though Fan Wenzi dreads victory, believing that peace abroad will bring strife at home. In a celebrated scene, Jin’s preparations are seen entirely through questions and answers on a Chu watchtower. Amid the fighting, nobles doff helmets and send wine to the enemy; a drunken general decides the outcome.
anthology: 楚王登上高高的巢車，眺望晉營，身後站著從晉國逃來的伯州犁。兵車左右奔跑，是做什麼？在召集軍官。張起帳幕了？在向先君占卜。喧嚷起來，塵土飛揚了？在填井平灶，準備列陣。這一仗從清早打到星星出來，楚王被射瞎了一隻眼。夜裡他召主將子反商量再戰，子反卻醉得起不來。楚王歎息說是天意，連夜退兵了。
corrections:
  - {segment: 008-342a.2, old: 子，, new: 子、, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 008-357a.11, old: 復徒，, new: 復從，, reason: 'Received reading 從, as in sbck-zuo and siku-zuo.'}
  - {segment: 008-359a.4, old: 州犂侍, new: 州犁侍, reason: Rare graphic form of 犁.}
  - {segment: 008-359a.34, old: 州犂以, new: 州犁以, reason: Rare graphic form of 犁.}
  - {segment: 008-359a.46, old: 而四軍, new: 而三軍, reason: 'Received reading 三, as in sbck-zuo and siku-zuo.'}
  - {segment: 008-359a.52, old: ䷗，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 008-360a.17, old: 官、, new: 官，, reason: Enumeration comma used after a topic.}
  - {segment: 008-360a.19, old: 官、, new: 官，, reason: Enumeration comma used after a topic.}
  - {segment: 008-360a.21, old: 局、, new: 局，, reason: Enumeration comma used after a topic.}
  - {segment: 008-361a.19, old: 姓、, new: 姓，, reason: Enumeration comma used after a topic.}
  - {segment: 008-361a.21, old: 姓、, new: 姓，, reason: Enumeration comma used after a topic.}
  - {segment: 008-362a.9, old: 有𩎟韋, new: 有韎韋, reason: Rare graphic form of 韎.}
  - {segment: 008-363a.4, old: 之？, new: 之！, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 008-368a.14, old: 重復謂, new: 重使謂, reason: 'Received reading 使, as in sbck-zuo and siku-zuo.'}
retained:
  - {segment: 008-355a.49, text: 厎, reason: 厎 and 底 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 008-333a.2
    last: 008-340a.8
    opening: 十有六年
    kind: annals
    vernacular: 十六年春天，周曆正月，下雨，樹上結了冰。夏四月辛未日，滕子去世。鄭國的公子喜率領軍隊侵襲宋國。六月丙寅日，初一，發生日食。晉侯派欒黶來請求出兵。甲午日，月末，晉侯與楚子、鄭伯在鄢陵交戰。楚子和鄭軍大敗。楚國殺了它的大夫公子側。秋天，成公到沙隨與晉侯、齊侯、衛侯、宋國的華元、邾國人相會，晉侯不接見成公。
    english: In the sixteenth year, in spring, in the king’s first month, it rained and the trees were coated with ice. In summer, in the fourth month, on the day xinwei, the Viscount of Teng died. Prince Xi of Zheng led an army and invaded Song. In the sixth month, on the day bingyin, the first of the month, there was an eclipse of the sun. The Marquis of Jin sent Luan Yan to ask for troops. On the day jiawu, the last of the month, the Marquis of Jin fought the Viscount of Chu and the Earl of Zheng at Yanling. The Viscount of Chu and the Zheng army were routed. Chu put to death its grandee Prince Ce. In autumn the duke went to meet the Marquis of Jin, the Marquis of Qi, the Marquis of Wey, Hua Yuan of Song and men of Zhu at Shasui, but was not received.
    variants:
      - lemma: 子
        context: 子喜
        kind: textual
        text: 孫
        witness: guliang
        note:
          zh: 《穀梁》經文作「公孫喜」；子罕是鄭穆公的兒子，應當稱「公子」。
          en: The Guliang’s Annals calls him Gongsun, a ruler’s grandson. Zihan was a son of Duke Mu, so “Prince” is right.
  - first: 008-341a.2
    last: 008-348a.3
    opening: 公至自會
    kind: annals
    vernacular: 成公從盟會回國。成公會合尹子、晉侯、齊國的國佐、邾國人攻打鄭國。曹伯從京師回國。九月，晉國人逮捕季孫行父，把他安置在苕丘。冬十月乙亥日，叔孫僑如逃奔齊國。十二月乙丑日，季孫行父與晉國的郤犨在扈地結盟。成公從盟會回國。乙酉日，處死公子偃。
    english: The duke returned from the meeting. The duke joined the Viscount of Yin, the Marquis of Jin, Guo Zuo of Qi and men of Zhu in attacking Zheng. The Earl of Cao went home from the royal capital. In the ninth month the men of Jin seized Jisun Xingfu and lodged him at Tiaoqiu. In winter, in the tenth month, on the day yihai, Shusun Qiaoru fled to Qi. In the twelfth month, on the day yichou, Jisun Xingfu made a covenant with Xi Chou of Jin at Hu. The duke returned from the meeting. On the day yiyou, Prince Yan was executed.
    variants:
      - lemma: 苕
        kind: textual
        text: 招
        witness: gongyang
        note:
          zh: 《公羊》經文把季孫行父被拘留的地方寫作「招丘」。
          en: The Gongyang’s Annals names the place of Jisun Xingfu’s detention Zhaoqiu rather than Tiaoqiu.
  - first: 008-350a.2
    last: 008-354a.1
    opening: 十六年春
    vernacular: 十六年春天，楚子從武城派公子成用汝水以南的田地向鄭國求和。鄭國背叛晉國，子駟到武城與楚子結盟。夏四月，滕文公去世。鄭國的子罕攻打宋國，宋國的將鉏、樂懼在汋陂打敗了他。宋軍退兵，駐紮在夫渠，不加戒備。鄭國人伏兵襲擊，在汋陵打敗他們，俘獲了將鉏、樂懼。這是因為宋國仗著打了勝仗。衛侯攻打鄭國，到達鳴鴈，是為了晉國的緣故。
    english: In the spring of the sixteenth year, the Viscount of Chu sent Prince Cheng from Wucheng to offer Zheng the fields south of the Ru in return for an alliance. Zheng broke with Jin, and Zisi went to make a covenant with the Viscount of Chu at Wucheng. In summer, in the fourth month, Duke Wen of Teng died. Zihan of Zheng attacked Song, and Jiang Chu and Yue Ju of Song defeated him at Zhuobei. They withdrew, camped at Fuqu and set no watch. The men of Zheng ambushed them, defeated them at Zhuoling and captured both, for Song had presumed on its victory. The Marquis of Wey attacked Zheng as far as Mingyan, on Jin’s behalf.
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 為, pinyin: wèi}
  - first: 008-354a.2
    last: 008-355a.8
    opening: 晉侯將伐
    vernacular: 晉侯準備攻打鄭國。范文子說：「如果依我的心願，諸侯都背叛了，晉國的禍患才可以緩解。如果只有鄭國背叛，晉國的憂患馬上就會到來。」欒書說：「不能在我們這一代失去諸侯，一定要攻打鄭國。」於是發兵。欒書統率中軍，士燮輔佐他；郤錡統率上軍，荀偃輔佐他；韓厥統率下軍；郤至輔佐新軍。荀罃留守國內。郤犨前往衛國，接著到齊國，都是去請求出兵。欒黶來我國請求出兵。孟獻子說：「晉國有勝算了。」戊寅日，晉軍出發。鄭國人聽說晉國出兵，派使者報告楚國，姚句耳一同前往。楚子救援鄭國。司馬子反統率中軍，令尹子重統率左軍，右尹子辛統率右軍。
    english: The Marquis of Jin was about to attack Zheng. Fan Wenzi said, “If I had my wish, all the lords would revolt, and then Jin might find relief. If only Zheng revolts, Jin’s troubles will come while we stand waiting.” Luan Shu said, “We must not lose the lords in our time. We must attack Zheng.” So the army was raised. Luan Shu commanded the central army, with Shi Xie as second; Xi Qi the upper army, with Xun Yan as second; and Han Jue the lower army. Xi Zhi was second in the new army, and Xun Ying stayed to guard the state. Xi Chou went to Wey and then to Qi to ask for troops, and Luan Yan came to ask us. Meng Xianzi said, “They will win.” On the day wuyin the Jin army set out. Hearing of it, Zheng sent word to Chu, and Yao Gou’er went along. The Viscount of Chu came to Zheng’s rescue. The marshal Zifan commanded the central army, the prime minister the left, and Zixin, governor of the right, the right.
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 將, context: 將左, pinyin: jiàng}
      - {lemma: 將, context: 將右, pinyin: jiàng}
  - first: 008-355a.9
    last: 008-355a.52
    opening: 過申子反
    vernacular: 楚軍經過申地，子反進去拜見申叔時，說：「這次出兵會怎麼樣？」申叔時回答說：「德行、刑罰、和順、道義、禮法、信用，是作戰的器具。德行用來施恩，刑罰用來糾正邪惡，和順用來事奉神明，道義用來建立利益，禮法用來順應時節，信用用來保守事物。百姓生活富足，德行就端正；使用得利，做事就有節度；順應時節，萬物就有收成；上下和睦，行事沒有違逆，所求無不具備，人人都知道準則。所以《詩》說：『安置我們眾多的百姓，無不合乎你的準則。』因此神明降福，四時沒有災害，百姓生活豐厚，同心聽命，沒有人不盡力服從上面的命令，拚死去補充戰死者的空缺，這是戰爭取勝的原因。現在楚國對內拋棄百姓，對外斷絕友好；褻瀆莊嚴的盟約，說話不算數；違背農時出兵，使百姓疲勞來滿足私欲。百姓不知道什麼是信用，進也是罪，退也是罪。人人都為自己的下場擔憂，誰肯拚死？您努力吧！我再也見不到您了。」
    english: As they passed Shen, Zifan went in to see Shen Shushi and asked, “How will the campaign go?” He replied, “Virtue, punishment, piety, rightness, ritual and good faith are the instruments of war. Virtue bestows kindness, punishment corrects wrong, piety serves the spirits, rightness establishes benefit, ritual follows the seasons, and good faith preserves things. When the people live well their virtue is correct; when their resources serve them their work is measured; when the seasons are followed things ripen. High and low are in harmony, nothing goes awry in their dealings, every need is supplied, and each knows his standard. Thus the Songs says, ‘You have established our many people, and none but follows your standard.’ So the spirits send blessings, the seasons bring no disasters, and the people live in plenty and obey with one accord. All give their strength to follow orders from above and face death to fill the gaps in the ranks. That is how battles are won. Now Chu abandons its people at home and breaks its friendships abroad. It profanes a solemn covenant and eats its words. It marches out of season and wears out the people to have its way. They do not know what to trust, and are guilty whether they advance or retreat. When men are worrying about what will become of them, who will face death? Do your best, sir! I shall not see you again.”
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 奸, pinyin: gān}
    variants:
      - lemma: 吾不復見子矣
        kind: textual
        text: 吾不見子矣
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「復」字，只說「見不到您了」，少了「再」的意思。
          en: 'The Shiwen records a copy without “again”: simply “I shall not see you.”'
  - first: 008-355a.53
    last: 008-357a.1
    opening: 姚句耳先
    vernacular: 姚句耳先回到鄭國，子駟向他詢問。他回答說：「楚軍行進很快，經過險要的地方隊伍不整齊。太快就考慮不周，不整齊就亂了行列。考慮不周，行列混亂，靠什麼作戰？楚國恐怕靠不住。」五月，晉軍渡過黃河。聽說楚軍快到了，范文子想回去，說：「我們假裝逃避楚軍，可以緩解憂患。會合諸侯，不是我們能做到的，留給有能力的人吧。我們群臣如果能和睦地事奉國君，就很夠了。」欒書說：「不行。」
    english: Yao Gou’er came home ahead, and Zisi questioned him. He replied, “They march fast and do not keep order in the defiles. Haste means loss of purpose, and disorder means loss of formation. With both lost, how will they fight? I fear that Chu will be of no use.” In the fifth month the Jin army crossed the Yellow River. Hearing that Chu was near, Fan Wenzi wanted to turn back. He said, “If we pretend to flee from Chu, we can put off our troubles. Uniting the lords is beyond us; let us leave it to those who can. If we ministers can serve our ruler in harmony, that is quite enough.” Luan Shu said, “No.”
    readings:
      - {lemma: 喪, context: 喪列, pinyin: sàng}
      - {lemma: 喪, context: 喪將, pinyin: sàng}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 遺, pinyin: wèi}
  - first: 008-357a.2
    last: 008-358a.1
    opening: 六月晉楚
    vernacular: 六月，晉、楚兩軍在鄢陵相遇。范文子不想交戰。郤至說：「韓原之戰，惠公沒能整軍而歸；箕之戰，先軫沒能回來覆命；邲之戰，荀伯沒能再同楚軍周旋，這都是晉國的恥辱。您也見過先君時代的事了。現在我們躲避楚軍，就又增加恥辱了。」范文子說：「我們先君屢次作戰，是有原因的。秦國、狄人、齊國、楚國都很強，不盡力，子孫就會衰弱。現在三個強敵已經順服，敵人只剩楚國了。只有聖人才能做到內外都沒有憂患。如果不是聖人，外部安寧就必定有內部的憂患，何不放過楚國，把它當作外部的戒懼呢？」
    english: In the sixth month Jin and Chu met at Yanling. Fan Wenzi did not want to fight. Xi Zhi said, “At Han, Duke Hui did not bring his army home in order. At Ji, Xian Zhen did not return to report. At Bi, Xun Linfu did not face the enemy again. All these are Jin’s disgraces, and you too have seen what happened under our former rulers. To avoid Chu now would add another.” Fan Wenzi said, “Our former rulers had reason to fight so often. Qin, the Di, Qi and Chu were all strong, and without every effort their descendants would have been weakened. Now three of those powers have submitted, and only Chu is our match. Only a sage can be free of trouble both abroad and at home. For anyone else, peace abroad is sure to mean trouble at home. Why not leave Chu to be something outside for us to fear?”
    readings:
      - {lemma: 亟, pinyin: qì}
    famousLines:
      - {lemma: 自非聖人外寧必有內憂, english: 'For anyone but a sage, peace abroad is sure to mean trouble at home.'}
  - first: 008-358a.2
    last: 008-359a.1
    opening: 甲午晦楚
    vernacular: 甲午日，正是月末，楚軍清早逼近晉軍擺開陣勢。晉國的軍官為此擔心。范匄快步上前，說：「填掉水井，鏟平爐灶，就在軍營裡列陣，把行列間的通道放寬。晉、楚都是上天所扶助的，擔心什麼？」他父親范文子拿起戈來趕他，說：「國家的存亡，是天意，小孩子懂得什麼？」欒書說：「楚軍輕浮，我們加固營壘等著，三天他們必定退兵。退兵時再追擊，必定獲勝。」郤至說：「楚軍有六個空子，不可錯過。他們的兩位卿互相仇視，楚王的親兵用的都是舊家子弟，鄭軍列了陣卻不整齊，蠻人有軍隊卻不成陣，列陣不避開月末的忌日，士兵在陣中喧鬧，各陣合攏後更加喧鬧。各軍都只顧後路，沒有鬥志；舊家子弟未必精良，又犯了天忌，我們必定能戰勝他們。」
    english: On the day jiawu, the last of the month, Chu drew up at dawn hard against the Jin camp, and the officers were worried. Fan Gai hurried forward and said, “Fill in the wells, level the stoves, form up inside the camp and open lanes at the head of the columns. Heaven may favor either Jin or Chu. Why worry?” His father Fan Wenzi chased him with a halberd, saying, “The life or death of a state rests with Heaven. What does a boy know of it?” Luan Shu said, “The Chu army is flighty. If we strengthen our ramparts and wait, it is sure to withdraw in three days. Strike as it withdraws and we are sure to win.” Xi Zhi said, “Chu has six weaknesses, and we must not miss them. Its two ministers hate each other. The royal guard is drawn from the old families. Zheng is drawn up, but not in order. The Man have an army but no formation. They have formed up without avoiding the last day of the month. They are noisy in the ranks, and noisier as they close up. Each is looking behind him, and none has a mind to fight. Men of old families are not necessarily good, and they have broken Heaven’s taboo. We are sure to beat them.”
    readings:
      - {lemma: 陳, context: 陳軍, pinyin: zhèn}
      - {lemma: 陳, context: 陳於, pinyin: zhèn}
      - {lemma: 行, pinyin: háng}
      - {lemma: 窕, pinyin: tiāo, reason: {zh: 通「佻」, en: 'For 佻: flighty'}}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 陳, context: 鄭陳, pinyin: zhèn}
      - {lemma: 陳, context: 不陳, pinyin: zhèn}
      - {lemma: 陳, context: 陳不, pinyin: zhèn}
      - {lemma: 陳, context: 在陳, pinyin: zhèn}
  - first: 008-359a.2
    last: 008-359a.33
    opening: 楚子登巢
    vernacular: 楚子登上巢車，瞭望晉軍。子重派太宰伯州犁侍立在楚王身後。楚王說：「兵車向左右奔馳，是做什麼？」伯州犁說：「是召集軍官。」「都聚集到中軍了。」伯州犁說：「是一起商議。」「帳幕張開了。」伯州犁說：「是在先君的神位前虔誠地占卜。」「帳幕撤掉了。」伯州犁說：「是要發布命令。」「喧鬧得厲害，而且塵土飛揚起來了。」伯州犁說：「是要填井平灶，排列陣勢。」「都上車了，車左車右又拿著兵器下來了。」伯州犁說：「是聽誓師的命令。」「要打了嗎？」伯州犁說：「還不能知道。」「上了車，車左車右又都下來了。」伯州犁說：「是作戰前的祈禱。」
    english: The Viscount of Chu climbed a tower wagon to view the Jin army, and Zichong had the grand steward Bo Zhouli stand behind him. The king said, “They are galloping left and right. Why?” “They are summoning the officers.” “They have all gathered in the central army.” “They are taking counsel.” “They have put up a tent.” “They are reverently divining before their former rulers.” “They have taken the tent down.” “They are about to issue orders.” “There is a great din, and dust is rising.” “They are going to fill the wells, level the stoves and form ranks.” “They have all mounted, and now the men on left and right are getting down with their weapons.” “They are hearing the oath.” “Will they fight?” “One cannot tell yet.” “They mounted, and the men on left and right have all got down again.” “That is the prayer before battle.”
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 行, pinyin: háng}
    variants:
      - lemma: 巢
        kind: textual
        text: 轈
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「轈」，解作像鳥巢一樣高、用來瞭望敵人的兵車。
          en: The Shuowen has 轈, defined as a war wagon as high as a nest, used for watching the enemy.
  - first: 008-359a.34
    last: 008-359a.58
    opening: 伯州犁以
    vernacular: 伯州犁把晉侯親兵的情況告訴楚王。苗賁皇在晉侯身邊，也把楚王親兵的情況告訴晉侯。晉侯左右的人都說：「楚國有國中傑出的人才在，而且兵力雄厚，不可抵擋。」苗賁皇對晉侯說：「楚國的精兵，只在中軍的王族罷了。請分出精兵攻擊它的左右兩軍，再集中三軍攻打楚王的親兵，必定能大敗他們。」晉侯為此占筮。太史說：「吉利。得到的是復卦，占辭說：『南方的國家局促，射它的國王，射中他的眼睛。』國家局促，國王受傷，不失敗還等什麼？」
    english: Bo Zhouli told the king about the duke’s guard, and Miao Fenhuang, at the side of the Marquis of Jin, likewise told him about the king’s. Everyone said, “They have the best men of a state there, and in depth. They cannot be withstood.” Miao Fenhuang said to the marquis, “Chu’s good troops are only the royal clansmen in its central army. Detach our best to strike its left and right, then concentrate all three armies on the royal guard, and we are sure to defeat them utterly.” The duke divined with stalks. The scribe said, “Good fortune. The hexagram is Return, and it says, ‘The southern state is hard pressed. Shoot its great king and hit his eye.’ With the state hard pressed and the king wounded, what can follow but defeat?”
    readings:
      - {lemma: 賁, context: 賁皇在, pinyin: fén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 賁, context: 賁皇言, pinyin: fén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 中, context: 中厥, pinyin: zhòng}
    variants:
      - lemma: 之
        context: 之公
        kind: textual
        text: 矣
        witness: qijing-kaowen
        note:
          zh: 《考文》所記的本子作「必大敗矣」，不帶賓語，是說楚軍必定大敗。
          en: 'A copy reported in the Kaowen ends with 矣: “they are sure to be routed,” rather than “we are sure to rout them.”'
  - first: 008-360a.1
    last: 008-361a.1
    opening: 公從之有
    vernacular: 晉侯聽從了。前面有一片泥沼，晉軍就都從左右兩邊繞開。步毅為晉厲公駕車，欒鍼做車右。彭名為楚共王駕車，潘黨做車右。石首為鄭成公駕車，唐苟做車右。欒氏、范氏率領自己的家兵在兩側護著晉侯前進。晉侯的車陷進了泥沼。欒書想讓晉侯坐到自己車上。他兒子欒鍼說：「欒書退下！國家有重大的任務，你怎麼能一個人包辦？而且侵犯別人的職權，是冒犯；丟下自己的職責，是怠慢；離開自己的部屬，是擾亂。這三條罪名，是不能犯的。」於是他把晉侯的車抬出了泥沼。
    english: The duke followed this advice. There was a bog ahead, and all went left or right to avoid it. Bu Yi drove for Duke Li of Jin, with Luan Qian on the right. Peng Ming drove for King Gong of Chu, with Pan Dang on the right. Shi Shou drove for Duke Cheng of Zheng, with Tang Gou on the right. The Luan and Fan families flanked the duke with their own men as he advanced, and his chariot sank in the bog. Luan Shu was going to take him into his own, but his son Qian said, “Shu, stand back! The state has great tasks; how can you take them all on yourself? To encroach on another’s office is presumption, to neglect your own is slackness, and to leave your post is misconduct. That is three offenses, and you must not commit them.” Then he heaved the duke’s chariot out of the bog.
    readings:
      - {lemma: 鍼, context: 鍼為, pinyin: qián}
      - {lemma: 鍼, context: 鍼曰, pinyin: qián}
  - first: 008-361a.2
    last: 008-362a.1
    opening: 癸巳潘尪
    vernacular: 前一天癸巳日，潘尪的兒子潘黨與養由基把鎧甲疊起來射，穿透了七層。他們拿給楚王看，說：「君王有兩個這樣的臣子，作戰還擔心什麼？」楚王發怒說：「真給國家丟臉！明天早晨你們要是射箭，就會死在這本事上。」晉國的呂錡夢見射月亮，射中了，自己卻退進了泥裡。請人占夢，說：「姬姓是太陽，異姓是月亮，這必定是楚王。射中了他，自己退進泥裡，你也必死無疑了。」到了交戰時，呂錡射楚共王，射中了眼睛。楚王召來養由基，給他兩支箭，叫他射呂錡，一箭射中頸項，呂錡伏在弓套上死了。養由基拿著剩下的一支箭回去覆命。
    english: 'The day before, guisi, Pan Wang’s son Dang and Yang Youji had piled up suits of armor and shot through seven layers. They showed the king, saying, “With two such servants, why worry about the battle?” The king said angrily, “You are a great disgrace to the state! If you shoot tomorrow morning, you will die of your skill.” Lü Qi of Jin dreamed that he shot at the moon and hit it, then stepped back into mud. The dream was interpreted: “The Ji surname is the sun, and other surnames are the moon. It must be the king of Chu. You will hit him; but since you stepped back into mud, you are also sure to die.” In the battle he shot King Gong and hit his eye. The king called Yang Youji, gave him two arrows and told him to shoot Lü Qi. He hit him in the neck, and Lü Qi fell over his bow case. Yang Youji reported back with the other arrow.'
    readings:
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 中, context: 月中, pinyin: zhòng}
      - {lemma: 中, context: 而中, pinyin: zhòng}
      - {lemma: 中, context: 中目, pinyin: zhòng}
      - {lemma: 中, context: 中項, pinyin: zhòng}
  - first: 008-362a.2
    last: 008-363a.1
    opening: 郤至三遇
    vernacular: 郤至三次遇到楚子的親兵，每次見到楚子，必定下車，脫下頭盔，快步如風地走過。楚子派工尹襄送一張弓去問候他，說：「正當戰事激烈的時候，有位穿著淺紅色皮軍裝的人，是位君子。剛才見到我就快步走，莫不是受傷了吧？」郤至接見來人，脫下頭盔接受問候，說：「君王的外臣郤至跟隨我們國君作戰，託君王的福，得以披甲戴盔，不敢下拜受命。謹向您報告，我沒有受傷，承蒙君王屈尊問候。因為軍務在身，謹向使者肅拜。」他向使者肅拜了三次，然後退下。
    english: Three times Xi Zhi came upon the Viscount of Chu’s guard, and whenever he saw the viscount he got down, took off his helmet and hurried past like the wind. The viscount sent Xiang, master of works, with a bow as a greeting, saying, “In the thick of the action there was a man in red leather leggings, a gentleman. He hurried on seeing me. I hope he is not wounded?” Xi Zhi received the messenger, took off his helmet to hear the message and said, “Your ruler’s foreign servant Zhi is following his own ruler to war. By your ruler’s grace he is for the moment wearing armor and helmet, and so dares not bow to receive this message. He ventures to report that he is unhurt, and is humbled by the inquiry. Because of the business in hand, he ventures only to salute the messenger.” He saluted three times and withdrew.
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 為, pinyin: wèi}
  - first: 008-363a.2
    last: 008-364a.1
    opening: 晉韓厥從
    vernacular: 晉國的韓厥追趕鄭伯，他的車夫杜溷羅說：「快追！他的車夫屢屢回頭，心思不在馬上，可以追上。」韓厥說：「不能再一次羞辱國君了。」於是停下。郤至追趕鄭伯，他的車右茀翰胡說：「派輕兵繞到前面攔截，我從後面登上他的車，把他捉下來。」郤至說：「傷害國君是要受刑罰的。」也停下了。石首說：「衛懿公就因為不肯去掉旗子，才在熒地戰敗。」於是把旌旗收進弓套裡。唐苟對石首說：「您留在國君身邊，戰敗的人應當一心保護國君。這方面我不如您，您帶著國君逃走，我請求留下。」於是戰死了。
    english: Han Jue of Jin pursued the Earl of Zheng. His driver Du Hunluo said, “After him, quickly! His driver keeps looking back and is not minding the horses. We can catch him.” Han Jue said, “I must not humiliate a ruler a second time,” and stopped. Xi Zhi pursued the earl, and his spearman Fu Hanhu said, “Send scouts to head him off, and I will climb up behind and bring him down a captive.” Xi Zhi said, “There is a penalty for harming a ruler,” and he too stopped. Shi Shou said, “Duke Yi of Wey was defeated at Ying just because he would not put away his flag,” and he stowed the banner in a bow case. Tang Gou said to him, “Stay at our ruler’s side; in defeat he is the one great concern. I am not your equal in that. Get him away, and let me stay.” And so he died.
    readings:
      - {lemma: 輅, pinyin: yà, reason: {zh: 通「迓」, en: 'For 迓: to meet'}}
      - {lemma: 內, pinyin: nà}
  - first: 008-364a.2
    last: 008-365a.21
    opening: 楚師薄於
    vernacular: 楚軍被逼到險要的地方，叔山冉對養由基說：「雖然君王有禁令，為了國家，您一定要射。」養由基就射了，連發兩箭，被射的人都死了。叔山冉抓起一個晉兵扔過去，打中戰車，折斷了車前的橫木。晉軍這才停下。俘虜了楚國的公子茷。欒鍼看見子重的旌旗，向晉侯請求說：「楚國人說那面旗是子重的帥旗，那大概就是子重了。從前臣出使楚國，子重問晉國的勇武是怎樣的，臣回答說：『喜歡軍容整齊。』他說：『還有呢？』臣回答說：『喜歡從容不迫。』現在兩國交兵，不派使者，不能說是整齊；事到臨頭卻不履行說過的話，不能說是從容。請讓我派人替我送酒給他。」
    english: 'The Chu army was pressed into difficult ground. Shushan Ran said to Yang Youji, “Whatever the king has ordered, for the state’s sake you must shoot.” He shot twice and killed both men. Shushan Ran seized a man and hurled him, hitting a chariot and breaking its crossbar. At this the Jin army stopped. It took Prince Fa of Chu prisoner. Luan Qian saw Zichong’s banner and made a request: “The men of Chu say that banner is Zichong’s standard, so that must be Zichong. When I was an envoy in Chu, he asked me about Jin’s valor, and I replied, ‘We like to keep good order in numbers.’ He asked, ‘What else?’ and I replied, ‘We like to be at leisure.’ Now our states are at war. To send no envoy cannot be called good order, and to eat my words when the time comes cannot be called being at leisure. Let me have a drink taken to him.”'
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 鍼, pinyin: qián}
      - {lemma: 重, context: 重之旌, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 重, context: 重之麾, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重也, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重問, pinyin: chóng}
      - {lemma: 好, context: 好以眾, pinyin: hào}
      - {lemma: 好, context: 好以暇, pinyin: hào}
  - first: 008-365a.22
    last: 008-366a.7
    opening: 公許之使
    vernacular: 晉侯答應了。欒鍼派使者拿著酒器盛了酒，到子重那裡，說：「我們國君缺少人手，讓欒鍼拿著矛侍奉，因此不能親自來犒勞您的隨從，派我代為送酒。」子重說：「那位先生曾經在楚國同我說過一番話，必定是為了這個緣故。他的記性不是很好嗎？」他接過酒喝了，放走使者，又擂起鼓來。這一仗從早晨開始，直到星星出來還沒有結束。子反命令軍官查點傷員，補充步兵和車兵，修理鎧甲兵器，陳列戰車馬匹，雞叫就吃飯，只等命令。
    english: The duke agreed. Luan Qian sent an envoy with a flask of wine to Zichong, saying, “Our ruler is short of men and has Qian attending him with a spear, so he cannot come to refresh your followers. He has sent me to offer this drink in his place.” Zichong said, “That gentleman once talked with me in Chu; that must be the reason. What a good memory he has!” He took it and drank, let the envoy go and resumed his drumming. They had begun fighting at dawn and had not finished when the stars appeared. Zifan ordered his officers to check the wounded, fill up the infantry and chariot crews, repair armor and weapons, inspect chariots and horses, eat at cockcrow and await orders.
    readings:
      - {lemma: 重, context: 重曰寡, pinyin: chóng}
      - {lemma: 鍼, pinyin: qián}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 重, context: 重曰夫, pinyin: chóng}
      - {lemma: 識, pinyin: zhì}
  - first: 008-366a.8
    last: 008-368a.1
    opening: 晉人患之
    vernacular: 晉國人為此擔心。苗賁皇巡行軍中傳令說：「檢閱戰車，補充士兵，餵飽馬匹，磨快兵器，整頓陣勢，鞏固行列，早早吃飽，再次祈禱，明天再戰！」然後故意放走楚國的俘虜。楚王聽到這些，召子反來商量。穀陽豎獻酒給子反，子反喝醉了，不能進見。楚王說：「這是上天要讓楚國失敗啊！我不能再等了。」於是連夜逃走。晉軍進入楚營，吃了三天楚軍的糧食。范文子站在晉侯的車馬前，說：「國君年輕，群臣沒有才能，憑什麼取得這樣的戰果？您要警惕啊！《周書》說：『天命不是固定不變的。』說的是有德的人才能保有它。」
    english: The men of Jin were worried. Miao Fenhuang went round proclaiming, “Muster the chariots and fill the ranks! Feed the horses and sharpen your weapons! Dress the formations and make the lines firm! Eat a full meal and pray again! Tomorrow we fight once more!” Then they let the Chu prisoners escape. When the king heard their news he summoned Zifan to consult. But the page Guyang had brought Zifan wine, and he was too drunk to appear. The king said, “Heaven is defeating Chu! I cannot wait.” And he fled by night. Jin entered the Chu camp and ate its grain for three days. Fan Wenzi stood before the duke’s horses and said, “Our ruler is young and his ministers have no talent. How have we come to this? Be on your guard, my lord! The Documents of Zhou says, ‘The Mandate is not constant.’ It means that it goes to those with virtue.”
    readings:
      - {lemma: 賁, pinyin: fén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 見, pinyin: xiàn}
  - first: 008-368a.2
    last: 008-369a.1
    opening: 楚師還及
    vernacular: 楚軍回國，到達瑕地，楚王派人對子反說：「先大夫子玉使軍隊覆滅的那一次，國君不在軍中。這次您不要認為是自己的過錯，這是我的罪過。」子反拜了兩拜，叩頭說：「君王賜臣一死，死了也不朽。臣的士兵確實逃跑了，這是臣的罪過。」子重派人對子反說：「當初那位喪失軍隊的人是什麼結局，你也聽說過了。何不自己考慮一下！」子反回答說：「即使沒有先大夫的先例，大夫這樣命令我，我怎敢不顧道義？我喪失了君王的軍隊，怎敢忘記一死？」楚王派人去阻止，沒有趕上，子反已經自殺了。
    english: 'When the Chu army reached Xia on its way home, the king sent word to Zifan: “When our former minister lost his army, the ruler was not present. Do not think this your fault. The guilt is mine.” Zifan bowed twice with his head to the ground and said, “If you grant me death, I shall die but not decay. It was my troops who ran, and the guilt is mine.” Zichong sent word to him: “You have heard about the man who lost an army before. Why not think it over?” He replied, “Even without that precedent, if you command me, dare I do what is not right? I have lost our ruler’s army. Dare I forget that I must die?” The king sent to stop him, but he was dead before the messenger arrived.'
    readings:
      - {lemma: 重, pinyin: chóng}
  - first: 008-369a.2
    last: 008-370a.1
    opening: 戰之日齊
    vernacular: 交戰那天，齊國的國佐、高無咎才到達軍中，衛侯才從衛國出發，成公才從壞隤出發。叔孫僑如與成公的母親穆姜私通，想除掉季文子、孟獻子，奪取他們的家產。成公將要出發，穆姜送他，要他驅逐這兩個人。成公用晉國有戰事來推託，說：「請等我回來再聽從您的命令。」穆姜發怒，公子偃、公子鉏正快步走過，她指著他們說：「你不答應，這兩個都可以做國君。」成公便在壞隤等候，加強宮中的防衛，做好戒備，設置守衛，然後才動身，所以去晚了。他讓孟獻子留守公宮。
    english: On the day of the battle, Guo Zuo and Gao Wujiu of Qi had just reached the army, the Marquis of Wey was leaving Wey, and our duke was leaving Huaitui. Shusun Qiaoru was the lover of the duke’s mother, Mu Jiang, and wanted to remove Ji Wenzi and Meng Xianzi and take their property. As the duke was setting out, Mu Jiang saw him off and told him to expel the two. He pleaded Jin’s emergency, saying, “Let me obey you when I return.” She was angry. Prince Yan and Prince Chu were hurrying past, and she pointed at them and said, “If you will not, either of these can be ruler.” So the duke waited at Huaitui, securing the palace, taking precautions and posting guards, before he went; that is why he was late. He had Meng Xianzi guard the palace.
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 女, pinyin: rǔ}
