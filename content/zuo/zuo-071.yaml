section: zuo-xi
title: {zh: 齊桓公伐楚盟屈完, en: Duke Huan of Qi Attacks Chu and Covenants with Qu Wan}
subtitle: {zh: 僖公四年, en: 'Duke Xi, year 4 (656 BCE)'}
aliases: [風馬牛不相及, 召陵之盟, 包茅不入, 問諸水濱, Qi Huan Gong Fa Chu Meng Qu Wan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 南北兩強第一次正面相遇，卻沒有交鋒，全憑言辭較量。管仲舉出兩條罪狀，楚使認小罪而推大罪；桓公炫耀兵力，屈完答以方城、漢水。雙方都留了餘地，終於在召陵結盟。讀時留意每句客氣話裡的鋒芒。
  en: The great powers of north and south meet for the first time and fight only with words. Guan Zhong brings two charges; Chu admits the small one and shrugs off the large. Duke Huan parades his army; Qu Wan points to Chu’s mountains and river. Notice the edge beneath every courtesy.
anthology: 齊桓公率八國之師來到楚境。楚王派人問：你在北，我在南，風馬牛不相及，來做什麼？管仲說：你們不進貢包茅，周昭王南巡也沒回去。楚使答：貢品是我們的錯，昭王的事請去問漢水。後來桓公擺開大軍給屈完看，說誰能抵擋。屈完說：您用德，誰敢不服？您用武，我們有方城作城、漢水作池。雙方於是結盟。
corrections:
  - {segment: 005-60a.22, old: 漢以, new: 漢水以, reason: 水 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 005-60a.23, old: 雖君之眾, new: 雖眾, reason: 君之 is intruded; absent from siku-zuo.}
paragraphs:
  - first: 005-49a.2
    last: 005-56a.8
    opening: 四年春王
    kind: annals
    vernacular: 四年春季，周曆正月，僖公會同齊侯、宋公、陳侯、衛侯、鄭伯、許男、曹伯侵襲蔡國。蔡國潰敗，接著攻打楚國，駐紮在陘地。夏季，許男新臣去世。楚國的屈完來到軍中請盟，在召陵結盟。齊國人扣押陳國的轅濤塗。秋季，魯軍和江國人、黃國人攻打陳國。八月，僖公伐楚歸來。安葬許穆公。冬季十二月，公孫茲率軍會同齊國人、宋國人、衛國人、鄭國人、許國人、曹國人侵襲陳國。
    english: In the fourth year, in spring, in the king’s first month, the duke joined the Marquis of Qi, the Duke of Song, the Marquises of Chen and Wey, the Earl of Zheng, the Baron of Xu and the Earl of Cao in invading Cai. Cai collapsed, and they went on to attack Chu, encamping at Xing. In summer, Xinchen, Baron of Xu, died. Qu Wan of Chu came to make a covenant with the armies, and it was made at Shaoling. The men of Qi seized Yuan Taotu of Chen. In autumn, we attacked Chen with the men of Jiang and Huang. In the eighth month, the duke returned from attacking Chu. Duke Mu of Xu was buried. In winter, in the twelfth month, Gongsun Zi led troops to join the men of Qi, Song, Wey, Zheng, Xu and Cao in invading Chen.
    variants:
      - lemma: 轅
        kind: textual
        text: 袁
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》的經文都作「袁濤塗」；後世袁姓即以他為先祖。
          en: The Gongyang and Guliang Annals both write Taotu’s surname 袁, as the later Yuan family that claims him does.
  - first: 005-58a.2
    last: 005-59a.1
    opening: 四年春齊
    vernacular: 四年春季，齊侯率領諸侯的軍隊侵襲蔡國。蔡國潰敗，接著攻打楚國。楚王派使者到軍中說：「您住在北海，我住在南海，就是馬牛走失也跑不到對方境內，沒想到您踏上了我的土地，是什麼緣故？」管仲回答說：「從前召康公命令我們的先君太公說：『五等諸侯、九州之長，你都可以征討，以輔佐周室！』賜給我們先君征伐的範圍，東到大海，西到黃河，南到穆陵，北到無棣。你們該進貢的成束菁茅沒有送來，天子的祭祀供應不上，沒有東西濾酒，我特來追究。昭王南巡沒有回去，我特來責問。」使者回答說：「貢品沒有送去，是敝國國君的過錯，怎敢不供給？昭王沒有回去，您還是到水邊去問吧！」諸侯的軍隊前進，駐紮在陘地。
    english: In the fourth year, in spring, the Marquis of Qi invaded Cai with the lords’ armies. Cai collapsed, and he went on to attack Chu. The Viscount of Chu sent an envoy to the armies to say, “You live by the northern sea and I by the southern. Even our straying horses and cattle never meet. I did not expect you to set foot on my land. Why have you?” Guan Zhong replied, “Long ago Duke Kang of Shao charged our former ruler Taigong, ‘The five ranks of lords and the nine chiefs are yours to chastise, in support of the house of Zhou.’ He gave him leave to tread east to the sea, west to the Yellow River, south to Muling and north to Wudi. Your tribute of bundled reeds has not come, so the king’s sacrifices are unsupplied and there is nothing to strain the wine. This I have come to demand. King Zhao marched south and did not return. This I have come to ask about.” The reply was, “That the tribute has not come is our ruler’s fault. How dare we not supply it? As for King Zhao’s not returning, you had better ask at the water’s edge!” The armies advanced and encamped at Xing.
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 共
        context: 共無
        kind: textual
        text: 供
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「供」，點明「不共」是供應不上。
          en: The Shiwen records 供, making plain that the word means “supplied.”
    famousLines:
      - {lemma: 風馬牛不相及, english: Even our straying horses and cattle never meet.}
  - first: 005-59a.2
    last: 005-61a.1
    opening: 夏楚子使
    vernacular: 夏季，楚王派屈完到諸侯軍中。諸侯的軍隊後退，駐紮在召陵。齊侯把諸侯的軍隊排列好，和屈完同車觀看。齊侯說：「這難道是為了我嗎？是為了延續先君的友好，和我一同友好，怎麼樣？」屈完回答說：「承蒙您為敝國的社稷求福，屈尊接納敝國國君，這正是他的心願。」齊侯說：「用這樣的大軍作戰，誰能抵擋？用這樣的大軍攻城，哪座城攻不下？」屈完回答說：「您如果用德行安撫諸侯，誰敢不服？您如果用武力，楚國就把方城山當城牆，把漢水當護城河，您的軍隊雖多，也沒有地方用。」屈完和諸侯結了盟。
    english: In summer, the Viscount of Chu sent Qu Wan to the armies, which withdrew and encamped at Shaoling. The Marquis of Qi drew up the lords’ troops and rode with Qu Wan to review them. He said, “Is this for my own sake? It is to continue the friendship of our former rulers. Will you join in friendship with me?” Qu Wan replied, “If you graciously seek blessings for our altars and condescend to accept our ruler, that is his wish.” The marquis said, “If I fight with this host, who can withstand it? If I attack a city with it, what city will not fall?” He replied, “If you soothe the lords with virtue, who will dare not submit? If you use force, Chu will have the Fangcheng range for its wall and the Han River for its moat. Many as your men are, you will have no use for them.” Qu Wan made a covenant with the lords.
    readings:
      - {lemma: 為, context: 為先, pinyin: wèi}
      - {lemma: 好, context: 好是, pinyin: hào}
  - first: 005-61a.2
    last: 005-62a.1
    opening: 陳轅濤塗
    vernacular: 陳國的轅濤塗對鄭國的申侯說：「軍隊從陳、鄭兩國之間經過，兩國一定非常困乏。如果往東方走，向東夷炫耀武力，沿著海邊回去，那就好了。」申侯說：「好。」濤塗把這個主意告訴齊侯，齊侯答應了。申侯卻去進見，說：「軍隊在外已久，很疲憊了，如果往東方走而遇到敵人，恐怕不能作戰。如果從陳、鄭之間經過，由兩國供給糧食和草鞋，那就好了。」齊侯很高興，把虎牢賞給他。扣押了轅濤塗。
    english: Yuan Taotu of Chen said to Shen Hou of Zheng, “If the armies pass between Chen and Zheng, our states will suffer badly. It would be well if they went east, showed their strength to the Eastern Yi and returned along the coast.” Shen Hou said, “Good.” Taotu proposed it, and the Marquis of Qi agreed. Then Shen Hou had an audience and said, “The troops are worn out. If they go east and meet an enemy, I fear they will be useless. It would be well to pass between Chen and Zheng, which can supply their food and sandals.” The marquis was pleased and gave him Hulao. He seized Yuan Taotu.
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 005-62a.2
    last: 005-65a.1
    opening: 秋伐陳討
    vernacular: 秋季，攻打陳國，是討伐它的不忠。許穆公死在軍中，用侯爵的禮安葬，這是合禮的。凡是諸侯在朝見、盟會時去世，葬禮加一等；為天子的事而死，加二等。在這種情況下，可以用袞衣入殮。冬季，叔孫戴伯率軍會同諸侯的軍隊侵襲陳國。陳國求和，齊國便放回轅濤塗。
    english: In autumn, Chen was attacked to punish its disloyalty. Duke Mu of Xu died with the army and was buried as a marquis. This accorded with ritual. A lord who expires at a court visit or meeting is raised one grade, and one who dies in the king’s service two. In such cases he may be dressed for burial in the dragon robe. In winter, Shusun Daibo led troops to join the lords’ armies in invading Chen. Chen made peace, and Yuan Taotu was sent home.
