section: zuo-ding
title: {zh: 仲由墮三都, en: Zilu Razes the Three Strongholds}
subtitle: {zh: 定公十二年, en: 'Duke Ding, year 12 (498 BCE)'}
aliases: [墮三都, 隳三都, Zhong You Hui San Du]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 「三都」是魯國三桓的封邑郈、費、成。公元前498年，孔子的弟子仲由擔任季氏家宰，推動拆毀它們的城牆。叔孫、季孫兩家吃過家臣據城作亂的苦頭，願意照辦；孟氏卻暗中抵制，這次加強公室的努力終於半途而廢。
  en: In 498 BCE Confucius’s disciple Zhong You, or Zilu, sets out to pull down the walls of the three great families’ strongholds. Two families, troubled by rebel retainers, comply, though Confucius must order a counterattack to save the duke. The third quietly resists, and the effort to strengthen the ruling house fails.
anthology: 子路做了季氏的家宰，要拆掉三家封邑的城牆。郈邑先拆了；輪到費邑，那裡的人竟攻進國都，一直打到魯定公身旁，孔子下令反擊，才把他們趕走。最後剩下成邑，守城的公斂處父對孟孫說：沒有成，就沒有孟氏。您只管假裝不知道，我是不會拆的。冬天，定公親自帶兵圍城，終究沒有攻下。
paragraphs:
  - first: 011-208a.2
    last: 011-218a.2
    opening: 十有二年
    kind: annals
    vernacular: 魯定公十二年春季，薛伯定去世。夏季，安葬薛襄公。叔孫州仇率軍拆毀郈邑的城牆。衛國的公孟彄率軍攻打曹國。季孫斯、仲孫何忌率軍拆毀費邑的城牆。秋季，舉行盛大的求雨祭祀。冬季十月癸亥日，定公會見齊侯，在黃地結盟。十一月初一丙寅日，發生日食。定公從黃地回國。十二月，定公包圍成邑。定公包圍成邑後回到國都。
    english: In the twelfth year, in spring, Ding, Earl of Xue, died. In summer Duke Xiang of Xue was buried. Shusun Zhouchou led an army to raze the walls of Hou. Gongmeng Kou of Wey led an army to attack Cao. Jisun Si and Zhongsun Heji led an army to raze the walls of Bi. In autumn there was a great rain sacrifice. In winter, in the tenth month, on the day guihai, the duke met the Marquis of Qi and made a covenant at Huang. In the eleventh month, on the day bingyin, the first of the month, there was an eclipse of the sun. The duke returned from Huang. In the twelfth month the duke besieged Cheng. The duke returned from the siege of Cheng.
    readings:
      - {lemma: 費, pinyin: bì, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 齊
        kind: textual
        text: 晉
        witness: gongyang
        note:
          zh: 《公羊》經文作「晉侯」，黃地結盟的對象就由齊國變成了晉國。
          en: In the Gongyang’s Annals the covenant at Huang is with the Marquis of Jin, not Qi.
  - first: 011-220a.2
    last: 011-221a.1
    opening: 十二年夏
    vernacular: 十二年夏季，衛國的公孟彄攻打曹國，攻下了郊邑。回國時，滑羅負責斷後。還沒有走出曹國國境，他並不從隊列裡退到後面去。他的車夫說：「斷後卻留在隊列裡，恐怕要算沒有勇氣吧！」滑羅說：「與其空擺出勇猛的樣子，寧可被看作沒有勇氣。」
    english: In the twelfth year, in summer, Gongmeng Kou of Wey attacked Cao and took Jiao. On the way back Hua Luo had charge of the rear. Though they had not yet left Cao, he did not drop back from the column. His driver said, “To command the rear and stay in the column looks like cowardice!” Luo said, “I would rather seem a coward than make an empty show of fierceness.”
    readings:
      - {lemma: 寧, pinyin: nìng}
  - first: 011-221a.2
    last: 011-224a.1
    opening: 仲由為季
    vernacular: 仲由擔任季氏的家宰，準備拆毀三家都邑的城牆，於是叔孫氏拆毀了郈邑的城牆。季氏將要拆毀費邑的城牆，公山不狃、叔孫輒率領費邑人襲擊魯國都城。定公和季孫、叔孫、孟孫三人躲進季氏的府第，登上武子之臺。費邑人進攻，沒有攻下。他們攻到了定公的身邊，孔子命令申句須、樂頎下臺反擊，費邑人敗逃。國都的人追趕他們，在姑蔑把他們打敗。公山不狃、叔孫輒逃往齊國，於是拆毀了費邑的城牆。將要拆毀成邑的城牆時，公斂處父對孟孫說：「拆了成邑，齊國人一定會直逼國都的北門。況且成邑是孟氏的屏障。沒有成邑，就是沒有孟氏。您假裝不知道，我不打算拆。」冬季十二月，定公包圍成邑，沒有攻下。
    english: Zhong You became steward of the Ji family and set about razing the walls of the three strongholds. The Shusun family accordingly razed those of Hou. When the Ji were about to raze Bi, Gongshan Buniu and Shusun Zhe led its men in a surprise attack on the Lu capital. The duke and the heads of the three families entered the Ji residence and climbed Wuzi’s Terrace. The men of Bi attacked but could not take it. When they got close to the duke’s side, Confucius ordered Shen Quxu and Yue Qi to go down and attack, and they fled. The people of the capital pursued and defeated them at Gumie. The two leaders fled to Qi, and Bi was razed. When Cheng’s turn came, Gonglian Chufu said to Mengsun, “Raze Cheng, and the men of Qi are sure to reach our north gate. Besides, Cheng is the Meng family’s bulwark. No Cheng, no Meng. Pretend to know nothing, and I will not raze it.” In winter, in the twelfth month, the duke besieged Cheng but did not take it.
    readings:
      - {lemma: 費, context: 費公, pinyin: bì, reason: {zh: 地名, en: A place name}}
      - {lemma: 費, context: 帥費, pinyin: bì, reason: {zh: 地名, en: A place name}}
      - {lemma: 費, context: 費將, pinyin: bì}
    variants:
      - lemma: 墮
        context: 墮三
        kind: loan
        text: 隳
        note:
          zh: 「墮」在此通「隳」，《釋文》音許規反，意為拆毀，不作墜落解。
          en: 墮 here stands for 隳, “to demolish,” as the Shiwen’s reading indicates; it does not mean “to fall.”
