section: zuo-xiang
title: {zh: 穆叔論趙孟語偷, en: Mushu on Zhao Meng’s Listless Talk}
subtitle: {zh: 襄公三十一年, en: 'Duke Xiang, year 31 (542 BCE)'}
aliases: [朝不及夕, 猶有童心, 魯昭公之立, Mu Shu Lun Zhao Meng Yu Tou]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 叔孫豹從趙武得過且過的言談，看出晉國的政局將變，勸魯國早作準備，卻無人理會。魯襄公死後，他又反對立居喪不哀的公子裯，仍不被採納。這位十九歲還有童心的新君，就是後來被季氏逐出的魯昭公。
  en: Mushu hears death in the way Jin’s chief minister talks only of getting by, but cannot persuade Lu to prepare. When Duke Xiang dies, he warns in vain against an heir who plays through the mourning. That nineteen-year-old is Duke Zhao, whose reign will end in exile.
anthology: 魯襄公去世，繼位的兒子又因哀傷過度而死，季武子打算立公子裯。叔孫豹反對說：這個人居喪不悲傷，臉上還帶著喜色，立了他，一定是季氏的禍患。季武子不聽。到下葬的時候，新君已經換了三套喪服，每套的衣襟都很快弄得像舊的一樣。他這時十九歲了，還像個貪玩的孩子，有見識的人都料到他不得善終。
paragraphs:
  - first: 009-804a.2
    last: 009-810a.3
    opening: 三十有一
    kind: annals
    vernacular: 三十一年春季，周曆正月。夏季六月辛巳日，襄公在楚宮逝世。秋季九月癸巳日，子野去世。己亥日，仲孫羯去世。冬季十月，滕子前來參加葬禮。癸酉日，安葬我國國君襄公。十一月，莒國人殺了他們的國君密州。
    english: The thirty-first year, spring, the king’s first month. In summer, in the sixth month, on the day xinsi, the duke expired in the Chu Palace. In autumn, in the ninth month, on the day guisi, Ziye died. On the day jihai, Zhongsun Jie died. In winter, in the tenth month, the Viscount of Teng came to attend the burial. On the day guiyou we buried our ruler Duke Xiang. In the eleventh month the men of Ju assassinated their ruler Mizhou.
  - first: 009-812a.2
    last: 009-812a.31
    opening: 三十一年
    vernacular: 三十一年春季，周曆正月，穆叔從盟會回國。他去見孟孝伯，告訴他說：「趙孟快要死了。他說話苟且，只顧眼前，不像百姓的主人。而且年紀不滿五十，卻絮絮叨叨像八九十歲的人，活不長了。如果趙孟死了，執政的大概是韓起吧！您何不和季孫說說，可以及早同他建立友好關係，他是個君子。晉君將要失去政權了，如果不建立關係，讓他及早為魯國作些準備，等到政權落在大夫手裡，韓起懦弱，大夫們大多貪婪，索求沒有滿足的時候，齊國、楚國又不足以依靠，魯國可就危險了！」孝伯說：「人能活多久，誰能不苟且？早上還不知道能否活到晚上，哪裡用得著建立關係？」
    english: In the spring of the thirty-first year, in the king’s first month, Mushu returned from the meeting. He visited Meng Xiaobo and told him, “Zhao Meng is going to die. He talks only of getting by, unlike a master of the people. And though not yet fifty, he rambles like a man of eighty or ninety. He cannot last. If he dies, Master Han will surely head the government. Why not speak to Jisun about cultivating him? He is a gentleman. The ruler of Jin is about to lose control. Unless we cultivate Han and have him provide early for Lu, then when power lies with the grandees, with Han weak and most of them greedy and insatiable, and with Qi and Chu not to be relied on, Lu will have much to fear!” Xiaobo said, “How long is a man’s life? Who does not just get by? In the morning we cannot count on the evening. What is the use of cultivating anyone?”
    readings:
      - {lemma: 朝, pinyin: zhāo}
  - first: 009-812a.32
    last: 009-813a.1
    opening: 穆叔出而
    vernacular: 穆叔出來，告訴別人說：「孟孫快要死了。我告訴他趙孟苟且，他卻比趙孟更厲害。」又和季孫談晉國的事，季孫不聽。等到趙文子去世，晉國公室衰微，政權落在驕奢的大夫家族手裡。韓宣子執政，不能為諸侯打算。魯國承受不了晉國的索求，讒言惡語很多，因此才有平丘之會上的事。
    english: Mushu came out and told others, “Mengsun is going to die. I told him that Zhao Meng was just getting by, and he is even worse.” He also spoke to Jisun about Jin, but Jisun did not follow his advice. When Zhao Wenzi died, Jin’s ducal house declined, and power lay with extravagant families. Han Xuanzi headed the government but could not look after the states. Lu could not bear Jin’s demands, slander and malice multiplied, and so there came the meeting at Pingqiu.
    readings:
      - {lemma: 語, context: 語諸, pinyin: yù}
      - {lemma: 語, context: 語晉, pinyin: yù}
  - first: 009-813a.2
    last: 009-814a.1
    opening: 齊子尾害
    vernacular: 齊國的子尾擔心閭丘嬰為害，想殺掉他，就派他率軍攻打魯國的陽州。我國出兵責問齊國用兵的緣故。夏季五月，子尾殺了閭丘嬰，以此向我軍交代。工僂灑、渻竈、孔虺、賈寅出逃到莒國。子尾驅逐了眾公子。
    english: Ziwei of Qi regarded Lüqiu Ying as a threat and wanted to kill him, so he had him lead an army against Yangzhou. We demanded the reason for the attack. In summer, in the fifth month, Ziwei killed Lüqiu Ying by way of explanation to our army. Gonglü Sa, Sheng Zao, Kong Hui and Jia Yin fled to Ju. The princes were expelled.
    readings:
      - {lemma: 說, pinyin: shuō}
    variants:
      - lemma: 渻
        kind: textual
        text: 省
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記徐邈本把這位齊人的姓氏寫作「省」。
          en: The Shiwen says Xu Miao’s text wrote this Qi man’s surname as 省.
  - first: 009-814a.2
    last: 009-817a.1
    opening: 公作楚宮
    vernacular: 襄公建造了一座楚國式樣的宮殿。穆叔說：「《泰誓》說：『百姓想要的，上天一定依從。』國君大概是嚮往楚國吧，所以造它那樣的宮殿。如果不再到楚國去，一定會死在這座宮裡。」六月辛巳日，襄公在楚宮逝世。叔仲帶偷了襄公的大玉璧，交給侍者，放在侍者懷裡，隨後再取走，因此獲罪。魯國立胡國女子敬歸的兒子子野為君，他住在季氏那裡。秋季九月癸巳日，子野去世，是由於哀傷過度。
    english: The duke built a palace in the Chu style. Mushu said, “The Great Oath says, ‘What the people desire, Heaven is sure to grant.’ Our ruler must desire Chu, since he builds its palace. If he does not go to Chu again, he will surely die in this palace.” In the sixth month, on the day xinsi, the duke expired in the Chu Palace. Shuzhong Dai stole his great jade disk, gave it to an attendant to put inside his robe, and later took it from him; for this he was held guilty. Ziye, son of Jing Gui, a woman of Hu, was established and lodged with the Jis. In autumn, in the ninth month, on the day guisi, he died, wasted by grief.
    readings:
      - {lemma: 大, pinyin: tài}
    variants:
      - lemma: 大
        kind: textual
        text: 泰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「泰誓」，與今本《尚書》的篇名相同。
          en: The Shiwen records 泰誓, the spelling of this chapter’s title in the received Documents.
  - first: 009-817a.2
    last: 009-819a.1
    opening: 己亥孟孝
    vernacular: 己亥日，孟孝伯去世。魯國要立敬歸的妹妹齊歸的兒子公子裯。穆叔不願意，說：「太子死了，有同母的弟弟就立他；沒有就立年長的。年齡相當就選擇賢能的，賢能相當就占卜，這是自古以來的規矩。子野本來就不是嫡子，何必一定要立他母親的妹妹的兒子？況且這個人，居喪卻不悲哀，在憂傷的時候卻有喜悅的神色，這叫作不守法度。不守法度的人，很少不造成禍患。如果真的立了他，一定會成為季氏的憂患。」季武子不聽，終於立了他。到安葬的時候，他已經換了三次喪服，新喪服的衣襟還是像舊的一樣。這時昭公十九歲了，還有孩子的心性，君子由此知道他不能善終。
    english: 'On the day jihai, Meng Xiaobo died. They proposed to establish Prince Chou, son of Jing Gui’s younger sister Qi Gui. Mushu objected: “When the heir dies, his full younger brother is established; if there is none, the eldest. Where ages are equal, choose the worthier; where worth is equal, divine. That is the ancient way. Ziye was not the principal wife’s heir, so why must it be the sister’s son? Besides, this man is in mourning but does not grieve; in bereavement he looks cheerful. This is called lacking measure. A man without measure seldom fails to cause trouble. If you do establish him, he is sure to be a worry to the Jis.” Wuzi would not listen and established him after all. By the burial he had changed his sackcloth three times, and its flaps were as soiled as the old. Duke Zhao was then nineteen and still had a child’s mind. From this the gentleman knows that he would not end well.'
    readings:
      - {lemma: 適, pinyin: dí}
      - {lemma: 比, pinyin: bì}
    variants:
      - lemma: 比及葬
        kind: textual
        text: 比葬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「及」字。「比」本身就有「等到」的意思，句意不變。
          en: The Shiwen records a copy without 及; 比 alone already means “by the time of.”
      - lemma: 衰
        context: 易衰
        kind: textual
        text: 縗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「縗」，是喪服的專用字；「衰」在這裡不是衰弱。
          en: Another copy in the Shiwen has 縗, the specific character for a mourning robe; 衰 does not mean “decline” here.
  - first: 009-819a.2
    last: 009-820a.1
    opening: 冬十月滕
    vernacular: 冬季十月，滕成公前來參加葬禮，舉止懈怠，眼淚卻很多。子服惠伯說：「滕君快要死了。在弔喪的位置上懈怠，悲哀又太過分，在辦喪事的地方已經顯出預兆了，能不跟著去嗎？」
    english: In winter, in the tenth month, Duke Cheng of Teng came to attend the burial. He was slack and shed many tears. Zifu Huibo said, “The ruler of Teng is going to die. He is negligent at his station and grieves too much. The omen has appeared in a place of death. Can he fail to follow?”
