section: zuo-xi
title: {zh: 齊桓下拜受胙, en: Duke Huan of Qi Bows to Receive the Sacrificial Meat}
subtitle: {zh: 僖公九年, en: 'Duke Xi, year 9 (651 BCE)'}
aliases: [葵丘之盟, 言歸于好, 天威咫尺, 荀息死節, 白圭之玷, Qi Huan Xia Bai Shou Zuo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 葵丘之會是齊桓公霸業的頂峰。周王特許他不必下階拜謝，他仍堅持行禮，「下，拜；登，受」四字寫盡鄭重；使者卻已看出他的衰象。後半轉到晉國：獻公一死，里克連殺兩位幼君，荀息為了一句承諾而殉死。
  en: The meeting at Kuiqiu is the summit of Duke Huan’s career. Excused by the king from descending to bow, he insists, and four bare verbs record it; yet the royal envoy already sees decline. In Jin, Duke Xian dies, two boy rulers are murdered, and Xun Xi dies to keep a promise.
anthology: 周王派人給齊桓公送來祭肉，還特意傳話：伯舅年紀大了，不必下階跪拜。桓公答道：天子的威嚴就在我面前，離臉不過咫尺，我小白怎敢貪圖這份恩典就不下拜？只怕我在下面失了禮，給天子丟臉。於是這位白髮的霸主當著各國諸侯，一步步走下臺階，跪拜，再登上堂去，雙手接過祭肉。
corrections:
  - {segment: 005-144a.21, old: '-恐', new: 恐, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 005-149a.13, old: 以貣。, new: 以貳。, reason: 'Received reading 貳, as in sbck-zuo and siku-zuo.'}
retained:
  - {segment: 005-147a.4, text: 丕, reason: 丕 and 㔻 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 005-135a.2
    last: 005-140a.3
    opening: 九年春王
    kind: annals
    vernacular: 九年春季，周曆三月丁丑日，宋公御說去世。夏季，僖公在葵丘會見周朝的太宰周公、齊侯、宋子、衛侯、鄭伯、許男、曹伯。秋季七月乙酉日，伯姬去世。九月戊辰日，諸侯在葵丘結盟。甲子日，晉侯佹諸去世。冬季，晉國的里克殺了他國君的兒子奚齊。
    english: In the ninth year, in spring, in the king’s third month, on the day dingchou, Yuyue, Duke of Song, died. In summer, the duke met the chief minister, the Duke of Zhou, the Marquis of Qi, the son of Song, the Marquis of Wey, the Earl of Zheng, the Baron of Xu and the Earl of Cao at Kuiqiu. In autumn, in the seventh month, on the day yiyou, Bo Ji died. In the ninth month, on the day wuchen, the lords made a covenant at Kuiqiu. On the day jiazi, Guizhu, Marquis of Jin, died. In winter, Li Ke of Jin killed his ruler’s son Xiqi.
    variants:
      - lemma: 佹
        kind: textual
        text: 詭
        witness: guliang
        note:
          zh: 《穀梁》把晉獻公的名字寫作「詭諸」，《史記》也用這個字。
          en: The Guliang writes Duke Xian’s name with 詭, as does the Shiji.
      - lemma: 殺
        kind: textual
        text: 弒
        witness: gongyang
        note:
          zh: 《公羊》經文作「弒」，把奚齊當作國君；作「殺」則因為他還沒有正式即位。
          en: The Gongyang’s Annals has “assassinated,” treating Xiqi as a ruler; “killed” reflects that he had not formally acceded.
  - first: 005-142a.2
    last: 005-143a.1
    opening: 九年春宋
    vernacular: 九年春季，宋桓公去世。還沒有下葬，襄公就會見諸侯，所以經文稱他為「子」。凡是在喪期中，周王稱「小童」，公侯稱「子」。
    english: In the ninth year, in spring, Duke Huan of Song died. Duke Xiang met the lords before the burial, so he is called “the son.” During mourning, a king is called “the little boy” and a duke or marquis “the son.”
  - first: 005-143a.2
    last: 005-145a.1
    opening: 夏會于葵
    vernacular: 夏季，諸侯在葵丘會見，重申舊盟，並且加強友好，這是合禮的。周王派宰孔賜給齊侯祭肉，說：「天子祭祀了文王、武王，派我把祭肉賜給伯舅。」齊侯準備下階跪拜。宰孔說：「還有後面的命令。天子派我說：『因為伯舅年紀大了，加上有功勞，賜爵一級，不必下階跪拜！』」齊侯回答說：「天子的威嚴離我的臉面不到咫尺，我小白怎敢貪受天子的命令而不下階跪拜？只怕在下面栽倒失禮，給天子帶來羞辱。怎敢不下階跪拜？」他走下臺階，跪拜；登上廳堂，接受祭肉。
    english: In summer, they met at Kuiqiu to renew the covenant and confirm their friendship. This accorded with ritual. The king sent the chief minister Kong to give the Marquis of Qi sacrificial meat, saying, “The Son of Heaven has sacrificed to Wen and Wu, and sends me to give his elder uncle the meat.” The marquis was about to descend and bow. Kong said, “There is a further command. The Son of Heaven bids me say, ‘Because my elder uncle is aged, and has labored besides, I raise him one grade. Let him not descend and bow.’” He replied, “Heaven’s majesty is not a foot from my face. Dare I, Xiaobai, presume on the Son of Heaven’s command and not descend to bow? I fear I should stumble and fall here below, and bring shame on him. How dare I not descend and bow?” He descended and bowed; he ascended and received.
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 遺, pinyin: wèi}
  - first: 005-145a.2
    last: 005-147a.1
    opening: 秋齊侯盟
    vernacular: 秋季，齊侯和諸侯在葵丘結盟，說：「凡是我們一同結盟的人，結盟以後，都要重歸於好。」宰孔先回去，路上遇到晉侯，說：「可以不必赴會了。齊侯不致力於德行而忙於遠征，所以北邊攻打山戎，南邊攻打楚國，在西邊舉行這次盟會。會不會向東征伐還不知道，向西是不會了。禍患大概在內亂吧！您還是致力於平定內亂，不必忙著趕路。」晉侯就回去了。
    english: In autumn, the Marquis of Qi made a covenant with the lords at Kuiqiu, saying, “All of us who join in this covenant shall, once it is sworn, return to friendship.” Kong left early. Meeting the Marquis of Jin, he said, “You need not attend. The Marquis of Qi neglects virtue and labors at distant schemes. So he has attacked the Mountain Rong in the north and Chu in the south, and held this meeting in the west. Whether he has designs on the east I do not know, but he will come no farther west. The danger is surely disorder at home! Attend to calming that, and do not trouble yourself with the journey.” The Marquis of Jin turned back.
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 005-147a.2
    last: 005-149a.1
    opening: 九月晉獻
    vernacular: 九月，晉獻公去世。里克、丕鄭想迎立文公，所以率領三位公子的黨羽作亂。當初，獻公讓荀息輔導奚齊。獻公生病，召見他說：「把這個弱小的孤兒託付給大夫，你打算怎麼辦？」荀息叩頭回答說：「臣竭盡輔佐的力量，再加上忠和貞。如果成功，是託您的威靈；不成功，就接著以死相報。」獻公說：「什麼叫忠和貞？」回答說：「對國家有利的事，知道了沒有不做的，這是忠；送走死去的，事奉在世的，雙方都對我沒有猜疑，這是貞。」
    english: In the ninth month, Duke Xian of Jin died. Li Ke and Pi Zheng wished to bring in the future Duke Wen, and so raised a revolt with the followers of the three princes. Earlier, Duke Xian had made Xun Xi tutor to Xiqi. Falling ill, he summoned him and said, “I burden you with this small orphan. What will you do?” He bowed to the ground and replied, “I will exhaust the strength of my limbs, and add loyalty and constancy. If I succeed, it will be by your blessing. If not, I will follow it with my death.” The duke said, “What do you mean by loyalty and constancy?” He replied, “To do everything I know to be of benefit to the ducal house is loyalty. To send off the departed and serve the living so that neither has cause for doubt is constancy.”
  - first: 005-149a.2
    last: 005-150a.1
    opening: 及里克將
    vernacular: 到里克準備殺奚齊的時候，先告訴荀息說：「三位公子的黨羽的怨恨就要爆發，秦國人和晉國人都幫助他們，您打算怎麼辦？」荀息說：「準備為他而死。」里克說：「沒有用的。」荀息說：「我和先君說定了，不可以改變。難道能既想履行諾言，又愛惜自身嗎？雖然沒有用，又能躲到哪裡去？況且別人想做好事，誰不和我一樣？我自己想不變心，卻能叫別人罷手嗎？」
    english: When Li Ke was about to kill Xiqi, he first told Xun Xi, “Three grievances are about to break out, with Qin and the people of Jin behind them. What will you do?” Xun Xi said, “Die for him.” Li Ke said, “It will do no good.” Xun Xi said, “I gave the late ruler my word and cannot go back on it. Can I wish to keep my word and also spare myself? Though it does no good, how can I avoid it? Besides, who is less eager to do right than I? I wish to be true to my side; can I tell others to give up theirs?”
  - first: 005-150a.2
    last: 005-152a.1
    opening: 冬十月里
    vernacular: 冬季十月，里克在守喪的地方殺了奚齊。《春秋》寫作「殺其君之子」，是因為獻公還沒有下葬。荀息準備為他而死，有人說：「不如立卓子而輔佐他。」荀息立公子卓為君，安葬了獻公。十一月，里克在朝廷上殺了公子卓。荀息為他而死。君子說：「《詩》所說的『白玉圭上的斑點，還可以磨掉；說出的話有了毛病，就無法挽回。』荀息就是這樣。」
    english: In winter, in the tenth month, Li Ke killed Xiqi in the mourning hut. The record says “killed his ruler’s son,” because the burial had not taken place. Xun Xi was about to die for him when someone said, “Better to establish Zhuozi and assist him.” He established Prince Zhuo and carried out the burial. In the eleventh month, Li Ke killed Prince Zhuo at court, and Xun Xi died for him. The gentleman says, “The Songs say, ‘A flaw in a white jade tablet can still be ground away; for a flaw in one’s words, nothing can be done.’ That was true of Xun Xi.”
  - first: 005-152a.2
    last: 005-153a.1
    opening: 齊侯以諸
    vernacular: 齊侯率領諸侯的軍隊攻打晉國，到達高梁就回去了，這是聲討晉國的內亂。命令沒有傳到魯國，所以《春秋》不記載。
    english: The Marquis of Qi led the lords’ armies against Jin as far as Gaoliang and then returned, to punish its disorder. His orders did not reach Lu, so it is not recorded.
    variants:
      - lemma: 令
        kind: textual
        text: 命
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「命不及魯」，同指出兵的號令沒有傳到魯國。
          en: Another copy has 命 for 令; both refer to the summons that never reached Lu.
  - first: 005-153a.2
    last: 005-156a.1
    opening: 晉郤芮使
    vernacular: 晉國的郤芮讓夷吾用厚禮賄賂秦國，以求回國，說：「國家在別人手裡，我們有什麼捨不得的？回去以後能得到百姓，土地算得了什麼？」夷吾聽從了。齊國的隰朋率軍會合秦軍，送晉惠公回國。秦伯問郤芮說：「公子依靠誰？」回答說：「臣聽說流亡的人沒有黨羽，有黨羽就一定有仇敵。夷吾小時候不愛玩耍，能爭鬥卻不過分，長大了也沒有改變，其他的我就不知道了。」秦伯問公孫枝說：「夷吾能安定晉國嗎？」回答說：「臣聽說：『只有合乎法則才能安定國家。』《詩》說：『不知不覺，順應上帝的法則。』說的是文王。又說：『不欺詐，不害人，很少不成為典範。』說的是沒有偏好，沒有偏惡，不猜忌，不好勝。現在他的話裡多是猜忌和好勝，難啊！」秦伯說：「猜忌就多招怨恨，又怎能取勝？這對我們有利。」
    english: Xi Rui of Jin told Yiwu to bribe Qin heavily for help in returning, saying, “Others hold the state. What have we to begrudge? If you get in and win the people, what does land matter?” He agreed. Xi Peng of Qi led troops to join the Qin army and installed him as Duke Hui of Jin. The Earl of Qin asked Xi Rui, “On whom does the prince rely?” He replied, “I have heard that an exile should have no faction, for a faction means enemies. As a child Yiwu did not care for play. He could fight, but never went too far, and he has not changed since growing up. I know nothing else.” The earl asked Gongsun Zhi, “Will Yiwu bring stability?” He replied, “I have heard, ‘Only one who follows the rule can settle a state.’ The Songs say, ‘Without knowing or thinking, he follows the rule of the Lord on High.’ That describes King Wen. They also say, ‘Neither false nor harmful, he can hardly fail to be a model.’ That means having no favorites and no hatreds, no suspicion and no urge to dominate. His words are full of suspicion and the urge to dominate. It will be hard!” The earl said, “If suspicious, he will be much resented. How can he dominate? That is to our advantage.”
    readings:
      - {lemma: 好, context: 好弄, pinyin: hào}
      - {lemma: 好, context: 好無, pinyin: hào}
      - {lemma: 惡, pinyin: wù}
  - first: 005-156a.2
    last: 005-157a.1
    opening: 宋襄公即
    vernacular: 宋襄公即位，認為公子目夷仁愛，讓他做左師來處理政事，宋國因此安定。所以魚氏世世代代擔任左師。
    english: On his accession, Duke Xiang of Song, considering Prince Muyi benevolent, made him preceptor of the left in charge of government, and Song was well ordered. So the Yu family held that office for generations.
