section: zuo-xiang
title: {zh: 向戌弭兵, en: Xiang Xu’s Conference to End Warfare}
subtitle: {zh: 襄公二十七年, en: 'Duke Xiang, year 27 (546 BCE)'}
aliases: [弭兵之會, 宋之盟, 楚人衷甲, Xiang Xu Mi Bing]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋國的向戌奔走於晉、楚之間，促成各國在宋都結盟停戰，此後兩強約四十年沒有大戰。傳文逐日記下使者到會與往返交涉的經過。楚人衣內藏甲、爭先歃血，晉人則以守信退讓，「信」字是貫穿全篇的線索。
  en: In 546 BCE Xiang Xu of Song brokers a truce that keeps Jin and Chu from major war for some forty years. The account follows the negotiations day by day. Chu comes with armor under its robes and insists on precedence; Jin yields. The recurring question is what good faith is worth.
anthology: 各國大夫聚在宋國商議停戰，到了結盟那天，楚國人卻在禮服裡穿上鎧甲。楚國的伯州犁勸阻，令尹說：只要得利，講什麼信用？晉國的趙武很擔心，叔向安慰他：用信義召人來，又用欺詐對付人，誰還會跟從他？接著兩國又爭誰先歃血，叔向說，諸侯歸服的是德行，不是次序。晉國讓了一步，《春秋》卻仍把晉國記在前面。
corrections:
  - {segment: 009-675a.9, old: 兵、, new: 兵，, reason: Enumeration comma used after a topic.}
  - {segment: 009-677a.13, old: 州犂曰, new: 州犁曰, reason: Rare graphic form of 犁.}
  - {segment: 009-678a.8, old: 滕、, new: 滕，, reason: Enumeration comma used after a topic.}
  - {segment: 009-678a.10, old: 我、, new: 我，, reason: Enumeration comma used after a topic.}
  - {segment: 009-678a.13, old: 衛、, new: 衛，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-675a.2
    last: 009-676a.1
    opening: 宋向戌善
    vernacular: 宋國的向戌和趙文子交好，又和令尹子木交好，想平息諸侯之間的戰爭來博取名聲。他到晉國去，告訴趙孟。趙孟和大夫們商量。韓宣子說：「戰爭，是殘害百姓的禍首，是耗費財物的蛀蟲，是小國的大災難。有人要平息它，即使說辦不到，也一定要答應。我們不答應，楚國將會答應，用來號召諸侯，我們就失去盟主的地位了。」晉國人答應了。向戌到楚國，楚國也答應了。到齊國，齊國人感到為難。陳文子說：「晉、楚都答應了，我們怎麼能不答應？況且人家說『平息戰爭』，我們卻不答應，那就必定使我們的百姓離心了，還怎麼使用他們？」齊國人答應了。告訴秦國，秦國也答應了。各大國都通告小國，在宋國舉行盟會。
    english: Xiang Xu of Song was on good terms with Zhao Wenzi and also with the prime minister Zimu, and he wished to make his name by ending warfare among the states. He went to Jin and told Zhao Meng, that is, Wenzi, who consulted the grandees. Han Xuanzi said, “War is the ruin of the people, a worm that eats up resources, and a great disaster for small states. If someone proposes to end it, we must agree, even if we think it impossible. If we refuse, Chu will agree and use that to rally the states, and we shall lose the leadership of the covenant.” Jin agreed. He went to Chu, and Chu also agreed. He went to Qi, which raised difficulties. Chen Wenzi said, “Jin and Chu have agreed; how can we hold out? Besides, if others say ‘End war’ and we refuse, we shall certainly alienate our people. How could we use them then?” Qi agreed. Qin was informed and agreed too. They all informed the small states, and a meeting was arranged in Song.
    readings:
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
      - {lemma: 難, pinyin: nàn}
    variants:
      - lemma: 菑
        kind: loan
        text: 災
        note:
          zh: 「菑」通「災」，指災禍。
          en: 菑 stands for 災, “disaster.”
  - first: 009-676a.2
    last: 009-676a.21
    opening: 五月甲辰
    vernacular: 五月甲辰日，晉國的趙武到達宋國。丙午日，鄭國的良霄到達。六月初一丁未日，宋國人設宴招待趙文子，叔向做副賓。司馬把切成塊的牲肉放在俎上，這是合於禮的。後來孔子讓人記下這次禮儀，認為其中有很多出色的辭令。戊申日，叔孫豹、齊國的慶封、陳須無和衛國的石惡到達。甲寅日，晉國的荀盈隨趙武之後到達。丙辰日，邾悼公到達。壬戌日，楚國的公子黑肱先到，和晉國商定盟約的條款。
    english: In the fifth month, on the day jiachen, Zhao Wu of Jin reached Song. On the day bingwu, Liang Xiao of Zheng arrived. In the sixth month, on dingwei, the first day, Song feasted Zhao Wenzi, with Shuxiang as his second. The marshal set out jointed meat on stands, in accordance with ritual. Confucius had this ceremony recorded, considering it rich in fine speech. On the day wushen, Shusun Bao, Qing Feng and Chen Xuwu of Qi, and Shi E of Wey arrived. On the day jiayin, Xun Ying of Jin arrived after Zhao Wu. On the day bingchen, Duke Dao of Zhu arrived. On the day renxu, Prince Heigong of Chu arrived in advance and agreed on terms with Jin.
  - first: 009-676a.22
    last: 009-676a.37
    opening: 丁卯宋向
    vernacular: 丁卯日，宋國的向戌到陳國去，和子木商定楚國方面的條款。戊辰日，滕成公到達。子木告訴向戌，要求晉、楚兩國的屬國互相朝見對方的盟主。庚午日，向戌回報趙孟。趙孟說：「晉、楚、齊、秦，地位相當，晉國不能指揮齊國，就像楚國不能指揮秦國一樣。楚君如果能讓秦君屈駕光臨敝國，我們國君怎敢不極力向齊國請求？」
    english: On the day dingmao, Xiang Xu of Song went to Chen to agree on Chu’s terms with Zimu. On the day wuchen, Duke Cheng of Teng arrived. Zimu told Xiang Xu that he wanted the followers of Jin and of Chu each to attend the other’s court. On the day gengwu, Xiang Xu reported this to Zhao Meng, who said, “Jin, Chu, Qi and Qin are equals. Jin can no more command Qi than Chu can command Qin. If the lord of Chu can make the lord of Qin condescend to visit our humble state, how would our ruler dare not press the request on Qi?”
  - first: 009-676a.38
    last: 009-677a.9
    opening: 壬申左師
    vernacular: 壬申日，左師向戌把這話回覆子木，子木派人乘驛車去請示楚王。楚王說：「撇開齊國、秦國，其他國家請互相朝見。」秋季七月戊寅日，左師回到宋國。當夜，趙孟和楚國的子晳結盟，統一盟辭。庚辰日，子木從陳國到達。陳國的孔奐、蔡國的公孫歸生到達。曹國、許國的大夫也都到了。各國軍隊只用籬笆圍作軍營。晉、楚各駐一頭。伯夙對趙孟說：「楚國那邊的氣氛很不好，恐怕會發難。」趙孟說：「我們向左轉，進入宋都，他們能把我們怎麼樣？」
    english: On the day renshen, Xiang Xu, preceptor of the left, reported back to Zimu, who sent a courier to consult the king. The king said, “Leave out Qi and Qin, and let the other states attend both courts.” In autumn, in the seventh month, on the day wuyin, the preceptor returned. That night Zhao Meng made a covenant with Zixi of Chu to fix the wording. On the day gengchen, Zimu arrived from Chen. Kong Huan of Chen and Gongsun Guisheng of Cai arrived, as did the grandees of Cao and Xu. The camps were marked off only by fences, with Jin and Chu at either end. Bosu told Zhao Meng, “The mood in the Chu camp is very bad. I fear trouble.” Zhao Meng said, “We can wheel left into the Song capital. What can they do to us?”
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 還, pinyin: xuán}
    variants:
      - lemma: 馹
        kind: textual
        text: 驛
        witness: siku-zuo
        note:
          zh: 《四庫》本作「驛」。「馹」指傳遞消息的專車，「驛」多指驛馬，兩字常相混。
          en: The Siku edition has 驛, usually a relay horse; 馹 is a relay carriage. The two are often interchanged.
  - first: 009-677a.10
    last: 009-677a.38
    opening: 辛巳將盟
    vernacular: 辛巳日，各國準備在宋都西門外結盟。楚國人在外衣裡面穿上鎧甲。伯州犁說：「會合諸侯的軍隊，卻做不守信用的事，恐怕不可以吧？諸侯盼望楚國守信，所以前來歸服。如果不守信用，就是拋棄使諸侯歸服的東西了。」他堅決請求脫去鎧甲。子木說：「晉、楚之間不講信用已經很久了，只要對事情有利就行。如果能達到目的，哪裡用得著信用？」太宰伯州犁退下後，對人說：「令尹快要死了，活不過三年。只求滿足心願而拋棄信用，心願能滿足嗎？有心志才發出言語，有言語才產生信用，有信用才能確立心志。三者具備，人才能安定。信用沒有了，怎麼能活到三年？」
    english: On the day xinsi they were to make the covenant outside Song’s west gate. The men of Chu wore armor under their robes. Bo Zhouli said, “To assemble the armies of the states and then act in bad faith, surely that will not do? The states look to Chu for good faith; that is why they come and submit. To break faith is to throw away the very means of winning them.” He begged earnestly that the armor be removed. Zimu said, “There has long been no good faith between Jin and Chu. Advantage is all that matters. If we get what we want, what use is good faith?” The grand steward withdrew and told others, “The prime minister will be dead within three years. He seeks to fulfill his intent by discarding good faith; will it be fulfilled? Intent gives rise to words, words produce good faith, and good faith establishes intent. The three together make a man secure. With good faith gone, how can he last three years?”
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 參, pinyin: sān}
  - first: 009-677a.39
    last: 009-678a.1
    opening: 趙孟患楚
    vernacular: 趙孟擔心楚國人衣內穿甲，把這事告訴叔向。叔向說：「有什麼妨害？一個普通人一旦做了不守信用的事，尚且不行，都不得好死。如果會合諸侯的卿，卻做不守信用的事，一定不會成功。說話不算數的人害不了別人，這不是您該擔心的。用信用召集別人，卻用欺詐來成事，一定沒有人贊同他，怎麼能害我們？況且我們依靠宋國來防守他們造成的危難，人人都能拼命。和宋國一起拼命，即使楚軍再多一倍也能抵擋，您怕什麼呢？何況事情還不至於此。口稱平息戰爭來召集諸侯，卻舉兵害我們，我們得到的好處就多了，這不是該擔心的事。」
    english: Worried about Chu’s hidden armor, Zhao Meng told Shuxiang, who said, “What harm is there? Even a common man cannot get away with one act of bad faith; all such fall down dead. One who assembles the ministers of the states and acts in bad faith will certainly not succeed. Those who eat their words can do no injury; you need not worry. If they summon others in good faith and finish with deceit, no one will side with them. How can they harm us? Besides, with Song to help us hold out in a crisis, every man will fight to the death. With Song fighting to the death beside us, we could face twice Chu’s numbers. Why be afraid? Nor will it come to that. If they summon the states to end war and then take up arms against us, we shall gain greatly. It is no cause for worry.”
    readings:
      - {lemma: 單, pinyin: dān}
      - {lemma: 夫, context: 夫以, pinyin: fú}
      - {lemma: 夫, context: 夫能, pinyin: fú}
  - first: 009-678a.2
    last: 009-679a.11
    opening: 季武子使
    vernacular: 季武子派人用襄公的名義對叔孫說：「把我國比照邾國、滕國。」不久，齊國人請求把邾國作為屬國，宋國人請求把滕國作為屬國，邾、滕都不參加結盟。叔孫說：「邾國、滕國，是別人的私屬；我們是正式的諸侯國，為什麼要比照它們？宋國、衛國，才和我們對等。」於是參加了結盟。所以《春秋》不寫他的族名，是說他違背了命令。晉、楚兩國爭著先歃血。晉國人說：「晉國本來就是諸侯的盟主，從來沒有排在晉國前面的。」楚國人說：「你們說晉、楚地位相當，如果晉國總是在先，就是楚國弱了。況且晉、楚輪流主持諸侯的盟會已經很久了，難道只由晉國專任？」
    english: 'Ji Wuzi sent word to Shusun in the duke’s name: “Rank us with Zhu and Teng.” Then Qi claimed Zhu as a dependency and Song claimed Teng, and neither took part in the covenant. Shusun said, “Zhu and Teng are other states’ possessions. We are a state in our own right. Why rank with them? Song and Wey are our equals.” And he joined the covenant. That is why the Annals omits his lineage name, to show that he disobeyed orders. Jin and Chu disputed precedence. The men of Jin said, “Jin has always led the covenant of the states. No one has ever gone before Jin.” The men of Chu said, “You said that Jin and Chu are equals. If Jin always goes first, that makes Chu the weaker. Besides, Jin and Chu have long presided over the states’ covenants in turn. Why should it belong to Jin alone?”'
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 009-679a.12
    last: 009-681a.1
    opening: 叔向謂趙
    vernacular: 叔向對趙孟說：「諸侯歸服的是晉國的德行，不是歸服它主持結盟。您致力於德行，不要爭先。況且諸侯結盟，小國本來一定有經辦盟誓事務的，讓楚國替晉國做這種小事，不也可以嗎？」於是讓楚國人先歃血。《春秋》把晉國記在前面，是因為晉國有信用。壬午日，宋公同時宴請晉、楚兩國的大夫，趙孟是主賓，子木和他談話，他答不上來；讓叔向在旁邊陪著談，子木也答不上來。
    english: Shuxiang told Zhao Meng, “The states turn to Jin for its virtue, not because it officiates at covenants. Strive for virtue and do not contend for precedence. Besides, at the states’ covenants it is always a small state that manages the proceedings. Why not let Chu perform this minor service for Jin?” So Chu went first. The Annals puts Jin first because Jin showed good faith. On the day renwu the Duke of Song feasted the grandees of Jin and Chu together, with Zhao Meng as chief guest. Zimu conversed with him, and he could not answer. He had Shuxiang join the talk, and then Zimu could not answer.
  - first: 009-681a.2
    last: 009-683a.1
    opening: 乙酉宋公
    vernacular: 乙酉日，宋公和諸侯的大夫在蒙門外結盟。子木問趙孟說：「范武子的德行怎麼樣？」回答說：「那位先生的家事治理得好，對晉國人說話沒有隱瞞，他的祝官、史官向鬼神陳說實情，沒有一句問心有愧的話。」子木回去告訴楚王。楚王說：「真高尚啊！能使神和人都喜悅，難怪他能光榮地輔佐五位國君做盟主。」子木又對楚王說：「晉國稱霸是應該的，有叔向輔佐它的卿，楚國沒有人能和他相當，不可以和晉國相爭。」晉國的荀盈隨後到楚國參加盟誓。
    english: On the day yiyou the Duke of Song and the grandees of the states made a covenant outside the Meng Gate. Zimu asked Zhao Meng, “What was Fan Wuzi’s virtue like?” He replied, “His household was well ordered, he spoke to Jin with nothing concealed, and his invocators and scribes could tell the spirits the truth without a word to be ashamed of.” Zimu went home and told the king, who said, “How lofty! He could please both spirits and men. No wonder he gloriously helped five rulers to lead the covenant.” Zimu also told the king, “Jin deserves to be overlord. It has Shuxiang to assist its ministers, and Chu has no one to match him. We cannot contend with it.” Xun Ying of Jin then went to Chu to attend a covenant.
    readings:
      - {lemma: 語, context: 以語, pinyin: yù}
      - {lemma: 語, context: 又語, pinyin: yù}
      - {lemma: 伯, pinyin: bà}
