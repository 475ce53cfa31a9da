section: liji-household
title: {zh: 玉藻, en: 'The Jade Pendants: Dress and Bearing'}
aliases: [九容, 君子比德於玉, 左史右史, 手澤, Yu Zao]
translationSource: corpus/liji/liji013.txt
introduction:
  zh: 「玉藻」是天子冕前垂掛的玉串，本篇由此講起，記各等貴族的冠服、笏、帶、佩玉，以及飲食行走的儀容。「君子於玉比德」和「足容重，手容恭」的九容，對後世影響很深。講衣帶的幾段，鄭玄已指出竹簡次序錯亂，這裡仍照傳本排列。
  en: Named for the jade strings of the royal crown, this chapter describes caps, robes, tablets, sashes and pendants by rank, and how to eat, stand and walk. Its nine points of bearing became a staple of later education. Zheng Xuan noticed that the slips on sashes are out of order; the received order is kept here.
anthology: 古代的君子身上總佩著玉。走得太急，玉聲就亂了；進退有節，它才叮咚好聽。耳邊常有這樣的聲音，邪念便無從進來。他腳步穩重，雙手恭敬，目光端正。聽見父親呼喚，手裡的事立刻放下。等到父母都不在了，他不忍翻父親的書，因為上面還留著手摸過的痕跡；也不忍用母親的杯子，因為那裡還有她的氣息。
corrections:
  - {segment: 013-15a.57, old: ，, new: 。, reason: Punctuation.}
  - {segment: 013-15a.63, old: ，, new: 。, reason: Punctuation.}
  - {segment: 013-15a.65, old: ，, new: 。, reason: Punctuation.}
  - {segment: 013-12a.12, old: 帛裹布, new: 帛裏布, reason: 'Wrong character; siku-liji has 裏, to line.'}
