section: zuo-xuan
title: {zh: 晉人殺先縠, en: Jin Executes Xian Hu}
subtitle: {zh: 宣公十三年, en: 'Duke Xuan, year 13 (596 BCE)'}
aliases: [己則取之, 孔達任罪, Jin Ren Sha Xian Hu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 先縠在邲之戰中違令致敗，又招引赤狄來犯，終於被滅族，應驗了荀首的預言。與他相對，衛國的孔達在晉國追究救陳之事時，主動承擔罪責，願以一死保全國家。一個自取其禍，一個自任其咎，兩事並列，高下分明。
  en: Xian Hu, whose insubordination caused the defeat at Bi, invites the Red Di to attack and is destroyed with his whole lineage. In Wey, Kong Da offers his own life to answer Jin’s complaint against his state. One man brings blame on himself; the other takes it on himself.
anthology: 衛國違背盟約去救陳國，晉國派使者來追究。使者不肯離開，說：「找不到擔罪的人，就要對你們用兵。」執政的孔達說：「只要對國家有利，就拿我去交代吧，罪過本來由我而起。我掌管國政，如今大國來問罪，還能推給誰？我願意為此而死。」同一年，晉國處死了招引赤狄入侵的先縠。
paragraphs:
  - first: 007-255a.2
    last: 007-258a.3
    opening: 十有三年
    kind: annals
    vernacular: 十三年春天，齊軍攻打莒國。夏天，楚王攻打宋國。秋天，發生蝗災。冬天，晉國殺了它的大夫先縠。
    english: In the thirteenth year, in spring, a Qi army attacked Ju. In summer, the Viscount of Chu attacked Song. In autumn, there were locusts. In winter, Jin killed its high officer Xian Hu.
    variants:
      - lemma: 莒
        kind: textual
        text: 衛
        witness: gongyang
        note:
          zh: 《公羊》經文作「伐衛」，齊國攻打的對象不同。《左傳》的解釋只適用於莒國。
          en: The Gongyang’s Annals has Qi attack Wey. The Zuo’s explanation fits only Ju.
      - lemma: 縠
        kind: textual
        text: 穀
        witness: guliang
        note:
          zh: 《穀梁》經文作「先穀」，「穀」「縠」形音都相近。
          en: The Guliang’s Annals writes the name 先穀; the two graphs are close in both shape and sound.
  - first: 007-260a.2
    last: 007-264a.1
    opening: 十三年春
    vernacular: 十三年春天，齊軍攻打莒國，是因為莒國依仗晉國而不事奉齊國。夏天，楚王攻打宋國，是因為宋國救援過蕭國。君子說：「清丘的盟約，只有宋國可以免受指責。」秋天，赤狄攻打晉國，到達清地，是先縠把他們招來的。冬天，晉國人追究邲地戰敗和清地那場戰事，歸罪於先縠而殺了他，滅了他的全族。君子說：「『災禍的到來，是自己招來的』，說的大概就是先縠吧！」
    english: In the thirteenth year, in spring, a Qi army attacked Ju because Ju relied on Jin and would not serve Qi. In summer, the Viscount of Chu attacked Song because it had gone to the relief of Xiao. The gentleman says, “Of the parties to the covenant at Qingqiu, only Song can escape blame.” In autumn, the Red Di attacked Jin and reached Qing; Xian Hu had called them in. In winter, the men of Jin inquired into the defeat at Bi and the invasion at Qing, laid the guilt on Xian Hu, killed him, and wiped out his whole lineage. The gentleman says, “‘When evil comes, a man has brought it on himself.’ Surely this applies to Xian Hu!”
    readings:
      - {lemma: 惡, pinyin: è}
  - first: 007-264a.2
    last: 007-265a.1
    opening: 清丘之盟
    vernacular: 依據清丘的盟約，晉國因為衛國救援陳國而加以追究。使者不肯離去，說：「罪責如果沒有人承擔，就要對你們用兵。」孔達說：「如果對國家有利，請拿我來向晉國解說，罪過是由我引起的。我既然執政，面對大國的追究，還能讓誰來承擔？我願意為此而死。」
    english: Under the covenant of Qingqiu, Jin called Wey to account for relieving Chen. Its envoy would not leave, and said, “If the guilt is laid on no one, we will bring an army against you.” Kong Da said, “If it will benefit the altars of the state, please use me as your explanation. The offense began with me. I lead the government, and when a great state calls us to account, on whom should I put the burden? I will die for it.”
    readings:
      - {lemma: 說, pinyin: shuō}
