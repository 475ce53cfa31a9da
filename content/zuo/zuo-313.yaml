section: zuo-ai
title: {zh: 延州來季子救陳, en: Jizi of Wu Withdraws from Chen}
subtitle: {zh: 哀公十年, en: 'Duke Ai, year 10 (485 BCE)'}
aliases: [務德安民, 卜不襲吉, Yan Zhou Lai Ji Zi Jiu Chen]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前485年，吳、魯伐齊，齊人殺了悼公來求和；吳國水軍從海上進攻，是史書中很早的海戰記錄。冬天吳將延州來季子不願百姓為兩國爭霸受苦，主動退兵。杜預認為他就是季札，但算來已九十多歲，後人多有懷疑。
  en: In 485 BCE Qi kills its own ruler as Wu invades, then defeats a Wu fleet in one of China’s earliest recorded seaborne campaigns. In winter Jizi of Wu withdraws rather than make the people suffer for two kings’ ambition. Du Yu identifies him with the famous Jizha, who would have been over ninety.
anthology: 楚國的子期攻打陳國，吳國派延州來季子去救。兩軍眼看就要交鋒，季子卻對子期說：「我們兩國的國君不肯在德行上用心，只知道用武力爭奪諸侯，百姓有甚麼罪呢？我願意先退兵，把得勝的名聲讓給您，請您致力於德行，讓百姓安居。」說完，他真的帶著軍隊回去了。
paragraphs:
  - first: 012-155a.2
    last: 012-166a.2
    opening: 十年春王
    kind: annals
    vernacular: 魯哀公十年春季，周曆二月，邾子益逃來魯國。哀公會合吳國攻打齊國。三月戊戌日，齊侯陽生去世。夏季，宋國人攻打鄭國。晉國的趙鞅率軍侵襲齊國。五月，哀公攻打齊國後回國。安葬齊悼公。衛國的公孟彄從齊國回到衛國。薛伯夷去世。秋季，安葬薛惠公。冬季，楚國的公子結率軍攻打陳國。吳國救援陳國。
    english: In the tenth year, in spring, in the king’s second month, Yi, Viscount of Zhu, fled to us. The duke joined Wu in attacking Qi. In the third month, on the day wuxu, Yangsheng, Marquis of Qi, died. In summer the men of Song attacked Zheng. Zhao Yang of Jin led an army to invade Qi. In the fifth month the duke returned from the attack on Qi. Duke Dao of Qi was buried. Gongmeng Kou of Wey returned from Qi to Wey. Yi, Earl of Xue, died. In autumn Duke Hui of Xue was buried. In winter Prince Jie of Chu led an army to attack Chen. Wu went to Chen’s aid.
  - first: 012-168a.2
    last: 012-173a.1
    opening: 十年春邾
    vernacular: 十年春季，邾隱公逃來魯國；他是齊國的外甥，所以接著又逃往齊國。哀公會合吳王、邾子、郯子攻打齊國南部邊境，軍隊駐在鄎地。齊國人殺了悼公，向聯軍發出訃告。吳王在軍門外哭了三天。徐承率領水軍，準備從海上進入齊國，齊國人把他打敗，吳軍於是撤回。夏季，趙鞅率軍攻打齊國，大夫請求為此占卜。趙鞅說：「我正是為這件事占卜過才發兵的，一件事不能兩次占問，占卜也不會一再得到吉兆。出發吧！」於是奪取犂地和轅地，拆毀高唐的外城，一直侵襲到賴地才回去。秋季，吳王派人前來，再次通知魯國整備軍隊。
    english: In the tenth year, in spring, Duke Yin of Zhu fled to us. Being the son of a woman of Qi, he then fled on to Qi. The duke joined the Viscounts of Wu, Zhu and Tan in attacking Qi’s southern border, and the army was stationed at Xi. The men of Qi assassinated Duke Dao and sent notice of his death to the army. The Viscount of Wu wailed for three days outside the camp gate. Xu Cheng led a fleet to enter Qi from the sea, but Qi defeated him, and the Wu army went home. In summer Zhao Yang led an army against Qi, and the grandees asked to divine about it. He said, “I raised these troops on the strength of a divination about this. One does not put the same question twice, and a good omen is not repeated. March!” He took Li and Yuan, destroyed the outer wall of Gaotang, and raided as far as Lai before returning. In autumn the Viscount of Wu again sent to tell us to ready our army.
    variants:
      - lemma: 赴
        kind: loan
        text: 訃
        note:
          zh: 「赴」指前去報喪，這個意思後來寫作「訃」。
          en: 赴 here means to announce a death, a sense later written 訃.
  - first: 012-173a.2
    last: 012-174a.1
    opening: 冬楚子期
    vernacular: 冬季，楚國的子期攻打陳國，吳國的延州來季子救援陳國，對子期說：「兩國國君不致力於德行，卻用武力爭奪諸侯，百姓有甚麼罪呢？請讓我退兵，來成全您的名聲，好讓您致力於德行，安定百姓。」於是撤兵回國。
    english: In winter Ziqi of Chu attacked Chen, and Jizi of Yan and Zhoulai came from Wu to its aid. He said to Ziqi, “Our two rulers do not strive for virtue but compete for the lords by force. What wrong have the people done? Let me withdraw and give you the credit, so that you may strive for virtue and give the people peace.” And he went home.
    variants:
      - lemma: 楚
        kind: textual
        text: 公
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「公子期」，只稱身份而沒有標出國名；今本「楚子期」與下句的「吳」相對。
          en: The Sibu congkan edition has “Prince Qi,” with no state named. The received “Ziqi of Chu” balances “of Wu” in the next clause.
