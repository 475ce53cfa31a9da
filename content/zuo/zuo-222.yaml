section: zuo-xiang
title: {zh: 游吉如楚, en: You Ji Goes to Chu}
subtitle: {zh: 襄公二十八年, en: 'Duke Xiang, year 28 (545 BCE)'}
aliases: [子產舍不為壇, 迷復, You Ji Ru Chu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋之盟規定各國兼朝晉、楚，小國的負擔因而加倍。鄭國使者游吉被楚國半路擋回，他據理申辯，又引《周易》斷言楚王將死。子產隨後陪國君赴楚，不肯依例築壇，因為小國朝見大國並不是值得紀念的事。
  en: 'The new peace obliges small states to attend both great courts. Turned back because Chu wants his ruler in person, You Ji of Zheng protests and uses the Zhouyi to diagnose the king’s ambition. Zichan then refuses to build the customary platform: a small state’s submission is nothing to commemorate.'
anthology: 子產陪鄭伯去朝見楚王，到了郊外只搭草棚，不築土壇。屬下提醒他，歷來都是要築的。子產說：大國到小國去，是去寬恕、救災、獎賞，所以築壇紀念；小國到大國去，是去賠罪、求助、納貢、聽差，樣樣都是禍事，何必築個壇來張揚？留給子孫的教訓，就是不要把屈辱當成光彩。
corrections:
  - {segment: 009-703a.11, old: 龍、宋, new: 龍，宋, reason: Enumeration comma used after a topic.}
  - {segment: 009-703a.14, old: 枵、, new: 枵，, reason: Enumeration comma used after a topic.}
  - {segment: 009-703a.16, old: 枵、秏名, new: 枵，耗名, reason: Rare graphic form of 耗. Enumeration comma used after a topic.}
  - {segment: 009-703a.17, old: 民秏，, new: 民耗，, reason: Rare graphic form of 耗.}
  - {segment: 009-712a.12, old: 》䷗之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-712a.13, old: ䷚，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-712a.14, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-693a.2
    last: 009-701a.3
    opening: 二十有八
    kind: annals
    vernacular: 二十八年春季，沒有結冰。夏季，衛國的石惡出逃到晉國。邾子前來朝見。秋季八月，舉行盛大的求雨祭。仲孫羯到晉國去。冬季，齊國的慶封逃來魯國。十一月，襄公到楚國去。十二月甲寅日，周天子駕崩。乙未日，楚王昭去世。
    english: In the twenty-eighth year, in spring, there was no ice. In summer Shi E of Wey fled to Jin. The Viscount of Zhu paid a court visit. In autumn, in the eighth month, there was a great rain sacrifice. Zhongsun Jie went to Jin. In winter Qing Feng of Qi came in flight. In the eleventh month the duke went to Chu. In the twelfth month, on the day jiayin, the Heavenly King passed away. On the day yiwei, Zhao, Viscount of Chu, died.
  - first: 009-703a.2
    last: 009-703a.18
    opening: 二十八年
    vernacular: 二十八年春季，沒有結冰。梓慎說：「今年宋國、鄭國恐怕要鬧饑荒吧！歲星本該在星紀，卻越位走到了玄枵。因而有天時不正的災害，陰氣敵不過陽氣。蛇騎在龍的上面，龍是宋國、鄭國的星宿。宋國、鄭國一定鬧饑荒。玄枵，虛宿在它的中間。枵，是表示消耗的名稱。土地空虛而百姓耗損，不鬧饑荒還會怎樣？」
    english: In the spring of the twenty-eighth year there was no ice. Zi Shen said, “This year Song and Zheng will surely have famine! Jupiter should be in Xingji but has strayed into Xuanxiao. Hence the seasons are disturbed, and yin cannot withstand yang. The Snake rides the Dragon, and the Dragon is the star of Song and Zheng. They are sure to have famine. Xuanxiao has the constellation Emptiness at its center, and xiao is a word for depletion. With the land empty and the people depleted, what can there be but famine?”
    readings:
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
  - first: 009-704a.2
    last: 009-706a.1
    opening: 夏齊侯陳
    vernacular: 夏季，齊侯、陳侯、蔡侯、北燕伯、杞伯、胡子、沈子和白狄到晉國朝見，是由於宋國那次盟約的緣故。齊侯將要動身，慶封說：「我們沒有參加結盟，為什麼要朝見晉國？」陳文子說：「先考慮事奉大國，後考慮財貨，這合於禮。小國事奉大國，即使沒有接到差事，也順從它的心意，這合於禮。雖然沒有參加結盟，難道敢背叛晉國嗎？重丘的盟約，是不可以忘記的。您還是勸國君去吧！」
    english: In summer the Marquis of Qi, the Marquis of Chen, the Marquis of Cai, the Earl of Northern Yan, the Earl of Qǐ, the Viscount of Hu, the Viscount of Shen and the White Di paid court visits to Jin, because of the covenant in Song. As the Marquis of Qi was about to go, Qing Feng said, “We took no part in the covenant. Why go to Jin?” Chen Wenzi said, “To put service first and expense second accords with ritual. When a small state serves a great one, to follow its wishes even without being assigned a task accords with ritual. Though we took no part in that covenant, dare we revolt from Jin? The covenant of Chongqiu cannot be forgotten. You should urge him to go!”
    readings:
      - {lemma: 與, context: 與盟何, pinyin: yù}
      - {lemma: 與, context: 與盟敢, pinyin: yù}
  - first: 009-706a.2
    last: 009-709a.1
    opening: 衛人討甯
    vernacular: 衛國人懲治甯氏的黨羽，所以石惡出逃到晉國。衛國人立了他的姪子石圃，來保持石氏的祭祀，這是合於禮的。邾悼公前來朝見，這是按時舉行的常事。秋季八月，舉行盛大的求雨祭，是因為天旱。
    english: Wey punished the partisans of the Nings, and so Shi E fled to Jin. Wey established his nephew Pu to maintain the Shi sacrifices. This accorded with ritual. Duke Dao of Zhu paid a court visit, a regular seasonal duty. In autumn, in the eighth month, there was a great rain sacrifice because of drought.
    readings:
      - {lemma: 從, pinyin: zòng}
  - first: 009-709a.2
    last: 009-710a.1
    opening: 蔡侯歸自
    vernacular: 蔡侯從晉國回國，路過鄭國都城。鄭伯設宴招待他，他很不恭敬。子產說：「蔡侯恐怕不能免於禍難吧！前些日子他經過這裡，國君派子展到東門外去慰勞，他態度傲慢。我還說他會改的。現在他回來，接受宴請卻怠惰，可見這就是他的本心。做小國的國君，事奉大國，卻把怠惰傲慢當作本心，還能得到善終嗎？如果不能免禍，一定是由於他的兒子。他做國君，淫亂而不像個父親。我聽說，像這樣的人，總會有來自兒子的禍患。」
    english: Returning from Jin, the Marquis of Cai entered the Zheng capital. The Earl of Zheng feasted him, and he was disrespectful. Zichan said, “The Marquis of Cai will surely not escape! When he passed through before, our ruler sent Zizhan to greet him outside the east gate, and he was haughty. I thought he might yet change. Now, on his return, he is slack in receiving a feast. So that is his real heart. Can one who rules a small state and serves a great one, with sloth and pride for a heart, die a natural death? If he does not escape, it will surely be through his son. As a ruler he is licentious and no true father. I have heard that such men always meet disaster from their sons.”
    readings:
      - {lemma: 迋, pinyin: wàng, reason: {zh: 前往，與「往」義同。, en: 'To go, the same in sense as 往.'}}
      - {lemma: 勞, pinyin: lào}
  - first: 009-710a.2
    last: 009-711a.1
    opening: 孟孝伯如
    vernacular: 孟孝伯到晉國去，報告魯君由於宋國那次盟約的緣故，將要前往楚國。
    english: Meng Xiaobo went to Jin to report that the duke would be going to Chu because of the covenant in Song.
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 009-711a.2
    last: 009-712a.3
    opening: 蔡侯之如
    vernacular: 蔡侯去晉國的時候，鄭伯派游吉到楚國去。到了漢水，楚國人讓他回去，說：「宋國那次結盟，貴國國君是親自光臨的。現在卻是您來，我們國君說請您暫且回去，我們將派驛車趕去問問晉國，再告訴您。」子太叔說：「宋國那次結盟，貴國國君的命令說要有利於小國，也讓小國安定自己的國家，安撫自己的百姓，依禮承受上天的福祿，這是貴國國君的法令，也是小國的期望。我們國君因此派我帶著皮毛絲帛，由於今年多難，來向貴國的下級執事聘問。現在執事命令說：你哪有資格參與政令？一定要讓你的國君丟下你們的疆土，跋山涉水，冒著霜露，來滿足我們國君的心意。小國正指望著貴國國君，怎敢不唯命是從？只是這恐怕不合盟書上的話，會使貴國國君的德行有缺，對執事也有不利，小國害怕的是這個。不然，哪裡敢怕什麼勞苦？」子太叔回國覆命。
    english: When the Marquis of Cai went to Jin, the Earl of Zheng sent You Ji to Chu. At the Han River, Chu turned him back, saying, “Your ruler honored the covenant in Song with his own presence. Now it is you who come. Our ruler says that you are to go back for the present; we shall send a courier posthaste to ask Jin, and let you know.” Zitaishu, that is, You Ji, said, “At the covenant in Song your ruler declared that he would benefit the small states, letting them secure their altars, settle their people, and receive Heaven’s blessings through ritual. That was his decree and is our hope. Our ruler therefore sent me with furs and silks, this being a hard year, on a friendly mission to your junior officers. Now your officers command, ‘What part have you in affairs of state? Your ruler must leave his territory, cross mountains and rivers, and brave frost and dew to satisfy our lord.’ Our small state looks to your ruler. How could it not obey? Yet is this not contrary to the words of the covenant, a blemish on his virtue and a disadvantage to you? That is what we fear. Otherwise, what hardship would we dare shrink from?” Zitaishu went home and reported.
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 與, pinyin: yù}
  - first: 009-712a.4
    last: 009-713a.1
    opening: 告子展曰
    vernacular: 他告訴子展說：「楚王快要死了。不修明政事德行，卻一味貪求諸侯的事奉，來滿足自己的願望，想要長久，辦得到嗎？《周易》有這樣的情形，在《復》卦變為《頤》卦那一爻，說：『迷了路才想回來，凶』，說的就是楚王吧！想實現他的願望，卻拋棄了根本，要回頭也沒有地方，這就叫迷復，能不凶嗎？國君還是去吧，送了葬再回來，讓楚國痛快一下。楚國沒有將近十年的時間，顧不上諸侯，我們就可以讓百姓休息了。」裨竈說：「今年周王和楚王都將死去。歲星離開它應在的位置，寄居到明年的位置上，危害到南方朱鳥的尾部，周和楚要承受災禍。」
    english: 'He told Zizhan, “The Viscount of Chu is about to die. He does not cultivate government and virtue, but blindly covets the states’ homage to satisfy his wishes. Can he hope to last? The Zhouyi has it, where Fu, Return, changes to Yi, Nourishment: ‘Lost on the return: misfortune.’ Does this not describe him? He wants to realize his wishes but has abandoned his root, and has nowhere to return to. That is being lost on the return. How can there not be misfortune? Let our ruler go, attend the funeral, and come home, to gratify Chu. For nearly ten years Chu will be unable to attend to the states, and we can rest our people.” Pi Zao said, “This year both the king of Zhou and the Viscount of Chu will die. Jupiter has left its station and lodges in next year’s, injuring the tail of the Bird. It bodes ill for Zhou and Chu.”'
    variants:
      - lemma: 矣
        context: 矣裨
        kind: textual
        text: 也
        witness: qijing-kaowen
        note:
          zh: 《考文》記所校本句末作「也」，語氣由預期的變化轉為判斷。
          en: The Kaowen records 也 at the end, making this a judgment rather than an anticipated change.
  - first: 009-713a.2
    last: 009-713a.13
    opening: 九月鄭游
    vernacular: 九月，鄭國的游吉到晉國去，報告鄭伯將依照宋國的盟約去朝見楚國。子產輔佐鄭伯前往楚國。搭了住處，卻不築土壇。掌管外出住宿的官員說：「從前先大夫輔佐先君到四方各國，從沒有不築壇的。從那時到現在也都沿襲這個做法。如今您不除草就搭起住處，恐怕不可以吧？」
    english: In the ninth month You Ji of Zheng went to Jin to report that the earl would pay a court visit to Chu in keeping with the covenant in Song. Zichan attended the Earl of Zheng on the journey. He set up camp without building a platform. The officer in charge of lodgings said, “When our former grandees attended our former rulers to any state, they never failed to build a platform. From then until now everyone has followed them. Now you camp in the uncut grass. Surely that will not do?”
    readings:
      - {lemma: 相, context: 相鄭, pinyin: xiàng}
      - {lemma: 相, context: 相先, pinyin: xiàng}
  - first: 009-713a.14
    last: 009-714a.1
    opening: 子產曰大
    vernacular: 子產說：「大國的國君到小國去，就築壇；小國的國君到大國去，隨便搭個住處就行了，哪裡用得著壇？我聽說：大國到小國去有五件好事：寬宥它的罪過，赦免它的失誤，救助它的災難，獎賞它的德行和法度，教導它做不到的地方。小國不受困苦，感念順服，像回到家一樣，所以築壇來顯揚功德，宣告後人，不要在德行上懈怠。小國到大國去有五件壞事：解釋自己的罪過，請求所缺的東西，奉行大國的政令，供給它貢品，聽從它隨時的命令。不然，就得加重禮物，去祝賀它的喜事、弔唁它的凶事，這都是小國的禍患，哪裡用得著築壇來顯揚禍患？用來告訴子孫的，不要顯揚禍患就可以了。」
    english: 'Zichan said, “When the great visit the small, they build a platform. When the small visit the great, a makeshift camp is enough. What use is a platform? I have heard that a great state’s visit to a small one brings five good things: it pardons its offenses, forgives its errors, relieves its disasters, rewards its virtue and good laws, and teaches it where it falls short. The small state is not distressed and submits as gladly as if going home. So a platform is built to display the merit and tell posterity not to slacken in virtue. A small state’s visit to a great one brings five bad things: explaining its offenses, begging for what it lacks, carrying out the other’s policies, supplying tribute, and obeying its summonses. Failing that, it must bring rich gifts to congratulate it on its blessings and condole on its losses. All these are misfortunes for a small state. Why build a platform to display them? As a lesson to our descendants, it is enough not to display our misfortunes.”'
    readings:
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
      - {lemma: 說, pinyin: shuō}
