section: liji-funerals
title: {zh: 雜記下, en: 'Miscellaneous Records on Mourning, Part Two'}
aliases: [一張一弛, 文武之道, Za Ji Xia]
translationSource: corpus/liji/liji021.txt
introduction:
  zh: 下篇先談兩喪相重、喪期遇祭等難題，再記居喪的飲食與交往，強調敬重於哀，不可因哀傷毀壞身體。後半內容更雜，兼及釁廟、出妻等禮；「君子三患五恥」和孔子論「一張一弛」兩節，流傳最廣。
  en: The second collection begins with overlapping bereavements and the conduct of mourners, insisting that grief must not destroy health. It then ranges widely, from consecrating a temple to divorce. Best known are the gentleman’s three worries and five shames, and Confucius’s defense of a riotous harvest festival.
anthology: 子貢去看年終的蜡祭，孔子問他：「你覺得快樂嗎？」子貢說：「全國的人都像發了狂，我看不出有什麼可樂的。」孔子說，百姓辛苦了那麼久，才得到這一天的歡樂，這不是你所懂得的。弓一直拉緊而不放鬆，文王、武王也辦不到；一直放鬆而不拉緊，他們也不肯。有緊有鬆，才是治理百姓的辦法。
corrections:
  - {segment: 021-23a.1, old: ）, new: '', reason: Editorial mark removed.}
  - {segment: 021-23a.1, old: （, new: '', reason: Editorial mark removed.}
  - {segment: 021-36a.5, old: 衘, new: 銜, reason: 'Received reading, as in siku-liji.'}
  - {segment: 021-37a.12, old: 僣, new: 僭, reason: 'Received reading, as in siku-liji.'}
  - {segment: 021-29a.36, old: 大功, new: 小功, reason: The received text and Legge's translation have 小功; 大功 repeats the preceding sentence.}
  - {segment: 021-49a.2, old: 贊，, new: 《贊, reason: '贊大行 is a book title, and 圭 is the subject of the following measurements.'}
  - {segment: 021-49a.3, old: 行曰圭。, new: 行》曰：圭，, reason: '贊大行 is a book title, and 圭 is the subject of the following measurements.'}
retained:
  - {segment: 021-4a.15, text: 而后哭, reason: 后 is a regular loan for 後 in this classic.}
  - {segment: 021-21a.25, text: 期之喪, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
  - {segment: 021-21a.33, text: 則服其服而往, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
translationCorrections:
  - {line: 130, old: when at. her, new: when at her, reason: Transcription error.}
  - {line: 103, old: the grave. if, new: the grave. If, reason: Transcription error.}
  - {line: 91, old: be received it after, new: he received it after, reason: Transcription error.}
paragraphs:
  - first: 021-1a.3
    last: 021-2a.1
    opening: 有父之喪
    translation: '4'
    vernacular: 正為父親服喪，如果喪期未滿母親又去世了，那麼為父親舉行除喪的祭禮時，要穿除喪的服裝。祭禮結束，再換回為母親穿的喪服。
  - first: 021-2a.2
    last: 021-2a.7
    opening: 雖諸父昆
    translation: '7'
    vernacular: 即使是伯叔父、兄弟的喪事，如果正趕上父母的喪期，為伯叔父、兄弟除喪的時候，也都穿除喪的服裝。事情結束，再換回為父母穿的喪服。
  - first: 021-2a.8
    last: 021-2a.10
    opening: 如三年之
    translation: '10'
    vernacular: 如果先後遇到兩個三年之喪，那麼後喪已經把麻絰換成葛或顈麻之後，前喪的小祥、大祥都可以補行。
  - first: 021-2a.11
    last: 021-3a.1
    opening: 王父死未
    translation: '13'
    vernacular: 祖父去世，還沒有舉行小祥、大祥，孫子又死了，孫子的神主仍然附祭於祖父。
    variants:
      - lemma: 附
        kind: textual
        text: 祔
        witness: jingdian-shiwen
        note:
          zh: 《釋文》依鄭注指出「附」義當作「祔」，即把新死者的神主附於祖先而祭。
          en: The Shiwen, following Zheng Xuan, explains 附 as 祔, the rite that places a new spirit tablet with an ancestor’s.
  - first: 021-3a.2
    last: 021-4a.1
    opening: 有殯聞外
    translation: '16'
    vernacular: 家裡正停著靈柩，聽到外地親屬的死訊，要到別的房間去哭。第二天先進殯宮設奠，奠畢出來，換上為新死者穿的喪服，到那個房間就位而哭，禮節和前一天初就位時一樣。
  - first: 021-4a.2
    last: 021-5a.1
    opening: 大夫士將
    translation: '19'
    vernacular: 大夫、士將要參加國君的祭祀，已經檢視過祭器的洗滌，這時父母去世，仍然要參加祭祀，只是另住一處。祭祀結束，脫下祭服，走出國君的大門，哭著回家。其餘的和奔喪的禮節一樣。如果還沒有檢視祭器的洗滌，就派人向國君報告。報告的人回來，然後才哭。如果是伯叔父、兄弟、姑母、姊妹去世，那麼只要已經接到齋戒的通知，就要參加祭祀。事情結束，走出國君的大門，脫下祭服，然後回家。其餘的和奔喪的禮節一樣；如果死者原與自己同住，祭前就要另住一處。
    readings:
      - {lemma: 與, context: 將與, pinyin: yù}
      - {lemma: 與, context: 是與, pinyin: yù}
      - {lemma: 與, context: 則與, pinyin: yù}
  - first: 021-5a.2
    last: 021-5a.9
    opening: 曾子問曰
    translation: '22'
    vernacular: 曾子問道：「卿大夫將要在國君的祭祀中做尸，已經接受邀請而齋戒了，家裡卻有了該服齊衰的喪事，那怎麼辦？」孔子說：「從家裡出來，住到國君的館舍中等候祭祀，這是合禮的。」
  - first: 021-5a.10
    last: 021-6a.1
    opening: 孔子曰尸
    translation: '25'
    vernacular: 孔子說：「做尸的人戴著弁或冕出門，卿、大夫、士遇見他都要下車。尸一定要憑軾答禮，出行時一定有人在前面開道。」
  - first: 021-6a.2
    last: 021-7a.1
    opening: 父母之喪
    translation: '28'
    vernacular: 為父母服喪，將要舉行小祥或大祥祭時，有兄弟死了，要等他入殯以後再祭。如果死者同住在一處，那麼即使是奴僕婢妾，也要等下葬以後再祭。祭祀時，主人上下臺階一步跨一級，辦事的人也一步跨一級。即使是虞祭、附祭，也是這樣。
    readings:
      - {lemma: 散, context: 降散, pinyin: sǎn}
      - {lemma: 散, context: 亦散, pinyin: sǎn}
  - first: 021-7a.2
    last: 021-8a.1
    opening: 自諸侯達
    translation: '31'
    vernacular: 從諸侯直到士，小祥祭的時候，主人接過賓客回敬的酒，只沾一沾牙齒；眾賓客和兄弟都只嘗一小口。到大祥祭，主人嘗一小口，眾賓客和兄弟都可以把酒喝完。
  - first: 021-8a.2
    last: 021-8a.3
    opening: 凡侍祭喪
    translation: '34'
    vernacular: 凡是在喪祭中協助行禮的人，只告訴賓客取一點乾肉和肉醬來祭，而不請他們吃。
  - first: 021-8a.4
    last: 021-8a.14
    opening: 子貢問喪
    translation: '37'
    vernacular: 子貢問怎樣為父母居喪，孔子說：「恭敬最重要，哀痛在其次，把身體弄得憔悴是最下等的。臉色要和內心的感情相稱；悲戚的容貌要和所穿的喪服相稱。」子貢又說：「請問怎樣為兄弟居喪。」孔子說：「為兄弟居喪的禮節，已經寫在書上了。」
    readings:
      - {lemma: 稱, context: 色稱, pinyin: chèn}
      - {lemma: 稱, context: 容稱, pinyin: chèn}
  - first: 021-8a.15
    last: 021-8a.16
    opening: 君子不奪
    translation: '40'
    vernacular: 君子不剝奪別人守喪的哀情，也不容自己守喪的哀情被剝奪。
  - first: 021-8a.17
    last: 021-9a.1
    opening: 孔子曰少
    translation: '43'
    vernacular: 孔子說：「少連、大連很懂得居喪：親人剛死的三天裡不怠慢，停殯的三個月裡不鬆懈，滿一年仍然悲哀，到第三年還帶著憂傷。他們是東夷人的子弟啊。」
    readings:
      - {lemma: 解, pinyin: xiè, reason: {zh: 通「懈」, en: 'For 懈: to slacken'}}
      - {lemma: 期, pinyin: jī}
  - first: 021-9a.2
    last: 021-10a.1
    opening: 三年之喪
    translation: '46'
    vernacular: 服三年之喪的人，只說自己必須說的事而不和人談論，只回答而不發問；在倚廬、堊室裡，不和別人同坐；住在堊室期間，不是按時去問候母親，就不進內門。服齊衰的人都住堊室，不住倚廬。倚廬是最哀痛肅敬的地方。
    readings:
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 堊
        context: 在堊
        kind: textual
        text: 惡
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字也寫作「惡」，仍讀如「堊」，指只塗白土的守喪小屋。
          en: The Shiwen notes the spelling 惡, still read like 堊 and meaning the whitewashed mourning hut.
  - first: 021-10a.2
    last: 021-11a.1
    opening: 妻視叔父
    translation: '49'
    vernacular: 為妻子居喪，哀戚的程度比照叔父母；為姑母、姊妹，比照兄弟；為長殤、中殤、下殤，比照成年人。
  - first: 021-11a.2
    last: 021-12a.1
    opening: 親喪外除
    translation: '52'
    vernacular: 為父母服喪，外面的喪服除去了，心中仍然哀痛；為兄弟服喪，喪服未除，心中的哀痛已經漸漸消退。
  - first: 021-12a.2
    last: 021-13a.1
    opening: 視君之母
    translation: '55'
    vernacular: 為國君的母親和妻子居喪，哀戚的程度比照兄弟。會讓臉色起變化的醇酒美食，也不吃不喝。
  - first: 021-13a.2
    last: 021-14a.1
    opening: 免喪之外
    translation: '58'
    vernacular: 除喪以後，走在路上，看見面貌像父母的人就眼神一驚，聽到和父母相同的名字就心頭一震。去弔唁死者、探問病人，臉色和悲戚的神情一定和別人不同。能夠這樣，才算能服三年之喪。其餘較輕的喪事，照著規定去做就可以了。
  - first: 021-14a.2
    last: 021-14a.6
    opening: 祥主人之
    translation: '61'
    vernacular: 大祥祭是主人除喪的祭禮，前一天傍晚宣佈祭期，這時穿上朝服。大祥祭當天，仍穿前一晚所穿的那套衣服。
  - first: 021-14a.7
    last: 021-14a.10
    opening: 子游曰既
    translation: '64'
    vernacular: 子游說：「大祥之後有人來弔唁，主人即使已經不該戴縞冠了，也一定要戴上縞冠接受弔唁，過後再換回原來的服裝。」
  - first: 021-14a.11
    last: 021-14a.20
    opening: 當袒大夫
    translation: '67'
    vernacular: 士的喪禮，正當主人袒露左臂的時候，大夫來弔唁，即使正在頓足，也要停下來去拜謝，回來重新把頓足的禮節做完，才穿好衣服。如果來的是士，就等事情做完、頓足完畢，穿好衣服再去拜謝，不再重新頓足。
  - first: 021-14a.21
    last: 021-15a.1
    opening: 上大夫之
    translation: '70'
    vernacular: 上大夫死後的虞祭，用羊和豬。卒哭祭和附祭，都用牛、羊、豬。下大夫死後的虞祭，只用一頭牲。卒哭祭和附祭，都用羊和豬。
  - first: 021-15a.2
    last: 021-16a.1
    opening: 祝稱卜葬
    translation: '73'
    vernacular: 占卜葬日和虞祭時，祝辭中的稱謂是：主喪的是兒子或孫子，稱「哀」；是丈夫，稱「乃」；是兄弟，稱「某」；為兄弟占卜葬日，稱死者為「伯子某」。
  - first: 021-16a.2
    last: 021-17a.1
    opening: 古者貴賤
    translation: '76'
    vernacular: 古時候，居喪的人不論貴賤都持喪杖。叔孫武叔上朝時，看見造車輪的工匠把喪杖穿進輪轂來轉動車輪，從此以後，有爵位的人才能持喪杖。
  - first: 021-17a.2
    last: 021-18a.1
    opening: 鑿巾以飯
    translation: '79'
    vernacular: 在蓋臉的布巾上開一個孔來給死者飯含，本是大夫的禮，士也這樣做，是公羊賈開始的。
  - first: 021-18a.2
    last: 021-19a.1
    opening: 冒者何也
    translation: '82'
    vernacular: 「冒」是什麼？是用來遮掩遺體形狀的布套。從給死者穿衣直到小斂，不用冒，形體就會顯露，所以穿衣之後就套上冒。
  - first: 021-19a.2
    last: 021-21a.1
    opening: 或問於曾
    translation: '85'
    vernacular: 有人問曾子說：「設過遣奠，又把剩下的牲肉包起來送進墓裡，這不就像吃完飯還把剩菜裹走嗎？君子吃完飯，會把剩菜裹走嗎？」曾子說：「您沒見過諸侯的大宴嗎？大宴的時候，宴會結束，要把俎上牛羊豬三牲的肉捲起來，送到賓客的館舍去。自己的父母，如今卻要像賓客一樣送走，這正是用來表達哀痛的啊！您沒見過大宴嗎！」難道不是因為人家有喪事，才去慰問、才去賞賜的嗎？
    readings:
      - {lemma: 夫, context: 夫既, pinyin: fú}
      - {lemma: 與, context: 與君, pinyin: yú}
      - {lemma: 夫, context: 夫大, pinyin: fú}
      - {lemma: 歸, pinyin: kuì}
      - {lemma: 為, context: 為人, pinyin: wèi}
      - {lemma: 與, context: 與賜, pinyin: yú}
      - {lemma: 與, context: 賜與, pinyin: yú}
  - first: 021-21a.2
    last: 021-21a.5
    opening: 三年之喪
    translation: '88'
    vernacular: 服三年之喪的人，用先叩頭後下拜的喪拜來答謝；不是三年之喪，就用先下拜後叩頭的吉拜。
  - first: 021-21a.6
    last: 021-21a.19
    opening: 三年之喪
    translation: '91'
    vernacular: 服三年之喪期間，如果有人送來酒肉，可以接受，但一定要先推辭三次。主人穿著喪服、繫著麻絰來接受。如果是國君賞賜的，就不敢推辭，收下來供到宗廟裡。居喪的人不送東西給別人；別人送來的，即使是酒肉，也可以接受。為堂兄弟以下的親屬服喪，卒哭以後，就可以送東西給別人了。
    readings:
      - {lemma: 遺, context: 或遺, pinyin: wèi}
      - {lemma: 遺, context: 不遺, pinyin: wèi}
      - {lemma: 遺, context: 人遺, pinyin: wèi}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 遺, context: 哭遺, pinyin: wèi}
  - first: 021-21a.20
    last: 021-21a.24
    opening: 縣子曰三
    translation: '94'
    vernacular: 縣子說：「三年之喪的哀痛，像被刀斬一樣。一年之喪的哀痛，像被刀削一樣。」
    readings:
      - {lemma: 縣, pinyin: xuán, reason: {zh: 姓氏, en: A surname}}
  - first: 021-21a.25
    last: 021-21a.34
    opening: 期之喪十
    translation: '97'
    vernacular: 父親在世而為母親服一年之喪，第十一個月舉行練祭，第十三個月舉行大祥祭，第十五個月舉行禫祭。服三年之喪的人，即使練祭後已換上功衰，也不去別人家弔唁，從諸侯直到士都是這樣。如果死者是五服之內的親屬，要去哭他，就換上為他該穿的喪服前往。服一年之喪的人，練祭之後就可以出去弔唁。
  - first: 021-21a.35
    last: 021-22a.1
    opening: 既葬大功
    translation: '100'
    vernacular: 服大功的人，在親人下葬之後可以去弔唁，哭完就退出，不等人家辦其他的事。服一年之喪的人，親人尚未下葬，到同鄉家弔唁，也是哭完就退出，不等人家辦其他的事。葬後換上功衰再去弔唁，可以等人家辦事，但不動手幫忙。服小功、緦麻的人，可以幫忙辦事，但不參加祭奠的儀式。
    readings:
      - {lemma: 與, pinyin: yù}
    variants:
      - lemma: 功衰弔
        kind: textual
        text: 大功衰弔
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本多一「大」字，並引庾氏說，認為有「大」字的不對。
          en: The Shiwen records a copy with an added 大 and cites the scholar Yu, who rejected it.
  - first: 021-22a.2
    last: 021-24a.1
    opening: 相趨也出
    translation: '103'
    vernacular: 送葬的人，和死者只是相遇時快步致意的交情，靈柩出了廟門就可以告退。是互相作揖的交情，送到大門外舉哀的地方告退。是互相問候饋贈的交情，等棺材下了墓穴告退。是帶著禮物正式拜訪過的交情，隨主人回家哭過再告退。是朋友，要等虞祭、附祭之後才告退。弔喪不只是跟著主人走一趟。四十歲以下的人要幫著拉柩車的繩索；同鄉的人，五十歲的隨主人回家哭，四十歲的要等到墓穴填滿。
    readings:
      - {lemma: 封, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
  - first: 021-24a.2
    last: 021-25a.1
    opening: 喪食雖惡
    translation: '106'
    vernacular: 居喪的飲食雖然粗劣，也一定要能充飢；餓得辦不了事，不合禮；吃得太飽而忘了悲哀，也不合禮。弄到眼睛看不清，耳朵聽不明，走路走不穩，連悲哀都不知道了，這是君子所擔憂的。所以有病就喝酒吃肉，五十歲的人不可哀傷到極度消瘦，六十歲的人不可因哀傷而消瘦，七十歲的人照常喝酒吃肉，都是怕他們因此喪命。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 021-25a.2
    last: 021-25a.15
    opening: 有服人召
    translation: '109'
    vernacular: 有喪服在身，別人請吃飯，不去。服大功以下的喪，下葬之後到別人家去，人家留飯，是自己的親族就吃，不是親族就不吃。換上功衰以後，可以吃蔬菜水果，喝水和米漿，但不用鹽和醋漿。如果吃不下飯，用些鹽和醋漿也是可以的。
    readings:
      - {lemma: 食, context: 人食, pinyin: sì}
      - {lemma: 食, context: 食鹽, pinyin: sì}
  - first: 021-25a.16
    last: 021-26a.1
    opening: 孔子曰身
    translation: '112'
    vernacular: 孔子說：「居喪的人，身上長了瘡就洗澡，頭上有了瘡就洗頭，生了病就喝酒吃肉。哀傷消瘦到生病，君子是不做的。哀傷過度而死，君子說這是讓父母絕了後。」
    readings:
      - {lemma: 創, pinyin: chuāng}
  - first: 021-26a.2
    last: 021-27a.1
    opening: 非從柩與
    translation: '115'
    vernacular: 除了跟隨靈柩送葬和葬後回家哭的時候，不能束著喪巾走在路上。
    readings:
      - {lemma: 免, pinyin: wèn}
  - first: 021-27a.2
    last: 021-28a.1
    opening: 凡喪小功
    translation: '118'
    vernacular: 凡是服喪，小功以上的，不是遇到虞祭、附祭、小祥、大祥，就不洗頭洗澡。
  - first: 021-28a.2
    last: 021-29a.1
    opening: 疏衰之喪
    translation: '121'
    vernacular: 服齊衰之喪，下葬以後，別人來求見，就接見；自己不去求見別人。服小功的，可以去求見別人。服大功的，不可以帶著見面禮去見人。只有為父母服喪，才帶著眼淚見人而不必迴避。
  - first: 021-29a.2
    last: 021-29a.9
    opening: 三年之喪
    translation: '124'
    vernacular: 服三年之喪的人，大祥之後才服公家的徭役；服一年之喪的，卒哭之後服役；服九個月喪的，下葬之後服役；服小功、緦麻的，入殯之後就服役。
  - first: 021-29a.10
    last: 021-29a.14
    opening: 曾申問於
    translation: '127'
    vernacular: 曾申問曾子說：「哭父母有一定的聲調嗎？」曾子說：「就像小孩在半路上找不到母親那樣，哪裡有什麼一定的聲調？」
  - first: 021-29a.15
    last: 021-29a.24
    opening: 卒哭而諱
    translation: '130'
    vernacular: 卒哭以後，就開始避諱死者的名字。父親要避他已故的祖父母、兄弟、伯父、叔父、姑母、姊妹的名。兒子和父親避同樣的諱。母親所避的名字，全家在家裡都要避。妻子所避的名字，不在她身邊提起；如果母親、妻子所避的名字和自己的從祖兄弟相同，那麼在別處也要避。
    readings:
      - {lemma: 從, pinyin: zòng}
  - first: 021-29a.25
    last: 021-29a.31
    opening: 以喪冠者
    translation: '133'
    vernacular: 到了加冠的年齡而遇上喪事，就穿著喪服加冠，即使是三年之喪也可以。在守喪的住處加冠之後，進去號哭頓足，每哭一次頓足三下，共哭三次，然後出來。
    readings:
      - {lemma: 冠, context: 冠於, pinyin: guàn}
  - first: 021-29a.32
    last: 021-30a.1
    opening: 大功之末
    translation: '136'
    vernacular: 自己服大功將滿的時候，可以給兒子加冠，可以嫁女兒。父親服小功將滿的時候，可以給兒子加冠，可以嫁女兒，也可以娶媳婦。自己雖然服著小功，卒哭以後，也可以加冠、娶妻；但如果是因下殤而降為小功的喪，就不可以。
    readings:
      - {lemma: 冠, occurrence: 1, pinyin: guàn}
      - {lemma: 冠, occurrence: 2, pinyin: guàn}
      - {lemma: 冠, context: 冠取, pinyin: guàn}
  - first: 021-30a.2
    last: 021-30a.3
    opening: 凡弁絰其
    translation: '139'
    vernacular: 凡是戴皮弁加麻絰去弔喪，所穿的弔服袖口特別寬大。
  - first: 021-30a.4
    last: 021-31a.1
    opening: 父有服宮
    translation: '142'
    vernacular: 父親有喪服在身，同住的兒子不參與奏樂聽樂。母親有喪服在身，在她聽得到的地方不奏樂。妻子有喪服在身，不在她身邊奏樂。服大功的人將要來訪，要把琴瑟收開。服小功的人來訪，就不必停止奏樂。
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 聞, pinyin: wèn}
      - {lemma: 辟, pinyin: pì}
  - first: 021-31a.2
    last: 021-32a.1
    opening: 姑姊妹其
    translation: '145'
    vernacular: 姑母、姊妹去世而沒有兒子，她的丈夫已死，夫家又沒有兄弟，就請丈夫的族人主喪。娘家的人，即使很親也不主喪。丈夫如果連族人也沒有，就請前後左右的鄰居主喪；鄰居也沒有，就由里長來主持。也有人說：娘家的人可以主喪，但神主仍要附祭於夫家的祖先。
  - first: 021-32a.2
    last: 021-33a.1
    opening: 麻者不紳
    translation: '148'
    vernacular: 繫著麻絰的人不束大帶，手執玉器行禮的人不繫麻絰。麻絰不能加在彩色的衣服上。
  - first: 021-33a.2
    last: 021-33a.4
    opening: 國禁哭則
    translation: '151'
    vernacular: 國家因大祭祀而禁止哭泣，喪家就停止號哭，但早晚設奠、站到哭位上，仍照舊進行。
  - first: 021-33a.5
    last: 021-33a.9
    opening: 童子哭不
    translation: '154'
    vernacular: 兒童居喪，哭的時候不拖長尾聲，不頓足，不持喪杖，不穿草鞋，也不住倚廬。
    readings:
      - {lemma: 菲, pinyin: fèi, reason: {zh: 通「屝」, en: 'For 屝: straw sandals'}}
  - first: 021-33a.10
    last: 021-34a.1
    opening: 孔子曰伯
    translation: '157'
    vernacular: 孔子說：「為伯母、叔母服較重的齊衰，頓足時腳卻不離地。為姑母、姊妹服較輕的大功，頓足時腳卻要離地。如果懂得這裡面情分的差別，就能運用禮文了！就能運用禮文了！」
  - first: 021-34a.2
    last: 021-35a.1
    opening: 世柳之母
    translation: '160'
    vernacular: 世柳的母親去世時，協助行禮的人站在主人左邊。世柳去世時，他的門徒卻站在右邊協助行禮。站在右邊協助行禮，是世柳的門徒開始的。
    readings:
      - {lemma: 相, context: 相者, pinyin: xiàng}
      - {lemma: 相, context: 相由, pinyin: xiàng}
      - {lemma: 相, context: 相世, pinyin: xiàng}
  - first: 021-35a.2
    last: 021-35a.6
    opening: 天子飯九
    translation: '163'
    vernacular: 天子死後飯含，口中放九枚貝；諸侯放七枚，大夫放五枚，士放三枚。
  - first: 021-35a.7
    last: 021-35a.15
    opening: 士三月而
    translation: '166'
    vernacular: 士死後第三個月下葬，當月就舉行卒哭祭；大夫第三個月下葬，第五個月卒哭；諸侯第五個月下葬，第七個月卒哭。葬後安魂的虞祭，士舉行三次，大夫五次，諸侯七次。
  - first: 021-35a.16
    last: 021-35a.20
    opening: 諸侯使人
    translation: '169'
    vernacular: 諸侯派人到鄰國弔喪，弔唁之後依次是：獻含玉、獻衣服、獻車馬、親自哭弔，都在同一天辦完，它們的次序就是這樣。
    readings:
      - {lemma: 含, pinyin: hàn}
      - {lemma: 臨, pinyin: lìn}
  - first: 021-35a.21
    last: 021-36a.1
    opening: 卿大夫疾
    translation: '172'
    vernacular: 卿大夫生病，國君探問不限次數；士生病，只探問一次。國君對於去世的卿大夫，到下葬時不吃肉，到卒哭時不奏樂；為去世的士，到入殯時不奏樂。
    readings:
      - {lemma: 比, context: 比葬, pinyin: bì}
      - {lemma: 比, context: 比卒, pinyin: bì}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 比, context: 比殯, pinyin: bì}
  - first: 021-36a.2
    last: 021-37a.1
    opening: 升正柩諸
    translation: '175'
    vernacular: 出葬前把靈柩抬上祖廟的堂放正；諸侯出葬，拉繩的有五百人，分拉四根大繩，口中都銜著枚，司馬手持大鈴，左邊八人，右邊八人，匠人舉著羽葆指揮柩車。大夫的喪禮，把靈柩抬上堂放正之後，拉繩的有三百人，持鈴的左右各四人，用白茅指揮柩車。
  - first: 021-37a.2
    last: 021-38a.1
    opening: 孔子曰管
    translation: '178'
    vernacular: 孔子說：「管仲用雕花的簋，繫朱紅的冕帶，在門內立屏風，在堂上設放回酒杯的土臺，斗拱上刻著山形，梁上短柱畫著水藻。他是賢能的大夫，可是做他的君上就為難了。晏平仲祭祀他的祖先。所用的小豬肘連豆都蓋不滿。他是賢能的大夫，可是做他的下屬就為難了。君子對上不僭越上級，對下不逼得下級無所適從。」
    variants:
      - lemma: 揜
        kind: graphic
        text: 弇
        note:
          zh: 「揜」也寫作「弇」，都是遮蓋的意思，說豬肘小得蓋不滿食器。
          en: '揜 is also written 弇, “cover”: the shoulder of pork was too small to cover the dish.'
      - lemma: 偪
        kind: textual
        text: 損
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「損」，句意便是不損害下級，而不是不逼迫下級。
          en: The Shiwen records 損, making the gentleman one who does not harm those below, instead of one who does not crowd them.
  - first: 021-38a.2
    last: 021-39a.1
    opening: 婦人非三
    translation: '181'
    vernacular: 婦人如果不是遇到父母的喪事，不越過國境去弔喪。如果是父母的喪事，那麼國君的夫人也可以回娘家。夫人回去，用諸侯出弔的禮節；娘家接待她，也像接待諸侯一樣。夫人到了，從側門進去，從旁邊的臺階登堂，主國的國君站在東階上。其他的都和奔喪的禮節一樣。
  - first: 021-39a.2
    last: 021-39a.3
    opening: 嫂不撫叔
    translation: '184'
    vernacular: 嫂子不撫著小叔的遺體哭，小叔也不撫著嫂子的遺體哭。
  - first: 021-39a.4
    last: 021-40a.1
    opening: 君子有三
    translation: '187'
    vernacular: 君子有三種憂慮：沒有聽說過的道理，憂慮不能聽到；已經聽到了，憂慮不能學會；已經學會了，憂慮不能實行。君子有五種羞恥：身居那個職位，卻提不出應有的主張，君子感到羞恥。有了主張，卻沒有相應的行動，君子感到羞恥。已經得到的，又因自己不稱職而失去，君子感到羞恥。土地有餘而百姓不足，君子感到羞恥。所用的人力和別人相等，別人的功效卻比自己多一倍，君子感到羞恥。
  - first: 021-40a.2
    last: 021-41a.1
    opening: 孔子曰凶
    translation: '190'
    vernacular: 孔子說：「遇到荒年，就用最差的馬駕車。祭祀也用降一等的犧牲。」
  - first: 021-41a.2
    last: 021-42a.1
    opening: 恤由之喪
    translation: '193'
    vernacular: 辦恤由的喪事時，魯哀公派孺悲到孔子那裡學習士的喪禮，《士喪禮》從此才寫成文字。
  - first: 021-42a.2
    last: 021-43a.1
    opening: 子貢觀於
    translation: '196'
    vernacular: 子貢去觀看年終的蜡祭。孔子說：「賜啊，你覺得快樂嗎？」子貢回答說：「全國的人都像發了狂，我不知道這有什麼可樂的！」孔子說：「百姓長年勞苦才有這場蜡祭，得到一天的恩澤，這不是你所懂得的。只把弓拉緊而不放鬆，文王、武王也辦不到；只放鬆而不拉緊，文王、武王也不肯做。有時拉緊，有時放鬆，這才是文王、武王治民的辦法。」
    readings:
      - {lemma: 樂, context: 樂乎, pinyin: lè}
      - {lemma: 樂, context: 樂也, pinyin: lè}
    famousLines:
      - {lemma: 一張一弛文武之道也, english: 'Now drawn, now slack: that is the way of Kings Wen and Wu.'}
  - first: 021-43a.2
    last: 021-44a.1
    opening: 孟獻子曰
    translation: '199'
    vernacular: 孟獻子說：「周曆正月冬至，可以祭祀上帝；七月夏至，可以祭祀祖先。」魯國在七月舉行禘祭，是孟獻子開始的。
  - first: 021-44a.2
    last: 021-45a.1
    opening: 夫人之不
    translation: '202'
    vernacular: 國君的夫人不經過天子的冊命，是從魯昭公開始的。
  - first: 021-45a.2
    last: 021-46a.1
    opening: 外宗為君
    translation: '205'
    vernacular: 國君的異姓女眷為國君、夫人服喪，和同姓的女眷一樣。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 021-46a.2
    last: 021-46a.7
    opening: 廄焚孔子
    translation: '208'
    vernacular: 馬棚失火，孔子拜謝為火災前來慰問的鄉人。拜謝的時候，對士拜一次，對大夫拜兩次。這也是依照互相弔問的禮節。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 021-46a.8
    last: 021-47a.1
    opening: 孔子曰管
    translation: '211'
    vernacular: 孔子說：「管仲遇到一夥盜賊，從中選出兩個人，推薦做國君的臣子，說：『他們只是結交了邪僻的人。本是可用的人！』管仲死後，齊桓公讓這兩個人為他服喪。在大夫手下做過事的人升任後仍為大夫服喪，是從管仲開始的，不過那是因為有國君的命令罷了。」
    readings:
      - {lemma: 辟, pinyin: pì}
      - {lemma: 為, context: 使為, pinyin: wèi}
      - {lemma: 為, context: 之為, pinyin: wèi}
  - first: 021-47a.2
    last: 021-48a.1
    opening: 過而舉君
    translation: '214'
    vernacular: 一時失誤說出了國君要避諱的名字，就站起來表示不安。臣子的名和國君所避諱的相同，就改稱他的字。
  - first: 021-48a.2
    last: 021-49a.1
    opening: 內亂不與
    translation: '217'
    vernacular: 國內有禍亂，自己無力討平，就不參與；外敵來侵犯，就不能逃避。
  - first: 021-49a.2
    last: 021-49a.12
    opening: 贊大行曰
    translation: '220'
    vernacular: 《贊大行》說：諸侯所執的圭，公的長九寸，侯、伯的長七寸，子、男的長五寸。寬三寸，厚半寸。上端左右兩角各削去一寸半，都用玉製成。墊圭的襯板用三種顏色畫成六道。
  - first: 021-49a.13
    last: 021-50a.1
    opening: 哀公問子
    translation: '223'
    vernacular: 魯哀公問子羔說：「你家開始做官食祿，是在哪位國君的時候？」子羔回答說：「先人是文公手下的一個辦事小臣。」
  - first: 021-50a.2
    last: 021-50a.35
    opening: 成廟則釁
    translation: '226'
    vernacular: 宗廟建成，要舉行塗血的釁禮。禮節是這樣的：祝、宗人、宰夫、雍人都戴爵弁，穿黑色絲衣。雍人把羊擦洗乾淨，宗人加以檢視，宰夫面向北站在碑的南邊，以東邊為上位。雍人扛著羊，從正中登上屋頂，在屋脊中央面向南宰羊，等血流到屋前，才下來。廟門和兩側的夾室都用雞。先釁廟門，後釁夾室。先拔取耳旁的毛來獻神，這都在屋下進行。殺雞的時候，釁門就對著門，釁夾室就在夾室的中央。辦事的人都面向夾室站著，釁門時就對著門面向北。做完以後，宗人報告事情完畢，大家就都退出。再去向國君覆命說：「某廟的釁禮已經完畢。」覆命在路寢進行，國君穿著朝服，面向南站在門內。覆命之後，就退下。
    readings:
      - {lemma: 鄉, context: 鄉室, pinyin: xiàng}
  - first: 021-50a.36
    last: 021-51a.1
    opening: 路寢成則
    translation: '229'
    vernacular: 國君的正寢建成，只設宴慶祝落成，不行釁禮。給廟屋塗血，是和神明交通的方式。凡是宗廟的器物，其中重要的製成以後，就用小公豬的血來行釁禮。
  - first: 021-51a.2
    last: 021-51a.16
    opening: 諸侯出夫
    translation: '232'
    vernacular: 諸侯休棄夫人，夫人在回到本國之前，一路上仍用夫人的禮儀；到了本國，也仍以夫人的身分進入。護送的使者傳達君命說：「敝國國君不才，不能和她一起奉事社稷、宗廟，派使臣某，冒昧地告知您的辦事人員。」主人一方回答說：「敝國國君當初本就以『沒有教好』推辭過了，敝國國君怎敢不恭敬地等候吩咐。」於是隨行的官員按職掌陳列陪嫁的器皿；主人的官員也按職掌接收。
    readings:
      - {lemma: 比, pinyin: bì}
  - first: 021-51a.17
    last: 021-51a.37
    opening: 妻出夫使
    translation: '235'
    vernacular: 妻子被休，丈夫派人把她送回娘家，說：「某不才，不能和她一起供奉祭祀的黍稷，派某冒昧地告知您的侍者。」主人回答說：「我的女兒不賢，不敢逃避責罰，怎敢不恭敬地等候吩咐。」使者告退，主人拜送。如果公公還在，就用公公的名義去說。公公已死，就用丈夫兄長的名義。沒有兄長，才用丈夫自己的名義。主人的答辭是：「我的女兒不賢。」如果被休的是姑母或姊妹，也都照她的身分來稱呼。
  - first: 021-51a.38
    last: 021-51a.47
    opening: 孔子曰吾
    translation: '238'
    vernacular: 孔子說：「我在少施氏家吃飯，吃得很飽，因為少施氏依禮招待我。我飯前要祭食，他起身辭謝說：『粗疏的飯食，不值得拿來祭。』我吃完又用湯泡飯再吃幾口，他起身辭謝說：『粗疏的飯食，不敢讓它傷了您的胃。』」
    readings:
      - {lemma: 食, context: 食我, pinyin: sì}
  - first: 021-51a.48
    last: 021-51a.50
    opening: 納幣一束
    translation: '241'
    vernacular: 訂婚時送的聘禮是一束帛：一束有五匹，每匹長五尋，也就是四丈。
  - first: 021-51a.51
    last: 021-51a.57
    opening: 婦見舅姑
    translation: '244'
    vernacular: 新婦拜見公婆的時候，丈夫的兄弟、姑母、姊妹都站在堂下，面向西，以北邊為上位，新婦從他們面前經過，就算見過了。拜見丈夫的伯父叔父，則要分別到他們的住處去。
    readings:
      - {lemma: 見, context: 見舅, pinyin: xiàn}
      - {lemma: 見, context: 見已, pinyin: xiàn}
      - {lemma: 見, context: 見諸, pinyin: xiàn}
  - first: 021-51a.58
    last: 021-52a.1
    opening: 女雖未許
    translation: '247'
    vernacular: 女子即使還沒有許嫁，到了二十歲也要加笄，為她行成年禮，由婦人主持儀式。禮後平日在家，仍取下笄，把頭髮分梳成髻。
  - first: 021-52a.2
    last: 021-52a.10
    opening: 韠長三尺
    translation: '250'
    vernacular: 蔽膝長三尺，下端寬二尺，上端寬一尺。上面的領縫距頂端五寸，兩側用六寸寬的赤黑色皮革包邊，包到離下端五寸的地方為止。下端用白絹鑲邊，接縫處嵌上五彩的絲帶。
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 爵, pinyin: què}
      - {lemma: 純, pinyin: zhǔn}
