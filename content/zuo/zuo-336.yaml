section: zuo-ai
title: {zh: 哀公出奔越, en: Duke Ai Flees to Yue}
subtitle: {zh: 哀公二十七年, en: 'Duke Ai, year 27 (468 BCE)'}
aliases: [知伯貪而愎, 三不知, Ai Gong Chu Ben Yue]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 《左傳》的最後一年。魯哀公想借越國除掉三桓，反而自己流亡國外。書末越過年限，補記知伯羞辱趙襄子，終被趙、韓、魏三家所滅。國君失位，大夫相併，全書就停在戰國的門檻上。俗語「一問三不知」也源出本篇。
  en: In the Zuo Tradition’s last year, 468 BCE, Duke Ai hopes to use Yue against Lu’s three great families and ends in exile himself. A final paragraph looks ahead to Zhi Bo’s destruction by Zhao, Han and Wei, leaving the reader on the threshold of the Warring States.
anthology: 晉軍攻打鄭國的城門，知伯命令趙襄子：「衝進去！」趙襄子說：「有主帥在這裡。」知伯罵道：「長得醜，又沒有膽量，憑什麼立你做繼承人？」趙襄子答：「因為我能忍受恥辱，也許不會害了趙家吧。」知伯毫不悔改，趙襄子從此懷恨在心。後來知伯貪婪又剛愎，連韓、魏兩家也反過來對付他，終於把他滅掉了。
corrections:
  - {segment: 012-369a.16, old: 「入之, new: 知伯謂趙孟：「入之, reason: Omitted text; sbck-zuo and siku-zuo have it.}
retained:
  - {segment: 012-363a.3, text: 舌庸, reason: 舌庸 and 后庸 are both attested forms of this name.}
