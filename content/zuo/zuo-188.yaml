section: zuo-xiang
title: {zh: 晉鄭盟于戲, en: Jin and Zheng Make a Covenant at Xi}
subtitle: {zh: 襄公九年, en: 'Duke Xiang, year 9 (564 BCE)'}
aliases: [口血未乾, 要盟無質, 三分四軍, 三駕, Jin Zheng Meng Yu Xi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公九年冬，晉國率諸侯逼鄭國結盟，鄭國當場改口，只肯服從「有禮而強」的一方，不久又倒向楚國。知罃不求決戰，分兵輪番出動來拖垮楚軍；魏絳則勸晉侯讓百姓休養。留意文中對「要盟」是否有效的討論。
  en: In the winter of 564 BCE Jin forces a covenant on Zheng, whose minister alters the oath on the spot and soon goes over to Chu. Zhi Ying avoids battle, planning to exhaust Chu by campaigning in relays, while Wei Jiang urges relief at home. Notice the argument that an oath taken under duress does not bind.
anthology: 晉國率諸侯包圍鄭國，盟書上寫著鄭國必須唯晉命是聽。鄭國的子駟快步上前，改說只服從有禮而又能庇護百姓的強國。荀偃要改盟書，知罃卻說：「我們自己無德，卻要挾別人結盟，哪裡合禮？不如回去修德。」不久楚軍一到，鄭國果然又與楚國講和。晉悼公回國後散出積蓄，節省用度，此後三次出兵，楚國再也無力相爭。
corrections:
  - {segment: 009-202a.12, old: 之閒，, new: 之間，, reason: Rare graphic form of 間.}
paragraphs:
  - first: 009-200a.2
    last: 009-201a.9
    opening: 冬十月諸
    vernacular: 冬十月，諸侯攻打鄭國。庚午日，季武子、齊國的崔杼、宋國的皇鄖跟隨荀罃、士匄攻打鄟門，衛國的北宮括、曹國人、邾國人跟隨荀偃、韓起攻打師之梁門，滕國人、薛國人跟隨欒黶、士魴攻打北門，杞國人、郳國人跟隨趙武、魏絳砍伐路旁的栗樹。甲戌日，軍隊駐紮在氾水邊。晉國向諸侯下令說：「修整器械裝備，裝好乾糧，把老人和少年送回去，讓病人住在虎牢，赦免有過失的人，包圍鄭國。」鄭國人害怕，於是求和。中行獻子說：「就此包圍它，等待楚國人來救援，再與他們交戰。不這樣，就不會有真正的講和。」
    english: 'In winter, in the tenth month, the lords attacked Zheng. On the day gengwu, Ji Wuzi, Cui Zhu of Qi and Huang Yun of Song followed Xun Ying and Shi Gai in assaulting the Zhuan Gate. Beigong Kuo of Wey and the men of Cao and Zhu followed Xun Yan and Han Qi in assaulting the Shizhiliang Gate. The men of Teng and Xue followed Luan Yan and Shi Fang in assaulting the north gate, and the men of Qǐ and Ni followed Zhao Wu and Wei Jiang in felling the roadside chestnuts. On the day jiaxu the army camped by the Fan. The order went out to the lords: “Repair your equipment, pack dry provisions, send home the old and the young, lodge the sick at Hulao, pardon offenders, and lay siege to Zheng.” The people of Zheng were afraid and sued for peace. Zhonghang Xianzi said, “Go on with the siege, wait for Chu to come to the rescue, and fight it. Otherwise there will be no real peace.”'
    readings:
      - {lemma: 氾, pinyin: fán, reason: {zh: 地名, en: A place name}}
      - {lemma: 盛, pinyin: chéng}
    variants:
      - lemma: 鄟
        kind: textual
        text: 專
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把鄭國的這座城門寫作「專門」，讀音相同。
          en: The Shiwen records this gate of Zheng as 專門 in another copy, with the same sound.
  - first: 009-201a.10
    last: 009-202a.3
    opening: 知武子曰
    vernacular: 知武子說：「答應與鄭國結盟，然後撤軍，讓楚國人去奔波疲憊。我們把四軍分成三部分，加上諸侯的精銳，輪流迎擊前來的楚軍，對我們來說並不困乏，楚國卻受不了。這還是勝過決戰。暴露屍骨來求一時痛快，不能用這種辦法爭勝。更大的辛勞還沒有完結。君子用心思，小人用力氣，這是先王的法度。」諸侯都不想打仗，於是答應與鄭國講和。十一月己亥日，在戲地共同結盟，這是因為鄭國順服了。將要結盟時，鄭國的六卿公子騑、公子發、公子嘉、公孫輒、公孫蠆、公孫舍之，以及他們的大夫和卿的嫡子，都跟隨著鄭伯。
    english: 'Zhi Wuzi said, “Grant them a covenant and withdraw, so as to wear Chu out. We will divide our four armies in three and, with the lords’ best troops, meet whoever comes. That will not strain us, but Chu will be unable to keep it up. It is better than a battle. Leaving bones to bleach for our own satisfaction is no way to contend. Great labors are not yet over. The gentleman labors with his mind and the petty man with his strength: that is the rule of the former kings.” None of the lords wanted to fight, so they granted Zheng peace. In the eleventh month, on the day jihai, they made a covenant together at Xi, because Zheng had submitted. When the covenant was to be made, Zheng’s six ministers, Gongzi Fei, Gongzi Fa, Gongzi Jia, Gongsun Zhe, Gongsun Chai and Gongsun Shezhi, with the grandees and the ministers’ heirs, all attended the Earl of Zheng.'
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 暴, pinyin: pù}
      - {lemma: 艾, pinyin: yì, reason: {zh: 止息；《釋文》魚廢反。, en: Means “come to an end”; the Shiwen gives this reading first.}}
      - {lemma: 戲, pinyin: xī, reason: {zh: 地名, en: A place name}}
      - {lemma: 從, pinyin: zòng}
  - first: 009-202a.4
    last: 009-202a.22
    opening: 晉士莊子
    vernacular: 晉國的士莊子起草盟書，說：「從今天結盟以後，鄭國如果不完全聽從晉國的命令，或者有別的念頭，就受到這份盟書所說的懲罰！」公子騑快步上前說：「上天降禍給鄭國，讓它夾在兩個大國之間，大國不給我們恩德，反而用戰亂來要挾我們，使我們的鬼神不能享受祭祀，百姓不能享用土地的出產，男男女女辛苦困頓，沒有地方訴說。從今天結盟以後，鄭國如果不完全服從既有禮又強大、可以庇護百姓的國家，而敢有別的念頭，也受同樣的懲罰！」
    english: Shi Zhuangzi of Jin drew up the covenant text, which said, “From the making of this covenant today, if Zheng does not heed Jin’s commands alone, or harbors any other intent, may it suffer as this covenant declares!” Gongzi Fei hurried forward and said, “Heaven has afflicted Zheng by placing it between two great states. They show us no kindness, but coerce us with turmoil, so that our spirits cannot enjoy their sacrifices, our people cannot enjoy the yield of their land, and husbands and wives toil in misery with no one to appeal to. From the making of this covenant today, if Zheng does not follow only the one that has ritual and the strength to shelter its people, but dares harbor any other intent, may it suffer the same!”
    readings:
      - {lemma: 要, pinyin: yāo}
  - first: 009-202a.23
    last: 009-203a.1
    opening: 荀偃曰改
    vernacular: 荀偃說：「修改盟書！」公孫舍之說：「已經向大神明白宣告盟約了。如果可以修改，那麼大國也可以背叛了。」知武子對獻子說：「實在是我們沒有德行，卻用盟約來要挾別人，難道合於禮嗎？不合禮，憑甚麼主持盟會？姑且結盟退兵，修養德行、休整軍隊以後再來，最終一定能得到鄭國，何必一定在今天？我們如果沒有德行，連百姓都將拋棄我們，豈只是鄭國？如果能使百姓安寧和睦，遠方的人都會前來，何必依靠鄭國？」於是結盟而後回國。
    english: Xun Yan said, “Change the covenant text!” Gongsun Shezhi said, “The pledge has been proclaimed to the great spirits. If it can be changed, then a great state can also be deserted.” Zhi Wuzi said to Xianzi, “It is we who lack virtue, and we are coercing others with a covenant. Is that ritual? Without ritual, how can we preside over covenants? Let us make the covenant for now and withdraw, cultivate virtue, rest the army and come again. We are sure to win Zheng in the end; why must it be today? If we lack virtue our own people will abandon us, not Zheng alone. If we can bring rest and harmony, distant peoples will come to us. Why depend on Zheng?” So they made the covenant and went back.
    readings:
      - {lemma: 要, context: 要言, pinyin: yāo}
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 要, context: 要人, pinyin: yāo}
  - first: 009-203a.2
    last: 009-204a.1
    opening: 晉人不得
    vernacular: 晉國人在鄭國沒有達到目的，便率領諸侯再次攻打它。十二月癸亥日，攻打鄭國的三座城門。閏月戊寅日，在陰阪渡河，侵襲鄭國。軍隊在陰口駐紮後回國。子孔說：「晉軍可以攻擊，他們出征已久，十分疲勞，而且一心想回去，一定能大勝他們。」子展說：「不行。」
    english: Not having had its way with Zheng, Jin led the lords in attacking it again. In the twelfth month, on the day guihai, they assaulted three of its gates. In the intercalary month, on the day wuyin, they crossed the river at Yinban and raided Zheng. They halted at Yinkou and went back. Zikong said, “Jin’s army can be struck. It has been long in the field, is weary, and is set on going home. We are sure to win a great victory.” Zizhan said, “No.”
  - first: 009-204a.2
    last: 009-205a.1
    opening: 公送晉侯
    vernacular: 襄公送別晉侯，晉侯在黃河邊設宴招待襄公，問起襄公的年齡。季武子回答說：「在沙隨會見的那一年，我們國君出生。」晉侯說：「十二年了，這叫作一終，就是歲星運行了一周。國君十五歲就可以生子，行過冠禮再生子，才合於禮。國君可以行冠禮了。大夫何不準備冠禮的用具？」武子回答說：「國君行冠禮，一定要用灌酒獻享的禮儀來進行，用鐘磬的音樂來節制，在先君的宗廟裡舉行。如今我們國君正在路上，不能備齊，請等到了兄弟之國再借用這些設備。」晉侯說：「好。」襄公回國，到達衛國，在衛成公的廟裡行了冠禮，借用了那裡的鐘磬，這是合於禮的。
    english: The duke escorted the Marquis of Jin, who feasted him by the Yellow River and asked his age. Ji Wuzi replied, “Our ruler was born in the year of the meeting at Shasui.” The marquis said, “That is twelve years. It is called one completion, a full circuit of the Year Star. The ruler of a state has a child at fifteen, and ritual requires that he be capped first. Your ruler may be capped now. Why do you not prepare what is needed?” Wuzi replied, “A ruler’s capping must be performed with the rites of libation and offering, measured by the music of bells and chimes, and held in the temple of a former ruler. Our ruler is now traveling and these cannot be provided. Allow us to reach a brother state and borrow what is needed there.” The marquis said, “Very well.” On his way home the duke reached Wey and was capped in the temple of Duke Cheng, borrowing its bells and chimes. This accorded with ritual.
    readings:
      - {lemma: 冠, context: 冠而, pinyin: guàn}
      - {lemma: 冠, context: 冠矣, pinyin: guàn}
      - {lemma: 冠, context: 冠具, pinyin: guàn}
      - {lemma: 冠, context: 冠必, pinyin: guàn}
      - {lemma: 冠, context: 冠于, pinyin: guàn}
  - first: 009-205a.2
    last: 009-207a.1
    opening: 楚子伐鄭
    vernacular: 楚子攻打鄭國。子駟準備與楚國講和，子孔、子蟜說：「與大國結盟，嘴上的血還沒有乾就背棄它，可以嗎？」子駟、子展說：「我們的盟誓本來就說『只服從強國』，如今楚軍到了，晉國不來救我們，那麼楚國就是強國了。盟誓的話，哪裡敢違背？況且受要挾而訂的盟約沒有誠信，神明不會降臨。神明只降臨有誠信的盟會，誠信是言語的憑證，是善的根本，所以神明才降臨。聖明的神認為要挾而成的盟約不潔淨，背棄它是可以的。」於是與楚國講和。公子罷戎進城結盟，在中分共同盟誓。楚莊王的夫人去世，楚王沒能安定鄭國就回去了。
    english: The Viscount of Chu attacked Zheng. Zisi was about to make peace with Chu, when Zikong and Zijiao said, “We have made a covenant with a great state. Can we betray it before the blood is dry on our lips?” Zisi and Zizhan said, “Our covenant said precisely that we would ‘follow only the strong.’ Now Chu’s army has come and Jin does not help us, so Chu is the strong one. How would we dare betray the words of our oath? Besides, a coerced covenant has no substance, and the spirits do not attend it. They attend only where there is good faith. Good faith is the tally of speech and the master of goodness; that is why they attend. The bright spirits do not hold a coerced covenant pure. It may be broken.” So they made peace with Chu. Gongzi Pirong entered the city, and they made a covenant together at Zhongfen. The widow of King Zhuang of Chu died, and the king went home without having secured Zheng.
    readings:
      - {lemma: 乾, pinyin: gān}
      - {lemma: 要, context: 且要, pinyin: yāo}
      - {lemma: 要, context: 蠲要, pinyin: yāo}
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 子
        context: 子伐
        kind: textual
        text: 人
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「楚人伐鄭」；經文作「楚子」，下文也說楚王親自在軍中。
          en: The Sibu congkan edition has 楚人, “men of Chu”; the Annals has 楚子, and the sequel shows the king present.
  - first: 009-207a.2
    last: 009-208a.1
    opening: 晉侯歸謀
    vernacular: 晉侯回國，商議讓百姓休養生息的辦法。魏絳請求施予恩惠、免除勞役，拿出積聚的財物借給百姓。從國君以下，凡是有積蓄的，全都拿出來。國內沒有積壓不用的財物，也沒有困乏的人；公家不禁止百姓取利，也沒有貪婪的百姓。祈禱時用財幣代替犧牲，招待賓客只用一頭牲畜，不製作新的器物，車馬服飾夠用就行。實行了一整年，國家便有了法度。此後三次出兵，楚國都不能與晉國相爭。
    english: The Marquis of Jin went home and considered how to give the people rest. Wei Jiang proposed bounty and remission of labor, and that stores be brought out and lent. From the ruler down, all who had stores gave them out in full. The state had no idle hoards, and no one in want; the ruler closed off no source of profit, and the people were not greedy. In prayers, silks replaced victims; guests were served a single animal; no new utensils were made; carriages and clothes were kept to what sufficed. After a full year of this the state was well regulated. Three times it took the field, and Chu could not contend with it.
    readings:
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 期
        kind: textual
        text: 朞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「朞」，是表示「一周年」的專用字。
          en: The Shiwen records 朞 in another copy, the specialized character for a full year.
