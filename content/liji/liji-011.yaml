section: liji-origins
title: {zh: 禮器, en: Ritual as an Instrument}
aliases: [禮時為大, 松柏有心, 甘受和白受采, Li Qi]
translationSource: corpus/liji/liji010.txt
introduction:
  zh: 禮好比器具，能使人成材。本篇提出禮以忠信為本、以合乎時代為大，再用一連串對照說明：禮有時以多、大、高、文為貴，有時又以少、小、低、素為貴，關鍵在於「稱」，即恰如其分。篇末子路改進祭禮的故事，是這個道理的實例。
  en: Ritual is a tool that forms character, rooted in good faith and answerable first to its times. A run of paired examples shows that it sometimes prizes the many, large, high and ornate, and sometimes the few, small, low and plain. What matters is fitness, as Zilu shows in the closing story.
anthology: 季氏家祭祖，向來天不亮就開始，白天做不完，又點起火燭接著做。再恭敬的人也撐不住，執事的東倒西歪，反而成了大不敬。後來輪到子路主持，他讓室內的祭品在門口交接，堂上的在臺階邊交接，省去來回奔走，天亮開始，傍晚便結束了。孔子聽說後很高興：誰說仲由不懂禮呢？禮的好壞，原不在排場大小。
corrections:
  - {segment: 010-25a.6, old: 循, new: 脩, reason: 'Received reading, as in siku-liji.'}
retained:
  - {segment: 010-32a.2, text: 大廟之內敬矣, reason: 大 is the old spelling of 太.}
