section: zuo-cheng
title: {zh: 巫臣娶夏姬, en: Wuchen Elopes with Xia Ji}
subtitle: {zh: 成公二年, en: 'Duke Cheng, year 2 (589 BCE)'}
aliases: [桑中之喜, 竊妻以逃, 范文子後入, 宋文公厚葬, Wu Chen Qu Xia Ji]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 申公巫臣用冠冕堂皇的道理，先後勸楚莊王和子反不要娶夏姬，自己卻籌劃多年，帶著她逃到晉國。這段私情後來引出他聯吳制楚的大事。篇首批評宋國厚葬，篇末寫晉國將帥凱旋後互相推功，都與巫臣的機心形成對照。
  en: With high-minded arguments Wuchen dissuades first his king and then a rival from taking the beautiful Xia Ji. Years later he carries her off to Jin himself, a defection that will cost Chu dearly. The story is framed by a censure of lavish burial and by Jin’s victorious generals, each giving the credit to others.
anthology: 楚莊王想娶夏姬，巫臣說貪色會招來大罰；子反想娶，巫臣又說她是不祥之人。兩人都作罷了。幾年後，巫臣暗中傳話給夏姬：回你的娘家鄭國去，我來娶你。他藉出使齊國的機會帶上全部家產，路上有人見了便說，這位先生身負軍務，臉上卻有幽會的喜色。果然，他到鄭國接了夏姬，一同逃往晉國。
corrections:
  - {segment: 008-44a.4, old: 臣、, new: 臣，, reason: Enumeration comma used after a topic.}
  - {segment: 008-46a.15, old: 德、, new: 德，, reason: Enumeration comma used after a topic.}
  - {segment: 008-46a.17, old: 罰、, new: 罰，, reason: Enumeration comma used after a topic.}
  - {segment: 008-46a.55, old: 父、, new: 父，, reason: Enumeration comma used after a topic.}
  - {segment: 008-46a.103, old: 忠、, new: 忠，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-43a.2
    last: 008-45a.1
    opening: 八月宋文
    vernacular: 八月，宋文公去世，開始實行厚葬，墓中使用蜃灰和木炭，增加陪葬的車馬，開始用人殉葬，器物也比從前多。外槨做成四面坡的屋頂形，棺材的旁邊和上面都有裝飾。君子認為華元、樂舉「在這件事上有失臣道。臣子，是為國君治理煩亂、去除迷惑的，所以要冒死諫爭。現在這兩個人，國君活著時放任他的迷惑，死後又增加他的奢侈，這是把國君丟進邪惡之中，算什麼臣子？」
    english: In the eighth month Duke Wen of Song died, and for the first time there was a lavish burial. Burnt clamshell and charcoal were used, more chariots and horses were added, people were for the first time buried with the dead, and the furnishings were multiplied. The outer coffin had a four-sloped roof, and the inner had ornaments on its sides and top. The gentleman says of Hua Yuan and Yue Ju, “In this they failed as ministers. A minister sets disorder right and removes delusion, and so he will argue at the risk of death. These two indulged their ruler’s delusions while he lived and added to his extravagance when he died. That is to abandon a ruler to evil. What sort of ministers were they?”
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 檜, pinyin: guì}
  - first: 008-45a.2
    last: 008-46a.1
    opening: 九月衛穆
    vernacular: 九月，衛穆公去世，晉國的三位將領從戰場回國途中前去弔唁，在大門外哭。衛國人在門外接待他們，婦人在門內哭。送他們時也是這樣。於是直到下葬，都沿用這個禮節。
    english: In the ninth month Duke Mu of Wey died. The three Jin commanders came to condole on their way from the campaign, and wailed outside the main gate. The men of Wey received them there, while the women wailed inside the gate, and the same was done in seeing them off. This then remained the practice until the burial.
  - first: 008-46a.2
    last: 008-46a.22
    opening: 楚之討陳
    vernacular: 楚國討伐陳國夏氏的時候，莊王想收納夏姬。申公巫臣說：「不行。您召集諸侯，是為了討伐有罪的人；現在收納夏姬，就是貪圖她的美色了。貪圖美色叫做淫。淫會招來重大的懲罰。《周書》說『彰明德行，慎用刑罰』，這是文王能創建周朝的原因。彰明德行，是說要致力於提高它；慎用刑罰，是說要致力於避免它。如果興動諸侯，反而招來重大的懲罰，就不是謹慎了。請您考慮吧！」
    english: When Chu punished the Xia family of Chen, King Zhuang wanted to take Xia Ji. Wuchen, Lord of Shen, said, “You must not. You summoned the lords to punish a crime. To take Xia Ji now would be to covet her beauty. To covet beauty is lust, and lust brings great punishment. The Documents of Zhou says, ‘He made virtue shine and was careful about punishment’; that is how King Wen founded Zhou. Making virtue shine means striving to raise it, and being careful about punishment means striving to avoid it. To rouse the lords only to bring great punishment on yourself is not being careful. Please consider it!”
  - first: 008-46a.23
    last: 008-46a.41
    opening: 王乃止子
    vernacular: 莊王於是作罷。子反想娶她，巫臣說：「這是個不吉利的人。她使子蠻早死，害死御叔，使陳靈公被弒，夏南被殺，孔寧、儀行父出逃，陳國滅亡，還有誰像她這樣不吉利？人活著實在不容易，娶了她恐怕不得好死吧！天下漂亮的女人多得很，何必一定要她？」子反於是作罷。莊王把她給了連尹襄老。襄老在邲之戰中死去，沒有找回屍首。
    english: So the king desisted. Zifan wanted to marry her, but Wuchen said, “She is an ill-omened person. She brought early death to Ziman, killed Yushu, caused Duke Ling’s assassination and Xia Nan’s execution, drove Kong and Yi into exile and ruined the state of Chen. What could be so ill-omened? Life is hard enough; you might not even die a natural death! The world has many beautiful women. Why must it be this one?” So Zifan desisted. The king gave her to the court officer Xiang Lao. He died at Bi, and his body was not recovered.
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 予, pinyin: yǔ}
    variants:
      - lemma: 取
        kind: loan
        text: 娶
        note:
          zh: 「欲取之」的「取」即後來的「娶」，指子反想娶夏姬。
          en: 取 writes the later 娶, “take in marriage.”
  - first: 008-46a.42
    last: 008-46a.76
    opening: 其子黑要
    vernacular: 襄老的兒子黑要與夏姬私通。巫臣派人向她示意，說：「回鄭國去，我來娶你。」又讓人從鄭國召她回去，說：「屍首可以得到，但一定要你來接。」夏姬把這話報告楚王。楚王向巫臣詢問。巫臣回答說：「恐怕是真的。知罃的父親，是晉成公的寵臣，又是中行伯的小弟弟，新近做了中軍佐，和鄭國的皇戌交好，非常疼愛這個兒子。他必定會通過鄭國歸還王子和襄老的屍首，來換回兒子。鄭國人因邲之戰而害怕，想討好晉國，一定會答應。」楚王便打發夏姬回鄭國。臨走時，她對送行的人說：「得不到屍首，我就不回來了。」巫臣向鄭國求娶夏姬，鄭伯答應了。等到楚共王即位，準備發動陽橋之役，派巫臣到齊國聘問，並且通知出兵的日期。
    english: 'His son Heiyao took her as his lover. Wuchen sent word to her: “Go home, and I will ask for you in marriage.” He also had a summons sent from Zheng, saying, “The body can be had, but you must come to receive it.” She told the king, who asked Wuchen about it. He replied, “It is probably true. Zhi Ying’s father was a favorite of Duke Cheng and is the youngest brother of Zhonghang Bo. He has just become second in the central army, is friendly with Huang Xu of Zheng, and dearly loves this son. He is sure to work through Zheng to return our prince and Xiang Lao’s body in exchange for him. Zheng is afraid because of the battle of Bi and wants to please Jin, so it is sure to agree.” The king sent Xia Ji home. As she was leaving she told those seeing her off, “If I do not get the body, I will not come back.” Wuchen asked Zheng for her hand, and the Earl of Zheng consented. When King Gong had acceded and was planning the Yangqiao campaign, he sent Wuchen on a friendly mission to Qi, and also to announce the date of the expedition.'
    readings:
      - {lemma: 要, pinyin: yāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 道, pinyin: dǎo}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 女
        kind: loan
        text: 汝
        note:
          zh: 「吾聘女」的「女」通「汝」，是巫臣對夏姬說「我娶你」；《釋文》音汝。
          en: '女 stands for 汝: Wuchen tells Xia Ji, “I will ask for you.” The Shiwen gives this reading.'
  - first: 008-46a.77
    last: 008-47a.1
    opening: 巫臣盡室
    vernacular: 巫臣帶上全部家產動身。申叔跪跟著父親正要到郢都去，遇見了他，說：「奇怪啊！這位先生有肩負軍務的戒懼，卻又有桑中幽會的喜色，大概是要偷偷帶著妻子逃跑吧。」到了鄭國，巫臣讓副使把禮物帶回去，自己帶著夏姬走了。他本想逃到齊國。齊軍剛剛戰敗，他說：「我不住在打敗仗的國家。」於是逃到晉國，通過郤至，在晉國做了臣子。晉國人讓他做邢地的大夫。子反請求用厚禮讓晉國永不任用他。楚王說：「算了！他為自己打算是錯的，他為我先君謀劃卻是忠誠的。忠誠，是國家賴以鞏固的，足以抵過很多事。況且他如果能對晉國有利，即使送厚禮，晉國會答應嗎？如果對晉國沒有好處，晉國自會拋棄他，何必費事去禁錮他呢？」
    english: Wuchen set out with all his household goods. Shenshu Gui, on his way to Ying with his father, met him and said, “How strange! This gentleman has the anxiety of a military mission, but also the joy of a tryst among the mulberries. He must be about to steal a wife and flee.” On reaching Zheng, Wuchen sent his deputy back with the gifts and left with Xia Ji. He had meant to flee to Qi, but its army had just been defeated, and he said, “I will not live in a losing state.” So he fled to Jin and, through Xi Zhi, entered its service. Jin made him grandee of Xing. Zifan asked to send rich gifts to have him barred from office. The king said, “Stop! In planning for himself he did wrong, but in planning for my father he was loyal. Loyalty is what makes the altars secure, and it covers a great deal. Besides, if he can benefit their state, will Jin agree, however rich the gifts? And if he is of no use to Jin, it will discard him. Why take the trouble to bar him?”
    readings:
      - {lemma: 為, context: 為謀, pinyin: wèi}
      - {lemma: 為, context: 為吾, pinyin: wèi}
  - first: 008-47a.2
    last: 008-49a.1
    opening: 晉師歸范
    vernacular: 晉軍回國，范文子最後進城。他父親范武子說：「你不知道我在盼著你嗎？」他回答說：「軍隊立了功，國人高興地迎接，先進城，必定引人注目，這是代替主帥接受名譽，所以不敢。」武子說：「我知道你可以免於禍患了。」郤克進見，晉侯說：「這是您的功勞啊！」他回答說：「這是國君的教導，是各位將領的功勞，臣有什麼功勞？」范文子進見，晉侯像對郤克那樣慰勞他。他回答說：「這是荀庚的命令，郤克的調度，我士燮有什麼功勞？」欒書進見，晉侯也這樣慰勞他。他回答說：「這是士燮的指示，是士兵效命，我欒書有什麼功勞？」
    english: When the Jin army returned, Fan Wenzi entered last. His father Wuzi said, “Did you not think that I was watching for you?” He replied, “The army has won, and the people are welcoming it with joy. Whoever enters first is sure to draw all eyes and ears. That would be taking the commander’s fame, so I did not dare.” Wuzi said, “Now I know that we shall escape harm.” Xi Ke had an audience, and the duke said, “This was your doing!” He replied, “It was your instruction, my lord, and the efforts of the other officers. What did I do?” Fan Wenzi had an audience and was thanked in the same way. He replied, “It was Xun Geng’s orders and Xi Ke’s direction. What did I do?” Luan Shu had an audience, and the duke said the same. He replied, “It was Shi Xie’s guidance and the soldiers’ obedience. What did I do?”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 見, context: 見公曰, pinyin: xiàn}
      - {lemma: 見, context: 見勞, pinyin: xiàn}
      - {lemma: 勞, pinyin: lào}
      - {lemma: 見, context: 見公亦, pinyin: xiàn}
