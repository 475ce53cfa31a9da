section: zuo-huan
title: {zh: 高渠彌弒昭公, en: Gao Qumi Assassinates Duke Zhao}
subtitle: {zh: 桓公十七年, en: 'Duke Huan, year 17 (695 BCE)'}
aliases: [疆埸之事, Gao Qu Mi Shi Zhao Gong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭昭公做太子時反對重用高渠彌，復位才兩年，就被心懷恐懼的高渠彌殺了。君子與公子達各下一句評語，一句說死者看人沒錯，一句說兇手報復過分。前半還有桓公對邊吏的訓示，以及天子、諸侯掌管曆法的官制。
  en: As heir, Duke Zhao of Zheng opposed Gao Qumi’s promotion; two years after regaining the throne he is killed by the frightened minister. Two brief verdicts follow, one on the victim’s judgment and one on the killer’s excess. Earlier entries give advice on guarding a frontier and describe the calendar officials.
anthology: 鄭莊公當年要提拔高渠彌做卿，太子忽討厭這個人，再三勸阻，父親沒有聽。後來太子忽做了國君，高渠彌日夜不安，生怕遭到清算，索性先動手殺了他，另立公子亹。有人說，昭公討厭此人，果然沒有看錯。魯國的公子達卻說：別人不過是討厭他，他就要人家的命，這樣的人遲早會被處死。
retained:
  - {segment: 002-249a.2, text: 五月丙午, reason: 'Edition difference, not a copying error: a witness adds 夏.'}
  - {segment: 002-262a.8, text: 厎, reason: 厎 and 底 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 002-263a.10, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 002-247a.2
    last: 002-254a.3
    opening: 十有七年
    kind: annals
    vernacular: 十七年春季正月丙辰日，桓公會見齊侯、紀侯，在黃地結盟。二月丙午日，桓公會見邾儀父，在趡地結盟。五月丙午日，魯軍和齊軍在奚地交戰。六月丁丑日，蔡侯封人去世。秋季八月，蔡季從陳國回到蔡國。癸巳日，安葬蔡桓侯。魯軍和宋國人、衛國人攻打邾國。冬季十月初一，發生日食。
    english: In the seventeenth year, in spring, in the first month, on the day bingchen, the duke met the Marquises of Qi and Ji and made a covenant at Huang. In the second month, on the day bingwu, he met Yifu of Zhu and made a covenant at Cui. In the fifth month, on the day bingwu, we fought the Qi army at Xi. In the sixth month, on the day dingchou, Fengren, Marquis of Cai, died. In autumn, in the eighth month, Cai Ji returned from Chen to Cai. On the day guisi, Marquis Huan of Cai was buried. We attacked Zhu with the men of Song and Wey. In winter, in the tenth month, on the first day, there was an eclipse of the sun.
    variants:
      - lemma: 會
        context: 會邾
        kind: textual
        text: 及
        witness: guliang
        note:
          zh: 《穀梁》作「公及邾儀父」。「及」表示魯君主動，「會」則是應邀赴會。
          en: The Guliang has 及, “with,” which in its reading implies Lu’s initiative; 會 means attending a meeting.
      - lemma: 奚
        kind: textual
        text: 郎
        witness: guliang
        note:
          zh: 《穀梁》作「戰于郎」，交戰地點與《左傳》的奚不同。
          en: The Guliang places the battle at Lang instead of Xi.
  - first: 002-256a.2
    last: 002-262a.1
    opening: 十七年春
    vernacular: 十七年春季，在黃地結盟，是為了使齊、紀和好，並且商量衛國的事。和邾儀父在趡地結盟，是重申蔑地的盟約。夏季，和齊軍在奚地交戰，是邊境上的衝突。當時齊國人侵犯魯國邊境，邊境的官吏前來報告。桓公說：「邊境上的事，要謹慎守住自己的一邊，防備意外，姑且盡力做好準備。事情來了就迎戰，又何必請示呢？」蔡桓侯去世。蔡國人從陳國召回蔡季。秋季，蔡季從陳國回到蔡國，經文這樣稱呼他，是因為蔡國人讚許他。攻打邾國，是宋國的意思。
    english: 'In the seventeenth year, in spring, the covenant at Huang was to reconcile Qi and Ji and to consult about Wey. The covenant with Yifu of Zhu at Cui renewed that of Mie. In summer, the battle with the Qi army at Xi was a border affair. The men of Qi had encroached on Lu’s frontier, and the border officer came to report it. The duke said, “In frontier matters, guard your own side carefully and prepare for the unexpected. Just make every preparation. When trouble comes, fight. Why ask for instructions?” Marquis Huan of Cai died, and the people of Cai summoned Cai Ji from Chen. In autumn, “Cai Ji returned from Chen to Cai”: the people of Cai thought well of him. The attack on Zhu was Song’s wish.'
  - first: 002-262a.2
    last: 002-263a.1
    opening: 冬十月朔
    vernacular: 冬季十月初一，發生日食。經文不記日子的干支，是史官漏記了。天子有日官，諸侯有日御。日官位居卿列，推算曆日，這是禮制。日御不弄錯日期，在朝廷上頒告百官。
    english: In winter, in the tenth month, on the first day, there was an eclipse of the sun. The day’s name is not recorded because the officials missed it. The Son of Heaven has a calendar officer, and lords have calendar attendants. The calendar officer ranks as a minister and fixes the days; this accords with ritual. The attendants keep the days without error and give them to the officials at court.
    variants:
      - lemma: 厎
        kind: textual
        text: 底
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「底」。「厎」是推致、定準，兩字只差一點，傳刻時常相混。
          en: The Sibu Congkan edition has 底. The two characters differ by one dot; 厎 means to bring about or fix.
  - first: 002-263a.2
    last: 002-265a.1
    opening: 初鄭伯將
    vernacular: 當初，鄭莊公準備讓高渠彌做卿，昭公厭惡他，堅決勸阻，莊公不聽。昭公即位後，高渠彌怕他殺掉自己，辛卯日，殺了昭公，立公子亹為君。君子說：「昭公很清楚自己該厭惡的是誰。」公子達說：「高伯恐怕要被誅殺吧！他報復怨恨太過分了。」
    english: Earlier, the Earl of Zheng had meant to make Gao Qumi a minister. The future Duke Zhao hated him and protested strongly, but was not heeded. When Duke Zhao was established, Gao feared that he would be killed. On the day xinmao, he assassinated the duke and established Prince Wei. The gentleman says, “Duke Zhao knew whom to hate.” Prince Da said, “Gao Bo will surely be executed! He has repaid dislike far too harshly.”
    readings:
      - {lemma: 惡, context: 惡已, pinyin: wù}
