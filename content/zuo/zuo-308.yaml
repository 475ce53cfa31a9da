section: zuo-ai
title: {zh: 齊景公立荼, en: Duke Jing of Qi Names the Child Tu}
subtitle: {zh: 哀公五年, en: 'Duke Ai, year 5 (490 BCE)'}
aliases: [私讎不及公, 私仇不及公, Qi Jing Gong Li Tu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前490年，在位五十八年的齊景公去世。他遲遲不立太子，臨終才把幼子荼託給國、高二氏，諸公子四散出奔，給了陳氏奪權的機會。篇首另記王生舉薦仇人、張柳朔以死相報的故事，為范氏的敗亡留下一段佳話。
  en: Duke Jing of Qi dies in 490 BCE after fifty-eight years of rule. Having long refused to name an heir, he leaves the state to a child and scatters his other sons, opening the way for the Chen family. First comes the story of a man who recommends his enemy, and of how that trust is repaid.
anthology: 范氏的家臣王生討厭張柳朔，卻推薦他去治理柏人。主人奇怪地問：他不是你的仇人嗎？王生說：私仇不能牽涉公事，喜歡一個人，不掩蓋他的過錯；討厭一個人，也不抹殺他的長處。後來范氏敗逃，張柳朔叫兒子跟著主人走，自己留下守城，說：王生把死節的責任交給了我，我不能叫他的話落空。他就戰死在柏人。
corrections:
  - {segment: 012-78a.25, old: 三軍事, new: 三軍之事, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 012-79a.1, old: （乎）, new: 乎, reason: Editorial parentheses.}
paragraphs:
  - first: 012-68a.2
    last: 012-73a.3
    opening: 五年春城
    kind: annals
    vernacular: 魯哀公五年春季，在毗地築城。夏季，齊侯攻打宋國。晉國的趙鞅率軍攻打衛國。秋季九月癸酉日，齊侯杵臼去世。冬季，叔還前往齊國。閏月，安葬齊景公。
    english: In the fifth year, in spring, we walled Pi. In summer the Marquis of Qi attacked Song. Zhao Yang of Jin led an army to attack Wey. In autumn, in the ninth month, on the day guiyou, Chujiu, Marquis of Qi, died. In winter Shu Xuan went to Qi. In the intercalary month Duke Jing of Qi was buried.
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 毗
        kind: textual
        text: 比
        witness: gongyang
        note:
          zh: 《公羊》經文作「城比」，「比」「毗」音近，指同一座魯國城邑。
          en: The Gongyang’s Annals has 比, close in sound to 毗, for the same town in Lu.
      - lemma: 杵
        kind: textual
        text: 處
        witness: gongyang
        note:
          zh: 《公羊》經文把齊景公的名字寫作「處臼」，「處」「杵」音近。
          en: The Gongyang’s Annals writes the first syllable of Duke Jing’s name with the near homophone 處.
  - first: 012-75a.2
    last: 012-77a.1
    opening: 五年春晉
    vernacular: 五年春季，晉國包圍柏人，荀寅、士吉射逃往齊國。當初，范氏的家臣王生厭惡張柳朔，卻向范昭子推薦他，讓他治理柏人。昭子說：「這個人不是你的仇人嗎？」王生回答說：「私仇不牽涉公事，喜愛一個人而不忽略他的過錯，厭惡一個人而不抹殺他的長處，這是道義的常規，下臣怎敢違背？」等到范氏出逃，張柳朔對兒子說：「你跟隨主人去，好好努力！我要留下來死守，王生把這份責任交給了我，我不能對他失信。」於是戰死在柏人。
    english: In the fifth year, in spring, Jin besieged Bairen, and Xun Yin and Shi Jiyi fled to Qi. Earlier, Wang Sheng, a retainer of the Fan family, had hated Zhang Liushuo, yet recommended him to Fan Zhaozi as governor of Bairen. Zhaozi said, “Is he not your enemy?” He answered, “Private enmity has no place in public business. To like a man without ignoring his faults, and to hate a man without denying his merits, is the rule of rightness. Would I dare go against it?” When the Fan left, Zhang Liushuo told his son, “Follow our master, and do your best! I will stay and die. Wang Sheng entrusted this to me, and I cannot prove him false.” And he died at Bairen.
    readings:
      - {lemma: 射, pinyin: yì, reason: {zh: 人名, en: A personal name}}
      - {lemma: 惡, context: 惡張, pinyin: wù}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 好, pinyin: hào}
      - {lemma: 惡, context: 惡不, pinyin: wù}
  - first: 012-77a.2
    last: 012-78a.1
    opening: 夏趙鞅伐
    vernacular: 夏季，趙鞅攻打衛國，是由於范氏的緣故，接著包圍了中牟。
    english: In summer Zhao Yang attacked Wey on account of the Fan family and went on to besiege Zhongmou.
  - first: 012-78a.2
    last: 012-79a.1
    opening: 齊燕姬生
    vernacular: 齊景公的夫人燕姬生了兒子，沒有成年就死了。姬妾鬻姒的兒子荼受到寵愛，大夫們怕他做太子，對景公說：「您的年紀大了，還沒有太子，怎麼辦？」景公說：「各位陷在憂慮之中，就會生病，姑且去尋些快樂吧，何必擔心沒有國君？」景公生了病，讓國惠子、高昭子立荼，把其他公子安置到萊地。秋季，齊景公去世。冬季十月，公子嘉、公子駒、公子黔逃往衛國，公子鉏、公子陽生逃來魯國。萊地的人歌唱道：「景公死了啊，不能參加埋葬；三軍的大事啊，不能參加商量。眾位公子啊，眾位公子啊，你們要到哪裡去啊？」
    english: Yan Ji, the consort of Qi, had borne a son who died before he was grown. Tu, son of the concubine Yu Si, was the favorite, and the grandees feared he would be made heir. They said to the duke, “You are advanced in years and have no heir. What is to be done?” He said, “If you live amid worries, gentlemen, you will make yourselves ill. Just think about enjoying yourselves. Why worry about lacking a ruler?” When he fell ill, he had Guo Huizi and Gao Zhaozi install Tu and sent the other princes to Lai. In autumn Duke Jing died. In winter, in the tenth month, Princes Jia, Ju and Qian fled to Wey, and Princes Chu and Yangsheng fled to us. The people of Lai sang, “Duke Jing is dead, and you had no part in the burial. In the affairs of the three armies you have no say. O you many, you many, where will you go?”
    readings:
      - {lemma: 燕, pinyin: yān}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 與, context: 與埋, pinyin: yù}
      - {lemma: 與, context: 與謀, pinyin: yù}
    variants:
      - lemma: 疢
        kind: textual
        text: 疹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「疹」，在此同指疾病，不專指皮膚上的疹子。
          en: The Shiwen records 疹 in some copies, here likewise a general word for illness rather than a rash.
  - first: 012-79a.2
    last: 012-80a.1
    opening: 鄭駟秦富
    vernacular: 鄭國的駟秦富有而奢侈，他只是下大夫，卻常常把卿的車馬服飾陳列在自己的庭院裡。鄭國人厭惡他，把他殺了。子思說：「《詩》說：『在職位上不懈怠，百姓就能得到安息。』不安守自己的職位而能長久的人是很少的。《商頌》說：『不越分，不過度，不敢懈怠偷閒，上天就賜給他許多福祿。』」
    english: Si Qin of Zheng was rich and extravagant. Though only a lower grandee, he constantly displayed a minister’s carriage and robes in his courtyard. The men of Zheng hated him and killed him. Zisi said, “The Songs say, ‘When they are not idle in their places, the people have their rest.’ Few who fail to keep their place last long. The Hymns of Shang say, ‘He did not overstep or go to excess, he dared not be idle, and he was granted many blessings.’”
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 塈, pinyin: xì, reason: {zh: 「塈」在此是休息的意思，讀xì，不是塗抹屋頂。, en: Here 塈 means “to rest” and is read xì; it does not mean “to plaster.”}}
    variants:
      - lemma: 皇
        kind: textual
        text: 遑
        witness: shijing-305
        note:
          zh: 今本《詩經．殷武》作「怠遑」，「遑」指閒暇；其下也沒有子思所引的「命以多福」一句。
          en: The received Song 305 has 遑, “leisure.” It also lacks the next phrase as Zisi quotes it, “granted many blessings.”
