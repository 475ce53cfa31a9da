section: zuo-ding
title: {zh: 祝佗爭先蔡, en: Invocator Tuo Wins Precedence over Cai}
subtitle: {zh: 定公四年, en: 'Duke Ding, year 4 (506 BCE)'}
aliases: [召陵之會, 嘖有煩言, 殷民六族, 啟以商政, Zhu Tuo Zheng Xian Cai]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯定公四年，諸侯在召陵集會，晉國因索賄不成而放棄伐楚。結盟時蔡國要排在衛國前面，衛國的祝佗歷數周初分封魯、衛、晉三國的器物、部族和疆土，證明先王尚德不尚年。這段話是研究西周封建的重要史料。
  en: At a great meeting in 506 BCE, Jin drops its war on Chu over an unpaid bribe. When Cai is to be ranked above Wey, Invocator Tuo recites what the founders of Lu, Wey and Jin each received, to prove that the early kings honored virtue above age. His speech is a principal source on the Zhou enfeoffments.
anthology: 諸侯結盟，要把蔡國排在衛國前面，理由是蔡叔是康叔的哥哥。衛國的祝佗去見萇弘，說：「先王看重的是德行，不是年齡。周公、康叔、唐叔都是弟弟，卻分得寶器、部族和土地；蔡叔作亂，反被放逐。當年踐土結盟，衛國就排在蔡國前面，盟書還藏在王室，可以查看。」萇弘聽了很信服，終於讓衛侯排在前面。
corrections:
  - {segment: 011-56a.21, old: 祗, new: 祇, reason: Standard form of 祇 (only).}
retained:
  - {segment: 011-59a.20, text: 蕃, reason: 蕃 and 藩 are interchangeable.}
