section: zuo-ai
title: {zh: 吳晉黃池爭先, en: Wu and Jin Contend for Precedence at Huangchi}
subtitle: {zh: 哀公十三年, en: 'Duke Ai, year 13 (482 BCE)'}
aliases: [黃池之會, 肉食者無墨, 庚癸之呼, Wu Jin Huang Chi Zheng Xian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯哀公十三年，吳王夫差北上黃池與晉國爭當盟主，越國卻乘虛攻入吳都，俘虜太子。夫差殺了七個知情的人，晉國人仍從他的氣色看出破綻。連吳國大夫都要唱著歌向人討糧，霸業的外強中乾已經掩蓋不住。
  en: While King Fuchai of Wu contends with Jin for leadership in 482 BCE, Yue enters his capital and captures his heir. He kills seven men to keep the news quiet, but a Jin officer reads it in his face. Notice the song in which one of his own grandees begs for food.
anthology: 吳王夫差在黃池與晉國爭著先歃血，越王卻趁機攻入吳都。報信的人趕到，夫差怕消息走漏，親手殺了七個人。雙方爭到天晚，趙鞅想擊鼓開戰，司馬寅說先去看看。他回來報告：「吃肉的貴人臉色不會灰暗。如今吳王面色灰暗，莫非國都被攻破了？太子死了？他們撐不了多久，再等一等。」吳國果然讓晉國居先。
corrections:
  - {segment: 012-232a.36, old: 太宰, new: 大宰, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 012-232a.37, old: 先公, new: 先王, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 012-215a.2
    last: 012-226a.3
    opening: 十有三年
    kind: annals
    vernacular: 十三年春，鄭國罕達率軍在喦地殲滅宋軍。夏，許男成去世。哀公在黃池與晉侯和吳子會見。楚國公子申率軍攻打陳國。越國攻入吳國。秋，哀公從會上回來。晉國魏曼多率軍侵襲衛國。安葬許元公。九月，發生蝗災。冬十一月，有彗星出現在東方。盜賊殺死陳國的夏區夫。十二月，發生蝗災。
    english: In the thirteenth year, in spring, Han Da of Zheng led an army and captured Song’s army at Yan. In summer Cheng, Baron of Xu, died. The duke met the Marquis of Jin and the Viscount of Wu at Huangchi. Gongzi Shen of Chu led an army and attacked Chen. Yuyue entered Wu. In autumn the duke arrived from the meeting. Wei Manduo of Jin led an army and invaded Wey. Duke Yuan of Xu was buried. In the ninth month there were locusts. In winter, in the eleventh month, a comet appeared in the east. Bandits killed Xia Oufu of Chen. In the twelfth month there were locusts.
    readings:
      - {lemma: 區, pinyin: ōu, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 區
        kind: textual
        text: 彄
        witness: gongyang
        note:
          zh: 《公羊》經文把夏區夫的名字寫作「彄夫」，「彄」從「區」得聲。
          en: The Gongyang’s Annals writes this name with 彄, of which 區 is the phonetic.
  - first: 012-228a.2
    last: 012-230a.1
    opening: 十三年春
    vernacular: 十三年春，宋國的向魋去救援本國的軍隊。鄭國的子賸派人通告全軍說：「抓到桓魋的有賞。」向魋就逃回去了。鄭軍於是在喦地殲滅宋軍，俘獲成讙、郜延。把那六個城邑空出來，兩國都不佔有。夏天，哀公在黃池與單平公、晉定公、吳王夫差會見。
    english: In the thirteenth year, in spring, Xiang Tui of Song went to rescue its army. Zisheng of Zheng had it proclaimed, “There is a reward for whoever takes Huan Tui,” and Tui fled home. Zheng then captured Song’s army at Yan, taking Cheng Huan and Gao Yan, and left the six towns empty. In summer the duke met Duke Ping of Shan, Duke Ding of Jin and Fuchai of Wu at Huangchi.
  - first: 012-230a.2
    last: 012-231a.1
    opening: 六月丙子
    vernacular: 六月丙子日，越子攻打吳國，兵分兩路，疇無餘、謳陽從南面進軍，先到達吳都的郊外。吳國的太子友、王子地、王孫彌庸、壽於姚在泓水邊觀察敵情。彌庸看見姑蔑人的旗幟，說：「那是我父親的旗幟。不能見了仇人卻不殺。」太子說：「交戰如果不能取勝，就會亡國，請等一等。」彌庸不同意，集合部下五千人，王子地協助他。乙酉日，雙方交戰，彌庸俘獲疇無餘，王子地俘獲謳陽。越子率軍到達，王子地防守。丙戌日，再次交戰，越軍大敗吳軍，俘獲太子友、王孫彌庸、壽於姚。丁亥日，攻入吳都。吳國人向吳王報告戰敗。吳王怕諸侯聽到消息，親手在帳幕下割斷了七個人的脖子。
    english: In the sixth month, on the day bingzi, the Viscount of Yue attacked Wu in two columns. Chou Wuyu and Ou Yang, coming from the south, reached the suburbs first. You, the heir of Wu, with Wangzi Di, Wangsun Miyong and Shou Yuyao, observed them from the bank of the Hong. Miyong saw the banner of Gumie and said, “That is my father’s banner. I cannot see the enemy and not kill him.” The heir said, “If we fight and do not win, we will lose the state. Please wait.” Miyong would not. He gathered five thousand men, and Wangzi Di helped him. On the day yiyou they fought; Miyong captured Chou Wuyu, and Di captured Ou Yang. The Viscount of Yue arrived, and Wangzi Di stood on the defensive. On the day bingxu they fought again. Yue utterly defeated Wu’s army and captured the heir You, Wangsun Miyong and Shou Yuyao. On the day dinghai it entered the capital. Men of Wu reported the defeat to the king. Unwilling that it be known, he cut the throats of seven of them in his tent with his own hand.
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 惡, pinyin: wù}
    variants:
      - lemma: 千
        kind: textual
        text: 十
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「五十」。五十人不足以擊敗越軍的前鋒，應是「千」字的形誤。
          en: The Sibu congkan edition has “fifty,” too few to beat Yue’s vanguard and presumably a slip for the similar 千.
  - first: 012-231a.2
    last: 012-232a.1
    opening: 秋七月辛
    vernacular: 秋七月辛丑日，舉行盟誓，吳國、晉國爭著先歃血。吳國人說：「在周王室中，我們是長房。」晉國人說：「在姬姓各國中，我們是霸主。」趙鞅叫來司馬寅，說：「天已經晚了，大事還沒有辦成，這是我們兩個臣子的罪過。豎起戰鼓，整頓隊列，我們兩人拚死一戰，先後次序一定可以見分曉。」司馬寅回答說：「請讓我先去看看。」他回來說：「吃肉的貴人，臉色不會灰暗。如今吳王臉色灰暗，是國都被敵人攻破了嗎？是太子死了嗎？況且夷人生性輕浮，不能長久忍耐，請稍微等一等。」吳國於是讓晉國人先歃血。
    english: In autumn, in the seventh month, on the day xinchou, the covenant was to be made, and Wu and Jin contended to go first. The men of Wu said, “In the house of Zhou we are the senior line.” The men of Jin said, “Among the Ji states we are the leader.” Zhao Yang called to Marshal Yin, “The day is late and the great business is not done. That is the fault of us two. Set up the drums and dress the ranks. If we two fight to the death, it will certainly be known who is senior.” He replied, “Let me first go and look.” He came back and said, “Those who eat meat do not have a dark cast. The King of Wu has one now. Has his capital been taken? Is his heir dead? Besides, the Yi are flighty by nature and cannot hold out long. Please wait a little.” So Jin was allowed to go first.
    readings:
      - {lemma: 少, pinyin: shǎo}
  - first: 012-232a.2
    last: 012-232a.26
    opening: 吳人將以
    vernacular: 吳國人準備帶著哀公去見晉侯，子服景伯對使者說：「天子會合諸侯，就由霸主率領各方諸侯之長去見天子；霸主會合諸侯，就由侯率領子、男去見霸主。從天子以下，朝見聘問所用的玉帛各不相同；所以敝國給吳國的貢品，只有比給晉國的更豐厚，沒有比不上的，因為把吳國當作霸主。如今諸侯會見，君王卻要帶著我們國君去見晉君，那麼晉國就成為霸主了，敝國將要改變貢品：魯國按八百輛戰車的規模向吳國納貢，如果被當作子、男，就將按邾國的一半來供給吳國，而按邾國的數額來事奉晉國。況且執事以霸主的身分召集諸侯，卻以侯的身分收場，有甚麼好處呢？」
    english: The men of Wu were going to take the duke to see the Marquis of Jin. Zifu Jingbo answered their messenger, “When the king assembles the lords, the overlord leads the marquises and governors to see him. When the overlord assembles them, the marquises lead the viscounts and barons to see the overlord. From the king down, the jade and silk for visits and missions differ. So our tribute to Wu has been richer than that to Jin, and never less, because we took Wu for the overlord. Now at this meeting your ruler means to take ours to see the ruler of Jin. Then Jin is established as overlord, and we shall change our tribute. Lu is assessed by Wu at eight hundred chariots. If we count as a viscount or baron, we shall give Wu half of what Zhu gives, and serve Jin with as much as Zhu. Besides, you summoned the lords as an overlord and would finish as a marquis. What is the gain in that?”
    readings:
      - {lemma: 見, context: 公見, pinyin: xiàn}
      - {lemma: 見, context: 見於王, pinyin: xiàn}
      - {lemma: 見, context: 見於伯, pinyin: xiàn}
      - {lemma: 見, context: 君見, pinyin: xiàn}
  - first: 012-232a.27
    last: 012-233a.1
    opening: 吳人乃止
    vernacular: 吳國人就作罷了。不久又後悔，準備囚禁景伯。景伯說：「我子服何已經在魯國立了繼承人，打算帶兩輛車和六個人跟你們走，早晚都聽從命令。」吳國人就囚禁了他，帶著回國。到了戶牖，景伯對太宰說：「魯國將在十月的第一個辛日祭祀上帝和先王，到最後一個辛日才完畢，我家世世代代在祭祀中擔任職事，從襄公以來沒有改變過。如果我不參加，祝宗將會禱告說『是吳國造成的』，況且貴國說魯國不恭敬，卻只抓了它七個地位低微的人，對魯國有甚麼損害呢？」太宰嚭對吳王說：「對魯國沒有損害，只是落個壞名聲，不如放他回去。」於是放景伯回國。
    english: The men of Wu desisted. Afterward they regretted it and were going to imprison Jingbo. He said, “I, He, have already appointed my successor in Lu. I will follow you with two chariots and six men, early or late as you command.” So they took him back with them as a prisoner. At Huyou he said to the grand steward, “Lu will sacrifice to God on High and the former kings on the first xin day of the tenth month, finishing on the last. My family has had duties there for generations, unchanged since Duke Xiang. If I am not present, the invocator will say, ‘This is Wu’s doing.’ Besides, you call Lu disrespectful and seize seven of its humble men. What harm does that do it?” The grand steward Pi said to the king, “It does Lu no harm and only gives us a bad name. Better to send him home.” So they sent Jingbo home.
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 共, pinyin: gōng, reason: {zh: 通「恭」, en: 'For 恭: reverent'}}
      - {lemma: 祗, pinyin: zhǐ, reason: {zh: 只、僅僅, en: Only; merely}}
  - first: 012-233a.2
    last: 012-235a.1
    opening: 吳申叔儀
    vernacular: 吳國的申叔儀向公孫有山氏討糧食，說：「佩玉垂下來啊，我卻沒有地方繫它；美酒滿滿一杯啊，我和穿粗布衣的老頭只能斜眼看著它。」公孫有山氏回答說：「細糧是沒有了，粗糧還有。如果你登上首山喊『庚癸啊』，我就答應你。」吳王想攻打宋國，殺掉那裡的男子，囚禁那裡的婦女。太宰嚭說：「可以戰勝它，卻不能住在那裡。」於是回國。
    english: Shen Shuyi of Wu begged grain from Gongsun Youshan, saying, “The girdle jades hang thick, but I have nothing to tie on. There is a bowl of fine wine, but the old man in sackcloth and I can only eye it.” He replied, “There is no fine millet, but there is coarse grain. If you climb Mount Shou and call out ‘Geng, gui!’ I will answer.” The king wanted to attack Song, kill its men and take its women captive. The grand steward Pi said, “We can defeat it, but we cannot stay there.” So they went home.
    readings:
      - {lemma: 盛, pinyin: chéng}
      - {lemma: 父, pinyin: fǔ}
    variants:
      - lemma: 丈夫
        kind: textual
        text: 大夫
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「大夫」，並斷為誤字；「丈夫」指男子，與下文的「婦人」相對。
          en: The Shiwen records 大夫, “grandees,” in some copies and calls it an error; 丈夫, “men,” is paired with “women.”
  - first: 012-235a.2
    last: 012-236a.1
    opening: 冬吳及越
    vernacular: 冬天，吳國與越國講和。
    english: In winter Wu made peace with Yue.
