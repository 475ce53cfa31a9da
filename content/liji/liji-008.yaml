section: liji-institutions
title: {zh: 文王世子, en: 'King Wen as Heir: Educating a Prince'}
aliases: [問安視膳, 釋奠, Wen Wang Shi Zi]
translationSource: corpus/liji/liji008.txt
introduction:
  zh: 本篇從文王做太子時每日三次問安寫起，討論怎樣教育未來的君主：學什麼，由誰教，為什麼太子入學也要按年齡排在別人後面。後半記公族的管理和天子視學養老的典禮。貫穿其間的想法是，先懂得侍奉人，才能使用人。
  en: 'Beginning with the young King Wen’s daily visits to his father, this chapter asks how a future ruler should be taught: the curriculum, the tutors and why he must yield to older classmates. It goes on to the royal kin and the feast for the aged. One must learn to serve before one can command.'
anthology: 太子進了學校，也得按年齡排隊，站在年長的同學後面。有人不解：他將來要做我們的君主，為什麼還讓著我們？回答是：他的父親還在，他是兒子；國君還在，他是臣子；面對年長的人，他是晚輩。只這一件事，全國的人便看懂了父子、君臣、長幼三種道理。會做兒子的人才會做父親，懂得侍奉人的人才懂得用人。
corrections:
  - {segment: 008-12a.18, old: 親、不, new: 親，不, reason: 'Clause break, not an enumeration.'}
retained:
  - {segment: 008-10a.42, text: 致刑于甸人, reason: The source agrees with siku-liji.}
