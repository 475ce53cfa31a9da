section: zuo-cheng
title: {zh: 華元討蕩澤, en: Hua Yuan Punishes Dang Ze}
subtitle: {zh: 成公十五年, en: 'Duke Cheng, year 15 (576 BCE)'}
aliases: [聖達節次守節, 子臧讓國, 盜憎主人, 伯宗之妻, 鍾離之會, Hua Yuan Tao Dang Ze]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋共公一死，桓族的蕩澤便殺害公子。華元以退為進，先出奔，再以准許討伐為條件回國，終於把把持朝政的桓族逐出。同年還有三段名言：子臧辭讓君位談「守節」，子反背盟說「敵利則進」，伯宗之妻警告直言招禍。
  en: 'When a minister of Song’s dominant Huan lineage murders a prince, Hua Yuan wins by leaving: begged to return, he makes punishment his condition and ends by shutting the whole faction out. The year also has Zizang refusing a throne, Chu breaking the peace, and a wife’s warning that plain speaking is fatal.'
anthology: 蕩澤殺了宋國的公子，執政的華元說自己管不了，動身逃往晉國。桓族的魚石怕失去民心，追到黃河邊請他回來，華元一回國就殺了蕩澤。魚石等五人賭氣出城，華元兩次相勸，他們都不肯回。等他們回過神來，登上土丘一望，華元的車已經飛馳而去；追到城下，河堤決開了，城門也關了，只好逃往楚國。
corrections:
  - {segment: 008-325a.11, old: 向𢄔為, new: 向帶為, reason: Rare graphic form of 帶.}
  - {segment: 008-326a.2, old: 華、, new: 華，, reason: Enumeration comma used after a topic.}
  - {segment: 008-326a.4, old: 城、, new: 城，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-305a.2
    last: 008-310a.2
    opening: 十有五年
    kind: annals
    vernacular: 十五年春天，周曆二月，安葬衛定公。三月乙巳日，仲嬰齊去世。癸丑日，成公會合晉侯、衛侯、鄭伯、曹伯、宋國世子成、齊國的國佐、邾國人，在戚地共同結盟。晉侯逮捕曹伯，送到京師。成公從盟會回國。夏六月，宋公固去世。楚子攻打鄭國。
    english: In the fifteenth year, in spring, in the king’s second month, Duke Ding of Wey was buried. In the third month, on the day yisi, Zhong Yingqi died. On the day guichou the duke met the Marquis of Jin, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, Cheng the heir of Song, Guo Zuo of Qi and men of Zhu, and they made a covenant together at Qi. The Marquis of Jin seized the Earl of Cao and sent him to the royal capital. The duke returned from the meeting. In summer, in the sixth month, Gu, Duke of Song, died. The Viscount of Chu attacked Zheng.
    variants:
      - lemma: 歸于
        kind: textual
        text: 歸之于
        witness: gongyang
        note:
          zh: 《公羊》經文作「歸之于京師」，多一個「之」字，指被捕的曹伯。
          en: 'The Gongyang’s Annals adds the object 之: Jin sent “him,” the captured Earl of Cao, to the capital.'
  - first: 008-311a.2
    last: 008-317a.2
    opening: 秋八月庚
    kind: annals
    vernacular: 秋八月庚辰日，安葬宋共公。宋國的華元逃奔晉國。宋國的華元從晉國回到宋國。宋國殺了它的大夫山。宋國的魚石逃奔楚國。冬十一月，叔孫僑如會合晉國的士燮、齊國的高無咎、宋國的華元、衛國的孫林父、鄭國的公子鰌、邾國人，在鍾離與吳國相會。許國遷到葉地。
    english: In autumn, in the eighth month, on the day gengchen, Duke Gong of Song was buried. Hua Yuan of Song fled to Jin. Hua Yuan of Song returned to Song from Jin. Song put to death its grandee Shan. Yu Shi of Song fled to Chu. In winter, in the eleventh month, Shusun Qiaoru joined Shi Xie of Jin, Gao Wujiu of Qi, Hua Yuan of Song, Sun Linfu of Wey, Prince Qiu of Zheng and men of Zhu in meeting Wu at Zhongli. Xu moved to She.
    readings:
      - {lemma: 葉, pinyin: shè, reason: {zh: 地名, en: A place name}}
  - first: 008-319a.2
    last: 008-321a.1
    opening: 十五年春
    vernacular: 十五年春天，諸侯在戚地相會，是為了討伐曹成公。把他逮捕，送到京師。《春秋》記載說「晉侯執曹伯」，是因為他的罪行沒有禍及百姓。凡是國君對百姓無道，諸侯討伐並逮捕他，就說「某人執某侯」，不是這樣就不這麼寫。諸侯準備把子臧引見給周王，立他為曹君。子臧推辭說：「古書上有這樣的話：『聖人通達節義，其次是保守節義，最下的是喪失節義。』做國君不合我的節義。我雖然做不到聖人那樣，怎敢失去操守呢？」於是逃走，投奔宋國。
    english: The meeting at Qi in the spring of the fifteenth year was to punish Duke Cheng of Cao. He was seized and sent to the royal capital. The record says, “The Marquis of Jin seized the Earl of Cao,” because his offense did not touch his people. Whenever a ruler mistreats his people and the lords punish and seize him, it says, “The men of such a state seized such a lord”; otherwise it does not. The lords were going to present Zizang to the king and make him ruler. He declined, saying, “An old record says, ‘The sage is master of his station, the next best keeps to it, and the lowest abandons it.’ To be ruler is not my station. I cannot be a sage, but dare I fail to keep to it?” And he ran away to Song.
    readings:
      - {lemma: 見, pinyin: xiàn}
    famousLines:
      - {lemma: 聖達節次守節下失節, english: 'The sage is master of his station, the next best keeps to it, and the lowest abandons it.'}
  - first: 008-321a.2
    last: 008-322a.1
    opening: 夏六月宋
    vernacular: 這年夏天六月，宋共公去世。
    english: In summer, in the sixth month, Duke Gong of Song died.
  - first: 008-322a.2
    last: 008-325a.1
    opening: 楚將北師
    vernacular: 楚國準備向北出兵，子囊說：「剛與晉國結盟就背棄它，恐怕不行吧？」子反說：「敵情對我們有利就前進，管什麼盟約？」申叔時已經告老，住在申地，聽到這話，說：「子反一定不能免禍。信用來保持禮，禮用來庇護自身，信和禮都丟了，想免禍，辦得到嗎？」楚子侵襲鄭國，到達暴隧。接著侵襲衛國，到達首止。鄭國的子罕侵襲楚國，奪取了新石。欒書想報復楚國。韓厥說：「不必，讓他們加重自己的罪過，百姓就會背叛他們。沒有了百姓，誰去作戰？」
    english: Chu was about to send its army north. Zinang said, “We have just made a covenant with Jin. Surely we cannot break it?” Zifan said, “When the enemy offers an advantage, we advance. What has a covenant to do with it?” Shen Shushi, retired at Shen, heard of this and said, “Zifan will surely not escape. Good faith guards ritual, and ritual shelters the person. With both lost, can he hope to escape?” The Viscount of Chu invaded Zheng as far as Baosui, then invaded Wey as far as Shouzhi. Zihan of Zheng invaded Chu and took Xinshi. Luan Shu wanted to retaliate against Chu, but Han Jue said, “There is no need. Let them add to their guilt, and their people will turn against them. Without the people, who will fight?”
  - first: 008-325a.2
    last: 008-326a.11
    opening: 秋八月葬
    vernacular: 秋八月，安葬宋共公。這時華元任右師，魚石任左師，蕩澤任司馬，華喜任司徒，公孫師任司城，向為人任大司寇，鱗朱任少司寇，向帶任太宰，魚府任少宰。蕩澤要削弱公室，殺了公子肥。華元說：「我擔任右師，君臣之間的教導，是右師所掌管的。現在公室衰微，我卻不能糾正，我的罪過太大了。不能盡到職責，還敢貪圖寵位嗎？」於是逃奔晉國。華元、華喜，是戴公的後代；司城，是莊公的後代；其餘六位官員都是桓公的後代。魚石準備勸阻華元。魚府說：「右師回來，必定討伐蕩澤，這樣就沒有桓氏了。」
    english: In autumn, in the eighth month, Duke Gong of Song was buried. At this time Hua Yuan was preceptor of the right, Yu Shi preceptor of the left, Dang Ze marshal, Hua Xi minister of the people, Gongsun Shi minister of works, Xiang Weiren senior minister of justice, Lin Zhu junior minister of justice, Xiang Dai grand steward and Yu Fu junior steward. Dang Ze, to weaken the ducal house, killed Prince Fei. Hua Yuan said, “I am preceptor of the right, and instructing ruler and ministers is a preceptor’s charge. Now the ducal house is brought low and I cannot set it right. My guilt is great. Unable to do my duty, dare I cling to favor?” So he fled toward Jin. The two Huas were of the line of Duke Dai, and the minister of works of the line of Duke Zhuang; the other six were all of the line of Duke Huan. Yu Shi was going to stop Hua Yuan. Yu Fu said, “If he comes back he is sure to punish the crime, and that will be the end of the Huan line.”
    readings:
      - {lemma: 華, context: 華戴, pinyin: huà}
    variants:
      - lemma: 大
        context: 大司
        kind: textual
        text: 太
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「太司寇」；官名中的「大」與「太」，古書往往混用。
          en: The Sibu congkan edition has 太 in the title of the senior minister of justice. Old texts often interchange it with 大 in official titles.
  - first: 008-326a.12
    last: 008-327a.5
    opening: 魚石曰右
    vernacular: 魚石說：「右師如果能回來，即使允許他討伐，他也必定不敢。況且他立過許多大功，國人都擁護他，他不回來，恐怕桓氏在宋國就要斷絕祭祀了。右師即使討伐，還有向戌在。桓氏就算滅亡，也必定只是一部分。」魚石親自到黃河邊勸阻華元。華元要求討伐蕩澤，魚石答應了，他才回來。他派華喜、公孫師率領國人攻打蕩氏，殺了蕩澤。《春秋》記載說「宋殺其大夫山」，不稱族名，是說他背棄了自己的宗族。魚石、向為人、鱗朱、向帶、魚府出城住在睢水邊，華元派人勸阻他們，他們不答應。
    english: Yu Shi said, “If he is brought back, he will surely not dare to punish, even with our permission. Besides, he has done many great services, and the people are with him. If he does not come back, I fear the Huan line will have no more sacrifices in Song. And if he does punish, there is still Xiang Xu. The Huan line may suffer, but only in part.” Yu Shi went himself and stopped Hua Yuan at the Yellow River. Hua Yuan asked leave to punish the crime, and only when it was granted did he return. He had Hua Xi and Gongsun Shi lead the people of the capital against the Dang family, and they killed Dang Ze, called Zishan. The record says, “Song put to death its grandee Shan,” to show that he had turned against his own lineage. Yu Shi, Xiang Weiren, Lin Zhu, Xiang Dai and Yu Fu left the city and lodged by the Sui River. Hua Yuan sent to dissuade them, but they refused.
  - first: 008-327a.6
    last: 008-328a.1
    opening: 冬十月華
    vernacular: 冬十月，華元親自去勸阻，他們還是不答應，華元就回去了。魚府說：「現在不聽從，以後就進不了城了。右師目光急促，說話很快，是另有打算了。如果不想接納我們，現在就該驅車飛奔了。」他們登上土丘眺望，華元果然在飛奔。他們驅車追趕，只見睢水的堤岸已經決開，城門關閉，守兵登上了城牆。左師、兩位司寇、兩位宰官於是逃奔楚國。華元讓向戌任左師，老佐任司馬，樂裔任司寇，來安定國人。
    english: In winter, in the tenth month, Hua Yuan went himself to dissuade them. They refused, and he turned back. Yu Fu said, “If we do not go with him now, we shall never get in. His glance was quick and his speech hurried; he has something else in mind. If he does not mean to admit us, he will be galloping by now.” They climbed a mound to look, and he was galloping. They raced after him, but the bank of the Sui had been breached, the gates shut and the battlements manned. So the preceptor of the left, the two ministers of justice and the two stewards fled to Chu. Hua Yuan made Xiang Xu preceptor of the left, Lao Zuo marshal and Yue Yi minister of justice, to calm the people.
  - first: 008-328a.2
    last: 008-332a.1
    opening: 晉三郤害
    vernacular: 晉國的三郤陷害伯宗，進讒言殺了他，還連累到欒弗忌。伯宗的兒子伯州犁逃到楚國。韓厥說：「郤氏恐怕不能免禍了吧！好人，是天地的綱紀，卻屢次加以殺害，不滅亡還等什麼？」當初，伯宗每次上朝，他的妻子必定告誡他說：「『盜賊憎恨主人，百姓厭惡在上的人。』您喜歡直言，必定會遭到禍難。」十一月，諸侯在鍾離與吳國相會，這是第一次與吳國往來。許靈公害怕鄭國的逼迫，請求遷到楚國。辛丑日，楚國的公子申把許國遷到葉地。
    english: The three Xis of Jin bore Bozong ill will, slandered him and had him killed, along with Luan Fuji. His son Bo Zhouli fled to Chu. Han Jue said, “The Xi family will not escape! Good men are the guiding threads of heaven and earth, and they have cut them off again and again. What can they expect but ruin?” Earlier, whenever Bozong went to court, his wife had always warned him, “‘Thieves hate the master of the house, and the people dislike those above them.’ You are fond of plain speaking, and it is sure to bring you to grief.” The meeting with Wu at Zhongli in the eleventh month was the first dealing with Wu. Duke Ling of Xu, fearing pressure from Zheng, asked to move to Chu. On the day xinchou, Prince Shen of Chu moved Xu to She.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 好, pinyin: hào}
      - {lemma: 葉, pinyin: shè, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 犁
        kind: textual
        text: 犂
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「犂」，是「犁」的另一寫法；伯州犁後來做了楚國的太宰。
          en: The Sibu congkan edition has another form of the last character in the name of Bo Zhouli, who later became grand steward of Chu.
