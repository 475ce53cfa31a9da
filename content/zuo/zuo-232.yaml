section: zuo-xiang
title: {zh: 子產論尹何為邑, en: Zichan on Letting Yin He Govern a Town}
subtitle: {zh: 襄公三十一年, en: 'Duke Xiang, year 31 (542 BCE)'}
aliases: [操刀傷錦, 學而後入政, 人心如面, Zi Chan Lun Yin He Wei Yi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 子皮想讓自己喜愛的年輕人尹何去管理封邑，邊做邊學。子產連用操刀、棟梁、美錦、田獵四個比喻勸阻，主張先學習而後從政。子皮當即認錯，連家事也願意聽他的。一個敢言，一個能聽，兩人同樣難得。
  en: 'Zipi wants to let a young favorite learn on the job by governing a town. Zichan objects with four comparisons in quick succession: a knife, a ridgepole, fine brocade and a hunt. His patron’s immediate, generous admission of error is as much the point as the advice.'
anthology: 子皮想讓年輕的尹何去治理封邑，說去了自然就學會了。子產說：這好比叫還不會拿刀的人去割東西，只會傷了他。您有一匹好錦緞，絕不會讓人拿來練習裁剪；封邑是您安身的依靠，難道還不如錦緞？只聽說學好了再從政，沒聽說拿政事來學習。子皮連連稱是，說自己只知道愛惜衣裳，從此把政事全交給子產。
corrections:
  - {segment: 009-830a.51, old: 我、, new: 我，, reason: Enumeration comma used after a topic.}
  - {segment: 009-830a.55, old: 邑、所, new: 邑，所, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-830a.2
    last: 009-830a.44
    opening: 子皮欲使
    vernacular: 子皮想讓尹何治理自己的封邑。子產說：「他年輕，不知道行不行。」子皮說：「他謹慎老實，我喜歡他，他不會背叛我。讓他去那裡學一學，他也就更懂得治理了。」子產說：「不行。人們愛一個人，總是謀求對他有利。如今您愛一個人卻把政事交給他，就像他還不會拿刀就讓他去割東西，受的傷一定很多。您愛人，不過是傷害他罷了，那還有誰敢求您喜愛？您對於鄭國，是棟梁。棟梁折斷，椽子崩塌，我也要被壓在下面，怎敢不把話說盡？您有漂亮的錦緞，不會讓人拿它來學裁剪。重要的官職、重要的城邑，是自身的依託，卻讓學習的人去處置，它們比起漂亮的錦緞，不是貴重得多嗎？我聽說學習以後才從政，沒聽說拿政事來學習的。如果真的這樣做，一定有害處。好比打獵，射箭駕車熟練了，就能獵獲禽獸，如果從來沒有上過車、射過箭、駕過馬，那就只顧害怕翻車被壓，哪有工夫想到獵獲？」
    english: 'Zipi wanted Yin He to govern his town. Zichan said, “He is young. I do not know whether he is up to it.” Zipi said, “He is conscientious, and I am fond of him. He will not turn against me. Let him go and learn there, and he will come to know more about governing.” Zichan said, “No. When you are fond of someone, you seek to benefit him. To show your fondness by giving him a government is like making someone cut before he can hold a knife: he will get many wounds. If your fondness only wounds people, who will dare seek it? You are the ridgepole of Zheng. If the ridgepole breaks and the rafters fall, I shall be crushed beneath. How dare I not speak out? If you had fine brocade, you would not let someone learn tailoring on it. Great offices and great towns are what shelter you, yet you would let a learner cut them. Are they not worth far more than brocade? I have heard of learning and then entering government, never of using government to learn. If you really do this, there is sure to be harm. It is like hunting. One practiced in shooting and driving can take game. One who has never mounted a chariot to shoot or drive will only be afraid of overturning and being crushed. What leisure will he have to think of the catch?”'
    readings:
      - {lemma: 夫, context: 夫往, pinyin: fú}
      - {lemma: 夫, context: 夫亦, pinyin: fú}
      - {lemma: 厭, context: 厭焉, pinyin: yā}
      - {lemma: 厭, context: 厭覆, pinyin: yā}
    variants:
      - lemma: 厭
        context: 厭焉
        kind: textual
        text: 壓
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「壓」，可知「厭」在這裡是被壓住的意思。
          en: The Shiwen records 壓, showing that 厭 here means “to be crushed.”
    famousLines:
      - {lemma: 僑聞學而後入政未聞以政學者也, english: 'I have heard of learning and then entering government, never of using government to learn.'}
  - first: 009-830a.45
    last: 009-831a.1
    opening: 子皮曰善
    vernacular: 子皮說：「說得好啊！我太不明智了。我聽說君子致力於瞭解大的、遠的事，小人只求瞭解小的、近的事。我就是小人。衣服穿在我身上，我知道愛惜它；重要的官職、重要的城邑，是用來庇護自身的，我卻疏忽輕視它。沒有您這番話，我還不明白。從前我說，您治理鄭國，我治理我的家，藉以安身，那就可以了。現在才知道這還不夠。從今以後我請求，即使是我的家事，也聽您的意見去辦。」子產說：「人心各不相同，就像人的面孔一樣，我怎敢說您的面孔像我的面孔呢？只是心裡覺得危險，就告訴您罷了。」子皮認為他忠誠，所以把政事託付給他，子產因此能夠治理鄭國。
    english: Zipi said, “Well said! I have been foolish. I have heard that the gentleman strives to understand what is great and distant, the petty man what is small and near. I am a petty man. Clothes are on my body, so I understand and take care of them. Great offices and towns are what shelter my body, yet I thought them remote and slighted them. But for your words I would not have known. I used to say that you would govern Zheng and I my own house, for my shelter, and that would do. Only now do I know it is not enough. From now on, let me follow you even in my household affairs.” Zichan said, “People’s minds differ as their faces do. How would I dare say that your face is like mine? But when my mind tells me that something is dangerous, I do let you know.” Zipi judged him loyal and so entrusted the government to him. That is how Zichan was able to govern Zheng.
    famousLines:
      - {lemma: 人心之不同如其面焉, english: People’s minds differ as their faces do.}
