section: zuo-ding
title: {zh: 晉人執宋樂祁, en: Jin Seizes Yue Qi of Song}
subtitle: {zh: 定公六年, en: 'Duke Ding, year 6 (504 BCE)'}
aliases: [楊楯賈禍, 尤而效之, 遷郢於鄀, Jin Ren Zhi Song Yue Qi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前504年，陽虎在魯國專權，連衛國都敢冒犯；楚國再敗於吳，遷都改政。篇末宋國的樂祁出使晉國，只因受了趙氏的款待，便被范氏藉故扣押。從這件事可以看出，晉國卿族的爭鬥已在損害它的盟主地位。
  en: In 504 BCE Yang Hu dominates Lu and provokes Wey, while Chu, beaten again, moves its capital and reforms. Yue Qi of Song goes on a loyal mission to Jin and is arrested for accepting the wrong minister’s hospitality. Rivalry among Jin’s great families is costing the state its last allies.
anthology: 宋國的樂祁勸國君派人訪問晉國，差事果然落到他自己頭上。家臣陳寅勸他先立好繼承人再走。到了晉國，趙簡子出來迎接，請他喝酒，他便送上六十面楊木盾牌。陳寅歎道：我們從前投靠范氏，如今改投趙氏，還送了禮，這是拿盾牌買禍啊。范獻子果然對晉侯說，樂祁沒辦公事就私下飲酒，把他扣押了起來。
paragraphs:
  - first: 011-92a.2
    last: 011-98a.3
    opening: 六年春王
    kind: annals
    vernacular: 魯定公六年春季，周曆正月癸亥日，鄭國的游速率軍滅了許國，把許男斯帶回國。二月，定公侵襲鄭國。定公侵襲鄭國後回國。夏季，季孫斯、仲孫何忌前往晉國。秋季，晉國人拘捕了宋國的使者樂祁犂。冬季，修築內城。季孫斯、仲孫忌率軍包圍鄆地。
    english: In the sixth year, in spring, in the king’s first month, on the day guihai, You Su of Zheng led an army and extinguished Xu, taking Si, Baron of Xu, back with him. In the second month the duke invaded Zheng. The duke returned from the invasion of Zheng. In summer Jisun Si and Zhongsun Heji went to Jin. In autumn the men of Jin seized Yue Qili, the envoy of Song. In winter we walled the inner city. Jisun Si and Zhongsun Ji led an army to besiege Yun.
    variants:
      - lemma: 速
        kind: textual
        text: 遬
        witness: gongyang
        note:
          zh: 《公羊》經文把游速的名字寫作「遬」，是「速」的古體。
          en: The Gongyang’s Annals writes You Su’s name with 遬, an old form of 速.
      - lemma: 鄆
        kind: textual
        text: 運
        witness: gongyang
        note:
          zh: 《公羊》經文作「運」，與「鄆」同音，指同一座魯國邊邑。
          en: The Gongyang’s Annals has the homophone 運 for the same border town of Lu.
  - first: 011-100a.2
    last: 011-101a.1
    opening: 六年春鄭
    vernacular: 六年春季，鄭國滅了許國，是趁著楚國戰敗的機會。
    english: In the sixth year, in spring, Zheng extinguished Xu, taking advantage of Chu’s defeat.
  - first: 011-101a.2
    last: 011-102a.1
    opening: 二月公侵
    vernacular: 二月，定公侵襲鄭國，奪取匡地，這是替晉國討伐鄭國攻打胥靡的罪過。去的時候沒有向衛國借路；回來時，陽虎讓季桓子、孟懿子從衛都的南門進去，從東門出來，駐紮在豚澤。衛侯發怒，派彌子瑕追擊他們。公叔文子已經告老，坐著人拉的車去見衛侯，說：「責怪別人卻又效法他，不合於禮。魯昭公遭難的時候，您準備拿出文公的舒鼎、成公的寶龜、定公的鞶鑑，只要有誰能送他回國，就任憑挑選一件。您的公子和幾位大臣的兒子，只要諸侯肯為魯君操心，您也準備送去做人質。這是群臣都聽到的。如今要因為小小的氣憤掩蓋過去的恩德，恐怕不可以吧？太姒的兒子當中，只有周公、康叔最為和睦，如今卻效法小人而拋棄這份情誼，不是太荒謬了嗎？上天將要讓陽虎的罪過越積越多，好使他滅亡，您姑且等著，怎麼樣？」衛侯於是作罷。
    english: In the second month the duke invaded Zheng and took Kuang, punishing Zheng on Jin’s behalf for its attack on Xumi. On the way out he did not ask Wey for passage. On the way back Yang Hu had the heads of the Ji and Meng families enter Wey’s capital by the south gate, leave by the east gate, and camp at Tun Marsh. The Marquis of Wey was furious and sent Mi Zixia after them. Gongshu Wenzi, who had retired, went to him in a hand-drawn carriage and said, “To blame a man and then imitate him is contrary to ritual. When Duke Zhao was in trouble, you were ready to offer Duke Wen’s Shu cauldron, Duke Cheng’s divining tortoise and Duke Ding’s mirrored belt, so that anyone who could restore him might choose one. If the lords would take up his cause, you were ready to give your own son and your ministers’ sons as hostages. All your officers heard this. Surely it would be wrong to bury that old kindness under a small irritation? Of Taisi’s sons, the Duke of Zhou and Kang Shu were the closest. Would it not be absurd to throw that away by imitating a petty man? Heaven means to let Yang Hu’s crimes pile up and so destroy him. Why not wait a while?” The marquis desisted.
    readings:
      - {lemma: 為, context: 為晉, pinyin: wèi}
  - first: 011-102a.2
    last: 011-103a.1
    opening: 夏季桓子
    vernacular: 夏季，季桓子前往晉國，是去進獻鄭國的俘虜。陽虎硬派孟懿子前去回報晉國夫人的禮物，晉國人用一場宴會同時招待他們兩人。孟懿子站在房外，對范獻子說：「陽虎如果在魯國待不下去，到晉國來歇腳，你們要是不讓他做中軍司馬，有先君為證！」獻子說：「寡君設有官職，自會任用合適的人，我哪裡能知道呢？」獻子對趙簡子說：「魯國人把陽虎看作禍患了。孟孫看出了徵兆，認為他一定會到晉國來，所以竭力替他請求，好讓他能被接納。」
    english: In summer Ji Huanzi went to Jin to present the captives from Zheng. Yang Hu forced Meng Yizi to go too, to return the gifts of the Jin ruler’s consort, and Jin entertained both at one banquet. Meng Yizi stood outside the chamber and said to Fan Xianzi, “If Yang Hu cannot stay in Lu and comes to rest his shoulders in Jin, and you do not make him marshal of the central army, may the former rulers be witness!” Xianzi said, “Our ruler has offices and will appoint the right men. What would I know of it?” He then told Zhao Jianzi, “Lu finds Yang Hu a menace. Mengsun sees the signs and thinks he is bound to come to Jin, so he presses this request to get him admitted.”
    readings:
      - {lemma: 強, context: 強使, pinyin: qiǎng}
      - {lemma: 強, context: 強為, pinyin: qiǎng}
  - first: 011-103a.2
    last: 011-104a.1
    opening: 四月己丑
    vernacular: 四月己丑日，吳國的太子終纍打敗楚國水軍，俘獲潘子臣、小惟子和七位大夫。楚國上下大為驚恐，害怕亡國。子期率領的陸軍又在繁揚戰敗。令尹子西卻高興地說：「如今才可以有所作為了。」於是把都城從郢遷到鄀，改革整頓政事，來安定楚國。
    english: In the fourth month, on the day jichou, Zhonglei, the heir of Wu, defeated Chu’s fleet and captured Pan Zichen, Xiao Weizi and seven grandees. Chu was greatly alarmed and feared destruction. Then Ziqi was defeated with the land army at Fanyang. The prime minister Zixi said with pleasure, “Now at last something can be done.” He moved the capital from Ying to Ruo and reformed the government, and so made Chu secure.
    variants:
      - lemma: 惟
        kind: textual
        text: 帷
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「小帷子」，這位被俘楚將的名字有兩種寫法。
          en: The Shiwen records 帷 in another copy, a second spelling of the captured Chu commander’s name.
  - first: 011-104a.2
    last: 011-105a.1
    opening: 周儋翩率
    vernacular: 周的儋翩率領王子朝的黨徒，依靠鄭國人，準備在周作亂，鄭國於是攻打馮、滑、胥靡、負黍、狐人、闕外六邑。六月，晉國的閻沒到周戍守，並且在胥靡築城。
    english: Dan Pian of Zhou led Prince Chao’s followers and, relying on Zheng, prepared to raise a revolt in Zhou. Zheng thereupon attacked Feng, Hua, Xumi, Fushu, Huren and Quewai. In the sixth month Yan Mo of Jin garrisoned Zhou and also walled Xumi.
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 闕, pinyin: què}
  - first: 011-105a.2
    last: 011-106a.1
    opening: 秋八月宋
    vernacular: 秋季八月，宋國的樂祁對宋景公說：「諸侯當中只有我們還事奉晉國，如今使者不去，晉國恐怕要怨恨了。」樂祁把這話告訴了他的家宰陳寅。陳寅說：「一定會派您去。」過了幾天，景公對樂祁說：「只有寡人贊同您的話，您一定要去！」陳寅說：「您立了繼承人再動身，我們這一家就不至於滅亡，國君也會認為我們是明知有難而前去的。」樂祁帶兒子溷進見了景公，然後出發。趙簡子前來迎接，在緜上請他喝酒，樂祁向簡子獻上六十面楊木盾牌。陳寅說：「從前我們以范氏為東道主，如今您以趙氏為東道主，又送了禮物，這是用楊木盾牌買禍，已經沒有辦法了。不過您死在晉國，子孫一定會在宋國得志。」范獻子對晉侯說：「奉國君的命令越過國境出使，還沒有傳達使命就私自飲酒，這是對兩國國君不敬，不能不加以懲罰。」於是拘捕了樂祁。
    english: In autumn, in the eighth month, Yue Qi of Song said to Duke Jing, “Of all the states, only we still serve Jin. If no envoy goes now, Jin will resent it.” Yue Qi told his steward Chen Yin, who said, “He is sure to send you.” Some days later the duke said to Yue Qi, “I alone am pleased with what you said. You must go!” Chen Yin said, “Name your successor before you leave. Then our house will not perish, and the ruler will see that we went knowing the danger.” Yue Qi presented his son Hun at court and set out. Zhao Jianzi met him and gave him wine at Mianshang, and he presented Jianzi with sixty poplar shields. Chen Yin said, “We used to have the Fan family as our hosts. Now you take the Zhao, and give them presents besides. You have bought disaster with poplar shields, and nothing can be done. Still, if you die in Jin, your descendants will surely prosper in Song.” Fan Xianzi said to the Marquis of Jin, “He crossed the border on his ruler’s mission and drank in private before delivering it. This is disrespect to both rulers and must be punished.” So they seized Yue Qi.
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 楯, context: 楯六, pinyin: dùn, reason: {zh: 通「盾」, en: 'For 盾: shield'}}
      - {lemma: 楯, context: 楯賈, pinyin: dùn, reason: {zh: 通「盾」, en: 'For 盾: shield'}}
      - {lemma: 賈, pinyin: gǔ}
  - first: 011-106a.2
    last: 011-108a.1
    opening: 陽虎又盟
    vernacular: 陽虎又在周社與定公和三桓盟誓，在亳社與國都的人盟誓，在五父之衢舉行詛咒儀式。冬季十二月，周天子住到姑蕕，是為了躲避儋翩的叛亂。
    english: Yang Hu made another covenant with the duke and the Three Huan families at the Zhou altar, made one with the people of the capital at the Bo altar, and pronounced imprecations at the Wufu crossroads. In winter, in the twelfth month, the Heavenly King stayed at Guyou to escape Dan Pian’s revolt.
    readings:
      - {lemma: 父, pinyin: fǔ}
    variants:
      - lemma: 蕕
        kind: textual
        text: 猶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記地名「姑蕕」又作「姑猶」，沒有草字頭。
          en: The Shiwen notes that the place name Guyou was also written with 猶, without the grass radical.
