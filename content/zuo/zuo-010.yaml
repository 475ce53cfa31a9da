section: zuo-yin
title: {zh: 鄭莊公敗北戎, en: Duke Zhuang of Zheng Defeats the Northern Rong}
subtitle: {zh: 隱公九年, en: 'Duke Yin, year 9 (714 BCE)'}
aliases: [三覆敗戎, Zheng Zhuang Gong Bai Bei Rong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭國的戰車遇上北戎的步兵，鄭莊公擔心被對方穿插突襲。公子突看準戎人「勝不相讓，敗不相救」，設下誘敵與三重埋伏。《左傳》寫戰爭往往詳於謀畫而略於廝殺，這是較早的一例。前半還界定了什麼叫「霖」和「大雪」。
  en: 'Zheng’s chariots face the mobile infantry of the Northern Rong. Prince Tu studies the enemy’s character and proposes a feigned retreat into three ambushes. It is an early example of the Zuo Tradition’s way with battles: much on planning, little on fighting. The year also defines prolonged rain and heavy snow.'
anthology: 北戎來犯，鄭莊公發愁：人家是步兵，我們是戰車，怕被他們從旁突襲。公子突說，戎人見了好處就搶，吃了敗仗誰也不救誰，不妨派人打一下就跑，把他們引進埋伏。戎人的前鋒果然追了上來，一遇伏兵便掉頭逃命。鄭軍把他們攔腰截斷，前後夾擊，後面的戎兵也跟著一哄而散。
paragraphs:
  - first: 001-160a.2
    last: 001-165a.3
    opening: 九年春天
    kind: annals
    vernacular: 九年春季，周天子派南季來聘問。三月癸酉日，下大雨，打雷閃電。庚辰日，下大雪。挾去世。夏季，在郎地築城。秋季七月。冬季，隱公在防地會見齊侯。
    english: In the ninth year, in spring, the Heavenly King sent Nan Ji on a friendly mission. In the third month, on the day guiyou, there was heavy rain with thunder and lightning. On the day gengchen, there was a heavy fall of snow. Xie died. In summer, we walled Lang. Autumn, the seventh month. In winter, the duke met the Marquis of Qi at Fang.
    variants:
      - lemma: 王
        kind: textual
        text: 子
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「天子」。《春秋》通常稱「天王」，稱「天子」極為少見，所指同是周王。
          en: The Sibu Congkan edition has “Son of Heaven,” a title the Annals very rarely uses in place of “Heavenly King.”
  - first: 001-167a.2
    last: 001-173a.1
    opening: 九年春王
    vernacular: 九年春季，周曆三月癸酉日，大雨連綿又打雷，《春秋》記的是開始的那一天。庚辰日，下大雪，也是這樣記的。記下來是因為天時不正。凡是下雨，連續三天以上叫作霖；平地積雪一尺叫作大雪。夏季，在郎地築城。記下來是因為不合農時。宋公不朝見周王，鄭伯擔任周王的左卿士，便以周王的名義聲討他。鄭國攻打宋國。宋國因為外城被攻入那一仗而怨恨隱公，不來通告。隱公發怒，斷絕了與宋國的使節往來。秋季，鄭國人以周王的名義來通告攻打宋國。冬季，隱公在防地會見齊侯，商量攻打宋國。
    english: In the ninth year, in spring, in the king’s third month, on the day guiyou, there was heavy, prolonged rain with thunder; the record gives the day it began. The same is true of the heavy snow on the day gengchen. They are recorded because they were out of season. Rain lasting three days or more is called prolonged; a foot of snow on level ground is called heavy. In summer, we walled Lang; it is recorded because it was unseasonable. The Duke of Song failed to attend on the king. The Earl of Zheng, as the king’s minister of the left, set out to punish him by royal command, and attacked Song. Song resented our duke over the campaign in which its outer wall was entered, and sent no report. The duke was angry and broke off the exchange of envoys. In autumn, men of Zheng came with the king’s command to announce the attack on Song. In winter, the duke met the Marquis of Qi at Fang to plan that attack.
  - first: 001-173a.2
    last: 001-175a.1
    opening: 北戎侵鄭
    vernacular: 北戎侵犯鄭國。鄭伯率軍抵禦，對戎軍感到擔心，說：「他們是步兵，我們是戰車，我怕他們從旁突襲我們。」公子突說：「派勇敢卻不硬拚的人，試探一下敵人就迅速退走。您設下三處伏兵等著他們。戎人輕率而不整齊，貪婪而不團結；打勝了互不相讓，打敗了互不相救。前面的看到有東西可擄獲，一定只顧前進；前進遇到伏兵，一定急忙奔逃。後面的不去救援，他們就沒有後繼了。這樣我們就可以得手。」鄭伯聽從了。戎人的前鋒遇到伏兵便奔逃，祝聃追擊他們，把戎軍截在中間，前後夾擊，全部殲滅。戎軍大舉潰逃。十一月甲寅日，鄭國人大敗戎軍。
    english: The Northern Rong invaded Zheng. The Earl of Zheng went to resist them but was worried, saying, “They are on foot and we are in chariots. I fear they will dart in and overrun us.” Prince Tu said, “Send men who are brave but not stubborn to test the raiders and quickly withdraw. Set three ambushes to await them. The Rong are rash and disorderly, greedy and without mutual affection. In victory they do not yield to one another, and in defeat they do not help one another. Those in front, seeing plunder, will press on; meeting an ambush, they will bolt. Those behind will not help, so there will be no support. Then we can have our way.” The earl agreed. The leading Rong met the ambush and fled. Zhu Dan pursued, caught them in the middle, struck from front and rear, and killed them all. The Rong army broke in headlong flight. In the eleventh month, on the day jiayin, the men of Zheng inflicted a great defeat on the Rong.
