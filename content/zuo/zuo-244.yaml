section: zuo-zhao
title: {zh: 魯舍中軍, en: Lu Abolishes the Central Army, pinyin: lǔ shě zhōng jūn}
subtitle: {zh: 昭公五年, en: 'Duke Zhao, year 5 (537 BCE)'}
aliases: [四分公室, 是儀也不可謂禮, 女叔齊論禮, Lu She Zhong Jun]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 三桓撤銷中軍，把魯國公室的土地人口分成四份，國君從此只靠他們進貢。就在這一年，魯昭公訪晉，禮節毫無差錯，女叔齊卻說那只是「儀」，守國安民才是「禮」。中間補敘豎牛的下場和叔孫豹出生時的占筮。
  en: Lu’s three great families divide what remains of the ducal domain, leaving the ruler to live on their contributions. That same year he performs flawlessly at the Jin court, prompting a famous distinction between mere ceremony and real ritual. Between these episodes the page Niu meets his end.
anthology: 魯昭公訪問晉國，從郊外受迎到臨別受贈，沒有一處失禮。晉侯稱讚他懂禮，女叔齊卻說：那是儀式，不是禮。禮是用來守住國家、推行政令、不失民心的。如今魯國的政權落在大夫手裡，他收不回來；有賢人，他不能用；禍難就要臨頭，他卻忙著演習這些瑣碎的儀節。說他懂禮，不是差得太遠了嗎？
corrections:
  - {segment: 010-134a.5, old: ䷣, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-134a.5, old: ䷎, new: '', reason: Hexagram symbol; the name precedes it.}
retained:
  - {segment: 010-134a.6, text: 楚丘曰, reason: Repeats the subject; an edition difference that leaves the sense unchanged.}
