section: zuo-huan
title: {zh: 鄭伯以璧假許田, en: The Earl of Zheng Borrows the Xu Fields with a Jade Disk, pinyin: zhèng bó yǐ bì jiǎ xǔ tián}
subtitle: {zh: 桓公元年, en: 'Duke Huan, year 1 (711 BCE)'}
aliases: [目逆而送, 美而豔, Zheng Bo Yi Bi Jia Xu Tian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 桓公靠弒兄得位，急於同鄭國修好，鄭國便趁機完成了拖延數年的換地。明明是交換，經文卻說「假」，即借用，因為天子所賜的土地不得私相授受。末句寫華父督盯著孔父的妻子看，寥寥幾字，引出下一年宋國的血案。
  en: Newly enthroned after his brother’s murder, Duke Huan needs friends, and Zheng seizes the chance to complete a land exchange. The Annals discreetly calls it a loan, since royal grants could not be traded. The last sentence, a man’s eyes following another’s wife, sets up next year’s killings in Song.
anthology: 桓公剛即位，就向鄭國示好。鄭莊公重提舊事，在祊地之外添上一塊玉璧，把魯國的許田換到了手，兩國還發誓：誰背約，誰就保不住國家。這一年，宋國的華父督在路上遇見孔父的妻子，眼睛迎著她走來，又送著她走遠，忍不住說了一句：真美，真豔。一場大禍就從這一眼開始。
corrections:
  - {segment: 002-8a.10, old: 公，, new: 公、, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 002-2a.2
    last: 002-6a.2
    opening: 元年春王
    kind: annals
    vernacular: 元年春季，周曆正月，桓公即位。三月，桓公在垂地會見鄭伯，鄭伯用玉璧來借許田。夏季四月丁未日，桓公和鄭伯在越地結盟。秋季，發大水。冬季十月。
    english: In the first year, in spring, in the king’s first month, the duke acceded. In the third month, he met the Earl of Zheng at Chui, and the earl borrowed the Xu fields with a jade disk. In summer, in the fourth month, on the day dingwei, the duke made a covenant with the Earl of Zheng at Yue. In autumn, there was a great flood. Winter, the tenth month.
  - first: 002-8a.2
    last: 002-13a.1
    opening: 元年春公
    vernacular: 元年春季，桓公即位，與鄭國重修友好。鄭國人再次請求祭祀周公，完成祊田的交換。桓公答應了。三月，鄭伯用玉璧來借許田，是為了祭祀周公和交換祊田的緣故。夏季四月丁未日，桓公和鄭伯在越地結盟，是確定祊田的交易。盟辭說：「如果違背盟約，就不能享有國家！」秋季，發大水。凡是平原上漫出水來，就叫大水。冬季，鄭伯前來拜謝結盟。宋國的華父督在路上見到孔父的妻子，用目光迎著她來，又送著她去，說：「又美麗又光豔。」
    english: In the first year, in spring, the duke acceded and renewed good relations with Zheng. The men of Zheng again asked to sacrifice to the Duke of Zhou and complete the exchange for the Beng fields. The duke agreed. In the third month, the Earl of Zheng borrowed the Xu fields with a jade disk, on account of the Duke of Zhou and Beng. In summer, in the fourth month, on the day dingwei, the duke made a covenant with him at Yue to seal the agreement over Beng. The oath said, “May he who breaks this covenant not enjoy his state!” In autumn, there was a great flood. Whenever water spreads over the plains, it is called a great flood. In winter, the Earl of Zheng came to give thanks for the covenant. Huafu Du of Song saw Kongfu’s wife on the road. His eyes met her coming and followed her going, and he said, “Beautiful, and dazzling.”
    readings:
      - {lemma: 為, context: 為周, pinyin: wèi}
    variants:
      - lemma: 豔
        kind: graphic
        text: 艷
        note:
          zh: 「豔」又寫作「艷」。「美」說容貌好，「豔」說光彩動人。
          en: 豔 is also written 艷. Beside 美, “beautiful,” it adds the idea of radiance.
