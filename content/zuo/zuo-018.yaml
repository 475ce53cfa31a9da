section: zuo-huan
title: {zh: 周鄭繻葛之戰, en: Zhou and Zheng Fight at Xuge}
subtitle: {zh: 桓公五年, en: 'Duke Huan, year 5 (707 BCE)'}
aliases: [射王中肩, 魚麗之陳, Zhou Zheng Xu Ge Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 周桓王親率諸侯討伐鄭國，反而大敗，肩上還中了一箭，天子的威信從此一落千丈。經文只說三國「從王伐鄭」，不提勝負。傳文詳記先擊弱翼的戰術和「魚麗」陣法；留意鄭莊公戰後不追擊、連夜慰問的分寸。
  en: King Huan leads the lords against Zheng, is routed, and takes an arrow in the shoulder, a lasting blow to royal prestige. The Annals omits the outcome. The commentary details Zheng’s attack on the weak wings and its “fish-net” formation, then Duke Zhuang’s calculated restraint in victory.
anthology: 周桓王帶著陳、蔡、衛三國的兵來討伐鄭國。鄭國的子元看出陳國剛經內亂，無心作戰，主張先打兩翼，再合攻中軍。戰旗一揮，三國的兵果然四散奔逃，王師大亂，桓王的肩膀也被射中。祝聃還想追，鄭莊公攔住說：保住國家就夠了，哪敢欺凌天子？當夜，他還派人去慰問桓王。
corrections:
  - {segment: 002-86a.11, old: 王不能, new: 王亦能, reason: 'Received reading 亦, as in sbck-zuo and siku-zuo.'}
retained:
  - {segment: 002-81a.8, text: 太, reason: 太 and 大 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 002-89a.1, text: 弱也, reason: 'Edition difference, not a copying error: a witness adds 來聘.'}
paragraphs:
  - first: 002-71a.2
    last: 002-79a.3
    opening: 五年春正
    kind: annals
    vernacular: 五年春季正月，甲戌日，己丑日，陳侯鮑去世。夏季，齊侯、鄭伯到紀國去。周天子派仍叔的兒子來聘問。安葬陳桓公。在祝丘築城。秋季，蔡國人、衛國人、陳國人跟隨周王攻打鄭國。舉行求雨的大祭。發生蝗災。冬季，州公到曹國去。
    english: In the fifth year, in spring, in the first month, on the day jiaxu, on the day jichou, Bao, Marquis of Chen, died. In summer, the Marquis of Qi and the Earl of Zheng went to Ji. The Heavenly King sent the son of Reng Shu on a friendly mission. Duke Huan of Chen was buried. We walled Zhuqiu. In autumn, the men of Cai, Wey and Chen followed the king in attacking Zheng. There was a great rain sacrifice. There were locusts. In winter, the Duke of Zhou, a small eastern state, went to Cao.
    variants:
      - lemma: 仍
        kind: textual
        text: 任
        witness: guliang
        note:
          zh: 《穀梁》作「任叔之子」，周朝使者的氏因此不同。
          en: The Guliang gives the royal envoy’s father as Ren Shu rather than Reng Shu.
  - first: 002-81a.2
    last: 002-83a.1
    opening: 五年春正
    vernacular: 五年春季正月，甲戌日、己丑日，陳侯鮑去世。記兩個日子，是因為發了兩次訃告。這時陳國動亂，文公的兒子佗殺了太子免而取代他。陳侯病重時動亂發生，國都的人四處逃散，所以發了兩次訃告。夏季，齊侯、鄭伯到紀國朝見，想乘機偷襲。紀國人察覺了。
    english: 'In the fifth year, in spring, in the first month, on the days jiaxu and jichou, Bao, Marquis of Chen, died: there were two notices. Chen was then in disorder, for Tuo, son of Duke Wen, had killed the heir Wen and taken his place. The disorder broke out while the ruler was gravely ill, and the people of the capital scattered; hence the two notices. In summer, the Marquis of Qi and the Earl of Zheng paid a court visit to Ji, intending a surprise attack. The people of Ji saw through it.'
    readings:
      - {lemma: 免, pinyin: wèn, reason: {zh: 人名, en: A personal name}}
  - first: 002-83a.2
    last: 002-86a.1
    opening: 王奪鄭伯
    vernacular: 周王剝奪了鄭伯在王朝的政權，鄭伯便不再朝見。秋季，周王率領諸侯攻打鄭國，鄭伯出兵抵禦。周王統率中軍；虢公林父率領右軍，蔡國人、衛國人隸屬於他；周公黑肩率領左軍，陳國人隸屬於他。鄭國的子元建議設左方陣，抵擋蔡國人、衛國人；設右方陣，抵擋陳國人，他說：「陳國動亂，百姓沒有鬥志。如果先攻擊他們，他們一定奔逃。周王的士兵顧及他們，一定混亂。蔡、衛兩軍支撐不住，也必然搶先奔逃。然後集中攻打周王的士兵，就可以成事。」鄭伯聽從了。曼伯率領右方陣，祭仲足率領左方陣，原繁、高渠彌率領中軍護衛鄭伯，擺成魚麗陣。戰車在前，步兵在後。步兵填補戰車之間的空隙。
    english: The king stripped the Earl of Zheng of his part in government, and the earl stopped attending court. In autumn, the king led the lords against Zheng, and the earl resisted. The king commanded the center. Linfu, Duke of Guo, commanded the right, with the men of Cai and Wey under him; Heijian, Duke of Zhou, commanded the left, with the men of Chen. Ziyuan of Zheng proposed a left square to face Cai and Wey and a right square to face Chen, saying, “Chen is in disorder, and its people have no heart to fight. Strike them first, and they will run. The king’s soldiers, looking back at them, will fall into confusion. Cai and Wey will not hold and will surely be the first to flee. Then we can concentrate on the king’s soldiers and finish the matter.” The earl agreed. Manbo led the right square and Zhai Zhongzu the left, while Yuan Fan and Gao Qumi attended the earl with the center, in the fish-net formation. Chariot units stood in front and squads of five behind, the squads filling the gaps.
    readings:
      - {lemma: 拒, context: 左拒以, pinyin: jǔ, reason: {zh: 通「矩」, en: 'For 矩: square formation'}}
      - {lemma: 拒, context: 右拒以, pinyin: jǔ, reason: {zh: 通「矩」, en: 'For 矩: square formation'}}
      - {lemma: 拒, context: 拒祭, pinyin: jǔ, reason: {zh: 通「矩」, en: 'For 矩: square formation'}}
      - {lemma: 拒, context: 拒原, pinyin: jǔ, reason: {zh: 通「矩」, en: 'For 矩: square formation'}}
      - {lemma: 麗, pinyin: lí, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 陳, context: 陳先, pinyin: zhèn}
  - first: 002-86a.2
    last: 002-88a.1
    opening: 戰于繻葛
    vernacular: 雙方在繻葛交戰。鄭伯命令兩個方陣說：「大旗一揮動就擊鼓進軍！」蔡、衛、陳三國軍隊都奔逃了，周王的士兵陷入混亂，鄭軍合力進攻，周王的士兵大敗。祝聃射中周王的肩膀，周王還能指揮軍隊。祝聃請求追擊。鄭莊公說：「君子不願過分地凌駕別人，何況敢欺凌天子呢？只要能挽救自己，國家不致滅亡，就很夠了。」夜裡，鄭伯派祭足去慰勞周王，並問候他的隨從。
    english: They fought at Xuge. The two squares were ordered, “When the great banner moves, beat the drums!” Cai, Wey and Chen all fled, and the king’s soldiers fell into confusion. The Zheng forces joined to attack them and defeated them utterly. Zhu Dan shot the king in the shoulder, though the king could still hold his army together. Zhu Dan asked to pursue. The duke said, “A gentleman does not wish to rise too far above others; how dare he humiliate the Son of Heaven? If we have saved ourselves and our altars have not fallen, that is plenty.” That night he sent Zhai Zu to comfort the king and ask after his attendants.
    readings:
      - {lemma: 拒, pinyin: jǔ, reason: {zh: 通「矩」, en: 'For 矩: square formation'}}
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 勞, pinyin: lào}
    variants:
      - lemma: 旝
        kind: textual
        text: 檜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》引《說文》之說，字作「檜」，解為發射石塊的機具；杜預則解作指揮用的旗。
          en: The Shiwen cites the Shuowen, with 檜, for a machine that hurls stones; Du Yu understands a signal banner.
  - first: 002-88a.2
    last: 002-91a.1
    opening: 仍叔之子
    vernacular: 經文稱「仍叔之子」，是因為他還年輕。秋季，舉行求雨的大祭。記載它是因為不合時令。凡是祭祀，昆蟲開始活動時舉行郊祭，蒼龍星宿出現時舉行雩祭，秋氣開始肅殺時舉行嘗祭，昆蟲蟄伏時舉行烝祭。過了時節就記載。冬季，淳于公到曹國去。他估計自己的國家有危險，就不再回去了。
    english: The envoy is called “the son of Reng Shu” because he was young. In autumn, there was a great rain sacrifice; it is recorded because it was unseasonable. As a rule, the suburban sacrifice is held when insects wake, the rain sacrifice when the Dragon stars appear, the autumn sacrifice when the killing cold begins, and the winter sacrifice when insects hibernate. If the time is missed, it is recorded. In winter, the Duke of Chunyu went to Cao. Judging his state to be in danger, he never returned.
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 度, pinyin: duó}
