section: zuo-cheng
title: {zh: 劉子論祀與戎, en: 'Sacrifice and War, the Great Affairs of State'}
subtitle: {zh: 成公十三年, en: 'Duke Cheng, year 13 (578 BCE)'}
aliases: [國之大事在祀與戎, 民受天地之中以生, 成子受脤不敬, Liu Zi Lun Si Yu Rong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國召集諸侯伐秦，出兵前有兩個人在典禮上態度怠慢，旁觀者都斷言他們將有禍。劉康公的議論最為重要：人稟受天地的中和之氣而生，禮儀正是用來安定這生命的。「國之大事，在祀與戎」一句，常被用來概括先秦國家的性質。
  en: 'As Jin musters the states against Qin, two men are careless at ceremonies, and observers predict their ruin. Duke Kang of Liu explains why: people are born of the balance of heaven and earth, and ritual bearing keeps that endowment steady. His remark on sacrifice and war is often used to sum up the early Chinese state.'
anthology: 大軍出發前在社廟祭祀，成肅公接過分給他的祭肉，一副漫不經心的樣子。劉康公看見了，說：人得了天地的中和之氣才有生命，舉止禮儀就是用來守住它的。國家最大的事只有兩件，一是祭祀，一是打仗，接受祭肉正是其中最鄭重的一節。他連這都懈怠，是把自己的命丟開了，這一去恐怕回不來了。
corrections:
  - {segment: 008-280a.7, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
  - {segment: 008-280a.9, old: 敬、, new: 敬，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-273a.2
    last: 008-278a.3
    opening: 十有三年
    kind: annals
    vernacular: 十三年春天，晉侯派郤錡來請求出兵。三月，成公前往京師。夏五月，成公從京師出發，接著會合晉侯、齊侯、宋公、衛侯、鄭伯、曹伯、邾國人、滕國人攻打秦國。曹伯盧在軍中去世。秋七月，成公從攻打秦國的戰役回國。冬天，安葬曹宣公。
    english: In the thirteenth year, in spring, the Marquis of Jin sent Xi Qi to ask for troops. In the third month the duke went to the royal capital. In summer, in the fifth month, he went on from the capital to join the Marquis of Jin, the Marquis of Qi, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao and men of Zhu and Teng in attacking Qin. Lu, Earl of Cao, died with the army. In autumn, in the seventh month, the duke returned from the attack on Qin. In winter Duke Xuan of Cao was buried.
    variants:
      - lemma: 公自
        kind: textual
        text: 公至自
        witness: guliang
        note:
          zh: 《穀梁》經文多一個「至」字，像是成公已從京師回國，與下文「遂會」伐秦不大相合。
          en: The Guliang’s Annals adds “arrived,” as if the duke had come home from the capital, which sits badly with his going straight on against Qin.
      - lemma: 盧
        kind: textual
        text: 廬
        witness: gongyang
        note:
          zh: 《公羊》經文作「廬」，《穀梁》和《釋文》所據本也相同，是曹宣公之名的另一寫法。
          en: The Gongyang’s Annals writes Duke Xuan of Cao’s name as 廬, as do the Guliang and the Shiwen’s text.
  - first: 008-280a.2
    last: 008-281a.1
    opening: 十三年春
    vernacular: 十三年春天，晉侯派郤錡來請求出兵，他辦事不恭敬。孟獻子說：「郤氏恐怕要滅亡了吧！禮，是人的軀幹；敬，是人的根基。郤子沒有根基。而且他是先君的卿的繼承人，奉命來請求出兵，為的是保衛國家，卻這樣怠惰，這是拋棄國君的命令，不滅亡還等什麼？」
    english: In the spring of the thirteenth year, the Marquis of Jin sent Xi Qi to ask for troops, and he performed his task without reverence. Meng Xianzi said, “The Xi family is going to perish! Ritual is a person’s trunk, and reverence his foundation. Master Xi has no foundation. Besides, he is heir to a minister of the former ruler, and was charged to seek troops for the defense of the altars. To be slack is to throw away his ruler’s command. What can he do but perish?”
  - first: 008-281a.2
    last: 008-282a.28
    opening: 三月公如
    vernacular: 三月，成公前往京師。叔孫僑如想得到賞賜，請求先行出使。周王只用接待普通使者的禮節接待他。孟獻子隨從成公。周王把他當作成公的副手，重重地賞賜了他。成公和諸侯朝見周王，然後跟隨劉康公、成肅公會合晉侯攻打秦國。成肅公在社廟接受祭肉時，不恭敬。劉康公說：「我聽說：人稟受天地的中和之氣而生，這就是所謂的命。因此有動作、禮義、威儀的準則，用來安定這個命。能遵守的人保養它而得福，不能遵守的人敗壞它而招禍。所以君子勤於禮，小人竭盡體力。勤於禮，最要緊的是恭敬；竭盡體力，最要緊的是敦厚篤實。恭敬在於奉養神明，篤實在於守住本業。國家的大事，在於祭祀和戰爭。祭祀有分祭肉的禮，出兵有受祭肉的禮，這是事奉神明的大節。現在成子這樣怠惰，是拋棄自己的命了，恐怕回不來了吧！」
    english: 'In the third month the duke went to the royal capital. Shusun Qiaoru, hoping for gifts, asked to be sent ahead, but the king received him only with the ceremony due an envoy. Meng Xianzi accompanied the duke, and the king treated him as the duke’s second and gave him rich presents. The duke and the other lords attended the king’s court and then followed Duke Kang of Liu and Duke Su of Cheng to join the Marquis of Jin in attacking Qin. When Duke Su received the sacrificial meat at the altar of the soil, he was not reverent. Duke Kang said, “I have heard that people are born by receiving the balance of heaven and earth; this is what is called their allotted life. So there are rules of action, ritual, rightness and dignified bearing, to make that life secure. Those who can keep them nurture it and are blessed; those who cannot spoil it and meet disaster. Thus the gentleman is diligent in ritual, and the petty man gives all his strength. In ritual nothing is better than the utmost reverence, and in giving one’s strength nothing is better than earnestness. Reverence lies in caring for the spirits, and earnestness in keeping to one’s work. The great affairs of a state are sacrifice and war. At a sacrifice one takes the roasted meat, and before a war one receives the raw: these are the great moments in serving the spirits. Now he has been slack and has thrown away his allotted life. I doubt that he will come back!”'
    readings:
      - {lemma: 從, context: 從王, pinyin: zòng}
    famousLines:
      - {lemma: 國之大事在祀與戎, english: The great affairs of a state are sacrifice and war.}
