section: zuo-cheng
title: {zh: 定姜勸納孫林父, en: Ding Jiang’s Counsel and Lament}
subtitle: {zh: 成公十四年, en: 'Duke Cheng, year 14 (577 BCE)'}
aliases: [春秋五例, 微而顯, 懲惡勸善, 苦成叔傲, Ding Jiang Quan Na Sun Lin Fu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 衛國的定姜兩次發言：先勸丈夫忍氣接回孫林父，後從太子居喪不哀看出國家將亂，都很有遠見。中間藉一個稱呼的差別，總結《春秋》筆法的五個特點，後人稱為「五例」，是理解經學與中國史學傳統的一段關鍵文字。
  en: 'Ding Jiang of Wey speaks twice with foresight: she persuades her husband to take back a minister he hates, and sees ruin in an heir who does not grieve. Between the two comes a famous summary of the Annals’ style in five phrases, fundamental to later Chinese thinking about how history should be written.'
anthology: 衛定公去世，夫人定姜哭過一陣，停下來歇息，看見新立的太子臉上毫無哀容。她連水也喝不下，歎息說：這個人不但要敗壞衛國，還一定先從我這個未亡人下手，這是上天降禍啊。大夫們聽了，沒有不心驚的。孫林父從此不敢把貴重的器物留在國都，全搬到自己的封邑，又加緊結交晉國的大夫。
retained:
  - {segment: 008-299a.6, text: 叔, reason: 'Edition difference, not a copying error: a witness lacks 叔.'}
paragraphs:
  - first: 008-290a.2
    last: 008-296a.2
    opening: 十有四年
    kind: annals
    vernacular: 十四年春天，周曆正月，莒子朱去世。夏天，衛國的孫林父從晉國回到衛國。秋天，叔孫僑如到齊國迎娶。鄭國的公子喜率領軍隊攻打許國。九月，僑如陪同夫人姜氏從齊國來到。冬十月庚寅日，衛侯臧去世。秦伯去世。
    english: In the fourteenth year, in spring, in the king’s first month, Zhu, Viscount of Ju, died. In summer Sun Linfu of Wey returned to Wey from Jin. In autumn Shusun Qiaoru went to Qi to fetch the duke’s bride. Prince Xi of Zheng led an army and attacked Xu. In the ninth month Qiaoru arrived from Qi with the bride, Lady Jiang. In winter, in the tenth month, on the day gengyin, Zang, Marquis of Wey, died. The Earl of Qin died.
  - first: 008-298a.2
    last: 008-300a.1
    opening: 十四年春
    vernacular: 十四年春天，衛侯前往晉國，晉侯硬要他接見孫林父。衛定公不肯。夏天，衛侯回國以後，晉侯派郤犨送孫林父去見他。衛侯想要拒絕。夫人定姜說：「不行。他是先君同宗之卿的後代，大國又為他求情。不答應，我國就要滅亡。雖然厭惡他，不還是比亡國強嗎？您就忍耐一下吧！安定百姓，寬恕同宗的卿，不也很好嗎？」衛侯接見了孫林父，恢復了他的職位。衛侯設宴招待郤犨，甯惠子擔任贊禮。郤犨態度傲慢。甯惠子說：「郤犨的家族恐怕要滅亡了吧！古人舉行宴享，是用來觀察威儀、省察禍福的，所以《詩》說：『犀角杯彎彎，美酒多柔和。與人交往不傲慢，各種福祿就會來。』現在這位先生傲慢，是招禍的做法。」
    english: 'In the spring of the fourteenth year, the Marquis of Wey went to Jin, and the Marquis of Jin pressed him to receive Sun Linfu. Duke Ding refused. In summer, after he had gone home, the Marquis of Jin had Xi Chou escort Sun Linfu to see him. He wanted to decline, but his wife Ding Jiang said, “You must not. He is heir to a minister of our former rulers’ own line, and a great state is asking on his behalf. Refuse, and we shall perish. You may hate him, but is that not better than perishing? Bear it, my lord! To give the people peace and pardon a minister of your own line: is that not acceptable?” So he received Sun Linfu and restored him. He gave a banquet for Xi Chou, with Ning Huizi directing the ceremony, and Xi Chou was arrogant. Ning said, “His family is going to perish! The ancients held banquets to observe men’s bearing and discern their fortunes. Thus the Songs says, ‘The rhinoceros cup is curved, the fine wine is mild. They are not proud in their dealings, and all blessings come to seek them.’ This gentleman is proud, and that is the way to disaster.”'
    readings:
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 見, context: 見孫, pinyin: xiàn}
      - {lemma: 見, context: 見之, pinyin: xiàn}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 食, pinyin: sì}
      - {lemma: 夫, pinyin: fū}
    variants:
      - lemma: 傲
        context: 傲甯
        kind: textual
        text: 敖
        witness: jingdian-shiwen
        note:
          zh: 別本「傲」作「敖」，《釋文》說讀音相同，全段都是如此。
          en: Another copy writes 敖 throughout this story; the Shiwen says the reading is the same.
      - lemma: 傲
        context: 傲萬
        kind: textual
        text: 敖
        witness: shijing-215
        note:
          zh: 《詩經》的《桑扈》作「匪敖」；「敖」是「傲」的古字。
          en: The Song quoted here has 敖, the older way of writing “proud.”
  - first: 008-300a.2
    last: 008-303a.1
    opening: 秋宣伯如
    vernacular: 秋天，叔孫僑如到齊國迎娶。《春秋》稱他的族名「叔孫」，是尊重國君的命令。八月，鄭國的子罕攻打許國，戰敗了。戊戌日，鄭伯再次攻打許國。庚子日，攻入外城。許國人承認公孫申所劃的疆界，以此講和。九月，僑如陪同夫人姜氏從齊國來到。《春秋》不稱他的族名，是尊重夫人。所以君子說：「《春秋》的記述，用詞細微而意義顯明，記載史實而含蓄深遠，委婉而順理成章，直書其事而不歪曲，懲戒邪惡而勸勉善行，如果不是聖人，誰能編寫？」
    english: In autumn Shusun Qiaoru went to Qi to fetch the bride. His family name is given out of respect for the ruler’s command. In the eighth month Zihan of Zheng attacked Xu and was defeated. On the day wuxu the Earl of Zheng attacked it again, and on the day gengzi he entered its outer wall. Xu made peace by accepting the boundary drawn by Gongsun Shen. In the ninth month Qiaoru arrived from Qi with the bride, Lady Jiang. His family name is dropped out of respect for the lady. Thus the gentleman says, “The wording of the Annals is subtle yet clear, informative yet reserved, indirect yet well ordered, and exhaustive without distortion. It chastises evil and encourages good. Who but a sage could have composed it?”
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 汙, pinyin: yū}
    famousLines:
      - {lemma: 懲惡而勸善, english: It chastises evil and encourages good.}
  - first: 008-303a.2
    last: 008-304a.1
    opening: 衛侯有疾
    vernacular: 衛侯有病，讓孔成子、甯惠子立敬姒的兒子衎為太子。冬十月，衛定公去世。夫人姜氏哭完歇息，看見太子並不悲哀，氣得連水也喝不下，歎息說：「這個人啊，將不只是使衛國敗亡，而且必定先從我這個未亡人開始。唉！這是上天降禍給衛國啊！我沒能讓鱄來主持國家。」大夫們聽到了，沒有不驚懼的。孫林父從此不敢把貴重的器物放在衛都，全都安置在戚邑，並且極力與晉國的大夫交好。
    english: The Marquis of Wey fell ill and had Kong Chengzi and Ning Huizi make Kan, the son of Jing Si, his heir. In winter, in the tenth month, Duke Ding died. His wife, Lady Jiang, resting after the wailing, saw that the heir was not grieving. She could not swallow a drink of water, and sighed, “This fellow will not only ruin Wey; he is sure to begin with me, the widow. Alas! Heaven is bringing disaster on Wey! If only I could have had Zhuan preside over the altars.” All the grandees who heard of it were terrified. From then on Sun Linfu did not dare keep his valuables in the capital. He placed them all at Qi and cultivated the grandees of Jin.
    readings:
      - {lemma: 內, pinyin: nà}
      - {lemma: 舍, pinyin: shě}
