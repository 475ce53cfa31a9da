section: zuo-zhuang
title: {zh: 鮑叔薦管仲, en: Bao Shu Recommends Guan Zhong}
subtitle: {zh: 莊公九年, en: 'Duke Zhuang, year 9 (685 BCE)'}
aliases: [乾時之戰, 管鮑之交, 小白入齊, Bao Shu Jian Guan Zhong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊國無君，兩位流亡的公子爭著回國，小白搶先一步，就是齊桓公。魯國護送公子糾，兵敗乾時。鮑叔牙聲稱要親手處置仇人，把管仲要了回去，一入齊境便替他鬆綁，薦他為相。後世熟知的射鉤、詐死等情節，這裡都沒有寫。
  en: Two exiled princes race for Qi’s empty throne, and Xiaobai wins, becoming Duke Huan. Lu, backing his rival, is routed. Bao Shu demands Guan Zhong as an enemy to be punished, frees him at the border and recommends him as chief minister. The famous arrow in the belt hook is not mentioned here.
anthology: 齊桓公即位後，鮑叔牙帶兵來對魯國說：公子糾是我們國君的親兄弟，請你們代為處置；管仲和召忽是仇人，請交給我們，好親手解恨。魯國殺了公子糾，召忽跟著自盡，管仲卻甘願坐上囚車。車一到齊國邊境，鮑叔牙就解開他的繩索，回去對桓公說：此人比高傒還會治國，請用他為相。
paragraphs:
  - first: 003-92a.2
    last: 003-98a.3
    opening: 九年春齊
    kind: annals
    vernacular: 九年春季，齊國人殺了無知。莊公和齊國的大夫在蔇地結盟。夏季，莊公攻打齊國，送子糾回國。齊國的小白進入齊國。秋季七月丁酉日，安葬齊襄公。八月庚申日，魯軍和齊軍在乾時交戰，我軍大敗。九月，齊國人要去子糾，殺了他。冬季，疏浚洙水。
    english: In the ninth year, in spring, the men of Qi killed Wuzhi. The duke made a covenant with the grandees of Qi at Ji. In summer, he attacked Qi to install Zijiu. Xiaobai of Qi entered Qi. In autumn, in the seventh month, on the day dingyou, Duke Xiang of Qi was buried. In the eighth month, on the day gengshen, we fought the Qi army at Ganshi, and our army was routed. In the ninth month, the men of Qi took Zijiu and killed him. In winter, we dredged the Zhu River.
    variants:
      - lemma: 蔇
        kind: textual
        text: 暨
        witness: guliang
        note:
          zh: 《穀梁》的結盟地點作「暨」，與「蔇」同音。
          en: The Guliang writes the covenant site with the homophone 暨.
      - lemma: 子糾
        context: 子糾齊
        kind: textual
        text: 糾
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》的經文都只作「納糾」，不稱「子」。
          en: The Gongyang and Guliang Annals both call the claimant simply Jiu, without the title 子.
  - first: 003-100a.2
    last: 003-104a.1
    opening: 九年春雍
    vernacular: 九年春季，雍廩殺了無知。莊公和齊國的大夫在蔇地結盟，是因為齊國沒有國君。夏季，莊公攻打齊國，送子糾回國。齊桓公已經從莒國搶先回去了。秋季，魯軍和齊軍在乾時交戰，我軍大敗。莊公丟了自己的戰車，換乘別的車回來。秦子、梁子打著莊公的旗幟避到小路上誘敵，因此都被俘虜。
    english: In the ninth year, in spring, Yong Lin killed Wuzhi. The duke made a covenant with the grandees of Qi at Ji because Qi had no ruler. In summer, he attacked Qi to install Zijiu, but Duke Huan entered first from Ju. In autumn, our army fought Qi’s at Ganshi and was routed. The duke lost his war chariot and came home in another. Qinzi and Liangzi turned off onto a side road with his banner, and so were both captured.
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 乘, pinyin: shèng}
    variants:
      - lemma: 辟
        kind: textual
        text: 避
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「避」，即躲避的後起字。
          en: Another copy has 避, the later character for “turn aside.”
  - first: 003-104a.2
    last: 003-105a.1
    opening: 鮑叔帥師
    vernacular: 鮑叔率軍前來說：「子糾是我們國君的親人，請您處置他。管仲、召忽是仇人，請交給我們，親手處置才痛快。」於是魯國在生竇殺了子糾。召忽為他而死。管仲請求做囚犯，鮑叔接收了他，到堂阜就給他解開綁縛。回國後報告桓公說：「管夷吾治國的才能勝過高傒，可以讓他輔佐您。」桓公聽從了。
    english: Bao Shu came at the head of an army and said, “Zijiu is our ruler’s kin; please punish him yourself. Guan and Shao are enemies; please hand them over so that we may have our satisfaction.” So Zijiu was killed at Shengdou. Shao Hu died for him. Guan Zhong asked to be made a prisoner. Bao Shu took charge of him and, on reaching Tangfu, unbound him. On his return he reported, “Guan Yiwu is better at governing than Gao Xi. You would do well to make him chief minister.” The duke agreed.
    readings:
      - {lemma: 召, context: 召讎, pinyin: shào}
      - {lemma: 稅, pinyin: tuō}
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 稅
        kind: textual
        text: 說
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「說」。「稅」「說」在這裡都借作「脫」，指解開綁縛。
          en: The Shiwen records 說. Both it and 稅 are loans here for 脫, “to release.”
