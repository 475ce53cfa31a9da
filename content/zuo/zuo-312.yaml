section: zuo-ai
title: {zh: 趙鞅卜救鄭, en: Zhao Yang Divines About Rescuing Zheng}
subtitle: {zh: 哀公九年, en: 'Duke Ai, year 9 (486 BCE)'}
aliases: [吳城邗, 邗溝, Zhao Yang Bu Jiu Zheng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前486年，鄭軍在雍丘被宋國全殲。趙鞅為是否救鄭而占卜，三位史官據龜兆各作解說，陽虎又用《周易》占筮，結論相同，可見當時卜、筮並用的情形。「吳城邗，溝通江、淮」一句，則是大運河最早一段的記錄。
  en: In 486 BCE Song destroys a Zheng army, and Zhao Yang divines about intervening. Three scribes interpret one crack in the shell and Yang Hu consults the Zhouyi, showing how the two methods were used together. One brief sentence records Wu’s canal from the Yangzi to the Huai, the Grand Canal’s earliest stretch.
anthology: 鄭國大夫的寵臣想要封邑，國內沒有地可給，便去包圍宋國的雍丘。宋軍反過來圍住他們，每天挪一次營，築一段壘，等到壁壘合攏，鄭軍放聲大哭。晉國的趙鞅想去救鄭，先請三位史官看龜兆，都說不宜同宋國為敵；陽虎再用《周易》占筮，也說宋國正當吉時。趙鞅於是打消了出兵的念頭。
corrections:
  - {segment: 012-152a.9, old: 予商, new: 子商, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 012-152a.31, old: ䷊, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 012-152a.31, old: ䷄, new: '', reason: Hexagram symbol; the name precedes it.}
paragraphs:
  - first: 012-141a.2
    last: 012-145a.2
    opening: 九年春王
    kind: annals
    vernacular: 魯哀公九年春季，周曆二月，安葬杞僖公。宋國的皇瑗率軍在雍丘全殲鄭軍。夏季，楚國人攻打陳國。秋季，宋公攻打鄭國。冬季十月。
    english: In the ninth year, in spring, in the king’s second month, Duke Xi of Qǐ was buried. Huang Yuan of Song led an army and took the Zheng army at Yongqiu. In summer the men of Chu attacked Chen. In autumn the Duke of Song attacked Zheng. Winter, the tenth month.
  - first: 012-147a.2
    last: 012-148a.1
    opening: 九年春齊
    vernacular: 九年春季，齊侯派公孟綽到吳國辭謝出兵。吳王說：「去年寡人聽到了貴國的命令，如今又改變了，不知道該聽從哪一個，寡人將要前去，當面接受貴君的命令。」
    english: In the ninth year, in spring, the Marquis of Qi sent Gongmeng Chuo to tell Wu that its troops were not needed. The Viscount of Wu said, “Last year I heard your command, and now you change it. Not knowing which to follow, I shall come and receive your ruler’s orders in person.”
    variants:
      - lemma: 綽
        kind: textual
        text: 卓
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「公孟卓」，是這位齊國使者名字的另一寫法。
          en: The Shiwen records 卓 in another copy, a second spelling of the Qi envoy’s name.
  - first: 012-148a.2
    last: 012-152a.1
    opening: 鄭武子賸
    vernacular: 鄭國武子賸的寵臣許瑕請求封邑，沒有地方可以給他。許瑕請求到國外奪取，武子賸答應了，所以包圍宋國的雍丘。宋國的皇瑗包圍鄭軍，每天遷移營地，修築壁壘，直到壁壘合攏。鄭軍放聲大哭。子姚，也就是武子賸，前去救援，被打得大敗。二月甲戌日，宋國在雍丘全殲鄭軍，下令不殺有才能的人，把郟張和鄭羅帶了回去。夏季，楚國人攻打陳國，是因為陳國投靠了吳國。宋公攻打鄭國。秋季，吳國在邗地築城，開鑿運河，貫通長江和淮水。
    english: Xu Xia, a favorite of Wu Zisheng of Zheng, asked for a town, and there was none to give him. He asked to take one abroad and was allowed to, so he besieged Yongqiu in Song. Huang Yuan of Song surrounded the Zheng army, shifting his camp each day until his ramparts met. The Zheng troops wailed. Zisheng, styled Ziyao, came to their aid and was routed. In the second month, on the day jiaxu, Song took the Zheng army at Yongqiu, gave orders to spare the able, and brought back Jia Zhang and Zheng Luo. In summer Chu attacked Chen because Chen had gone over to Wu. The Duke of Song attacked Zheng. In autumn Wu walled Han and dug a canal joining the Yangzi and the Huai.
  - first: 012-152a.2
    last: 012-153a.1
    opening: 晉趙鞅卜
    vernacular: 晉國的趙鞅為救援鄭國而占卜，得到水流向火的兆象，請史趙、史墨、史龜來判斷吉凶。史龜說：「『這叫作陽氣下沉，可以發兵，利於攻打姜姓，不利於攻打子姓的商人後裔。』攻打齊國是可以的，同宋國為敵不吉利。」史墨說：「趙氏的姓『盈』，是水的名稱；宋國的姓『子』，是水的方位。名稱和方位相當，不可以冒犯。炎帝是火師，姜姓是他的後代。水能勝火，攻打姜姓是可以的。」史趙說：「這叫作好像河水漲滿，不可以游過去。鄭國正有罪，不可以救。救鄭國就不吉利，別的我不知道。」陽虎用《周易》占筮，得到《泰》卦變為《需》卦，說：「宋國正當吉利，不可以同它為敵。微子啟是帝乙的長子。宋國和鄭國是甥舅之國。爻辭裡的『祉』，就是福祿。如果帝乙的長子嫁妹妹而得到吉祥福祿，我們哪裡能得到吉利呢？」於是作罷。
    english: Zhao Yang of Jin divined about rescuing Zheng and got the sign of water moving toward fire. He asked Scribes Zhao, Mo and Gui to interpret it. Scribe Gui said, “‘This is called sunken yang. Troops may be raised. It favors attacking Jiang, and does not favor attacking Zi of Shang.’ You may attack Qi, but to oppose Song is unlucky.” Scribe Mo said, “Your clan name, Ying, is a name of water, and Song’s, Zi, is the position of water. Name and position are matched, and you cannot assail it. The Flame Emperor was master of fire, and the Jiang clan are his descendants. Water overcomes fire, so you may attack Jiang.” Scribe Zhao said, “This is called ‘like a river in flood,’ which cannot be swum. Zheng is at fault just now and cannot be rescued. To rescue Zheng is unlucky; more than that I do not know.” Yang Hu cast the stalks by the Zhouyi and got Tai changing to Xu. He said, “Song is in luck just now and cannot be engaged. Its founder, Weizi Qi, was Di Yi’s eldest son. Song and Zheng are related by marriage. ‘Blessing’ means prosperity. If Di Yi’s eldest son gives his sister in marriage and has good fortune and prosperity, how can the good fortune be ours?” So they gave it up.
    readings:
      - {lemma: 沈, pinyin: chén}
    variants:
      - lemma: 盈
        kind: loan
        text: 嬴
        note:
          zh: 「盈」通「嬴」，是趙氏的姓；史墨借「盈」字水滿的意思，把它說成水名。
          en: 盈 stands for 嬴, the Zhao family’s clan name. Scribe Mo uses its sense “brimming” to link it with water.
  - first: 012-153a.2
    last: 012-154a.1
    opening: 冬吳子使
    vernacular: 冬季，吳王派人前來，通知魯國整備軍隊，攻打齊國。
    english: In winter the Viscount of Wu sent to tell us to ready our army for an attack on Qi.
