section: zuo-xiang
title: {zh: 齊慶封奔吳, en: Qing Feng of Qi Flees to Wu}
subtitle: {zh: 襄公二十八年, en: 'Duke Xiang, year 28 (545 BCE)'}
aliases: [賦詩斷章, 斷章取義, 晏子辭邶殿, 幅利, Qi Qing Feng Ben Wu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 慶封滅崔氏後沉迷酒獵，齊國幾家大族趁秋祭發難，把他逐走。政變寫得環環相扣，連看戲、解甲都是布局。事後分賞，晏嬰獨不受邑，以布帛有幅比喻財富須有限度。「斷章取義」也出自本篇。
  en: Qing Feng, now master of Qi, is overthrown in a plot timed to a temple sacrifice and covered by a troupe of clowns. When the spoils are shared, Yan Ying refuses his, arguing that wealth, like cloth, needs a fixed width. A conspirator’s quip supplies the idiom for quoting out of context.
anthology: 慶氏倒臺後，齊君把六十個邑分給晏子，晏子不要。有人問：誰不想富，為什麼偏偏你不想？晏子說：慶氏的封邑多得稱心如意，所以他逃亡了。我的還不夠稱心，再加上這些就夠了，一夠，離逃亡也就不遠。我不是討厭富，是怕失去富。財富好比布帛，得有一定的幅寬，我不敢多貪，就是守著這個幅。
corrections:
  - {segment: 009-720a.15, old: 富、, new: 富，, reason: Enumeration comma used after a topic.}
  - {segment: 009-720a.31, old: 富、, new: 富，, reason: Enumeration comma used after a topic.}
  - {segment: 009-720a.35, old: 民、, new: 民，, reason: Enumeration comma used after a topic.}
  - {segment: 009-722a.11, old: 敬、, new: 敬，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-718a.26, text: 弗, reason: 弗 and 不 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-721a.7, text: 武王有亂十人, reason: 'Edition difference, not a copying error: a witness adds 臣.'}
paragraphs:
  - first: 009-714a.2
    last: 009-714a.23
    opening: 齊慶封好
    vernacular: 齊國的慶封喜歡打獵，又嗜好喝酒，把政事交給兒子慶舍，自己帶著妻妾財物搬到盧蒲嫳家裡，互換妻妾，一起喝酒。幾天以後，官員們就改到那裡去朝見。慶封讓逃亡在外的人，凡是捉到盜賊來報告的，就准許回國，所以讓盧蒲癸回來了。盧蒲癸做了慶舍的家臣，受到寵信，慶舍把女兒嫁給他。慶舍的家臣對盧蒲癸說：「男女婚配要辨別姓氏，您卻不避同宗，為什麼？」他說：「同宗不避我，我怎麼能單單避他？就像賦詩時截取一章，我取我所要的就是了，哪管什麼同宗？」
    english: Qing Feng of Qi loved hunting and was fond of wine. He handed the government to Qing She and moved with his women and valuables into Lupu Pie’s house, where they exchanged wives and drank. Within days the officials were attending court there. He announced that exiles who caught and reported criminals might return, and so Lupu Gui was brought back. Gui became a retainer of Zizhi, that is, Qing She, who favored him and gave him his daughter in marriage. One of Qing She’s officers asked Lupu Gui, “Husband and wife must be of different surnames. Why do you not avoid your own clan?” He said, “The clan did not avoid me. Why should I alone avoid it? It is like breaking off a stanza when reciting a Song. I take what I want. What do I care about clans?”
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 耆, pinyin: shì, reason: {zh: 通「嗜」, en: 'For 嗜: to be fond of'}}
      - {lemma: 惡, pinyin: wū}
    famousLines:
      - {lemma: 賦詩斷章余取所求焉, english: 'As when one breaks off a stanza in reciting a Song, I take what I want.'}
  - first: 009-714a.24
    last: 009-715a.17
    opening: 癸言王何
    vernacular: 盧蒲癸又替王何說情，讓他回國，兩人都受寵信，慶舍讓他們拿著護身的戈，一前一後做護衛。公家供給大夫的膳食是每天兩隻雞，廚師偷偷換成了鴨子。送飯的人知道了，就拿掉鴨肉，只把肉湯送上去。子雅、子尾發怒。慶封告訴盧蒲嫳。盧蒲嫳說：「把他們比作禽獸，我就要睡在他們的皮上了。」慶封派析歸父去告訴晏平仲。平仲說：「我的人手不夠用，智慧也不足以出謀劃策。這話我不敢洩露，可以立誓為證。」
    english: 'Gui spoke for Wang He and had him recalled. Both became favorites and were made to walk before and behind Qing She with guard halberds. The official meal allowance was two chickens a day, but the cook secretly substituted duck. The servers found out, removed the meat, and served only the broth. Ziya and Ziwei were furious. Qing Feng told Lupu Pie, who said, “Think of them as beasts: I shall be sleeping on their hides.” Qing Feng sent Xi Guifu to tell Yan Pingzhong. Pingzhong said, “My men are too few to be of use, and I have not the wit to plan. I dare not let a word out. You may have my oath on it.”'
    readings:
      - {lemma: 知, context: 知無, pinyin: zhì}
  - first: 009-715a.18
    last: 009-716a.7
    opening: 子家曰子
    vernacular: 析歸父說：「您既然這樣說了，又何必立誓？」又去告訴北郭子車。子車說：「各人有各人事奉國君的方式，這不是我所能做的。」陳文子對兒子桓子說：「禍亂就要發生了，我們能得到什麼？」回答說：「可以在莊街上得到慶氏的一百車木材。」文子說：「那可以謹慎地守住了。」盧蒲癸、王何為攻打慶氏占卜，把龜甲的裂紋拿給慶舍看，說：「有人為攻打仇人占卜，冒昧獻上這個兆象。」
    english: Zijia, that is, Xi Guifu, said, “Since you say so, what need is there for an oath?” He told Beiguo Ziche, who said, “Each man has his own way of serving the ruler. This is not something I can do.” Chen Wenzi asked Huanzi, “Trouble is about to break. What shall we gain?” He replied, “A hundred cartloads of the Qings’ timber on the Zhuang Avenue.” Wenzi said, “That can be carefully kept.” Lupu Gui and Wang He divined about attacking the Qings and showed Zizhi the cracks, saying, “Someone has divined about attacking an enemy. We venture to present the result.”
  - first: 009-716a.8
    last: 009-717a.10
    opening: 子之曰克
    vernacular: 慶舍說：「能攻下，要見血。」冬季十月，慶封到萊地打獵，陳無宇隨從。丙辰日，陳文子派人召他回去，他請求說：「我的母親病重，請讓我回去。」慶封為此占卜，把兆象給他看，他說：「是死兆。」捧著龜甲哭泣，慶封就讓他回去了。慶嗣聽說後說：「禍亂就要發生了。」對慶封說：「趕快回去，禍亂一定在秋祭時發生，回去還來得及。」慶封不聽，也沒有悔改的意思。慶嗣說：「他要逃亡了！能在吳、越安身就算僥倖。」陳無宇渡過河，就毀了船，拆了橋。盧蒲姜對丈夫盧蒲癸說：「有事卻不告訴我，一定不能成功。」盧蒲癸告訴了她。她說：「我父親性子倔，沒有人勸阻他，他反而不會出來。請讓我去勸阻他。」
    english: Zizhi said, “He will win, and blood will be seen.” In winter, in the tenth month, Qing Feng went hunting at Lai, accompanied by Chen Wuyu. On the day bingchen, Wenzi sent for Wuyu, who asked, “My mother is gravely ill. Please let me go home.” Qing Feng divined and showed him the cracks. He said, “It means death,” and wept as he held the shell. So he was allowed to go. Hearing of it, Qing Si said, “Trouble is about to break.” He told Qing Feng, “Go back quickly. It is sure to come at the autumn sacrifice. If you go back, there is still time.” Qing Feng would not listen and had no thought of mending his ways. Zixi, that is, Qing Si, said, “He is bound for exile! He will be lucky to find a place in Wu or Yue.” After crossing the river, Chen Wuyu wrecked the boats and tore up the bridges. Lupu Jiang told her husband Gui, “If you have something afoot and do not tell me, it will surely fail.” He told her. She said, “My father is obstinate. Unless someone tries to stop him, he will not go out. Let me try to stop him.”
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 奉, pinyin: pěng}
  - first: 009-717a.11
    last: 009-717a.34
    opening: 癸曰諾十
    vernacular: 盧蒲癸說：「好。」十一月乙亥日，在太公廟舉行秋祭，慶舍要到場主持。盧蒲姜告訴他有人要作亂，並且勸他別去，他不聽，說：「誰敢？」就去了太公廟。麻嬰充當代表神靈受祭的尸，慶奊做首先獻酒的人。盧蒲癸、王何拿著護身的戈，慶氏派甲士環繞廟宇守衛。陳氏、鮑氏的養馬人演起滑稽戲。慶氏的馬容易受驚，甲士都脫下鎧甲，拴好馬，喝起酒來，又去看戲，一直跟到魚里。欒、高、陳、鮑四家的人就穿上了慶氏的鎧甲。
    english: Gui said, “Very well.” In the eleventh month, on the day yihai, the autumn sacrifice was held in the temple of Taigong, with Qing She to preside. Lupu Jiang told him of the plot and tried to stop him. He would not listen, saying, “Who would dare?” and went to the temple. Ma Ying was impersonator of the dead, and Qing Xie made the first offering. Lupu Gui and Wang He held their halberds, and the Qings ringed the precinct with armored men. Grooms of the Chens and Baos put on a comic show. The Qings’ horses were apt to shy, so the soldiers all took off their armor, tethered the horses, drank, and watched the players, following them as far as Yuli. The men of Luan, Gao, Chen and Bao put on the Qings’ armor.
    readings:
      - {lemma: 大, pinyin: tài}
  - first: 009-717a.35
    last: 009-718a.23
    opening: 子尾抽桷
    vernacular: 子尾抽出一根椽子，在門扇上敲了三下，盧蒲癸從背後刺慶舍，王何用戈擊他，砍掉了他的左肩。他還攀住廟的椽子，連屋脊都震動了。又抓起俎和壺扔出去，打死了人才死。眾人接著殺了慶繩、麻嬰。齊景公很害怕，鮑國說：「群臣是為了國君才這樣做的。」陳須無護送景公回去，脫下祭服，進入內宮。慶封在回來的路上，遇見報告變亂的人。丁亥日，他攻打西門，沒有攻下。轉攻北門，攻下了。進城後攻打內宮，沒有攻下。退回來，在嶽街列陣，請求決戰，沒有得到應許，於是逃來魯國。他獻給季武子一輛車，華美光亮，可以照出人影。展莊叔見了說：「車子這麼光亮，百姓一定憔悴，難怪他要逃亡。」
    english: Ziwei pulled out a rafter and struck the door three times. Lupu Gui stabbed Zizhi from behind, and Wang He struck him with a halberd, severing his left shoulder. He still grasped a temple rafter and shook the roof ridge. He hurled stands and jars, and killed men before he died. They then killed Qing Sheng and Ma Ying. The duke was frightened, but Bao Guo said, “Your ministers are doing this for you.” Chen Xuwu took the duke back; he removed his ritual robes and went to the inner palace. On his way home Qing Feng met a man who told him of the revolt. On the day dinghai he attacked the west gate without success. He turned to the north gate and took it. Entering, he attacked the inner palace without success. He drew back, formed ranks on the Yue Avenue, and asked for battle, but was refused. So he came in flight to Lu. He presented Ji Wuzi with a carriage so beautifully polished that it could serve as a mirror. Zhan Zhuangshu saw it and said, “When the carriage is so sleek, the people must be haggard. No wonder he is in exile.”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 稅, pinyin: tuō, reason: {zh: 通「脫」, en: 'For 脫: to take off'}}
      - {lemma: 陳, context: 陳于, pinyin: zhèn}
    variants:
      - lemma: 瘁
        kind: textual
        text: 萃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「萃」，是「瘁」的借字，仍指憔悴。
          en: The Shiwen records 萃, a loan for 瘁, still meaning “haggard.”
  - first: 009-718a.24
    last: 009-719a.1
    opening: 叔孫穆子
    vernacular: 叔孫穆子請慶封吃飯，慶封搶先把各樣食物都拿來祭了一遍。穆子不高興，讓樂工為他朗誦《茅鴟》，他還是不明白。不久齊國人來責備魯國收留他，他就逃到吳國。吳王句餘把朱方給了他，他聚集族人住在那裡，比從前還富。子服惠伯對叔孫說：「上天大概是要讓壞人發財，慶封又富了。」穆子說：「好人富有叫作獎賞，壞人富有叫作災殃。上天大概是要降災給他，要讓他們聚在一起而全部消滅吧。」
    english: Shusun Muzi gave Qing Feng a meal, and Qing Feng scattered offerings from every dish. Displeased, Muzi had a musician chant “The Owl in the Thatch” for him, but again he did not understand. Soon Qi sent to reproach Lu, and he fled to Wu. Gouyu of Wu gave him Zhufang, where he gathered his clan and settled, richer than before. Zifu Huibo said to Shusun, “Heaven seems to enrich the wicked. Qing Feng is rich again.” Muzi said, “When a good man is rich, it is called a reward; when a wicked man is rich, it is called a calamity. Heaven is surely sending him calamity. It is gathering them to destroy them all.”
    readings:
      - {lemma: 食, pinyin: sì}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 予, pinyin: yǔ}
  - first: 009-719a.2
    last: 009-720a.1
    opening: 癸巳天王
    vernacular: 癸巳日，周天子駕崩。王室還沒有發來訃告，《春秋》也就沒有記載，這是合於禮的。
    english: On the day guisi the Heavenly King passed away. No notice had yet come, so it was not yet recorded. This accorded with ritual.
  - first: 009-720a.2
    last: 009-720a.43
    opening: 崔氏之亂
    vernacular: 崔氏作亂時，齊國的公子們都流亡在外，所以公子鉏在魯國，叔孫還在燕國，公子賈在句瀆之丘。等到慶氏逃亡，把他們都召回來，為他們備齊器物用品，發還他們的封邑。齊君把邶殿周邊的六十個邑給晏子，他不接受。子尾說：「富有，是人人想要的。為什麼唯獨您不想要？」晏子回答說：「慶氏的封邑滿足了欲望，所以逃亡。我的封邑還不能滿足欲望，加上邶殿，就滿足了。欲望滿足，離逃亡就沒有幾天了。逃亡在外，我連一個邑也管不了。不接受邶殿，不是厭惡富有，是怕失去富有。況且富有，就像布帛有一定的幅寬。給它定下制度，使它不能改變。百姓總想生活豐厚、器用便利，於是要端正德行來加以限制，使它既不短缺也不過度，這叫作限制利益。利益過了頭就會壞事。我不敢貪多，就是所說的限制。」
    english: 'In the Cui revolt the princes had been scattered, so that Chu was in Lu, Shusun Xuan in Yan, and Jia at the hill of Goudou. When the Qings fled, they were all recalled, supplied with furnishings, and given back their towns. Yanzi was offered sixty settlements on the outskirts of Beidian but would not accept them. Ziwei said, “Wealth is what everyone desires. Why do you alone not desire it?” He replied, “The Qings’ towns satisfied their desires, and so they are in exile. Mine do not satisfy my desires. Add Beidian, and they would. With desire satisfied, exile would be only days away, and abroad I could not govern even one town. I refuse Beidian not because I hate wealth but because I fear losing it. Besides, wealth is like cloth, which has its width. A measure is set for it so that it does not vary. People want plentiful lives and profitable things, and so we set the width by correct virtue, allowing neither deficiency nor excess. This is called giving profit its width. Profit in excess brings ruin. I dare not covet more: that is what I mean by width.”'
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 還, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
      - {lemma: 燕, pinyin: yān}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 夫, context: 夫民, pinyin: fú}
  - first: 009-720a.44
    last: 009-722a.1
    opening: 與北郭佐
    vernacular: 給北郭佐六十個邑，他接受了。給子雅封邑，他推辭的多，接受的少。給子尾封邑，他接受以後又陸續交還。景公認為他忠誠，所以寵信他。把盧蒲嫳放逐到北部邊境。齊國人尋找崔杼的屍體，要加以刑戮，沒有找到。叔孫穆子說：「一定找得到。武王有十位治國的賢臣，崔杼難道有嗎？沒有十個同心的人，就不能把他祕密安葬。」不久，崔氏的家臣說：「把他那塊大玉璧給我，我就獻出他的棺柩。」於是找到了。十二月初一乙亥日，齊國人遷出莊公的遺體，停放在正寢。用崔杼的棺材裝著他的屍體，在街市上示眾。國都的人還認得他，都說「這是崔子」。
    english: Beiguo Zuo was given sixty settlements and accepted them. Ziya was given settlements, declined most, and accepted a few. Ziwei was given settlements, accepted them, and gradually handed them back. The duke thought him loyal, and so he won favor. Lupu Pie was banished to the northern border. They searched for Cui Zhu’s corpse to dishonor it but could not find it. Shusun Muzi said, “They are sure to find it. King Wu had ten able ministers. Did Cui Zhu have as many? With fewer than ten, he cannot have been buried.” Later a Cui retainer said, “Give me his great jade disk, and I will hand over his coffin.” So they got it. In the twelfth month, on yihai, the first day, Qi moved Duke Zhuang’s body and laid it in state in the main hall. They exposed Cui Zhu’s corpse in the market with its coffin. The people of the capital still recognized him, and all said, “That is Master Cui.”
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 大, pinyin: tài}
  - first: 009-722a.2
    last: 009-723a.8
    opening: 為宋之盟
    vernacular: 由於宋國那次盟約的緣故，襄公和宋公、陳侯、鄭伯、許男到楚國去。襄公經過鄭國，鄭伯不在，伯有到黃崖來慰勞，態度不恭敬。穆叔說：「伯有如果不在鄭國獲罪，鄭國一定會有大禍。恭敬，是做人的根本，卻拋棄了它，憑什麼繼承和保守祖業？鄭國人不懲治他，一定要受他的連累。渡口、水澤的邊上，路旁積水裡的浮萍、水藻，放在宗廟裡做祭品，由佩蘭的少女主持，神也接受，就是因為恭敬。恭敬難道可以拋棄嗎？」到了漢水，楚康王去世。襄公想要回國。叔仲昭伯說：「我們是為楚國而來，哪裡是為了一個人？走吧！」
    english: Because of the covenant in Song, the duke went to Chu with the Duke of Song, the Marquis of Chen, the Earl of Zheng and the Baron of Xu. When he passed through Zheng, its earl was away, and Boyou came to greet him at Huangya but was disrespectful. Mushu said, “If Boyou is not condemned in Zheng, Zheng will surely suffer great harm. Reverence is what people live by. If he discards it, how can he keep what he has inherited? If Zheng does not punish him, it will suffer for his guilt. Duckweed and pondweed from the banks of fords and marshes and from roadside pools are set out in the ancestral hall, with a young girl to preside, because there is reverence. Can reverence be discarded?” When they reached the Han River, King Kang of Chu had died. The duke wanted to turn back. Shuzhong Zhaobo said, “We came for the state of Chu, not for one man. Go on!”
    readings:
      - {lemma: 為, context: 為宋, pinyin: wèi}
      - {lemma: 迋, pinyin: wàng, reason: {zh: 前往，與「往」義同。, en: 'To go, the same in sense as 往.'}}
      - {lemma: 勞, pinyin: lào}
      - {lemma: 為, context: 為豈, pinyin: wèi}
      - {lemma: 為, context: 為一, pinyin: wèi}
    variants:
      - lemma: 崖
        kind: textual
        text: 涯
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「黃涯」，「崖」「涯」都可指水邊。
          en: The Shiwen records the place as 黃涯; both 崖 and 涯 can mean a riverbank.
  - first: 009-723a.9
    last: 009-724a.1
    opening: 子服惠伯
    vernacular: 子服惠伯說：「君子有長遠的考慮，小人只顧眼前。飢寒都顧不上，誰有工夫管以後的事？不如暫且回去。」叔孫穆子說：「叔仲子可以獨當一面了，子服子還是個初學的人。」榮成伯說：「作長遠打算的人，才是忠誠的。」襄公就繼續前行。宋國的向戌說：「我們是為一個人而來，不是為楚國。飢寒都顧不上，誰還能顧念楚國？暫且回去讓百姓休息，等他們立了國君再加以防備。」宋公就回國了。
    english: Zifu Huibo said, “The gentleman thinks far ahead, but petty men follow what is near. When we cannot even deal with hunger and cold, who has leisure for what comes later? Better go home for now.” Shusun Muzi said, “Master Shuzhong can be left in sole charge. Master Zifu is just a beginner.” Rong Chengbo said, “The one who plans far ahead is the loyal one.” So the duke went on. Xiang Xu of Song said, “We came for one man, not for Chu. When we cannot even deal with hunger and cold, who can care about Chu? Let us go home for now and rest the people, and make our preparations when they have installed a ruler.” So the Duke of Song turned back.
    readings:
      - {lemma: 為, context: 為非, pinyin: wèi}
      - {lemma: 為, context: 為楚, pinyin: wèi}
  - first: 009-724a.2
    last: 009-726a.1
    opening: 楚屈建卒
    vernacular: 楚國的屈建去世，趙文子像對待同盟國那樣為他弔喪，這是合於禮的。周王室的使者來報喪，問他天子駕崩的日期，他說是甲寅日，所以《春秋》就這樣記載，用來表明王室的過失。
    english: Qu Jian of Chu died, and Zhao Wenzi mourned him as he would an ally. This accorded with ritual. A royal messenger came to announce the king’s death. Asked the day, he said jiayin. The Annals therefore records that day, to expose the fault.
