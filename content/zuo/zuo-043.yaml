section: zuo-zhuang
title: {zh: 臧文仲論罪己, en: Zang Wenzhong on Blaming Oneself}
subtitle: {zh: 莊公十一年, en: 'Duke Zhuang, year 11 (683 BCE)'}
aliases: [禹湯罪己, 其興也勃焉, 金僕姑, Zang Wen Zhong Lun Zui Ji]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋國遭水災，回答魯國慰問時把過錯歸於自己，臧文仲由此斷定宋國將興，說出「禹、湯罪己」的名言。篇末卻記宋閔公當面奚落被俘歸來的猛將，一句得體的話與一句傷人的話前後並列，後者來年便釀成弒君之禍。
  en: Flood-stricken Song answers Lu’s condolences by blaming itself, and Zang Wenzhong predicts its rise in a famous maxim about rulers who accept fault. The passage then records the Song duke’s taunt to a champion returned from captivity. One remark shows a future ruler; the other will cost a ruler his life.
anthology: 宋國發了大水，魯國派人慰問。宋國回答：是我們不夠恭敬，上天才降災，還勞您掛念。臧文仲聽了說：宋國要興旺了。夏禹、商湯遇事責備自己，所以興起得那樣蓬勃；夏桀、商紂遇事怪罪別人，所以滅亡得那樣迅速。後來得知這番話出自公子御說，魯國人都說，這個人適合做國君。
corrections:
  - {segment: 003-126a.4, old: 「敗, new: 敗, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 003-127a.1, old: 「王, new: 王, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 003-120a.2
    last: 003-123a.3
    opening: 十有一年
    kind: annals
    vernacular: 十一年春季，周曆正月。夏季五月戊寅日，莊公在鄑地打敗宋軍。秋季，宋國發大水。冬季，王姬嫁到齊國。
    english: The eleventh year, spring, the king’s first month. In summer, in the fifth month, on the day wuyin, the duke defeated the Song army at Zi. In autumn, there was a great flood in Song. In winter, a royal princess went in marriage to Qi.
  - first: 003-125a.2
    last: 003-127a.1
    opening: 十一年夏
    vernacular: 十一年夏季，宋國因為乘丘那一仗的緣故，侵犯我國。莊公出兵抵禦。宋軍還沒有列好陣，魯軍就逼上去，在鄑地打敗了他們。凡是作戰，敵人還沒列陣就打敗他們，叫「敗某師」；雙方都列好了陣，叫「戰」；全軍崩潰，叫「敗績」。俘獲敵方傑出的人物，叫「克」；設伏打敗敵人，叫「取某師」；周王的軍隊戰敗，叫「王師敗績于某地」。
    english: In the eleventh year, in summer, Song invaded us because of the battle of Shengqiu. The duke resisted. He pressed the Song army before it had formed ranks and defeated it at Zi. In warfare, when the enemy has not formed ranks, the text says “defeated such-and-such an army”; when both sides have, it says “fought”; a great collapse is called “was routed.” Capturing an outstanding man is called “overcame”; defeating by ambush is called “took such-and-such an army”; and a defeat of the capital’s forces is written “the royal army was routed at such-and-such a place.”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 陳, context: 陳而, pinyin: zhèn}
      - {lemma: 陳, context: 陳曰敗, pinyin: zhèn}
      - {lemma: 陳, context: 皆陳, pinyin: zhèn}
    variants:
      - lemma: 儁
        kind: textual
        text: 俊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「俊」，指才力出眾的人，與「儁」是同一個詞。
          en: Another copy has 俊, the usual character for an outstanding man.
  - first: 003-127a.2
    last: 003-129a.1
    opening: 秋宋大水
    vernacular: 秋季，宋國發大水。莊公派人去慰問，說：「上天連降大雨，損害了祭祀用的穀物，怎能不來慰問？」宋公回答說：「實在是孤不恭敬，上天才降下災禍，又讓貴國國君擔憂，承蒙關懷，謹此拜謝。」臧文仲說：「宋國大概要興盛了！禹、湯歸罪於自己，他們的興起就蓬蓬勃勃。桀、紂歸罪於別人，他們的滅亡就非常迅速。況且諸侯國有了災荒，國君自稱孤，這是合禮的。言語戒懼而稱謂合禮，差不多能興盛了吧！」不久聽說：「這是公子御說的措辭。」臧孫達說：「這個人適合做國君，他有體恤百姓的心。」
    english: 'In autumn, there was a great flood in Song. The duke sent condolences: “Heaven has sent excessive rain and harmed the grain for your sacrifices. How could I not condole?” The reply was, “It is I, the orphan, who was irreverent, and Heaven has sent down this disaster. Now I have caused you concern as well. I bow to the honor of your message.” Zang Wenzhong said, “Song will surely rise! Yu and Tang blamed themselves, and they rose with vigor. Jie and Zhòu blamed others, and they perished in an instant. Moreover, when a state suffers calamity, it accords with ritual for its ruler to call himself the orphan. His words were fearful and his title proper. He is nearly there!” Later they heard, “Those were Prince Yuyue’s words.” Zangsun Da said, “That man is fit to rule. He has a heart that cares for the people.”'
    readings:
      - {lemma: 悖, pinyin: bó, reason: {zh: 通「勃」, en: 'For 勃: vigorous'}}
    variants:
      - lemma: 悖
        kind: textual
        text: 勃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「勃」，形容興盛；後世引這句話多用「勃」，「悖」在這裡不是悖逆。
          en: The Shiwen records 勃, “vigorous,” the form usually quoted today; 悖 here does not mean “perverse.”
      - lemma: 御
        kind: textual
        text: 禦
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把公子御說的名字寫作「禦說」，他就是後來的宋桓公。
          en: Another copy in the Shiwen writes 禦 in the name of Prince Yuyue, the future Duke Huan of Song.
    famousLines:
      - {lemma: 禹湯罪己其興也悖焉桀紂罪人其亡也忽焉, english: 'Yu and Tang blamed themselves, and they rose with vigor. Jie and Zhòu blamed others, and they perished in an instant.'}
  - first: 003-129a.2
    last: 003-131a.1
    opening: 冬齊侯來
    vernacular: 冬季，齊侯來魯國迎娶共姬。乘丘那一仗，莊公用名叫金僕姑的箭射中南宮長萬，莊公的車右歂孫活捉了他。宋國人請求把他放回去。宋公奚落他說：「起初我敬重你；如今你是魯國的囚犯，我不再敬重你了。」南宮長萬因此懷恨在心。
    english: 'In winter, the Marquis of Qi came to fetch Gong Ji. At the battle of Shengqiu, our duke had shot Nangong Zhangwan with the arrow called Golden Pugu, and Chuansun, his spearman on the right, had taken him alive. Song asked for him back. The Duke of Song taunted him: “I used to respect you. Now you are a prisoner of Lu, and I respect you no longer.” He took it bitterly.'
