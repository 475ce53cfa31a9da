section: zuo-zhuang
title: {zh: 鄭伯治雍糾之亂, en: The Earl of Zheng Punishes Those in the Yong Jiu Affair}
subtitle: {zh: 莊公十六年, en: 'Duke Zhuang, year 16 (678 BCE)'}
aliases: [曲沃代晉, Zheng Bo Zhi Yong Jiu Zhi Luan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭厲公復位後清算十八年前的舊帳，殺人斷足，卻又特意召回叔段的孫子，不讓他絕後。本年另有一件影響深遠的事，傳文只用一句帶過：周王正式承認曲沃伯為晉侯，晉國六十多年的內戰以小宗取代大宗告終。
  en: 'Restored to power, Duke Li of Zheng settles an eighteen-year-old score with death and mutilation, yet recalls Duan’s grandson so that his line will not end. One sentence records something greater: the king recognizes the Earl of Quwo as Marquis of Jin, ending more than sixty years of civil war.'
anthology: 鄭厲公一直記著當年是誰幫祭仲殺了雍糾。重新掌權後，他處死公子閼，砍了強鉏的腳，公父定叔聞風逃到衛國。過了三年，厲公想起定叔是共叔段的孫子，說不能讓叔段在鄭國斷了後，便叫他回來，還特地挑了十月，說十是個圓滿的數目。至於強鉏，君子只說他連自己的腳都保不住。
paragraphs:
  - first: 003-172a.2
    last: 003-176a.2
    opening: 十有六年
    kind: annals
    vernacular: 十六年春季，周曆正月。夏季，宋國人、齊國人、衛國人攻打鄭國。秋季，楚國攻打鄭國。冬季十二月，魯國會同齊侯、宋公、陳侯、衛侯、鄭伯、許男、滑伯、滕子在幽地共同結盟。邾子克去世。
    english: The sixteenth year, spring, the king’s first month. In summer, the men of Song, Qi and Wey attacked Zheng. In autumn, Jing attacked Zheng. In winter, in the twelfth month, we met the Marquis of Qi, the Duke of Song, the Marquises of Chen and Wey, the Earl of Zheng, the Baron of Xu, the Earl of Hua and the Viscount of Teng and made a joint covenant at You. Ke, Viscount of Zhu, died.
    variants:
      - lemma: 滑伯
        kind: textual
        text: 曹伯滑伯
        witness: guliang
        note:
          zh: 《公羊》《穀梁》的經文在滑伯之前都有「曹伯」，同盟的多了曹國。
          en: The Gongyang and Guliang Annals both list the Earl of Cao before the Earl of Hua among those who covenanted.
  - first: 003-178a.2
    last: 003-180a.1
    opening: 十六年夏
    vernacular: 十六年夏季，諸侯攻打鄭國，是因為它侵襲了宋國。鄭伯從櫟邑回國，遲遲才通告楚國。秋季，楚國攻打鄭國，到達櫟邑，是因為鄭國對它無禮。
    english: In the sixteenth year, in summer, the lords attacked Zheng on account of Song. After entering from Li, the Earl of Zheng had been slow to inform Chu. In autumn, Chu attacked Zheng as far as Li, because of this discourtesy.
    readings:
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 宋故
        kind: textual
        text: 為宋故
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「為宋故」，多一個「為」字，說明諸侯是替宋國出兵。
          en: Another copy in the Shiwen adds 為, spelling out that the lords acted on Song’s behalf.
  - first: 003-180a.2
    last: 003-184a.1
    opening: 鄭伯治與
    vernacular: 鄭伯懲治參與雍糾那場變亂的人，九月，殺了公子閼，砍去強鉏的腳。公父定叔逃到衛國。三年後鄭伯讓他回國，說：「不能讓共叔在鄭國沒有後代。」讓他在十月回來，說：「這是好月份，取它是個滿數。」君子認為強鉏不能保全自己的腳。冬季，在幽地共同結盟，是因為鄭國講和了。周王派虢公命令曲沃伯建立一軍，做晉侯。
    english: The Earl of Zheng punished those involved in the Yong Jiu affair. In the ninth month, he killed Prince E and cut off Qiang Chu’s feet. Gongfu Dingshu fled to Wey. Three years later the earl recalled him, saying, “Gongshu must not be left without descendants in Zheng.” He had him enter in the tenth month, saying, “It is a good month, for it makes a full number.” The gentleman remarks that Qiang Chu could not protect his own feet. In winter, the joint covenant at You marked peace with Zheng. The king sent the Duke of Guo to appoint the Earl of Quwo as Marquis of Jin, with one army.
    readings:
      - {lemma: 與, pinyin: yù}
    variants:
      - lemma: 鉏
        context: 鉏公
        kind: graphic
        text: 鋤
        note:
          zh: 「鉏」是「鋤」的古體，春秋時常用作人名。
          en: 鉏 is an old form of 鋤, “hoe,” and a common personal name in this period.
  - first: 003-184a.2
    last: 003-185a.1
    opening: 初晉武公
    vernacular: 當初，晉武公攻打夷邑，捉住了夷詭諸。蒍國替他求情，使他獲釋。事後夷詭諸沒有報答，所以蒍國作亂，對晉國人說：「和我一起攻打夷邑，你們可以取得它的土地。」於是率領晉軍攻打夷邑，殺了夷詭諸。周公忌父逃到虢國。周惠王即位後讓他復了位。
    english: Earlier, Duke Wu of Jin had attacked Yi and seized Guizhu of Yi. Wei Guo pleaded for him and won his release. When he later showed no gratitude, Wei Guo raised a revolt, telling the men of Jin, “Join me in attacking Yi and take its land.” He attacked Yi with the Jin army and killed Guizhu. Jifu, Duke of Zhou, fled to Guo. When King Hui was established, he restored him.
    readings:
      - {lemma: 父, pinyin: fǔ}
