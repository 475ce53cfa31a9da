section: zuo-xi
title: {zh: 甯俞貨醫, en: Ning Yu Bribes the Physician}
subtitle: {zh: 僖公三十年, en: 'Duke Xi, year 30 (630 BCE)'}
aliases: [薄其酖, Ning Yu Huo Yi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉文公不便公開處死衛成公，便派醫生下毒。一直跟在獄中的甯俞買通醫生，把毒藥調淡，保住了國君的性命。孔子說甯武子「其愚不可及」，後人多認為就指這段患難。成公回國，靠的卻是收買內應，殺掉元咺和自己的弟弟。
  en: Unwilling to execute the Marquis of Wey openly, Duke Wen sends a physician with poison. The loyal Ning Yu bribes him to dilute it. Confucius said that this man’s “foolishness” could not be matched, which many refer to these years. The marquis then regains his throne by buying two assassins.
anthology: 衛成公被關在周都，晉文公派醫生去毒死他。陪他坐牢的甯俞塞給醫生一筆錢，請他把藥下得淡一些，成公喝了，竟沒有死。魯僖公又送玉替他求情，他才獲釋。回國前，他許給兩個大夫卿位，叫他們殺了元咺。到了受封那天，兩人穿好禮服，走在前面的那個剛到廟門就暴病而死，另一個嚇得連忙辭官。
paragraphs:
  - first: 005-516a.2
    last: 005-522a.3
    opening: 三十年春
    kind: annals
    vernacular: 三十年春季，周曆正月。夏季，狄人侵襲齊國。秋季，衛國殺了它的大夫元咺和公子瑕。衛侯鄭回到衛國。晉國人、秦國人包圍鄭國。介國人侵襲蕭國。冬季，周天子派太宰周公來聘問。公子遂到京師去，接著到晉國去。
    english: The thirtieth year, spring, the king’s first month. In summer, the Di invaded Qi. In autumn, Wey put to death its grandee Yuan Xuan and Prince Xia. Zheng, Marquis of Wey, returned to Wey. The men of Jin and Qin besieged Zheng. The men of Jie invaded Xiao. In winter, the Heavenly King sent his chief minister, the Duke of Zhou, on a friendly mission. Prince Sui went to the capital, and then to Jin.
  - first: 005-524a.2
    last: 005-525a.1
    opening: 三十年春
    vernacular: 三十年春季，晉國人侵襲鄭國，試探它是否可以攻打。狄人趁晉國忙於對付鄭國，夏季，侵襲齊國。
    english: In the thirtieth year, in spring, the men of Jin invaded Zheng to see whether it could be attacked. Taking advantage of Jin’s preoccupation with Zheng, the Di invaded Qi in summer.
    readings:
      - {lemma: 間, pinyin: jiàn}
  - first: 005-525a.2
    last: 005-527a.1
    opening: 晉侯使醫
    vernacular: 晉侯派名叫衍的醫生去毒死衛侯。甯俞賄賂醫生，讓他把毒藥調淡，衛侯沒有死。僖公替衛侯求情，向周王和晉侯獻玉，各十對，周王答應了。秋季，便釋放了衛侯。衛侯派人賄賂周歂、冶廑說：「如果能讓我回國，我讓你們做卿。」周歂、冶廑殺了元咺和子適、子儀。衛侯回國，祭祀先君，周、冶兩人穿好禮服，將要接受任命，周歂先進去，到了廟門，突然發病而死。冶廑便辭去了卿位。
    english: The Marquis of Jin sent the physician Yan to poison the Marquis of Wey. Ning Yu bribed him to weaken the poison, and the marquis did not die. Our duke pleaded for him, presenting ten pairs of jades each to the king and the Marquis of Jin, and the king consented. In autumn, he was released. He sent bribes to Zhou Chuan and Ye Jin, saying, “If you can get me in, I will make you ministers.” They killed Yuan Xuan, Zidi and Ziyi. The marquis entered and sacrificed to the former rulers. The two men had put on their robes and were about to be appointed. Zhou Chuan went in first, was taken ill at the gate and died. Ye Jin declined the ministership.
    readings:
      - {lemma: 適, pinyin: dí}
    variants:
      - lemma: 酖
        context: 酖衛
        kind: loan
        text: 鴆
        note:
          zh: 「酖」通「鴆」，本指用鴆鳥羽毛浸過的毒酒，這裡用作動詞。
          en: 酖 stands for 鴆, wine steeped with the feathers of a poisonous bird, used here as a verb.
