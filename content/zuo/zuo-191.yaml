section: zuo-xiang
title: {zh: 季武子作三軍, en: Ji Wuzi Creates Three Armies}
subtitle: {zh: 襄公十一年, en: 'Duke Xiang, year 11 (562 BCE)'}
aliases: [三分公室, 亳之盟, Ji Wu Zi Zuo San Jun]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十一年，季武子編成三軍，季孫、叔孫、孟孫三家各領一軍，公室的兵員和賦稅從此落入私門。同年，鄭國故意挑釁宋國，引晉國全力來攻，以求徹底歸附一方。亳地的盟書完整列出條款和詛辭，值得細讀。
  en: In 562 BCE Lu’s three great families each take one army, and with it a third of the duke’s men and revenue. Zheng meanwhile provokes Jin on purpose, hoping to be conquered decisively enough to end its wavering. The covenant at Bo is quoted with its terms, divine witnesses and curse.
anthology: 鄭國夾在晉、楚之間，年年挨打。大夫們想：只有讓晉國拚命來攻，使楚國不敢抵擋，才能安心歸附晉國。子展獻計：故意得罪宋國，諸侯來了就結盟，楚軍來了又投楚，晉國必定大怒，一來再來，楚國卻跟不上。鄭國依計而行，諸侯果然兵臨城下，在亳地立誓：不囤積糧食，不壟斷利益，不包庇罪人，彼此救災恤難。
retained:
  - {segment: 009-255a.2, text: 人, reason: 'Edition difference, not a copying error: a witness lacks 人.'}
