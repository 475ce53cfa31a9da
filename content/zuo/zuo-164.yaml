section: zuo-cheng
title: {zh: 晉景公病入膏肓, en: A Sickness Beyond the Reach of Medicine}
subtitle: {zh: 成公十年, en: 'Duke Cheng, year 10 (581 BCE)'}
aliases: [病入膏肓, 二豎為虐, 晉侯夢大厲, 不食新, 醫緩, Jin Jing Gong Bing Ru Gao Huang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉景公滅了趙氏，兩年後便夢見厲鬼索命。本篇用三個夢串起他的死：巫師的預言、名醫的診斷、小臣的噩夢，竟一一應驗，而且應驗得出人意料。敘事冷峻，近乎志怪小說，「病入膏肓」和以「二豎」稱病魔都出自這裡。
  en: Two years after destroying the Zhao family, Duke Jing dreams of an avenging ghost. Three dreams lead to his death, and a shaman’s prophecy, a physician’s diagnosis and a servant’s vision all come true, none as expected. Told with perfect coolness, the story gave Chinese its idiom for an incurable condition.
anthology: 晉景公夢見厲鬼破門而入，巫師說他吃不到今年的新麥了。病重時，他又夢見疾病變成兩個小孩，商量著躲到肓的上面、膏的下面；名醫趕來，說的竟分毫不差。六月新麥登場，景公叫人煮好，把巫師召來看過，然後殺了他。正要動口，忽然肚子發脹，上廁所時跌進去死了，那碗麥飯終究沒有吃到。
corrections:
  - {segment: 008-243a.5, old: 使逆葬, new: 使送葬, reason: 'Received reading 送, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 008-230a.2
    last: 008-236a.2
    opening: 十年春衛
    kind: annals
    vernacular: 十年春天，衛侯的弟弟黑背率領軍隊侵襲鄭國。夏四月，五次為郊祭占卜，都不吉利，於是不舉行郊祭。五月，成公會合晉侯、齊侯、宋公、衛侯、曹伯攻打鄭國。齊國人送女子來陪嫁。丙午日，晉侯獳去世。秋七月，成公前往晉國。冬十月。
    english: In the tenth year, in spring, Heibei, younger brother of the Marquis of Wey, led an army and invaded Zheng. In summer, in the fourth month, we divined five times about the suburban sacrifice without a favorable answer, and so did not hold it. In the fifth month the duke joined the Marquis of Jin, the Marquis of Qi, the Duke of Song, the Marquis of Wey and the Earl of Cao in attacking Zheng. Men of Qi brought a companion bride. On the day bingwu, Nou, Marquis of Jin, died. In autumn, in the seventh month, the duke went to Jin. Winter, the tenth month.
  - first: 008-238a.2
    last: 008-240a.1
    opening: 十年春晉
    vernacular: 十年春天，晉侯派糴茷前往楚國，回報太宰子商的出使。衛國的子叔黑背侵襲鄭國，是奉晉國的命令。
    english: In the spring of the tenth year, the Marquis of Jin sent Di Fa to Chu in answer to the mission of its grand steward Zishang. Zishu Heibei of Wey invaded Zheng on Jin’s orders.
  - first: 008-240a.2
    last: 008-241a.1
    opening: 鄭公子班
    vernacular: 鄭國的公子班聽說了公孫申的計謀。三月，公子班立公子繻為國君。夏四月，鄭國人殺了公子繻，立髡頑，公子班逃到許國。欒書說：「鄭國人另立了國君，我們扣著的只是一個普通人，有什麼好處？不如攻打鄭國，把他們的國君送回去，藉此求得和解。」晉侯有病，五月，晉國立太子州蒲為國君，會合諸侯攻打鄭國。鄭國的子罕把襄公廟裡的鐘送給晉國，子然在脩澤結盟，子駟去做人質。辛巳日，鄭伯回國。
    english: Prince Ban of Zheng heard of Gongsun Shen’s plan, and in the third month he set up Prince Xu as ruler. In summer, in the fourth month, the men of Zheng killed Xu and set up Kunwan, and Prince Ban fled to the state of Xu. Luan Shu said, “Zheng has set up a ruler, and we are holding just one man. What good is that? Better to attack Zheng, send its ruler home and so obtain peace.” The Marquis of Jin was ill, so in the fifth month Jin made the heir Zhoupu its ruler and joined the lords in attacking Zheng. Zihan of Zheng presented the bell from Duke Xiang’s temple, Ziran made a covenant at Xiuze, and Zisi became a hostage. On the day xinsi the Earl of Zheng went home.
  - first: 008-241a.2
    last: 008-241a.33
    opening: 晉侯夢大
    vernacular: 晉侯夢見一個大惡鬼，頭髮披到地上，捶著胸跳著說：「你殺了我的子孫，是不義。我已經向上帝請求，得到允許了！」鬼毀壞了宮門和寢門，闖了進來。晉侯害怕，躲進內室。鬼又毀壞了內室的門。晉侯醒來，召見桑田的巫師。巫師說的和夢境一樣。晉侯問：「怎麼樣？」巫師說：「您吃不到新麥了。」晉侯病重，向秦國求醫。秦伯派醫緩來給他治病。醫緩還沒到，晉侯夢見疾病變成兩個小孩，一個說：「他是良醫，恐怕會傷害我們，往哪裡逃呢？」另一個說：「待在肓的上面，膏的下面，他能把我們怎麼樣？」
    english: The Marquis of Jin dreamed of a huge specter with hair hanging to the ground. It beat its breast and leaped, saying, “You killed my descendants, and it was wrong. I have appealed to the Lord on High and been heard!” It broke down the main gate and the gate of the private apartments and came in. The duke fled in terror to an inner room, and it broke down that door too. He woke and summoned the shaman of Sangtian, whose account matched the dream. “What will happen?” he asked. The shaman said, “You will not eat the new grain.” The duke grew gravely ill and sought a physician from Qin, and the Earl of Qin sent Physician Huan to treat him. Before he arrived, the duke dreamed that his illness was two little boys. One said, “He is a good physician. I am afraid he will hurt us. Where can we hide?” The other said, “If we stay above the diaphragm and below the fat of the heart, what can he do to us?”
    readings:
      - {lemma: 覺, pinyin: jiào}
    variants:
      - lemma: 及寢門
        kind: textual
        text: 寢門
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「及」字，作「壞大門、寢門而入」；有「及」字，也可以讀成鬼毀了大門，來到寢門。
          en: The Shiwen records a copy without 及, so that both gates are plainly broken. With it, the ghost may break one and “reach” the other.
  - first: 008-241a.34
    last: 008-242a.1
    opening: 醫至曰疾
    vernacular: 醫緩到了，說：「這病沒法治了，它在肓的上面，膏的下面，用灸不行，用針夠不著，藥力也到不了，沒法治了。」晉侯說：「真是良醫啊。」贈給他厚禮，送他回去。六月丙午日，晉侯想吃麥子，叫管田的人獻上新麥，讓廚師烹煮。他召來桑田的巫師，把新麥給他看，然後殺了他。正要吃，肚子發脹，去上廁所，跌進糞坑死了。有個小臣早晨夢見背著晉侯登天，到了中午，正是他把晉侯從廁所裡背出來，於是就用他殉葬。
    english: The physician arrived and said, “Nothing can be done for this illness. It lies above the diaphragm and below the fat of the heart. Cautery cannot be used, the needle will not reach it, and medicine does not go there. Nothing can be done.” The duke said, “He is a good physician,” gave him generous gifts and sent him home. In the sixth month, on the day bingwu, the marquis wanted wheat. He had the keeper of his fields present some and the cook prepare it. He summoned the shaman of Sangtian, showed it to him and had him killed. As he was about to eat, his belly swelled. He went to the privy, fell in and died. An attendant had dreamed that morning of carrying the duke up to heaven. At noon he carried him out of the privy, and so he was buried with him.
    readings:
      - {lemma: 張, pinyin: zhàng}
    famousLines:
      - {lemma: 在肓之上膏之下, english: It lies above the diaphragm and below the fat of the heart.}
  - first: 008-242a.2
    last: 008-245a.1
    opening: 鄭伯討立
    vernacular: 鄭伯懲治另立國君的人，戊申日，殺了公孫申和叔禽。君子說：「忠是美德，用在不合適的人身上尚且不行，何況本來就不夠好呢？」秋天，成公前往晉國。晉國人留下成公，讓他送葬。這時糴茷還沒有從楚國回來。冬天，安葬晉景公。成公送葬，諸侯沒有一個在場。魯國人認為這是恥辱，所以《春秋》不記載，是為了隱諱。
    english: The Earl of Zheng punished those who had set up another ruler, and on the day wushen he put Gongsun Shen and Shuqin to death. The gentleman says, “Loyalty is a fine virtue, yet even it will not do with the wrong person. How much less when it is not fine!” In autumn the duke went to Jin, and the men of Jin detained him to attend the funeral. Di Fa had not yet returned from Chu. In winter Duke Jing of Jin was buried. The duke followed the coffin, and no other lord was there. The men of Lu felt this a disgrace, and so it is not recorded, in order to conceal it.
