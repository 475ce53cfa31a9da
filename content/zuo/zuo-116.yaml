section: zuo-wen
title: {zh: 宋襄夫人殺昭公黨, en: The Dowager of Song Kills Duke Zhao’s Supporters}
subtitle: {zh: 文公八年, en: 'Duke Wen, year 8 (619 BCE)'}
aliases: [握節以死, 穆伯奔莒, Song Xiang Fu Ren Sha Zhao Gong Dang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋昭公對祖母無禮，祖母便借大族之手剪除他的親信。司馬握著符節而死，司城交還符節才出逃，經文因此只寫官名，表示敬重。魯國的公孫敖奉命去弔天子之喪，半路卻帶著禮品投奔莒國，去找去年被迫送走的那位女子。
  en: Slighted by her grandson the duke, the dowager of Song has his allies killed. One minister dies gripping his tally of office and another hands his in before fleeing, so the Annals honors both by title. A Lu envoy to the king’s funeral absconds with the gifts to rejoin the woman he had been made to give up.
anthology: 周天子去世，魯國派公孫敖帶著禮品去弔喪。可他心裡一直惦記著去年那位莒國女子：本是替堂弟迎的親，他看著貌美便自己娶了，鬧得兄弟幾乎動武，才不得不送回去。這回出了國門，他連周都也不去了，半路掉轉車頭，帶著給天子的喪禮直奔莒國，官位和家族全都不要了。
paragraphs:
  - first: 006-149a.2
    last: 006-156a.3
    opening: 八年春王
    kind: annals
    vernacular: 八年春季，周曆正月。夏季四月。秋季八月戊申日，周天子駕崩。冬季十月壬午日，公子遂會見晉國的趙盾，在衡雍結盟。乙酉日，公子遂會見雒水的戎人，在暴地結盟。公孫敖到京師去，沒有到達就折回。丙戌日，逃到莒國。發生蝗災。宋國人殺了他們的大夫司馬。宋國的司城逃來魯國。
    english: The eighth year, spring, the king’s first month. Summer, the fourth month. In autumn, in the eighth month, on the day wushen, the Heavenly King passed away. In winter, in the tenth month, on the day renwu, Prince Sui met Zhao Dun of Jin and made a covenant at Hengyong. On the day yiyou, Prince Sui met the Rong of the Luo and made a covenant at Bao. Gongsun Ao set out for the capital but turned back before arriving. On the day bingxu, he fled to Ju. There were locusts. The men of Song killed their grandee the marshal. Song’s minister of works fled to us.
    variants:
      - lemma: 會雒戎
        kind: textual
        text: 會伊雒戎
        witness: gongyang
        note:
          zh: 《公羊》多一「伊」字，與《左傳》傳文的「伊雒之戎」一致。
          en: The Gongyang adds the Yi River, agreeing with the Zuo commentary’s “Rong of the Yi and Luo.”
      - lemma: 不至而復
        kind: textual
        text: 不至復
        witness: gongyang
        note:
          zh: 《公羊》沒有「而」字，並解釋說他其實根本不肯上路。
          en: The Gongyang lacks 而 and explains that he never really set out.
  - first: 006-158a.2
    last: 006-163a.1
    opening: 八年春晉
    vernacular: 八年春季，晉侯派解揚把匡、戚的田地歸還衛國，並且又把公壻池所劃定的疆土，從申地到虎牢邊境，送還鄭國。夏季，秦國人攻打晉國，奪取武城，以報復令狐那一仗。秋季，周襄王駕崩。晉國人因為扈地結盟時文公遲到而來問罪。冬季，襄仲會見晉國的趙孟，在衡雍結盟，是對扈地之盟的補救。接著會見伊水、雒水的戎人。《春秋》稱他「公子遂」，是看重他。穆伯到周朝弔喪，沒有到達，就帶著禮品逃到莒國，去跟己氏在一起。
    english: In the eighth year, in spring, the Marquis of Jin sent Xie Yang to return the lands of Kuang and Qi to Wey, and also restored the territory marked out by Gongxu Chi, from Shen to the border at Hulao. In summer, the men of Qin attacked Jin and took Wucheng, to avenge Linghu. In autumn, King Xiang passed away. Jin came to reprove us over the covenant at Hu. In winter, Xiangzhong met Zhao Dun of Jin and made a covenant at Hengyong to make up for it. He went on to meet the Rong of the Yi and Luo. He is recorded as “Prince Sui” to show that he was valued. Mubo set out for Zhou to offer condolences, but without arriving fled with the gifts to Ju, to be with Lady Ji.
    readings:
      - {lemma: 令, pinyin: líng, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 竟
        kind: textual
        text: 境
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「境」，是表示邊界的後起字。
          en: The Sibu Congkan edition has 境, the later character for “border.”
  - first: 006-163a.2
    last: 006-164a.1
    opening: 宋襄夫人
    vernacular: 宋襄公的夫人是周襄王的姊姊，宋昭公對她不加禮遇。夫人依靠戴公的族人，殺了襄公的孫子孔叔、公孫鍾離和大司馬公子卬，他們都是昭公的同黨。司馬手握符節而死，所以經文記他的官名。司城蕩意諸逃來魯國，他把符節交還給管府庫的人才出走。文公按他原來的官職迎接他，後來讓他和隨從都回國復職。經文也記他的官名，都是表示敬重。
    english: The widow of Duke Xiang of Song was King Xiang’s elder sister, and Duke Zhao did not treat her with courtesy. With the help of the Dai lineage, she killed Duke Xiang’s grandsons Kong Shu and Gongsun Zhongli, and the grand marshal, Prince Ang, all supporters of Duke Zhao. The marshal died gripping his tally, so he is recorded by his office. Dang Yizhu, the minister of works, fled to us, handing his tally to the treasury officer before he left. Our duke received him according to his office, and had him and his men restored. He too is recorded by his office. Both are so honored.
  - first: 006-164a.2
    last: 006-165a.1
    opening: 夷之蒐晉
    vernacular: 在夷地閱兵時，晉侯準備提升箕鄭父、先都，並讓士縠、梁益耳統率中軍。先克說：「狐、趙兩家的功勳，不可以廢棄。」晉侯聽從了。先克又在堇陰奪取了蒯得的田地。所以箕鄭父、先都、士縠、梁益耳、蒯得發動叛亂。
    english: At the Yi muster, the Marquis of Jin had been about to promote Ji Zhengfu and Xian Du, and to put Shi Hu and Liang Yi’er in command of the central army. Xian Ke said, “The services of the Hu and Zhao families must not be set aside,” and he agreed. Xian Ke also seized Kuai De’s fields at Jinyin. So Ji Zhengfu, Xian Du, Shi Hu, Liang Yi’er and Kuai De rebelled.
