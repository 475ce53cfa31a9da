section: zuo-cheng
title: {zh: 楚師陽橋之役, en: Chu Marches to Yangqiao}
subtitle: {zh: 成公二年, en: 'Duke Cheng, year 2 (589 BCE)'}
aliases: [陽橋之役, 蜀之盟, 匱盟, 鞏朔獻捷, Chu Shi Yang Qiao Zhi Yi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚國為救齊而傾國出兵，先清查戶口、免債赦罪以收民心。魯國獻出三百名工匠求和，各國也背著晉國偷偷與楚結盟。後半寫晉國向周王進獻齊國俘虜，周王以禮責備，卻又私下送禮，囑咐不要記錄，王室的窘態盡在其中。
  en: Chu mobilizes everything to aid Qi. Lu buys peace with three hundred artisans, and the states make a furtive covenant behind Jin’s back. Then Jin presents its Qi captives to the Zhou king, who delivers a correct rebuke, gives the envoy a private gift, and asks that it be kept out of the record.
anthology: 晉國打敗齊國，派鞏朔到周王那裡獻俘。周王不肯接見，叫人傳話：征討蠻夷才可以獻俘，齊國是王室的姻親，怎麼能這樣對待？何況來的還不是正式任命的卿。鞏朔啞口無言。可是周王到底不敢得罪晉國，轉身又設宴款待他，悄悄送了禮物，還讓人叮囑一句：這是不合禮的，不要寫進史冊。
corrections:
  - {segment: 008-55a.32, old: 齊、, new: 齊，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-49a.2
    last: 008-50a.1
    opening: 宣公使求
    vernacular: 魯宣公曾派人向楚國請求交好，因為楚莊王去世，宣公也去世了，沒能建立友好關係。成公即位，在晉國接受盟約，會同晉國攻打齊國。衛國人不派使者去楚國，也在晉國接受盟約，跟著攻打齊國。所以楚國的令尹子重發動陽橋之役來救齊國。將要出兵時，子重說：「國君年幼，群臣又比不上先大夫，軍隊人數多才行。《詩》說：『人才濟濟，文王靠他們得到安寧。』文王尚且要用眾多的人，何況我們這些人呢？而且先君莊王囑咐說：『沒有德行能達到遠方，就不如愛護體恤自己的百姓，好好地使用他們。』」於是大規模清查戶口，免除欠債，施恩給孤寡，救濟貧困，赦免罪人。動員全部軍隊，楚王的親兵也全部出動。彭名駕馭王車，蔡景公做車左，許靈公做車右。兩位國君還沒成年，都勉強給他們行了冠禮。
    english: Duke Xuan had sent to seek friendship with Chu, but King Zhuang died and Duke Xuan expired, and it was never concluded. When the present duke acceded, he accepted a covenant from Jin and joined it in attacking Qi. Wey sent no envoys to Chu; it too accepted a covenant from Jin and followed in the attack. So Zichong, prime minister of Chu, launched the Yangqiao campaign to rescue Qi. As he was about to raise the army he said, “Our ruler is young, and we ministers are not the equals of our predecessors. We can succeed only with great numbers. The Songs says, ‘Many and splendid are the officers; through them King Wen has peace.’ If even King Wen used numbers, how much more must we! Moreover, our late King Zhuang charged us, ‘If you lack the virtue to reach distant lands, it is best to be kind to your people and use them well.’” So he took a great census, canceled debts, provided for the widowed, relieved the needy and pardoned offenders. The whole army was called up, and all the royal guard marched. Peng Ming drove the royal chariot, with Duke Jing of Cai on the left and Duke Ling of Xu on the right. Both rulers were minors and were capped before their time.
    readings:
      - {lemma: 好, context: 好于, pinyin: hào}
      - {lemma: 好, context: 好公, pinyin: hào}
      - {lemma: 重, context: 重為, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重曰, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 夫, context: 夫文, pinyin: fú}
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 責, pinyin: zhài, reason: {zh: 通「債」, en: 'For 債: debt'}}
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 冠, pinyin: guàn}
    variants:
      - lemma: 責
        kind: loan
        text: 債
        note:
          zh: 「已責」是免除百姓的欠債，「責」是「債」的古字。
          en: '責 is the old way of writing 債: the government cancels debts.'
  - first: 008-50a.2
    last: 008-52a.1
    opening: 冬楚師侵
    vernacular: 冬天，楚軍侵犯衛國，接著侵犯我國，駐軍在蜀地。魯國派臧宣叔前去。他推辭說：「楚軍遠道而來，出兵又久，本來就要退了。沒有功勞卻得到退敵的名聲，臣不敢。」楚軍侵犯到陽橋，孟獻子請求前去，送給楚國木工、縫工、織工各一百人，並以公衡做人質，請求結盟。楚國人答應講和。十一月，成公與楚國的公子嬰齊、蔡侯、許男、秦國的右大夫說、宋國的華元、陳國的公孫寧、衛國的孫良夫、鄭國的公子去疾以及齊國的大夫在蜀地結盟。《春秋》不記各國卿的名字，因為這是缺乏誠意的盟會。當時各國害怕晉國而偷偷與楚國結盟，所以叫做「匱盟」。不記蔡侯、許男，是因為他們乘坐楚王的戰車，這叫做喪失了君位。
    english: In winter the Chu army invaded Wey, then invaded us and camped at Shu. Zang Xuanshu was told to go to it, but he declined, saying, “Chu is far from home and has been out long; it will withdraw anyway. I dare not take credit for what I have not done.” Chu pushed on to Yangqiao. Meng Xianzi asked to go, and offered carpenters, needleworkers and weavers, a hundred of each, with Gongheng as a hostage, in return for a covenant. Chu agreed to peace. In the eleventh month the duke made a covenant at Shu with Prince Yingqi of Chu, the Marquis of Cai, the Baron of Xu, Yue the grandee of the right from Qin, Hua Yuan of Song, Gongsun Ning of Chen, Sun Liangfu of Wey, Prince Quji of Zheng and a grandee of Qi. The ministers are not named in the record because it was a hollow covenant. They feared Jin and were making it with Chu by stealth; hence the term “hollow covenant.” The Marquis of Cai and the Baron of Xu are not recorded because they rode in the Chu chariot, which is called losing one’s position.
  - first: 008-52a.2
    last: 008-55a.1
    opening: 君子曰位
    vernacular: 君子說：「對於地位，不可以不慎重啊！蔡國、許國的國君，一旦失去身分，就不能列在諸侯之中，何況地位在他們之下的人呢！《詩》說：『在位的人不懈怠，百姓就能得到休息。』說的就是這個道理。」楚軍到達宋國時，公衡逃了回來。臧宣叔說：「衡父不能忍受幾年的不安逸，因而拋棄魯國，國家將怎麼辦？誰來承擔？後人必定有承受這禍患的！國家被拋棄了。」這次行動中，晉國避開楚軍，是害怕他們人多。君子說：「大眾是不可以不用的。大夫執政，尚且靠人多取勝，何況是英明的國君而又善於使用大眾呢？《太誓》所說的商朝億萬人離心，周朝十個人同心，講的就是大眾。」
    english: The gentleman says, “How careful one must be of position! Once the rulers of Cai and Xu lost theirs, they could not be listed among the lords. How much more is this true of those below them! The Songs says, ‘He is not slack in his position, and in him the people find rest.’ This is what it means.” When the Chu army reached Song, Gongheng escaped and came home. Zang Xuanshu said, “Hengfu could not bear a few years of discomfort, and so he has thrown Lu away. What is the state to do? Who will answer for it? Someone later will surely have to bear this! The state has been thrown away.” In this campaign Jin avoided Chu for fear of its numbers. The gentleman says, “Numbers cannot be dispensed with. Even a grandee in charge of government prevailed by numbers; how much more would a wise ruler who used them well! When the Great Oath says that Shang’s millions were divided and Zhou’s ten were united, it is speaking of numbers.”
    readings:
      - {lemma: 塈, pinyin: xì}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 居, pinyin: jī}
      - {lemma: 夫, context: 夫國, pinyin: fú}
      - {lemma: 大, context: 大誓, pinyin: tài}
  - first: 008-55a.2
    last: 008-55a.37
    opening: 晉侯使鞏
    vernacular: 晉侯派鞏朔到周王室進獻齊國的俘虜。周王不接見，派單襄公推辭說：「蠻夷戎狄不遵奉王命，沉迷酒色，敗壞常法，天子下令討伐他們，才有獻俘的禮。天子親自接受並加以慰勞，是為了懲戒不敬的，勉勵有功的。同姓和姻親的國家侵犯敗壞天子的法度，天子下令討伐，只報告戰事就行了，不進獻俘虜，是為了尊重親近的人，禁止邪惡。現在叔父能夠成功，在齊國立了功，卻不派天子任命的卿來安撫王室，派來安撫我的，只是鞏伯，他在王室沒有職務，又違犯了先王的禮制。我雖然喜歡鞏伯，哪敢廢棄舊有的典章而使叔父蒙羞？那齊國，是我們的姻親之國，又是太公的後代，難道是它放縱私欲而激怒了叔父，還是它已經不可以勸諫教誨了？」
    english: The Marquis of Jin sent Gong Shuo to present the spoils from Qi to Zhou. The king would not see him, and sent Duke Xiang of Shan to decline, saying, “When the Man, Yi, Rong or Di disobey the king’s commands, sink into drink and lust and destroy the norms, and the king orders them attacked, then spoils are presented. The king receives them in person and thanks the victor, to punish disrespect and encourage merit. When brothers or kin by marriage violate the king’s order and he has them attacked, the matter is merely reported and no trophies are presented, to show respect for close ties and to check wickedness. Now my uncle has succeeded and won merit against Qi. Yet he has not sent a royally appointed minister to reassure the royal house. The one who has come to comfort me is Gong Bo, who holds no office from it; and this also violates the rites of the former kings. Much as I like Gong Bo, dare I set aside the old statutes and so disgrace my uncle? Qi is our kin by marriage and the line of the Grand Preceptor. Did it indeed indulge its desires so far as to anger my uncle? And was it really beyond warning and instruction?”
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 奸, pinyin: gān}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 寧, pinyin: nìng}
      - {lemma: 從, pinyin: zòng}
    variants:
      - lemma: 從
        kind: textual
        text: 縱
        witness: jingdian-shiwen
        note:
          zh: 別本作「縱」，可見「淫從其欲」是放縱欲望，不是跟從。
          en: Another copy has 縱, showing that the word means giving rein to desire, not following it.
  - first: 008-55a.38
    last: 008-56a.1
    opening: 士莊伯不
    vernacular: 鞏朔答不上來。周王把他交給三公接待，按照諸侯之長戰勝敵人後派大夫來報喜的禮節對待他，比接待卿的禮低一等。周王與鞏朔宴飲，又私下送給他財物。讓贊禮的人告訴他說：「這是不合禮的，不要記在史冊上！」
    english: Gong Shuo could not answer. The king handed him over to the three high ministers, who treated him with the ceremony due a grandee sent by a leading lord to report a victory, one degree below that for a minister. The king feasted with him and privately gave him presents, and had the master of ceremonies tell him, “This is contrary to ritual. Do not put it on record!”
    readings:
      - {lemma: 相, pinyin: xiàng}