paragraphs:
  - first: 011-41a.2
    last: 011-44a.3
    opening: 四年春王
    kind: annals
    vernacular: 四年春，周曆二月癸巳日，陳侯吳去世。三月，定公在召陵與劉子、晉侯、宋公、蔡侯、衛侯、陳子、鄭伯、許男、曹伯、莒子、邾子、頓子、胡子、滕子、薛伯、杞伯、小邾子、齊國國夏會見，侵襲楚國。夏四月庚辰日，蔡國公孫姓率軍滅掉沈國，把沈子嘉帶回國，殺了他。五月，定公與諸侯在皋鼬結盟。
    english: In the fourth year, in spring, in the king’s second month, on the day guisi, Wu, Marquis of Chen, died. In the third month the duke met the Viscount of Liu, the Marquis of Jin, the Duke of Song, the Marquis of Cai, the Marquis of Wey, the heir of Chen, the Earl of Zheng, the Baron of Xu, the Earl of Cao, the viscounts of Ju, Zhu, Dun, Hu and Teng, the Earl of Xue, the Earl of Qǐ, the Viscount of Little Zhu and Guo Xia of Qi at Shaoling, and they raided Chu. In summer, in the fourth month, on the day gengchen, Gongsun Sheng of Cai led an army and destroyed Shen, took Jia, Viscount of Shen, home with him, and killed him. In the fifth month the duke made a covenant with the lords at Gaoyou.
    readings:
      - {lemma: 姓, pinyin: shēng, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 公孫姓
        kind: textual
        text: 公孫歸姓
        witness: gongyang
        note:
          zh: 《公羊》經文把滅沈的蔡國將領寫作「公孫歸姓」。
          en: The Gongyang’s Annals names the Cai commander who extinguished Shen Gongsun Guisheng.
  - first: 011-45a.2
    last: 011-54a.7
    opening: 杞伯成卒
    kind: annals
    vernacular: 杞伯成在會上去世。六月，安葬陳惠公。許國遷到容城。秋七月，定公從會上回來。劉卷去世。安葬杞悼公。楚國人包圍蔡國。晉國士鞅、衛國孔圉率軍攻打鮮虞。安葬劉文公。冬十一月庚午日，蔡侯借助吳子與楚國人在柏舉交戰，楚軍大敗。楚國囊瓦逃奔鄭國。庚辰日，吳軍攻入郢都。
    english: Cheng, Earl of Qǐ, died at the meeting. In the sixth month Duke Hui of Chen was buried. Xu moved to Rongcheng. In autumn, in the seventh month, the duke arrived from the meeting. Liu Quan died. Duke Dao of Qǐ was buried. Men of Chu besieged Cai. Shi Yang of Jin and Kong Yu of Wey led armies and attacked the Xianyu. Duke Wen of Liu was buried. In winter, in the eleventh month, on the day gengwu, the Marquis of Cai, with the Viscount of Wu, fought the men of Chu at Baiju, and Chu’s army was routed. Nang Wa of Chu fled to Zheng. On the day gengchen Wu entered Ying.
    readings:
      - {lemma: 卷, pinyin: quán, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 圉
        kind: textual
        text: 圄
        witness: gongyang
        note:
          zh: 《公羊》經文把衛國孔圉的名字寫作「圄」，兩字同音通用。
          en: The Gongyang’s Annals writes Kong Yu’s name with the interchangeable homophone 圄.
      - lemma: 柏
        kind: textual
        text: 伯
        witness: guliang
        note:
          zh: 《穀梁》經文把這個戰場寫作「伯舉」。
          en: The Guliang’s Annals spells the battlefield of Boju 伯舉.
      - lemma: 柏舉
        kind: textual
        text: 伯莒
        witness: gongyang
        note:
          zh: 《公羊》經文把戰場寫作「伯莒」，《穀梁》作「伯舉」，都是同一地名的異寫。
          en: The Gongyang’s Annals writes the battlefield as 伯莒 and the Guliang’s as 伯舉, both spellings of the same name.
      - lemma: 郢
        kind: textual
        text: 楚
        witness: guliang
        note:
          zh: 《穀梁》經文作「吳入楚」，寫的是國名；《左傳》的經文寫的是都城。
          en: The Guliang’s Annals has “Wu entered Chu,” naming the state where the Zuo’s names the capital.
  - first: 011-56a.2
    last: 011-58a.1
    opening: 四年春三
    vernacular: 四年春三月，劉文公在召陵會合諸侯，商議攻打楚國。晉國的荀寅向蔡侯索取財物，沒有得到，就對范獻子說：「國家正處在危險之中，諸侯正懷有二心，想在這時襲擊敵人，不也太難了嗎！大雨正在下，瘧疾正在流行，中山又不順服，背棄盟約招來怨恨，對楚國沒有損害，反而失去中山，不如回絕蔡侯。我們自從方城那一戰以來，還沒能在楚國身上得志，出兵只是自找勞苦。」於是回絕了蔡侯。晉國人向鄭國借用裝飾旗幟的羽毛和旄牛尾，鄭國人給了他們。第二天，就有個下屬把它裝在旗上去參加會見。晉國從此失去了諸侯。
    english: In the fourth year, in spring, in the third month, Duke Wen of Liu assembled the lords at Shaoling to plan an attack on Chu. Xun Yin of Jin asked the Marquis of Cai for a bribe and did not get it. He said to Fan Xianzi, “The state is in danger and the lords are wavering. Will it not be hard to strike an enemy now? The rains are falling, fevers are breaking out, and Zhongshan is not submissive. To break a covenant and earn hatred will do Chu no harm and will lose us Zhongshan. Better to refuse the Marquis of Cai. Since Fangcheng we have never had our way with Chu; we would only wear ourselves out.” So they refused him. Jin borrowed feather and yak-tail ornaments from Zheng, and Zheng handed them over. The next day some underling flew them on his banner at the meeting. It was thus that Jin lost the lords.
    readings:
      - {lemma: 祇, pinyin: zhǐ}
  - first: 011-58a.2
    last: 011-59a.8
    opening: 將會衛子
    vernacular: 將要舉行會見時，衛國的子行敬子對靈公說：「朝會很難辦好，意見紛雜，爭論不休，沒有人能夠調理。還是讓祝佗跟著去吧！」靈公說：「好。」就派子魚隨行。子魚推辭說：「下臣用盡全身的力氣，來承擔先人傳下的職務，還怕不能勝任而觸犯刑法。如果再兼任第二種職務，就要招來大罪了。況且太祝是社稷之神經常使喚的僕隸。社稷不出動，太祝就不出國境，這是官制的規定。國君率軍出行，先祭社除災，用牲血塗鼓，太祝奉著社主跟隨，這時才出國境。至於朝會這類友好的事，國君出行有一師人跟隨，卿出行有一旅人跟隨，沒有下臣的事。」靈公說：「去吧！」到了皋鼬，晉國準備把蔡國排在衛國前面。衛侯派祝佗私下問萇弘說：「在路上聽到傳言，不知道是不是真的。好像聽說蔡國將排在衛國前面，是真的嗎？」
    english: 'Before the meeting, Zihang Jingzi of Wey said to Duke Ling, “Meetings are difficult. There is wrangling and endless talk, and no one can sort it out. Have Invocator Tuo go with you!” The duke said, “Good,” and appointed Ziyu, that is Tuo. He declined: “I exert all four limbs to carry out my inherited office, and still fear that I will fall short and trouble the penal code. If I take on a second, I shall be courting great guilt. Besides, the invocator is the constant servant of the altars. If the altars do not move, he does not cross the border; that is the rule of the office. When the ruler marches with the army, the altar of the soil is purified and the drums are smeared with blood, and the invocator follows bearing its tablet. Only then does he cross the border. On friendly occasions a ruler travels with a regiment and a minister with a battalion, and there is nothing for me to do.” The duke said, “Go!” When they reached Gaoyou, Cai was to be ranked above Wey. The Marquis of Wey sent Invocator Tuo to speak privately with Chang Hong: “I heard something on the road, and do not know whether it is true. It seems that Cai is to precede Wey. Is that so?”'
    readings:
      - {lemma: 行, context: 行敬, pinyin: háng, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 從, context: 從公, pinyin: zòng}
      - {lemma: 共, pinyin: gōng, reason: {zh: 通「供」, en: 'For 供: supply'}}
      - {lemma: 從, context: 從於, pinyin: zòng}
      - {lemma: 從, context: 從卿, pinyin: zòng}
      - {lemma: 從, context: 從臣, pinyin: zòng}
  - first: 011-59a.9
    last: 011-59a.35
    opening: 萇弘曰信
    vernacular: 萇弘說：「是真的。蔡叔是康叔的哥哥，排在衛國前面，不也可以嗎？」子魚說：「從先王的做法來看，是崇尚德行的。從前武王戰勝商朝，成王安定天下，選擇有美德的人分封，作為周朝的屏障。所以周公輔佐王室，治理天下，與周王最為親厚。分給魯公大路車、大旂旗，夏后氏的玉璜，封父的繁弱弓，還有殷朝遺民六個家族：條氏、徐氏、蕭氏、索氏、長勺氏、尾勺氏，讓他們率領本宗各氏，集合旁支的家族，帶領所屬的眾人，來遵從周公的法度。由此接受周朝的命令。這是讓他們在魯國任職辦事，以顯揚周公的美德。
    english: Chang Hong said, “It is. Cai Shu was Kang Shu’s elder brother. Is it not right that Cai precede Wey?” Ziyu said, “To judge by the former kings, it is virtue that is honored. Long ago King Wu conquered Shang and King Cheng secured the conquest. They chose and established men of bright virtue as a hedge and screen for Zhou. So the Duke of Zhou assisted the royal house in governing the world, and was closest to Zhou. To the Duke of Lu were allotted a grand carriage, a great dragon banner, the jade arc of the Xia kings, the Fanruo bow of Fengfu, and six clans of the Yin people, the Tiao, Xu, Xiao, Suo, Changshao and Weishao. They were to lead their main lineages, gather their branches and bring their dependents, to follow the model of the Duke of Zhou. Thus they received their charge from Zhou. They were made to serve in Lu, to display the Duke of Zhou’s bright virtue.
    readings:
      - {lemma: 蕃, pinyin: fān, reason: {zh: 通「藩」, en: 'For 藩: a protective screen'}}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 父, pinyin: fǔ}
  - first: 011-59a.36
    last: 011-59a.59
    opening: 分之土田
    vernacular: 又分給魯國土地和附庸小國，太祝、宗人、太卜、太史，各種服用器物、典籍簡冊，各級官員和宗廟禮器；沿用商奄的百姓，用《伯禽》這篇策命來告誡他，把他封在少皞的故地。分給康叔大路車、少帛旗、大紅的旗、旃旗和旌旗、大呂鐘，還有殷朝遺民七個家族：陶氏、施氏、繁氏、錡氏、樊氏、饑氏、終葵氏；劃定疆界，從武父以南直到圃田的北界，從有閻取得土地，以便供奉王室的職事；從相土的東都取得土地，以便參加天子在東方的巡狩。聃季授給土地，陶叔授給百姓，用《康誥》來告誡他，把他封在殷朝的故都。魯、衛兩國都沿用商朝的政事來開國，而按周朝的法度劃分土地。分給唐叔大路車、密須國的鼓、闕鞏的甲、沽洗鐘，還有懷姓的九個宗族，五位長官的職位。
    english: He was allotted lands and dependencies; invocators, temple officers, diviners and scribes; a full set of regalia, and books and records; officials and ritual vessels. Taking over the people of Shangyan, he was given his charge in the ‘Bo Qin’ and enfeoffed at the old site of Shaohao. To Kang Shu were allotted a grand carriage, a Shaobo flag, a crimson streamer, plain and feathered banners, the Dalü bell, and seven clans of the Yin people, the Tao, Shi, Po, Qi, Fan, Ji and Zhongkui. His boundaries ran from Wufu south to the northern edge of Putian. He took land from Youyan so as to perform his duties to the king, and from Xiangtu’s eastern capital so as to join the king’s eastern musters. Dan Ji conferred the land and Tao Shu the people. He was given his charge in the ‘Announcement to Kang’ and enfeoffed at the old site of Yin. Both began with the government of Shang, and laid out their land by the measures of Zhou. To Tang Shu were allotted a grand carriage, the drum of Mixu, the armor of Quegong, the Guxian bell, the nine lineages of the Huai surname, and five chiefs of offices.
    readings:
      - {lemma: 綪, pinyin: qiàn, reason: {zh: 通「蒨」, en: 'For 蒨: madder red'}}
      - {lemma: 茷, pinyin: pèi, reason: {zh: 通「旆」, en: 'For 旆: streamer'}}
      - {lemma: 繁, pinyin: pó, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 共, pinyin: gōng, reason: {zh: 通「供」, en: 'For 供: supply'}}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 洗, pinyin: xiǎn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 011-59a.60
    last: 011-59a.89
    opening: 命以唐誥
    vernacular: 用《唐誥》來告誡他，把他封在夏朝的故都，沿用夏朝的政事來開國，而按戎人的法度劃分土地。這三位都是弟弟，卻有美好的德行，所以用分賜的器物來顯揚他們。不然的話，文王、武王、成王、康王的兒子中年長的還很多，卻得不到這樣的分賜，正因為不崇尚年齡。管叔、蔡叔引誘商人，圖謀侵犯王室，天子於是殺了管叔，放逐蔡叔，只給他七輛車、七十名隨從。他的兒子蔡仲改變行為，遵循德義，周公舉用他，讓他做自己的卿士，又引他拜見天子，把蔡國封給他。那篇命書說：『天子說：「胡！不要像你父親那樣違背天子的命令！」』怎麼能讓蔡國排在衛國前面呢？武王的同母弟有八人，周公任太宰，康叔任司寇，聃季任司空，其餘五位沒有官職，難道是崇尚年齡嗎？
    english: He was given his charge in the ‘Announcement to Tang’ and enfeoffed at the old site of Xia, beginning with the government of Xia and laying out his land by the measures of the Rong. All three were younger brothers, but they had fine virtue, and so were distinguished by these gifts. Otherwise, there were many elder sons of Kings Wen, Wu, Cheng and Kang who got no such share, precisely because age was not honored. Guan and Cai stirred up Shang and plotted against the royal house. The king therefore killed Guan Shu and banished Cai Shu, with seven chariots and seventy followers. His son Cai Zhong changed his ways and followed virtue. The Duke of Zhou raised him up, made him his own minister and presented him to the king, who appointed him to Cai. His charge reads, ‘The king says, “Hu! Do not be like your father, who disobeyed the king’s command!”’ How can you put Cai before Wey? King Wu had eight full brothers. The Duke of Zhou was grand steward, Kang Shu minister of justice and Dan Ji minister of works, while the other five had no office. Was that honoring age?
    readings:
      - {lemma: 分, context: 分物, pinyin: fèn}
      - {lemma: 分, context: 分也, pinyin: fèn}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 蔡, context: 而蔡, pinyin: sà, reason: {zh: 放逐；《釋文》素達反，與國名的「蔡」不同音。, en: Means “banish”; the Shiwen distinguishes its sound from that of the state name.}}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 見, pinyin: xiàn}
  - first: 011-59a.90
    last: 011-60a.1
    opening: 曹文之昭
    vernacular: 曹國是文王的後代，晉國是武王的後代。曹國只以伯爵列在甸服，這不是崇尚年齡。如今要崇尚年齡，就是違反先王。晉文公主持踐土的盟會，衛成公不在場，到會的夷叔是他的同母弟，尚且排在蔡國前面。那份盟書說：『天子這樣說：晉國的重、魯國的申、衛國的武、蔡國的甲午、鄭國的捷、齊國的潘、宋國的王臣、莒國的期。』收藏在周朝的府庫裡，可以查看。您想恢復文王、武王的法度，卻不端正自己的德行，打算怎麼辦呢？」萇弘很高興，告訴劉子，與范獻子商量，於是在結盟時把衛侯排在前面。
    english: 'Cao descends from a son of King Wen, and Jin from a son of King Wu. Yet Cao is an earldom in the dian domain. That is not honoring age. To honor it now is to go against the former kings. When Duke Wen of Jin made the covenant of Jiantu, Duke Cheng of Wey was absent, and Yishu was only his full brother, yet he still preceded Cai. The covenant text reads, ‘The king speaks thus: Chong of Jin, Shen of Lu, Wu of Wey, Jiawu of Cai, Jie of Zheng, Pan of Qi, Wangchen of Song, Qi of Ju.’ It is kept in the Zhou archive and can be checked. You wish to restore the ways of Wen and Wu. If you do not set your virtue right, how will you do it?” Chang Hong was pleased. He told the Viscount of Liu, they consulted Fan Xianzi, and the Marquis of Wey was given precedence in the covenant.'
    readings:
      - {lemma: 重, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 王臣
        kind: textual
        text: 壬臣
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把宋成公的名字寫作「壬臣」，「王」「壬」字形相近。
          en: The Shiwen records the Duke of Song’s name as 壬臣 in some copies; 王 and 壬 look alike.
  - first: 011-60a.2
    last: 011-61a.1
    opening: 反自召陵
    vernacular: 從召陵回國，鄭國的子太叔還沒有到達就去世了。晉國的趙簡子為他哭弔，十分悲哀，說：「在黃父的會見中，他老人家對我說了九句話：『不要發起禍亂，不要依仗富有，不要倚恃寵信，不要違背共同的意願，不要傲視有禮的人，不要因才能而驕傲，不要為同一件事再次發怒，不要謀劃不合道德的事，不要去做不合道義的事。』」
    english: 'On the way back from Shaoling, Zitaishu of Zheng died before reaching home. Zhao Jianzi of Jin wailed for him with deep grief and said, “At the meeting at Huangfu he gave me nine sayings: ‘Do not start disorder. Do not rely on wealth. Do not presume on favor. Do not oppose the common will. Do not scorn the courteous. Do not be proud of ability. Do not be angry twice over one thing. Do not plan what is not virtuous. Do not commit what is not right.’”'
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 臨, pinyin: lìn, reason: {zh: 哭弔死者；《釋文》力鴆反。, en: To wail for the dead; the Shiwen gives the departing tone.}}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 語, pinyin: yù}
      - {lemma: 敖, pinyin: ào, reason: {zh: 通「傲」, en: 'For 傲: arrogant'}}
