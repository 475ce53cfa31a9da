section: zuo-xuan
title: {zh: 洩冶諫陳靈公, en: Xie Ye Remonstrates with Duke Ling of Chen}
subtitle: {zh: 宣公九年, en: 'Duke Xuan, year 9 (600 BCE)'}
aliases: [宣淫, 洩冶之死, Xie Ye Jian Chen Ling Gong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 陳靈公和兩位卿都與夏姬私通，還穿著她的貼身衣服在朝廷上嬉笑。洩冶進諫，靈公口稱能改，卻默許二人殺了他。孔子引詩評論，語氣不像褒揚，倒像惋惜他在邪僻的世道裡獨自立法，這一評語歷來頗有爭議。
  en: Duke Ling of Chen and two ministers share a mistress and joke about it at court. Xie Ye protests and is killed with the duke’s tacit consent. Confucius’s comment, which seems to regret his imprudence rather than praise his courage, has troubled readers ever since.
anthology: 陳靈公和孔寧、儀行父都與夏姬私通，三個人貼身穿著她的內衣，在朝廷上互相取笑。洩冶勸道：「國君和卿公開淫亂，百姓還能學什麼？名聲也不好聽，請您收起來吧。」靈公說：「我能改。」轉身卻把話告訴了那兩個人。兩人請求殺掉洩冶，靈公不加禁止，這位直言的大夫就這樣死了。
paragraphs:
  - first: 007-143a.2
    last: 007-156a.2
    opening: 九年春王
    kind: annals
    vernacular: 九年春天，周曆正月，宣公前往齊國。宣公從齊國回來。夏天，仲孫蔑前往京師。齊侯攻打萊國。秋天，魯國佔取根牟。八月，滕子去世。九月，晉侯、宋公、衛侯、鄭伯、曹伯在扈地會見。晉國的荀林父率軍攻打陳國。辛酉日，晉侯黑臀在扈地去世。冬天十月癸酉日，衛侯鄭去世。宋國人包圍滕國。楚王攻打鄭國。晉國的郤缺率軍救援鄭國。陳國殺了它的大夫洩冶。
    english: In the ninth year, in spring, in the royal first month, the duke went to Qi. The duke arrived from Qi. In summer, Zhongsun Mie went to the royal capital. The Marquis of Qi attacked Lai. In autumn, we took Genmou. In the eighth month, the Viscount of Teng died. In the ninth month, the Marquis of Jin, the Duke of Song, the Marquis of Wey and the Earls of Zheng and Cao met at Hu. Xun Linfu of Jin led an army to attack Chen. On the day xinyou, Heitun, Marquis of Jin, died at Hu. In winter, in the tenth month, on the day guiyou, Zheng, Marquis of Wey, died. The men of Song besieged Teng. The Viscount of Chu attacked Zheng. Xi Que of Jin led an army to relieve Zheng. Chen killed its high officer Xie Ye.
  - first: 007-158a.2
    last: 007-163a.1
    opening: 九年春王
    vernacular: 九年春天，周王派人前來，示意魯國派使者去聘問。夏天，孟獻子到周朝聘問。周王認為他有禮，贈給他豐厚的財物。秋天，佔取根牟，用「取」字是說得來容易。滕昭公去世。諸侯在扈地會見，是為了討伐不順服的國家。陳侯沒有赴會。晉國的荀林父率領諸侯的軍隊攻打陳國。晉侯在扈地去世，於是撤兵回去。冬天，宋國人包圍滕國，是趁著它有喪事。
    english: 'In the ninth year, in spring, the king sent an envoy to call for a friendly mission. In summer, Meng Xianzi went on one to Zhou. The king found him ritually correct and gave him rich gifts. In autumn, we “took” Genmou: the word means that it was easy. Duke Zhao of Teng died. The meeting at Hu was to punish those who were not in accord. The Marquis of Chen did not attend, and Xun Linfu of Jin attacked Chen with the armies of the lords. The Marquis of Jin died at Hu, so they withdrew. In winter, the men of Song besieged Teng, taking advantage of its mourning.'
  - first: 007-163a.2
    last: 007-167a.1
    opening: 陳靈公與
    vernacular: 陳靈公和孔寧、儀行父都與夏姬私通，都貼身穿著她的內衣，在朝廷上開玩笑。洩冶進諫說：「國君和卿公開宣揚淫亂，百姓就沒有可效法的了，而且名聲也不好。請國君把它收起來吧！」靈公說：「我能改正。」靈公把這事告訴了那兩個人。兩人請求殺掉洩冶，靈公不加禁止，他們就殺了洩冶。孔子說：「《詩》說：『人們多行邪僻，就不要自己去樹立法度。』說的大概就是洩冶吧！」楚王因為厲地那一役的緣故，攻打鄭國。晉國的郤缺救援鄭國。鄭伯在柳棼打敗楚軍。國人都很高興，只有子良憂慮地說：「這是國家的災禍，我離死沒有幾天了。」
    english: 'Duke Ling of Chen, Kong Ning and Yi Xingfu were all having affairs with Xia Ji. Each wore one of her undergarments next to his skin, and they joked about it in court. Xie Ye remonstrated: “When the ruler and his ministers flaunt their debauchery, the people have no model, and the report of it is not good. Please put the thing away!” The duke said, “I can change.” He told the other two. They asked to kill Xie Ye, the duke did not forbid it, and so they killed him. Confucius said, “The Songs say, ‘When people are so often crooked, do not set up a rule on your own.’ Surely this applies to Xie Ye!” On account of the affair at Li, the Viscount of Chu attacked Zheng. Xi Que of Jin came to its relief. The Earl of Zheng defeated the Chu army at Liufen. The people all rejoiced; only Ziliang was anxious. He said, “This is a disaster for the state. My death cannot be far off.”'
    readings:
      - {lemma: 衵, pinyin: nì}
      - {lemma: 辟, context: 辟無, pinyin: pì}
      - {lemma: 辟, context: 辟其, pinyin: pì}
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 辟
        context: 辟無
        kind: textual
        text: 僻
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本前一個「辟」作「僻」，意為邪僻；後一個「辟」是法度，兩字同形而異義。
          en: 'The Shiwen records 僻, “crooked,” for the first 辟. The second means “rule”: one graph serves for two words.'
