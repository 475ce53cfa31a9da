section: zuo-xuan
title: {zh: 士貞子諫殺林父, en: Shi Zhenzi Pleads for Xun Linfu’s Life}
subtitle: {zh: 宣公十二年, en: 'Duke Xuan, year 12 (597 BCE)'}
aliases: [困獸猶鬭, 進思盡忠，退思補過, 三軍挾纊, 河魚腹疾, Shi Zhen Zi Jian Sha Lin Fu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 邲之戰後，荀林父請求處死自己。士貞子舉出楚國殺子玉、晉文公才放心的往事，說明殺敗將等於讓敵人再勝一次，晉景公便讓他復職。後半寫楚國滅蕭，莊王慰問受凍的士兵，申叔展用隱語營救城中的朋友，都是有名的片段。
  en: The defeated Xun Linfu asks to die. Shi Zhenzi recalls Duke Wen’s joy when Chu killed its own beaten general, and saves him. At the siege of Xiao, King Zhuang warms his freezing troops with kind words, and two friends on opposite sides arrange a rescue by shouting riddles about medicine.
anthology: 荀林父兵敗回國，請求一死，晉景公打算答應。士貞子說：「城濮大勝以後，文公仍然發愁，說被困的野獸還要搏鬥，何況子玉還活著。直到楚國殺了子玉，他才露出喜色。如今殺林父，就是讓楚國再勝一回。林父進則想著盡忠，退則想著補過，他的失敗好比日食月食，哪裡損害得了光明？」景公便恢復了他的官位。
corrections:
  - {segment: 007-251a.11, old: 疾柰何, new: 疾奈何, reason: Rare graphic form of 奈.}
  - {segment: 007-252a.2, old: 丘, new: 丘，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 007-246a.2
    last: 007-248a.1
    opening: 是役也鄭
    vernacular: 這次戰役，其實是鄭國的石制把楚軍引進來的，他打算分割鄭國，而立公子魚臣為君。辛未日，鄭國殺了僕叔和子服。君子說：「史佚所說的『不要依仗動亂』，說的就是這一類人。《詩》說：『動亂流離使人痛苦，哪裡才是歸宿』，禍患是要歸到依仗動亂的人身上的吧！」鄭伯、許男前往楚國。
    english: In this campaign it was Shi Zhi of Zheng who had brought in the Chu army, intending to partition Zheng and install Gongzi Yuchen. On the day xinwei, Zheng killed the two men, Pushu and Zifu. The gentleman says, “When Scribe Yi said, ‘Do not rely on disorder,’ he meant people like these. The Songs say, ‘Disorder and separation make us ill; where will it all come home?’ It comes home to those who rely on disorder!” The Earl of Zheng and the Baron of Xu went to Chu.
  - first: 007-248a.2
    last: 007-249a.1
    opening: 秋晉師歸
    vernacular: 秋天，晉軍回國，桓子請求處死自己，晉侯想答應他。士貞子勸諫說：「不可以。城濮那一仗，晉軍吃了三天楚軍留下的糧食，文公還是面帶憂色。左右的人說：『有了喜事卻憂愁，難道有了憂事反而高興嗎？』文公說：『得臣還在，憂愁就不能消除。被困的野獸還要搏鬥，何況是一國的宰相呢？』等到楚國殺了子玉，文公的喜悅才顯露出來。他說：『再沒有人來害我了。』這是晉國第二次勝利，楚國第二次失敗，楚國因此兩代都不能強盛。現在上天或許是要大大地警戒晉國，如果又殺了林父來加重楚國的勝利，恐怕晉國會長久不能強盛了吧？林父事奉國君，進朝想著竭盡忠誠，退朝想著彌補過失，是國家的衛士，怎麼能殺他？他的失敗，如同日食月食，對光明有什麼損害？」晉侯便讓他恢復了官位。
    english: 'In autumn the Jin army came home. Huanzi asked to be put to death, and the Marquis of Jin was inclined to agree. Shi Zhenzi remonstrated: “You must not. After the battle of Chengpu, the Jin army ate the enemy’s grain for three days, yet Duke Wen still looked anxious. His attendants said, ‘If you are anxious at a time of joy, will you be joyful at a time of anxiety?’ The duke said, ‘While Dechen lives, my anxiety is not over. Even a cornered beast will fight. How much more the chief minister of a state?’ Only when Chu killed Ziyu did the duke’s joy show. He said, ‘Now there is no one to harm me.’ That was a second victory for Jin and a second defeat for Chu, and so for two generations Chu could not compete. Now Heaven may be giving Jin a great warning. If we kill Linfu as well and add to Chu’s victory, will we not be unable to compete for a long time? In serving his ruler, Linfu thinks when he comes forward of being wholly loyal, and when he withdraws of mending faults. He is a guardian of our altars. How can you kill him? His defeat is like an eclipse of the sun or moon. How does it diminish their brightness?” The marquis restored him to his post.'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 食
        kind: loan
        text: 蝕
        note:
          zh: 「日月之食」的「食」後來寫作「蝕」，比喻一時的過失。
          en: 食, “eaten,” was later written 蝕, “eclipsed”; it stands here for a passing fault.
  - first: 007-249a.2
    last: 007-252a.1
    opening: 冬楚子伐
    vernacular: 冬天，楚王攻打蕭國，宋國的華椒率領蔡國人救援蕭國。蕭國人俘虜了熊相宜僚和公子丙。楚王說：「不要殺他們，我退兵。」蕭國人殺了他們。楚王發怒，就包圍了蕭國。蕭國潰散。申公巫臣說：「士兵大多很冷。」楚王巡視三軍，撫慰勉勵他們，三軍的士兵都像穿上了絲綿一樣溫暖。於是逼近蕭城。還無社和司馬卯說話，請他把申叔展喊來。叔展問：「有麥麴嗎？」還無社說：「沒有。」「有山鞠窮嗎？」他說：「沒有。」「泡在水裡得了河魚那樣的腹疾怎麼辦？」他說：「看到枯井就來救我。」叔展說：「你做一個茅草圈放在井上，有人對著井哭，那就是我。」第二天，蕭國潰散。申叔去看那口井，茅草圈果然在那裡，就放聲號哭，把他救了出來。
    english: In winter, the Viscount of Chu attacked Xiao, and Hua Jiao of Song went to its relief with men of Cai. The men of Xiao captured Xiongxiang Yiliao and Gongzi Bing. The king said, “Do not kill them, and I will withdraw.” They killed them. Enraged, the king besieged Xiao, and it collapsed. Wuchen, governor of Shen, said, “Many of the troops are cold.” The king went round the three armies, patting and encouraging them, and the men all felt as if wrapped in silk floss. They then pressed up to the walls of Xiao. Xuan Wushe spoke to Marshal Mao and had him call Shen Shuzhan. Shuzhan said, “Have you any wheat yeast?” “No.” “Any mountain lovage?” “No.” “What will you do for the river fish’s swollen belly?” He said, “Look for a dry well and pull me out.” “Make a ring of thatch grass for it. When someone wails at the well, it will be I.” The next day Xiao collapsed. Shen Shu looked for the well, and there was the ring of grass. He wailed, and got him out.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 還, pinyin: xuán, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 號, context: 號申, pinyin: háo}
      - {lemma: 鞠, pinyin: qiōng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 號, context: 號而, pinyin: háo}
    variants:
      - lemma: 傅
        kind: loan
        text: 附
        note:
          zh: 「傅」通「附」，指軍隊逼近、貼近城牆；《釋文》音附。
          en: '傅 stands for 附, “to attach to”: the troops closed right up to the wall.'
  - first: 007-252a.2
    last: 007-254a.1
    opening: 晉原縠宋
    vernacular: 晉國的原縠、宋國的華椒、衛國的孔達和曹國人在清丘一同結盟，說：「救助有困難的國家，討伐有二心的國家。」這一次《春秋》不記載各卿的名字，是因為他們沒有實踐盟約。宋國因為盟約的緣故，攻打陳國。衛國人救援陳國，孔達說：「先君和陳國有過約定。如果大國來討伐，我就為此去死。」
    english: Yuan Hu of Jin, Hua Jiao of Song, Kong Da of Wey and a man of Cao made a covenant together at Qingqiu, saying, “We will aid the distressed and punish the disloyal.” The ministers are not named here because they did not make good their words. Because of the covenant, Song attacked Chen. The men of Wey came to its relief. Kong Da said, “Our former ruler had an agreement with Chen. If the great state calls us to account, I will die for it.”
    readings:
      - {lemma: 為, pinyin: wèi}
