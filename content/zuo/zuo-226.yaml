section: zuo-xiang
title: {zh: 絳縣老人, en: The Old Man of Jiang District}
subtitle: {zh: 襄公三十年, en: 'Duke Xiang, year 30 (543 BCE)'}
aliases: [亥有二首六身, 宋伯姬待姆, Jiang Xian Lao Ren]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 一位服役築城的老人不知道自己的年齡，只記得過了多少個甲子日，晉國朝臣各用史事、字謎和算術推出答案。趙武當面謝罪，給他官職，魯人由此看出晉國還有人才。篇末又記宋伯姬因等候保姆而死於火災。
  en: An aged laborer can give his age only as a count of sixty-day cycles. Jin’s courtiers solve the puzzle with history, a character riddle and arithmetic, and the chief minister apologizes for neglecting him. The passage also records the death of Lady Boji of Song, who would not leave a fire unchaperoned.
anthology: 晉國犒勞築城的役夫，席上有個絳縣老人。人家問他年紀，他說：我不懂記年，只知道出生那天是正月初一甲子日，到現在過了四百四十五個甲子。官吏跑到朝廷去問，師曠一算，七十三歲了。執政趙武把老人請來，道歉說：讓您在泥土裡埋沒這麼久，是我的罪過。於是給他田地和官職，撤了那個徵發老人服役的官。
corrections:
  - {segment: 009-777a.18, old: 焉助之，, new: 焉，助之, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-779a.10, old: 臣、, new: 臣，, reason: Enumeration comma used after a topic.}
  - {segment: 009-783a.7, old: 遇諸, new: 過諸, reason: 'Received reading 過, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-784a.15, old: 女、待, new: 女，待, reason: Enumeration comma used after a topic.}
  - {segment: 009-785a.1, old: 婦、義, new: 婦，義, reason: Enumeration comma used after a topic.}
  - {segment: 009-785a.7, old: 陳、, new: 陳，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-777a.7, text: 圍, reason: 'Edition difference, not a copying error: a witness lacks 圍.'}
  - {segment: 009-783a.10, text: 呼, reason: 呼 and 乎 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-783a.19, text: 為, reason: 'Edition difference, not a copying error: a witness lacks 為.'}
paragraphs:
  - first: 009-767a.2
    last: 009-775a.14
    opening: 三十年春
    kind: annals
    vernacular: 三十年春季，周曆正月，楚王派薳罷來聘問。夏季四月，蔡國的太子般殺了他的國君固。五月甲午日，宋國發生火災，宋伯姬去世。周天子殺了他的弟弟佞夫。王子瑕逃到晉國。秋季七月，叔弓到宋國去，參加宋共姬的葬禮。鄭國的良霄出逃到許國，又從許國進入鄭國，鄭國人殺了良霄。冬季十月，安葬蔡景公。晉國人、齊國人、宋國人、衛國人、鄭國人、曹國人、莒國人、邾國人、滕國人、薛國人、杞國人、小邾國人在澶淵會見，是為了宋國火災的緣故。
    english: In the thirtieth year, in spring, in the king’s first month, the Viscount of Chu sent Wei Pi on a friendly mission. In summer, in the fourth month, Ban, heir of Cai, assassinated his ruler Gu. In the fifth month, on the day jiawu, there was a fire in Song, and Boji of Song died. The Heavenly King killed his younger brother Ningfu. Prince Xia fled to Jin. In autumn, in the seventh month, Shu Gong went to Song for the burial of Gong Ji of Song. Liang Xiao of Zheng fled to Xu, and from Xu entered Zheng; the men of Zheng killed Liang Xiao. In winter, in the tenth month, Duke Jing of Cai was buried. Men of Jin, Qi, Song, Wey, Zheng, Cao, Ju, Zhu, Teng, Xue, Qǐ and Lesser Zhu met at Chanyuan on account of the fire in Song.
    readings:
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 罷
        kind: textual
        text: 頗
        witness: gongyang
        note:
          zh: 《公羊》經文把楚國使者薳罷寫作「薳頗」。
          en: The Gongyang’s Annals calls the Chu envoy Wei Po rather than Wei Pi.
      - lemma: 佞
        kind: textual
        text: 年
        witness: gongyang
        note:
          zh: 《公羊》經文把周王之弟的名字寫作「年夫」，「年」「佞」古音相近。
          en: The Gongyang’s Annals names the king’s brother Nianfu; 年 and 佞 were close in ancient sound.
  - first: 009-777a.2
    last: 009-778a.1
    opening: 三十年春
    vernacular: 三十年春季，周曆正月，楚王派薳罷來聘問，是為新即位的國君通好。穆叔問王子圍執政的情況怎麼樣。薳罷回答說：「我們這些小人吃飯聽差，還怕完不成使命，不能免罪，哪裡能與聞政事？」穆叔一再追問，他也不說。穆叔告訴大夫們說：「楚國的令尹將要發動大事，子蕩會參與其中，他在幫著隱瞞實情了。」
    english: In the spring of the thirtieth year, in the king’s first month, the Viscount of Chu sent Wei Pi on a friendly mission to establish relations for the new ruler. Mushu asked how Prince Wei was governing. He replied, “We petty men eat and do as we are told, and even so fear that we shall fail our orders and not escape blame. How would we know about government?” Pressed, he would not say. Mushu told the grandees, “Chu’s prime minister is going to attempt something great, and Zidang will have a part in it. He is helping to conceal the facts.”
    readings:
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 與, context: 與焉, pinyin: yù}
    variants:
      - lemma: 問王子圍之為政
        kind: textual
        text: 問王子之為政
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說一本和服虔、王肅的本子都沒有「圍」字，只稱「王子」。
          en: The Shiwen says one copy, like Fu Qian’s and Wang Su’s, omitted the name and said only “the prince.”
  - first: 009-778a.2
    last: 009-779a.1
    opening: 子產相鄭
    vernacular: 子產輔佐鄭伯到晉國去，叔向問起鄭國的政事。子產回答說：「我能不能看出結果，就在今年了。駟氏、良氏正在爭鬥，不知道怎樣調停。如果有了結果，我能看到，那時才可以知道。」叔向說：「不是已經和好了嗎？」回答說：「伯有驕奢而固執，子晳喜歡居於人上，誰也不肯讓誰。雖然和好了，還在互相積怨，禍事沒有幾天就要到了。」
    english: Zichan attended the Earl of Zheng on a visit to Jin, and Shuxiang asked him about Zheng’s government. He replied, “This year will decide whether I live to see the outcome. The Sis and the Liangs are at odds, and I do not know how it will be settled. If it is settled and I live to see it, then one can tell.” Shuxiang said, “Are they not already reconciled?” He replied, “Boyou is extravagant and obstinate, and Zixi likes to be above others. Neither can yield. Though reconciled, they are still storing up hatred, and it will break out any day.”
    readings:
      - {lemma: 相, context: 相鄭, pinyin: xiàng}
      - {lemma: 好, pinyin: hào}
  - first: 009-779a.2
    last: 009-779a.25
    opening: 二月癸未
    vernacular: 二月癸未日，晉悼公的夫人賞飯給那些為杞國築城的役夫，有個絳縣人年紀很大了，因為沒有兒子，自己去服役，也來吃飯。有人懷疑他的年齡，讓他說出歲數。他說：「臣是個小人，不懂得記年。臣出生那年，正月初一是甲子日，到現在已經過了四百四十五個甲子日，最末一個甲子日到今天，正好是一輪的三分之一。」官吏跑到朝廷上去問。師曠說：「那是魯國的叔仲惠伯在承匡會見郤成子的那一年。那一年，狄人攻打魯國，叔孫莊叔在鹹地打敗狄人，俘獲了長狄僑如和虺、豹，都用來給自己的兒子取名。到現在七十三年了。」
    english: In the second month, on the day guiwei, Duke Dao’s widow gave a meal to the laborers who had walled Qǐ. A man of Jiang district, well on in years, had gone because he had no son, and he shared in the meal. Someone wondered about his age and had him state it. He said, “I am a humble man and do not know how to count years. In the year I was born, the first day of the first month was jiazi. There have been four hundred and forty-five jiazi days, and from the last until today is a third of a cycle.” An official ran to ask at court. Music Master Kuang said, “That was the year when Shuzhong Huibo of Lu met Xi Chengzi at Chengkuang. That year the Di attacked Lu. Shusun Zhuangshu defeated them at Xian, captured the Tall Di Qiaoru, Hui and Bao, and named his sons after them all. It has been seventy-three years.”
    readings:
      - {lemma: 食, context: 食輿, pinyin: sì}
      - {lemma: 與, context: 與於, pinyin: yù}
      - {lemma: 與, context: 與疑, pinyin: yù}
      - {lemma: 有, context: 有四, pinyin: yòu}
  - first: 009-779a.26
    last: 009-780a.1
    opening: 史趙曰亥
    vernacular: 史趙說：「『亥』字是『二』字作頭，三個『六』字作身，把『二』拿下來放在身旁，就是他活過的日數。」士文伯說：「那麼是二萬六千六百六十天了。」趙孟問他那個縣的大夫是誰，原來就是自己的下屬。於是召見老人，向他道歉說：「我沒有才能，擔負著國君的大事，由於晉國憂患很多，沒能任用您，使您屈居在泥塗之中這麼久，這是我的罪過。謹為我的無能向您道歉。」於是要給他官職，讓他協助處理政事。老人以年老推辭。趙孟就給他田地，讓他為國君管理衣物，做絳縣的縣師，並且撤掉了徵發他服役的輿尉。
    english: 'The scribe Zhao said, “The character hai has a two for its head and sixes for its body. Bring the two down beside the body, and that is the number of his days.” Shi Wenbo said, “Then it is twenty-six thousand six hundred and sixty.” Zhao Meng asked who his district grandee was and found it was one of his own subordinates. He summoned the old man and apologized: “I am without ability, yet bear our ruler’s great affairs. With Jin’s many worries, I have failed to employ you and have left you humbled in the mud for a long time. The fault is mine. I apologize for my incompetence.” He offered him office, to assist in government, but the man declined because of age. So he gave him land, put him in charge of the ruler’s wardrobe, and made him overseer of Jiang district. He dismissed the officer who had conscripted him.'
    readings:
      - {lemma: 有, context: 有六, pinyin: yòu}
  - first: 009-780a.2
    last: 009-781a.1
    opening: 於是魯使
    vernacular: 當時魯國的使者正在晉國，回來後把這事告訴大夫們。季武子說：「晉國還不可以輕視。有趙孟做執政的大夫，有伯瑕做輔佐，有史趙、師曠可供諮詢，有叔向、女齊做國君的師保。它的朝廷上君子很多，怎麼可以輕視呢！盡力事奉它才行。」
    english: A Lu envoy was then in Jin and on returning told the grandees. Ji Wuzi said, “Jin cannot yet be slighted. It has Zhao Meng as its leading grandee, Boxia as his aide, the scribe Zhao and Music Master Kuang to consult, and Shuxiang and Ru Qi as tutors to its ruler. With so many gentlemen at its court, how could it be slighted? We must do our best to serve it.”
    readings:
      - {lemma: 語, pinyin: yù}
      - {lemma: 度, pinyin: duó}
  - first: 009-781a.2
    last: 009-783a.1
    opening: 夏四月己
    vernacular: 夏季四月己亥日，鄭伯和他的大夫們結盟。君子由此知道鄭國的禍難還沒有結束。蔡景侯為太子般從楚國娶妻，卻和她私通。太子殺了景侯。
    english: In summer, in the fourth month, on the day jihai, the Earl of Zheng made a covenant with his grandees. From this the gentleman knows that Zheng’s troubles were not over. Marquis Jing of Cai took a wife from Chu for his heir Ban and had an affair with her. The heir assassinated him.
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 為, pinyin: wèi}
  - first: 009-783a.2
    last: 009-784a.1
    opening: 初王儋季
    vernacular: 當初，周靈王的弟弟儋季去世，他的兒子儋括將要進見靈王時，發出歎息。單國的公子愆期做靈王的侍衛，經過朝廷，聽到他歎氣，就說：「唉！他一定是想佔有這裡吧！」進去報告靈王，並且說：「一定要殺了他！他不悲哀而野心很大，目光浮躁，腳抬得很高，心思在別處了。不殺，一定成為禍害。」靈王說：「小孩子知道什麼！」等到靈王駕崩，儋括想立王子佞夫。佞夫並不知道。戊子日，儋括包圍蒍邑，趕走成愆。成愆逃到平畤。五月癸巳日，尹言多、劉毅、單蔑、甘過、鞏成殺了佞夫。儋括、王子瑕、廖逃到晉國。《春秋》記載「天王殺其弟佞夫」，是說罪過在周王。
    english: Earlier, when Dan Ji of the royal house died, his son Kuo sighed as he was about to see the king. Qianqi, a son of the lord of Shan and attendant to King Ling, was passing through the court, heard the sigh, and said, “Ah! He surely means to possess this place!” He went in and told the king, adding, “You must kill him! He is not grieving, and his ambitions are great. His eyes are restless and he steps high. His mind is elsewhere. If you do not kill him, he will surely do harm.” The king said, “What does a boy know!” When King Ling passed away, Dan Kuo wanted to enthrone Prince Ningfu, who knew nothing of it. On the day wuzi, Dan Kuo besieged Wei and drove out Cheng Qian, who fled to Pingzhi. In the fifth month, on the day guisi, Yin Yanduo, Liu Yi, Shan Mie, Gan Guo and Gong Cheng killed Ningfu. Kuo, Xia and Liao fled to Jin. The Annals says, “The Heavenly King killed his younger brother Ningfu,” because the guilt lay with the king.
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 夫, context: 夫入, pinyin: fú}
      - {lemma: 過, context: 過鞏, pinyin: guō, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 畤
        kind: textual
        text: 疇
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把這個周邑寫作「平疇」。
          en: The Shiwen records Pingchou for this Zhou town in another copy.
  - first: 009-784a.2
    last: 009-785a.1
    opening: 或叫于宋
    vernacular: 有人在宋國的太廟裡大叫，說：「嘻嘻，出去，出去。」又有鳥在亳社上鳴叫，好像在說「嘻嘻」。甲午日，宋國發生大火災。宋伯姬被燒死，是因為等待保姆。君子評論宋共姬說：「她守的是閨女的規矩，不是已婚婦人的規矩。閨女要等人陪同，婦人則可以看情形行事。」
    english: Someone cried out in Song’s Grand Temple, “Xi, xi! Get out, get out!” A bird called at the Bo altar as though saying “Xi, xi.” On the day jiawu there was a great fire in Song. Boji of Song died because she waited for her chaperone. The gentleman says of Gong Ji of Song, “She acted as a girl, not as a married woman. A girl waits for others; a married woman does what the occasion requires.”
    variants:
      - lemma: 于宋大廟
        kind: textual
        text: 于宋廟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「大」字，叫聲便只說出自宋國的宗廟，不專指太廟。
          en: The Shiwen records a copy without 大, placing the cry in a Song temple without specifying the Grand Temple.
  - first: 009-785a.2
    last: 009-787a.1
    opening: 六月鄭子
    vernacular: 六月，鄭國的子產到陳國參加盟誓，回國覆命。他告訴大夫們說：「陳國是要滅亡的國家，不可以和它結好。他們積聚糧食，修繕城郭，倚仗這兩樣，卻不安撫百姓。他們的國君根基不固，公子奢侈，太子卑弱，大夫傲慢，政令出自多個門戶，這樣夾在大國之間，能不滅亡嗎？不會超過十年了。」秋季七月，叔弓到宋國去，是為了安葬共姬。
    english: In the sixth month Zichan of Zheng went to Chen to attend a covenant. He returned and reported, and told the grandees, “Chen is a doomed state. We cannot ally with it. It stores grain and repairs its walls, relying on these two things, but does not care for its people. Its ruler is weakly rooted, its princes are extravagant, its heir is lowly, its grandees are arrogant, and orders issue from many gates. Wedged between great states, can it fail to perish? It will not last ten years.” In autumn, in the seventh month, Shu Gong went to Song for the burial of Gong Ji.
    readings:
      - {lemma: 敖, pinyin: ào}
    variants:
      - lemma: 敖
        kind: textual
        text: 慠
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「慠」，即傲慢；服虔本則作「放」，解作放縱。
          en: Another copy in the Shiwen has 慠, “arrogant”; Fu Qian’s text had 放, “dissolute.”
