section: zuo-xiang
title: {zh: 韓無忌讓賢, en: Han Wuji Yields to a Worthier Brother}
subtitle: {zh: 襄公七年, en: 'Duke Xiang, year 7 (566 BCE)'}
aliases: [正直為正, 啟蟄而郊, Han Wu Ji Rang Xian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公七年，晉國韓無忌身有殘疾，引《詩》辭去卿位，推薦弟弟韓起。同一年，衛國孫林父與魯君並肩登階，鄭僖公因屢次無禮而被殺。一讓一僭一傲，並列來讀，可見《左傳》如何從舉止看人的結局。
  en: In 566 BCE the disabled Han Wuji of Jin declines his father’s office in favor of a younger brother. In the same year a minister of Wey climbs the steps abreast of the Duke of Lu, and Duke Xi of Zheng is murdered after repeated discourtesy. Notice how much the narrative reads into manners.
anthology: 晉國的韓厥告老，準備讓長子韓無忌接任卿位。無忌身有殘疾，推辭說：「政事不能親自去辦，百姓就不會信服。弟弟韓起與賢人田蘇交往，田蘇稱讚他好仁。體恤百姓，自己正直，又能糾正別人，神明都會降福給他，請立他吧。」韓厥於是讓韓起上朝。晉悼公認為無忌有仁德，讓他掌管公族大夫。
corrections:
  - {segment: 009-153a.5, old: 有癈疾, new: 有廢疾, reason: Rare graphic form of 廢.}
  - {segment: 009-158a.20, old: 。𥳑, new: 。簡, reason: Rare graphic form of 簡.}
paragraphs:
  - first: 009-136a.2
    last: 009-145a.2
    opening: 七年春郯
    kind: annals
    vernacular: 七年春，郯子來魯國朝見。夏四月，三次為郊祭占卜，都不吉利，於是放掉了備用的犧牲。小邾子來朝見。在費地築城。秋，季孫宿前往衛國。八月，發生蝗災。冬十月，衛侯派孫林父來聘問。壬戌日，與孫林父結盟。楚國公子貞率軍包圍陳國。十二月，襄公在鄬地與晉侯、宋公、陳侯、衛侯、曹伯、莒子、邾子會見。鄭伯髡頑前往赴會，還沒有見到諸侯，丙戌日，死在鄵地。陳侯逃回本國。
    english: In the seventh year, in spring, the Viscount of Tan came to pay a court visit. In summer, in the fourth month, we divined three times about the suburban sacrifice; the answer was unfavorable, so the victim was released. The Viscount of Little Zhu came to pay a court visit. We walled Bi. In autumn Jisun Su went to Wey. In the eighth month there were locusts. In winter, in the tenth month, the Marquis of Wey sent Sun Linfu on a friendly mission. On the day renxu we made a covenant with Sun Linfu. Gongzi Zhen of Chu led an army and besieged Chen. In the twelfth month the duke met the Marquis of Jin, the Duke of Song, the Marquis of Chen, the Marquis of Wey, the Earl of Cao, the Viscount of Ju and the Viscount of Zhu at Wei. Kunwan, Earl of Zheng, set out for the meeting, but before he had seen the lords, on the day bingxu, he died at Cao. The Marquis of Chen fled home.
    readings:
      - {lemma: 費, pinyin: bì, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 頑
        kind: textual
        text: 原
        witness: guliang
        note:
          zh: 《穀梁》經文把鄭僖公的名字寫作「髡原」，「頑」「原」古音相近。
          en: The Guliang’s Annals gives Duke Xi’s name as 髡原; 頑 and 原 were close in sound.
      - lemma: 鄵
        kind: textual
        text: 操
        witness: guliang
        note:
          zh: 《穀梁》經文把鄭伯去世的地方寫作「操」，與「鄵」聲旁相同。
          en: The Guliang’s Annals writes the place of the earl’s death as 操, which shares its phonetic with 鄵.
  - first: 009-147a.2
    last: 009-152a.1
    opening: 七年春郯
    vernacular: 七年春，郯子來朝見，這是他第一次朝見襄公。夏四月，三次為郊祭占卜，都不吉利，於是放掉了犧牲。孟獻子說：「我從今以後才知道卜和筮真有靈驗。郊祭是祭祀后稷，用來祈求農事順利的。所以到啟蟄時舉行郊祭，郊祭以後才耕種。如今已經耕種了才為郊祭占卜，不吉利是理所當然的。」南遺擔任費邑的邑宰。叔仲昭伯擔任隧正，想結好季氏，便去討好南遺。他對南遺說：「你去請求在費邑築城，我多撥給你勞役。」所以季氏在費邑築城。小邾穆公來朝見，也是第一次朝見襄公。
    english: In the seventh year, in spring, the Viscount of Tan came to court; it was his first visit to the duke. In summer, in the fourth month, three divinations about the suburban sacrifice were unfavorable, so the victim was released. Meng Xianzi said, “Only now do I know that there is something in the shell and the stalks. The suburban sacrifice is offered to Hou Ji to pray for the farming. That is why it is held when the insects wake, and plowing follows it. Now we have divined about it after plowing. No wonder the answer is unfavorable.” Nan Yi was steward of Bi. Shuzhong Zhaobo, the director of labor levies, wished to be on good terms with the Ji family and so courted Nan Yi. He told him, “Ask to have Bi walled, and I will give you plenty of laborers.” That is why the Ji family walled Bi. Duke Mu of Little Zhu came to court; this too was a first visit to the duke.
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 費, context: 費吾, pinyin: bì, reason: {zh: 地名, en: A place name}}
      - {lemma: 費, context: 費小, pinyin: bì, reason: {zh: 地名, en: A place name}}
  - first: 009-152a.2
    last: 009-153a.1
    opening: 秋季武子
    vernacular: 秋天，季武子前往衛國，回報子叔的聘問，並且解釋回訪遲了，並不是對衛國有二心。
    english: In autumn Ji Wuzi went to Wey to return Zishu’s friendly mission, and to explain that the delay in doing so did not mean disaffection.
  - first: 009-153a.2
    last: 009-155a.1
    opening: 冬十月晉
    vernacular: 冬十月，晉國的韓獻子告老，他的兒子公族穆子身有殘疾，晉國準備立他為卿。穆子推辭說：「《詩》說：『難道不想早晚趕路？只怕路上露水太多。』又說：『不親身去做，不親自過問，百姓就不會信服。』我無忌沒有才能，讓給別人，大概可以吧？請立韓起。他與田蘇交往，田蘇說他『愛好仁德』。《詩》說：『安守敬重你的職位，喜愛這些正直的人。神明聽到了，會賜給你大福。』體恤百姓是德，端正自己的直心是正，糾正別人的邪曲是直，三者融合就是仁。能夠這樣，神明就會聽到，大福就會降給他。立他為卿，不也可以嗎？」庚戌日，韓獻子讓宣子上朝，自己就告老了。晉侯認為韓無忌有仁德，讓他掌管公族大夫。
    english: 'In winter, in the tenth month, Han Xianzi of Jin announced his retirement. His son Muzi, an officer of the ruling house, had a disabling illness, but was to be appointed in his place. He declined: “The Songs says, ‘Would I not go early and late? But there is too much dew on the road.’ It also says, ‘If you do not act yourself, in person, the common people will not trust you.’ I, Wuji, have no talent. May I not yield the place? Please appoint Qi. He keeps company with Tian Su, who says that he ‘loves humaneness.’ The Songs says, ‘Quietly attend to your post, and love the upright and straight. The spirits will hear of it and grant you great blessings.’ Caring for the people is virtue; keeping one’s own straightness true is uprightness; correcting what is crooked is straightness; the three in harmony are humaneness. When a man is like this, the spirits hear him and great blessings descend on him. Would it not be right to appoint him?” On the day gengxu, Han Xianzi presented Xuanzi at court and retired. The Marquis of Jin judged Han Wuji humane and put him in charge of the grandees of the ruling house.'
    readings:
      - {lemma: 行, pinyin: háng}
      - {lemma: 共, pinyin: gōng, reason: {zh: 通「恭」, en: 'For 恭: reverent'}}
      - {lemma: 好, context: 好是, pinyin: hào}
      - {lemma: 參, pinyin: sān}
  - first: 009-155a.2
    last: 009-157a.1
    opening: 衛孫文子
    vernacular: 衛國的孫文子來聘問，同時答謝季武子的解釋，並重溫孫桓子所訂的盟約。襄公登上一級臺階，他也同時登上一級。叔孫穆子擔任相禮，快步上前說：「諸侯會見的時候，我們國君從來沒有走在衛君後面。現在您不走在我們國君後面，我們國君不知道自己有甚麼過錯。請您稍微慢一點！」孫文子沒有話說，也沒有悔改的神色。穆叔說：「孫子一定會敗亡。身為臣子卻擺出國君的樣子，有了過錯又不悔改，這是敗亡的根源。《詩》說：『從公門退朝回家吃飯，從容又自得』，說的是順從於禮的人。蠻橫而又從容自得，一定會遭到摧折。」
    english: Sun Wenzi of Wey came on a friendly mission, to thank Wuzi for his explanation and to renew Sun Huanzi’s covenant. As the duke went up the steps, he went up abreast of him. Shusun Muzi, who was assisting, hurried forward and said, “At meetings of the lords our ruler has never walked behind the ruler of Wey. Now you will not walk behind our ruler, and he does not know what he has done wrong. Please go a little more slowly, sir!” Sunzi offered no excuse and showed no sign of regret. Mushu said, “Sunzi is sure to be ruined. To be a subject and act the ruler, to err and not repent, is the root of ruin. The Songs says, ‘He retires from court to dine, at ease, at ease.’ That describes one who complies. One who is overbearing and yet at ease is sure to be broken.”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 少, pinyin: shǎo}
  - first: 009-157a.2
    last: 009-158a.1
    opening: 楚子囊圍
    vernacular: 楚國的子囊包圍陳國，諸侯在鄬地會見，以便救援陳國。
    english: Zinang of Chu besieged Chen, and the lords met at Wei to relieve it.
  - first: 009-158a.2
    last: 009-159a.1
    opening: 鄭僖公之
    vernacular: 鄭僖公做太子的時候，在魯成公十六年與子罕一同去晉國，對子罕不加禮遇。又與子豐一同去楚國，對子豐也不加禮遇。到他即位的元年去晉國朝見，子豐想向晉國控告而廢掉他，被子罕勸止了。等到將要在鄬地會見，子駟擔任相禮，僖公又對他不加禮遇。侍者勸諫，他不聽；再次勸諫，他就殺了侍者。到了鄵地，子駟派刺客在夜裡殺死僖公，卻用瘧疾致死的名義向諸侯發訃告。簡公當時五歲，大家擁立他為國君。
    english: When Duke Xi of Zheng was heir apparent, in the sixteenth year of Duke Cheng, he went to Jin with Zihan and treated him without courtesy. He also went to Chu with Zifeng and was discourteous to him as well. When he paid a court visit to Jin in his first year, Zifeng wanted to denounce him to Jin and have him deposed, but Zihan stopped him. On the way to the meeting at Wei, Zisi was his assistant, and again he was discourteous. An attendant remonstrated and he would not listen; the man remonstrated again and he killed him. When they reached Cao, Zisi sent an assassin to murder Duke Xi by night, and notified the lords that he had died of a fever. Duke Jian, who was five years old, was raised to the throne.
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 009-159a.2
    last: 009-160a.1
    opening: 陳人患楚
    vernacular: 陳國人為楚國的圍攻而憂慮。慶虎、慶寅對楚國人說：「我們派公子黃到你們那裡去，你們把他扣起來。」楚國人照辦了。二慶派人到會上告訴陳侯說：「楚國人扣留公子黃了。國君如果不回來，群臣不忍心看著社稷宗廟覆亡，恐怕會另作打算。」陳侯便逃回了本國。
    english: 'The people of Chen were troubled by Chu. Qing Hu and Qing Yin told the men of Chu, “We will send Gongzi Huang to you; seize him.” Chu did so. The two Qings then sent word to the Marquis of Chen at the meeting: “Chu has seized Gongzi Huang. If you do not come, your officers will not bear to see the altars and the ancestral temple lost, and we fear they may make other plans.” The Marquis of Chen fled home.'
