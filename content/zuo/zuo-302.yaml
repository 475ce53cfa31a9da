section: zuo-ding
title: {zh: 吳越檇李之戰, en: Yue Defeats Wu at Zuili}
subtitle: {zh: 定公十四年, en: 'Duke Ding, year 14 (496 BCE)'}
aliases: [檇李之戰, 夫差不忘父仇, 董安于之死, 婁豬艾豭, Wu Yue Zui Li Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前496年，越王句踐用罪人陣前自刎的奇計擊敗吳軍，闔廬傷重而死，夫差立志報仇，吳越爭霸由此展開。同年董安于以一死保全趙氏；衛太子蒯聵謀殺南子不成而出奔，埋下日後父子爭國的禍根。
  en: In 496 BCE Goujian of Yue breaks Wu’s ranks with a horrifying spectacle, Helu dies of his wound, and Fuchai vows revenge. In Jin, Dong Anyu gives his life to save the Zhao family. In Wey, the heir’s failed plot against Nanzi begins a long struggle over the succession.
anthology: 吳軍陣勢嚴整，越王句踐兩次派敢死隊都衝不動。他便讓罪人排成三行，走到陣前，一齊舉劍自刎。吳軍看得呆了，越軍趁機猛攻，吳王闔廬腳趾受傷，死在退兵的路上。他的兒子夫差派人站在庭中，每逢自己出入，就喝問：「夫差！你忘了越王殺死你父親嗎？」他總是回答：「不敢忘！」第三年，他終於報了仇。
retained:
  - {segment: 011-265a.4, text: 也, reason: A final particle; an edition difference that leaves the sense unchanged.}
paragraphs:
  - first: 011-243a.2
    last: 011-248a.3
    opening: 十有四年
    kind: annals
    vernacular: 魯定公十四年春季，衛國的公叔戍逃來魯國。衛國的趙陽逃往宋國。二月辛巳日，楚國的公子結、陳國的公孫佗人率軍滅了頓國，把頓子牂帶回去。夏季，衛國的北宮結逃來魯國。五月，越國在檇李打敗吳國。吳王光去世。定公在牽地會見齊侯、衛侯。
    english: In the fourteenth year, in spring, Gongshu Shu of Wey fled to us. Zhao Yang of Wey fled to Song. In the second month, on the day xinsi, Prince Jie of Chu and Gongsun Tuoren of Chen led an army and extinguished Dun, taking Zang, Viscount of Dun, back with them. In summer Beigong Jie of Wey fled to us. In the fifth month Yuyue defeated Wu at Zuili. Guang, Viscount of Wu, died. The duke met the Marquis of Qi and the Marquis of Wey at Qian.
    variants:
      - lemma: 孫
        kind: textual
        text: 子
        witness: gongyang
        note:
          zh: 《公羊》經文作「公子佗人」，照此他是陳君之子，而非陳君之孫。
          en: The Gongyang’s Annals has 公子, making Tuoren a son of a Chen ruler rather than a grandson.
      - lemma: 牂
        kind: textual
        text: 牄
        witness: gongyang
        note:
          zh: 《公羊》經文把頓國末代國君的名字寫作「牄」，與「牂」音近。
          en: The Gongyang’s Annals writes the name of Dun’s last ruler as 牄, close in sound to 牂.
  - first: 011-249a.2
    last: 011-257a.2
    opening: 公至自會
    kind: annals
    vernacular: 定公從會見的地方回國。秋季，齊侯、宋公在洮地會見。周天子派石尚前來贈送祭肉。衛國的太子蒯聵逃往宋國。衛國的公孟彄逃往鄭國。宋公的弟弟辰從蕭邑逃來魯國。在比蒲舉行大閱兵。邾子前來會見定公。在莒父和霄地築城。
    english: The duke returned from the meeting. In autumn the Marquis of Qi and the Duke of Song met at Tao. The Heavenly King sent Shi Shang to present sacrificial meat. Kuaikui, heir of Wey, fled to Song. Gongmeng Kou of Wey fled to Zheng. Chen, younger brother of the Duke of Song, fled to us from Xiao. There was a great muster at Pipu. The Viscount of Zhu came to meet the duke. We walled Jufu and Xiao.
    readings:
      - {lemma: 歸, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to send as a gift'}}
      - {lemma: 比, pinyin: pí, reason: {zh: 地名, en: A place name}}
  - first: 011-259a.2
    last: 011-260a.1
    opening: 十四年春
    vernacular: 十四年春季，衛侯驅逐公叔戍和他的黨羽，所以趙陽逃往宋國，公叔戍逃來魯國。
    english: In the fourteenth year, in spring, the Marquis of Wey expelled Gongshu Shu and his faction. That is why Zhao Yang fled to Song and Shu fled to us.
  - first: 011-260a.2
    last: 011-261a.1
    opening: 梁嬰父惡
    vernacular: 梁嬰父憎惡董安于，對知文子說：「不殺掉安于，讓他一直在趙氏主持政事，趙氏一定會得到晉國，何不以他首先發難為理由，去責問趙氏？」文子派人告訴趙鞅說：「范氏、中行氏雖然確實作了亂，卻是安于挑起的，這就是安于參與謀劃叛亂。晉國有法令，首先挑起禍亂的人處死。那兩位已經伏罪了，謹此奉告。」趙鞅為此憂慮。安于說：「我死了而晉國安寧，趙氏安定，還活著做甚麼？人誰能不死？我死得已經晚了。」於是上吊而死。趙鞅把他的屍體陳列在街市上，告訴知氏說：「您命令處死罪人安于，他已經伏罪了，謹此奉告。」知伯同趙鞅結盟，此後趙氏才得以安定，便在宗廟裡祭祀安于。
    english: 'Liang Yingfu hated Dong Anyu and said to Zhi Wenzi, “If Anyu is not killed and goes on managing the Zhao family’s affairs, the Zhao are sure to take over Jin. Why not call them to account on the ground that he started the trouble?” Wenzi sent word to Zhao Yang: “The Fan and Zhonghang did indeed revolt, but Anyu provoked it, and so he had a part in plotting it. Jin has a decree that whoever starts trouble dies. Those two have paid for their crime. I venture to inform you.” Zhao Yang was troubled. Anyu said, “If my death brings peace to Jin and security to the Zhao, what use is my life? Who does not die? My death comes late as it is.” And he hanged himself. Zhao Yang exposed the body in the market and told the Zhi family, “You ordered the criminal Anyu executed. He has paid for his crime. I venture to inform you.” Zhi Wenzi made a covenant with Zhao Yang, and only then were the Zhao secure. They sacrificed to Anyu in their ancestral temple.'
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 知, context: 知文, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 與, pinyin: yù}
      - {lemma: 莫, pinyin: mù}
      - {lemma: 知, context: 知氏, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 知, context: 知伯, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
  - first: 011-261a.2
    last: 011-263a.1
    opening: 頓子牂欲
    vernacular: 頓子牂想事奉晉國，背叛楚國，並斷絕同陳國的友好關係。二月，楚國滅了頓國。夏季，衛國的北宮結逃來魯國，是由於公叔戍的緣故。
    english: Zang, Viscount of Dun, wanted to serve Jin, so he turned against Chu and broke off friendship with Chen. In the second month Chu extinguished Dun. In summer Beigong Jie of Wey fled to us, on account of Gongshu Shu.
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 011-263a.2
    last: 011-265a.1
    opening: 吳伐越越
    vernacular: 吳國攻打越國，越王句踐率軍抵禦，在檇李擺開陣勢。句踐擔心吳軍陣勢嚴整，兩次派敢死隊衝上去捉人，吳軍陣腳不動。他又派罪人排成三行，把劍架在脖子上，致辭說：「兩國國君出兵交戰，下臣觸犯了軍令。在國君的隊列前面顯得無能，不敢逃避刑罰，謹此請死。」說完就自刎了。吳軍都注目觀看，越王趁機進攻，把他們打得大敗。靈姑浮用戈擊打闔廬，闔廬傷了大腳趾，靈姑浮得到他的一隻鞋。闔廬退兵，死在陘地，距離檇李七里。夫差派人站在庭院裡，只要自己出入，那人一定對他說：「夫差！你忘記越王殺了你的父親嗎？」他就回答說：「是。不敢忘記！」到第三年，就向越國報了仇。
    english: Wu attacked Yue. Goujian, Viscount of Yue, opposed it and drew up at Zuili. Troubled by Wu’s good order, he twice sent men sworn to die to seize prisoners, but the ranks did not stir. He then sent out three rows of convicts, who set swords to their necks and declared, “Our two rulers are at war, and we have offended against the flags and drums. We have proved unworthy before our ruler’s ranks. We dare not flee punishment, and we offer our deaths.” And they cut their own throats. While the army stared, the Viscount of Yue attacked and routed it. Linggu Fu struck Helu with a dagger-axe, wounding his big toe, and took one of his shoes. Helu withdrew and died at Xing, seven li from Zuili. Fuchai stationed a man in his courtyard to say to him whenever he went in or out, “Fuchai! Have you forgotten that the King of Yue killed your father?” He would answer, “No. I dare not forget!” In the third year he took his revenge on Yue.
    readings:
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 行, context: 行屬, pinyin: háng}
      - {lemma: 屬, context: 屬劍, pinyin: zhǔ}
      - {lemma: 奸, pinyin: gān, reason: {zh: 通「干」, en: 'For 干: to offend against'}}
      - {lemma: 行, context: 行前, pinyin: háng}
      - {lemma: 屬, context: 屬之, pinyin: zhǔ}
      - {lemma: 將, pinyin: jiàng}
      - {lemma: 唯, pinyin: wěi}
    variants:
      - lemma: 剄
        kind: textual
        text: 刎
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「自刎」，與「自剄」同是割頸自殺。
          en: The Shiwen records 刎 in another copy, a synonym for cutting one’s own throat.
  - first: 011-265a.2
    last: 011-267a.1
    opening: 晉人圍朝
    vernacular: 晉國人包圍朝歌，定公在脾地和上梁之間會見齊侯、衛侯，商量救援范氏、中行氏。析成鮒、小王桃甲率領狄人的軍隊襲擊晉國，在絳都城中交戰，沒有取勝而退回。析成鮒，也就是士鮒，逃往周，小王桃甲進入朝歌。秋季，齊侯、宋公在洮地會見，是為了范氏的緣故。
    english: The men of Jin besieged Zhaoge. The duke met the Marquises of Qi and Wey between Pi and Shangliang to plan the rescue of the Fan and Zhonghang. Xi Chengfu and Xiaowang Taojia led a Di army in a surprise attack on Jin, fought inside Jiang, failed, and withdrew. Chengfu, also called Shi Fu, fled to Zhou, and Xiaowang Taojia entered Zhaoge. In autumn the Marquis of Qi and the Duke of Song met at Tao, for the sake of the Fan family.
    variants:
      - lemma: 桃
        context: 桃甲入
        kind: textual
        text: 姚
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「姚甲」，這位范氏黨人的名字因字形相近而有兩種寫法。
          en: The Shiwen records 姚, so this Fan partisan’s name was also transmitted as Yaojia.
  - first: 011-267a.2
    last: 011-269a.1
    opening: 衛侯為夫
    vernacular: 衛侯為了夫人南子，把宋國的公子朝召來。在洮地會見的時候，太子蒯聵去把盂邑獻給齊國，路過宋國的郊野。鄉下人對他唱道：「你們的母豬已經得到滿足，何不歸還我們那漂亮的公豬？」太子感到羞恥，對戲陽速說：「跟我去朝見夫人，夫人接見我的時候，我一回頭，你就殺了她。」戲陽速說：「好。」於是去朝見夫人。夫人接見太子。太子回頭三次，戲陽速都不上前。夫人看到太子的臉色，哭著逃走，說：「蒯聵要殺我。」衛侯拉著她的手登上高臺。太子逃往宋國。衛侯把他的黨羽全部驅逐，所以公孟彄逃往鄭國，又從鄭國逃往齊國。太子對人說：「戲陽速害了我。」戲陽速對人說：「太子才是害我。太子無道，派我去殺他的母親。我不答應，他就要殺害我；如果殺了夫人，他就要拿我來抵罪。所以我答應了卻不動手，好讓自己暫免一死。俗話說『人靠信用保全自己』，我是把合乎道義當作信用的。」
    english: The Marquis of Wey had summoned Prince Chao of Song for the sake of his consort Nanzi. At the time of the meeting at Tao, the heir Kuaikui went to present Yu to Qi and passed through the Song countryside. The country people sang at him, “Now that your sow is satisfied, why not send back our handsome boar?” Ashamed, the heir said to Xiyang Su, “Come with me to call on the lady. When she receives me and I look back, kill her.” Su said, “Very well.” So they called on her, and she received the heir. Three times he looked back, but Su did not step forward. Seeing his expression, she ran off wailing, “Kuaikui is going to kill me!” The marquis took her hand and led her up a terrace. The heir fled to Song, and all his party were expelled. That is why Gongmeng Kou fled to Zheng, and from there to Qi. The heir told people, “Xiyang Su ruined me.” Xiyang Su told people, “It was the heir who would have ruined me. Against all principle, he ordered me to kill his mother. Had I refused, he would have murdered me. Had I killed her, he would have laid the blame on me. So I agreed and did not do it, to put off my death. The proverb says, ‘People are kept safe by good faith.’ I keep faith with what is right.”
    readings:
      - {lemma: 為, context: 為夫, pinyin: wèi}
      - {lemma: 朝, context: 朝會, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 戲, context: 謂戲, pinyin: xī, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 戲, context: 曰戲, pinyin: xī, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 戲, context: 余戲, pinyin: xī, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 說, pinyin: shuō}
    variants:
      - lemma: 少君
        context: 少君少
        kind: textual
        text: 小君
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「小君」，是國君夫人的通稱，這裡指南子。
          en: Another copy in the Shiwen has 小君, the usual title of a ruler’s consort, here Nanzi.
  - first: 011-269a.2
    last: 011-270a.1
    opening: 冬十二月
    vernacular: 冬季十二月，晉國人在潞地打敗范氏、中行氏的軍隊，俘獲籍秦、高彊。又在百泉打敗鄭國的軍隊和范氏的軍隊。
    english: In winter, in the twelfth month, the men of Jin defeated the army of the Fan and Zhonghang at Lu and captured Ji Qin and Gao Qiang. They also defeated the armies of Zheng and of the Fan at Baiquan.
