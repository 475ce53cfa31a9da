section: zuo-xiang
title: {zh: 祁奚舉賢, en: Qi Xi Recommends His Enemy and His Son}
subtitle: {zh: 襄公三年, en: 'Duke Xiang, year 3 (570 BCE)'}
aliases: [祁奚薦賢, 外舉不避仇, 內舉不避親, 無偏無黨, 雞澤之盟, Qi Xi Ju Xian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 祁奚告老，先推薦自己的仇人接任，仇人死了，又推薦自己的兒子。君子稱讚他只看人是否勝任，既不為避嫌而討好，也不因親近而偏私，後世「外舉不避仇，內舉不避親」的說法即由此事而來。同年楚國的子重伐吳失利，憂憤而死。
  en: Asked to name his successor, Qi Xi names his enemy, and when that man dies, his own son. The gentleman praises him for considering fitness alone, and the story became the standard example of impartial recommendation. In the same year Zichong of Chu, worsted by Wu, dies of chagrin.
anthology: 祁奚年老請求退休，晉侯問誰能接替他。他說解狐可以，而解狐正是他的仇人。解狐還沒上任就死了，晉侯再問，他說：祁午可以。祁午是他的兒子。這時他的副手也去世了，他又推薦了副手的兒子。推舉仇人不是討好，推舉兒子不是偏心，他只回答了一個問題：誰做得了這件事。
corrections:
  - {segment: 009-52a.6, old: 駕、, new: 駕，, reason: Enumeration comma used after a topic.}
  - {segment: 009-52a.8, old: 廖、, new: 廖，, reason: Enumeration comma used after a topic.}
  - {segment: 009-53a.1, old: 心病而, new: 心疾而, reason: 'Received reading 疾, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-54a.7, old: 易不, new: 易，不, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-56a.10, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-56a.21, old: 云，, new: 云：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-41a.2
    last: 009-49a.3
    opening: 三年春楚
    kind: annals
    vernacular: 三年春天，楚國的公子嬰齊率領軍隊攻打吳國。襄公前往晉國。夏四月壬戌日，襄公與晉侯在長樗結盟。襄公從晉國回來。六月，襄公會見單子、晉侯、宋公、衛侯、鄭伯、莒子、邾子、齊國世子光。己未日，在雞澤共同結盟。陳侯派袁僑到會。戊寅日，叔孫豹和諸侯的大夫與陳國的袁僑結盟。秋天，襄公從盟會回國。冬天，晉國的荀罃率領軍隊攻打許國。
    english: In the third year, in spring, Prince Yingqi of Chu led an army and attacked Wu. The duke went to Jin. In summer, in the fourth month, on the day renxu, the duke made a covenant with the Marquis of Jin at Changchu. The duke returned from Jin. In the sixth month the duke met the Viscount of Shan, the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Viscount of Ju, the Viscount of Zhu and Guang, heir of Qi. On the day jiwei they made a covenant together at Jize. The Marquis of Chen sent Yuan Qiao to the meeting. On the day wuyin, Shusun Bao and the grandees of the lords made a covenant with Yuan Qiao of Chen. In autumn the duke returned from the meeting. In winter Xun Ying of Jin led an army and attacked Xu.
  - first: 009-51a.2
    last: 009-53a.1
    opening: 三年春楚
    vernacular: 三年春天，楚國的子重攻打吳國，組織了一支經過挑選的軍隊。攻克鳩茲，到達衡山。派鄧廖率領三百名穿絲帶連綴鎧甲的車兵、三千名穿熟帛連綴鎧甲的步兵去侵襲吳國。吳國人攔腰截擊，俘獲了鄧廖。能夠逃脫的，只有八十名車兵、三百名步兵。子重回國，在祖廟慶功後才三天，吳國人就攻打楚國，奪取了駕地。駕，是上等的城邑；鄧廖，也是楚國的良將。君子認為「子重在這次戰役中，得到的不如失去的多」。楚國人因此責怪子重。子重為此苦惱，於是得了心病而死。
    english: In the spring of the third year, Zichong of Chu attacked Wu with a picked army. He captured Jiuzi and reached Mount Heng, then sent Deng Liao to invade Wu with three hundred men in corded armor and three thousand in silk-laced armor. The men of Wu intercepted them and captured Deng Liao. Only eighty of the first kind and three hundred of the second escaped. Three days after Zichong had come home and drunk to his return in the temple, Wu attacked Chu and took Jia. Jia was a fine town, and Deng Liao one of Chu’s finest men. The gentleman says, “In this campaign Zichong gained less than he lost.” The men of Chu blamed him for it. He took it hard, fell ill in his mind and died.
    readings:
      - {lemma: 重, context: 重伐, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 被, context: 百被, pinyin: pī}
      - {lemma: 要, pinyin: yāo}
      - {lemma: 被, context: 十被, pinyin: pī}
      - {lemma: 重, context: 重歸, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重於, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重子, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重病, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
  - first: 009-53a.2
    last: 009-54a.1
    opening: 公如晉始
    vernacular: 襄公前往晉國，這是第一次去朝見。夏天，在長樗結盟。孟獻子擔任贊禮。襄公向晉侯叩頭。知武子說：「有天子在，您卻屈尊行叩頭的大禮，我們國君感到惶恐。」孟獻子說：「因為敝國孤處在東方的邊遠之地，緊挨著仇敵，我們國君只有指望貴國國君，怎敢不叩頭？」
    english: The duke went to Jin on his first court visit. In summer they made a covenant at Changchu, with Meng Xianzi assisting, and the duke bowed his head to the ground. Zhi Wuzi said, “While there is a Son of Heaven, it alarms our ruler that you should stoop to such a bow.” Meng Xianzi said, “Our humble state lies isolated on the eastern edge, very close to its enemies, and our ruler has only yours to look to. Dare he not bow his head to the ground?”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
  - first: 009-54a.2
    last: 009-55a.1
    opening: 晉為鄭服
    vernacular: 晉國因為鄭國已經順服，又想與吳國修好，準備會合諸侯。派士匄告訴齊國說：「我們國君派我前來，是因為近年來不太平，對意外又缺少戒備，我們國君希望與幾位兄弟相見，商量怎樣對付不和協的國家。請您光臨，特派我來請求結盟。」齊侯想不答應，又怕被說成不和協，於是在耏水外邊結了盟。
    english: Because Zheng had submitted, and wishing also to cultivate Wu’s friendship, Jin planned to assemble the lords. It sent Shi Gai to tell Qi, “Our ruler has sent me because the times are not easy and we are unprepared for the unforeseen. He wishes to meet a few of his brothers and take counsel about the uncooperative. He asks you to attend, and has sent me to beg a covenant.” The Marquis of Qi wanted to refuse, but found it awkward to be uncooperative, so he made a covenant beyond the Er River.
    readings:
      - {lemma: 為, context: 為鄭, pinyin: wèi}
      - {lemma: 好, pinyin: hào}
  - first: 009-55a.2
    last: 009-57a.1
    opening: 祁奚請老
    vernacular: 祁奚請求告老，晉侯問誰可以接替他。他推舉解狐，那是他的仇人，正要任命，解狐卻死了。晉侯又問他。他回答說：「我的兒子祁午可以。」這時羊舌職也死了，晉侯說：「誰可以接替他？」他回答說：「他的兒子羊舌赤可以。」於是任命祁午為中軍尉，羊舌赤輔佐他。君子認為祁奚「在這件事上能夠舉薦好人。推舉自己的仇人，不是諂媚；立自己的兒子，不是偏私；舉薦自己的副手，不是結黨。《商書》說：『不偏私，不結黨，王道多麼寬廣』，說的就是祁奚吧。解狐得到推舉，祁午得到職位，羊舌赤得到官職，設立一個官職而成就了三件事，這是能夠舉薦好人。正因為自己好，所以能舉薦與自己同類的人。《詩》說：『正因為他有這樣的德行，所以舉薦的人也像他』，祁奚就是這樣。」
    english: 'Qi Xi asked to retire, and the Marquis of Jin asked who should succeed him. He named Xie Hu, who was his enemy; but Xie Hu died as he was about to be appointed. Asked again, he replied, “My son Wu will do.” At this time Yangshe Zhi died, and the marquis said, “Who can replace him?” He replied, “His son Chi will do.” So Qi Wu was made commandant of the central army, with Yangshe Chi as his second. The gentleman says of Qi Xi, “In this he was able to recommend the good. In naming his enemy he was not flattering, in advancing his son he was not partial, and in recommending his deputy he was not forming a faction. The Documents of Shang says, ‘No partiality, no faction: broad is the royal way.’ That describes Qi Xi. Xie Hu was recommended, Qi Wu gained a position and Yangshe Chi an office. In filling one post he accomplished three things, because he could recommend the good. Only because he was good could he recommend his own kind. The Songs says, ‘It is because he has it in him that they are like him.’ Qi Xi had it.”'
    readings:
      - {lemma: 比, pinyin: bì}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 諂
        kind: textual
        text: 謟
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「謟」。此字本音「滔」，意為疑惑，古書常因形近而用來寫諂媚的「諂」；《釋文》的注音支持「諂」。
          en: The Sibu congkan edition has 謟, properly “doubt,” often written for its look-alike “flatter.” The Shiwen’s pronunciation supports “flatter.”
    famousLines:
      - {lemma: 稱其讎不為諂立其子不為比, english: In naming his enemy he was not flattering; in advancing his son he was not partial.}
  - first: 009-57a.2
    last: 009-60a.1
    opening: 六月公會
    vernacular: 六月，襄公會見單頃公和諸侯。己未日，在雞澤共同結盟。晉侯派荀會到淮水邊迎接吳子，吳子沒有來。楚國的子辛做令尹，侵奪小國來滿足私欲，陳成公便派袁僑到會求和。晉侯派和組父通告諸侯。秋天，叔孫豹和諸侯的大夫與陳國的袁僑結盟，這是因為陳國請求歸服。
    english: In the sixth month the duke met Duke Qing of Shan and the lords, and on the day jiwei they made a covenant together at Jize. The Marquis of Jin sent Xun Hui to meet the Viscount of Wu on the Huai, but he did not come. Zixin, now prime minister of Chu, was preying on the small states, so Duke Cheng of Chen sent Yuan Qiao to the meeting to seek peace. The Marquis of Jin had He Zufu inform the lords. In autumn Shusun Bao and the grandees of the lords made a covenant with Yuan Qiao, since Chen had asked to submit.
    readings:
      - {lemma: 頃, pinyin: qīng}
      - {lemma: 父, pinyin: fǔ}
