section: zuo-cheng
title: {zh: 齊晉鞌之戰, en: The Battle of An}
subtitle: {zh: 成公二年, en: 'Duke Cheng, year 2 (589 BCE)'}
aliases: [鞌之戰, 鞍之戰, 滅此朝食, 餘勇可賈, 背城借一, 齊國佐不辱命, 攝官承乏, Qi Jin An Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鞌之戰是《左傳》寫得最生動的大戰之一。作者不鋪敘陣勢，只寫幾輛戰車：齊侯輕敵，晉國主帥負傷擊鼓，韓厥彬彬有禮地捉拿敵君，逢丑父冒死頂替。戰後齊使賓媚人據理駁回苛刻的條件，是春秋外交辭令的名篇。
  en: 'One of the Zuo’s great battles is told from a few chariots: an overconfident ruler, a wounded commander who keeps drumming, a pursuer of perfect courtesy, and a spearman who takes his lord’s place. Afterward the envoy of defeated Qi answers Jin’s humiliating terms in a classic of diplomatic speech.'
anthology: 齊侯誇口說，消滅了敵人再吃早飯，馬沒披甲就衝了上去。晉軍主帥郤克中箭，血流到鞋上，說自己撐不住了。駕車的解張說：箭早就射穿了我的手和肘，車輪都染紅了，全軍正看著我們的旗鼓呢。他把韁繩併到左手，右手接過鼓槌猛敲。戰馬狂奔不止，全軍跟著衝鋒，追著齊軍繞華不注山跑了三圈。
corrections:
  - {segment: 008-39a.3, old: 輿。, new: 輿，, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 008-37a.4, text: 旦, reason: 'Edition difference, not a copying error: a witness has 且 for 旦.'}
paragraphs:
  - first: 008-33a.2
    last: 008-35a.2
    opening: 孫桓子還
    vernacular: 孫桓子從新築回來，不進國都，就到晉國去請求出兵。臧宣叔也到晉國請求出兵。兩人都投奔郤克。晉侯答應給七百輛戰車。郤克說：「這是城濮之戰的兵力。那時有先君的英明和先大夫的敏捷，所以得勝。我和先大夫相比，連給他們當僕役都不夠，請給八百輛。」晉侯答應了。郤克統率中軍，士燮輔佐上軍，欒書統率下軍，韓厥任司馬，去救援魯國和衛國。臧宣叔迎接晉軍，並且為他們引路。季文子率領軍隊前來會合。到了衛國境內，韓厥要處斬一個人，郤克駕車趕去，想救下他。趕到時，已經斬了。郤克便叫人趕快把屍體示眾，告訴自己的車夫說：「我這是替他分擔指責。」晉軍在莘地追上了齊軍。
    english: Returning from Xinzhu, Sun Huanzi did not enter the capital but went straight to Jin to ask for troops. Zang Xuanshu also went to Jin to ask for troops, and both made Xi Ke their host. The Marquis of Jin granted seven hundred chariots. Xi Ke said, “That was the force at Chengpu. It won because it had our former ruler’s wisdom and our former ministers’ alertness. I am not fit to be their servant. I ask for eight hundred.” This was granted. Xi Ke commanded the central army, Shi Xie was second in the upper army, Luan Shu commanded the lower army, and Han Jue was marshal, and they went to rescue Lu and Wey. Zang Xuanshu met the Jin army and guided it, and Ji Wenzi led troops to join it. When they reached Wey territory, Han Jue was about to behead a man. Xi Ke galloped over to save him, but when he arrived it was already done. He had the body paraded at once, telling his driver, “I do this to share the blame.” The army came up with the army of Qi at Shen.
    readings:
      - {lemma: 道, pinyin: dǎo}
    variants:
      - lemma: 道
        kind: loan
        text: 導
        note:
          zh: 「且道之」的「道」通「導」，是說臧宣叔為晉軍做嚮導。
          en: '道 stands for 導, “guide”: Zang Xuanshu shows the Jin army the way.'
  - first: 008-35a.3
    last: 008-36a.1
    opening: 六月壬申
    vernacular: 六月壬申日，晉軍到達靡笄山下。齊侯派人請戰，說：「您帶著貴國國君的軍隊屈尊來到敝國，敝國的軍隊不多，請在明天早晨相見。」郤克回答說：「晉國與魯國、衛國是兄弟之國，他們來告訴說：『大國不分早晚在敝國的土地上發洩怨恨。』我們國君不忍心，派群臣來向大國求情，又不讓軍隊久留在您的土地上。我們只能前進，不能後退，用不著您再吩咐。」齊侯說：「大夫答應交戰，正是寡人的願望；即使不答應，也是要相見的。」齊國的高固衝進晉軍，舉起石頭砸人，把那人抓住，坐上他的戰車，在車後繫上一棵連根的桑樹，在齊軍營壘中巡行，說：「想要勇氣的，來買我用剩的勇氣吧！」
    english: 'In the sixth month, on the day renshen, the army reached the foot of Mount Miji. The Marquis of Qi sent a challenge: “You have honored our humble state by bringing your ruler’s army here. Our poor forces are not many, but we ask to meet you tomorrow morning.” The reply was, “Jin is a brother to Lu and Wey. They came and told us, ‘The great state vents its resentment on our lands morning and night.’ Our ruler could not bear it and sent us to plead with your great state, charging us not to let the troops linger on your soil. We can advance but not retreat. You need not trouble to command us.” The Marquis of Qi said, “Your consent is what I wished for. Had you not consented, we would have met all the same.” Gao Gu of Qi went into the Jin army, heaved a rock at a man, captured him and rode off in his chariot. He tied a mulberry tree to it, roots and all, and paraded through the Qi camp crying, “Anyone who wants courage can buy what I have left over!”'
    readings:
      - {lemma: 朝, context: 朝請, pinyin: zhāo}
      - {lemma: 見, context: 見對, pinyin: xiàn}
      - {lemma: 賈, pinyin: gǔ}
    variants:
      - lemma: 憾
        kind: textual
        text: 感
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「釋感」，「感」讀同「憾」，指怨恨。
          en: The Shiwen’s base text has 感, read han like 憾, for the resentment that Qi vents.
      - lemma: 禽
        kind: loan
        text: 擒
        note:
          zh: 「禽之」就是擒住他，「擒」是後起的字。
          en: 禽 writes the word later spelled 擒, “capture.”
    famousLines:
      - {lemma: 欲勇者賈余餘勇, english: Anyone who wants courage can buy what I have left over.}
  - first: 008-36a.2
    last: 008-36a.29
    opening: 癸酉師陳
    vernacular: 癸酉日，兩軍在鞌地擺開陣勢。邴夏為齊侯駕車，逢丑父做車右。晉國的解張為郤克駕車，鄭丘緩做車右。齊侯說：「我姑且消滅了這些人再吃早飯。」不給馬披甲就驅車衝了過去。郤克被箭射傷，血流到鞋上，鼓聲一直沒有斷，他說：「我傷重了！」解張說：「從一開始交戰，箭就射穿了我的手和肘，我折斷箭桿繼續駕車。左邊的車輪都染成了暗紅色，哪敢說傷重？您忍著吧！」鄭丘緩說：「從一開始交戰，只要遇到難走的地方，我必定下去推車，您哪裡知道？不過您確實傷重了！」
    english: On the day guiyou the armies drew up at An. Bing Xia drove for the Marquis of Qi, with Pang Choufu as spearman on the right. Xie Zhang of Jin drove for Xi Ke, with Zhengqiu Huan on the right. The Marquis of Qi said, “I will just wipe these people out and then have breakfast,” and he charged without armoring his horses. Xi Ke was wounded by an arrow, and the blood ran down to his shoes, but he did not let the drumbeat stop. “I am badly hurt!” he said. Zhang said, “At the first clash arrows went through my hand and elbow. I broke them off and kept driving. The left wheel is dark red, and have I dared say I was hurt? Bear it, sir!” Huan said, “Since the first clash, whenever the ground was bad I have got down and pushed. Did you even notice? Still, you are badly hurt!”
    readings:
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 解, pinyin: xiè}
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 殷, pinyin: yān}
    famousLines:
      - {lemma: 余姑翦滅此而朝食, english: I will just wipe these people out and then have breakfast.}
  - first: 008-36a.30
    last: 008-37a.19
    opening: 張侯曰師
    vernacular: 解張說：「全軍的耳朵和眼睛，都在我們的旗和鼓上，前進後退都跟著它。這輛車只要有一個人鎮守，就可以成事。怎麼能因為傷重就敗壞國君的大事呢？披上鎧甲，拿起兵器，本來就是去赴死的，傷重還沒到死的地步，您努力吧！」他把韁繩併到左手，右手拿過鼓槌擊鼓。馬狂奔起來停不住，全軍跟著衝上去。齊軍大敗。晉軍追趕他們，繞著華不注山跑了三圈。韓厥前一夜夢見父親子輿對自己說：「明天早晨不要站在車的左右兩邊！」所以他站在中間駕車，追趕齊侯。邴夏說：「射那個駕車的，他是個君子。」齊侯說：「說他是君子卻又射他，不合禮。」於是射車左，車左墜落車下。射車右，車右倒在車中。綦毋張丟了戰車，跟上韓厥說：「請讓我搭車！」
    english: Zhang said, “The army’s ears and eyes are on our flag and drum, and it advances or retreats by them. As long as one man holds this chariot, we can succeed. How can you ruin our ruler’s great enterprise because you are hurt? To put on armor and take up arms is to go to meet death. You are hurt, but not yet dead. Make the effort, sir!” He gathered the reins in his left hand, took the drumstick in his right and beat the drum. The horses bolted and could not be stopped, and the army followed. The Qi army was routed and was chased three times around Mount Huafuzhu. Han Jue had dreamed that his father Ziyu told him, “In the morning keep away from the left and right!” So he took the driver’s place in the middle, and pursued the Marquis of Qi. Bing Xia said, “Shoot the driver; he is a gentleman.” The marquis said, “To call him a gentleman and shoot him is contrary to ritual.” He shot the man on the left, who fell from the chariot, and the man on the right, who collapsed inside it. Qiwu Zhang, who had lost his own chariot, ran after Han Jue, saying, “Let me ride with you!”
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 乘, pinyin: shèng}
    variants:
      - lemma: 旦
        kind: textual
        text: 且
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「且辟左右」，是姑且避開；今本「旦」則指明是次日早晨。
          en: The Sibu congkan edition has 且, “for now keep away.” The received 旦 specifies the next morning.
  - first: 008-37a.20
    last: 008-37a.50
    opening: 從左右皆
    vernacular: 綦毋張要站在左邊或右邊，韓厥都用胳膊肘推開他，讓他站在自己身後。韓厥彎下身子，把車右的身體放穩。逢丑父趁機與齊侯換了位置。快到華泉時，邊馬被樹木絆住，車停了下來。先前逢丑父睡在棧車裡，有蛇從他身下爬出來，他用胳膊去打，受了傷卻隱瞞著，所以這時不能推車，被追上了。韓厥拿著絆馬索站在齊侯馬前，拜了兩拜，叩頭，捧著酒杯，加上玉璧獻上，說：「我們國君派群臣為魯國、衛國求情，說：『不要讓軍隊深入您的土地。』下臣不幸，正好遇上您的兵車行列，沒有地方逃避躲藏。而且怕逃避會使兩國國君蒙羞。臣勉強充當一名戰士，冒昧地稟告自己的無能，因為人手缺乏，只好由我代行這項職務了。」
    english: Whether he tried the left or the right, Han Jue elbowed him away and made him stand behind. Then Han Jue bent down to settle the body of the man on the right, and Pang Choufu changed places with the marquis. As they neared the Hua Spring, an outer horse caught in a tree and they stopped. Choufu had been sleeping in a wagon when a snake came out beneath him; he had struck it with his arm, been wounded and concealed it. So he could not push the chariot, and they were overtaken. Han Jue stood before the horses with a tether in his hand, bowed twice with his head to the ground, and offered a cup with a jade disk. He said, “Our ruler sent us to plead for Lu and Wey, saying, ‘Do not let the troops go deep into his land.’ Unluckily I happened to be in the path of your chariots, with nowhere to flee or hide. I feared, too, that running away would disgrace both our rulers. Unworthy soldier that I am, I venture to report my incompetence, and for want of anyone better I must perform this office.”
    readings:
      - {lemma: 華, pinyin: huà, reason: {zh: 地名, en: A place name}}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 屬, pinyin: zhǔ}
  - first: 008-37a.51
    last: 008-38a.16
    opening: 丑父使公
    vernacular: 逢丑父叫齊侯下車，到華泉去取水。鄭周父駕著副車，宛茷做車右，載上齊侯脫了險。韓厥獻上逢丑父，郤克要殺他，他喊道：「到今天為止還沒有代替國君承擔禍患的人，這裡有一個，難道要被殺掉嗎？」郤克說：「一個人不怕用死來使國君脫險，我殺了他，不吉利。赦免他，用來勉勵事奉國君的人。」於是放了他。齊侯脫險後，為了尋找逢丑父，三次衝進敵軍，三次衝出。每次出來，齊軍都簇擁著他後退。他衝進狄人的步兵中，狄兵都抽出戈和盾遮護他。他又進入衛軍，衛軍也放過了他。於是從徐關進入齊國。齊侯見到守城的人，說：「努力吧！齊軍敗了！」
    english: Choufu ordered the marquis to get down and fetch water from the Hua Spring. Zheng Zhoufu, driving a reserve chariot with Yuan Fa on the right, took the marquis aboard, and he escaped. Han Jue presented Choufu, and Xi Ke was going to execute him. He cried, “Until now no one has taken on disaster in his ruler’s place. Here is one who has; is he to be executed?” Xi Ke said, “This man did not shrink from death to save his ruler. To kill him would be ill-omened. I will pardon him, to encourage those who serve their rulers.” So he spared him. After escaping, the Marquis of Qi went in search of Choufu, entering the enemy lines three times and three times coming out. Each time he came out, the Qi troops closed around him and drew back. He went in among the Di foot soldiers, who all raised their halberds and shields to cover him. He went into the Wey army, which let him go. Then he entered Qi by the Xu Pass. Whenever he saw men holding a town he said, “Do your best! The Qi army is beaten!”
    readings:
      - {lemma: 華, pinyin: huà, reason: {zh: 地名, en: A place name}}
      - {lemma: 父, context: 父御, pinyin: fǔ}
      - {lemma: 宛, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 楯, pinyin: dùn}
  - first: 008-38a.17
    last: 008-40a.12
    opening: 辟女子女
    vernacular: 齊侯的前導叫一個女子讓路。女子問：「國君脫險了嗎？」回答說：「脫險了。」又問：「銳司徒脫險了嗎？」回答說：「脫險了。」她說：「只要國君和我父親脫險了，還要怎樣呢？」說完就跑開了。齊侯認為她懂禮。後來一打聽，才知道她是辟司徒的妻子。便把石窌賜給了她。晉軍追趕齊軍，從丘輿進入齊國，攻打馬陘。齊侯派賓媚人把紀國的甗、玉磬和土地送給晉國，說：「如果不答應，就隨他們怎麼辦。」賓媚人獻上禮物。晉國人不答應，說：「一定要用蕭同叔子做人質，並且使齊國境內的田壟全部改成東西向。」
    english: His escort ordered a woman out of the way. She asked, “Has our ruler escaped?” “He has.” “Has the officer of the lances escaped?” “He has.” She said, “If our ruler and my father have escaped, what more can I ask?” and ran off. The Marquis of Qi thought that she understood ritual. Inquiring later, he learned that she was the wife of the officer of the ramparts, and he gave her Shiliu. The Jin army pursued the army of Qi, entered by Qiuyu and struck at Maxing. The Marquis of Qi sent Bin Meiren to offer the steamer and jade chimes taken from Ji, together with land, saying, “If they refuse, let our guests do as they will.” Bin Meiren presented the gifts, but the men of Jin refused, saying, “We must have the daughter of Tongshu of Xiao as a hostage, and all the furrows within the borders of Qi must run east.”
    readings:
      - {lemma: 予, pinyin: yǔ}
      - {lemma: 窌, pinyin: liù, reason: {zh: 地名, en: A place name}}
  - first: 008-40a.13
    last: 008-40a.41
    opening: 對曰蕭同
    vernacular: 賓媚人回答說：「蕭同叔子不是別人，是我們國君的母親。如果從對等的地位來說，也就如同晉君的母親。您向諸侯發布重大的命令，卻說一定要拿人家的母親做人質來取信，那把周王的命令放在哪裡？而且這是用不孝來號令諸侯。《詩》說：『孝子的孝心沒有窮盡，永遠把它賜給你的同類。』如果用不孝來號令諸侯，恐怕不是以德對待同類吧？先王劃定天下的疆界，整治田地，考察土地適宜種什麼，來分布它的利益。所以《詩》說：『我劃疆界，我治田地，田壟有的向南，有的向東。』現在您替諸侯劃界治田，卻只說『田壟全部向東』，只圖您的戰車方便，不顧土地是否適宜，恐怕不是先王的命令吧？違反先王就是不義，憑什麼做盟主？晉國實在有過失啊。
    english: He replied, “The daughter of Tongshu of Xiao is none other than our ruler’s mother. Since the two rulers are equals, she is as much the mother of the ruler of Jin. You proclaim great commands to the lords, yet say that you must have their mothers as pledges of good faith. What then of the king’s commands? Besides, this is to order men to be unfilial. The Songs says, ‘The filial son is never spent; he always bestows it on his kind.’ To order the lords to be unfilial is surely not treating your kind with virtue. When the former kings drew the boundaries and laid out the fields of the world, they studied what suited each soil and distributed its benefits. Thus the Songs says, ‘We draw the bounds, we lay out the fields; south and east the furrows run.’ Now you lay out the lords’ fields and say only, ‘Let all the furrows run east,’ caring for nothing but the convenience of your war chariots, with no regard for the soil. Surely that is not the command of the former kings. To go against them is wrong; how then can you lead the covenant? Jin is indeed at fault.
  - first: 008-40a.42
    last: 008-40a.75
    opening: 四王之王
    vernacular: 四王成就王業，是樹立德行，滿足大家共同的願望；五伯成就霸業，是勤勞地安撫諸侯，為王命效力。現在您要會合諸侯，卻是為了滿足沒有止境的欲望。《詩》說：『施政寬和，各種福祿就會聚集。』您確實不寬和，而拋棄了各種福祿，這對諸侯有什麼害處？如果您不答應，我們國君命令使臣時，已經有話了。他說：『您帶著貴國國君的軍隊屈尊來到敝國，敝國用不多的兵力來犒勞您的隨從。由於畏懼貴國國君的威嚴，軍隊戰敗了。承蒙您為齊國求福，不滅亡它的社稷，讓它繼續舊日的友好，那麼先君留下的這些破舊器物和土地，我們不敢吝惜。如果您還不答應，就請讓我們收集殘餘的兵力，背靠城牆再打一仗。敝國僥倖得勝，也還是會聽從您的；何況不幸戰敗，豈敢不唯命是聽？』」
    english: '“The four kings became kings by planting virtue and fulfilling the desires that all shared. The five overlords became overlords by toiling to care for others in the service of the king’s command. Now you seek to unite the lords in order to satisfy a boundless desire. The Songs says, ‘He governed with gentleness, and all blessings gathered.’ If you are not gentle and throw all those blessings away, what harm is that to the lords? But should you refuse, our ruler gave me something to say when he sent me: ‘You honored our humble state by bringing your ruler’s army, and with our poor forces we entertained your followers. In awe of your ruler’s might, our troops broke and were beaten. If you will kindly seek blessings for Qi, not destroy its altars and let the old friendship continue, we will not dare to grudge these worn vessels and lands of our former rulers. If you still refuse, we ask to gather up the embers and, with our backs to the wall, to borrow one more battle. Even if we are lucky, we will still follow you. If we are not, how could we dare do anything but obey?’”'
    readings:
      - {lemma: 王, context: 王也, pinyin: wàng}
      - {lemma: 伯, pinyin: bà}
    famousLines:
      - {lemma: 請收合餘燼背城借一, english: Let us gather up the embers and fight one more battle with our backs to the wall.}
  - first: 008-40a.76
    last: 008-43a.1
    opening: 魯衛諫曰
    vernacular: 魯國、衛國勸告郤克說：「齊國恨我們了。他們戰死的，都是齊侯親近的人。您如果不答應，他們必定更加仇恨我們。就算是您，還想求什麼呢？您得到他們的國寶，我們也得到土地，禍難又得以緩解，這榮耀已經很多了。齊國和晉國都是上天所扶助的，難道一定只有晉國？」晉國人答應了，回答說：「群臣率領兵車，來為魯國、衛國求情。只要有話可以向我們國君回報，就是貴國國君的恩惠了。豈敢不唯命是聽？」禽鄭從軍中去迎接成公。秋七月，晉軍與齊國的國佐在爰婁結盟。讓齊國人把汶水以北的田地歸還我國。成公在上鄍會見晉軍。賜給三位主帥先路車和三命的禮服。司馬、司空、輿帥、候正、亞旅都得到一命的禮服。
    english: Lu and Wey urged, “Qi hates us already. Those who died were all close to its ruler. If you refuse, its enmity toward us will be extreme. And what more could even you want? You gain its treasures, we gain our land, and the trouble is eased. That is glory enough. Qi as well as Jin has Heaven’s favor; why must it always be Jin?” The men of Jin agreed and replied, “We led our chariots here to plead for Lu and Wey. If we have something to report to our ruler, that is your ruler’s kindness. How could we dare not obey?” Qin Zheng left the army to meet the duke. In autumn, in the seventh month, the Jin army made a covenant with Guo Zuo of Qi at Yuanlou, and had Qi return to us the fields north of the Wen. The duke met the Jin army at Shangming and gave its three commanders state carriages and robes of the third rank. The marshal, the minister of works, the chariot master, the chief scout and the junior officers all received robes of the first rank.
    readings:
      - {lemma: 為, pinyin: wèi}
