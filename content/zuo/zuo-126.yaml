section: zuo-wen
title: {zh: 襄仲殺嫡立庶, en: Xiangzhong Kills the Heir and Installs a Concubine’s Son}
subtitle: {zh: 文公十八年, en: 'Duke Wen, year 18 (609 BCE)'}
aliases: [殺適立庶, 哀姜哭市, 齊人弒懿公, Xiang Zhong Sha Di Li Shu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一年齊、魯都發生弒君之事。齊懿公把受過自己侮辱的兩個人留在身邊，終於被殺；魯文公死後，襄仲得到齊國默許，殺嫡子而立宣公。《春秋》只寫「子卒」，傳文卻借夫人過市的哭聲，把真相說了出來。
  en: Two rulers are murdered in one year. Duke Yi of Qi is killed by two men he wronged and then kept at his side. In Lu, Xiangzhong kills the rightful heir and installs Duke Xuan. The Annals says only that “the son died”; the commentary lets the bereaved mother cry the truth in the marketplace.
anthology: 魯文公死後，襄仲殺了太子惡和他的弟弟視，改立庶子宣公。他又假傳君命召見反對此事的惠伯，把他殺死，埋在馬糞裡。失去兩個兒子的夫人姜氏只好永遠回齊國去。臨行時她哭著走過街市，喊道：「天哪！襄仲無道，殺了嫡子，立了庶子！」滿街的人都跟著哭，魯國人從此叫她哀姜。
paragraphs:
  - first: 006-365a.2
    last: 006-373a.2
    opening: 十有八年
    kind: annals
    vernacular: 十八年春天，周曆二月丁丑日，文公在臺下去世。秦伯罃去世。夏天五月戊戌日，齊國人殺了他們的國君商人。六月癸酉日，安葬我國國君文公。秋天，公子遂、叔孫得臣前往齊國。冬天十月，嗣君去世。夫人姜氏回到齊國。季孫行父前往齊國。莒國殺了它的國君庶其。
    english: In the eighteenth year, in spring, in the royal second month, on the day dingchou, the duke expired at the foot of a terrace. Ying, Earl of Qin, died. In summer, in the fifth month, on the day wuxu, the people of Qi assassinated their ruler, Shangren. In the sixth month, on the day guiyou, we buried our ruler, Duke Wen. In autumn, Gongzi Sui and Shusun Dechen went to Qi. In winter, in the tenth month, the son died. The consort, Lady Jiang, returned to Qi. Jisun Xingfu went to Qi. Ju assassinated its ruler, Shuqi.
  - first: 006-375a.2
    last: 006-376a.1
    opening: 十八年春
    vernacular: 十八年春天，齊侯下達了出兵的日期，卻生了病。醫生說：「等不到秋天就會死。」文公聽說了，讓人占卜，說：「但願他等不到出兵的日期！」惠伯把要問的事告訴龜甲。卜楚丘察看兆象，說：「齊侯等不到那個日期，但不是因為生病；國君也聽不到他的死訊。向龜甲致辭的人有災禍。」二月丁丑日，文公去世。
    english: In the eighteenth year, in spring, the Marquis of Qi set a date for his army to march, but fell ill. His physician said, “He will die before autumn.” Hearing this, the duke had a divination made, saying, “May he not live to that date!” Huibo gave the charge to the tortoise shell. Diviner Chuqiu read it and said, “The Marquis of Qi will not live to that date, though not because of his illness. Our ruler will not hear of it, either. And misfortune awaits the one who charged the shell.” In the second month, on the day dingchou, the duke expired.
  - first: 006-376a.2
    last: 006-378a.1
    opening: 齊懿公之
    vernacular: 齊懿公做公子的時候，和邴歜的父親爭奪田地，沒有爭贏。等到即位，就掘出他的屍體，砍掉雙腳，卻又讓邴歜為自己駕車。他奪了閻職的妻子，卻又讓閻職做陪乘。夏天五月，懿公到申池遊玩。這兩個人在池中洗澡。邴歜用馬鞭抽打閻職。閻職發怒了。邴歜說：「別人奪了你的妻子你不發怒，打你一下，又有什麼損傷？」閻職說：「比起父親被砍了腳卻不敢怨恨的人，又怎麼樣？」於是兩人合謀殺了懿公，把屍體放在竹林裡。他們回去，喝完酒，放好酒杯才出走。齊國人立了公子元。
    english: When Duke Yi of Qi was still a ruler’s son, he disputed some fields with Bing Chu’s father and lost. On acceding, he had the man dug up and his feet cut off, yet he made Chu his driver. He took Yan Zhi’s wife, yet he made Zhi the third man in his chariot. In summer, in the fifth month, the duke went on an outing to Shen Pool. The two men bathed in the pool. Chu struck Zhi with a whip. Zhi grew angry. Chu said, “A man takes your wife and you are not angry. What harm can one blow do you?” Zhi said, “How does that compare with a man whose father’s feet are cut off and who cannot even resent it?” So they plotted together, assassinated Duke Yi, and put his body in a bamboo grove. They went home, drank and set down their cups, and departed. The people of Qi installed Gongzi Yuan.
    readings:
      - {lemma: 女, context: 女妻, pinyin: rǔ}
      - {lemma: 女, context: 女庸, pinyin: rǔ}
  - first: 006-378a.2
    last: 006-381a.1
    opening: 六月葬文
    vernacular: 六月，安葬文公。秋天，襄仲、莊叔前往齊國，是因為齊惠公即位，同時拜謝齊國來參加葬禮。文公有兩位妃子。敬嬴生了宣公。敬嬴受寵，又私下結交襄仲。宣公年紀較大，敬嬴把他託付給襄仲。襄仲想立他為國君，叔仲不同意。襄仲進見齊侯，提出這個請求。齊侯剛剛即位，想親近魯國，就答應了。
    english: In the sixth month, Duke Wen was buried. In autumn, Xiangzhong and Zhuangshu went to Qi because of Duke Hui’s accession, and also to give thanks for Qi’s attendance at the burial. Duke Wen had two consorts. Jing Ying bore Duke Xuan. She was a favorite, and she privately cultivated Xiangzhong. Duke Xuan was the eldest, and she entrusted him to Xiangzhong. Xiangzhong wished to install him, but Shuzhong would not agree. Xiangzhong appeared before the Marquis of Qi and asked his consent. The marquis, newly installed and wanting close ties with Lu, gave it.
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 見, pinyin: xiàn}
  - first: 006-381a.2
    last: 006-383a.1
    opening: 冬十月仲
    vernacular: 冬天十月，襄仲殺了惡和視，立宣公為國君。《春秋》寫作「嗣君去世」，是隱諱這件事。襄仲假借國君的命令召見惠伯，惠伯的家宰公冉務人勸阻他，說：「進去必死。」叔仲說：「死於國君的命令，是可以的。」公冉務人說：「如果是國君的命令，可以去死；不是國君的命令，為什麼要聽從？」惠伯不聽，就進去了，襄仲殺了他，埋在馬糞裡。公冉務人護送他的妻子兒女逃到蔡國，不久魯國又恢復了叔仲氏。
    english: In winter, in the tenth month, Xiangzhong killed E and Shi and installed Duke Xuan. The record says, “The son died,” to conceal it. Xiangzhong summoned Huibo in the ruler’s name. Huibo’s steward, Gongran Wuren, tried to stop him, saying, “If you go in, you are sure to die.” Shuzhong said, “It is right to die at the ruler’s command.” Gongran Wuren said, “If it is the ruler’s command, you may die. If it is not, why obey?” He would not listen and went in. They killed him and buried him in horse dung. Gongran Wuren fled to Cai with his master’s wife and children, and later the Shuzhong lineage was restored.
    variants:
      - lemma: 仲
        context: 仲殺
        kind: textual
        text: 中
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「中」。「中」「仲」古代通用，這裡指襄仲。
          en: The Sibu congkan edition has 中, an old way of writing 仲; Xiangzhong is meant.
      - lemma: 帑
        kind: loan
        text: 孥
        note:
          zh: 「帑」通「孥」，指妻子兒女，不是府庫的錢財。
          en: 帑 stands for 孥, wife and children, not its other sense of a treasury.
  - first: 006-383a.2
    last: 006-384a.1
    opening: 夫人姜氏
    vernacular: 夫人姜氏回到齊國，這是一去不再回來。臨走的時候，她哭著經過街市，說：「天哪！襄仲做出無道的事，殺了嫡子，立了庶子。」街市上的人都哭了。魯國人稱她為哀姜。
    english: The consort, Lady Jiang, returned to Qi for good. As she was leaving, she passed through the market weeping and cried, “O Heaven! Zhong has done a wicked thing. He has killed the rightful heirs and installed a concubine’s son.” Everyone in the market wept. The people of Lu called her Ai Jiang, “the Sorrowful Jiang.”
    readings:
      - {lemma: 適, pinyin: dí}
