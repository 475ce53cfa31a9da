section: zuo-yin
title: {zh: 臧僖伯諫觀魚, en: Zang Xibo Objects to Watching the Fishing}
subtitle: {zh: 隱公五年, en: 'Duke Yin, year 5 (718 BCE)'}
aliases: [公矢魚于棠, 初獻六羽, Zang Xi Bo Jian Guan Yu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 隱公想到棠地看人捕魚，叔父臧僖伯勸阻，認為國君的一舉一動都該關乎祭祀與軍事，為百姓立下法度。諫辭順帶保存了四季田獵的名目。留意隱公當時的託辭，以及年底僖伯去世時他那句帶著愧意的話。
  en: Duke Yin wants to watch the fishing at Tang. His uncle Zang Xibo objects that a ruler’s every act should serve sacrifice or war and set a standard for the people. The speech preserves the names of the seasonal hunts. Compare the duke’s excuse with his remorse when Xibo dies that winter.
anthology: 隱公想去棠地看捕魚。臧僖伯攔住他說：國君四季打獵，是為了練兵和備辦祭品；捕魚是差役的事，哪用得著您去？隱公推說要巡視邊境，還是去了，叫人擺開漁具，看了個夠。僖伯稱病不肯同行。這年冬天僖伯去世，隱公說：叔父對我有怨，我不敢忘。於是把他的葬禮提高了一等。
corrections:
  - {segment: 001-96a.2, old: 鄭圍, new: 鄭，圍, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 001-98a.32, old: 獸，其肉, new: 獸之肉, reason: 'Received reading 之, as in sbck-zuo and siku-zuo.'}
  - {segment: 001-105a.23, old: 『『師, new: 『師, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-89a.2
    last: 001-96a.2
    opening: 五年春公
    kind: annals
    vernacular: 五年春季，隱公在棠地陳設漁具觀看捕魚。夏季四月，安葬衛桓公。秋季，衛國軍隊攻入郕國。九月，仲子的廟落成。首次獻演六行的羽舞。邾國人、鄭國人攻打宋國。發生螟災。冬季十二月辛巳日，公子彄去世。宋國人攻打鄭國，包圍長葛。
    english: In the fifth year, in spring, the duke had fishing displayed at Tang. In summer, in the fourth month, Duke Huan of Wey was buried. In autumn, the Wey army entered Cheng. In the ninth month, Zhong Zi’s temple was dedicated. Six rows of feather dancers were presented for the first time. The men of Zhu and Zheng attacked Song. There were grain borers. In winter, in the twelfth month, on the day xinsi, Prince Kou died. The men of Song attacked Zheng and besieged Changge.
    variants:
      - lemma: 矢
        kind: textual
        text: 觀
        witness: gongyang
        note:
          zh: 《公羊》經文作「觀魚」，直說觀看；「矢」是陳設，也有人解作射魚。
          en: The Gongyang’s Annals says plainly 觀, “watched.” The Zuo’s 矢 means “displayed,” though some take it as shooting fish.
      - lemma: 郕
        kind: textual
        text: 盛
        witness: gongyang
        note:
          zh: 《公羊》經文把衛軍攻入的郕國寫作「盛」。
          en: The Gongyang’s Annals writes 盛 for Cheng, the state that Wey entered.
  - first: 001-98a.2
    last: 001-98a.22
    opening: 五年春公
    vernacular: 五年春季，隱公打算到棠地觀看捕魚。臧僖伯勸諫說：「凡是物品不能用來演習祭祀和軍事，它的材料不能用來製作禮器兵器，國君就不為它有所舉動。國君是要把百姓納入法度與禮制的人。所以演習大事來衡量法度，叫作『軌』；選取材料來彰顯器物的文采，叫作『物』。不合軌、不合物，叫作亂政。亂政屢次施行，就是敗亡的原因。所以春天的蒐、夏天的苗、秋天的獮、冬天的狩這四種田獵，都是在農閒時用來演習武事的。
    english: 'In the fifth year, in spring, the duke was about to go to Tang to watch the fishermen. Zang Xibo remonstrated: “If a thing is of no use in rehearsing the great affairs of state, and its materials cannot furnish vessels and equipment, the ruler does not stir for it. A ruler is one who brings the people within standards and proper display. Rehearsing affairs so as to fix the measures is called the standard; choosing materials so as to show the emblems is called proper display. What accords with neither is called disordered government, and frequent disordered government leads to ruin. Thus the spring, summer, autumn and winter hunts are all held in the intervals of farming, to rehearse those affairs.'
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 量, pinyin: liàng}
      - {lemma: 亟, pinyin: qì}
    variants:
      - lemma: 魚
        kind: textual
        text: 漁
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「漁者」，明指捕魚的人，而不是魚。
          en: Another copy has 漁, making it explicit that he watched fishermen rather than fish.
  - first: 001-98a.23
    last: 001-99a.1
    opening: 三年而治
    vernacular: 每三年舉行一次大演習，進入國都時整頓軍隊。回來後在宗廟告祭宴飲，清點車馬器械和獵獲。彰顯車服旌旗的文采，表明貴賤，分辨等級，理順長幼的次序，這是演習威儀。鳥獸的肉如果不能擺上祭器，皮革、牙齒、骨角、毛羽如果不能用在器物上，國君就不去射牠，這是自古的制度。至於山林河澤的出產，日用器物的材料，那是差役的事情，官吏的職責，不是國君該過問的。」隱公說：「我是要去巡視邊境。」於是前往，讓人陳設漁具捕魚來觀賞，僖伯推說有病沒有隨行。《春秋》寫作「公矢魚于棠」，是認為不合禮，並且指出那地方遠離國都。
    english: 'Every third year there is a general exercise, and the troops re-form on entering the capital. On returning they drink in the temple to mark their arrival and count the equipment and the catch. Emblems are displayed, noble and lowly made clear, ranks distinguished, and young and old put in order: this is practice in dignified conduct. If the flesh of a bird or beast will not be set on the sacrificial stand, and its hide, teeth, bones, horns, fur or feathers will not be used on equipment, the lord does not shoot it. That is the ancient rule. As for the produce of hills, forests, rivers and marshes and the materials of everyday utensils, these are the work of menials and the charge of officials, not a ruler’s concern.” The duke said, “I am going to inspect the territory.” So he went, had the fishing set out, and watched it. Xibo pleaded illness and did not attend him. The record says “the duke had fishing displayed at Tang” because this was contrary to ritual, and to note how distant the place was.'
    readings:
      - {lemma: 數, pinyin: shǔ}
    variants:
      - lemma: 之
        context: 之肉
        kind: textual
        text: 其
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「其肉」，則「鳥獸」下要稍作停頓，意思不變。
          en: 'One copy has 其: “as for birds and beasts, if their flesh…,” with a pause but the same sense.'
  - first: 001-99a.2
    last: 001-101a.1
    opening: 曲沃莊伯
    vernacular: 曲沃莊伯率領鄭國人、邢國人攻打翼城，周王派尹氏、武氏幫助他。翼侯逃到隨地。夏季，安葬衛桓公。衛國發生內亂，所以葬得遲了。
    english: Earl Zhuang of Quwo attacked Yi with the men of Zheng and Xing, and the king sent the heads of the Yin and Wu families to help him. The Marquis of Yi fled to Sui. In summer, Duke Huan of Wey was buried. Wey had been in disorder, hence the delay.
  - first: 001-101a.2
    last: 001-104a.1
    opening: 四月鄭人
    vernacular: 四月，鄭國人侵襲衛國的郊野，以報復東門那一仗。衛國人率領南燕的軍隊攻打鄭國。鄭國的祭足、原繁、洩駕率三軍在燕軍前面列陣，派曼伯和子元暗中率軍繞到燕軍後面。燕國人害怕鄭國的三軍，卻沒有防備制地的軍隊。六月，鄭國的兩位公子率領制地的軍隊在北制打敗了燕軍。君子說：「不防備意外，就不能帶兵作戰。」曲沃背叛周王。秋季，周王命令虢公討伐曲沃，並在翼城立哀侯為君。衛國內亂時，郕國人侵襲衛國，所以衛軍攻入郕國。
    english: In the fourth month, the men of Zheng invaded Wey’s pastures to avenge the campaign at the east gate. Wey attacked Zheng with the army of Yan. Zhai Zu, Yuan Fan and Xie Jia of Zheng placed three armies in front of it and sent Manbo and Ziyuan secretly to place troops behind it. The men of Yan feared Zheng’s three armies and did not anticipate the men of Zhi. In the sixth month, the two Zheng princes, with the men of Zhi, defeated the Yan army at Northern Zhi. The gentleman says, “Without preparing for the unforeseen, one cannot lead an army.” Quwo rebelled against the king. In autumn, the king ordered the Duke of Guo to attack Quwo, and established Marquis Ai at Yi. During Wey’s disorder the men of Cheng had invaded it, so the Wey army entered Cheng.
    readings:
      - {lemma: 燕, context: 以燕, pinyin: yān}
      - {lemma: 燕, context: 敗燕, pinyin: yān}
  - first: 001-104a.2
    last: 001-105a.1
    opening: 九月考仲
    vernacular: 九月，仲子的廟落成，準備在那裡表演萬舞。隱公向眾仲詢問執羽舞者的行數。眾仲回答說：「天子用八行，諸侯用六行，大夫四行，士兩行。舞蹈是用來節制八類樂器的聲音、傳播八方之風的，所以從八行往下遞減。」隱公聽從了。於是首次獻演六行的羽舞，魯國從此開始用六佾。
    english: In the ninth month, Zhong Zi’s temple was dedicated, and the Wan dance was to be performed. The duke asked Zhong Zhong about the number of feather dancers. He replied, “The Son of Heaven uses eight rows, lords six, grandees four and officers two. Dance gives measure to the eight kinds of instruments and sets the eight winds moving, so the numbers descend from eight.” The duke followed this. Thus six rows of feather dancers were first presented, and the use of six rows began.
    readings:
      - {lemma: 夫, context: 夫舞, pinyin: fú}
  - first: 001-105a.2
    last: 001-106a.1
    opening: 宋人取邾
    vernacular: 宋國人奪取了邾國的田地。邾國人告訴鄭國說：「請您向宋國報仇洩恨，敝國願作嚮導。」鄭國人率領周王的軍隊與邾軍會合，攻打宋國，進入外城，以報復東門那一仗。宋國人派使者來告急。隱公聽說敵軍已進外城，準備救援，問使者說：「敵軍到了哪裡？」使者回答說：「還沒有到國都。」隱公發怒，便不出兵了。他辭謝使者說：「貴國國君命我一同為國家的危難分憂，現在問使者，卻說『敵軍還沒有到國都』，這就不是我敢過問的了。」
    english: The men of Song took fields from Zhu. Zhu told Zheng, “Please vent your grievance on Song; our humble state will guide you.” The men of Zheng joined them with the king’s army, attacked Song and entered its outer wall, avenging the campaign at the east gate. Song sent an envoy with an appeal. Having heard that the outer wall had been entered, the duke was about to help, and asked the envoy, “How far has the army come?” He replied, “It has not reached the capital.” The duke was angry and stopped. He dismissed the envoy, saying, “Your ruler bade me share his concern for the danger to his altars. But when I ask his envoy, I am told, ‘The army has not reached the capital.’ This is not something I presume to involve myself in.”
    readings:
      - {lemma: 道, pinyin: dǎo}
    variants:
      - lemma: 道
        kind: textual
        text: 導
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「導」，可見鄭國是說願做嚮導，不是借道。
          en: 'Another copy in the Shiwen has 導: the offer is to act as guide, not to lend a road.'
  - first: 001-106a.2
    last: 001-108a.1
    opening: 冬十二月
    vernacular: 冬季十二月辛巳日，臧僖伯去世。隱公說：「叔父對我有怨恨，我不敢忘記。」於是按高一等的禮儀安葬他。宋國人攻打鄭國，包圍長葛，以報復攻入外城那一仗。
    english: In winter, in the twelfth month, on the day xinsi, Zang Xibo died. The duke said, “My uncle had a grievance against me, and I dare not forget it.” He buried him with honors one grade higher. The men of Song attacked Zheng and besieged Changge, to avenge the entry into their outer wall.
