section: zuo-xi
title: {zh: 許男面縛銜璧, en: 'The Baron of Xu Surrenders Bound, with a Jade in His Mouth'}
subtitle: {zh: 僖公六年, en: 'Duke Xi, year 6 (654 BCE)'}
aliases: [面縛銜璧, 面縛輿櫬, Xu Nan Mian Fu Xian Bi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 諸侯討伐逃盟的鄭國，楚國便圍許以救鄭，夾在兩強之間的小國只好投降。許君反綁雙手、口銜玉璧，臣下穿喪服、抬棺材，表示聽憑處死。楚王依照周武王對待微子的先例赦免了他。這套儀式此後成為亡國之君請降的定式。
  en: The lords punish Zheng, Chu besieges Xu to draw them off, and the small state caught between surrenders. Its ruler comes bound, a burial jade in his mouth, his men in mourning with a coffin. Chu pardons him after King Wu’s example. The scene became the standard ritual of surrender in Chinese history.
anthology: 許國的國君去向楚王投降。他雙手反綁，嘴裡含著一塊玉璧，大夫們穿著喪服，士人抬著一口空棺材跟在後面。楚王沒見過這種場面，問該怎麼辦。逢伯說：當年武王滅商，微子就是這樣來的；武王親手替他鬆綁，收下玉璧，燒掉棺材，讓他回去照舊做國君。楚王便一一照辦了。
paragraphs:
  - first: 005-96a.2
    last: 005-99a.3
    opening: 六年春王
    kind: annals
    vernacular: 六年春季，周曆正月。夏季，僖公會同齊侯、宋公、陳侯、衛侯、曹伯攻打鄭國，包圍新城。秋季，楚國人包圍許國，諸侯於是救援許國。冬季，僖公伐鄭歸來。
    english: The sixth year, spring, the king’s first month. In summer, the duke joined the Marquis of Qi, the Duke of Song, the Marquises of Chen and Wey and the Earl of Cao in attacking Zheng, and besieged Xincheng. In autumn, the men of Chu besieged Xu, and the lords went on to relieve it. In winter, the duke returned from attacking Zheng.
  - first: 005-101a.2
    last: 005-104a.1
    opening: 六年春晉
    vernacular: 六年春季，晉侯派賈華攻打屈地。夷吾守不住，和屈地人盟誓後離開。他準備逃到狄人那裡，郤芮說：「比重耳晚出走，卻逃到同一個地方，就像是同謀有罪，不如到梁國去。梁國靠近秦國，又得到秦國的信任。」於是到了梁國。夏季，諸侯攻打鄭國，因為它逃避首止的盟會。包圍新密，這就是鄭國不按農時築的那座城。秋季，楚王包圍許國來救鄭國，諸侯去救許國，楚軍便撤回了。
    english: In the sixth year, in spring, the Marquis of Jin sent Jia Hua to attack Qu. Unable to hold it, Yiwu made a covenant with its people and left. He was going to flee to the Di, but Xi Rui said, “To leave after your brother and run to the same place would look like guilt. Better go to Liang. It is close to Qin and in its favor.” So he went to Liang. In summer, the lords attacked Zheng because it had deserted the covenant of Shouzhi. They besieged Xinmi, which Zheng had walled out of season. In autumn, the Viscount of Chu besieged Xu to relieve Zheng. When the lords went to relieve Xu, he withdrew.
  - first: 005-104a.2
    last: 005-105a.1
    opening: 冬蔡穆侯
    vernacular: 冬季，蔡穆侯帶著許僖公到武城去見楚王。許男雙手反綁，口裡銜著玉璧，大夫穿著喪服，士抬著棺材。楚王向逢伯詢問該怎麼辦。逢伯回答說：「從前武王戰勝殷朝，微子啟就是這樣做的。武王親自解開他的綁縛，接受他的玉璧，為他舉行除凶的儀式，燒掉他的棺材，以禮相待並且冊命他，讓他回到原來的地方。」楚王聽從了。
    english: In winter, Marquis Mu of Cai brought Duke Xi of Xu to see the Viscount of Chu at Wucheng. The Baron of Xu had his hands tied behind him and a jade disk in his mouth. His grandees wore mourning, and his officers carried a coffin. The viscount asked Pang Bo about it. He replied, “Long ago, when King Wu conquered Yin, Qi, Viscount of Wei, did the same. King Wu untied him with his own hands, accepted the jade and purified him, burned the coffin, treated him with courtesy, gave him a charge and restored him to his place.” The viscount followed this example.
    readings:
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 衰
        kind: loan
        text: 縗
        note:
          zh: 「衰」在這裡是麻布喪服，後來寫作「縗」，不是衰弱。
          en: 衰 here is the hempen mourning garment, later written 縗, not “decline.”
