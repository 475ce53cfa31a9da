section: zuo-zhuang
title: {zh: 虢公晉侯朝王, en: The Duke of Guo and the Marquis of Jin Visit the King}
subtitle: {zh: 莊公十八年, en: 'Duke Zhuang, year 18 (676 BCE)'}
aliases: [不以禮假人, Guo Gong Jin Hou Chao Wang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 新即位的周惠王給虢公、晉侯同樣的賞賜，傳文批評說爵位不同，禮數就該不同，「不以禮假人」。這是《左傳》反覆申說的原則。後半追述楚國治理權邑的曲折和巴人的反叛，故事要連著下一年的鬻拳才算完整。
  en: The new king gives identical gifts to two lords of different rank, and the commentary objects that ritual must never be lent to those not entitled to it, one of its constant principles. The second half traces Chu’s troubles with a conquered town and its Ba allies, a story completed next year.
anthology: 虢公和晉侯一同朝見新天子。周王設下甜酒款待，一高興，賞給兩人各五對玉、三匹馬，一模一樣。看來是一視同仁，史家卻說他錯了：一位是公，一位是侯，名位有高低，禮數就該有多少。天子手裡剩下的本來就只有這套名分，要是連它也隨便送人情，往後還拿什麼號令諸侯？
corrections:
  - {segment: 003-199a.8, old: 馬四匹, new: 馬三匹, reason: 'Received reading 三, as in sbck-zuo.'}
retained:
  - {segment: 003-200a.4, text: 媯, reason: 媯 and 嬀 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 003-194a.2
    last: 003-197a.2
    opening: 十有八年
    kind: annals
    vernacular: 十八年春季，周曆三月，發生日食。夏季，莊公在濟水以西追擊戎人。秋季，出現蜮蟲。冬季十月。
    english: In the eighteenth year, in spring, in the king’s third month, there was an eclipse of the sun. In summer, the duke pursued the Rong west of the Ji River. In autumn, there were yu insects. Winter, the tenth month.
  - first: 003-199a.2
    last: 003-203a.1
    opening: 十八年春
    vernacular: 十八年春季，虢公、晉侯朝見周王。周王用甜酒款待，准許他們向自己敬酒。給兩人都賜了五對玉、三匹馬，這是不合禮的。周王策命諸侯，名號爵位不同，禮數也就不同，不能把禮隨便借給別人。虢公、晉侯、鄭伯派原莊公到陳國迎接王后。陳媯嫁到京師，就是惠后。夏季，莊公在濟水以西追擊戎人。經文不說戎人來犯，是為魯國隱諱。秋季，出現蜮蟲，記下來是因為造成了災害。
    english: In the eighteenth year, in spring, the Duke of Guo and the Marquis of Jin visited the king’s court. He feasted them with sweet wine and bade them toast him. He gave each five pairs of jades and three horses. This was contrary to ritual. When the king appoints lords, their titles and ranks differ, and the ritual numbers differ accordingly. Ritual is not to be lent to others. The Duke of Guo, the Marquis of Jin and the Earl of Zheng sent Duke Zhuang of Yuan to fetch the queen from Chen. Chen Gui went in marriage to the capital; she was Queen Hui. In summer, our duke pursued the Rong west of the Ji River. Their coming is not mentioned, to conceal it. In autumn, there were yu insects, which caused a disaster.
    variants:
      - lemma: 瑴
        kind: graphic
        text: 珏
        note:
          zh: 「瑴」又寫作「珏」，兩塊玉合成一對叫一瑴。
          en: '瑴 is also written 珏, which pictures its meaning: a matched pair of jades.'
  - first: 003-203a.2
    last: 003-205a.1
    opening: 初楚武王
    vernacular: 當初，楚武王攻克權國，派鬭緡做那裡的長官，他據權邑反叛，武王包圍權邑，殺了他。又把權邑的居民遷到那處，派閻敖做長官。到文王即位，和巴國人一起攻打申國，卻驚擾了巴軍。巴國人背叛楚國，進攻那處，攻取了它，接著攻打楚國都城的城門。閻敖從涌水游泳逃走。楚王殺了他。他的族人起來作亂。冬季，巴國人乘機攻打楚國。
    english: Earlier, King Wu of Chu had conquered Quan and made Dou Min its governor. When he rebelled with it, the king besieged and killed him. He moved the people of Quan to Nuochu and made Yan Ao their governor. After King Wen acceded, he attacked Shen together with the men of Ba, but alarmed their army. The men of Ba turned against Chu, attacked and took Nuochu, and went on to assault the gates of Chu. Yan Ao escaped by swimming the Yong River. The Viscount of Chu put him to death, and his kinsmen revolted. In winter, the men of Ba took advantage of this to attack Chu.