translationCorrections:
  - {line: 41, old: he 'will, new: he will, reason: Transcription error.}
  - {line: 23, old: 'first, taught', new: first taught, reason: Transcription error.}
  - {line: 83, old: 'money, Was', new: 'money, was', reason: Transcription error.}
paragraphs:
  - first: 008-1a.3
    last: 008-1a.34
    opening: 文王之為
    translation: '4'
    vernacular: 文王做太子的時候，每天三次去問候父親王季。雞剛叫就穿好衣服，來到寢門外，問值班的內侍說：「今天父親是否安好？怎麼樣？」內侍說：「安好。」文王就很高興。到了中午，又來，也是這樣問。到了傍晚，又來，也是這樣問。如果王季起居有不舒適的地方，內侍就告訴文王，文王便面帶憂色，連走路都走不穩。等王季恢復了飲食，他才恢復常態。飯菜送上去，他一定察看冷熱是否合適；飯菜撤下來，就問吃了些什麼，並吩咐掌管膳食的官說：「不要把剩菜再送上去！」對方答應說「是」，他才離開。
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 莫, pinyin: mù}
  - first: 008-1a.35
    last: 008-1a.43
    opening: 武王帥而
    translation: '7'
    vernacular: 武王遵循文王的做法去做，不敢有所增加。文王生病，武王不脫冠、不解帶地侍候。文王吃一口飯，他也吃一口；文王吃兩口，他也吃兩口。過了十二天，文王的病才好轉。
    readings:
      - {lemma: 說, pinyin: tuō}
      - {lemma: 有, context: 有二, pinyin: yòu}
      - {lemma: 間, pinyin: jiàn}
    variants:
      - lemma: 說
        kind: textual
        text: 脫
        witness: jingdian-shiwen
        note:
          zh: 別本作「脫」，可見「不說冠帶」是衣不解帶，與說話無關。
          en: Another copy has 脫, showing that King Wu did not “take off” his cap and belt; 說 here has nothing to do with speaking.
  - first: 008-1a.44
    last: 008-1a.60
    opening: 文王謂武
    translation: '11'
    vernacular: 文王問武王：「你夢見了什麼？」武王回答說：「我夢見天帝給我九齡。」文王問：「你認為是什麼意思？」武王說：「西方有九個國家，您大概終究會擁有它們吧？」文王說：「不是的。古時把年歲叫做齡，牙齒也叫做齡。我能活一百歲，你能活九十歲，我分給你三歲吧。」文王活到九十七歲去世，武王活到九十三歲去世。
    readings:
      - {lemma: 女, context: 女何, pinyin: rǔ}
      - {lemma: 女, context: 女以, pinyin: rǔ}
  - first: 008-1a.61
    last: 008-2a.1
    opening: 成王幼不
    translation: '14'
    vernacular: 成王年幼，不能臨朝即位，周公輔佐他，代登君位治理天下。周公拿教育太子的法則來要求自己的兒子伯禽，想讓成王懂得父子、君臣、長幼的道理。成王有了過錯，周公就責打伯禽，用這個辦法向成王顯示做太子的道理。以上講的是文王做太子的事。
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 008-2a.2
    last: 008-3a.1
    opening: 凡學世子
    translation: '17'
    vernacular: 凡是教太子和學士，一定要按季節安排。春夏教持盾執戈的武舞，秋冬教持羽執籥的文舞，都在東序進行。小樂正教盾舞，大胥協助他。籥師教戈舞，籥師丞協助他。胥擊鼓伴奏《南》樂。春天誦讀歌詞，夏天用琴瑟伴奏，由太師指導。秋天在瞽宗學《禮》，由掌管《禮》的人指導；冬天讀《書》，由掌管《書》的人指導。學《禮》在瞽宗，讀《書》在上庠。
    readings:
      - {lemma: 學, context: 學世, pinyin: xiào}
      - {lemma: 學, context: 夏學, pinyin: xiào}
      - {lemma: 學, context: 學羽, pinyin: xiào}
      - {lemma: 學, context: 正學, pinyin: xiào}
      - {lemma: 學, context: 學戈, pinyin: xiào}
  - first: 008-3a.2
    last: 008-5a.1
    opening: 凡祭與養
    translation: '20'
    vernacular: 凡是祭祀，以及養老時向老人求教、宴飲時互相論說的禮節，都由小樂正在東序指導。大樂正教持盾斧的舞蹈；論說的言辭、向老人求教的辭令，都由大樂正傳授篇目，由大司成在東序講解評論。凡是陪大司成坐著，相隔三張席的距離，可以發問。問完就退後靠牆坐，大司成列舉的事還沒講完，不要插問。
    readings:
      - {lemma: 學, pinyin: xiào}
      - {lemma: 說, context: 說命, pinyin: shuō}
      - {lemma: 說, context: 說在, pinyin: shuō}
  - first: 008-5a.2
    last: 008-6a.3
    opening: 凡學春官
    translation: '23'
    vernacular: 凡是學校，春天由教官擺設祭品祭祀先師，秋天、冬天也是這樣。凡是初建學校，一定要擺設祭品祭祀先聖、先師，行禮時一定要用束帛。凡是這種釋奠禮，一定要有樂舞合演，國家有凶喪變故就不用。凡是大規模的樂舞合演，一定接著舉行養老禮。
  - first: 008-6a.4
    last: 008-7a.1
    opening: 凡語于郊
    translation: '26'
    vernacular: 凡是在郊外的學校考評學士，一定要選取賢德的，收羅有才能的。有的憑德行進用，有的憑辦事能力被推舉，有的憑言辭得到顯揚。只有小技藝的人，都告誡他們繼續努力，等待下一次考評。德行、辦事、言辭三項中有一項可取，就提升他的等級，按次序排列，稱為「郊人」。他們同大學還隔著一層，等天子在大學設宴時，也可以從堂上的酒樽取酒。
    readings:
      - {lemma: 遠, pinyin: yuàn}
  - first: 008-7a.2
    last: 008-8a.1
    opening: 始立學者
    translation: '29'
    vernacular: 初建學校，用牲血塗過新製的禮樂器，獻上束帛，然後用菜蔬祭先聖先師，不跳舞，也不發舞具，禮畢就退出。在東序招待賓客，只獻一次酒，不設副賓，不作論說，也是可以的。以上講的是教育太子的事。
    readings:
      - {lemma: 興, pinyin: xìn, reason: {zh: 通「釁」, en: 'For 釁: to consecrate with blood'}}
  - first: 008-8a.2
    last: 008-8a.32
    opening: 凡三王教
    translation: '32'
    vernacular: 夏商周三代的君王教育太子，一定用禮和樂。樂，用來修養內心；禮，用來修整外表。禮樂在心中交融，表現在外面，所以他學成以後心情和悅，態度恭敬而溫文爾雅。設立太傅、少傅來培養他，是要他懂得父子、君臣的道理。太傅講明父子、君臣的道理，並做給他看；少傅陪著太子觀察太傅的德行，詳細地解說給他聽。太傅在前，少傅在後；進宮有保，出外有師，所以教導明白，德行得以養成。師，是用具體的事來教他，使他明白其中的德義的人；保，是謹慎地守護他的身心，輔助他歸向正道的人。古書上說：「虞、夏、商、周都有師和保，有疑和丞，設置這四位輔臣以及三公。職位不必齊備，只看有沒有合適的人。」這說的是要任用有才能的人。
  - first: 008-8a.33
    last: 008-8a.37
    opening: 君子曰德
    translation: '35'
    vernacular: 君子講的是德。德行養成，教化就受到尊崇；教化受到尊崇，百官就端正；百官端正，國家就治理得好。這是就君主而言的。
  - first: 008-8a.38
    last: 008-8a.61
    opening: 仲尼曰昔
    translation: '38'
    vernacular: 仲尼說：「從前周公代理國政，登上君位治理天下，拿教育太子的法則來要求伯禽，是為了使成王學好。我聽說：『做臣子的，即使犧牲自己，只要對國君有益就去做。』何況只是委屈自己一下，就能使國君學好呢？周公做這件事是綽綽有餘的！」所以，懂得做兒子，然後才可以做父親；懂得做臣子，然後才可以做君主；懂得侍奉人，然後才能使用人。成王年幼，不能臨朝即位，要把他當作太子來教，他又已經沒有父親可以侍奉，所以周公拿教育太子的法則來要求伯禽，讓伯禽同成王住在一起，想讓成王懂得父子、君臣、長幼的道理。
    readings:
      - {lemma: 于, pinyin: yū, reason: {zh: 通「迂」, en: 'For 迂: to bend'}}
  - first: 008-8a.62
    last: 008-8a.109
    opening: 君之於世
    translation: '41'
    vernacular: 國君對於太子，論親是父親，論尊是君主。太子懂得對父親的親愛，懂得對君主的尊敬，然後才能擁有整個天下。所以培養太子不可不慎重。做一件事而能同時得到三種好處的，只有太子。這說的是他在學校裡按年齡排次序。太子在學校按年齡排次序，國人看見了，說：「他將來要做我們的君主，卻同我們按年齡謙讓，為什麼？」回答說：「他有父親在，按禮就該這樣。」於是大家懂得父子的道理了。第二個人問：「他將來要做我們的君主，卻同我們按年齡謙讓，為什麼？」回答說：「有國君在，按禮就該這樣。」於是大家明白君臣的道義了。第三個人問：「他將來要做我們的君主，卻同我們按年齡謙讓，為什麼？」回答說：「這是尊敬年長的人。」於是大家懂得長幼的次序了。所以父親在，他就是兒子；國君在，他就稱為臣子。他守著兒子和臣子的本分，是為了尊敬國君、親愛父母。所以要教他父子之道，教他君臣之道，教他長幼之道；父子、君臣、長幼的道理都掌握了，國家就治理好了。古語說：「樂正掌管學業，父師掌管德行的養成，有了一位大善的人，萬國都因此端正。」說的就是太子。以上講的是周公代登君位的事。
    readings:
      - {lemma: 學, context: 故學, pinyin: xiào}
      - {lemma: 學, context: 子焉學, pinyin: xiào}
      - {lemma: 學, context: 臣焉學, pinyin: xiào}
  - first: 008-8a.110
    last: 008-8a.113
    opening: 庶子之正
    translation: '44'
    vernacular: 名為「庶子」的官管理國君的同族，用孝順恭敬、和睦友善、慈愛來教導他們，闡明父子的道義和長幼的次序。
    variants:
      - lemma: 弟
        kind: textual
        text: 悌
        witness: jingdian-shiwen
        note:
          zh: 別本作「悌」，是敬順兄長之義的專字。
          en: Another copy has 悌, the specialized character for deference to elder brothers.
  - first: 008-8a.114
    last: 008-8a.121
    opening: 其朝于公
    translation: '47'
    vernacular: 族人朝見國君，如果在內朝，就面朝東，以北邊為上位；即使是地位尊貴的臣子，也按輩分年齡排列。如果在外朝，就按官職排列，由司士安排。
  - first: 008-8a.122
    last: 008-8a.130
    opening: 其在宗廟
    translation: '50'
    vernacular: 族人在宗廟裡，位次同在外朝一樣。宗人分派祭祀的職事，依據爵位和官職。至於登堂吃尸剩下的祭品、向尸獻酒、接受尸的酒，就由嫡長子來做。庶子安排族人的位次，即使有三命的高位，也不能排到父兄的前面。
  - first: 008-8a.131
    last: 008-8a.134
    opening: 其公大事
    translation: '53'
    vernacular: 遇到國君的喪事，就按各人喪服的精粗排定次序。即使是族人的喪事也是這樣，依次排在喪主後面。
  - first: 008-8a.135
    last: 008-9a.1
    opening: 若公與族
    translation: '56'
    vernacular: 如果國君同族人宴飲，就請異姓的人做賓，由掌管膳食的官代做主人，國君同父兄們按輩分年齡就座。同族人聚餐的次數，親緣每遠一代，就減少一等。
  - first: 008-9a.2
    last: 008-10a.1
    opening: 其在軍則
    translation: '59'
    vernacular: 庶子在軍中，就守護隨軍的神主。國君如果有事要出國境，庶子就派沒有職務的族人守衛宮廷：各家的嫡子守太廟，伯叔輩守尊貴的廟和正寢，子孫輩守其餘的廟和燕寢。
  - first: 008-10a.2
    last: 008-10a.18
    opening: 五廟之孫
    translation: '62'
    vernacular: 同出於五廟的子孫，只要他那一支祖先的廟還沒有遷毀，即使已經成為平民，行冠禮、娶妻，也一定要稟告國君；死了，一定要報喪；舉行練祭、祥祭，也要稟告。族人相互之間，該弔唁而不弔唁，該去冠束髮致哀而不做，主管官員要處罰他。至於贈送助葬的車馬、錢財、衣物和含玉，都有一定的規矩。
    readings:
      - {lemma: 冠, pinyin: guàn}
      - {lemma: 為, context: 為也, pinyin: wèi}
      - {lemma: 免, context: 免不, pinyin: wèn}
      - {lemma: 免, context: 免有, pinyin: wèn}
      - {lemma: 承, pinyin: zèng, reason: {zh: 通「贈」, en: 'For 贈: funeral gift'}}
      - {lemma: 含, pinyin: hàn}
    variants:
      - lemma: 含
        kind: textual
        text: 唅
        witness: jingdian-shiwen
        note:
          zh: 別本作「唅」，專指放入死者口中的珠玉。
          en: Another copy has 唅, used only of the jade put into the mouth of the dead.
  - first: 008-10a.19
    last: 008-11a.1
    opening: 公族其有
    translation: '65'
    vernacular: 國君的族人犯了死罪，就交給掌管郊野的甸人縊死。犯了該受肉刑的罪，或刺或割，也到甸人那裡宣判執行。對國君的族人不用宮刑。案子判定，主管官員向國君報告。是死罪，就說「某人的罪該處死刑」；是肉刑，就說「某人的罪該處較輕的刑」。國君說：「寬恕他吧。」官員又說：「依法該受刑。」國君又說：「寬恕他吧。」官員又說：「依法該受刑。」到國君第三次說寬恕，官員不再回答，跑出去，把犯人交給甸人行刑。國君又派人追上去，說：「雖然如此，還是一定要赦免他。」官員回答說：「來不及了！」回來向國君覆命，國君就穿上白衣，用膳不殺牲奏樂，為他改變日常的生活，就像遇到同等親屬的喪事一樣。不為他穿喪服，但親自哭他。
    readings:
      - {lemma: 纖, pinyin: jiān, reason: {zh: 通「殲」, en: 'For 殲: to pierce'}}
      - {lemma: 告, pinyin: jū, reason: {zh: 通「鞠」, en: 'For 鞠: to try a case'}}
      - {lemma: 辟, context: 辟其, pinyin: pì}
      - {lemma: 辟, context: 小辟, pinyin: pì}
      - {lemma: 辟, context: 辟公又, pinyin: pì}
      - {lemma: 辟, context: 辟及, pinyin: pì}
      - {lemma: 為, pinyin: wèi}
  - first: 008-11a.2
    last: 008-11a.7
    opening: 公族朝于
    translation: '68'
    vernacular: 族人在內朝朝見，是把他們當作自家的親人。即使有地位尊貴的也按輩分年齡排列，是為了表明父子的倫次。在外朝按官職排列，是表示同異姓的臣子成為一體。
  - first: 008-11a.8
    last: 008-11a.14
    opening: 宗廟之中
    translation: '71'
    vernacular: 在宗廟裡按爵位排定位次，是推崇有德的人。宗人按官職分派職事，是尊重賢能的人。由嫡長子登堂吃尸剩下的祭品、接受尸的酒，是尊敬祖先的道理。
  - first: 008-11a.15
    last: 008-11a.16
    opening: 喪紀以服
    translation: '74'
    vernacular: 喪事按喪服的輕重排定次序，是不讓地位掩蓋人們的親疏關係。
  - first: 008-11a.17
    last: 008-11a.20
    opening: 公與族燕
    translation: '77'
    vernacular: 國君同族人宴飲時按輩分年齡就座，孝順父母、敬重兄長的道理就通行了。同族人聚餐，每遠一代就減少一等，是親愛親人的等差。
    readings:
      - {lemma: 殺, pinyin: shài}
  - first: 008-11a.21
    last: 008-12a.1
    opening: 戰則守於
    translation: '80'
    vernacular: 作戰時守護隨軍的神主，是孝敬愛慕的深切表現。由嫡子守太廟，是尊重宗室，君臣的道理也就顯明了。伯叔和兄長守正寢，子弟守燕寢，謙讓的道理也就通行了。
  - first: 008-12a.2
    last: 008-12a.11
    opening: 五廟之孫
    translation: '83'
    vernacular: 同出於五廟的子孫，祖廟還沒有遷毀，即使已經成為平民，行冠禮、娶妻一定要稟告，死了一定要報喪，是不忘記親人。親緣還沒有斷絕，卻被列為平民，是看輕沒有才能的人。恭敬地弔唁、哭臨、贈送錢財車馬，是和睦友善的做法。
    readings:
      - {lemma: 冠, pinyin: guàn}
      - {lemma: 臨, pinyin: lìn}
  - first: 008-12a.12
    last: 008-12a.16
    opening: 古者庶子
    translation: '86'
    vernacular: 古時候，庶子這個官盡到了職責，國家就有了倫常秩序。國家有了倫常秩序，民眾就知道該朝哪個方向走了。
    readings:
      - {lemma: 鄉, pinyin: xiàng}
  - first: 008-12a.17
    last: 008-13a.1
    opening: 公族之罪
    translation: '89'
    vernacular: 族人犯罪，即使親近，也不因此干擾主管官員公正執法，這是為了同百姓一體對待。在隱蔽的地方行刑，是不讓國人一同議論自己的兄弟。不去弔唁，不為他服喪，到異姓的廟裡去哭他，是因為他辱沒了祖先而疏遠他。穿著白衣住在外寢，不聽音樂，是私下為他哀悼，因為骨肉之親是斷不了的。對族人不用宮刑，是不斷絕自己同族的後代。
    readings:
      - {lemma: 為, context: 為服, pinyin: wèi}
      - {lemma: 為, context: 為忝, pinyin: wèi}
      - {lemma: 遠, pinyin: yuàn}
  - first: 008-13a.2
    last: 008-14a.1
    opening: 天子視學
    translation: '92'
    vernacular: 天子視察學校，天剛亮就擊鼓召集，用來警醒眾人。眾人到齊，然後天子才到。於是命令主管官員行事，按照常規的禮節，祭祀先師、先聖。官員做完以後回報。天子這才到養老的地方去：來到東序，擺設祭品祭祀前代的老人，接著安排三老、五更和眾位老人的席位。天子到陳設飲食的地方察看醴酒和奉養老人的美味；然後奏樂唱歌迎接老人，再退下來獻酒，行孝養的禮。老人回到席位，樂工登堂唱《清廟》；唱完以後大家論說，來完成這個禮。所談的是父子、君臣、長幼的道理，正合乎頌德的樂歌的旨趣，這是禮中最重大的部分。堂下用管樂吹奏《象》，跳《大武》舞。集合眾多學士來表演，表明周室得到神明的保佑，使有德的人興起。端正君臣的位次、貴賤的等級，上下的道義就得以通行。官員報告樂舞結束，天子就命令公、侯、伯、子、男和各級官吏說：「你們回去，也要像在東序這樣奉養老人，撫育幼童。」這是用仁愛來結束典禮。
    variants:
      - lemma: 更
        kind: textual
        text: 叟
        witness: jingdian-shiwen
        note:
          zh: 蔡邕認為「五更」當作「五叟」，指年老的人；鄭玄則把「更」解作經歷世事。
          en: Cai Yong reads 叟, “old man.” Zheng Xuan keeps 更 and explains it as experienced in affairs.
  - first: 008-14a.2
    last: 008-15a.9
    opening: 是故聖人
    translation: '95'
    vernacular: 所以聖人記述這件事，是從大處來考慮，用恭敬來表達愛心，按禮節來實行，用孝養來充實，用道義來統貫，用仁愛來結束。所以古人舉行一次典禮，眾人就都知道他德行的完備。古代的君子舉辦大事，一定自始至終都很謹慎，眾人怎麼會不明白呢？《說命》說：「要自始至終常常想著學習。」
    readings:
      - {lemma: 兌, pinyin: yuè, reason: {zh: 通「說」, en: 'For 說: the minister Fu Yue'}}
  - first: 008-15a.10
    last: 008-15a.41
    opening: 世子之記
    translation: '98'
    vernacular: 《世子之記》說：太子早晚來到父親正寢的門外，問內侍說：「今天父親是否安好？怎麼樣？」內侍說：「今天安好。」太子就露出喜色。如果父親起居有不舒適的地方，內侍就告訴太子，太子便面帶憂色，顧不上儀容。內侍說「已經復原」，他才恢復常態。早晚送上飯菜，太子一定在旁察看冷熱是否合適。飯菜撤下來，就問吃了些什麼。一定要知道下一餐送什麼，吩咐過掌管膳食的官，然後才離開。如果內侍說「病了」，太子就親自齋戒，穿上黑色禮服去侍候。掌管膳食的官做的飯菜，他一定恭敬地察看。治病的藥，他一定親自嘗過。父親吃得好，太子也就吃得下；父親吃得少，太子也就吃不飽；一直到父親復原，他才恢復常態。
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 齊, pinyin: zhāi}
