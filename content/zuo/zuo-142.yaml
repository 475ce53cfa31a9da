section: zuo-xuan
title: {zh: 鄭伯肉袒牽羊, en: 'The Earl of Zheng Surrenders, Leading a Sheep'}
subtitle: {zh: 宣公十二年, en: 'Duke Xuan, year 12 (597 BCE)'}
aliases: [肉袒牽羊, 唯命是聽, Zheng Bo Rou Tan Qian Yang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚莊王圍鄭三個月，終於破城。鄭襄公袒露上身、牽著羊出迎，先說任憑處置，再婉轉提出保存社稷的願望。莊王看出能屈己下人的國君必得民心，退兵三十里講和。這段辭令卑而有度，也是邲之戰的序幕。
  en: After a three-month siege, the Earl of Zheng meets his conqueror stripped to the waist and leading a sheep. He accepts any fate, and only then mentions the one he hopes for. King Zhuang spares the state, reasoning that so humble a ruler must have his people’s trust. The episode opens the campaign of Bi.
anthology: 楚軍攻破鄭國都城，鄭伯光著上身，牽著一隻羊，在大路上迎接楚莊王，說：「這是我的罪過。把我流放到海邊，或者把鄭國分給諸侯，我都聽命。您若肯顧念舊好，讓鄭國像屬縣一樣事奉您，那是我不敢奢望的恩惠。」左右都說不能赦免。莊王說：「國君能夠屈居人下，一定能得到百姓信任。」便退兵三十里，答應講和。
paragraphs:
  - first: 007-221a.2
    last: 007-227a.3
    opening: 十有二年
    kind: annals
    vernacular: 十二年春天，安葬陳靈公。楚王包圍鄭國。夏天六月乙卯日，晉國的荀林父率軍和楚王在邲地交戰，晉軍大敗。秋天七月。冬天十二月戊寅日，楚王滅了蕭國。晉國人、宋國人、衛國人、曹國人在清丘一同結盟。宋軍攻打陳國。衛國人救援陳國。
    english: In the twelfth year, in spring, Duke Ling of Chen was buried. The Viscount of Chu besieged Zheng. In summer, in the sixth month, on the day yimao, Xun Linfu of Jin led an army and fought the Viscount of Chu at Bi. The Jin army was routed. It was autumn, the seventh month. In winter, in the twelfth month, on the day wuyin, the Viscount of Chu extinguished Xiao. The men of Jin, Song, Wey and Cao made a covenant together at Qingqiu. A Song army attacked Chen. The men of Wey relieved Chen.
  - first: 007-229a.2
    last: 007-229a.42
    opening: 十二年春
    vernacular: 十二年春天，楚王包圍鄭國，圍了十七天。鄭國人占卜求和，不吉利；占卜到太廟裡哭告，並且把戰車拉到街巷上，吉利。國都的人到太廟大哭，守城的人也都哭了。楚王下令退兵。鄭國人修築城牆。楚軍又前進，再次包圍，過了三個月，攻克了鄭都。楚軍從皇門進入，到達城中的大路。鄭伯袒露上身，牽著羊來迎接，說：「我得不到上天保佑，不能事奉君王，使君王懷著怒氣來到敝國，這是我的罪過，怎敢不唯命是聽？要把我俘虜到江南，去充實海邊的人口，也聽憑吩咐；要分割鄭國賜給諸侯，讓鄭國人做他們的奴僕，也聽憑吩咐。如果承蒙顧念從前的友好，向周厲王、宣王和鄭桓公、武公求福，不滅絕我們的社稷，讓我們改過來事奉君王，等同於楚國的各縣，那是君王的恩惠，是我的心願，卻不是我敢指望的。謹此陳述心裡的話，請君王考慮。」
    english: In the twelfth year, in spring, the Viscount of Chu besieged Zheng for seventeen days. The men of Zheng divined about suing for peace, and it was not auspicious. They divined about wailing in the Grand Temple and bringing chariots out into the lanes, and it was auspicious. The people raised a great wail, and the men on the parapets all wept. The Viscount of Chu drew back his army, and the men of Zheng repaired their walls. He advanced and besieged the city again, and after three months took it. He entered by the Huang Gate and reached the main avenue. The Earl of Zheng met him stripped to the waist and leading a sheep, and said, “Unblessed by Heaven, I failed to serve you, and caused you to come in anger to our humble city. The fault is mine. How dare I not obey whatever you command? If you carry us captive south of the Jiang to people the seacoast, it is for you to command. If you cut up our land for the lords and make us their slaves, it is for you to command. If you would kindly recall our former friendship, seek blessings from Li, Xuan, Huan and Wu, and not wipe out our altars, but let us change and serve you like one of your nine districts, that would be your kindness and my wish, though not what I dare hope. I venture to lay bare my heart. It is for you to consider.”
    readings:
      - {lemma: 有, pinyin: yòu}
      - {lemma: 臨, context: 臨于, pinyin: lìn}
      - {lemma: 臨, context: 臨守, pinyin: lìn}
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 逵
        kind: textual
        text: 馗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《說文》寫作「馗」，說這種四通八達的道路形似龜背；「逵」是它的或體。
          en: The Shiwen notes that the Shuowen writes 馗, likening such a many-branched road to a tortoise’s back; 逵 is an alternative form.
  - first: 007-229a.43
    last: 007-230a.1
    opening: 左右曰不
    vernacular: 楚王左右的人說：「不能答應，得到了一個國家就不該赦免。」楚王說：「他們的國君能夠屈居人下，一定能取信於百姓並任用他們，這個國家哪裡是可以希圖的呢！」於是退兵三十里，答應和鄭國講和。潘尪入城結盟，子良出國做人質。
    english: The king’s attendants said, “This must not be granted. When a state is won, there should be no pardon.” The king said, “Its ruler can humble himself before others, so he can surely command his people’s trust and service. How can we hope to possess it?” He withdrew thirty li and granted peace. Pan Wang entered the city to make a covenant, and Ziliang came out as a hostage.
    readings:
      - {lemma: 幾, pinyin: jì, reason: {zh: 通「冀」, en: 'For 冀: hope'}}
