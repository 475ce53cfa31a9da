section: zuo-xi
title: {zh: 荀息假道於虞, en: Xun Xi Borrows a Road from Yu}
subtitle: {zh: 僖公二年, en: 'Duke Xi, year 2 (658 BCE)'}
aliases: [假道伐虢, 假途滅虢, 屈產之乘, Xun Xi Jia Dao Yu Yu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國要打虢國，中間隔著虞國。荀息拿名馬美玉去借路，說這不過是把寶物暫存在外庫；他連對方的賢臣會怎樣進諫、為何沒用都算到了。經文把虞國寫在晉國前面，傳文說是因為它貪賄。三年後的第二次借道才是結局。
  en: Yu lies between Jin and its enemy Guo. Xun Xi buys passage with fine horses and jade, calling Yu merely an outer storehouse, and even foresees why its wise minister will be ignored. The Annals lists Yu first, to blame its greed. A second borrowing, three years on, ends the story.
anthology: 荀息請晉獻公拿出心愛的駿馬和玉璧，去向虞國借路。獻公捨不得，荀息說：路借到了，虞國不就是我們的外庫嗎？獻公又擔心虞國有個宮之奇。荀息說：他性子軟，又是和虞公一起長大的，說了也不會被當回事。果然，虞公見了寶物，不但答應借路，還自告奮勇打頭陣，幫晉國攻下了虢國的下陽。
paragraphs:
  - first: 005-21a.2
    last: 005-26a.2
    opening: 二年春王
    kind: annals
    vernacular: 二年春季，周曆正月，在楚丘築城。夏季五月辛巳日，安葬我國夫人哀姜。虞軍、晉軍攻滅下陽。秋季九月，齊侯、宋公、江國人、黃國人在貫地結盟。冬季十月，沒有下雨。楚國人侵襲鄭國。
    english: In the second year, in spring, in the king’s first month, we walled Chuqiu. In summer, in the fifth month, on the day xinsi, we buried our lady, Ai Jiang. The armies of Yu and Jin extinguished Xiayang. In autumn, in the ninth month, the Marquis of Qi, the Duke of Song and men of Jiang and Huang made a covenant at Guan. In winter, in the tenth month, it did not rain. The men of Chu invaded Zheng.
    variants:
      - lemma: 下
        kind: textual
        text: 夏
        witness: gongyang
        note:
          zh: 《公羊》作「夏陽」，「夏」「下」同音；《左傳》的下陽與虢都上陽相對。
          en: The Gongyang writes the town with 夏, a homophone. The Zuo’s 下陽, Lower Yang, pairs with Guo’s capital, Upper Yang.
  - first: 005-28a.2
    last: 005-29a.1
    opening: 二年春諸
    vernacular: 二年春季，諸侯在楚丘築城，把衛國封在那裡。經文不記會合的諸侯，是因為魯國到得晚了。
    english: In the second year, in spring, the lords walled Chuqiu and refounded Wey there. Those who met are not recorded, because we arrived late.
  - first: 005-29a.2
    last: 005-30a.1
    opening: 晉荀息請
    vernacular: 晉國的荀息請求用屈地出產的駿馬和垂棘出產的玉璧，向虞國借路去攻打虢國。獻公說：「這是我的寶物。」荀息回答說：「如果能向虞國借到路，東西放在那裡就像放在宮外的庫房。」獻公說：「宮之奇還在那裡。」回答說：「宮之奇的為人，懦弱而不能極力進諫，而且從小在虞君身邊長大，虞君和他很親暱；即使進諫，也不會聽。」獻公於是派荀息向虞國借路，說：「從前冀國無道，從顛軨入侵，攻打貴國鄍邑的三面城門。冀國已經受到懲創，那也正是為了您的緣故。現在虢國無道，在客舍築起堡壘，侵擾敝國的南部邊境。冒昧請求借路，好去向虢國問罪。」虞公答應了，而且請求先去攻打虢國。宮之奇勸諫，虞公不聽，於是出兵。夏季，晉國的里克、荀息率軍會合虞軍，攻打虢國，滅了下陽。經文把虞國寫在前面，是因為它受了賄賂。
    english: Xun Xi of Jin asked to use a team of horses bred at Qu and a jade disk from Chuiji to borrow a road from Yu and attack Guo. The duke said, “Those are my treasures.” He replied, “If we get the road from Yu, it will be like keeping them in an outer storehouse.” The duke said, “Gong Zhiqi is there.” He replied, “Gong Zhiqi is timid by nature and cannot protest forcefully. Besides, he grew up with his ruler, who is too familiar with him. Even if he protests, he will not be heeded.” So Xun Xi was sent to borrow the road. He said, “Ji once acted lawlessly, entering by Dianling and attacking three gates of your town of Ming. If Ji has since suffered, it was for your sake alone. Now Guo acts lawlessly, fortifying its hostels to raid our southern border. We venture to ask for a road, to call Guo to account.” The Duke of Yu agreed and even offered to lead the attack. Gong Zhiqi remonstrated, was not heeded, and the army was raised. In summer, Li Ke and Xun Xi of Jin led troops to join Yu’s, attacked Guo and extinguished Xiayang. Yu is written first because it took the bribe.
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 強, pinyin: qiǎng}
  - first: 005-30a.2
    last: 005-34a.1
    opening: 秋盟于貫
    vernacular: 秋季，在貫地結盟，是因為江、黃兩國歸服了。齊國的宦官貂開始在多魚洩露軍機。虢公在桑田打敗戎人。晉國的卜偃說：「虢國一定要滅亡了。丟了下陽不知害怕，卻又打了勝仗，這是上天奪走了它的鏡子，加重它的病。它一定會輕視晉國而不安撫百姓。它過不了五年。」冬季，楚國人攻打鄭國，鬭章俘虜了鄭國的聃伯。
    english: In autumn, the covenant at Guan marked the submission of Jiang and Huang. The eunuch Diao of Qi first leaked military secrets at Duoyu. The Duke of Guo defeated the Rong at Sangtian. Diviner Yan of Jin said, “Guo will surely perish. It lost Xiayang without taking fright, and now has a victory. Heaven is taking away its mirror and worsening its sickness. It will make light of Jin and neglect its people. It cannot last five harvests.” In winter, the men of Chu attacked Zheng, and Dou Zhang took Dan Bo of Zheng prisoner.
