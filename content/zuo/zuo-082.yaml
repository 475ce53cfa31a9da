section: zuo-xi
title: {zh: 秦晉泛舟之役, en: Qin Sends Grain to Jin by Boat}
subtitle: {zh: 僖公十三年, en: 'Duke Xi, year 13 (647 BCE)'}
aliases: [汎舟之役, 救災恤鄰, 天災流行, Qin Jin Fan Zhou Zhi Yi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉惠公背棄了割地的諾言，遇上饑荒卻又向秦國買糧。秦穆公問了兩位大夫：子桑從利害著眼，百里從道義著眼，結論都是該給。穆公那句「其君是惡，其民何罪」尤其動人。這一段要和下一年晉國閉糴對照著讀。
  en: Duke Hui of Jin has broken his promises to Qin, yet asks it for grain in a famine. Two advisers, one arguing from interest and one from principle, both say yes, and Duke Mu asks what wrong Jin’s people have done. Read this beside the next year, when the positions are reversed.
anthology: 晉國連年歉收，向秦國求購糧食。晉君剛賴掉答應給秦國的五座城，有人便主張趁機打過去。百里卻說：天災到處流轉，哪國都會輪到，救濟鄰國是正道。秦穆公也說：可惡的是他們的國君，百姓有什麼罪？於是運糧的船隊從秦都出發，沿著渭水、黃河、汾水，首尾相接，一直排到晉國的都城。
corrections:
  - {segment: 005-202a.3, old: 仲係湫, new: 仲孫湫, reason: 'Received reading 孫, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 005-196a.2
    last: 005-200a.3
    opening: 十有三年
    kind: annals
    vernacular: 十三年春季，狄人侵襲衛國。夏季四月，安葬陳宣公。僖公在鹹地會見齊侯、宋公、陳侯、衛侯、鄭伯、許男、曹伯。秋季九月，舉行求雨的大祭。冬季，公子友到齊國去。
    english: In the thirteenth year, in spring, the Di invaded Wey. In summer, in the fourth month, Duke Xuan of Chen was buried. The duke met the Marquis of Qi, the Duke of Song, the Marquises of Chen and Wey, the Earl of Zheng, the Baron of Xu and the Earl of Cao at Xian. In autumn, in the ninth month, there was a great rain sacrifice. In winter, Prince You went to Qi.
  - first: 005-202a.2
    last: 005-205a.1
    opening: 十三年春
    vernacular: 十三年春季，齊侯派仲孫湫到周朝聘問，並且要他替王子帶說情。聘問完畢，他沒有向周王提起。回國覆命說：「還不行。周王的怒氣沒有消，恐怕要十年吧？不到十年，周王不會召他回去。」夏季，諸侯在鹹地會見，是因為淮夷侵擾杞國，並且商量安定王室。秋季，因為戎人為患，諸侯派兵戍守周都。齊國的仲孫湫把戍兵送去。
    english: In the thirteenth year, in spring, the Marquis of Qi sent Zhongsun Jiao on a friendly mission to Zhou, and also to speak for Prince Dai. He finished his business without raising the matter with the king. On his return he reported, “Not yet. The king’s anger has not cooled. It will take ten years, I think. Before then he will not recall him.” In summer, the meeting at Xian was held because the Yi of the Huai were troubling Qǐ, and also to plan for the royal house. In autumn, because of the trouble with the Rong, the lords garrisoned Zhou. Zhongsun Jiao of Qi delivered the troops.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 難, pinyin: nàn}
  - first: 005-205a.2
    last: 005-206a.1
    opening: 冬晉荐饑
    vernacular: 冬季，晉國連年饑荒，派人向秦國請求買糧。秦伯問子桑：「給他們嗎？」子桑回答說：「再一次施恩而得到報答，您還求什麼？再一次施恩而得不到報答，他的百姓一定離心；離心以後再去討伐，他沒有民眾，一定失敗。」又問百里：「給他們嗎？」百里回答說：「天災到處流行，各國交替發生。救助災荒，體恤鄰國，是正道。按正道行事，就有福。」丕鄭的兒子丕豹在秦國，請求攻打晉國。秦伯說：「厭惡的是它的國君，它的百姓有什麼罪？」秦國於是把糧食運到晉國，船隻從雍都到絳都接連不斷，人們稱之為「泛舟之役」。
    english: In winter, Jin had a second year of famine and sent to ask Qin for grain. The Earl of Qin asked Zisang, “Shall we give it?” He replied, “If we do them another kindness and they repay it, what more could you want? If we do them another kindness and they do not repay it, their people will be alienated. Attack them then, and having no following they will surely lose.” He asked Baili, “Shall we give it?” He replied, “Natural disasters travel, and every state has them in turn. To relieve disaster and care for a neighbor is the Way, and following the Way brings blessings.” Pi Zheng’s son Bao was in Qin and asked for an attack on Jin. The earl said, “It is their ruler I hate. What have their people done?” So Qin sent grain to Jin, in an unbroken line from Yong to Jiang. It was called the Campaign of the Boats.
    readings:
      - {lemma: 重, context: 曰重, pinyin: chóng}
      - {lemma: 重, context: 求重, pinyin: chóng}
      - {lemma: 惡, pinyin: wù}
    variants:
      - lemma: 汎
        kind: graphic
        text: 泛
        note:
          zh: 「汎」同「泛」，指船浮行水上，今多寫作「泛舟之役」。
          en: 汎 is the same word as 泛, “to float,” the form now usual in the name of this relief effort.
