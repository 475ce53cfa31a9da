section: zuo-ai
title: {zh: 子貢辭吳尋盟, en: Zigong Declines to Renew the Covenant with Wu}
subtitle: {zh: 哀公十二年, en: 'Duke Ai, year 12 (483 BCE)'}
aliases: [若可尋也亦可寒也, 國狗之瘈, Zi Gong Ci Wu Xun Meng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯哀公十二年，孔子的弟子子貢兩次與吳國太宰周旋：先以「盟可以溫，也就可以冷」回絕重新結盟，再以「打擊朋友、抬高仇人」的利害說服吳國放走衛侯。篇中還記孔子參加弔喪，並由冬天的蝗災指出曆法有誤。
  en: In 483 BCE Confucius’s disciple Zigong twice gets the better of Wu’s chief minister. A covenant that can be warmed up, he says, can also go cold; and arresting the Marquis of Wey would only hurt Wu’s own friends. Confucius himself appears at a funeral and as a critic of the calendar.
anthology: 吳國要求與魯國重溫舊盟。子貢回答：「結了盟就不能更改；如果可以更改，天天結盟又有甚麼用？盟約能夠重溫，也就能夠冷掉。」秋天，吳國嫌衛侯來遲，圍住了他的館舍。子貢又去見太宰嚭，說：「衛國主張來的人是您的朋友，反對的是您的仇人。扣留衛君，正是打擊朋友、抬高仇人。」太宰嚭便放了衛侯。
corrections:
  - {segment: 012-213a.1, old: 厤, new: 歷, reason: sbck-zuo has the standard form.}
retained:
  - {segment: 012-211a.16, text: 嚭, reason: The minister's name; an edition difference that leaves the sense unchanged.}
paragraphs:
  - first: 012-200a.2
    last: 012-205a.3
    opening: 十有二年
    kind: annals
    vernacular: 十二年春，實行按田畝徵收軍賦。夏五月甲辰日，孟子去世。哀公在橐皋與吳國會見。秋，哀公在鄖地與衛侯、宋國皇瑗會見。宋國向巢率軍攻打鄭國。冬十二月，發生蝗災。
    english: In the twelfth year, in spring, the levy on fields was introduced. In summer, in the fifth month, on the day jiachen, Meng Zi died. The duke met Wu at Tuogao. In autumn the duke met the Marquis of Wey and Huang Yuan of Song at Yun. Xiang Chao of Song led an army and attacked Zheng. In winter, in the twelfth month, there were locusts.
    variants:
      - lemma: 鄖
        kind: textual
        text: 運
        witness: gongyang
        note:
          zh: 《公羊》經文把會見的地點寫作「運」，與「鄖」音近。
          en: The Gongyang’s Annals writes the meeting place as 運, close in sound to 鄖.
  - first: 012-207a.2
    last: 012-209a.1
    opening: 十二年春
    vernacular: 十二年春，周曆正月，實行按田畝徵收軍賦。夏五月，昭公的夫人孟子去世。昭公娶的是同姓的吳國女子，所以《春秋》不記她的姓。死後沒有向諸侯發訃告，所以不稱夫人。葬後沒有回到祖廟號哭，所以不說安葬小君。孔子參加弔唁，到了季氏那裡。季氏沒有戴喪冠，孔子也解下麻帶再下拜。
    english: In the twelfth year, in spring, in the king’s first month, the levy on fields was introduced. In summer, in the fifth month, Meng Zi, wife of Duke Zhao, died. Duke Zhao had married into Wu, which shared his surname, so her surname is not recorded. Her death was not announced to the lords, so she is not called “lady.” There was no wailing on return from the grave, so the text does not say “we buried our lady.” Confucius took part in the condolences and went to the Ji family. The head of the Ji wore no mourning cap, so Confucius took off his hemp band before bowing.
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 012-209a.2
    last: 012-210a.1
    opening: 公會吳于
    vernacular: 哀公在橐皋與吳國會見，吳子派太宰嚭請求重溫舊盟。哀公不願意，派子貢回答說：「盟誓，是用來鞏固信用的，所以用誠心來約束它，用玉帛來奉獻它，用言辭來締結它，用神明來監督它。我們國君認為，如果有了盟約，就不能更改了。如果還可以更改，天天結盟又有甚麼好處？如今您說『一定要重溫舊盟』，盟約如果可以重溫，也就可以冷掉了。」於是沒有重溫舊盟。
    english: When the duke met Wu at Tuogao, the Viscount of Wu sent the grand steward Pi to ask that their covenant be renewed. The duke was unwilling and had Zigong reply, “A covenant serves to make good faith secure. So it is framed by the heart, presented with jade and silk, tied with words, and bound by the bright spirits. Our ruler holds that once there is a covenant it cannot be changed. If it can still be changed, what good would it do to make one daily? Now you say, ‘The covenant must be warmed up again.’ If it can be warmed, it can also go cold.” So the covenant was not renewed.
    readings:
      - {lemma: 要, pinyin: yāo}
  - first: 012-210a.2
    last: 012-211a.1
    opening: 吳徵會于
    vernacular: 吳國召衛國參加會見。當初，衛國人殺了吳國的行人且姚，因而害怕，就與行人子羽商量。子羽說：「吳國正當無道，恐怕會羞辱我們國君，不如不去。」子木說：「吳國正當無道，國家無道，一定會把禍害加在別人身上。吳國雖然無道，還是足以成為衛國的禍患。去吧！高大的樹倒下，沒有不砸到東西的；最好的狗發了瘋，沒有不咬人的，何況是大國呢！」
    english: Wu summoned Wey to a meeting. Wey had earlier killed Wu’s envoy Ju Yao and was afraid, so it consulted its own envoy Ziyu. He said, “Wu is lawless just now and may well insult our ruler. Better to stay away.” Zimu said, “Wu is lawless just now, and a lawless state is sure to vent its ills on others. Lawless as it is, it is still strong enough to harm Wey. Go! When a tall tree falls, it strikes everything near. When the best dog in the land goes mad, it bites everyone. How much more a great state!”
    readings:
      - {lemma: 且, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 摽, pinyin: biāo}
  - first: 012-211a.2
    last: 012-211a.23
    opening: 秋衛侯會
    vernacular: 秋天，衛侯在鄖地與吳國會見。哀公與衛侯、宋國的皇瑗結盟，而終於推辭了與吳國結盟。吳國人用籬笆圍住衛侯的館舍。子服景伯對子貢說：「諸侯的會見，事情辦完以後，盟主向來賓致禮，當地的主人贈送食物，以此互相告別。如今吳國不對衛國行禮，反而圍住它國君的館舍來為難他，您何不去見見太宰嚭？」子貢就請求帶上五匹錦前去。談話中提到衛國的事，太宰嚭說：「我們國君願意事奉衛君，衛君卻來得遲緩，我們國君害怕，所以要把他留下。」
    english: In autumn the Marquis of Wey met Wu at Yun. The duke made a covenant with him and Huang Yuan of Song, but in the end they declined one with Wu. The men of Wu put a fence around the marquis’s lodging. Zifu Jingbo said to Zigong, “At a meeting of the lords, when the business is done, the leader pays his respects and the host sends provisions, and so they take leave of one another. Now Wu shows Wey no courtesy, but fences in its ruler’s lodging to harass him. Why not go and see the grand steward Pi?” Zigong asked for a bundle of brocade and went. When the talk came round to Wey, Pi said, “Our ruler wishes to serve the ruler of Wey, but he was slow in coming. Our ruler is apprehensive, and so means to detain him.”
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 歸, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: present food'}}
      - {lemma: 難, pinyin: nàn}
  - first: 012-211a.24
    last: 012-212a.1
    opening: 子貢曰衛
    vernacular: 子貢說：「衛君前來，一定與他的臣下商量過，臣下有的贊成，有的反對，因此來遲了。那些贊成他來的，是您的朋友；那些不贊成他來的，是您的仇人。如果拘捕衛君，就是毀了朋友而抬高仇人，那些想毀掉您的人就稱心如意了。況且會合諸侯卻拘捕衛君，誰敢不害怕？毀了朋友，抬高仇人，又使諸侯害怕，恐怕難以稱霸吧！」太宰嚭很高興，就釋放了衛侯。衛侯回國後，學說夷人的話。子之當時還年幼，說：「國君一定免不了禍，大概會死在夷地吧！被他們拘禁，卻又喜歡他們的話，必定會跟他們去了。」
    english: Zigong said, “Before coming, the ruler of Wey must have consulted his people. Some were for it and some against, and that is why he was slow. Those who wanted him to come are your friends; those who did not are your enemies. If you seize him, you pull down your friends and raise up your enemies, and those who would pull you down will have their wish. Besides, if you assemble the lords and seize the ruler of Wey, who will dare not be afraid? Pull down friends, raise up enemies and frighten the lords, and it may be hard to become overlord!” Pi was persuaded and released the marquis. When he got home, the marquis imitated the speech of the Yi. Zizhi, who was still a boy, said, “The ruler will certainly not escape. He will die among the Yi! They held him prisoner, and yet he likes their speech. He is bound to go to them.”
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 舍, pinyin: shě}
  - first: 012-212a.2
    last: 012-213a.1
    opening: 冬十二月
    vernacular: 冬十二月，發生蝗災，季孫向仲尼詢問這件事。仲尼說：「我孔丘聽說，大火星隱沒以後，昆蟲才全部蟄伏。如今大火星還在西方的天空運行，這是掌管曆法的官員算錯了。」
    english: In winter, in the twelfth month, there were locusts, and Jisun asked Zhongni about it. He said, “I have heard that only after the Fire Star has set are the insects all dormant. Now the Fire Star is still moving down the western sky. The calendar officers have made a mistake.”
  - first: 012-213a.2
    last: 012-214a.1
    opening: 宋鄭之間
    vernacular: 宋國、鄭國之間有一片空地，叫作彌作、頃丘、玉暢、喦、戈、鍚。子產與宋國人訂約，說：「雙方都不要佔有這些地方。」等到宋平公、宋元公的族人從蕭地逃奔鄭國，鄭國人為他們在喦、戈、鍚築了城。九月，宋國的向巢攻打鄭國，佔取鍚地，殺了元公的孫子，接著包圍喦地。十二月，鄭國的罕達救援喦地。丙申日，包圍了宋軍。
    english: 'Between Song and Zheng lay some unclaimed lands, called Mizuo, Qingqiu, Yuchang, Yan, Ge and Yang. Zichan had made an agreement with Song: “Neither shall possess these.” When the descendants of Dukes Ping and Yuan of Song fled from Xiao to Zheng, Zheng walled Yan, Ge and Yang for them. In the ninth month Xiang Chao of Song attacked Zheng, took Yang, killed Duke Yuan’s grandson and went on to besiege Yan. In the twelfth month Han Da of Zheng came to relieve Yan, and on the day bingshen he surrounded Song’s army.'
    readings:
      - {lemma: 為, context: 為之, pinyin: wèi}
    variants:
      - lemma: 玉
        kind: textual
        text: 士
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本把這處地名寫作「士暢」，「士」「玉」字形相近。
          en: The Shiwen records this place as 士暢 in one copy; 士 and 玉 look alike.
      - lemma: 鍚
        context: 鍚殺
        kind: textual
        text: 錫
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「錫」，與「鍚」只差一筆，讀音卻不同。
          en: The Sibu congkan edition has 錫, one stroke short of 鍚 and pronounced differently.
