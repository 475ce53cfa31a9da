section: zuo-xuan
title: {zh: 子公染指于鼎, en: Zigong Dips His Finger in the Cauldron}
subtitle: {zh: 宣公四年, en: 'Duke Xuan, year 4 (605 BCE)'}
aliases: [染指, 食指大動, 鄭靈公之死, Zi Gong Ran Zhi Yu Ding]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 一鍋黿肉引出一場弒君：鄭靈公故意不給子公吃，子公伸指蘸了就走，君臣從此互起殺心。「食指大動」「染指」都出於此。《春秋》卻把罪名記在被脅從的子家頭上，傳文藉此說明，只有仁心而沒有勇氣是行不通的。
  en: A joke over turtle stew ends in regicide. Denied his share, Zigong dips a finger in the pot, and ruler and minister each resolve to kill the other. The Annals blames Zijia, who objected but gave in. The story supplies the Chinese expression “dipping a finger,” for taking what is not one’s due.
anthology: 子公的食指忽然跳動，他對子家說：「每逢這樣，我一定能嘗到美味。」進宮一看，廚師正在切大黿，兩人相視而笑。鄭靈公問明緣由，分黿肉時偏偏不給子公。子公大怒，把手指伸進鼎裡蘸了蘸，嘗過便走。靈公想殺他，他就先下手，還脅迫子家同謀。這年夏天，靈公為了一口黿肉送了命。
corrections:
  - {segment: 007-77a.15, old: 羹，, new: ，, reason: 羹 is intruded; absent from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 007-68a.2
    last: 007-74a.3
    opening: 四年春王
    kind: annals
    vernacular: 四年春天，周曆正月，宣公和齊侯調停莒國和郯國的爭端。莒國人不肯。宣公攻打莒國，奪取了向地。秦伯稻去世。夏天六月乙酉日，鄭國的公子歸生殺了他的國君夷。赤狄侵襲齊國。秋天，宣公前往齊國。宣公從齊國回來。冬天，楚王攻打鄭國。
    english: In the fourth year, in spring, in the royal first month, the duke and the Marquis of Qi sought to make peace between Ju and Tan. The men of Ju refused. The duke attacked Ju and took Xiang. Dao, Earl of Qin, died. In summer, in the sixth month, on the day yiyou, Gongzi Guisheng of Zheng assassinated his ruler, Yi. The Red Di invaded Qi. In autumn, the duke went to Qi. The duke arrived from Qi. In winter, the Viscount of Chu attacked Zheng.
  - first: 007-76a.2
    last: 007-77a.1
    opening: 四年春公
    vernacular: 四年春天，宣公和齊侯調停莒國和郯國的爭端，莒國人不肯。宣公攻打莒國，奪取了向地，這是不合乎禮的。調停國與國的爭端要用禮，不能用動亂。用攻伐而不能使它安定，就是動亂。用動亂去平息動亂，哪裡還有安定？沒有安定，靠什麼來推行禮？
    english: In the fourth year, in spring, the duke and the Marquis of Qi sought to make peace between Ju and Tan, but the men of Ju refused. The duke attacked Ju and took Xiang. This was contrary to ritual. States are reconciled by ritual, not by disorder. To attack without bringing order is disorder. If disorder is used to quell disorder, what order can there be? Without order, how can ritual be practiced?
  - first: 007-77a.2
    last: 007-78a.1
    opening: 楚人獻黿
    vernacular: 楚國人獻給鄭靈公一隻大黿。公子宋和子家正要進見。子公的食指忽然自己動起來，他給子家看，說：「往日我出現這種情形，一定能嘗到奇異的美味。」等到進去，廚師正要切黿，兩人相視而笑。靈公問他們笑什麼，子家把經過告訴了他。等到請大夫們吃黿的時候，靈公把子公召來，卻不給他吃。子公發怒，把手指蘸在鼎裡，嘗了嘗就出去了。靈公發怒，想殺子公。子公和子家商量先下手。子家說：「牲口老了，尚且不忍心殺牠，何況國君呢？」子公反過來誣陷子家。子家害怕，就聽從了他。夏天，他們殺了靈公。
    english: The men of Chu presented a giant turtle to Duke Ling of Zheng. Gongzi Song, called Zigong, and Zijia were on their way to an audience. Zigong’s index finger twitched. He showed it to Zijia and said, “Whenever this has happened before, I have tasted something rare.” As they entered, the cook was about to cut up the turtle, and they looked at each other and laughed. The duke asked why, and Zijia told him. When he served the turtle to the high officers, he summoned Zigong but gave him none. Furious, Zigong dipped his finger in the cauldron, tasted it, and walked out. The duke was enraged and wanted to kill him. Zigong proposed to Zijia that they strike first. Zijia said, “One shrinks from killing even an old farm animal. How much more a ruler?” Zigong then turned and slandered Zijia, who took fright and went along with him. In summer, they assassinated Duke Ling.
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 食, context: 食大, pinyin: sì}
      - {lemma: 畜, pinyin: chù}
  - first: 007-78a.2
    last: 007-81a.1
    opening: 書曰鄭公
    vernacular: 《春秋》寫作「鄭國的公子歸生殺了他的國君夷」，是因為子家的權變不足以應付。君子說：「仁愛而不勇武，是行不通的。」凡是國君被殺，只寫國君的名字，是國君無道；寫出臣子的名字，是臣子的罪過。鄭國人要立子良。他推辭說：「論賢能，我去疾不夠；論長幼的順序，公子堅年長。」於是立了襄公。襄公打算趕走穆公的其他兒子，只留下子良。子良不同意，說：「穆公的後代如果應當留下，那本來就是我的願望。如果要讓他們逃亡，那就都逃亡，我去疾留下做什麼？」襄公於是把他們都留下，都做了大夫。
    english: The record says, “Gongzi Guisheng of Zheng assassinated his ruler, Yi,” because his resourcefulness fell short. The gentleman says, “Humaneness without courage can get nowhere.” Whenever a ruler is assassinated, if only the ruler is named, the ruler was unprincipled; if the subject is named, the guilt is the subject’s. The people of Zheng wished to install Ziliang. He declined, saying, “If it goes by worth, I, Quji, am not adequate. If it goes by order of birth, Gongzi Jian is the elder.” So they installed Duke Xiang. Duke Xiang meant to expel the other sons of Duke Mu and spare Ziliang. Ziliang would not agree. He said, “If the house of Mu should remain, that is certainly my wish. If they are to be exiled, let us all be exiled. Why should I stay?” So they were spared, and all became high officers.
    readings:
      - {lemma: 舍, context: 舍子, pinyin: shě}
      - {lemma: 舍, context: 舍之, pinyin: shě}
    variants:
      - lemma: 舍
        context: 舍子
        kind: loan
        text: 捨
        note:
          zh: 「舍」同「捨」，這裡是放過、不驅逐的意思，《釋文》讀作「赦」。
          en: 舍 stands for 捨, here “to leave alone” rather than expel. The Shiwen reads it like 赦, “to pardon.”
