section: zuo-xi
title: {zh: 展喜犒師, en: Zhan Xi Brings Provisions to the Invaders}
subtitle: {zh: 僖公二十六年, en: 'Duke Xi, year 26 (634 BCE)'}
aliases: [室如縣罄, 室如懸磬, 有恃無恐, 柳下惠授辭, Zhan Xi Kao Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊軍壓境，魯國正鬧饑荒，展喜帶著柳下惠教他的話去勞軍。齊孝公問他憑什麼不怕，他抬出兩國始祖的盟誓和齊桓公的功業，把對方捧到不好意思動手。成語「有恃無恐」由此而來。留意魯國一面講情義，一面已派人去楚國求兵。
  en: With Qi’s army approaching a famished Lu, Zhan Xi goes out to meet it, coached by the sage Zhan Qin. Asked why Lu is unafraid, he cites the founders’ oath and Duke Huan’s example, praising the invader until he cannot attack. Notice that Lu is meanwhile asking Chu for troops.
anthology: 齊孝公帶兵來犯，還沒入境，展喜已迎上去勞軍。孝公問：魯國人害怕嗎？他說：小人怕，君子不怕。孝公笑道：你們屋裡空空，地裡連青草都沒有，仗著什麼不怕？展喜說：仗著先王的命令。兩國祖先發過誓，子孫永不相害；您的父親一生信守，您才即位九年，怎麼會丟掉呢？孝公無話可說，撤兵回去了。
paragraphs:
  - first: 005-421a.2
    last: 005-428a.2
    opening: 二十有六
    kind: annals
    vernacular: 二十六年春季，周曆正月己未日，僖公會見莒子、衛國的甯速，在向地結盟。齊國人侵襲我國西部邊境，僖公追擊齊軍，到達酅地，沒有追上。夏季，齊國人攻打我國北部邊境。衛國人攻打齊國。公子遂到楚國請求出兵。秋季，楚國人滅了夔國，把夔子帶回去。冬季，楚國人攻打宋國，包圍緡邑。僖公率領楚軍攻打齊國，奪取穀邑。僖公伐齊歸來。
    english: In the twenty-sixth year, in spring, in the king’s first month, on the day jiwei, the duke met the Viscount of Ju and Ning Su of Wey and made a covenant at Xiang. The men of Qi invaded our western border. The duke pursued their army as far as Xi but did not catch it. In summer, the men of Qi attacked our northern border. The men of Wey attacked Qi. Prince Sui went to Chu to ask for troops. In autumn, the men of Chu extinguished Kui and carried off its viscount. In winter, the men of Chu attacked Song and besieged Min. The duke used a Chu army to attack Qi and took Gu. He returned from attacking Qi.
    variants:
      - lemma: 速
        kind: textual
        text: 遬
        witness: gongyang
        note:
          zh: 《公羊》作「甯遬」，「遬」是「速」的古體。
          en: The Gongyang writes Ning Su’s name with the archaic 遬.
      - lemma: 酅
        kind: textual
        text: 巂
        witness: guliang
        note:
          zh: 《穀梁》作「巂」，不加「邑」旁，是同一個齊國地名。
          en: The Guliang writes this place in Qi without the “town” element.
      - lemma: 酅
        kind: textual
        text: 嶲
        witness: gongyang
        note:
          zh: 《公羊》經文把僖公追擊齊軍所到的地方寫作「嶲」。
          en: The Gongyang’s Annals writes 嶲 for the place to which the duke pursued the Qi army.
      - lemma: 滅夔
        kind: textual
        text: 滅隗
        witness: gongyang
        note:
          zh: 《公羊》經文把楚國所滅的夔國寫作「隗」。
          en: The Gongyang’s Annals writes 隗 for Kui, the state that Chu extinguished.
  - first: 005-430a.2
    last: 005-432a.1
    opening: 二十六年
    vernacular: 二十六年春季，周曆正月，僖公會見莒國的茲丕公、甯莊子，在向地結盟，重申洮地的盟約。齊軍侵襲我國西部邊境，是聲討這兩次結盟。
    english: In the twenty-sixth year, in spring, in the king’s first month, the duke met Duke Zipi of Ju and Ning Zhuangzi and made a covenant at Xiang, renewing that of Tao. The Qi army invaded our western border to punish these two covenants.
  - first: 005-432a.2
    last: 005-433a.18
    opening: 夏齊孝公
    vernacular: 夏季，齊孝公攻打我國北部邊境，衛國人攻打齊國，是因為洮地的盟約。僖公派展喜去犒勞齊軍，叫他先向展禽請教辭令。齊侯還沒有進入國境，展喜就迎上去，說：「敝國國君聽說您親自勞動大駕，將要屈尊光臨敝國，派下臣來犒勞您的左右。」齊侯說：「魯國人害怕嗎？」回答說：「小人害怕了，君子卻不怕。」齊侯說：「你們的屋子空得像掛著的磬，田野裡連青草都沒有，依仗什麼而不害怕？」
    english: In summer, Duke Xiao of Qi attacked our northern border, and the men of Wey attacked Qi, because of the covenant of Tao. The duke sent Zhan Xi to bring provisions to the Qi army, telling him to take instructions from Zhan Qin. Before the Marquis of Qi had crossed the border, Zhan Xi went to him and said, “Our ruler has heard that you have stirred your own jade feet and will condescend to visit our humble state. He has sent me with provisions for your staff.” The marquis said, “Are the people of Lu afraid?” He replied, “The petty men are, but not the gentlemen.” The marquis said, “Your houses are as bare as hanging chimes, and there is no green grass in your fields. What do you rely on, that you are not afraid?”
    readings:
      - {lemma: 縣, pinyin: xuán}
    variants:
      - lemma: 罄
        kind: textual
        text: 磬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記又作「磬」，是說屋子空得像懸著的石磬；照「罄」字講，則是資財已盡。
          en: 'The Shiwen records 磬: houses as hollow as a hanging stone chime. Taken as written, 罄 means that their stores are exhausted.'
  - first: 005-433a.19
    last: 005-434a.1
    opening: 對曰恃先
    vernacular: 展喜回答說：「依仗先王的命令。從前周公、太公是周室的得力大臣，在左右輔佐成王。成王慰勞他們，賜給他們盟約，說：『世世代代的子孫不要互相侵害！』盟書藏在盟府，由太師掌管。桓公因此集合諸侯，調解他們的不和，彌補他們的缺失，救助他們的災難，這是發揚太公舊有的職責。到您即位，諸侯都盼望說：『他會繼承桓公的功業吧！』敝國因此不敢築城聚眾，說：『難道他繼位才九年，就背棄先王的命令、廢棄職責嗎？他怎麼對得起先君？他一定不會這樣。』我們依仗這個，所以不害怕。」齊侯就撤兵回去了。
    english: 'He replied, “We rely on the former king’s command. Long ago the Duke of Zhou and Taigong were the arms and legs of the house of Zhou and supported King Cheng on either side. To reward them he gave them a covenant: ‘From generation to generation, let your descendants not harm one another.’ It lies in the covenant archive, in the grand preceptor’s charge. That is why Duke Huan gathered the lords, resolved their differences, mended their faults and relieved their disasters, showing forth the ancient duty. When you acceded, the lords said hopefully, ‘He will carry on Huan’s work!’ So our humble state has not presumed to man its walls. We said, ‘Would he, only nine years after succeeding, reject the command and abandon the duty? How would he face his late father? He surely will not.’ Relying on this, we are not afraid.” The marquis turned back.'
    readings:
      - {lemma: 大, context: 大公, pinyin: tài}
      - {lemma: 勞, pinyin: lào}
      - {lemma: 載, pinyin: zǎi}
  - first: 005-434a.2
    last: 005-436a.1
    opening: 東門襄仲
    vernacular: 東門襄仲、臧文仲到楚國請求出兵。臧孫會見子玉，勸他攻打齊、宋兩國，因為它們不肯臣服於楚國。夔子不祭祀祝融和鬻熊，楚國人責備他。他回答說：「我們的先王熊摯有病，鬼神不肯赦免他，他只好自己流落到夔地，我們因此失去了楚國，又何必祭祀他們？」秋季，楚國的成得臣、鬭宜申率軍滅了夔國，把夔子帶回去。
    english: Dongmen Xiangzhong and Zang Wenzhong went to Chu to ask for troops. Zang saw Ziyu and urged him to attack Qi and Song, because they would not submit to Chu. The Viscount of Kui did not sacrifice to Zhurong and Yuxiong, and Chu rebuked him. He replied, “Our former king Xiong Zhi was ill, and the spirits would not spare him, so he hid himself away in Kui. That is how we lost Chu. Why should we sacrifice to them?” In autumn, Cheng Dechen and Dou Yishen of Chu led troops to extinguish Kui and carried off its viscount.
    readings:
      - {lemma: 道, pinyin: dǎo}
  - first: 005-436a.2
    last: 005-438a.1
    opening: 宋以其善
    vernacular: 宋國因為曾經善待晉侯，便背叛楚國，親附晉國。冬季，楚國的令尹子玉、司馬子西率軍攻打宋國，包圍緡邑。僖公率領楚軍攻打齊國，奪取穀邑。凡是能隨意指揮別國的軍隊，經文就用「以」字。把齊桓公的兒子雍安置在穀邑，由易牙侍奉他，作為魯國的後援。楚國的申公叔侯在那裡戍守。齊桓公的七個兒子，在楚國做了七個大夫。
    english: Having treated the Marquis of Jin well, Song turned from Chu to Jin. In winter, Ziyu, prime minister of Chu, and the marshal Zixi led troops against Song and besieged Min. Our duke used a Chu army to attack Qi and took Gu. When one can direct an army as one pleases, the text says “used.” Yong, a son of Duke Huan, was placed at Gu, with Yiya attending him, as a support for Lu. Shuhou, lord of Shen in Chu, garrisoned it. Seven of Duke Huan’s sons became grandees in Chu.
