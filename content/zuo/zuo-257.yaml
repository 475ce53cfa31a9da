section: zuo-zhao
title: {zh: 子產平丘爭承, en: Zichan Contests the Tribute at Pingqiu}
subtitle: {zh: 昭公十三年, en: 'Duke Zhao, year 13 (529 BCE)'}
aliases: [平丘之會, 國不競亦陵, 牛雖瘠僨於豚上, Zi Chan Ping Qiu Zheng Cheng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國眼看諸侯離心，出動四千輛兵車召開平丘之會，靠威嚇維持霸權，這也是它最後一次大會諸侯。子產看準晉國政出多門，為減輕鄭國的貢賦，從中午力爭到黃昏。魯國則被拒於盟外，執政季孫意如還遭到扣押。
  en: With its allies drifting away, Jin parades four thousand chariots and holds the league together by threats. Zichan, judging that its divided government cannot punish him, argues from noon to dusk for a lower assessment and wins. Lu is shut out of the covenant, and its chief minister carried off under a tent.
anthology: 平丘會盟那天，子產提出：貢賦的輕重本該按爵位來定，鄭國爵位低，卻要照公侯的標準繳納，催繳的使者月月都來，小國只有等著滅亡。他從中午一直爭到天黑，晉國終於答應。同行的子太叔怪他太冒險，他說：晉國政出多門，應付自己的事都來不及，哪有工夫討伐我們？國家不爭就要受欺負，那還成什麼國家？
retained:
  - {segment: 010-360a.3, text: 子旗, reason: 子旗 (蔓成然) is the 令尹 of this year; 子期 is another person.}
paragraphs:
  - first: 010-346a.2
    last: 010-348a.1
    opening: 晉成虒祁
    vernacular: 晉國建成虒祁宮，前去朝見而回國的諸侯都有了二心。因為魯國奪取郠邑的緣故，晉國準備率領諸侯來討伐。叔向說：「不能不向諸侯顯示威力。」於是普遍召集諸侯會盟，並且通知吳國。秋季，晉侯要在良地會見吳王，因為水路不通，吳王辭謝了，晉侯就回去了。七月丙寅日，在邾國南部檢閱軍隊。有戰車四千輛。羊舌鮒代理司馬，於是在平丘會合諸侯。子產、子太叔輔佐鄭伯赴會，子產帶了帷帳、幕布各九張上路，子太叔各帶了四十張，不久就後悔了，每住一站，就減少一些。到了會場，也和子產的一樣多了。
    english: After Jin completed the Siqi Palace, the lords who attended its court all went home disaffected. Because of our taking of Geng, Jin was going to bring the lords to punish us. Shuxiang said, “We must show the lords our might.” So it summoned them all to a meeting and informed Wu. In autumn the Marquis of Jin was to meet the Viscount of Wu at Liang, but the waterway was impassable and the viscount declined, so he turned back. In the seventh month, on the day bingyin, he reviewed his troops in southern Zhu. There were four thousand armored chariots. Yangshe Fu was acting marshal. The lords were then assembled at Pingqiu. Zichan and Zitaishu attended the Earl of Zheng. Zichan set out with nine sets of tents and canopies, and Zitaishu with forty. He soon regretted it and left some behind at every halt, so that on reaching the meeting he had the same number.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 相, pinyin: xiàng}
  - first: 010-348a.2
    last: 010-349a.1
    opening: 次于衛地
    vernacular: 晉軍駐紮在衛國境內，羊舌鮒向衛國索取財物，縱容割草砍柴的人胡作非為。衛國人派屠伯送給叔向羹湯和一箱錦緞，說：「諸侯事奉晉國，不敢有二心；何況衛國就在貴國的屋簷下，哪敢有別的念頭？割草砍柴的人和往日不同，謹請您制止。」叔向收下羹湯，退回錦緞，說：「晉國有個羊舌鮒，貪財沒有滿足的時候，也快要遭禍了。這一次的事，您如果用貴國國君的名義把錦緞賜給他，事情就了結了。」客人照辦了，還沒有退出去，羊舌鮒就下了禁令。
    english: While they were encamped in Wey’s territory, Shufu, that is, Yangshe Fu, sought a bribe from Wey and let his foragers run wild. Wey sent Tu Bo to present Shuxiang with a stew and a box of brocade, saying, “The states serve Jin and dare not be disloyal. How much less would Wey, which lies under your eaves, dare have other ideas? The foragers are not behaving as they used to. We venture to appeal to you.” Shuxiang accepted the stew and returned the brocade, saying, “Jin has a certain Yangshe Fu, whose greed for bribes is insatiable. It will soon catch up with him. In this matter, if you give it to him in your ruler’s name, it should stop.” The visitor did so, and before he had withdrawn the foraging was forbidden.
  - first: 010-349a.2
    last: 010-349a.30
    opening: 晉人將尋
    vernacular: 晉國人要重申盟約，齊國人不同意。晉侯派叔向告訴劉獻公說：「齊國人不肯結盟，怎麼辦？」劉獻公回答說：「結盟是用來表達信用的，君侯如果有信用，諸侯沒有二心，擔心什麼？用文辭告訴他們，用武力督責他們，即使齊國不答應，君侯的收穫也很多了。我這個天子的老臣請求率領王室的軍隊，『大戰車十輛，在前面開路』，早晚都聽君侯的。」叔向告訴齊國說：「諸侯要求結盟，已經在這裡了。現在貴國國君認為沒有好處，我們國君特此提出請求。」齊國人回答說：「諸侯討伐有二心的國家，才要重申盟約。如果都聽從命令，還重申什麼盟約？」
    english: Jin wanted to renew the covenant, but Qi refused. The Marquis of Jin sent Shuxiang to ask Duke Xian of Liu, “Qi will not covenant. What is to be done?” He replied, “Covenants are for establishing good faith. If your ruler has good faith, the states will not waver. Why worry? Tell them with fine words and enforce it with an army. Even if Qi does not consent, he will have gained much. As the Son of Heaven’s senior minister I ask to lead the royal levies, ‘ten great war chariots to open the way in front.’ Whether soon or late is up to him.” Shuxiang told Qi, “The lords seek a covenant and are already here. Now your ruler sees no advantage in it, and ours asks him to reconsider.” They replied, “A covenant is renewed when the states are punishing the disloyal. If all obey orders, what covenant is there to renew?”
  - first: 010-349a.31
    last: 010-349a.66
    opening: 叔向曰國
    vernacular: 叔向說：「國家的敗壞，在於有朝會之事而沒有貢賦之業，朝會就不能經常；有貢賦而沒有禮節，雖然經常卻沒有次序；有禮節而沒有威嚴，雖然有次序卻不恭敬；有威嚴而不昭告神明，雖然恭敬卻不顯明。不顯明就會拋棄恭敬，各種事情都不能善終，這就是國家傾覆的原因。所以聖明天子的制度，是讓諸侯每年聘問，來記住自己的職責；隔年朝見，來講習禮儀；兩次朝見後會見一次，來顯示威嚴；兩次會見後結盟一次，來昭明信義。在友好中記住職責，按等級講習禮儀，向眾人顯示威嚴，對神靈昭明信義。自古以來，從沒有缺失過。存亡的道理，總是由此產生。晉國依禮主持盟會，唯恐辦不好；捧著結盟的犧牲，陳列在各位國君面前，是為了求得事情的圓滿。貴國國君卻說『我一定要廢除它』，那還有什麼同盟？請貴國國君考慮。我們國君聽候命令。」
    english: Shuxiang said, “States are ruined when there are dealings but no set duties, so that the dealings are not regular; when there are duties but no ritual, so that regularity lacks order; when there is ritual but no authority, so that order lacks respect; and when there is authority but no declaration to the spirits, so that respect is not made manifest. When it is not manifest, respect is abandoned and nothing is carried through. That is how they are overthrown. So the enlightened kings’ system had the lords send missions yearly to keep their duties in mind, attend court at intervals to practice ritual, meet after two court visits to show authority, and covenant after two meetings to make things manifest. Duties are kept in mind through friendship, ritual is practiced through rank, authority is shown to the multitude, and things are made manifest to the spirits. From ancient times this has never lapsed. Survival and ruin always spring from it. By ritual Jin presides over the covenant, and fears that it may not be well managed. It brings the covenant victim and lays it before your ruler, seeking to complete the business. If he says, ‘I am determined to abolish it,’ what alliance is left? Let him consider it. Our ruler awaits his answer.”
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 好, pinyin: hào}
      - {lemma: 齊, context: 齊犧, pinyin: zhāi}
      - {lemma: 齊, context: 齊之, pinyin: zhāi}
  - first: 010-349a.67
    last: 010-350a.11
    opening: 齊人懼對
    vernacular: 齊國人害怕了，回答說：「小國說出意見，大國加以裁決，怎敢不聽從？已經聽到命令了，我們會恭敬地前去，早晚都聽貴國國君的。」叔向說：「諸侯已經有了嫌隙，不能不向他們顯示兵力。」八月辛未日，檢閱軍隊，豎起旌旗而不繫飄帶。壬申日，又繫上了飄帶。諸侯都很害怕。邾國人、莒國人向晉國控訴說：「魯國從早到晚攻打我們，我們快要滅亡了。我們不能進貢，就是因為魯國的緣故。」晉侯不接見昭公。派叔向來辭謝說：「諸侯將在甲戌日結盟，我們國君知道不能事奉君侯了，請君侯不必勞駕。」
    english: 'Qi was frightened and replied, “Small states speak, and great states decide. How dare we not comply? We have heard your command and will go with all respect. Whether soon or late is up to your ruler.” Shuxiang said, “There are rifts among the lords. We must show them our numbers.” In the eighth month, on the day xinwei, they reviewed the troops, raising the banners without streamers. On the day renshen they did so again with streamers, and the lords were afraid. Zhu and Ju complained to Jin, “Lu attacks us morning and evening, and we are almost destroyed. It is because of Lu that we do not pay our tribute.” The Marquis of Jin would not see the duke, and sent Shuxiang to decline his attendance: “The lords will make their covenant on the day jiaxu. Our ruler knows that he can no longer serve you, and asks you not to trouble yourself.”'
    readings:
      - {lemma: 間, pinyin: jiàn}
  - first: 010-350a.12
    last: 010-351a.1
    opening: 子服惠伯
    vernacular: 子服惠伯回答說：「貴國國君聽信蠻夷的控訴，斷絕兄弟之國，拋棄周公的後代，也只好聽憑他了。我們國君聽到命令了。」叔向說：「我們國君有四千輛戰車在這裡，即使不按道義行事，也一定是可怕的。何況遵循道義，還有誰能抵擋？牛雖然瘦，倒在小豬身上，還怕小豬不死？南蒯、子仲的憂患，難道可以忘記嗎？如果率領晉國的大軍，動用諸侯的軍隊，憑藉邾、莒、杞、鄫的憤怒，來討伐魯國的罪過，再利用那兩個人造成的憂患，要什麼得不到？」魯國人害怕，就聽從了命令。
    english: Zifu Huibo replied, “If your ruler believes the complaints of the Man and Yi, and cuts off a brother state and abandons the descendants of the Duke of Zhou, that is up to him. Our ruler has heard his command.” Shuxiang said, “Our ruler has four thousand armored chariots here. Even if he used them against the Way, they would be fearsome. When he follows the Way, who can match him? An ox may be lean, but if it falls on a piglet, is there any fear that the piglet will not die? Can you forget your worries over Nan Kuai and Zizhong? If we bring Jin’s multitudes, use the lords’ armies, and rely on the anger of Zhu, Ju, Qǐ and Zeng to punish Lu’s offenses, exploiting those two worries, what could we not achieve?” Lu was frightened and obeyed.
    readings:
      - {lemma: 間, pinyin: jiàn}
  - first: 010-351a.2
    last: 010-352a.28
    opening: 甲戌同盟
    vernacular: 甲戌日，在平丘共同結盟，是因為齊國順服了。晉國命令諸侯在中午到達盟壇。前一天癸酉日，朝見晉侯後退下。子產命令管住宿的官員趕快到盟壇那裡搭帳篷，子太叔攔住他，讓他等到第二天。到了傍晚，子產聽說還沒有搭，派他趕快去，已經沒有地方可搭了。到結盟時，子產爭論貢賦的等次，說：「從前天子規定貢賦，輕重依照爵位。爵位高的貢賦重，這是周朝的制度。爵位低而貢賦重的，是王畿之內的國家。鄭伯屬於男一等，卻讓我們按照公侯的標準納貢，恐怕供應不上，謹以此為請。諸侯之間停止用兵，以友好為務。可是使者催貢的命令沒有一個月不來，貢賦沒有限度，小國有所短缺，這就是獲罪的原因。諸侯重修盟約，是為了保存小國。進貢沒有止境，滅亡就指日可待。決定存亡的制度，就在今天了。」
    english: 'On the day jiaxu they made a covenant together at Pingqiu, because Qi had submitted. The lords were ordered to be at the cleared ground by noon. On the day before, guiyou, after leaving the Jin audience, Zichan ordered the officer in charge of lodgings to pitch the tents there quickly. Zitaishu stopped him and had him wait until the next day. In the evening Zichan heard that they had not been pitched and sent him at once, but there was no room left. At the covenant Zichan contested the assessment: “When the Son of Heaven apportioned tribute, it was light or heavy according to rank. Higher rank meant heavier tribute; that was the Zhou system. Those of low rank with heavy tribute were within the royal domain. The Earl of Zheng is in the class of barons, yet we are made to pay like dukes and marquises. We fear that we cannot supply it, and venture to appeal. The states have laid down their arms and make friendship their business. Yet no month passes without an envoy’s demands, and there is no standard for the tribute. A small state falls short, and so incurs blame. The lords renew their covenant to preserve the small states. If there is no limit to tribute, their ruin can be awaited. The rule that decides our survival will be made today.”'
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 010-352a.29
    last: 010-354a.1
    opening: 自日中以
    vernacular: 從中午開始爭論，直到黃昏，晉國人答應了。結盟以後，子太叔責怪他說：「諸侯如果來討伐，難道可以輕易對付嗎？」子產說：「晉國政出多門，他們三心二意、苟且偷安還來不及，哪有工夫討伐？國家不去爭，也會受欺凌，那還成什麼國家？」昭公沒有參加結盟。晉國人抓住季孫意如，用幕布圍住他，派狄人看守。司鐸射懷裡藏著錦緞，捧著一壺冰水，爬著過去。看守的人攔住他，他把錦緞送給看守，才進去了。晉國人帶著平子回國，子服湫跟隨著。
    english: 'He argued from noon until dusk, and Jin agreed. After the covenant Zitaishu blamed him: “If the lords came to punish us, could we take it lightly?” Zichan said, “Jin’s government issues from many gates. They have no leisure from their divisions and makeshifts. What leisure have they to punish us? A state that does not assert itself is trampled. What kind of state is that?” The duke did not take part in the covenant. Jin seized Jisun Yiru, covered him with a tent, and had men of the Di guard him. Siduo She hid brocade in his robe and crawled up with a jar of iced water. The guards stopped him, and he gave them the brocade and got in. Jin took Pingzi home, and Zifu Jiao went with him.'
    readings:
      - {lemma: 與, context: 與盟, pinyin: yù}
      - {lemma: 從, pinyin: zòng}
    variants:
      - lemma: 蒲
        kind: textual
        text: 匍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「匍」，「蒲伏」就是「匍匐」，指伏地爬行。
          en: The Shiwen records 匍; 蒲伏 is the word usually written 匍匐, “to crawl.”
      - lemma: 蒲伏
        kind: textual
        text: 匍伏
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「匍」，又作「扶」，都是記「匍匐」這個詞的音，即伏地爬行。
          en: The Shiwen records 匍 and 扶 in other copies, all spellings of one word for crawling on the ground.
      - lemma: 伏
        kind: textual
        text: 匐
        witness: jingdian-shiwen
        note:
          zh: 《釋文》又記「伏」字別本作「匐」，這個聯綿詞的兩個字都有異寫。
          en: The Shiwen also records 匐 for 伏, so both syllables of the binome vary in spelling.
  - first: 010-354a.2
    last: 010-356a.1
    opening: 子產歸未
    vernacular: 子產回國，還沒有到，聽說子皮去世，哭著說：「我完了！沒有人幫我做好事了。只有他老人家瞭解我。」孔子評論子產說：「在這次出行中，足以成為國家的根基了。《詩》說：『快樂的君子，是國家的根基。』子產是君子中追求這種快樂的人。」又說：「會合諸侯，制定貢賦的標準，這是合於禮的。」
    english: On his way home Zichan heard that Zipi had died. He wept and said, “It is over for me! There is no one to help me do good. Only he understood me.” Confucius said of Zichan, “On this journey he proved fit to be the foundation of a state. The Songs say, ‘Joyful is the gentleman, foundation of the state.’ Zichan was a gentleman who sought that joy.” He also said, “To assemble the lords and set a standard for tribute accords with ritual.”
    readings:
      - {lemma: 為, context: 無為, pinyin: wèi}
      - {lemma: 樂, context: 樂者, pinyin: lè}
  - first: 010-356a.2
    last: 010-359a.1
    opening: 鮮虞人聞
    vernacular: 鮮虞人聽說晉軍全部出動了，就不在邊境警戒，也不整治防備。晉國的荀吳從著雍率領上軍侵襲鮮虞，到達中人，驅動衝車和他們爭逐，俘獲很多而回。楚國滅蔡國的時候，靈王把許、胡、沈、道、房、申各地的人遷到楚國內地。平王即位，封立陳國、蔡國以後，讓他們都遷了回去，這是合於禮的。隱太子的兒子廬回到蔡國，這是合於禮的。悼太子的兒子吳回到陳國，這是合於禮的。冬季十月，安葬蔡靈公，這是合於禮的。
    english: Hearing that Jin’s whole army had been called out, the Xianyu did not watch their borders or keep up their defenses. Xun Wu of Jin invaded them with the upper army from Zhuyong. He reached Zhongren, drove his assault wagons against them, and returned with a great haul. When Chu extinguished Cai, King Ling had moved Xu, Hu, Shen, Dao, Fang and Shēn into Chu proper. When King Ping acceded and had restored Chen and Cai, he sent them all back. This accorded with ritual. Lu, son of the heir Yin, returned to Cai. This accorded with ritual. Wu, son of the heir Dao, returned to Chen. This accorded with ritual. In winter, in the tenth month, Duke Ling of Cai was buried. This accorded with ritual.
  - first: 010-359a.2
    last: 010-361a.1
    opening: 公如晉荀
    vernacular: 昭公到晉國去。荀吳對韓宣子說：「諸侯互相朝見，是為了重溫舊好。抓了人家的卿，卻讓人家的國君來朝見，這就不友好了，不如辭謝他。」於是派士景伯到黃河邊辭謝昭公。吳國滅了州來，令尹子旗請求攻打吳國。楚王不答應，說：「我還沒有安撫百姓，沒有事奉鬼神，沒有整治防備，沒有安定國家，卻要動用民力，失敗了就來不及後悔。州來在吳國，就像在楚國一樣。您姑且等著吧。」
    english: 'The duke set out for Jin. Xun Wu told Han Xuanzi, “The lords visit one another’s courts to renew old friendship. To hold a state’s minister and receive its ruler is not friendly. Better to decline.” So Shi Jingbo was sent to turn the duke back at the Yellow River. When Wu extinguished Zhoulai, the prime minister Ziqi asked to attack Wu. The king refused: “I have not yet comforted the people, served the spirits, repaired the defenses or settled the state. If I use the people’s strength and am defeated, it will be too late for regret. Zhoulai in Wu’s hands is as good as in Chu’s. Just wait.”'
    readings:
      - {lemma: 好, context: 好焉, pinyin: hào}
  - first: 010-361a.2
    last: 010-361a.36
    opening: 季孫猶在
    vernacular: 季孫還在晉國，子服惠伯私下對中行穆子說：「魯國事奉晉國，哪一點不如那些夷人的小國？魯國是兄弟之國，土地也還廣大，你們所要求的都能供給。如果為了夷人而拋棄它，讓它去事奉齊國、楚國，對晉國有什麼好處？親近親族，扶助大國，獎賞供職的，懲罰不供職的，這才能做盟主。您還是考慮一下！俗話說：『一個臣子，可以有兩個主人。』我們難道沒有別的大國可以事奉？」穆子告訴韓宣子，並且說：「楚國滅陳、蔡，我們不能救，卻為了夷人而拘捕親族，這有什麼用？」於是放季孫回國。惠伯說：「我們國君不知道自己有什麼罪，你們會合諸侯而抓了他的大臣。如果真有罪，奉命而死也是可以的。如果說沒有罪而加恩赦免他，諸侯卻沒有聽到，這就成了逃避命令，算什麼赦免？請在盟會上接受貴國國君的恩惠。」
    english: 'Jisun was still in Jin. Zifu Huibo said privately to Zhonghang Muzi, “In what does Lu serve Jin less well than little states of the Yi? Lu is a brother, its territory is still large, and it can supply what you order. If you abandon it for the Yi and make it serve Qi or Chu, how will Jin be better off? To treat kin as kin, side with the large, reward those who contribute and punish those who do not: that is how to lead the covenant. Consider it! The proverb says, ‘One servant, two masters.’ Have we no other great state?” Muzi told Han Xuanzi, adding, “When Chu extinguished Chen and Cai, we could not save them, yet we seize our kin for the sake of the Yi. What is the use of that?” So they released Jisun. Huibo said, “Our ruler does not know what his offense was, but you assembled the lords and seized his senior minister. If he is guilty, he may die at your command. If you say that he is innocent and graciously release him, but the lords do not hear of it, he will be a runaway. What sort of release is that? Let us receive your ruler’s kindness at a meeting.”'
    readings:
      - {lemma: 為, context: 若為, pinyin: wèi}
      - {lemma: 為, context: 而為, pinyin: wèi}
  - first: 010-361a.37
    last: 010-362a.1
    opening: 宣子患之
    vernacular: 宣子為此發愁，對叔向說：「您能讓季孫回去嗎？」叔向回答說：「不能。羊舌鮒能。」於是派叔魚去。叔魚見到季孫，說：「從前我得罪了晉君，自己投奔魯君，要不是您祖父武子的恩賜，我活不到今天。雖然這把骨頭得以回到晉國，也等於是您家使它長了肉，怎敢不把實情都告訴您？讓您回去而您不回去，我聽官吏說，將要在西河為您修建館舍了，那可怎麼辦？」說著還流下淚來。平子害怕，就先回國了。惠伯留下等候晉國依禮遣送。
    english: Troubled, Xuanzi asked Shuxiang, “Can you get Jisun to go home?” He replied, “I cannot. Fu can.” So he sent Shuyu, that is, Yangshe Fu. Shuyu visited Jisun and said, “I once offended the ruler of Jin and took refuge with the ruler of Lu. But for Wuzi’s kindness I would not be here today. Though I got my bones back to Jin, it is as if you had put the flesh on them. How dare I not tell you everything? You have been told to go home and will not go. I have heard from the clerks that they are going to prepare a lodging for you by the Yellow River in the far west. What will you do?” And he wept. Pingzi was frightened and went home first. Huibo waited for a proper dismissal.
    readings:
      - {lemma: 為, pinyin: wèi}
