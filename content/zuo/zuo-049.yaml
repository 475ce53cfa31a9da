section: zuo-zhuang
title: {zh: 遂人殲齊戍, en: The People of Sui Wipe Out the Qi Garrison}
subtitle: {zh: 莊公十七年, en: 'Duke Zhuang, year 17 (677 BCE)'}
aliases: [Sui Ren Jian Qi Shu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 遂國被齊國滅掉四年後，遺民中的四個家族設宴灌醉駐軍，把他們殺得一個不剩。經文寫「齊人殲于遂」，不說誰殺了他們，彷彿是自取滅亡。霸主剛因鄭國不來朝見而扣押它的大臣，轉眼便在一個亡國身上栽了跟頭。
  en: Four years after Qi extinguished Sui, four surviving families feast the garrison, make it drunk and kill every man. The Annals says only that the men of Qi “were wiped out at Sui,” as if by their own doing. The overlord who has just arrested a Zheng minister is humbled by a dead state.
anthology: 遂國亡了四年，齊國的駐軍早已鬆懈下來。這年夏天，當地因氏、頜氏、工婁氏、須遂氏四個家族備下酒席，殷勤地請他們赴宴。士兵們放懷痛飲，一個個醉倒在地。主人這才動手，滿營的齊兵沒有一個活著回去。一個連國君都沒有了的小國，就這樣向天下的霸主報了仇。
paragraphs:
  - first: 003-186a.2
    last: 003-189a.3
    opening: 十有七年
    kind: annals
    vernacular: 十七年春季，齊國人扣押了鄭國的詹。夏季，齊國人在遂地被全部殺死。秋季，鄭國的詹從齊國逃來魯國。冬季，麋鹿多得成災。
    english: In the seventeenth year, in spring, the men of Qi seized Zhan of Zheng. In summer, the men of Qi were wiped out at Sui. In autumn, Zhan of Zheng escaped from Qi and came to us. In winter, there were many elaphures.
    variants:
      - lemma: 詹
        context: 詹夏
        kind: textual
        text: 瞻
        witness: gongyang
        note:
          zh: 《公羊》作「鄭瞻」，並把他說成一個諂媚的小人；《左傳》的詹則是鄭國大臣。
          en: The Gongyang writes 瞻 and treats him as a flatterer of no rank; in the Zuo he is a Zheng minister.
      - lemma: 詹
        context: 詹自
        kind: textual
        text: 瞻
        witness: gongyang
        note:
          zh: 《公羊》經文把這位從齊國逃來的鄭國人寫作「鄭瞻」。
          en: The Gongyang’s Annals writes 瞻 for Zhan of Zheng, who fled from Qi to Lu.
  - first: 003-191a.2
    last: 003-193a.1
    opening: 十七年春
    vernacular: 十七年春季，齊國人扣押鄭國的詹，是因為鄭國不去朝見。夏季，遂地的因氏、頜氏、工婁氏、須遂氏設宴招待齊國的駐軍，把他們灌醉後殺掉，齊國人全部死在那裡。
    english: In the seventeenth year, in spring, the men of Qi seized Zhan of Zheng because Zheng had not come to court. In summer, the Yin, He, Gonglou and Xusui families of Sui feasted the Qi garrison, made the soldiers drunk and killed them. The men of Qi were wiped out there.
    variants:
      - lemma: 饗
        kind: textual
        text: 享
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「享」，同樣指設宴款待。
          en: The Shiwen records 享, with the same meaning of giving a feast.