translationCorrections:
  - {line: 49, old: say be commits, new: say he commits, reason: Transcription error.}
  - {line: 49, old: multitude's fall, new: multitudes fall, reason: Transcription error.}
  - {line: 31, old: 'which, had been', new: which had been, reason: Transcription error.}
  - {line: 10, old: men;-according, new: men; according, reason: Transcription error.}
  - {line: 70, old: 'days:-all', new: 'days: all', reason: Transcription error.}
paragraphs:
  - first: 010-1a.3
    last: 010-2a.1
    opening: 禮器是故
    translation: '4'
    vernacular: 把禮當作修身的器具，所以品行十分完備。十分完備，就是盛大的德。禮能消除邪僻，增進美好的本質。用在自身就端正，用在事上就通行。禮對於人，就像竹子有青皮，就像松柏有堅實的心。這兩樣佔有了天下萬物的大節，所以歷經四季而不改換枝葉。因此君子有禮，就能在外與人和諧，在內沒有怨恨，於是人們無不歸心於他的仁愛，鬼神也樂於享用他的德行。
  - first: 010-2a.2
    last: 010-3a.1
    opening: 先王之立
    translation: '7'
    vernacular: 先王制定禮，有根本，有文采。忠信，是禮的根本；合宜的條理，是禮的文采。沒有根本，禮就不能成立；沒有文采，禮就不能施行。
  - first: 010-3a.2
    last: 010-4a.1
    opening: 禮也者合
    translation: '10'
    vernacular: 禮，要合乎天時，配合地利，順應鬼神，切合人心，使萬物各得其理。天的四時各有所生，土地各有所宜，人的職官各有所能，萬物各有所用。所以不是當令所生、不是本地所產的東西，君子不用來行禮，鬼神也不享用。住在山裡卻用魚鱉行禮，住在水邊卻用鹿和豬行禮，君子說這是不懂禮。所以一定要根據立國的賦稅收入，來定禮的大綱；禮的大類，要依據土地的廣狹；禮的厚薄，要依據年成的好壞。因此即使收成大減，民眾也不恐懼，這是由於在上的人制禮有節度。
    readings:
      - {lemma: 殺, pinyin: shài}
  - first: 010-4a.2
    last: 010-9a.1
    opening: 禮時為大
    translation: '13'
    vernacular: 禮，以合乎時代為最重要，其次是順乎倫常，其次是區別對象，其次是合乎事宜，其次是與身分相稱。堯傳位給舜，舜傳位給禹；湯放逐桀，武王討伐紂，這是時代不同。《詩》說：「並非急於實現自己的謀劃，而是追念祖先，來盡孝道。」天地的祭祀，宗廟的祭事，父子的道理，君臣的道義，這是倫常。社稷山川的祭事，鬼神的祭祀，這是對象各有不同。喪葬祭祀的費用，賓客的交往，這是合乎事宜。用羊羔、小豬來祭，助祭的眾官都能分到祭肉；用牛羊豬三牲來祭，也不一定有剩餘，這就叫做相稱。諸侯把龜當作寶物，把圭當作信物。大夫家不藏寶龜，不藏圭，不建有樓臺的門，說的就是要相稱。
    readings:
      - {lemma: 稱, context: 稱次, pinyin: chèn}
      - {lemma: 革, pinyin: jí}
      - {lemma: 稱, context: 謂稱, pinyin: chèn}
      - {lemma: 稱, context: 有稱, pinyin: chèn}
    famousLines:
      - {lemma: 禮時為大, english: 'In ritual, the times matter most.'}
  - first: 010-9a.2
    last: 010-10a.1
    opening: 禮有以多
    translation: '16'
    vernacular: 禮，有以多為貴的：天子七座廟，諸侯五座，大夫三座，士一座。天子用餐有二十六個豆，上公十六個，諸侯十二個，上大夫八個，下大夫六個。諸侯出行有七個副使，受七套牛羊豬的款待；大夫有五個副使，受五套。天子的坐席鋪五層，諸侯的坐席鋪三層，大夫兩層。天子去世，七個月下葬，棺下的墊和椁上的蓋各五層，用八把翣扇；諸侯五個月下葬，三層，六把翣扇；大夫三個月下葬，兩層，四把翣扇。這是以多為貴。
    readings:
      - {lemma: 重, context: 重大, pinyin: chóng}
      - {lemma: 重, context: 重六, pinyin: chóng}
  - first: 010-10a.2
    last: 010-11a.1
    opening: 有以少為
    translation: '19'
    vernacular: 有以少為貴的：天子沒有副使。祭天只用一頭牛。天子到諸侯國，諸侯只用一頭小牛供膳。諸侯互相朝見，只敬鬱金香酒，不進籩豆盛的食物。大夫來聘問，行禮卻用乾肉和肉醬。天子吃一口飯就說飽了，諸侯吃兩口，大夫和士吃三口，靠勞力吃飯的人沒有定數。祭天的大車，馬的腹帶和頸帶只有一圈彩飾，次一等的車卻有七圈。圭、璋單獨進獻，琥、璜卻要隨著酒爵一起送。祭鬼神只鋪一層席。諸侯上朝，對大夫一個一個地作揖，對士則一起作一次揖。這是以少為貴。
    readings:
      - {lemma: 少, context: 有以少, pinyin: shǎo}
      - {lemma: 繁, context: 繁纓一, pinyin: pán}
      - {lemma: 繁, context: 繁纓七, pinyin: pán}
      - {lemma: 單, pinyin: dān}
      - {lemma: 少, context: 此以少, pinyin: shǎo}
    variants:
      - lemma: 犢
        kind: textual
        text: 特
        witness: jingdian-shiwen
        note:
          zh: 別本作「特」，指單獨一頭牲；今本「犢」強調是小牛。
          en: Another copy has 特, a single victim; the received 犢 specifies a calf.
  - first: 010-11a.2
    last: 010-12a.1
    opening: 有以大為
    translation: '22'
    vernacular: 有以大為貴的：宮室的規模，器皿的尺寸，棺椁的厚度，墳丘的大小，地位越高就越大。這是以大為貴。
    readings:
      - {lemma: 量, pinyin: liàng}
  - first: 010-12a.2
    last: 010-13a.1
    opening: 有以小為
    translation: '25'
    vernacular: 有以小為貴的：宗廟的祭祀，地位高的用一升的爵獻酒，地位低的用五升的散獻酒；尊者舉三升的觶，卑者舉四升的角。子爵、男爵行五獻之禮，盛酒的器具，門外用最大的缶，門內用壺，國君用最小的瓦甒。這是以小為貴。
    readings:
      - {lemma: 散, pinyin: sǎn}
  - first: 010-13a.2
    last: 010-14a.1
    opening: 有以高為
    translation: '28'
    vernacular: 有以高為貴的：天子的堂高九尺，諸侯七尺，大夫五尺，士三尺。天子、諸侯的門上建有樓臺。這是以高為貴。
  - first: 010-14a.2
    last: 010-15a.1
    opening: 有以下為
    translation: '31'
    vernacular: 有以低為貴的：最恭敬的祭天之禮不在壇上，而是掃淨地面來祭。天子、諸侯的酒樽不用托架，大夫、士卻用棜和禁把酒樽架起來。這是以低為貴。
  - first: 010-15a.2
    last: 010-16a.1
    opening: 禮有以文
    translation: '34'
    vernacular: 禮有以文飾為貴的：天子穿畫龍的袞服，諸侯的禮服繡斧形花紋，大夫的繡兩弓相背的花紋，士只穿黑色上衣、淺紅下裳。天子的冕，用紅綠絲繩穿玉，有十二串，諸侯九串，上大夫七串，下大夫五串，士三串。這是以文飾為貴。
  - first: 010-16a.2
    last: 010-16a.10
    opening: 有以素為
    translation: '37'
    vernacular: 有以樸素為貴的：最恭敬的禮沒有文飾，在父親的親族面前不講究儀容，天子的大圭不加雕刻，祭祀的肉汁不調味，祭天的大車不加裝飾，只鋪蒲草席，牛形的酒樽用粗布覆蓋，舀酒用白紋木做的勺。這是以樸素為貴。
    readings:
      - {lemma: 琢, pinyin: zhuàn, reason: {zh: 通「瑑」, en: 'For 瑑: to carve in relief'}}
      - {lemma: 越, pinyin: huó}
      - {lemma: 犧, pinyin: suō}
    variants:
      - lemma: 琢
        kind: textual
        text: 瑑
        witness: jingdian-shiwen
        note:
          zh: 別本作「瑑」，指玉器上凸起的雕紋；鄭玄也認為「琢」是誤字。
          en: Another copy has 瑑, relief carving on jade. Zheng Xuan also thought 琢 a mistake.
  - first: 010-16a.11
    last: 010-17a.1
    opening: 孔子曰禮
    translation: '40'
    vernacular: 孔子說：「禮，不可不仔細體察！禮有種種不同，該少的不能增加，該多的不能減省。」說的就是這個意思。這是說要相稱。
    readings:
      - {lemma: 殺, pinyin: shài}
      - {lemma: 稱, pinyin: chèn}
  - first: 010-17a.2
    last: 010-17a.9
    opening: 禮之以多
    translation: '43'
    vernacular: 禮以多為貴，是因為心思向外表現。王者的德發揚出來，普及萬物，治理的事物極其廣博，像這樣，能不以多為貴嗎？所以君子樂於把德表現出來。
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 010-17a.10
    last: 010-18a.1
    opening: 禮之以少
    translation: '46'
    vernacular: 禮以少為貴，是因為心思向內收斂。天地之德化生萬物，極其細密精微，看遍天下的東西，沒有一樣可以同這種德相稱，像這樣，能不以少為貴嗎？所以君子特別慎重於內心的誠敬。
    readings:
      - {lemma: 少, context: 之以少, pinyin: shǎo}
      - {lemma: 稱, pinyin: chèn}
      - {lemma: 少, context: 不以少, pinyin: shǎo}
  - first: 010-18a.2
    last: 010-20a.10
    opening: 古之聖人
    translation: '49'
    vernacular: 古代的聖人，以內心的誠敬為尊，以外在的表現為樂，以少為貴，以多為美。所以先王制定禮，不可以增多，不可以減少，只求相稱。因此大夫以上用牛羊豬三牲祭祀，叫做合禮；普通的士用三牲祭祀，叫做盜竊。管仲用雕花的簋、朱紅的帽帶，斗栱刻成山形，梁上短柱畫著水草，君子認為太過分了。晏平仲祭祀祖先，小豬的前腿小得蓋不滿豆。他穿戴洗過的舊衣舊冠上朝，君子認為太小氣了。所以君子行禮，不可不慎重；禮是眾人的綱紀，綱紀散了，眾人就亂了。孔子說：「我作戰就能取勝，祭祀就能得福，大概是掌握了其中的道理。」
    readings:
      - {lemma: 樂, pinyin: lè}
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 稱, pinyin: chèn}
    variants:
      - lemma: 匹
        kind: textual
        text: 正
        witness: jingdian-shiwen
        note:
          zh: 別本作「正士」；今本「匹士」指地位低微、出行沒有副手的士。
          en: Another copy has 正士, a regular officer. The received 匹士 is a lowly one who travels without an aide.
  - first: 010-20a.11
    last: 010-22a.1
    opening: 君子曰祭
    translation: '52'
    vernacular: 君子說：「祭祀不為求私福，不以提早舉行為快，不貪圖器物高大，不因冠婚喜事而特別求好，犧牲不必都肥大，祭品不以種類多為美。」孔子說：「臧文仲哪裡懂得禮！夏父弗綦顛倒了祭祀先君的次序，他卻不制止。又在祭灶神時燒柴。祭灶，是對古時掌管炊事的老婦的祭祀，只須用盆盛食物，用瓶盛酒。」
    readings:
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 奧, context: 奧夫, pinyin: cuàn, reason: {zh: 通「爨」, en: 'For 爨: stove'}}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 奧, context: 奧者, pinyin: cuàn, reason: {zh: 通「爨」, en: 'For 爨: stove'}}
      - {lemma: 盛, pinyin: chéng}
  - first: 010-22a.2
    last: 010-22a.17
    opening: 禮也者猶
    translation: '55'
    vernacular: 禮，就像人的身體。身體不完備，君子稱他為不完整的人。禮安排得不恰當，就如同身體不完備。禮有大的，有小的，有明顯的，有細微的。大的不可以減損，小的不可以增加，明顯的不可以掩蓋，細微的不可以張大。所以禮的大綱有三百條，細目有三千條，歸結起來都是一個誠敬。沒有人進屋而不經過門的。
    readings:
      - {lemma: 當, pinyin: dàng}
  - first: 010-22a.18
    last: 010-22a.31
    opening: 君子之於
    translation: '58'
    vernacular: 君子對於禮，有的是竭盡真情、極其謹慎，表達恭敬而顯出真誠，有的是用美好的文飾來顯出真誠。君子對於禮，有順著感情直接去做的，有委曲而減省的，有貴賤一律相同的，有按次序逐級遞減的，有從上面分取而遍施於下的，有把低的推舉上去的，有仿照物象而加以文飾的，有仿照而不敢做到極致的，有下級可以順便採用上級之禮的。
    readings:
      - {lemma: 殺, pinyin: shài}
      - {lemma: 放, context: 放而文, pinyin: fǎng}
      - {lemma: 放, context: 放而不, pinyin: fǎng}
  - first: 010-22a.32
    last: 010-23a.1
    opening: 三代之禮
    translation: '61'
    vernacular: 夏商周三代的禮，根本是一樣的，人民都遵循它。有的崇尚白色，有的崇尚黑色，但都是夏代創立，殷代沿襲。
    readings:
      - {lemma: 共, pinyin: gòng}
  - first: 010-23a.2
    last: 010-24a.1
    opening: 周坐尸詔
    translation: '64'
    vernacular: 周代的尸是坐著的，告知禮節、勸進飲食沒有固定的人；殷代的禮也是這樣，道理是一致的。夏代的尸站著直到祭祀結束；殷代的尸是坐著的。周代合祭時，六廟的尸依次互相敬酒，曾子說：「周代的禮，大概像大家湊錢聚飲吧！」
    readings:
      - {lemma: 武, pinyin: wú, reason: {zh: 通「無」, en: 'For 無: without'}}
      - {lemma: 與, pinyin: yú}
  - first: 010-24a.2
    last: 010-24a.8
    opening: 君子曰禮
    translation: '67'
    vernacular: 君子說：「禮當中接近常人口味的，並不是最隆重的。祭天用血，合祭先王用生肉，獻三次酒的祭祀用半熟的肉，只獻一次酒的小祭才用熟肉。」
  - first: 010-24a.9
    last: 010-25a.4
    opening: 是故君子
    translation: '70'
    vernacular: 所以君子對於禮，並不是臨時造作來表達感情，這些都是有來歷的。因此兩君相見要用七個副使傳話，不然就太直率。要三次推辭、三次謙讓才到廟中，不然就太急促。所以魯國人將要祭上帝，一定先在頖宮舉行祭告。晉國人將要祭黃河，一定先祭滹沱河。齊國人將要祭泰山，一定先祭配林。犧牲要拴養三個月，祭前七天開始齋戒，三天嚴格齋戒，是謹慎到了極點。所以行禮有儐相在旁提示，奏樂有人攙扶盲樂師走路，是溫厚從容到了極點。
    readings:
      - {lemma: 惡, pinyin: hū, reason: {zh: 地名, en: A place name}}
      - {lemma: 池, pinyin: tuó, reason: {zh: 地名, en: A place name}}
      - {lemma: 相, context: 相步, pinyin: xiàng}
      - {lemma: 溫, pinyin: yùn, reason: {zh: 通「蘊」, en: 'For 蘊: gentle and composed'}}
    variants:
      - lemma: 頖
        kind: textual
        text: 泮
        witness: jingdian-shiwen
        note:
          zh: 別本作「泮宮」，與《詩經·泮水》的寫法相同，指魯國的學宮。
          en: Another copy has 泮, as in the Song “Pan Shui,” for the college of Lu.
      - lemma: 惡
        kind: textual
        text: 虖
        witness: jingdian-shiwen
        note:
          zh: 別本作「虖」，可見「惡池」就是滹沱河，與善惡無關。
          en: Another copy has 虖, showing that 惡池 is the Hutuo River and no “evil pool.”
  - first: 010-25a.5
    last: 010-26a.1
    opening: 禮也者反
    translation: '73'
    vernacular: 禮，是返回根本、遵循古制、不忘記起初的。所以遇到喪事，不用別人提示就會哭；朝廷的宴饗，要用音樂。平時飲用甜酒，祭祀卻以清水為上。平時使用快刀，祭祀卻以帶鈴的古刀為貴。平時坐蒲席竹席才舒適，祭天卻鋪設禾稈編的粗席。所以先王制定禮，一定有一個主旨，因此可以傳述，可以多方學習。
  - first: 010-26a.2
    last: 010-27a.1
    opening: 君子曰無
    translation: '76'
    vernacular: 君子說：「內心沒有禮的節度的人，觀察事物就看不清。想看清事物而不依據禮，就得不到要領。所以做事不依禮，人們就不敬重他。說話不依禮，人們就不相信他。所以說：禮，是萬事萬物的準則。」
  - first: 010-27a.2
    last: 010-28a.7
    opening: 是故昔先
    translation: '79'
    vernacular: 所以從前先王制定禮，是依據各種物產的特性來表達它的意義。因此舉行祭祀一定順應天時，早晨祭日、傍晚祭月一定依照日月的方位，祭高處的天一定憑藉丘陵，祭低處的地一定憑藉川澤。所以天按時降下雨露，君子就更加勤勉不倦。因此從前先王崇尚有德的人，尊敬有道的人，任用有才能的人。選拔賢人安置在職位上，聚集眾人加以告誡。
    readings:
      - {lemma: 放, pinyin: fǎng}
  - first: 010-28a.8
    last: 010-29a.1
    opening: 是故因天
    translation: '82'
    vernacular: 於是就著天的高來祭天，就著地的低來祭地，登上名山向天報告成功，選擇吉地在郊外祭上帝。向天報告成功，鳳凰就降臨，龜和龍就到來。在郊外祭上帝，風雨就調和，寒暑就合時。所以聖人面朝南站著，天下就太平了。
    readings:
      - {lemma: 假, pinyin: gé}
  - first: 010-29a.2
    last: 010-31a.1
    opening: 天道至教
    translation: '85'
    vernacular: 天道是最高的教導，聖人有最高的德行。在廟堂上面，畫雲雷紋的罍樽放在東階，牛形的犧樽放在西邊。在廟堂下面，懸掛的大鼓在西邊，應和的小鼓在東邊。國君站在東階，夫人在西房。太陽從東方升起，新月在西方出現，這是陰陽的分別，也是夫婦的位置。國君往西邊從犧樽、象樽中酌酒，夫人往東邊從罍樽中酌酒，禮儀在堂上交互進行，音樂在堂下交相應和，是和諧到了極點。
    readings:
      - {lemma: 犧, context: 犧尊, pinyin: suō}
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 分, pinyin: fèn}
      - {lemma: 犧, context: 犧象, pinyin: suō}
  - first: 010-31a.2
    last: 010-32a.1
    opening: 禮也者反
    translation: '88'
    vernacular: 禮，是追溯自己所由產生的根本；樂，是歡慶自己所由成就的功業。所以先王制定禮來節制行事，修習樂來引導心志。因此觀察一國的禮樂，就可以知道它是治是亂。蘧伯玉說：「君子是通達的。」所以看一件器物，就知道工匠的手藝；看一個人的表現，就知道他的智慧。所以說：君子對於用來同別人交往的方式，是很謹慎的。
    readings:
      - {lemma: 樂, context: 樂其, pinyin: lè}
      - {lemma: 道, pinyin: dǎo}
      - {lemma: 知, context: 知故, pinyin: zhì}
  - first: 010-32a.2
    last: 010-33a.1
    opening: 大廟之內
    translation: '91'
    vernacular: 太廟裡面是多麼恭敬啊！國君親自牽著犧牲，大夫捧著束帛跟隨。國君親自割取牲肝致祭，夫人進獻白色的濁酒。國君親自分割牲體，夫人進獻酒。卿大夫跟著國君，有封號的婦人跟著夫人。他們是那樣虔誠地恭敬，那樣專一地忠誠，那樣殷切地希望祖先來享用。牽進犧牲時在庭中告神，獻血和毛時在室中告神，肉煮熟時在堂上告神，三次告神都不在同一個地方，是表示尋求神靈而還沒有找到。在堂上設祭，又在廟門外舉行祊祭，所以說：神在那裡嗎？神在這裡嗎？
    readings:
      - {lemma: 從, context: 而從, pinyin: zòng}
      - {lemma: 從, context: 夫從, pinyin: zòng}
      - {lemma: 從, context: 從夫, pinyin: zòng}
      - {lemma: 屬, context: 也屬, pinyin: zhǔ}
      - {lemma: 屬, context: 屬乎, pinyin: zhǔ}
  - first: 010-33a.2
    last: 010-34a.1
    opening: 一獻質三
    translation: '94'
    vernacular: 獻一次酒的祭禮質樸，獻三次的有了文飾，獻五次的顯著詳明，獻七次的就如同神靈在場了。
  - first: 010-34a.2
    last: 010-35a.1
    opening: 大饗其王
    translation: '97'
    vernacular: 合祭先王的大饗，大概是天子才有的事吧？牛羊豬三牲、魚和乾肉，是四海九州的美味；籩豆裡進獻的食物，是四時和氣的產物。收納諸侯進貢的銅，表示和睦。束帛上加放玉璧，是尊崇德行。龜放在最前列，因為它能預知。銅放在其次，因為它能照見物情。朱砂、漆、絲、綿、大竹、小竹，表示天子同眾人共有財物。其餘沒有固定的貢品，各用本國所有的東西，這就招致了遠方的物產。賓客出去時，奏《肆夏》送行，是表示重視這個禮。
    readings:
      - {lemma: 與, context: 與三, pinyin: yú}
      - {lemma: 內, pinyin: nà}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 共, pinyin: gòng}
      - {lemma: 肆, pinyin: gāi, reason: {zh: 通「陔」, en: 'For 陔: the piece Gai Xia'}}
  - first: 010-35a.2
    last: 010-35a.13
    opening: 祀帝於郊
    translation: '100'
    vernacular: 在郊外祭上帝，是恭敬的極致。宗廟的祭祀，是仁愛的極致。喪禮，是忠誠的極致。備辦殮衣和明器，是仁愛的極致。賓客贈送財物助喪，是道義的極致。所以君子想要觀察仁義之道，禮就是它的根本。
  - first: 010-35a.14
    last: 010-36a.1
    opening: 君子曰甘
    translation: '103'
    vernacular: 君子說：「甘味可以接受各種調和，白色可以接受各種色彩；忠信的人，才可以學禮。如果沒有忠信的人，禮是不會憑空實行的。所以得到合適的人才是可貴的。」
  - first: 010-36a.2
    last: 010-37a.1
    opening: 孔子曰誦
    translation: '106'
    vernacular: 孔子說：「能背誦三百篇詩，未必能行好只獻一次酒的小祭。能行一獻的禮，未必能行合祭先王的大饗；能行大饗的禮，未必能行祭五帝的大旅；大旅的禮都能做全了，也未必能祭上帝。不要輕率地議論禮！」
  - first: 010-37a.2
    last: 010-37a.19
    opening: 子路為季
    translation: '109'
    vernacular: 子路做季氏的家宰。以前季氏祭祀，天沒亮就開始，一整天還不夠，又點起火燭繼續。即使有強健的體力、肅敬的心，也都疲倦懈怠了。執事的人歪著身子、靠著東西來應付祭祀，那真是大不敬。後來有一天祭祀，子路參與主持，室內的祭品在室門口交接，堂上的祭品在臺階邊交接，天亮時開始行禮，到傍晚就結束退出。孔子聽到這件事，說：「誰說仲由不懂得禮呢？」
    readings:
      - {lemma: 跛, pinyin: bì}
      - {lemma: 與, pinyin: yù}
