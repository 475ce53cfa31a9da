section: zuo-zhao
title: {zh: 郯子論以鳥名官, en: The Viscount of Tan on Offices Named for Birds}
subtitle: {zh: 昭公十七年, en: 'Duke Zhao, year 17 (525 BCE)'}
aliases: [學在四夷, 孔子師郯子, 除舊布新, Tan Zi Lun Yi Niao Ming Guan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 東方小國的郯子訪魯，講述遠祖少皞氏用鳥名作官名的制度，是研究上古傳說和圖騰的重要材料。二十多歲的孔子聞訊前去求教，感歎「天子失官，學在四夷」。同年又有彗星出現，幾位占星家都預言四國將發生火災。
  en: The ruler of a tiny eastern state explains why his ancestor named officials after birds, preserving a rare piece of ancient lore. The young Confucius goes to study with him and concludes that learning lost at the center survives on the margins. A comet then sets the astrologers predicting fires.
anthology: 郯子到魯國訪問，有人問他：少皞氏為什麼用鳥來稱呼官員？他說：那是我的祖先。他即位時正好鳳凰飛來，於是鳳鳥管曆法，燕子管春分秋分，伯勞管夏至冬至，五種鳩分管民政、軍事、工程和刑獄。孔子聽說後，特地去向他請教，回來對人說：天子那裡失傳的學問，還保存在邊遠的小國，這話果然不假。
corrections:
  - {segment: 010-428a.7, old: 官學, new: 學, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-432a.15, old: ！, new: ！」, reason: The charge to the tortoise ends here.}
  - {segment: 010-432a.16, old: 。」, new: 。, reason: The result of the divination is narrative.}
paragraphs:
  - first: 010-418a.2
    last: 010-423a.2
    opening: 十有七年
    kind: annals
    vernacular: 十七年春季，小邾子前來朝見。夏季六月初一甲戌日，發生日食。秋季，郯子前來朝見。八月，晉國的荀吳率軍滅了陸渾之戎。冬季，有彗星出現在大火星旁。楚國人和吳國在長岸交戰。
    english: In the seventeenth year, in spring, the Viscount of Lesser Zhu paid a court visit. In summer, in the sixth month, on jiaxu, the first day, there was an eclipse of the sun. In autumn the Viscount of Tan paid a court visit. In the eighth month Xun Wu of Jin led an army and extinguished the Rong of Luhun. In winter a comet appeared in the Great Chen. The men of Chu fought Wu at Chang’an.
    variants:
      - lemma: 陸渾之戎
        kind: textual
        text: 賁渾戎
        witness: gongyang
        note:
          zh: 《公羊》經文把晉國所滅的陸渾之戎寫作「賁渾戎」。
          en: The Gongyang’s Annals writes 賁渾戎 for the Luhun Rong whom Jin extinguished.
  - first: 010-425a.2
    last: 010-426a.1
    opening: 十七年春
    vernacular: 十七年春季，小邾穆公前來朝見，昭公和他飲宴。季平子吟誦《采叔》，穆公吟誦《菁菁者莪》。昭子說：「如果沒有治國的人才，國家能夠長久嗎？」
    english: In the spring of the seventeenth year Duke Mu of Lesser Zhu paid a court visit, and the duke banqueted with him. Ji Pingzi recited “Gathering Beans,” and Duke Mu “Lush Is the Artemisia.” Zhaozi said, “If he did not have what it takes to rule a state, could it have lasted so long?”
  - first: 010-426a.2
    last: 010-427a.1
    opening: 夏六月甲
    vernacular: 夏季六月初一甲戌日，發生日食。祝官、史官請求發給祭祀用的禮物。昭子說：「發生日食，天子不吃豐盛的飯菜，在社壇擊鼓；諸侯在社壇獻上禮物，在朝廷上擊鼓，這是禮制。」平子阻止說：「算了。只有正陽之月的初一，陰氣還沒有發作，發生日食，才擊鼓、獻禮物，這是禮制。其他的時候就不這樣。」太史說：「說的就是這個月。太陽過了春分而沒有到夏至，日月星有了災異，這時百官改穿素服；國君不吃盛饌，離開正寢，等日食過去；樂工擊鼓，祝官獻禮物，史官致辭。所以《夏書》說：『日月不在應在的位置上，盲樂師擊鼓，嗇夫駕車奔馳，百姓奔跑』，說的就是這個月的初一。正當夏曆四月，這叫作孟夏。」平子不聽。昭子退下後說：「這個人將有別的念頭，不把國君當國君了。」
    english: 'In summer, in the sixth month, on jiaxu, the first day, there was an eclipse of the sun. The invocators and scribes asked for the offerings. Zhaozi said, “At an eclipse the Son of Heaven forgoes full meals and has drums beaten at the altar of soil. The lords present offerings at the altar and have drums beaten at court. That is the ritual.” Pingzi stopped them: “Let it be. Only when there is an eclipse on the first day of the pure yang month, before the dark force has stirred, are drums beaten and offerings made. That is the ritual. At other times it is not done.” The grand scribe said, “This is that month. When the sun has passed the equinox but not reached the solstice, and the three lights suffer a disaster, the officials put on plain dress, the ruler forgoes full meals and leaves his hall until it has passed, the musicians beat drums, the invocators present offerings, and the scribes make a declaration. So the Documents of Xia say, ‘Sun and moon did not rest in their mansion. The blind musicians beat the drums, the stewards galloped, and the commoners ran.’ That refers to the first day of this month. It is the fourth month of Xia, called early summer.” Pingzi did not comply. Zhaozi withdrew and said, “That gentleman is going to have other ambitions. He does not treat the ruler as a ruler.”'
    readings:
      - {lemma: 正, pinyin: zhèng}
    variants:
      - lemma: 大
        kind: textual
        text: 太
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「太史」，用後起的「太」字。
          en: The Sibu congkan edition writes the scribe’s title with the later character 太.
      - lemma: 不
        context: 不集
        kind: textual
        text: 弗
        witness: shujing-009
        note:
          zh: 今本《尚書·胤征》作「辰弗集于房」，而且把這次日食記在季秋，與太史所說的孟夏不同。
          en: The received Documents has 弗, and places this eclipse in late autumn, not the early summer that the scribe claims.
  - first: 010-427a.2
    last: 010-427a.19
    opening: 秋郯子來
    vernacular: 秋季，郯子前來朝見，昭公和他飲宴。昭子問他說：「少皞氏用鳥名作官名，是什麼緣故？」郯子說：「他是我的祖先，我知道這件事。從前黃帝氏以雲記事，所以設置雲師，各官都用雲命名；炎帝氏以火記事，所以設置火師，各官都用火命名；共工氏以水記事，所以設置水師，各官都用水命名；太皞氏以龍記事，所以設置龍師，各官都用龍命名。
    english: In autumn the Viscount of Tan paid a court visit, and the duke banqueted with him. Zhaozi asked him, “Why did Shaohao name his offices after birds?” The viscount said, “He was my ancestor, and I know. Long ago the Yellow Emperor took clouds as his emblem, so he had cloud masters with cloud names. The Flame Emperor took fire, so he had fire masters with fire names. Gonggong took water, so he had water masters with water names. Taihao took dragons, so he had dragon masters with dragon names.
  - first: 010-427a.20
    last: 010-429a.1
    opening: 我高祖少
    vernacular: 「我的遠祖少皞摯即位的時候，鳳鳥正好飛來，所以以鳥記事，設置鳥師，各官都用鳥命名：鳳鳥氏，是總管曆法的；玄鳥氏，是掌管春分、秋分的；伯趙氏，是掌管夏至、冬至的；青鳥氏，是掌管立春、立夏的；丹鳥氏，是掌管立秋、立冬的。祝鳩氏，是司徒；鴡鳩氏，是司馬；鳲鳩氏，是司空；爽鳩氏，是司寇；鶻鳩氏，是司事。這五鳩，是聚集百姓的。五雉是管理五種工匠的官，改善器具，統一度量，是使百姓得到公平的。九扈是管理九項農事的官，是約束百姓不讓他們放縱的。從顓頊以來，不能用遠方來的祥瑞記事，就用近處的事來記。設置管理百姓的官，用民事來命名，就是因為不能照舊的緣故。」孔子聽說了，去拜見郯子，向他學習。事後對人說：「我聽說，『天子那裡失去了官守，學問就保存在四方邊遠之地』，這話還真是可信。」
    english: “When my ancestor Shaohao Zhi took the throne, a phoenix happened to arrive. So he took birds as his emblem and had bird masters with bird names. The Phoenix was director of the calendar. The Swallow was in charge of the equinoxes, the Shrike of the solstices, the Green Bird of the beginnings of spring and summer, and the Red Bird of the beginnings of autumn and winter. The Dove was minister of the people, the Osprey marshal, the Cuckoo minister of works, the Hawk minister of justice, and the Pigeon minister of affairs. These five jiu birds were those who gathered the people. The five Pheasants directed the five crafts; they improved tools and corrected measures, and gave the people fairness. The nine Hawfinches directed the nine branches of farming and kept the people from excess. Since Zhuanxu, rulers have been unable to take emblems from afar and have taken them from nearby. They made masters of the people and named them for the people’s affairs, because they could not do as before.” Confucius heard of this, visited the viscount, and studied with him. Afterward he told others, “I have heard, ‘When the Son of Heaven loses his offices, learning survives among the peoples of the four borders.’ It is true after all.”
    readings:
      - {lemma: 量, pinyin: liàng}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 鴡
        kind: textual
        text: 雎
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「雎鳩」，就是《關雎》所詠的那種鳥。
          en: The Shiwen records 雎鳩, the bird of the first of the Songs.
    famousLines:
      - {lemma: 天子失官學在四夷, english: 'When the Son of Heaven loses his offices, learning survives among the peoples of the four borders.'}
  - first: 010-429a.2
    last: 010-430a.1
    opening: 晉侯使屠
    vernacular: 晉侯派屠蒯到周王室去，請求祭祀雒水和三塗山。萇弘對劉子說：「客人的神色兇猛，不是為了祭祀，大概是要攻打戎人吧！陸渾氏和楚國很親近，一定是這個緣故。您要防備！」於是加強了對戎人的戒備。九月丁卯日，晉國的荀吳率軍從棘津渡河，派祭史先用犧牲祭祀雒水。陸渾人沒有察覺，晉軍就跟著開進。庚午日，滅了陸渾，指責他們暗中投靠楚國。陸渾的國君逃到楚國，部眾逃到甘鹿。周王室俘獲了很多人。韓宣子曾夢見晉文公拉著荀吳，把陸渾交給他，所以派荀吳領兵，回來後在文公廟獻俘。
    english: The Marquis of Jin sent Tu Kuai to Zhou to ask leave to sacrifice to the Luo River and Mount Santu. Chang Hong told the Viscount of Liu, “Our visitor has a fierce look. It is not for a sacrifice. They must be going to attack the Rong! The Luhun are very friendly with Chu, and that is surely the reason. You should prepare!” So they went on guard against the Rong. In the ninth month, on the day dingmao, Xun Wu of Jin led an army across at Jijin and had the sacrificial scribes go ahead and offer a victim to the Luo. The Luhun suspected nothing, and the army followed. On the day gengwu it extinguished Luhun, charging it with going over to Chu. Its viscount fled to Chu, and his people to Ganlu, where Zhou took many captives. Xuanzi had dreamed that Duke Wen led Xun Wu by the hand and gave him Luhun. So he had Muzi, that is, Xun Wu, lead the army, and the captives were presented in Duke Wen’s temple.
    readings:
      - {lemma: 數, pinyin: shǔ}
  - first: 010-430a.2
    last: 010-430a.10
    opening: 冬有星孛
    vernacular: 冬季，有彗星出現在大火星旁，光芒向西直到銀河。申須說：「彗星像掃帚，是用來除舊布新的。天上的事總是有所象徵，現在它掃除大火星，等大火星再出現時必定散布災殃，諸侯恐怕要有火災吧！」
    english: In winter a comet appeared in the Great Chen and reached west to the Milky Way. Shen Xu said, “A broom star serves to sweep away the old and spread the new. Events in the heavens are always signs. Now it is sweeping the Fire Star, and when that star comes out, it is sure to spread. The states will surely have fires!”
  - first: 010-430a.11
    last: 010-432a.1
    opening: 梓慎曰往
    vernacular: 梓慎說：「去年我見過它，那就是徵兆。去年大火星出現時它出現，今年大火星出現時它更加明亮，一定要到大火星隱沒時它才潛伏，它和大火星在一起已經很久了，難道不會這樣嗎？大火星出現，在夏曆是三月，在商曆是四月，在周曆是五月。夏曆和天象相合，如果發生火災，大概有四個國家承當，就是宋、衛、陳、鄭吧！宋國是大火星的分野，陳國是太皞的故地，鄭國是祝融的故地，都是火所居的地方。彗星的光芒到達銀河，銀河是水的象徵。衛國是顓頊的故地，所以叫帝丘，它的星是大水，水是火的丈夫。火災大概在丙子日或壬午日發生吧！那是水火相配的日子。如果大火星隱沒而彗星潛伏，就一定在壬午日，不會超過大火星再出現的那個月。」鄭國的裨竈對子產說：「宋、衛、陳、鄭四國將在同一天發生火災。如果我們用瓘斝、玉瓚來祭神，鄭國一定不會起火。」子產不給。
    english: 'Zi Shen said, “I saw it last year, and that was the first sign. It appeared when the Fire Star came out. This year it was brighter when the Fire Star came out, and it is sure to hide when the Fire Star sets. It has long dwelt with Fire. How could it be otherwise? The Fire Star comes out in the third month of Xia, the fourth of Shang and the fifth of Zhou. The Xia reckoning fits the heavens. If fires break out, four states will bear them: surely Song, Wey, Chen and Zheng! Song is the region of the Great Chen, Chen the old seat of Taihao, and Zheng that of Zhurong. All are houses of fire. The comet reached the Milky Way, which is a sign of water. Wey is the old seat of Zhuanxu and so is called Diqiu. Its star is the Great Water, and water is the husband of fire. They will surely break out on a bingzi or renwu day, when water and fire join. If the comet hides when the Fire Star sets, it is certain to be renwu, no later than the month when that star reappears.” Pi Zao of Zheng told Zichan, “Song, Wey, Chen and Zheng will have fires on the same day. If we sacrifice with the jade goblet and jade ladle, Zheng is sure not to burn.” Zichan would not give them.'
    readings:
      - {lemma: 見, context: 見今, pinyin: xiàn}
      - {lemma: 與, context: 與不, pinyin: yú}
      - {lemma: 見, context: 其見, pinyin: xiàn}
  - first: 010-432a.2
    last: 010-433a.1
    opening: 吳伐楚陽
    vernacular: 吳國攻打楚國，陽匄做令尹，占卜作戰的結果，不吉利。司馬子魚說：「我們佔據上游，為什麼不吉利？況且楚國的慣例，是由司馬向龜甲致辭，請讓我重新占卜。」他致辭說：「我帶著部屬戰死，楚軍跟著上去，但願大獲全勝！」結果吉利。兩軍在長岸交戰，子魚先戰死，楚軍跟著上去，大敗吳軍，繳獲了吳王乘坐的船餘皇。楚國派隨國人和後到的人看守它，環繞著船挖了深溝，直挖到泉水，在通道裡填滿木炭，列陣等候命令。吳國的公子光向部眾請求說：「丟了先王的座船，難道只是我的罪過，大家也有份。請讓我借助大家的力量把它奪回來，以求免於一死。」部眾答應了。他派三個長鬍鬚的人潛伏在船邊，說：「我喊餘皇，你們就答應。軍隊夜裡跟上去。」他喊了三次，三個人輪流答應。楚國人循聲殺了他們。楚軍陣勢混亂，吳國人把他們打得大敗，奪回餘皇而歸。
    english: 'Wu attacked Chu. Yang Gai, the prime minister, divined about giving battle, and it was not auspicious. The marshal Ziyu said, “We are upstream. Why should it not be auspicious? Besides, by Chu custom it is the marshal who charges the tortoise. Let me divine again.” His charge was, “If I, Fang, die with my men and the Chu army follows up, may we win a great victory!” It was auspicious. They fought at Chang’an. Ziyu died first, the Chu army followed up, and they routed Wu and captured its royal ship, the Yuhuang. They had the men of Sui and the latecomers guard it. These dug a trench around it down to the water level, filled the passage with charcoal, and stood in formation awaiting orders. Prince Guang of Wu appealed to his men: “To have lost the former king’s ship is not my offense alone. You all share it. Let me retake it with your help and save us from death.” They agreed. He had three long-bearded men hide beside the ship, and said, “When I call ‘Yuhuang,’ answer. The army will follow in the night.” He called three times, and they answered in turn. The men of Chu went after them and killed them. The Chu army fell into confusion, and Wu routed it and took the Yuhuang home.'
    readings:
      - {lemma: 乘, context: 其乘, pinyin: shèng}
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 乘, context: 之乘, pinyin: shèng}
      - {lemma: 長, context: 長鬣, pinyin: cháng}
