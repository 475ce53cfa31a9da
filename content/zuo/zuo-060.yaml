section: zuo-zhuang
title: {zh: 驪姬謀出群公子, en: Li Ji Schemes to Send the Princes Away}
subtitle: {zh: 莊公二十八年, en: 'Duke Zhuang, year 28 (666 BCE)'}
aliases: [二五耦, 未亡人, 楚幕有烏, 子元伐鄭, Li Ji Mou Chu Qun Gong Zi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 驪姬要為兒子奪嫡，第一步是買通寵臣，用鞏固邊防的堂皇理由把三位公子調離國都，晉國二十年的動亂由此開始。後半寫楚國子元為討好寡嫂而伐鄭，見城門大開反而不敢進；鄭人從帳幕上的烏鴉，看出楚軍已經撤走。
  en: To make her son heir, Li Ji bribes two favorites to have three princes posted away in the name of defense, beginning twenty years of turmoil in Jin. Then Chu’s prime minister invades Zheng to impress a widow, balks at an open gate, and slips away; crows on his tents reveal the retreat.
anthology: 楚國令尹子元想引誘守寡的文夫人，在她宮旁大跳武舞。夫人哭著說：先君跳這舞是為了備戰，你不去找仇敵，卻到我身邊來跳！子元羞愧，帶六百輛戰車去打鄭國。衝進外城，只見內城閘門高懸，他疑心有詐，不敢再進，連夜退兵。鄭國人正要棄城，探子來報：楚軍帳篷上落滿烏鴉，是座空營。
corrections:
  - {segment: 003-326a.16, old: 關五, new: 關嬖五, reason: 嬖 is omitted; restored from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 003-319a.2
    last: 003-323a.3
    opening: 二十有八
    kind: annals
    vernacular: 二十八年春季，周曆三月甲寅日，齊國人攻打衛國。衛國人和齊國人交戰，衛國人大敗。夏季四月丁未日，邾子瑣去世。秋季，楚國攻打鄭國，莊公會同齊國人、宋國人救援鄭國。冬季，修築郿邑。麥子和穀子嚴重歉收，臧孫辰向齊國請求買糧。
    english: In the twenty-eighth year, in spring, in the king’s third month, on the day jiayin, the men of Qi attacked Wey. The men of Wey fought them and were routed. In summer, in the fourth month, on the day dingwei, Suo, Viscount of Zhu, died. In autumn, Jing attacked Zheng, and the duke joined the men of Qi and Song in relieving it. In winter, we built Mei. There was a great dearth of wheat and millet, and Zangsun Chen asked to buy grain from Qi.
    variants:
      - lemma: 宋人
        kind: textual
        text: 宋人邾婁人
        witness: gongyang
        note:
          zh: 《公羊》經文多出「邾婁人」，救鄭的還有邾國。
          en: The Gongyang’s Annals adds the men of Zhulou, that is, Zhu, to those who relieved Zheng.
  - first: 003-325a.2
    last: 003-326a.1
    opening: 二十八年
    vernacular: 二十八年春季，齊侯攻打衛國，交戰，打敗了衛軍，用周王的名義列舉它的罪過，收取了財物才回去。
    english: In the twenty-eighth year, in spring, the Marquis of Qi attacked Wey, fought and defeated its army, rebuked it in the king’s name, took bribes and went home.
    readings:
      - {lemma: 數, pinyin: shǔ}
  - first: 003-326a.2
    last: 003-326a.34
    opening: 晉獻公娶
    vernacular: 晉獻公從賈國娶妻，沒有兒子。他和庶母齊姜私通，生了秦穆公夫人和太子申生。又從戎人那裡娶了兩個女子，大戎狐姬生了重耳，小戎子生了夷吾。晉國攻打驪戎，驪戎的國君把驪姬獻給他，帶回國後，生了奚齊，她的妹妹生了卓子。驪姬受寵，想立自己的兒子為太子，便賄賂外朝的寵臣梁五和東關嬖五，讓他們對獻公說：「曲沃是您宗廟所在的地方；蒲和南北二屈是您的邊疆；不能沒有人主管。宗邑沒有人主管，百姓就不知畏懼；邊疆沒有人主管，就會引起戎人的野心；戎人生了野心，百姓又輕慢政令，這是國家的禍患。如果讓太子主管曲沃，重耳、夷吾主管蒲和屈，就可以使百姓畏服，使戎人害怕，而且表彰您的功業。」
    english: 'Duke Xian of Jin married a woman of Jia, who had no son. He lay with his father’s concubine Qi Jiang, who bore the future consort of Duke Mu of Qin and the heir Shensheng. He also married two Rong women: Hu Ji of the Greater Rong bore Chong’er, and Zi of the Lesser Rong bore Yiwu. When Jin attacked the Li Rong, their baron gave him Li Ji. He took her home, and she bore Xiqi; her younger sister bore Zhuozi. Li Ji was his favorite and wanted her son made heir. She bribed the court favorites Liang Wu and Dongguan Biwu to tell the duke, “Quwo is your ancestral seat, and Pu and the two Qu are your frontiers. They must not be without masters. If the ancestral town has no master, the people will feel no awe. If the frontier has none, it will put ideas into the minds of the Rong. For the Rong to have ideas and the people to slight the government is a danger to the state. If you put the heir in charge of Quwo, and Chong’er and Yiwu in charge of Pu and Qu, you will awe the people, frighten the Rong, and display your achievements besides.”'
    readings:
      - {lemma: 女, context: 女以, pinyin: nǜ}
  - first: 003-326a.35
    last: 003-327a.1
    opening: 使俱曰狄
    vernacular: 又讓兩人一起說：「狄人的土地廣闊，歸了晉國就可以建成都邑。晉國開拓疆土，不是很應該嗎！」晉侯聽了很高興。夏季，讓太子住到曲沃，重耳住到蒲城，夷吾住到屈地。其他公子也都住到邊遠的城邑。只有驪姬姊妹的兒子留在絳都。這兩個名叫「五」的人終於和驪姬一起誣陷眾公子，立了奚齊，晉國人稱他們為「二五耦」，意思是兩人像並肩耕地一樣合夥作惡。
    english: She had them both say, “The broad wastes of the Di could be cities for Jin. Is it not fitting that Jin should open new lands?” The marquis was pleased. In summer, he sent the heir to live at Quwo, Chong’er at Pucheng and Yiwu at Qu. The other princes all went to the borders. Only the sons of the two Ji sisters remained in Jiang. In the end the two Wus joined Li Ji in slandering the princes and had Xiqi made heir. The people of Jin called them “the two Wus’ plow team.”
  - first: 003-327a.2
    last: 003-329a.1
    opening: 楚令尹子
    vernacular: 楚國的令尹子元想誘惑文王的夫人，在她的宮殿旁建了館舍，在那裡搖鈴跳萬舞。夫人聽到了，哭著說：「先君用這種舞蹈，是為了演習戰備。現在令尹不把它用在仇敵身上，卻用在我這個未亡人旁邊，不是太奇怪了嗎！」侍從把這話告訴子元。子元說：「婦人都不忘襲擊仇敵，我反而忘了！」秋季，子元率領六百輛戰車攻打鄭國，進入桔柣門。子元、鬭御彊、鬭梧、耿之不比擔任前鋒，鬭班、王孫游、王孫喜殿後。眾戰車從純門進入，到達大街上的集市。內城的閘門卻沒有放下。楚國人用楚語商量了一陣就退了出來。子元說：「鄭國有能人。」諸侯來救鄭國。楚軍連夜逃走。鄭國人正準備逃往桐丘，探子報告說：「楚軍的帳幕上有烏鴉。」於是停止出逃。
    english: Ziyuan, prime minister of Chu, wished to seduce King Wen’s widow. He built a lodge beside her palace and had the Wan dance performed there with bells. Hearing it, she wept and said, “Our late ruler used this dance to practice for war. Now the prime minister uses it not against our enemies but beside one who is only waiting to die. Is that not strange?” An attendant told Ziyuan, who said, “A woman has not forgotten to strike our enemies, and I have!” In autumn, he attacked Zheng with six hundred chariots and entered the Jiedie Gate. Ziyuan, Dou Yuqiang, Dou Wu and Geng Zhi Bubi formed the vanguard; Dou Ban, Wangsun You and Wangsun Xi brought up the rear. The chariots entered by the Chun Gate and reached the market on the main road. The portcullis had not been lowered. They conferred in the speech of Chu and withdrew. Ziyuan said, “Zheng has able men.” The lords came to relieve Zheng, and the Chu army slipped away by night. The people of Zheng were about to flee to Tongqiu when a scout reported, “There are crows on the Chu tents.” So they stayed.
    readings:
      - {lemma: 縣, pinyin: xuán}
    variants:
      - lemma: 彊
        kind: textual
        text: 疆
        witness: siku-zuo
        note:
          zh: 《四庫》本把楚將的名字寫作「鬭御疆」，「彊」「疆」形近，古書常互用。
          en: The Siku edition writes this Chu officer’s name with 疆, “border,” a character often interchanged with 彊.
      - lemma: 縣
        kind: loan
        text: 懸
        note:
          zh: 「縣」是「懸」的古字，「縣門」是可以吊起放下的閘門。
          en: '縣 is the old writing of 懸, “hang”: a hanging gate is a portcullis.'
  - first: 003-329a.2
    last: 003-331a.1
    opening: 冬饑臧孫
    vernacular: 冬季，發生饑荒，臧孫辰向齊國請求買糧，這是合禮的。經文說「築郿」，因為它不是都。凡是城邑，有宗廟和先君神主的叫都，沒有的叫邑。建邑叫「築」，建都叫「城」。
    english: In winter, there was famine, and Zangsun Chen asked to buy grain from Qi. This accorded with ritual. The text says “built Mei” because it was not a capital town. A settlement with an ancestral temple and the tablets of former rulers is called a capital town; one without is called a town. For a town the word is “built,” and for a capital town “walled.”
