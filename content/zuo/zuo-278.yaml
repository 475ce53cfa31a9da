section: zuo-zhao
title: {zh: 鱄設諸刺王僚, en: Zhuan Shezhu Assassinates King Liao}
subtitle: {zh: 昭公二十七年, en: 'Duke Zhao, year 27 (515 BCE)'}
aliases: [專諸刺王僚, 魚腸劍, 季札哭墓, Zhuan She Zhu Ci Wang Liao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 吳軍被困在楚國，國內空虛，公子光抓住時機設宴，讓鱄設諸把劍藏在魚腹中，刺死了吳王僚，他就是後來的吳王闔廬。傳文用極短的篇幅寫盡護衛的森嚴與一擊的迅疾，再以季札哭墓、不爭不亂作結。
  en: With Wu’s army trapped abroad, Prince Guang invites the king to dinner, and an assassin serves a fish with a sword inside. A few dozen characters convey both the suffocating security and the speed of the blow. The prince becomes King Helü, and his uncle Jizha, returning, mourns the dead and accepts the living.
anthology: 公子光請吳王僚赴宴。王僚的衛士從大路一直排到席前，上菜的人要在門外脫光換衣，再跪著挪進去，兩邊的劍尖緊貼著身體。酒到半途，公子光推說腳痛，躲進了地下室。鱄設諸端上一條魚，突然從魚肚子裡抽出短劍，刺向王僚。就在同一刻，兩旁的劍交叉刺進了他的胸膛，而王僚也已經死了。
corrections:
  - {segment: 010-654a.7, old: 王尹, new: 工尹, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-643a.2
    last: 010-651a.3
    opening: 二十有七
    kind: annals
    vernacular: 二十七年春季，昭公到齊國去。昭公從齊國回來，住在鄆邑。夏季四月，吳國殺了它的國君僚。楚國殺了它的大夫郤宛。秋季，晉國的士鞅、宋國的樂祁犂、衛國的北宮喜和曹國人、邾國人、滕國人在扈地會見。冬季十月，曹伯午去世。邾國的快逃來魯國。昭公到齊國去。昭公從齊國回來，住在鄆邑。
    english: In the twenty-seventh year, in spring, the duke went to Qi. The duke returned from Qi and resided at Yun. In summer, in the fourth month, Wu assassinated its ruler Liao. Chu put to death its grandee Xi Wan. In autumn Shi Yang of Jin, Yue Qili of Song, Beigong Xi of Wey, and men of Cao, Zhu and Teng met at Hu. In winter, in the tenth month, Wu, Earl of Cao, died. Kuai of Zhu came in flight. The duke went to Qi. The duke returned from Qi and resided at Yun.
    variants:
      - lemma: 鄆
        context: 鄆夏
        kind: textual
        text: 運
        witness: gongyang
        note:
          zh: 《公羊》經文把鄆邑寫作「運」。
          en: The Gongyang’s Annals spells the town 運.
  - first: 010-653a.2
    last: 010-654a.1
    opening: 二十七年
    vernacular: 二十七年春季，昭公到齊國去。《春秋》記昭公從齊國回來，住在鄆邑，是說他在國都之外。
    english: 'In the spring of the twenty-seventh year the duke went to Qi. He returned from Qi and stayed at Yun: the wording shows that he was outside the capital.'
  - first: 010-654a.2
    last: 010-655a.1
    opening: 吳子欲因
    vernacular: 吳王想趁楚國有喪事去攻打它，派公子掩餘、公子燭庸率軍包圍潛邑，又派延州來季子到中原各國聘問，接著到晉國聘問，來觀察諸侯的態度。楚國的莠尹然、工尹麇率軍救援潛邑，左司馬沈尹戌率領都邑的貴族子弟和王室管馬的部屬來增援，和吳軍在窮地相遇，令尹子常率領水軍到了沙汭就回去了。左尹郤宛、工尹壽率軍到達潛邑，吳軍無法撤退。
    english: The Viscount of Wu wanted to use Chu’s mourning to attack it. He sent Princes Yanyu and Zhuyong with an army to besiege Qian, and sent Jizi of Yanzhoulai on friendly missions to the central states and on to Jin, to observe the lords. Ran, Chu’s governor of You, and Jun, director of works, led an army to relieve Qian. Xu, governor of Shen and marshal of the left, reinforced it with the gentlemen of the towns and the staff of the royal stables, and met the Wu army at Qiong. The prime minister Zichang took the fleet as far as the bend of the Sha and turned back. Xi Wan, governor of the left, and Shou, director of works, led an army to Qian, and the Wu army could not retreat.
  - first: 010-655a.2
    last: 010-656a.7
    opening: 吳公子光
    vernacular: 吳國的公子光說：「這是個時機，不能錯過。」他告訴鱄設諸說：「中原各國有句話說：『不去尋求，怎能得到？』我是王位的繼承人，我想去求取它。事情如果成功，季子即使回來，也不會廢掉我。」鱄設諸說：「君王是可以殺掉的。只是我母親年老，兒子年幼，我死後他們怎麼辦？」公子光說：「我就是你。」夏季四月，公子光在地下室埋伏甲士，設宴招待吳王。吳王讓甲士坐在道路兩旁，一直排到公子光的門口。大門、臺階、內室的門、坐席旁邊，都是吳王的親兵，拿著長劍在兩邊護衛。
    english: Prince Guang of Wu said, “This is the moment. It must not be lost.” He told Zhuan Shezhu, “The central states have a saying, ‘If you do not seek, what will you get?’ I am the king’s rightful heir, and I mean to seek it. If the thing succeeds, Jizi will not depose me even when he comes.” Zhuan Shezhu said, “The king can be assassinated. But my mother is old and my son young. What am I to do about them?” Guang said, “I am your own self.” In summer, in the fourth month, Guang hid armored men in an underground room and feasted the king. The king had armored men sit along the road as far as the gate. At the gate, the steps, the door and the mats were the king’s own men, flanking him with long swords.
    variants:
      - lemma: 堀
        kind: textual
        text: 窟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「窟室」，「堀」「窟」相同，指地下室。
          en: The Shiwen records 窟, the same word as 堀, for an underground room.
  - first: 010-656a.8
    last: 010-658a.1
    opening: 羞者獻體
    vernacular: 上菜的人要在門外脫光衣服，另換一套。端著菜的人跪著挪進去，拿劍的人在兩邊夾著他，劍尖抵到身上，然後才把菜遞上去。公子光假裝腳有病，躲進了地下室。鱄設諸把劍放在魚肚子裡端進去，抽出劍來刺吳王，兩邊的長劍交叉刺進他的胸膛，他還是殺死了吳王。闔廬讓他的兒子做了卿。季子回來後說：「只要先君的祭祀不廢棄，百姓不失去君主，社稷有人供奉，國家不致傾覆，他就是我的國君，我敢怨恨誰？哀悼死去的，事奉活著的，來等待天命。禍亂不是我引起的，誰即位就服從誰，這是先人的常道。」他到王僚的墓前覆命哭祭，回到原來的職位等候命令。吳國的公子掩餘逃到徐國，公子燭庸逃到鍾吾。楚軍聽說吳國發生內亂，就撤回去了。
    english: Those who served food stripped and changed clothes outside the door. They entered on their knees with the dishes, with swordsmen on either side pressing blades to their bodies, and so handed them over. Guang pretended that his foot hurt and went into the underground room. Zhuan Shezhu put a sword inside a fish and brought it in. He drew the sword and stabbed the king. The long swords crossed in his chest, but he assassinated the king. Helü, as Guang now was, made his son a minister. When Jizi arrived, he said, “So long as the former rulers’ sacrifices are not abandoned, the people are not without a master, the altars are served, and the state is not overturned, he is my ruler. Whom dare I resent? I shall mourn the dead and serve the living, and await Heaven’s decree. It was not I who made this disorder. To follow whoever is established is the way of our forebears.” He reported on his mission and wailed at the tomb, then resumed his place and waited. Prince Yanyu of Wu fled to Xú, and Prince Zhuyong to Zhongwu. Hearing of the disorder in Wu, the Chu army withdrew.
