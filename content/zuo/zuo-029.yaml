section: zuo-huan
title: {zh: 祭仲殺雍糾, en: Zhai Zhong Kills Yong Jiu}
subtitle: {zh: 桓公十五年, en: 'Duke Huan, year 15 (697 BCE)'}
aliases: [人盡可夫, 謀及婦人, Zhai Zhong Sha Yong Jiu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭厲公想除掉專權的祭仲，偏偏把任務交給祭仲的女婿。女兒夾在父親與丈夫之間，問母親誰更親，得到「人盡夫也，父一而已」的回答。後世成語「人盡可夫」由此而來，意思卻已大變。一年之內，鄭國又換了國君。
  en: Duke Li of Zheng plots against his overmighty minister but entrusts the killing to the man’s son-in-law. Caught between father and husband, the daughter asks her mother which is closer. The answer, that any man can be a husband, later became an idiom with a quite different meaning.
anthology: 雍姬發現丈夫奉了國君的密令，要在郊外的宴會上殺她的父親祭仲。她回家問母親：父親和丈夫，哪個更親？母親說：誰都可以做丈夫，父親卻只有一個。她便去提醒父親。祭仲先下手殺了女婿，把屍體丟在池邊。鄭厲公載著屍首逃出國去，恨恨地說：這種事也跟妻子商量，死得活該。
corrections:
  - {segment: 002-227a.13, old: 曰；, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 002-227a.21, old: 曰；, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 002-215a.2
    last: 002-224a.6
    opening: 十有五年
    kind: annals
    vernacular: 十五年春季二月，周天子派家父來索求車輛。三月乙未日，周天子駕崩。夏季四月己巳日，安葬齊僖公。五月，鄭伯突逃到蔡國。鄭國世子忽重新回到鄭國。許叔進入許國都城。桓公在艾地會見齊侯。邾國人、牟國人、葛國人來朝見。秋季九月，鄭伯突進入櫟邑。冬季十一月，桓公在袲地會合宋公、衛侯、陳侯，攻打鄭國。
    english: In the fifteenth year, in spring, in the second month, the Heavenly King sent Jiafu to ask for carriages. In the third month, on the day yiwei, the Heavenly King passed away. In summer, in the fourth month, on the day jisi, Duke Xi of Qi was buried. In the fifth month, Tu, Earl of Zheng, fled to Cai. Hu, heir of Zheng, returned again to Zheng. Xu Shu entered Xu. The duke met the Marquis of Qi at Ai. Men of Zhu, Mou and Ge came on a court visit. In autumn, in the ninth month, Tu, Earl of Zheng, entered Li. In winter, in the eleventh month, the duke met the Duke of Song and the Marquises of Wey and Chen at Chi and attacked Zheng.
    variants:
      - lemma: 艾
        kind: textual
        text: 蒿
        witness: guliang
        note:
          zh: 《穀梁》作「蒿」。艾與蒿是同類的草，這個地名因而有兩種寫法。
          en: The Guliang has Hao for Ai. Both words name kinds of artemisia, which may explain the two forms of the place name.
      - lemma: 宋公
        kind: textual
        text: 齊侯宋公
        witness: gongyang
        note:
          zh: 《公羊》經文在宋公之前多出「齊侯」，與會的多了一國。
          en: The Gongyang’s Annals adds the Marquis of Qi at the head of the lords whom the duke met.
      - lemma: 袲
        kind: textual
        text: 侈
        witness: gongyang
        note:
          zh: 《公羊》作「侈」，與「袲」同音，指同一會地。
          en: The Gongyang writes the meeting place with the homophone 侈.
  - first: 002-226a.2
    last: 002-227a.1
    opening: 十五年春
    vernacular: 十五年春季，周天子派家父來索求車輛，這是不合禮的。諸侯不進貢車輛和禮服，天子不私下索求財物。
    english: In the fifteenth year, in spring, the Heavenly King sent Jiafu to ask for carriages. This was contrary to ritual. Lords do not give carriages or robes as tribute, and the Son of Heaven does not privately ask for goods.
  - first: 002-227a.2
    last: 002-228a.1
    opening: 祭仲專鄭
    vernacular: 祭仲專權，鄭厲公對此很憂慮，派祭仲的女婿雍糾去殺他。雍糾準備在郊外宴請祭仲。雍姬知道了，對她母親說：「父親和丈夫哪一個更親？」她母親說：「任何男人都可以做丈夫，父親卻只有一個，怎麼能相比呢？」雍姬於是告訴祭仲說：「雍氏不在家裡而要到郊外宴請您，我覺得可疑，所以告訴您。」祭仲殺了雍糾，把屍體陳列在周氏的池塘邊。厲公用車載著屍體出逃，說：「大事和婦人商量，他死得活該。」夏季，厲公逃到蔡國。
    english: Zhai Zhong monopolized power. The Earl of Zheng was troubled and told Zhai’s son-in-law, Yong Jiu, to kill him. Yong Jiu planned to feast him in the outskirts. His wife, Yong Ji, learned of it and asked her mother, “Which is closer, a father or a husband?” Her mother said, “Any man can be a husband, but you have only one father. How can they be compared?” So she told Zhai Zhong, “Yong is going to feast you in the outskirts instead of at home. It puzzles me, so I am telling you.” Zhai Zhong killed Yong Jiu and exposed his body by the Zhou family’s pond. The duke carried it away in his carriage, saying, “He let a woman into his plans. He deserved to die.” In summer, Duke Li fled to Cai.
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 002-228a.2
    last: 002-233a.1
    opening: 六月乙亥
    vernacular: 六月乙亥日，鄭昭公回國。許叔進入許國都城。桓公在艾地會見齊侯，商量安定許國。秋季，鄭厲公依靠櫟邑的人殺了檀伯，就此住在櫟邑。冬季，在袲地會見，商量攻打鄭國，準備送厲公回國。沒有成功就撤兵了。
    english: In the sixth month, on the day yihai, Duke Zhao entered Zheng. Xu Shu entered Xu. The duke met the Marquis of Qi at Ai to plan the settlement of Xu. In autumn, the exiled Earl of Zheng, with the help of the people of Li, killed Tan Bo and took up residence there. In winter, the meeting at Chi planned an attack on Zheng to restore Duke Li. It failed, and they withdrew.
