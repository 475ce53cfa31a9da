section: zuo-xi
title: {zh: 宋襄公立齊孝公, en: Duke Xiang of Song Establishes Duke Xiao of Qi}
subtitle: {zh: 僖公十八年, en: 'Duke Xi, year 18 (642 BCE)'}
aliases: [甗之戰, Song Xiang Gong Li Qi Xiao Gong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋襄公履行對齊桓公的承諾，出兵送太子回國即位，這次成功助長了他接替霸業的雄心。桓公一死，局面立刻改變：鄭國轉向楚國朝見，受過齊國大恩的邢國竟聯合狄人攻衛。楚王送銅又後悔的小插曲，可見銅在當時是戰略物資。
  en: Duke Xiang of Song keeps his promise to the late overlord and installs Qi’s rightful heir, a success that feeds his own ambitions. With Duke Huan gone, Zheng turns to Chu and Xing joins the Di against Wey. Chu’s second thoughts about a gift of bronze show that the metal was a strategic material.
anthology: 齊桓公剛死，鄭伯就改換門庭，頭一回去朝見楚王。楚成王一高興，送給他一批銅。銅剛出手，成王又後悔了：這東西可以打造刀劍，萬一將來用來對付楚國呢？禮物不好討回，只得拉著鄭伯立下誓約，不許拿它鑄兵器。鄭伯倒也守信，回去用這批銅鑄了三口鐘。
paragraphs:
  - first: 005-278a.2
    last: 005-283a.4
    opening: 十有八年
    kind: annals
    vernacular: 十八年春季，周曆正月，宋公、曹伯、衛國人、邾國人攻打齊國。夏季，魯軍救援齊國。五月戊寅日，宋軍和齊軍在甗地交戰。齊軍大敗。狄人救援齊國。秋季八月丁亥日，安葬齊桓公。冬季，邢國人、狄人攻打衛國。
    english: In the eighteenth year, in spring, in the king’s first month, the Duke of Song, the Earl of Cao and the men of Wey and Zhu attacked Qi. In summer, our army went to Qi’s aid. In the fifth month, on the day wuyin, the Song army fought the Qi army at Yan. The Qi army was routed. The Di went to Qi’s aid. In autumn, in the eighth month, on the day dinghai, Duke Huan of Qi was buried. In winter, the men of Xing and the Di attacked Wey.
  - first: 005-285a.2
    last: 005-290a.1
    opening: 十八年春
    vernacular: 十八年春季，宋襄公率領諸侯攻打齊國。三月，齊國人殺了無虧。鄭伯第一次到楚國朝見。楚王賜給他銅，不久又後悔了，和他盟誓說：「不要用來鑄造兵器！」所以鄭伯用它鑄了三口鐘。齊國人準備立孝公，卻抵不住四位公子的黨羽，那些人便和宋國人交戰。夏季五月，宋軍在甗地打敗齊軍，立了孝公後回國。秋季八月，安葬齊桓公。冬季，邢國人、狄人攻打衛國，包圍菟圃。衛侯要把國家讓給父兄子弟。又在朝廷上召集眾人，說：「誰如果能治理國家，我燬就跟從他。」眾人不答應，然後在訾婁擺開陣勢。狄軍撤回去了。
    english: In the eighteenth year, in spring, Duke Xiang of Song led the lords against Qi. In the third month, the men of Qi killed Wukui. The Earl of Zheng paid his first court visit to Chu. The Viscount of Chu gave him bronze, then regretted it and made him swear, “Do not cast weapons with it!” So he cast three bells. The men of Qi were about to establish Duke Xiao, but could not prevail over the followers of the four other princes, who then fought the men of Song. In summer, in the fifth month, Song defeated the Qi army at Yan, established Duke Xiao and withdrew. In autumn, in the eighth month, Duke Huan of Qi was buried. In winter, the men of Xing and the Di attacked Wey and besieged Tupu. The Marquis of Wey offered to yield the state to his kinsmen. He assembled the people at court and said, “If anyone can govern it, I, Hui, will follow him.” They refused, and then took the field at Zilou. The Di army withdrew.
    readings:
      - {lemma: 菟, pinyin: tú, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 鍾
        kind: loan
        text: 鐘
        note:
          zh: 「鍾」借作「鐘」，鄭伯鑄的是樂器，不是酒器或量器。
          en: '鍾 is a loan for 鐘: the earl cast bells, not wine vessels or measures.'
  - first: 005-290a.2
    last: 005-291a.1
    opening: 梁伯益其
    vernacular: 梁伯擴充了國土，卻不能移民去充實它，把那地方命名為新里，秦國奪取了它。
    english: The Earl of Liang enlarged his state but could not people the new land. He named it Xinli, and Qin took it.
