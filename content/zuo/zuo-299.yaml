section: zuo-ding
title: {zh: 宋公子辰入蕭以叛, en: The Song Exiles Seize Xiao}
subtitle: {zh: 定公十一年, en: 'Duke Ding, year 11 (499 BCE)'}
aliases: [Song Gong Zi Chen Ru Xiao Yi Pan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前499年，上一年出奔的宋國公子和大夫回來佔據蕭邑叛亂，傳文只用一句話點出根源：宋景公寵愛向魋。同年魯國與鄭國講和，傳文說這是「始叛晉」，晉國經營了一百多年的霸業，至此幾乎瓦解。
  en: 'In 499 BCE the nobles who had left Song return to hold Xiao against their duke; the Tradition blames his favor for Xiang Tui. A second short comment carries more weight than it seems to: by making peace with Zheng, Lu begins to abandon Jin, its leader for over a century.'
anthology: 宋景公過分寵愛向魋，把自己的兄弟都逼出了國。第二年春天，他的同母弟辰帶著公子地和兩位大夫回來，佔據蕭邑造反；到了秋天，早先被趕走的樂大心也從曹國趕來加入，成了宋國的大患。這年冬天，魯國同已經背離晉國的鄭國講和。一向追隨晉國的魯國，從此也開始另作打算了。
paragraphs:
  - first: 011-200a.2
    last: 011-203a.4
    opening: 十有一年
    kind: annals
    vernacular: 魯定公十一年春季，宋公的弟弟辰和仲佗、石彄、公子地從陳國進入蕭邑，據以叛亂。夏季四月。秋季，宋國的樂大心從曹國進入蕭邑。冬季，魯國同鄭國講和。叔還前往鄭國參加盟誓。
    english: In the eleventh year, in spring, Chen, younger brother of the Duke of Song, with Zhong Tuo, Shi Kou and Prince Di, entered Xiao from the state of Chen and held it in revolt. Summer, the fourth month. In autumn Yue Daxin of Song entered Xiao from Cao. In winter we made peace with Zheng. Shu Xuan went to Zheng to attend the covenant.
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 地
        kind: textual
        text: 池
        witness: gongyang
        note:
          zh: 《公羊》經文作「公子池」，「池」與「地」形音都相近，指同一位宋國公子。
          en: The Gongyang’s Annals calls this Song prince Chi; 池 and 地 are close in both shape and sound.
  - first: 011-205a.2
    last: 011-207a.1
    opening: 十一年春
    vernacular: 十一年春季，宋公的同母弟辰和仲佗、石彄、公子地進入蕭邑，據以叛亂。秋季，樂大心跟從他們，成為宋國的大患，這是宋公寵愛向魋的緣故。冬季，魯國同鄭國講和，從此開始背叛晉國。
    english: In the eleventh year, in spring, Chen, full brother of the Duke of Song, with Zhong Tuo, Shi Kou and Prince Di, entered Xiao and held it in revolt. In autumn Yue Daxin joined them, and they became a great affliction to Song. This came of the favor shown to Xiang Tui. In winter Lu made peace with Zheng and so began to break with Jin.
