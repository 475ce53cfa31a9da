section: zuo-xiang
title: {zh: 聲子論楚材晉用, en: Shengzi on Chu’s Talent Serving Jin}
subtitle: {zh: 襄公二十六年, en: 'Duke Xiang, year 26 (547 BCE)'}
aliases: [楚材晉用, 班荊道故, 聲子說楚, Sheng Zi Lun Chu Cai Jin Yong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 伍舉受牽連而逃離楚國，好友聲子答應幫他回去。聲子見了楚國令尹，卻先不提伍舉，只談楚國濫用刑罰，逼得人才投晉，接連舉出四個反過來打敗楚國的例子，最後才點出正題。這是《左傳》中布局極巧的一篇說辭。
  en: Shengzi has promised to bring his exiled friend Wu Ju home, yet he does not begin with a plea. He tells Chu’s prime minister how four earlier refugees taught Jin to defeat Chu, and only then names a fifth. The speech is a model of indirect persuasion and an argument against excessive punishment.
anthology: 伍舉逃出楚國，在鄭國郊外遇見老友聲子，兩人鋪些荊條坐在地上吃飯，聲子說：我一定讓你回去。後來楚國令尹問他晉楚兩國的大夫誰強，他說晉國的強，可那些人才就像木材和皮革，都是楚國運去的。他一口氣數出四個逃亡者怎樣幫晉國打敗楚國，末了說：如今伍舉也在晉國了。令尹大驚，趕緊把伍舉請了回來。
corrections:
  - {segment: 009-656a.20, old: 有, new: 有，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-656a.66, old: 者、, new: 者，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-655a.3, text: 大, reason: 大 and 太 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-655a.2
    last: 009-656a.16
    opening: 初楚伍參
    vernacular: 當初，楚國的伍參和蔡國的太師子朝是朋友，伍參的兒子伍舉和子朝的兒子聲子也很要好。伍舉娶了王子牟的女兒。王子牟做申公時獲罪逃亡，楚國人說：「是伍舉護送他走的。」伍舉逃到鄭國，打算再逃往晉國。聲子要到晉國去，在鄭國郊外遇見他，兩人把荊條鋪在地上，坐著一起吃飯，談起回楚國的事。聲子說：「您走吧，我一定讓您回去。」等到宋國的向戌準備調解晉、楚兩國，聲子出使晉國，回來又到楚國。令尹子木和他交談，問起晉國的情況，並且問：「晉國的大夫和楚國的相比，誰更賢能？」聲子回答說：「晉國的卿不如楚國，它的大夫卻很賢能，都是做卿的材料。就像杞木、梓木和皮革，都是從楚國運去的。雖然楚國有人才，實際使用他們的卻是晉國。」
    english: Earlier, Wu Can of Chu had been a friend of Zichao, grand preceptor of Cai, and their sons Wu Ju and Shengzi were close. Wu Ju married a daughter of Prince Mou. When Prince Mou, who was lord of Shen, fled, people in Chu said, “Wu Ju saw him off.” Wu Ju fled to Zheng, meaning to go on to Jin. Shengzi, on his way to Jin, met him outside the Zheng capital. They spread brushwood on the ground, ate together, and talked of his return. Shengzi said, “Go on your way. I will be sure to bring you back.” When Xiang Xu of Song was about to reconcile Jin and Chu, Shengzi went as envoy to Jin and on his return went to Chu. The prime minister Zimu talked with him, asked about affairs in Jin, and added, “Which are worthier, Jin’s grandees or Chu’s?” He replied, “Jin’s ministers are not the equal of Chu’s, but its grandees are worthy, all fit to be ministers. Like willow and catalpa wood, hides and leather, they come from Chu. Though Chu has the timber, it is Jin that uses it.”
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
    famousLines:
      - {lemma: 雖楚有材晉實用之, english: 'Though Chu has the talent, it is Jin that uses it.'}
  - first: 009-656a.17
    last: 009-656a.62
    opening: 子木曰夫
    vernacular: 子木說：「他們難道沒有同宗和姻親嗎？」聲子回答說：「雖然有，但任用楚國的人才實在很多。我聽說：善於治國的人，賞賜不過分，刑罰不濫用。賞賜過分，就怕賞到壞人；刑罰濫用，就怕罰到好人。如果不幸出了偏差，寧可賞賜過分，不可濫用刑罰。與其失掉好人，寧可便宜壞人。沒有好人，國家就跟著完了。《詩》說：『賢人不在了，國家就困苦衰敗』，說的就是沒有好人。所以《夏書》說：『與其殺害無辜的人，寧可放過不守常法的人。』這是怕失掉好人。《商頌》有這樣的話：『不過分，不濫用，不敢懈怠偷閒。向下面各國發布命令，大大地建立他的福祿』，這就是商湯得到上天賜福的原因。古代治理百姓的人，樂於行賞而怕用刑罰，體恤百姓不知疲倦。在春夏行賞，在秋冬用刑。因此將要行賞，就為此加菜，加了菜就能讓大家飽餐賞賜的酒食，由此可知他樂於行賞。將要用刑，就為此不吃豐盛的飯菜，不吃盛饌就撤去音樂，由此可知他怕用刑罰。
    english: Zimu said, “Have they no kinsmen or in-laws of their own?” He replied, “They do, yet they employ a great deal of Chu’s talent. I have heard that one who governs well neither rewards to excess nor punishes indiscriminately. If rewards are excessive, they may reach the wicked; if punishments are indiscriminate, they may reach the good. If by misfortune one must err, better excessive rewards than indiscriminate punishments. Rather than lose the good, let the wicked profit. When the good are gone, the state follows. The Songs say, ‘When the men are gone, the state wastes away.’ It means having no good men. So the Documents of Xia say, ‘Rather than kill the innocent, let the lawless go.’ That is fear of losing the good. The Hymns of Shang say, ‘Neither excessive nor indiscriminate, he dared not be idle. He gave charge to the states below and greatly established his blessings.’ That is how Tang won Heaven’s blessing. Those who governed in antiquity delighted in rewarding, dreaded punishing, and never tired of caring for the people. They rewarded in spring and summer and punished in autumn and winter. When about to reward, they added dishes to their table, and so had plenty to bestow; thus we know that they delighted in rewarding. When about to punish, they gave up full meals, and with them their music; thus we know that they dreaded punishing.
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 寧, context: 寧僭, pinyin: nìng}
      - {lemma: 寧, context: 寧其, pinyin: nìng}
      - {lemma: 寧, context: 寧失, pinyin: nìng}
      - {lemma: 為, context: 賞為, pinyin: wèi}
      - {lemma: 為, context: 刑為, pinyin: wèi}
    variants:
      - lemma: 皇
        kind: textual
        text: 遑
        witness: shijing-305
        note:
          zh: 今本《詩經·殷武》作「怠遑」。「皇」通「遑」，是閒暇的意思。
          en: The received Song “Yin Wu” has 遑, “leisure,” for which 皇 here is a loan.
  - first: 009-656a.63
    last: 009-656a.101
    opening: 夙興夜寐
    vernacular: 「早起晚睡，從早到晚處理政事，由此可知他體恤百姓。這三件事，是禮的大綱。有禮就不會失敗。如今楚國濫用的刑罰很多，它的大夫逃命到四方各國，做了別國的主要謀士，來危害楚國，以至不可救治，這就是我所說的不能用人。子儀作亂時，析公逃到晉國，晉國人把他安置在國君戰車的後面，讓他做主要謀士。繞角之戰，晉軍將要撤逃了，析公說：『楚軍輕浮，容易震動。如果多擂戰鼓，同時發聲，在夜裡全軍進攻，楚軍一定逃走。』晉國人聽從了，楚軍當夜潰散。晉國於是侵襲蔡國，偷襲沈國，俘虜了沈國國君，在桑隧打敗申、息兩地的軍隊，俘獲申麗而回。鄭國從此不敢向南親附楚國。楚國失掉中原，就是析公造成的。雍子的父兄誣陷雍子，國君和大夫不替他分辨是非，雍子逃到晉國，晉國人給他鄐邑，讓他做主要謀士。
    english: “They rose early, retired late, and attended to government morning and evening; thus we know that they cared for the people. These three are the great principles of ritual. With ritual there is no defeat. Now Chu punishes far too freely. Its grandees flee for their lives in all directions and become chief strategists for others, harming Chu beyond cure. That is what I mean by being unable to use them. In Ziyi’s revolt the lord of Xi fled to Jin, which placed him behind the ruler’s chariot and made him chief strategist. At Raojiao, when Jin was about to run, he said, ‘The Chu army is flighty and easily shaken. Beat many drums in unison and attack by night, and it is sure to run.’ Jin did so, and the Chu army scattered in the night. Jin went on to invade Cai, surprise Shen and capture its ruler, and defeat the troops of the Shen and Xi districts at Sangsui, returning with Shen Li as prisoner. After that Zheng dared not look south. Chu’s loss of the central states was the work of the lord of Xi. Yongzi was slandered by his elders, and the ruler and grandees did not set it right. He fled to Jin, which gave him Chù and made him chief strategist.
    readings:
      - {lemma: 窕, pinyin: tiāo, reason: {zh: 通「佻」, en: 'For 佻: rash'}}
      - {lemma: 麗, pinyin: lí, reason: {zh: 人名, en: A personal name}}
  - first: 009-656a.102
    last: 009-656a.141
    opening: 彭城之役
    vernacular: 「彭城之戰，晉、楚兩軍在靡角之谷相遇。晉軍將要撤逃了，雍子向軍中發布命令說：『年老的和年幼的回去，孤兒和有病的回去，一家有兩人服役的，回去一個。精選步兵，檢閱戰車，餵飽馬，吃飽飯，軍隊擺開陣勢，燒掉營帳，明天就要決戰。』讓該回去的人上路，又故意放走楚國的俘虜。楚軍當夜潰散，晉國降服了彭城，把它歸還宋國，帶著魚石回國。楚國失掉東夷，子辛因此而死，就是雍子造成的。子反和子靈爭奪夏姬，阻撓破壞子靈的婚事，子靈逃到晉國，晉國人給他邢邑，讓他做主要謀士，抵禦北狄，使吳國和晉國通好，教吳國背叛楚國，教他們乘戰車、射箭駕車、驅馳進攻，讓他的兒子狐庸做吳國的外交官。吳國於是攻打巢邑，奪取駕邑，攻克棘邑，進入州來，楚國疲於奔命，直到今天還是禍患，就是子靈造成的。若敖氏作亂時，伯賁的兒子賁皇逃到晉國，晉國人給他苗邑，讓他做主要謀士。
    english: '“In the Pengcheng campaign Jin and Chu met in the valley of Mijiao. When Jin was about to run, Yongzi issued orders to the army: ‘Send home the old and the young, the orphans and the sick. Where two of a family serve, send one home. Pick the soldiers and inspect the chariots, feed the horses and eat well, form ranks and burn the camp. Tomorrow we fight.’ He sent the discharged men off and let the Chu prisoners escape. The Chu army scattered in the night. Jin forced Pengcheng to surrender, restored it to Song, and took Yu Shi home. Chu’s loss of the eastern Yi, and Zixin’s death for it, were the work of Yongzi. Zifan vied with Ziling for Xia Ji and obstructed his plans. Ziling fled to Jin, which gave him Xing and made him chief strategist. He held off the northern Di, opened relations between Wu and Jin, taught Wu to revolt from Chu, taught it to use chariots, shoot, drive and raid, and had his son Huyong serve as its envoy. Wu then attacked Chao, took Jia, conquered Ji and entered Zhoulai. Chu wore itself out rushing to answer alarms and is troubled to this day. That was the work of Ziling. In the Ruo’ao revolt Bofen’s son Fenhuang fled to Jin, which gave him Miao and made him chief strategist.'
    readings:
      - {lemma: 乘, context: 乘秣, pinyin: shèng}
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 降, pinyin: xiáng}
      - {lemma: 罷, pinyin: pí}
      - {lemma: 賁, context: 賁之, pinyin: fén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 賁, context: 賁皇, pinyin: fén, reason: {zh: 人名, en: A personal name}}
  - first: 009-656a.142
    last: 009-656a.160
    opening: 鄢陵之役
    vernacular: 「鄢陵之戰，楚軍一早就逼近晉軍擺開陣勢。晉軍將要撤逃了，苗賁皇說：『楚軍的精銳只在中軍的王族罷了，如果填井平灶，擺好陣勢來抵擋，欒、范兩家的部隊簡省陣列來引誘他們，中行氏和郤錡、郤至一定能戰勝子重、子辛，我們再從四面集中攻擊王族，必定把他們打得大敗。』晉國人聽從了，楚軍大敗，楚王受傷，軍隊一蹶不振，子反因此而死。鄭國背叛，吳國興起，楚國失掉諸侯，就是苗賁皇造成的。」
    english: “At Yanling, Chu formed ranks at dawn, pressing close on the Jin army. When Jin was about to run, Miao Fenhuang said, ‘Chu’s best troops are only the royal clansmen in its central army. Fill the wells, level the stoves, and form ranks to face them. Let the Luans and Fans thin their lines to lure them on, and Zhonghang and the two Xis are sure to beat the two descendants of King Mu. Then we can converge on the royal clansmen from four sides and are certain to rout them.’ Jin did so. The Chu army was routed, the king was wounded, the army’s fire went out, and Zifan died for it. Zheng’s revolt, Wu’s rise and Chu’s loss of the states were the work of Miao Fenhuang.”
    readings:
      - {lemma: 陳, context: 陳晉, pinyin: zhèn}
      - {lemma: 賁, context: 賁皇曰, pinyin: fén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 陳, context: 陳以, pinyin: zhèn}
      - {lemma: 行, context: 行以, pinyin: háng}
      - {lemma: 賁, context: 賁皇之, pinyin: fén, reason: {zh: 人名, en: A personal name}}
  - first: 009-656a.161
    last: 009-657a.1
    opening: 子木曰是
    vernacular: 子木說：「這些都是事實。」聲子說：「現在還有比這更嚴重的。椒舉娶了申公子牟的女兒，子牟獲罪逃亡，國君和大夫對椒舉說：『是你放他走的。』椒舉害怕，逃到鄭國，伸長脖子望著南方，說：『也許會赦免我。』可是楚國也不考慮。現在他在晉國了。晉國人準備給他一個縣，讓他和叔向並列。他如果謀劃危害楚國，難道不是禍患嗎？」子木害怕了，把這事告訴楚王，增加椒舉的俸祿爵位，讓他回國。聲子叫椒舉的兒子椒鳴去迎接他。
    english: Zimu said, “All that is so.” Shengzi said, “And now there is something worse. Jiao Ju, that is, Wu Ju, married the daughter of Zimou, lord of Shen. When Zimou was condemned and fled, the ruler and grandees told Jiao Ju, ‘You sent him away.’ He fled in fear to Zheng, where he craned his neck toward the south, saying, ‘Perhaps they will pardon me.’ But no thought was given to it. Now he is in Jin. Jin is going to give him a district and rank him with Shuxiang. If he plots to harm Chu, will it not be a calamity?” Alarmed, Zimu spoke to the king, who raised Ju’s salary and rank and recalled him. Shengzi sent Jiao Ming to fetch him.
    readings:
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 娶
        kind: textual
        text: 取
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「取」，「娶」是由「取」分化出來的字。
          en: The Shiwen records 取, “to take,” the older spelling from which 娶, “to marry,” developed.
  - first: 009-657a.2
    last: 009-659a.1
    opening: 許靈公如
    vernacular: 許靈公到楚國去，請求攻打鄭國，說：「不發兵，我就不回去了。」八月，他死在楚國。楚王說：「不攻打鄭國，憑什麼求得諸侯？」冬季十月，楚王攻打鄭國，鄭國人準備抵抗。子產說：「晉、楚將要講和，諸侯將要和睦，楚王因此冒昧地來這一趟。不如讓他稱心地回去，和議就容易成功。小人的本性，是見有機會就逞勇，在禍亂中貪利，來滿足自己的性情、求取名聲，這不是國家的利益，怎麼能聽從他們？」子展很高興，就不抵抗敵軍。十二月乙酉日，楚軍進入南里，拆毀城牆，從樂氏渡口過河，進攻師之梁城門。閘門放下，楚軍俘獲了關在門外的九個人。他們從氾地渡河回國。然後才安葬許靈公。
    english: Duke Ling of Xu went to Chu to ask for an attack on Zheng, saying, “If the army is not raised, I will not go home.” In the eighth month he died in Chu. The Viscount of Chu said, “If we do not attack Zheng, how can we seek the states’ allegiance?” In winter, in the tenth month, he attacked Zheng, and Zheng prepared to resist. Zichan said, “Jin and Chu are about to make peace, and the states to be reconciled. That is why the king of Chu has rashly come this once. Better let him have his way and go home; peace will then be easy. It is the nature of petty men to seize any chance to show courage and to be greedy for trouble, indulging their temper and seeking a name. That does the state no good. Why follow them?” Zizhan was pleased and offered no resistance. In the twelfth month, on the day yiyou, Chu entered Nanli, tore down its wall, forded at Yueshi, and assaulted the Shizhiliang Gate. The portcullis dropped, and they captured nine men. They forded at Fan and went home. Only then was Duke Ling of Xu buried.
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 氾, pinyin: fán, reason: {zh: 地名, en: A place name}}
  - first: 009-659a.2
    last: 009-661a.1
    opening: 衛人歸衛
    vernacular: 衛國人把衛姬嫁到晉國，晉國這才釋放了衛侯。君子由此知道晉平公的政事已經失去常道。晉國的韓宣子到周王室聘問，周王派人問他的來意。他回答說：「晉國的士韓起前來向宰官的下屬交納按時應獻的貢品，沒有別的事。」周王聽到後說：「韓氏大概要在晉國昌盛吧！他的辭令不失舊時的規矩。」
    english: Wey sent a daughter of its house to Jin as a bride, and only then was the Marquis of Wey released. From this the gentleman knows that Duke Ping had lost the way of government. Han Xuanzi of Jin went on a friendly mission to Zhou, and the king sent to ask his business. He replied, “Qi, an officer of Jin, has come to deliver the seasonal tribute to the steward’s staff. He has no other business.” Hearing this, the king said, “The Hans will surely flourish in Jin! His words keep to the old forms.”
  - first: 009-661a.2
    last: 009-662a.1
    opening: 齊人城郟
    vernacular: 齊國人修築郟邑城牆的那一年，夏季，齊國的烏餘帶著廩丘投奔晉國，襲擊衛國的羊角，奪取了它；接著襲擊我國的高魚。正逢大雨，他從城牆的排水洞鑽進去，在武庫裡取甲穿上，登上城牆，攻下並佔領了高魚。又奪取了宋國的城邑。這時范宣子已經去世，諸侯不能懲治他。等到趙文子主持國政，才終於懲治了他。文子對晉侯說：「晉國是盟主，諸侯有互相侵犯的，就要討伐，讓他歸還土地。如今烏餘的城邑，都屬於應當討伐的一類，我們卻貪圖它，這就沒有資格做盟主了。請歸還各國。」晉侯說：「好。可以派誰去？」回答說：「胥梁帶能不用軍隊就辦成。」晉侯就派他去了。
    english: In the summer of the year when Qi walled Jia, Wu Yu of Qi had defected to Jin with Linqiu. He surprised and took Yangjiao in Wey, and then attacked our Gaoyu. During a heavy rain he entered by the drain, armed his men from its arsenal, mounted its wall, and overcame and took it. He also took a town from Song. Fan Xuanzi had just died, and the states could not deal with him. When Zhao Wenzi took over the government, he was finally dealt with. Wenzi told the Marquis of Jin, “Jin leads the covenant. When one state encroaches on another, we punish it and make it return the land. Wu Yu’s towns are all cases for such punishment. If we covet them, we have no claim to lead. Please return them.” The marquis said, “Agreed. Whom can we send?” He replied, “Xu Liangdai can do it without an army.” The marquis sent him.
