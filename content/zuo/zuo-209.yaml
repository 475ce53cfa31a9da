section: zuo-xiang
title: {zh: 欒盈入于曲沃, en: Luan Ying Enters Quwo}
subtitle: {zh: 襄公二十三年, en: 'Duke Xiang, year 23 (550 BCE)'}
aliases: [欒盈之亂, 斐豹焚丹書, Luan Ying Ru Yu Qu Wo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 流亡的欒盈藏在齊國送陪嫁的車裡潛回曲沃，起兵攻入晉都，終因孤立而敗，齊莊公則趁機伐晉。傳文先交代晉國各大族的恩怨，再寫劫魏舒、焚丹書等緊張場面，勝負的原因都藏在細節之中。
  en: Smuggled home in a Qi bridal convoy, the exile Luan Ying raises Quwo and storms the Jin capital, while Qi seizes its chance to invade. The narrative first maps the feuds that isolate him, then shows the quick decisions that defeat him, including a slave’s bargain for freedom.
anthology: 欒盈的軍隊攻進晉國都城，其中有個大力士督戎，人人都怕他。奴隸斐豹對執政范宣子說：只要燒掉記著我罪名的丹書，我就去殺督戎。范宣子指著太陽發誓答應。斐豹一出宮門，門便在身後關上。督戎追了過來，他翻過矮牆躲好，等對方跟著翻進來，從背後一擊得手。隨後范鞅揮劍反攻，欒氏敗退曲沃。
corrections:
  - {segment: 009-533a.7, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
  - {segment: 009-539a.3, old: 豹、, new: 豹，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-538a.1, text: 解, reason: 解 and 懈 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-519a.2
    last: 009-531a.2
    opening: 二十有三
    kind: annals
    vernacular: 二十三年春季，周曆二月初一癸酉日，發生日食。三月己巳日，杞伯匄去世。夏季，邾國的畀我逃來魯國。安葬杞孝公。陳國殺了它的大夫慶虎和慶寅。陳侯的弟弟黃從楚國回到陳國。晉國的欒盈又進入晉國，進入曲沃。秋季，齊侯攻打衛國，接著攻打晉國。八月，叔孫豹率軍救援晉國，駐紮在雍榆。己卯日，仲孫速去世。冬季十月乙亥日，臧孫紇出逃到邾國。晉國人殺了欒盈。齊侯襲擊莒國。
    english: In the twenty-third year, in spring, in the king’s second month, on guiyou, the first day, there was an eclipse of the sun. In the third month, on the day jisi, Gai, Earl of Qǐ, died. In summer Biwo of Zhu came in flight. Duke Xiao of Qǐ was buried. Chen put to death its grandees Qing Hu and Qing Yin. Huang, younger brother of the Marquis of Chen, returned from Chu to Chen. Luan Ying of Jin reentered Jin and entered Quwo. In autumn the Marquis of Qi attacked Wey and went on to attack Jin. In the eighth month Shusun Bao led an army to relieve Jin and encamped at Yongyu. On the day jimao, Zhongsun Su died. In winter, in the tenth month, on the day yihai, Zangsun He fled to Zhu. The men of Jin killed Luan Ying. The Marquis of Qi made a surprise attack on Ju.
    variants:
      - lemma: 黃
        kind: textual
        text: 光
        witness: gongyang
        note:
          zh: 《公羊》經文把陳侯之弟的名字寫作「光」，「黃」「光」古音相近。
          en: The Gongyang’s Annals names the marquis’s brother 光; 黃 and 光 were close in ancient pronunciation.
      - lemma: 榆
        kind: textual
        text: 渝
        witness: gongyang
        note:
          zh: 《公羊》經文作「雍渝」，《穀梁》相同，是同一地名的不同寫法。
          en: The Gongyang, like the Guliang, spells the campsite 雍渝.
      - lemma: 速
        kind: textual
        text: 遬
        witness: gongyang
        note:
          zh: 《公羊》經文把仲孫速寫作「仲孫遬」，即孟莊子。
          en: The Gongyang’s Annals spells the name of Zhongsun Su, Meng Zhuangzi, with 遬.
  - first: 009-533a.2
    last: 009-534a.1
    opening: 二十三年
    vernacular: 二十三年春季，杞孝公去世，晉悼公的夫人為他服喪。晉平公沒有撤除音樂，這不合於禮。按照禮，應當為鄰國的喪事停止奏樂。
    english: In the spring of the twenty-third year Duke Xiao of Qǐ died, and the consort of Duke Dao of Jin went into mourning for him. Duke Ping did not suspend his music. This was contrary to ritual. By ritual, music ceases for a neighboring state’s bereavement.
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 009-534a.2
    last: 009-535a.1
    opening: 陳侯如楚
    vernacular: 陳侯到楚國去，公子黃在楚國控告慶虎、慶寅，楚國人召他們前來。二人派慶樂前去，楚國人殺了他。慶氏便佔據陳國叛變。夏季，屈建跟隨陳侯包圍陳都。陳國人築城，有夾板掉落，慶氏就殺了築城的人。役夫們互相傳話，各自殺死他們的工頭，接著殺了慶虎、慶寅。楚國人把公子黃送回國。君子評論慶氏說：「不義的事，是不可以放肆去做的。所以《書》說：『天命不會固定不變。』」
    english: The Marquis of Chen went to Chu. Prince Huang accused the two Qings there, and Chu summoned them. They sent Qing Yue instead, and Chu killed him. The Qings then led Chen in revolt. In summer Qu Jian accompanied the Marquis of Chen to besiege the city. As the people worked on its wall, a plank fell, and the Qings killed a man for it. The laborers passed the word, each gang killed its overseer, and they went on to kill Qing Hu and Qing Yin. Chu restored Prince Huang. The gentleman says of the Qings, “Wrongdoing cannot be given free rein. Thus the Documents say, ‘The Mandate is not constant.’”
    readings:
      - {lemma: 從, pinyin: zòng}
  - first: 009-535a.2
    last: 009-536a.1
    opening: 晉將嫁女
    vernacular: 晉國要把女兒嫁到吳國，齊侯派析歸父送陪嫁的女子，用有帷幕的車載著欒盈和他的武士，把他們送進曲沃。欒盈夜裡去見胥午，把打算告訴他。胥午回答說：「不行。上天要廢棄的，誰能使它興起？您一定不能免禍。我不是怕死，是知道事情不會成功。」欒盈說：「即使這樣，依靠您而死，我也不後悔。是我得不到上天保佑，您沒有過錯。」胥午答應了。他把欒盈藏起來，請曲沃人喝酒，音樂奏起時，胥午說：「現在要是找到欒家少主，怎麼樣？」大家回答說：「能找到主人而為他死，雖死猶生。」人人歎息，還有哭泣的。酒過一巡，胥午又說起這話。大家都說：「找到了主人，哪裡會有二心！」欒盈走出來，向大家一一拜謝。
    english: Jin was about to marry a daughter to Wu. The Marquis of Qi sent Xi Guifu with attendant brides, carrying Luan Ying and his men in screened wagons and slipping them into Quwo. Luan Ying visited Xu Wu by night and told him his plan. Xu replied, “It cannot be done. Who can raise what Heaven has cast down? You will surely not escape. I do not grudge dying, but I know it will fail.” Ying said, “Even so, if I die with your help, I shall have no regrets. It is I who lack Heaven’s favor; no blame will be yours.” Xu agreed. He hid him and gave a feast for the men of Quwo. When the music began he said, “What if we had young Master Luan now?” They replied, “To have our master and die for him would be no death at all.” All sighed, and some wept. When the cups had gone round, he asked again. All said, “If we had our master, how could we waver?” Ying came out and bowed to every one.
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 009-536a.2
    last: 009-537a.1
    opening: 四月欒盈
    vernacular: 四月，欒盈率領曲沃的甲士，依靠魏獻子，在白天進入絳都。當初，欒盈在下軍做魏莊子的副帥，魏獻子和他有私交，所以他依靠魏獻子。趙氏因為趙同、趙括遇害的事怨恨欒氏。韓氏、趙氏正相和睦。中行氏因為攻打秦國那次戰役怨恨欒氏，而且本來就同范氏親近。知悼子年紀小，聽從中行氏。程鄭受晉侯寵愛。只有魏氏和七輿大夫幫助欒氏。
    english: In the fourth month Luan Ying led the armored men of Quwo and, relying on Wei Xianzi, entered Jiang in daylight. Earlier he had been second in command to Wei Zhuangzi in the lower army, and Xianzi had become his friend; hence he relied on him. The Zhaos resented the Luans for the destruction of the lords of Yuan and Ping. The Hans and Zhaos were then on good terms. The Zhonghangs resented the Luans over the campaign against Qin and had always been close to the Fans. Zhi Daozi was young and obeyed the Zhonghangs. Cheng Zheng was a favorite of the ruler. Only the Weis and the grandees of the seven chariots sided with him.
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
  - first: 009-537a.2
    last: 009-538a.1
    opening: 樂王鮒侍
    vernacular: 樂王鮒正陪范宣子坐著。有人來報告說：「欒氏到了。」宣子很害怕。樂王鮒說：「護送國君跑到固宮去，一定不會有危害。況且欒氏的仇家多，您主持國政，欒氏從外面來，您身在其位，有利的條件多著呢。既有利有權，又掌握著對百姓的賞罰，還怕什麼？欒氏所得到的，大概只有魏氏吧，而魏氏是可以強行爭取過來的。平定叛亂靠的是權力，您不要鬆懈！」
    english: Yue Wangfu was sitting with Fan Xuanzi when someone reported, “The Luans have come.” Xuanzi was frightened. Huanzi, that is, Yue Wangfu, said, “Hurry the ruler to the fortified palace, and no harm can come. Besides, the Luans have many enemies. You head the government; they come from outside, while you hold office. Your advantages are many. With advantage and authority, and the power to direct the people, what have you to fear? The Luans have won over only the Weis, and those can be taken by force. Quelling a revolt depends on authority. Do not slacken!”
    readings:
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 解, pinyin: xiè}
  - first: 009-538a.2
    last: 009-539a.1
    opening: 公有姻喪
    vernacular: 晉侯正有姻親的喪事，樂王鮒讓宣子穿上染黑的喪服，戴上頭巾，繫上麻帶，同兩個婦人坐著人拉的車到晉侯那裡，護送晉侯前往固宮。范鞅去迎魏舒，魏舒的軍隊已經排好隊列、登上戰車，正要去迎接欒氏。范鞅快步上前，說：「欒氏率領叛賊進城了，我父親和各位大夫都在國君那裡，派我來迎接您。請讓我做您的陪乘。」他抓住車上的挽帶，就跳上了車。右手按劍，左手拉著帶子，下令把車趕出隊列。駕車的人請問去處，范鞅說：「到國君那裡。」宣子在臺階前迎接魏舒，握著他的手，答應把曲沃送給他。
    english: The ruler was in mourning for a relative by marriage. Wangfu had Xuanzi put on blackened sackcloth, a hood and a hempen band, and go to the ruler in a handcart with two women; he then escorted the ruler to the fortified palace. Fan Yang went to fetch Wei Shu and found his men drawn up and mounted, ready to meet the Luans. He hurried forward and said, “The Luans have entered with their rebels. My father and the ministers are with the ruler and have sent me to fetch you. Allow me to ride beside you.” Grasping the strap, he leaped aboard. With his right hand on his sword and his left on the strap, he ordered the chariot driven out. The driver asked where. Yang said, “To the ruler.” Xuanzi met Wei Shu at the steps, took his hand, and promised him Quwo.
    readings:
      - {lemma: 乘, context: 乘將, pinyin: shèng}
      - {lemma: 乘, context: 乘右, pinyin: shèng}
    variants:
      - lemma: 縗
        kind: textual
        text: 衰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「墨衰」，「衰」讀同「縗」，即染黑的喪服。
          en: Another copy in the Shiwen has 衰, read cui, for the mourning garment dyed black.
  - first: 009-539a.2
    last: 009-541a.1
    opening: 初斐豹隸
    vernacular: 當初，斐豹是個奴隸，罪名記在紅字寫的簿冊上。欒氏有個力士叫督戎，國都的人都怕他。斐豹對宣子說：「如果燒掉丹書，我就去殺督戎。」宣子很高興，說：「你殺了他，我要是不請求國君燒掉丹書，有太陽為證！」於是放斐豹出去，關上宮門。督戎追趕他。斐豹翻過矮牆等著，督戎翻牆進來，斐豹從背後擊殺了他。范氏的部眾在高臺後面，欒氏的人登上了宮門。宣子對范鞅說：「箭要是射到國君的屋子，你就去死！」范鞅揮劍率領步兵迎戰，欒氏敗退，范鞅登上一輛戰車追趕。遇上欒樂，他說：「欒樂，別打了。我就是死了，也要到上天那裡告你。」欒樂射他，沒有射中；又搭上箭，車輪卻碾上槐樹根而翻倒。有人用戟鉤他，他斷了手肘而死。欒魴受了傷。欒盈逃回曲沃。晉國人包圍了曲沃。
    english: Now Fei Bao was a slave, entered in the red register. The Luans had a strongman named Du Rong, whom the people of the capital feared. Fei Bao told Xuanzi, “If you burn the red register, I will kill Du Rong.” Delighted, Xuanzi said, “If you kill him and I do not ask the ruler to burn it, may the sun be witness!” He let Bao out and shut the gate. Du Rong chased him. Bao climbed a low wall and waited, and when Du Rong climbed over, struck him from behind and killed him. The Fan forces were behind the terrace, and the Luans were scaling the palace gate. Xuanzi told Yang, “If an arrow reaches the ruler’s roof, you die!” Sword in hand, Yang led the foot soldiers out. The Luans fell back, and he took a chariot and pursued. Meeting Luan Yue, he said, “Give it up, Yue. If I die, I will accuse you before Heaven.” Yue shot at him and missed. As he fitted another arrow, his chariot ran over a scholar-tree root and overturned. Someone hooked him with a halberd, severing his arm at the elbow, and he died. Luan Fang was wounded. Luan Ying fled to Quwo, and the men of Jin besieged it.
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 中, pinyin: zhòng}
  - first: 009-541a.2
    last: 009-542a.1
    opening: 秋齊侯伐
    vernacular: 秋季，齊侯攻打衛國。第一前鋒，穀榮為王孫揮駕車，召揚做車右；第二前鋒，成秩為莒恆駕車，申鮮虞的兒子傅摯做車右。曹開為齊侯駕車，晏父戎做車右。齊侯的副車，上之登為邢公駕車，盧蒲癸做車右；左翼，牢成為襄罷師駕車，狼蘧疏做車右；右翼，商子車為侯朝駕車，桓跳做車右；後軍，商子游為夏之御寇駕車，崔如做車右，燭庸之越是車上的第四人。齊侯打算從衛國接著攻打晉國。
    english: In autumn the Marquis of Qi attacked Wey. In the vanguard Gu Rong drove for Wangsun Hui, with Shao Yang as spearman on the right. In the second van Cheng Zhi drove for Ju Heng, with Fuzhi, son of Shen Xianyu, on the right. Cao Kai drove the ruler’s chariot, with Yan Furong on the right. In the ruler’s reserve Shang Zhideng drove for Xing Gong, with Lupu Gui on the right. On the left wing Lao Cheng drove for Xiang Pishi, with Lang Qushu on the right. On the right wing Shang Ziju drove for Hou Zhao, with Huan Tiao on the right. In the rear guard Shang Ziyou drove for Xia Zhi Yukou, with Cui Ru on the right and Zhuyong Zhi Yue as fourth man. From Wey he meant to go on and attack Jin.
    readings:
      - {lemma: 召, pinyin: shào, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 廣, pinyin: guàng}
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 跳, pinyin: tiáo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 乘, pinyin: shèng}
    variants:
      - lemma: 牢
        kind: textual
        text: 罕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「罕成」，這位齊國御者的姓氏因而有兩說。
          en: The Shiwen records 罕成 in one copy, giving this Qi driver a different surname.
  - first: 009-542a.2
    last: 009-542a.27
    opening: 晏平仲曰
    vernacular: 晏平仲說：「國君依仗勇力，去攻打盟主。如果不成功，倒是國家的福氣。沒有德行卻有了戰功，憂患必定落到國君身上。」崔杼勸諫說：「不行。臣聽說：『小國趁大國禍敗的機會去損害它，一定會遭殃。』請國君考慮。」齊侯不聽。陳文子去見崔武子，說：「打算拿國君怎麼辦？」武子說：「我對國君說了，國君不聽。奉人家為盟主，卻利用它的禍難。群臣要是到了危急關頭，哪裡還顧得上國君？您暫且別管了。」
    english: 'Yan Pingzhong said, “Our lord trusts in courage and strength to attack the leader of the covenant. If he fails, it will be a blessing to the state. If he succeeds without virtue, trouble will surely reach him.” Cui Zhu remonstrated: “It must not be done. I have heard that a small state which uses a great state’s misfortune to injure it is sure to suffer. Consider this, my lord.” He was not heeded. Chen Wenzi visited Cui Wuzi and asked, “What is to be done about our lord?” Wuzi said, “I spoke to him, and he would not listen. We take Jin as leader of the covenant, yet profit from its troubles. If we ministers are hard pressed, what will the ruler be to us? Let it rest for now.”'
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 難, pinyin: nàn}
  - first: 009-542a.28
    last: 009-544a.1
    opening: 文子退告
    vernacular: 陳文子退出來，告訴他的手下說：「崔子恐怕要死了吧！指責國君太過分，自己卻比國君更過分，不會得到善終。在道義上超過國君，尚且要自我克制，何況是在作惡上呢？」齊侯於是攻打晉國，奪取朝歌。他把軍隊分為兩路，一路進入孟門，一路登上太行山。在熒庭築起炫耀武功的營壘，派兵戍守郫邵，在少水邊把晉軍屍體堆成大墳，以報復平陰之役，然後回國。趙勝率領東陽的軍隊追擊，俘獲了晏氂。八月，叔孫豹率軍救援晉國，駐紮在雍榆，這是合於禮的。
    english: Wenzi withdrew and told his men, “Master Cui is going to die! He calls the ruler excessive yet goes further himself. He will come to a bad end. Even one who surpasses his ruler in rightness should restrain himself; how much more one who does so in wickedness!” The Marquis of Qi then attacked Jin and took Zhaoge. In two columns he entered Mengmen and climbed the Taihang Mountains. He raised a war monument at Yingting, garrisoned Pishao, and heaped a mound over the Jin dead by the Shao River, to avenge the campaign of Pingyin. Then he withdrew. Zhao Sheng pursued with the army of Dongyang and captured Yan Li. In the eighth month Shusun Bao led an army to relieve Jin and encamped at Yongyu. This accorded with ritual.
    readings:
      - {lemma: 隊, pinyin: duì}
      - {lemma: 大, pinyin: tài}
      - {lemma: 行, pinyin: háng}
      - {lemma: 氂, pinyin: lí, reason: {zh: 人名, en: A personal name}}