paragraphs:
  - first: 012-363a.2
    last: 012-366a.1
    opening: 二十七年
    vernacular: 二十七年春天，越王派舌庸前來聘問，並且商談邾國土地的事，把邊界定在駘上。二月，在平陽結盟，季康子、叔孫文子、孟武伯三人都跟隨前往。季康子為此感到難堪，談到子貢，說：「如果他在這裡，我不會落到這個地步吧！」武伯說：「是啊。為什麼不召他來？」康子說：「本來是要召他的。」文子說：「希望以後還記得他。」夏天四月己亥日，季康子去世。哀公去弔唁，禮節降了等級。
    english: In the twenty-seventh year, in spring, the Viscount of Yue sent She Yong on a friendly mission, and also to speak about the lands of Zhu, fixing the border at Taishang. In the second month they made a covenant at Pingyang, with all three ministers in attendance. Ji Kangzi was mortified by it and, speaking of Zigong, said, “If he were here, I would not have come to this!” Wubo said, “True. Why not summon him?” He said, “I was indeed going to.” Shusun Wenzi said, “Please remember him another day.” In summer, in the fourth month, on the day jihai, Ji Kangzi died. The duke paid his condolences, but with reduced ceremony.
    readings:
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 舌
        kind: textual
        text: 后
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本和《四庫》本都作「后庸」，這位越國大夫的名字因字形相近而有兩種寫法。
          en: The Sibu congkan and Siku editions call this Yue envoy Hou Yong; the two graphs look alike.
  - first: 012-366a.2
    last: 012-366a.29
    opening: 晉荀瑤帥
    vernacular: 晉國的荀瑤率領軍隊攻打鄭國，駐紮在桐丘。鄭國的駟弘向齊國求救。齊軍將要出發，陳成子召集陣亡者的兒子，讓他們三天之內上朝。他備好一輛車、兩匹馬，附上五個城邑的冊書。召見顏涿聚的兒子晉，說：「隰地那一戰，你的父親死在那裡。因為國家多難，還沒有撫恤你。現在國君把這些城邑賜給你，你坐上這輛車去朝見，不要廢棄了你父親的功勞！」於是去救援鄭國。到達留舒，離穀地只有七里，穀地的人都沒有察覺。到達濮水，下起雨來，軍隊不肯渡河。鄭國的子思說：「大國的軍隊就在敝國的屋簷下，所以才來告急。現在軍隊不前進，恐怕來不及了。」
    english: 'Xun Yao of Jin led an army to attack Zheng and encamped at Tongqiu. Si Hong of Zheng asked Qi for help. As the Qi army was about to set out, Chen Chengzi gathered the sons of men killed in battle and had them come to court over three days. He set out a carriage and two horses, with the grant of five towns attached, summoned Jin, the son of Yan Zhuoju, and said: “Your father died in the battle of Xi. Because the state has had many troubles, we have not yet provided for you. Now the ruler grants you these towns. Take the carriage and come to court, and do not let your father’s service go to waste!” Then he went to the aid of Zheng. When they reached Liushu, seven li from Gu, the people of Gu knew nothing of it. When they reached the Pu River it rained, and they would not cross. Zisi of Zheng said, “The great state is under the eaves of our humble town, and that is why we reported the emergency. If the army does not move now, I fear it will be too late.”'
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 女, context: 女恤, pinyin: rǔ}
      - {lemma: 女, context: 女以, pinyin: rǔ}
  - first: 012-366a.30
    last: 012-367a.1
    opening: 成子衣製
    vernacular: 陳成子披著雨衣，拄著戈，站在山坡上，有不肯前進的馬，就幫著拉，用鞭子趕。知伯聽說了，就撤兵回去，說：「我占卜的是攻打鄭國，沒有占卜和齊國對敵。」他派人對成子說：「大夫陳子，您是從陳國分出來的。陳國斷絕了祭祀，是鄭國的罪過，所以敝國國君派我來查明陳國滅亡的內情，還以為大夫會顧念陳國吧？如果您覺得根本倒了反而有利，那跟我荀瑤有什麼關係？」成子發怒說：「經常欺凌別人的人都沒有好下場，知伯難道能長久嗎！」
    english: 'Chengzi put on a rain cloak and stood on the slope, leaning on a dagger-axe. When horses would not go forward, he helped them along and whipped them on. Zhi Bo heard of it and withdrew, saying, “I divined about attacking Zheng, not about facing Qi.” He sent word to Chengzi: “You, Grandee Chen, are sprung from Chen. That Chen’s sacrifices have ceased is the fault of Zheng, and so our ruler sent me to look into the truth about Chen, supposing that you would care about it. If you find profit in the toppling of your own root, what is that to me?” Chengzi said angrily, “None of those who often bully others has survived. Can Zhi Bo last long?”'
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 知, context: 之知, pinyin: zhì}
      - {lemma: 知, context: 在知, pinyin: zhì}
  - first: 012-367a.2
    last: 012-368a.1
    opening: 中行文子
    vernacular: 中行文子告訴陳成子說：「有個從晉軍來的人告訴我，晉軍將要用一千輛輕便的戰車逼攻齊軍的營門，這樣就可以把齊軍全部消滅。」成子說：「敝國國君命令我說：『不要追擊人少的，不要害怕人多的。』即使超過一千輛，我敢躲避嗎？我會把您的話報告敝國國君。」文子說：「我如今才知道自己為什麼流亡了。君子謀劃事情，開頭、中間、結局都要考慮到，然後才去進言。如今我這三樣都不知道就去進言，不是太難了嗎！」
    english: Zhonghang Wenzi told Chengzi, “Someone from the Jin army has informed me that they will use a thousand light chariots to press the gate of the Qi camp, and so be able to wipe it out.” Chengzi said, “Our ruler ordered me, ‘Do not chase the few, and do not fear the many.’ Even if there are more than a thousand chariots, would I dare avoid them? I will report your words to our ruler.” Wenzi said, “Only now do I understand why I am in exile. When a gentleman makes a plan, he considers the beginning, the middle and the end, and only then presents it. I have presented mine knowing none of the three. No wonder things are hard!”
    readings:
      - {lemma: 厭, pinyin: yā, reason: {zh: 通「壓」, en: 'For 壓: to press on'}}
  - first: 012-368a.2
    last: 012-369a.1
    opening: 公患三桓
    vernacular: 哀公擔心三桓的驕橫，想借助諸侯除掉他們；三桓也擔心哀公的狂妄，所以君臣之間有很多嫌隙。哀公到陵阪遊玩，在孟氏的大路上遇見孟武伯，說：「我想問您一件事：我能得到善終嗎？」武伯回答說：「臣無從知道。」問了三次，他始終推辭不答。哀公想借助越國攻打魯國來除掉三桓，秋天八月甲戌日，哀公到公孫有陘氏那裡去。從那裡出奔到邾國，接著就去了越國。國人把罪責歸到公孫有山氏身上。
    english: The duke was troubled by the arrogance of the Three Huan families and wished to remove them with the help of the lords of the states. The Three Huan were likewise troubled by the duke’s recklessness, and so there were many rifts between ruler and ministers. On an outing to Lingban, the duke met Meng Wubo on the Meng family’s avenue and said, “I have a question for you. Shall I live to die a natural death?” He replied, “I have no way of knowing.” The duke asked three times, and to the end he declined to answer. The duke wished to have Yue attack Lu and remove the Three Huan. In autumn, in the eighth month, on the day jiaxu, he went to the house of Gongsun Youxing. From there he withdrew to Zhu, and then went on to Yue. The people of the capital laid the guilt on Gongsun Youshan’s house.
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 孫, context: 孫於, pinyin: xùn, reason: {zh: 通「遜」, en: 'For 遜: to withdraw into exile'}}
  - first: 012-369a.2
    last: 012-369a.30
    opening: 悼之四年
    vernacular: 魯悼公四年，晉國的荀瑤率領軍隊包圍鄭國，還沒有到，鄭國的駟弘說：「知伯固執而好勝，我們早些向他低頭，他就可以退走了。」於是先守住南里來等待他。知伯攻入南里，攻打桔柣之門。鄭國人俘虜了酅魁壘，用讓他執政來收買他，他不答應，就被堵住嘴悶死了。將要攻打城門，知伯對趙孟說：「衝進去！」趙孟回答說：「有主帥在這裡。」知伯說：「相貌醜陋又沒有勇氣，憑什麼做了繼承人？」趙孟回答說：「因為我能忍受恥辱，也許對趙氏宗族沒有害處吧！」知伯不肯悔改，趙襄子從此憎恨知伯，終於滅亡了他。知伯貪婪而固執，所以韓氏、魏氏反過來和趙氏一起滅亡了他。
    english: 'In the fourth year of Duke Dao, Xun Yao of Jin led an army to besiege Zheng. Before he arrived, Si Hong of Zheng said, “Zhi Bo is obstinate and loves to win. If we humble ourselves early, he can be got to leave.” So they first secured Nanli and waited for him. Zhi Bo entered Nanli and attacked the Jiedie Gate. The men of Zheng captured Xi Kuilei and tried to buy him with a share in the government; he refused, and they stopped his mouth until he died. As they were about to attack the gate, Zhi Bo said to Zhao Meng, “Go in!” He replied, “The commander is here.” Zhi Bo said, “Ugly and without courage: how were you ever made heir?” He replied, “Because I can endure shame. Perhaps I shall do the house of Zhao no harm!” Zhi Bo did not mend his ways. From then on Zhao Xiangzi hated him, and in the end destroyed him. Zhi Bo was greedy and obstinate, and so Han and Wei turned against him and destroyed him.'
    readings:
      - {lemma: 知, context: 曰知, pinyin: zhì}
      - {lemma: 好, pinyin: hào}
      - {lemma: 知, context: 知伯入, pinyin: zhì}
      - {lemma: 知, context: 門知, pinyin: zhì}
      - {lemma: 知, context: 此知, pinyin: zhì}
      - {lemma: 知, context: 乎知, pinyin: zhì}
      - {lemma: 知, context: 惎知, pinyin: zhì}
      - {lemma: 喪, context: 遂喪, pinyin: sàng}
      - {lemma: 知, context: 知伯貪, pinyin: zhì}
      - {lemma: 喪, context: 而喪, pinyin: sàng}
