section: zuo-cheng
title: {zh: 晉遷都新田, en: Jin Moves Its Capital to Xintian}
subtitle: {zh: 成公六年, en: 'Duke Cheng, year 6 (585 BCE)'}
aliases: [土厚水深, 善鈞從眾, 繞角之役, 韓獻子論遷都, Jin Qian Du Xin Tian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 本年有兩次少數人說服多數的議論。大夫們想把國都遷到富饒的鹽池旁邊，韓厥卻從水土、疾病和民風著眼，主張新田，晉國此後便定都於此。欒書不顧多數將領請戰而退兵，並解釋說，道理相當時才聽多數，正確的意見本身就是多數的主宰。
  en: Twice this year a minority prevails. Jin’s grandees want a capital beside the rich salt marsh, but Han Jue argues from soil, drainage, health and morals for Xintian. Later Luan Shu withdraws against the wishes of most of his officers, explaining that numbers decide only between equally good counsels.
anthology: 晉國要遷都，大夫們都看中了靠近鹽池的地方，說那裡能使國家得利、國君享樂。晉侯私下問韓厥。韓厥說：那裡土薄水淺，污穢容易積聚，百姓會得濕病；守著現成的財富，人又會變得驕縱。不如新田，土厚水深，有兩條河沖走污物，百姓也肯聽從教導，那才是十代人的好處。晉國於是遷到了新田。
corrections:
  - {segment: 008-146a.11, old: 子，范, new: 子、范, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 008-124a.2
    last: 008-134a.2
    opening: 六年春王
    kind: annals
    vernacular: 六年春天，周曆正月，成公從盟會回國。二月辛巳日，建立武宮。佔取鄟國。衛國的孫良夫率領軍隊侵襲宋國。夏六月，邾子來朝見。公孫嬰齊前往晉國。壬申日，鄭伯費去世。秋天，仲孫蔑、叔孫僑如率領軍隊侵襲宋國。楚國的公子嬰齊率領軍隊攻打鄭國。冬天，季孫行父前往晉國。晉國的欒書率領軍隊救援鄭國。
    english: In the sixth year, in spring, in the king’s first month, the duke returned from the meeting. In the second month, on the day xinsi, the Martial Temple was set up. We took Zhuan. Sun Liangfu of Wey led an army and invaded Song. In summer, in the sixth month, the Viscount of Zhu paid a court visit. Gongsun Yingqi went to Jin. On the day renshen, Bi, Earl of Zheng, died. In autumn Zhongsun Mie and Shusun Qiaoru led an army and invaded Song. Prince Yingqi of Chu led an army and attacked Zheng. In winter Jisun Xingfu went to Jin. Luan Shu of Jin led an army to rescue Zheng.
    readings:
      - {lemma: 費, pinyin: bì, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 帥
        context: 夫帥
        kind: textual
        text: 率
        witness: gongyang
        note:
          zh: 《公羊》經文作「率師」；《左傳》經文一律用「帥」，兩字都是率領的意思。
          en: The Gongyang’s Annals writes 率 where the Zuo’s regularly has 帥. Both mean “to lead.”
      - lemma: 帥
        context: 齊帥
        kind: textual
        text: 率
        witness: gongyang
        note:
          zh: 《公羊》經文作「率師」。表示率領時，《左傳》的經文慣用「帥」字。
          en: The Gongyang’s Annals has 率 for “led,” where the Zuo’s text regularly uses 帥.
  - first: 008-136a.2
    last: 008-139a.1
    opening: 六年春鄭
    vernacular: 六年春天，鄭伯到晉國拜謝講和，子游擔任贊禮，鄭伯走到東邊堂柱的東面才授玉。士貞伯說：「鄭伯恐怕要死了吧！他自己不尊重自己。目光游移，走路又快，不能安於自己的位置，大概活不長了。」二月，季文子因為鞌之戰的功績建立武宮，這是不合禮的。聽命於別人來解救自己的危難，不可以標榜武功。標榜武功要靠自己，不是靠別人。《春秋》說「取鄟」，是表示得來容易。
    english: In the spring of the sixth year, the Earl of Zheng went to Jin to give thanks for the peace, with Ziyou assisting him. He presented his jade east of the eastern pillar. Shi Zhenbo said, “The Earl of Zheng is going to die! He has thrown himself away. His eyes wander, his step is hurried, and he is not at ease in his place. He cannot last long.” In the second month Ji Wenzi set up the Martial Temple for the victory at An. This was contrary to ritual. One who takes orders from others to be saved from trouble cannot set up a monument to his prowess. That must come from oneself, not from others. “Took Zhuan” means that it was easy.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 難, pinyin: nàn}
  - first: 008-139a.2
    last: 008-140a.1
    opening: 三月晉伯
    vernacular: 三月，晉國的伯宗、夏陽說，衛國的孫良夫、甯相，以及鄭國人、伊雒之戎、陸渾、蠻氏侵襲宋國，因為宋國拒絕參加盟會。軍隊駐紮在衛國的鍼地。衛國人不加防守。夏陽說想偷襲衛國，說：「即使攻不進去，多抓些俘虜回去，有罪也不至於死。」伯宗說：「不行。衛國正因為信任晉國，所以軍隊在他們郊外也不設防。如果偷襲，就是拋棄信用。即使多抓了衛國的俘虜，晉國卻沒有了信用，靠什麼求得諸侯的擁護？」於是作罷。軍隊回去時，衛國人登上了城頭戒備。
    english: In the third month Bozong and Xiayang Yue of Jin, Sun Liangfu and Ning Xiang of Wey, men of Zheng, the Rong of the Yi and Luo rivers, the Luhun and the Man tribe invaded Song, because it had declined the meeting. The army camped at Qian, and Wey took no precautions. Yue wanted to make a surprise attack on Wey, saying, “Even if we cannot get in, we shall go home with many captives, and the offense will not be a capital one.” Bozong said, “No. It is only because Wey trusts Jin that it sets no guard with an army on its outskirts. To surprise it would be to throw away good faith. We might take many captives, but without good faith how could Jin seek the lords’ support?” So they desisted. When the army came back that way, the men of Wey manned their battlements.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 鍼, pinyin: qián, reason: {zh: 地名, en: A place name}}
  - first: 008-140a.2
    last: 008-141a.1
    opening: 晉人謀去
    vernacular: 晉國人商量遷離舊都絳城，大夫們都說：「一定要住在郇、瑕氏那一帶，土地肥沃富饒，又靠近鹽池，國家有利，國君安樂，不可以放棄。」韓厥統率新中軍，同時兼任僕大夫。晉侯向群臣作揖後退入內宮。韓厥跟了進去。晉侯站在寢宮的庭院裡，問韓厥說：「怎麼樣？」韓厥回答說：「不行。郇、瑕氏那裡土薄水淺，污穢的東西容易積聚。容易積聚，百姓就愁苦；百姓愁苦，身體就羸弱，於是會有風濕和腳腫的疾病。不如新田，土厚水深，住在那裡不生病，有汾水、澮水沖走污穢，而且百姓服從教化，這是十代人的利益。山、澤、森林、鹽池，是國家的寶藏。國都富饒，百姓就驕縱放蕩。靠近寶藏，公室反而會貧窮。不能說是安樂。」晉侯很高興，聽從了他。夏四月丁丑日，晉國遷都到新田。
    english: The men of Jin planned to leave Old Jiang. The grandees all said, “We must settle in the land of Xun and Xia. It is fertile and near the salt marsh. The state would profit and the ruler be happy; it is not to be missed.” Han Jue commanded the new central army and was also chamberlain. The duke bowed to the court and went in, and Han Jue followed. Standing in the inner courtyard, the duke asked him, “What do you think?” He replied, “It will not do. At Xun and Xia the soil is thin and the water shallow, so filth easily collects. When it collects the people are miserable, and when they are miserable they grow weak; then come rheumatism and swollen feet. Xintian is better. Its soil is thick and its water deep, and those who live there do not fall ill. It has the Fen and the Kuai to carry off filth, and its people follow instruction. That is a benefit for ten generations. Mountains, marshes, forests and salt beds are the treasures of a state. If the capital is rich, the people grow proud and idle; if it is near the treasures, the ducal house grows poor. That cannot be called happiness.” The duke was pleased and followed his advice. In summer, in the fourth month, on the day dingchou, Jin moved to Xintian.
    readings:
      - {lemma: 樂, context: 樂不, pinyin: lè}
      - {lemma: 將, pinyin: jiàng}
      - {lemma: 沈, pinyin: chén}
      - {lemma: 夫, context: 夫山, pinyin: fú}
      - {lemma: 樂, context: 樂公, pinyin: lè}
  - first: 008-141a.2
    last: 008-146a.1
    opening: 六月鄭悼
    vernacular: 六月，鄭悼公去世。子叔聲伯前往晉國，晉國命令魯國攻打宋國。秋天，孟獻子、叔孫宣伯侵襲宋國，是奉晉國的命令。楚國的子重攻打鄭國，是因為鄭國跟從了晉國。冬天，季文子前往晉國，是祝賀遷都。
    english: In the sixth month Duke Dao of Zheng died. Zishu Shengbo went to Jin and was ordered to attack Song. In autumn Meng Xianzi and Shusun Xuanbo invaded Song on Jin’s orders. Zichong of Chu attacked Zheng because it had followed Jin. In winter Ji Wenzi went to Jin to offer congratulations on the move.
    readings:
      - {lemma: 重, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
  - first: 008-146a.2
    last: 008-147a.1
    opening: 晉欒書救
    vernacular: 晉國的欒書救援鄭國，與楚軍在繞角相遇。楚軍退了回去。晉軍便侵襲蔡國。楚國的公子申、公子成率領申、息兩縣的軍隊救援蔡國，在桑隧抵禦晉軍。趙同、趙括想要交戰，向欒書請求，欒書準備答應。荀首、士燮、韓厥勸阻說：「不行。我們來救鄭國，楚軍避開了我們，我們就到了這裡，這是把殺戮轉移到別人頭上。殺戮不止，又激怒楚軍，交戰必定不能取勝。即使勝了，也不是好事。整頓大軍出國，只打敗楚國的兩個縣，有什麼光榮？如果打不敗他們，恥辱就太大了，不如回去。」於是就回國了。
    english: 'Luan Shu of Jin went to rescue Zheng and met the Chu army at Raojiao. It withdrew, and the Jin army went on to invade Cai. Prince Shen and Prince Cheng of Chu came to Cai’s rescue with the troops of Shen and Xi and opposed it at Sangsui. Zhao Tong and Zhao Kuo wanted to fight and asked Luan Shu, who was about to agree. Xun Shou, Shi Xie and Han Jue objected: “You must not. We came to rescue Zheng. The Chu army left us, and we have gone on to this place, merely shifting the slaughter elsewhere. If we go on slaughtering and anger the Chu army too, we are sure not to win; and even a victory would be no good. To march out in full force and defeat two districts of Chu: what glory is in that? And if we cannot defeat them, the disgrace will be extreme. It is better to go home.” So they went home.'
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
  - first: 008-147a.2
    last: 008-148a.1
    opening: 於是軍帥
    vernacular: 當時軍中將領想打的人很多。有人對欒書說：「聖人與眾人願望相同，所以能成事，您為什麼不聽從多數？您執掌大政，應當斟酌眾人的意見。您的輔佐有十一個人，不想打的只有三個。想打的可以說是多數了。《商書》說：『三個人占卜，聽從兩個人的。』就因為那是多數。」欒書說：「同樣正確，才聽從多數。正確的意見，是眾人的主宰。有三位卿做主，也可以說是多數了。聽從他們，不也可以嗎？」
    english: At the time most of the commanders wanted to fight. Someone said to Luan Shu, “The sage shares the wishes of the many, and so he succeeds. Why not follow the majority? As head of the government you should take account of the people. Of your eleven deputies only three do not want to fight. Those who do can be called the majority. The Documents of Shang says, ‘When three divine, follow the two,’ because they are more.” Luan Shu said, “When the counsels are equally good, one follows the majority. What is good is the master of the many. With three ministers as its masters, it can be called a majority. Is it not right to follow them?”
    readings:
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 鈞
        kind: loan
        text: 均
        note:
          zh: 「善鈞」的「鈞」通「均」，是說兩種意見同樣好。
          en: '鈞 stands for 均, “equal”: the two counsels are equally good.'