paragraphs:
  - first: 009-246a.2
    last: 009-250a.3
    opening: 十有一年
    kind: annals
    vernacular: 十一年春，周曆正月，編成三軍。夏四月，四次為郊祭占卜，都不吉利，於是不舉行郊祭。鄭國公孫舍之率軍侵襲宋國。襄公會合晉侯、宋公、衛侯、曹伯、齊國世子光、莒子、邾子、滕子、薛伯、杞伯、小邾子攻打鄭國。秋七月己未日，在亳城北面共同結盟。
    english: In the eleventh year, in spring, in the king’s first month, we created three armies. In summer, in the fourth month, we divined four times about the suburban sacrifice; the answer was unfavorable, so it was not held. Gongsun Shezhi of Zheng led an army and invaded Song. The duke joined the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Cao, Guang, heir of Qi, the Viscount of Ju, the Viscount of Zhu, the Viscount of Teng, the Earl of Xue, the Earl of Qǐ and the Viscount of Little Zhu in attacking Zheng. In autumn, in the seventh month, on the day jiwei, they made a covenant together north of the city of Bo.
    variants:
      - lemma: 亳
        kind: textual
        text: 京
        witness: gongyang
        note:
          zh: 《公羊》經文作「京城北」，《穀梁》相同。京是鄭國的城邑，所以有學者認為「亳」是誤字。
          en: The Gongyang’s Annals has 京, as does the Guliang’s. Jing was a city of Zheng, so some scholars think 亳 an error.
  - first: 009-251a.2
    last: 009-256a.3
    opening: 公至自伐
    kind: annals
    vernacular: 襄公從攻打鄭國的戰事中回來。楚子、鄭伯攻打宋國。襄公會合晉侯、宋公、衛侯、曹伯、齊國世子光、莒子、邾子、滕子、薛伯、杞伯、小邾子攻打鄭國，在蕭魚會見。襄公從會上回來。楚國人扣留鄭國的行人良霄。冬，秦國人攻打晉國。
    english: The duke arrived from the attack on Zheng. The Viscount of Chu and the Earl of Zheng attacked Song. The duke joined the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Cao, Guang, heir of Qi, the Viscount of Ju, the Viscount of Zhu, the Viscount of Teng, the Earl of Xue, the Earl of Qǐ and the Viscount of Little Zhu in attacking Zheng, and they met at Xiaoyu. The duke arrived from the meeting. The men of Chu seized Zheng’s envoy Liang Xiao. In winter men of Qin attacked Jin.
  - first: 009-258a.2
    last: 009-260a.1
    opening: 十一年春
    vernacular: 十一年春，季武子準備編成三軍，告訴叔孫穆子說：「請編成三軍，三家各自向所領的一軍徵收賦稅。」穆子說：「政權將要輪到您執掌，您一定做不到平分。」武子堅決請求。穆子說：「那麼就為這件事結盟吧？」於是在僖公廟的大門口結盟，在五父之衢立下詛咒。正月，編成三軍，把公室的軍隊分成三份，三家各得一份。三家各自撤銷原有的私家車兵。季氏規定，他那一軍的人，帶著所屬鄉邑的勞役歸入季氏的免徵賦稅，不歸入的加倍徵收。孟氏讓其中一半的人做自己的家臣，或是兒子，或是弟弟。叔孫氏讓子弟全部做自己的家臣，不這樣就不放棄原來的做法。
    english: In the eleventh year, in spring, Ji Wuzi planned to create three armies. He told Shusun Muzi, “Let us form three armies, and each of us take the levies of his own.” Muzi said, “The government is about to pass to you, and you will certainly be unable to keep to this.” Wuzi insisted. Muzi said, “Then shall we make a covenant on it?” So they made a covenant at the gate of Duke Xi’s temple and pronounced the curses at the Wufu crossroads. In the first month they created three armies, dividing the ducal house’s forces in three and taking one each. The three men each disbanded their own chariot troops. The Ji family ruled that those of its troops who came over with their settlements’ labor service would pay no levy, and those who did not would pay double. The Meng family made half its retainers, either the sons or the younger brothers. The Shusun family made them all its retainers, and on no other terms would it give up the old arrangement.
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 乘, context: 乘季, pinyin: shèng}
      - {lemma: 乘, context: 乘之, pinyin: shèng}
      - {lemma: 舍, pinyin: shě}
  - first: 009-260a.2
    last: 009-261a.1
    opening: 鄭人患晉
    vernacular: 鄭國人為晉、楚兩國的事憂慮，大夫們說：「不順從晉國，國家幾乎滅亡。楚國比晉國弱，可是晉國並不急於爭取我們。晉國如果著急，楚國就會避開它。怎樣才能讓晉軍拚死來攻打我們，楚國不敢抵擋，然後我們才可以牢牢地親附晉國。」子展說：「與宋國作對，諸侯一定會來，我們就與他們結盟。楚軍來了，我們又順從楚國，晉國就會大怒。晉國能夠屢次前來，楚國卻做不到，我們就可以牢牢地親附晉國了。」大夫們很喜歡這個辦法，就派邊境的官吏向宋國挑釁。宋國的向戌侵襲鄭國，俘獲很多。子展說：「可以出兵攻打宋國了。如果我們攻打宋國，諸侯一定會奮力攻打我們，我們就聽從他們的命令，同時向楚國報告。楚軍來了，我們就與它結盟，再重重地賄賂晉軍，這樣就可以免於禍患了。」夏天，鄭國的子展侵襲宋國。
    english: The people of Zheng were troubled over Jin and Chu. The grandees said, “By not following Jin the state has nearly perished. Chu is weaker than Jin, but Jin is not pressing hard for us. If it did, Chu would keep out of its way. What can we do to make Jin’s army attack us with all its might, so that Chu dares not oppose it? Then we could attach ourselves to Jin for good.” Zizhan said, “Pick a quarrel with Song. The lords are sure to come, and we will make a covenant with them. When Chu’s army comes we will follow Chu again, and Jin will be furious. Jin can come again and again, and Chu cannot. Then we can attach ourselves to Jin for good.” The grandees were pleased and had the border officers provoke Song. Xiang Xu of Song invaded Zheng and took much booty. Zizhan said, “Now we can march against Song. If we attack it, the lords will attack us hard. We will obey their orders and also report to Chu. When Chu’s army comes we will make a covenant with it, and then give heavy gifts to Jin’s army. That way we will escape.” In summer Zizhan of Zheng invaded Song.
    readings:
      - {lemma: 辟, pinyin: bì, reason: {zh: 通「避」, en: 'For 避: avoid'}}
    variants:
      - lemma: 乃
        context: 乃與
        kind: textual
        text: 又
        witness: siku-zuo
        note:
          zh: 《四庫》本作「吾又與之盟」，與上文「吾又從之」句法一致，《四部叢刊》本相同。
          en: The Siku edition has 又, “again,” matching Zizhan’s earlier words; the Sibu congkan edition agrees.
  - first: 009-261a.2
    last: 009-263a.1
    opening: 四月諸侯
    vernacular: 四月，諸侯攻打鄭國。己亥日，齊國太子光、宋國向戌先到鄭國，攻打東門。當天傍晚，晉國荀罃到達西郊，向東侵襲許國的舊地。衛國孫林父侵襲鄭國北部邊境。六月，諸侯在北林會合，軍隊駐紮在向地。又向右繞行，駐紮在瑣地。包圍鄭都，在南門外炫耀兵力，又從西面渡過濟隧。鄭國人害怕，於是求和。秋七月，在亳地共同結盟。范宣子說：「如果不謹慎，一定會失去諸侯。諸侯在路上奔波疲憊而沒有成果，能不生二心嗎？」於是結盟。盟書說：「凡是我們同盟的國家，不要囤積糧食，不要壟斷利益，不要庇護罪人，不要收留壞人，要救濟災荒，體恤禍亂，統一好惡，輔助王室。如果有誰違犯這些命令，司慎、司盟之神，名山、名川之神，眾神和列入祀典的各神，先王、先公，七姓十二國的祖先，聖明的神靈都要誅殺他，使他失去百姓，喪命滅族，國家覆亡。」
    english: In the fourth month the lords attacked Zheng. On the day jihai, Guang, heir of Qi, and Xiang Xu of Song reached Zheng first and assaulted the east gate. That evening Xun Ying of Jin reached the western suburbs and raided eastward into the former lands of Xu. Sun Linfu of Wey raided the northern border. In the sixth month the lords met at Beilin and camped at Xiang. They wheeled to the right and halted at Suo. They surrounded the capital, displayed their forces at the south gate, and crossed the Jisui on the west. The people of Zheng were afraid and sued for peace. In autumn, in the seventh month, they made a covenant together at Bo. Fan Xuanzi said, “If we are not careful we will lose the lords. Worn out on the road with nothing achieved, how can they not waver?” So they made the covenant. Its text said, “All we who covenant together shall not hoard the harvest, shall not monopolize profits, shall not protect traitors, shall not harbor the wicked. We shall relieve disasters, show concern in calamity and disorder, share our likes and dislikes, and support the royal house. If anyone violates these commands, may the Overseer of Sincerity and the Overseer of Covenants, the famous mountains and famous rivers, all spirits and all who receive sacrifice, the former kings and former lords, and the ancestors of the seven surnames and twelve states, may these bright spirits destroy him, so that he loses his people, forfeits his life and his line, and brings his state and house to the ground.”
    readings:
      - {lemma: 莫, pinyin: mù}
      - {lemma: 還, pinyin: xuán}
      - {lemma: 濟, context: 濟隧, pinyin: jǐ}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 間, pinyin: jiàn}
    variants:
      - lemma: 俾
        kind: textual
        text: 卑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「卑」，仍讀為「俾」，意思是「使」。
          en: The Shiwen records 卑 in another copy, still read as 俾, “cause.”
  - first: 009-263a.2
    last: 009-264a.1
    opening: 楚子囊乞
    vernacular: 楚國的子囊向秦國請求出兵。秦國的右大夫詹率軍跟隨楚子，準備攻打鄭國。鄭伯前去迎接他們。丙子日，一同攻打宋國。
    english: Zinang of Chu asked Qin for troops. Zhan, Qin’s grandee of the right, led an army to follow the Viscount of Chu in an attack on Zheng. The Earl of Zheng went out to welcome them. On the day bingzi they attacked Song.
