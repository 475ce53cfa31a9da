section: zuo-ai
title: {zh: 伍子胥諫伐齊, en: Wu Zixu Warns Against Attacking Qi}
subtitle: {zh: 哀公十一年, en: 'Duke Ai, year 11 (484 BCE)'}
aliases: [心腹之疾, 鳥則擇木, 石田, 孔子歸魯, Wu Zi Xu Jian Fa Qi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯哀公十一年，兩位老臣的忠告都沒有人聽。伍子胥指出越國才是吳國的心腹之疾，結果被賜劍自盡；孔子拒絕為衛國的私鬥出主意，結束周遊回到魯國，又反對季孫加徵田賦。兩處都以「弗聽」二字收住。
  en: In 484 BCE two old counselors go unheeded. Wu Zixu warns that Yue, not Qi, is the disease in Wu’s vitals, and is sent a sword to die by. Confucius refuses to advise on a private war in Wey, comes home after years of travel, and opposes a new land tax. Each warning ends with the same words.
anthology: 吳國將要伐齊，越王帶著厚禮來朝見，吳國上下都很高興。只有伍子胥害怕，說：「這是在把吳國當牲口餵養啊！越國是我們的心腹之疾，打敗齊國，不過像得到一塊不能耕種的石田。」吳王不聽，後來賜劍命他自盡。他臨死說：「在我墳上種檟樹，等它成材，吳國就要亡了。滿了必定毀壞，這是天道。」
paragraphs:
  - first: 012-192a.2
    last: 012-194a.1
    opening: 吳將伐齊
    vernacular: 吳國將要攻打齊國，越子率領他的部眾前來朝見，從吳王到各級官員都得到了饋贈。吳國人都很高興，只有伍子胥害怕，說：「這是在把吳國當牲口餵養啊！」他勸諫說：「越國對於我們，是心腹中的疾病，兩國土地相連，而它對我們有所圖謀。它的柔順服從，是為了實現它的欲望，不如早些對它下手。在齊國得志，好比得到一塊滿是石頭的田，沒有甚麼用處。不把越國變成池沼，吳國就要滅亡了。請醫生治病，卻說『一定要留下病根』，從來沒有這樣的事。《盤庚之誥》說：『如果有猖狂作亂、不恭敬從命的，就斬盡殺絕，不留後代，不讓他們在這個都邑裡延續種族』，這就是商朝興盛的原因。如今君王反其道而行，想以此求得強大，不也太難了嗎！」吳王不聽。伍子胥出使齊國，把兒子託付給鮑氏，改稱王孫氏。伐齊的戰役結束回國後，吳王聽說了這件事，派人賜給他屬鏤劍，要他自盡。他臨死時說：「在我的墳上種檟樹，檟樹可以做棺材。吳國大概要滅亡了吧！三年以後，它就要開始衰弱了。滿了就必定毀壞，這是上天的常道。」
    english: 'When Wu was about to attack Qi, the Viscount of Yue came to court with his followers, bringing gifts for the king and all his officers. Everyone in Wu was pleased. Zixu alone was afraid, and said, “This is fattening Wu for slaughter!” He remonstrated: “Yue is a disease in our heart and belly. We share the same land, and it has designs on us. It is meek and submissive in order to achieve them. Better to deal with it early. To have our way with Qi is like gaining a field of stones: it is of no use. Unless Yue is made a pond, Wu will perish. No one ever called a physician to cure a disease and said, ‘Be sure to leave some behind.’ The ‘Announcement of Pan Geng’ says, ‘If any are unruly and disrespectful, I will cut them off utterly and leave no offspring, and not let their seed spread in this city.’ That is how Shang rose. Now you do the reverse and hope to grow great by it. Will that not be hard?” He was not heeded. Sent on a mission to Qi, he entrusted his son to the Bao family, and the son founded the Wangsun line. On returning from the campaign the king heard of it and sent him the sword Zhulou to die by. As he was about to die he said, “Plant catalpas on my grave; they will make good timber. Wu will surely perish! In three years it will begin to weaken. What is full must be ruined: that is the way of Heaven.”'
    readings:
      - {lemma: 夫, context: 夫其, pinyin: fú}
      - {lemma: 共, pinyin: gōng, reason: {zh: 通「恭」, en: 'For 恭: reverent'}}
      - {lemma: 屬, context: 屬其, pinyin: zhǔ}
      - {lemma: 屬, context: 屬鏤, pinyin: zhǔ}
    variants:
      - lemma: 饋
        kind: textual
        text: 餽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「餽」，與「饋」同是贈送的意思。
          en: The Shiwen records 餽 in some copies, which likewise means “present a gift.”
  - first: 012-194a.2
    last: 012-195a.1
    opening: 秋季孫命
    vernacular: 秋天，季孫下令整修守備，說：「小國戰勝大國，是禍患，齊國沒有幾天就會來了。」
    english: In autumn Jisun ordered the defenses repaired, saying, “For a small state to defeat a great one is a misfortune. Qi will be here any day.”
  - first: 012-195a.2
    last: 012-196a.1
    opening: 冬衛大叔
    vernacular: 冬天，衛國的太叔疾逃奔宋國。當初，太叔疾娶了宋國子朝的女兒，陪嫁的妹妹很受寵愛。子朝出逃以後，孔文子讓太叔疾休掉妻子，把自己的女兒嫁給他。太叔疾派侍從引誘前妻的妹妹，把她安置在犂地，為她造了一所房子，好像有兩個妻子一樣。文子發怒，想攻打他，仲尼勸止了。文子便奪回了自己的女兒。太叔疾又在外州與人通姦，外州人奪了他的車子獻給國君。他為這兩件事感到羞恥，所以出逃。衛國人立他的弟弟遺為繼承人，讓遺娶了孔姞。太叔疾做了向魋的家臣，獻上美麗的珍珠，向魋把城鉏給了他。宋公索要珍珠，向魋不給，因此得罪了宋公。等到桓氏出逃，城鉏人攻打太叔疾，衛莊公讓他回國，安排他住在巢地，他就死在那裡。靈柩停放在鄖地，安葬在少禘。
    english: In winter Taishu Ji of Wey fled to Song. Earlier, he had married a daughter of Zichao of Song, and her younger sister was his favorite. When Zichao left the state, Kong Wenzi made Ji put away his wife and gave him his own daughter. Ji had a servant entice his first wife’s sister, installed her at Li and built her a house, as if he had two wives. Wenzi was angry and wanted to attack him, but Zhongni stopped him. So he took his daughter back. Ji also had an affair at Waizhou, and the people there seized his carriage and presented it to the ruler. Shamed by these two things, he left. Wey appointed his brother Yi in his place and had him marry Kong Ji. Taishu Ji became a retainer of Xiang Tui and presented him with fine pearls, and was given Chengchu. The Duke of Song asked for the pearls, and Tui refused, and so gave offense. When the Huan family left Song, the people of Chengchu attacked Taishu Ji. Duke Zhuang of Wey recalled him and settled him at Chao, where he died. His coffin lay at Yun, and he was buried at Shaodi.
    readings:
      - {lemma: 朝, context: 朝其, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 朝, context: 朝出, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 妻, context: 初妻, pinyin: qī}
      - {lemma: 為, pinyin: wèi}
  - first: 012-196a.2
    last: 012-198a.1
    opening: 初晉悼公
    vernacular: 當初，晉悼公的兒子憖流亡在衛國，讓他的女兒駕車去打獵，太叔懿子留他們喝酒，就聘娶了這個女子，生下悼子。悼子繼承卿位，所以夏戊做了大夫。悼子逃亡，衛國人削去了夏戊的官爵封邑。孔文子將要攻打太叔疾的時候，去徵求仲尼的意見。仲尼說：「祭祀用的瑚簋之類的事，我曾經學過；盔甲兵器的事，沒有聽說過。」他退下來，吩咐套車就走，說：「鳥可以選擇樹木，樹木哪能選擇鳥？」文子急忙挽留他，說：「我孔圉哪裡敢為私事打算，我問的是衛國的禍患啊。」仲尼準備留下，魯國人帶著禮物來召請他，他就回國了。
    english: 'Earlier, Yin, a son of Duke Dao of Jin, was in exile in Wey and had his daughter drive for him on a hunt. Taishu Yizi stopped them and gave them wine, and then took her as his wife; she bore Daozi, that is Ji. When Daozi succeeded, Xia Wu was accordingly made a grandee, and when Daozi fled, Wey stripped Xia Wu of his rank. When Kong Wenzi was about to attack Taishu, he consulted Zhongni, who said, “About sacrificial vessels I have learned something. About armor and weapons I have heard nothing.” He withdrew and ordered his carriage harnessed to leave, saying, “The bird chooses its tree. How can the tree choose the bird?” Wenzi hurriedly stopped him: “Would I, Yu, dare to plan for my private ends? I was asking about Wey’s troubles.” He was going to stay, but Lu sent gifts to summon him, and so he went home.'
    readings:
      - {lemma: 度, pinyin: duó}
    variants:
      - lemma: 憖
        kind: textual
        text: 整
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本把這位晉國公子的名字寫作「整」，讀音也不同。
          en: The Shiwen records the Jin prince’s name as 整 in one copy, with a different pronunciation.
      - lemma: 胡
        kind: loan
        text: 瑚
        note:
          zh: 「胡」即「瑚」，與簋都是祭祀時盛黍稷的禮器。
          en: 胡 stands for 瑚, which like the gui was a sacrificial vessel for grain.
  - first: 012-198a.2
    last: 012-199a.1
    opening: 季孫欲以
    vernacular: 季孫想按田畝徵收軍賦，派冉有去徵求仲尼的意見。仲尼說：「我孔丘不懂。」問了三次，最後說：「您是國家的元老，等著您的意見來辦事，您為甚麼不說話呢？」仲尼不作正式答覆，卻私下對冉有說：「君子辦事，要用禮來衡量：施捨要力求豐厚，辦事要做到適中，徵收要盡量輕微。像這樣，按丘徵收也就夠了。如果不用禮來衡量，而貪得無厭，那麼即使按田畝徵收，還是會不夠。況且季孫如果想辦事合於法度，那麼周公的典章還在；如果想隨意行事，又何必來問呢？」季孫不聽。
    english: Jisun wanted to assess the military levy on fields, and sent Ran You to consult Zhongni. Zhongni said, “I know nothing of it.” He asked three times, and at last said, “You are an elder of the state, and we are waiting on you to act. Why will you not speak?” Zhongni gave no reply, but said privately to Ran You, “A gentleman measures his actions by ritual. In giving he chooses generosity, in undertakings he keeps to the mean, and in taxing he goes lightly. If that is done, the levy by districts is enough. If he does not measure by ritual and is insatiably greedy, even a levy on fields will not be enough. Besides, if your Jisun wants to act lawfully, the statutes of the Duke of Zhou are there. If he wants to act as he pleases, why ask?” He was not heeded.
    readings:
      - {lemma: 度, context: 也度, pinyin: duó}
      - {lemma: 度, context: 不度, pinyin: duó}
