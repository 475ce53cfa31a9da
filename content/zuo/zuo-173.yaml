section: zuo-cheng
title: {zh: 齊靈公刖鮑牽, en: Bao Qian Loses His Feet}
subtitle: {zh: 成公十七年, en: 'Duke Cheng, year 17 (574 BCE)'}
aliases: [葵猶能衛其足, 士燮祈死, 聲伯夢瓊瑰, Qi Ling Gong Yue Bao Qian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄢陵得勝之後，范文子竟叫人為自己祈求速死，因為他料定晉國即將內亂。齊國也不安寧：鮑牽撞破太后的私情，反被砍去雙腳，孔子說他的智慧還不如葵菜。聲伯做了口含珠玉的夢，三年不敢占問，一說出口便死了。
  en: After Yanling, Fan Wenzi has prayers offered for his own death, so sure is he that Jin will tear itself apart. In Qi, Bao Qian reports the dowager’s affair and is mutilated for it; Confucius judges him less prudent than a mallow. And Shengbo keeps a dream of death secret for three years, then tells it.
anthology: 聲伯夢見自己渡過洹水，有人給他珠玉吃，他一哭，眼淚也變成珠玉，落滿了懷抱。那是死人口中才含的東西，他害怕，一直不敢請人占夢。三年後行軍回來，他終於說了出來，還笑道：如今跟隨我的人這麼多，原來滿懷珠玉是這個意思，沒有妨礙了。話說完，到了傍晚，他就死了。
corrections:
  - {segment: 008-404a.22, old: 之, new: 之，, reason: Conventional punctuation; the second 之 is a verb.}
paragraphs:
  - first: 008-380a.2
    last: 008-386a.2
    opening: 十有七年
    kind: annals
    vernacular: 十七年春天，衛國的北宮括率領軍隊侵襲鄭國。夏天，成公會合尹子、單子、晉侯、齊侯、宋公、衛侯、曹伯、邾國人攻打鄭國。六月乙酉日，在柯陵共同結盟。秋天，成公從盟會回國。齊國的高無咎逃奔莒國。九月辛丑日，舉行郊祭。晉侯派荀罃來請求出兵。
    english: In the seventeenth year, in spring, Beigong Kuo of Wey led an army and invaded Zheng. In summer the duke joined the Viscount of Yin, the Viscount of Shan, the Marquis of Jin, the Marquis of Qi, the Duke of Song, the Marquis of Wey, the Earl of Cao and men of Zhu in attacking Zheng. In the sixth month, on the day yiyou, they made a covenant together at Keling. In autumn the duke returned from the meeting. Gao Wujiu of Qi fled to Ju. In the ninth month, on the day xinchou, the suburban sacrifice was held. The Marquis of Jin sent Xun Ying to ask for troops.
    variants:
      - lemma: 括
        kind: textual
        text: 結
        witness: gongyang
        note:
          zh: 《公羊》經文把衛國的北宮括寫作「北宮結」。
          en: The Gongyang’s Annals names the Wey commander Beigong Jie instead of Beigong Kuo.
  - first: 008-387a.2
    last: 008-393a.2
    opening: 冬公會單
    kind: annals
    vernacular: 冬天，成公會合單子、晉侯、宋公、衛侯、曹伯、齊國人、邾國人攻打鄭國。十一月，成公從攻打鄭國的戰役回國。壬申日，公孫嬰齊在貍脤去世。十二月丁巳日，初一，發生日食。邾子貜且去世。晉國殺了它的大夫郤錡、郤犨、郤至。楚國人滅掉舒庸。
    english: In winter the duke joined the Viscount of Shan, the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Cao and men of Qi and Zhu in attacking Zheng. In the eleventh month the duke returned from the attack on Zheng. On the day renshen, Gongsun Yingqi died at Lishen. In the twelfth month, on the day dingsi, the first of the month, there was an eclipse of the sun. Jueju, Viscount of Zhu, died. Jin put to death its grandees Xi Qi, Xi Chou and Xi Zhi. The men of Chu extinguished Shuyong.
    readings:
      - {lemma: 且, pinyin: jū, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 脤
        kind: textual
        text: 軫
        witness: gongyang
        note:
          zh: 《公羊》經文作「貍軫」，「軫」與「脤」音近。
          en: The Gongyang’s Annals writes the place as Lizhen, with a near homophone.
      - lemma: 脤
        kind: textual
        text: 蜃
        witness: guliang
        note:
          zh: 《穀梁》經文作「貍蜃」；三傳各寫一字，可見地名只是記音。
          en: The Guliang’s Annals has 蜃. Each of the three traditions uses a different character, showing that the name was written by sound.
  - first: 008-395a.2
    last: 008-398a.1
    opening: 十七年春
    vernacular: 十七年春天，周曆正月，鄭國的子駟侵襲晉國的虛地、滑地。衛國的北宮括救援晉國，侵襲鄭國，到達高氏。夏五月，鄭國的太子髡頑和侯獳到楚國做人質，楚國的公子成、公子寅到鄭國駐守。成公會合尹武公、單襄公和諸侯攻打鄭國，從戲童打到曲洧。晉國的范文子從鄢陵回來，叫他的祝宗祈求讓他死，說：「國君驕橫奢侈，卻戰勝了敵人，這是上天加重他的毛病，禍難就要發生了。愛我的人只管詛咒我，讓我快點死，不要趕上禍難，就是范氏的福氣。」六月戊辰日，范文子去世。
    english: In the spring of the seventeenth year, in the king’s first month, Zisi of Zheng invaded Xu and Hua in Jin. Beigong Kuo of Wey came to Jin’s aid and invaded Zheng as far as Gaoshi. In summer, in the fifth month, Kunwan, heir of Zheng, and Hou Nou became hostages in Chu, and Prince Cheng and Prince Yin of Chu garrisoned Zheng. The duke joined Duke Wu of Yin, Duke Xiang of Shan and the lords in attacking Zheng from Xitong to Quwei. When Fan Wenzi of Jin came back from Yanling, he had his family invocator pray for his death. He said, “Our ruler is proud and extravagant, and he has beaten the enemy. Heaven is making his sickness worse, and disaster is about to break out. Let those who love me only curse me, so that I die quickly and do not live to see it. That would be a blessing for the Fan family.” In the sixth month, on the day wuchen, he died.
    readings:
      - {lemma: 戲, pinyin: xī, reason: {zh: 地名, en: A place name}}
      - {lemma: 難, context: 難將, pinyin: nàn}
      - {lemma: 祝, context: 祝我, pinyin: zhòu}
  - first: 008-398a.2
    last: 008-400a.1
    opening: 乙酉同盟
    vernacular: 乙酉日，諸侯在柯陵共同結盟，是重溫戚地的盟約。楚國的子重救援鄭國，駐軍在首止。諸侯便撤兵回國。
    english: On the day yiyou they made a covenant together at Keling, renewing the one at Qi. Zichong of Chu came to rescue Zheng and camped at Shouzhi, and the lords went home.
    readings:
      - {lemma: 重, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
  - first: 008-400a.2
    last: 008-401a.1
    opening: 齊慶克通
    vernacular: 齊國的慶克與靈公的母親聲孟子私通，他蒙著女人的衣服，同一個婦人坐著輦車進入宮中的巷門。鮑牽看見了，告訴了國武子。國武子把慶克叫來，對他說了這件事。慶克很久不敢出門，告訴聲孟子說：「國子責備我。」聲孟子發怒。國武子輔佐靈公去參加盟會，高無咎、鮑牽留守。等到靈公回國，快到都城時，他們關上城門盤查旅客。聲孟子誣告說：「高、鮑兩人打算不讓您進城，另立公子角，國子也參與了這件事。」秋七月壬寅日，靈公砍去鮑牽的雙腳，驅逐了高無咎。高無咎逃到莒國。他的兒子高弱據守盧地反叛。齊國人來我國召回鮑國，立他為鮑氏的繼承人。
    english: 'Qing Ke of Qi was the lover of the dowager Sheng Mengzi. Veiled in woman’s clothes, he rode with a woman in a handcart through a side gate of the palace. Bao Qian saw him and told Guo Wuzi, who sent for Qing Ke and spoke to him about it. Qing Ke stayed home for a long time and told the lady, “Master Guo has reprimanded me.” She was angry. Guo Wuzi attended Duke Ling to the meeting, while Gao and Bao stayed to guard the capital. As the duke was about to arrive home, they closed the gates and searched for strangers. Mengzi accused them: “Gao and Bao meant to shut you out and set up Prince Jiao, and Master Guo knew of it.” In autumn, in the seventh month, on the day renyin, the duke cut off Bao Qian’s feet and expelled Gao Wujiu, who fled to Ju. His son Gao Ruo revolted at Lu. The men of Qi came to summon Bao Guo and made him head of his family.'
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 008-401a.2
    last: 008-403a.1
    opening: 初鮑國去
    vernacular: 當初，鮑國離開鮑氏來到魯國，做施孝叔的家臣。施氏占卜選擇家宰，匡句須吉利。施氏的家宰有一百戶的封邑。施氏把封邑給了匡句須，讓他做家宰，他卻把職位讓給鮑國，並且交出封邑。施孝叔說：「占卜說您才吉利。」他回答說：「能把它給忠良的人，還有比這更大的吉利嗎？」鮑國輔佐施氏很忠誠，所以齊國人把他接去做鮑氏的繼承人。孔子說：「鮑牽的智慧還不如葵菜，葵菜還能保護自己的腳。」
    english: Earlier, Bao Guo had left his family and come to Lu as a retainer of Shi Xiaoshu. The Shi family divined to choose a steward, and Kuang Quxu was the auspicious one. Their steward had a town of a hundred households. Kuang was given the town and the post, but he yielded the post to Bao Guo and handed over the town. Shi Xiaoshu said, “It is you who are auspicious.” He replied, “What could be more auspicious than being able to give it to a loyal and good man?” Bao Guo served the Shi loyally, and so Qi took him to be heir of the Bao. Confucius said, “Bao Qian was less wise than a mallow. Even a mallow can protect its feet.”
    readings:
      - {lemma: 句, context: 句須吉, pinyin: qú, reason: {zh: 人名, en: A personal name}}
      - {lemma: 句, context: 句須邑, pinyin: qú, reason: {zh: 人名, en: A personal name}}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 知, pinyin: zhì}
  - first: 008-403a.2
    last: 008-404a.1
    opening: 冬諸侯伐
    vernacular: 冬天，諸侯攻打鄭國。十月庚午日，包圍鄭國。楚國的公子申救援鄭國，駐軍在汝水邊。十一月，諸侯撤兵回國。
    english: In winter the lords attacked Zheng, and in the tenth month, on the day gengwu, they besieged it. Prince Shen of Chu came to its rescue and camped on the Ru. In the eleventh month the lords went home.
  - first: 008-404a.2
    last: 008-405a.1
    opening: 初聲伯夢
    vernacular: 當初，聲伯夢見徒步渡過洹水，有人給他瓊瑰，他吃了下去，哭出的眼淚又變成瓊瑰，落滿懷抱，他接著唱道：「渡過洹水啊，有人贈給我瓊瑰。回去吧，回去吧，瓊瑰裝滿了我的懷抱！」他害怕，不敢占夢。從鄭國回來，壬申日，到達貍脤時才占問這個夢，說：「我怕是死兆，所以不敢占問。現在眾多的人跟隨我已經三年了，沒有妨礙了。」說了這話，到傍晚就死了。
    english: Earlier, Shengbo had dreamed that he was wading the Huan River when someone gave him gems. He ate them and wept, and his tears became gems and filled his bosom. Then he sang, “I crossed the waters of the Huan, and they gave me gems. Go home, go home! Gems fill my bosom!” He was afraid and did not dare have the dream interpreted. On the way back from Zheng, on the day renshen, he reached Lishen and had it done, saying, “I feared it meant death, and so I did not dare. But now a great crowd has been following me for three years, and there is no harm in it.” He said this, and by evening he was dead.
    readings:
      - {lemma: 莫, pinyin: mù}
  - first: 008-405a.2
    last: 008-406a.1
    opening: 齊侯使崔
    vernacular: 齊侯任命崔杼為大夫，讓慶克輔佐他，率領軍隊包圍盧地。國佐正跟隨諸侯包圍鄭國，以國內有難為由請求回國。他隨即來到圍盧的軍中，殺了慶克，據守穀地反叛。齊侯與他在徐關結盟，恢復了他的官位。十二月，盧地投降。齊侯派國佐的兒子國勝向晉國報告禍難，讓他在清地等候命令。
    english: The Marquis of Qi made Cui Zhu a grandee, with Qing Ke as his second, and sent them with an army to besiege Lu. Guo Zuo, who was with the lords besieging Zheng, asked leave to go home because of the trouble. He went to the army at Lu, killed Qing Ke and revolted at Gu. The marquis made a covenant with him at the Xu Pass and restored him. In the twelfth month Lu surrendered. The marquis sent Guo Zuo’s son Sheng to report the trouble to Jin, and had him await orders at Qing.
    readings:
      - {lemma: 難, context: 難請, pinyin: nàn}
      - {lemma: 降, pinyin: xiáng}
      - {lemma: 難, context: 難于, pinyin: nàn}