retained:
  - {segment: 013-2a.13, text: 然後適小寢, reason: The source agrees with siku-liji.}
  - {segment: 013-19a.7, text: 肆束, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
  - {segment: 013-21a.10, text: 有憂者, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
  - {segment: 013-30a.3, text: 見所尊者齊遬, reason: Edition difference; the sense is the same with 遫.}
translationCorrections:
  - {line: 103, old: but be did so, new: but he did so, reason: Transcription error.}
  - {line: 88, old: 'them., The', new: them.' The, reason: Transcription error.}
  - {line: 97, old: like-the eaves, new: like the eaves, reason: Transcription error.}
  - {line: 136, old: and an. ordinary, new: and an ordinary, reason: Transcription error.}
  - {line: 91, old: border Of 2, new: border of 2, reason: Transcription error.}
  - {line: 70, old: did now show, new: did not show, reason: Transcription error.}
  - {line: 28, old: the-whole, new: the whole, reason: Transcription error.}
  - {line: 67, old: which fawn's fur, new: with fawn's fur, reason: Transcription error.}
  - {line: 31, old: eat himself After, new: eat himself. After, reason: Transcription error.}
  - {line: 124, old: done When a, new: done when a, reason: Transcription error.}
  - {line: 139, old: obeisance. In interchanges between), new: obeisance. (In interchanges between), reason: Transcription error.}
paragraphs:
  - first: 013-1a.3
    last: 013-2a.1
    opening: 天子玉藻
    translation: '4'
    vernacular: 天子的冕用彩色絲繩穿玉，有十二串，垂在冕板的前後，穿著畫龍的袞服祭祀。穿戴玄衣和冕，在國都東門外拜迎太陽，在南門外的明堂頒布每月的政令；逢閏月，就關上左邊的門扇，站在門中。每天戴著皮弁上朝，接著就穿這身衣服吃早飯，中午吃早上剩下的，吃的時候奏樂。平日用羊和豬，每月初一用牛羊豬三牲；飲料有五種：以水為上，其次是酸漿、酒、甜酒、稀粥。吃完飯，換上黑色禮服閒居。他的行動由左史記錄，言論由右史記錄，侍奉的盲樂師審察樂聲的高低。年成不好，天子就穿白衣，乘沒有裝飾的車，吃飯不奏樂。
    readings:
      - {lemma: 卷, pinyin: gǔn, reason: {zh: 通「袞」, en: 'For 袞: dragon robe'}}
      - {lemma: 端, context: 端而朝, pinyin: miǎn, reason: {zh: 通「冕」, en: 'For 冕: ceremonial cap'}}
    variants:
      - lemma: 藻
        kind: textual
        text: 璪
        witness: jingdian-shiwen
        note:
          zh: 別本作「璪」，從玉，指冕上穿玉的彩繩；《郊特牲》即用此字。
          en: Another copy has 璪, with the jade radical, for the colored strings of the crown, as in “The Single Victim.”
  - first: 013-2a.2
    last: 013-2a.22
    opening: 諸侯玄端
    translation: '7'
    vernacular: 諸侯穿戴玄衣和冕祭祀，穿戴裨衣和冕朝見天子，戴皮弁在太廟頒布每月的政令，每天穿朝服在內朝會見群臣。上朝時，群臣在天色剛能分辨時就進來。國君在日出時會見他們，然後退到正寢處理政事，派人去看大夫，大夫都退下了，才到小寢脫去朝服。吃飯時又穿上朝服，用一頭豬，三個俎，飯前取肺來祭；傍晚穿深衣吃飯，取切碎的肉來祭。每月初一用羊和豬，五個俎，四個簋。逢甲子、乙卯的忌日，只吃稷米飯和菜羹。夫人同國君用同一個廚房的牲肉。
    readings:
      - {lemma: 端, pinyin: miǎn, reason: {zh: 通「冕」, en: 'For 冕: ceremonial cap'}}
      - {lemma: 食, context: 食菜, pinyin: sì}
  - first: 013-2a.23
    last: 013-2a.28
    opening: 君無故不
    translation: '10'
    vernacular: 國君沒有祭祀宴饗不殺牛，大夫沒有這類事不殺羊，士沒有這類事不殺狗和豬。君子遠離廚房，凡是有血有氣的生物，都不親手宰殺。
    readings:
      - {lemma: 遠, pinyin: yuàn}
      - {lemma: 踐, pinyin: jiǎn, reason: {zh: 通「翦」, en: 'For 翦: to kill'}}
  - first: 013-2a.29
    last: 013-3a.1
    opening: 至于八月
    translation: '13'
    vernacular: 連續八個月不下雨，國君用膳就不殺牲。年成不好，國君就穿麻布衣，插士所用的竹笏；關卡橋梁不收稅，山林湖澤只按時封禁而不徵賦，不興辦土木工程，大夫不得置辦新的車馬。
    readings:
      - {lemma: 雨, pinyin: yù}
      - {lemma: 衣, pinyin: yì}
  - first: 013-3a.2
    last: 013-4a.1
    opening: 卜人定龜
    translation: '16'
    vernacular: 占卜時，由卜人選定龜甲，由史審定灼出的裂紋，由國君判定兆象的吉凶。
  - first: 013-4a.2
    last: 013-5a.1
    opening: 君羔幦虎
    translation: '19'
    vernacular: 國君的齋車，車軾上蓋羔皮，用虎皮鑲邊；大夫的齋車蓋鹿皮，用豹皮鑲邊，上朝的車也是這樣；士的齋車也蓋鹿皮，用豹皮鑲邊。
    readings:
      - {lemma: 犆, context: 犆大, pinyin: zhí}
      - {lemma: 齊, context: 夫齊, pinyin: zhāi}
      - {lemma: 犆, context: 犆朝, pinyin: zhí}
      - {lemma: 齊, context: 士齊, pinyin: zhāi}
      - {lemma: 犆, occurrence: 3, pinyin: zhí}
  - first: 013-5a.2
    last: 013-5a.32
    opening: 君子之居
    translation: '22'
    vernacular: 君子平時坐著總是對著門，睡覺總是頭朝東。如果遇到狂風、迅雷、暴雨，一定改變神色，即使在夜裡也一定起來，穿戴好衣冠坐著。每天洗五次手，用淘稷的水洗頭，用淘粱的水洗臉；濕髮用白紋木的梳子梳，頭髮乾了用象牙梳子；洗過頭喝些酒，吃些點心，樂工就登堂唱歌。洗澡用兩條巾，上身用細葛布的，下身用粗葛布的。出了浴盆，踩在蒯草席上，用熱水沖腳，再踩到蒲席上，披上布衣吸乾身體，然後穿鞋，喝些飲料。將要到國君那裡去，前一天就齋戒，住在外寢，洗頭洗澡；家中的史送上象牙笏，他把想稟告的事、要回答的話和國君的命令記在上面。穿戴好以後，演習儀容，聽聽佩玉的聲音，然後出來，在自家的朝堂向家臣作揖，神采奕奕；登上車，更是容光煥發。
    readings:
      - {lemma: 衣, context: 衣服, pinyin: yì}
      - {lemma: 連, pinyin: liàn}
      - {lemma: 衣, context: 衣布, pinyin: yì}
      - {lemma: 觀, pinyin: guàn}
    variants:
      - lemma: 屨
        kind: textual
        text: 履
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「履」；先秦稱鞋為「屨」，漢代以後多稱「履」。
          en: The Shiwen records 履 in another copy, the word for shoes that displaced the older 屨 from Han times.
  - first: 013-5a.33
    last: 013-6a.1
    opening: 天子搢珽
    translation: '25'
    vernacular: 天子插的笏叫「珽」，四角方正，表示以方正對待天下。諸侯的叫「荼」，上端圓，下端方，表示對天子退讓。大夫的上端圓，下端也圓，表示處處都要退讓。
    readings:
      - {lemma: 荼, pinyin: shū, reason: {zh: 通「舒」, en: 'For 舒: a rounded tablet'}}
    variants:
      - lemma: 珽
        kind: textual
        text: 珵
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「珵」，本是美玉的名稱；「珽」是天子所執的玉笏。
          en: The Shiwen records 珵, the name of a fine jade; 珽 is the jade tablet of the Son of Heaven.
  - first: 013-6a.2
    last: 013-7a.1
    opening: 侍坐則必
    translation: '28'
    vernacular: 陪國君坐，一定要把坐席往後移；如果不能後移，也一定要往後坐，離開國君身旁。入席不從前面上去，因為那叫做踐踏坐席。閒坐時，離席的前沿留出一尺；讀書、吃飯時，就坐到同前沿相齊。盛菜的豆離席一尺。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 013-7a.2
    last: 013-7a.11
    opening: 若賜之食
    translation: '31'
    vernacular: 如果國君賜他吃飯，並把他當作客人，那就等國君叫他行食前的祭禮，然後才祭；他要先吃，把各種菜餚都嘗一遍，喝點飲料，等國君開始。如果另有嘗菜的人，就等國君吃了然後才吃，吃過一口飯，喝點飲料，再等著。
  - first: 013-7a.12
    last: 013-8a.1
    opening: 君命之羞
    translation: '34'
    vernacular: 國君叫他吃菜，先吃近處的；叫他各樣都嘗嘗，然後才可以隨意吃。凡是要嘗遠處的菜，一定從近處的順次吃過去。國君還沒有用手抹嘴表示吃飽，他不敢用湯水泡飯；國君吃完了，他再吃泡飯，泡飯吃三口。國君的飯菜撤下以後，他就拿著自己的飯和醬，出去交給隨從。
    readings:
      - {lemma: 從, pinyin: zòng}
  - first: 013-8a.2
    last: 013-9a.1
    opening: 凡侑食不
    translation: '37'
    vernacular: 凡是陪人吃飯，不把食物吃光；在別人家吃飯，不吃得太飽。只有水和酸漿不用來行食前的祭禮，如果連這些也祭，就顯得太卑屈了。
  - first: 013-9a.2
    last: 013-10a.1
    opening: 君若賜之
    translation: '40'
    vernacular: 國君如果賜酒，就離席再拜叩頭接過來，回到席上先祭，再喝；自己喝乾了等著，國君也喝乾了，然後把空杯交還。君子陪國君飲酒，接受第一杯時神色莊重，第二杯時和悅而恭敬；按禮到三杯為止，就愉快而恭順地退下。退下後跪著取鞋，到隱蔽的地方再穿，跪下左膝穿右腳，跪下右膝穿左腳。
    readings:
      - {lemma: 洒, pinyin: xiǎn}
      - {lemma: 言, context: 而言, pinyin: yín, reason: {zh: 通「誾」, en: 'For 誾: mild and respectful'}}
      - {lemma: 言, context: 言斯, pinyin: yín, reason: {zh: 通「誾」, en: 'For 誾: mild and respectful'}}
      - {lemma: 辟, pinyin: pì}
    variants:
      - lemma: 洒
        kind: textual
        text: 察
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「察」，解作明察的樣子；鄭玄本「洒如」則是肅敬的樣子。
          en: Wang Su reads 察, an alert look, where Zheng Xuan’s 洒 describes a grave and respectful one.
  - first: 013-10a.2
    last: 013-11a.1
    opening: 凡尊必上
    translation: '43'
    vernacular: 凡是陳設酒樽，一定把盛清水的放在上位。只有國君宴飲時，酒樽正對著國君；只有款待鄉野的人，才全都盛酒。大夫的酒樽放在旁側，用棜承托；士的酒樽放在旁側，用禁承托。
  - first: 013-11a.2
    last: 013-12a.1
    opening: 始冠緇布
    translation: '46'
    vernacular: 行冠禮時第一次加的是黑布冠，從諸侯以下都是這樣，行過禮就丟棄也可以。黑冠配朱紅絲帶，是天子初加的冠。黑布冠配彩色的垂帶，是諸侯初加的冠。黑冠配紅色絲帶，是諸侯齋戒時的冠。黑冠配青黑色絲帶，是士齋戒時的冠。白絹冠配黑色冠圈，是父親還在服喪、自己已經除服的孫輩戴的冠。白絹冠鑲白邊，是大祥祭以後戴的冠。這種冠的帶子垂下五寸，是罰游手好閒的人戴的；黑冠配白色冠圈，是不被錄用的人戴的。閒居時的冠，冠圈連在冠上，從天子以下都一樣，有事時才加上垂帶。五十歲的人送葬，不必讓腰間的麻帶散垂；父母去世後，不再戴垂髦；白布冠不加垂帶。黑冠配紫色垂帶，是從魯桓公開始的。
    readings:
      - {lemma: 冠, context: 冠緇, pinyin: guàn}
      - {lemma: 冠, context: 冠而, pinyin: guàn}
      - {lemma: 齊, context: 侯之齊, pinyin: zhāi}
      - {lemma: 齊, context: 士之齊, pinyin: zhāi}
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 散, pinyin: sǎn}
  - first: 013-12a.2
    last: 013-12a.13
    opening: 朝玄端夕
    translation: '49'
    vernacular: 早上穿黑色禮服，傍晚穿深衣。深衣的腰圍是袖口周長的三倍，下襬是腰圍的兩倍，衣襟在旁邊，袖子寬得可以讓胳膊肘轉動。長衣和中衣的袖子，再接長一尺。曲領寬二寸，袖口寬一尺二寸，鑲邊寬一寸半。外衣是布的，裡面的中衣卻用絲綢，是不合禮的。
    readings:
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 齊, pinyin: zī}
      - {lemma: 要, pinyin: yāo}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 緣, pinyin: yuàn}
  - first: 013-12a.14
    last: 013-12a.17
    opening: 士不衣織
    translation: '52'
    vernacular: 士不穿先染絲再織成的料子，離開了國君的人，衣和裳不用兩種顏色。上衣用青、赤、黃、白、黑這些正色，下裳用調配出來的間色。
    readings:
      - {lemma: 衣, context: 衣織, pinyin: yì}
      - {lemma: 織, pinyin: zhì}
      - {lemma: 間, pinyin: jiàn}
  - first: 013-12a.18
    last: 013-12a.21
    opening: 非列采不
    translation: '55'
    vernacular: 衣裳不是正式的配色，不能進國君的門；單穿葛布衣，不能進國君的門；把皮裘露在外面，不能進國君的門；掩住皮裘上的裼衣不露出來，也不能進國君的門。
    readings:
      - {lemma: 振, pinyin: zhěn, reason: {zh: 通「袗」, en: 'For 袗: unlined'}}
  - first: 013-12a.22
    last: 013-13a.1
    opening: 纊為繭縕
    translation: '58'
    vernacular: 絮新絲綿的衣服叫「繭」，絮舊絮的叫「袍」，沒有裡子的單衣叫「絅」，有裡子而不絮的帛衣叫「褶」。
    readings:
      - {lemma: 褶, pinyin: dié}
  - first: 013-13a.2
    last: 013-13a.9
    opening: 朝服之以
    translation: '61'
    vernacular: 用白絹做朝服，是從季康子開始的。孔子說：「上朝要穿朝服，每月初一行完告朔禮，然後才換上它。」又說：「國家還沒有走上正道，就不把禮服置備得那麼齊全。」
  - first: 013-13a.10
    last: 013-14a.6
    opening: 唯君有黼
    translation: '64'
    vernacular: 只有國君才有黑白相間的皮裘，在秋獵誓師時穿；穿天子祭天的大裘，不是古制。國君穿狐腋白毛的皮裘，外面罩錦衣。國君右邊的衛士穿虎皮裘，左邊的穿狼皮裘。士不穿狐白裘。
    readings:
      - {lemma: 省, pinyin: xiǎn, reason: {zh: 通「獮」, en: 'For 獮: autumn hunt'}}
      - {lemma: 衣, context: 君衣, pinyin: yì}
      - {lemma: 衣, context: 不衣, pinyin: yì}
  - first: 013-14a.7
    last: 013-14a.16
    opening: 君子狐青
    translation: '67'
    vernacular: 君子穿青狐裘，用豹皮飾袖口，外面罩黑色的綢衣；穿小鹿皮裘，用青色野狗皮飾袖口，外面罩蒼黃色的衣；穿羔皮裘，用豹皮裝飾，外面罩黑衣；穿黃狐裘，外面罩黃衣。狐裘外罩錦衣，是諸侯的服裝。
    readings:
      - {lemma: 褎, context: 褎玄, pinyin: xiù}
      - {lemma: 褎, context: 褎絞, pinyin: xiù}
      - {lemma: 絞, pinyin: xiáo}
  - first: 013-14a.17
    last: 013-15a.1
    opening: 犬羊之裘
    translation: '70'
    vernacular: 狗皮、羊皮的裘不加裼衣，不須文飾的場合也不露裼衣。皮裘外露出裼衣，是為了顯示華美。弔喪時就掩上，因為不能盡情修飾；在國君面前就露出來，是要盡量修飾。掩上外衣，是把華美遮蓋起來。所以尸要掩上，手拿玉和龜甲時要掩上；行完禮沒有事了，就露出來，不敢再遮蓋。
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 013-15a.2
    last: 013-15a.24
    opening: 笏天子以
    translation: '73'
    vernacular: 笏，天子用美玉，諸侯用象牙，大夫用鯊魚皮裝飾的竹子，士用竹子，下端可以鑲象牙。朝見天子和參加射禮，都不能放下笏；進入太廟而放下笏，不是古制。服小功之喪不放下笏，只在殮殯時去冠束髮，才放下。插笏的時候一定要洗手，此後即使在朝廷上拿東西，也不用再洗了。凡是在國君面前有所指點比畫，就用笏；到國君面前接受命令，就寫在笏上。笏是處處都用得著的，所以加以裝飾。笏長二尺六寸，中間寬三寸，兩端收窄，減去六分之一。
    readings:
      - {lemma: 須, pinyin: bān, reason: {zh: 通「斑」, en: 'For 斑: mottled skin'}}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 說, context: 無說, pinyin: tuō}
      - {lemma: 說, context: 廟說, pinyin: tuō}
      - {lemma: 說, context: 不說, pinyin: tuō}
      - {lemma: 免, pinyin: wèn}
      - {lemma: 說, context: 說之, pinyin: tuō}
      - {lemma: 有, context: 有六, pinyin: yòu}
      - {lemma: 殺, pinyin: shài}
  - first: 013-15a.25
    last: 013-15a.33
    opening: 而素帶終
    translation: {lines: '85', startsAt: (A ruler) wore, supplied: All used a silk cord for the fastening loops.}
    vernacular: 諸侯用白絹的大帶，通體鑲邊；大夫用白絹的大帶，只在下垂的部分鑲邊；士用熟絹的帶，兩邊縫合，只在下端鑲邊；隱居的士用錦帶，學生用生絹帶。束帶打結的地方，都用絲帶繫住。
    readings:
      - {lemma: 辟, context: 辟大, pinyin: pí, reason: {zh: 通「紕」, en: 'For 紕: a border'}}
      - {lemma: 辟, context: 辟垂, pinyin: pí, reason: {zh: 通「紕」, en: 'For 紕: a border'}}
      - {lemma: 率, pinyin: lǜ}
      - {lemma: 辟, context: 辟居, pinyin: pí, reason: {zh: 通「紕」, en: 'For 紕: a border'}}
  - first: 013-15a.34
    last: 013-15a.42
    opening: 韠君朱大
    translation: '76'
    vernacular: 蔽膝，國君用朱紅的，大夫用白色的，士用赤黑色的熟皮。形制有圓角、削角、直邊的不同：天子的四邊都直，公侯的上下都是方角，大夫的下端方而上端削去稜角，士的上下都是正直的。
    readings:
      - {lemma: 爵, pinyin: què}
      - {lemma: 殺, pinyin: shài}
  - first: 013-15a.43
    last: 013-15a.48
    opening: 韠下廣二
    translation: '79'
    vernacular: 蔽膝下端寬二尺，上端寬一尺，長三尺，上面的頸寬五寸，兩肩和繫它的革帶都寬二寸。
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 013-15a.49
    last: 013-15a.57
    opening: 大夫大帶
    translation: '91'
    vernacular: 大夫的大帶寬四寸。帶子的鑲邊，國君用朱紅和綠色，大夫用黑色和黃色，士用黑色；士的帶寬二寸，繞腰兩圈，也合四寸。凡是兩邊縫合的帶子，都不露針腳。
    readings:
      - {lemma: 辟, pinyin: pí, reason: {zh: 通「紕」, en: 'For 紕: a border'}}
      - {lemma: 率, pinyin: lǜ}
  - first: 013-15a.58
    last: 013-15a.60
    opening: 一命縕韍
    translation: '82'
    vernacular: 受一命的，用赤黃色的蔽膝，佩黑色的玉珩；受二命的，用紅色的蔽膝，佩黑色的玉珩；受三命的，用紅色的蔽膝，佩青色的玉珩。
    readings:
      - {lemma: 縕, pinyin: wēn}
      - {lemma: 幽, context: 幽衡再, pinyin: yǒu, reason: {zh: 通「黝」, en: 'For 黝: black'}}
      - {lemma: 幽, context: 幽衡三, pinyin: yǒu, reason: {zh: 通「黝」, en: 'For 黝: black'}}
  - first: 013-15a.61
    last: 013-15a.63
    opening: 天子素帶
    translation: {lines: '85', endsBefore: (A ruler) wore}
    vernacular: 天子用白絹的大帶，朱紅的襯裡，通體鑲邊。
    readings:
      - {lemma: 辟, pinyin: pí, reason: {zh: 通「紕」, en: 'For 紕: a border'}}
  - first: 013-15a.64
    last: 013-15a.65
    opening: 王后褘衣
    translation: {lines: '94', endsBefore: (The wife of a count}
    vernacular: 王后穿畫著五彩野雞的褘衣，諸侯的夫人穿畫著青色野雞的揄狄。
  - first: 013-15a.66
    last: 013-15a.74
    opening: 三寸長齊
    translation: '88'
    vernacular: 繫帶的絲帶寬三寸，長度同大帶相齊。大帶下垂部分的長度，士是三尺，府中的小吏是二尺五寸。子游說：「把腰帶以下分成三份，下垂的大帶佔兩份。」下垂的大帶、蔽膝和繫帶的絲帶，三樣一般長。
    readings:
      - {lemma: 長, context: 長齊, pinyin: cháng}
      - {lemma: 長, context: 長制, pinyin: cháng}
      - {lemma: 有, context: 有司, pinyin: yòu}
      - {lemma: 有, context: 有五, pinyin: yòu}
      - {lemma: 參, pinyin: sān}
  - first: 013-15a.75
    last: 013-15a.80
    opening: 君命屈狄
    translation: {lines: '94', startsAt: (The wife of a count}
    vernacular: 子爵、男爵的夫人受了王后的任命，穿只刻出野雞形狀而不加彩畫的闕狄。受二命的卿，妻子穿黃色的鞠衣；受一命的大夫，妻子穿白色的襢衣；士的妻子穿黑色的褖衣。只有世婦在獻繭時另外受命，其他婦人都隨丈夫的等級。
    readings:
      - {lemma: 屈, pinyin: què, reason: {zh: 通「闕」, en: 'For 闕: plain pheasant robe'}}
      - {lemma: 褘, pinyin: jū, reason: {zh: 通「鞠」, en: 'For 鞠: yellow robe'}}
  - first: 013-15a.81
    last: 013-15a.87
    opening: 凡侍於君
    translation: '97'
    vernacular: 凡是侍立在國君身邊，要彎身使大帶下垂，腳像踩著衣裳的下襬，下巴像屋檐一樣前傾，兩手下垂相拱；目光向下，而留神聽上面說話；看國君時，目光在腰帶到衣領之間；聽的時候，把左耳朝著國君。
    readings:
      - {lemma: 齊, pinyin: zī}
      - {lemma: 鄉, pinyin: xiàng}
  - first: 013-15a.88
    last: 013-16a.1
    opening: 凡君召以
    translation: '100'
    vernacular: 國君召見臣子，用三個符節。用兩個符節來召，就要跑著去；用一個，就要快步去。在官署裡，不等穿好鞋；在外面，不等備好車。
  - first: 013-16a.2
    last: 013-16a.6
    opening: 士於大夫
    translation: '103'
    vernacular: 士對於來訪的大夫，不敢下拜迎接，只在送別時下拜。士去見尊者，先在門外下拜，再進去見面；如果對方答拜，就趕快避開。
  - first: 013-16a.7
    last: 013-17a.1
    opening: 士於君所
    translation: '106'
    vernacular: 士在國君面前說話，提到已故的大夫，就稱謚號或者字，提到士就稱名。同大夫說話，提到士稱名，提到別的大夫稱字。在大夫那裡，避國君的諱，不避自己的家諱。凡是祭祀不避諱，在宗廟裡不避諱，教學和誦讀文書不避諱。
  - first: 013-17a.2
    last: 013-17a.4
    opening: 古之君子
    translation: '109'
    vernacular: 古代的君子一定佩玉，右邊的玉發出徵聲和角聲，左邊的發出宮聲和羽聲。
    readings:
      - {lemma: 徵, pinyin: zhǐ}
      - {lemma: 角, pinyin: jué}
  - first: 013-17a.5
    last: 013-18a.1
    opening: 趨以采齊
    translation: '112'
    vernacular: 快步走時合著《采齊》的節拍，慢步走時合著《肆夏》的節拍。回身要合乎圓規，轉彎要合乎矩尺；前進時身體微俯，後退時身體微仰，這樣佩玉才鏘鏘作響。所以君子在車上，就聽到車鈴的和聲，走路時就有佩玉鳴響，因此邪僻的念頭無從進入心中。
    readings:
      - {lemma: 齊, pinyin: cí, reason: {zh: 通「薺」, en: 'For 薺: the piece Cai Ci'}}
      - {lemma: 還, context: 周還, pinyin: xuán}
      - {lemma: 中, context: 中規, pinyin: zhòng}
      - {lemma: 還, context: 折還, pinyin: xuán}
      - {lemma: 中, context: 中矩, pinyin: zhòng}
      - {lemma: 辟, pinyin: pì}
    variants:
      - lemma: 辟
        kind: textual
        text: 僻
        witness: jingdian-shiwen
        note:
          zh: 別本作「僻」，可見「非辟」是邪僻。
          en: Another copy has 僻, confirming the sense “perverse.”
  - first: 013-18a.2
    last: 013-18a.7
    opening: 君在不佩
    translation: '115'
    vernacular: 太子在國君面前不讓佩玉作響，把左邊的佩玉結起來，右邊佩帶日用的東西。閒居時就把佩玉放開，上朝時就結起來；齋戒時把絲帶屈折起來結住佩玉，繫赤黑色的蔽膝。
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 爵, pinyin: què}
  - first: 013-18a.8
    last: 013-19a.1
    opening: 凡帶必有
    translation: '118'
    vernacular: 凡是繫帶，一定有佩玉，只有服喪時不佩。佩玉中間有一塊碰擊發聲的衝牙。君子沒有變故，玉不離身，因為君子用玉來比擬德行。天子佩白玉，用黑色絲帶；公侯佩山青色的玉，用朱紅絲帶；大夫佩水蒼色的玉，用深黑絲帶；太子佩美玉，用青黑色絲帶；士佩似玉的美石，用赤黃色絲帶。孔子佩直徑五寸的象牙環，用青黑色絲帶。
    readings:
      - {lemma: 純, pinyin: zī, reason: {zh: 通「緇」, en: 'For 緇: black'}}
      - {lemma: 縕, pinyin: wēn}
    famousLines:
      - {lemma: 君子無故玉不去身君子於玉比德焉, english: 'A gentleman never takes off his jade without cause, for in jade he sees the likeness of virtue.'}
  - first: 013-19a.2
    last: 013-20a.1
    opening: 童子之節
    translation: {lines: '121', supplied: 'As for the loose ends of the ties and the sash, one who had work to do gathered them in his hand, and held them to his breast when he ran.'}
    vernacular: 兒童的裝束是：黑布衣，用錦鑲邊，用錦做大帶和繫帶的紐，用錦束髮，都是朱紅色的錦。繫帶剩餘的部分和下垂的大帶，勞作的人有事時就收起來，奔跑時就抱在懷裡。兒童不穿皮裘，不穿絲綢，鞋頭不加裝飾，不服緦麻。到喪家幫忙時不繫麻絰，沒有事就站在主人的北邊，面朝南。去見老師，要跟著成年人進去。
    readings:
      - {lemma: 緣, pinyin: yuàn}
      - {lemma: 肆, pinyin: yì, reason: {zh: 通「肄」, en: 'For 肄: remainder'}}
      - {lemma: 見, pinyin: xiàn}
  - first: 013-20a.2
    last: 013-21a.1
    opening: 侍食於先
    translation: '124'
    vernacular: 陪老師或者爵位比自己高的人吃飯，要後行食前的祭禮，而先嘗飯。客人行祭禮，主人推辭說：「不值得祭。」客人用湯水泡飯，表示吃得很好，主人就謙稱飯菜粗疏。主人親自擺上醬，客人就要親自撤下。同住一屋的人吃飯，不分賓主，由一個人撤下食具。臨時聚在一起吃飯的人，也由一個人撤。凡是平常吃飯，婦人不撤食具。
  - first: 013-21a.2
    last: 013-21a.12
    opening: 食棗桃李
    translation: {lines: '127', supplied: 'One who had work to do gathered them in his hand, and held them to his breast when he ran.'}
    vernacular: 吃棗、桃、李，不把核扔在地上。吃瓜，用靠瓜蒂的一圈來祭，吃中間的，丟掉手拿的部分。凡是吃果子，要在君子之後；吃煮熟的東西，要在君子之前先嘗。有喜慶的事，如果不是國君有所賞賜，就不去道賀。「有憂患的人」，這句下面有脫漏。勞作的人有事時就把衣帶收起來，奔跑時就抱在懷裡。
  - first: 013-21a.13
    last: 013-21a.15
    opening: 孔子食於
    translation: '130'
    vernacular: 孔子在季氏家吃飯，不說推辭的客氣話，沒有吃肉就用湯水泡飯了。
  - first: 013-21a.16
    last: 013-22a.1
    opening: 君賜車馬
    translation: '133'
    vernacular: 國君賜給車馬，要乘著去拜謝；賜給衣服，要穿著去拜謝；此後國君沒有發話，就不敢再乘再穿。國君有賞賜，要叩頭，把左手按在右手上，頭和手都觸到地；賞賜的是酒肉，就不必第二天再去拜謝。凡是賞賜，對君子和對小人不在同一天。
  - first: 013-22a.2
    last: 013-22a.12
    opening: 凡獻於君
    translation: '136'
    vernacular: 凡是向國君進獻東西，大夫派家宰去，士親自去，送出時都要再拜叩頭。向國君進獻熟食，要附上辛辣的菜、桃枝和笤帚來辟邪；獻給大夫，去掉笤帚；獻給士，再去掉辛辣的菜。都送到掌管膳食的人那裡。大夫不親自去拜獻，是因為怕國君向自己答禮。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 013-22a.13
    last: 013-22a.23
    opening: 大夫拜賜
    translation: '139'
    vernacular: 大夫拜謝國君的賞賜，拜過就退下；士要等到傳出「知道了」的回話才退下，又拜一次，國君不答拜。大夫親自賞賜士，士下拜接受，又到大夫家去拜謝。所賜的如果是衣服，不必穿著去拜。地位相等的人送來東西，自己當時不在家，就要到對方家裡去拜謝。
    variants:
      - lemma: 敵
        kind: textual
        text: 適
        witness: jingdian-shiwen
        note:
          zh: 別本作「適」，讀同「敵」，指地位對等的人，並非仇敵。
          en: Another copy has 適, read like 敵. Both mean a social equal here, not an enemy.
  - first: 013-22a.24
    last: 013-23a.1
    opening: 凡於尊者
    translation: '142'
    vernacular: 凡是向尊者進獻東西，不敢直接說是獻給他的。士不敢接受大夫親自來道賀，下大夫可以接受上大夫的道賀。父親在世，對別人行禮要用父親的名義；有人送給自己東西，就用父親的名義拜謝。
  - first: 013-23a.2
    last: 013-24a.1
    opening: 禮不盛服
    translation: '145'
    vernacular: 禮不隆重，就不掩上外衣。所以祭天時穿大裘不露裼衣，乘坐祭天的車，沿途不扶軾致敬。
  - first: 013-24a.2
    last: 013-24a.11
    opening: 父命呼唯
    translation: '148'
    vernacular: 父親呼喚，要應「唯」而不應「諾」，手裡拿著東西就放下，嘴裡含著食物就吐出來，要跑過去，而不只是快步走。父母年老，出門不改變去處，回來不超過說定的時間。父母生病，就面帶憂色，顧不上儀容。這些是孝子起碼的禮節。
    readings:
      - {lemma: 唯, pinyin: wěi}
  - first: 013-24a.12
    last: 013-25a.1
    opening: 父沒而不
    translation: '151'
    vernacular: 父親去世以後，不忍心讀父親的書，因為上面還留著他手上的汗澤；母親去世以後，不忍心用她的杯碗喝水，因為上面還留著她口中的氣息。
  - first: 013-25a.2
    last: 013-27a.1
    opening: 君入門介
    translation: '154'
    vernacular: 來訪的國君進門，首席副使挨著門中央的短木走，大夫走在門柱和短木之間，做副使的士挨著門柱走。來聘問的使臣進門，不走正中，不踩門檻；辦公事從短木的西邊進，辦私事從短木的東邊進。
  - first: 013-27a.2
    last: 013-28a.1
    opening: 君與尸行
    translation: '157'
    vernacular: 國君和尸走路，後腳的腳印壓著前腳的一半；大夫的腳印前後相接；士的兩個腳印之間空一腳的距離。緩步趨行都用這種步法。急步趨行就要抬起腳來，但手腳不要搖擺。轉著腳小步走，不抬腳，衣裳的下襬像流水一樣貼地移動，在席上也是這樣。端正地快走，下巴像屋檐一樣前傾，路線像箭一樣直；急走時，鞋子頻頻提起。拿著龜甲或玉，就抬起腳尖，拖著腳跟，步子細碎而謹慎。
    readings:
      - {lemma: 圈, pinyin: juǎn}
      - {lemma: 齊, pinyin: zī}
  - first: 013-29a.1
    last: 013-32a.1
    opening: 凡行容愓
    translation: '160'
    vernacular: 凡是在路上行走，姿態要挺直而迅捷。在宗廟裡要恭敬誠懇，在朝廷上要莊重安詳。君子的儀容從容舒緩，見到所尊敬的人就謙謹收斂。腳步要穩重，兩手要恭敬，目光要端正，嘴不要亂動，聲音要平靜，頭要端直，呼吸要輕緩，站立要顯出有德的樣子，神色要莊重，坐著要像祭祀中的尸那樣端正。閒居和吩咐人的時候，要溫和。
    readings:
      - {lemma: 愓, context: 容愓, pinyin: shāng}
      - {lemma: 愓, context: 愓廟, pinyin: shāng}
      - {lemma: 齊, context: 齊遬, pinyin: zhāi}
    famousLines:
      - {lemma: 足容重手容恭目容端, english: 'Let the step be steady, the hands respectful, the gaze direct.'}
  - first: 013-32a.2
    last: 013-35a.1
    opening: 凡祭容貌
    translation: '163'
    vernacular: 凡是祭祀，容貌神色要像見到了所祭的人。居喪時，體態疲憊，神色憂鬱，目光驚惶而模糊，說話細弱無力。在軍中，體態果敢剛毅，說話嚴厲有威，神色嚴肅，目光清澈明察。站立的姿態要謙卑，但不要諂媚，頭頸一定端正；像山一樣屹立，該動的時候才動；體內充滿旺盛的氣，像陽氣溫養萬物一樣散發出來，神色像玉一樣溫潤不變。
    readings:
      - {lemma: 顛, context: 容顛, pinyin: tián, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 顛, context: 顛視, pinyin: tián, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 詻, context: 容詻, pinyin: è}
      - {lemma: 詻, context: 詻色, pinyin: è}
      - {lemma: 辨, pinyin: biǎn, reason: {zh: 通「貶」, en: 'For 貶: to humble'}}
      - {lemma: 顛, context: 顛實, pinyin: tián, reason: {zh: 通「闐」, en: 'For 闐: to fill'}}
    variants:
      - lemma: 視
        context: 顛視
        kind: textual
        text: 目
        witness: jingdian-shiwen
        note:
          zh: 別本作「目容」，與上文「目容端」用字相同，指眼神。
          en: Another copy has 目, “eyes,” for 視, “gaze,” matching the earlier list of points of bearing.
  - first: 013-35a.2
    last: 013-35a.27
    opening: 凡自稱天
    translation: '166'
    vernacular: 凡是自稱，天子稱「予一人」，統領一方的伯稱「天子之力臣」。諸侯對天子，稱「某地的守臣某」；在邊境的，稱「某方屏障之臣某」。對地位相等以及更低的人，稱「寡人」；小國的國君稱「孤」，替他傳話的人也稱他「孤」。上大夫對國君稱「下臣」，傳話的人對別國稱他「寡君之老」；下大夫自稱名，傳話的人稱他「寡大夫」。太子自稱名，傳話的人稱他「寡君的嫡子」；國君的庶子稱「臣孽」。士自稱「供驛傳奔走的臣子」，對別的大夫稱「外私」。大夫因私事出使，由家臣傳話，就稱他的名；因公事而由國君的士傳話，就稱「寡大夫」或「寡君之老」。大夫正式出訪，一定同國君的士一起去，讓他做副使。
    readings:
      - {lemma: 守, pinyin: shòu}
      - {lemma: 適, pinyin: dí}
      - {lemma: 傳, pinyin: zhuàn}
      - {lemma: 賓, pinyin: bìn}
