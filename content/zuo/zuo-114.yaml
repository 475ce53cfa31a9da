section: zuo-wen
title: {zh: 秦以三良為殉, en: Qin Buries Three Good Men with Its Duke}
subtitle: {zh: 文公六年, en: 'Duke Wen, year 6 (621 BCE)'}
aliases: [三良殉葬, 人之云亡, 趙盾為政, 臾駢送帑, Qin Yi San Liang Wei Xun]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 秦穆公死，用三位賢臣殉葬，國人作《黃鳥》哀悼；三年前還盛讚他的君子，在這裡痛斥他「死而棄民」。晉國這一年趙盾開始執政，襄公一死，他與賈季為立誰相爭，接連出了人命。臾駢不肯乘人之危報私仇，是亂局中的一點厚道。
  en: Duke Mu of Qin takes three fine men to his grave, and the gentleman who praised him three years ago condemns him for robbing his people. In Jin, Zhao Dun comes to power and fights Jia Ji over the succession, with several killings. One officer’s refusal to take an easy revenge stands out.
anthology: 秦穆公去世，子車家的三兄弟被送去殉葬。他們都是秦國最出色的人才，百姓悲痛，唱出了《黃鳥》。君子說：古代的賢王知道自己活不長久，所以拚命替後人選拔人才、訂立法度，一切安排好了才離世。穆公沒留下什麼也就罷了，還把好人一起帶走。難怪他當不成盟主，秦國也別想再向東發展了。
corrections:
  - {segment: 006-104a.3, old: 卒, new: 卒。, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 006-116a.12, old: 秦、, new: 秦，, reason: Enumeration comma used after a topic.}
  - {segment: 006-116a.31, old: 二君嬖, new: 二嬖, reason: 君 is intruded; absent from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 006-101a.2
    last: 006-109a.3
    opening: 六年春葬
    kind: annals
    vernacular: 六年春季，安葬許僖公。夏季，季孫行父到陳國去。秋季，季孫行父到晉國去。八月乙亥日，晉侯驩去世。冬季十月，公子遂到晉國去。安葬晉襄公。晉國殺了它的大夫陽處父。晉國的狐射姑逃到狄人那裡。閏月沒有舉行告朔的禮，仍然到宗廟朝拜。
    english: In the sixth year, in spring, Duke Xi of Xu was buried. In summer, Jisun Xingfu went to Chen. In autumn, he went to Jin. In the eighth month, on the day yihai, Huan, Marquis of Jin, died. In winter, in the tenth month, Prince Sui went to Jin. Duke Xiang of Jin was buried. Jin put to death its grandee Yang Chufu. Hu Yegu of Jin fled to the Di. In the intercalary month the new moon was not announced, but court was still paid at the temple.
    variants:
      - lemma: 驩
        kind: textual
        text: 讙
        witness: gongyang
        note:
          zh: 《公羊》把晉襄公的名字寫作「讙」，與「驩」同音。
          en: The Gongyang writes Duke Xiang’s name with the homophone 讙.
      - lemma: 射
        kind: textual
        text: 夜
        witness: guliang
        note:
          zh: 《穀梁》作「狐夜姑」，可見這個名字裡的「射」讀如「夜」。
          en: The Guliang writes the name with 夜, confirming that 射 is read yè here.
  - first: 006-111a.2
    last: 006-112a.1
    opening: 六年春晉
    vernacular: 六年春季，晉國在夷地閱兵，撤銷了兩個軍。讓狐射姑統率中軍，趙盾輔佐他。陽處父從溫地回來，改在董地閱兵，調換了中軍的主將。陽處父原是成季即趙衰的部屬，所以偏袒趙氏，並且認為趙盾有才能，說：「任用有才能的人，對國家有利。」因此讓趙盾居於上位。趙宣子從這時開始執掌國政，制定辦事的章程，修正刑法，清理訴訟，督察逃犯，使用契約帳目，革除積弊，恢復貴賤的禮制，重設廢缺的官職，舉拔被埋沒的人才，制定完成後，交給太傅陽子和太師賈佗，讓他們在晉國推行，作為經常的法度。
    english: In the sixth year, in spring, Jin held a muster at Yi and disbanded two armies. Hu Yegu was given command of the central army, with Zhao Dun as his second. Yang Chufu, arriving from Wen, held a new muster at Dong and reversed the two. He had served under Zhao Cui and so was partial to the Zhao family. He also considered Zhao Dun able, saying, “To employ the able is to the state’s advantage.” So he put him first. Zhao Dun, known as Xuanzi, now began to govern. He drew up procedures, corrected the penal laws, cleared the lawsuits, tracked down fugitives, required contracts and accounts, cleaned up old abuses, restored the ritual distinctions of rank, revived regular offices and brought forward neglected talent. When all was complete, he gave it to Yang, the grand tutor, and Jia Tuo, the grand preceptor, to be put into effect throughout Jin as standing law.
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 辟, pinyin: pì}
    variants:
      - lemma: 洿
        kind: textual
        text: 汙
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「汙」。「洿」本指積水，引申為積久的弊政。
          en: Another copy has 汙, “filth”; 洿 is stagnant water, here long-standing abuses.
  - first: 006-112a.2
    last: 006-113a.1
    opening: 臧文仲以
    vernacular: 臧文仲因為陳、衛兩國和睦，想和陳國建立友好。夏季，季文子到陳國聘問，並且在那裡娶妻。
    english: Since Chen and Wey were on good terms, Zang Wenzhong wished to seek friendship with Chen. In summer, Ji Wenzi went there on a friendly mission and also took a wife.
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 006-113a.2
    last: 006-115a.1
    opening: 秦伯任好
    vernacular: 秦伯任好去世，用子車氏的三個兒子奄息、仲行、鍼虎殉葬，他們都是秦國的賢才。國都的人哀悼他們，為他們作了《黃鳥》這首詩。君子說：「秦穆公沒有成為盟主，是應該的啊！死了還要拋棄百姓。先王離開人世，尚且給後人留下法度，何況是奪走他們的好人呢？《詩》說：『賢人死亡，國家就困苦不堪。』說的是沒有好人。為什麼還要奪走他們？古代的君王知道壽命不能長久，因此廣泛任用聖明睿智的人，為他們樹立風氣教化，分給他們旌旗服飾，為他們寫下有益的言論，制定法律制度，宣布各種準則，用表率來引導他們，給他們法令規章，告訴他們先王的訓誡典籍，教他們防止貪利，委任他們固定的官職，用禮法來教導他們，使他們不失去各地的所宜，眾人都依賴他們，然後才離開人世。聖王都是這樣。現在即使沒有法度留給後代，卻又收走賢才來殉葬，這就難以居於上位了。」君子因此知道秦國不能再向東征伐了。
    english: Renhao, Earl of Qin, died. Three sons of the Ziju family, Yanxi, Zhonghang and Qianhu, were buried with him, all among Qin’s best men. The people of the capital mourned them and composed “The Orioles.” The gentleman says, “How fitting that Duke Mu of Qin never became leader of the covenant! In death he abandoned his people. When the former kings left the world, they still bequeathed it laws. Would they have robbed it of good men? The Songs say, ‘When such men are gone, the state is worn and ill.’ That is said of having no good men. How could one take them away? The kings of old knew that life is not long. So they appointed the sage and wise everywhere, set up good customs, assigned emblems of rank, wrote down good sayings, made laws and measures, laid out standards, led by example, gave regulations, taught the ancient lessons, instructed men to check greed, entrusted them with regular offices and guided them by the rules of ritual, so that nothing would lose what suited its soil and the multitude could rely on them. Only then did they go to their end. The sage kings were all alike in this. Now he not only left no laws for his heirs, but gathered up his best men to die. It is hard to hold a high place so.” From this the gentleman knew that Qin would not march east again.
    readings:
      - {lemma: 任, pinyin: rén}
      - {lemma: 好, pinyin: hào}
      - {lemma: 車, pinyin: jū, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 行, pinyin: háng}
      - {lemma: 為, context: 之為, pinyin: wèi}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 予, pinyin: yǔ}
      - {lemma: 道, pinyin: dǎo}
      - {lemma: 遺, pinyin: wèi}
  - first: 006-115a.2
    last: 006-116a.1
    opening: 秋季文子
    vernacular: 秋季，季文子將到晉國聘問，派人準備好遇到喪事時所需的禮儀用品才出發。他的隨從說：「用得著嗎？」文子說：「預先防備意外，是古人的好教訓。臨時去找卻沒有，那才困難。多準備一些有什麼害處？」
    english: In autumn, about to go on a friendly mission to Jin, Ji Wenzi had his men obtain what would be needed in case of a death before he set out. They said, “What will you use it for?” He said, “To prepare for the unexpected is a good old teaching. To need it and not have it would be the real difficulty. What harm is there in obtaining too much?”
  - first: 006-116a.2
    last: 006-116a.26
    opening: 八月乙亥
    vernacular: 八月乙亥日，晉襄公去世。靈公年幼，晉國人因為國家多難，想立年長的國君。趙孟即趙盾說：「立公子雍。他喜好善行而且年長，先君喜愛他，又和秦國親近。秦國是我們的舊交。立善良的人就穩固，事奉年長的人就合乎順序，立先君所愛的人就是孝，結交舊友就安定。因為國家多難，所以要立年長的國君。具備這四種德行，禍難一定可以緩解。」賈季即狐射姑說：「不如立公子樂。他的母親辰嬴受到兩位國君的寵愛，立她的兒子，百姓一定安心。」
    english: In the eighth month, on the day yihai, Duke Xiang of Jin died. The future Duke Ling was a child, and because of their troubles the men of Jin wanted a grown ruler. Zhao Dun said, “Establish Prince Yong. He loves what is good and is the eldest; our former ruler loved him; and he is close to Qin, our old friend. To install the good brings firmness, to serve the eldest is orderly, to establish the beloved is filial, and to bind old friends brings peace. It is because of our troubles that we want a grown ruler. With these four virtues, the troubles will surely be eased.” Hu Yegu, known as Jia Ji, said, “Better to establish Prince Yue. His mother Chen Ying was the favorite of two rulers. If her son is established, the people will be content.”
    readings:
      - {lemma: 難, context: 以難, pinyin: nàn}
      - {lemma: 好, context: 好善, pinyin: hào}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 難, context: 為難, pinyin: nàn}
      - {lemma: 難, context: 難必, pinyin: nàn}
  - first: 006-116a.27
    last: 006-117a.1
    opening: 趙孟曰辰
    vernacular: 趙孟說：「辰嬴地位低賤，位次排在第九，她的兒子有什麼威望？而且受兩位國君寵愛，是淫亂。作為先君的兒子，不能投靠大國，卻出居在小國，是鄙陋。母親淫亂，兒子鄙陋，就沒有威望；陳國又小又遠，沒有援助，靠什麼安定？杜祁因為國君的緣故，讓位給偪姞，使她居於自己之上；又因為狄人的緣故，讓位給季隗，自己排在她後面，所以位次在第四。先君因此喜愛她的兒子，讓他到秦國做官，做到亞卿。秦國又大又近，足以作為援助；母親有德義，兒子受寵愛，足以使百姓敬畏。立他，不是很好嗎？」於是派先蔑、士會到秦國迎接公子雍。賈季也派人到陳國召公子樂，趙孟派人在郫地殺了他。
    english: Zhao Dun said, “Chen Ying was lowly and ranked ninth. What authority could her son have? Besides, to be the favorite of two rulers is wanton. For a son of our former ruler to be unable to seek out a great state, and to live in a small one, is mean. With a wanton mother and a mean son there is no authority, and Chen, small and distant, can give no help. How could he be secure? Du Qi, for the ruler’s sake, yielded to Bi Ji and placed her above herself; for the sake of the Di, she yielded to Ji Wei and came after her. So she ranked fourth. That is why our former ruler loved her son and sent him to serve in Qin, where he is a second minister. Qin is great and near, and able to help. With a righteous mother and a beloved son, there is enough to awe the people. Would it not be well to establish him?” He sent Xian Mie and Shi Hui to Qin to fetch Prince Yong. Jia Ji likewise sent to Chen for Prince Yue, but Zhao Dun had him killed at Pi.
    readings:
      - {lemma: 辟, context: 辟也, pinyin: pì}
      - {lemma: 辟, context: 辟無, pinyin: pì}
    variants:
      - lemma: 辟
        context: 辟也
        kind: textual
        text: 僻
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記又作「僻」，是鄙陋的意思，與「辟」通。
          en: The Shiwen records 僻, “mean, out of the way,” for which 辟 stands.
  - first: 006-117a.2
    last: 006-119a.1
    opening: 賈季怨陽
    vernacular: 賈季怨恨陽處父改變了他的位次，又知道他在晉國沒有後援，九月，派續鞫居殺了陽處父。《春秋》寫作「晉殺其大夫」，是因為他侵奪了別人的職權。冬季十月，襄仲到晉國去，參加襄公的葬禮。
    english: Jia Ji resented Yang Chufu for changing his rank, and knew that he had no support in Jin. In the ninth month, he had Xu Juju kill him. The record says “Jin put to death its grandee,” because Yang had overstepped his office. In winter, in the tenth month, Xiangzhong went to Jin for Duke Xiang’s burial.
  - first: 006-119a.2
    last: 006-121a.1
    opening: 十一月丙
    vernacular: 十一月丙寅日，晉國殺了續簡伯。賈季逃到狄人那裡。趙宣子派臾駢把他的妻兒送去。在夷地閱兵時，賈季曾經羞辱過臾駢，臾駢的手下想殺盡賈氏全家來報復。臾駢說：「不可以。我聽說前人的記載裡有這樣的話：『對人有恩，對人有怨，都和他的後代無關，這是忠厚之道。』那位先生對賈季以禮相待，我卻利用他的寵信來報私怨，恐怕不可以吧？依仗別人的寵信，不是勇敢。減少了自己的怨氣卻增加了仇恨，不是明智。因私害公，不是忠誠。丟掉這三樣，拿什麼事奉那位先生？」他把賈季的妻兒和器物財貨全部備齊，親自率人護衛，送到邊境。
    english: In the eleventh month, on the day bingyin, Jin put Xu Jianbo to death. Jia Ji fled to the Di. Xuanzi sent Yu Pian to escort his family to him. At the Yi muster Jia Ji had humiliated Yu Pian, whose men wanted to kill the whole Jia family in revenge. Yu Pian said, “No. I have heard that an old record says, ‘Kindness or grievance between two men does not pass to their heirs. That is the way of loyalty.’ Our master is treating Jia Ji with courtesy. Surely it will not do for me to use his favor to settle a private grudge? To rely on another’s favor is not courage. To lessen my grievance and increase enmity is not wisdom. To harm the public for private ends is not loyalty. If I give up these three, how shall I serve our master?” He gathered the whole family with their goods and wealth, guarded them in person and delivered them to the border.
    readings:
      - {lemma: 知, pinyin: zhì}
  - first: 006-121a.2
    last: 006-122a.1
    opening: 閏月不告
    vernacular: 閏月不舉行告朔的禮，是不合禮的。閏月用來校正四時，四時用來安排農事，農事用來使生活富足，養育百姓的道理就在這裡。不舉行閏月的告朔，就是放棄順應時令的政事，還拿什麼治理百姓？
    english: Not to announce the new moon of an intercalary month was contrary to ritual. Intercalation corrects the seasons, the seasons direct work, and work enriches life. The way to sustain the people lies in this. Not to announce the intercalary new moon is to abandon government by the seasons. How then can the people be governed?
