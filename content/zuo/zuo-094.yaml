section: zuo-xi
title: {zh: 晉公子重耳之亡, en: The Wanderings of Prince Chong’er of Jin}
subtitle: {zh: 僖公二十三年, en: 'Duke Xi, year 23 (637 BCE)'}
aliases: [重耳出亡, 退避三舍, 行將就木, 志在四方, 懷與安實敗名, Jin Gong Zi Chong Er Zhi Wang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一篇把重耳十九年的流亡集中寫出，歷經狄、衛、齊、曹、宋、鄭、楚、秦。他起初要鞭打農夫、貪戀安樂，到了楚、秦，已能不卑不亢、知錯即改。幾位女子個個有見識；各國待他的厚薄，日後也一一得到回報。
  en: Nineteen years of exile through eight lands are gathered into one narrative. The prince who would whip a peasant and cling to comfort learns to answer a king with dignity and to admit a fault. The women he meets are all clear-sighted, and each host’s treatment of him will later be repaid in kind.
anthology: 重耳流亡到楚國，楚成王設宴問他：將來回了晉國，怎麼報答我？他說：美女玉帛您都有，羽毛皮革本是貴國的出產，我實在拿不出什麼。成王追問不放，他才說：萬一兩國在中原交兵，我就後退九十里；您若還不肯罷休，我只好拿起弓箭奉陪。子玉聽了要殺他，成王卻說：上天要他興起，誰攔得住？
corrections:
  - {segment: 005-371a.5, old: 啟。, new: 啟，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 005-366a.2
    last: 005-367a.1
    opening: 晉公子重
    vernacular: 晉國公子重耳遭到禍難的時候，晉國人到蒲城攻打他。蒲城人想要迎戰，重耳不同意，說：「依靠國君和父親的命令，才享有養生的俸祿，因此得到百姓擁護。有了百姓就來對抗，沒有比這更大的罪。我還是逃走吧。」於是逃到狄人那裡。跟隨他的有狐偃、趙衰、顛頡、魏武子、司空季子。狄人攻打廧咎如，俘獲了它的兩個女子叔隗、季隗，送給公子。公子娶了季隗，生下伯鯈、叔劉，把叔隗嫁給趙衰，生下趙盾。重耳要到齊國去，對季隗說：「等我二十五年，我不回來，你再改嫁。」她回答說：「我已經二十五歲了，再過這麼多年改嫁，就該進棺材了。請讓我等您。」重耳在狄住了十二年才離開。
    english: When trouble overtook Prince Chong’er of Jin, the men of Jin attacked him at Pucheng. Its people wanted to fight, but he would not allow it, saying, “It is by my ruler and father’s command that I enjoy my living, and so have gained these people. To use them to resist him would be the greatest of crimes. I will flee.” He fled to the Di. Those who followed him were Hu Yan, Zhao Cui, Dian Xie, Wei Wuzi and Sikong Jizi. The Di attacked the Qianggaoru, captured two of their daughters, Shu Wei and Ji Wei, and presented them to the prince. He took Ji Wei, who bore Bochou and Shuliu, and gave Shu Wei to Zhao Cui; she bore Dun. About to leave for Qi, he told Ji Wei, “Wait for me twenty-five years. If I have not come, then marry.” She replied, “I am twenty-five now. If I marry after as long again, I shall be going to my coffin. Let me wait for you.” He had lived among the Di twelve years when he left.
    readings:
      - {lemma: 鯈, pinyin: chóu, reason: {zh: 人名, en: A personal name}}
      - {lemma: 妻, pinyin: qì}
  - first: 005-367a.2
    last: 005-368a.21
    opening: 過衛衛文
    vernacular: 經過衛國，衛文公不以禮相待。從五鹿經過，向鄉下人討飯，鄉下人給他一塊土。公子發怒，要鞭打他。子犯說：「這是上天的賞賜。」公子叩頭接受，把土塊裝上車。到了齊國，齊桓公把宗女嫁給他，他有了八十匹馬。公子安於這種生活。隨從們認為這樣不行。他們準備離開，在桑樹下商量。一個採桑的侍女正在樹上，把這事告訴了姜氏。姜氏殺了她，對公子說：「您有遠行四方的志向，聽到這件事的人，我已經殺了。」公子說：「沒有這回事。」姜氏說：「走吧！留戀妻室，貪圖安逸，實在會敗壞名聲。」
    english: He passed through Wey, where Duke Wen showed him no courtesy. Leaving by Wulu, he begged food from a countryman, who gave him a clod of earth. The prince was angry and wanted to whip him. Zifan, that is, Hu Yan, said, “It is Heaven’s gift.” He bowed to the ground, accepted it and put it in his carriage. In Qi, Duke Huan gave him a wife, and he had twenty teams of horses. The prince was content. His followers thought this would not do. Preparing to leave, they conferred under a mulberry tree. A silkworm maid was up in it and told Lady Jiang. She killed the maid and said to the prince, “You have ambitions in the four quarters. I have killed the one who heard of them.” He said, “I have none.” She said, “Go! Attachment and ease are the ruin of a man’s name.”
  - first: 005-368a.22
    last: 005-371a.1
    opening: 公子不可
    vernacular: 公子不肯。姜氏和子犯商量，把他灌醉後送走。他酒醒後，拿起戈追趕子犯。到了曹國，曹共公聽說他的肋骨連成一片，想看他的裸體。趁他洗澡，走近去看。僖負羈的妻子說：「我看晉公子的隨從，個個都足以輔佐國家。如果用他們作輔佐，那位公子一定能回國。回國以後，一定能在諸侯中得志。在諸侯中得志而懲罰無禮的國家，曹國就是頭一個。您何不早些表示自己與國君不同呢！」僖負羈便送去一盤晚飯，裡面放著玉璧。公子收下飯，退回玉璧。到了宋國，宋襄公送給他八十匹馬。
    english: The prince refused. She plotted with Zifan, made him drunk and sent him off. When he sobered, he chased Zifan with a dagger-axe. In Cao, Duke Gong had heard that his ribs were joined together and wanted to see him naked. While he was bathing, the duke came close and looked. Xi Fuji’s wife said, “I see that the Jin prince’s followers are all fit to be ministers of a state. With them to assist him, he will surely return to his own. Having returned, he will have his way among the lords. When he then punishes discourtesy, Cao will be first. Why not set yourself apart early?” So Xi Fuji sent him a dish of food with a jade disk in it. The prince accepted the food and returned the jade. In Song, Duke Xiang presented him with twenty teams of horses.
    readings:
      - {lemma: 相, context: 相國, pinyin: xiàng}
      - {lemma: 相, context: 相夫, pinyin: xiàng}
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
  - first: 005-371a.2
    last: 005-372a.6
    opening: 及鄭鄭文
    vernacular: 到了鄭國，鄭文公也不以禮相待。叔詹勸諫說：「臣聽說上天所要扶助的人，別人是比不上的。晉公子有三點特別之處，上天或許要立他為君，您還是以禮相待吧！父母同姓，子孫不會興旺。晉公子是姬姓女子所生，卻活到今天，這是第一點。他遭受流亡在外的憂患，而上天不讓晉國安定，大概是要為他開路，這是第二點。有三位賢士，才能足以居於人上，卻跟隨著他，這是第三點。晉、鄭是同等的國家，晉國的子弟路過，本來就該以禮相待，何況是上天所扶助的人呢！」鄭文公不聽。到了楚國，楚王設宴款待他，說：「公子如果回到晉國，用什麼報答我？」
    english: 'In Zheng, Duke Wen also showed him no courtesy. Shu Zhan remonstrated: “I have heard that no man can match one for whom Heaven opens the way. There are three signs that Heaven may mean to establish the Jin prince. You should treat him with courtesy! When husband and wife have the same clan name, their offspring do not thrive. He was born of a Ji mother, yet has survived until now. That is the first. He has suffered the hardships of exile, yet Heaven gives Jin no peace, presumably to open the way for him. That is the second. Three men fit to stand above others follow him. That is the third. Jin and Zheng are peers, and any of its sons who passes through should be treated with courtesy, let alone one for whom Heaven opens the way!” He did not listen. In Chu, the viscount feasted the prince and said, “If you return to Jin, how will you repay me?”'
    variants:
      - lemma: 離
        kind: loan
        text: 罹
        note:
          zh: 「離」通「罹」，是遭受的意思，不是離開。
          en: 離 stands for 罹, “to suffer,” not “to leave.”
  - first: 005-372a.7
    last: 005-372a.30
    opening: 對曰子女
    vernacular: 重耳回答說：「男女奴僕、美玉絲綢，您都有了；鳥羽、獸毛、象牙、皮革，都出產在您的土地上。那些流散到晉國的，不過是您剩下的；我還能用什麼報答您？」楚王說：「即使這樣，你用什麼報答我？」回答說：「如果託您的福，能夠回到晉國。將來晉、楚兩國出兵，在中原相遇，我將避讓您九十里。如果還得不到您退兵的命令，那我就左手拿著馬鞭和弓，右邊掛著箭袋和弓套，來和您周旋。」
    english: He replied, “Servants, women, jade and silk you have already. Feathers, fur, ivory and hides are produced on your own land. What washes over into Jin is only your surplus. How could I repay you?” The viscount said, “Even so, how will you repay me?” He replied, “If by your blessing I return to Jin, and Jin and Chu take up arms and meet on the central plain, I will withdraw before you three days’ march. If I do not then receive your command to stop, I will take whip and bow in my left hand, hang quiver and bow case on my right, and go a round with you.”
    readings:
      - {lemma: 屬, pinyin: zhǔ}
    famousLines:
      - {lemma: 其辟君三舍, english: I will withdraw before you three days’ march.}
  - first: 005-372a.31
    last: 005-373a.5
    opening: 子玉請殺
    vernacular: 子玉請求殺掉他。楚王說：「晉公子志向遠大而生活儉約，言辭文雅而合乎禮儀。他的隨從嚴肅而寬厚，忠誠而能盡力。現在的晉侯沒有親近的人，國內國外都厭惡他。我聽說姬姓之中，唐叔的後代將是最後衰亡的，大概要由晉公子來振興吧！上天要使他興起，誰能廢掉他？違背上天，一定有大禍。」於是把他送到秦國。秦伯送給他五個女子，懷嬴也在其中。她捧著水器倒水給重耳洗手，重耳洗完，揮手把水甩向她。
    english: Ziyu asked to kill him. The viscount said, “The Jin prince is ambitious yet frugal, cultivated and courteous. His followers are serious yet generous, loyal and capable of effort. The Marquis of Jin has no friends and is hated at home and abroad. I have heard that of the Ji clan, Tang Shu’s line will be the last to decline. Surely it will be through this prince! When Heaven is about to raise a man, who can cast him down? To defy Heaven brings great calamity.” So he sent him on to Qin. The Earl of Qin gave him five women, Huai Ying among them. She held the ewer and poured water for him to wash, and when he had finished he waved her off with his wet hands.
    readings:
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 與, pinyin: yù}
  - first: 005-373a.6
    last: 005-375a.1
    opening: 怒曰秦晉
    vernacular: 懷嬴生氣了，說：「秦、晉是對等的國家，為什麼看不起我？」公子害怕，脫去上衣，把自己拘禁起來謝罪。有一天，秦穆公設宴款待他。子犯說：「我不如趙衰善於辭令，請讓趙衰跟您去。」宴會上公子賦《河水》。穆公賦《六月》。趙衰說：「重耳，拜謝賞賜！」公子走下臺階，下拜，叩頭，穆公走下一級臺階辭謝。趙衰說：「您用輔佐天子的詩來命令重耳，重耳怎敢不拜？」
    english: She said angrily, “Qin and Jin are equals. Why do you demean me?” Frightened, the prince stripped off his robe and presented himself as a prisoner. Another day the duke gave him a banquet. Zifan said, “I am not as cultivated as Cui. Please take Cui with you.” The prince recited “The Waters of the River,” and the duke recited “The Sixth Month.” Zhao Cui said, “Chong’er, bow in thanks for this gift!” The prince descended, bowed and touched his head to the ground, and the duke came down one step to decline the honor. Cui said, “You have charged Chong’er with the words for one who assists the Son of Heaven. How dare he not bow?”
