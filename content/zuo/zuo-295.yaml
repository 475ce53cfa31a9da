section: zuo-ding
title: {zh: 陽虎作亂, en: Yang Hu’s Revolt}
subtitle: {zh: 定公八年, en: 'Duke Ding, year 8 (502 BCE)'}
aliases: [盜竊寶玉大弓, 陽虎之亂, 衛侯叛晉, Yang Hu Zuo Luan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前502年，晉國大夫在盟會上侮辱衛靈公，衛國君臣設法激起眾怒而叛晉。魯國的陽虎則圖謀除掉三桓，事敗後帶著國寶出走，經文只稱他為「盜」。留意季桓子在赴死途中說動車夫的一段，對話短促而緊張。
  en: In 502 BCE Jin’s officers insult the Marquis of Wey, who skillfully turns his people against the alliance. In Lu, Yang Hu tries to destroy the three great families and leaves with the state treasures; the Annals calls him simply “a thief.” Notice Ji Huanzi’s urgent exchange with his driver.
anthology: 陽虎請季桓子到蒲圃赴宴，打算在那裡殺掉他，車的兩旁都是持兵器的人。半路上，桓子忽然對車夫林楚說：你家世代忠良，能送我去孟家嗎？林楚到了路口，猛地策馬飛奔，衝進孟家大門。陽虎隨後戰敗，竟還進宮取走寶玉和大弓，在城外睡下，叫人做飯。他說：魯國人正慶幸逃過一死，哪有工夫追我？
corrections:
  - {segment: 011-148a.1, old: 陽州。, new: 陽州」。, reason: Unbalanced quotation mark.}
  - {segment: 011-144a.2, old: 三月, new: 二月, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 011-126a.2
    last: 011-141a.3
    opening: 八年春王
    kind: annals
    vernacular: 魯定公八年春季，周曆正月，定公侵襲齊國。定公侵襲齊國後回國。二月，定公侵襲齊國。三月，定公侵襲齊國後回國。曹伯露去世。夏季，齊國的國夏率軍攻打我國西部邊境。定公在瓦地會見晉軍。定公從瓦地回國。秋季七月戊辰日，陳侯柳去世。晉國的士鞅率軍侵襲鄭國，接著侵襲衛國。安葬曹靖公。九月，安葬陳懷公。季孫斯、仲孫何忌率軍侵襲衛國。冬季，衛侯、鄭伯在曲濮結盟。按即位的先後次序祭祀先公。盜賊偷走了寶玉和大弓。
    english: In the eighth year, in spring, in the king’s first month, the duke invaded Qi. The duke returned from the invasion of Qi. In the second month the duke invaded Qi. In the third month the duke returned from the invasion of Qi. Lu, Earl of Cao, died. In summer Guo Xia of Qi led an army to attack our western border. The duke met the Jin army at Wa. The duke returned from Wa. In autumn, in the seventh month, on the day wuchen, Liu, Marquis of Chen, died. Shi Yang of Jin led an army to invade Zheng and went on to invade Wey. Duke Jing of Cao was buried. In the ninth month Duke Huai of Chen was buried. Jisun Si and Zhongsun Heji led an army to invade Wey. In winter the Marquis of Wey and the Earl of Zheng made a covenant at Qupu. We sacrificed to the former dukes in their proper order. A thief stole the precious jade and the great bow.
    variants:
      - lemma: 柳
        kind: textual
        text: 抑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「抑」，與「柳」形近，陳懷公的名字因此有了異文。
          en: The Shiwen records 抑, similar in shape to 柳, giving Duke Huai of Chen a different personal name.
      - lemma: 士
        kind: textual
        text: 趙
        witness: gongyang
        note:
          zh: 《公羊》經文作「趙鞅」，率軍的便成了另一位同名的晉卿；《左傳》的經和傳都作士鞅。
          en: The Gongyang’s Annals has Zhao Yang, a different Jin minister with the same given name. The Zuo has Shi Yang in both Annals and Tradition.
  - first: 011-143a.2
    last: 011-144a.1
    opening: 八年春王
    vernacular: 八年春季，周曆正月，定公侵襲齊國，攻打陽州的城門。士兵們都排成行列坐著，說：「顏高的弓要一百八十斤的力氣才拉得開。」大家都拿過來傳看。陽州人衝出城來，顏高奪過別人的一張軟弓，籍丘子鉏擊打他，他和另一個人一同倒地。顏高仰臥著，還向子鉏射了一箭，射中面頰，子鉏當場死去。顏息射中一個人的眉毛，退下來說：「我沒有本事，我本來瞄準的是他的眼睛。」軍隊撤退時，冉猛假裝傷了腳，走在前面。他的哥哥冉會就大喊：「猛啊，到後面斷後去！」
    english: In the eighth year, in spring, in the king’s first month, the duke invaded Qi and attacked the gate of Yangzhou. The soldiers all sat in their ranks and said, “Yan Gao’s bow has a pull of six jun,” and they passed it around to look at it. The men of Yangzhou came out. Yan Gao snatched someone’s weak bow, but Zichu of Jiqiu struck him, and he and another man fell. Lying on his back, he shot Zichu in the cheek and killed him. Yan Xi shot a man in the eyebrow and came back saying, “I am no warrior. I was aiming at his eye.” When the army withdrew, Ran Meng pretended to have hurt his foot and went in front. His elder brother Hui shouted, “Meng, to the rear guard!”
    readings:
      - {lemma: 中, context: 中頰, pinyin: zhòng}
      - {lemma: 中, context: 中眉, pinyin: zhòng}
  - first: 011-144a.2
    last: 011-145a.1
    opening: 二月己丑
    vernacular: 二月己丑日，單子攻打穀城，劉子攻打儀栗。辛卯日，單子攻打簡城，劉子攻打盂地，以此安定王室。
    english: In the second month, on the day jichou, the Viscount of Shan attacked Gucheng and the Viscount of Liu attacked Yili. On the day xinmao the Viscount of Shan attacked Jiancheng and the Viscount of Liu attacked Yu, in order to secure the royal house.
  - first: 011-145a.2
    last: 011-146a.1
    opening: 趙鞅言於
    vernacular: 趙鞅對晉侯說：「諸侯當中只有宋國還事奉晉國，好好迎接它的使者，還怕人家不來；如今反而把使者抓起來，這是同諸侯斷絕關係。」晉國準備放樂祁回去，士鞅說：「扣留了他三年，又無緣無故放回去，宋國一定會背叛晉國。」士鞅私下對樂祁說：「寡君擔心不能事奉宋君，所以才留下您。您暫且讓溷來代替您。」樂祁把這話告訴陳寅。陳寅說：「宋國就要背叛晉國了，這樣做等於拋棄溷，不如等一等。」樂祁回國，死在太行山。士鞅說：「宋國一定會背叛，不如扣下他的屍體來求和。」於是把屍體扣在州地。
    english: Zhao Yang said to the Marquis of Jin, “Of all the states, only Song serves Jin. Even if we welcomed its envoys kindly, we might fear they would not come. To seize one is to cut ourselves off from the lords.” They were about to send Yue Qi home when Shi Yang said, “If we hold him three years and then return him for no reason, Song is sure to break with Jin.” He said privately to Yue Qi, “Our ruler feared he would be unable to serve the ruler of Song, and that is why he kept you. For now, have Hun take your place.” Yue Qi told Chen Yin, who said, “Song is about to break with Jin. That would be throwing Hun away. Better to wait.” Yue Qi set out for home and died in the Taihang Mountains. Shi Yang said, “Song is sure to break away. We had better hold his body to bargain for peace.” So they held it at Zhou.
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 大, pinyin: tài}
      - {lemma: 行, pinyin: háng}
  - first: 011-146a.2
    last: 011-149a.1
    opening: 公侵齊攻
    vernacular: 定公侵襲齊國，攻打廩丘的外城。守城的人放火燒衝車，有人浸濕粗麻布的馬衣去滅火，於是攻破了外城。守軍出擊，魯軍奔逃。陽虎假裝沒有看見冉猛，說：「要是冉猛在這裡，一定能打敗他們。」冉猛便去追擊，回頭一看沒有人跟上來，就假裝從車上跌了下來。陽虎說：「全是裝出來的勇氣。」苫越生了兒子，想等有了大事再給他取名。陽州這一仗有所俘獲，就給他取名叫「陽州」。夏季，齊國的國夏、高張攻打我國西部邊境。晉國的士鞅、趙鞅、荀寅前來救援。定公在瓦地會見晉軍，范獻子拿羔羊作見面禮，趙簡子、中行文子都拿雁。魯國從這時起才以羔羊為貴。
    english: The duke invaded Qi and assaulted the outer wall of Linqiu. The defenders set fire to the battering ram, but someone soaked horse blankets and put it out, and the wall was breached. The defenders sallied, and our army ran. Yang Hu, pretending not to see Ran Meng, said, “If Meng were here, he would surely beat them.” Meng gave chase, looked back, saw no one following, and pretended to fall from his chariot. Yang Hu said, “It is all borrowed bravado.” Shan Yue had a new son and was waiting for some event to name him by. Having taken captives at Yangzhou, he named him Yangzhou. In summer Guo Xia and Gao Zhang of Qi attacked our western border. Shi Yang, Zhao Yang and Xun Yin of Jin came to our aid. When the duke met the Jin army at Wa, Fan Xianzi held a lamb as his gift, while Zhao Jianzi and Zhonghang Wenzi held geese. From then on Lu gave precedence to the lamb.
    variants:
      - lemma: 衝
        kind: textual
        text: 䡴
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《說文》作「䡴」，從車，解作衝陷敵陣的戰車，可知「衝」在此是名詞。
          en: 'The Shiwen notes 䡴, with the chariot radical, in the Shuowen: a vehicle for breaking through. 衝 is a noun here.'
  - first: 011-149a.2
    last: 011-149a.32
    opening: 晉師將盟
    vernacular: 晉軍準備在鄟澤與衛侯結盟，趙簡子說：「各位當中誰敢去同衛君結盟？」涉佗、成何說：「我們能去同他結盟。」衛國人請他們執牛耳。成何說：「衛國不過像我們的溫縣、原縣，怎麼能當作諸侯看待？」將要歃血的時候，涉佗推了衛侯的手，血一直淌到手腕。衛侯發怒，王孫賈快步上前，說：「結盟是為了申明禮義，像我們衛君這樣，怎敢不一切依禮行事，卻去接受這樣的盟約？」衛侯想背叛晉國，又擔心大夫們不同意。王孫賈讓他停駐在郊外。大夫們詢問緣故，衛侯把在晉國那裡受的侮辱告訴他們，並且說：「寡人使國家蒙受了恥辱，請另外占卜選立繼位的人，寡人聽從。」大夫們說：「這是衛國的禍患，哪裡是您的過錯？」
    english: The Jin army was to make a covenant with the Marquis of Wey at Zhuan Marsh. Zhao Jianzi asked, “Which of you dares make the covenant with the ruler of Wey?” She Tuo and Cheng He said, “We can.” The men of Wey asked them to hold the ox’s ear. Cheng He said, “Wey is like our districts of Wen and Yuan. How can it be treated as a state?” As they were about to smear their lips, She Tuo shoved the marquis’s hand, so that the blood ran to his wrist. The marquis was furious. Wangsun Jia hurried forward and said, “A covenant is meant to affirm ritual. Would a ruler like ours dare to follow anything but ritual, and accept this covenant?” The marquis wanted to break with Jin but was worried about his grandees. Wangsun Jia had him halt in the suburbs. When the grandees asked why, he told them of Jin’s insult and added, “I have disgraced the altars of soil and grain. Divine for another successor, and I will abide by it.” They said, “This is Wey’s misfortune. How is it your fault?”
  - first: 011-149a.33
    last: 011-150a.1
    opening: 公曰又有
    vernacular: 衛侯說：「還有更叫人憂慮的事，他們對寡人說：『一定要拿你的兒子和大夫的兒子做人質。』」大夫們說：「如果對國家有好處，公子都去了，群臣的兒子怎敢不背著馬籠頭和韁繩跟隨？」將要動身時，王孫賈說：「如果衛國有難，工匠和商人未嘗不會成為禍患，讓他們的子弟都去才行。」衛侯把這話告訴大夫們，於是準備讓他們都去。動身的日子定下以後，衛侯召見國都的人，讓王孫賈問他們：「如果衛國背叛晉國，晉國攻打我們五次，會困苦到甚麼地步？」大家都說：「攻打我們五次，我們還能作戰。」王孫賈說：「既然這樣，不如背叛它，等到困苦不堪再送人質，又有甚麼晚的？」於是背叛晉國。晉國人請求重新結盟，衛國不答應。
    english: The marquis said, “There is worse. They told me, ‘You must give your son and your grandees’ sons as hostages.’” The grandees said, “If it will help, and the prince goes, how could our sons fail to follow, carrying his halters and reins?” As they were about to go, Wangsun Jia said, “Whenever Wey has been in trouble, the artisans and merchants have added to it. It will not do unless theirs go too.” The marquis told the grandees, and all were ordered to prepare. With the day fixed, he summoned the people of the capital and had Jia ask them, “If Wey breaks with Jin, and Jin attacks us five times, how badly would we suffer?” They all said, “After five attacks we could still fight.” Jia said, “Then we had better break with them. If we are worn out we can send hostages then. How would that be too late?” So Wey broke with Jin. Jin asked to make a new covenant and was refused.
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 難, pinyin: nàn}
  - first: 011-150a.2
    last: 011-152a.1
    opening: 秋晉士鞅
    vernacular: 秋季，晉國的士鞅會合成桓公侵襲鄭國，包圍蟲牢，是為了報復鄭國攻打伊闕。接著侵襲衛國。九月，魯軍侵襲衛國，是為了晉國的緣故。
    english: In autumn Shi Yang of Jin joined Duke Huan of Cheng in invading Zheng and besieged Chonglao, in reprisal for Yique. They went on to invade Wey. In the ninth month our army invaded Wey, for Jin’s sake.
    readings:
      - {lemma: 闕, pinyin: què}
  - first: 011-152a.2
    last: 011-152a.10
    opening: 季寤公鉏
    vernacular: 季寤、公鉏極、公山不狃在季氏那裡都不得志，叔孫輒在叔孫氏那裡不受寵信，叔仲志在魯國不得志，所以這五個人投靠陽虎。陽虎想除掉三桓，用季寤取代季氏，用叔孫輒取代叔孫氏，自己取代孟氏。
    english: Ji Wu, Gongchu Ji and Gongshan Buniu had all been thwarted in the Ji family; Shusun Zhe was out of favor in the Shusun family; and Shuzhong Zhi had been thwarted in Lu. So these five attached themselves to Yang Hu. He wanted to remove the heads of the Three Huan families, putting Ji Wu over the Ji, Shusun Zhe over the Shusun, and himself over the Meng.
  - first: 011-152a.11
    last: 011-154a.5
    opening: 冬十月順
    vernacular: 冬季十月，他們按即位的先後次序祭祀先公，並且祈禱。辛卯日，在僖公廟舉行禘祭。壬辰日，陽虎準備在蒲圃宴請季桓子，趁機殺掉他，又命令都邑的兵車，說「癸巳日要趕到」。成邑的長官公斂處父告訴孟孫，說：「季氏命令都邑的兵車戒備，是甚麼緣故？」孟孫說：「我沒有聽說。」處父說：「那麼就是要作亂了，一定會牽連到您，還是先做準備吧。」他同孟孫約定以壬辰日為期。到了那天，陽虎在前面開路。林楚為桓子駕車，虞人手持長鈹和盾牌在兩邊夾護，陽越走在最後。
    english: In winter, in the tenth month, they sacrificed to the former dukes in proper order and prayed to them. On the day xinmao they offered the di sacrifice in Duke Xi’s temple. On the day renchen Yang Hu planned to feast Ji Huanzi in the Pu Garden and kill him, and he ordered the chariots of the towns to “arrive on the day guisi.” Gonglian Chufu, steward of Cheng, asked Mengsun, “Why has the Ji family called up the chariots of the towns?” Mengsun said, “I have heard nothing.” Chufu said, “Then it is a revolt, and it is bound to reach you. Prepare beforehand.” They agreed on the day renchen. Yang Hu drove in front. Lin Chu drove Huanzi, with foresters bearing long blades and shields on both sides and Yang Yue in the rear.
  - first: 011-154a.6
    last: 011-154a.30
    opening: 將如蒲圃
    vernacular: 一行人將要前往蒲圃。桓子突然對林楚說：「你的先人都是季氏的忠良，你就用這次行動來繼承他們吧。」林楚回答說：「下臣聽到命令已經晚了。陽虎執政，魯國人都服從他，違抗他就是找死，我死了對主人也沒有好處。」桓子說：「有甚麼晚的？你能帶我到孟氏那裡去嗎？」林楚回答說：「我不敢吝惜一死，只怕不能使主人脫難。」桓子說：「去吧！」孟氏事先挑選了三百名健壯的馬夫，在門外替公期蓋房子。林楚猛力策馬，到了大路就飛馳起來。陽越向他射箭，沒有射中。蓋房子的人關上了大門。有人從門縫裡射陽越，把他射死了。
    english: They were on their way to the Pu Garden when Huanzi suddenly said to Lin Chu, “Your forebears were all good servants of the Ji family. Follow them now.” He answered, “Your command comes too late. Yang Hu governs, and Lu obeys him. To defy him is to invite death, and my death would not help you, master.” Huanzi said, “How is it too late? Can you get me to the Meng house?” He answered, “I do not grudge my life. I only fear I cannot save you.” Huanzi said, “Go!” The Meng family had picked three hundred strong grooms and set them to building a house for Gongqi outside the gate. Lin Chu lashed the horses and, on reaching the avenue, drove at full speed. Yang Yue shot at him and missed. The builders shut the gate, and someone shot through the gap and killed Yang Yue.
    readings:
      - {lemma: 為, context: 為公, pinyin: wèi}
      - {lemma: 中, pinyin: zhòng}
  - first: 011-154a.31
    last: 011-155a.1
    opening: 陽虎劫公
    vernacular: 陽虎劫持定公和武叔，去攻打孟氏。公斂處父率領成邑的人從上東門進城，在南門裡面同陽氏交戰，沒有取勝；又在棘下交戰，陽氏戰敗。陽虎脫下鎧甲前往公宮，拿了寶玉和大弓出來，停在五父之衢，自己睡下，讓人做飯。他的同夥說：「追兵恐怕就要到了。」陽虎說：「魯國人聽說我走了，正高興可以免於一死，哪有工夫來追我？」隨從說：「哎呀！快套車吧，公斂陽還在呢。」公斂陽請求追擊，孟孫不答應。公斂陽想殺掉桓子，孟孫害怕，就把桓子送回家去。季寤在季氏的祖廟裡向神主一一獻酒，然後出逃。陽虎進入讙地和陽關，據以叛亂。
    english: Yang Hu seized the duke and Wushu and attacked the Meng family. Gonglian Chufu led the men of Cheng in by the upper east gate and fought Yang’s forces inside the south gate, without success. They fought again at Jixia, and Yang was defeated. Yang Hu took off his armor, went to the duke’s palace, and came out with the precious jade and the great bow. He halted at the Wufu crossroads, lay down, and had a meal cooked. His men said, “The pursuit will soon be here.” He said, “When the people of Lu hear I have gone, they will be glad to be spared death. What time will they have to chase me?” A follower said, “Ah! Harness quickly. Gonglian Yang is there.” Gonglian Yang, that is, Chufu, asked to pursue, but Mengsun refused. He then wanted to kill Huanzi, and Mengsun in alarm sent Huanzi home. Ji Wu set a cup before each ancestor in the Ji temple and left the state. Yang Hu entered Huan and Yangguan and held them in revolt.
    readings:
      - {lemma: 說, pinyin: tuō, reason: {zh: 通「脫」, en: 'For 脫: to take off'}}
      - {lemma: 父, context: 父之, pinyin: fǔ}
      - {lemma: 從, pinyin: zòng}
    variants:
      - lemma: 說
        kind: textual
        text: 稅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「稅」，兩字在此都讀如「脫」，指卸下鎧甲。
          en: The Shiwen records 稅 in another copy. Both characters here stand for 脫, “to take off” armor.
  - first: 011-156a.1
    last: 011-156a.1
    opening: 鄭駟歂嗣
    vernacular: 鄭國的駟歂接替子太叔執政。
    english: In Zheng, Si Chuan succeeded Zitaishu as head of the government.
