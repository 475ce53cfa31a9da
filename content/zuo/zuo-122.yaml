section: zuo-wen
title: {zh: 公子燮劫楚莊王, en: Prince Xie Abducts King Zhuang of Chu}
subtitle: {zh: 文公十四年, en: 'Duke Wen, year 14 (613 BCE)'}
aliases: [有星孛入于北斗, 商人弒舍, 夫己氏, 辭順而弗從不祥, Gong Zi Xie Jie Chu Zhuang Wang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一年各國都不安寧：齊國的商人殺姪奪位，周朝兩位大臣打官司，剛即位的楚莊王被人劫持出都。經文「有星孛入于北斗」常被視為哈雷彗星最早的確切記錄。趙盾率八百乘干預邾國，卻因對方一句話有理而退兵，值得一讀。
  en: 'A troubled year: a Qi prince murders his nephew, two royal ministers go to law, and the new King Zhuang of Chu is carried off by rebels. The comet in the Dipper is often taken as the earliest sure record of Halley’s. Zhao Dun brings eight hundred chariots to Zhu and leaves after one reasonable sentence.'
anthology: 邾文公死後，國人立了長子。次子捷菑是晉國女子所生，跑去向舅家求援。趙盾便召集諸侯，帶著八百輛戰車，浩浩蕩蕩送他回去爭位。小小的邾國無力抵抗，只派人說了一句：齊國夫人生的那位年紀大。趙盾想了想說：人家的話在理，有理卻不聽，不吉利。大軍就這樣原路回去了。
corrections:
  - {segment: 006-282a.6, old: 國。, new: 國，, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 006-281a.1, text: 懲不敬也, reason: 'Edition difference, not a copying error: a witness adds 懲.'}
paragraphs:
  - first: 006-266a.2
    last: 006-278a.2
    opening: 十有四年
    kind: annals
    vernacular: 十四年春季，周曆正月，文公從晉國回來。邾國人攻打我國南部邊境，叔彭生率軍攻打邾國。夏季五月乙亥日，齊侯潘去世。六月，文公會見宋公、陳侯、衛侯、鄭伯、許男、曹伯、晉國的趙盾。癸酉日，在新城共同結盟。秋季七月，有彗星進入北斗。文公從盟會回來。晉國人送捷菑回邾國，沒有送成。九月甲申日，公孫敖死在齊國。齊國的公子商人殺了他的國君舍。宋國的子哀逃來魯國。冬季，單伯到齊國去。齊國人扣押單伯。齊國人扣押子叔姬。
    english: In the fourteenth year, in spring, in the king’s first month, the duke returned from Jin. The men of Zhu attacked our southern border, and Shu Pengsheng led an army against Zhu. In summer, in the fifth month, on the day yihai, Pan, Marquis of Qi, died. In the sixth month, the duke met the Duke of Song, the Marquises of Chen and Wey, the Earl of Zheng, the Baron of Xu, the Earl of Cao and Zhao Dun of Jin. On the day guiyou, they made a joint covenant at Xincheng. In autumn, in the seventh month, a comet entered the Northern Dipper. The duke returned from the meeting. The men of Jin tried to install Jiezi in Zhu but did not succeed. In the ninth month, on the day jiashen, Gongsun Ao died in Qi. Prince Shangren of Qi assassinated his ruler She. Zi’ai of Song fled to us. In winter, the Earl of Shan went to Qi. The men of Qi seized the Earl of Shan. The men of Qi seized the duke’s daughter Shu Ji.
    variants:
      - lemma: 捷
        kind: textual
        text: 接
        witness: gongyang
        note:
          zh: 《公羊》作「接菑」，「接」「捷」古通。
          en: The Gongyang writes the pretender’s name with 接, anciently interchangeable with 捷.
  - first: 006-280a.2
    last: 006-283a.1
    opening: 十四年春
    vernacular: 十四年春季，周頃王駕崩。周公閱和王孫蘇爭奪政權，所以沒有發訃告。凡是天子駕崩、諸侯去世，不發訃告，就不記載。災禍、喜慶，不來通告，也不記載。這是為了懲戒不恭敬。邾文公去世的時候，文公派人去弔唁，使者不恭敬。邾國人前來問罪，攻打我國南部邊境，所以惠伯攻打邾國。子叔姬嫁給齊昭公，生了舍。叔姬不受寵，舍沒有威望。公子商人屢次在國都施捨，又大量招聚士人，用盡了家產，就向掌管公家財物的官員借貸來繼續。夏季五月，昭公去世，舍即位。
    english: In the fourteenth year, in spring, King Qing passed away. Yue, Duke of Zhou, and Wangsun Su were contending for the government, so no notice was sent. When a king or lord dies and no notice is sent, it is not recorded. Nor are disasters or blessings if they are not reported. This is to reprove disrespect. When Duke Wen of Zhu died, our duke sent condolences, but the envoy was disrespectful. The men of Zhu came to punish us and attacked our southern border, so Huibo attacked Zhu. Shu Ji of Lu had married Duke Zhao of Qi and borne She. She was not favored, and he had no authority. Prince Shangren gave gifts constantly in the capital and gathered many followers. When he had used up his own fortune, he borrowed from the ducal officers to continue. In summer, in the fifth month, Duke Zhao died and She acceded.
    readings:
      - {lemma: 頃, pinyin: qīng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 妃, pinyin: pèi, reason: {zh: 通「配」, en: 'For 配: marry'}}
    variants:
      - lemma: 妃
        kind: textual
        text: 配
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「配」，可知「妃」在這裡是動詞，指婚配。
          en: Another copy has 配, showing that 妃 is a verb here, “to be married to.”
  - first: 006-283a.2
    last: 006-287a.1
    opening: 邾文公元
    vernacular: 邾文公的元配夫人齊姜，生了定公；次妃晉姬，生了捷菑。文公去世，邾國人立了定公。捷菑逃到晉國。六月，諸侯在新城共同結盟，是因為跟從楚國的國家歸服了，同時商量邾國的事。秋季七月乙卯日，夜裡，齊國的商人殺了舍，把君位讓給哥哥元。元說：「你謀求它已經很久了。我能事奉你，卻不能讓你多積怨恨，那樣你會放過我嗎？你自己去做吧！」有彗星進入北斗。周朝的內史叔服說：「不出七年，宋、齊、晉三國的國君都將死於內亂。」
    english: Duke Wen of Zhu’s first consort, Qi Jiang, bore Duke Ding; his second, Jin Ji, bore Jiezi. When he died, the people of Zhu established Duke Ding, and Jiezi fled to Jin. In the sixth month, the joint covenant at Xincheng marked the submission of those who had followed Chu, and also dealt with Zhu. In autumn, in the seventh month, on the day yimao, at night, Shangren of Qi assassinated She and offered the throne to his own brother Yuan. Yuan said, “You have sought it for a long time. I can serve you, but you must not be left to store up more resentment. Would you spare me then? Take it yourself!” A comet entered the Northern Dipper. Shufu, inner scribe of Zhou, said, “Within seven years the rulers of Song, Qi and Jin will all die in rebellions.”
    variants:
      - lemma: 憾
        kind: textual
        text: 感
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「感」，借作「憾」，是怨恨。
          en: The Shiwen records 感, a loan for 憾, “resentment.”
  - first: 006-287a.2
    last: 006-289a.1
    opening: 晉趙盾以
    vernacular: 晉國的趙盾率領諸侯的軍隊八百輛戰車，送捷菑回邾國。邾國人拒絕說：「齊女所生的貜且年長。」宣子說：「言辭合理卻不聽從，不吉祥。」於是撤回。周公要和王孫蘇到晉國打官司，周王違背了對王孫蘇的承諾，派尹氏和聃啟到晉國替周公申辯。趙宣子調解王室的糾紛，使雙方都恢復了職位。
    english: Zhao Dun of Jin led the lords’ armies, eight hundred chariots, to install Jiezi in Zhu. The men of Zhu refused, saying, “Jueju, born of the Qi lady, is the elder.” Xuanzi said, “Their words are reasonable, and not to follow them would be unlucky.” So he withdrew. The Duke of Zhou was about to go to law with Wangsun Su in Jin. The king went back on his word to Wangsun Su and sent Lord Yin and Dan Qi to plead the duke’s case there. Zhao Xuanzi made peace in the royal house and restored both men.
    readings:
      - {lemma: 且, pinyin: jū, reason: {zh: 人名, en: A personal name}}
  - first: 006-289a.2
    last: 006-291a.1
    opening: 楚莊王立
    vernacular: 楚莊王即位，子孔、潘崇準備襲擊舒姓各國，派公子燮和子儀留守，自己去攻打舒蓼。這兩個人發動叛亂。他們加築郢都的城牆，派刺客去殺子孔，沒有成功就回來了。八月，兩人挾持楚王出城。準備到商密去，廬戢梨和叔麇誘騙他們，殺了鬭克即子儀和公子燮。當初，鬭克被囚禁在秦國，秦國在殽山戰敗，便放他回國去求和。和議成了，他卻沒有得志，公子燮想做令尹也沒有得到，所以兩人作亂。
    english: When King Zhuang of Chu was established, Zikong and Pan Chong, planning a surprise attack on the Shu states, left Prince Xie and Ziyi on guard and attacked Shuliao. Those two rebelled. They walled Ying and sent assassins to kill Zikong, who failed and came back. In the eighth month, the two left the city, taking the king with them. They were on their way to Shangmi when Jili of Lu and Shujun lured them in and killed Dou Ke, that is, Ziyi, and Prince Xie. Earlier, Dou Ke had been a prisoner in Qin, which after its defeat at Xiao sent him home to seek peace. Peace was made, but he did not get what he wanted, and Prince Xie had sought in vain to be prime minister. So the two rebelled.
    variants:
      - lemma: 梨
        kind: textual
        text: 黎
        witness: siku-zuo
        note:
          zh: 《四庫》本作「廬戢黎」，是這位楚國大夫名字的同音異寫。
          en: The Siku edition writes this Chu officer’s name with the homophone 黎.
  - first: 006-291a.2
    last: 006-292a.1
    opening: 穆伯之從
    vernacular: 穆伯去跟己氏在一起的時候，魯國人立他的兒子文伯為繼承人。穆伯在莒國生了兩個兒子，又請求回國。文伯替他請求。襄仲要他回來後不得上朝參與政事。他回國後便不出門。過了三年，又帶著全部家產再去莒國。文伯生病，請求說：「我的兒子年幼，請立我的弟弟難。」獲得同意，文伯去世，立了惠叔即難。穆伯請求用厚禮求得回國。惠叔替他請求，獲得同意。他正要回來，九月，死在齊國。家人來報喪，請求歸葬，沒有獲准。
    english: When Mubo went off to Lady Ji, the men of Lu established his son Wenbo. Mubo had two sons in Ju, and then asked to return. Wenbo pleaded for him, and Xiangzhong ruled that he must not attend court or take part in affairs. He returned and did not go out. After three years he took his whole household back to Ju. Wenbo fell ill and asked, “My son is young. Please establish my brother Nuo.” This was granted, and when Wenbo died, Nuo, known as Huishu, was established. Mubo offered heavy bribes to be allowed back. Huishu pleaded for him, and it was granted. He was on his way when, in the ninth month, he died in Qi. His death was reported, and leave to bury him at home was asked but refused.
    readings:
      - {lemma: 難, pinyin: nuó, reason: {zh: 人名, en: A personal name}}
  - first: 006-292a.2
    last: 006-296a.1
    opening: 宋高哀為
    vernacular: 宋國的高哀原是蕭邑管理疆界的官，被任命為卿，他認為宋公不合道義而出走，便逃來魯國。《春秋》寫作「宋子哀來奔」，是敬重他。齊國人確定懿公的君位以後，才派人來通告禍難，所以經文記在「九月」。齊國的公子元不服懿公執政，始終不稱他「公」，而稱「那個人」。襄仲派人報告周王，請求憑周王的恩寵向齊國要回昭姬，說：「殺了她的兒子，還留著母親做什麼？請讓我們接回來治她的罪。」冬季，單伯到齊國去，請求放回子叔姬，齊國人扣押了他。又扣押了子叔姬。
    english: Gao Ai of Song, border warden of Xiao, had been made a minister. Considering the Duke of Song unrighteous, he left and fled to us. The record says “Zi’ai of Song fled to us,” to honor him. The men of Qi sent to report their troubles only after securing Duke Yi, so the record has “the ninth month.” Prince Yuan of Qi did not accept Duke Yi’s rule, and never called him “the duke,” but only “that fellow.” Xiangzhong sent to ask the king to use his influence to recover Duke Zhao’s widow from Qi, saying, “They have killed the son; what use is the mother? Let us receive her and punish her.” In winter, the Earl of Shan went to Qi to ask for Shu Ji, and the men of Qi seized him. They seized Shu Ji too.
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 夫, pinyin: fú}
