section: zuo-xiang
title: {zh: 穆叔不拜肆夏, en: Mushu Bows Only for the Right Songs}
subtitle: {zh: 襄公四年, en: 'Duke Xiang, year 4 (569 BCE)'}
aliases: [穆叔重拜鹿鳴, 多行無禮必自及, 匠慶用蒲圃之檟, Mu Shu Bu Bai Si Xia]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉侯宴請魯使叔孫豹，奏了三組樂曲，他對隆重的兩組不作答謝，只為最普通的一組連拜三次。他的解釋說明了哪種詩樂用於哪種身分，是了解《詩經》在春秋時代實際用途的好材料。後半寫季文子想草草安葬國君的生母，結果賠上了自己的棺木。
  en: At a Jin banquet the Lu envoy ignores the two grander suites of music and bows three times for the humblest. His explanation shows how the Songs were actually used, each piece belonging to a rank and an occasion. At home, Ji Wenzi skimps on a funeral and loses his own coffin timber.
anthology: 叔孫豹出使晉國。宴會上先用鐘鼓奏《肆夏》，他不拜；樂工唱《文王》，他還是不拜；唱到《鹿鳴》等三首，他卻拜了三次。主人不解，派人來問。他說：第一組是天子招待諸侯之長的，第二組是兩國國君相見用的，我都不敢領受。只有這三首，是問候我的國君、慰勞使臣、教導使臣的，我怎能不拜？
retained:
  - {segment: 009-77a.17, text: 使, reason: 'Edition difference, not a copying error: a witness lacks 使.'}