paragraphs:
  - first: 010-120a.2
    last: 010-127a.10
    opening: 五年春王
    kind: annals
    vernacular: 五年春季，周曆正月，撤銷中軍。楚國殺了它的大夫屈申。昭公到晉國去。夏季，莒國的牟夷帶著牟婁和防、茲三邑來投奔。秋季七月，昭公從晉國回國。戊辰日，叔弓率軍在蚡泉打敗莒軍。秦伯去世。冬季，楚王、蔡侯、陳侯、許男、頓子、沈子和徐國人、越國人攻打吳國。
    english: In the fifth year, in spring, in the king’s first month, we abolished the central army. Chu put to death its grandee Qu Shen. The duke went to Jin. In summer Mouyi of Ju came in flight, bringing Moulou, Fang and Zi. In autumn, in the seventh month, the duke returned from Jin. On the day wuchen, Shu Gong led an army and defeated the Ju army at Fenquan. The Earl of Qin died. In winter the Viscount of Chu, the Marquis of Cai, the Marquis of Chen, the Baron of Xu, the Viscounts of Dun and Shen, and men of Xú and Yue attacked Wu.
    readings:
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 蚡
        kind: textual
        text: 濆
        witness: gongyang
        note:
          zh: 戰場的地名，《公羊》經文作「濆泉」，解作湧出的泉水；《穀梁》作「賁泉」。
          en: The Gongyang spells the battlefield 濆泉 and explains it as a gushing spring; the Guliang has 賁泉.
  - first: 010-129a.2
    last: 010-130a.10
    opening: 五年春王
    vernacular: 五年春季，周曆正月，撤銷中軍，是為了削弱公室。在施氏家裡商議撤銷中軍，在臧氏家裡作出決定。當初建立中軍時，三家把公室的人口賦役分成三份，各佔一份。季氏把自己那份全部徵收，叔孫氏把其中的子弟收為私屬，孟氏只取子弟的一半。到這次撤銷中軍，把公室分成四份，季氏挑了兩份，另外兩家各得一份，都全部徵收，再向國君進貢。季孫寫了文書，讓杜洩到叔孫豹的靈柩前報告說：「您本來就想撤銷中軍，現在已經撤銷了，特此稟告。」杜洩說：「他老人家正因為不想撤銷，才在僖公廟門前盟誓，在五父之衢詛咒。」
    english: 'In the spring of the fifth year, in the king’s first month, we abolished the central army, to weaken the ducal house. Its abolition was proposed at the Shi house and settled at the Zang house. When the central army was first formed, the ducal domain was divided in three, and each family had a share. The Jis levied on all of theirs, the Shusuns made the young men of theirs their subjects, and the Mengs took half of the young men. When it was abolished, the domain was divided in four. The Jis chose two shares and the other two had one each. All levied on the whole of their shares and made contributions to the duke. Jisun wrote a document for Du Xie to announce at Shusun’s coffin: “You always wanted to abolish the central army. It has now been abolished, and so I inform you.” Du Xie said, “It was precisely because the master did not want it abolished that he made a covenant at the gate of Duke Xi’s temple and swore an imprecation at the Wufu Crossroads.”'
    readings:
      - {lemma: 舍, context: 舍中, pinyin: shě}
      - {lemma: 舍, context: 舍之, pinyin: shě}
      - {lemma: 父, pinyin: fǔ}
  - first: 010-130a.11
    last: 010-132a.9
    opening: 受其書而
    vernacular: 他接過文書就扔在地上，率領家臣哭了起來。叔仲子對季孫說：「我曾聽叔孫說過：『安葬不得善終的人，要從西門出去。』」季孫便這樣命令杜洩。杜洩說：「卿的靈柩從朝廷的正門出去，這是魯國的禮制。您主持國政，沒有修改禮制，卻又改變做法。臣子們怕被處死，不敢聽從。」安葬完畢，杜洩就出走了。仲壬從齊國回來，季孫想立他為繼承人。南遺說：「叔孫氏強了，季氏就弱了。他們自己家裡鬧亂子，您不去過問，不也很好嗎？」
    english: He took the document, threw it down, and led the officers in wailing. Shuzhong Zi told Jisun, “I was instructed by Master Shusun that those who die untimely are taken for burial through the west gate.” Jisun gave Du Xie that order. Du Xie said, “A minister’s funeral goes out by way of the court. That is the ritual of Lu. You head the government, and without having changed the ritual you would depart from it. We officers fear death and dare not comply.” After the burial he left the state. Zhong Ren arrived from Qi, and Jisun wanted to establish him. Nan Yi said, “When the Shusuns are strong, the Jis are weak. It is their own house that is in disorder. Would it not be well for you to take no notice?”
    readings:
      - {lemma: 鮮, pinyin: xiān}
  - first: 010-132a.10
    last: 010-134a.1
    opening: 南遺使國
    vernacular: 南遺讓國都的人幫助豎牛，在大庫的庭院裡攻打仲壬，司宮用箭射他，射中眼睛，仲壬死了。豎牛拿出東部邊境的三十個邑送給南遺。昭子繼位後，召集家族的眾人，說：「豎牛禍害叔孫氏，攪亂了根本的秩序，殺死嫡子，另立庶子；又分割封邑，想藉此逃脫罪責，沒有比這更大的罪了。一定要趕快殺了他！」豎牛害怕，逃往齊國。孟丙、仲壬的兒子在邊關外殺了他，把他的頭扔在寧風的荊棘上。孔子說：「叔孫昭子不把擁立自己算作功勞，這是一般人做不到的。周任有句話說：『執政的人不獎賞對自己私人的功勞，不懲罰對自己私人的仇怨。』《詩》說：『有正直的德行，四方各國都會順從。』」
    english: Nan Yi had the people of the capital help the page Niu attack him in the court of the Great Storehouse. The palace steward shot him in the eye, and he died. Niu took thirty settlements on the eastern border and gave them to Nan Yi. When Zhaozi took his place, he assembled his household and said, “The page Niu has brought disaster on the Shusuns and upset the proper order, killing the rightful heirs and establishing a concubine’s son. He has also carved up our settlements to buy pardon. There is no greater crime. He must be killed at once!” Niu was afraid and fled toward Qi. The sons of Meng and Zhong killed him outside the frontier pass and threw his head on the thorn bushes at Ningfeng. Confucius said, “Shusun Zhaozi’s refusal to count it a service is beyond most men. Zhou Ren said, ‘One who governs does not reward private services or punish private grudges.’ The Songs say, ‘When his conduct is upright, the states on all sides follow him.’”
    readings:
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 適, pinyin: dí}
      - {lemma: 塞, pinyin: sài}
      - {lemma: 任, pinyin: rén, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 適
        kind: textual
        text: 嫡
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「殺嫡」，「適」是「嫡」的古寫。
          en: The Shiwen records 嫡, “principal wife’s son,” of which 適 is the older spelling.
  - first: 010-134a.2
    last: 010-134a.26
    opening: 初穆子之
    vernacular: 當初，穆子出生的時候，他父親莊叔用《周易》占筮，得到《明夷》卦變為《謙》卦，拿給卜楚丘看。楚丘說：「這孩子將會出走，又會回來主持您的祭祀。他會帶著一個說壞話的人回來，那人名叫牛，他最終會餓死。《明夷》是太陽。太陽的數目是十，所以一天有十個時辰，也對應十個等級。從王以下，第二位是公，第三位是卿。太陽升到正中是最上位，吃早飯時是第二位，剛天亮時是第三位。《明夷》變為《謙》，天已經亮了卻還不大亮，大概相當於剛天亮的時候吧，所以說『主持您的祭祀』。
    english: Earlier, when Muzi was born, his father Zhuangshu divined with the Zhouyi and obtained Mingyi, Brightness Wounded, changing to Qian, Modesty. He showed it to the diviner Chu Qiu, who said, “This child will go away, but will return to offer your sacrifices. He will come in with a slanderer named Niu, and in the end will die of hunger. Mingyi is the sun. The number of the sun is ten, so there are ten hours, which also correspond to the ten ranks. From the king down, the second is duke and the third minister. The sun is highest at noon; breakfast time is second, and dawn third. Mingyi changing to Qian is light but not yet bright. That must correspond to dawn, and so I say that he will offer your sacrifices.
  - first: 010-134a.27
    last: 010-135a.1
    opening: 日之謙當
    vernacular: 「太陽變為《謙》，對應的是鳥，所以爻辭說『明夷在飛翔』。天亮了卻還不大亮，所以說『垂下它的翅膀』。象徵太陽的運動，所以說『君子在出行』。正當第三位，又在剛天亮還沒吃飯的時候，所以說『三天不吃東西』。《離》是火，《艮》是山。《離》是火，火燒山，山就毀壞。《艮》對人來說是言語。毀壞人的言語就是讒言，所以說：『有所前往，主人有話說』。這話一定是讒言。和《離》相配的是牛，世道混亂，讒言得勝，得勝就要歸到《離》，所以說『那人名叫牛』。謙就是不足，所以飛而不能遠翔；下垂就不高，所以翅膀伸展不廣。所以說『大概會做您的繼承人吧』。您是次卿，不過這孩子有些不得善終。」
    english: “The sun changing to Qian corresponds to a bird, so the line says, ‘Brightness wounded in flight.’ It is light but not yet bright, so it says, ‘It droops its wings.’ It images the sun’s movement, so it says, ‘The gentleman is on a journey.’ It is in the third place, at dawn, so it says, ‘For three days he does not eat.’ Li is fire, and Gen is mountain. Li being fire, the fire burns the mountain and the mountain is ruined. In human terms Gen is speech, and ruinous speech is slander. So it says, ‘He has somewhere to go; the host has words.’ The words must be slander. What pairs with Li is the ox, niu. In a disordered age slander wins, and its victory goes to Li. So I say, ‘His name is Niu.’ Modesty is insufficiency, so the flight does not soar; drooping is not lofty, so the wings do not spread. So I say, ‘He will surely be your successor.’ You are the second minister. But he will fall a little short of a good end.”
    readings:
      - {lemma: 少, pinyin: shǎo}
  - first: 010-135a.2
    last: 010-136a.1
    opening: 楚子以屈
    vernacular: 楚王認為屈申暗中傾向吳國，就殺了他。任命屈生做莫敖，派他和令尹子蕩到晉國迎親。經過鄭國，鄭伯在氾地慰勞子蕩，在菟氏慰勞屈生。晉侯把女兒送到邢丘。子產輔佐鄭伯，在邢丘會見晉侯。
    english: The Viscount of Chu believed that Qu Shen was dealing with Wu, and killed him. He made Qu Sheng mo’ao and sent him with the prime minister Zidang to Jin to fetch his bride. As they passed through Zheng, the earl greeted Zidang at Fan and Qu Sheng at Tushi. The Marquis of Jin escorted his daughter to Xingqiu. Zichan attended the Earl of Zheng in meeting him there.
    readings:
      - {lemma: 勞, context: 勞子, pinyin: lào}
      - {lemma: 氾, pinyin: fán, reason: {zh: 地名, en: A place name}}
      - {lemma: 勞, context: 勞屈, pinyin: lào}
      - {lemma: 菟, pinyin: tú, reason: {zh: 地名, en: A place name}}
      - {lemma: 相, pinyin: xiàng}
  - first: 010-136a.2
    last: 010-137a.1
    opening: 公如晉自
    vernacular: 昭公到晉國去，從郊外接受慰勞直到臨別接受贈禮，沒有失禮的地方。晉侯對女叔齊說：「魯侯不是很精通禮嗎？」回答說：「魯侯哪裡懂得禮！」晉侯說：「為什麼？從郊勞直到贈禮，禮節沒有差錯，為什麼說不懂？」回答說：「這是儀式，不能叫作禮。禮，是用來守住國家、推行政令、不失去百姓的。如今政令出自大夫之家，他不能收回；有子家羈這樣的人，他不能任用；觸犯大國的盟約，欺凌小國；趁別人的禍難取利，卻不知道自己的危難。公室被分成四份，百姓靠別人吃飯。沒有人心裡想著國君，他也不考慮後果。身為國君，禍難就要臨頭，卻不擔憂自己的處境。禮的根本和枝節就在這些地方，他卻瑣瑣碎碎地急著演習儀式。說他精通禮，不是差得太遠了嗎？」君子認為叔侯在這件事上是懂得禮的。
    english: The duke went to Jin, and from the welcome in the outskirts to the parting gifts he made no error in ritual. The Marquis of Jin said to Ru Shuqi, “Is not the Marquis of Lu good at ritual?” He replied, “What does the Marquis of Lu know of ritual!” “What do you mean? From the welcome to the parting gifts he did nothing amiss. Why say he does not know it?” He replied, “That is ceremony. It cannot be called ritual. Ritual is the means by which one keeps one’s state, carries out its government, and does not lose its people. Now government lies with private houses, and he cannot take it back. He has Zijia Ji and cannot use him. He violates the great state’s covenant and bullies small states. He profits from others’ troubles and is unaware of his own. The ducal domain is split in four, and the people are fed by others. No one gives the duke a thought, and he does not consider how it will end. He is ruler of a state, with trouble about to reach his own person, and he does not worry about his position. The root and branch of ritual lie here, yet he is in a fussy hurry to practice ceremonies. To call him good at ritual, is that not far off the mark?” The gentleman says that in this Shuhou showed that he knew ritual.
    readings:
      - {lemma: 勞, context: 晉自郊勞, pinyin: lào}
      - {lemma: 勞, context: 為自郊勞, pinyin: lào}
      - {lemma: 奸, pinyin: gān, reason: {zh: 通「干」, en: 'For 干: to violate'}}
      - {lemma: 難, context: 難將, pinyin: nàn}
    famousLines:
      - {lemma: 是儀也不可謂禮, english: That is ceremony. It cannot be called ritual.}