paragraphs:
  - first: 009-65a.2
    last: 009-71a.2
    opening: 四年春王
    kind: annals
    vernacular: 四年春天，周曆三月己酉日，陳侯午去世。夏天，叔孫豹前往晉國。秋七月戊子日，夫人姒氏去世。安葬陳成公。八月辛亥日，安葬我國夫人定姒。冬天，襄公前往晉國。陳國人包圍頓國。
    english: In the fourth year, in spring, in the king’s third month, on the day jiyou, Wu, Marquis of Chen, died. In summer Shusun Bao went to Jin. In autumn, in the seventh month, on the day wuzi, the consort Lady Si expired. Duke Cheng of Chen was buried. In the eighth month, on the day xinhai, our lady Ding Si was buried. In winter the duke went to Jin. The men of Chen besieged Dun.
    variants:
      - lemma: 姒
        context: 姒氏
        kind: textual
        text: 弋
        witness: gongyang
        note:
          zh: 《公羊》經文作「弋氏」，「弋」「姒」古音相近，是同一個姓。
          en: The Gongyang’s Annals gives her surname as Yi. The two were close in ancient sound and are one surname.
      - lemma: 姒
        context: 姒冬
        kind: textual
        text: 弋
        witness: gongyang
        note:
          zh: 《公羊》經文的諡號也跟著作「定弋」，指的仍是襄公的生母。
          en: The Gongyang’s Annals accordingly calls the duke’s mother Ding Yi at her burial.
  - first: 009-73a.2
    last: 009-74a.1
    opening: 四年春楚
    vernacular: 四年春天，楚軍因為陳國背叛，仍然駐紮在繁陽。韓獻子為此擔憂，在朝廷上說：「周文王率領背叛殷商的國家去事奉紂王，正是因為他懂得時機。現在我們反過來做，難啊！」
    english: In the spring of the fourth year, the Chu army was still at Fanyang because of Chen’s revolt. Han Xianzi was troubled and said at court, “King Wen led the states that had revolted from Yin in serving Zhòu, because he understood the times. Now we are doing the reverse. It will be hard!”
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 009-74a.2
    last: 009-76a.1
    opening: 三月陳成
    vernacular: 三月，陳成公去世。楚國人正要攻打陳國，聽到喪事就停止了。陳國人仍不聽從楚國的命令。臧武仲聽說後，說：「陳國不服從楚國，必定滅亡。大國對它依禮行事，它卻不服從；這在大國尚且會有災禍，何況小國呢？」夏天，楚國的彭名侵襲陳國，是因為陳國無禮。
    english: In the third month Duke Cheng of Chen died. Chu had been about to attack Chen, but stopped on hearing of the death. Still Chen would not obey. Zang Wuzhong heard of it and said, “If Chen does not submit to Chu, it is sure to perish. A great state has treated it with ritual propriety, and it does not submit. Even a great state would suffer for that; how much more a small one!” In summer Peng Ming of Chu invaded Chen because of its lack of propriety.
  - first: 009-76a.2
    last: 009-78a.1
    opening: 穆叔如晉
    vernacular: 叔孫豹前往晉國，回報知武子的聘問。晉侯設宴招待他，用鐘鎛演奏《肆夏》等三章，他不拜謝。樂工歌唱《文王》等三篇，他又不拜謝。歌唱《鹿鳴》等三篇，他拜謝了三次。韓獻子派外交官子員去問他，說：「您奉國君的命令光臨敝國，我們按先君的禮節，配上音樂來招待您。您不理會隆重的，卻再三拜謝細小的。請問這是什麼禮？」他回答說：「三章《夏》樂，是天子用來招待諸侯之長的，使臣不敢聽。《文王》，是兩國國君相見的音樂，使臣不敢當。《鹿鳴》，是貴國國君用來嘉許我們國君的，怎敢不拜謝這嘉許？《四牡》，是貴國國君用來慰勞使臣的，怎敢不再拜？《皇皇者華》，是貴國國君教導使臣說：『一定要向忠信的人諮詢。』臣聽說：『向善人請教叫做咨，諮詢親戚的事叫做詢，諮詢禮儀叫做度，諮詢政事叫做諏，諮詢危難叫做謀。』臣得到了這五種教益，怎敢不再三拜謝？」
    english: Shusun Bao, called Mushu, went to Jin to return Zhi Wuzi’s mission. The Marquis of Jin gave him a banquet. The bells played the three pieces beginning with “Si Xia,” and he did not bow. The musicians sang the three beginning with “King Wen,” and again he did not bow. They sang the three beginning with “The Deer Call,” and he bowed three times. Han Xianzi sent the envoy Ziyun to ask him, “You have honored our humble state with your ruler’s commission, and we have received you with the rites of our former rulers, accompanied by music. You passed over the great and bowed repeatedly for the small. May I ask what ritual this is?” He replied, “The three Xia are what the Son of Heaven uses to entertain the chief of the lords. An envoy dare not listen to them. ‘King Wen’ is the music for a meeting of two rulers. An envoy dare not aspire to it. With ‘The Deer Call’ your ruler commends ours; dare I not bow for the commendation? With ‘Four Stallions’ he rewards the envoy’s toil; dare I not bow again? With ‘Bright Are the Flowers’ he instructs the envoy, ‘Be sure to consult the trustworthy.’ I have heard that to ask the good is to consult; to consult about kin is to inquire; about ritual, to measure; about affairs, to confer; and about difficulties, to plan. I have received five good things. Dare I not bow yet again?”
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 員, pinyin: yún, reason: {zh: 人名, en: A personal name}}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 重, context: 而重, pinyin: chóng}
      - {lemma: 勞, pinyin: lào}
      - {lemma: 重, context: 重拜皇, pinyin: chóng}
      - {lemma: 華, pinyin: huā}
      - {lemma: 度, pinyin: duó}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 重, context: 善敢不重, pinyin: chóng}
  - first: 009-78a.2
    last: 009-82a.1
    opening: 秋定姒薨
    vernacular: 秋天，襄公的生母定姒去世。沒有在祖廟停棺，沒有內棺，也不準備舉行虞祭。匠慶對季文子說：「您是正卿，夫人的喪禮卻不完備，這是不讓國君為母親送終。國君長大了，誰來承擔罪責？」當初，季文子在蒲圃的東門外為自己種了六棵楸樹，匠慶請求做棺材的木料，季文子說：「隨便找點吧。」匠慶就用了蒲圃的楸樹，季文子也沒有阻止。君子說：「《志》上所說的『多做無禮的事，禍患必定落到自己身上』，說的就是這種情形吧！」
    english: In autumn the duke’s mother Ding Si expired. She was not to lie in the temple, and there was to be no inner coffin and no sacrifice of repose. The master carpenter Qing said to Ji Wenzi, “You are chief minister. If the lady’s funeral is incomplete, you are keeping our ruler from his last duty. When he grows up, who will take the blame?” Earlier, Ji Wenzi had planted six catalpas for himself outside the east gate of the Pu Garden. When Qing asked for timber, he said, “Make do with anything.” Qing used the catalpas of the Pu Garden, and Ji Wenzi did not stop him. The gentleman says, “When the Record says, ‘Do much that is contrary to ritual and it is sure to come back on you,’ this is surely what it means!”
    readings:
      - {lemma: 為, context: 為己, pinyin: wèi}
  - first: 009-82a.2
    last: 009-84a.1
    opening: 冬公如晉
    vernacular: 冬天，襄公到晉國聽取對貢賦的要求。晉侯設宴招待襄公，襄公請求把鄫國作為魯國的附屬。晉侯不答應。孟獻子說：「我們國君緊挨著仇敵，還是願意堅定地事奉您，不耽誤貴國的命令。鄫國不向貴國的司馬繳納貢賦，而您的手下卻早晚都對敝國有所吩咐，敝國狹小，供應不上就是罪過，我們國君因此希望借鄫國來幫補。」晉侯答應了。楚國人讓頓國趁陳國的空隙去侵犯它，所以陳國人包圍了頓國。
    english: In winter the duke went to Jin to hear its requirements. At the banquet he asked to have Zeng made dependent on Lu, and the Marquis of Jin refused. Meng Xianzi said, “Though he lives so close to his enemies, our ruler wishes to serve you steadfastly and never fail your officers’ commands. Zeng pays no levy to your marshal, while your officers have orders for us morning and evening. Our state is small, and to fall short is an offense. That is why our ruler wishes to borrow its help.” The marquis agreed. Chu had Dun watch for openings and raid Chen, and so the men of Chen besieged Dun.
    readings:
      - {lemma: 為, context: 為執, pinyin: wèi}
      - {lemma: 間, pinyin: jiàn}
